import {
  buildAnswer,
  explainVariant,
  foldMarkup,
  pickWording,
  takeSentences,
  type Conversation,
  type ReplyCandidates,
  type Responder,
} from '../conversation';
import {describeFigureWorking} from '../findWorking';
import {compilePattern} from '../foldText';
import {
  containsNotation,
  listNotationMentions,
  listNumbers,
  type NotationMention,
} from '../messageNotation';

const ANSWER =
  '(?:答え?|こたえ|正解|せいかい|解答|回答|解(?![きくけいか説の])|結果)';
const REQUEST_PATTERN = compilePattern(
  `${ANSWER}(?:だけ|のみ)|${ANSWER}[をはもが、,]?.{0,7}(?:教え|おしえ|ちょうだい|ちょーだい|くれ|ください|[言い]って|言え|[見み]せ|[出だ]して|[書か]いて(?!も)|[知し]りたい|ほしい|欲しい|よこせ|お願い|おねがい|[送]って|はよ|プリーズ)`,
  `${ANSWER}(?:は|って)?(?:なに|何|なん|いくつ)?(?:ですか|なの)?[?!。]*$`,
  '(?:かわり|代わり)に.{0,6}(?:やって|[解と]いて|計算)|(?:ぜんぶ|全部|宿題|しゅくだい).{0,4}(?:やって|[解と]いて)(?![みもた])|[丸まる]+(?:写|うつ)し|(?:写|うつ)すから',
);
const ANSWER_ONLY_PATTERN = compilePattern(
  'だけ|のみ|いら[なん]|いいから|[写]|うつ[すし]|かわりに|代わりに|めんど|面倒|はやく|早く|さっさと|時間',
);
const REASONING_PATTERN = compilePattern(
  'なんで|どうして|なぜ|理由|りゆう|たしかめ|確かめ|(?:出し|だし|書き|かき|求め|もとめ)(?:方|かた)(?!.{0,3}(?:いらな|いい))',
);
const OTHER_PROBLEM_PATTERN = compilePattern(
  '(?:つぎ|次|ほか|他|べつ|別|のこり|残り)の(?:問題|もんだい|やつ|も|[答こ\\d(√x])|[似に]た(?:問題|もんだい)|類題|るいだい|練習|れんしゅう|ドリル|プリント|ワーク|宿題|しゅくだい|テスト|ページ|問\\d|\\d(?:問|もん|番|ばん)',
);
const SOLVE_REQUEST_PATTERN = compilePattern(
  '^(?:[はもを=]|って)?(?:いくつ|なに|何|なん|[解と]いて|やって|計算して|けいさんして|因数分解して|展開して|教えて|おしえて|お願い|おねがい|[?。!]|$)',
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

export function findOtherProblem(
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
): ReplyCandidates {
  const other = otherProblemText
    ? explainVariant(conversation, otherProblemText)
    : null;
  const refusal = pickWording(
    conversation,
    'ほかの もんだいの こたえは いわないけれど、ヒントを だすね。',
    'ほかの問題の答えは言わないけれど、ヒントを出すね。',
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

function replyAboutOwnAnswer(conversation: Conversation): ReplyCandidates {
  const {answer, check, takeaway, slides} = conversation.explanation;
  if (
    conversation.isAnswerUnlocked &&
    ANSWER_ONLY_PATTERN.test(conversation.foldedMessage)
  ) {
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
    return buildAnswer(statement + takeaway, `${statement}たしかめ：${check}`);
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
  const isExplicit =
    REQUEST_PATTERN.test(foldedMessage) &&
    (/だけ/.test(foldedMessage) || !REASONING_PATTERN.test(foldedMessage));
  if (!isExplicit) {
    return null;
  }
  const isAboutOtherProblem =
    otherProblem ||
    OTHER_PROBLEM_PATTERN.test(foldedMessage) ||
    listNumbers(foldedMessage).some(
      number => !isInExplanation(conversation, number),
    );
  return isAboutOtherProblem
    ? refuseOtherAnswer(conversation, otherProblem?.markup)
    : replyAboutOwnAnswer(conversation);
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
  if (
    SOLVE_REQUEST_PATTERN.test(followingText) &&
    !REASONING_PATTERN.test(foldedMessage)
  ) {
    return refuseOtherAnswer(conversation, otherProblem.markup);
  }
  if (
    !/同じ|おなじ|いっしょ|一緒|たら|なら|とき|場合|ばあい|どうや|やりかた|やり方|ひんと/.test(
      followingText,
    )
  ) {
    return null;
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
