import {NO_UNIT} from '../lexicon/counters';
import type {ModelBuilder} from '../model/ModelBuilder';
import {requireThat} from '../model/ReadingFailure';
import type {Quantity} from '../model/types';
import {
  containsTag,
  hasTag,
  isAttribute,
  isParticle,
  joinSurfaces,
  listLemmas,
  splitTokens,
} from '../parsing/tokens';
import type {Mention, Token} from '../parsing/types';
import {getDirection} from './general/comparisonPhrases';
import {
  findComparative,
  getAttributeDimension,
  getDimension,
  isAsked,
  listTokensBefore,
} from './mentions';

export interface Candidate {
  quantity: Quantity;
  /** Lemmas by which a question may name the quantity. */
  lemmas: string[];
  name?: string;
}

const COUNTER_BY_ATTRIBUTE: Record<string, string> = {
  人数: '人',
  枚数: '枚',
  本数: '本',
  冊数: '冊',
  個数: '個',
};

function getAskedDimension(
  question: Mention,
  phrase: Token[],
): string | undefined {
  const attribute =
    phrase.findLast(isAttribute) ??
    listTokensBefore(question).findLast(isAttribute);
  if (question.amount.unit !== NO_UNIT) {
    return getDimension(question);
  }
  return question.token.surface === 'いくら'
    ? 'money'
    : (getAttributeDimension(attribute) ??
        COUNTER_BY_ATTRIBUTE[attribute?.lemma ?? '']);
}

function listBestMatches(
  question: Mention,
  phrase: Token[],
  candidates: Candidate[],
): Candidate[] {
  const dimension = getAskedDimension(question, phrase);
  const lemmas = listLemmas(phrase);
  const pool = candidates.filter(
    ({quantity}) =>
      !dimension ||
      (quantity.perUnit && quantity.unit.dimension === 'length'
        ? 'speed'
        : quantity.unit.dimension) === dimension,
  );
  const getScore = (candidate: Candidate) =>
    candidate.lemmas.filter(lemma => lemmas.includes(lemma)).length;
  return pool.filter(
    candidate => getScore(candidate) === Math.max(...pool.map(getScore)),
  );
}

/** Makes targets of the candidates that the questions name, in the order asked: 「生徒の人数と画用紙の枚数」. */
export function addNamedTargets(
  builder: ModelBuilder,
  allCandidates: Candidate[],
): void {
  const candidates = allCandidates.filter(({quantity}) => !quantity.value);
  for (const question of builder.story.mentions.filter(isAsked)) {
    const tokens = [
      ...listTokensBefore(question),
      ...question.modified,
      ...(question.verb ? [question.verb] : []),
    ];
    const named = splitTokens(
      tokens,
      token => token.kind === 'comma' || isParticle(token, 'と'),
    )
      .map(phrase => listBestMatches(question, phrase, candidates))
      .filter(matches => matches.length === 1)
      .flat();
    const overall = listBestMatches(question, tokens, candidates);
    const asksAll =
      containsTag(question.clause.tokens, 'each', 'distributive') ||
      /男女別?の(?:人|生徒)数を$/.test(
        joinSurfaces(listTokensBefore(question)),
      );
    requireThat(
      named.length > 0 || asksAll,
      'the question names no single quantity',
    );
    requireThat(
      new Set(named).size < 2 ||
        asksAll ||
        (question.amount.unit === NO_UNIT &&
          question.token.surface !== 'いくら') ||
        tokens.some(token => isAttribute(token) && token.lemma !== '代金'),
      'the question may be about the sum of the quantities that it names',
    );
    for (const {quantity, name} of new Set(
      named.length > 0 ? named : overall,
    )) {
      builder.addTarget(quantity, question, name);
    }
  }
}

/** True for 「長さと速さを求めなさい」, which one value cannot answer. */
export function listsSeveralAmounts(question: Mention): boolean {
  const tokens = listTokensBefore(question);
  const isMeasure = (token: Token) =>
    isAttribute(token) ||
    hasTag(token, 'average', 'side', 'perimeter', 'operation') ||
    /(?:値|範囲|面積)$/.test(token.surface);
  const index = tokens.findIndex(
    (token, tokenIndex) =>
      isMeasure(token) && isParticle(tokens[tokenIndex + 1], 'と'),
  );
  return (
    index >= 0 &&
    tokens.slice(index + 1).some(isMeasure) &&
    !containsTag(
      question.clause.tokens,
      'difference',
      'operation',
      'total',
      'which',
      'combine',
      'average',
      'differ',
      'same',
    )
  );
}

/** True for 「何分早く」 and 「何%下がる」, which ask for a difference between two amounts. */
export function asksChange(question: Mention): boolean {
  const comparative = findComparative(question);
  return (
    !hasTag(comparative ?? question.after[0], 'discount', 'markup') &&
    (comparative !== undefined ||
      (getDirection(question) !== 0 && question.after[0] === question.verb))
  );
}
