import type {FigureOf} from '@pintoku/common';
import Fraction from 'fraction.js';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {
  ASKED_RATE,
  buildRateAnswer,
  getRateForm,
  parseRate,
  RATE,
  RATE_FACTS,
  type RateForm,
} from '../../rules/shortQuestions/rateNotation';
import {
  DECIMAL,
  FRACTION,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {defineUnit} from '../unit';

const FORM_NAMES: Record<RateForm, string> = {
  decimal: '小数',
  percent: '百分率',
  buai: '歩合',
};

export const percentNotation = defineUnit({
  id: 'E5/percentNotation',
  grade: 'E5',
  topic: '百分率と歩合',
  prerequisiteId: 'E3/timesTen',
  keywords: ['百分率', '歩合', '%'],
  examples: [
    '0.35を百分率で表しましょう。',
    '百分率で表した割合を、小数で表しましょう。\n120%',
    '0.325を歩合で表しましょう。',
    '2割5分は何%ですか。',
    '$\\frac{3}{4}$を百分率で表しましょう。',
  ],
  parentGuide: {
    method:
      'もとにする量を1とみるのが小数、100とみるのが百分率、10とみるのが歩合です。同じ割合の、ちがう表し方として結びつけます。',
    commonMistake: '0.5を5%、5%を0.5とするなど、1けたずれがちです。',
    questions: ['「1%は小数でいくつ？」', '「半分より多い？ 少ない？」'],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    reader.takeMatches(
      /(?:(?:小数|整数|分数|百分率|歩合)[やと,]?)+(?:で表した割合|の割合)?[をは]/,
    );
    const targets = reader.takeMatches(
      `(?:小数(?:[やか]整数|または整数)?|百分率(?:\\(%\\))?|歩合|(?<!\\d)%)[でに]|${ASKED_RATE}`,
    );
    const given =
      targets.length > 0 &&
      reader.takeMatch(`${RATE}|${FRACTION}|${DECIMAL}`)?.[0];
    if (!given || !reader.isFullyRead(/割合(?:を表す)?|小数|整数/)) {
      return null;
    }
    const from = getRateForm(given);
    const [to, ...otherForms] = new Set(
      targets.map(([text]) => getRateForm(text)).filter(form => form !== from),
    );
    const rate =
      from === 'decimal' ? parseNumber(given).value : parseRate(given);
    return to &&
      otherForms.length === 0 &&
      rate.gt(0) &&
      buildRateAnswer(rate, to)
      ? {given, rate, from, to}
      : null;
  },

  buildExplanation({given, rate, from, to}) {
    const formatRate = (value: Fraction, form: RateForm) =>
      buildRateAnswer(value, form)!.text;
    const source = formatRate(rate, from);
    const answer = buildRateAnswer(rate, to)!;
    const blank = answer.text.replace(/[\d.]+/g, '□');
    const facts = [from, to]
      .map(form => RATE_FACTS[form])
      .filter(Boolean)
      .join('、');
    const lead = given.includes('frac') ? `$${given}=${rate}$だね。` : '';
    const figure: FigureOf<'table'> = {
      type: 'table',
      hasHeaderColumn: true,
      rows: [from, to].map(form => [
        FORM_NAMES[form],
        ...['0.1', '0.01'].map(value => formatRate(new Fraction(value), form)),
        {text: form === from ? source : '□', isHighlighted: true},
      ]),
    };
    const method = [from, to].includes('buai')
      ? `${from === 'percent' || to === 'percent' ? `${source}は小数で${rate}だよ。` : ''}位ごとに、そのいくつ分かを見よう。`
      : to === 'percent'
        ? '0.01の何こ分かを表すから、100倍しよう。'
        : `0.01が${rate.mul(100)}こ分だから、100でわろう。`;
    return {
      hints: [
        {
          title: '全体はいくつ？',
          body: `${lead}全体は、${FORM_NAMES[from]}では${formatRate(new Fraction(1), from)}だね。\n${FORM_NAMES[to]}では、全体をいくつとみるのかな。`,
          narration:
            '割合には、いくつかの表し方があるよ。もとにする量をいくつとみるかが、ちがうんだ。',
        },
        {
          title: '目もりをくらべよう',
          body: `同じ割合を、2つの表し方でならべたよ。\n${source}の下の目もりは、いくつになるかな。`,
          narration: '上と下の目盛りは、同じ場所が同じ割合を表しているよ。',
          figure: {
            type: 'doubleNumberLine',
            topLabel: '',
            bottomLabel: '',
            marks: [
              {
                position: 1,
                top: formatRate(new Fraction(1), from),
                bottom: rate.equals(1) ? '□' : formatRate(new Fraction(1), to),
              },
              ...(rate.equals(1)
                ? []
                : [
                    {
                      position: rate.lt(1) ? 0.3 + Number(rate) / 3 : 1.5,
                      top: source,
                      bottom: '□',
                      isHighlighted: true,
                    },
                  ]),
            ],
          },
        },
      ],
      steps: [
        {
          title: `${FORM_NAMES[to]}になおす`,
          body: `${facts}のことだね。${method}\n${source}は${blank}`,
          narration: '表の左の2つを手がかりにして、同じように直してみよう。',
          reason: `もとにする量を、小数では1、百分率では100、歩合では10とみるからだよ。${source}の大きさそのものは変わらないんだ。`,
          figure,
        },
      ],
      answer,
      conclusion: {
        check: `${answer.text}を${FORM_NAMES[from]}にもどすと${source}`,
        takeaway: `${facts}だよ。`,
        narration: `答えは${answer.text}。表し方がちがうだけで、${source}と同じ割合だね。`,
      },
      mistakes: [rate.mul(10), rate.div(10)].flatMap(value => {
        const answerText = buildRateAnswer(value, to)?.text;
        return answerText
          ? {
              name: '位のずれ',
              answerText,
              hint: `1けたずれているよ。${facts}だったね。`,
            }
          : [];
      }),
      simplerExplanations: [
        `全体を100ますの方眼と考えよう。${source}は、何ますぬることになるかな。`,
        '半分は、小数で0.5、百分率で50%、歩合で5割だよ。これとくらべてみよう。',
      ],
      alternativeMethod: `${source}を、分母が100の分数にして考えてもいいよ。`,
    };
  },

  generateSimilarProblems({from, to}, random) {
    const pickProblem = (
      template: string,
      source: RateForm,
      target: RateForm,
    ) =>
      `${buildRateAnswer(pickDecimal(template, random), source)!.text.replace('｜分《ぶ》', '分')}を${FORM_NAMES[target]}で表しましょう。`;
    return [
      pickProblem('0.11', from, to),
      pickProblem('0.11', to, from),
      pickProblem('0.101', from, to),
    ];
  },
});
