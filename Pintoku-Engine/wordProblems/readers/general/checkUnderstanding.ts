import {NO_UNIT} from '../../lexicon/counters';
import {listQuantities, listRelatedQuantities} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isAttribute,
  isParticle,
  listLemmas,
} from '../../parsing/tokens';
import {
  findAttribute,
  getDimension,
  getParticle,
  hasValue,
  isAsked,
  isGiven,
} from '../mentions';
import type {Relation} from '../../model/types';
import type {Story} from '../../parsing/types';
import {countListedParties, type Rate} from './findRates';
import {isGivenEverything} from './getSign';
import type {RateTerm} from './relateRates';
import {isMoney, type Term} from './terms';

/** 「3人合わせて」 or 「2日間の合計」 only says how many amounts are added. */
function isHeadcount(term: Term, {model}: ModelBuilder, used: Term[]): boolean {
  const partCounts = [
    ...model.relations
      .filter(({meaning}) => meaning === 'combine' || meaning === 'compare')
      .map(({formula}) => listQuantities(formula).length),
    new Set(used.flatMap(other => other.owner?.lemma ?? [])).size,
    used.filter(other => other.role === 'stock' && isGiven(other)).length,
  ];
  return (
    !hasTag(term.verb, 'divide') &&
    partCounts.some(count => count > 1 && hasValue(term, count))
  );
}

/** An amount of another kind is irrelevant when it is about something that the working never touches. */
function isAboutSomethingElse(term: Term, used: Term[]): boolean {
  const usedLemmas = listLemmas(used.flatMap(other => other.item ?? []));
  const isCount =
    term.amount.unit.isCounter ||
    (term.kind === 'none' && hasTag(findAttribute(term), 'count'));
  if (
    ['age', 'temperature'].includes(term.kind) ||
    hasTag(term.after[0], 'later')
  ) {
    return !used.some(other => other.kind === 'age');
  }
  if (!isCount) {
    return (
      used.every(other => other.quantity.unit.isCounter) &&
      term.kind !== 'time' &&
      term.kind !== 'parts'
    );
  }
  const isRecipient =
    ['に', 'で'].includes(getParticle(term) ?? '') ||
    (term.amount.unit.symbol === '人' &&
      used.some(other => other.clause === term.clause));
  return (
    term.item !== undefined &&
    !usedLemmas.includes(term.item.lemma) &&
    !isRecipient &&
    !hasTag(term.item, 'container') &&
    !(
      used.some(other => isMoney(other.kind)) &&
      hasTag(term.verb, 'buy', 'sell')
    )
  );
}

/** 「カードは10枚入りの箱に入っています」 in a story that never counts boxes. */
function isIdlePackSize(
  {term, denominatorKind, denominator}: RateTerm,
  used: Term[],
): boolean {
  if (
    denominatorKind === 'unlinked' &&
    term.role === 'stock' &&
    hasTag(denominator.noun, 'container')
  ) {
    return !used.some(other =>
      containsLemma(other.descriptors, denominator.noun!.lemma),
    );
  }
  return (
    denominatorKind === 'unlinked' &&
    term.role === 'stock' &&
    hasTag(term.after[0], 'holding') &&
    ['に', 'で'].includes(getParticle(term) ?? '') &&
    used.every(other => other.kind === used[0].kind)
  );
}

/** Marks the amounts outside every relation that can be shown not to matter. */
export function excuseUnusedTerms(
  builder: ModelBuilder,
  terms: Term[],
  rates: RateTerm[],
): void {
  const {relations} = builder.model;
  const related = relations.flatMap(listRelatedQuantities);
  const used = terms.filter(term => related.includes(term.quantity));
  const isOnlyCompared = relations.every(({meaning}) =>
    ['compare', 'times', 'percent'].includes(meaning),
  );
  for (const term of terms.filter(
    other => !used.includes(other) && isGiven(other),
  )) {
    const isRate = rates.some(rate => rate.term === term);
    const isSameKind = used.some(other => other.kind === term.kind);
    if (
      !isSameKind &&
      ((!isRate && isHeadcount(term, builder, used)) || hasValue(term, 1))
    ) {
      builder.markStructural(term);
    } else if (
      rates.some(rate => rate.term === term && isIdlePackSize(rate, used)) ||
      (isSameKind
        ? isOnlyCompared && !isRate && term.role === used.find(isGiven)?.role
        : isAboutSomethingElse(term, used))
    ) {
      builder.markDistractor(term);
    }
  }
}

/** A story measures things; a question about bare numbers or an unknown noun belongs to another unit. */
function checkIsStory(
  {mentions, directions}: Story,
  relations: Relation[],
  rates: Rate[],
): void {
  const used = relations
    .flatMap(listRelatedQuantities)
    .flatMap(({mention}) => mention ?? []);
  const bare = used.filter(
    mention =>
      isGiven(mention) &&
      mention.amount.unit === NO_UNIT &&
      !rates.some(rate => rate.mention.token === mention.token),
  );
  requireThat(bare.length === 0, `"${bare[0]?.token.surface}" has no unit`);
  requireThat(
    !used.some(
      mention =>
        isGiven(mention) && containsLemma(mention.modified, '合計', '和'),
    ),
    'a total is named after its last part',
  );
  for (const {token, before} of mentions.filter(isAsked)) {
    const head = before.at(-2);
    requireThat(
      token.surface !== '' ||
        isAttribute(head) ||
        hasTag(head, 'total', 'remainder', 'difference', 'average', 'density'),
      `the asked noun "${head?.surface}" is not a measure`,
    );
    requireThat(
      !containsTag(before, 'approximate') ||
        directions.rounding ||
        rates.length > 0 ||
        mentions.some(
          other =>
            getDimension(other) === 'proportion' ||
            (isGiven(other) && containsTag(other.before, 'approximate')),
        ),
      'an estimate names no rounding',
    );
  }
}

/** Ends the reading when words outside the amounts could change the result. */
export function checkClauses(
  {story, model}: ModelBuilder,
  rates: Rate[],
): void {
  const {tokens, clauses, mentions} = story;
  checkIsStory(story, model.relations, rates);
  requireThat(
    rates.length > 0 ||
      !containsTag(
        tokens,
        'average',
        'density',
        'distributive',
        'per',
        'every',
        'free',
      ),
    'the story implies a rate that was not found',
  );
  requireThat(
    !containsTag(tokens, 'perimeter', 'side', 'area', 'volume') ||
      (!containsTag(tokens, 'shape') &&
        !containsLemma(tokens, '半径', '直径', '1辺', 'たて')),
    'the story measures a figure',
  );
  requireThat(
    listLemmas(
      tokens.filter(token =>
        hasLemma(token, '長さ', '幅', '厚さ', '高さ', '深さ'),
      ),
    ).length < 3,
    'the lengths are of different dimensions',
  );
  requireThat(
    mentions.filter(isAsked).length === 1 ||
      model.relations.some(relation => relation.remainder) ||
      new Set(mentions.filter(isAsked).map(({clause}) => clause.sentence))
        .size === model.targets.length,
    'several amounts are asked at once',
  );
  requireThat(
    model.targets.length > 1 ||
      !mentions.some(
        mention =>
          isAsked(mention) &&
          containsLemma(mention.clause.tokens, 'それぞれ') &&
          (!rates.some(rate => rate.mention === mention && !rate.unitMention) ||
            countListedParties(mention) > 1),
      ),
    'the question asks for several amounts',
  );
  requireThat(
    !mentions.some(
      (mention, index) =>
        index > 1 &&
        isMoney(mention.amount.unit.dimension) &&
        isGiven(mention) &&
        [1, 2].every(
          step =>
            mentions[index - step].amount.unit.isCounter &&
            mentions[index - step].clause.sentence === mention.clause.sentence,
        ) &&
        getParticle(mentions[index - 2]) === 'と' &&
        !rates.some(
          rate =>
            rate.mention === mention ||
            (isGiven(rate.mention) &&
              isMoney(rate.mention.amount.unit.dimension)),
        ),
    ),
    'a price is of several goods together',
  );
  requireThat(
    !containsLemma(tokens, 'できるだけ', '最大', '少なくとも') ||
      model.relations.some(({quotientRounding}) => quotientRounding),
    'the story asks for an extreme',
  );
  for (const clause of clauses) {
    const hasAmount = clause.tokens.some(token => token.amount);
    const isEvent = hasTag(
      clause.predicate,
      'consume',
      'give',
      'leave',
      'acquire',
      'arrive',
      'buy',
      'hold',
    );
    const copiesAmount = clause.tokens.some(
      (token, index) =>
        hasTag(token, 'same') &&
        (isAttribute(clause.tokens[index + 1]) ||
          isParticle(clause.tokens[index + 1], 'だけ', 'に')),
    );
    requireThat(
      !copiesAmount ||
        rates.length > 0 ||
        (clause.isQuestion && containsTag(clause.sentence, 'further')),
      'an amount is given only as equal to another',
    );
    requireThat(
      hasAmount ||
        !isEvent ||
        mentions.some(
          mention => isAsked(mention) && isGivenEverything(mention),
        ) ||
        rates.length > 0 ||
        clause.tokens[0].offset < mentions[0].token.offset ||
        !containsLemma(clause.tokens, '全部', '全員'),
      'a clause acts on a whole amount',
    );
  }
}
