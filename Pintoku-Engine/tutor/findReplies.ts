import {
  buildAnswer,
  pickWording,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from './conversation';
import {hasUnknownNoun} from './findSubject';
import {INTENTS, type Intent} from './model/labels';
import {rankPassages} from './passages/rankPassages';
import {sortByScore} from './relevance';
import {
  respondToAnswerForm,
  respondToOtherUnit,
  respondToUnitQuestion,
} from './replies/answerForm';
import {
  refuseAnswerDemand,
  respondToOtherProblem,
  respondToOwnAnswer,
} from './replies/answerRequests';
import {respondToArithmeticIdea} from './replies/arithmeticIdeas';
import {respondToCheckQuestion} from './replies/check';
import {
  respondToAdviceRequest,
  respondToConfusion,
  respondToGeneralAdviceRequest,
  respondToHintRequest,
  respondToNextStepQuestion,
} from './replies/guidance';
import {
  respondToNumberAsTerm,
  respondToNumberOrigin,
} from './replies/numberOrigin';
import {
  respondToKnownValue,
  respondToOfferedValue,
} from './replies/offeredValue';
import {
  respondToAnyMethod,
  respondToNamedMethod,
  respondToOtherMethod,
} from './replies/otherMethod';
import {
  respondToExpressionQuestion,
  respondToGoalQuestion,
  respondToOperationQuestion,
} from './replies/stories';
import {respondToBareWhy, respondToNamedNumbers} from './replies/steps';
import {STUDY_TALK_RESPONDERS} from './replies/studyTalk';
import {
  respondToConversionQuestion,
  respondToCounterQuestion,
  respondToReadingQuestion,
} from './replies/symbols';
import {
  admitUnknownTerm,
  respondToTermComparison,
  respondToTermQuestion,
} from './replies/terms';
import {askForChange, respondToWhatIf} from './replies/whatIf';

const MIN_DEMAND_PROBABILITY = 0.3;
const MIN_INTENT_PROBABILITY = 0.15;
const MAX_PASSAGE_COUNT = 3;

/** How similar the best passage must be to the message, to be sent as its answer. */
const CLOSE = 0.55;
const NEAR = 0.25;
const REMOTE = 0.1;
const UNKNOWN_NOUN_PENALTY = 0.2;

/** For each intent, the responders and passage similarities to try in turn. */
const STRATEGIES: Record<Intent, (Responder | number)[]> = {
  reason: [
    respondToBareWhy,
    respondToKnownValue,
    respondToArithmeticIdea,
    respondToOperationQuestion,
    NEAR,
    respondToNamedNumbers,
  ],
  origin: [respondToKnownValue, respondToNumberOrigin, NEAR],
  term: [
    respondToKnownValue,
    respondToConversionQuestion,
    respondToReadingQuestion,
    respondToCounterQuestion,
    respondToTermQuestion,
    admitUnknownTerm,
    CLOSE,
    respondToNumberAsTerm,
    respondToTermComparison,
    NEAR,
  ],
  confusion: [CLOSE, respondToNamedNumbers, respondToConfusion],
  illustration: [NEAR, respondToConfusion],
  otherMethod: [
    respondToNamedMethod,
    respondToArithmeticIdea,
    respondToAnyMethod,
    NEAR,
    respondToOtherMethod,
  ],
  value: [respondToOfferedValue, NEAR],
  whatIf: [
    respondToArithmeticIdea,
    respondToKnownValue,
    respondToWhatIf,
    respondToOtherUnit,
    respondToOtherProblem,
    NEAR,
    askForChange,
  ],
  check: [CLOSE, respondToCheckQuestion],
  hint: [CLOSE, respondToHintRequest],
  next: [respondToNextStepQuestion],
  advice: [respondToGeneralAdviceRequest, NEAR, respondToAdviceRequest],
  purpose: [NEAR, respondToConfusion],
  goal: [respondToGoalQuestion],
  expression: [CLOSE, respondToExpressionQuestion, NEAR],
  answerForm: [
    respondToKnownValue,
    respondToAnswerForm,
    respondToUnitQuestion,
    NEAR,
  ],
  ownAnswer: [respondToOwnAnswer, NEAR],
  ...STUDY_TALK_RESPONDERS,
};
/** Their responders check the message against the problem, so a lower probability is enough to try them first. */
const VERIFIED_INTENTS: Intent[] = ['value', 'origin', 'whatIf'];

/** Answers a message that has passed screening. Null when nothing comes near it. */
export function findReplies(
  conversation: Conversation,
): ReplyCandidates | null {
  const {probabilities} = conversation;
  if (probabilities.bareAnswer >= MIN_DEMAND_PROBABILITY) {
    return refuseAnswerDemand(conversation);
  }
  const passages = rankPassages(conversation);
  const uncertainty = hasUnknownNoun(conversation, conversation.explanation)
    ? UNKNOWN_NOUN_PENALTY
    : 0;
  const answerFromPassages = (minSimilarity: number) =>
    passages[0].similarity >= minSimilarity &&
    !(minSimilarity >= CLOSE && passages[0].signals.isOfOtherUnit)
      ? buildAnswer(
          ...passages
            .slice(0, MAX_PASSAGE_COUNT)
            .filter(({similarity}) => similarity >= minSimilarity)
            .map(passage => passage.composeReply()),
        )
      : null;
  const intents = sortByScore(
    [...INTENTS],
    intent =>
      probabilities[intent] * (VERIFIED_INTENTS.includes(intent) ? 2 : 1),
  ).filter(
    (intent, index) =>
      index === 0 || probabilities[intent] >= MIN_INTENT_PROBABILITY,
  );
  for (const strategy of intents.flatMap(intent => STRATEGIES[intent])) {
    const candidates =
      typeof strategy === 'number'
        ? answerFromPassages(strategy + uncertainty)
        : strategy(conversation);
    if (candidates) {
      return candidates;
    }
  }
  const apology = pickWording(
    conversation,
    'ききたい ことと ちがったら、ごめんね。',
    '聞きたいこととちがったら、ごめんね。',
  );
  const guess = answerFromPassages(REMOTE);
  return (
    guess && {
      ...guess,
      texts: guess.texts.map(text => apology + text),
      isGuess: true,
    }
  );
}
