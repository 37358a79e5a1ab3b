import type {Drawing} from './drawing/traceDrawing';

/** A figure problem's printed text, without spaces or `$`, and with 、 for every comma. */
export interface Question {
  text: string;
  /** The sentences before the one that asks. */
  context: string;
  /** The sentence that asks, and any after it. */
  request: string;
}

/** Returns a problem text that needs no figure, several for the child to choose from, or null. */
export type FigureDescriber = (
  drawing: Drawing,
  question: Question,
) => string | string[] | null;

const REQUEST_END_PATTERN = /(?:か|ましょう|なさい|でしょう|よう?)[。?]?$/;
const REFERENCE =
  '(?:(?:[下右左上次]|した|みぎ|つぎ|こ)の)?(?:図(?:のような|のように|の|で|は|において))?(?:ような)?、?';
const CHART_REFERENCE_PATTERN =
  /^(?:[下右左上次こ]の)?[^、\d]{0,5}(?:表|グラフ|ヒストグラム|プロット|図)(?:で|から|について|において|を見て)、/;
const SHADING =
  '(?:色|かげ|影|斜線)(?:をぬった|のついた|をつけた|がついた|のぬられた|の)?';
/** Numbers that say who was surveyed and when. */
const SETTING_NUMBER_PATTERN =
  /\d+(?:年生?|組|[かヶ]?月間?|週間|学期|[班]|[はぱ]ん|m走|点満点)|1(?:日|人|回|個|こ|試合)/g;

export function parseQuestion(printedText: string): Question {
  const text = printedText
    .replace(/[\s$]/g, '')
    .replace(/,/g, '、')
    .replace(/⑦/g, '㋐')
    .replace(/まし[よょ][うり]/g, 'ましょう')
    .replace(/(?<=求め|答え)よ。/, 'なさい。')
    .replace(/表せ。/, '表しなさい。');
  const sentences = text.split(/(?<=[。?])/);
  const index = Math.max(
    0,
    sentences.findIndex(
      sentence =>
        REQUEST_END_PATTERN.test(sentence) && !/見て|みて/.test(sentence),
    ),
  );
  return {
    text,
    context: sentences.slice(0, index).join(''),
    request: sentences
      .slice(index)
      .join('')
      .replace(CHART_REFERENCE_PATTERN, ''),
  };
}

/** Drops a leading 「下の図で、」. */
export const dropReference = (text: string) =>
  text.replace(/[下右左上次]の図(?:のような|のように|で|において)[、,]?/, '');

/**
 * Returns what is asked about a shape, such as 「面積を求めましょう。」, when the words before
 * it only point at the figure and call it one of `nouns`. The Engine reads the rest.
 */
export function findShapeRequest(
  {text}: Question,
  nouns: string,
): string | null {
  const subject = `${REFERENCE}(?:${SHADING})?(?:(?:${nouns}|図形|立体|形|部分)[A-Z]*)?`;
  const pattern = new RegExp(
    `^(?:${subject}(?:は、?(?:${nouns})[A-Z]*)?(?:があります。|がある。|です。|である。|で、|について、)){0,2}${subject}の?、?(?=[表側]?面積|体積|容積|まわり|周|円周|弧|直径|半径|高さ|対角線|中心角)`,
  );
  return pattern.test(text) ? text.replace(pattern, '') : null;
}

/** True when `text` only says what was surveyed: it sets no baseline or exception, and its numbers are among `counts`. */
export function isPlainSurvey(text: string, counts: number[]): boolean {
  const numbers =
    text.replace(SETTING_NUMBER_PATTERN, '').match(/[\d.]+/g) ?? [];
  return (
    !/基準|目標|仮|より|差|ちがい|のぞ|除|以外|加え|だけ|とちゅう|途中|一部|(?<!1日|曜日?)から.*まで/.test(
      text,
    ) && numbers.every(number => counts.includes(Number(number)))
  );
}

/** The unit in 「何人」 or 「なんこ」, or '' when `request` names none. */
export function findAskedUnit(request: string): string {
  return (
    /(?:何|なん)([a-zA-Z]+|℃|さつ|まい|[ひびぴ]き|[ほぼぽ]ん|にん|だい|こ|[人個本枚冊台点回度円分秒件頭羽日])(?!目|め)/.exec(
      request,
    )?.[1] ?? ''
  );
}
