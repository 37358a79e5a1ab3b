import {isJuniorHigh} from '@pintoku/common';
import {listRelatedQuantities} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsTag, hasTag} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {
  findComparative,
  hasMarker,
  hasValue,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {checkClauses, excuseUnusedTerms} from './checkUnderstanding';
import {closeAccount, isChange, isCloser} from './closeAccount';
import {createTerm} from './createTerm';
import {findRates} from './findRates';
import {assignKinds} from './kinds';
import {isComparison, relateComparisons} from './relateComparisons';
import {relateRates, type RateTerm} from './relateRates';
import {actsOnRemainder, hasRole, isQuestion, type Term} from './terms';

/** 「8cmずつに切ります。8cmのリボンは…」 states one amount twice. */
function isRestatement(
  mention: Mention,
  index: number,
  mentions: Mention[],
): boolean {
  const {amount, clause, modified} = mention;
  return (
    clause.isQuestion &&
    modified.length > 0 &&
    clause.tokens.some(token => token.amount?.status === 'asked') &&
    !hasValue(mention, 1) &&
    !isAsked(mention) &&
    mentions
      .slice(0, index)
      .some(
        earlier =>
          earlier.clause !== clause &&
          earlier.amount.unit.dimension === amount.unit.dimension &&
          amount.value !== undefined &&
          earlier.amount.value?.equals(amount.value),
      )
  );
}

/** 「何個か食べました…何個食べましたか」: the question takes the place of the indefinite amount. */
function mergeIndefinites(builder: ModelBuilder, terms: Term[]): Term[] {
  const indefinites = terms.filter(term => term.amount.status === 'indefinite');
  const question = terms.find(isQuestion);
  const match = indefinites.find(
    term =>
      question?.kind === term.kind &&
      (term.role === question.role ||
        (isChange(term) && isChange(question)) ||
        (hasRole(term, 'stock') && hasMarker(question, 'initial'))),
  );
  builder.markStructural(...indefinites);
  if (!match || !question) {
    return terms.filter(
      term =>
        !indefinites.includes(term) ||
        terms.some(other => other.kind === term.kind && isGiven(other)),
    );
  }
  const merged = {
    ...match,
    amount: question.amount,
    before: [...match.before, ...question.before],
    quantity: question.quantity,
    sources: question.sources,
  };
  return terms
    .filter(term => term !== question)
    .map(term => (term === match ? merged : term));
}

/** A product with no total or balance to enter is itself the balance of its account. */
function settleProduct(builder: ModelBuilder, account: Term[]): Term[] {
  const {relations} = builder.model;
  const products = account.filter(term => term.isProduct);
  const product = products.at(-1);
  const relation = relations.find(({result}) => result === product?.quantity);
  if (!product || !relation) {
    return account;
  }
  const factors = listRelatedQuantities(relation).slice(0, -1);
  const hasUnknownFactor =
    factors.some(quantity => quantity.mention && !quantity.value) ||
    factors.some(
      quantity =>
        !quantity.value &&
        !quantity.mention &&
        relations.filter(other =>
          listRelatedQuantities(other).includes(quantity),
        ).length === 1 &&
        account.some(isQuestion) === false,
    );
  const leftover = account.find(
    term => isQuestion(term) && hasRole(term, 'remainder') && hasUnknownFactor,
  );
  if (leftover) {
    leftover.quantity.label = 'あまり';
    Object.assign(relation, {
      remainder: leftover.quantity,
      quotientRounding: 'down',
    });
  }
  const others = account.filter(term => term !== product && term !== leftover);
  if (others.length === 1) {
    requireThat(!hasRole(others[0], 'difference'), 'a difference has one term');
    requireThat(
      !hasRole(others[0], 'remainder', 'shortage') ||
        factors.some(quantity => !quantity.mention),
      'a remainder has no whole',
    );
    relation.result = others[0].quantity;
    if (others[0].isProduct) {
      relation.result.label = `全体の ${relation.result.label.split(' ').at(-1)}`;
    }
    return [];
  }
  const opened = others.map((term, index): Term =>
    index === 0 && hasRole(term, 'total', 'goal') && !isQuestion(term)
      ? {...term, role: 'stock'}
      : term,
  );
  if (opened.some(term => isCloser(term) || isQuestion(term))) {
    return account.filter(term => term !== leftover);
  }
  const isRest =
    containsTag(builder.story.tokens, 'remainder', 'remain', 'other') ||
    (opened.slice(1).some(term => hasRole(term, 'loss', 'cost', 'subset')) &&
      !hasRole(opened[0], 'cost', 'loss'));
  requireThat(
    isRest || !actsOnRemainder(builder.story.tokens),
    'the product may be the remainder',
  );
  product.quantity.label = `${isRest ? '残り' : '全部'}の ${product.quantity.label.split(' ').at(-1)}`;
  return [
    ...opened,
    {
      ...product,
      role: isRest ? 'remainder' : 'total',
      verb: undefined,
      descriptors: [],
      isItemElided: true,
    },
  ];
}

function closeAccounts(builder: ModelBuilder, terms: Term[]): void {
  for (const kind of new Set(terms.map(term => term.kind))) {
    const account = settleProduct(
      builder,
      terms.filter(term => term.kind === kind && !term.isSettled),
    );
    const related = builder.model.relations.flatMap(listRelatedQuantities);
    const isLinked = account.some(
      term => isQuestion(term) || related.includes(term.quantity),
    );
    const hasLooseTerm = account.some(
      term =>
        !related.includes(term.quantity) || (term.isDerived && isCloser(term)),
    );
    const isComparedOnly = !account.some(
      term =>
        isCloser(term) ||
        term.isDerived ||
        (isQuestion(term) && !related.includes(term.quantity)),
    );
    if (account.length > 1 && isLinked && hasLooseTerm && !isComparedOnly) {
      closeAccount(builder, account);
    }
  }
}

/** A rate whose product is the count of another comes first: 個 per 箱 before 円 per 個. */
function groupRates(rates: RateTerm[]): RateTerm[][] {
  const feedsAnother = (kind: string) =>
    Number(rates.some(rate => rate.kind === kind));
  return [...new Set(rates.map(rate => rate.denominatorKind))]
    .sort((left, right) => feedsAnother(left) - feedsAnother(right))
    .map(kind => rates.filter(rate => rate.denominatorKind === kind));
}

function buildModel(builder: ModelBuilder): void {
  const {story} = builder;
  builder.markStructural(...story.mentions.filter(isRestatement));
  const mentions = story.mentions.filter((...args) => !isRestatement(...args));
  const {kinds, rates} = assignKinds(mentions, findRates(mentions, story));
  const allTerms = Array.from(kinds, ([mention, kind]) => {
    const peers = mentions.filter(other => kinds.get(other) === kind);
    const term = createTerm(
      mention,
      kind,
      peers,
      story,
      rates.find(rate => rate.denominatorKind === kind)?.denominator.unit,
    );
    const asksWhich =
      isAsked(mention) &&
      findComparative(mention) &&
      !isComparison(mention, story) &&
      !hasTag(mention.verb, 'become', 'do');
    return asksWhich
      ? {
          ...term,
          role: 'difference' as const,
          quantity: {...term.quantity, label: 'ちがい'},
        }
      : term;
  });
  const findTermOf = (mention: Mention) =>
    allTerms.find(term => term.token === mention.token)!;
  const statedRates = rates.map(rate => ({
    ...rate,
    term: findTermOf(rate.mention),
  }));
  const mergedRateTerms = mergeIndefinites(
    builder,
    statedRates.map(rate => ({...rate.term, role: 'stock'})),
  );
  const rateTerms = statedRates.flatMap(rate => {
    const merged = mergedRateTerms.find(term => term.token === rate.term.token);
    return merged &&
      rate.denominatorKind !== 'unlinked' &&
      allTerms.some(
        term =>
          term !== rate.term &&
          (term.kind === rate.kind ||
            rates.some(other => other.denominatorKind === rate.kind)),
      )
      ? [{...rate, term: {...merged, role: rate.term.role}}]
      : [];
  });
  const plain = allTerms.filter(
    term => !statedRates.some(rate => rate.term === term),
  );
  const comparisons = plain.filter(term => isComparison(term, story));
  const terms = mergeIndefinites(
    builder,
    plain.filter(term => !comparisons.includes(term)),
  );

  builder.markStructural(...rates.flatMap(rate => rate.unitMention ?? []));
  builder.model.allowsNegatives =
    listMentions(story, 'temperature').length > 0
      ? isJuniorHigh(story.grade)
      : /-\d/.test(story.text);
  for (const term of allTerms.filter(
    other => isAsked(other) && !comparisons.includes(other),
  )) {
    builder.addTarget(term.quantity, term);
  }
  const unusedCandidates = [...terms, ...statedRates.map(rate => rate.term)];
  groupRates(rateTerms).forEach(group => relateRates(builder, group, terms));
  relateComparisons(builder, comparisons, terms);
  closeAccounts(builder, terms);
  excuseUnusedTerms(builder, unusedCandidates, statedRates);
  checkClauses(builder, rates);
}

/** Change, combine and compare stories, rates, multiples and percentages, and chains of them. */
export const generalReader: StoryReader = {
  handledTags: ['average', 'density', 'discount', 'markup', 'reduce', 'free'],
  isApplicable: story =>
    listMentions(story, 'clock', 'ordinal', 'ratio', 'digits', 'exponent')
      .length === 0 && !containsTag(story.tokens, 'number'),
  buildModel,
};
