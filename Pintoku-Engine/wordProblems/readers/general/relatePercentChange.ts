import {buildProduct} from '../../model/formula';
import {createQuantity, type ModelBuilder} from '../../model/ModelBuilder';
import {requireThat} from '../../model/ReadingFailure';
import {containsLemma, containsTag, hasTag} from '../../parsing/tokens';
import type {Mention} from '../../parsing/types';
import {
  findComparative,
  getDimension,
  hasMarker,
  isAsked,
  isGiven,
} from '../mentions';
import {findBase, getDirection} from './comparisonPhrases';
import {findPrecedingTerm, findTerm, insertImpliedTerm} from './findTerm';
import {listWords} from './frames';
import {relateProportion} from './relateProportion';
import {hasRole, isQuestion, type Term} from './terms';
import {sharesWord} from './wordRelations';

/** 「25%引き」: the new amount takes the place of the old one in its account. */
export function relatePercentChange(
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
  requireThat(
    !isOnlyOther ||
      !base.isDerived ||
      !sharesWord(listWords(other.frame, 'measure'), phrase),
    'the question asks for the base of the last percentage',
  );
  const isChangeAmount =
    isOnlyOther &&
    !isAsked(mention) &&
    (isQuestion(other) || findComparative(other)) &&
    (hasRole(other, 'rebate') ||
      (getDirection(other) !== 0 &&
        !containsLemma(other.before, '税込み', '後', '代金', '値段')));
  if (isChangeAmount) {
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
