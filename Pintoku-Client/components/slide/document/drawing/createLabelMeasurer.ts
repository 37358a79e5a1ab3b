import type {LabelFormat, LabelMetrics, MeasureLabel} from './Drawing';
import {getBounds, listCorners, moveBox, type Box} from './vectors';

/** Distance from the baseline to the middle of a digit, in em. */
const DIGIT_CENTER_HEIGHT = 0.36;

/** KaTeX draws fractions outside their parent's box, so the glyphs are measured instead. */
function getInkBox(element: Element): Box {
  const glyphs = Array.from(element.querySelectorAll('*')).filter(
    child =>
      child.childElementCount === 0 && /[^\u200b]/.test(child.textContent),
  );
  return getBounds(
    [element, ...glyphs].flatMap(glyph =>
      listCorners(glyph.getBoundingClientRect()),
    ),
  );
}

function measureHtml(
  html: string,
  {fontSize, maxWidth, isVertical}: LabelFormat,
): LabelMetrics {
  const label = document.body.appendChild(document.createElement('div'));
  label.className = 'label isMeasured';
  label.classList.toggle('isVertical', isVertical);
  label.style.cssText = `font-size:${fontSize}px;max-width:${Math.max(0, maxWidth)}px`;
  label.innerHTML = html;

  const range = document.createRange();
  range.selectNodeContents(label);
  const {left, width} = (isVertical ? label : range).getBoundingClientRect();
  const {top, height} = label.getBoundingClientRect();
  const markBoxes = Array.from(label.querySelectorAll('.mark'), mark =>
    moveBox(getInkBox(mark), [-left, -top]),
  );

  label.style.maxWidth = 'none';
  const isWrapped = label.getBoundingClientRect().height < height;
  const baselineProbe = label.appendChild(document.createElement('span'));
  baselineProbe.style.display = 'inline-block';
  const baseline = baselineProbe.getBoundingClientRect().bottom - top;
  label.remove();
  return {
    width: Math.ceil(width),
    height,
    axisOffset:
      isWrapped || isVertical
        ? height / 2
        : baseline - DIGIT_CENTER_HEIGHT * fontSize,
    markBoxes,
  };
}

export function createLabelMeasurer(
  renderText: (markup: string) => string,
): MeasureLabel {
  const cache = new Map<string, LabelMetrics>();
  const measureLabel: MeasureLabel = (markup, format) => {
    const key = JSON.stringify([markup, format]);
    const metrics = cache.get(key) ?? measureHtml(renderText(markup), format);
    cache.set(key, metrics);
    return metrics;
  };
  return (markup, format) => {
    const unwrapped = measureLabel(markup, {...format, maxWidth: Infinity});
    return unwrapped.width <= format.maxWidth
      ? unwrapped
      : measureLabel(markup, format);
  };
}
