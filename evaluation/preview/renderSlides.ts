import type {Page} from '@playwright/test';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {
  DocumentProps,
  SlideContent,
} from '../../Pintoku-Client/components/slide/content';
import {serializeProps} from '../../Pintoku-Client/components/slide/messages';

const DOCUMENT_FILE = path.join(
  __dirname,
  '../../Pintoku-Client/components/slide/slideDocument.generated.html',
);

export interface RenderedSlide {
  html: string;
  faults: string[];
  /** How far the slide scrolls, in pixels. */
  overflowHeight: number;
}

const BADGES = {hint: 'ヒント', solution: 'ときかた', answer: 'こたえ'};

export function createSlideContent(
  problemText: string,
  slide: SlideContent['slide'],
  narration = '',
): SlideContent {
  return {
    view: 'slide',
    problem: {
      text: problemText,
      isExpanded: false,
      toggle: {label: '', icon: 'photo', onPress() {}},
    },
    slide,
    badge:
      BADGES[slide.stepType] +
      (slide.stepType === 'hint' ? ` ${slide.index + 1}` : ''),
    notices: [],
    captions: {
      label: '',
      sentences: narration.split(/(?<=。)/),
      position: null,
      onSelect() {},
    },
  };
}

export async function openSlideDocument(page: Page): Promise<void> {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await page.goto(pathToFileURL(DOCUMENT_FILE).href);
  await page.evaluate(() => document.fonts.ready.then(() => null));
}

/** Runs in the page, so it may use nothing from this module. */
function inspectSlide(json: string): RenderedSlide {
  const minLabelFontSize = 9;
  const overlapTolerance = 4;
  const root = document.getElementById('root')!;
  const {receiveMessage} = window as unknown as {
    receiveMessage(json: string): void;
  };
  receiveMessage(json);

  const faults = Array.from(
    root.querySelectorAll('.invalidLatex'),
    element => `invalid LaTeX: ${element.textContent}`,
  );
  if (
    root.querySelector('.figureArea:empty') ||
    /NaN|Infinity/.test(root.querySelector('figure')?.outerHTML ?? '')
  ) {
    faults.push('the figure could not be drawn');
  }
  const labels = Array.from(
    root.querySelectorAll<HTMLElement>('.label'),
    element => ({
      text: element.innerText.replace(/\s+/g, ''),
      box: element.getBoundingClientRect(),
      fontSize:
        parseFloat(element.style.fontSize) *
        new DOMMatrix(element.parentElement!.style.transform).a,
    }),
  );
  const fontSize = Math.min(...labels.map(label => label.fontSize));
  if (fontSize < minLabelFontSize) {
    faults.push(
      `the figure is too wide: labels shrink to ${fontSize.toFixed(1)} px`,
    );
  }
  for (const [index, {box, text}] of labels.entries()) {
    for (const other of labels.slice(0, index)) {
      const width =
        Math.min(box.right, other.box.right) -
        Math.max(box.left, other.box.left);
      const height =
        Math.min(box.bottom, other.box.bottom) -
        Math.max(box.top, other.box.top);
      if (Math.min(width, height) > overlapTolerance) {
        faults.push(`labels overlap: ${other.text} and ${text}`);
      }
    }
  }
  const scroller = root.querySelector('.slideScroller')!;
  if (scroller.scrollWidth > scroller.clientWidth) {
    faults.push('content is wider than the card');
  }
  return {
    html: root.innerHTML,
    faults,
    overflowHeight: scroller.scrollHeight - scroller.clientHeight,
  };
}

/** Shows a slide in the page that openSlideDocument opened, and checks its layout. */
export function renderSlide(
  page: Page,
  props: DocumentProps,
): Promise<RenderedSlide> {
  return page.evaluate(inspectSlide, serializeProps(props).json);
}

/** Replaces the page with rows of rendered slides, each grown until it does not scroll. */
export async function showContactSheet(
  page: Page,
  rows: (RenderedSlide & {caption: string})[][],
): Promise<void> {
  await page.evaluate(slideRows => {
    document.body.replaceChildren();
    document.body.style.cssText =
      'overflow:visible;width:max-content;height:auto;background:var(--background)';
    for (const slides of slideRows) {
      const row = document.body.appendChild(document.createElement('div'));
      row.style.cssText = 'display:flex;border-bottom:1px solid var(--line)';
      for (const {html, overflowHeight, caption} of slides) {
        const cell = row.appendChild(document.createElement('div'));
        cell.style.width = `${innerWidth}px`;
        cell.innerHTML = `<div style="height:${innerHeight + overflowHeight}px">${html}</div><p style="padding:0 16px 8px;font-size:13px;line-height:1.5"></p>`;
        cell.lastElementChild!.textContent = caption;
      }
    }
  }, rows);
}
