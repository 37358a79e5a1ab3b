import {
  hasNodeType,
  isExpression,
  listVariables,
  type Notation,
} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {getValue} from '../../math/evaluatePolynomial';
import {pickSigned} from '../../rules/algebra/practice';
import {solveLinearEquation} from '../../rules/equations';
import {EquationDerivation} from '../../rules/equations/EquationDerivation';
import {
  buildLinearDraft,
  varyEquation,
  type LinearEquation,
} from '../../rules/equations/linearForm';
import {findNotation} from '../../rules/questions/instructions';
import {rejectAdvancedExpression} from '../../rules/rewriting/expressionForm';
import {defineUnit} from '../unit';

/** Inequalities, absolute values and degrees above 2 are solved in high school. */
function rejectAdvancedEquation(notation: Notation): void {
  if (notation.type === 'system') {
    notation.relations.forEach(rejectAdvancedEquation);
  }
  if (
    notation.type !== 'relation' ||
    listVariables(notation).length !== 1 ||
    hasNodeType(notation, 'blank', 'quantity')
  ) {
    return;
  }
  notation.operands.filter(isExpression).forEach(rejectAdvancedExpression);
  const degree = EquationDerivation.from(notation)?.getDifference().degree ?? 0;
  if (
    degree > 2 ||
    hasNodeType(notation, 'absolute') ||
    notation.operators.some(operator => '<>≦≧'.includes(operator))
  ) {
    throw new ProblemRejection(
      'too_advanced',
      'the relation is not a linear or quadratic equation',
    );
  }
}

export const linearEquations = defineUnit<LinearEquation>({
  id: 'J1/linearEquations',
  grade: 'J1',
  topic: '一次方程式',
  prerequisiteId: 'J1/linearExpressions',
  keywords: ['方程式', '移項', '等式の性質', 'ある数'],
  examples: [
    '$5x+3=2x+12$',
    '$x-7=-2$',
    '$-\\frac{2}{3}x=8$',
    '$3(x-4)=5x+2$',
    '$0.4x-1.3=0.1x+0.5$',
    '$\\frac{x+2}{4}=\\frac{x}{3}-1$',
  ],
  parentGuide: {
    method:
      '等式をつり合ったてんびんとみて、「両辺に同じことをしてよい」という性質から移項を教えます。手順の暗記では、かけてある数まで移項してしまうためです。',
    commonMistake:
      '移項で符号を変え忘れたり、分母をはらうときに整数の項へかけ忘れたりしがちです。',
    questions: [
      '「いま、両辺に何をしたの？」',
      '「その解をもとの式に入れると、左右は等しくなる？」',
    ],
  },

  recognizeProblem(problem) {
    const notation = problem.calculation?.notation;
    const relation = findNotation(problem, {
      task: ['solve', 'calculate'],
      targetVariable: notation && listVariables(notation),
    });
    if (!relation || hasNodeType(relation, 'ratio')) {
      return null;
    }
    rejectAdvancedEquation(relation);
    const solution = solveLinearEquation(relation);
    return relation.type === 'relation' && solution?.moves.length
      ? {...solution, relation}
      : null;
  },

  buildExplanation: buildLinearDraft,

  generateSimilarProblems(equation, random) {
    const root = pickSigned(random, 2, 6);
    const [a, b, c] = [
      random.pickInteger(5, 8),
      pickSigned(random, 1, 9),
      random.pickInteger(2, 4),
    ];
    const formatSide = (slope: number, value: number) =>
      getValue(`${slope}x+${value - slope * root}`);
    const hasBrackets = equation.moves.some(({kind}) =>
      /^(?:clear|remove)/.test(kind),
    );
    const harder = hasBrackets
      ? `\\frac{${formatSide(1, c * b)}}{${c}}=\\frac{${formatSide(1, a * (b - 1))}}{${a}}+1`
      : `${a}(${getValue(`x+${b}`)})=${formatSide(c, a * (root + b))}`;
    const formatProblem = (latex: string) => `方程式 $${latex}$ を解きなさい。`;
    return [
      formatProblem(
        varyEquation(equation, random) ?? `${formatSide(a, b)}=${b}`,
      ),
      formatProblem(`${a}-${c}x=${formatSide(1, a - c * root)}`),
      formatProblem(harder),
    ];
  },
});
