import {NO_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
  isOperation,
  isQuantity,
} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Formula} from '../../model/types';
import {joinSurfaces} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';

type Combine = (...operands: Formula[]) => Formula;

/** Each verb with the particles of its first and second operand. */
export const OPERATIONS: Record<
  string,
  [first: string, second: string, Combine]
> = {
  たす: ['に', 'を', buildSum],
  加える: ['に', 'を', buildSum],
  引く: ['から', 'を', buildDifference],
  かける: ['に', 'を', buildProduct],
  割る: ['を', 'で', buildQuotient],
};
export const COMBINE_BY_NOUN: Record<string, Combine> = {
  和: buildSum,
  合計: buildSum,
  積: buildProduct,
  差: buildDifference,
};

/** 「9でわったときの商とあまり」. */
export function addQuotientTargets(
  builder: ModelBuilder,
  question: Mention,
  division: Formula,
): void {
  requireThat(
    /商と(?:あまり|余り)/.test(joinSurfaces(question.before)) &&
      isOperation(division) &&
      division.operator === '÷' &&
      isQuantity(division.left),
    'the question is not a quotient and its remainder',
  );
  const [quotient, remainder] = ['商', 'あまり'].map(label => ({
    label,
    unit: NO_UNIT,
  }));
  builder.addRelation(
    'groups',
    division.left,
    buildProduct(division.right, quotient),
    {quotientRounding: 'down', remainder},
  );
  [quotient, remainder].forEach(target => builder.addTarget(target, question));
}
