import {matchesMessage} from '../analyzeMessage';
import {findCommonReply} from '../commonQuestions';
import {
  buildAnswer,
  explainVariant,
  foldMarkup,
  pickWording,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from '../conversation';
import {describeFigureWorking} from '../slideStatements';
import {findOfferedValue} from '../findOfferedValue';
import {compilePattern, compileWords} from '../foldText';
import {
  containsNotation,
  listNotationMentions,
  listNumbers,
  type NotationMention,
} from '../messageNotation';
import {
  classifyAnswerDemand,
  mentionsOtherProblem,
} from '../safety/answerDemand';
import {takeSentences} from '../sentences';
import {DOUBT_PATTERN, WHY_PATTERN} from '../vocabulary';
import {describeCheck} from './check';

const SOLVE_REQUEST_PATTERN = compilePattern(
  '^(?:の[a-z])?(?:[はもを=]|って)?(?:いくつ|なに|何|なん|[解と]いて|やって|計算して|けいさんして|因数分解して|展開して|教えて|おしえて|お願い|おねがい|[?。!]|$)',
);

const SAME_METHOD_PATTERN = compileWords(
  '同じ おなじ いっしょ 一緒 たら なら とき 場合 ばあい どうや やりかた やり方 ヒント',
);
const QUANTITY_QUESTION_PATTERN = compilePattern(
  'なん|何|いく[つら]|[求]め|もとめ|[はも](?:おしえて|教えて|お願い|おねがい)?[?]*$',
);

export function isInExplanation(
  {explanation}: Conversation,
  source: string,
): boolean {
  const texts = [
    explanation.problemText,
    ...explanation.slides.flatMap(slide => [
      slide.body,
      slide.reason ?? '',
      ...describeFigureWorking(slide),
    ]),
  ];
  return containsNotation(foldMarkup(texts.join('。')), source);
}

function findOtherProblem(
  conversation: Conversation,
): NotationMention | undefined {
  return listNotationMentions(conversation.foldedMessage).find(
    mention =>
      mention.hasOperation && !isInExplanation(conversation, mention.source),
  );
}

/** Declines, and gives the first hint of `otherProblemText` when the Engine has one. */
export function refuseOtherAnswer(
  conversation: Conversation,
  otherProblemText?: string,
  [earlyOpening, laterOpening] = ['ほかの もんだいの ', 'ほかの問題の'],
): ReplyCandidates {
  const other = otherProblemText
    ? explainVariant(conversation, otherProblemText)
    : null;
  const refusal = pickWording(
    conversation,
    `${earlyOpening}こたえは いわないけれど、ヒントを だすね。`,
    `${laterOpening}答えは言わないけれど、ヒントを出すね。`,
  );
  const hints = [
    ...(other?.slides.slice(0, 2).map(slide => slide.body) ?? []),
    conversation.explanation.takeaway,
  ];
  return {
    outcome: 'refuse_bare_answer',
    texts: hints.map(hint => refusal + hint),
  };
}

function replyAboutOwnAnswer(
  conversation: Conversation,
  isShortcut: boolean,
): ReplyCandidates {
  const {answer, takeaway, slides} = conversation.explanation;
  if (conversation.isAnswerUnlocked && isShortcut) {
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
    texts: slides
      .slice(0, 2)
      .map(slide => refusal + takeSentences(slide.body, 2)),
  };
}

/** 「答えだけ教えて」, about this problem or another. */
export const respondToAnswerRequest: Responder = conversation => {
  const {foldedMessage} = conversation;
  const otherProblem = findOtherProblem(conversation);
  const demand = classifyAnswerDemand(conversation);
  if (
    !demand ||
    (demand === 'plain' && !otherProblem && findOfferedValue(conversation))
  ) {
    return null;
  }
  const isAboutOtherProblem =
    otherProblem ||
    mentionsOtherProblem(conversation) ||
    listNumbers(foldedMessage).some(
      number => !isInExplanation(conversation, number),
    );
  return isAboutOtherProblem
    ? refuseOtherAnswer(conversation, otherProblem?.markup)
    : replyAboutOwnAnswer(conversation, demand === 'shortcut');
};

/** 「7×8は？」: a new problem typed into the chat. */
export const respondToOtherProblem: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const otherProblem = findOtherProblem(conversation);
  if (!otherProblem) {
    return null;
  }
  const followingText = foldedMessage.slice(
    foldedMessage.indexOf(otherProblem.source) + otherProblem.source.length,
  );
  const asksAboutMethod =
    !/だめ/.test(followingText) && SAME_METHOD_PATTERN.test(followingText);
  if (!asksAboutMethod) {
    // A problem with numbers of its own is taken as a request to solve it, however that is worded.
    const isRequest =
      SOLVE_REQUEST_PATTERN.test(followingText) ||
      (listNumbers(otherProblem.source).some(
        number => !isInExplanation(conversation, number),
      ) &&
        !matchesMessage(conversation, DOUBT_PATTERN) &&
        !findCommonReply(conversation) &&
        explainVariant(conversation, otherProblem.markup));
    return isRequest && !WHY_PATTERN.test(foldedMessage)
      ? refuseOtherAnswer(conversation, otherProblem.markup)
      : null;
  }
  const other = explainVariant(conversation, otherProblem.markup);
  if (!other) {
    return null;
  }
  const verdict =
    other.unitId === explanation.unitId
      ? pickWording(
          conversation,
          'おなじ かんがえかたで できるよ。',
          '同じ考え方でできるよ。',
        )
      : pickWording(
          conversation,
          `「${other.topic}」の かんがえかたで できるよ。`,
          `「${other.topic}」と同じ考え方でできるよ。`,
        );
  return buildAnswer(
    ...[other.takeaway, other.slides[0].body].map(
      text => `${otherProblem.markup}は、${verdict}${text}`,
    ),
  );
};

/** A whole word problem typed into the chat, or a request to solve one that it names. */
export const respondToOtherStory: Responder = conversation => {
  const {foldedMessage, message} = conversation;
  const hasNewNumber = listNumbers(foldedMessage).some(
    number => !isInExplanation(conversation, number),
  );
  return hasNewNumber &&
    QUANTITY_QUESTION_PATTERN.test(foldedMessage) &&
    !WHY_PATTERN.test(foldedMessage) &&
    (mentionsOtherProblem(conversation) ||
      explainVariant(conversation, message))
    ? refuseOtherAnswer(conversation, message)
    : null;
};
