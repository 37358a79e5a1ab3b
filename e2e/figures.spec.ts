import {figureSchema} from '@pintoku/common';
import {expect, test} from '@playwright/test';
import {
  createSlideContent,
  openSlideDocument,
  renderSlide,
} from '../evaluation/preview/renderSlides';
import {SAMPLE_FIGURES} from './support/sampleFigures';

test.use({viewport: {width: 320, height: 420}, offline: true});

for (const fontScale of [1, 2]) {
  test(`every figure type is legible offline at 320 px and text scale ${fontScale}`, async ({
    page,
  }) => {
    const figures = SAMPLE_FIGURES.flatMap(figure =>
      figure.type === 'stack' ? [figure, ...figure.figures] : figure,
    );
    expect(new Set(figures.map(figure => figure.type)).size).toBe(
      figureSchema.options.length,
    );
    await openSlideDocument(page);
    for (const [index, figure] of SAMPLE_FIGURES.entries()) {
      const {faults} = await renderSlide(page, {
        appearance: {
          colorScheme: 'light',
          furiganaMode: 'all',
          grade: 'E1',
          fontScale,
        },
        content: createSlideContent('$8+5$', {
          index,
          stepType: 'solution',
          title: '｜図《ず》を ｜見《み》て かんがえよう',
          bodyRuby:
            '$\\frac{123456789+987654321}{2}=\\markA{1+2+3+4+5+6+7+8+9+\\square}$',
          figure,
        }),
      });
      expect(faults, `SAMPLE_FIGURES[${index}]`).toEqual([]);
    }
  });
}
