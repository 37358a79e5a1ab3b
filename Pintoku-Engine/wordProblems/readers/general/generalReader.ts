import {isJuniorHigh} from '@pintoku/common';
import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsTag, hasTag, listLemmas} from '../../parsing/tokens';
import {addNamedTargets} from '../askedPhrases';
import {joinName} from '../labels';
import {
  findComparative,
  hasValue,
  isAsked,
  isGiven,
  listMentions,
} from '../mentions';
import type {StoryReader} from '../reader';
import {closeAccount} from './closeAccount';
import {isComparison} from './comparisonPhrases';
import {createTerm} from './createTerm';
import {asksEachParty, findRates, type Rate} from './findRates';
import type {RateTerm} from './linkRates';
import {mergeIndefinites} from './mergeIndefinites';
import {checkClauses} from './proof/checkClauses';
import {checkOperators} from './proof/checkOperators';
import {checkQualifiedAmounts} from './proof/checkQualifiedAmounts';
import {checkQuestion} from './proof/checkQuestion';
import {checkUnknownWords} from './proof/checkUnknownWords';
import {classifyUnusedTerms} from './proof/classifyUnusedTerms';
import {listRedundantMentions} from './redundantMentions';
import {relateComparisons} from './relateComparisons';
import {relateRates} from './relateRates';
import {equateProduct} from './equateProduct';
import {sortAmounts} from './sortAmounts';
import {isCloser, isQuestion, type Term} from './terms';

function closeAccounts(builder: ModelBuilder, terms: Term[]): void {
  for (const kind of new Set(terms.map(term => term.kind))) {
    const account = equateProduct(
      builder,
      terms.filter(term => term.kind === kind && !term.isConsumed),
    );
    const related = builder.listQuantities();
    const isLinked = account.some(
      term => isQuestion(term) || related.includes(term.quantity),
    );
    const hasUnrelatedTerm = account.some(
      term =>
        !related.includes(term.quantity) || (term.isDerived && isCloser(term)),
    );
    const isOpen = account.some(
      term =>
        isCloser(term) ||
        term.isDerived ||
        (isQuestion(term) && !related.includes(term.quantity)),
    );
    if (account.length > 1 && isLinked && hasUnrelatedTerm && isOpen) {
      closeAccount(builder, account);
    }
  }
}

/** A rate whose product is the count of another comes first: 個 per 箱 before 円 per 個. */
function groupRates(rates: RateTerm[]): RateTerm[][] {
  const isNumeratorKind = (kind: string) =>
    Number(rates.some(rate => rate.kind === kind));
  return [...new Set(rates.map(rate => rate.denominatorKind))]
    .sort((left, right) => isNumeratorKind(left) - isNumeratorKind(right))
    .map(kind => rates.filter(rate => rate.denominatorKind === kind));
}

/** 「姉と妹はそれぞれ何まい」 asks for each compared amount, in the order that the story names them. */
function addPartyTargets(builder: ModelBuilder, terms: Term[]): void {
  const {story} = builder;
  const parties = terms.filter(term => term.isDerived && !term.isProduct);
  const getFirstOffset = ({descriptors}: Term) =>
    story.tokens.findIndex(token => token.lemma === descriptors[0]?.lemma);
  addNamedTargets(
    builder,
    parties
      .sort((left, right) => getFirstOffset(left) - getFirstOffset(right))
      .map(({quantity, descriptors}) => ({
        quantity,
        lemmas: listLemmas(descriptors),
        name: joinName(descriptors.slice(0, 1)),
      })),
  );
}

function buildModel(
  builder: ModelBuilder,
  selectRates: (rates: Rate[]) => Rate[],
): void {
  const {story} = builder;
  const redundant = listRedundantMentions(story);
  const mentions = story.mentions.filter(
    mention => !redundant.includes(mention) && !asksEachParty(mention, story),
  );
  const candidates = selectRates(findRates(mentions, story));
  const {kinds, rates} = sortAmounts(mentions, candidates, story);
  const allTerms = Array.from(kinds, ([mention, kind]): Term => {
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
          role: 'difference',
          quantity: {...term.quantity, label: 'ちがい'},
        }
      : term;
  });
  const statedRates = rates.map(rate => ({
    ...rate,
    term: allTerms.find(term => term.token === rate.mention.token)!,
  }));
  const mergedRateTerms = mergeIndefinites(
    builder,
    statedRates.map(rate => ({...rate.term, role: 'stock'})),
  );
  const rateTerms = statedRates.flatMap(rate => {
    const merged = mergedRateTerms.find(term => term.token === rate.term.token);
    const hasUse =
      allTerms.some(term => term !== rate.term && term.kind === rate.kind) ||
      rates.some(other => other.denominatorKind === rate.kind);
    return merged && rate.denominatorKind !== 'unlinked' && hasUse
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

  builder.markStructural(
    ...redundant,
    ...candidates.flatMap(rate => rate.unitMention ?? []),
  );
  builder.model.allowsNegatives =
    listMentions(story, 'temperature').length > 0
      ? isJuniorHigh(story.grade)
      : /-\d/.test(story.text);
  for (const term of allTerms.filter(
    other => isAsked(other) && !comparisons.includes(other),
  )) {
    builder.addTarget(term.quantity, term);
  }
  const statedTerms = [...terms, ...statedRates.map(rate => rate.term)];
  groupRates(rateTerms).forEach(group => relateRates(builder, group, terms));
  relateComparisons(builder, comparisons, terms);
  closeAccounts(builder, terms);
  if (story.mentions.some(mention => asksEachParty(mention, story))) {
    addPartyTargets(builder, terms);
  }
  const related = builder.listQuantities();
  const isUsed = (term: Term) => related.includes(term.quantity);
  const reading = {
    story,
    model: builder.model,
    terms: [
      ...new Set([
        ...statedTerms,
        ...terms,
        ...rateTerms.map(rate => rate.term),
      ]),
    ].filter(isUsed),
    rates: rateTerms.filter(rate => isUsed(rate.term)),
    comparisons,
  };
  requireThat(reading.terms.length > 0, 'no amounts are related');
  classifyUnusedTerms(
    builder,
    reading,
    statedTerms.filter(term => !isUsed(term)),
    statedRates,
  );
  checkUnknownWords(reading);
  checkOperators(reading);
  checkClauses(reading);
  checkQualifiedAmounts(reading);
  checkQuestion(reading);
}

/** Change, combine and compare stories, rates, multiples and percentages, and chains of them. */
export const generalReader: StoryReader = {
  handledTags: ['average', 'density', 'discount', 'markup', 'reduce', 'free'],
  isApplicable: story =>
    listMentions(story, 'clock', 'ordinal', 'ratio', 'digits', 'exponent')
      .length === 0 && !containsTag(story.tokens, 'number'),
  buildModel: builder => buildModel(builder, rates => rates),
};

/** The reading in which the 1 of 「1週間では何ページ」 is a count like any other, not a denominator. */
export const singleCountReader: StoryReader = {
  ...generalReader,
  isApplicable(story) {
    const rates = findRates(story.mentions, story);
    const one = rates.find(rate => isAsked(rate.mention))?.unitMention;
    return (
      generalReader.isApplicable(story) &&
      one !== undefined &&
      rates.some(
        rate =>
          isGiven(rate.mention) &&
          rate.denominator.unit?.dimension === one.amount.unit.dimension,
      ) &&
      story.mentions.every(
        mention =>
          mention.amount.unit.dimension !== one.amount.unit.dimension ||
          hasValue(mention, 1) ||
          rates.some(rate => rate.mention === mention),
      )
    );
  },
  buildModel: builder =>
    buildModel(builder, rates => rates.filter(rate => !isAsked(rate.mention))),
};
