import type {SingleFigure} from '@pintoku/common';
import {listDivisors, listIntegers} from '../../../math/integers';
import {ONE} from '../../../math/Polynomial';
import {writeArithmetic} from '../../model/evaluateFormula';
import {
  isOperation,
  listQuantities,
  listRelatedQuantities,
  listSignedTerms,
} from '../../model/formula';
import type {Meaning} from '../../model/types';
import {formatClockTime} from '../formatAmount';
import {
  buildCaseTable,
  buildDoubleNumberLine,
  buildGroupsDiagram,
  buildRatioDiagram,
  buildTimesDiagram,
  listSiblingRelations,
} from './productDiagrams';
import {buildBorderDiagram, buildShapeDiagram} from './shapeDiagram';
import {
  buildComparisonDiagram,
  buildPartWholeDiagram,
  type Drawing,
  isUnknownText,
} from './tapeDiagrams';

const MAX_LISTED_COUNT = 9;
function buildTimeline({
  relation,
  presenter,
  getText,
  isHint,
}: Drawing): SingleFigure {
  const quantities = listRelatedQuantities(relation);
  const clocks = quantities.filter(({unit}) => unit.dimension === 'clock');
  const [from, to] = clocks
    .map(clock => presenter.getSize(clock))
    .sort((left, right) => left - right);
  const hours = listIntegers(
    Math.floor(from / 60),
    Math.max(Math.ceil(to / 60), Math.floor(from / 60) + 1),
  );
  return {
    type: 'numberLine',
    range: [hours[0] * 60, hours.at(-1)! * 60],
    tickStep: hours.length > 4 ? 60 : 10,
    ticks: hours
      .filter((_, index) => hours.length <= 7 || index % 3 === 0)
      .map(hour => ({value: hour * 60, label: formatClockTime(hour * 60)})),
    points: clocks.map(clock => ({
      value: presenter.getSize(clock),
      label: getText(clock),
      isHighlighted: isUnknownText(getText(clock)),
    })),
    intervals: [
      {
        from,
        to,
        label: getText(
          quantities.find(quantity => !clocks.includes(quantity))!,
        ),
        tone: 'secondary',
      },
    ],
    arrows: isHint
      ? []
      : [
          isUnknownText(
            getText(clocks.find(clock => presenter.getSize(clock) === from)!),
          )
            ? {from: to, to: from, label: 'もどす'}
            : {from, to, label: 'すすめる'},
        ],
  };
}

/** Shows with four things how many gaps a row or a ring has. */
function buildGapDiagram({relation}: Drawing): SingleFigure {
  const isRing = !isOperation(relation.formula);
  // prettier-ignore
  const points: [number, number][] = isRing ? [[0, 0], [1, 0], [1, 1], [0, 1]] : [[0, 0], [1, 0], [2, 0], [3, 0]];
  return {
    type: 'geometry',
    elements: [
      ...points.slice(isRing ? 0 : 1).map(point => ({
        kind: 'segment' as const,
        from: points.at(points.indexOf(point) - 1)!,
        to: point,
        label: 'あいだ',
        tone: 'secondary' as const,
      })),
      ...points.map(at => ({
        kind: 'point' as const,
        at,
        tone: 'primary' as const,
      })),
    ],
  };
}

function buildMeasureTable({
  relation,
  presenter,
  getText,
  isHint,
}: Drawing): SingleFigure {
  const common = presenter.getSize(relation.result);
  const isMultiple = relation.meaning === 'commonMultiple';
  const rows = listQuantities(relation.formula).map(quantity => {
    const size = presenter.getSize(quantity);
    const numbers = isMultiple
      ? listIntegers(1, Math.min(common / size, MAX_LISTED_COUNT)).map(
          index => index * size,
        )
      : listDivisors(size);
    const shown = isHint ? numbers.slice(0, 1) : numbers;
    return [
      `${size}の ${isMultiple ? '倍数' : '約数'}`,
      shown.join('、') + (isHint || isMultiple ? '、…' : ''),
    ];
  });
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: [...rows, [relation.result.label, getText(relation.result)]],
  };
}

function buildStatementFigure({
  relation,
  presenter,
  getText,
}: Drawing): SingleFigure {
  const [left, right] = [relation.formula, relation.result].map(
    side =>
      writeArithmetic(side, quantity =>
        isUnknownText(getText(quantity))
          ? {value: ONE, latex: '\\markC{\\square}'}
          : presenter.write(quantity),
      ).latex,
  );
  return {type: 'expression', lines: [{text: `$${left}=${right}$`}]};
}

/** Signed amounts are places and moves on a number line, not lengths of tape. */
function buildSignedLine({
  relation,
  presenter,
  getText,
}: Drawing): SingleFigure {
  const [first, ...rest] = listRelatedQuantities(relation);
  const move = rest.find(({label}) => label === 'ちがい') ?? rest[0];
  const places = [
    first,
    ...rest.filter(quantity => quantity !== move).slice(-1),
  ];
  const [from, to] = places.map(place =>
    presenter.write(place).value.toNumber(),
  );
  return {
    type: 'numberLine',
    range: [Math.min(from, to, 0) - 1, Math.max(from, to, 0) + 1],
    ticks: [{value: 0, label: '0'}],
    points: places.map((place, index) => ({
      value: [from, to][index],
      label: getText(place),
    })),
    intervals: [
      {
        from: Math.min(from, to),
        to: Math.max(from, to),
        label: rest.length > 2 ? '変化' : getText(move),
        tone: 'secondary',
      },
    ],
  };
}

const BUILDERS: Partial<Record<Meaning, (drawing: Drawing) => SingleFigure>> = {
  compare: buildComparisonDiagram,
  matching: buildComparisonDiagram,
  equalize(drawing) {
    const relation = drawing.presenter.solution.model.relations.findLast(
      ({meaning, result}) =>
        ['compare', 'times'].includes(meaning) && !result.value,
    )!;
    return buildDiagram({...drawing, relation});
  },
  clock: buildTimeline,
  interval: buildGapDiagram,
  groups: buildGroupsDiagram,
  times: buildTimesDiagram,
  half: buildTimesDiagram,
  work: buildTimesDiagram,
  ratio: buildRatioDiagram,
  commonMultiple: buildMeasureTable,
  commonDivisor: buildMeasureTable,
  geometry: buildShapeDiagram,
  border: buildBorderDiagram,
  pythagoras: buildShapeDiagram,
  phrase: buildStatementFigure,
  function: buildStatementFigure,
  angle: buildStatementFigure,
  pattern: buildStatementFigure,
  similarity: buildStatementFigure,
  signed: drawing =>
    (listQuantities(drawing.relation.formula).length === 2
      ? buildSignedLine
      : buildStatementFigure)(drawing),
  constantProduct: drawing =>
    buildCaseTable(
      drawing,
      listSiblingRelations(drawing).map(({formula}) => listQuantities(formula)),
    ),
  proportion(drawing) {
    const [b, c, a, d] = listRelatedQuantities(drawing.relation);
    return buildCaseTable(drawing, [
      [a, b],
      [c, d],
    ]);
  },
};

/** Draws one relation with the story's own nouns. */
export function buildDiagram(drawing: Drawing): SingleFigure {
  const {relation, presenter} = drawing;
  const isSum = listSignedTerms(relation.formula).length > 1;
  const hasNegative = listRelatedQuantities(relation).some(
    quantity => presenter.write(quantity).value.toNumber() < 0,
  );
  if (
    isSum &&
    hasNegative &&
    ['compare', 'change', 'combine'].includes(relation.meaning)
  ) {
    return buildSignedLine(drawing);
  }
  const buildDefault = isSum ? buildPartWholeDiagram : buildDoubleNumberLine;
  return (
    isSum && relation.meaning === 'groups'
      ? buildDefault
      : (BUILDERS[relation.meaning] ?? buildDefault)
  )(drawing);
}
