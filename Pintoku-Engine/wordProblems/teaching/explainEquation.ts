import type {
  Binding,
  ExplanationDraft,
  StepDraft,
} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {
  isOperation,
  listEquationSides,
  listRelatedQuantities,
} from '../model/formula';
import {UNKNOWN_LETTERS} from '../model/solveByEquations';
import type {Equation} from '../model/types';
import {
  buildEquationDiagram,
  buildExpressionTable,
} from './diagrams/equationDiagrams';
import {
  buildMoveSlides,
  listFinishingMoves,
  MAX_STEP_COUNT,
  type Move,
} from './finishingMoves';
import {listMistakes} from './listMistakes';
import type {Presenter} from './Presenter';
import {
  buildFactsHint,
  buildPreparationSteps,
  fitBody,
  formatAskedLabels,
  formatConversion,
  listConvertedGivens,
} from './slideParts';
import {createSolvingMove} from './solvingMoves';
import {buildStoryAnswer} from './storyAnswer';
import {
  describeEquality,
  describeEquationAlternative,
  describeExpressions,
  formatExpression,
  getEquationNotice,
  isWrittenTwice,
  listEquationSimplifications,
} from './wording/equationWording';

function buildEquationStep(
  presenter: Presenter,
  equation: Equation,
  index: number,
): StepDraft {
  const {fact, reason} = describeEquality(presenter, equation);
  const isSystem = presenter.solution.algebra!.equations.length > 1;
  const statement = `$${equation.latex}$${isSystem ? `　…${'①②'[index]}` : ''}`;
  const {meaning, result} = equation.relation;
  return {
    title: isSystem ? `${index + 1}つ目の方程式` : '方程式をつくる',
    body: fitBody(
      presenter,
      `${fact}だから、\n${statement}`,
      `等しい2つの量を＝で結ぶと、\n${statement}`,
    ),
    narration: `${['proportion', 'phrase'].includes(meaning) ? '問題文の中の、等しい関係' : `「${result.label}」`}に注目しよう。${index > 0 ? '文字が2つあるから、式も2つ必要なんだ。' : '同じ量を2通りに表せたら、それを等号で結べば方程式になるんだ。'}`,
    reason,
    figure: buildEquationDiagram(presenter, equation),
  };
}

function describeRootChoice(presenter: Presenter, roots: Binding[]): string {
  const {algebra, alternativeValues} = presenter.solution;
  const [unknown] = algebra!.unknowns;
  const rejected = roots
    .map(({x}) => getValue(x))
    .find(root => !root.equals(presenter.write(unknown).value))!;
  if (alternativeValues) {
    return 'どちらの解も、問題の条件に合うね。';
  }
  if (rejected.compare(0) <= 0) {
    return `「${unknown.label}」は正の数だから、$x=${rejected}$は問題に合わないね。`;
  }
  return unknown.unit.dimension === 'length'
    ? `$x=${rejected}$では、問題のとおりの図がかけないね。`
    : `$x=${rejected}$は、問題の条件に合わないね。`;
}

/** Goes back from the roots to the question: which root fits, and what was asked. */
function createInterpretingMove(presenter: Presenter, roots: Binding[]): Move {
  const {solution} = presenter;
  const {algebra, model} = solution;
  const derived = model.targets
    .map(({quantity}) => quantity)
    .filter(quantity => !algebra!.unknowns.includes(quantity));
  const result = buildStoryAnswer({
    ...solution,
    model: {
      ...model,
      targets: model.targets.map(target => ({
        ...target,
        units: [presenter.getUnit(target.quantity.unit)],
      })),
    },
  });
  const lines = [
    ...(roots.length > 1 ? [describeRootChoice(presenter, roots)] : []),
    ...derived.map(
      quantity =>
        `「${quantity.label}」は${formatExpression(presenter, quantity)}。`,
    ),
  ];
  const buildSlides = (isLast: boolean) => {
    const ending = `求める答えは、${isLast ? '□' : result.text}`;
    return [
      {
        title: '問題にもどる',
        body: fitBody(
          presenter,
          [...lines, ending].join('\n'),
          `${lines[0]}\n${ending}`,
        ),
        narration:
          '方程式の解が、そのまま問題の答えになるとは限らないよ。文字が何を表していたかを思い出して、問題に合う答えを出そう。',
        reason:
          roots.length > 1
            ? `方程式の解でも、問題の場面に合うとは限らないからだよ。${describeRootChoice(presenter, roots)}`
            : `$x$は「${algebra!.unknowns[0].label}」で、聞かれているのは${formatAskedLabels(presenter)}だからだよ。表の式に解を代入して求めるんだ。`,
        figure: buildExpressionTable(presenter, true),
      },
    ];
  };
  return {result, buildSlides};
}

function formatCheck(presenter: Presenter): string {
  const statements = presenter.solution.algebra!.equations.map(({relation}) => {
    const [b, c, a, d] = listRelatedQuantities(relation).map(
      quantity => presenter.write(quantity).latex,
    );
    // Where both sides are expressions, each is shown as its own calculation.
    const expands =
      isWrittenTwice(relation, presenter) || !isOperation(relation.formula);
    const sides = listEquationSides(relation).map(
      side =>
        (expands &&
          presenter.solution.steps.find(({quantity}) => quantity === side)
            ?.formula) ||
        side,
    );
    return `$${relation.meaning === 'proportion' ? `${a}:${b}=${c}:${d}` : sides.map(side => presenter.write(side).latex).join('=')}$`;
  });
  return `${statements.join('、')}で、問題に合う。`;
}

/** The slides up to the equations. Where slides are scarce, conversions go on the slide of the table. */
function buildSetupSteps(
  presenter: Presenter,
  definitions: string,
  moves: Move[],
): StepDraft[] {
  const {steps, algebra} = presenter.solution;
  const equationSteps = algebra!.equations.map((equation, index) =>
    buildEquationStep(presenter, equation, index),
  );
  const preparation = buildPreparationSteps(presenter);
  if (steps.length === 0) {
    return [...preparation, ...equationSteps];
  }
  const {fact, reason} = describeExpressions(presenter);
  const conversions = listConvertedGivens(presenter).map(quantity =>
    formatConversion(presenter, quantity),
  );
  const isCrowded =
    conversions.length > 0 &&
    preparation.length + 1 + equationSteps.length + moves.length >
      MAX_STEP_COUNT;
  const lead = isCrowded
    ? `${conversions.join('、')}として考えるよ。`
    : `${definitions}とするよ。`;
  const table: StepDraft = {
    title: '数量を文字で表す',
    body: fitBody(presenter, `${lead}\n${fact}`, fact),
    narration:
      '文字を、ふつうの数だと思って計算のしかたを考えよう。表に整理すると、等しい関係が見つけやすくなるよ。',
    reason,
    figure: buildExpressionTable(presenter, true),
  };
  return [
    ...preparation.slice(0, isCrowded ? -1 : undefined),
    table,
    ...equationSteps,
  ];
}

/** Teaches a story that is solved by a linear, simultaneous or quadratic equation. */
export function explainEquation(presenter: Presenter): ExplanationDraft {
  const {solution} = presenter;
  const algebra = solution.algebra!;
  const {unknowns, equations} = algebra;
  const definitions = unknowns
    .map(
      (quantity, index) =>
        `「${quantity.label}」を${presenter.formatValue(quantity, UNKNOWN_LETTERS[index])}`,
    )
    .join('、');
  const move = createSolvingMove(algebra);
  const {bindings} = move;
  const needsInterpreting =
    !move.canEndWithBlank ||
    solution.model.targets.some(({quantity}) => !unknowns.includes(quantity));
  const moves = [
    move,
    ...(needsInterpreting ? [createInterpretingMove(presenter, bindings)] : []),
    ...listFinishingMoves(presenter),
  ];
  const answer = buildStoryAnswer(solution);
  const blank = moves.at(-1)!.result;
  const hasDerived = solution.steps.length > 0;
  return {
    hints: [
      buildFactsHint(presenter, getEquationNotice(presenter)),
      {
        title: '文字で表してみよう',
        body: `${definitions}としよう。\n${hasDerived ? 'ほかの量は、どんな式で表せるだろう。' : '問題の関係は、どんな等式になるだろう。'}`,
        narration:
          'わからない量も、文字にしてしまえば、わかっている数と同じように式に使えるよ。表を見ながら考えよう。',
        figure: buildExpressionTable(presenter, false),
      },
    ],
    steps: buildMoveSlides(
      buildSetupSteps(presenter, definitions, moves),
      moves,
    ),
    blank: blank.values.join() === answer.values.join() ? undefined : blank,
    answer,
    conclusion: {
      expression: equations.map(({latex}) => `$${latex}$`).join('、'),
      check: formatCheck(presenter),
      takeaway: '等しい関係を見つけて式にしよう。',
      narration: `答えは、${answer.text}。最後に、求めた値を問題文にあてはめて、場面に合っているかを確かめよう。`,
    },
    bindings,
    hintValues: presenter
      .listGivens()
      .map(quantity => presenter.formatValue(quantity)),
    mistakes: listMistakes(presenter),
    simplerExplanations: listEquationSimplifications(presenter),
    alternativeMethod: describeEquationAlternative(presenter),
  };
}
