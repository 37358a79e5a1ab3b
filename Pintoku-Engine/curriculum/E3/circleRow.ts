import type {Figure, GeometryElement} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {buildCalculationSteps} from '../../rules/figureReading/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const PATTERN =
  /^([半直]径)([1-9]\d?)(c?m)の円が([2-9])こ,一列にぴったりならんでいます。はしからはしまでの長さは何\3ですか$/;

const formatProblem = (size: string, count: number) =>
  `${size}cmの円が${count}こ、一列にぴったりならんでいます。はしからはしまでの長さは何cmですか。`;

export const circleRow = defineUnit({
  id: 'E3/circleRow',
  grade: 'E3',
  topic: 'ならんだ円',
  prerequisiteId: 'E3/radiusAndDiameter',
  keywords: ['同じ大きさの円'],
  examples: [formatProblem('半径4', 3), formatProblem('直径6', 4)],
  parentGuide: {
    method: '全体の長さが、直径のいくつ分かを考えます。',
    commonMistake: '半径に、そのまま円の数をかけてしまいがちです。',
    questions: ['「円1このはばは、どこの長さ？」', '「それがいくつ分ある？」'],
  },

  recognizeProblem({sentence}) {
    const [, measure, size, unit, count] = PATTERN.exec(sentence) ?? [];
    return measure
      ? {
          isRadius: measure === '半径',
          size: Number(size),
          unit,
          count: Number(count),
        }
      : null;
  },

  buildExplanation({isRadius, size, unit, count}) {
    const diameter = isRadius ? 2 * size : size;
    const total = diameter * count;
    const drawFigure = (length: number, label: string): Figure => ({
      type: 'geometry',
      elements: [
        ...listIntegers(1, count).map((index): GeometryElement => ({
          kind: 'circle',
          center: [(index - 0.5) * diameter, 0],
          radius: diameter / 2,
        })),
        {kind: 'segment', from: [0, 0], to: [total, 0]},
        {
          kind: 'segment',
          from: [0, 0],
          to: [length, 0],
          label,
          tone: 'primary',
          isHighlighted: true,
        },
      ],
    });
    return {
      hints: [
        {
          title: '円1このはば',
          body: '円1このはばは、半径と直径のどちらかな。',
          narration: '円のはしから、中心を通って、反対のはしまでを見よう。',
          figure: drawFigure(size, size + unit),
        },
        {
          title: 'いくつ分？',
          body: 'はしからはしまでは、直径のいくつ分かな。',
          narration: '円は、すきまなくならんでいるね。',
          figure: drawFigure(diameter, '直径'),
        },
      ],
      steps: buildCalculationSteps([
        ...(isRadius
          ? [
              {
                title: '直径をもとめる',
                body: '直径は、半径の2倍だね。',
                expression: `${size}×2`,
                result: diameter,
                narration: 'まず、円1個のはばを求めよう。',
                reason: '直径は、半径を2本まっすぐにつないだ長さだからだよ。',
                figure: drawFigure(diameter, diameter + unit),
              },
            ]
          : []),
        {
          title: '円の数をかける',
          body: `直径の${count}こ分の長さだよ。`,
          expression: `${diameter}×${count}`,
          result: total,
          narration: '同じ長さのいくつ分だから、かけ算だね。',
          reason: 'どの円も、直径が同じだからだよ。',
          figure: drawFigure(total, '?'),
        },
      ]),
      answer: buildAnswer(total, unit),
      conclusion: {
        check: `$${total}÷${count}=${diameter}$`,
        takeaway: 'ならんだ円の長さは、直径のいくつ分かで考えよう。',
        narration: `答えは${total}${unit}。円のはばは、直径だったね。`,
      },
      mistakes: [
        {
          name: '半径に円の数をかける',
          answerText: `${total / 2}${unit}`,
          hint: '円1このはばは、半径の2つ分だよ。',
        },
      ],
      simplerExplanations: [
        '同じコインを一列にならべたところを思いうかべよう。',
        '円1こずつに、はばを書きこんでみよう。',
      ],
      alternativeMethod: '半径がいくつ分あるかを数えて、かけてもいいよ。',
    };
  },

  generateSimilarProblems(_row, {pickInteger}) {
    return [
      formatProblem(`半径${pickInteger(2, 5)}`, 3),
      formatProblem(`直径${pickInteger(4, 9)}`, 4),
      formatProblem(`半径${pickInteger(6, 9)}`, 5),
    ];
  },
});
