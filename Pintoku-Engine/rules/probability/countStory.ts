const COUNT_PATTERN =
  /(?<![\d.])(\d+)(個|人|匹|ひき|びき|ぴき|回|本|枚|粒|羽|頭|台|冊|世帯)(?!以[上下]|未満)/g;
const QUESTION_PATTERN = /([^。]*(?:およそ|約)[^。]*)/;
const ROUNDING_PATTERN = /([一十百])の位を四捨五入|([十百千])の位まで/;
/** Such wording relates the counts in a way that one proportion does not express. */
const COMPLICATION_PATTERN =
  /より|倍|[%割]|ずつ|残り|以外|平均|半分|[れり][か替]え|[代か]わりに|さらに|など|した[^,。]*の(?:中|うち)の[^,。]*何|多[いく]|少な|それぞれ|四捨五入|がい数|分の\d|\\frac|\d[万億]/;
/** Numbers that do not scale a count: a 1, a school year, a delay, and the bound of an attribute. */
const NEUTRAL_NUMBER_PATTERN =
  /(?<![\d.])1(?![\d.])|\d年(?!間)(?:\d組)?|[\d.]+[^\d,。]{0,2}(?:後|たっ|以[上下内]|未満|走)/g;
const NEGATION_PATTERN = /ない|なかっ|ません|なし|ずに|ぬ(?=[一-鿿])/;
const GENERIC_NOUN_PATTERN =
  /^(?:中|出|入|含|答|調|見|回答|回数|個数|人数|結果|生徒|人|数|混|[一-鿿]*調査|検査)$/;
const QUESTION_WORD_PATTERN =
  /何.|推[定測]|予[想測]|全[部体校]|母集団|確率|相対度数|[個人回総]数|発生|生息|最初|結果|[一十百千]の位|[考求答約中数出入含混起思]/g;

/** Hiragana that is grammar or request wording. Any other run of hiragana is a content word, such as ねこ. */
const FUNCTION_WORD_PATTERN = new RegExp(
  [
    'お?およそ|ど[のれ][くぐ]らい|はじめ|すべて|ただし|がい(?=数)|ふくまれ|まじっ|はいっ|ふくろ',
    '[こそ][のれ]|そう(?=答え)|こと|から|まで|うち|なか|もと|もの|とき|ところ|よう|よい|よそ|ついて',
    'ました|ます|でした|でしょう|です|なさい|でき|いえ(?=[るま])|[さらわま]れ|[あなだ]っ[たて]|[あいすな][るり]|い[た](?!い)|てい',
    '(?<=[一-鿿])[ぁ-ん][たて]?|[のをはがでにともかるただなて]',
  ].join('|'),
  'g',
);

/** How a population is held, mixed and sampled. No word here may change a count. */
const SAMPLING_WORD_PATTERN = new RegExp(
  [
    '無作為|抽出|[取と]り[出だ]|選|調べ|品質|[検調]査|アンケート|捕獲|捕ま?|つかまえ|すく|数え|投げ|実験|試行',
    'よく|かき|[混ま]ぜ|入|加え|もど[しす]|戻|放|返|[つ付][いきけ]|印|作|つく|製造|生産|収穫|行',
    '数?[日週]間?後|後日|翌日|しばらく|再び|ふたたび|その後',
    'たくさん|だけ|[合あ]わせて|全[部体校]|合計|同じ(?:大きさ)?|標本|結果',
    '[袋箱池湖山森網中]|水そう|容器|画びょう|びん|ふた|さいころ|工場|[小中]学校|生徒|児童|[赤白青黒黄緑色玉球]|[回個人]数|[出含答見]',
  ].join('|'),
  'g',
);

/** A noun before the first count or named by it: 「ある工場の6000個の製品」. */
const SCENE_NOUN_PATTERN =
  /(?<=^\D*(?:\d+.の)?)[一-鿿ァ-ー]+(?=[のでにをが\d]|から)/g;

/** When a surveyed event happened. The question need not repeat the only such phrase of a story. */
const OCCASION_PATTERN =
  /(?:[朝昼夕]食|給食|[朝昼夕晩]ご(?:はん|飯)|休日|放課後|夏休み)[にで]|今朝|昨日|きのう/g;

interface CountedClause {
  count: number;
  /** The clause that contains the count. */
  text: string;
  /** The 白玉 of 「白玉が60個」, a count of one kind and so never the size of a sample. */
  subject: string | undefined;
}

export interface CountStory {
  clauses: CountedClause[];
  question: string;
  counter: string;
  /** The power of ten that the answer is rounded to. */
  roundingExponent: number | undefined;
}

/**
 * True when each word before `requestIndex` is sampling vocabulary, a noun that
 * sets the scene, or a name that `text` repeats.
 */
function hasOnlyKnownWords(text: string, requestIndex: number): boolean {
  const words =
    text
      .slice(0, requestIndex)
      .replace(SCENE_NOUN_PATTERN, ',')
      .replace(COUNT_PATTERN, ',')
      .replace(NEUTRAL_NUMBER_PATTERN, ',')
      .replace(SAMPLING_WORD_PATTERN, ',')
      .replace(FUNCTION_WORD_PATTERN, ',')
      .match(/[一-鿿ァ-ー]+|[ぁ-ん]{2,}/g) ?? [];
  return words.every(word => text.split(word).length > 2);
}

/** True for 「全校ではおよそ何人ですか」, which leaves out what the last count was of. */
export function asksForSameAttribute(question: string): boolean {
  return /^(?:全校|全体)では,?およそ何人(?:ですか|と(?:推[定測]でき|考えられ)ますか)$/.test(
    question,
  );
}

function omitOccasion(story: string): string {
  const [occasion, ...others] = story.match(OCCASION_PATTERN) ?? [];
  return occasion &&
    others.length === 0 &&
    !QUESTION_PATTERN.exec(story)?.[1].includes(occasion)
    ? story.replace(occasion, '')
    : story;
}

/** Reads a story that has exactly three counts of one kind and asks for an estimate. */
export function readCountStory(story: string): CountStory | null {
  const sentence = omitOccasion(story);
  const [, roundedPlace, keptPlace] = ROUNDING_PATTERN.exec(sentence) ?? [];
  const text =
    (roundedPlace ?? keptPlace)
      ? sentence.replace(/四捨五入|がい数/g, '')
      : sentence;
  const question = QUESTION_PATTERN.exec(text)?.[1];
  const matches = [...text.matchAll(COUNT_PATTERN)].filter(
    match => !/^1[個枚]の/.test(text.slice(match.index)),
  );
  const clauses = matches.map(({1: digits, index}) => ({
    count: Number(digits),
    text:
      text
        .slice(0, index)
        .split(/[。,]|ところ|と(?=,)/)
        .at(-1) + text.slice(index).split(/[。,]/)[0],
    subject: /([一-鿿ァ-ー]+)[ぁ-ん]?[がは]$/.exec(text.slice(0, index))?.[1],
  }));
  const counters = new Set(
    matches.map(match => match[2].replace(/[ひびぴ]き/, '匹')),
  );
  const [counter] = counters;
  const place = '一十百千'.indexOf(roundedPlace ?? keptPlace ?? '?');
  const requestIndex = Math.max(
    text.indexOf(question ?? ''),
    text.lastIndexOf(clauses.at(-1)?.text ?? '') +
      (clauses.at(-1)?.text.length ?? 0),
  );
  return question &&
    clauses.length === 3 &&
    !hasNewNoun(text.slice(requestIndex), text.slice(0, requestIndex)) &&
    hasOnlyKnownWords(
      asksForSameAttribute(question) ? text + clauses[2].text : text,
      requestIndex,
    ) &&
    counters.size === 1 &&
    !/\d/.test(
      text.replace(COUNT_PATTERN, ',').replace(NEUTRAL_NUMBER_PATTERN, ','),
    ) &&
    !COMPLICATION_PATTERN.test(text) &&
    /何|数を/.test(question)
    ? {
        clauses,
        question,
        counter,
        roundingExponent:
          place < 0 ? undefined : place + Number(Boolean(roundedPlace)),
      }
    : null;
}

/** The nouns by which `clause` says what it counts. */
function listAttributes(clause: string): string[] {
  const nouns =
    clause
      .replace(COUNT_PATTERN, ',')
      .match(/[一-鿿ァ-ーA-Z\d.]+|うら|おもて|(?<=「)[ぁ-ん]+(?=」)/g) ?? [];
  return nouns.filter(noun => !GENERIC_NOUN_PATTERN.test(noun));
}

function hasNewKanaWord(text: string, other: string): boolean {
  const words =
    text.replace(FUNCTION_WORD_PATTERN, ',').match(/[ぁ-ん]{2,}/g) ?? [];
  return words.some(word => !other.includes(word));
}

/** True when `question` names something that `story` does not, such as another period. */
export function hasNewNoun(question: string, story: string): boolean {
  return (
    hasNewKanaWord(question, story) ||
    listAttributes(question.replace(QUESTION_WORD_PATTERN, ',')).some(
      // 「自転車通学」 restates 「自転車で通学」.
      noun => !story.replace(/[でのを]/g, '').includes(noun),
    )
  );
}

/** True when `other` asks for the things that lack what `clause` counts: 「傷があった」 and 「傷のない」. */
export function isOppositeAttribute(clause: string, other: string): boolean {
  const [attribute, ...rest] = listAttributes(clause);
  return (
    attribute !== undefined &&
    rest.length === 0 &&
    !NEGATION_PATTERN.test(clause) &&
    new RegExp(`${attribute}(?:[のがで]|では)ない`).test(other)
  );
}

/** True when `other` speaks of the same thing as `clause` counts. */
export function isSameAttribute(clause: string, other: string): boolean {
  const attributes = listAttributes(clause);
  // 「めがねをかけていました」 has no noun in kanji or katakana.
  const predicate = /\d人(が.+[てで]い)(?:ました|ます|た|る)$/.exec(
    clause,
  )?.[1];
  return (
    (attributes.length > 0 ||
      (predicate !== undefined && other.includes(`何人${predicate}`))) &&
    !hasNewKanaWord(clause.split(COUNT_PATTERN)[0], other) &&
    attributes.every(noun =>
      new RegExp(`(?<![不無非未])${noun}`).test(other),
    ) &&
    NEGATION_PATTERN.test(clause) === NEGATION_PATTERN.test(other)
  );
}
