import {Polynomial} from '../../../math/Polynomial';
import {getUnit, NO_UNIT} from '../../lexicon/counters';
import {buildProduct, buildSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Meaning, Quantity, Relation} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  listLemmas,
} from '../../parsing/tokens';
import type {Story} from '../../parsing/types';
import {getMeasureNoun, getUnitNoun, qualifyNoun} from '../labels';
import {findComparative, hasMarker, isAsked, isNegated} from '../mentions';
import {getTermLabel} from './createTerm';
import {countListedParties} from './findRates';
import {listWords, subtractFrame} from './frames';
import {IMPLIED_COUNT_KIND, type KindedRate, PARTIES_KIND} from './kinds';
import {checkCount} from './proof/checkJoins';
import {
  actsOnRemainder,
  getRole,
  hasRole,
  isChange,
  isCloser,
  isMoney,
  isQuestion,
  type Role,
  type Term,
} from './terms';

export interface RateTerm extends KindedRate {
  term: Term;
}

function getMeaning(
  {kind, denominatorKind}: KindedRate,
  count: Quantity,
): Meaning {
  if (
    ['length', 'mile'].includes(kind) &&
    denominatorKind === 'time' &&
    count.unit.size.lte(3600)
  ) {
    return 'speed';
  }
  const isWholeCount =
    count.unit.isCounter ||
    ['parts', 'none'].includes(count.unit.dimension) ||
    count.unit.size.gt(3600);
  return isWholeCount ? 'groups' : 'perUnit';
}

function insertTerm(terms: Term[], term: Term): Term {
  terms.splice(
    terms.findLastIndex(other => other.token.offset <= term.token.offset) + 1,
    0,
    term,
  );
  return term;
}

/** Returns the role that the count of a rate has among several amounts of its kind. */
function getCountRole(
  {term}: RateTerm,
  account: Term[],
  {tokens, mentions}: Story,
): Role {
  const [question] = mentions.filter(isAsked);
  if (account.some(isQuestion)) {
    const hasWhole = account.some(
      other =>
        hasRole(other, 'stock') ||
        (hasRole(other, 'total') &&
          account.some(rest => hasRole(rest, 'remainder'))),
    );
    return hasWhole && account.some(other => hasRole(other, 'remainder'))
      ? 'loss'
      : 'stock';
  }
  const asksRest =
    containsTag(question.clause.sentence, 'remainder', 'remain', 'further') ||
    hasTag(question.verb, 'hold', 'exist');
  if (account.some(other => hasRole(other, 'remainder', 'final'))) {
    requireThat(
      !asksRest,
      'the rate may apply to the remainder or to the change',
    );
    return 'moved';
  }
  if (account.filter(other => hasRole(other, 'goal')).length === 1) {
    return 'remainder';
  }
  const removals = account.filter(other => hasRole(other, 'loss', 'subset'));
  if (removals.length === 0 || removals.length === account.length) {
    return asksRest && containsTag(tokens, 'remainder', 'remain', 'further')
      ? 'remainder'
      : 'total';
  }
  requireThat(
    asksRest ||
      removals.every(isNegated) ||
      containsTag(tokens, 'free') ||
      actsOnRemainder(term.clause.sentence),
    'the rate may apply to the remainder or to the removal',
  );
  return 'remainder';
}

/** A count that the story leaves to be worked out from the other amounts of its kind. */
function createCount(
  rate: RateTerm,
  template: Term | undefined,
  role: Role,
  name: string,
): Term {
  const unit = template?.quantity.unit ?? rate.denominator.unit ?? NO_UNIT;
  return {
    ...rate.term,
    verb: undefined,
    before: [],
    lead: [],
    item: template?.item,
    isItemElided: true,
    descriptors: [],
    frame: [],
    modifiers: [],
    kind: rate.denominatorKind,
    role,
    quantity: {label: qualifyNoun(name, getUnitNoun(unit)), unit},
    isDerived: true,
  };
}

function findOwnCount(
  rate: RateTerm,
  rates: RateTerm[],
  counts: Term[],
): Term | undefined {
  const {token, clause, item, descriptors} = rate.term;
  const getDistance = (count: Term, {term}: RateTerm) => {
    const distance = count.token.offset - term.token.offset;
    return (
      (count.clause === term.clause ? 0 : 100) +
      (count.clause.sentence === term.clause.sentence ? 0 : 1000) +
      (distance > 0 ? distance : -distance * 3)
    );
  };
  const ownWords = descriptors.filter(
    word =>
      !rates.some(
        other =>
          other !== rate &&
          other.term.descriptors.some(({lemma}) => lemma === word.lemma),
      ),
  );
  const named = counts.filter(
    count =>
      !count.isItemElided &&
      count.descriptors.some(word =>
        hasLemma(word, ...ownWords.map(({lemma}) => lemma)),
      ),
  );
  const nearest = counts
    .filter(
      count =>
        count.clause.sentence === clause.sentence &&
        rates.every(
          other => getDistance(count, rate) <= getDistance(count, other),
        ),
    )
    .filter(
      count =>
        !hasRole(count, 'total') ||
        (count.item?.lemma === item?.lemma &&
          count.token.offset < token.offset),
    );
  return named.length === 1 && !hasRole(named[0], 'total')
    ? named[0]
    : nearest[0];
}

/** 「全員がすわるには何きゃく」 needs one more; 「何束できますか」 leaves the rest. */
function getQuotientRounding(
  count: Term,
  {tokens}: Story,
): Relation['quotientRounding'] {
  const {verb, clause} = count;
  if (
    hasTag(verb, 'need', 'cost', 'suffice') ||
    containsTag(clause.sentence, 'finish') ||
    hasInflection(verb, 'finishing', 'conditional') ||
    clause.sentence.some(token => hasInflection(token, 'finishing'))
  ) {
    return 'up';
  }
  const coversAll = tokens.some(
    (token, index) =>
      hasLemma(token, '全部', '全員', 'みんな') &&
      !containsLemma([tokens[index + 1]], 'で'),
  );
  if (coversAll) {
    return 'up';
  }
  return hasTag(verb, 'result') ||
    hasInflection(verb, 'potential', 'passive') ||
    hasLemma(verb, 'とれる', '入る')
    ? 'down'
    : undefined;
}

function multiplyRate(
  builder: ModelBuilder,
  rate: RateTerm,
  count: Term,
  terms: Term[],
): Term {
  const {story} = builder;
  const {term, kind} = rate;
  const {unit} = term.quantity;
  requireThat(
    !hasTag(term.after[0], 'discount') &&
      !(
        hasRole(term, 'remainder') &&
        rate.unitMention &&
        rate.unitMention.clause !== term.clause
      ),
    `the rate "${term.token.surface}" is a discount or a remainder`,
  );
  requireThat(
    !isMoney(count.kind) || rate.denominator.unit,
    `the rate "${term.token.surface}" is not per unit of money`,
  );
  checkCount(rate, count, story);
  const meaning = getMeaning(rate, count.quantity);
  const perUnit = {
    ...(rate.denominator.unit ?? count.quantity.unit),
    dimension: count.quantity.unit.dimension,
  };
  const noun =
    isMoney(kind) && getMeasureNoun(term, unit) === 'お金'
      ? 'ねだん'
      : getMeasureNoun(term, unit);
  const perName =
    perUnit.isCounter || meaning !== 'groups' || perUnit.dimension === 'time'
      ? `1${perUnit.spelling}`
      : '1つ';
  term.quantity.perUnit = perUnit;
  if (
    (isQuestion(count) || (!count.isDerived && !isChange(count))) &&
    count.quantity.unit.isCounter
  ) {
    const {symbol, spelling} = count.quantity.unit;
    const name =
      /^[箱袋皿束列組班]$/.test(symbol) &&
      !hasTag(rate.denominator.noun, 'container')
        ? spelling
        : (
            rate.denominator.noun ??
            (count.isItemElided ? undefined : count.item)
          )?.surface;
    count.quantity.label = qualifyNoun(
      symbol === '人' ? '' : name,
      getUnitNoun(count.quantity.unit),
    );
  }
  term.quantity.label =
    meaning === 'speed'
      ? '速さ'
      : `${rate.unitMention?.token.surface ?? perName}${meaning === 'groups' ? '分' : 'あたり'}の ${noun}`;

  // 「1個は80円です。3個買いました」: the event is in the clause of the count.
  const event =
    hasRole(term, 'stock', 'cost', 'final') &&
    (isChange(count) || hasTag(count.verb, 'divide')) &&
    !(hasRole(term, 'cost') && hasRole(count, 'activity', 'moved')) &&
    !count.isDerived &&
    !isAsked(count)
      ? count
      : term;
  const goods =
    term.isItemElided && !unit.isCounter && !count.isItemElided && count.item
      ? count
      : term;
  const description = {
    ...term,
    item: goods.item,
    descriptors: goods.descriptors,
    token: event.token,
    clause: event.clause,
    verb: event.verb,
    owner: event.owner,
    before: [],
    after: [],
    isItemElided: false,
  };
  const eventRole = getRole(
    {...description, amount: {...term.amount, status: 'given'}},
    kind,
    story,
  );
  const isSpent =
    (hasTag(event.verb, 'divide') && !hasLemma(event.verb, '出し合う')) ||
    eventRole === 'goal' ||
    eventRole === 'final' ||
    (eventRole === 'gain' &&
      hasLemma(event.verb, '作る', '乗る', '並ぶ', '入る', 'とれる') &&
      terms.some(
        other =>
          other.kind === kind && hasRole(other, 'remainder') && !isAsked(other),
      ));
  const role = isSpent ? 'loss' : eventRole;
  const peers = terms.filter(other => other.kind === kind);
  const quantity = builder.deriveQuantity(
    meaning,
    getTermLabel(description, role, unit, peers),
    unit,
    buildProduct(term.quantity, count.quantity),
  );
  if (isQuestion(count) && meaning === 'groups') {
    builder.model.relations.at(-1)!.quotientRounding = getQuotientRounding(
      count,
      story,
    );
  }
  return insertTerm(terms, {
    ...description,
    frame: [
      ...term.frame.filter(({isInherited}) => !isInherited || event === term),
      ...count.frame.filter(
        ({slot, isInherited}) =>
          (!isInherited || event === count) &&
          (slot !== 'item' || !unit.isCounter),
      ),
    ],
    role,
    quantity,
    sources: [term, ...count.sources],
    isDerived: true,
    isProduct: true,
  });
}

/** 「120円のノートと60円のえんぴつを組にして」: rates with one count add up first. */
function mergeRates(builder: ModelBuilder, rates: RateTerm[]): RateTerm {
  const [first] = rates;
  const parts = rates.map(rate => rate.term);
  const {sentence} = builder.story.mentions.find(isAsked)!.clause;
  const isNamed = (part: Term) =>
    part.clause.sentence !== sentence &&
    parts.some(other =>
      containsLemma(
        sentence,
        ...listLemmas(listWords(subtractFrame(part.frame, other.frame))),
      ),
    );
  requireThat(
    new Set(parts.map(isNamed)).size === 1,
    'the question is about only some of the rates',
  );
  const quantities = rates.map(({term, denominator}) =>
    Object.assign(term.quantity, {perUnit: denominator.unit}),
  );
  const quantity = builder.deriveQuantity(
    'combine',
    '',
    first.term.quantity.unit,
    buildSum(...quantities),
  );
  return {
    ...first,
    unitMention: undefined,
    denominator: first.denominator.unit?.isCounter ? {} : first.denominator,
    term: {...first.term, quantity},
  };
}

/** Multiplies each of `rates`, which share a denominator, by its count, and adds the products to `terms`. */
export function relateRates(
  builder: ModelBuilder,
  rates: RateTerm[],
  terms: Term[],
): void {
  const counts = terms.filter(term => term.kind === rates[0].denominatorKind);
  const multiplyAndRetire = (rate: RateTerm, count: Term) => {
    count.isSettled = true;
    multiplyRate(builder, rate, count, terms);
  };
  const ownCounts = rates.map(rate => findOwnCount(rate, rates, counts));
  const isOneKind = rates.every(rate => rate.kind === rates[0].kind);
  if (
    rates.length > 1 &&
    new Set(ownCounts.filter(Boolean)).size === rates.length
  ) {
    rates.forEach((rate, index) => multiplyAndRetire(rate, ownCounts[index]!));
    return;
  }
  const partyCount = hasMarker(rates[0].mention, 'each')
    ? countListedParties(rates[0].mention)
    : 0;
  requireThat(
    partyCount > 1 === (rates[0].denominatorKind === PARTIES_KIND),
    'a rate applies to each of several things',
  );
  if (partyCount > 1) {
    counts.push({
      ...createCount(rates[0], undefined, 'stock', ''),
      quantity: {
        label: '人数',
        unit: getUnit('人'),
        value: Polynomial.from(partyCount),
      },
    });
  } else if (counts.length === 0) {
    requireThat(
      !isOneKind || rates[0].denominatorKind === IMPLIED_COUNT_KIND,
      `the rate "${rates[0].term.token.surface}" has no count`,
    );
    counts.push(
      createCount(
        rates[0],
        undefined,
        'stock',
        rates[0].denominator.noun?.surface ?? 'まとまり',
      ),
    );
  }
  const isCompared = terms.some(
    term => term.kind === rates[0].kind && hasRole(term, 'difference'),
  );
  const canMerge =
    rates.every(
      ({term}) =>
        hasRole(term, 'stock', 'cost', rates[0].term.role) &&
        !findComparative(term) &&
        term.clause === rates[0].term.clause,
    ) &&
    terms.filter(term => term.kind === rates[0].kind && isCloser(term))
      .length <= 1;
  requireThat(
    rates.length === 1 || !isOneKind || canMerge,
    'several rates compete for one count',
  );
  const shared =
    rates.length > 1 && isOneKind && !isCompared
      ? [mergeRates(builder, rates)]
      : rates;
  // 「3ふくろ食べました。食べたあめは何個ですか」
  const {verb} = builder.story.mentions.find(isAsked)!;
  const named = counts.filter(
    term =>
      hasRole(term, 'loss') &&
      hasInflection(verb, 'past') &&
      !hasInflection(verb, 'negative') &&
      term.verb?.lemma === verb?.lemma,
  );
  let [count] = named.length === 1 ? named : counts;
  if (named.length === 1 && counts.length > 1) {
    counts.forEach(term => Object.assign(term, {isSettled: true}));
    builder.markDistractor(
      ...counts.filter(term => term !== count && hasRole(term, 'stock')),
    );
  } else if (counts.length > 1) {
    const role = getCountRole(rates[0], counts, builder.story);
    counts
      .filter(term => !hasRole(term, 'subset'))
      .forEach(term => checkCount(rates[0], term, builder.story));
    const names: Partial<Record<Role, string>> = {
      total: '全部',
      remainder: '残り',
    };
    count = createCount(
      rates[0],
      count,
      role,
      names[role] ?? rates[0].denominator.noun?.surface ?? '',
    );
    requireThat(
      role !== 'stock' || !containsTag(rates[0].mention.after, 'every'),
      'a count of uses is not a stock',
    );
    if (isCloser(count)) {
      // 「Aさんは何本持っていますか」 counts only the boxes of the person asked about.
      const {owner, descriptors, item, frame} =
        builder.story.mentions.find(isAsked)!;
      terms.push(
        Object.assign(count, {
          owner,
          descriptors: descriptors.filter(word => word !== item),
          frame: [...frame, ...rates[0].term.frame],
        }),
      );
    } else {
      terms.splice(
        role === 'stock' ? 0 : terms.indexOf(counts[0]) + 1,
        0,
        count,
      );
    }
  }
  requireThat(
    rates.length === 1 || !hasRole(count, 'total') || count.isDerived,
    'the count is a total of several goods',
  );
  shared.forEach(rate => multiplyRate(builder, rate, count, terms));
}
