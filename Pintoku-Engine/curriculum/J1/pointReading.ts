import type {Figure} from '@pintoku/common';
import {defineUnit} from '../unit';

const PATTERN =
  /^点([A-Z])は,原点から([左右])へ(\d\d?),([上下])へ(\d\d?)進んだところにあります。点\1の座標を答えなさい$/;

const formatProblem = (horizontal: string, vertical: string) =>
  `点Aは、原点から${horizontal}、${vertical}進んだところにあります。点Aの座標を答えなさい。`;

export const pointReading = defineUnit({
  id: 'J1/pointReading',
  grade: 'J1',
  topic: '点の座標',
  prerequisiteId: 'E2/scaleReading',
  keywords: ['座標'],
  examples: [formatProblem('左へ3', '上へ2')],
  parentGuide: {
    method:
      '原点から横に進んだ量、縦に進んだ量の順に書きます。左と下は負の数です。',
    commonMistake: '横と縦の順を逆にしたり、符号を落としたりしがちです。',
    questions: ['「先に書くのは、横？ 縦？」', '「その向きは、正？ 負？」'],
  },

  recognizeProblem({sentence}) {
    const [, name, horizontal, width, vertical, height] =
      PATTERN.exec(sentence) ?? [];
    return name
      ? {
          name,
          x: horizontal === '左' ? 0 - Number(width) : Number(width),
          y: vertical === '下' ? 0 - Number(height) : Number(height),
        }
      : null;
  },

  buildExplanation({name, x, y}) {
    const limit = Math.max(Math.abs(x), Math.abs(y), 4) + 1;
    const path: [number, number][] = [
      [0, 0],
      [x, 0],
      [x, y],
    ];
    const drawFigure = (legCount: number): Figure => ({
      type: 'coordinatePlane',
      xRange: [-limit, limit],
      yRange: [-limit, limit],
      segments: path.slice(1, legCount + 1).map((to, index) => ({
        from: path[index],
        to,
        tone: 'secondary',
        isHighlighted: index === legCount - 1,
      })),
      points: [{at: [x, y], label: name, tone: 'primary'}],
    });
    return {
      hints: [
        {
          title: '座標の順番',
          body: '座標は、横と縦のどちらを先に書くんだったかな。',
          narration: '点の位置は、2つの数の組で表すよ。',
          figure: drawFigure(0),
        },
        {
          title: '向きと符号',
          body: `原点から点${name}へは、正と負のどちらの向きに進むかな。`,
          narration: '軸の矢印の向きが、正の向きだよ。',
          figure: drawFigure(2),
        },
      ],
      steps: [
        {
          title: '$x$座標',
          body: `右が正、左が負だから、$x$座標は$${x}$だね。`,
          narration: 'まず、横の位置を読むよ。',
          reason: '横の軸は、右へ行くほど大きくなる数直線だからだよ。',
          figure: drawFigure(1),
        },
        {
          title: '$y$座標',
          body: '上が正、下が負だよ。\n$y$座標は□',
          narration: '次に、縦の位置を読もう。',
          reason: '縦の軸は、上へ行くほど大きくなる数直線だからだよ。',
          figure: drawFigure(2),
        },
      ],
      blank: {text: `$${y}$`, values: [`${y}`]},
      answer: {text: `$(${x},\\ ${y})$`, values: [`${x}`, `${y}`]},
      conclusion: {
        check: '点から2つの軸へ垂線をひくと、同じめもりに着くね。',
        takeaway: '座標は、横、縦の順に書くよ。',
        narration: `答えは、$x$座標が$${x}$、$y$座標が$${y}$だよ。`,
        figure: drawFigure(2),
      },
      mistakes: [
        {
          name: '横と縦を逆に書く',
          answerText: `$(${y},\\ ${x})$`,
          hint: '先に書くのは、横の位置だよ。',
        },
      ],
      simplerExplanations: [
        '横と縦の2本の数直線を、1本ずつ読めばいいよ。',
        '原点に指を置いて、横、縦の順に動かしてみよう。',
      ],
      alternativeMethod:
        '点から2つの軸へ垂線をひいて、軸のめもりを読んでもいいよ。',
    };
  },

  generateSimilarProblems(_point, {pickInteger}) {
    const pickProblem = ([horizontal, vertical]: string) =>
      formatProblem(
        `${horizontal}へ${pickInteger(1, 5)}`,
        `${vertical}へ${pickInteger(1, 5)}`,
      );
    return [pickProblem('左上'), pickProblem('右下'), pickProblem('左下')];
  },
});
