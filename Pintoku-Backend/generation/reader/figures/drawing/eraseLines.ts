import {range} from 'es-toolkit';
import {findComponents} from '../../image/components';
import type {Page} from '../../image/page';
import {createPlane, getQuantile} from '../../image/plane';
import {getLength, getOffsets, getPointAt, type Span} from './geometry';
import {sampleInk} from './segments';

/** Pixels from the middle of a blurred line to clean paper. */
const LINE_RADIUS = 4;

/** Returns `page` with each line's typical cross-section subtracted, which leaves the characters that cross it. */
export function eraseLines(page: Page, lines: Span[]): Page {
  const ink = {...page.ink, data: page.ink.data.slice()};
  for (const line of lines) {
    const alongs = range(-3, Math.round(getLength(line)) + 4);
    const profile = createPlane(2 * LINE_RADIUS + 1, 1);
    profile.data = profile.data.map((_, index) =>
      getQuantile(
        alongs.map(along =>
          sampleInk(page.ink, getPointAt(line, along, index - LINE_RADIUS)),
        ),
        0.6,
      ),
    );
    const indexes = new Set(
      alongs.flatMap(along =>
        range(1 - LINE_RADIUS, LINE_RADIUS).map(across => {
          const {x, y} = getPointAt(line, along, across);
          return Math.round(y) * ink.width + Math.round(x);
        }),
      ),
    );
    for (const index of indexes) {
      const {across} = getOffsets(line, {
        x: index % ink.width,
        y: Math.floor(index / ink.width),
      });
      ink.data[index] = Math.max(
        0,
        ink.data[index] - sampleInk(profile, {x: across + LINE_RADIUS, y: 0}),
      );
    }
  }
  return {...page, ink, ...findComponents(ink)};
}
