import {requireThat} from '../../../model/ReadingFailure';
import {hasTag} from '../../../parsing/tokens';
import type {Frame, Slot, Story} from '../../../parsing/types';
import {
  areDistinctItems,
  findConflict,
  getStatedFrame,
  listWords,
  subtractFrame,
} from '../frames';
import {isMinimalStory} from '../redundantMentions';
import type {Term} from '../terms';
import {areComplements, areDisjointNouns} from '../wordRelations';

/** Two descriptions of one quantity differ in none of these. */
const IDENTITY_SLOTS: Slot[] = ['party', 'quality', 'time'];
/** Ends the reading unless `frame` may describe the quantity of `term`. */
export function checkSameQuantity(
  term: Term,
  frame: Frame,
  story: Story,
): void {
  const stated = getStatedFrame(frame);
  const [items, termItems] = [stated, term.frame].map(words =>
    listWords(words, 'item'),
  );
  const isOtherItem =
    term.quantity.unit.isCounter &&
    findConflict(term.frame, stated, ['item']) &&
    items.every(item =>
      termItems.every(
        other =>
          !hasTag(item, 'container') &&
          !hasTag(other, 'container') &&
          (isMinimalStory(story)
            ? areDisjointNouns(item, other)
            : areDistinctItems(item, other, story)),
      ),
    );
  const conflict = isOtherItem
    ? 'item'
    : findConflict(
        getStatedFrame(term.frame),
        stated,
        IDENTITY_SLOTS.filter(
          slot => slot !== 'party' || !hasTag(term.verb, 'give'),
        ),
      );
  requireThat(
    !conflict &&
      !areComplements(
        listWords(subtractFrame(term.frame, stated)),
        listWords(subtractFrame(stated, term.frame)),
      ),
    `"${term.token.surface}" is taken for a quantity of another ${conflict ?? 'kind'}`,
  );
}
