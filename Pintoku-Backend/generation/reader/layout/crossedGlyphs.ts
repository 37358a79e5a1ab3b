import {memoize} from 'es-toolkit';
import {getGap, getHeight, getWidth} from '../image/box';
import {findClusters, splitRuns} from '../image/clusters';
import {createComponentPart} from '../image/components';
import type {Page} from '../image/page';
import type {Glyph, Line} from './types';

/** In glyph heights, from a line's axis. */
const BAND_RADIUS = 0.62;

/** Returns the parts of `stroke` that are level with `line`, split where a column is empty. */
function cutAlongLine(stroke: Glyph, line: Line, width: number): Glyph[] {
  const getAxisY = memoize((cellIndex: number) =>
    line.getAxisY(cellIndex * line.glyphHeight),
  );
  const getX = (index: number) => index % width;
  const indexes = [...stroke.pixelIndexes].filter(
    index =>
      Math.abs(
        index / width - getAxisY(Math.round(getX(index) / line.glyphHeight)),
      ) <
      BAND_RADIUS * line.glyphHeight,
  );
  return splitRuns(
    indexes.sort((first, second) => getX(first) - getX(second)),
    1,
    getX,
  ).map(run => createComponentPart(stroke, run, width));
}

/** False for a single stroke that only passes through the line or grazes it. */
function holdsCharacter(part: Glyph, {glyphHeight}: Line): boolean {
  const indexes = new Set(part.pixelIndexes);
  const runCount = part.pixelIndexes.filter(
    index => !indexes.has(index - 1),
  ).length;
  const height = getHeight(part);
  return (
    height > 0.5 * glyphHeight &&
    (runCount > 1.25 * height || height < 1.8 * BAND_RADIUS * glyphHeight)
  );
}

/**
 * Returns the characters that an underline, a frame or a teacher's circle touches, and that
 * `lines` therefore lack. Each keeps its stroke's label, so the recognizer sees the stroke too.
 */
export function findCrossedGlyphs(
  strokes: Glyph[],
  lines: Line[],
  {glyphHeight, ink}: Page,
): Glyph[] {
  // Shorter lines may be the labels of a figure, whose corners would pass for characters.
  const minLineWidth = Math.min(
    5 * glyphHeight,
    0.5 * Math.max(...lines.map(getWidth)),
  );
  const isSparse = (stroke: Glyph) =>
    stroke.pixelIndexes.length <
    0.6 * glyphHeight * (getWidth(stroke) + getHeight(stroke));
  return strokes.filter(isSparse).flatMap(stroke => {
    const glyphs: Glyph[] = [];
    for (const line of lines) {
      if (
        getGap(line, stroke) > 0.8 * line.glyphHeight ||
        line.glyphHeight < 0.7 * glyphHeight ||
        (getWidth(line) < minLineWidth && getHeight(stroke) > 3.6 * glyphHeight)
      ) {
        continue;
      }
      const parts = cutAlongLine(stroke, line, ink.width).filter(
        part =>
          holdsCharacter(part, line) &&
          // The loose end of a frame's side is as thin as a 1, but stands apart.
          (getWidth(part) > 0.25 * line.glyphHeight ||
            getGap(part, line) < 0.35 * line.glyphHeight) &&
          glyphs.every(glyph => getGap(glyph, part) >= 0),
      );
      const [adjoining] = findClusters(
        [line, ...parts],
        (first, second) => getGap(first, second) < 0.8 * line.glyphHeight,
      );
      glyphs.push(...parts.filter(part => adjoining.includes(part)));
    }
    return glyphs;
  });
}
