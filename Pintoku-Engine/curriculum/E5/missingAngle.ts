import type {SingleFigure} from '@pintoku/common';
import {getSum} from '../../math/integers';
import {buildPartWholeFigure} from '../../rules/arithmetic/figures';
import {getPolarPosition} from '../../rules/formulas/planeFigures';
import {buildDrawing, drawPolygon} from '../../rules/mensuration/drawing';
import {countSides, SIDE_COUNT} from '../../rules/mensuration/polygonNames';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** A polygon with exactly these interior angles: its sides touch one circle. */
function buildAngleFigure(angles: number[], labels: string[]): SingleFigure {
  const turns = angles.map(angle => 180 - angle);
  const vertices = turns.map((turn, index) =>
    getPolarPosition(
      1 / Math.cos((turn * Math.PI) / 360),
      -90 + getSum(turns.slice(0, index)) + turn / 2,
    ),
  );
  return buildDrawing(
    drawPolygon(vertices, {}),
    vertices.map((vertex, index) => ({
      kind: 'angle',
      vertex,
      from: vertices.at(index - 1)!,
      to: vertices[(index + 1) % vertices.length],
      label: labels[index],
      isRight: labels[index] === '90°',
      isHighlighted: labels[index] === '□',
    })),
  );
}

export const missingAngle = defineUnit({
  id: 'E5/missingAngle',
  grade: 'E5',
  topic: '残りの角の大きさ',
  prerequisiteId: 'E5/polygonAngles',
  keywords: ['残りの角', '三角形の角', '角度'],
  examples: [
    '三角形の2つの角が50°と70°のとき、残りの角は何度ですか。',
    '四角形の3つの角が80°、95°、110°です。残りの角の大きさを求めましょう。',
    '直角三角形の1つの角が35°のとき、残りの角は何度ですか。',
    '頂角が40°の二等辺三角形の底角は何度ですか。',
  ],
  parentGuide: {
    method:
      '三角形の角の和は180°、四角形は360°です。和から、わかっている角をひいて求めます。',
    commonMistake: '180°と360°を取りちがえがちです。',
    questions: [
      '「この形の角の和は何度？」',
      '「全部たすと、その大きさになる？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const shape = reader.takeMatches(
      `((?:直角|二等辺)?${SIDE_COUNT}角形)(?:[A-H]{3,6})?`,
    )[0]?.[1];
    if (!shape) {
      return null;
    }
    const isosceles = shape.startsWith('二等辺')
      ? reader.takeMatch(
          /(?:(頂角|等しい2?つ?の?辺(?:の間|にはさまれた)の?角)|底角|等しい2つの角)(?:の大きさ)?[がは]?(?:それぞれ|どちらも)?(\d+)°/,
        )
      : undefined;
    const printed = isosceles
      ? [Number(isosceles[2])]
      : reader.takeMatches(/(\d+)°/).map(match => Number(match[1]));
    const knowns = [
      ...(shape.startsWith('直角') && !printed.includes(90) ? [90] : []),
      ...printed,
      ...(isosceles && !isosceles[1] ? printed : []),
    ];
    const unknownCount = isosceles?.[1] ? 2 : 1;
    const rest = 180 * (countSides(shape) - 2) - getSum(knowns);
    const names = reader.takeMatches(/[角∠]([A-H])/).map(match => match[1]);
    const asked = reader.takeMatch(
      `(?:残り|のこり|もう|ほか|他)の?(?:[1一]つの)?内?角${isosceles ? `|${isosceles[1] ? '底角' : '頂角'}` : ''}`,
    );
    const isAsked =
      asked ||
      (new Set(names).size === printed.length + 1 && !shape.startsWith('直角'));
    const isPossible = [...knowns, rest / unknownCount].every(
      angle => angle > 0 && angle < 180,
    );
    return isosceles !== null &&
      isAsked &&
      isPossible &&
      knowns.length + unknownCount === countSides(shape) &&
      reader.isFullyRead(/[1-5]つの内?角|1つの|うち|大きさ|□°|計算で/)
      ? {shape, knowns, unknownCount, rest}
      : null;
  },

  buildExplanation({shape, knowns, unknownCount, rest}) {
    const result = rest / unknownCount;
    const angles = [...knowns, ...Array<number>(unknownCount).fill(result)];
    const sum = getSum(angles);
    const labels = angles.map((angle, index) =>
      index < knowns.length ? `${angle}°` : '□',
    );
    const figure = buildAngleFigure(angles, labels);
    const tape = buildPartWholeFigure(
      `${sum}°`,
      angles.map((angle, index) => [angle, labels[index]]),
    );
    const sumReason =
      sum === 180
        ? '三角形の3つの角を集めると一直線になるから'
        : `三角形${sum / 180}つに分けられるから`;
    const halvingStep = {
      title: '2等分する',
      body: `二等辺三角形の残りの2つの角は等しいから、半分ずつだよ。\n$${rest}÷2=□$`,
      narration: '2つに折ると、この2つの角はぴったり重なるね。',
      reason: `${rest}°は、同じ大きさの角2つ分だからだよ。`,
      figure,
    };
    return {
      hints: [
        {
          title: '角の和は？',
          body: `${shape}の角を全部合わせると、何度になるかな。`,
          narration: '形や大きさがちがっても、角の和はいつも同じだったね。',
          figure,
        },
        {
          title: '残りはどれだけ？',
          body: `全部で${sum}°のうち、${knowns.join('°と')}°はわかっているね。\n残りは、どんな式で求められるかな。`,
          narration: '角をテープのように並べると、全体と部分の関係が見えるよ。',
          figure: tape,
        },
      ],
      steps: [
        {
          title: '和からひく',
          body: `${sumReason}、和は${sum}°。わかっている角をひくと、残りが出るよ。\n$${sum}-${knowns.length > 1 ? `(${knowns.join('+')})` : knowns[0]}=${unknownCount > 1 ? rest : '□'}$`,
          narration: `分かっている角は、合わせて${getSum(knowns)}度だね。`,
          reason: `${knowns.join('°と')}°に残りの角をたすと、ちょうど${sum}°になるからだよ。`,
          figure,
        },
        ...(unknownCount > 1 ? [halvingStep] : []),
      ],
      answer: buildAnswer(result, '°'),
      conclusion: {
        check: `$${angles.join('+')}=${sum}$`,
        takeaway: '角の和から、わかっている角をひこう。',
        narration: `答えは${result}度。全部の角を足すと、ちゃんと${sum}度になるね。`,
      },
      mistakes: [
        {
          name: '角の和のとりちがえ',
          answerText: `${(rest + 180) / unknownCount}°`,
          hint: `${shape}の角の和は、何度だったかな。`,
        },
        {
          name: '途中で終える',
          answerText: `${unknownCount > 1 ? rest : getSum(knowns)}°`,
          hint: 'それは、いくつかの角を合わせた大きさだね。求める角は1つだよ。',
        },
      ],
      simplerExplanations: [
        `${sum}円を持っていて、${knowns.join('円と')}円を使った残りを考えるのと同じだよ。`,
        '三角じょうぎの角は、30°、60°、90°。たすと三角形の角の和がわかるね。',
      ],
      alternativeMethod: `${sum}から${knowns.join('、')}を1つずつ順にひいてもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, {pickInteger}) {
    const pickAngle = (min: number, max: number) =>
      `${pickInteger(min / 5, max / 5) * 5}°`;
    return [
      `三角形の2つの角が${pickAngle(35, 55)}と${pickAngle(60, 85)}のとき、残りの角は何度ですか。`,
      `直角三角形の1つの角が${pickAngle(25, 65)}のとき、残りの角は何度ですか。`,
      `四角形の3つの角が${pickAngle(65, 80)}、${pickAngle(85, 100)}、${pickAngle(105, 120)}のとき、残りの角は何度ですか。`,
    ];
  },
});
