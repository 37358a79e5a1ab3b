import {
  formatLatex,
  hasNodeType,
  unwrapGroups,
  type Expression,
} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {addBrackets, joinTerms} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {markTerms} from '../../rules/algebra/display';
import {
  formatBracketProduct,
  listSummands,
  mapChildNodes,
  splitProduct,
} from '../../rules/algebra/structure';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {listChain} from '../../rules/rewriting/operands';
import {buildValueCheck} from '../../rules/rewriting/rewriteSlides';
import {buildAnswer} from '../../rules/wording/answers';

const SIGNS =
  '(?:(?:乗法|除法|かけ算|わり算)?の?記号|[×÷])(?:[,やと]?の?(?:[×÷]|記号))*';

interface Convention {
  hints: [string, string];
  /** Each is stated only when its pattern matches `SOURCE=RESULT` in LaTeX. */
  rules: [RegExp, string][];
  reason: string;
  takeaway: string;
  example: string;
}

const OMITTING: Convention = {
  hints: [
    '×や÷でつながった部分が1つの項だよ。省ける記号と、省けない記号はどれかな。',
    '記号を省くとき、数と文字は、それぞれどこに書くのかな。',
  ],
  rules: [
    [
      /\\times/,
      '積は1つのまとまりだから、×を省く。数を前に出し、文字はアルファベット順にならべる。',
    ],
    [/(?<![\d.])1(?![\d.]).*=/, '文字にかける1は書かない。'],
    [/=.*\^/, '同じ文字の積は指数で表す。'],
    [/\\div/, '÷は、わる数を分母にして分数で表す。'],
    [/=.*[\da-z})][-+]/, '＋と−は、省くと積に見えるから残すよ。'],
  ],
  reason:
    '書き方をそろえると式が短くなり、どこまでが1つの項かがひと目でわかるからだよ。',
  takeaway: '×は省いて数を前に、÷は分数に。',
  example: '$m×7$は$7m$、$m÷7$は$\\frac{m}{7}$と書くよ。',
};
const RESTORING: Convention = {
  hints: [
    '数や文字がとなり合っているところには、どんな記号がかくれているかな。',
    '分数の横線や指数は、どんな計算を表しているかな。',
  ],
  rules: [
    [/×|\\times/, 'となり合う数や文字の間には、×がかくれている。'],
    [/\^/, '指数は、同じ文字をかける個数を表す。'],
    [/\\frac/, '分数は、分子÷分母のこと。'],
    [/=.*\([^)]+[-+]/, '和や差はひとまとまりだから、かっこをつけるよ。'],
  ],
  reason:
    '文字式では、×を省き、÷を分数で書く約束だったね。その約束を逆にたどれば、かくれていた記号がもどるんだ。',
  takeaway: 'となり合えば×、分数は÷、分子の和にはかっこ。',
  example: '$7m$は$7×m$、$\\frac{m}{7}$は$m÷7$のことだよ。',
};
const POWERS: Convention = {
  hints: [
    'くり返しかけられているのは、どの数かな。',
    'その数は何個あるかな。符号や分数ごと指数をつけるには、どう書けばいいかな。',
  ],
  rules: [
    [/\^/, '同じ数の積は、かけた個数を右上に書いて表す。'],
    [/=.*\(/, '負の数や分数は、全体に指数がつくように、かっこで囲むよ。'],
  ],
  reason:
    '同じ数のかけ算を短く書く約束が、累乗だよ。指数はすぐ左の数やかっこにだけつくから、くり返す部分がひと目でわかるんだ。',
  takeaway: '指数は、同じ数をかけ合わせた個数。',
  example: '$10×10×10$は、10が3個だから$10^3$と書くよ。',
};

function buildNotationDraft(
  expression: Expression,
  result: string,
  convention: Convention,
): ExplanationDraft {
  const source = formatLatex(expression);
  const marked = markTerms(
    listSummands(expression).map(formatLatex),
    (_, index) => (index % 2 ? 'B' : 'A'),
  );
  const {check, bindings} = buildValueCheck(expression);
  const rules = convention.rules.flatMap(([pattern, rule]) =>
    pattern.test(`${source}=${result}`) ? rule : [],
  );
  return {
    hints: [
      {
        title: '式のつくりを見よう',
        body: convention.hints[0],
        narration: '計算して答えを出すのではなく、書き方を変える問題だよ。',
        figure: buildWorkingFigure(source),
      },
      {
        title: '書き方のきまり',
        body: convention.hints[1],
        narration: '色のついたまとまりごとに、書きなおしてみよう。',
        figure: buildWorkingFigure(marked),
      },
    ],
    steps: [
      {
        title: 'きまりに合わせて書く',
        body: `${rules.join('')}\n$${source}=\\square$`,
        narration:
          '見た目は変わっても、式の表す数は変わらないよ。左から順になおしていこう。',
        reason: convention.reason,
        figure: buildWorkingFigure(marked, '\\square'),
      },
    ],
    answer: buildAnswer(result),
    conclusion: {
      check,
      takeaway: convention.takeaway,
      narration: `答えは$${result}$。もとの式にもどせるかも、ためしてみよう。`,
    },
    bindings,
    mistakes: [
      {
        name: '符号の書き落とし',
        answerText: getValue(expression).hasMinusSign
          ? `$${getValue(expression).neg()}$`
          : buildAnswer(result).text,
        hint: 'マイナスの符号は省けないよ。もとの式と見くらべよう。',
      },
    ],
    simplerExplanations: [
      `$${formatLatex(listSummands(expression)[0])}$を、符号、数、文字の順に、1つずつ見ていこう。`,
      convention.example,
    ],
    alternativeMethod: `$${source}$を、左から2つずつ順に書きなおしていってもいいよ。`,
  };
}

function omitSigns(summand: Expression): string {
  const {multiplier, brackets} = splitProduct(summand)!;
  if (brackets.length === 0) {
    return multiplier.isDecimal
      ? `${multiplier}`
      : multiplier.toSingleFraction();
  }
  const denominator = multiplier.getDenominator();
  const numerator = formatBracketProduct({
    multiplier: multiplier.abs().mul(denominator),
    brackets,
  });
  const sum = formatLatex(brackets[0].sum);
  return denominator.equals(1) || multiplier.isDecimal
    ? formatBracketProduct({multiplier, brackets})
    : `${multiplier.hasMinusSign ? '-' : ''}\\frac{${numerator === addBrackets(sum) ? sum : numerator}}{${denominator}}`;
}

function restoreSigns(source: Expression): Expression {
  const node = mapChildNodes(source, restoreSigns);
  const listFactors = (factors: Expression[]) =>
    factors.flatMap(factor => listChain(factor).map(operand => operand.node));
  const joinOperands = (operator: '×' | '÷', operands: Expression[]) =>
    operands.reduce((left, right) => ({type: 'binary', operator, left, right}));
  switch (node.type) {
    case 'product':
      return joinOperands('×', listFactors(node.factors));
    case 'power':
      return joinOperands(
        '×',
        Array(getValue(node.exponent).toNumber()).fill(node.base),
      );
    case 'fraction':
      return hasNodeType(node, 'variable')
        ? joinOperands('÷', [
            node.numerator,
            ...listFactors([node.denominator]),
          ])
        : node;
    default:
      return node;
  }
}

function formatPowers(expression: Expression): string {
  const bases = listChain(expression).map(({value}) => value.toBase());
  return [...new Set(bases)]
    .map(base =>
      `${base}^{${bases.filter(other => other === base).length}}`.replace(
        '^{1}',
        '',
      ),
    )
    .join('×');
}

function listPractice(random: Random): [string, string, string] {
  const [a, b] = [random.pickInteger(2, 9), random.pickInteger(2, 9)];
  return [
    `$y\\times x\\times(-${a})$ を，文字式の表し方にしたがって表しなさい。`,
    `$${b}a^2b$ を，記号×を使って表しなさい。`,
    `$a\\times ${a}-(b+1)\\div ${b}$ を，文字式の表し方にしたがって表しなさい。`,
  ];
}

function defineNotationQuestion(
  trigger: RegExp,
  convention: Convention,
  convert: (expression: Expression) => string | null,
) {
  return defineQuestion<{expression: Expression; result: string}>({
    trigger,
    readQuestion(reader) {
      reader.takeMatches(trigger);
      reader.takeMatches(/式|積/);
      const [expression] = reader
        .takeExpressions('<expression>')
        .map(unwrapGroups);
      const result = expression && convert(expression);
      return result && result !== formatLatex(expression)
        ? {expression, result}
        : null;
    },
    buildExplanation: ({expression, result}) =>
      buildNotationDraft(expression, result, convention),
    generateSimilarProblems(_, random) {
      const [omitting, restoring, harder] = listPractice(random);
      const factors = Array(random.pickInteger(2, 4)).fill(
        `(-${random.pickInteger(2, 9)})`,
      );
      const power = `$${factors.join('\\times')}$ を，累乗の指数を使って表しなさい。`;
      return convention === OMITTING
        ? [omitting, restoring, harder]
        : [convention === POWERS ? power : restoring, omitting, harder];
    },
  });
}

export const expressionNotation = defineUnitFromForms({
  id: 'J1/expressionNotation',
  grade: 'J1',
  topic: '文字式の表し方',
  keywords: ['文字式の表し方', '記号', '式で表'],
  examples: [
    '$b\\times a\\times(-3)$を，文字式の表し方にしたがって表しなさい。',
    '$(x+y)\\div 4$を，記号×，÷を使わないで表しなさい。',
    '$\\frac{3a^2}{b}$を，記号×，÷を使って表しなさい。',
    '$(-5)\\times(-5)\\times(-5)$を，累乗の指数を使って表しなさい。',
  ],
  parentGuide: {
    method:
      '×を省く、数を文字の前に書く、÷は分数にする、という約束を学びます。どこまでが1つの項かを見やすくするためです。',
    commonMistake:
      '＋や−まで省いたり、0.1の1を省いたり、分子の和にかっこをつけ忘れたりしがちです。',
    questions: [
      '「ここには、どんな記号がかくれている？」',
      '「わる数は、分母と分子のどちら？」',
    ],
  },
  forms: [
    defineNotationQuestion(
      new RegExp(
        `(?:文字式|文字を使った式|積|商)の表し方(?:のきまり)?(?:に(?:したがって|従って)|で)|${SIGNS}を(?:(?:使わ|用い)(?:ないで|ずに|ない)|(?:省|はぶ)いて)`,
      ),
      OMITTING,
      expression =>
        listSummands(expression).every(splitProduct)
          ? joinTerms(listSummands(expression).map(omitSigns))
          : null,
    ),
    defineNotationQuestion(
      new RegExp(`${SIGNS}を使っ[てた]`),
      RESTORING,
      expression => formatLatex(restoreSigns(expression)),
    ),
    defineNotationQuestion(
      /(?:累乗の)?指数を使って|累乗の形で/,
      POWERS,
      expression =>
        listChain(expression).every(
          ({value, isDivisor}) => value.isRational && !isDivisor,
        )
          ? formatPowers(expression)
          : null,
    ),
  ],
});
