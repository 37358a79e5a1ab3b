import {formatLatex, listVariables, type RelationNode} from '@pintoku/common';
import type {SlideDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {buildEquationFigure} from '../../rules/algebra/display';
import {pickDistinct} from '../../rules/algebra/practice';
import {
  buildQuadraticSteps,
  listRootBindings,
  solveQuadraticEquation,
  type QuadraticSolution,
} from '../../rules/equations';
import {evaluateSide} from '../../rules/equations/linearForm';
import {QUADRATIC_FORMULA} from '../../rules/equations/quadraticSlides';
import {
  formatRoots,
  QUADRATIC_METHODS,
  type QuadraticMethod,
} from '../../rules/equations/solveQuadratic';
import {findNotation} from '../../rules/questions/instructions';
import {defineUnit} from '../unit';

interface QuadraticEquation extends QuadraticSolution {
  relation: RelationNode;
}

function describePlan({
  plan,
  letter,
  coefficients: [a, b, c],
}: QuadraticSolution) {
  const byFormula = `解の公式の$a$に$${a}$、$b$に$${b}$、$c$に$${c}$を代入しても解けるよ。`;
  switch (plan.method) {
    case 'factoring':
      return {
        observation:
          '右辺が0で、左辺が積の形なら解けるよ。2つの数をかけて0になるのは、どんなときかな。',
        suggestion: plan.factorization
          ? `$${getValue(`${a}${letter}^2+${b}${letter}+${c}`)}$を因数分解すると、どんな式の積になるかな。`
          : `$${plan.factors[0]}$が0になるのは、$${letter}$がいくつのときかな。`,
        takeaway: '積が0なら、どちらかの因数が0。',
        simpler: `$${plan.factors[0]}$と$${plan.factors[1]}$を、2枚のカードの数だと思おう。かけて0なら、どちらかのカードは0だね。`,
        alternativeMethod: byFormula,
      };
    case 'squareRoot':
      return {
        observation: `$${letter}$は、2乗の中にだけ出てくる形にできるね。2乗をもとにもどすには、何を考えればいいかな。`,
        suggestion: `$${plan.base}$を2乗すると$${plan.square}$になるよ。そんな数は、いくつあるかな。`,
        takeaway: '2乗の形にできたら、正と負の平方根を考える。',
        simpler: `$${plan.base}$を1つの箱とみよう。「箱×箱」が$${plan.square}$になる数を、負の数もふくめて探すよ。`,
        alternativeMethod: `すべての項を左辺に集めて、${byFormula}`,
      };
    case 'completingSquare':
      return {
        observation: `左辺が（$${letter}$の式）の2乗なら、平方根で解けるね。左辺に何をたせば、その形になるかな。`,
        suggestion: `平方の公式では、真ん中の係数が2倍になっていたね。$${letter}$の係数$${b}$の半分はいくつかな。`,
        takeaway: '係数の半分の2乗を両辺にたすと、2乗の形になる。',
        simpler: `$${plan.base.toBase()}^2$を展開して、左辺とくらべよう。足りない数を、両辺にたせばいいんだ。`,
        alternativeMethod: byFormula,
      };
    case 'quadraticFormula':
      return {
        observation:
          '因数分解がすぐに見つからなくても、どんな二次方程式にも使える方法があったね。何だったかな。',
        suggestion: `解の公式は$${QUADRATIC_FORMULA}$。$a$、$b$、$c$にあたる数は、符号もふくめて何かな。`,
        takeaway: '解の公式は、係数を符号ごと代入する。',
        simpler: `いっぺんに計算せず、$-b$、$b^2-4ac$、$2a$の3つを別々に求めてから組み立てよう。$b$は$${b}$だよ。`,
        alternativeMethod: `$${letter}^2$の係数を1にしてから、$${letter}$の係数の半分の2乗を両辺にたして、2乗の形にしても解けるよ。`,
      };
  }
}

function buildHints(equation: QuadraticEquation): [SlideDraft, SlideDraft] {
  const {observation, suggestion} = describePlan(equation);
  const given = formatLatex(equation.relation);
  const isRearranged = equation.moves.length > 0;
  return [
    {
      title: '解き方を選ぼう',
      body: observation,
      narration:
        '二次方程式は、式の形によって楽な解き方がちがうよ。まず形をよく見よう。',
      figure: buildEquationFigure(given),
    },
    {
      title: '最初の一手',
      body: (isRearranged ? '式を整理してから考えよう。' : '') + suggestion,
      narration:
        '2乗をなくして、一次方程式に持ちこむのが目標だよ。解は1つとは限らないね。',
      figure: isRearranged
        ? buildEquationFigure(given, [equation.equation, '整理する'])
        : buildEquationFigure(given),
    },
  ];
}

export const quadraticEquations = defineUnit<QuadraticEquation>({
  id: 'J3/quadraticEquations',
  grade: 'J3',
  topic: '二次方程式',
  prerequisiteId: 'J3/factoring',
  keywords: ['二次方程式', '解の公式', '2乗'],
  examples: [
    '$x^2-2x-15=0$',
    '$(x+2)(2x-5)=0$',
    '$2x^2=9x$',
    '$3x^2-24=0$',
    '$(x-3)^2=5$',
    '$2x^2+6x+1=0$',
    '$x^2+6x-2=0$を平方完成して解きなさい。',
    '$(x+3)(x-2)=4x+4$',
  ],
  parentGuide: {
    method:
      '平方根の考え、因数分解、解の公式を、式の形で使い分けます。因数分解できるときは解の公式を使わないほうが、速くて確実です。',
    commonMistake:
      '負の解を書き落としたり、両辺を文字でわって0の解をなくしたり、因数の符号をそのまま解にしたりしがちです。',
    questions: [
      '「どの解き方がいちばん楽そう？」',
      '「解を代入すると、どちらも式が成り立つ？」',
    ],
  },

  recognizeProblem(problem) {
    const {notation, instruction} = problem.calculation ?? {};
    const relation = findNotation(problem, {
      task: ['solve', 'calculate'],
      method: QUADRATIC_METHODS,
      targetVariable: notation && listVariables(notation),
    });
    if (relation?.type !== 'relation' || listVariables(relation).length !== 1) {
      return null;
    }
    const solution = solveQuadraticEquation(
      relation,
      instruction?.method as QuadraticMethod | undefined,
    );
    return solution && {...solution, relation};
  },

  buildExplanation(equation) {
    const {relation, letter, roots, resultLatex} = equation;
    const {takeaway, simpler, alternativeMethod} = describePlan(equation);
    // The conjugate of an irrational root holds for the same reason.
    const checks = roots
      .slice(0, roots[0].hasRoot ? 1 : 2)
      .map(
        root =>
          `$${root.toSingleFraction()}$を代入すると両辺とも$${evaluateSide(relation.operands[1], {[letter]: root})}$`,
      );
    return {
      hints: buildHints(equation),
      hintValues:
        equation.equation.match(/-?(?:\\frac\{\d+\}\{\d+\}|[\d.]+)/g) ?? [],
      steps: buildQuadraticSteps(equation, {endsWithBlank: true}),
      answer: {
        text: `$${resultLatex}$`,
        values: roots.map(root =>
          root.hasRoot ? root.toSingleFraction() : `${root}`,
        ),
      },
      conclusion: {
        check: checks.join('、'),
        takeaway,
        narration: `解は$${resultLatex}$。${roots.length > 1 ? '片方だけで終わらず、2つとも答えよう。' : '2つの解が重なって、1つになったんだね。'}`,
      },
      bindings: listRootBindings(equation),
      mistakes: [
        ...(roots[0].neg().equals(roots.at(-1)!)
          ? []
          : [
              {
                name: '解の符号のまちがい',
                answerText: `$${formatRoots(
                  letter,
                  roots.map(root => root.neg()),
                )}$`,
                hint: 'その値をもとの式に代入してみよう。式の中の数と解とでは、符号が逆になるところがないかな。',
              },
            ]),
        ...roots.map(root => ({
          name: '解の書き落とし',
          answerText: `$${formatRoots(letter, [root])}$`,
          hint: 'それも解の1つだよ。式を成り立たせる値は、ほかにもないかな。',
        })),
      ],
      simplerExplanations: [
        simpler,
        `方程式の解は、$${letter}$に入れると左右が等しくなる数のこと。2乗があると、そういう数がふつう2つあるんだ。`,
      ],
      alternativeMethod,
    };
  },

  generateSimilarProblems({plan}, random) {
    const [a, b, c] = pickDistinct(random, [2, 3, 5, 7], 3);
    const sign = random.pickItem(['+', '-']);
    const equations = {
      factoring: [
        `${getValue(`(x${sign}${a})(x-${b})`)}=0`,
        `x^2=${getValue(`${c - a}x+${a * c}`)}`,
        `(x+1)(x-${c})=${getValue(`(x+1)(x-${c})-(x+${a})(x-${b})`)}`,
      ],
      squareRoot: [
        `${a}x^2=${a * b * b}`,
        `(x${sign}${a})^2=${b}`,
        `${c}(x${sign}${b})^2-${c * a * a}=0`,
      ],
      completingSquare: [
        `x^2${sign}${2 * a}x-${b}=0`,
        `x^2${sign}${2 * c}x=${a}`,
        `x^2${sign}${2 * b + 1}x+1=0`,
      ],
      quadraticFormula: [
        `x^2${sign}${2 * a + 1}x+1=0`,
        `${b}x^2=${a}x+1`,
        `${Math.min(c, 3)}x^2${sign}${2 * a}x-2=0`,
      ],
    }[plan.method];
    const method = plan.method === 'completingSquare' ? '平方完成して' : '';
    return equations.map(
      latex => `方程式 $${latex}$ を${method}解きなさい。`,
    ) as [string, string, string];
  },
});
