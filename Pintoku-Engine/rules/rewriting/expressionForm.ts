import {
  formatLatex,
  hasNodeType,
  isExpression,
  isJuniorHigh,
  listNodes,
  listVariables,
  type Expression,
} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import type {ExplanationDraft} from '../../explanation/types';
import {evaluatePolynomial, getValue} from '../../math/evaluatePolynomial';
import type {Random} from '../../math/random';
import type {Problem} from '../../problem/types';
import {isAsSimple, varyNumbers} from '../algebra/practice';
import {hasSum, isSum, listSummands, splitProduct} from '../algebra/structure';
import {findNotation} from '../questions/instructions';
import type {ProblemForm} from '../questions/problemForms';
import {buildAnswer} from '../wording/answers';
import {
  buildRewriteHints,
  buildStepsToBlank,
  buildValueCheck,
  getRewriteLesson,
  listRewriteMistakes,
} from './rewriteSlides';
import {simplifyExpression, type Simplification} from './simplifyExpression';

type ExpressionKind =
  | 'signedSum'
  | 'signedProduct'
  | 'signedMixed'
  | 'numericShortcut'
  | 'linear'
  | 'polynomial'
  | 'monomial'
  | 'expansion'
  | 'roots';

export interface SimplifiedExpression extends Simplification {
  expression: Expression;
}

function isAdvancedNode(node: Expression): boolean {
  const isLetterSum = (part: Expression) =>
    hasSum(part) && listVariables(part).length > 0;
  switch (node.type) {
    case 'power':
      return (
        listVariables(node.exponent).length > 0 ||
        (isLetterSum(node.base) && getValue(node.exponent).compare(2) > 0)
      );
    case 'fraction':
      return isLetterSum(node.denominator);
    case 'binary':
      return (
        node.operator === '÷' &&
        isLetterSum(node.left) &&
        isLetterSum(node.right)
      );
    default:
      return (
        node.type === 'root' && hasNodeType(node.radicand, 'variable', 'root')
      );
  }
}

/** Rejects cubes of sums, rational functions and letters in exponents or under roots. */
export function rejectAdvancedExpression(expression: Expression): void {
  const advanced = listNodes(expression)
    .filter(isExpression)
    .find(isAdvancedNode);
  if (advanced) {
    throw new ProblemRejection(
      'too_advanced',
      `${formatLatex(advanced)} is high-school notation`,
    );
  }
}

function classifyNumbers(
  expression: Expression,
  problem: Problem,
): ExpressionKind | null {
  const nodes = listNodes(expression).filter(isExpression);
  const hasSign =
    hasNodeType(expression, 'sign', 'absolute') ||
    nodes.some(node => getValue(node).hasMinusSign);
  if (
    !hasSign &&
    !hasNodeType(expression, 'power', 'product') &&
    !isJuniorHigh(problem.grade)
  ) {
    return null;
  }
  if (
    problem.calculation?.instruction.method &&
    !hasNodeType(expression, 'sign', 'fraction')
  ) {
    return 'numericShortcut';
  }
  const hasProduct = nodes.some(
    node => ['binary', 'product', 'power'].includes(node.type) && !isSum(node),
  );
  if (!hasSum(expression)) {
    return 'signedProduct';
  }
  return hasProduct ? 'signedMixed' : 'signedSum';
}

function classifyExpression(
  expression: Expression,
  problem: Problem,
): ExpressionKind | null {
  if (hasNodeType(expression, 'root')) {
    return 'roots';
  }
  if (!hasNodeType(expression, 'variable', 'pi')) {
    return classifyNumbers(expression, problem);
  }
  const needsExpansion = listSummands(expression)
    .map(splitProduct)
    .some(
      product =>
        product?.brackets[0] &&
        (product.brackets.length > 1 ||
          product.brackets[0].exponent > 1 ||
          product.multiplier.letters.length > 0),
    );
  if (needsExpansion) {
    return 'expansion';
  }
  const isLinear =
    listVariables(expression).length <= 1 &&
    listNodes(expression)
      .filter(isExpression)
      .every(node => getValue(node).degree <= 1);
  if (isLinear) {
    return 'linear';
  }
  return hasSum(expression) ? 'polynomial' : 'monomial';
}

/** The slides for any chain of rewrites. `narrations` go with the two hints. */
export function buildRewriteDraft(
  {expression, rewrites, resultLatex}: SimplifiedExpression,
  narrations: [string, string],
): ExplanationDraft {
  const {takeaway, ...tutorTexts} = getRewriteLesson(rewrites);
  const {check, bindings} = buildValueCheck(expression);
  const isSpeakable = getValue(expression).terms.length <= 3;
  return {
    ...buildRewriteHints(rewrites[0], narrations),
    ...tutorTexts,
    steps: buildStepsToBlank(rewrites),
    answer: buildAnswer(resultLatex),
    conclusion: {
      result: `$${resultLatex}$`,
      check,
      takeaway,
      narration: `答えは${isSpeakable ? `$${resultLatex}$` : 'この式だよ'}。ちがっていたら、前のスライドにもどって、途中の式を1行ずつくらべよう。`,
    },
    bindings,
    mistakes: listRewriteMistakes(rewrites),
  };
}

/** Explains every expression of one kind. The first similar problem is the same expression with other numbers. */
export function defineExpressionForm({
  kind,
  narrations,
  listPractice,
  reviseDraft,
}: {
  kind: ExpressionKind;
  narrations: [string, string];
  /** LaTeX: a standard expression, one in another form, and a harder one. */
  listPractice(random: Random): [string, string, string];
  reviseDraft?(
    draft: ExplanationDraft,
    parsed: SimplifiedExpression,
  ): ExplanationDraft;
}): ProblemForm<SimplifiedExpression> {
  return {
    recognizeProblem(problem) {
      const expression = findNotation(problem, {
        task: ['calculate', 'expand', 'rationalize'],
        method: ['shortcut', 'factoring', 'mental'],
      });
      // A number with a leading zero is part of a date or a telephone number.
      if (
        !expression ||
        !isExpression(expression) ||
        /(?<![\d.])0\d/.test(problem.sentence)
      ) {
        return null;
      }
      if (hasNodeType(expression, 'blank', 'quantity')) {
        return null;
      }
      rejectAdvancedExpression(expression);
      if (
        !evaluatePolynomial(expression) ||
        classifyExpression(expression, problem) !== kind
      ) {
        return null;
      }
      const usesShortcuts =
        problem.calculation?.instruction.method !== undefined;
      const simplification = simplifyExpression(expression, {usesShortcuts});
      return simplification?.rewrites.length
        ? {expression, ...simplification}
        : null;
    },

    buildExplanation(parsed) {
      const draft = buildRewriteDraft(parsed, narrations);
      return reviseDraft?.(draft, parsed) ?? draft;
    },

    generateSimilarProblems({expression}, random, {calculation}) {
      const [standard, ...others] = listPractice(random);
      const variation = calculation?.instruction.method
        ? null
        : varyNumbers(formatLatex(expression), random, latex =>
            isAsSimple(getValue(latex), getValue(expression)),
          );
      const request = {
        numericShortcut: 'くふうして計算',
        roots: 'できるだけ簡単に',
      }[kind as string];
      return [variation ?? standard, ...others].map(
        latex => `$${latex}$ を${request ?? '計算'}しなさい。`,
      ) as [string, string, string];
    },
  };
}
