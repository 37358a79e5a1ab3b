import {NO_UNIT} from '../lexicon/counters';
import type {Tag} from '../lexicon/lexicon';
import {requireOne} from '../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
  isAttribute,
  isEntity,
  isParticle,
  listMarkedPhrases,
} from '../parsing/tokens';
import type {Clause, Mention, Story, Token} from '../parsing/types';

// prettier-ignore
const DIMENSION_BY_ATTRIBUTE: Partial<Record<Tag, string>> = {
  length: 'length', mass: 'mass', volume: 'volume', area: 'area', money: 'money', duration: 'time',
  clock: 'clock', speed: 'speed', age: 'age', temperature: 'temperature', proportion: 'proportion',
};

export function isAsked({amount}: Mention): boolean {
  return amount.status === 'asked';
}

export function isGiven({amount}: Mention): boolean {
  return amount.status === 'given';
}

export function hasValue({amount}: Mention, value: number): boolean {
  return amount.value?.equals(value) ?? false;
}

/** The given amounts, without each 1 of 「1個」 and 「1分間に」 that only introduces the next amount. */
export function listGivenAmounts({mentions}: Story): Mention[] {
  return mentions.filter(mention => isGiven(mention) && !isUnitAmount(mention));
}

export function isUnitAmount(mention: Mention): boolean {
  const {amount, after} = mention;
  return (
    hasValue(mention, 1) &&
    !amount.perUnit &&
    (hasTag(after[0], 'per') ||
      after.length === 0 ||
      isParticle(after[0], 'に') ||
      (amount.unit.isCounter &&
        (isParticle(after[0], 'の') || after[0].lemma === '分')))
  );
}

export function getQuestion({mentions}: Story): Mention {
  return requireOne(mentions.filter(isAsked), 'question');
}

/** The noun that says what the amount measures: 長さ, 代金. */
export function findAttribute({before, modified}: Mention): Token | undefined {
  const ownTokens = before.slice(
    before.findLastIndex(token => isParticle(token, 'より')) + 1,
  );
  return (
    ownTokens.findLast(isAttribute) ??
    modified.find(isAttribute) ??
    before.findLast(isAttribute)
  );
}

export function getAttributeDimension(
  attribute: Token | undefined,
): string | undefined {
  return attribute?.tags.map(tag => DIMENSION_BY_ATTRIBUTE[tag]).find(Boolean);
}

/** 時速 makes a length a speed; a question without a unit has the dimension of what it names. */
export function getDimension(mention: Mention): string {
  const {unit, perUnit} = mention.amount;
  if (perUnit && unit.dimension === 'length') {
    return 'speed';
  }
  if (unit !== NO_UNIT || isGiven(mention)) {
    return unit.dimension;
  }
  return (
    getAttributeDimension(
      mention.modified.find(isAttribute) ??
        listTokensBefore(mention).findLast(isAttribute),
    ) ?? 'none'
  );
}

export function listMentions(
  {mentions}: Story,
  ...dimensions: string[]
): Mention[] {
  return mentions.filter(mention => dimensions.includes(getDimension(mention)));
}

/** The tokens of the clause up to the amount. */
export function listTokensBefore({clause, token}: Mention): Token[] {
  return clause.tokens.slice(0, clause.tokens.indexOf(token));
}

/** The tokens of the sentence since its previous amount. */
export function listLeadingTokens({
  clause: {sentence},
  token,
}: Mention): Token[] {
  const preceding = sentence.slice(0, sentence.indexOf(token));
  return preceding.slice(preceding.findLastIndex(word => word.amount) + 1);
}

/** The tokens of the clause since its previous amount. */
export function listOwnTokens(mention: Mention): Token[] {
  return listLeadingTokens(mention).filter(token =>
    mention.clause.tokens.includes(token),
  );
}

/** The first particle after the amount and the noun that it modifies. */
export function getParticle({after, modified}: Mention): string | undefined {
  const token = after[modified.length];
  return token?.kind === 'particle' ? token.lemma : undefined;
}

/** True when a word of the amount's own phrase has one of `tags`. */
export function hasMarker(
  {before, modified}: Mention,
  ...tags: Tag[]
): boolean {
  return containsTag([...before, ...modified], ...tags);
}

/** 「3個しか食べなかった」 is not a negation. */
export function isNegated({verb, clause}: Mention): boolean {
  return (
    hasInflection(verb, 'negative') && !containsLemma(clause.tokens, 'しか')
  );
}

/** The comparative that the amount is the degree of: 3個多い. */
export function findComparative({after}: Mention): Token | undefined {
  const rest =
    isAttribute(after[0]) && isParticle(after[1], 'が')
      ? after.slice(2)
      : after;
  const next = rest.find(
    token => !isParticle(token, 'だけ', 'も', 'ずつ', 'くらい'),
  );
  return hasTag(next, 'more', 'less', 'earlier', 'slower') ? next : undefined;
}

/** The clause before that of `mention` in the same sentence. */
export function findPreviousClause(
  {clause}: Mention,
  {clauses}: Story,
): Clause | undefined {
  const previous = clauses[clauses.indexOf(clause) - 1];
  return previous?.sentence === clause.sentence ? previous : undefined;
}

/** Counts such as 「2人で」 and 「3つの数」, which only say how many things the story lists. */
export function listHeadcounts({mentions}: Story, count: number): Mention[] {
  return mentions.filter(
    mention => mention.amount.unit.isCounter && hasValue(mention, count),
  );
}

/** The two amounts of 「1週間は7日です」, which the table of units already knows. */
export function listUnitFacts({mentions}: Story): Mention[] {
  return mentions.flatMap((mention, index) => {
    const {unit, value} = mentions[index + 1]?.amount ?? {};
    const isFact =
      hasValue(mention, 1) &&
      ['は', 'が', 'を'].includes(getParticle(mention) ?? '') &&
      unit?.dimension === mention.amount.unit.dimension &&
      unit.symbol !== mention.amount.unit.symbol &&
      value?.mul(unit.size).equals(mention.amount.unit.size);
    return isFact ? mentions.slice(index, index + 2) : [];
  });
}

/** The two ends of 「家から駅までの道のり」. */
export function findRoute(mention: Mention): (Token | undefined)[] {
  return ['から', 'まで'].map(particle =>
    listMarkedPhrases(listLeadingTokens(mention), particle)
      .at(-1)
      ?.findLast(isEntity),
  );
}

/** True for an amount followed by ずつ, 入り or ごと. */
export function isDistributive({after, modified}: Mention): boolean {
  return containsTag(
    after.slice(0, modified.length + 1),
    'distributive',
    'holding',
    'every',
  );
}

/** The words of the question's sentence after its last given measurement, on both sides of the question word. */
export function listQuestionTokens({
  clause: {sentence},
  token,
}: Mention): Token[] {
  const startIndex = sentence
    .slice(0, sentence.indexOf(token))
    .findLastIndex(
      ({amount}) => amount?.status === 'given' && !amount.unit.isCounter,
    );
  return sentence.slice(startIndex + 1);
}
