import {listIntegers} from '../../math/integers';
import {
  buildDrawing,
  drawPolygon,
  drawSegment,
  listRegularVertices,
  type Point,
} from '../../rules/mensuration/drawing';
import type {Formula} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';
import {formatPolygonName} from '../../rules/mensuration/polygonNames';
import {buildRectangleFigure} from '../../rules/mensuration/shapeFigures';

const rectangle: Formula = {
  shape: '長方形',
  measure: 'まわりの長さ',
  grade: 'E2',
  dimensions: [{name: 'たて'}, {name: 'よこ', label: '横'}],
  words: 'たてと よこの 2つ分',
  formatExpression: values => `(${values.join('+')})×2`,
  describe: ([height, width]) => ({
    notice: 'ふちを ゆびで ひと回り なぞろう。\n辺は 何本 あるかな。',
    question: `${height}の 辺と むかい合う 辺は、どれだけの 長さかな。`,
    explanation: `長方形は むかい合う 辺の 長さが 同じだから、${height}と ${width}が 2本ずつ あるよ。`,
    reason: '長さが 書いて ない 2本の 辺も、ひと回りの 中に 入るからだよ。',
    simpler:
      'アリが かどから 出て、ふちを ひと回りするよ。歩いた 長さを 順に 言って みよう。',
    alternative: `${height}、${width}、${height}、${width}と、4本の 辺を 順に たしても いいよ。`,
  }),
  buildFigure: buildRectangleFigure,
  listMistakes: values => [
    [
      '2辺だけをたす',
      values.join('+'),
      'それは ひと回りの 半分だね。辺は 4本 あるよ。',
    ],
    [
      '面積とのとりちがえ',
      values.join('×'),
      'まわりの 長さは、4本の 辺を たした 長さだよ。',
    ],
  ],
};

function createEqualSidesFormula(shape: string, vertices: Point[]): Formula {
  const count = vertices.length;
  return {
    shape,
    measure: 'まわりの長さ',
    grade: shape === '正方形' ? 'E2' : 'E3',
    dimensions: [{name: '1つのへん', label: '1辺'}],
    words: `1つの 辺×${count}`,
    formatExpression: ([side]) => `${side}×${count}`,
    describe: ([side]) => ({
      notice: `${shape}の ふちを ゆびで なぞろう。\n辺は 何本 あるかな。`,
      question: `1つの 辺は ${side}だね。\nほかの 辺の 長さは どうかな。`,
      explanation: `${shape}は 辺の 長さが みんな 同じだから、まわりは ${side}の ${count}つ分だよ。`,
      reason: `同じ 長さが ${count}つ あるから、たし算の かわりに かけ算が 使えるんだ。`,
      simpler: `${side}の ぼうを ${count}本、まっすぐ ならべた ところを 考えよう。`,
      alternative: `${side}を ${count}回 たしても いいよ。`,
    }),
    buildFigure: (_sizes, [label], showsIdea) =>
      buildDrawing(
        drawPolygon(vertices),
        vertices.map((vertex, index) =>
          drawSegment(
            vertices.at(index - 1)!,
            vertex,
            index === 0 ? label : undefined,
            showsIdea ? {mark: 'tick', isHighlighted: true} : {},
          ),
        ),
      ),
    listMistakes: ([side]) => [
      [
        '辺の数をたす',
        `${side}+${count}`,
        `${count}は 辺の 数だよ。同じ 長さが ${count}つ分 あるね。`,
      ],
    ],
  };
}

export const perimeter = defineFormulaUnit(
  {
    id: 'E2/perimeter',
    grade: 'E2',
    topic: 'まわりの 長さ',
    prerequisiteId: 'E2/shapeFacts',
    keywords: ['まわりの長さ', '長方形', '正方形'],
    examples: [
      'たて 4cm、よこ 7cmの 長方形の まわりの 長さは 何cmですか。',
      '1つの へんの 長さが 6cmの 正方形の まわりの 長さは 何cmですか。',
      'まわりの長さが24cmの正三角形があります。1辺の長さは何cmですか。',
    ],
    parentGuide: {
      method:
        '図をかき、「向かい合う辺は同じ長さ」などの形の性質から、書かれていない辺の長さも書きこんで合わせます。',
      commonMistake: '問題に書かれた辺だけをたしてしまいがちです。',
      questions: [
        '「ひと回りなぞると、辺は何本？」',
        '「同じ長さの辺はどれ？」',
      ],
    },
  },
  [
    createEqualSidesFormula('正方形', listRegularVertices(4)),
    rectangle,
    ...[3, ...listIntegers(5, 10)].map(count =>
      createEqualSidesFormula(
        formatPolygonName(count, true),
        listRegularVertices(count),
      ),
    ),
    // prettier-ignore
    createEqualSidesFormula('ひし形', [[5, 0], [0, 3], [-5, 0], [0, -3]]),
  ],
);
