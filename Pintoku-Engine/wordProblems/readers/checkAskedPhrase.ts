import type {Tag} from '../lexicon/lexicon';
import type {ModelBuilder} from '../model/ModelBuilder';
import {requireThat} from '../model/ReadingFailure';
import {
  containsLemma,
  hasLemma,
  hasTag,
  isAttribute,
  isEntity,
  isParticle,
  isPredicate,
  joinSurfaces,
} from '../parsing/tokens';
import type {Mention, Token} from '../parsing/types';
import {asksChange} from './askedPhrases';
import {isAsked} from './mentions';
import {omitVocabulary} from './vocabulary';

// prettier-ignore
const LIGHT_TAGS: Tag[] = [
  'copula', 'ask', 'exist', 'become', 'do', 'need', 'cost', 'equal', 'observe',
  'approximate', 'each', 'sequence', 'anaphor', 'later', 'expression', 'answer', 'everyone', 'initial', 'current', 'simultaneous', 'pronoun',
];
const LIGHT_LEMMAS = ['ほう', 'もの', 'こと', '分', '全部', '全体', '形', '何'];
const DIFFERENCE_NAME_PATTERN = /差|ちがい|ふえ|[増減]|のば|長く|短く/;
const SUMMARY_PATTERN = /^(?:合計|和|[合あ]わせ|差|ちがい|違い)/;

/** The words after the last condition or given amount of the question's sentence. */
function listAskedTokens(question: Mention): Token[] {
  const {sentence} = question.clause;
  const preceding = sentence.slice(0, sentence.indexOf(question.token));
  const startIndex = preceding.findLastIndex(
    (token, index) =>
      (token.amount?.status === 'given' && !token.amount.unit.isCounter) ||
      (token.kind === 'comma' &&
        (isPredicate(preceding[index - 1]) ||
          isPredicate(preceding[index - 2]) ||
          isParticle(preceding[index - 1], 'とき', 'ところ', 'で', 'として') ||
          (isParticle(preceding[index - 2], 'に') &&
            isPredicate(preceding[index - 3])))),
  );
  return sentence.slice(startIndex + 1);
}

function isNamedIn(text: string, {surface, kind, pastForm}: Token): boolean {
  const stem =
    kind === 'noun'
      ? surface
      : (/^[一-鿿]+/.exec(surface)?.[0] ?? pastForm ?? surface);
  return text.includes(stem);
}

/**
 * Requires that the question names the targets and nothing else. Its words must
 * be light, be in a target's name, match `questionWords`, or repeat a word of
 * the story that does not select another quantity.
 */
export function checkAskedPhrase(
  builder: ModelBuilder,
  questionWords?: RegExp,
): void {
  const {story, model} = builder;
  const targets = model.targets.map(({quantity}) => quantity);
  const names = model.targets
    .map(({quantity, name}) => quantity.label + (name ?? ''))
    .join();
  const otherNames = builder
    .listQuantities()
    .filter(quantity => !targets.includes(quantity))
    .map(({label}) => label)
    .join();
  const isSummary =
    /合計|和|全|あわせ|差|ちがい/.test(names) ||
    (targets.length === 1 &&
      model.relations.some(
        ({meaning, result}) =>
          result === targets[0] && ['combine', 'groups'].includes(meaning),
      ));
  const isOnlyUnknown =
    !model.isFullyRead &&
    builder
      .listQuantities()
      .every(
        quantity =>
          quantity.value ??
          quantity.perUnit ??
          (targets.includes(quantity) ||
            quantity.unit.dimension !== targets[0]?.unit.dimension),
      );
  const unlicensed = questionWords
    ? omitVocabulary(story, questionWords).tokens
    : story.tokens;
  const asked = [
    ...new Set(story.mentions.filter(isAsked).flatMap(listAskedTokens)),
  ];
  const earlier = story.tokens.filter(token => !asked.includes(token));
  const isAccounted = (token: Token, index: number): boolean => {
    const [previous, next] = [asked[index - 1], asked[index + 1]];
    if (SUMMARY_PATTERN.test(token.surface)) {
      return isSummary;
    }
    if (
      !['noun', 'verb', 'adjective'].includes(token.kind) ||
      isAttribute(token) ||
      hasTag(token, ...LIGHT_TAGS) ||
      hasLemma(token, ...LIGHT_LEMMAS) ||
      isNamedIn(names, token)
    ) {
      return true;
    }
    const isRepeated =
      containsLemma(earlier, token.lemma) ||
      isNamedIn(joinSurfaces(earlier), token);
    if (token.kind !== 'noun') {
      // A verb before a noun selects a quantity: 「入れた水の量」. Elsewhere it only completes the sentence.
      const selects =
        next?.kind === 'noun' ||
        (isParticle(next, 'とき') && isParticle(asked[index + 2], 'の'));
      return (
        !selects ||
        (isRepeated &&
          (hasTag(token, 'buy', 'acquire', 'combine', 'quality') ||
            (isOnlyUnknown && isAttribute(next))))
      );
    }
    const isDescribed =
      /(?:形をした|[形体柱錐球円]の)$/.test(
        story.text.slice(0, token.offset),
      ) && !containsLemma(earlier, asked[index - 2]?.lemma ?? '');
    // The phrase begins after a given amount, as 「木」 does in 「6mの木」.
    const isMeasured =
      !model.isFullyRead &&
      index === 1 &&
      isParticle(previous, 'の') &&
      isEntity(token);
    const isSuffix = previous?.kind === 'noun' && token.tags.length === 0;
    return isRepeated
      ? !(
          isParticle(next, 'の') &&
          isNamedIn(otherNames, token) &&
          !hasTag(token, 'shape')
        )
      : isDescribed ||
          isSuffix ||
          isMeasured ||
          (isOnlyUnknown && token.tags.length === 0 && isAttribute(next));
  };
  requireThat(
    model.isFullyRead ||
      DIFFERENCE_NAME_PATTERN.test(names) ||
      !story.mentions
        .filter(isAsked)
        .some(
          question =>
            asksChange(question) && unlicensed.includes(question.after[0]),
        ),
    `a difference is asked, but "${names}" is solved`,
  );
  const stray = asked.find(
    (token, index) => unlicensed.includes(token) && !isAccounted(token, index),
  );
  requireThat(
    !stray,
    `"${stray?.surface}" in the question does not name "${names}"`,
  );
}
