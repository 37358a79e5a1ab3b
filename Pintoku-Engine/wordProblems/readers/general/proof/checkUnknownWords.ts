import {requireThat} from '../../../model/ReadingFailure';
import type {Slot} from '../../../parsing/types';
import {hasValue, isDistributive, isGiven} from '../../mentions';
import {listWords} from '../frames';
import {listRedundantMentions} from '../redundantMentions';
import {isUnknownWord} from '../wordRelations';
import {hasMeaning, type Reading} from './Reading';

/** The slots in which an unmatched unknown word only names something, by the length of the reading. */
// prettier-ignore
const OPAQUE_SLOTS: {minAmountCount: number; minRelationCount: number; slots: Slot[]}[] = [
  {minAmountCount: 5, minRelationCount: 4, slots: []},
  {minAmountCount: 4, minRelationCount: 3, slots: ['item', 'quality']},
  {minAmountCount: 3, minRelationCount: 2, slots: ['item', 'quality', 'goal', 'setting', 'party', 'source', 'object']},
];

/**
 * A word outside the lexicon is an opaque symbol: it sets the scene before the
 * first amount, matches another occurrence of itself, or fills a slot whose
 * meaning does not matter. Each further amount leaves fewer such slots.
 */
export function checkUnknownWords({story, model, terms, rates}: Reading): void {
  const {tokens, mentions} = story;
  const independentAmounts = model.distractors.filter(
    ({amount}) =>
      !terms.some(term => term.amount.unit.dimension === amount.unit.dimension),
  );
  const unusedTokens = [
    ...listRedundantMentions(story),
    ...independentAmounts,
  ].map(({token}) => token);
  const amountCount = mentions.filter(
    mention =>
      isGiven(mention) &&
      !hasValue(mention, 1) &&
      !unusedTokens.includes(mention.token),
  ).length;
  const level = OPAQUE_SLOTS.find(
    ({minAmountCount, minRelationCount}) =>
      amountCount >= minAmountCount ||
      model.relations.length >= minRelationCount,
  );
  if (!level || story.hasCarriedResult) {
    return;
  }
  const opaque = mentions.flatMap(({frame}) =>
    frame.filter(({slot}) => level.slots.includes(slot)),
  );
  const unexplained = tokens.find(
    token =>
      isUnknownWord(token) &&
      token.offset > mentions[0].token.offset &&
      !listWords(opaque).includes(token) &&
      !rates.some(
        ({mention}) =>
          mention.verb === token &&
          isDistributive(mention) &&
          !hasMeaning({model}, 'change'),
      ) &&
      !tokens.some(other => other !== token && other.lemma === token.lemma),
  );
  requireThat(
    !unexplained,
    `"${unexplained?.surface}" is unknown in a story of ${amountCount} amounts`,
  );
}
