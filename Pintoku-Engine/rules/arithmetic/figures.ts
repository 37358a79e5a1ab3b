import type {Figure, FigureOf, SingleFigure} from '@pintoku/common';
import Fraction from 'fraction.js';

/** Stacks the figures that are defined. */
export function stackFigures(
  top: SingleFigure | undefined,
  bottom: SingleFigure | undefined,
): Figure | undefined {
  return top && bottom
    ? {type: 'stack', figures: [top, bottom]}
    : (top ?? bottom);
}

/** Equal expressions one under another, the last highlighted. A line is LaTeX, or LaTeX and a note. */
export function buildWorkingFigure(
  ...lines: (string | [latex: string, note: string])[]
): FigureOf<'expression'> {
  return {
    type: 'expression',
    lines: lines.map((line, index) => {
      const [latex, note] = typeof line === 'string' ? [line] : line;
      return {
        text: index === 0 ? `$${latex}$` : `$=${latex}$`,
        note: index === 0 ? undefined : note,
        isHighlighted: index > 0 && index === lines.length - 1,
      };
    }),
  };
}

/** 関係図 of two quantities; every argument is markup. */
export function buildArrowFigure(
  from: string,
  forwardLabel: string,
  to: string,
  backwardLabel?: string,
): FigureOf<'relationDiagram'> {
  return {
    type: 'relationDiagram',
    nodes: [from, to].map(text => ({text, isHighlighted: /[□?]/.test(text)})),
    links: [{forwardLabel, backwardLabel}],
  };
}

/** A tape of labelled parts under a brace for the whole. */
export function buildPartWholeFigure(
  wholeLabel: string,
  parts: [length: number, label: string][],
): FigureOf<'tapeDiagram'> {
  const longest = Math.max(...parts.map(([length]) => length)) || 1;
  // A very short part still needs room for its label.
  const segments = parts.map(([length, label], index) => ({
    length: Math.max(length / longest, 0.25),
    label,
    tone: index % 2 === 0 ? ('primary' as const) : ('secondary' as const),
    isHighlighted: /[□?x]/.test(label),
  }));
  const to = segments.reduce((sum, {length}) => sum + length, 0);
  return {
    type: 'tapeDiagram',
    tapes: [
      {segments, braces: [{side: 'above', from: 0, to, label: wholeLabel}]},
    ],
  };
}

/** Jumps along a number line through `stops`, each labelled with its size. */
export function buildJumpFigure(
  stops: (number | Fraction)[],
  hidesLast: boolean,
): FigureOf<'numberLine'> {
  const values = stops.map(Number);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const isCountable = max - min <= 20 && values.every(Number.isInteger);
  const margin = isCountable ? 1 : (max - min) / 8;
  return {
    type: 'numberLine',
    range: [Math.max(0, min - margin), max + margin],
    tickStep: isCountable ? 1 : undefined,
    ticks: values.map((value, index) => ({
      value,
      label: hidesLast && index === stops.length - 1 ? '□' : `${stops[index]}`,
    })),
    arrows: values.slice(1).map((to, index) => ({
      from: values[index],
      to,
      label: `${new Fraction(stops[index + 1]).sub(stops[index]).abs()}`,
      isHighlighted: index === stops.length - 2,
    })),
  };
}

/** `groupCount` columns of `groupSize` dots; columns from `splitIndex` on are highlighted. */
export function buildDotArray(
  groupSize: number,
  groupCount: number,
  splitIndex = groupCount,
): FigureOf<'array'> {
  const rows = {rowIndex: 0, rowCount: groupSize};
  return {
    type: 'array',
    cellShape: 'dot',
    rowCount: groupSize,
    columnCount: groupCount,
    leftLabel: `${groupSize}`,
    topLabel: `${groupCount}`,
    regions: [
      {
        ...rows,
        columnIndex: 0,
        columnCount: splitIndex,
        tone: 'primary' as const,
      },
      {
        ...rows,
        columnIndex: splitIndex,
        columnCount: groupCount - splitIndex,
        tone: 'secondary' as const,
        isHighlighted: true,
      },
    ].filter(region => region.columnCount > 0),
  };
}

/** The double number line of perOne×count=total. `labels` are those three as markup, one of them □. */
export function buildRateLines(
  [topLabel, bottomLabel]: string[],
  [perOne, count, total]: string[],
  countValue: number,
): FigureOf<'doubleNumberLine'> {
  // Kept apart from 0 and 1, so that the labels do not overlap.
  const position =
    countValue < 1 ? 0.25 + countValue / 2 : Math.min(4, countValue + 0.3);
  return {
    type: 'doubleNumberLine',
    topLabel,
    bottomLabel,
    marks: [
      {position: 1, top: perOne, bottom: '1', isHighlighted: perOne === '□'},
      {position, top: total, bottom: count, isHighlighted: perOne !== '□'},
    ],
  };
}
