import type {FigureOf, SingleFigure, Tone} from '@pintoku/common';
import {getSum} from '../../../math/integers';
import {listSignedTerms} from '../../model/formula';
import type {Formula, Quantity, Relation} from '../../model/types';
import {getLabel, type Presenter} from '../Presenter';
import {splitComparison} from '../wording/sumWording';

/** What a diagram is drawn from. `getText` gives 「?」 for what is not known yet. */
export interface Drawing {
  relation: Relation;
  presenter: Presenter;
  getText(formula: Formula): string;
  /** A hint leaves out what gives the operation away. */
  isHint?: boolean;
  /** The quantity that the step finds. */
  sought?: Quantity;
}

type Tape = FigureOf<'tapeDiagram'>['tapes'][number];

const TONES: Tone[] = ['primary', 'secondary', 'muted'];
const MAX_COUNTER_COUNT = 20;
/** A shorter part has no room for its label. */
const MIN_PART_SHARE = 0.22;

export function isUnknownText(text: string): boolean {
  return text.includes('?');
}

function getStyle(text: string, index: number) {
  return {
    tone: isUnknownText(text) ? 'accent' : TONES[index % TONES.length],
    isHighlighted: isUnknownText(text),
  } as const;
}

/** Rewrites a sum so that both sides only add: result + removed = added. */
function balanceSides({
  result,
  formula,
}: Relation): [added: Formula[], removed: Formula[]] {
  const terms = listSignedTerms(formula);
  const listBySign = (sign: number) =>
    terms.filter(term => term.sign === sign).map(term => term.formula);
  return [listBySign(1), [result, ...listBySign(-1)]];
}

/** A tape of length 1, with each part's name under it. */
function buildTape(
  {presenter, getText}: Drawing,
  parts: Formula[],
  side: 'above' | 'below' = 'below',
): Tape {
  const sizes = parts.map(part => presenter.getSize(part));
  const shares = sizes.map(size =>
    Math.max(size / (getSum(sizes) || 1), MIN_PART_SHARE),
  );
  const lengths = shares.map(share => share / getSum(shares));
  return {
    segments: parts.map((part, index) => ({
      length: lengths[index],
      label: getText(part),
      ...getStyle(getText(part), index),
    })),
    braces: parts.flatMap((part, index) =>
      typeof part === 'number' || parts.length > 4
        ? []
        : {
            side,
            from: getSum(lengths.slice(0, index)),
            to: getSum(lengths.slice(0, index + 1)),
            label: getLabel(part),
          },
    ),
  };
}

function canCount({presenter}: Drawing, parts: Formula[]): boolean {
  const sizes = parts.map(part => presenter.getSize(part));
  return sizes.every(Number.isInteger) && getSum(sizes) <= MAX_COUNTER_COUNT;
}

function buildCounterRuns({presenter, getText}: Drawing, parts: Formula[]) {
  return parts.map((part, index) => ({
    count: presenter.getSize(part),
    label: getText(part),
    ...getStyle(getText(part), index),
  }));
}

export function buildPartWholeDiagram(drawing: Drawing): SingleFigure {
  const {relation, presenter, getText} = drawing;
  const sides = balanceSides(relation);
  const [[whole, ...others], parts] =
    sides[1].length === 1 ? sides.toReversed() : sides;
  if (others.length > 0) {
    return {
      type: 'tapeDiagram',
      tapes: [
        buildTape(drawing, sides[0], 'above'),
        buildTape(drawing, sides[1]),
      ],
    };
  }
  const label =
    typeof whole === 'number'
      ? `もとの 量 ${whole}`
      : `${getLabel(whole)}　${getText(whole)}`;
  if (
    (presenter.grade === 'E1' || relation.meaning === 'ordinal') &&
    canCount(drawing, parts)
  ) {
    const isRemoval =
      relation.meaning === 'change' && parts.includes(relation.result);
    const runs = buildCounterRuns(
      drawing,
      relation.meaning === 'ordinal' && parts.includes(relation.result)
        ? parts.toReversed()
        : parts,
    );
    return {
      type: 'counters',
      rows: [
        {
          label,
          runs: runs.map((run, index) => ({
            ...run,
            isCrossed: isRemoval && index > 0,
          })),
        },
      ],
    };
  }
  const tape = buildTape(drawing, parts);
  const brace = {
    side: 'above',
    from: 0,
    to: 1,
    label,
    isHighlighted: isUnknownText(label),
  } as const;
  return {
    type: 'tapeDiagram',
    tapes: [{...tape, braces: [brace, ...tape.braces!]}],
  };
}

export function buildComparisonDiagram(drawing: Drawing): SingleFigure {
  const {relation, presenter, getText} = drawing;
  if (listSignedTerms(relation.formula).length < 2) {
    return buildPartWholeDiagram(drawing);
  }
  const {larger, smaller, difference} = splitComparison(relation);
  if (presenter.grade === 'E1' && canCount(drawing, [larger])) {
    const [shared, extra] = buildCounterRuns(drawing, [smaller, difference]);
    const describeRow = (formula: Formula) =>
      `${getLabel(formula)}　${getText(formula)}`;
    return {
      type: 'counters',
      rows: [
        {
          label: describeRow(larger),
          runs: [
            {count: shared.count, tone: 'primary'},
            {...extra, tone: 'accent'},
          ],
        },
        {
          label: describeRow(smaller),
          runs: [{count: shared.count, tone: 'secondary'}],
        },
      ],
    };
  }
  const {segments, braces} = buildTape(drawing, [smaller, difference]);
  return {
    type: 'tapeDiagram',
    tapes: [
      {
        label: getLabel(larger),
        segments: buildTape(drawing, [larger]).segments,
      },
      {
        label: getLabel(smaller),
        segments: [segments[0], {...segments[1], isDashed: true}],
        braces: braces!.slice(1),
      },
    ],
  };
}

/** One tape per row, each cut into equal segments. */
export function buildEqualPartsDiagram(
  rows: {label: string; count: number; text: string}[],
): SingleFigure {
  return {
    type: 'tapeDiagram',
    tapes: rows.map(({label, count, text}, index) => ({
      label,
      segments: Array.from({length: count}, () => ({
        length: 1,
        tone: TONES[index % TONES.length],
      })),
      braces: [
        {
          side: 'above',
          from: 0,
          to: count,
          label: text,
          isHighlighted: isUnknownText(text),
        },
      ],
    })),
  };
}
