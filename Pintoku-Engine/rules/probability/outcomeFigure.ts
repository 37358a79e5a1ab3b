import type {FigureOf} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import type {ProbabilityEvent} from './eventPhrases';
import {listOutcomes, type Experiment, type Outcome} from './experiments';

const MAX_TABLE_SIZE = 7;
const MAX_TREE_SIZE = 12;
const MAX_LIST_SIZE = 35;

/** A list, a two-way table, a tree, or counts by first draw, whichever fits a phone. */
export function buildOutcomeFigure(
  experiment: Experiment,
  event?: ProbabilityEvent,
): FigureOf<'table' | 'tree'> {
  const {items, drawCount} = experiment;
  const outcomes = listOutcomes(experiment);
  const getStyle = (outcome: Outcome) =>
    event?.occursIn(outcome)
      ? {tone: 'primary' as const, isHighlighted: true}
      : {};
  if (drawCount === 1 && items.length <= MAX_LIST_SIZE) {
    const cells = outcomes.map(outcome => ({
      text: outcome[0].label,
      ...getStyle(outcome),
    }));
    const rowIndexes = listIntegers(0, (cells.length - 1) / MAX_TABLE_SIZE);
    return {
      type: 'table',
      rows: rowIndexes.map(index =>
        cells.slice(index * MAX_TABLE_SIZE, (index + 1) * MAX_TABLE_SIZE),
      ),
    };
  }
  if (drawCount === 2 && items.length > 2 && items.length <= MAX_TABLE_SIZE) {
    const buildCell = (outcome: Outcome | undefined) =>
      outcome
        ? {
            text: `${event?.measure?.(outcome) ?? (event?.occursIn(outcome) ? '○' : '・')}`,
            ...getStyle(outcome),
          }
        : {text: '', tone: 'muted' as const};
    const rows = items.map(first => [
      first.label,
      ...items.map(second =>
        buildCell(
          outcomes.find(([left, right]) => left === first && right === second),
        ),
      ),
    ]);
    return {
      type: 'table',
      hasHeaderRow: true,
      hasHeaderColumn: true,
      rows: [['', ...items.map(item => item.label)], ...rows],
    };
  }
  if (outcomes.length <= MAX_TREE_SIZE) {
    return {
      type: 'tree',
      paths: outcomes.map(outcome => ({
        nodes: outcome.map(item => item.label),
        ...getStyle(outcome),
        ...(event?.occursIn(outcome) && {label: '○'}),
      })),
    };
  }
  const getGroup = ([first]: Outcome) =>
    drawCount > 1 && items.length <= MAX_TABLE_SIZE
      ? first.label
      : (first.categories[0] ?? '全体');
  const rows = [...new Set(outcomes.map(getGroup))].map(group => {
    const members = outcomes.filter(outcome => getGroup(outcome) === group);
    return [
      group,
      `${members.length}`,
      event
        ? {
            text: `${members.filter(event.occursIn).length}`,
            isHighlighted: true,
          }
        : '?',
    ];
  });
  return {
    type: 'table',
    hasHeaderRow: true,
    rows: [[drawCount > 1 ? '1つ目' : '種類', '全部', 'あてはまる'], ...rows],
  };
}
