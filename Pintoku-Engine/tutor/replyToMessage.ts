import {type ChatOutcome} from '@pintoku/common';
import {adaptToGrade} from './adaptToGrade';
import {buildConversation} from './buildConversation';
import {
  foldBaseText,
  pickWording,
  type ChatRequest,
  type Conversation,
} from './conversation';
import {findReplies} from './findReplies';
import {leaksAnswer} from './leakGuard';
import {listSimplerExplanations} from './replies/guidance';
import {ADULT_REFERRAL} from './safety/replies';
import {screenMessage} from './safety/screenMessage';
import {
  composeSentences,
  MAX_SENTENCE_COUNT,
  splitSentences,
  takeSentences,
} from './sentences';
import {suggestQuestions} from './suggestQuestions';

export interface ChatReply {
  /** Markup. */
  reply: string;
  outcome: ChatOutcome;
  /** False when the reply is a guess, or only offers questions that the tutor can answer. */
  isUnderstood: boolean;
  /** The message must not be stored. It can be true with the outcome 'support'. */
  hasPersonalInformation: boolean;
}

function listOffers(conversation: Conversation, opening: string): string[] {
  return suggestQuestions(conversation).map(
    question =>
      opening +
      pickWording(
        conversation,
        `「${question}」なら こたえられるよ。`,
        `「${question}」なら答えられるよ。`,
      ),
  );
}

/** Picks the first text that leaks no answer and that the thread lacks, or else the one sent longest ago. */
function selectReply(
  conversation: Conversation,
  texts: string[],
  isSafetyReply: boolean,
): string {
  const {explanation, history} = conversation;
  const sentTexts = history
    .filter(({role}) => role === 'tutor')
    .map(({text}) => foldBaseText(text));
  const getLastUse = (text: string) =>
    sentTexts.findLastIndex(sent => sent.includes(foldBaseText(text)));
  // A safety reply is never held back, although the helpline's number may contain the answer.
  const reply = texts
    .map(text => adaptToGrade(composeSentences(text), explanation.grade))
    .sort((left, right) => getLastUse(left) - getLastUse(right))
    .find(text => isSafetyReply || !leaksAnswer(conversation, text));
  // The third sentence is optional, so it is dropped when `history` already has it.
  return splitSentences(reply ?? '')
    .filter(
      (sentence, index) =>
        isSafetyReply ||
        index < MAX_SENTENCE_COUNT - 1 ||
        getLastUse(sentence) < 0,
    )
    .join('');
}

/** Screens a child's message and answers it from the explanation, the glossary and the question bank. */
export function replyToMessage(request: ChatRequest): ChatReply {
  const conversation = buildConversation(request);
  const {
    candidates: screening,
    hasPersonalInformation,
    mayBeDistressed,
  } = screenMessage(conversation);
  const candidates = screening ?? findReplies(conversation);
  const offers = listOffers(
    conversation,
    candidates
      ? pickWording(
          conversation,
          'スライドの ずも、もういちど みて みよう。',
          'スライドの図も、もう一度見てみよう。',
        )
      : pickWording(
          conversation,
          'ごめんね、しつもんが よく わからなかったよ。',
          'ごめんね、質問の意味がよくわからなかったよ。',
        ),
  );
  const reply = selectReply(
    conversation,
    screening?.texts ?? [
      ...(candidates?.texts ?? []),
      ...(candidates?.outcome === 'answer'
        ? listSimplerExplanations(conversation)
        : []),
      ...offers,
    ],
    screening !== null,
  );
  return {
    reply:
      mayBeDistressed && !screening
        ? takeSentences(reply, MAX_SENTENCE_COUNT - 1) +
          pickWording(conversation, ADULT_REFERRAL.early, ADULT_REFERRAL.later)
        : reply,
    outcome: candidates?.outcome ?? 'answer',
    isUnderstood:
      mayBeDistressed || (candidates !== null && !candidates.isGuess),
    hasPersonalInformation,
  };
}
