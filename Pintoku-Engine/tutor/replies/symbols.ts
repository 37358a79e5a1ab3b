import {matchesMessage} from '../analyzeMessage';
import {buildAnswer, explainVariant, type Responder} from '../conversation';
import {foldExplanation} from '../foldExplanation';
import {compileWords, foldText} from '../foldText';
import {restoreUnitSymbol} from '../vocabulary';

const READING_PATTERN = compileWords(
  '(?:なんて|なんと|どう)よ[むめん] よみかた',
);
const CONVERSION_PATTERN =
  /^1([a-z]+|時間|分)(?:って|は)(?:なん|何)([a-z]+|分|秒)/i;

/** A symbol that contains another comes first. */
const SYMBOL_READINGS = Object.entries({
  'cm²': 'へいほうセンチメートル',
  'cm³': 'りっぽうセンチメートル',
  'km²': 'へいほうキロメートル',
  'm²': 'へいほうメートル',
  'm³': 'りっぽうメートル',
  mm: 'ミリメートル',
  cm: 'センチメートル',
  km: 'キロメートル',
  mL: 'ミリリットル',
  dL: 'デシリットル',
  kg: 'キログラム',
  m: 'メートル',
  L: 'リットル',
  g: 'グラム',
  '±': 'プラスマイナス',
  '√': 'ルート',
  π: 'パイ',
  '%': 'パーセント',
  ':': 'たい',
  '÷': 'わる',
  '×': 'かける',
  '°': 'ど',
  x: 'エックス',
  y: 'ワイ',
});

/** Counters with their spellings, and what each counts. */
const COUNTERS = Object.entries({
  'わ|羽': 'とりや うさぎ',
  '[ひびぴ]き|匹': '小さい どうぶつや さかな',
  'とう|頭': '大きい どうぶつ',
  '[ほぼぽ]ん|本': 'ほそながい もの',
  'まい|枚': 'うすくて たいらな もの',
  'さつ|冊': '本や ノート',
  'だい|台': '車や きかい',
  そう: 'ボートや 小さい ふね',
  'きゃく|脚': 'いす',
  'たば|束': 'ひとまとめに した もの',
  'そく|足': 'くつや くつ下の ひとくみ',
  '[はぱ]い|杯': 'コップなどに 入れた もの',
  'けん|軒': 'いえ',
});

/** 「わ ってなあに」, about a counter that the problem uses. */
export const respondToCounterQuestion: Responder = ({
  foldedMessage,
  explanation,
}) => {
  for (const [spellings, items] of COUNTERS) {
    const counter = new RegExp(
      `^「?(?:\\d+|なん|何)?(${spellings})」?(?:って|とは)`,
    ).exec(foldedMessage)?.[1];
    if (
      counter &&
      new RegExp(`\\d(?:${spellings})`).test(
        foldExplanation(explanation).problem,
      )
    ) {
      return buildAnswer(
        `「${counter}」は、${items}を かぞえる ときに、かずの あとに つける ことばだよ。`,
      );
    }
  }
  return null;
};

/** 「1mって何cm？」 */
export const respondToConversionQuestion: Responder = conversation => {
  const {foldedMessage} = conversation;
  const message = SYMBOL_READINGS.reduce(
    (text, [symbol, reading]) =>
      /^[a-z]+$/i.test(symbol) ? text.replace(foldText(reading), symbol) : text,
    foldedMessage,
  )
    .replace('せんち', 'cm')
    .replace(/きろ(?=.*([gm]))/, 'k$1');
  const [, source, target] = (CONVERSION_PATTERN.exec(message) ?? []).map(
    restoreUnitSymbol,
  );
  const conversion =
    target && explainVariant(conversation, `1${source}は何${target}ですか。`);
  return conversion
    ? buildAnswer(`1${source}は ${conversion.answer.text}だよ。`)
    : null;
};

/** 「÷ってなんてよむの？」 */
export const respondToReadingQuestion: Responder = conversation => {
  const foldedMessage = conversation.foldedMessage.replace(
    /mの[^\d]{1,6}([23])/,
    'm^$1',
  );
  const entry =
    matchesMessage(conversation, READING_PATTERN) &&
    SYMBOL_READINGS.find(([symbol]) =>
      foldedMessage.includes(foldText(symbol)),
    );
  return entry
    ? buildAnswer(`「${entry[0]}」は「${entry[1]}」と よむよ。`)
    : null;
};
