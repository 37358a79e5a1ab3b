import type {FigureOf} from '@pintoku/common';
import {getSum, listIntegers} from '../../math/integers';

export type CounterRun = FigureOf<'tenFrame'>['sets'][number]['runs'][number];

/** Lays `runs` out in order across as many ten-frames as they need. */
export function buildTenFrames(...runs: CounterRun[]): FigureOf<'tenFrame'> {
  const counts = runs.map(run => run.count);
  const frameCount = Math.max(1, Math.ceil(getSum(counts) / 10));
  return {
    type: 'tenFrame',
    sets: listIntegers(0, frameCount - 1).map(frameIndex => ({
      isFramed: true,
      runs: runs
        .map((run, index) => {
          const start = getSum(counts.slice(0, index)) - frameIndex * 10;
          const count = Math.min(10, start + run.count) - Math.max(0, start);
          return {...run, count};
        })
        .filter(run => run.count > 0),
    })),
  };
}

/** Counters that join, or that are crossed out. */
export function buildCounterFigure(
  left: number,
  operator: string,
  right: number,
): FigureOf<'tenFrame'> {
  const isAddition = operator === '+';
  return buildTenFrames(
    {count: isAddition ? left : left - right, tone: 'primary'},
    {
      count: right,
      tone: 'secondary',
      isCrossed: !isAddition,
      isHighlighted: true,
    },
  );
}

/** さくらんぼ under `terms[splitIndex]`; a part that is "?" or "□" is highlighted. */
export function buildNumberBond(
  terms: (string | number)[],
  splitIndex: number,
  parts: (string | number)[],
): FigureOf<'numberBond'> {
  return {
    type: 'numberBond',
    terms: terms.map(term =>
      `${term}`.replace(/^\+$/, '＋').replace(/^-$/, '−'),
    ),
    splitIndex,
    parts: parts.map((part, index) => ({
      label: `${part}`,
      tone: index % 2 === 0 ? 'secondary' : 'accent',
      isHighlighted: /[?□]/.test(`${part}`),
    })),
  };
}
