import {PROPORTION_UNIT} from '../../lexicon/counters';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
  listQuantities,
} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import type {Quantity} from '../../model/types';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasTag,
  isEntity,
  isParticle,
  isPerson,
  listLemmas,
  listMarkedPhrases,
} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {
  findComparative,
  getDimension,
  hasMarker,
  isAsked,
  isGiven,
  isNegated,
  listTokensBefore,
} from '../mentions';
import {
  findBase,
  findByElimination,
  findOtherParty,
  findStandardPhrase,
  findSubjectPhrase,
  getDirection,
} from './comparisonPhrases';
import {
  findPrecedingTerm,
  findTerm,
  insertImpliedTerm,
  listKeywords,
} from './findTerm';
import {listWords} from './frames';
import {checkCompared, checkSameQuantity} from './proof/checkJoins';
import {getRole, hasRole, isQuestion, type Term} from './terms';
import {areComplements, isHypernym} from './wordRelations';

function relateProportion(
  builder: ModelBuilder,
  mention: Mention,
  base: Quantity,
  result: Quantity,
): void {
  const isTimes = mention.amount.unit.symbol === '倍';
  const share = {
    ...createQuantity(mention, isTimes ? '倍' : '割合'),
    ...(mention.amount.unit.dimension === 'none' && {unit: PROPORTION_UNIT}),
  };
  requireThat(
    !isAsked(mention) ||
      !builder.model.relations.some(
        relation =>
          relation.result === result &&
          listQuantities(relation.formula).includes(base),
      ),
    `"${mention.token.surface}" repeats another proportion`,
  );
  const direction = isTimes ? 0 : getDirection(mention);
  if (isAsked(mention)) {
    builder.addTarget(share, mention);
  }
  if (hasTag(mention.token, 'half')) {
    builder.markStructural(mention);
    builder.addRelation('half', result, buildQuotient(base, 2));
    return;
  }
  const factor = direction
    ? builder.deriveQuantity(
        'percentChange',
        `${result.label}の 割合`,
        PROPORTION_UNIT,
        (direction > 0 ? buildSum : buildDifference)(1, share),
      )
    : share;
  share.label = direction
    ? `${direction > 0 ? 'ふえる' : 'へる'} 割合`
    : share.label;
  builder.addRelation(
    isTimes ? 'times' : 'percent',
    result,
    buildProduct(base, factor),
  );
}

/** 「25%引き」: the new amount takes the place of the old one in its account. */
function relatePercentChange(
  builder: ModelBuilder,
  mention: Mention,
  terms: Term[],
): void {
  const {phrase, term} = findBase(mention, terms, builder.story);
  const preceding = findPrecedingTerm(mention, terms);
  const original = terms.find(
    other =>
      isQuestion(other) &&
      (hasMarker(other, 'initial') ||
        containsLemma(other.before, '原価', '去年', '前') ||
        (getDirection(mention) < 0 && containsLemma(other.before, '定価'))),
  );
  const base =
    term ??
    (isAsked(mention) && (phrase.length === 0 || containsTag(phrase, 'initial'))
      ? terms[0]
      : undefined) ??
    (preceding?.isDerived ? preceding : undefined) ??
    findTerm(phrase, [], terms) ??
    original ??
    preceding;
  requireThat(base, `"${mention.token.surface}" has no base`);
  const others = terms.filter(
    other => other !== base && other.kind === base.kind,
  );
  requireThat(
    term ||
      !others.some(
        other =>
          isGiven(other) &&
          other.token.offset < mention.token.offset &&
          !hasTag(other.verb, 'hold'),
      ) ||
      isAsked(mention) ||
      phrase.length > 0 ||
      base === original,
    `"${mention.token.surface}" may be of several amounts`,
  );
  const isLast =
    builder.story.mentions.findLast(
      other => getDimension(other) === 'proportion',
    ) === mention;
  const [other] = others;
  const isOnlyOther = isLast && others.length === 1;
  const asksChange =
    isOnlyOther &&
    isQuestion(other) &&
    (hasRole(other, 'rebate') ||
      (getDirection(other) !== 0 &&
        !containsLemma(other.before, '税込み', '後', '代金', '値段')));
  if (asksChange) {
    requireThat(!base.isDerived, 'the change spans several percentages');
    builder.addRelation(
      'percent',
      other.quantity,
      buildProduct(base.quantity, createQuantity(mention, '割合')),
    );
  } else {
    const result = isOnlyOther
      ? other
      : insertImpliedTerm(terms, base, mention, []);
    if (result.quantity.label === base.quantity.label || result.isDerived) {
      result.quantity.label = `${mention.token.surface}${getDirection(mention) > 0 ? '増し' : '引き'}の ${base.kind === 'money' ? 'ねだん' : '量'}`;
    }
    relateProportion(builder, mention, base.quantity, result.quantity);
  }
  terms.splice(terms.indexOf(base), 1);
}

/** 「そのうち45%が女子」, 「3/8を読みました」: the part is described after the proportion. */
function findPart(
  mention: Mention,
  base: Term,
  terms: Term[],
  story: Story,
): Term {
  const description = listKeywords([
    ...mention.after,
    ...listMarkedPhrases(mention.before, 'が').flat(),
  ]).filter(
    word =>
      word.kind === 'verb' ||
      !listLemmas(base.descriptors).includes(word.lemma),
  );
  const others = terms.filter(
    term =>
      term !== base &&
      !term.isDerived &&
      !hasRole(term, 'remainder', 'shortage', 'total') &&
      isNegated(term) === isNegated(mention) &&
      !areComplements(description, term.descriptors),
  );
  const isOnlyShare =
    story.mentions
      .filter(other => getDimension(other) === 'proportion')
      .at(-1) === mention;
  const stated =
    isOnlyShare &&
    ((base.isDerived && hasRole(base, 'stock')) ||
      !terms.some(term => hasRole(term, 'remainder') && !term.isDerived))
      ? findTerm(description, [], others)
      : undefined;
  if (stated) {
    checkSameQuantity(
      stated,
      mention.frame.filter(({token}) => description.includes(token)),
      story,
    );
    return hasRole(stated, 'loss') || isQuestion(stated)
      ? stated
      : Object.assign(stated, {role: 'subset'});
  }
  const part = insertImpliedTerm(terms, base, mention, description);
  const role = getRole({...mention, before: []}, base.kind, story);
  if (role !== 'stock' && mention.verb?.pastForm) {
    part.quantity.label = `${mention.verb.pastForm} ${part.quantity.label.split(' ').at(-1)}`;
  }
  return Object.assign(part, {
    verb: mention.verb,
    owner: base.owner,
    item: base.item,
    role: role === 'loss' ? role : 'subset',
  });
}

function relateMultiple(
  builder: ModelBuilder,
  mention: Mention,
  terms: Term[],
): void {
  const {story} = builder;
  const {phrase, term} = findBase(mention, terms, story);
  const subjectPhrase = findSubjectPhrase(mention, phrase);
  const isPart =
    !isAsked(mention) &&
    mention.amount.unit.symbol !== '倍' &&
    mention.modified.length === 0 &&
    listKeywords(mention.after).length > 0 &&
    !hasTag(mention.verb, 'hold');
  const preceding = findPrecedingTerm(mention, terms);
  requireThat(
    term ?? (phrase.length > 0 || isPart || isAsked(mention)),
    `"${mention.token.surface}" names no base`,
  );
  const canBeWhole = (other: Term) =>
    isQuestion(other) ||
    other.token.offset < mention.token.offset ||
    hasMarker(other, 'total', 'initial');
  let base = term;
  if (!base && containsTag(phrase, 'remainder') && preceding) {
    base = Object.assign(insertImpliedTerm(terms, terms[0], mention, []), {
      role: 'remainder',
    });
    base.quantity.label = `残りの ${base.quantity.label}`;
  }
  base ??= findTerm(
    phrase,
    isPart ? [] : subjectPhrase,
    isPart
      ? terms.filter(
          other =>
            !hasRole(other, 'remainder') &&
            other.verb?.lemma !== mention.verb?.lemma &&
            canBeWhole(other),
        )
      : terms,
  );
  if (isPart) {
    base ??= terms.find(
      other =>
        hasRole(other, 'stock', 'total', 'gain') &&
        !other.isDerived &&
        canBeWhole(other),
    );
    if (
      !base &&
      phrase.length > 0 &&
      terms.some(other => hasRole(other, 'remainder') && isGiven(other))
    ) {
      base = Object.assign(insertImpliedTerm(terms, terms[0], mention, []), {
        role: 'stock',
      });
      base.quantity.label = `はじめの ${base.quantity.label}`;
    }
    requireThat(base, `"${mention.token.surface}" has no base`);
    relateProportion(
      builder,
      mention,
      base.quantity,
      findPart(mention, base, terms, story).quantity,
    );
    return;
  }
  if (
    !base &&
    containsTag(phrase, 'initial') &&
    terms.length === 2 &&
    isAsked(mention)
  ) {
    relateProportion(builder, mention, terms[0].quantity, terms[1].quantity);
    return;
  }
  const others = terms.filter(other => other !== base);
  const siblings = others.filter(
    other => other.clause === mention.clause && !other.isDerived,
  );
  let subject = siblings.at(-1) ?? findTerm(subjectPhrase, phrase, others);
  if (phrase.length === 0 && !base && isAsked(mention) && terms.length === 2) {
    requireThat(
      mention.amount.unit.symbol !== '倍' &&
        !areComplements(listWords(terms[0].frame), listWords(terms[1].frame)) &&
        !isNegated(mention) &&
        terms.some(other =>
          listKeywords(mention.before).some(word =>
            containsLemma(listWords(other.frame), word.lemma),
          ),
        ),
      'a proportion has no base',
    );
    const [first, second] = terms.map(({quantity}) =>
      quantity.value?.mul(quantity.unit.size),
    );
    [base, subject] =
      first && second && first.compare(second) < 0 ? terms.toReversed() : terms;
  }
  if (listKeywords(subjectPhrase).length === 0 && preceding !== base) {
    subject ??= preceding;
  }
  const areSiblings =
    terms.length > 1 &&
    terms.every(
      other =>
        isGiven(other) &&
        other.role === terms[0].role &&
        other.clause.sentence === terms[0].clause.sentence &&
        !isHypernym(terms[0].item, other.item),
    ) &&
    !containsTag(story.tokens, 'among');
  if (!base && containsTag(phrase, 'total') && areSiblings) {
    base = Object.assign(insertImpliedTerm(terms, terms[0], mention, []), {
      role: 'total',
      item: undefined,
      owner: undefined,
      frame: [],
    });
    base.quantity.label = `全体の ${base.quantity.label}`;
  }
  base ??= findByElimination(phrase, subject, terms, story);
  subject ??= findByElimination(subjectPhrase, base, terms, story);
  const template = base ?? subject ?? terms[0];
  requireThat(
    template && (base ?? phrase.length > 0),
    `"${mention.token.surface}" has no base`,
  );
  base ??= insertImpliedTerm(terms, template, mention, phrase);
  subject ??= insertImpliedTerm(terms, template, mention, subjectPhrase);
  requireThat(
    !containsTag(subjectPhrase, 'remainder') || hasRole(subject, 'remainder'),
    'a remainder is compared but not stated',
  );
  requireThat(
    !containsTag(listTokensBefore(mention), 'among') ||
      base.clause !== subject.clause ||
      base.role !== subject.role ||
      base.isDerived ||
      subject.isDerived,
    'a share is taken of another part, not of the whole',
  );
  requireThat(
    base.kind === subject.kind,
    `a multiple relates ${base.kind} to ${subject.kind}`,
  );
  checkCompared(
    mention,
    [subject, subjectPhrase],
    [base, phrase],
    terms,
    story,
  );
  if (
    base.isDerived &&
    mention.amount.unit.symbol !== '倍' &&
    !phrase.some(isEntity)
  ) {
    subject.role = 'subset';
  }
  relateProportion(builder, mention, base.quantity, subject.quantity);
}

/** In 「AはBより5cm低く、Cより3cm高い」 B is not the subject of the second comparison. */
function isImpliedStandard(term: Term, {clause: {sentence}}: Mention): boolean {
  const index = sentence.indexOf(term.before.at(-1)!);
  return (
    term.isDerived === true &&
    index >= 0 &&
    isParticle(sentence[index + 1], 'より')
  );
}

/** `multiple` is the 2倍 of 「妹の2倍より3cm長い」. */
function relateExcess(
  builder: ModelBuilder,
  difference: Term,
  multiple: Mention | undefined,
  allTerms: Term[],
): void {
  const {story} = builder;
  const terms = allTerms.filter(term => term.kind === difference.kind);
  const stated = multiple
    ? findBase(multiple, terms, story).phrase
    : findStandardPhrase(difference, story);
  const subjectPhrase = findSubjectPhrase(difference, stated ?? []);
  const standardPhrase = stated ?? findOtherParty(subjectPhrase, story);
  const tokens = listTokensBefore(difference);
  const adjacent = terms.find(
    term =>
      !term.isDerived &&
      term.clause === difference.clause &&
      isParticle(
        tokens[tokens.indexOf(term.token) + term.modified.length + 1],
        'より',
      ),
  );
  const pronounTerm =
    standardPhrase.some(word => hasTag(word, 'pronoun')) &&
    !standardPhrase.some(word => isPerson(word) && !hasTag(word, 'pronoun'))
      ? terms[0]
      : undefined;
  const anaphoric = containsTag(subjectPhrase, 'anaphor')
    ? findTerm(subjectPhrase, [], terms)
    : undefined;
  let standard =
    adjacent ??
    pronounTerm ??
    findTerm(
      standardPhrase,
      subjectPhrase,
      terms.filter(term => term !== anaphoric),
    );
  const others = terms.filter(term => term !== standard);
  const ownPhrase = subjectPhrase.filter(
    word => !listLemmas(standard?.descriptors ?? []).includes(word.lemma),
  );
  let subject =
    listKeywords(ownPhrase).length === 0 && !containsTag(ownPhrase, 'anaphor')
      ? findPrecedingTerm(
          difference,
          others.filter(term => !isImpliedStandard(term, difference)),
        )
      : findTerm(ownPhrase, standardPhrase, others);
  standard ??= findByElimination(standardPhrase, subject, terms, story);
  subject ??= findByElimination(subjectPhrase, standard, terms, story);
  const template = standard ?? subject ?? terms[0];
  requireThat(
    template && !hasInflection(findComparative(difference), 'negative'),
    'a comparison has nothing to compare',
  );
  standard ??= insertImpliedTerm(
    allTerms,
    template,
    difference,
    standardPhrase,
  );
  subject ??= insertImpliedTerm(allTerms, template, difference, subjectPhrase);
  checkCompared(
    difference,
    [subject, subjectPhrase],
    [standard, standardPhrase],
    terms,
    story,
  );
  let reference = standard.quantity;
  if (multiple) {
    reference = {
      label: `${reference.label}の ${multiple.token.surface}`,
      unit: reference.unit,
    };
    relateProportion(
      builder,
      {...multiple, verb: undefined},
      standard.quantity,
      reference,
    );
  }
  const [larger, smaller] =
    getDirection(difference) > 0
      ? [subject.quantity, reference]
      : [reference, subject.quantity];
  difference.quantity.label = 'ちがい';
  if (isAsked(difference)) {
    builder.addRelation(
      'compare',
      difference.quantity,
      buildDifference(larger, smaller),
    );
    builder.addTarget(difference.quantity, difference);
  } else {
    builder.addRelation(
      'compare',
      subject.quantity,
      (getDirection(difference) > 0 ? buildSum : buildDifference)(
        reference,
        difference.quantity,
      ),
    );
  }
}

/** Relates the amounts that each comparison names, adding to `terms` those that the story does not state. */
export function relateComparisons(
  builder: ModelBuilder,
  comparisons: Term[],
  terms: Term[],
): void {
  comparisons.forEach((comparison, index) => {
    const isStandard = (mention?: Term) =>
      mention?.kind === 'proportion' && isParticle(mention.after[0], 'より');
    if (comparison.kind !== 'proportion') {
      const previous = comparisons[index - 1];
      relateExcess(
        builder,
        comparison,
        isStandard(previous) ? previous : undefined,
        terms,
      );
    } else if (!isStandard(comparison)) {
      const isChange =
        comparison.amount.unit.symbol !== '倍' &&
        getDirection(comparison) !== 0;
      (isChange ? relatePercentChange : relateMultiple)(
        builder,
        comparison.sources[0],
        terms,
      );
    }
  });
}
