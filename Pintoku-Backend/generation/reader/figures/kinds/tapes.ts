import {range, sortBy} from 'es-toolkit';
import {
  getLength,
  getLineDistance,
  getOffsets,
  getPointAt,
  intersectLines,
  isHorizontal,
  isOblique,
  movePoint,
  getDirection,
} from '../drawing/geometry';
import {isEvenlySpaced, isInsideGrid} from '../drawing/grid';
import {isTinted} from '../drawing/marks';
import {findCrossings, findTicks} from '../drawing/scales';
import type {Drawing} from '../drawing/traceDrawing';
import type {FigureDescriber} from '../question';
import {describeTick, formatScaleRequest} from './scaleText';

const SQUARES_REQUEST_PATTERN =
  /ます(?:め|目)?の?(?:いくつ|なんこ)ぶん(?:の?ながさ|(?<comparison>ながい|みじかい))?ですか。$/;

/** Returns the drawing's only tape, with the positions of its ends and dividers. */
function findTape(drawing: Drawing) {
  const [top, bottom, other] = sortBy(
    drawing.edges.filter(
      edge =>
        isHorizontal(edge) &&
        getLength(edge) > 0.9 * getLength(drawing.edges[0]),
    ),
    [edge => edge.from.y],
  );
  const cuts =
    bottom && !other
      ? findCrossings(drawing, top, getLineDistance(top, bottom.from) / 2)
      : [];
  return cuts.length > 2 && cuts.at(-1)! - cuts[0] > 0.95 * getLength(top)
    ? {top, bottom, cuts}
    : null;
}

/** A tape of 1m in equal parts, some of them tinted. */
export const describeFractionTape: FigureDescriber = (drawing, {text}) => {
  const [label, ...otherLabels] = drawing.labels.filter(candidate =>
    /[2-9m]/.test(candidate.text),
  );
  const tape =
    /色.*長さは.*何m/.test(text) &&
    !/[02-9]|ない/.test(text) &&
    /^1\(?m\)?$/.test(label?.text) &&
    findTape(drawing);
  if (!tape || otherLabels.length > 0 || !isEvenlySpaced(tape.cuts)) {
    return null;
  }
  const {top, bottom, cuts} = tape;
  const partCount = cuts.length - 1;
  const fills = range(partCount)
    .map(index => (cuts[index] + cuts[index + 1]) / 2)
    .filter(along =>
      isTinted(
        drawing,
        getPointAt(bottom, along, -9),
        getPointAt(bottom, along, 9),
      ),
    );
  // With a 0 at the start, the label marks a position instead of the whole length.
  const labelShare = drawing.labels.some(mark => /^[0O]$/.test(mark.text))
    ? 1
    : 0.5;
  if (
    fills.length === 0 ||
    Math.abs(getOffsets(top, label).along - labelShare * getLength(top)) >
      drawing.glyphHeight
  ) {
    return null;
  }
  return /小数/.test(text)
    ? describeTick(
        '数直線',
        [
          {tickIndex: 0, value: 0},
          {tickIndex: partCount, value: 1},
        ],
        fills.length,
        'm',
      ) + formatScaleRequest(text, '何m')
    : `1mを${partCount}等分した${fills.length}こ分の長さは何mですか。`;
};

/** A tape diagram of two parts and their whole, of which two are numbered. */
export const describeTapeDiagram: FigureDescriber = (drawing, {text}) => {
  const labels = drawing.labels.filter(label => /\d/.test(label.text));
  const tape =
    /□に(?:あてはまる|入る|はいる)(?:数|かず)/.test(text) &&
    !/\d|面積|倍/.test(text) &&
    labels.length === 2 &&
    findTape(drawing);
  if (!tape || tape.cuts.length !== 3) {
    return null;
  }
  const [start, divider, end] = tape.cuts;
  const matches = [start + divider, divider + end, start + end].map(sum =>
    labels.filter(
      label =>
        Math.abs(getOffsets(tape.top, label).along - sum / 2) <
        0.2 * Math.min(divider - start, end - divider) + drawing.glyphHeight,
    ),
  );
  const [first, second, whole] = matches.map(([label]) =>
    label ? /^\D*(\d+)(\D*)$/.exec(label.text)?.[1] : '□',
  );
  const units = new Set(labels.map(label => label.text.replace(/.*\d/, '')));
  return matches.flat().length === 2 &&
    labels.every(label => matches.some(([match]) => match === label)) &&
    first &&
    second &&
    whole &&
    units.size === 1
    ? `□にあてはまる数を求めましょう。\n${first}+${second}=${whole}`
    : null;
};

/** Tinted tapes on squared paper, each named at its left. */
export const describeSquaredLengths: FigureDescriber = (
  drawing,
  {text, request},
) => {
  const {grid, labels, edges, curvePoints, glyphHeight} = drawing;
  const groups = SQUARES_REQUEST_PATTERN.exec(request)?.groups;
  // A pencil's tip or a bent string has a length that its tint does not show.
  if (
    !groups ||
    /\d|どちら|あわせ/.test(text) ||
    grid.rowLines.length < 2 ||
    edges.some(isOblique) ||
    curvePoints.filter(point => isInsideGrid(grid, point)).length > glyphHeight
  ) {
    return null;
  }
  // The tapes hide most of some grid lines, so each is joined up from its two ends.
  const [tops, bottoms] = [grid.rowLines[0], grid.rowLines.at(-1)!].map(line =>
    findTicks(drawing, line).map(along => getPointAt(line, along)),
  );
  const columnLines =
    tops.length === bottoms.length
      ? tops.map((from, index) => ({from, to: bottoms[index]}))
      : [];
  const tapes = labels
    .filter(
      label => label.x < tops[0]?.x && /^[\p{L}㋐-㋔]+$/u.test(label.text),
    )
    .map(from => {
      const row = {
        from,
        to: movePoint(from, getDirection(grid.rowLines[0]), 1),
      };
      const borders = columnLines.map(
        line => getOffsets(row, intersectLines(row, line)).along,
      );
      const [starts, ends] = [9, -9].map(offset =>
        range(borders.length).filter(index =>
          isTinted(
            drawing,
            getPointAt(row, borders[index] + offset),
            getPointAt(row, borders[index] - offset),
          ),
        ),
      );
      return {
        name: from.text,
        count:
          starts.length === 1 && ends.length === 1 ? ends[0] - starts[0] : 0,
      };
    });
  const subjects = tapes
    .filter(({name}) =>
      new RegExp(`(?:^|[はと、])${name}[はとのよ]`).test(request),
    )
    .map(({name}) => `「${name}」`);
  const isDifference = Boolean(groups.comparison) || /ちがい/.test(request);
  return tapes.length > 1 &&
    tapes.every(({count}) => count > 0) &&
    subjects.length === (isDifference ? 2 : 1)
    ? `ますのずで、${tapes.map(({name, count}) => `「${name}」は${'■'.repeat(count)}`).join('、')}です。${subjects.join('と')}${isDifference ? 'のちがい' : ''}はいくつですか。`
    : null;
};
