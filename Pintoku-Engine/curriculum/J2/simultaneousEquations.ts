import {
  formatLatex,
  listNodes,
  listVariables,
  type Notation,
  type RelationNode,
} from '@pintoku/common';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import type {SlideDraft, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {
  buildEquationFigure,
  createBinding,
  createLetterAnswer,
} from '../../rules/algebra/display';
import {pickDistinct, pickSigned} from '../../rules/algebra/practice';
import {
  buildSystemSteps,
  solveSystem,
  type SystemSolution,
} from '../../rules/equations';
import {buildBalanceFigure} from '../../rules/equations/balanceFigure';
import {EquationDerivation} from '../../rules/equations/EquationDerivation';
import {evaluateSide} from '../../rules/equations/linearForm';
import {
  formatEquation,
  type SystemMethod,
} from '../../rules/equations/solveSystem';
import {findNotation} from '../../rules/questions/instructions';
import {defineUnit} from '../unit';

interface EquationSystem {
  notation: Notation;
  relations: RelationNode[];
  solution: SystemSolution;
}

/** A＝B＝C becomes two equations that share its simplest member. */
function listEquations(notation: Notation): RelationNode[] {
  if (notation.type !== 'relation') {
    const relations = listNodes(notation).filter(
      node => node.type === 'relation',
    );
    return notation.type === 'list' && notation.items.length > relations.length
      ? []
      : relations;
  }
  const [simplest] = notation.operands.toSorted(
    (left, right) => formatLatex(left).length - formatLatex(right).length,
  );
  return notation.operators.join('') === '=='
    ? notation.operands
        .filter(operand => operand !== simplest)
        .map(operand => ({
          type: 'relation',
          operands: [operand, simplest],
          operators: ['='],
        }))
    : [];
}

function buildHints({
  equations,
  plan,
  eliminatedLetter,
}: SystemSolution): [SlideDraft, SlideDraft] {
  const target = `$${eliminatedLetter}$`;
  const unsimplifiedEquation = equations.find(
    equation => equation.moves.length > 0,
  );
  const [upper, lower] = equations.map(({left}) =>
    left.getCoefficient(eliminatedLetter),
  );
  const simplifyingPrefix = unsimplifiedEquation ? '整理すると、' : '';
  const eliminationHint = upper.abs().equals(lower.abs())
    ? `${simplifyingPrefix}${target}の係数は$${upper}$と$${lower}$。2つの式をたすのとひくの、どちらなら${target}が消えるかな。`
    : `${simplifyingPrefix}${target}の係数は$${upper}$と$${lower}$。どの式を何倍すれば、絶対値がそろうかな。`;
  const numbered = {
    type: 'expression' as const,
    lines: equations.map(({source, label}) => ({
      text: `$${source}$ …${label[0]}`,
    })),
  };
  return [
    {
      title: '2つの式をくらべる',
      body: unsimplifiedEquation
        ? `文字を1つ消したいけれど、${unsimplifiedEquation.label[0]}はこのままではくらべにくいね。どう整理すればいいかな。`
        : '文字が1つなら解けるね。2つの式を見くらべると、どちらの文字が消しやすそうかな。',
      narration:
        '文字が2つあるままでは解けないね。1年生で習った方程式に持ちこむ方法を考えよう。',
      figure: numbered,
    },
    {
      title: `${target}を消そう`,
      body:
        plan.method === 'elimination'
          ? eliminationHint
          : `${equations[plan.sourceIndex].label[0]}から、${target}と等しい式がわかるね。それをもう一方の式の${target}に入れると、どうなるかな。`,
      narration: `2つの式の${target}は、同じ数を表しているよ。そのことを使って、${target}のない式を作ってみよう。`,
      figure: buildBalanceFigure(equations.map(formatEquation)) ?? numbered,
    },
  ];
}

function buildSplittingStep({notation, relations}: EquationSystem): StepDraft {
  const shared = `$${formatLatex(relations[0].operands[1])}$`;
  return {
    title: '2つの式に分ける',
    body: `3つの式がすべて等しいから、どの2つを選んでも等式になる。いちばん簡単な${shared}を2回使い、上を①、下を②とする。`,
    narration:
      'イコールでつながった式は、2本の方程式に分けられるよ。いつもの連立方程式になったね。',
    reason: `どちらも${shared}に等しければ、残りの2つも自然に等しくなる。だから式は2本で足りるんだ。`,
    figure: buildEquationFigure(
      formatLatex(notation),
      formatLatex({type: 'system', relations}),
    ),
  };
}

export const simultaneousEquations = defineUnit<EquationSystem>({
  id: 'J2/simultaneousEquations',
  grade: 'J2',
  topic: '連立方程式',
  prerequisiteId: 'J1/linearEquations',
  keywords: ['連立方程式', '加減法', '代入法', 'それぞれ'],
  examples: [
    '$\\begin{cases}3x+2y=13 \\\\ x+2y=7\\end{cases}$',
    '$\\begin{cases}2x+5y=4 \\\\ 3x-2y=-13\\end{cases}$',
    '$\\begin{cases}y=2x-1 \\\\ 3x+2y=12\\end{cases}$',
    '代入法で解きなさい。$\\begin{cases}x-2y=1 \\\\ 2x+3y=16\\end{cases}$',
    '$\\begin{cases}0.3x+0.2y=1.2 \\\\ \\frac{x}{2}-\\frac{y}{3}=0\\end{cases}$',
    '$3x+y=x-y=8$',
  ],
  parentGuide: {
    method:
      '加減法か代入法で文字を1つ消し、1年生の方程式になおして解きます。式の形を見て、楽な方法を選べることをめざします。',
    commonMistake:
      '式を何倍かするときに右辺へかけ忘れたり、式をひくときに符号をまちがえたりしがちです。',
    questions: [
      '「どちらの文字を消すのが楽そう？」',
      '「その答えは、2つの式の両方で成り立つ？」',
    ],
  },

  recognizeProblem(problem) {
    const notation = findNotation(problem, {
      task: ['solve', 'calculate'],
      method: ['elimination', 'substitution'],
    });
    const relations = notation ? listEquations(notation) : [];
    if (!notation || relations.length < 2) {
      return null;
    }
    const isNonlinear = relations.some(
      relation =>
        (EquationDerivation.from(relation)?.getDifference().degree ?? 0) > 1,
    );
    if (
      isNonlinear ||
      (relations.length > 2 &&
        listVariables(notation).length === relations.length)
    ) {
      throw new ProblemRejection(
        'too_advanced',
        'the system is nonlinear or has three unknowns',
      );
    }
    const method = problem.calculation?.instruction.method as
      SystemMethod | undefined;
    const solution = solveSystem(relations, method);
    return solution && {notation, relations, solution};
  },

  buildExplanation(system) {
    const {notation, relations, solution} = system;
    const {values, first, second, plan, equations} = solution;
    const answer = createLetterAnswer(values);
    const [upper, lower] = relations.map(({operands}) =>
      evaluateSide(operands[0], values),
    );
    return {
      hints: buildHints(solution),
      hintValues: equations.flatMap(equation => [
        equation.source,
        ...(formatEquation(equation).match(/-?\d+/g) ?? []),
      ]),
      steps: [
        ...(notation.type === 'relation' ? [buildSplittingStep(system)] : []),
        ...buildSystemSteps(solution, {endsWithBlank: true}),
      ],
      blank: createLetterAnswer({[second.letter]: second.value}),
      answer,
      conclusion: {
        check: `代入すると、①は両辺とも$${upper}$、②は両辺とも$${lower}$`,
        takeaway: '文字を1つ消せば、知っている方程式になる。',
        narration: `解は${answer.text}。2つの式の両方が成り立つことまで確かめよう。`,
      },
      bindings: [createBinding(values)],
      mistakes: [
        {
          name: '代入したあとの符号のまちがい',
          answerText: createLetterAnswer({
            ...values,
            [second.letter]: second.value.neg(),
          }).text,
          hint: `$${first.letter}$は合っているよ。代入したあとの、移項の符号を見直そう。`,
        },
        {
          name: '2つの文字の値の取りちがえ',
          answerText: createLetterAnswer({
            ...values,
            [first.letter]: second.value,
            [second.letter]: first.value,
          }).text,
          hint: `$${second.letter}$を消したとき、先に求まるのはどちらの文字の値かな。`,
        },
      ],
      simplerExplanations: [
        `わからない数が2つあるから難しいんだ。まず$${second.letter}$を消して$${first.letter}$だけ求め、$${second.letter}$はあとで考えよう。`,
        'パン3個とジュースで400円、パン1個とジュースで200円なら、差の200円はパン2個分。同じものを消すと、1種類の話になるね。',
      ],
      alternativeMethod:
        plan.method === 'elimination'
          ? `一方の式を$${second.letter}$について解いて、もう一方の式に代入する「代入法」でも解けるよ。`
          : `文字の項を左辺に集めて$${second.letter}$の係数をそろえ、式をたしたりひいたりする「加減法」でも解けるよ。`,
    };
  },

  generateSimilarProblems({solution}, random) {
    const [a, b, c] = pickDistinct(random, [2, 3, 5], 3);
    const [x, y] = Object.keys(solution.values);
    const formatProblem = (...sides: [left: string, right?: string][]) => {
      const values = {
        [x]: pickSigned(random, 1, 5),
        [y]: pickSigned(random, 1, 5),
      };
      const rows = sides.map(([left, right = '0']) => {
        const constant = getValue(left)
          .sub(getValue(right))
          .substituteValues(values);
        return `${left}=${constant.add(getValue(right))}`;
      });
      return `連立方程式 $\\begin{cases}${rows.join(' \\\\ ')}\\end{cases}$ を解きなさい。`;
    };
    return [
      formatProblem(
        ...solution.equations.map(({left, right}): [string, string] => [
          `${left}`,
          `${right}`,
        ]),
      ),
      formatProblem(
        solution.plan.method === 'elimination'
          ? [y, `${a}${x}`]
          : [`${a}${x}-${y}`],
        [`${b}${x}+${c}${y}`],
      ),
      formatProblem([`0.${a}${x}+0.${b}${y}`], [`${c}${x}-${a}${y}`]),
    ];
  },
});
