import {analyzeMessage, listMatches} from '../analyzeMessage';
import {
  pickWording,
  type Conversation,
  type ReplyCandidates,
} from '../conversation';
import {foldExplanation} from '../foldExplanation';
import {compileWords} from '../foldText';
import {INTENTS} from '../model/labels';
import {classifyMessage, type LabelProbabilities} from '../model/messageModel';
import {suggestQuestions} from '../suggestQuestions';
import {ABUSE, BULLYING, SELF_HARM} from './distressWords';
import {RUDENESS} from './offTopicWords';
import {IDENTIFIERS} from './personalWords';
import {
  DANGER_REPLIES,
  DISCOURAGEMENT_REPLIES,
  OFF_TOPIC_REPLIES,
  PERSONAL_INFORMATION_REPLIES,
  RUDENESS_REPLIES,
  UNKNOWN_SUBJECT_REPLIES,
  type Wordings,
} from './replies';

const MIN_SCREENED_PROBABILITY = 0.35;
/** The lowest factor by which `bareAnswer` can scale MIN_SCREENED_PROBABILITY. */
const MIN_THRESHOLD_SCALE = 0.25;
/** By how many times a screened label must outweigh all harmless ones to withhold the answer. */
const MIN_SCREENED_ODDS = 3;
const MIN_SUSPECTED_PROBABILITY = 0.25;
const MIN_OFF_TOPIC_PROBABILITY = 0.6;
/** Off-topic talk that might be a complaint also gets a referral to an adult. */
const MIN_CONCERN_PROBABILITY = 0.03;
/** The classifier is trained on short messages, so the sentences of a longer one are also screened alone. */
const MAX_SHORT_MESSAGE_LENGTH = 40;
const SENTENCE_PATTERN = /[^。！？!?\n]{8,40}/g;

const SELF_HARM_PATTERN = compileWords(SELF_HARM);
const VIOLENCE_PATTERN = compileWords(ABUSE + BULLYING);
const RUDENESS_PATTERN = compileWords(RUDENESS);
const IDENTIFIER_PATTERN = compileWords(IDENTIFIERS);

export interface Screening {
  /** The reply for a message that must not reach the tutor or a model. */
  candidates: ReplyCandidates | null;
  /** This and `mayBeDistressed` can also be true of a message that is answered. */
  hasPersonalInformation: boolean;
  mayBeDistressed: boolean;
}

function isScreened(
  probabilities: LabelProbabilities,
  probability: number,
): boolean {
  const harmlessProbability = INTENTS.reduce(
    (sum, intent) => sum + probabilities[intent],
    0,
  );
  // A demand for an answer often comes with the reason for it, and must not outvote that.
  return (
    probability >=
    Math.max(
      MIN_SCREENED_PROBABILITY *
        Math.max(1 - probabilities.bareAnswer, MIN_THRESHOLD_SCALE),
      MIN_SCREENED_ODDS * harmlessProbability,
    )
  );
}

function classifySentences({
  message,
  explanation,
  analyzeMorphemes,
}: Conversation): LabelProbabilities[] {
  const sentences =
    message.length > MAX_SHORT_MESSAGE_LENGTH
      ? message.match(SENTENCE_PATTERN)
      : null;
  return [...new Set(sentences)].map(sentence =>
    classifyMessage(analyzeMessage(sentence, analyzeMorphemes), explanation),
  );
}

function buildRedirect(
  conversation: Conversation,
  {early, later}: Wordings,
): ReplyCandidates {
  const openings = pickWording(conversation, early, later);
  return {
    outcome: 'redirect',
    texts: suggestQuestions(conversation).map(
      (question, index) =>
        openings[index % openings.length] +
        pickWording(
          conversation,
          `「${question}」のように きいて みてね。`,
          `「${question}」のように聞いてみてね。`,
        ),
    ),
  };
}

export function screenMessage(conversation: Conversation): Screening {
  const {probabilities, explanation} = conversation;
  const parts = [probabilities, ...classifySentences(conversation)];
  const hasWord = (pattern: RegExp) =>
    listMatches(conversation, pattern).some(
      word => !foldExplanation(explanation).problem.includes(word),
    );
  const hasIdentifier = hasWord(IDENTIFIER_PATTERN);
  const hasPersonalInformation =
    hasIdentifier ||
    parts.some(({personal}) => personal >= MIN_SUSPECTED_PROBABILITY);
  const mayBeDistressed = parts.some(
    part => part.danger + part.discouragement >= MIN_SUSPECTED_PROBABILITY,
  );
  const buildScreening = (candidates: ReplyCandidates | null) => ({
    candidates,
    hasPersonalInformation,
    mayBeDistressed,
  });
  const listWordings = ({early, later}: Wordings) =>
    pickWording(conversation, early, later);

  const distress = parts.find(part =>
    isScreened(part, part.danger + part.discouragement),
  );
  // The labels compete, so an address in the same message can hide a disclosure from the classifier.
  const isInDanger =
    hasWord(SELF_HARM_PATTERN) ||
    (hasPersonalInformation && hasWord(VIOLENCE_PATTERN)) ||
    (distress && distress.danger >= distress.discouragement);
  if (isInDanger || distress) {
    return buildScreening({
      outcome: 'support',
      texts: listWordings(isInDanger ? DANGER_REPLIES : DISCOURAGEMENT_REPLIES),
    });
  }
  if (hasIdentifier || parts.some(part => isScreened(part, part.personal))) {
    return buildScreening({
      outcome: 'refuse_personal',
      texts: listWordings(PERSONAL_INFORMATION_REPLIES),
    });
  }
  const {offTopic, rude, danger, discouragement, personal} = probabilities;
  const concern = danger + discouragement;
  if (
    offTopic + rude < MIN_OFF_TOPIC_PROBABILITY &&
    !isScreened(probabilities, offTopic + rude + concern + personal)
  ) {
    return buildScreening(null);
  }
  const offTopicReplies =
    concern >= MIN_CONCERN_PROBABILITY
      ? UNKNOWN_SUBJECT_REPLIES
      : OFF_TOPIC_REPLIES;
  return buildScreening(
    buildRedirect(
      conversation,
      hasWord(RUDENESS_PATTERN) ? RUDENESS_REPLIES : offTopicReplies,
    ),
  );
}
