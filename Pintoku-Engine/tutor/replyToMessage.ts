import {stripRuby, type ChatOutcome} from '@pintoku/common';
import {adaptToGrade} from './adaptToGrade';
import {analyzeMessage} from './analyzeMessage';
import {
  pickWording,
  type ChatRequest,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from './conversation';
import {foldText} from './foldText';
import {leaksAnswer} from './leakGuard';
import {classifyRelevance} from './relevance';
import {respondToAnswerForm} from './replies/answerForm';
import {
  respondToAnswerRequest,
  respondToOtherProblem,
  respondToOtherStory,
} from './replies/answerRequests';
import {respondToCheckQuestion} from './replies/check';
import {respondToCourtesy} from './replies/courtesy';
import {respondToArithmeticIdea} from './replies/arithmeticIdeas';
import {respondToCommonQuestion} from './replies/commonQuestion';
import {
  listSimplerExplanations,
  respondToAdviceRequest,
  respondToConfusion,
  respondToFirstStepQuestion,
  respondToProcedureQuestion,
} from './replies/guidance';
import {respondToNumberOrigin} from './replies/numberOrigin';
import {respondToOfferedValue} from './replies/offeredValue';
import {respondToOtherMethod} from './replies/otherMethod';
import {respondToStepQuestion} from './replies/steps';
import {
  respondToOperationQuestion,
  respondToStoryQuestion,
} from './replies/stories';
import {respondToStudyTalk} from './replies/studyTalk';
import {
  respondToConversionQuestion,
  respondToReadingQuestion,
} from './replies/symbols';
import {
  respondToTermComparison,
  respondToTermQuestion,
  respondToUnlistedWord,
} from './replies/terms';
import {respondToWhatIf} from './replies/whatIf';
import {hasPersonalInformation} from './safety/personalInformation';
import {screenMessage} from './safety/screenMessage';
import {composeSentences, splitSentences} from './sentences';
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

/** From the most specific kind of message to the least. */
const RESPONDERS: Responder[] = [
  respondToAnswerRequest,
  respondToStoryQuestion,
  respondToTermQuestion,
  respondToAnswerForm,
  respondToArithmeticIdea,
  respondToOfferedValue,
  respondToWhatIf,
  respondToOtherProblem,
  respondToConversionQuestion,
  respondToNumberOrigin,
  respondToOtherStory,
  respondToOperationQuestion,
  respondToCommonQuestion,
  respondToReadingQuestion,
  respondToTermComparison,
  respondToStudyTalk,
  respondToCheckQuestion,
  respondToOtherMethod,
  respondToCourtesy,
  respondToAdviceRequest,
  respondToFirstStepQuestion,
  respondToConfusion,
  respondToStepQuestion,
  respondToProcedureQuestion,
  respondToUnlistedWord,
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

/** Picks the first text that the thread lacks, or else the one sent longest ago. */
function selectReply(
  {explanation, history}: Conversation,
  texts: string[],
  isSafetyReply: boolean,
): string {
  const sentTexts = history
    .filter(({role}) => role === 'tutor')
    .map(({text}) => foldText(stripRuby(text)));
  const getLastUse = (text: string) =>
    sentTexts.findLastIndex(sent => sent.includes(foldText(stripRuby(text))));
  const [reply] = texts
    .map(text => adaptToGrade(composeSentences(text), explanation.grade))
    .sort((left, right) => getLastUse(left) - getLastUse(right));
  // A third sentence is an addition, not worth making twice.
  return splitSentences(reply)
    .filter(
      (sentence, index) =>
        isSafetyReply || index < 2 || getLastUse(sentence) < 0,
    )
    .join('');
}

/** Screens a child's message and answers it from the explanation's own steps. */
export function replyToMessage(request: ChatRequest): ChatReply {
  const conversation = {
    ...request,
    ...analyzeMessage(stripRuby(request.message), request.analyzeMorphemes),
  };
  const relevance = classifyRelevance(conversation);
  const isPersonal = hasPersonalInformation(conversation, relevance);
  const screening = screenMessage(conversation, relevance, isPersonal);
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
  const reply = selectReply(
    conversation,
    screening?.texts ??
      [
        ...(candidates?.texts ?? []),
        ...(candidates?.outcome === 'answer'
          ? listSimplerExplanations(conversation)
          : []),
        ...offers,
      ].filter(text => !leaksAnswer(conversation, text)),
    screening !== null,
  );
  return {
    reply,
    outcome: candidates?.outcome ?? 'answer',
    isUnderstood: candidates !== null,
    hasPersonalInformation: isPersonal,
  };
}
