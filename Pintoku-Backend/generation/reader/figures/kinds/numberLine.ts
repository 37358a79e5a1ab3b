import {minBy, sortBy, uniq} from 'es-toolkit';
import {getHeight, getWidth} from '../../image/box';
import {
  getCenter,
  getLength,
  getLineDistance,
  getOffsets,
  getPointAt,
  isHorizontal,
  isVertical,
  type Point,
} from '../drawing/geometry';
import {hasDot} from '../drawing/marks';
import {
  findTickIndex,
  getTickPosition,
  getTickSpacing,
  getTickValue,
  readScale,
  snapToTick,
  type Scale,
} from '../drawing/scales';
import type {Drawing} from '../drawing/traceDrawing';
import type {FigureDescriber} from '../question';
import {describeTick, formatScaleRequest} from './scaleText';

const READING_PATTERN =
  /[めの目]もり|目盛|やじるし|矢印|矢じるし|[↓↑]|数直線|(?:かず|数)の(?:せん|線)/;
const FURTHER_STEP_PATTERN =
  /\d|いちばん|一|ひと|より|あわせ|合わせ|ちがい|差|和|きょり|距離|絶対値|間|あいだ|倍|中点|まん中|あと|がい数|四捨五入|反対|逆数|[たひ]すと|ひくと|分数.*小数|小数.*分数/;
const NAME_PATTERN = /[㋐-㋔A-EP-R]|(?<![ァ-ー])[アイウエオ](?![ァ-ー])/g;

/** Returns the tips of the arrows, or else the dots on the line. */
function findPointers(drawing: Drawing, {axis, ticks, marks}: Scale): Point[] {
  const {segments, components, labels, glyphHeight} = drawing;
  const textComponents = [
    ...marks.map(mark => mark.label),
    ...labels.filter(({text}) => /[^↓↑1lI|�]/.test(text)),
  ].flatMap(label => label.components);
  const shafts = [
    ...segments.filter(isVertical).map(({from, to}) => [from, to]),
    ...components
      .filter(
        component =>
          getHeight(component) >
            Math.max(0.6 * glyphHeight, 1.5 * getWidth(component)) &&
          !textComponents.includes(component),
      )
      .map(component =>
        [component.top, component.bottom].map(y => ({
          ...getCenter(component),
          y,
        })),
      ),
  ];
  const getClearance = (point: Point) =>
    getLineDistance(axis, point) / glyphHeight;
  const tips = shafts
    .map(ends => sortBy(ends, [getClearance]))
    .filter(
      ([tip, tail]) => getClearance(tip) < 1.8 && getClearance(tail) > 1.4,
    )
    .map(([tip]) => tip);
  return tips.length > 0
    ? tips
    : ticks
        .map(along => getPointAt(axis, along))
        .filter(point => hasDot(drawing, point));
}

export const describeNumberLine: FigureDescriber = (drawing, {text}) => {
  const [axis] = drawing.segments.filter(isHorizontal);
  const scale =
    axis &&
    READING_PATTERN.test(text) &&
    !FURTHER_STEP_PATTERN.test(text) &&
    readScale(drawing, axis);
  if (
    !scale ||
    drawing.labels.some(label => /^\(?[百千万億兆]/.test(label.text)) ||
    drawing.segments.some(
      segment =>
        segment !== axis && getLength(segment) > 4 * drawing.glyphHeight,
    )
  ) {
    return null;
  }
  const pointers = findPointers(drawing, scale);
  const names = uniq(text.match(NAME_PATTERN) ?? []);
  const nameLabel =
    names.length === 1 &&
    drawing.labels.find(
      label => label.text.normalize('NFKC') === names[0].normalize('NFKC'),
    );
  const askedPointers = nameLabel
    ? pointers.filter(
        pointer =>
          Math.abs(pointer.x - nameLabel.x) < 0.6 * drawing.glyphHeight,
      )
    : pointers;
  const tickIndexes = uniq(
    askedPointers.map(pointer => findTickIndex(scale, pointer)),
  ).sort((first, second) => first - second);
  const hasOtherNames =
    !nameLabel &&
    drawing.labels.filter(label => label.text.match(NAME_PATTERN)).length >
      tickIndexes.length;
  if (
    tickIndexes.length < Math.max(names.length, 1) ||
    tickIndexes.length > 5 ||
    hasOtherNames ||
    tickIndexes.some(Number.isNaN)
  ) {
    return null;
  }
  const unit =
    drawing.labels
      .map(label => /\((\w+)\)$/.exec(label.text)?.[1])
      .find(Boolean) ??
    /(?:何|なん)(\w+)/.exec(text)?.[1] ??
    '';
  return tickIndexes.map(
    tickIndex =>
      describeTick(
        /かずのせん|数の線/.test(text) ? '数の線' : '数直線',
        scale.marks,
        tickIndex,
        unit,
      ) + formatScaleRequest(text, unit ? `何${unit}` : 'いくつ'),
  );
};

/** A tape or line laid along a ruler from its zero. */
export const describeRuler: FigureDescriber = (drawing, {text}) => {
  if (
    !/長さ|ながさ/.test(text) ||
    !/[cm]m/.test(text) ||
    FURTHER_STEP_PATTERN.test(text)
  ) {
    return null;
  }
  const horizontals = drawing.segments.filter(isHorizontal);
  const scale = horizontals
    .slice(0, 3)
    .map(axis => readScale(drawing, axis))
    .find(
      candidate => candidate && [0.1, 0.5, 1].includes(candidate.valuePerTick),
    );
  if (!scale) {
    return null;
  }
  const getSide = (point: Point) =>
    getOffsets(scale.axis, point).across *
    Math.sign(getOffsets(scale.axis, scale.marks[0].label).across);
  const outlines = horizontals.filter(segment => getSide(segment.from) < -4);
  const outline = minBy(outlines, segment => -getSide(segment.from));
  const zeroIndex =
    scale.marks[0].tickIndex -
    Math.round(scale.marks[0].value / scale.valuePerTick);
  let tickIndexes = /はし/.test(text)
    ? uniq(
        findPointers(drawing, scale)
          .filter(tip => getSide(tip) < -2)
          .map(tip => findTickIndex(scale, tip)),
      )
    : [];
  if (outline) {
    // Shear moves both ends alike.
    const [start, end] = [outline.from, outline.to].map(point =>
      getTickPosition(scale, point),
    );
    const isPlainTape =
      outlines.length <= 2 &&
      outlines.every(
        other => Math.abs(getLength(other) - getLength(outline)) < 5,
      ) &&
      !drawing.curvePoints.some(
        point =>
          getSide(point) < -4 &&
          point.x > outline.to.x + 6 &&
          point.x < outline.to.x + drawing.glyphHeight,
      ) &&
      drawing.edges.every(edge => isHorizontal(edge) || isVertical(edge));
    tickIndexes =
      isPlainTape && Math.abs(start - zeroIndex) < 0.6
        ? [zeroIndex + snapToTick(end - start, getTickSpacing(scale))]
        : [];
  }
  return tickIndexes.length === 1 && getTickValue(scale, tickIndexes[0]) > 0
    ? describeTick('ものさし', scale.marks, tickIndexes[0], 'cm') +
        formatScaleRequest(text, '何cm何mm')
    : null;
};
