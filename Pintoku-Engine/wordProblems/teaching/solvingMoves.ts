import type {Binding, StepDraft} from '../../explanation/types';
import {addBrackets, ONE} from '../../math/Polynomial';
import {
  buildEquationFigure,
  type WorkingLine,
} from '../../rules/algebra/display';
import {
  buildQuadraticSteps,
  buildSystemSteps,
  listEquationLines,
  listRootBindings,
  type QuadraticSolution,
  solveLinearEquation,
  solveQuadraticEquation,
  solveSystem,
  type SystemSolution,
} from '../../rules/equations';
import {formatEquation} from '../../rules/equations/solveSystem';
import {buildAnswer} from '../../rules/wording/answers';
import type {Algebra} from '../model/types';
import type {Move} from './finishingMoves';

export interface SolvingMove extends Move {
  /** The letter values under which the move's lines hold. */
  bindings: Binding[];
  /** False when the last slide states its result even at the end of the explanation. */
  canEndWithBlank: boolean;
}

/** A story is about setting the equation up, so its rewriting takes one slide. */
function buildRewritingStep(
  source: string,
  lines: WorkingLine[],
  title: string,
  result: string,
): StepDraft {
  const notes = [
    ...new Set(
      lines.flatMap(line => (typeof line === 'string' ? [] : `「${line[1]}」`)),
    ),
  ].slice(0, 3);
  return {
    title,
    body: `両辺に同じことをしても等式は成り立つから、解きやすい形に変えていこう。\n${result}`,
    narration:
      '方程式ができたら、あとは計算だね。一行ごとに、両辺に何をしたのかを確かめながら進もう。',
    reason: `$${source}$のままでは$x$の値が見えないから、${notes.join('、')}という変形をするんだ。両辺は等しいままなので、解は変わらないよ。`,
    figure: buildEquationFigure(source, ...lines),
  };
}

/** One slide that removes a letter and finds the other, and one that substitutes back. Compact, they are one. */
function createSystemMove(system: SystemSolution): SolvingMove {
  const {equations, reducedEquation, first, second, backSubstitution} = system;
  const {plan} = system;
  const scaled = equations.flatMap((equation, index): [string, string][] => {
    const multiplier =
      plan.method === 'elimination' ? plan.multipliers[index] : ONE;
    const sides = {
      left: equation.left.mul(multiplier),
      right: equation.right.mul(multiplier),
    };
    return multiplier.equals(1)
      ? []
      : [
          [
            formatEquation({...equation, ...sides}),
            `${equation.label}×${multiplier}`,
          ],
        ];
  });
  const buildSlides = (endsWithBlank: boolean, isCompact = false) => {
    const steps = buildSystemSteps(system, {endsWithBlank});
    const removal = steps.at(first.moves.length > 0 ? -3 : -2)!;
    const [firstResult, secondResult] = [
      `${first.letter}=${first.value}`,
      `${second.letter}=${endsWithBlank ? '\\square' : second.value}`,
    ];
    const labelled = [
      ...equations.map(equation => [formatEquation(equation), equation.label]),
      ...scaled,
      ...(backSubstitution.label === '③'
        ? [[backSubstitution.source, '③']]
        : []),
    ].map(([latex, label]) => ({text: `$${latex}$　…${label}`}));
    const {lines} = buildEquationFigure(
      [reducedEquation, removal.title],
      ...(first.moves.length > 0 ? [firstResult] : []),
    );
    const rearranged = equations
      .filter(({moves}) => moves.length > 0)
      .map(({label}) => label);
    const preface =
      rearranged.length > 0
        ? `整理した式を${rearranged.join('、')}とするよ。`
        : '';
    const compactBody = `${preface}${removal.title}${removal.title.endsWith('る') ? 'と' : 'で'}$${second.letter}$が消えて、$${firstResult}$。\n解はどちらの式も成り立たせるから、${backSubstitution.label}に代入して、\n$${secondResult}$`;
    const lead =
      scaled.length > 0
        ? `${scaled.map(([, note]) => note).join('、')}で係数をそろえると、`
        : '';
    const slide: StepDraft = {
      ...removal,
      body: preface + lead + removal.body,
      figure: {type: 'expression', lines: [...labelled, ...lines]},
    };
    return isCompact
      ? [{...slide, title: '連立方程式を解く', body: compactBody}]
      : [slide, steps.at(-1)!];
  };
  return {
    result: buildAnswer(`${second.value}`),
    buildSlides,
    bindings: [
      {[first.letter]: `${first.value}`, [second.letter]: `${second.value}`},
    ],
    canEndWithBlank: true,
  };
}

function createQuadraticMove(
  source: string,
  quadratic: QuadraticSolution,
): SolvingMove {
  const {moves, equation, plan} = quadratic;
  const buildSlides = (_isLast: boolean, isCompact = false) => {
    const solving = buildQuadraticSteps(quadratic).slice(moves.length);
    const isMerged =
      isCompact && moves.length > 0 && plan.method === 'factoring';
    const factored = isMerged
      ? [
          [
            `${plan.factors.map(factor => (factor.terms.length > 1 ? addBrackets(factor) : factor)).join('')}${plan.factors.length === 1 ? '^2' : ''}=0`,
            '因数分解する',
          ] as WorkingLine,
        ]
      : [];
    return [
      ...(moves.length > 0
        ? [
            buildRewritingStep(
              source,
              [...listEquationLines(quadratic), ...factored],
              '式を整理する',
              `$${equation}$`,
            ),
          ]
        : []),
      ...solving.slice(isMerged ? -1 : 0),
    ];
  };
  return {
    result: buildAnswer(`${quadratic.roots[0]}`),
    buildSlides,
    bindings: listRootBindings(quadratic),
    canEndWithBlank: false,
  };
}

/** Solves with the methods of the equation units, in fewer slides than they take. */
export function createSolvingMove({equations}: Algebra): SolvingMove {
  const sources = equations.map(({latex}) => latex);
  if (sources.length > 1) {
    return createSystemMove(solveSystem(sources)!);
  }
  const linear = solveLinearEquation(sources[0]);
  return linear
    ? {
        result: buildAnswer(`${linear.value}`),
        buildSlides: endsWithBlank => [
          buildRewritingStep(
            sources[0],
            listEquationLines(linear, {endsWithBlank}),
            '方程式を解く',
            `$x=${endsWithBlank ? '\\square' : linear.value}$`,
          ),
        ],
        bindings: [{x: `${linear.value}`}],
        canEndWithBlank: true,
      }
    : createQuadraticMove(sources[0], solveQuadraticEquation(sources[0])!);
}
