import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasTag,
  joinSurfaces,
  listDescriptors,
} from '../../../parsing/tokens';
import type {Mention, Story, Token} from '../../../parsing/types';
import {hasMarker, isAsked, isGiven} from '../../mentions';
import {
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
  subtractFrame,
} from '../frames';
import {
  hasRole,
  isChange,
  isCloser,
  isQuestion,
  isState,
  type Term,
} from '../terms';
import {areComplements, isSameEvent} from '../wordRelations';

type Side = [term: Term, phrase: Token[]];

/** Each side of `comparison` must be the term that its phrase names, and of the compared event. */
export function checkCompared(
  comparison: Mention,
  subject: Side,
  standard: Side,
  terms: Term[],
  story: Story,
): void {
  for (const [[term, phrase], [other, otherPhrase]] of [
    [subject, standard],
    [standard, subject],
  ]) {
    const words = listDescriptors(phrase).filter(
      word =>
        !hasTag(word, 'pronoun') && !containsLemma(otherPhrase, word.lemma),
    );
    const isNamed =
      words.length === 0 ||
      term.isDerived ||
      words[hasRole(term, 'total') ? 'every' : 'some'](
        word =>
          matchesFrame(word, term.frame) ||
          containsLemma(term.descriptors, word.lemma),
      );
    const hasOtherName = subtractFrame(
      getStatedFrame(term.frame),
      comparison.frame,
    ).some(
      ({slot, token}) =>
        !['event', 'measure'].includes(slot) &&
        !containsLemma([...phrase, ...otherPhrase], token.lemma),
    );
    const hasForeignName =
      !term.isDerived &&
      words.some(
        word =>
          hasTag(word, 'name') && !isAttested(word, comparison.clause, story),
      );
    requireThat(
      (isNamed || !hasOtherName) && !hasForeignName,
      `"${joinSurfaces(phrase)}" does not name "${term.token.surface}"`,
    );
    requireThat(
      term.isDerived ||
        !areComplements(
          listWords(subtractFrame(term.frame, comparison.frame)),
          phrase,
        ),
      `"${joinSurfaces(phrase)}" is the complement of "${term.token.surface}"`,
    );
    // 「花は何本」 after 赤い花 and 白い花 fits both sides.
    const fitsBoth =
      subtractFrame(term.frame, other.frame).length === 0 &&
      (listWords(term.frame, 'item').length > 0
        ? words.length > 0
        : hasMarker(term, 'current') && !isLightVerb(comparison.verb));
    requireThat(
      !isQuestion(term) ||
        (!hasRole(term, 'difference', 'shortage') &&
          (isNamed || isState(term)) &&
          !(
            fitsBoth &&
            (words.length === 0 ||
              words.some(word => !matchesFrame(word, term.frame)))
          )),
      `the question is not about "${joinSurfaces(phrase)}" alone`,
    );
    requireThat(
      words.length > 0 ||
        term.isDerived ||
        phrase.length > 0 ||
        !(hasRole(term, 'total')
          ? isGiven(term)
          : isChange(term) && hasTag(comparison.verb, 'become')),
      `nothing names "${term.token.surface}" as a side of the comparison`,
    );
    const [event] = listWords(comparison.frame, 'event').filter(
      verb => verb === comparison.verb,
    );
    requireThat(
      !event ||
        term.isDerived ||
        isState(term) ||
        !terms.some(({frame}) => matchesFrame(event, frame)) ||
        [event, ...phrase].some(word => isSameEvent(word, term.verb)),
      `"${term.token.surface}" is not of the compared event "${event?.surface}"`,
    );
  }
  requireThat(
    !containsTag(standard[1], 'total') ||
      !(
        findConflict(subject[0].frame, standard[0].frame, ['quality']) ||
        areComplements(
          listWords(subject[0].frame),
          listWords(standard[0].frame),
        )
      ),
    `"${standard[0].token.surface}" is another part, not the whole`,
  );
  const unexplained = getStatedFrame(comparison.frame).find(
    ({token}) =>
      ![subject, standard].some(([term]) => matchesFrame(token, term.frame)) &&
      terms.some(
        term =>
          isGiven(term) && !isCloser(term) && matchesFrame(token, term.frame),
      ),
  );
  requireThat(
    !unexplained || !isAsked(comparison) || story.hasCarriedResult,
    `"${unexplained?.token.surface}" names an amount outside the comparison`,
  );
}
