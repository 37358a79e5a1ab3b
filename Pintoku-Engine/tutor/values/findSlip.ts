import {
  formatLatex,
  isExpression,
  listMathSpans,
  listNodes,
  parseExpression,
  stripDecorations,
  type Expression,
  type Notation,
} from '@pintoku/common';
import {listWorkingLines} from '../../explanation/listWorkingLines';
import type {Explanation} from '../../explanation/types';
import {OPERATION_NAMES} from '../../rules/arithmetic/checks';
import {areExpressionsEqual} from '../../verification/environments';

const MAX_NODE_COUNT = 30;

export interface Slip {
  /** LaTeX of the calculation that gives the child's value. */
  latex: string;
  /** Completes 「…ときの こたえ」. */
  description: string;
}

function replaceNode(
  root: Expression,
  node: Notation,
  replacement: Expression,
): Expression {
  return JSON.parse(
    JSON.stringify(root, (_, value: unknown) =>
      value === node ? replacement : value,
    ),
  );
}

function addBrackets(inner: Expression): Expression {
  return {type: 'group', bracket: '(', inner};
}

/** What `node` becomes through each single slip. */
function listMutations(node: Notation): [Expression, string][] {
  if (node.type === 'power') {
    return [
      [
        {type: 'binary', operator: '×', left: node.base, right: node.exponent},
        '指数をそのままかけた',
      ],
      [node.base, '累乗をわすれた'],
    ];
  }
  if (node.type === 'sign' && node.sign === '-') {
    return [[node.operand, 'マイナスの符号を落とした']];
  }
  if (node.type === 'group' && node.inner.type === 'binary') {
    return [[node.inner, 'かっこを わすれた']];
  }
  if (node.type !== 'binary' || node.operator === '±') {
    return [];
  }
  const {operator, left, right} = node;
  const name = OPERATION_NAMES[operator];
  const mutations = (['+', '-', '×', '÷'] as const)
    .filter(other => other !== operator)
    .map((other): [Expression, string] => [
      {...node, operator: other},
      `${name}を ${OPERATION_NAMES[other]}に した`,
    ]);
  if ('-÷'.includes(operator)) {
    mutations.push([
      {
        ...node,
        left: right,
        right: left.type === 'binary' ? addBrackets(left) : left,
      },
      `${name}の じゅんばんを ぎゃくに した`,
    ]);
  }
  if (right.type === 'binary') {
    mutations.unshift([
      {...right, left: addBrackets({...node, right: right.left})},
      'かけ算や わり算を 先に しないで、左から 計算した',
    ]);
  }
  return [
    ...mutations,
    [left, `$${operator}${formatLatex(right)}$ を わすれた`],
  ];
}

/** The problem's own expression, or else the lines of its working put together into one. */
function findSolution(explanation: Explanation): Expression | undefined {
  const {problemText, expression, answer} = explanation;
  const sources = new Map<string, string>();
  const formulas = listMathSpans(
    expression ?? listWorkingLines(explanation).join('\n'),
  ).map(latex => {
    const [left, ...results] = stripDecorations(latex).split('=');
    const inlined = left.replace(/[\d.]+/g, number =>
      problemText.includes(number) ? number : (sources.get(number) ?? number),
    );
    sources.set(
      results.at(-1) ?? '',
      /[-+÷]/.test(inlined) || /÷/.test(expression ?? '')
        ? `(${inlined})`
        : inlined,
    );
    return inlined;
  });
  return [...listMathSpans(problemText), ...formulas.toReversed()]
    .flatMap(latex => parseExpression(latex) ?? [])
    .find(
      node =>
        node.type !== 'number' &&
        listNodes(node).length <= MAX_NODE_COUNT &&
        answer.values.some(value =>
          areExpressionsEqual(formatLatex(node), value),
        ),
    );
}

/** Finds the one change to the solution that gives the wrong `value`. */
export function findSlip(
  explanation: Explanation,
  value: string,
): Slip | undefined {
  const solution = findSolution(explanation);
  return (
    solution &&
    listNodes(solution)
      .filter(isExpression)
      .flatMap(node =>
        listMutations(node).map(([replacement, description]) => ({
          latex: formatLatex(replaceNode(solution, node, replacement)),
          description,
        })),
      )
      .find(
        ({latex}) =>
          !/^[\d.]+$/.test(latex) && areExpressionsEqual(latex, value),
      )
  );
}
