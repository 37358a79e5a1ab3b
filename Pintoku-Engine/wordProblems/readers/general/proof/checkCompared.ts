import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isPredicate,
  joinSurfaces,
  listDescriptors,
} from '../../../parsing/tokens';
import type {Mention, Story, Token} from '../../../parsing/types';
import {hasMarker, isAsked, isGiven} from '../../mentions';
import {getDirection} from '../comparisonPhrases';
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

/** 「花は何本」 after 赤い花 and 白い花 fits both sides. `words` set the side of `question` apart. */
function fitsBothSides(
  question: Term,
  other: Term,
  words: Token[],
  comparison: Mention,
): boolean {
  const lacksWord = words.some(word => !matchesFrame(word, question.frame));
  return (
    subtractFrame(question.frame, other.frame).length === 0 &&
    (listWords(question.frame, 'item').length > 0
      ? lacksWord
      : hasMarker(question, 'current') &&
        !isLightVerb(comparison.verb) &&
        (words.length === 0 || lacksWord))
  );
}

/** A stated amount is a side when the phrase names it, or when it has no other name. */
function checkSide(
  comparison: Mention,
  [term, phrase]: Side,
  [other, otherPhrase]: Side,
  story: Story,
): void {
  const words = listDescriptors(phrase).filter(
    word =>
      !hasTag(word, 'pronoun') &&
      !hasLemma(word, '人') &&
      !containsLemma(otherPhrase, word.lemma),
  );
  const matchCount = words.filter(
    word =>
      matchesFrame(word, term.frame) ||
      (containsLemma(term.descriptors, word.lemma) &&
        word.lemma !== term.owner?.lemma),
  ).length;
  const isNamed =
    matchCount === words.length ||
    (matchCount > 0 &&
      !hasRole(term, 'total') &&
      !words.every(word => matchesFrame(word, other.frame)));
  const ownFrame = subtractFrame(getStatedFrame(term.frame), comparison.frame);
  const hasOtherName = ownFrame.some(
    ({slot, token}) =>
      !['event', 'measure'].includes(slot) &&
      !containsLemma([...phrase, ...otherPhrase], token.lemma),
  );
  const namesSomethingElse =
    words.some(
      word =>
        hasTag(word, 'name') && !isAttested(word, comparison.clause, story),
    ) || areComplements(listWords(ownFrame), phrase);
  const isOtherAspect = phrase.some(
    word => hasTag(word, 'more', 'less') && hasInflection(word, 'adverbial'),
  )
    ? getDirection(term) === 0
    : getDirection(term) !== 0 &&
      isChange(term) &&
      !phrase.some(isPredicate) &&
      !isSameEvent(term.verb, comparison.verb) &&
      getDirection(other) === 0;
  const needsName = hasRole(term, 'total')
    ? isGiven(term)
    : isChange(term) && hasTag(comparison.verb, 'become');
  requireThat(
    (isNamed || !hasOtherName) &&
      !namesSomethingElse &&
      !isOtherAspect &&
      (phrase.length > 0 || !needsName),
    `"${joinSurfaces(phrase)}" does not name "${term.token.surface}"`,
  );
  requireThat(
    !isQuestion(term) ||
      (!hasRole(term, 'difference', 'shortage') &&
        (isNamed || isState(term)) &&
        !fitsBothSides(term, other, words, comparison)),
    `the question is not about "${joinSurfaces(phrase)}" alone`,
  );
}

function checkComparedEvent(
  {verb}: Mention,
  [term, phrase]: Side,
  terms: Term[],
): void {
  const isEventCompared =
    verb && terms.some(({frame}) => matchesFrame(verb, frame));
  requireThat(
    !isChange(term) ||
      !containsLemma(term.before, 'その後', 'それから', 'さらに') ||
      isSameEvent(verb, term.verb) ||
      phrase.some(word => isSameEvent(word, term.verb)),
    `the later change "${term.token.surface}" is not what is compared`,
  );
  requireThat(
    !isEventCompared ||
      isState(term) ||
      [verb, ...phrase].some(word => isSameEvent(word, term.verb)),
    `"${term.token.surface}" is not of the compared event "${verb?.surface}"`,
  );
}

/** Each side of `comparison` must be the term that its phrase names, and of the compared event. */
export function checkCompared(
  comparison: Mention,
  subject: Side,
  standard: Side,
  terms: Term[],
  story: Story,
): void {
  for (const side of [subject, standard].filter(([term]) => !term.isDerived)) {
    checkSide(comparison, side, side === subject ? standard : subject, story);
    checkComparedEvent(comparison, side, terms);
  }
  requireThat(
    !containsTag(standard[1], 'total') ||
      !(
        (isQuestion(standard[0]) &&
          !isState(standard[0]) &&
          isSameEvent(standard[0].verb, comparison.verb)) ||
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
