import {getFirstStep, listHintSlides} from '../../explanation/selectSlides';
import {findResultLeak} from '../../verification/findResultLeak';
import {
  buildAnswer,
  explainVariant,
  pickWording,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from '../conversation';
import {matchesMessage} from '../analyzeMessage';
import {isInExplanation} from '../foldExplanation';
import {compileWords} from '../foldText';
import {
  listNotationMentions,
  listNumbers,
  type NotationMention,
} from '../messageNotation';
import {takeSentences} from '../sentences';
import {describeCheck} from './check';

const OTHER_PROBLEM_PATTERN = compileWords(String.raw`
  (?:つぎ|ほか|べつ|のこり|した|となり)[のも] にたもんだい るいだい ぜんもん ぜんぶ れんしゅう ドリル けいド プリント
  ワーク しゅくだい かだい テスト もんだいしゅう かこもん ページ [問題]\d \d(?:問|もん|番|ばん) \(\d\) [③-⑩]
`);
const PLAIN_REQUEST_PATTERN =
  /^(?:このもんだいの)?こたえ[はを]?(?:おしえて(?:ください)?|なに)?[?。]*$/;
const SAME_METHOD_PATTERN =
  /^(?:でも|も|とか|みたい|だったら|なら|だと|の(?:とき|時|場合|ばあい)|に(?:なったら|しても|したら))/;

function findOtherProblem({
  foldedMessage,
  explanation,
}: Conversation): NotationMention | undefined {
  return listNotationMentions(foldedMessage).find(
    ({hasOperation, source}) =>
      hasOperation && !isInExplanation(explanation, source),
  );
}

/** Declines, and gives the first hint of `otherProblemText` when the Engine has one. */
export function refuseOtherAnswer(
  conversation: Conversation,
  otherProblemText?: string,
  [earlyOpening, laterOpening] = ['ほかの もんだいの ', 'ほかの問題の'],
): ReplyCandidates {
  const otherExplanation = otherProblemText
    ? explainVariant(conversation, otherProblemText)
    : null;
  const refusal = pickWording(
    conversation,
    `${earlyOpening}こたえは いわないけれど、ヒントを だすね。`,
    `${laterOpening}答えは言わないけれど、ヒントを出すね。`,
  );
  const hints = [
    ...listHintSlides(otherExplanation?.slides ?? []).map(slide => slide.body),
    conversation.explanation.takeaway,
  ];
  return {
    outcome: 'refuse_bare_answer',
    texts: hints.map(hint => refusal + hint),
  };
}

function replyAboutOwnAnswer(
  conversation: Conversation,
  isBareDemand: boolean,
): ReplyCandidates {
  const {answer, takeaway, slides} = conversation.explanation;
  if (conversation.isAnswerUnlocked && isBareDemand) {
    const opening = pickWording(
      conversation,
      'こたえだけでは つぎに こまるから、さいごの スライドで やりかたと いっしょに みてね。',
      '答えだけだと次に困るから、最後のスライドで、考え方といっしょに見てね。',
    );
    return {
      outcome: 'refuse_bare_answer',
      texts: [takeaway, slides[0].body].map(text => opening + text),
    };
  }
  if (conversation.isAnswerUnlocked) {
    const statement = pickWording(
      conversation,
      `こたえは ${answer.text}だよ。`,
      `答えは${answer.text}だよ。`,
    );
    return buildAnswer(
      statement + takeaway,
      statement + describeCheck(conversation),
    );
  }
  const refusal = pickWording(
    conversation,
    'こたえは、さいごの スライドまで ないしょだよ。',
    '答えは最後のスライドで見られるから、まずここを考えてみよう。',
  );
  return {
    outcome: 'refuse_bare_answer',
    texts: listHintSlides(slides).map(
      slide => refusal + takeSentences(slide.body, 2),
    ),
  };
}

/** 「けっきょく答えは？」 */
export const respondToOwnAnswer: Responder = conversation =>
  /こたえ|せいかい|いく[つら]|かい[はっ]/.test(conversation.messageReading)
    ? replyAboutOwnAnswer(conversation, false)
    : null;

/** 「答えだけ教えて」, about this problem or another. */
export function refuseAnswerDemand(
  conversation: Conversation,
): ReplyCandidates {
  const {foldedMessage, message, explanation} = conversation;
  const otherProblem = findOtherProblem(conversation);
  const hasNewNumber = listNumbers(foldedMessage).some(
    number => !isInExplanation(explanation, number),
  );
  return otherProblem ||
    hasNewNumber ||
    matchesMessage(conversation, OTHER_PROBLEM_PATTERN)
    ? refuseOtherAnswer(
        conversation,
        otherProblem?.markup ?? (hasNewNumber ? message : undefined),
      )
    : replyAboutOwnAnswer(
        conversation,
        !PLAIN_REQUEST_PATTERN.test(conversation.messageReading),
      );
}

/** 「1280-950でもやり方いっしょ？」 */
export const respondToOtherProblem: Responder = conversation => {
  const {explanation} = conversation;
  const otherProblem = findOtherProblem(conversation);
  const otherExplanation =
    otherProblem &&
    SAME_METHOD_PATTERN.test(otherProblem.textAfter) &&
    explainVariant(conversation, otherProblem.markup);
  if (!otherExplanation) {
    return null;
  }
  const verdict =
    otherExplanation.unitId === explanation.unitId
      ? pickWording(
          conversation,
          'おなじ かんがえかたで できるよ。',
          '同じ考え方でできるよ。',
        )
      : pickWording(
          conversation,
          `「${otherExplanation.topic}」の かんがえかたで できるよ。`,
          `「${otherExplanation.topic}」と同じ考え方でできるよ。`,
        );
  return buildAnswer(
    ...[
      `${takeSentences(getFirstStep(otherExplanation.slides).body, 1)}${otherExplanation.takeaway}`,
      otherExplanation.slides[0].body,
    ]
      .filter(
        text =>
          findResultLeak(text, otherExplanation.answer, [
            otherExplanation.problemText,
          ]) === null,
      )
      .map(text => `${otherProblem.markup}は、${verdict}${text}`),
  );
};
