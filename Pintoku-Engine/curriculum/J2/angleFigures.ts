import type {Figure, GeometryElement} from '@pintoku/common';
import {getDirection} from '../../rules/angleFigures/layOutFigure';
import {
  parseAngleFigure,
  type AngleFigure,
} from '../../rules/angleFigures/parseAngleFigure';
import {REFLEX} from '../../rules/angleFigures/relations';
import {
  listSegments,
  solveAngleFigure,
  type AngleSolution,
  type KnownAngle,
} from '../../rules/angleFigures/solveAngleFigure';
import {THEOREMS} from '../../rules/angleFigures/theorems';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** Shows the first `knownCount` angles of the chain and the target, and highlights the angles that `step` uses. */
function drawFigure(
  figure: AngleFigure,
  {layout, chain}: AngleSolution,
  knownCount: number,
  step?: KnownAngle,
): Figure {
  const {kind, basePoints, specialPoint, alignments} = figure;
  const level = {
    polygon: basePoints.slice(1),
    rays: alignments[0] ?? specialPoint + basePoints[0],
    circle: '',
    parallels: '',
  }[kind];
  const tilt = level ? getDirection(layout, level[0], level[1]) : 0;
  const locatePoint = (point: string, shift = 0): [number, number] => {
    const [x, y] = layout[point];
    return [
      x * Math.cos(tilt) + y * Math.sin(tilt) + shift,
      y * Math.cos(tilt) - x * Math.sin(tilt),
    ];
  };
  const isOnDrawnLine = (arm: string) =>
    listSegments(figure).some(segment =>
      [...arm].every(point => segment.includes(point)),
    );
  const usedAngles = step?.relation?.angles ?? [];
  const drawSegment = (
    [from, to]: string,
    isDashed: boolean,
  ): GeometryElement => ({
    kind: 'segment',
    from: locatePoint(from),
    to: locatePoint(to),
    isDashed,
  });
  const angles = chain.filter(
    (known, index) =>
      index < knownCount || index === chain.length - 1 || known === step,
  );
  const bends =
    {bend: usedAngles.slice(0, 1), zigzag: [usedAngles[0], usedAngles[3]]}[
      step?.relation?.theorem as string
    ] ?? [];
  return {
    type: 'geometry',
    elements: [
      ...(kind === 'circle'
        ? [
            {
              kind: 'circle',
              center: [0, 0],
              radius: 1,
            } satisfies GeometryElement,
          ]
        : []),
      ...angles.flatMap(({angle}) =>
        [angle.slice(0, 2), angle.slice(1, 3)]
          .filter(arm => !isOnDrawnLine(arm))
          .map(arm => drawSegment(arm, true)),
      ),
      ...[...new Set(listSegments(figure))].map(segment =>
        drawSegment(segment, false),
      ),
      ...bends.map(([, point]): GeometryElement => ({
        kind: 'segment',
        from: locatePoint(point, -1),
        to: locatePoint(point, 1),
        isDashed: true,
        tone: 'accent',
      })),
      ...angles.map(({angle, degrees}, index): GeometryElement => ({
        kind: 'angle',
        from: locatePoint(angle[0]),
        vertex: locatePoint(angle[1]),
        to: locatePoint(angle[2]),
        isReflex: angle.endsWith(REFLEX),
        label: index < knownCount ? `${degrees}°` : '?',
        tone:
          angle === (step ?? chain.at(-1)!).angle
            ? 'primary'
            : !step || usedAngles.includes(angle)
              ? 'secondary'
              : 'muted',
        isHighlighted: angle === step?.angle,
      })),
      ...Object.keys(layout).map((point): GeometryElement => ({
        kind: 'point',
        at: locatePoint(point),
        label: point,
      })),
    ],
  };
}

/** Returns LaTeX that computes `angle` from the other angles of `step`'s relation. */
function formatCalculation(
  step: KnownAngle,
  chain: KnownAngle[],
  angle = step.angle,
): string {
  const {angles, coefficients, total} = step.relation!;
  const divisor = coefficients[angles.indexOf(angle)];
  const terms = [
    {factor: Math.sign(total * divisor), degrees: total},
    ...angles.map((other, index) => ({
      factor: other === angle ? 0 : -coefficients[index] * Math.sign(divisor),
      degrees: chain.find(known => known.angle === other)!.degrees,
    })),
  ]
    .filter(({factor}) => factor !== 0)
    .sort(
      (first, second) => Math.sign(second.factor) - Math.sign(first.factor),
    );
  const sum = terms
    .map(
      ({factor, degrees}) =>
        `${factor > 0 ? '+' : '-'}${degrees}°${Math.abs(factor) > 1 ? `×${Math.abs(factor)}` : ''}`,
    )
    .join('')
    .slice(1);
  return Math.abs(divisor) === 1
    ? sum
    : `${terms.length > 1 ? `(${sum})` : sum}÷${Math.abs(divisor)}`;
}

const hasOperation = (latex: string) => /[-+×÷]/.test(latex);

export const angleFigures = defineUnit({
  id: 'J2/angleFigures',
  grade: 'J2',
  topic: '図の中の角',
  prerequisiteId: 'E5/missingAngle',
  keywords: ['角度', '∠x'],
  examples: [
    '三角形ABCがあります。BCの延長上に点Dがあります。AB=AC、∠BAC=40°のとき、∠ACDの大きさを求めなさい。',
    '点Oから、直線OA、OB、OCをこの順にひきます。C、O、Aは一直線にならんでいます。角AOB=55°のとき、角BOCは何度ですか。',
    '直線ABと直線CDは平行です。その間に点Eがあります。AB上に点Fがあります。CD上に点Gがあります。∠BFE=40°、∠DGE=35°のとき、∠FEGの大きさを求めなさい。',
    '円Oの周上に、点A、B、Cがこの順にあります。∠OBC=35°のとき、∠BACの大きさを求めなさい。この角は0°と90°の間とします。',
  ],
  parentGuide: {
    method:
      'わかっている角を図に書きこみ、図形の性質を1つずつ使って、求める角までたどります。',
    commonMistake: '見た目で「等しい」「直角」と決めてしまいがちです。',
    questions: [
      '「いまわかっている角から、すぐわかる角はどれ？」',
      '「そう言えるわけは？」',
    ],
  },

  recognizeProblem({sentence}) {
    const figure = parseAngleFigure(sentence);
    const isElementary = sentence.includes('何度ですか');
    const solutions = figure ? solveAngleFigure(figure, isElementary) : [];
    return figure && solutions.length === 1 && solutions[0].chain.length > 0
      ? {figure, solution: solutions[0], isElementary}
      : null;
  },

  buildExplanation({figure, solution, isElementary}) {
    const chain = solution.chain.toSorted(
      (first, second) =>
        Number(Boolean(first.relation)) - Number(Boolean(second.relation)),
    );
    const steps = chain.filter(known => known.relation);
    const target = steps.at(-1)!;
    const givenCount = chain.length - steps.length;
    const drawStep = (knownCount: number, step?: KnownAngle) =>
      drawFigure(figure, {...solution, chain}, knownCount, step);
    const formatName = ({angle}: KnownAngle) =>
      `${angle.endsWith(REFLEX) ? '大きいほうの' : ''}${isElementary ? '角' : '∠'}${angle === target.angle ? figure.target.points : angle.slice(0, 3)}`;
    const getWording = (step: KnownAngle) => {
      const wording = THEOREMS[step.relation!.theorem];
      return {
        ...wording,
        title: (isElementary && wording.elementaryTitle) || wording.title,
      };
    };
    const [firstWording, lastWording] = [steps[0], target].map(getWording);
    const source = chain.find(
      known =>
        known !== target && target.relation!.angles.includes(known.angle),
    );
    const reverse = source
      ? formatCalculation(target, chain, source.angle)
      : '';
    return {
      grade: isElementary
        ? figure.kind === 'polygon' || figure.kind === 'circle'
          ? 'E5'
          : 'E4'
        : figure.kind === 'circle'
          ? 'J3'
          : 'J2',
      hints: [
        {
          title: 'わかっている角',
          body: `わかっている角を図に書きこもう。\n${formatName(target)}は、直角より大きそうかな、小さそうかな。`,
          narration:
            'まず、求める角の場所をたしかめて、大きさの見当をつけよう。',
          figure: drawStep(givenCount),
        },
        {
          title: firstWording.title,
          body: `${formatName(steps[0])}に目をつけよう。\n「${firstWording.title}」で、どんなことが言えるかな。`,
          narration: '色のついた角どうしに、どんな関係があるか考えよう。',
          figure: drawStep(givenCount, steps[0]),
        },
      ],
      steps: steps.map(step => {
        const {title, statement, narration, reason} = getWording(step);
        const calculation = formatCalculation(step, chain);
        const [first, apex, last] = step.relation!.angles[0];
        const premise =
          step.relation!.theorem === 'apex'
            ? `${figure.kind === 'circle' && apex === figure.specialPoint ? '半径' : '辺'}${apex}${first}と${apex}${last}を見よう。`
            : '';
        const result = step === target ? '□' : step.degrees;
        return {
          title,
          reason,
          body: `${premise}${statement}\n${formatName(step)}は、${hasOperation(calculation) ? `$${calculation}=${result}°$` : `${result}°`}`,
          narration: `${narration}${step === target ? '求める角は何度になるかな。' : `わかった${step.degrees}°は、図に書きこんでおこう。`}`,
          figure: drawStep(chain.indexOf(step) + Number(step !== target), step),
        };
      }),
      answer: buildAnswer(target.degrees, '°'),
      conclusion: {
        check: hasOperation(reverse)
          ? `$${reverse}=${source!.degrees}°$`
          : '図の角の開きぐあいと合っているね。',
        takeaway: lastWording.statement,
        narration: `答えは${target.degrees}°。わかる角から1つずつたどれば、求められるね。`,
      },
      mistakes: [
        {
          name: 'となりの角を答える',
          answerText: `${(target.degrees > 180 ? 360 : 180) - target.degrees}°`,
          hint: 'それは、となりの角の大きさだね。求める角がどちら側か、図でたしかめよう。',
        },
      ],
      simplerExplanations: [
        `${firstWording.statement}${firstWording.reason}`,
        '図をノートに大きくかいて、わかった角から1つずつ書きこんでいこう。',
      ],
      alternativeMethod:
        '求める角から出発して、「どの角がわかれば求められるか」を逆にたどってもいいよ。',
    };
  },

  generateSimilarProblems({figure, isElementary}, {pickInteger}) {
    const pickDegrees = () => `${5 * pickInteger(5, 14)}°`;
    const rays = '点Oから、直線OA、OB、OCをこの順にひきます。';
    const parallels =
      '直線ABと直線CDは平行です。AB上に点Eがあります。CD上に点Fがあります。';
    const triangle = '三角形ABCがあります。BCの延長上に点Dがあります。';
    const circle = '円Oの周上に、点A、B、Cがこの順にあります。';
    const [first, second, third] = {
      rays: [
        `${rays}C、O、Aは一直線にならんでいます。∠AOB=#のとき、∠BOC`,
        '点Oから、直線OA、OBをこの順にひきます。∠AOB=#のとき、大きいほうの∠AOB',
        `${rays.replace('OC', 'OC、OD')}D、O、Aは一直線にならんでいます。∠AOB=#、∠COD=#のとき、∠BOC`,
      ],
      parallels: [
        `${parallels}∠AEF=#のとき、∠EFD`,
        `${parallels}FEの延長上に点Gがあります。∠GEB=#のとき、∠EFD`,
        `${parallels}FEの延長上に点Gがあります。∠GEB=#のとき、∠EFC`,
      ],
      polygon: [
        '三角形ABCがあります。∠BAC=#、∠ABC=#のとき、∠ACB',
        `${triangle}∠BAC=#、∠ABC=#のとき、∠ACD`,
        `${triangle}AB=AC、∠BAC=${10 * pickInteger(3, 10)}°のとき、∠ACD`,
      ],
      circle: [
        `${circle}∠OBC=#のとき、∠BOC`,
        isElementary
          ? `${circle}∠BOC=${10 * pickInteger(5, 14)}°のとき、∠OBC`
          : `${circle}∠BAC=#のとき、∠BOC`,
        `${circle}BCは直径です。∠ABC=#のとき、∠AOC`,
      ],
    }[figure.kind]
      .map(template => template.replace(/#/g, pickDegrees))
      .map(text =>
        isElementary
          ? `${text.replaceAll('∠', '角')}は何度ですか。`
          : `${text}の大きさを求めなさい。`,
      );
    return [first, second, third];
  },
});
