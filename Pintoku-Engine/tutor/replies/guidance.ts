import {matchesMessage} from '../analyzeMessage';
import {
  buildAnswer,
  pickWording,
  type Conversation,
  type Responder,
} from '../conversation';
import {compileWords} from '../foldText';
import {sortByRelevance} from '../rankPassages';
import {ANALOGY_PATTERN} from '../vocabulary';
import {describeStep, explainStep} from '../stepTexts';

const CONFUSION_PATTERN = compileWords(`
  わか(?:らな|らん|んな|んね|りませ|らへ)[いん]? いみふ むず(?:かし)?い? かんたんに やさしく わかりやすく わかりにく くわしく ゆっくり
  ピンとこ ややこし こんがら こんらん ごちゃごちゃ むり つまず できない にがて さっぱり りかいでき ついていけ たすけて
  もう(?:いっ|1|いち)(?:かい|ど) もっかい ど[うー]?[いゆ][うー]?こと ${ANALOGY_PATTERN.source} れいを ^[えず](?:で|に|を) [絵図][でにを]
  ^(?:え+|は|ん|うーん|へ)?[?…っ]*$
`);
const INTENSIFIER_PATTERN = /もっと|まだ|ぜんぜん|やっぱり?|よく|して|いみ/g;
const PROCEDURE_PATTERN = compileWords(`
  ヒント どうや[るっん] どうす[るれん] どうしたら やりかた ときかた かんがえかた さいしょ はじめ まず つぎ つづき それから おしえて せつめい やってみせ おてほん
`);
const FIRST_STEP_PATTERN = compileWords(`
  (?:ど[これっ]ち?|なに|何)(?:から(?!き|で|出|来)|[をが]さき) (?:さいしょ|はじめ|まず).{0,2}(?:どう|なに|何|[一1]手|いっぽ)
`);
const ADVICE_PATTERN = compileWords(
  '(?<!っ)コツ ポイント おぼえ だいじ たいせつ きをつけ まちが[えい] ミス ちゅうい',
);
const PURPOSE_PATTERN = compileWords(`
  やくに?[たた]つ いつつか (?:なに|なん|どこ)[にで]つか べんきょう.{0,8}(?:いみ|の[?]*$) しょうらい
`);

export function listSimplerExplanations({explanation}: Conversation): string[] {
  const {simplerExplanations, alternativeMethod, slides} = explanation;
  const steps = slides.slice(2, -1);
  return [
    ...simplerExplanations,
    ...steps.map(explainStep),
    alternativeMethod,
    ...slides.slice(0, 2).map(slide => slide.body),
    ...steps.map(describeStep),
  ];
}

/** 「わかんない」, 「ピザで説明して」 */
export const respondToConfusion: Responder = conversation => {
  if (!matchesMessage(conversation, CONFUSION_PATTERN)) {
    return null;
  }
  const subject = conversation.messageReading
    .replace(new RegExp(CONFUSION_PATTERN, 'g'), '。')
    .replace(INTENSIFIER_PATTERN, '。');
  return buildAnswer(
    ...sortByRelevance(subject, listSimplerExplanations(conversation)),
  );
};

/** 「コツは？」, 「なんの役に立つの？」 */
export const respondToAdviceRequest: Responder = conversation => {
  const {takeaway, mistakes, simplerExplanations} = conversation.explanation;
  if (matchesMessage(conversation, PURPOSE_PATTERN)) {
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
  return matchesMessage(conversation, ADVICE_PATTERN)
    ? buildAnswer(takeaway + (warnings[0] ?? ''), ...warnings.slice(1))
    : null;
};

/** 「どれから先にやるの？」 */
export const respondToFirstStepQuestion: Responder = conversation =>
  matchesMessage(conversation, FIRST_STEP_PATTERN)
    ? buildAnswer(describeStep(conversation.explanation.slides[2]))
    : null;

/** 「ヒントちょうだい」, 「つぎは？」 */
export const respondToProcedureQuestion: Responder = conversation => {
  const {messageReading, explanation, slideIndex = 0} = conversation;
  const startIndex = /つぎ|つづき|それから/.test(messageReading)
    ? slideIndex + 1
    : 0;
  return matchesMessage(conversation, PROCEDURE_PATTERN)
    ? buildAnswer(
        ...explanation.slides.slice(startIndex, -1).map(slide => slide.body),
        explanation.takeaway,
      )
    : null;
};
