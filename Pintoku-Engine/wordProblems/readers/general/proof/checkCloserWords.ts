import {requireThat} from '../../../model/ReadingFailure';
import {isLightVerb} from '../../../parsing/readFrames';
import {containsTag, hasLemma, hasTag, isPerson} from '../../../parsing/tokens';
import type {FrameWord, Story, Token} from '../../../parsing/types';
import {hasMarker, isAsked, isGiven, isNegated} from '../../mentions';
import {
  findConflict,
  getStatedFrame,
  isAttested,
  listWords,
  matchesFrame,
  subtractFrame,
} from '../frames';
import {isMinimalStory} from '../redundantMentions';
import {hasRole, isState, type Term} from '../terms';
import {
  areComplements,
  areDisjointNouns,
  areInOneTimeSeries,
  coversWord,
  isSameEvent,
} from '../wordRelations';
import {areContrasted} from './checkDisjoint';

/** True for words that exclude each other, such as two names or two weekdays. */
function arePeers({token, slot}: FrameWord, other: Token): boolean {
  return slot === 'time'
    ? areInOneTimeSeries(token, other)
    : token.tags[0] === other.tags[0] &&
        !hasLemma(token, '買い物') &&
        !(
          hasTag(token, 'label') && token.lemma.at(-1) !== other.lemma.at(-1)
        ) &&
        areDisjointNouns(token, other);
}

/** A word that only the closer has must name the setting of the story, or be the one name for two amounts. */
export function checkCloserWords(
  closer: Term,
  terms: Term[],
  story: Story,
): void {
  const termFrame = terms.flatMap(term => term.frame);
  for (const word of closer.isDerived
    ? []
    : getStatedFrame(closer.frame).filter(
        ({token, slot}) =>
          !matchesFrame(
            token,
            termFrame.filter(
              other =>
                slot !== 'item' ||
                other.slot !== 'party' ||
                isPerson(token) ||
                hasTag(token, 'label') ||
                listWords(termFrame, 'item').length === 0,
            ),
          ),
      )) {
    const {token, slot} = word;
    if (slot === 'event' || slot === 'measure') {
      continue;
    }
    const isHarmless =
      (isAttested(token, closer.clause, story) &&
        (slot !== 'quality' ||
          story.tokens.some(
            other =>
              other.offset < terms[0].token.offset && coversWord(token, other),
          )) &&
        (slot !== 'item' ||
          terms.every(
            term =>
              listWords(term.frame, 'item').length > 0 ||
              term.sources.some(source => matchesFrame(token, source.frame)),
          ))) ||
      hasLemma(
        token,
        '人',
        'この日',
        '買い物',
        '終了',
        '品物',
        '商品',
        '材料',
      ) ||
      (slot === 'item' && listWords(termFrame, 'item').length === 0) ||
      (slot === 'setting' &&
        listWords(termFrame, 'setting', 'goal', 'source').length === 0) ||
      (isMinimalStory(story) &&
        (!isAsked(closer) || (slot !== 'quality' && !hasTag(token, 'name'))));
    requireThat(
      (slot === 'time' && isGiven(closer) && hasRole(closer, 'final')) ||
        (isHarmless &&
          !listWords(termFrame, slot).some(other => arePeers(word, other))),
      `no operand has the ${slot} "${token.surface}"`,
    );
  }
}

/** The words that 「残りは白です」 gives to the rest of a whole. */
function listRestWords({clauses}: Story): Token[] {
  return clauses.flatMap(({tokens}) => {
    const index = tokens.findIndex(token =>
      hasTag(token, 'remainder', 'other'),
    );
    return index < 0 ? [] : tokens.slice(index);
  });
}

/** `rest` must name exactly what `parts` leave of `wholes`. */
export function checkRest(
  rest: Term,
  parts: Term[],
  wholes: Term[],
  story: Story,
): void {
  const wholeFrame = wholes.flatMap(whole => whole.frame);
  if (rest.isDerived) {
    const part = parts.find(
      term =>
        isNegated(term) === story.mentions.filter(isAsked).some(isNegated) &&
        listWords(getStatedFrame(term.frame), 'item', 'quality', 'event').some(
          word =>
            matchesFrame(word, rest.frame) &&
            (!matchesFrame(word, wholeFrame) ||
              wholes.some(
                whole =>
                  !whole.isDerived && listWords(whole.frame, 'item').length > 1,
              )),
        ),
    );
    requireThat(
      !part ||
        containsTag(story.tokens, 'remainder', 'remain', 'other', 'further'),
      `the question is about "${part?.token.surface}", not the rest`,
    );
    return;
  }
  const ownFrame = subtractFrame(getStatedFrame(rest.frame), wholeFrame).filter(
    ({slot, token}) => slot !== 'measure' && !hasLemma(token, '人'),
  );
  requireThat(
    wholes.length < 2 ||
      parts.filter(part => hasMarker(part, 'among')).length < 2,
    'each whole has a part of its own',
  );
  const isComplement = (part: Term) =>
    areComplements(listWords(part.frame), listWords(rest.frame)) ||
    (isNegated(part) !== isNegated(rest) &&
      ((parts.length === 1 &&
        wholes.every(
          whole =>
            whole.role === wholes[0].role &&
            (isState(whole) || isSameEvent(whole.verb, wholes[0].verb)),
        )) ||
        isSameEvent(part.verb, rest.verb)) &&
      !findConflict(part.frame, rest.frame, ['object', 'goal', 'quality']));
  const distinctFrame = subtractFrame(
    ownFrame,
    parts.flatMap(part => part.frame),
  );
  const isDeclared =
    !isNegated(rest) &&
    new Set(parts.map(part => hasRole(part, 'subset'))).size === 1 &&
    distinctFrame.some(({token}) =>
      listRestWords(story).some(word => coversWord(token, word)),
    );
  const isListed =
    !isNegated(rest) &&
    [rest, ...parts].every(term =>
      parts.every(
        part =>
          part === term ||
          listWords(subtractFrame(term.frame, part.frame)).some(word =>
            matchesFrame(word, wholeFrame),
          ),
      ),
    );
  const isOnlyOther =
    parts.length === 1 &&
    isMinimalStory(story) &&
    !distinctFrame.some(({token}) =>
      parts[0].clause.sentence.some(
        word =>
          word.offset > parts[0].token.offset &&
          word.offset < token.offset &&
          word.lemma === token.lemma,
      ),
    ) &&
    (distinctFrame.length > 0 ||
      areContrasted(parts[0], rest) ||
      hasMarker(rest, 'other'));
  requireThat(
    (ownFrame.length === 0 &&
      !rest.isUnmarked &&
      !isNegated(rest) &&
      new Set(
        parts.map(part => hasRole(part, 'subset') && isLightVerb(part.verb)),
      ).size <= 1) ||
      parts.every(isComplement) ||
      isDeclared ||
      isListed ||
      isOnlyOther,
    `"${rest.token.surface}" may not be the rest of its whole`,
  );
}
