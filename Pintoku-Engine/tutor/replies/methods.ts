import {formatLatex, parseExpression, stripRuby} from '@pintoku/common';
import {markProblem} from '../../marking/markProblem';
import {
  evaluateRational,
  formatDecimal,
  formatFraction,
  formatMixedNumber,
  isInteger,
} from '../../math/rational';
import {parseProblem} from '../../problem/parseProblem';
import {
  buildAnswer,
  explainVariant,
  pickWording,
  splitSentences,
  takeSentences,
  type Conversation,
  type Responder,
} from '../conversation';
import {describeFigureWorking} from '../findWorking';
import {compilePattern} from '../foldText';
import {listMentionedTerms} from '../glossary';
import {rankPassages} from '../rankPassages';

const OTHER_METHOD_PATTERN = compilePattern(
  '(?:ほか|他|べつ|別|ちがう|違う)の?.{0,3}(?:やり|[方ほ]|[解と]き|考え|かんがえ|しかた|求め)|別解|(?:はや|早|速|らく|楽).{0,5}(?:やり|方法|ほうほう|[解と][きけ]|でき)|うらわざ|裏[技わ]',
  '(?:でも|ても|なくても)(?:でき|いけ|[解と]け|いい|求め|計算|おなじ|同じ)|で(?:やる|[解と]く|考える)と|じゃだめ|ちゃだめ',
);
const NAMED_METHODS = [
  '代入法',
  '加減法',
  '解の公式',
  '平方完成',
  '因数分解',
  '筆算',
];
const CHECK_PATTERN = compilePattern(
  'たしかめ|確かめ|確認|かくにん|検算|けんざん|[見み](?:直|なお)|[あ合]ってるか|[あ合]っているか|(?:正|ただ)しいか',
);
const SIMPLER_PATTERN = compilePattern(
  'わか[らんり][なんま]?[いせ]?(?<!わかりま)|分か[らん]|分かりません|わけわか|いみふ|意味不|むず|難し|かんたんに|簡単に|やさしく|わかりやすく|くわしく|詳しく|ピンとこ|ややこし|こんがら|むり|無理|できない|にがて|苦手',
  'もう(?:いっ|1|一|いち)(?:かい|回|度|ど)|もっかい|ど[うー][いゆ]うこと|たとえ|例え|[絵図]で|^[えず]で|で(?:説明|せつめい|おしえ|教え)|^(?:え+|は|ん|うーん|へ)?[?…っ]*$|たすけて|助けて',
);
const PROCEDURE_PATTERN = compilePattern(
  'ヒント|どうや[るっ]|どうす[るれん]|どうしたら|やりかた|やり方|[解と]き(?:方|かた)|さいしょ|最初|はじめ|まず|どこから|なにから|何から|つぎ|次|おしえて|教えて',
);
const FIRST_STEP_PATTERN = compilePattern(
  '(?:ど[これっ]ち?|なに|何)(?:から|[をが](?:先|さき))|(?:さいしょ|最初|はじめ|まず).{0,2}(?:どう|なに|何)',
);
const ADVICE_PATTERN = compilePattern(
  'コツ|ポイント|おぼえ|覚え|だいじ|大事|大切|[気き]をつけ|まちが[えい]|間違|ミス|注意',
);
const PURPOSE_PATTERN = compilePattern(
  '(?:役|やく)に[立た]|いつ(?:使|つか)|(?:何|なに|なん)に(?:使|つか)|(?:勉強|べんきょう).{0,8}(?:いみ|意味|の[?]*$)|将来|しょうらい',
);
const FORM_PATTERN = compilePattern(
  '(帯分数|たいぶんすう)|(仮分数|かぶんすう|分数|ぶんすう)|(小数|しょうすう)(?!点|てん)',
);

export function listSimplerExplanations({explanation}: Conversation): string[] {
  const {simplerExplanations, alternativeMethod, slides} = explanation;
  const steps = slides.slice(0, -1);
  return [
    ...simplerExplanations,
    alternativeMethod,
    ...steps.flatMap(slide => slide.reason ?? []),
    ...steps.map(slide => slide.body),
  ];
}

function sortByRelevance(foldedMessage: string, texts: string[]): string[] {
  const ranked = rankPassages(foldedMessage, texts, text => text);
  return ranked[0].score >= 0.8 ? ranked.map(({item}) => item) : texts;
}

/** 「帯分数にしてもいい？」 */
export const respondToAnswerForm: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const {answer, problemText: prompt, grade} = explanation;
  const form =
    /(?:[てで]も|ままで?)いい|だめ|なきゃ|ないと|なお[すし]|直[すし]|にすると/.test(
      foldedMessage,
    ) && FORM_PATTERN.exec(foldedMessage);
  const expression =
    answer.values.length === 1 ? parseExpression(answer.values[0]) : null;
  const value = expression && evaluateRational(expression);
  if (
    !form ||
    !value ||
    isInteger(value) ||
    /なんで|どうして|なぜ/.test(foldedMessage)
  ) {
    return null;
  }
  const latex = [formatMixedNumber, formatFraction, formatDecimal][
    form.slice(1).findIndex(Boolean)
  ](value);
  if (latex === null) {
    return buildAnswer(
      'この答えは、小数にするとわりきれなくて、どこまでも続くよ。分数なら正確に表せるね。',
    );
  }
  const {outcome} = markProblem(
    {prompt, answer, mistakes: [], hint: ''},
    latex,
    grade,
  );
  const verdict =
    outcome === 'correct'
      ? '大きさが同じだから、どちらで答えてもいいよ。'
      : '大きさは同じだけれど、問題で言われた形で答えよう。';
  return buildAnswer(
    conversation.isAnswerUnlocked &&
      `その形で書くと $${latex}$ だね。${verdict}`,
    verdict,
  );
};

/** 「代入法でも解ける？」, 「べつのやりかたは？」 */
export const respondToOtherMethod: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  if (!OTHER_METHOD_PATTERN.test(foldedMessage)) {
    return null;
  }
  const terms = listMentionedTerms(foldedMessage);
  const method = terms.find(({term}) => NAMED_METHODS.includes(term));
  const notation =
    method &&
    parseProblem(stripRuby(explanation.problemText), explanation.grade)
      .calculation?.notation;
  const variant =
    notation &&
    explainVariant(
      conversation,
      `${method.term}で計算しなさい。$${formatLatex(notation)}$`,
    );
  if (variant) {
    const steps = variant.slides
      .slice(2, -1)
      .map(slide =>
        [
          takeSentences(slide.body, 1),
          ...describeFigureWorking(slide),
          ...splitSentences(slide.body).slice(1),
        ].join('\n'),
      );
    return buildAnswer(
      `${method.term}でも、同じ答えになるよ。${steps[0]}`,
      ...steps.slice(1),
    );
  }
  // 「そろえなくてもいい？」 questions a step rather than asking for another method.
  if (
    /なくても|だめ|てもいい/.test(foldedMessage) &&
    !/ゆび|指|かぞえ|数え|わけ|分け/.test(foldedMessage)
  ) {
    return null;
  }
  return buildAnswer(
    ...sortByRelevance(foldedMessage, [
      explanation.alternativeMethod,
      ...explanation.simplerExplanations,
    ]),
  );
};

/** 「どうやってたしかめるの？」 */
export const respondToCheckQuestion: Responder = conversation => {
  if (!CHECK_PATTERN.test(conversation.foldedMessage)) {
    return null;
  }
  const {check, alternativeMethod} = conversation.explanation;
  return buildAnswer(
    conversation.isAnswerUnlocked &&
      pickWording(
        conversation,
        'こう すると たしかめられるよ。',
        'こうすると、たしかめられるよ。',
      ) + check,
    pickWording(
      conversation,
      'べつの やりかたでも おなじに なるか、たしかめよう。',
      '別のやり方でも同じ答えになるか、たしかめよう。',
    ) + takeSentences(alternativeMethod, 2),
  );
};

/** 「わかんない」, 「ピザで説明して」 */
export const respondToConfusion: Responder = conversation => {
  if (!SIMPLER_PATTERN.test(conversation.foldedMessage)) {
    return null;
  }
  const subject = conversation.foldedMessage
    .replace(new RegExp(SIMPLER_PATTERN, 'g'), '')
    .replace(/もっと|まだ|ぜんぜん|やっぱり/, '');
  return buildAnswer(
    ...sortByRelevance(subject, listSimplerExplanations(conversation)),
  );
};

/** 「コツは？」, 「なんの役に立つの？」 */
export const respondToAdviceRequest: Responder = conversation => {
  const {takeaway, mistakes, simplerExplanations} = conversation.explanation;
  if (PURPOSE_PATTERN.test(conversation.foldedMessage)) {
    const opening = pickWording(
      conversation,
      'こんな ふうに かんがえる ときに やくに たつよ。',
      'たとえば、こんなふうに考えるときに役に立つよ。',
    );
    return buildAnswer(...simplerExplanations.map(text => opening + text));
  }
  const warnings = mistakes.map(({name}) =>
    pickWording(
      conversation,
      `「${name}」に きを つけよう。`,
      `多いまちがいは「${name}」だよ。`,
    ),
  );
  return ADVICE_PATTERN.test(conversation.foldedMessage)
    ? buildAnswer(takeaway + (warnings[0] ?? ''), ...warnings.slice(1))
    : null;
};

/** 「どれから先にやるの？」 */
export const respondToFirstStepQuestion: Responder = ({
  foldedMessage,
  explanation: {slides},
}) =>
  FIRST_STEP_PATTERN.test(foldedMessage)
    ? buildAnswer(`${slides[2].body}\n${slides[2].reason}`)
    : null;

/** 「ヒントちょうだい」, 「つぎは？」 */
export const respondToProcedureQuestion: Responder = ({
  foldedMessage,
  explanation,
  slideIndex = 0,
}) => {
  const startIndex = /つぎ|次/.test(foldedMessage) ? slideIndex + 1 : 0;
  return PROCEDURE_PATTERN.test(foldedMessage)
    ? buildAnswer(
        ...explanation.slides.slice(startIndex, -1).map(slide => slide.body),
        explanation.takeaway,
      )
    : null;
};
