import {normalizeNotation, stripRuby} from '@pintoku/common';
import {escape} from 'es-toolkit';
import sharp from 'sharp';

const PAPER_COLOR = '#f6f1e7';

export function renderPhoto(problemText: string): Promise<Buffer> {
  const text = normalizeNotation(stripRuby(problemText).replaceAll('$', ''))
    .replaceAll('}{', '/')
    .replaceAll('\\sqrt', '√')
    .replace(/\\(?:begin|end)\{\w+\}|\\[a-z]*|[{}]/g, '');
  return sharp({
    text: {
      text: escape(text),
      font: 'Zen Maru Gothic Medium',
      fontfile:
        require.resolve('@expo-google-fonts/zen-maru-gothic/500Medium/ZenMaruGothic_500Medium.ttf'),
      width: 420,
      dpi: 280,
      rgba: true,
    },
  })
    .flatten({background: PAPER_COLOR})
    .extend({
      top: 100,
      bottom: 100,
      left: 40,
      right: 40,
      background: PAPER_COLOR,
    })
    .jpeg()
    .toBuffer();
}
