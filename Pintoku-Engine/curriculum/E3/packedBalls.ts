import type {Figure, GeometryElement} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {buildCalculationSteps} from '../../rules/figureReading/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const MEASURE = '(?:ボールの|箱の)(半径|直径|たて|横)';
const PATTERN = new RegExp(
  `^箱に,同じボールがたてに([1-6])こ,横に([1-6])こ,ぴったり入っています。${MEASURE}は([1-9]\\d*)cmです。${MEASURE}は何cmですか$`,
);

const formatMeasure = (measure: string) =>
  (measure.endsWith('径') ? 'ボールの' : '箱の') + measure;
const formatProblem = (given: string, length: number, asked: string) =>
  `箱に、同じボールがたてに2こ、横に3こ、ぴったり入っています。${formatMeasure(given)}は${length}cmです。${formatMeasure(asked)}は何cmですか。`;

export const packedBalls = defineUnit({
  id: 'E3/packedBalls',
  grade: 'E3',
  topic: '箱に入ったボール',
  prerequisiteId: 'E3/circleRow',
  keywords: ['ぴったり入って'],
  examples: [formatProblem('横', 24, '半径'), formatProblem('半径', 5, 'たて')],
  parentGuide: {
    method:
      '箱の辺の長さは、ボールの直径のいくつ分かで決まります。まず直径を求めます。',
    commonMistake: '半径と直径を取りちがえがちです。',
    questions: [
      '「この向きに、ボールは何こならんでいる？」',
      '「1こ分のはばは、半径？ 直径？」',
    ],
  },

  recognizeProblem({sentence}) {
    const [, rows, columns, given, length, asked] =
      PATTERN.exec(sentence) ?? [];
    const diameterCounts: Record<string, number> = {
      半径: 0.5,
      直径: 1,
      たて: Number(rows),
      横: Number(columns),
    };
    const diameter = Number(length) / diameterCounts[given];
    return Number.isInteger(diameter) &&
      diameterCounts[given] !== diameterCounts[asked]
      ? {diameterCounts, diameter, given, asked}
      : null;
  },

  buildExplanation({diameterCounts, diameter, given, asked}) {
    const {たて: rowCount, 横: columnCount} = diameterCounts;
    const getLength = (measure: string) => diameter * diameterCounts[measure];
    const formatLength = (measure: string) =>
      measure === '半径'
        ? `${diameter}÷2`
        : `${diameter}×${diameterCounts[measure]}`;
    const describeMeasure = (measure: string) =>
      measure === '半径'
        ? '半径は、直径の半分だね。'
        : `箱の${measure}は、直径の${diameterCounts[measure]}こ分だね。`;
    const drawMeasure = (measure: string, label: string): GeometryElement => {
      const level = measure.endsWith('径') ? rowCount - 0.5 : 0;
      return {
        kind: 'segment',
        from: [0, level],
        to:
          measure === 'たて' ? [0, rowCount] : [diameterCounts[measure], level],
        label,
        tone: measure === given ? 'secondary' : 'primary',
      };
    };
    const drawFigure = (measure: string, label: string): Figure => ({
      type: 'geometry',
      elements: [
        {
          kind: 'polygon',
          points: [
            [0, 0],
            [columnCount, 0],
            [columnCount, rowCount],
            [0, rowCount],
          ],
        },
        ...listIntegers(1, rowCount).flatMap(row =>
          listIntegers(1, columnCount).map((column): GeometryElement => ({
            kind: 'circle',
            center: [column - 0.5, row - 0.5],
            radius: 0.5,
          })),
        ),
        ...(given.endsWith('径') && measure.endsWith('径')
          ? []
          : [drawMeasure(given, `${getLength(given)}cm`)]),
        drawMeasure(measure, label),
      ],
    });
    const explainMeasure = (measure: string) =>
      measure === '半径'
        ? '直径は、中心から両がわへのびる半径2つ分の長さだからだよ。'
        : `ボール1このはばは直径で、それが${measure}に${diameterCounts[measure]}こ、すきまなくならんでいるからだよ。`;
    return {
      hints: [
        {
          title: 'ボールのはば',
          body: 'ボール1このはばは、半径と直径のどちらかな。',
          narration: 'ま上から見ると、ボールは円に見えるね。',
          figure: drawFigure(asked, '?'),
        },
        {
          title: '直径とくらべる',
          body: `${getLength(given)}cmは、直径とどんなかんけいかな。`,
          narration: '直径がわかれば、ほかの長さもわかるよ。',
          figure: drawFigure('直径', '直径'),
        },
      ],
      steps: buildCalculationSteps(
        [
          ...(given === '直径'
            ? []
            : [
                {
                  title: '直径をもとめる',
                  body:
                    given === '半径'
                      ? '直径は、半径の2倍だね。'
                      : describeMeasure(given),
                  expression:
                    getLength(given) +
                    (given === '半径' ? '×2' : `÷${diameterCounts[given]}`),
                  result: diameter,
                  narration: 'まず、ボール1個のはばを求めよう。',
                  reason: explainMeasure(given),
                  figure: drawFigure('直径', `${diameter}cm`),
                },
              ]),
          ...(asked === '直径'
            ? []
            : [
                {
                  title: `${asked}をもとめる`,
                  body: describeMeasure(asked),
                  expression: formatLength(asked),
                  result: getLength(asked),
                  narration: '直径をもとにして、計算しよう。',
                  reason: explainMeasure(asked),
                  figure: drawFigure(asked, '?'),
                },
              ]),
        ].map((step, index, steps) =>
          index === steps.length - 1
            ? {...step, figure: drawFigure(asked, '?')}
            : step,
        ),
      ),
      answer: buildAnswer(getLength(asked), 'cm'),
      conclusion: {
        check: `$${formatLength(given)}=${getLength(given)}$`,
        takeaway: 'ボールの問題は、まず直径をもとめよう。',
        narration: `答えは${getLength(asked)}cm。直径が手がかりだったね。`,
      },
      mistakes: [
        {
          name: '半径と直径の取りちがえ',
          answerText: `${getLength(asked) * (asked === '半径' ? 2 : 0.5)}cm`,
          hint: 'ボールのはばは直径で、半径はその半分だよ。',
        },
      ],
      simplerExplanations: [
        'ボール1こずつに、はばを書きこんでみよう。',
        'ボールを1こずつ、ぴったりの四角い箱に入れたと考えよう。',
      ],
      alternativeMethod: '箱の辺が、半径のいくつ分かで考えてもいいよ。',
    };
  },

  generateSimilarProblems(_box, {pickInteger}) {
    return [
      formatProblem('横', 6 * pickInteger(2, 4), '半径'),
      formatProblem('半径', pickInteger(2, 6), '横'),
      formatProblem('たて', 2 * pickInteger(4, 9), '横'),
    ];
  },
});
