import {ONE, type Polynomial} from '../../math/Polynomial';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';
import {buildAnswer, formatValue} from '../../rules/wording/answers';

const reciprocalQuestion = defineQuestion<Polynomial>({
  trigger: /逆数/,
  readQuestion(reader) {
    const value =
      reader.takeMatch(/(?:数の)?逆数/) && reader.takeValue('<number>');
    return value?.isRational && !value.isZero && value;
  },
  buildExplanation(value) {
    const reciprocal = ONE.div(value).withDecimals(false);
    const {n, d} = value.coefficient;
    const fraction = `${value.toSigned()[0]}\\frac{\\markA{${n}}}{\\markB{${d}}}`;
    const figure = buildWorkingFigure(
      `\\left(${fraction}\\right)×\\square`,
      '1',
    );
    return {
      hints: [
        {
          title: '逆数とは',
          body: `$${value}$とその逆数をかけると、積はいくつになるのかな。`,
          narration: '小学校で習った逆数の意味は、負の数でも変わらないよ。',
        },
        {
          title: '符号を考える',
          body: `$${value}$を分数の形で見よう。積を正にするには、どちらの符号の数をかければいいかな。`,
          narration: '符号と、分母分子の形を、別々に考えてみよう。',
          figure,
        },
      ],
      steps: [
        {
          title: '分母と分子を入れかえる',
          body: `積が正になるのは同符号のときだから、符号はそのまま。${n}と${d}を入れかえれば、約分できて積が1になる。\n$${value.toOperand()}×\\square=1$`,
          narration:
            '上と下を入れかえてかけると、全部約分できるね。符号まで変えないように気をつけよう。',
          reason: `符号を変えると積が$-1$になってしまう。逆数は、$${value}$との積がちょうど1になる数なんだ。`,
          figure,
        },
      ],
      answer: buildAnswer(reciprocal),
      conclusion: {
        check: `$${value.toOperand()}×${reciprocal.toOperand()}=1$`,
        takeaway: '逆数にしても、符号は変わらない。',
        narration: `答えは$${reciprocal}$。もとの数にかけると、ちゃんと1になるね。`,
      },
      mistakes: [reciprocal.neg(), value.neg()].map(mistaken => ({
        name: '逆数で符号を変える',
        answerText: formatValue(mistaken),
        hint: `その数を$${value}$にかけてみよう。積は1になるかな。`,
      })),
      simplerExplanations: [
        `まず符号をかくして$${value.abs()}$の逆数を考え、あとから同じ符号をつけよう。`,
        '整数は分母が1の分数、小数は分母が10や100の分数になおすと、ひっくり返せるよ。',
      ],
      alternativeMethod: `$1÷${value.toOperand()}$を計算しても求められるよ。`,
    };
  },
  generateSimilarProblems: (_, random) => [
    `$-\\frac{${random.pickInteger(2, 6)}}{7}$ の逆数を求めなさい。`,
    `$-${random.pickInteger(2, 9)}$ の逆数を求めなさい。`,
    `$-0.${random.pickInteger(2, 9)}$ の逆数を求めなさい。`,
  ],
});

export const signedMultiplication = defineUnitFromForms({
  id: 'J1/signedMultiplication',
  grade: 'J1',
  topic: '正負の数の乗法と除法',
  prerequisiteId: 'J1/signedAddition',
  keywords: ['乗法', '除法', '累乗', '指数', '逆数'],
  examples: [
    '$(-4)\\times(-7)$',
    '$-3^2$',
    '$(-2)^3$',
    '$18\\div(-4)\\times(-2)$',
    '$\\left(-\\frac{3}{4}\\right)\\div\\frac{9}{8}$',
    '$-\\frac{2}{5}$の逆数を求めなさい。',
  ],
  parentGuide: {
    method:
      '負の数の個数で先に符号を決め、そのあと絶対値を計算します。符号と数を分けると、小学校の計算がそのまま使えるためです。',
    commonMistake:
      '累乗で、指数がかっこ全体についているのか、数だけについているのかを取りちがえがちです。',
    questions: [
      '「負の数は何個ある？」',
      '「その指数は、どこまでについている？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'signedProduct',
      narrations: [
        'すぐに計算を始めないで、式の形を見よう。マイナスは、どこについているかな。',
        '符号を決めることと、数を計算することを、分けて考えるのがこつだよ。',
      ],
      listPractice(random) {
        const [a, b, c] = [9, 9, 5].map(max => random.pickInteger(2, max));
        return [
          `(-${a})\\times ${b}`,
          `(-${a * b})\\div(-${a})`,
          `(-${c})^2\\times(-${a * b})\\div ${b}`,
        ];
      },
    }),
    reciprocalQuestion,
  ],
});
