import {difference, groupBy, maxBy, minBy, sortBy, uniq} from 'es-toolkit';
import {
  containsCenter,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
} from '../../image/box';
import {findClusters, splitRuns} from '../../image/clusters';
import type {Component} from '../../image/components';
import {getCenter, getOffsets, isHorizontal} from '../drawing/geometry';
import {findBracketedUnit} from '../drawing/labels';
import {findTickIndex, getTickValue, readScale} from '../drawing/scales';
import {classifySymbol} from '../drawing/symbols';
import type {Drawing} from '../drawing/traceDrawing';
import type {FigureDescriber} from '../question';
import {describeCategories, describeStatistic} from './dataText';

const SHAPE_WORDS: [RegExp, string][] = [
  [/ほし|星/, '★☆'],
  [/まる|丸/, '●○'],
  [/さんかく|三角/, '▲△'],
  [/しかく|四角/, '■◇'],
  [/くろい?|黒い?|いろの(?:ついた|ぬってある)|いろをぬった/, '★●▲■'],
  [/しろい?|白い?/, '☆○△◇'],
];
const COUNT_REQUEST_PATTERN =
  /^(?<subject>[^、。\d]{1,10}?)(?:は、?(?:ぜんぶで)?(?:いくつ|なんこ)(?:あります|です)か。|の(?:かず|数)を(?:かぞえて、?)?(?:すうじで|数字で)?(?:かき|かぞえ)ましょう。)(?:(?:かずを)?すうじでかきましょう。)?$/;
const ORDER_REQUEST_PATTERN =
  /^(?<subject>[^、。\d]{1,10}?)は、?(?<side>ひだり|みぎ|左|右|まえ|うしろ)から(?:なん|何)(?:ばんめ|ばん目|番目)(?:です|にあります)か。$/;

/** A tint inside an outline is a component of its own. */
const dropFills = (marks: Component[]) =>
  marks.filter(
    mark =>
      !marks.some(
        outline =>
          getWidth(outline) > getWidth(mark) &&
          containsCenter(outline, mark) &&
          mark.peakInk < 0.7 * outline.peakInk,
      ),
  );

/** Returns the stacks of equal circles above the line `getHeightAbove` measures from, each from its bottom; null if other ink is among them. */
function findStacks(
  drawing: Drawing,
  getHeightAbove: (component: Component) => number,
): Component[][] | null {
  const marks = dropFills(
    drawing.components.filter(
      component =>
        getHeightAbove(component) > 0 &&
        getHeight(component) < 6 * drawing.glyphHeight &&
        getWidth(component) < 2 * drawing.glyphHeight &&
        getWidth(component) > 0.3 * drawing.glyphHeight,
    ),
  );
  if (
    marks.length < 3 ||
    !marks.every(mark => /[●○]/.test(classifySymbol(drawing, mark) ?? ''))
  ) {
    return null;
  }
  const size = getWidth(marks[0]);
  const stacks = findClusters(
    marks,
    (first, second) =>
      Math.abs(getCenterX(first) - getCenterX(second)) < 0.4 * size &&
      Math.abs(getCenterY(first) - getCenterY(second)) < 2.3 * size,
  );
  return sortBy(
    stacks.map(stack => sortBy(stack, [getHeightAbove])),
    [([bottom]) => bottom.left],
  );
}

export const describeDotPlot: FigureDescriber = (drawing, question) => {
  const [axis] = drawing.segments.filter(isHorizontal);
  const scale =
    axis &&
    /平均|中央値|最頻値|範囲/.test(question.request) &&
    readScale(drawing, axis);
  const stacks =
    scale &&
    findStacks(
      drawing,
      component => -getOffsets(axis, getCenter(component)).across,
    );
  if (!stacks) {
    return null;
  }
  // A dot that touches the axis would be lost in it.
  if (
    stacks.some(
      ([bottom]) =>
        -getOffsets(axis, getCenter(bottom)).across > 1.4 * getHeight(bottom),
    )
  ) {
    return null;
  }
  const values = stacks.flatMap(stack =>
    stack.map(() =>
      getTickValue(scale, findTickIndex(scale, getCenter(stack[0]))),
    ),
  );
  return describeStatistic(values, question, findBracketedUnit(drawing.labels));
};

/** Columns of circles above a row of names. */
export const describePictograph: FigureDescriber = (drawing, question) => {
  const {
    grid: {rowLines},
    labels,
    glyphHeight,
  } = drawing;
  const lowestName = maxBy(
    labels.filter(({text}) => /[ぁ-ー一-龠]/.test(text)),
    ({y}) => y,
  );
  const baseline =
    lowestName &&
    rowLines.findLast(line => getOffsets(line, lowestName).across > 0);
  const stacks =
    baseline &&
    findStacks(
      drawing,
      component => -getOffsets(baseline, getCenter(component)).across,
    );
  if (!stacks) {
    return null;
  }
  const names = labels.filter(label => getOffsets(baseline, label).across > 0);
  const categories = stacks.map(stack => ({
    name:
      names.find(
        ({x}) => Math.abs(x - getCenterX(stack[0])) < 0.5 * glyphHeight,
      )?.text ?? '',
    value: stack.length,
    shownText: '●'.repeat(stack.length),
  }));
  return names.length === stacks.length
    ? describeCategories(categories, question, 'グラフで')
    : null;
};

/** Rows of circles, stars, triangles and squares to count, or to find a position in. */
export const describeSymbols: FigureDescriber = (
  drawing,
  {context, request},
) => {
  const groups = (
    COUNT_REQUEST_PATTERN.exec(request) ?? ORDER_REQUEST_PATTERN.exec(request)
  )?.groups;
  if (!groups || /\d/.test(context) || /と|より|ない/.test(groups.subject)) {
    return null;
  }
  const sideLabels = drawing.labels.filter(({text}) =>
    /^(?:ひだり|みぎ|左|右|まえ|うしろ)$/.test(text),
  );
  const shapes = dropFills(
    difference(
      drawing.components,
      sideLabels.flatMap(label => label.components),
    ).filter(
      component =>
        Math.max(getWidth(component), getHeight(component)) >
        0.3 * drawing.glyphHeight,
    ),
  );
  const marks = shapes.filter(
    frame => shapes.filter(shape => containsCenter(frame, shape)).length < 3,
  );
  const size = getHeight(minBy(marks, getHeight) ?? drawing.box);
  const rows = splitRuns(
    sortBy(marks, [getCenterY]),
    0.6 * size,
    getCenterY,
  ).map(row =>
    sortBy(row, [getCenterX]).map(mark => classifySymbol(drawing, mark)),
  );
  const symbols = uniq(rows.flat());
  const filters = SHAPE_WORDS.filter(([pattern]) =>
    pattern.test(groups.subject),
  );
  const otherWords = filters
    .reduce((rest, [pattern]) => rest.replace(pattern, ''), groups.subject)
    .replace(/の|かたち|形/g, '');
  const targets = symbols.filter(
    symbol =>
      filters.every(([, members]) => members.includes(symbol!)) &&
      (otherWords === '' ||
        otherWords === symbol ||
        (symbols.length === 1 && !/へん|かど|てん|点|ぼう/.test(otherWords))),
  );
  const hasOneSize = Object.values(
    groupBy(marks, mark => classifySymbol(drawing, mark) ?? ''),
  ).every(group =>
    group.every(
      mark => getHeight(mark) < 1.3 * getHeight(minBy(group, getHeight)!),
    ),
  );
  if (
    symbols.includes(null) ||
    targets.length !== 1 ||
    !hasOneSize ||
    marks.length < 2 ||
    (groups.side && rows.length > 1)
  ) {
    return null;
  }
  const start = sideLabels.find(({text}) => text === groups.side);
  const end = sideLabels.find(label => label !== start);
  if (/まえ|うしろ/.test(request) && !start && !end) {
    return null;
  }
  const startsLeft = start
    ? start.x < marks[0].left
    : end
      ? end.x > marks[0].left
      : /ひだり|左/.test(request);
  const side = startsLeft ? 'ひだり' : 'みぎ';
  return `${targets[0]}は ${groups.side ? `${side}から なんばんめですか。` : 'いくつ ありますか。'}\n${rows.map(row => row.join('')).join('\n')}`;
};

/** Coins or place-value cards: outlines that each hold one number. */
export const describeCoins: FigureDescriber = (
  {components, labels, glyphHeight},
  {text},
) => {
  const isMoney =
    /^(?:したの)?(?:(?:おかね|お金)は、?)?(?:ぜんぶで|あわせて)?(?:なん円|何円|なんえん|いくら)(?:あります|です)か。$/.test(
      text,
    );
  if (
    !isMoney &&
    !/^[^\d。]*(?:カード|図)[がでの](?:あらわ|表)(?:す|した|している|された)(?:数|かず)(?:を(?:数字で|すうじで)?[書か]きましょう|はいくつですか)。$/.test(
      text,
    )
  ) {
    return null;
  }
  const outlines = dropFills(
    components.filter(
      component =>
        Math.max(getWidth(component), getHeight(component)) >
          1.3 * glyphHeight &&
        !labels.some(label => label.components.includes(component)),
    ),
  );
  const values = outlines.map(outline =>
    labels
      .filter(label => containsCenter(outline, label))
      .map(label => label.text)
      .join(),
  );
  const groups = Object.entries(groupBy(values, Number)).toReversed();
  if (
    groups.length < 2 ||
    values.length !== labels.length ||
    !values.every(value => /^[15]0{0,3}$/.test(value))
  ) {
    return null;
  }
  return isMoney
    ? `${groups.map(([value, {length}]) => `${value}円が ${length}こ`).join('、')} あります。ぜんぶで なん円ですか。`
    : `${groups.map(([value, {length}]) => `${value}を ${length}こ`).join('、')} あわせた 数は いくつですか。`;
};
