import {
  FURIGANA_MODES,
  getDefaultFuriganaMode,
  GRADES,
  mapFigureText,
  type FuriganaMode,
  type Grade,
} from '@pintoku/common';
import {
  CURRICULUM_UNITS,
  explainProblem,
  type Explanation,
} from '@pintoku/engine';
import {chromium} from '@playwright/test';
import {Argument, Option, program} from 'commander';
import {createTextAnalyzer} from '../Pintoku-Backend/generation/furigana';
import type {SlideContent} from '../Pintoku-Client/components/slide/content';
import {findChromium} from '../e2e/support/findChromium';
import {
  createSlideContent,
  openSlideDocument,
  renderSlide,
  showContactSheet,
} from './preview/renderSlides';
import {resolveArgumentPath} from './resolveArgumentPath';

interface PreviewOptions {
  output?: string;
  unit?: string;
  exampleCount: number;
  columnCount: number;
  width: number;
  height: number;
  dark?: boolean;
  furigana?: FuriganaMode;
}

function listSlideContents(
  {problemText, slides}: Explanation,
  annotateRuby: (markup: string) => string,
): SlideContent[] {
  return slides.map(({stepType, title, body, narration, figure}, index) =>
    createSlideContent(
      annotateRuby(problemText),
      {
        index,
        stepType,
        title: annotateRuby(title),
        bodyRuby: annotateRuby(body),
        figure: figure ? mapFigureText(figure, annotateRuby) : null,
      },
      annotateRuby(narration),
    ),
  );
}

async function previewSlides(
  grade: Grade | undefined,
  texts: string[],
  options: PreviewOptions,
): Promise<void> {
  const {unit: unitPrefix, width, height, columnCount} = options;
  const problems = [
    ...(grade ? texts.map(text => ({text, grade})) : []),
    ...CURRICULUM_UNITS.filter(
      ({id}) => unitPrefix !== undefined && id.startsWith(unitPrefix),
    ).flatMap(unit =>
      unit.examples
        .slice(0, options.exampleCount)
        .map(text => ({text, grade: unit.grade})),
    ),
  ];
  if (problems.length === 0) {
    program.error(
      'Give a grade and a problem text, or a --unit prefix that matches a unit id.',
    );
  }

  const {annotateRuby, analyzeMorphemes} = await createTextAnalyzer();
  await using browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({viewport: {width, height}});
  await openSlideDocument(page);

  const rows: Parameters<typeof showContactSheet>[1] = [];
  for (const problem of problems) {
    const result = explainProblem({...problem, analyzeMorphemes});
    if (result.status === 'rejected') {
      console.log(
        [`${problem.text}: ${result.reason}`, ...result.diagnostics].join(
          '\n  ',
        ),
      );
      process.exitCode = 1;
      continue;
    }
    const {explanation} = result;
    const appearance = {
      colorScheme: options.dark ? 'dark' : 'light',
      furiganaMode: options.furigana ?? getDefaultFuriganaMode(problem.grade),
      grade: problem.grade,
      fontScale: 1,
    } as const;
    for (const [index, content] of listSlideContents(
      explanation,
      annotateRuby,
    ).entries()) {
      const slide = await renderSlide(page, {appearance, content});
      for (const fault of slide.faults) {
        console.log(
          `${explanation.unitId}, ${problem.text}, slide ${index + 1}: ${fault}`,
        );
        process.exitCode = 1;
      }
      if (index % columnCount === 0) {
        rows.push([]);
      }
      const scrollNote =
        slide.overflowHeight > 0 ? `[scrolls ${slide.overflowHeight} px] ` : '';
      rows[rows.length - 1].push({
        ...slide,
        caption: scrollNote + explanation.slides[index].narration,
      });
    }
  }

  if (options.output) {
    await showContactSheet(page, rows);
    await page.screenshot({
      path: resolveArgumentPath(options.output),
      fullPage: true,
    });
    console.log(`Wrote ${rows.flat().length} slides to ${options.output}`);
  }
}

program
  .name('npm run preview --')
  .description(
    'Renders explanations as the player shows them, and prints their layout faults.',
  )
  .addArgument(new Argument('[grade]').choices(GRADES))
  .argument('[problemText...]')
  .option(
    '--output <file.png>',
    'write the slides side by side, with their narration',
  )
  .option(
    '--unit <idPrefix>',
    'render the examples of each unit whose id has this prefix',
  )
  .option('--example-count <count>', 'examples for each unit', Number, Infinity)
  .option('--column-count <count>', 'slides in a row', Number, 6)
  .option('--width <pixels>', 'width of the screen', Number, 320)
  .option(
    '--height <pixels>',
    'height of the problem and the card',
    Number,
    540,
  )
  .option('--dark', 'use the dark colour scheme')
  .addOption(new Option('--furigana <mode>').choices(FURIGANA_MODES))
  .action(previewSlides)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
