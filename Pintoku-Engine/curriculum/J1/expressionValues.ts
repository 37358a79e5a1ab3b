import {
  formatLatex,
  hasNodeType,
  listVariables,
  parseExpression,
  type Expression,
} from '@pintoku/common';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {
  createBinding,
  formatAssignments,
  formatSubstitution,
} from '../../rules/algebra/display';
import {
  pickBinomial,
  pickSigned,
  varyNumbers,
} from '../../rules/algebra/practice';
import {listSummands} from '../../rules/algebra/structure';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {formatFactors, listFactors} from '../../rules/factoring/factorFormulas';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {
  buildRewriteSteps,
  buildStepsToBlank,
  buildValueCheck,
  listRewriteMistakes,
} from '../../rules/rewriting/rewriteSlides';
import {simplifyExpression} from '../../rules/rewriting/simplifyExpression';
import {buildAnswer, formatValue} from '../../rules/wording/answers';

interface Substitution {
  expression: Expression;
  values: Record<string, Polynomial>;
  /** The root whose fractional part is the one value. */
  root?: Polynomial;
}

/** The form to substitute into: factored when that makes a factor simple, and otherwise simplified. */
function prepareExpression({expression, values}: Substitution): {
  latex: string;
  steps: StepDraft[];
} {
  const source = formatLatex(expression);
  const factors = listFactors(getValue(expression));
  const givens = Object.values(values);
  const isAwkward = givens.some(
    value => value.hasRoot || value.coefficient.n > 10n,
  );
  const simpleFactor = factors.find(factor => {
    const value = factor.substituteValues(values);
    const isSimple = givens.some(given => given.hasRoot)
      ? value.terms.length === 1
      : /^-?(?:\d|\d+0)$/.test(`${value}`);
    return (
      isAwkward && factors.length > 1 && factor.terms.length > 1 && isSimple
    );
  });
  if (simpleFactor && formatFactors(factors) !== source) {
    const latex = formatFactors(factors);
    const step = {
      title: '先に因数分解する',
      body: `$${simpleFactor}$の値は簡単になる。因数分解して$${simpleFactor}$を作っておけば、大変な2乗の計算をしなくてすむよ。`,
      narration:
        '代入する数を見て、どんな形なら楽になるかを考えるのがこつだよ。',
      reason: `$${source}$と$${latex}$は同じ式だから、どちらに代入しても値は同じなんだ。`,
      figure: buildWorkingFigure(source, [latex, '因数分解']),
    };
    return {latex, steps: [step]};
  }
  const simplified = simplifyExpression(expression);
  return simplified &&
    simplified.resultLatex.length < source.length - 2 &&
    hasNodeType(expression, 'binary')
    ? {
        latex: simplified.resultLatex,
        steps: buildRewriteSteps(simplified.rewrites),
      }
    : {latex: source, steps: []};
}

function buildFractionalPartStep(root: Polynomial, letter: string): StepDraft {
  const whole = Math.floor(root.toNumber());
  return {
    title: '小数部分を式で表す',
    body: `$${whole}<${root}<${whole + 1}$だから、整数部分は${whole}。小数部分は、もとの数から整数部分をひいた残りだね。\n$${letter}=${root}-${whole}$`,
    narration: '限りなく続く小数も、こう書けば正確に表せるよ。',
    reason: `$${root.pow(2)}$は$${whole}^2$と$${whole + 1}^2$の間にあるからだよ。`,
  };
}

function buildSubstitutionDraft(substitution: Substitution): ExplanationDraft {
  const {expression, values} = substitution;
  const source = formatLatex(expression);
  const [[letter, value]] = Object.entries(values);
  const prepared = prepareExpression(substitution);
  const substituted = formatSubstitution(prepared.latex, values);
  const {rewrites, resultLatex} = simplifyExpression(
    parseExpression(substituted)!,
  )!;
  const isPrepared = prepared.steps.length > 0;
  const valueCheck = buildValueCheck(parseExpression(substituted)!);
  const termValues = listSummands(expression).map(summand =>
    getValue(summand).substituteValues(values),
  );
  const unsignedValues = Object.fromEntries(
    Object.entries(values).map(([name, given]) => [name, given.abs()]),
  );
  return {
    hints: [
      {
        title: isPrepared ? 'すぐに代入する？' : 'かくれた記号',
        body: isPrepared
          ? `$${source}$にそのまま代入すると大変だね。先に式の形を変えられないかな。`
          : `$${source}$の$${letter}$には、どんな計算がされているかな。`,
        narration:
          '文字は、数を入れる箱のようなものだよ。入れる前に、式のつくりを確かめよう。',
        figure: buildWorkingFigure(source),
      },
      {
        title: '文字をおきかえる',
        body: `${isPrepared ? '形を変えた式の' : ''}$${letter}$のところに、$${value}$をまるごと入れるよ。×やかっこは、どこに必要かな。`,
        narration:
          '負の数や式を入れるときは、かっこをつけると、符号のまちがいを防げるよ。',
      },
    ],
    hintValues: [`${value}`],
    steps: [
      ...(substitution.root
        ? [buildFractionalPartStep(substitution.root, letter)]
        : []),
      ...prepared.steps,
      {
        title: '代入する',
        body: `文字はその値を表しているから、$${formatAssignments(values)}$におきかえてよい。省かれていた×をもどして書こう。${rewrites.length > 0 ? '' : '\n式の値は □'}`,
        narration:
          '色のついたところが、文字のあった場所だよ。負の数や式は、かっこごと入れるんだね。',
        reason: `$${letter}$は$${value}$全体で1つの数。×やかっこを書かないと、ひき算や別の数に見えてしまうんだ。`,
        figure: buildWorkingFigure(prepared.latex, [
          rewrites.length > 0 ? substituted : '\\square',
          '代入',
        ]),
      },
      ...(rewrites.length > 0 ? buildStepsToBlank(rewrites) : []),
    ],
    answer: buildAnswer(resultLatex),
    conclusion: {
      check:
        termValues.length > 1
          ? `もとの式の項ごとに求めても $${termValues.map(term => term.toOperand()).join('+')}=${resultLatex}$`
          : valueCheck.check,
      takeaway: isPrepared
        ? '式を計算しやすい形にしてから、代入しよう。'
        : '×をもどし、負の数はかっこをつけて代入しよう。',
      narration: `答えは$${resultLatex}$。代入した式を省かずに書くのが、まちがえないこつだよ。`,
    },
    bindings: [createBinding(values), ...valueCheck.bindings],
    mistakes: [
      {
        name: '代入する数の符号の見落とし',
        answerText: formatValue(
          getValue(expression).substituteValues(unsignedValues),
        ),
        hint: '負の数は、−もいっしょに、かっこをつけて代入したかな。',
      },
      ...listRewriteMistakes(rewrites),
    ].filter(
      ({answerText}) =>
        !getValue(answerText.replaceAll('$', '')).equals(getValue(resultLatex)),
    ),
    simplerExplanations: [
      `式の$${letter}$を全部（ ）に書きかえてから、その中に$${value}$を書きこもう。`,
      '1個$m$円のパン7個の代金は$7m$円。1個100円なら$7×100$だね。これが代入だよ。',
    ],
    alternativeMethod: isPrepared
      ? `計算はふえるけれど、$${source}$にそのまま代入しても同じ値になるよ。`
      : `$${source}$の項を1つずつ別の行で計算して、最後に合わせてもいいよ。`,
  };
}

const substitutionQuestion = defineQuestion<Substitution>({
  trigger: /とき|代入|として|とする/,
  readQuestion(reader) {
    const [, rootLatex, partLetter] =
      reader.takeMatch(/(\\sqrt\{\d{1,4}\})の小数部分を([a-z])/) ?? [];
    const root = rootLatex ? getValue(rootLatex) : undefined;
    const values = root
      ? {[partLetter]: root.sub(Math.floor(root.toNumber()))}
      : reader.takeAssignments();
    reader.takeMatch(/[a-z](?:,[a-z])?(?:の式で|を使って)/);
    const [expression] = reader.takeExpressions('<expression>');
    reader.takeMatches(/を代入し(?:て|た|なさい)|を代入すると|簡単に|式|値/);
    const letters = expression ? listVariables(expression) : [];
    const isDefined = Object.values(values).every(value =>
      value.letters.every(letter => !(letter in values)),
    );
    return (
      isDefined &&
      letters.length > 0 &&
      expression.type !== 'variable' &&
      letters.every(letter => letter in values) && {expression, values, root}
    );
  },
  buildExplanation: buildSubstitutionDraft,
  generateSimilarProblems({expression, values}, random) {
    const formatProblem = (assignments: string, latex: string) =>
      `$${assignments}$ のとき，$${latex}$ の値を求めなさい。`;
    const assignments = formatAssignments(values);
    const [a, b] = [random.pickInteger(2, 5), random.pickItem([2, 3, 5])];
    const same = formatProblem(
      varyNumbers(assignments, random, () => true) ?? assignments,
      formatLatex(expression),
    );
    return Object.values(values).some(value => value.hasRoot)
      ? [
          same,
          formatProblem(`x=\\sqrt{${b}}-${a}`, `${getValue(`(x+${a})^2`)}`),
          formatProblem(
            `x=\\sqrt{${b}}+${a},\\ y=\\sqrt{${b}}-${a}`,
            'x^2-y^2',
          ),
        ]
      : [
          same,
          formatProblem(`a=-${a}`, `a^2-${b}a`),
          formatProblem(
            `x=${pickSigned(random, 2, 4)},\\ y=-${b}`,
            `${a}(${pickBinomial(random, 'x', 'y')})-(x+y)`,
          ),
        ];
  },
});

export const expressionValues = defineUnitFromForms({
  id: 'J1/expressionValues',
  grade: 'J1',
  topic: '式の値',
  prerequisiteId: 'J1/signedOperations',
  keywords: ['式の値', '代入'],
  examples: [
    '$x=-2$のとき，$3x^2-4x$の値を求めなさい。',
    '$a=3$，$b=-\\frac{1}{2}$のとき，$3(a-2b)-(a+4b)$の値を求めなさい。',
    '$x=\\sqrt{3}+2$のとき，$x^2-4x+4$の値を求めなさい。',
    '$A=2x-1$，$B=x+3$のとき，$2A-B$を計算しなさい。',
  ],
  parentGuide: {
    method:
      '省かれている×をもどし、負の数にはかっこをつけて代入します。長い式は、先に簡単にしてから代入します。',
    commonMistake:
      '負の数を2乗するところで、かっこをつけずに符号をまちがえがちです。',
    questions: [
      '「文字のところに、かっこごと入れた？」',
      '「代入する前に、式を簡単にできない？」',
    ],
  },
  forms: [substitutionQuestion],
});
