import type {Figure} from '@pintoku/common';
import {
  createNumeral,
  createOperation,
  formatOperation,
  isWholeNumeral,
} from '../../math/numeral';
import {getOperationsGrade} from '../../rules/arithmetic/evaluation';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {
  pickDecimal,
  pickProperFraction,
} from '../../rules/arithmetic/variation';
import {
  readRateQuestion,
  solveRateQuestion,
} from '../../rules/shortQuestions/rateQuestion';
import {
  FRACTION,
  NUMBER_OR_BLANK,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {findExponent} from '../../rules/shortQuestions/placeTerms';
import {defineUnit} from '../unit';

export const timesAsMany = defineUnit({
  id: 'E2/timesAsMany',
  grade: 'E2',
  topic: 'ばいの 計算',
  prerequisiteId: 'E2/timesTables',
  keywords: ['倍', 'ばい', 'もとにする'],
  examples: [
    '3cmの 4ばいは 何cmですか。',
    '36は9の何倍ですか。',
    '□kgの1.5倍は12kgです。',
    '600円の$\\frac{2}{3}$は何円ですか。',
  ],
  parentGuide: {
    method:
      '「〜の○倍」の「〜」がもとにする大きさです。それを1とみた図をかき、「もと×倍＝くらべる大きさ」のどこがわからないのかを見ます。',
    commonMistake:
      '「倍」ということばを見ると、いつでもかけ算にしてしまいがちです。',
    questions: [
      '「1とみるのは、どちら？」',
      '「答えは、もとより大きい？ 小さい？」',
    ],
  },

  recognizeProblem(problem) {
    const question = readRateQuestion(
      problem,
      `${NUMBER_OR_BLANK}(?:倍|[つこ]分)|${FRACTION}`,
    );
    // Counting unit fractions is how E3 builds a fraction, not a multiplication.
    if (
      !question?.rateText ||
      (question.base?.parts?.numerator === 1 &&
        question.rateText.endsWith('分'))
    ) {
      return null;
    }
    const rate =
      question.asked === 'rate'
        ? undefined
        : parseNumber(question.rateText.replace(/倍|[つこ]分/, ''));
    const factor =
      rate?.value ?? question.compared!.value.div(question.base!.value);
    // 10倍 of a bare number is taught as a shift of places.
    const isPlaceShift =
      question.unit === '' &&
      question.base &&
      !question.base.parts &&
      findExponent(factor) &&
      (rate || factor.gt(1));
    return factor.equals(0) || isPlaceShift ? null : {question, rate};
  },

  buildExplanation({question, rate}) {
    const {asked, unit, conversion} = question;
    const solution = solveRateQuestion(question, rate);
    const {operation, result, mistake} = solution;
    const [base, compared] = [question.base, question.compared].map(
      amount => formatValue(amount?.latex ?? '□') + unit,
    );
    const times = `${formatValue(rate?.latex ?? '□')}倍`;
    const answerUnit = asked === 'rate' ? '倍' : unit;
    const count =
      rate && isWholeNumeral(rate) && rate.value.lte(9)
        ? Number(rate.value)
        : 0;
    const tapes: Figure = {
      type: 'tapeDiagram',
      tapes: [
        {
          segments: [{length: 1, tone: 'primary'}],
          braces: [{side: 'above', from: 0, to: 1, label: base}],
        },
        {
          segments: Array(count).fill({length: 1, tone: 'secondary'}),
          braces: [{side: 'below', from: 0, to: count, label: compared}],
        },
      ],
    };
    const step =
      count && asked === 'compared'
        ? {
            ...solution.step,
            figure: tapes,
            body: solution.step.body.replace(
              /.*/,
              () => `${times}は ${count}つ分の ことだから、かけ算だよ。`,
            ),
          }
        : solution.step;
    const grade = getOperationsGrade([operation]);
    return spellDraftForGrade(grade, {
      topic: '倍の 計算',
      hints: [
        {
          title: 'もとに するのは？',
          body: `「${base}の ${times}が ${compared}」だね。\n1つ分と みるのは どれかな。`,
          narration:
            '何々の何倍、の「何々」にあたるものが、もとにする大きさだよ。',
        },
        {
          title: '図に しよう',
          body: `${conversion}${base}を 1つ分と みた 図だよ。\n□は 何算で 求められるかな。`,
          narration:
            '四角は、もとの大きさ、何倍かの数、何倍かした大きさの、どれかな。',
          figure: count ? tapes : solution.figure,
        },
      ],
      steps: [step],
      answer: buildAnswer(result.latex, answerUnit),
      hintValues: [formatOperation(operation)],
      conclusion: {
        check:
          asked === 'compared' && count > 1
            ? `$${Array(count).fill(operation.left.latex).join('+')}=${result.latex}$`
            : formatInverseCheck(operation, result.latex),
        takeaway: 'まず、もとに する 大きさを 見つけよう。',
        narration: `答えは${formatValue(result.latex)}${answerUnit}。$${solution.check}$になっているね。`,
      },
      mistakes: [
        ...(grade === 'E2'
          ? []
          : [
              {
                name: mistake.name,
                hint: mistake.hint,
                answerText: formatValue(mistake.result.latex) + answerUnit,
              },
            ]),
        {
          name: '倍と差のとりちがえ',
          answerText:
            formatValue(
              computeOperation(
                createOperation(
                  operation.left,
                  asked !== 'compared' &&
                    operation.left.value.gt(operation.right.value)
                    ? '-'
                    : '+',
                  operation.right,
                ),
              ).latex,
            ) + answerUnit,
          hint: '「倍」は、いくつ ちがうかでは なく、いくつ分かを 表すよ。',
        },
      ],
      simplerExplanations: [
        `${base}の テープを ものさしに して、いくつ分かを はかると 考えよう。`,
        '2cmの 3倍は、2cmが 3つ分。$2×3$だね。同じように 式に しよう。',
      ],
      alternativeMethod: solution.alternativeMethod,
    });
  },

  generateSimilarProblems({question, rate}, random) {
    const {result} = solveRateQuestion(question, rate);
    const {unit, asked} = question;
    const pickProblem = (hidden: string) => {
      const [base, factor] = [question.base ?? result, rate ?? result].map(
        ({parts, latex}) =>
          parts
            ? createNumeral(pickProperFraction(random), 'fraction')
            : createNumeral(
                pickDecimal(
                  latex.slice(0, 4).replace(/\.$|(?<=^0\.0)0/, '1'),
                  random,
                ),
              ),
      );
      const scaledBase =
        factor.parts && !base.parts
          ? createNumeral(base.value.mul(factor.parts.denominator))
          : base;
      const compared = computeOperation(
        createOperation(scaledBase, '×', factor),
      );
      const [baseText, rateText, comparedText] = Object.entries({
        base: scaledBase,
        rate: factor,
        compared,
      }).map(([name, {latex}]) => (name === hidden ? '□' : formatValue(latex)));
      return `${baseText}${unit}の ${rateText}ばいは ${comparedText}${unit}です。`;
    };
    return [
      pickProblem(asked),
      pickProblem(asked === 'rate' ? 'compared' : 'rate'),
      pickProblem('base'),
    ];
  },
});
