import {stripRuby} from '@pintoku/common';
import type {Explanation} from '../explanation/types';
import {analyzeMessage, type AnalyzedMessage} from './analyzeMessage';
import {foldBaseText, type ChatRequest} from './conversation';
import {foldExplanation} from './foldExplanation';
import {foldText, joinWords} from './foldText';
import {listMentionedTerms} from './glossary';
import {
  classifyMessage,
  embedTexts,
  isKnownWord,
  type Embedding,
} from './model/messageModel';
import {embedMarkup} from './relevance';
import {WHY_PATTERN} from './vocabulary';

const MAX_FOLLOW_UP_COUNT = 2;
const LIKELY_INTENT_PROBABILITY = 0.5;

/** Words that point at something without naming it. */
const DEICTIC_PATTERN = new RegExp(
  joinWords(`
    ${WHY_PATTERN.source} [こそ](?:れ|こ|う|の|んな(?:こと)?) いまの さっきの すらいど ところ? やりかた
    する やる なる なっ した しな きゃ いけない だめ いい です なの おしえて ねえ えっ? って ほんと [はのんかでにた、,。?!]
  `),
  'g',
);

/** 「それはなんで？」 */
export function isBareWhy({messageReading}: AnalyzedMessage): boolean {
  return messageReading.replace(DEICTIC_PATTERN, '').length <= 1;
}

/** True for a message that names no number, letter or term. */
export function isGeneralMessage({foldedMessage}: AnalyzedMessage): boolean {
  return (
    !/[\da-z]/.test(foldedMessage) &&
    listMentionedTerms(foldedMessage).length === 0
  );
}

/** True for 「ベクトルってなに」: a noun that neither the explanation nor the question bank has. */
export function hasUnknownNoun(
  {morphemes}: AnalyzedMessage,
  explanation: Explanation,
): boolean {
  return morphemes
    .filter(
      ({partOfSpeech, surface}) =>
        partOfSpeech === '名詞' && /^[一-鿿ァ-ヶー]{2,}$/.test(surface),
    )
    .map(({surface}) => foldText(surface))
    .some(
      noun =>
        !isKnownWord(noun) &&
        !foldExplanation(explanation).working.includes(noun),
    );
}

/** For 「なんで？」 or 「もっとくわしく」, the subject of the exchange that it follows; otherwise null. */
export function findEarlierSubject(
  {history, explanation, analyzeMorphemes}: ChatRequest,
  message: AnalyzedMessage,
): Embedding | null {
  const isFollowUp = (candidate: AnalyzedMessage) =>
    isBareWhy(candidate) ||
    (isGeneralMessage(candidate) &&
      classifyMessage(candidate, explanation).confusion >
        LIKELY_INTENT_PROBABILITY);
  const question =
    isFollowUp(message) &&
    history
      .filter(({role}) => role === 'child')
      .slice(-MAX_FOLLOW_UP_COUNT)
      .map(({text}) => analyzeMessage(stripRuby(text), analyzeMorphemes))
      .findLast(earlierMessage => !isFollowUp(earlierMessage));
  if (question) {
    const {reason, origin, term} = classifyMessage(question, explanation);
    if (reason + origin + term > LIKELY_INTENT_PROBABILITY) {
      return embedTexts([question.foldedMessage, question.messageReading]);
    }
  }
  const lastReply = history.at(-1);
  // 「24でもいい？」 offers another number for whatever the last reply was about.
  if (lastReply && /^[\d.]+でも\D{0,4}$/.test(message.foldedMessage)) {
    return embedTexts([message.foldedMessage, foldBaseText(lastReply.text)]);
  }
  return isBareWhy(message) && lastReply ? embedMarkup(lastReply.text) : null;
}
