import type {FigureOf} from '@pintoku/common';
import {
  RADIUS,
  type Formula,
  type FormulaDimension,
} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';
import {SIDE_COUNT} from '../../rules/mensuration/polygonNames';
import {buildPrismFigure} from '../../rules/mensuration/shapeFigures';

interface Base {
  shape: string;
  shapeLabel: string;
  dimensions: FormulaDimension[];
  words: string;
  formatArea(values: string[]): string;
  /** The solid's own shape and labels, or the number of sides of a plain prism. */
  describeSolid(labels: string[]): Partial<FigureOf<'solid'>> | number;
}

function createPrismFormula({
  shape,
  shapeLabel,
  dimensions,
  words,
  formatArea,
  describeSolid,
}: Base): Formula {
  return {
    shape,
    shapeLabel: `${shapeLabel}|底面(?=.*柱)|(?<=柱.*)底面`,
    measure: '体積',
    grade: 'E6',
    dimensions: [...dimensions, {name: '高さ'}],
    words: `${words}×高さ`,
    formatExpression: values => `${formatArea(values)}×${values.at(-1)}`,
    describe: labels => ({
      notice: `${shape}を、底面に平行に切ってみよう。\n切り口は、場所によって変わるかな。`,
      question: `底面と同じ形のうすい板を、${labels.at(-1)}まで積んだと考えよう。\n何と何をかけると、体積になるかな。`,
      explanation: `高さ1の分の体積を表す数は、底面積を表す数と同じだよ。それが高さ${labels.at(-1)}の分だけ重なるから、底面積に高さをかけるんだ。`,
      reason: `${shape}は、どの高さでも底面と同じ形だから、高さが2倍、3倍になると体積も2倍、3倍になるんだ。`,
      simpler:
        '同じ形のクッキーを積み重ねると考えよう。1まい分の大きさに、まい数をかければいいね。',
      alternative: `高さ${labels.at(-1)}を先にかけるなど、かける順番を変えて計算してもいいよ。`,
    }),
    buildFigure(_sizes, labels, showsIdea) {
      const solid = describeSolid(labels);
      return typeof solid === 'number'
        ? buildPrismFigure(solid, {
            baseLabel: labels[0],
            heightLabel: labels.at(-1),
          })
        : {
            type: 'solid',
            shape: 'cuboid',
            width: 8,
            depth: 6,
            height: 8,
            heightLabel: labels.at(-1),
            highlightedPart: showsIdea ? 'base' : undefined,
            ...solid,
          };
    },
    listMistakes: values => [
      [
        '高さのかけ忘れ',
        `${formatArea(values)}×1`,
        'それは底面積だね。高さの分だけ重ねよう。',
      ],
      ...(words.includes('三角形')
        ? [
            [
              '底面積のまちがい',
              `${formatArea(values)}×${values.at(-1)}×2`,
              '底面は三角形だね。底面積を求めるとき、2でわったかな。',
            ] as [string, string, string],
          ]
        : []),
    ],
  };
}

const BASES: Base[] = [
  {
    shape: '円柱',
    shapeLabel: '円柱|円(?=.*円柱)',
    dimensions: [{...RADIUS, name: '底面の半径', label: '半径'}],
    words: '半径×半径×3.14',
    formatArea: ([radius]) => `${radius}×${radius}×3.14`,
    describeSolid: ([radiusLabel]) => ({shape: 'cylinder', radiusLabel}),
  },
  {
    shape: '三角柱',
    shapeLabel:
      '三角柱|(?:直角)?三角形(?=.*三角柱)|(?<=三角柱.*)(?:直角)?三角形',
    dimensions: [
      {name: '底面の三角形の底辺', label: '底辺'},
      {name: 'その高さ', label: '高さ'},
    ],
    words: '底面の三角形の面積',
    formatArea: ([base, height]) => `${base}×${height}÷2`,
    describeSolid: ([widthLabel, depthLabel]) => ({
      shape: 'triangularPrism',
      widthLabel,
      depthLabel,
    }),
  },
  {
    shape: '四角柱',
    shapeLabel: '四角柱|長方形(?=.*四角柱)',
    dimensions: [{name: 'たて'}, {name: '横'}],
    words: 'たて×横',
    formatArea: ([depth, width]) => `${depth}×${width}`,
    describeSolid: ([depthLabel, widthLabel]) => ({depthLabel, widthLabel}),
  },
  {
    shape: '四角柱',
    shapeLabel: '正?四角柱|正方形(?=.*四角柱)',
    dimensions: [
      {name: '底面の正方形の1辺', label: '1辺(?=.*正)|(?<=正.*)1辺'},
    ],
    words: '1辺×1辺',
    formatArea: ([side]) => `${side}×${side}`,
    describeSolid: ([label]) => ({depthLabel: label, widthLabel: label}),
  },
  ...['円', '三角', '四角', '五角', '六角', '角'].map(
    (prefix, index): Base => ({
      shape: `${prefix}柱`,
      shapeLabel: prefix === '角' ? `${SIDE_COUNT}?角柱` : `${prefix}柱`,
      dimensions: [{name: '底面積', label: '底面(?:の面)?積', power: 2}],
      words: '底面積',
      formatArea: ([area]) => area,
      describeSolid: () => (prefix === '円' ? {shape: 'cylinder'} : index + 2),
    }),
  ),
];

export const prismVolume = defineFormulaUnit(
  {
    id: 'E6/prismVolume',
    grade: 'E6',
    topic: '角柱と円柱の体積',
    prerequisiteId: 'E5/cuboidVolume',
    keywords: ['角柱', '円柱', '底面積'],
    examples: [
      '底面積が15cm²、高さが8cmの五角柱の体積を求めましょう。',
      '底面の半径が3cm、高さが10cmの円柱の体積は何cm³ですか。',
      '底面が底辺6cm、高さ4cmの三角形で、高さが9cmの三角柱の体積を求めましょう。',
      '体積が120cm³で、底面積が24cm²の四角柱の高さは何cmですか。',
    ],
    parentGuide: {
      method:
        '角柱も円柱も、底面と同じ形が高さの分だけ重なっているとみて、「底面積×高さ」で求めます。',
      commonMistake:
        '底面の三角形の「÷2」を忘れたり、円の面積を円周の式で求めたりしがちです。',
      questions: ['「底面はどんな形？」', '「底面積はいくつ？」'],
    },
  },
  BASES.map(createPrismFormula),
);
