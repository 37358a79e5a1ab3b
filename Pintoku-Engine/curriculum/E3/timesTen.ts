import {isGradeAtLeast} from '@pintoku/common';
import type Fraction from 'fraction.js';
import type {Answer, StepDraft} from '../../explanation/types';
import {getPowerOfTen, isTerminating} from '../../math/decimals';
import {listIntegers} from '../../math/integers';
import {formatWithMyriads} from '../../math/kanjiNumerals';
import type {Problem} from '../../problem/types';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {
  isWholeOperation,
  recognizeOperation,
} from '../../rules/arithmetic/recognize';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {findExponent} from '../../rules/shortQuestions/placeTerms';
import {
  getQuestion,
  matchQuestion,
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {
  getLatestGrade,
  getNumberGrade,
} from '../../rules/wording/gradeSpelling';
import {formatScale} from '../../rules/wording/places';
import {defineUnit} from '../unit';

interface Scaling {
  base: string;
  /** Powers of ten, one for each result that is asked for. */
  shifts: number[];
  /** 万, 億 or 兆, when the answer box is followed by one. */
  answerUnit?: string;
  /** The given result and the form of the box, when the factor is asked for. */
  target?: string;
  asked?: string;
}

const FACTOR_QUESTION = String.raw`(?<target>${NUMBER})は(?<base>${NUMBER})[をの](?<asked>□倍|□分の[一1]|\\frac\{1\}\{□\})(?:に?した)?`;
const FACTOR = String.raw`(?:(?<![\d.])1(0+)倍|\\frac\{1\}\{1(0+)\}倍?|(?<![\d.])1(0+)でわ(?:った|ると))(?:に?した|に?すると)?|(?<=[万億兆]\d*)(?:×1(0+)|÷1(0+))(?![\d万億.×÷])`;

/** The number to scale stands before its factor, or alone after the instruction. */
const BASE_POSITION = `${NUMBER}(?:を(?:それぞれ)?|の)?(?:${FACTOR})|なさい。${NUMBER}$`;

function readScaling(problem: Problem): Scaling | null {
  const operation = recognizeOperation(problem, ['×', '÷']);
  if (operation) {
    const {left, right, operator} = operation;
    const hasRemainder =
      operator === '÷' &&
      isWholeOperation(operation) &&
      !left.value.divisible(right.value) &&
      !isGradeAtLeast(problem.grade, 'E5');
    return hasRemainder
      ? null
      : {
          base: left.latex,
          shifts: [
            (findExponent(right.value) ?? 0) * (operator === '×' ? 1 : -1),
          ],
        };
  }
  const groups = matchQuestion(problem, FACTOR_QUESTION);
  if (groups) {
    const shift =
      findExponent(
        parseNumber(groups.target).value.div(parseNumber(groups.base).value),
      ) ?? 0;
    return shift < 0 || groups.asked === '□倍'
      ? {
          base: groups.base,
          target: groups.target,
          asked: groups.asked,
          shifts: [shift],
        }
      : null;
  }
  const reader = new ShortQuestionReader(problem);
  // "10倍した数を100倍" chains its factors instead of listing them.
  const factors = reader.takeMatch(`(?:${FACTOR})数?[をの](?:${FACTOR})`)
    ? []
    : reader.takeMatches(FACTOR);
  const shifts = factors.map(
    ([, up, down, divided, times, over]) =>
      (up ?? times)?.length ?? -(down ?? divided ?? over).length,
  );
  reader.takeMatches(/(?<=,)(?:の?数は|は|=)?□(?![万億兆をの])/);
  const answerUnit = reader.takeMatch(/□([万億兆])/)?.[1];
  const base =
    shifts.length > 0 &&
    new RegExp(BASE_POSITION).test(getQuestion(problem)) &&
    reader.takeMatch(NUMBER)?.[0];
  return base && reader.isFullyRead(/計算/) ? {base, shifts, answerUnit} : null;
}

function describeShift(shift: number) {
  const [single, movement, side] =
    shift > 0 ? ['10倍する', '上がる', '右'] : ['10でわる', '下がる', '左'];
  return {
    single,
    movement,
    side,
    count: Math.abs(shift),
    scale: formatScale(shift),
  };
}

function formatLike(base: string, value: Fraction): string {
  return /[万億兆]/.test(base) ? formatWithMyriads(value) : `${value}`;
}

function buildScaledAnswer(
  {base, asked, answerUnit}: Scaling,
  shift: number,
): Answer {
  const factor = getPowerOfTen(shift);
  const result = parseNumber(base).value.mul(factor);
  if (asked) {
    return asked === '□倍'
      ? buildAnswer(factor, '倍')
      : buildAnswer(
          asked.includes('frac')
            ? factor.inverse()
            : `\\frac{1}{${factor.inverse()}}`,
        );
  }
  return answerUnit
    ? buildAnswer(result.div(parseNumber(answerUnit).value), answerUnit)
    : {text: formatLike(base, result), values: [`${result}`]};
}

function buildShiftStep(
  scaling: Scaling,
  shift: number,
  isOpen: boolean,
): StepDraft {
  const {base, target, asked, answerUnit = ''} = scaling;
  const {single, movement, side, count, scale} = describeShift(shift);
  const {value} = parseNumber(base);
  const result = value.mul(getPowerOfTen(shift));
  const hasDecimal = value.d > 1n || result.d > 1n;
  const effect = hasDecimal
    ? `小数点は${side}へ${count}けた動くね。`
    : `数字で書くと、右はしの0が${count}こ${shift > 0 ? 'ふえる' : 'へる'}ね。`;
  const goal = asked
    ? `${target}は${base}の${asked === '□倍' ? asked : asked.includes('frac') ? '□分の1' : '□'}`
    : `${base}の${scale}は${isOpen ? `□${answerUnit}` : buildScaledAnswer(scaling, shift).text}`;
  const rows = listIntegers(0, Math.min(count, 3) - 1).map(index =>
    value.mul(getPowerOfTen(index * Math.sign(shift))),
  );
  return {
    title: `位が${count}つ${movement}`,
    body: `${single}ごとに、位が1つ${movement}よ。${count > 1 ? `その${count}回分だから、` : ''}${effect}\n${goal}`,
    narration: `数字の並び方は変わらずに、位だけが動くよ。${hasDecimal ? 'あいた位には0を書こう。' : ''}`,
    reason: `となりの位どうしは、大きさが10倍ちがうからだよ。${base}のどの数字も、いっしょに動くんだ。`,
    figure: buildPlaceChart([
      ...rows,
      target || !isOpen ? result : {hidden: result},
    ]),
  };
}

export const timesTen = defineUnit({
  id: 'E3/timesTen',
  grade: 'E3',
  topic: '10倍した数、10でわった数',
  prerequisiteId: 'E2/countingUnits',
  keywords: ['10倍', '100倍', '10でわ', '小数点'],
  examples: [
    '350を10倍した数はいくつですか。',
    '$4700÷10$',
    '$2.74×100$',
    '3.6を10倍した数、$\\frac{1}{100}$にした数を書きましょう。',
    '4000億を10倍した数を書きましょう。',
    '314は3.14を何倍した数ですか。',
    '0.25は25を何分の一にした数ですか。',
  ],
  parentGuide: {
    method:
      '10倍すると各数字の位が1つ上がり、10でわると1つ下がることを、位取りの表で見ます。「0をつける」「小数点を動かす」は、その結果です。',
    commonMistake:
      '小数にそのまま0をつけたり、小数点を逆向きに動かしたりしがちです。',
    questions: [
      '「もとの数より大きくなる？ 小さくなる？」',
      '「位はいくつ動く？」',
    ],
  },

  recognizeProblem(problem) {
    const scaling = readScaling(problem);
    const numeral = scaling && parseNumber(scaling.base);
    return numeral &&
      !numeral.parts &&
      numeral.value.gt(0) &&
      scaling.shifts.every(
        shift =>
          shift && isTerminating(numeral.value.mul(getPowerOfTen(shift))),
      )
      ? scaling
      : null;
  },

  buildExplanation(scaling) {
    const {base, shifts, target} = scaling;
    const [shift] = shifts;
    const {value} = parseNumber(base);
    const result = value.mul(getPowerOfTen(shift));
    const {single, movement, count, scale} = describeShift(shift);
    const buildJoinedAnswer = (chosen: number[]) => {
      const answers = chosen.map(each => buildScaledAnswer(scaling, each));
      return {
        text: answers.map(each => each.text).join('、'),
        values: answers.flatMap(each => each.values),
      };
    };
    const answer = buildJoinedAnswer(shifts);
    const nextQuestion =
      count > 1
        ? `${scale}にするのは、${single}ことの何回分かな。`
        : `${base}のいちばん左の数字は、何の位へ動くかな。`;
    return {
      grade: getLatestGrade('E3', getNumberGrade([value, result])),
      hints: [
        {
          title: '位はどうなる？',
          body: `${base}を${single}と、それぞれの数字の位はどうなるかな。`,
          narration: `${shift > 0 ? '1が10個で10、10が10個で100' : '100を10個に分けると10、10を10個に分けると1'}だったね。`,
          figure: buildPlaceChart([value]),
        },
        {
          title: 'いくつ動く？',
          body: target
            ? `${base}と${target}は、数字のならびが同じだね。\n位はいくつずれているかな。`
            : nextQuestion,
          narration: `${single}たびに、位が1つ${movement}よ。`,
          figure: buildArrowFigure(base, target ? '?' : scale, target ?? '□'),
        },
      ],
      steps: shifts.map((each, index) =>
        buildShiftStep(scaling, each, index === shifts.length - 1),
      ),
      answer,
      blank: buildJoinedAnswer(shifts.slice(-1)),
      conclusion: {
        check: `$${result}${shift > 0 ? '÷' : '×'}${getPowerOfTen(count)}=${value}$`,
        takeaway: `${single}と、位が1つ${movement}よ。`,
        narration: `答えは${answer.text}。動かした位を戻すと、もとの数になるね。`,
        figure: buildPlaceChart([value, result]),
      },
      mistakes: [
        ...[1, -1].map(offset => ({
          name: '位を動かす数のまちがい',
          answerText: buildJoinedAnswer(shifts.map(each => each + offset)).text,
          hint: '位をいくつ動かしたかな。1つずつ数えなおそう。',
        })),
        ...(target
          ? []
          : [
              {
                name: '動かす向きのまちがい',
                answerText: buildJoinedAnswer(shifts.map(each => -each)).text,
                hint: `${base}より大きくなるのかな、小さくなるのかな。`,
              },
            ]),
      ],
      simplerExplanations: [
        shift > 0
          ? 'さいふの1円玉が全部10円玉に、10円玉が全部100円玉にかわると、お金は10倍になるね。'
          : '100円を10人で分けると10円、10円を10人で分けると1円だね。',
        `${base}のいちばん左の数字だけを見よう。${single}と、何の位に動くかな。`,
      ],
      alternativeMethod: `${base}を位ごとに分けて、それぞれを${single}ことから考えてもいいよ。`,
    };
  },

  generateSimilarProblems({base, shifts: [shift]}, random) {
    const scale = getPowerOfTen(Math.abs(shift));
    const pickSmaller = () =>
      pickDecimal(
        `${parseNumber(base).value.div(shift > 0 ? 1 : scale)}`,
        random,
      );
    const pickProblem = (chosen: Fraction) =>
      shift > 0
        ? `${formatLike(base, pickSmaller())}を${chosen}倍した数はいくつですか。`
        : `${formatLike(base, pickSmaller().mul(chosen))}を${chosen}でわった数はいくつですか。`;
    const other = pickSmaller();
    return [
      pickProblem(scale),
      `${formatLike(base, other.mul(scale))}は${formatLike(base, other)}を何倍した数ですか。`,
      pickProblem(scale.mul(10)),
    ];
  },
});
