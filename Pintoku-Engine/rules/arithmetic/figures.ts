import type {Figure, FigureOf, SingleFigure} from '@pintoku/common';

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
