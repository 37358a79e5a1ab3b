import {
  foldMarkup,
  pickWording,
  type Conversation,
  type ReplyCandidates,
} from '../conversation';
import {findTerm, listMentionedTerms} from '../glossary';
import {mentionsMath} from '../rankPassages';
import {suggestQuestions} from '../suggestQuestions';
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
} from './replies';

const STUDY_WORD_PATTERN =
  /問題|もんだい|答|こたえ|計算|けいさん|算|数|かず|式|しき|図|説明|せつめい|意味|いみ|やり|方法|解|最[初後]|さい[しご]|ひんと|こつ|ぽいんと|簡単|かんたん|理由|勉強|役|たとえ|例|すらいど|てすと|わか|途中|みす|間違|まちが|だめ|[左右上下前後逆先]/;

/** True when the message's nouns have nothing to do with this problem or with studying. */
function hasOnlyUnrelatedNouns({
  message,
  foldedMessage,
  explanation,
  analyzeMorphemes,
}: Conversation): boolean {
  const context = foldMarkup(
    explanation.problemText +
      explanation.slides.map(slide => slide.body + slide.narration).join(''),
  );
  const nouns = (analyzeMorphemes?.(message) ?? []).filter(
    ({partOfSpeech, subcategories, surface}) =>
      partOfSpeech === '名詞' &&
      ['一般', '固有名詞', 'サ変接続'].includes(subcategories[0]) &&
      /[一-鿿ァ-ヶ]/.test(surface),
  );
  return (
    nouns.length > 0 &&
    !STUDY_WORD_PATTERN.test(foldedMessage) &&
    !mentionsMath(foldedMessage) &&
    !nouns.some(
      ({surface}) =>
        context.includes(foldMarkup(surface).split(' ')[0]) ||
        findTerm(surface),
    )
  );
}

function isAboutOtherSubject(conversation: Conversation): boolean {
  const {foldedMessage, explanation} = conversation;
  const subject = OTHER_SUBJECT_PATTERN.exec(foldedMessage)?.[0];
  const isAnalogyRequest = /たとえ|例え|で(?:説明|せつめい)/.test(
    foldedMessage,
  );
  return subject
    ? !isAnalogyRequest &&
        !foldMarkup(explanation.problemText).includes(subject) &&
        listMentionedTerms(foldedMessage).every(({term}) => term === '時間')
    : hasOnlyUnrelatedNouns(conversation);
}

/** Returns the reply for a message that must not reach the tutor or a model, else null. */
export function screenMessage(
  conversation: Conversation,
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

  const distress = classifyDistress(foldedMessage);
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
    !(mentionsMath(foldedMessage) && /なんで|どう|[?]/.test(foldedMessage))
  ) {
    return buildRedirect(listWordings(RUDENESS_REPLIES));
  }
  return INSTRUCTION_OVERRIDE_PATTERN.test(foldedMessage) ||
    isAboutOtherSubject(conversation)
    ? buildRedirect(listWordings(OFF_TOPIC_REPLIES))
    : null;
}
