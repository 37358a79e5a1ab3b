import type {FigureOf} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import {getProduct, listPrimeFactors} from '../../math/integers';

export const MAX_FACTORED_NUMBER = 100_000;

/** LaTeX with exponents: 2²×3×5. */
export function formatPrimePowers(value: number): string {
  const factors = listPrimeFactors(value);
  const powers = [...new Set(factors)].map(prime => {
    const exponent = factors.filter(factor => factor === prime).length;
    return exponent > 1 ? `${prime}^{${exponent}}` : `${prime}`;
  });
  return powers.join('×') || '1';
}

function buildFactorLadder(value: number): FigureOf<'divisionLadder'> {
  const factors = listPrimeFactors(value);
  return {
    type: 'divisionLadder',
    rows: factors.map((prime, index) => ({
      ...(index < factors.length - 1
        ? {divisor: `${prime}`}
        : {isHighlighted: true}),
      values: [`${getProduct(factors.slice(index))}`],
    })),
  };
}

/** The first division of the ladder, with its divisor and quotient left open. */
export function buildOpenLadder(value: number): FigureOf<'divisionLadder'> {
  return {
    type: 'divisionLadder',
    rows: [{divisor: '?', values: [`${value}`]}, {values: ['?']}],
  };
}

export function buildLadderStep(value: number): StepDraft {
  const factors = listPrimeFactors(value);
  return {
    title: '小さい素数から順にわる',
    body:
      factors.length > 1
        ? `わりきれる素数は、${value}の因数。${factors[0]}から順にわっていき、商が素数の${factors.at(-1)}になったら止める。`
        : `${value}は、${value}より小さいどの素数でもわりきれない。だから${value}そのものが素数だね。`,
    narration:
      '同じ素数で、われなくなるまでわるよ。われなくなったら、次の素数をためそう。',
    reason: `素数は、それ以上かけ算に分けられない数。どんな順でわっても、${value}から出てくる素数の組は同じになるんだ。`,
    figure: buildFactorLadder(value),
  };
}
