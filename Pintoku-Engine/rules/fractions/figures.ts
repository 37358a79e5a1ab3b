import type {FigureOf, Tone} from '@pintoku/common';
import type {FractionParts} from '../../math/numeral';
import {
  convertToImproper,
  expandParts,
  formatParts,
  getPartsValue,
} from './moves';

const MAX_DENOMINATOR = 30;
const MAX_WHOLE_COUNT = 4;
const BAR_TONES: Tone[] = ['primary', 'secondary', 'accent'];

function canDrawBars(terms: FractionParts[]): boolean {
  return (
    terms.length <= BAR_TONES.length &&
    terms.every(term => {
      const wholeCount = Math.max(1, Math.ceil(getPartsValue(term).valueOf()));
      return (
        wholeCount <= MAX_WHOLE_COUNT &&
        term.denominator * Math.sqrt(wholeCount) <= MAX_DENOMINATOR
      );
    })
  );
}

/** One bar per term, recut into `commonDenominator` parts if given. Undefined when too fine to see. */
export function buildFractionBars(
  terms: FractionParts[],
  commonDenominator?: number,
): FigureOf<'fractionBars'> | undefined {
  const drawnTerms = terms.map(term =>
    expandParts(term, commonDenominator ?? term.denominator),
  );
  if (!canDrawBars(drawnTerms)) {
    return undefined;
  }
  return {
    type: 'fractionBars',
    bars: drawnTerms.map((term, index) => ({
      label: getPartsValue(term).equals(0)
        ? undefined
        : `$${formatParts(term)}$`,
      denominator: term.denominator,
      coarseDenominator: commonDenominator && terms[index].denominator,
      runs: [
        {
          count: convertToImproper(term).numerator,
          tone: BAR_TONES[index],
          isHighlighted: term.denominator !== terms[index].denominator,
        },
      ],
    })),
  };
}

/** Two terms with one denominator on one bar: joined, or with the second crossed out. */
export function buildCombinedBar(
  terms: FractionParts[],
  isAddition: boolean,
): FigureOf<'fractionBars'> | undefined {
  const [first, second] = terms.map(term => convertToImproper(term).numerator);
  const {denominator} = terms[0];
  const numerator = isAddition ? first + second : first;
  if (
    terms.length !== 2 ||
    !canDrawBars([{whole: 0, numerator, denominator}])
  ) {
    return undefined;
  }
  return {
    type: 'fractionBars',
    bars: [
      {
        denominator,
        runs: [
          {count: numerator - second, tone: 'primary'},
          {
            count: second,
            tone: 'secondary',
            isCrossed: !isAddition,
            isHighlighted: true,
          },
        ],
      },
    ],
  };
}

/** The first multiples of each denominator, for finding a common one. */
export function buildMultiplesTable(denominators: number[]): FigureOf<'table'> {
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: denominators.map(denominator => [
      `${denominator}の倍数`,
      ...[1, 2, 3].map(count => `${denominator * count}`),
      '…',
    ]),
  };
}
