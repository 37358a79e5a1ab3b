import {
  formatLatex,
  isExpression,
  listChildNodes,
  type Expression,
  type Operand,
  type RelationNode,
} from '@pintoku/common';
import type {ExplanationDraft, Mistake} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {ONE, Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import {
  createBinding,
  createLetterAnswer,
  type LetterValues,
} from '../algebra/display';
import {isAsSimple, varyNumbers} from '../algebra/practice';
import {EquationDerivation} from './EquationDerivation';
import {buildEquationHints, buildEquationSteps} from './equationSlides';
import {solveLinearEquation, type LinearSolution} from './solveLinear';
import {getLinearRoot} from './solveQuadratic';

export interface LinearEquation extends LinearSolution {
  relation: RelationNode;
}

/** The value of one side, or the 比の値 of a ratio. */
export function evaluateSide(side: Operand, values: LetterValues): Polynomial {
  const parts = isExpression(side)
    ? [side]
    : (listChildNodes(side) as Expression[]);
  const [value, divisor = ONE] = parts.map(part =>
    getValue(part).substituteValues(values),
  );
  return value.div(divisor);
}

function listMistakes({letter, moves, value}: LinearSolution): Mistake[] {
  const formatAnswer = (mistaken: Polynomial) =>
    createLetterAnswer({[letter]: mistaken}).text;
  return moves.flatMap(({kind, before, operands}): Mistake[] => {
    if (kind === 'transpose') {
      const derivation = EquationDerivation.from(before)!;
      const constant = getValue(derivation.sides[0]).getCoefficient(letter, 0);
      const mistaken = getLinearRoot(
        derivation.getDifference().sub(constant.mul(2)),
        letter,
      );
      return [
        {
          name: '移項での符号の変え忘れ',
          answerText: formatAnswer(mistaken),
          hint: `$${constant}$を反対の辺へ移すとき、符号を変えたかな。`,
        },
      ];
    }
    if (
      (kind !== 'divide' && kind !== 'multiply') ||
      value.terms.length !== 1
    ) {
      return [];
    }
    const coefficient = getValue(operands[1]);
    return [
      {
        name: '係数を移項してしまう',
        answerText: formatAnswer(value.mul(coefficient).sub(coefficient)),
        hint: `$${coefficient}$は$${letter}$にかけてある数だよ。ひき算でなくせるかな。`,
      },
      {
        name: '解の符号のまちがい',
        answerText: formatAnswer(value.neg()),
        hint: `$${coefficient}$でわるときの符号を確かめよう。もとの式に代入すると、両辺は等しくなるかな。`,
      },
      {
        name: 'わる数とわられる数の取りちがえ',
        answerText: formatAnswer(ONE.div(value)),
        hint: `わる数は、$${letter}$の係数の$${coefficient}$だよ。逆にわっていないかな。`,
      },
    ];
  });
}

export function buildLinearDraft(equation: LinearEquation): ExplanationDraft {
  const {relation, letter, value} = equation;
  const values = {[letter]: value};
  const answer = createLetterAnswer(values);
  return {
    ...buildEquationHints(equation),
    steps: buildEquationSteps(equation, {endsWithBlank: true}),
    answer,
    conclusion: {
      check: `もとの式に代入すると、左辺も右辺も $${evaluateSide(relation.operands[0], values)}$`,
      takeaway: '両辺に同じことをして、文字だけを残そう。',
      narration: `解は${answer.text}。もとの式に入れて左右が等しくなれば、正解だと自分で確かめられるね。`,
    },
    bindings: [createBinding(values)],
    mistakes: listMistakes(equation),
    simplerExplanations: [
      `$${formatLatex(relation.operands[0])}$と$${formatLatex(relation.operands[1])}$が、てんびんでつり合っていると考えよう。両方の皿に同じことをすれば、つり合ったままだね。`,
      `$${letter}$は、中身のわからない箱だよ。箱のまわりにあるものを、逆の計算で1つずつ取りのぞいていこう。`,
    ],
    alternativeMethod: `$${letter}$の項を右辺に、数の項を左辺に集めても解けるよ。$${letter}$の係数が正になる側に集めると、符号のまちがいが減るね。`,
  };
}

/** The same equation with other numbers and an equally simple solution, or null. */
export function varyEquation(
  {relation, value}: LinearEquation,
  random: Random,
): string | null {
  return varyNumbers(formatLatex(relation), random, latex => {
    const solution = solveLinearEquation(latex);
    return (
      solution !== null &&
      solution.moves.length > 0 &&
      isAsSimple(solution.value, value)
    );
  });
}
