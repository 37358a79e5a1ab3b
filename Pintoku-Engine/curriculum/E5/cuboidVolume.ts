import {fitSizes} from '../../rules/mensuration/drawing';
import type {Formula} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';

const MAX_CUBE_COUNT = 10;

const cuboid: Formula = {
  shape: '直方体',
  measure: '体積',
  grade: 'E5',
  dimensions: [{name: 'たて'}, {name: '横'}, {name: '高さ', label: '[高深]さ'}],
  words: 'たて×横×高さ',
  formatExpression: values => values.join('×'),
  describe: ([depth, width, height]) => {
    const cube = `1${/[a-z]+$/.exec(height)![0]}³の立方体`;
    return {
      notice:
        '体積は、同じ大きさの立方体がいくつ入るかで表すよ。\nどんな立方体をつめるといいかな。',
      question: `いちばん下のだんに、${cube}は何こならぶかな。\nそれが何だんあるかな。`,
      explanation: `1だんには、${cube}がたて${depth}、横${width}の分ならぶよ。同じだんが高さ${height}の分あるから、3つの長さをかけるんだ。`,
      reason: `辺の長さを表す数は、その辺にならぶ${cube}のこ数と同じだからだよ。`,
      simpler:
        '箱に角ざとうをすきまなくつめると考えよう。まず、底の1だんだけ数えてみよう。',
      alternative: `${depth}、${width}、${height}は、どの順にかけても同じだよ。計算しやすい組からかけてもいいね。`,
    };
  },
  buildFigure(sizes, [depthLabel, widthLabel, heightLabel], showsIdea) {
    const hasUnitCubes =
      showsIdea &&
      sizes.every(size => Number.isInteger(size) && size <= MAX_CUBE_COUNT) &&
      !(depthLabel + widthLabel + heightLabel).includes('□');
    const [depth, width, height] = hasUnitCubes ? sizes : fitSizes(sizes);
    return {
      type: 'solid',
      shape: 'cuboid',
      depth,
      width,
      height,
      depthLabel,
      widthLabel,
      heightLabel,
      hasUnitCubes,
      highlightedPart: showsIdea ? 'base' : undefined,
    };
  },
  listMistakes: values => [
    [
      '高さのかけ忘れ',
      values.slice(0, 2).join('×'),
      'それは、1だん分のこ数だね。何だんあるかな。',
    ],
    [
      '3つの長さをたす',
      values.join('+'),
      '同じだんがいくつ分あるかは、たし算かな、かけ算かな。',
    ],
  ],
};

const cube: Formula = {
  ...cuboid,
  shape: '立方体',
  dimensions: [{name: '1辺'}],
  words: '1辺×1辺×1辺',
  formatExpression: ([side]) => cuboid.formatExpression([side, side, side]),
  describe: ([side]) => ({
    ...cuboid.describe([side, side, side]),
    alternative: `たても横も高さも${side}の直方体とみてもいいよ。`,
  }),
  buildFigure: ([size], [label], showsIdea) =>
    cuboid.buildFigure([size, size, size], [label, label, label], showsIdea),
  listMistakes: ([side]) => cuboid.listMistakes([side, side, side]),
};

export const cuboidVolume = defineFormulaUnit(
  {
    id: 'E5/cuboidVolume',
    grade: 'E5',
    topic: '直方体と立方体の体積',
    prerequisiteId: 'E4/rectangleArea',
    keywords: ['体積', '直方体', '立方体', '容積'],
    examples: [
      'たて4cm、横6cm、高さ5cmの直方体の体積を求めましょう。',
      '1辺が20cmの立方体の体積は何Lですか。',
      'たて50cm、横2m、高さ1.2mの直方体の体積は何m³ですか。',
      'たて3cm、横8cmで、体積が120cm³の直方体の高さは何cmですか。',
    ],
    parentGuide: {
      method:
        '体積は、1辺が1cm（1m）の立方体のこ数です。「たて×横」で1だんのこ数を求め、だんの数をかけます。',
      commonMistake:
        'cmとmがまざったままかけたり、単位をcm²と書いたりしがちです。',
      questions: ['「1だんに何こならぶ？」', '「単位はそろっている？」'],
    },
  },
  [cuboid, cube],
);
