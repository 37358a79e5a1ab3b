import Fraction from 'fraction.js';
import type {StepDraft} from '../../explanation/types';
import {createNumeral, formatOperation} from '../../math/numeral';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {buildOperationFigure} from '../../rules/arithmetic/operationFigure';
import {
  ASKED_RATE,
  buildRateAnswer,
  getRateForm,
  parseRate,
  RATE,
  RATE_FACTS,
} from '../../rules/shortQuestions/rateNotation';
import {
  readRateQuestion,
  solveRateQuestion,
} from '../../rules/shortQuestions/rateQuestion';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

export const percentages = defineUnit({
  id: 'E5/percentages',
  grade: 'E5',
  topic: '割合',
  prerequisiteId: 'E5/percentNotation',
  keywords: ['割合', '%', 'もとにする量', '割引'],
  examples: [
    '600円の30%は何円ですか。',
    '12人は40人の何%ですか。',
    '□人の30%は72人です。',
    '1500円の2割引きは□円です。',
    '25mをもとにしたときの10mの割合を求めましょう。',
    '2kgの15%は□gです。',
  ],
  parentGuide: {
    method:
      '「〜の○%」の「〜」がもとにする量（100%）です。数直線の図で「もとにする量×割合＝比べられる量」のどこを求めるのかをたしかめます。',
    commonMistake:
      '百分率を小数になおさずに計算したり、大きい数を小さい数でわると決めつけたりしがちです。',
    questions: [
      '「100%にあたるのはどれ？」',
      '「答えは、もとにする量より大きい？ 小さい？」',
    ],
  },

  recognizeProblem(problem) {
    const question = readRateQuestion(
      problem,
      `${RATE}(?:引き?|びき|増し|まし)?|${ASKED_RATE}`,
      '(?:百分率|歩合)で|割合',
    );
    if (!question) {
      return null;
    }
    const form = getRateForm(question.rateText ?? problem.sentence);
    if (question.asked === 'rate') {
      return (
        buildRateAnswer(
          question.compared!.value.div(question.base!.value),
          form,
        ) && {question, form, change: '', rate: undefined}
      );
    }
    const printed = parseRate(question.rateText!);
    const change = /[引び]/.test(question.rateText!)
      ? '-'
      : /[増ま]し/.test(question.rateText!)
        ? '+'
        : '';
    const value = change
      ? printed.mul(change === '-' ? -1 : 1).add(1)
      : printed;
    return value.gt(0)
      ? {question, form, change, rate: createNumeral(value)}
      : null;
  },

  buildExplanation({question, form, change, rate}) {
    const {unit, conversion} = question;
    const rateText = (question.rateText ?? '□').replace('分', '｜分《ぶ》');
    const {
      operation,
      result,
      check,
      figure: line,
      step,
      mistake,
      alternativeMethod,
    } = solveRateQuestion(question, rate);
    const [base, compared] = [question.base, question.compared].map(
      amount => formatValue(amount?.latex ?? '□') + unit,
    );
    const figure = {...line, bottomLabel: '割合'};
    const whole = buildRateAnswer(new Fraction(1), form)!.text;
    const buildResultAnswer = (value: Fraction) =>
      rate || form === 'decimal'
        ? buildAnswer(createNumeral(value, question.form).latex, rate && unit)
        : buildRateAnswer(value, form);
    const answer = buildResultAnswer(result.value)!;
    const printed = parseRate(question.rateText ?? '');
    const notationStep: StepDraft = {
      title: rate
        ? '割合を小数にする'
        : `${form === 'buai' ? '歩合' : '百分率'}になおす`,
      body: `${RATE_FACTS[form]}のことだね。\n${
        rate
          ? `${rateText}は、もとにする量を1とみると${change ? `$1${change}${printed}=${rate.latex}$` : rate.latex}だよ。`
          : `${formatValue(result.latex)}は${answer.text.replace(/[\d.]+/g, '□')}`
      }`,
      narration: `${whole}が、割合の1にあたるよ。${rate ? '計算するときは、小数に直そう。' : '聞かれている表し方に直そう。'}`,
      reason: `式で使う割合は、もとにする量を1とみた数だよ。${whole}を1とみて、同じ割合を表しなおすんだ。`,
      figure,
    };
    const closedStep = {
      ...step,
      body: step.body.replace('=□', `=${result.latex}`),
      figure: buildOperationFigure(operation, true),
    };
    return spellDraftForGrade('E5', {
      hints: [
        {
          title: 'もとにする量は？',
          body: `「${base}の${question.rateText ? rateText : '□倍'}が${compared}」と読めるね。\nもとにする量は、どれかな。`,
          narration:
            '割合の問題は、まず、全体にあたる量を見つけよう。「何々の」の所に目をつけるといいよ。',
        },
        {
          title: '図に表そう',
          body: `${conversion}${base}が${whole}にあたるね。\n□を求めるのは、かけ算かな、わり算かな。`,
          narration:
            '上が量、下が割合の目盛りだよ。四角は、分かっている数より大きくなりそうかな。',
          figure: {
            ...figure,
            marks: figure.marks.map((mark, index) => ({
              ...mark,
              bottom: [whole, rate ? rateText : '□'][index],
            })),
          },
        },
      ],
      steps: rate
        ? [notationStep, step]
        : form === 'decimal'
          ? [step]
          : [closedStep, notationStep],
      answer,
      hintValues: [formatOperation(operation)],
      conclusion: {
        check:
          question.asked === 'compared'
            ? formatInverseCheck(operation, result.latex)
            : `$${check}$`,
        takeaway: 'まず「もとにする量」を見つけよう。',
        narration: `答えは${answer.text}。もとにする量に割合をかけると、比べられる量になるね。`,
      },
      mistakes: [
        {...mistake, value: mistake.result.value},
        {
          name: '割合の表し方のなおし忘れ',
          hint: `${RATE_FACTS[form] || '割合は、もとにする量を1とみた数'}だよ。位をたしかめよう。`,
          value: result.value.mul(question.asked === 'compared' ? 100 : '0.01'),
        },
        ...(change && question.base
          ? [
              {
                name: '増減した分だけを答える',
                hint: 'それは、増えたり減ったりした分だね。求めるのは、そのあとの量だよ。',
                value: question.base.value.mul(printed),
              },
            ]
          : []),
      ].flatMap(({name, hint, value}) => {
        const answerText = buildResultAnswer(value)?.text;
        return answerText ? {name, hint, answerText} : [];
      }),
      simplerExplanations: [
        `${base}を100等分した1つ分が1%だよ。${compared}は、それがいくつ分かを考えよう。`,
        '100円の50%は、半分の50円だね。式にすると$100×0.5$。この問題も同じ形だよ。',
      ],
      alternativeMethod,
    });
  },

  generateSimilarProblems({question: {asked, unit}}, {pickInteger}) {
    const pickProblem = (hidden: string) => {
      const [base, rate] = [pickInteger(2, 20) * 20, pickInteger(2, 17) * 5];
      const texts = Object.entries({
        base,
        rate,
        compared: (base * rate) / 100,
      }).map(([name, value]) => (name === hidden ? '□' : value));
      return `${texts[0]}${unit}の${texts[1]}%は${texts[2]}${unit}です。`;
    };
    return [
      pickProblem(asked),
      pickProblem(asked === 'rate' ? 'base' : 'rate'),
      `${pickInteger(6, 24)}00円の${pickInteger(2, 7) * 5}%引きは□円です。`,
    ];
  },
});
