import type {FigureOf} from '@pintoku/common';
import type {
  Binding,
  ExplanationDraft,
  StepDraft,
} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {
  buildEquationFigure,
  type WorkingLine,
} from '../../rules/algebra/display';
import {
  buildQuadraticSteps,
  buildSystemSteps,
  listEquationLines,
  listRootBindings,
  solveLinearEquation,
  solveQuadraticEquation,
  solveSystem,
} from '../../rules/equations';
import {buildAnswer} from '../../rules/wording/answers';
import {isOperation, listRelatedQuantities} from '../model/formula';
import {UNKNOWN_LETTERS} from '../model/solveByEquations';
import type {
  Algebra,
  Equation,
  Formula,
  Meaning,
  Quantity,
  Relation,
} from '../model/types';
import {writeAlgebra} from '../model/evaluateFormula';
import {buildDiagram} from './diagrams/buildDiagram';
import {buildEqualPartsDiagram} from './diagrams/tapeDiagrams';
import {buildMoveSlides, listFinishingMoves, type Move} from './finishingMoves';
import {listMistakes} from './listMistakes';
import {formatWordFormula, type Presenter} from './Presenter';
import {
  buildFactsHint,
  buildPreparationSteps,
  fitBody,
  formatAskedLabels,
} from './slideParts';
import {buildStoryAnswer} from './storyAnswer';

/** Why the other quantities are written as they are, by the relation that gives them. */
const INSIGHTS: Partial<Record<Meaning, string>> = {
  shortage:
    '余るときは余る分だけ、たりないときはたりない分だけ、計算した数と実際の数がずれるね。',
  groups: '1つ分の量に個数をかけると、それぞれの合計を表せるね。',
  speed: '道のり＝速さ×時間、時間＝道のり÷速さ を使って、残りの量を表そう。',
  concentration:
    '溶けている量は、全体の重さ×濃度。混ぜてもうすめても、その合計は変わらないね。',
  percent: 'もとにする量に割合をかけると、その部分の量を表せるね。',
  passage: '最後の車両が出るまでに、先頭は列車の長さの分も余分に進むね。',
  pythagoras:
    '壁と地面は垂直だから、直角三角形ができる。三平方の定理が使えるね。',
  age: '同じ年数がたつと、2人とも同じだけ年をとるね。',
  road: '道をはしに寄せても、残りの面積は変わらない。残りは1つの長方形になるね。',
  phrase: '数どうしの関係や位のしくみを使うと、ほかの数も文字で表せるね。',
};

function isWrittenTwice(
  {result, meaning}: Relation,
  {solution}: Presenter,
): boolean {
  return solution.steps.some(
    ({relation, quantity}) =>
      relation.result === result &&
      quantity === result &&
      relation.meaning === meaning,
  );
}

function describeEquality({relation}: Equation, presenter: Presenter): string {
  const {meaning, result, formula} = relation;
  if (meaning === 'proportion') {
    return '対応する2つの量の比は等しい';
  }
  if (meaning === 'phrase' || meaning === 'function') {
    return '問題文の関係を、そのまま等式にできる';
  }
  return isWrittenTwice(relation, presenter)
    ? `「${result.label}」は、どちらの表し方でも同じ`
    : `${result.label}＝${formatWordFormula(formula)}`;
}

function writeExpression({solution}: Presenter, formula: Formula): string {
  return writeAlgebra(formula, quantity =>
    solution.algebra!.expressions.get(quantity)!,
  ).latex;
}

function formatExpression(presenter: Presenter, formula: Formula): string {
  return presenter.formatValue(formula, writeExpression(presenter, formula));
}

function buildExpressionTable(
  presenter: Presenter,
  showsExpressions: boolean,
): FigureOf<'table'> {
  const {steps, algebra} = presenter.solution;
  const createRow = (quantity: Quantity, isShown: boolean) => [
    quantity.label,
    {
      text: isShown ? formatExpression(presenter, quantity) : '?',
      isHighlighted: !algebra!.unknowns.includes(quantity),
    },
  ];
  return {
    type: 'table',
    hasHeaderColumn: true,
    rows: [
      ...algebra!.unknowns.map(quantity => createRow(quantity, true)),
      ...steps
        .slice(0, 6)
        .map(({quantity}) => createRow(quantity, showsExpressions)),
      ...algebra!.equations
        .filter(({relation}) => isWrittenTwice(relation, presenter))
        .map(({relation: {result, formula}}) => [
          '別の表し方',
          {
            text: showsExpressions
              ? presenter.formatValue(
                  result,
                  writeExpression(presenter, formula),
                )
              : '?',
            isHighlighted: true,
          },
        ]),
    ],
  };
}

function buildEquationStep(
  presenter: Presenter,
  equation: Equation,
  index: number,
): StepDraft {
  const {relation, latex} = equation;
  const equality = describeEquality(equation, presenter);
  const isSystem = presenter.solution.algebra!.equations.length > 1;
  const hasOwnDiagram =
    [
      'combine',
      'compare',
      'geometry',
      'pythagoras',
      'proportion',
      'change',
    ].includes(relation.meaning) &&
    isOperation(relation.formula) &&
    listRelatedQuantities(relation).every(
      quantity => !presenter.write(quantity).value.hasMinusSign,
    );
  const [left, right] = latex.split('=').map(side => [
    {
      label: `$${side}$`,
      shape: /[xy]/.test(side) ? ('box' as const) : ('weight' as const),
    },
  ]);
  return {
    title: isSystem ? `${index + 1}つ目の方程式` : '方程式をつくる',
    body: fitBody(
      presenter,
      `${equality}。だから、\n$${latex}$`,
      `等しい2つの量を＝で結ぶと、\n$${latex}$`,
    ),
    narration: `${['proportion', 'phrase', 'function'].includes(relation.meaning) ? '問題文の中の、等しい関係' : `「${relation.result.label}」`}に注目しよう。同じ量を2通りに表せたら、それを等号で結べば方程式になるんだ。`,
    reason: `${equality}という関係があるからだよ。左辺と右辺は、同じ量を別の見方で表しているんだ。`,
    figure: hasOwnDiagram
      ? buildDiagram({
          relation,
          presenter,
          getText: formula => formatExpression(presenter, formula),
        })
      : isWrittenTwice(relation, presenter) && relation.meaning === 'speed'
        ? buildEqualPartsDiagram(
            [left, right].map(([{label}], side) => ({
              label: ['追う人', '先の人'][side],
              count: 1,
              text: label,
            })),
          )
        : {type: 'balance', balances: [{left, right}]},
  };
}

/** A story is about setting the equation up, so its rewriting takes one slide. */
function buildRewritingStep(
  source: string,
  lines: WorkingLine[],
  title: string,
  result: string,
): StepDraft {
  return {
    title,
    body: `両辺に同じことをしても等式は成り立つから、解きやすい形に変えていこう。\n${result}`,
    narration:
      '方程式ができたら、あとは計算だね。一行ごとに、両辺に何をしたのかを確かめながら進もう。',
    reason:
      'つり合ったてんびんは、左右に同じことをしてもつり合ったままだね。だから、式の形を変えても解は変わらないんだ。',
    figure: buildEquationFigure(source, ...lines),
  };
}

/** The slides of the equation units, and the letter values under which their lines hold. */
function buildSolvingMove({equations}: Algebra): {
  move: Move;
  bindings: Binding[];
} {
  const sources = equations.map(({latex}) => latex);
  const system = sources.length > 1 ? solveSystem(sources) : null;
  const linear = system ? null : solveLinearEquation(sources[0]);
  if (system) {
    const {first, second} = system;
    return {
      move: {
        result: buildAnswer(`${second.value}`),
        buildSlides: endsWithBlank => buildSystemSteps(system, {endsWithBlank}),
      },
      bindings: [
        {[first.letter]: `${first.value}`, [second.letter]: `${second.value}`},
      ],
    };
  }
  if (linear) {
    return {
      move: {
        result: buildAnswer(`${linear.value}`),
        buildSlides: endsWithBlank => [
          buildRewritingStep(
            sources[0],
            listEquationLines(linear, {endsWithBlank}),
            '方程式を解く',
            `$x=${endsWithBlank ? '\\square' : linear.value}$`,
          ),
        ],
      },
      bindings: [{x: `${linear.value}`}],
    };
  }
  const quadratic = solveQuadraticEquation(sources[0])!;
  return {
    move: {
      result: buildAnswer(`${quadratic.roots[0]}`),
      buildSlides: () => [
        ...(quadratic.moves.length > 0
          ? [
              buildRewritingStep(
                sources[0],
                listEquationLines(quadratic),
                '式を整理する',
                `$${quadratic.equation}$`,
              ),
            ]
          : []),
        ...buildQuadraticSteps(quadratic).slice(quadratic.moves.length),
      ],
    },
    bindings: listRootBindings(quadratic),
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
        reason: `聞かれているのは${formatAskedLabels(presenter)}だからだよ。長さや個数として、ありえない値になる解は使えないんだ。`,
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
    return relation.meaning === 'proportion'
      ? `$${a}:${b}=${c}:${d}$`
      : `$${presenter.write(relation.formula).latex}=${presenter.write(relation.result).latex}$`;
  });
  return `${statements.join('、')}で、問題に合う。`;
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
  const {move, bindings} = buildSolvingMove(algebra);
  const needsInterpreting =
    bindings.length > 1 ||
    !move.buildSlides(true).some(({body}) => /□|square/.test(body)) ||
    solution.model.targets.some(({quantity}) => !unknowns.includes(quantity));
  const moves = [
    move,
    ...(needsInterpreting ? [createInterpretingMove(presenter, bindings)] : []),
    ...listFinishingMoves(presenter),
  ];
  const answer = buildStoryAnswer(solution);
  const blank = moves.at(-1)!.result;
  const insight =
    solution.steps
      .map(({relation}) => INSIGHTS[relation.meaning])
      .find(Boolean) ?? 'ほかの量も、表のように文字で表せるね。';
  const hasDerived = solution.steps.length > 0;
  return {
    hints: [
      buildFactsHint(
        presenter,
        equations.length > 1
          ? '等しい関係を2つ見つけられるかな。'
          : '何と何が等しいといえるだろう。',
      ),
      {
        title: '文字で表してみよう',
        body: `${definitions}としよう。\n${hasDerived ? 'ほかの量は、どんな式で表せるだろう。' : '問題の関係は、どんな等式になるだろう。'}`,
        narration:
          'わからない量も、文字にしてしまえば、わかっている数と同じように式に使えるよ。表を見ながら考えよう。',
        figure: buildExpressionTable(presenter, false),
      },
    ],
    steps: [
      ...buildPreparationSteps(presenter),
      ...(hasDerived
        ? [
            {
              title: '数量を文字で表す',
              body: fitBody(
                presenter,
                `${definitions}とするよ。\n${insight}`,
                insight,
              ),
              narration:
                '文字を、ふつうの数だと思って計算のしかたを考えよう。表に整理すると、等しい関係が見つけやすくなるよ。',
              reason: `「${solution.steps[0].quantity.label}」は「${formatWordFormula(solution.steps[0].formula)}」で求められるね。ほかの量も同じように式にしたんだ。`,
              figure: buildExpressionTable(presenter, true),
            },
          ]
        : []),
      ...equations.map((equation, index) =>
        buildEquationStep(presenter, equation, index),
      ),
      ...buildMoveSlides(moves),
    ],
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
    simplerExplanations: [
      `「${unknowns[0].label}」がもし10だったら、と考えて、問題文のとおりに計算してみよう。その10を$x$に書きかえると式になるよ。`,
      '方程式は、つり合っているてんびんと同じだよ。問題文の「〜は〜になる」の前と後ろを、左右の皿にのせてみよう。',
    ],
    alternativeMethod: `「${unknowns[0].label}」に数を順にあてはめて表をつくり、条件に合うところをさがす方法もあるよ。変わり方のきまりが見えてくるね。`,
  };
}
