import {isOperation, isQuantity, listSignedTerms} from '../model/formula';
import {requireThat} from '../model/ReadingFailure';
import type {Formula, Solution} from '../model/types';
import {hasTag, joinSurfaces, listMarkedPhrases} from '../parsing/tokens';
import {asksChange} from '../readers/askedPhrases';
import {getDirection} from '../readers/general/comparisonPhrases';
import {
  findComparative,
  isAsked,
  isGiven,
  listLeadingTokens,
} from '../readers/mentions';

function containsSubtraction(formula: Formula): boolean {
  return (
    isOperation(formula) &&
    (formula.operator === '-' ||
      [formula.left, formula.right].some(containsSubtraction))
  );
}

/** For every reader, a sum has one dimension, a rest or a difference needs a subtraction, and a change is not the amount that it leads to. */
export function checkAskedOperation({model, steps, algebra}: Solution): void {
  const subtracts =
    algebra !== undefined ||
    steps.some(
      ({formula, relation}) =>
        containsSubtraction(formula) || relation.quotientRounding,
    );
  for (const {formula} of model.relations) {
    const addends = listSignedTerms(formula).flatMap(term =>
      isQuantity(term.formula) ? (term.formula.mention ?? []) : [],
    );
    requireThat(
      new Set(
        addends.filter(isGiven).map(({amount}) => amount.perUnit === undefined),
      ).size <= 1,
      'a speed is added to a distance',
    );
  }
  for (const question of model.story.mentions.filter(isAsked)) {
    const asksDifference =
      hasTag(question.clause.predicate, 'remain', 'differ') ||
      listMarkedPhrases(question.before, 'は').some(phrase =>
        hasTag(phrase.at(-1), 'remainder', 'difference'),
      );
    requireThat(
      !asksDifference ||
        subtracts ||
        model.relations.some(({meaning}) => meaning === 'half'),
      'a rest or difference is asked, but nothing is subtracted',
    );
    const changes = model.story.mentions.filter(
      mention =>
        isGiven(mention) &&
        (getDirection(mention) !== 0 || findComparative(mention)),
    );
    requireThat(
      !asksChange(question) ||
        !findComparative(question) ||
        subtracts ||
        changes.length > 0 ||
        model.isFullyRead,
      'a difference is asked, but none is given and nothing is subtracted',
    );
    requireThat(
      !/^(?:増や|ふや|減ら|へら)/.test(question.after[0]?.surface ?? '') ||
        subtracts,
      'an adjustment is asked, but nothing is subtracted',
    );
    const asksGrowth = /(?:のび|伸び|増加量)[はを]$/.test(
      joinSurfaces(listLeadingTokens(question)),
    );
    const last = steps.at(-1);
    const isOutcome =
      last !== undefined &&
      last.quantity.mention?.token === question.token &&
      last.quantity === last.relation.result &&
      (asksGrowth || ['change', 'function'].includes(last.relation.meaning)) &&
      listSignedTerms(last.formula).length > 1 &&
      (listSignedTerms(last.formula).every(({sign}) => sign > 0) ||
        (changes.length === 1 &&
          getDirection(changes[0]) === getDirection(question)));
    requireThat(
      !(asksChange(question) || asksGrowth) || !isOutcome,
      'a change is asked, but its outcome is solved',
    );
  }
}
