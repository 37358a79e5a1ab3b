import {isGradeAtLeast, type SingleFigure} from '@pintoku/common';
import {isOperation, isQuantity, listQuantities} from '../../model/formula';
import type {Formula} from '../../model/types';
import {formatUnit} from '../formatAmount';
import {getLabel} from '../Presenter';
import {splitProduct} from '../wording/productWording';
import {
  buildEqualPartsDiagram,
  type Drawing,
  isUnknownText,
} from './tapeDiagrams';

const MAX_SEGMENT_COUNT = 12;

function isSmallCount(size: number, max = MAX_SEGMENT_COUNT): boolean {
  return Number.isInteger(size) && size >= 1 && size <= max;
}

export function buildDoubleNumberLine({
  relation,
  presenter,
  getText,
  isHint,
  sought,
}: Drawing): SingleFigure {
  const {rate, count, whole} = splitProduct({relation});
  const size = presenter.getSize(count);
  // The two marks stay far enough apart for their labels.
  const position =
    size < 1
      ? Math.min(Math.max(size, 0.3), 0.7)
      : Math.min(Math.max(size, 1.4), 4);
  const [countQuantity] = listQuantities(count);
  const createMark = (at: number, top: string, bottom: string) => ({
    position: at,
    top,
    bottom,
    isHighlighted: isUnknownText(top + bottom),
  });
  const getAxisName = (formula: Formula) => {
    const noun = getLabel(formula).split(' ').at(-1)!;
    return isQuantity(formula) && /^[量数]$/.test(noun) && formula.unit.symbol
      ? `(${formatUnit(presenter.getUnit(formula.unit))})`
      : noun;
  };
  const factor = isUnknownText(getText(count))
    ? '?'
    : `$${presenter.write(count).latex}$`;
  return {
    type: 'doubleNumberLine',
    topLabel: getAxisName(whole),
    bottomLabel: getAxisName(count),
    marks: [
      createMark(
        1,
        getText(rate).replace(/^[時分秒]速/, ''),
        countQuantity && countQuantity.unit.dimension !== 'parts'
          ? presenter.formatValue(countQuantity, '1')
          : '1',
      ),
      createMark(position, getText(whole), getText(count)),
    ].sort((left, right) => left.position - right.position),
    arrows: isHint
      ? []
      : [
          rate === sought
            ? {from: position, to: 1, label: `÷${factor}`}
            : {from: 1, to: position, label: `×${factor}`},
        ],
  };
}

export function buildGroupsDiagram(drawing: Drawing): SingleFigure {
  const {relation, presenter, getText} = drawing;
  const {rate, count, whole} = splitProduct({relation});
  const [itemCount, groupCount] = [rate, count].map(part =>
    presenter.getSize(part),
  );
  if (
    isGradeAtLeast(presenter.grade, 'E4') ||
    !isSmallCount(groupCount, 9) ||
    isUnknownText(getText(count))
  ) {
    return buildDoubleNumberLine(drawing);
  }
  return isQuantity(rate) &&
    rate.unit.isCounter &&
    isSmallCount(itemCount, 10) &&
    !isUnknownText(getText(rate))
    ? {
        type: 'groups',
        groupCount: drawing.isHint ? 1 : groupCount,
        itemCount,
        groupLabel: getText(rate),
      }
    : buildEqualPartsDiagram([
        {label: getLabel(rate), count: 1, text: getText(rate)},
        {label: getLabel(whole), count: groupCount, text: getText(whole)},
      ]);
}

export function buildTimesDiagram(drawing: Drawing): SingleFigure {
  const {relation, presenter, getText} = drawing;
  const {rate, count, whole} = splitProduct({relation});
  const [base, multiple] =
    count === relation.result ? [count, rate] : [rate, count];
  return isSmallCount(
    presenter.getSize(multiple),
    relation.meaning === 'work' ? 60 : MAX_SEGMENT_COUNT,
  ) && !isUnknownText(getText(multiple))
    ? buildEqualPartsDiagram([
        {label: getLabel(base), count: 1, text: getText(base)},
        {
          label: getLabel(whole),
          count: presenter.getSize(multiple),
          text: getText(whole),
        },
      ])
    : buildDoubleNumberLine(drawing);
}

export function buildCaseTable(
  {getText}: Drawing,
  cases: Formula[][],
): SingleFigure {
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: cases[0].map((quantity, index) => [
      getLabel(quantity).replace(/^(?:1つ目の|.*の ときの) /, ''),
      ...cases.map(values => ({
        text: getText(values[index]),
        isHighlighted: isUnknownText(getText(values[index])),
      })),
    ]),
  };
}

export function listSiblingRelations({relation, presenter}: Drawing) {
  return presenter.solution.model.relations.filter(
    ({meaning, formula}) =>
      meaning === relation.meaning &&
      isOperation(formula) &&
      formula.operator === '×',
  );
}

export function buildRatioDiagram(drawing: Drawing): SingleFigure {
  const {presenter, getText} = drawing;
  const products = listSiblingRelations(drawing).map(relation =>
    splitProduct({relation}),
  );
  return products.every(({count}) => isSmallCount(presenter.getSize(count), 20))
    ? buildEqualPartsDiagram(
        products.map(({count, whole}) => ({
          label: getLabel(whole),
          count: presenter.getSize(count),
          text: getText(whole),
        })),
      )
    : buildCaseTable(
        drawing,
        products.map(({count, whole}) => [count, whole]),
      );
}
