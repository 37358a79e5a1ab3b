import type {Formula} from '../../rules/mensuration/formula';
import {defineFormulaUnit} from '../../rules/mensuration/formulaUnit';
import {buildCircleFigure} from '../../rules/mensuration/shapeFigures';

const fromDiameter: Formula = {
  shape: '円',
  measure: '円周',
  grade: 'E5',
  dimensions: [{name: '直径'}],
  words: '直径×3.14',
  formatExpression: ([diameter]) => `${diameter}×3.14`,
  describe: ([diameter]) => ({
    notice:
      '円周は、円のまわりの長さだね。\n円が大きくなると、円周といっしょに長くなるのはどこかな。',
    question: `円周をまっすぐのばして、直径${diameter}とくらべたよ。\n円周は、直径のおよそ何倍かな。`,
    explanation:
      'どんな大きさの円でも、円周は直径の3倍と少しになるよ。この決まった倍率が円周率だから、直径にかけるんだ。',
    reason:
      '円はどれも同じ形だから、直径が2倍、3倍になると、円周も2倍、3倍になるんだ。',
    simpler:
      'かんのまわりにひもをまいてのばすと、かんのはばの3つ分より少し長くなるよ。',
    alternative: `直径${diameter}の3倍と、0.14倍に分けて計算してから、たしてもいいよ。`,
  }),
  buildFigure: (_sizes, [label], showsIdea) =>
    showsIdea
      ? {
          type: 'tapeDiagram',
          tapes: [
            {
              segments: [
                ...Array(3).fill({length: 1, label: '直径', tone: 'primary'}),
                {length: 0.14, tone: 'accent', isHighlighted: true},
              ],
              braces: [{side: 'above', from: 0, to: 3.14, label: '円周'}],
            },
          ],
        }
      : buildCircleFigure(1, label, true),
  listMistakes: ([diameter]) => [
    [
      '直径と半径のとりちがえ',
      `${diameter}×2×3.14`,
      '問題の長さは、はじめから直径だよ。',
    ],
    [
      '直径と半径のとりちがえ',
      `${diameter}÷2×3.14`,
      '円周率をかけるのは、半径ではなく直径だよ。',
    ],
  ],
};

const fromRadius: Formula = {
  ...fromDiameter,
  dimensions: [{name: '半径'}],
  words: '半径×2×3.14',
  formatExpression: ([radius]) => `${radius}×2×3.14`,
  describe: ([radius]) => ({
    ...fromDiameter.describe(['']),
    notice: `${radius}は、中心から円周までの半径だね。\n直径は、半径のいくつ分かな。`,
  }),
  buildFigure: (sizes, labels, showsIdea) =>
    showsIdea
      ? fromDiameter.buildFigure(sizes, labels, true)
      : buildCircleFigure(1, labels[0], false),
  listMistakes: ([radius]) => [
    [
      '直径と半径のとりちがえ',
      `${radius}×3.14`,
      '円周率をかけるのは直径だよ。半径を何倍するかな。',
    ],
    [
      '面積とのとりちがえ',
      `${radius}×${radius}×3.14`,
      'それは面積の式だね。円周は、直径の何倍かな。',
    ],
  ],
};

function createSemicircleFormula(
  circle: Formula,
  isDiameter: boolean,
): Formula {
  const formatDiameter = (length: string) =>
    isDiameter ? length : `${length}×2`;
  return {
    ...circle,
    shape: '半円',
    measure: 'まわりの長さ',
    words: '直径×3.14÷2＋直径',
    formatExpression: ([length]) =>
      `${circle.formatExpression([length])}÷2+${formatDiameter(length)}`,
    describe: ([length]) => ({
      notice:
        '半円のふちを、指でひと回りなぞろう。\n曲線のほかに、通る所はないかな。',
      question: '曲線の部分は、円周全体のどれだけにあたるかな。',
      explanation:
        'まわりは、曲線と直線でできているよ。曲線は円周の半分、直線は直径だから、その2つをたすんだ。',
      reason: `円を半分に切ると、${length}の線がある切り口も、新しくまわりになるからだよ。`,
      simpler:
        '半分のピザをひもでかこむには、丸いふちのほかに、切り口の分のひももいるね。',
      alternative: '曲線の部分は、半径に円周率をかけて求めてもいいよ。',
    }),
    buildFigure: (_sizes, [label], showsIdea) =>
      buildCircleFigure(2, label, isDiameter, showsIdea),
    listMistakes: values => [
      [
        '直線部分のたし忘れ',
        `${circle.formatExpression(values)}÷2`,
        'それは曲線の部分だけだね。まっすぐな所もたそう。',
      ],
    ],
  };
}

export const circumference = defineFormulaUnit(
  {
    id: 'E5/circumference',
    grade: 'E5',
    topic: '円周の長さ',
    prerequisiteId: 'E3/radiusAndDiameter',
    keywords: ['円周', '円周率', '直径'],
    examples: [
      '直径6cmの円の円周の長さは何cmですか。',
      '次の円の円周の長さを求めましょう。（円周率は3.14）\n半径4.5cmの円',
      '円周が31.4cmの円の直径は何cmですか。',
      '直径10cmの半円のまわりの長さを求めましょう。',
    ],
    parentGuide: {
      method:
        'どんな円でも、円周は直径の約3.14倍（円周率）です。半径が書かれているときは、先に2倍して直径にします。',
      commonMistake:
        '半径にそのまま3.14をかけたり、半円のまわりで直径をたし忘れたりしがちです。',
      questions: [
        '「書いてあるのは、直径？ 半径？」',
        '「答えは、直径の3倍より少し大きい？」',
      ],
    },
  },
  [
    fromDiameter,
    fromRadius,
    createSemicircleFormula(fromDiameter, true),
    createSemicircleFormula(fromRadius, false),
  ],
);
