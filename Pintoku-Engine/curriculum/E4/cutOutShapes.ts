import {
  isJuniorHigh,
  type Figure,
  type GeometryElement,
  type Tone,
} from '@pintoku/common';
import {
  buildCalculationSteps,
  roundDecimal,
} from '../../rules/figureReading/steps';
import {
  DECIMAL,
  matchQuestion,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const LENGTH = `${DECIMAL}[ck]?m`;
const SHAPE = `たて${LENGTH},横${LENGTH}の長方形|1辺が${LENGTH}の正方形|[半直]径${LENGTH}の円(?:を4等分した形)?`;
const PATTERN = `(?<whole>${SHAPE})から,?(?<part>${SHAPE})を切り取った形(?:の面積|を底面とする,?高さ(?<depth>${LENGTH})の立体の体積)(?:は□(?<unit>[ck]?m)(?:\\^\\{?[23]\\}?|[²³]))?`;

function parseShape(text: string) {
  const [first, second = first] = text.match(/[\d.]+(?=[ck]?m)/g)!.map(Number);
  if (!text.includes('円')) {
    return {
      text,
      noun: text.slice(-3),
      width: second,
      height: first,
      expression: `${first}×${second}`,
      area: roundDecimal(first * second),
    };
  }
  const radius = text.startsWith('直径') ? first / 2 : first;
  const isQuarter = text.includes('等分');
  const size = isQuarter ? radius : 2 * radius;
  return {
    text,
    noun: isQuarter ? 'おうぎの形' : '円',
    width: size,
    height: size,
    radius,
    expression: `${radius}×${radius}×3.14${isQuarter ? '÷4' : ''}`,
    area: roundDecimal((radius ** 2 * 3.14) / (isQuarter ? 4 : 1)),
  };
}

type Shape = ReturnType<typeof parseShape>;

/** A circle is centred in `whole`, and any other shape shares its upper right corner. */
function drawShape(
  {noun, width, height, radius}: Shape,
  whole: Shape,
  unit: string,
  tone: Tone,
): GeometryElement[] {
  const [right, top, left, bottom] = [
    whole.width,
    whole.height,
    whole.width - width,
    whole.height - height,
  ];
  if (radius) {
    const center: [number, number] =
      noun === '円' ? [right / 2, top / 2] : [right, top];
    return [
      noun === '円'
        ? {kind: 'circle', center, radius, tone}
        : {
            kind: 'sector',
            center,
            radius,
            startDegrees: 180,
            endDegrees: 270,
            tone,
          },
      {
        kind: 'segment',
        from: center,
        to:
          radius === whole.radius
            ? [center[0], top]
            : [center[0] - radius, center[1]],
        label: radius + unit,
      },
    ];
  }
  return [
    {
      kind: 'polygon',
      points: [
        [left, bottom],
        [right, bottom],
        [right, top],
        [left, top],
      ],
      tone,
    },
    {
      kind: 'segment',
      from: [left, bottom],
      to: [right, bottom],
      label: width + unit,
    },
    {
      kind: 'segment',
      from: [left, bottom],
      to: [left, top],
      label: height + unit,
    },
  ];
}

export const cutOutShapes = defineUnit({
  id: 'E4/cutOutShapes',
  grade: 'E4',
  topic: '組み合わせた形',
  prerequisiteId: 'E4/rectangleArea',
  keywords: ['色をぬった部分', '切り取った'],
  examples: [
    'たて8cm、横10cmの長方形から、たて3cm、横4cmの長方形を切り取った形の面積は何cm²ですか。',
    '1辺が10cmの正方形から、直径10cmの円を切り取った形の面積を求めましょう。',
    'たて6cm、横9cmの長方形から、たて2cm、横5cmの長方形を切り取った形を底面とする、高さ4cmの立体の体積を求めましょう。',
  ],
  parentGuide: {
    method:
      '欠けたところをおぎなって公式の使える形にし、あとから、おぎなった分をひきます。',
    commonMistake: 'おぎなった部分を、ひきわすれがちです。',
    questions: [
      '「欠けていなかったら、どんな形？」',
      '「よぶんに数えたのはどこ？」',
    ],
  },

  recognizeProblem(problem) {
    const groups =
      problem.sentence.includes('切り取った形') &&
      matchQuestion(problem, PATTERN, /円周率は3\.14|くふうして/);
    if (!groups) {
      return null;
    }
    const [whole, part] = [groups.whole, groups.part].map(text =>
      parseShape(text.replace(',', '、')),
    );
    const units = new Set(
      Object.values(groups)
        .join()
        .match(/[ck]?m/g),
    );
    // Junior high writes the circle ratio as π.
    const needsPi =
      part.radius &&
      isJuniorHigh(problem.grade) &&
      !/3\.14|ましょう|ですか/.test(problem.text);
    return units.size === 1 &&
      !needsPi &&
      part.area < whole.area &&
      part.width <= whole.width &&
      part.height <= whole.height &&
      (!whole.radius || part.noun === whole.noun)
      ? {whole, part, unit: [...units][0], depth: parseFloat(groups.depth)}
      : null;
  },

  buildExplanation({whole, part, unit, depth}) {
    const area = roundDecimal(whole.area - part.area);
    const answerUnit = unit + (depth ? '³' : '²');
    const scaleArea = (value: number) => roundDecimal(value * (depth || 1));
    const drawFigure = (wholeTone: Tone, partTone: Tone): Figure => ({
      type: 'geometry',
      elements: [
        ...drawShape(whole, whole, unit, wholeTone),
        ...drawShape(part, whole, unit, partTone),
      ],
    });
    return {
      grade: part.radius ? 'E6' : depth ? 'E5' : 'E4',
      hints: [
        {
          title: '知っている形をさがす',
          body: `${depth ? '正面の形を見よう。' : ''}欠けたところをうめると、どんな形になるかな。`,
          narration: 'このままでは公式が使えないね。かくれている形をさがそう。',
          figure: drawFigure('secondary', 'muted'),
        },
        {
          title: 'よぶんなところ',
          body: `大きい${whole.noun}の面積から、どこをひけばいいかな。`,
          narration: '欠けている場所がどこでも、ひく大きさは同じだよ。',
          figure: drawFigure('secondary', 'accent'),
        },
      ],
      steps: buildCalculationSteps([
        {
          title: '全体の面積',
          body: `欠けたところもふくめると、${whole.text}だね。`,
          expression: whole.expression,
          result: whole.area,
          narration: 'まず、欠けていないと考えて計算するよ。',
          reason: `${whole.noun}なら、面積の公式が使えるからだよ。`,
          figure: drawFigure('primary', 'primary'),
        },
        {
          title: '欠けたところの面積',
          body: `欠けているのは、${part.text}だよ。`,
          expression: part.expression,
          result: part.area,
          narration: '次に、よぶんに数えたところを求めよう。',
          reason: 'ここは、求める形には入っていないからだよ。',
          figure: drawFigure('muted', 'accent'),
        },
        {
          title: '全体からひく',
          body: '全体から、欠けたところをひこう。',
          expression: `${whole.area}-${part.area}`,
          result: area,
          narration: 'うめた分を取りのぞくと、もとの形にもどるね。',
          reason: '求める形と欠けたところをあわせると、全体になるからだよ。',
          figure: drawFigure('primary', 'muted'),
        },
        ...(depth
          ? [
              {
                title: '体積にする',
                body: `この形が、${depth}${unit}のあつさで続いているよ。`,
                expression: `${area}×${depth}`,
                result: scaleArea(area),
                narration: '同じ形の板が重なっていると考えよう。',
                reason: `あつさ1${unit}分の体積が、面積と同じ数になるからだよ。`,
                figure: drawFigure('primary', 'muted'),
              },
            ]
          : []),
      ]),
      answer: buildAnswer(scaleArea(area), answerUnit),
      conclusion: {
        check: `$${area}+${part.area}=${whole.area}$`,
        takeaway: '欠けた形は、全体から欠けたところをひこう。',
        narration: `答えは${scaleArea(area)}${answerUnit}。知っている形になおせば、公式が使えるね。`,
      },
      mistakes: [
        {
          name: '欠けた部分のひき忘れ',
          answerText: `${scaleArea(whole.area)}${answerUnit}`,
          hint: '欠けたところも数えているよ。',
        },
        {
          name: '欠けた部分を答える',
          answerText: `${scaleArea(part.area)}${answerUnit}`,
          hint: 'それは欠けたところの大きさだね。',
        },
      ],
      simplerExplanations: [
        '1まいの紙から、はさみで切り取った残りを考えよう。',
        '全体の形と、切り取る形を、べつべつの色でぬってみよう。',
      ],
      alternativeMethod: part.radius
        ? '同じ形に等分して、1つ分を求めてから何倍かしてもいいよ。'
        : '線をひいていくつかの長方形に分け、それぞれを求めてたしてもいいよ。',
    };
  },

  generateSimilarProblems({part, depth}, {pickInteger}) {
    const pickRectangle = (min: number, unit: string) =>
      `たて${pickInteger(min, min + 3)}${unit}、横${pickInteger(min + 1, min + 4)}${unit}の長方形`;
    const side = 2 * pickInteger(2, 10);
    const pairs = part.radius
      ? [
          [`1辺が${side}cmの正方形`, `直径${side}cmの円`],
          [`半径${side}cmの円`, `半径${side / 2}cmの円`],
          [`1辺が${side}cmの正方形`, `半径${side}cmの円を4等分した形`],
        ]
      : [
          [pickRectangle(7, 'cm'), pickRectangle(2, 'cm')],
          [pickRectangle(7, 'm'), pickRectangle(2, 'm')],
          [pickRectangle(15, 'm'), pickRectangle(6, 'm')],
        ];
    const [first, second, third] = pairs.map(
      ([outer, inner]) =>
        `${outer}から、${inner}を切り取った形${depth ? `を底面とする、高さ${pickInteger(3, 8)}${/c?m/.exec(outer)}の立体の体積` : 'の面積'}を求めましょう。`,
    );
    return [first, second, third];
  },
});
