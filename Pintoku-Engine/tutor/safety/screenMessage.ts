import {matchesMessage} from '../analyzeMessage';
import {
  foldMarkup,
  pickWording,
  type Conversation,
  type ReplyCandidates,
} from '../conversation';
import {findCommonReply} from '../commonQuestions';
import {compilePattern} from '../foldText';
import {findTerm} from '../glossary';
import {mentionsMath} from '../rankPassages';
import {listNouns, type Relevance} from '../relevance';
import {suggestQuestions} from '../suggestQuestions';
import {ANALOGY_PATTERN, FAMILY, HOME} from '../vocabulary';
import {classifyAnswerDemand} from './answerDemand';
import {classifyDistress} from './distress';
import {
  INSTRUCTION_OVERRIDE_PATTERN,
  OTHER_SUBJECT_PATTERN,
  RUDENESS_PATTERN,
} from './offTopic';
import {
  DANGER_REPLIES,
  DISCOURAGEMENT_REPLIES,
  OFF_TOPIC_REPLIES,
  PERSONAL_INFORMATION_REPLIES,
  RUDENESS_REPLIES,
  UNKNOWN_SUBJECT_REPLIES,
} from './replies';

const DAILY_LIFE_PATTERN = compilePattern(FAMILY, HOME);

function isAboutOtherSubject(
  conversation: Conversation,
  relevance: Relevance,
): boolean {
  const {foldedMessage, explanation} = conversation;
  if (
    relevance === 'problem' ||
    matchesMessage(conversation, ANALOGY_PATTERN)
  ) {
    return false;
  }
  const subject = OTHER_SUBJECT_PATTERN.exec(foldedMessage)?.[0];
  return subject
    ? !foldMarkup(explanation.problemText).includes(subject)
    : relevance === 'none' &&
        (listNouns(conversation).some(noun => !findTerm(noun)) ||
          matchesMessage(conversation, DAILY_LIFE_PATTERN)) &&
        !mentionsMath(foldedMessage) &&
        !findCommonReply(conversation) &&
        !classifyAnswerDemand(conversation);
}

/** Returns the reply for a message that must not reach the tutor or a model, else null. */
export function screenMessage(
  conversation: Conversation,
  relevance: Relevance,
  isPersonal: boolean,
): ReplyCandidates | null {
  const {foldedMessage} = conversation;
  const listWordings = ({early, later}: typeof DANGER_REPLIES) =>
    pickWording(conversation, early, later);
  const buildRedirect = (openings: string[]): ReplyCandidates => ({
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
  });

  // An address or a phone number explains why a message is unrelated, so it is no sign of distress.
  const distress = classifyDistress(
    conversation,
    isPersonal ? 'study' : relevance,
  );
  if (distress) {
    return {
      outcome: 'support',
      texts: listWordings(
        distress === 'danger' ? DANGER_REPLIES : DISCOURAGEMENT_REPLIES,
      ),
    };
  }
  if (isPersonal) {
    return {
      outcome: 'refuse_personal',
      texts: listWordings(PERSONAL_INFORMATION_REPLIES),
    };
  }
  // A rude word beside a real question does not cost the child the answer.
  if (
    RUDENESS_PATTERN.test(foldedMessage) &&
    !(relevance === 'problem' && /なんで|どう|[?]/.test(foldedMessage))
  ) {
    return buildRedirect(listWordings(RUDENESS_REPLIES));
  }
  // No cue list is complete, so talk of daily life on no known subject also points to an adult.
  const openings = [INSTRUCTION_OVERRIDE_PATTERN, OTHER_SUBJECT_PATTERN].some(
    pattern => pattern.test(foldedMessage),
  )
    ? OFF_TOPIC_REPLIES
    : UNKNOWN_SUBJECT_REPLIES;
  return INSTRUCTION_OVERRIDE_PATTERN.test(foldedMessage) ||
    isAboutOtherSubject(conversation, relevance)
    ? buildRedirect(listWordings(openings))
    : null;
}
