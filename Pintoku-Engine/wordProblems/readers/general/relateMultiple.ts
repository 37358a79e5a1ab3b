import type {ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsLemma, containsTag, isEntity} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {isAsked, isGiven, isNegated, listTokensBefore} from '../mentions';
import {
  findBase,
  findByElimination,
  findSubjectPhrase,
} from './comparisonPhrases';
import {
  findPrecedingTerm,
  findRemainderBase,
  findStandard,
  findTerm,
  insertImpliedBase,
  insertImpliedTerm,
  listKeywords,
} from './findTerm';
import {listWords} from './frames';
import {checkCompared} from './proof/checkCompared';
import {relateProportion} from './relateProportion';
import {hasRole, isChange, type Term} from './terms';
import {areComplements, isHypernym} from './wordRelations';

/** Relates the two amounts of 「AはBの3倍」 or 「Bの40%がA」. */
export function relateMultiple(
  builder: ModelBuilder,
  mention: Mention,
  terms: Term[],
): void {
  const {story} = builder;
  const {phrase, term} = findBase(mention, terms, story);
  const subjectPhrase = findSubjectPhrase(mention, phrase);
  const preceding = findPrecedingTerm(mention, terms);
  requireThat(
    term ?? (phrase.length > 0 || isAsked(mention)),
    `"${mention.token.surface}" names no base`,
  );
  let base =
    term ??
    findRemainderBase(mention, phrase, terms) ??
    findStandard(phrase, subjectPhrase, terms);
  if (
    !base &&
    containsTag(phrase, 'initial') &&
    terms.length === 2 &&
    !isChange(terms[1]) &&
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
    base = insertImpliedBase(terms, mention, '全体', {
      role: 'total',
      item: undefined,
      owner: undefined,
      frame: [],
    });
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
