import {getValue} from '../../math/evaluatePolynomial';
import type {Directions} from './types';

const REQUEST =
  '(?:求め|もとめ|答え|こたえ|表し|あらわし|計算し|書き|かき|考え|かんがえ|見積もり|見つもり|解き|し)(?:なさい|ましょう|よう?|てください|ます)';
const END = `(?:${REQUEST}|表せ)。`;
/** A direction that is a sentence of its own takes its request with it. */
const SENTENCE_START = '(?<=。)(?:ただし|また|なお)?,?';
const ROUND = '(?:四捨五入して|四捨五入で),?';
const ROUND_NUMBER = '(?:がい数|概数)';

// prettier-ignore
const PLACE_EXPONENTS: [source: string, exponent: number][] = [
  [String.raw`\\frac\{1\}\{1000\}の位|1/1000の位|小数第[三3]位`, -3],
  [String.raw`\\frac\{1\}\{100\}の位|1/100の位|小数第[二2]位`, -2],
  [String.raw`\\frac\{1\}\{10\}の位|1/10の位|小数第[一1]位`, -1],
  ['一の位|整数', 0], ['十万の位', 5], ['一?万の位', 4], ['十の位', 1], ['百の位', 2], ['千の位', 3],
];
const PLACE = `(${PLACE_EXPONENTS.map(([source]) => source).join('|')})`;
const ROUNDING_SUBJECT =
  '(?:(?:答え|商|どちらの数も|それぞれ(?:の[^。,を]{1,4})?)[はを]?,?)?';
const ROUNDING_TAIL = `(?!(?:まで)?(?:の${ROUND_NUMBER})?[にで](?:する|した|表す|なる))(?:の${ROUND_NUMBER})?(?:で|にしてから|にして|にし(?=,)|に|)?,?(?:答えを)?`;

function getExponent(place: string): number {
  return PLACE_EXPONENTS.find(([source]) =>
    new RegExp(`^(?:${source})$`).test(place),
  )![1];
}

function isEstimate({0: source, input}: RegExpExecArray): boolean {
  return /にして/.test(source) || /見積|見つも/.test(input);
}

type Phrase = [source: string, read?: (match: RegExpExecArray) => Directions];

const PHRASES: Phrase[] = [
  [
    String.raw`(?<=。)([xy])(?:の値が|が|=)(\d+(?:\.\d+)?)(?:の|になる)とき[の,]?(?:対応する)?(?=[xy]の値)`,
    ([, letter, latex]) => ({substitution: {letter, latex}}),
  ],
  [
    `${ROUNDING_SUBJECT}切り(上げ|捨て|すて)て,?${PLACE}(?:まで)?${ROUNDING_TAIL}`,
    match => ({
      rounding: {
        exponent: getExponent(match[2]),
        roundsOperands: isEstimate(match),
        mode: match[1] === '上げ' ? 'ceil' : 'floor',
      },
    }),
  ],
  [
    `${ROUNDING_SUBJECT}(?:${ROUND})?上から([1-3])(?:けた|桁)${ROUNDING_TAIL}`,
    match => ({
      rounding: {
        significantDigits: Number(match[1]),
        roundsOperands: isEstimate(match),
      },
    }),
  ],
  [
    `${ROUNDING_SUBJECT}${PLACE}[をで]${ROUND}(?:${PLACE}(?:まで)?${ROUNDING_TAIL})?`,
    match => ({
      rounding: {
        exponent: getExponent(match[1]) + 1,
        roundsOperands: isEstimate(match),
      },
    }),
  ],
  [
    `${ROUNDING_SUBJECT}(?:${ROUND}${PLACE}(?:まで)?|${PLACE}まで(?=の${ROUND_NUMBER}))${ROUNDING_TAIL}`,
    match => ({
      rounding: {
        exponent: getExponent(match[1] ?? match[2]),
        roundsOperands: isEstimate(match),
      },
    }),
  ],
  [
    '(?:ただし,?)?円周率[はを],?(3\\.14|π|3)(?:とします。|とする。|として,?|で)',
    match => ({pi: getValue(match[1])}),
  ],
  ['(?:答えは,?)?帯分数で', () => ({answerForm: 'mixed'})],
  [
    '(?:時間を分数で表して|(?:答えは,?)?仮?分数で),?',
    () => ({answerForm: 'fraction'}),
  ],
  ['(?:答えは,?)?小数で', () => ({answerForm: 'decimal'})],
  ['(?<=。)(?:答えは,?)?整数で', () => ({asksInteger: true})],
  [
    '(?:答えは,?)?(?:根号|(?<![a-z][,と])π)(?:を(?:使って|用いて|使った形で|つけたまま)|のまま)で?,?',
  ],
  [
    '(?:正負|正の数,負|正,負|正の数または負|正の数か負)の(?:数|符号)(?:で|を(?:使って|用いて|つけて)),?',
  ],
  [
    '(?:(?:素?因数分解|(?:乗法|展開)の?公式|計算のきまり|\\dのだんの九九)を(?:利用して|使って|つかって),?(?:くふうして|工夫して)?|(?<=を,?)(?:くふう|工夫)して),?',
  ],
  [
    '(?<=。)(?:ただし,?)?[^。,\\d]{1,10}(?:さ|み|幅|はば|抵抗)は考えない(?:もの|こと)?(?:と(?:する|します)。|として,?|。)',
  ],
  [
    '(?:連立|[一二12]次)?(?:方程式|比例式)を(?:つくって|作って|つくり|たてて|立てて|使って|利用して|用いて),?',
    () => ({usesEquation: true}),
  ],
  [
    '(?:このとき,?)?([a-z])を[a-z](?:の|を使った|を用いた)式で',
    match => ({asksExpression: true, askedSymbol: match[1]}),
  ],
  [
    '(?:このとき,?)?[a-z]と([a-z])の関係を,?式[にで]',
    match => ({asksExpression: true, askedSymbol: match[1]}),
  ],
  [
    '(?:(?:[□x]を使って,?|[□x]を使った)?(?:[かわたひ][けりしき]算の)?式[にで](?:表し|あらわし|書い|かい)て?,?)?(?:([□a-z])(?:に(?:あて|当て)はまる数|に入る数|の値|の表す数)?を(?=求|もと|答))',
    match => ({askedSymbol: match[1]}),
  ],
  [
    '(?<=([□x]).*)(?:[□x]を使って,?|[□x]を使った)?(?:[かわたひ][けりしき]算の)?式[にで](?:表し|あらわし|書い|かい)て?,?(?:答えを)?(?=求|もと|答)',
    match => ({askedSymbol: match[1]}),
  ],
  [
    '(?:\\(\\)を使って,?)?[1一]つの(?:式|しき)に(?:表して|あらわして|書いて|かいて|表し),?(?:から,?)?(?:(?:答え|こたえ)を)?',
  ],
  [
    '(?:かけ算|わり算|たし算|ひき算)の(?:式|しき)に(?:表して|あらわして|書いて|かいて|表し),?(?:(?:答え|こたえ)を)?',
  ],
  ['(?<=。)(?:式|しき)(?:と|を(?:書いて|かいて),?)(?:(?:答え|こたえ)を)?'],
  [
    '(?:(?:文字)?(?:[a-zπ][,と]?)*を(?:使った|用いた|使って|用いて),?|[a-z]の|文字|展開した|(?:最も|もっとも|できるだけ)簡単な)?式[でに](?=(?:表|あらわ)(?:せ|し[なま])|答え|書き)|(?:文字|[a-z](?:[,と][a-zπ])*)を(?:使って|用いて)(?=表)',
    () => ({asksExpression: true}),
  ],
  [
    '(?:(小さい|短い|早い)|大きい|長い)(?:順に|(?:ほう|方)から(?:順に)?),?(?:すべて|2つ)?(?=求め|答え|書き)',
    match => ({order: match[1] ? 'ascending' : 'descending'}),
  ],
  ['(?<=[を,。])(?:すべて|(?:この)?順に)(?=求め|答え)'],
  ['(?<=。)(?:くふうして|図を(?:かいて|使って)|この順に)'],
];
const PHRASE_PATTERNS = PHRASES.flatMap(([source, read]) =>
  [`${SENTENCE_START}(?:${source})${END}`, source].map(variant => ({
    pattern: new RegExp(variant),
    read,
  })),
);

/** Returns what `text` asks of the answer's form, and the ranges of `text` that say so. */
export function readDirections(text: string): {
  directions: Directions;
  ranges: [startOffset: number, endOffset: number][];
} {
  const directions: Directions = {};
  const ranges: [number, number][] = [];
  for (const {pattern, read} of PHRASE_PATTERNS) {
    const match = pattern.exec(text);
    if (
      match &&
      ranges.every(
        ([start, end]) =>
          match.index >= end || match.index + match[0].length <= start,
      )
    ) {
      Object.assign(directions, read?.(match));
      ranges.push([match.index, match.index + match[0].length]);
    }
  }
  return {directions, ranges};
}
