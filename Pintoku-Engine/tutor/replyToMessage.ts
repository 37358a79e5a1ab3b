import {isEarlyGrade, stripRuby, type ChatOutcome} from '@pintoku/common';
import {findResultLeak} from '../verification/findResultLeak';
import {
  foldMarkup,
  pickWording,
  takeSentences,
  type ChatRequest,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from './conversation';
import {foldText} from './foldText';
import {replaceOperatorWords} from './messageNotation';
import {
  respondToAnswerRequest,
  respondToOtherProblem,
} from './replies/answerRequests';
import {respondToCourtesy} from './replies/courtesy';
import {
  respondToArithmeticIdea,
  respondToCommonQuestion,
} from './replies/generalKnowledge';
import {
  listSimplerExplanations,
  respondToAdviceRequest,
  respondToAnswerForm,
  respondToCheckQuestion,
  respondToConfusion,
  respondToFirstStepQuestion,
  respondToOtherMethod,
  respondToProcedureQuestion,
} from './replies/methods';
import {respondToOfferedValue} from './replies/offeredValue';
import {
  respondToNumberOrigin,
  respondToStepQuestion,
  respondToTermQuestion,
} from './replies/reasons';
import {respondToWhatIf} from './replies/whatIf';
import {hasPersonalInformation} from './safety/personalInformation';
import {screenMessage} from './safety/screenMessage';
import {suggestQuestions} from './suggestQuestions';

export interface ChatReply {
  /** Markup. */
  reply: string;
  outcome: ChatOutcome;
  /** False when the reply only offers questions that the tutor can answer. */
  isUnderstood: boolean;
  /** The message must not be stored. It can be true with the outcome 'support'. */
  hasPersonalInformation: boolean;
}

const MAX_SENTENCE_COUNT = 3;

/** From the most specific kind of message to the least. */
const RESPONDERS: Responder[] = [
  respondToAnswerRequest,
  respondToTermQuestion,
  respondToAnswerForm,
  respondToArithmeticIdea,
  respondToOfferedValue,
  respondToOtherProblem,
  respondToWhatIf,
  respondToNumberOrigin,
  respondToCommonQuestion,
  respondToCheckQuestion,
  respondToOtherMethod,
  respondToCourtesy,
  respondToAdviceRequest,
  respondToFirstStepQuestion,
  respondToConfusion,
  respondToStepQuestion,
  respondToProcedureQuestion,
];

function findCandidates(conversation: Conversation): ReplyCandidates | null {
  for (const respond of RESPONDERS) {
    const candidates = respond(conversation);
    if (candidates) {
      return candidates;
    }
  }
  return null;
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

/** Picks the first text that gives away nothing locked, preferring one that the thread lacks. */
function selectReply(
  {explanation, history, isAnswerUnlocked}: Conversation,
  texts: string[],
): string {
  const sentTexts = history
    .filter(({role}) => role === 'tutor')
    .map(({text}) => foldText(stripRuby(text)));
  const getLastUse = (text: string) =>
    sentTexts.findLastIndex(sent => sent.includes(foldText(stripRuby(text))));
  const [reply] = texts
    .map(text => takeSentences(text, MAX_SENTENCE_COUNT))
    .filter(
      text =>
        isAnswerUnlocked ||
        findResultLeak(text, explanation.answer, [explanation.problemText]) ===
          null,
    )
    .sort((left, right) => getLastUse(left) - getLastUse(right));
  return reply;
}

/** Screens a child's message and answers it from the explanation's own steps. */
export function replyToMessage(request: ChatRequest): ChatReply {
  const conversation = {
    ...request,
    foldedMessage: replaceOperatorWords(foldText(stripRuby(request.message))),
  };
  const isPersonal = hasPersonalInformation(
    conversation.foldedMessage,
    foldMarkup(request.explanation.problemText),
  );
  const screening = screenMessage(conversation, isPersonal);
  const candidates = screening ?? findCandidates(conversation);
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
  // A safety reply is never held back, although the helpline's number may contain the answer.
  const reply = screening
    ? selectReply({...conversation, isAnswerUnlocked: true}, screening.texts)
    : selectReply(conversation, [
        ...(candidates?.texts ?? []),
        ...(candidates?.outcome === 'answer'
          ? listSimplerExplanations(conversation)
          : []),
        ...offers,
      ]);
  return {
    reply: isEarlyGrade(request.explanation.grade)
      ? reply
      : reply.replace(/(?<=[^ -~]) (?![$}])/g, ''),
    outcome: candidates?.outcome ?? 'answer',
    isUnderstood: candidates !== null,
    hasPersonalInformation: isPersonal,
  };
}
