import type {ExplanationDraft} from '../../explanation/types';
import {roundHalfUp} from '../../math/decimals';
import {Polynomial} from '../../math/Polynomial';
import {buildEquationFigure} from '../algebra/display';
import {listEquationLines, solveLinearEquation} from '../equations';
import {buildAnswer} from '../wording/answers';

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

/** Reads a story that has exactly three counts of one kind and asks for an estimate. */
export function readCountStory(sentence: string): CountStory | null {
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
  return (
    attributes.length > 0 &&
    !hasNewKanaWord(clause.split(COUNT_PATTERN)[0], other) &&
    attributes.every(noun =>
      new RegExp(`(?<![不無非未])${noun}`).test(other),
    ) &&
    NEGATION_PATTERN.test(clause) === NEGATION_PATTERN.test(other)
  );
}

/** A proportion between a sample and a whole, with one cell of the whole unknown. */
export interface Estimation {
  story: CountStory;
  rowNames: [sample: string, whole: string];
  columnNames: [string, string];
  sample: [number, number];
  whole: [number, 'x'] | ['x', number];
  /** Why the two ratios are nearly equal. */
  basis: string;
}

function solveEstimation({
  sample,
  whole,
  story: {roundingExponent},
}: Estimation) {
  const proportion = `${whole.join(':')}=${sample.join(':')}`;
  const solution = solveLinearEquation(proportion)!;
  const estimate =
    roundingExponent === undefined
      ? solution.value
      : Polynomial.from(
          roundHalfUp(solution.value.coefficient, roundingExponent),
        );
  return {proportion, solution, estimate};
}

/** False when the estimate would need a rounding that the problem does not specify. */
export function hasWholeEstimate(estimation: Estimation): boolean {
  return (
    estimation.sample.every(count => count > 0) &&
    solveEstimation(estimation).estimate.isInteger
  );
}

export function buildEstimationDraft(estimation: Estimation): ExplanationDraft {
  const {story, rowNames, columnNames, sample, whole, basis} = estimation;
  const {counter} = story;
  const {proportion, solution, estimate} = solveEstimation(estimation);
  const share = Polynomial.from(sample[0]).div(sample[1]);
  const [part, base] = whole.map(cell =>
    cell === 'x' ? solution.value : Polynomial.from(cell),
  );
  const buildTable = (unknown: string) => ({
    type: 'table' as const,
    hasHeaderRow: true,
    hasHeaderColumn: true,
    rows: [
      ['', ...columnNames],
      [rowNames[0], ...sample.map(String)],
      [
        rowNames[1],
        ...whole.map(cell =>
          cell === 'x' ? {text: unknown, isHighlighted: true} : `${cell}`,
        ),
      ],
    ],
  });
  const answer = {
    ...buildAnswer(estimate, counter),
    text: `およそ${estimate}${counter}`,
  };
  return {
    hints: [
      {
        title: '調べた結果を見よう',
        body: `${columnNames[1].replace('全部', '調べた')}${sample[1]}${counter}に対して、${columnNames[0]}は${sample[0]}${counter}だったね。その割合は、どれだけかな。`,
        narration: '全部を調べなくても、一部の結果から全体の様子がわかるんだ。',
      },
      {
        title: '割合は変わる？',
        body: `${rowNames[0]}での割合と、${rowNames[1]}での割合には、どんな関係があるかな。`,
        narration: '表にして、どの数とどの数が対応するかを確かめよう。',
        figure: buildTable('?'),
      },
    ],
    hintValues: sample.map(String),
    steps: [
      {
        title: '比例式を作る',
        body: `${basis}求める数を$x$とすると、\n$${proportion}$`,
        narration: '表の2つの行を、同じ順にならべて等号で結ぶよ。',
        reason: `かたよりがなければ、${sample[1]}${counter}ごとにだいたい${sample[0]}${counter}という割合が、どこでも続くと考えられるからだよ。`,
        figure: buildTable('$x$'),
      },
      {
        title: '比例式を解く',
        body: `外側の積と内側の積は等しいから、方程式になおせる。${estimate.equals(solution.value) ? '' : '解を四捨五入しよう。'}推定した値なので「およそ」をつけるよ。\nおよそ □${counter}`,
        narration:
          'ぴったりその数とは限らないけれど、それに近いと考えられるんだね。',
        reason:
          '調べるたびに結果は少しずつ変わるから、わかるのはおよその値なんだ。',
        figure: buildEquationFigure(
          proportion,
          ...listEquationLines(solution, {endsWithBlank: true}),
        ),
      },
    ],
    answer,
    conclusion: {
      check: `割合は $${part}÷${base}=${share}$、$${sample[0]}÷${sample[1]}=${share}$`,
      takeaway: '調べた部分の割合を、全体にあてはめて推定する。',
      narration: `答えは、${answer.text}。2つの割合がそろっているね。`,
    },
    bindings: [{x: `${solution.value}`}],
    mistakes: [
      {
        name: '部分と全体の取りちがえ',
        answerText: `およそ${base.sub(part).abs().coefficient.round()}${counter}`,
        hint: `表の「${columnNames[0]}」と「${columnNames[1]}」の、どちらを求める問題かな。`,
      },
    ],
    simplerExplanations: [
      `${sample[1]}${counter}と${sample[0]}${counter}を1セットと考えよう。${rowNames[1]}は、そのセットのいくつ分かな。`,
      'よく混ぜたスープは、ひと口味見すれば、なべ全体の味がわかるね。それと同じ考え方だよ。',
    ],
    alternativeMethod: `割合$${share}$を先に求めて、${whole[0] === 'x' ? `${whole[1]}にかけて` : `${whole[0]}をその割合でわって`}もいいよ。`,
  };
}
