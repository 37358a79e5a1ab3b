import {
  formatLatex,
  hasNodeType,
  isExpression,
  type Expression,
} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {evaluatePolynomial, getValue} from '../../math/evaluatePolynomial';
import type {Random} from '../../math/random';
import type {Problem} from '../../problem/types';
import {createBinding} from '../../rules/algebra/display';
import {pickDistinct} from '../../rules/algebra/practice';
import {
  factorExpression,
  substituteBrackets,
  type Factoring,
} from '../../rules/factoring/factorExpression';
import {findNotation} from '../../rules/questions/instructions';
import {buildRewriteDraft} from '../../rules/rewriting/expressionForm';
import {findPlainTerms} from '../../rules/rewriting/operands';
import {defineUnit} from '../unit';

/** Without an instruction, a polynomial with nothing left to simplify can only be meant for factoring. */
function isFactoringTask(
  expression: Expression,
  {calculation, grade}: Problem,
): boolean {
  if (calculation?.instruction.task) {
    return true;
  }
  const substituted = grade === 'J3' && substituteBrackets(expression);
  if (substituted && Object.keys(substituted.substitutions).length === 1) {
    throw new ProblemRejection(
      'needs_confirmation',
      'the expression may be meant for expanding or for factoring',
      ['因数分解', '展開'].map(
        task => `$${formatLatex(expression)}$ を${task}しなさい。`,
      ),
    );
  }
  return (
    findPlainTerms(expression)?.length === getValue(expression).terms.length
  );
}

function createPractice(random: Random): Record<string, string> {
  const [a, b, c] = pickDistinct(random, [2, 3, 5, 7], 3);
  const sign = random.pickItem(['+', '-']);
  const expandProduct = (latex: string) => `${getValue(latex)}`;
  return {
    commonFactor: expandProduct(`${a}x(${b}x${sign}${c}y)`),
    differenceOfSquares: `${a * a}x^2-${b * b}`,
    perfectSquare: expandProduct(`(x${sign}${a + 1})^2`),
    sumAndProduct: expandProduct(`(x${sign}${a})(x-${b})`),
    crossProducts: expandProduct(`(${a}x+1)(x${sign}${b})`),
    grouping: expandProduct(`(x${sign}${a})(y+${b})`),
    squareGrouping: expandProduct(`(x${sign}${a})^2-y^2`),
    substituteBracket: `(x+y)^2${sign}${a + b}(x+y)+${a * b}`,
    expandFirst: `x(x+${a + b})+${a * b}`,
    twoLetters: expandProduct(`(a+${b}b)(a-${c}b)`),
    twoSteps: expandProduct(`${Math.min(a, 3)}a(x${sign}${b})(x-1)`),
  };
}

export const factoring = defineUnit<Factoring & {expression: Expression}>({
  id: 'J3/factoring',
  grade: 'J3',
  topic: '因数分解',
  prerequisiteId: 'J3/expansion',
  keywords: ['因数分解', '共通因数'],
  examples: [
    '$x^2+2x-15$を因数分解しなさい。',
    '$6a^2b-9ab$を因数分解しなさい。',
    '$9x^2-16y^2$',
    '$4x^2-12x+9$を因数分解しなさい。',
    '$2x^2-8x-24$を因数分解しなさい。',
    '$(x+1)^2-5(x+1)+6$を因数分解しなさい。',
    '$xy+2x-3y-6$を因数分解しなさい。',
  ],
  parentGuide: {
    method:
      '展開の逆として教えます。まず共通因数をくくり出し、次に乗法公式のどの形かを見分けます。積の形にする力は、二次方程式を解くときに使います。',
    commonMistake:
      '2数の符号を逆にしたり、まだ分解できる因数を残したまま終えたりしがちです。',
    questions: [
      '「全部の項に共通なものはある？」',
      '「展開すると、もとの式にもどる？」',
    ],
  },

  recognizeProblem(problem) {
    const expression = findNotation(problem, {
      task: ['factor'],
      method: ['shortcut', 'factoring'],
    });
    if (
      !expression ||
      !isExpression(expression) ||
      hasNodeType(expression, 'root')
    ) {
      return null;
    }
    const value = evaluatePolynomial(expression);
    const result =
      value?.degree &&
      value.getDenominator().isRational &&
      isFactoringTask(expression, problem)
        ? factorExpression(expression)
        : null;
    return result && {...result, expression};
  },

  buildExplanation(parsed) {
    const draft = buildRewriteDraft(parsed, [
      '因数分解は、式をかけ算の形になおすことだよ。どんな式を展開したらこうなるか、逆に考えよう。',
      '共通因数はないか、公式の形ではないか。この順に調べていくよ。',
    ]);
    return {
      ...draft,
      conclusion: {
        ...draft.conclusion,
        check: `展開すると $${getValue(parsed.expression)}$`,
      },
      bindings: [createBinding(parsed.substitutions)],
    };
  },

  generateSimilarProblems({rewrites}, random) {
    const practice = createPractice(random);
    const formatProblem = (name: string) =>
      `$${practice[name]}$ を因数分解しなさい。`;
    return [
      formatProblem(rewrites[0].ruleName),
      formatProblem('twoLetters'),
      formatProblem('twoSteps'),
    ];
  },
});
