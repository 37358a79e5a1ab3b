import {Polynomial} from '../../../math/Polynomial';
import {getUnit} from '../../lexicon/counters';
import {buildSum} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {
  containsLemma,
  containsTag,
  hasInflection,
  isPerson,
  joinSurfaces,
  listLemmas,
} from '../../parsing/tokens';
import {
  findComparative,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import {countListedParties} from './findRates';
import {findConflict, listWords, subtractFrame} from './frames';
import {
  DAYS_KIND,
  IMPLIED_COUNT_KIND,
  PARTIES_KIND,
  type RateTerm,
} from './linkRates';
import {multiplyRate} from './multiplyRate';
import {checkCount} from './proof/checkProduct';
import {keepTerms, selectTerms} from './selectTerms';
import {hasRole, isCloser, isQuestion, type Role, type Term} from './terms';
import {getCountRole, createCount, findOwnCount} from './rateCounts';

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
  const quantities = rates.map(({term, denominator: {unit}, denominatorKind}) =>
    Object.assign(term.quantity, {
      perUnit:
        unit && denominatorKind === DAYS_KIND
          ? {...unit, dimension: DAYS_KIND}
          : unit,
    }),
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

/** Of 「各班に男子が3人、女子が2人」, a question about 男子 needs one rate. */
function selectRates(
  builder: ModelBuilder,
  rates: RateTerm[],
  terms: Term[],
): RateTerm[] {
  const parts = rates.map(rate => rate.term);
  const [question, ...others] = terms.filter(
    term => term.kind === rates[0].kind,
  );
  const areListed =
    rates.length > 1 &&
    parts.every(
      part =>
        isGiven(part) &&
        part.clause === parts[0].clause &&
        part.kind === parts[0].kind,
    );
  if (
    !areListed ||
    !question ||
    !isQuestion(question) ||
    others.length > 0 ||
    joinSurfaces(question.clause.sentence).includes('ない') ||
    hasRole(question, 'difference')
  ) {
    return rates;
  }
  const kept = keepTerms(
    builder,
    parts,
    selectTerms(question.frame, parts, ['item', 'quality'], builder.story),
  );
  return rates.filter(rate => kept.includes(rate.term));
}

/** Multiplies each of `listedRates`, which share a denominator, by its count, and adds the products to `terms`. */
export function relateRates(
  builder: ModelBuilder,
  listedRates: RateTerm[],
  terms: Term[],
): void {
  const counts = terms.filter(
    term => term.kind === listedRates[0].denominatorKind,
  );
  const rates =
    counts.length === 1
      ? selectRates(builder, listedRates, terms)
      : listedRates;
  const multiplyByOwnCount = (rate: RateTerm, count: Term) => {
    count.isConsumed = true;
    multiplyRate(builder, rate, count, terms);
  };
  const ownCounts = rates.map(rate => findOwnCount(rate, rates, counts));
  const isOneKind = rates.every(rate => rate.kind === rates[0].kind);
  if (
    rates.length > 1 &&
    new Set(ownCounts.filter(Boolean)).size === rates.length
  ) {
    rates.forEach((rate, index) => multiplyByOwnCount(rate, ownCounts[index]!));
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
  const {sentence} = builder.story.mentions.find(isAsked)!.clause;
  const canMerge =
    counts.length !== rates.length &&
    (rates.length < 2 ||
      !findConflict(rates[0].term.frame, rates[1].term.frame, ['party']) ||
      containsTag(sentence, 'total', 'combine', 'everyone', 'difference') ||
      sentence.some(
        ({amount}) =>
          amount?.unit.symbol === '人' && amount.value?.equals(rates.length),
      )) &&
    !(
      hasMarker(rates[0].mention, 'each') &&
      hasValue(counts[0], rates.length) &&
      listWords(rates[0].term.frame, 'item', 'quality').length === 0
    ) &&
    !listMentions(builder.story, 'proportion').some(
      ({clause}) => clause === rates[0].term.clause,
    ) &&
    (rates.every(
      ({denominator}) =>
        !isPerson(denominator.noun) ||
        denominator.noun!.lemma === rates[0].denominator.noun?.lemma,
    ) ||
      new Set(rates.map(rate => rate.unitMention)).size === 1) &&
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
    counts.forEach(term => Object.assign(term, {isConsumed: true}));
    builder.markDistractor(
      ...counts.filter(term => term !== count && hasRole(term, 'stock')),
    );
  } else if (counts.length > 1) {
    // 「6個入りの箱が4箱と、空の箱が2箱」
    const {clause, modified} = rates[0].mention;
    requireThat(
      [...clause.head, ...modified].length === 0 ||
        !counts
          .slice(1)
          .some(
            term =>
              term.clause.sentence === clause.sentence &&
              term.token.offset > rates[0].mention.token.offset &&
              !term.isItemElided &&
              term.item &&
              term.item !== counts[0].item,
          ),
      'the rate may describe only the first count',
    );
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
