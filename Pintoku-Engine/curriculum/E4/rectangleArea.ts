import type {Formula} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';
import {buildRectangleFigure} from '../../rules/mensuration/shapeFigures';

const MAX_GRID_SIZE = 15;

const rectangle: Formula = {
  shape: '長方形',
  measure: '面積',
  grade: 'E4',
  dimensions: [{name: 'たて'}, {name: '横'}],
  words: 'たて×横',
  formatExpression: values => values.join('×'),
  describe: ([height, width]) => {
    const square = `1${/[a-z]+$/.exec(height)![0]}²の正方形`;
    return {
      notice:
        '面積は、同じ大きさの正方形がいくつ入るかで表すよ。\nどんな正方形をしきつめるといいかな。',
      question: `${square}は、たて1列に何こならぶかな。\nそれが何列あるかな。`,
      explanation: `${square}が、たてに${height}の分、横に${width}の分ならぶよ。同じ列のくり返しだから、かけ算で数えられるね。`,
      reason: `辺の長さを表す数は、その辺にならぶ${square}のこ数と同じだからだよ。`,
      simpler: `たて${height}、横${width}のゆかに、${square}のタイルをしくと何まいいるかな。`,
      alternative: `横1だんのこ数をもとにして、${width}と${height}の順にかけてもいいよ。`,
    };
  },
  buildFigure: (sizes, labels, showsIdea) =>
    showsIdea &&
    sizes.every(size => Number.isInteger(size) && size <= MAX_GRID_SIZE) &&
    !labels.join().includes('□')
      ? {
          type: 'array',
          cellShape: 'square',
          rowCount: sizes[0],
          columnCount: sizes[1],
          leftLabel: labels[0],
          topLabel: labels[1],
          regions: [
            {
              rowIndex: 0,
              columnIndex: 0,
              rowCount: sizes[0],
              columnCount: 1,
              tone: 'secondary',
              isHighlighted: true,
            },
          ],
        }
      : buildRectangleFigure(sizes, labels),
  listMistakes: values => [
    [
      'まわりの長さとのとりちがえ',
      `(${values.join('+')})×2`,
      'それは、まわりの長さだね。面積は、中の広さだよ。',
    ],
    [
      'たてと横をたす',
      values.join('+'),
      '1列のこ数が何列分あるかは、たし算かな、かけ算かな。',
    ],
  ],
};

const square: Formula = {
  ...rectangle,
  shape: '正方形',
  dimensions: [
    {
      name: '1辺',
      sources: [
        {
          name: 'まわり',
          suffix: '÷4',
          explanation: 'まわりは、同じ長さの辺4本分だよ。',
        },
      ],
    },
  ],
  words: '1辺×1辺',
  formatExpression: ([side]) => `${side}×${side}`,
  describe: ([side]) => ({
    ...rectangle.describe([side, side]),
    alternative: `正方形を、たても横も${side}の長方形とみてもいいよ。`,
  }),
  buildFigure: ([size], [label], showsIdea) =>
    rectangle.buildFigure([size, size], [label, label], showsIdea),
  listMistakes: ([side]) => rectangle.listMistakes([side, side]),
};

export const rectangleArea = defineFormulaUnit(
  {
    id: 'E4/rectangleArea',
    grade: 'E4',
    topic: '長方形と正方形の面積',
    prerequisiteId: 'E2/timesTables',
    keywords: ['面積', '長方形', '正方形'],
    examples: [
      'たて6cm、横9cmの長方形の面積は何cm²ですか。',
      '1辺が30mの正方形の面積は何aですか。',
      'たて80cm、横2mの長方形の面積は何cm²ですか。',
      '面積が56cm²で、横の長さが8cmの長方形のたての長さは何cmですか。',
      '面積が49m²の正方形の1辺の長さは何mですか。',
    ],
    parentGuide: {
      method:
        '面積は、1辺が1cm（1m）の正方形のこ数です。「たて×横」は、1列のこ数×列の数を表しています。',
      commonMistake:
        'まわりの長さと混同したり、単位がちがうままかけたりしがちです。',
      questions: [
        '「小さい正方形は、たてに何こ、横に何こ？」',
        '「単位はそろっている？」',
      ],
    },
  },
  [rectangle, square],
);
