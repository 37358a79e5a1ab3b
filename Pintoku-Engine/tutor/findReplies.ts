import {catchRejection} from '../rules/algebra/catchRejection';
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
  respondToUnknownTerm,
  respondToTermComparison,
  respondToTermQuestion,
} from './replies/terms';
import {respondToUnsolvedWhatIf, respondToWhatIf} from './replies/whatIf';

const MIN_DEMAND_PROBABILITY = 0.3;
const MIN_INTENT_PROBABILITY = 0.15;
const MAX_PASSAGE_COUNT = 3;

/** How similar the best passage must be to the message, to be sent as its answer. */
const HIGH_SIMILARITY = 0.55;
const MEDIUM_SIMILARITY = 0.25;
const LOW_SIMILARITY = 0.1;
const UNKNOWN_NOUN_PENALTY = 0.2;

/** For each intent, the responders and passage similarities to try in turn. */
const STRATEGIES: Record<Intent, (Responder | number)[]> = {
  reason: [
    respondToBareWhy,
    respondToArithmeticIdea,
    respondToOperationQuestion,
    MEDIUM_SIMILARITY,
    respondToNamedNumbers,
  ],
  origin: [respondToNumberOrigin, MEDIUM_SIMILARITY],
  term: [
    respondToConversionQuestion,
    respondToReadingQuestion,
    respondToCounterQuestion,
    respondToTermQuestion,
    respondToUnknownTerm,
    HIGH_SIMILARITY,
    respondToNumberAsTerm,
    respondToTermComparison,
    MEDIUM_SIMILARITY,
  ],
  confusion: [HIGH_SIMILARITY, respondToNamedNumbers, respondToConfusion],
  illustration: [MEDIUM_SIMILARITY, respondToConfusion],
  otherMethod: [
    respondToNamedMethod,
    respondToArithmeticIdea,
    respondToAnyMethod,
    MEDIUM_SIMILARITY,
    respondToOtherMethod,
  ],
  value: [respondToOfferedValue, MEDIUM_SIMILARITY],
  whatIf: [
    respondToArithmeticIdea,
    respondToWhatIf,
    respondToOtherUnit,
    respondToOtherProblem,
    MEDIUM_SIMILARITY,
    respondToUnsolvedWhatIf,
  ],
  check: [HIGH_SIMILARITY, respondToCheckQuestion],
  hint: [HIGH_SIMILARITY, respondToHintRequest],
  next: [respondToNextStepQuestion],
  advice: [
    respondToGeneralAdviceRequest,
    MEDIUM_SIMILARITY,
    respondToAdviceRequest,
  ],
  purpose: [MEDIUM_SIMILARITY, respondToConfusion],
  goal: [respondToGoalQuestion],
  expression: [HIGH_SIMILARITY, respondToExpressionQuestion, MEDIUM_SIMILARITY],
  answerForm: [respondToAnswerForm, respondToUnitQuestion, MEDIUM_SIMILARITY],
  ownAnswer: [respondToOwnAnswer, MEDIUM_SIMILARITY],
  ...STUDY_TALK_RESPONDERS,
};
/** Their responders check the message against the problem, so a lower probability is enough to try them first. */
const VERIFIED_INTENTS: Intent[] = ['value', 'origin', 'whatIf'];
const VERIFIED_INTENT_WEIGHT = 2;

/** Answers a message that has passed screening. Null when nothing comes near it. */
export function findReplies(
  conversation: Conversation,
): ReplyCandidates | null {
  const {probabilities} = conversation;
  if (probabilities.bareAnswer >= MIN_DEMAND_PROBABILITY) {
    return refuseAnswerDemand(conversation);
  }
  const passages = rankPassages(conversation);
  const similarityPenalty = hasUnknownNoun(
    conversation,
    conversation.explanation,
  )
    ? UNKNOWN_NOUN_PENALTY
    : 0;
  const answerFromPassages = (minSimilarity: number) =>
    passages[0].similarity >= minSimilarity &&
    !(minSimilarity >= HIGH_SIMILARITY && passages[0].signals.isOfOtherUnit)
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
      probabilities[intent] *
      (VERIFIED_INTENTS.includes(intent) ? VERIFIED_INTENT_WEIGHT : 1),
  ).filter(
    (intent, index) =>
      index === 0 || probabilities[intent] >= MIN_INTENT_PROBABILITY,
  );
  for (const strategy of [
    respondToKnownValue,
    ...intents.flatMap(intent => STRATEGIES[intent]),
  ]) {
    // A responder throws ProblemRejection for a value that cannot be computed, such as 1/0.
    const candidates =
      typeof strategy === 'number'
        ? answerFromPassages(strategy + similarityPenalty)
        : catchRejection(() => strategy(conversation));
    if (candidates) {
      return candidates;
    }
  }
  const apology = pickWording(
    conversation,
    'ききたい ことと ちがったら、ごめんね。',
    '聞きたいこととちがったら、ごめんね。',
  );
  const guess = answerFromPassages(LOW_SIMILARITY);
  return (
    guess && {
      ...guess,
      texts: guess.texts.map(text => apology + text),
      isGuess: true,
    }
  );
}
