import Fraction from 'fraction.js';
import {createNumeral, createOperation} from '../../math/numeral';
import type {Problem} from '../../problem/types';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {
  buildAligningSteps,
  finishInUnits,
  getAmount,
} from '../../rules/quantities/conversionSteps';
import {
  createTemplate,
  formatQuantity,
  getUnit,
  hasBlank,
  listUnits,
  parseQuantity,
  QUANTITY,
} from '../../rules/quantities/quantity';
import {
  getQuestion,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const CENTIMETRE = getUnit('cm');
const IGNORED =
  /縮尺|[縮地]図(?:上|の上)?|実際|長さ|道のり|縮めて|[表か](?:した|いた|しました|されます?か?|されて)|ある/;

/** A map length is in cm or mm, and a real one in m or km. */
function readScale(problem: Problem) {
  const reader = new ShortQuestionReader(problem);
  const printed = reader.takeMatch(/\\frac\{1\}\{(\d+)\}|1:(\d+)/);
  const quantities = /縮[尺図]|地図/.test(problem.sentence)
    ? reader.takeMatches(QUANTITY).map(([text]) => parseQuantity(text))
    : [];
  const [map, real] = [true, false].map(isMap =>
    quantities.find(({parts}) => parts[0].unit.size.lt(1) === isMap),
  );
  const asksRatio = !printed && reader.takeMatch(/比で|分数で/)?.[0] === '比で';
  if (
    !map ||
    !real ||
    quantities.length > 2 ||
    listUnits(quantities)?.[0].dimension !== 'length' ||
    !reader.isFullyRead(IGNORED)
  ) {
    return null;
  }
  if (!printed && !real.value.divisible(map.value)) {
    return null;
  }
  const isRealAsked = /実際[^\d]*□/.test(getQuestion(problem));
  return quantities.filter(hasBlank).length === (printed ? 1 : 0) &&
    isRealAsked === hasBlank(real)
    ? {
        map,
        real,
        asksRatio,
        denominator: printed
          ? createNumeral(new Fraction(printed[1] ?? printed[2]))
          : undefined,
      }
    : null;
}

export const scale = defineUnit({
  id: 'E6/scale',
  grade: 'E6',
  topic: '縮図と縮尺',
  prerequisiteId: 'E2/unitConversion',
  keywords: ['縮尺', '縮図', '拡大図', '実際の長さ'],
  examples: [
    '縮尺$\\frac{1}{25000}$の地図で6cmの長さは、実際には何kmですか。',
    '実際の長さが80mのとき、縮尺1：2000の縮図では何cmになりますか。',
    '50mを2cmに縮めて表した縮図の縮尺を分数で表しましょう。',
  ],
  parentGuide: {
    method:
      '縮尺は、実際の長さを縮めた割合です。同じ単位（cm）にそろえて計算し、最後に聞かれた単位になおします。',
    commonMistake: 'cmとm、kmの換算で、0の数をまちがえがちです。',
    questions: ['「地図の1cmは、実際には何cm？」', '「それは何m？」'],
  },

  recognizeProblem: readScale,

  buildExplanation({map, real, asksRatio, denominator}) {
    const measurements = [real, map]
      .filter(quantity => !hasBlank(quantity))
      .map(quantity => ({quantity, unit: CENTIMETRE}));
    const [first, second = denominator!] = measurements.map(getAmount);
    const operation = createOperation(
      first,
      hasBlank(real) ? '×' : '÷',
      second,
    );
    const result = computeOperation(operation);
    const factor = denominator?.latex ?? '□';
    const body = !denominator
      ? '実際の長さが縮図の何倍かを求めると、縮尺の分母になるよ。'
      : hasBlank(real)
        ? `縮めた長さをもとにもどすから、${factor}倍するよ。`
        : `実際の長さを縮めるから、${factor}でわるよ。`;
    const figure = buildArrowFigure(
      formatQuantity(real),
      `$÷${factor}$`,
      formatQuantity(map),
      `$×${factor}$`,
    );
    const step = buildOperationStep(
      operation,
      {
        title: '式を立てる',
        body,
        narration: '0の数に気をつけよう。',
        reason: `縮図ではどの長さも同じ割合で縮めてあって、縮図の1cmが実際の${factor}cmにあたるからだよ。`,
      },
      denominator ? 'cm' : '',
    );
    const finishSolution = (value: Fraction) => {
      const finished = finishInUnits(
        [...buildAligningSteps(measurements), {...step, figure}],
        createNumeral(value),
        CENTIMETRE,
        [real, map].find(hasBlank) ?? createTemplate([CENTIMETRE]),
      );
      const ratio = asksRatio
        ? {text: `$1:${value}$`, values: ['1', `${value}`]}
        : buildAnswer(`\\frac{1}{${value}}`);
      return denominator
        ? finished
        : {...finished, answer: ratio, blank: buildAnswer(value)};
    };
    const solution = finishSolution(result.value);
    return spellDraftForGrade('E6', {
      hints: [
        {
          title: '縮尺の意味',
          body: denominator
            ? `縮尺$\\frac{1}{${factor}}$の図の1cmは、実際には何cmかな。`
            : `${formatQuantity(real)}と${formatQuantity(map)}は、このままの単位でくらべられるかな。`,
          narration: '縮尺は、実際の長さをどれだけに縮めたかの割合だよ。',
        },
        {
          title: '図に表そう',
          body: '実際の長さと縮図の長さを、矢印で結んだよ。\n□を求めるのは、かけ算かな、わり算かな。',
          narration: '左が実際の長さ、右が縮図の長さだね。',
          figure,
        },
      ],
      ...solution,
      conclusion: {
        check: formatInverseCheck(operation, result.latex),
        takeaway: '縮尺の計算は、単位をcmにそろえて考えよう。',
        narration: `答えは${solution.answer.text}。本当にありそうな長さかも、考えてみよう。`,
      },
      mistakes: [result.value.mul(10), result.value.div(10)].map(value => ({
        name: '単位の換算のまちがい',
        answerText: finishSolution(value).answer.text,
        hint: '1mは100cm、1kmは1000mだよ。0の数を数えなおそう。',
      })),
      simplerExplanations: [
        '縮図は、本物を同じ形のまま小さくした模型と同じだよ。',
        '$\\frac{1}{100}$の縮図なら、図の1cmは実際の100cm、つまり1mだね。',
      ],
      alternativeMethod:
        '縮図の1cmが実際の何mにあたるかを、先に求めておいてもいいよ。',
    });
  },

  generateSimilarProblems({real}, {pickInteger, pickItem}) {
    const denominator = pickItem([500, 1000, 2000, 5000]);
    const texts = [
      `縮尺$\\frac{1}{${denominator}}$の縮図で${pickInteger(2, 9)}cmの長さは、実際には何mですか。`,
      `実際の長さが${(denominator * pickInteger(2, 9)) / 100}mのとき、縮尺$\\frac{1}{${denominator}}$の縮図では何cmになりますか。`,
    ];
    const [same, other] = hasBlank(real) ? texts : texts.toReversed();
    return [
      same,
      other,
      `縮尺$\\frac{1}{${pickItem([25000, 50000])}}$の地図で${pickInteger(3, 9) * 2}cmの長さは、実際には何kmですか。`,
    ];
  },
});
