import {
  buildDrawing,
  drawHeight,
  drawPolygon,
  drawSegment,
  fitSizes,
} from '../../rules/mensuration/drawing';
import type {Formula} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';

const COPY = {tone: 'secondary', isDashed: true, isHighlighted: true} as const;

function buildHalvingMistake(
  latex: string,
  doubledShape: string,
): [string, string, string] {
  return [
    '÷2のし忘れ',
    latex,
    `それは${doubledShape}の面積だね。求める形は、そのどれだけにあたるかな。`,
  ];
}

const triangle: Formula = {
  shape: '三角形',
  shapeLabel: '(?:直角|二等辺)?三角形',
  measure: '面積',
  grade: 'E5',
  dimensions: [{name: '底辺'}, {name: '高さ'}],
  words: '底辺×高さ÷2',
  formatExpression: values => `${values.join('×')}÷2`,
  describe: ([base, height]) => ({
    notice:
      '同じ三角形をもう1まい用意しよう。\nさかさにしてくっつけると、どんな形になるかな。',
    question: `底辺${base}、高さ${height}の平行四辺形ができたね。\n三角形の面積は、そのどれだけかな。`,
    explanation: `同じ三角形2まいで、底辺${base}、高さ${height}の平行四辺形になるよ。三角形はその半分だから、2でわるんだ。`,
    reason:
      '「底辺×高さ」だけだと、三角形2まい分の面積になってしまうからだよ。',
    simpler:
      '長方形の紙をななめに切ると、同じ三角形が2まいできるね。1まいは、もとの半分だよ。',
    alternative: `高さ${height}の半分の所で切って平行四辺形にすると、「底辺×（高さ÷2）」でも求められるよ。`,
  }),
  // prettier-ignore
  buildFigure(sizes, labels, showsIdea) {
    const [base, height] = fitSizes(sizes);
    const apex = base * 0.35;
    return buildDrawing(
      drawPolygon([[0, 0], [base, 0], [apex, height]]),
      showsIdea && drawPolygon([[base, 0], [base + apex, height], [apex, height]], COPY),
      drawSegment([0, 0], [base, 0], labels[0]),
      drawHeight([apex, height], labels[1]),
    );
  },
  listMistakes: values => [
    buildHalvingMistake(values.join('×'), '三角形2まい分'),
  ],
};

const parallelogram: Formula = {
  ...triangle,
  shape: '平行四辺形',
  shapeLabel: undefined,
  words: '底辺×高さ',
  formatExpression: values => values.join('×'),
  describe: ([base, height]) => ({
    notice:
      '長方形なら面積がわかるね。\nどこを切って動かすと、長方形になるかな。',
    question:
      '左の三角形を、右へ動かしたよ。\nできた長方形のたてと横は、もとのどの長さかな。',
    explanation: `切って動かしても面積は変わらないよ。横${base}、たて${height}の長方形になるから、底辺と高さをかけるんだ。`,
    reason: `長方形のたてになるのは、ななめの辺ではなく、底辺に垂直な高さ${height}だからだよ。`,
    simpler:
      'つんだトランプをななめにずらしても、横から見た広さは変わらないね。まっすぐにもどして考えよう。',
    alternative: `対角線で、底辺${base}、高さ${height}の三角形2つに分けてもいいよ。`,
  }),
  // prettier-ignore
  buildFigure(sizes, labels, showsIdea) {
    const [base, height] = fitSizes(sizes);
    const slant = base * 0.35;
    return buildDrawing(
      drawPolygon([[0, 0], [base, 0], [base + slant, height], [slant, height]]),
      showsIdea && [0, base].map(left => drawPolygon([[left, 0], [left + slant, 0], [left + slant, height]], COPY)),
      drawSegment([0, 0], [base, 0], labels[0]),
      drawHeight([slant, height], labels[1]),
    );
  },
  listMistakes: values => [
    [
      '三角形の式とのとりちがえ',
      `${values.join('×')}÷2`,
      '切って動かしただけだから、半分にはならないよ。',
    ],
  ],
};

const trapezoid: Formula = {
  shape: '台形',
  measure: '面積',
  grade: 'E5',
  dimensions: [{name: '上底'}, {name: '下底'}, {name: '高さ'}],
  words: '（上底＋下底）×高さ÷2',
  formatExpression: ([top, bottom, height]) => `(${top}+${bottom})×${height}÷2`,
  describe: ([top, bottom, height]) => ({
    notice:
      '同じ台形をもう1まい用意しよう。\nさかさにしてくっつけると、どんな形になるかな。',
    question:
      '平行四辺形ができたね。\nその底辺は、どの長さとどの長さを合わせたものかな。',
    explanation: `台形2まいで、底辺が${top}と${bottom}の和、高さが${height}の平行四辺形になるよ。台形はその半分だね。`,
    reason: `さかさにした台形の上底${top}が、もとの下底${bottom}とひと続きになるからだよ。`,
    simpler: '紙を2まい重ねて台形を切り、1まいを回してならべてみよう。',
    alternative: `対角線で、底辺が${top}の三角形と${bottom}の三角形に分けてもいいよ。`,
  }),
  // prettier-ignore
  buildFigure(sizes, labels, showsIdea) {
    const [top, bottom, height] = fitSizes(sizes);
    const left = Math.max(1, (bottom - top) / 2);
    return buildDrawing(
      drawPolygon([[0, 0], [bottom, 0], [left + top, height], [left, height]]),
      showsIdea && drawPolygon([[bottom, 0], [bottom + top, 0], [left + top + bottom, height], [left + top, height]], COPY),
      drawSegment([left, height], [left + top, height], labels[0]),
      drawSegment([0, 0], [bottom, 0], labels[1]),
      drawHeight([left + top * 0.7, height], labels[2]),
    );
  },
  listMistakes: ([top, bottom, height]) => [
    buildHalvingMistake(`(${top}+${bottom})×${height}`, '台形2まい分'),
    [
      'かっこの見落とし',
      `${top}+${bottom}×${height}÷2`,
      '上底と下底は、先にたすよ。',
    ],
  ],
};

const rhombus: Formula = {
  shape: 'ひし形',
  measure: '面積',
  grade: 'E5',
  dimensions: [
    {name: '一方の対角線', label: '(?:[12][本つ]の|一方の)?対角線'},
    {
      name: 'もう一方の対角線',
      label: String.raw`もう(?:一方|1[本つ])(?:の対角線)?|(?<=,)[と,](?=\d)`,
    },
  ],
  words: '対角線×対角線÷2',
  formatExpression: triangle.formatExpression,
  describe: ([first, second]) => ({
    notice:
      'ひし形の対角線は、垂直に交わっているね。\nひし形がぴったり入る四角形は、どんな形かな。',
    question: `たて${first}、横${second}の長方形でかこんだよ。\nひし形は、長方形のどれだけにあたるかな。`,
    explanation: `対角線の長さが、かこんだ長方形のたてと横になるよ。中と外に同じ三角形が4つずつあるから、ひし形は半分だね。`,
    reason: `${first}と${second}をかけると、外側の三角形もふくめた長方形の面積になるからだよ。`,
    simpler:
      '長方形を4つの小さい長方形に分けて見よう。どれも、ちょうど半分だけ色がついているね。',
    alternative: `${second}の対角線を底辺とする、三角形2つに分けてもいいよ。`,
  }),
  // prettier-ignore
  buildFigure(sizes, labels, showsIdea) {
    const [height, width] = fitSizes(sizes);
    return buildDrawing(
      showsIdea && drawPolygon([[-width, -height], [width, -height], [width, height], [-width, height]], COPY),
      drawPolygon([[width, 0], [0, height], [-width, 0], [0, -height]]),
      drawSegment([0, -height], [0, height]),
      drawSegment([-width, 0], [width, 0]),
      drawSegment([-width, -height], [-width, height], labels[0], {isDashed: true}),
      drawSegment([-width, -height], [width, -height], labels[1], {isDashed: true}),
    );
  },
  listMistakes: values => [
    buildHalvingMistake(values.join('×'), 'かこんだ長方形'),
  ],
};

export const polygonArea = defineFormulaUnit(
  {
    id: 'E5/polygonArea',
    grade: 'E5',
    topic: '三角形と四角形の面積',
    prerequisiteId: 'E4/rectangleArea',
    keywords: ['面積', '三角形', '平行四辺形', '台形', 'ひし形'],
    examples: [
      '底辺が8cm、高さが5cmの三角形の面積を求めましょう。',
      '底辺7cm、高さ4.5cmの平行四辺形の面積は何cm²ですか。',
      '上底が3cm、下底が7cm、高さが4cmの台形の面積を求めましょう。',
      '対角線の長さが6cmと9cmのひし形の面積を求めましょう。',
      '面積が24cm²で、底辺が6cmの三角形の高さは何cmですか。',
    ],
    parentGuide: {
      method:
        '切って動かしたり、同じ形を2まい合わせたりして、面積を知っている形に変えます。公式の「÷2」は、2まい分を半分にすることです。',
      commonMistake: '「÷2」を忘れたり、ななめの辺を高さと考えたりしがちです。',
      questions: [
        '「どうすれば、知っている形になる？」',
        '「どうして2でわるの（わらないの）？」',
      ],
    },
  },
  [triangle, parallelogram, trapezoid, rhombus],
);
