import type {FigureOf} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import {ONE, Polynomial} from '../../math/Polynomial';
import {buildEquationFigure, markLatex} from '../algebra/display';
import {listEquationLines} from './equationSlides';
import {describeEquationMove} from './moveWording';
import {
  formatEquation,
  type Elimination,
  type NumberedEquation,
  type Substitution,
  type SystemSolution,
} from './solveSystem';

type AlignedRow = FigureOf<'alignedEquations'>['rows'][number];

function buildRearrangingStep(
  equation: NumberedEquation,
  letter: string,
): StepDraft {
  const {label, source, moves} = equation;
  const {body, narration, reason} = describeEquationMove(moves[0], letter);
  return {
    title: `${label[0]}を整理する`,
    body: `${body}\n整理した式を${label}とする。`,
    narration,
    reason,
    figure: buildEquationFigure(source, ...listEquationLines({letter, moves})),
  };
}

function buildEliminationSteps(
  {equations, eliminatedLetter, values, reducedEquation}: SystemSolution,
  {multipliers, operator}: Elimination,
): StepDraft[] {
  const letters = Object.keys(values);
  const target = `$${eliminatedLetter}$`;
  const labels = equations.map(({label}, index) =>
    multipliers[index].equals(1) ? label : `${label}×${multipliers[index]}`,
  );
  const getTerm = (index: number, letter: string, multiplier: Polynomial) =>
    equations[index].left
      .getCoefficient(letter)
      .mul(multiplier)
      .mul(Polynomial.fromLetter(letter));
  const buildRows = (isScaled: boolean, decorate: (latex: string) => string) =>
    equations.map(({label, right}, index): AlignedRow => {
      const multiplier = isScaled ? multipliers[index] : ONE;
      const terms = letters.map((letter, letterIndex) => {
        const term = getTerm(index, letter, multiplier);
        const latex = letterIndex ? term.toSigned() : `${term}`;
        return letter === eliminatedLetter ? decorate(latex) : latex;
      });
      return {
        terms: [...terms, '=', `${right.mul(multiplier)}`],
        label: isScaled ? labels[index] : label,
      };
    });
  const [upperTerm, lowerTerm] = multipliers.map((multiplier, index) =>
    getTerm(index, eliminatedLetter, multiplier),
  );
  const scalings = equations.flatMap(({label}, index) =>
    multipliers[index].equals(1)
      ? []
      : [`${label}の両辺を${multipliers[index]}倍`],
  );
  const scalingStep: StepDraft = {
    title: '係数をそろえる',
    body: `このままでは、たしてもひいても文字が消えない。${scalings.join('、')}して、${target}の係数の絶対値を${upperTerm.coefficient.n}にそろえよう。`,
    narration: `消したい${target}の係数に注目しよう。式を何倍かするときは、右辺にも忘れずにかけるよ。`,
    reason: `両辺を同じ数だけ倍にしても、式の解は変わらない。係数の最小公倍数${upperTerm.coefficient.n}にそろえると、${target}の項がちょうど打ち消し合うんだ。`,
    figure: {
      type: 'stack',
      figures: [false, true].map(isScaled => ({
        type: 'alignedEquations',
        rows: buildRows(isScaled, markLatex),
      })),
    },
  };
  const [upperRow, lowerRow] = buildRows(true, latex => `\\cancel{${latex}}`);
  const [reducedLeft, reducedRight] = reducedEquation.split('=');
  const resultTerms = letters.map(letter =>
    letter === eliminatedLetter ? '' : reducedLeft,
  );
  const isAddition = operator === '+';
  const eliminatingStep: StepDraft = {
    title: labels.join(isAddition ? '＋' : '−'),
    body: isAddition
      ? `$${upperTerm}$と$${lowerTerm}$は符号が反対。等しいものに等しいものをたしても等しいから、辺どうしをたすと${target}が消える。`
      : `どちらにも$${upperTerm}$がある。等しいものから等しいものをひいても等しいから、辺どうしをひくと${target}が消える。`,
    narration: isAddition
      ? '左辺どうし、右辺どうしをたすよ。文字が1つだけの、知っている方程式になったね。'
      : '左辺どうし、右辺どうしをひくよ。下の式は、全部の項の符号を変えてたす、と考えるとまちがえにくいね。',
    reason: `$${upperTerm}${operator}${lowerTerm.toOperand()}=0$になるからだよ。文字が2つのままでは解けないので、まず${target}を消すんだ。`,
    figure: {
      type: 'alignedEquations',
      rows: [
        upperRow,
        {...lowerRow, operator, hasRuleBelow: true},
        {terms: [...resultTerms, '=', reducedRight], isHighlighted: true},
      ],
    },
  };
  return scalings.length > 0
    ? [scalingStep, eliminatingStep]
    : [eliminatingStep];
}

function buildSubstitutionSteps(
  {equations, reducedEquation, backSubstitution}: SystemSolution,
  {sourceIndex, isolation}: Substitution,
): StepDraft[] {
  const source = equations[sourceIndex];
  const other = equations[1 - sourceIndex];
  const target = `$${isolation.letter}$`;
  const replacement = `$${isolation.resultLatex}$`;
  const isolatingStep: StepDraft = {
    title: `${source.label}を${target}について解く`,
    body: `代入できるように、${source.label}を「${target}＝〜」の形になおす。この式を③とするよ。`,
    narration: `係数が簡単な${target}を選ぶと、計算が楽だよ。`,
    reason: `${target}をもう1つの文字の式で表しておくと、${other.label}の${target}と置きかえられるからだよ。`,
    figure: buildEquationFigure(
      formatEquation(source),
      ...listEquationLines(isolation),
    ),
  };
  const substitutingStep: StepDraft = {
    title: `${backSubstitution.label}を${other.label}に代入する`,
    body: `${target}と${replacement}は等しいから、${other.label}の${target}を${replacement}に置きかえてよい。これで${target}が消える。`,
    narration:
      '式をまるごと入れるときは、ひとかたまりとしてあつかおう。文字が1つだけの方程式になったね。',
    reason: `2つの式の${target}は同じ数を表しているから、等しい${replacement}と取りかえても、式は成り立ったままなんだ。`,
    figure: buildEquationFigure(
      formatEquation(other).replace(
        new RegExp(`(?<!\\\\[a-z]*)${isolation.letter}`, 'g'),
        letter => markLatex(letter),
      ),
      [reducedEquation, `${target}に${replacement}を代入`],
    ),
  };
  return isolation.moves.length > 0
    ? [isolatingStep, substitutingStep]
    : [substitutingStep];
}

/** With `endsWithBlank` the last slide stops at a □ for the value of `second`. */
export function buildSystemSteps(
  solution: SystemSolution,
  {endsWithBlank = false} = {},
): StepDraft[] {
  const {equations, plan, reducedEquation, first, second, backSubstitution} =
    solution;
  const {label, source, latex} = backSubstitution;
  const firstResult = `$${first.letter}=${first.value}$`;
  const solvingStep: StepDraft = {
    title: `$${first.letter}$を求める`,
    body: `文字が$${first.letter}$だけになったから、等式の性質を使って解ける。\n${firstResult}`,
    narration: `ここからは一次方程式と同じだね。これで、$${first.letter}$の値がわかったよ。`,
    reason: `両辺に同じことをしても等式は成り立つから、$${first.letter}$だけを左辺に残せるんだ。`,
    figure: buildEquationFigure(reducedEquation, ...listEquationLines(first)),
  };
  return [
    ...equations
      .filter(equation => equation.moves.length > 0)
      .map(equation => buildRearrangingStep(equation, first.letter)),
    ...(plan.method === 'elimination'
      ? buildEliminationSteps(solution, plan)
      : buildSubstitutionSteps(solution, plan)),
    ...(first.moves.length > 0 ? [solvingStep] : []),
    {
      title: `${label}に代入する`,
      body: `解はどちらの式も成り立たせるから、計算しやすい${label}に${firstResult}を代入しよう。\n$${second.letter}=${endsWithBlank ? '\\square' : second.value}$`,
      narration: `わかった値をもどせば、残る文字は$${second.letter}$だけ。もう1つの値も求められるね。`,
      reason: `連立方程式の解は、2つの式を同時に成り立たせる値の組。だから、どの式に${firstResult}を入れても同じ$${second.letter}$が出るよ。`,
      figure: buildEquationFigure(
        source,
        [latex, `${firstResult}を代入`],
        ...listEquationLines(second).slice(0, endsWithBlank ? -1 : undefined),
      ),
    },
  ];
}
