import {COUNTERS} from './counters';
import {DIGIT, KANJI, LETTER} from './kana';
import {KANJI_NUMERAL} from './numerals';

/** A reading that holds between `before` and `after`, in a text that has `topic`. */
interface ContextRule {
  word: string;
  kana: string;
  before?: string;
  after?: string;
  topic?: RegExp;
}

/** Pattern source for a letter or a shape that stands for a number. */
export const UNKNOWN = `(?:${LETTER}|[□○〇△㋐-㋾]|(?<![ぁ-ん一-鿿])[?？])`;
const AMOUNT = `(?:${DIGIT}|${KANJI_NUMERAL}|${UNKNOWN})`;
const UNIT = `(?:${Object.keys(COUNTERS).join('|')}|間|[ckmd]?[mgL][²³]?|[%％°])`;
const QUANTITY = `(?:${AMOUNT}${UNIT}|[時週日年分秒]間)`;
const WORD_START = `(?<!${KANJI})`;
const WORD_END = `(?!${KANJI})`;
const NOUN_END = `(?=[がはをのとにでもかやだ]|[^ぁ-ん]|$)${WORD_END}`;
const TIME_TOPIC = /時[間速]|分速|秒|[\d□何][時分](?!の)/;

/** The first rule that matches a character decides. `word` is a pattern source too. */
// prettier-ignore
const RULES: ContextRule[] = [
  {word: '分', kana: 'ぶ', before: `割 ?${AMOUNT}`},
  {word: '分', kana: 'ぶん', before: `(?<!時間? ?${AMOUNT}+)${AMOUNT}`,
    after: `の ?(?:${AMOUNT}+(?!${AMOUNT}|[分つ])|いくつ|いち|なん)`},
  {word: '分', kana: 'ぶん', before: QUANTITY, after: `(?![けか]|${KANJI})|から|${KANJI}`},
  {word: '分', kana: 'ふん', before: '[/／]', after: WORD_END},
  {word: '時', kana: 'じ', before: '[/／]'},
  {word: '分', kana: 'ふん', before: '(?:^|[、。「はをとまにらも]) ?', after: `(?!か)(?:${NOUN_END}|どうし)`, topic: TIME_TOPIC},
  {word: '時', kana: 'じ', before: '(?:^|[、。「はと]) ?', after: '」|どうし|[はと] ?[時分]', topic: TIME_TOPIC},
  {word: '十分', kana: 'じゅうぶん', before: WORD_START, after: '[なにだ]|です'},
  {word: '[1１一]日', kana: 'ついたち', before: `(?:${AMOUNT}|[毎来今先])月の? ?`, after: '(?![あ当間分])'},
  {word: '何', kana: 'なに', after: '[をが色算]|に(?!ん|ち)|も(?!ん)|か(?![い月所])|と ?(?:何|なに|同|等|比|く)|で(?![すしもき])|[三四]角形|$|[、。？?」]'},
  {word: '何', kana: 'なに', before: '何と ?', after: NOUN_END},
  {word: '表', kana: 'ひょう', before: WORD_START, after: 'に ?(?:まとめ|整理|[書表か]|し)|を ?(?:[使書作見完]|か[いきくこ]|つく)|で ?[調数整考]|[やとか](?:樹形図|図|グラフ)|の ?(?:[横縦中]|たて|ます|マス)'},
  {word: '表', kana: 'ひょう', before: '(?:図|グラフ)[やとか]', after: NOUN_END},
  {word: '表', kana: 'おもて', before: `${WORD_START}|${QUANTITY}目?|全部|両方`, after: NOUN_END,
    topic: /裏|うら|硬貨|コイン|円玉|メダル|投げ|表[がの] ?[出で]|[枚回](?:[はが]|とも)表/},
  {word: '角', kana: 'かど', before: WORD_START, after: '[をで].{0,4}[曲ま]が|が ?(?:とが|丸)|の ?(?:店|家|お店|交番)'},
  {word: '角', kana: 'かど', before: '(?:曲がり|四つ|(?:机|紙|箱|道|本|ノート|部屋|つくえ)の ?)', after: WORD_END},
  {word: '球', kana: 'たま', before: WORD_START, after: WORD_END, topic: /取り出|とり出|袋|投げ/},
  {word: '[玉球]', kana: 'だま', before: '[赤白青黒黄緑円]|あめ|ビー'},
  {word: '数', kana: 'すう', before: '[正負]の ?|がい|ぐう|やく|ばい|せい|(?:^|[のはがと、。 ])けた', after: '(?!え)'},
  {word: '方', kana: 'かた', before: '[えきぎけげしじせちてでねびべみめりれ]|[使言買払合向]い|つかい|[見出仕]', after: WORD_END},
  {word: '位', kana: 'くらい', before: '[のじるい] ?', after: '(?![置相])'},
  {word: '間', kana: 'かん', before: `${QUANTITY}(?<![時分])|[A-ZＡ-Ｚ]`, after: '(?![違隔]|ちが|に合)'},
  {word: '間', kana: 'あいだ', before: '[のるたい] ?', after: `${NOUN_END}(?!に合|かく)`},
  {word: '木', kana: 'き', before: WORD_START, after: 'の間'},
  {word: '後', kana: 'ご', before: QUANTITY, after: '(?![ろ半])'},
  {word: '前', kana: 'まえ', before: QUANTITY, after: '(?![後半進])'},
  {word: '中', kana: 'じゅう', before: '[1１一][日年]', after: WORD_END},
  {word: '中', kana: 'ちゅう', before: `(?!つ)${QUANTITY}`, after: WORD_END},
  {word: '目', kana: 'め', before: QUANTITY, after: '(?![的標])'},
  {word: '生', kana: 'せい', before: `${AMOUNT}年`, after: '(?![まき])'},
  {word: '札', kana: 'さつ', before: '円'},
  {word: '組', kana: 'ぐみ', before: `${AMOUNT}[人個本枚]|[赤白青]`, after: '(?![みむん])'},
  {word: '引', kana: 'び', before: `${AMOUNT}[割分%％円]`, after: 'き(?![まつ出算])'},
  {word: '引', kana: 'びき', before: `${AMOUNT}[割分%％円]`, after: '(?![かきくけこい])'},
  {word: '同', kana: 'おな', after: 'じ'},
  {word: '取', kana: 'と', before: '[てでをがにら] ?', after: '[らりるれろっ]'},
  {word: '重', kana: 'かさ', before: WORD_START, after: 'ね|な[らりるれっ]'},
  {word: '増', kana: 'ま', after: 'し'},
  {word: '入', kana: 'はい', after: 'りま|りき|っ|[らるろ]'},
  {word: '入', kana: 'い', after: 'れ(?!ば)'},
  {word: '入', kana: 'い', before: `${QUANTITY}|${AMOUNT}(?:こ|まい)`, after: 'り'},
  {word: '出', kana: 'だ', after: '[さしすせそ]'},
  {word: '上', kana: 'じょう', before: '[A-ZＡ-Ｚℓ線軸周面辺図]|(?:直線|軸)[a-z]|グラフ', after: '(?![がげりる側下底])'},
  {word: '上', kana: 'うえ', before: '一番|いちばん', after: NOUN_END + '(?!が[らりるれろっ])'},
  {word: '下', kana: 'した', before: '一番|いちばん', after: NOUN_END + '(?!が[らりるれろっ])'},
  {word: '下', kana: 'しも', before: WORD_START, after: `${AMOUNT}(?:けた|桁)`},
  {word: '下', kana: 'くだ', before: WORD_START, after: 'り(?:[はのとでにが坂列電]|[^ぁ-ん]|$)'},
  {word: '行', kana: 'おこな', before: `(?<!道|道のり|[mｍ])を ?(?:${DIGIT}+回)?`, after: 'っ'},
  {word: '行', kana: 'い', before: `${WORD_START}|${QUANTITY}`, after: '[っきくけこ]|か[なせ]'},
  {word: '通', kana: 'かよ', before: '(?:学校|塾|教室|園)[にへ] ?', after: 'っ'},
  {word: '通', kana: 'とお', after: 'っ'},
  {word: '降', kana: 'ふ', after: 'り', topic: /[雨雪]/},
  {word: '降', kana: 'お', after: 'り'},
  {word: '空', kana: 'から', before: WORD_START, after: 'の ?(?:[箱容水袋瓶缶入状]|[ァ-ヴ]|びん|はこ|かご)|に ?[なしす]'},
  {word: '空', kana: 'あ', before: `(?<!(?:なか|腹)が ?)${WORD_START}`, after: '[いきくけ]'},
  {word: '開', kana: 'ひら', before: `(?<!(?:穴|店|あな|ドア)[がの] ?)${WORD_START}`, after: '[いきくこ]'},
  {word: '描', kana: 'か', after: '[いきくけこ]'},
  {word: '解', kana: 'と', before: WORD_START, after: '[いきくけこ]'},
  {word: '解', kana: 'かい', before: WORD_START, after: 'って'},
  {word: '数', kana: 'かぞ', after: 'え(?!ん)'},
  {word: '表', kana: 'あらわ', after: '[さしすせそ]'},
  {word: '足', kana: 'た', before: '(?<![満遠])', after: '[さしすせそり]'},
  {word: '割', kana: 'わ', after: '[らりるれろっ]'},
  {word: '分', kana: 'わ', after: 'け|か[りるれっん]|から[なず]'},
  {word: '正', kana: 'せい', before: WORD_START, after: `[にかとでやもなだのは]|${AMOUNT}+[角面]`},
  {word: '値', kana: 'ね', before: '売り?|買い?|仕入れ?', after: WORD_END},
];

export const CONTEXT_RULES = RULES.map(
  ({word, before = '', after = '', ...rule}) => ({
    ...rule,
    // The word comes first, so that the engine tests the context only where the word occurs.
    pattern: new RegExp(`${word}(?<=(?:${before})${word})(?=${after})`, 'g'),
  }),
);
