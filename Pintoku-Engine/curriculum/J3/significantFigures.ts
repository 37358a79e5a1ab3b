import Fraction from 'fraction.js';
import {
  countDecimalPlaces,
  formatFixed,
  getLeadingExponent,
  getPowerOfTen,
  roundHalfUp,
} from '../../math/decimals';
import type {Random} from '../../math/random';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import type {QuestionReader} from '../../rules/questions/QuestionReader';
import {buildAnswer} from '../../rules/wording/answers';

const UNIT = '(?:[ckm]?m(?:\\^[23])?|[km]?g|[md]?L|t|秒|人|円)';
const ERROR_PATTERN =
  /誤差の絶対値は,?(?:(?:最大で?|大きくても)(?:何[a-z]+か(?=求))?|(?:いくつ|何[a-z]*|どれだけ)以下)/;
const MAX_DIGIT_COUNT = 12;

interface Measurement {
  digits: string;
  unit: string;
  /** The power of ten of the last reliable digit. */
  lastExponent: number;
}

/** The place that the problem says the value was measured or rounded to. */
function readPrecision(reader: QuestionReader): number | undefined {
  const [, ordinal, place, action] =
    reader.takeMatch(
      /(?:小数第([1-3一二三])位|([一十百千])の位)(を|で|まで|未満)/,
    ) ?? [];
  const [, size] =
    reader.takeMatch(`(?<![\\d.])(10*|0\\.0*1)${UNIT}(?:未満|の位まで|単位)`) ??
    [];
  if (!action) {
    return size ? getLeadingExponent(new Fraction(size)) : undefined;
  }
  const exponent = place
    ? '一十百千'.indexOf(place)
    : -1 - ('123一二三'.indexOf(ordinal) % 3);
  return exponent + Number('をで'.includes(action));
}

function readMeasurement(
  reader: QuestionReader,
  sentence: string,
  askedTerm: RegExp,
): Measurement | null {
  const digitCount = Number(
    reader.takeMatch(/有効数字[がはを]?([1-6])けた/)?.[1] ??
      reader.takeMatch(/有効数字[がはを](\d(?:,\d)+)/)?.[1].split(',').length,
  );
  const precision = readPrecision(reader);
  const [, digits, unit = ''] =
    reader.takeMatch(`(\\d+(?:\\.\\d+)?)(${UNIT})?`) ?? [];
  reader.takeMatches(/四捨五入/);
  reader.skipDataDescription(askedTerm);
  if (
    !digits ||
    digits.length > MAX_DIGIT_COUNT ||
    new Set(sentence.match(new RegExp(`(?:(?<=\\d)|(?=[a-zL]))${UNIT}`, 'g')))
      .size > 1
  ) {
    return null;
  }
  // The trailing zeros of 2400 do not say how far it was measured.
  const writtenPrecision = /^\d+0$/.test(digits)
    ? undefined
    : -countDecimalPlaces(digits);
  const lastExponent = digitCount
    ? getLeadingExponent(new Fraction(digits)) + 1 - digitCount
    : (precision ?? writtenPrecision);
  return lastExponent === undefined
    ? null
    : {digits, unit: unit.replace('^2', '²').replace('^3', '³'), lastExponent};
}

function listPractice(random: Random): [string, string, string] {
  const formatProblem = (value: number, digitCount: number) =>
    `測定値${value}mの有効数字が${digitCount}けたのとき，整数部分が1けたの数と10の累乗の積の形で表しなさい。`;
  return [
    formatProblem(random.pickInteger(121, 989) * 10, 3),
    `ある数 $a$ の小数第2位を四捨五入すると${random.pickInteger(2, 9)}.${random.pickInteger(1, 9)}になりました。$a$ の値の範囲を，不等号を使って表しなさい。`,
    formatProblem(random.pickInteger(12, 98) * 10000, 4),
  ];
}

const scientificNotationQuestion = defineQuestion<Measurement>({
  trigger: /有効数字/,
  readQuestion(reader, {sentence}) {
    const isRequested =
      reader.takeMatches(
        /整数(?:の)?部分が1けた|×?\(?10の(?:累乗|何乗)(?:\)?との積|の積)?|a×10\^\{?n\}?|はっきり|わかる(?:ように|形)/,
      ).length > 0;
    const measurement = readMeasurement(
      reader,
      sentence,
      /表(?:しなさい|せ)|形で/,
    );
    return (
      !sentence.includes('誤差') &&
      (isRequested || /けた(?:で|として),?表/.test(sentence)) &&
      measurement &&
      Number(measurement.digits) >= 10 &&
      measurement
    );
  },
  buildExplanation({digits, unit, lastExponent}) {
    const value = roundHalfUp(new Fraction(digits), lastExponent);
    const exponent = getLeadingExponent(value);
    const digitCount =
      getLeadingExponent(new Fraction(digits)) + 1 - lastExponent;
    const mantissa = formatFixed(
      value.div(getPowerOfTen(exponent)),
      digitCount - 1,
    );
    const figure = {
      type: 'table' as const,
      rows: [
        [...digits.replace('.', '')].map((digit, index) => ({
          text: digit,
          tone: index < digitCount ? ('primary' as const) : ('muted' as const),
        })),
      ],
    };
    return {
      hints: [
        {
          title: '信頼できる数字は？',
          body: `${digits}の数字のうち、測って得られた意味のある数字は、どこまでかな。`,
          narration:
            '位を表すためだけの0と、測った結果の0は、見た目では区別できないね。',
        },
        {
          title: '小数点を動かそう',
          body: '整数部分を1けたにするには、小数点を左へいくつ動かせばいいかな。',
          narration: '小さくした分は、10を何回かかけてもとにもどすよ。',
          figure,
        },
      ],
      steps: [
        {
          title: '有効数字を取り出す',
          body: `有効数字は上から${digitCount}けた。${value.equals(digits) ? '' : 'その下の位は四捨五入する。'}これだけを使って、整数部分が1けたの数${mantissa}をつくる。`,
          narration: '最後が0でも、有効数字なら消さずに書くよ。',
          reason: `${mantissa}のように書けば、書いてある数字は全部信頼できる、と伝えられるからだよ。`,
          figure,
        },
        {
          title: '10の累乗で大きさをもどす',
          body: `10を1回かけるごとに、小数点は右へ1つ動く。もとの大きさにもどる回数を、指数にしよう。\n$${value}=${mantissa}×10^{\\square}$`,
          narration: '0の個数ではなく、小数点を動かした回数を数えよう。',
          reason: `${mantissa}は数字のならびだけを表していて、数の大きさは10の累乗のほうが受け持つんだ。`,
          figure,
        },
      ],
      blank: buildAnswer(exponent),
      answer: buildAnswer(`${mantissa}×10^{${exponent}}`, unit),
      conclusion: {
        check: `$${mantissa}×${getPowerOfTen(exponent)}=${value}$`,
        takeaway: '有効数字は、終わりの0も省かずに書く。',
        narration: `これで、上から${digitCount}けたが信頼できる値だと、ひと目でわかるね。`,
      },
      mistakes: [
        {
          name: '指数の数えまちがい',
          answerText: buildAnswer(`${mantissa}×10^{${exponent + 1}}`, unit)
            .text,
          hint: '全体のけた数ではなく、小数点を動かした回数が指数だよ。',
        },
      ],
      simplerExplanations: [
        `${digits}のいちばん左の数字のすぐ右に、小数点を打ってみよう。もとの位置から、いくつ動いたかな。`,
        '700は$7×100$で、100は$10^2$だね。これを、有効数字のけた数に合わせて書くだけだよ。',
      ],
      alternativeMethod: `${digits}のいちばん上の位が何の位かを調べて、それを10の累乗で表してもいいよ。`,
    };
  },
  generateSimilarProblems: (_, random) => listPractice(random),
});

const trueValueQuestion = defineQuestion<
  Measurement & {letter: string; asksError: boolean}
>({
  trigger: /真の値|[a-z](?:の値)?の範囲|誤差の絶対値/,
  readQuestion(reader, {sentence}) {
    const asksError = reader.takeMatch(ERROR_PATTERN) !== null;
    const asksRange = reader.takeMatch(/範囲/) !== null;
    const letter = /(?:数|値を?)([a-z])/.exec(sentence)?.[1] ?? 'a';
    reader.takeMatches(`(?<![\\da-z])${letter}`);
    const measurement = readMeasurement(
      reader,
      sentence,
      asksError ? ERROR_PATTERN : /(?<!誤差の)範囲/,
    );
    const isRounded =
      measurement &&
      roundHalfUp(
        new Fraction(measurement.digits),
        measurement.lastExponent,
      ).equals(measurement.digits);
    return (
      asksError !== asksRange &&
      /四捨五入|測定値|近似値/.test(sentence) &&
      !/切り[上捨]/.test(sentence) &&
      isRounded && {...measurement, letter, asksError}
    );
  },
  buildExplanation({digits, unit, lastExponent, letter, asksError}) {
    const value = new Fraction(digits);
    const step = getPowerOfTen(lastExponent);
    const error = step.div(2);
    const [min, max] = [value.sub(error), value.add(error)];
    const line = {
      type: 'numberLine' as const,
      range: [
        value.sub(step.mul(1.3)).valueOf(),
        value.add(step.mul(1.3)).valueOf(),
      ] as [number, number],
      ticks: [-1, 0, 1]
        .map(offset => value.add(step.mul(offset)))
        .map(tick => ({
          value: tick.valueOf(),
          label: formatFixed(tick, countDecimalPlaces(digits)),
        })),
    };
    const figure = {
      ...line,
      intervals: [
        {
          from: min.valueOf(),
          to: max.valueOf(),
          tone: 'primary' as const,
          isHighlighted: true,
        },
      ],
      points: [{value: min.valueOf()}, {value: max.valueOf(), isOpen: true}],
    };
    const formatRange = (margin: Fraction) =>
      `$${value.sub(margin)}≦${letter}<${value.add(margin)}$`;
    return {
      hints: [
        {
          title: 'どの位までの値？',
          body: `${digits}は、いくつきざみの目もりで読んだ値かな。`,
          narration: '四捨五入は、いちばん近い目もりを選ぶことだったね。',
        },
        {
          title: 'となりの目もりとの境目',
          body: `となりの目もりではなく、${digits}のほうに近いといえるのは、どこからどこまでかな。`,
          narration: '目もりと目もりの、ちょうど真ん中に注目しよう。',
          figure: line,
        },
      ],
      steps: [
        {
          title: '目もりの半分まで',
          body: `目もりは${step}きざみだから、真の値とのずれは、その半分まで。上の境目ちょうどは切り上げられるので、ふくまないよ。\n${asksError ? '誤差の絶対値は □ 以下' : `$\\square ≦${letter}<\\square$`}`,
          narration: '黒い丸はふくむ、白い丸はふくまない、という意味だよ。',
          reason: `半分より大きくずれていたら、${digits}ではなく、となりの目もりのほうが選ばれるはずだからだよ。`,
          figure,
        },
      ],
      answer: asksError
        ? buildAnswer(error, unit)
        : {text: formatRange(error), values: [`${min}`, `${max}`]},
      conclusion: {
        check: `範囲の幅は $${max}-${min}=${step}$ で、1目もり分。`,
        takeaway: '真の値は、近似値から目もりの半分以内にある。',
        narration: `${min}は切り上げて${digits}になるけれど、${max}は次の目もりになるね。`,
        figure,
      },
      bindings: [{[letter]: digits}],
      mistakes: [
        {
          name: '目もり1つ分のずれと考える',
          answerText: asksError ? `${step}${unit}` : formatRange(step),
          hint: `そのはしの値を四捨五入すると、${digits}になるかな。`,
        },
      ],
      simplerExplanations: [
        `${digits}より少し小さい数と少し大きい数を、実際に四捨五入してみよう。どこで結果が変わるかな。`,
        '整数に四捨五入して10になるのは、9.5から、10.5の手前までだね。位が変わっても同じだよ。',
      ],
      alternativeMethod: `${digits}と、両どなりの目もりとの平均を、それぞれ求めてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const [notation, range] = listPractice(random);
    return [
      range,
      notation,
      `10g未満を四捨五入した測定値が${random.pickInteger(12, 48) * 100}gのとき，真の値 $a$ の範囲を，不等号を使って表しなさい。`,
    ];
  },
});

export const significantFigures = defineUnitFromForms({
  id: 'J3/significantFigures',
  grade: 'J3',
  topic: '近似値と有効数字',
  keywords: ['有効数字', '近似値', '誤差', '真の値'],
  examples: [
    '測定値4300gの有効数字が3けたのとき，整数部分が1けたの数と10の累乗の積の形で表しなさい。',
    'ある数$a$の小数第2位を四捨五入すると3.6になりました。$a$の値の範囲を，不等号を使って表しなさい。',
  ],
  parentGuide: {
    method:
      '測定値には誤差があることを数直線で確かめ、信頼できる数字（有効数字）がわかるように10の累乗を使って表します。',
    commonMistake:
      '有効数字の終わりの0を消したり、真の値の範囲で上のはしもふくめたりしがちです。',
    questions: [
      '「どの位まで測った値？」',
      '「はしの値を四捨五入すると、どうなる？」',
    ],
  },
  forms: [scientificNotationQuestion, trueValueQuestion],
});
