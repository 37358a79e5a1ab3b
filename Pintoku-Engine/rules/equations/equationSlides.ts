import {stripDecorations} from '@pintoku/common';
import type {SlideDraft, StepDraft} from '../../explanation/types';
import {formatLetter} from '../../math/term';
import {buildEquationFigure, type WorkingLine} from '../algebra/display';
import {stackFigures} from '../arithmetic/figures';
import {buildBalanceFigure} from './balanceFigure';
import type {EquationMove} from './EquationDerivation';
import {describeEquationMove} from './moveWording';
import type {Isolation} from './solveLinear';

type Derivation = Pick<Isolation, 'letter' | 'moves'>;

function buildMoveStep(
  move: EquationMove,
  letterLatex: string,
  isBlank: boolean,
): StepDraft {
  const {title, body, narration, reason, note} = describeEquationMove(
    move,
    letterLatex,
  );
  const after = isBlank ? `${letterLatex}=\\square` : move.after;
  const lines: WorkingLine[] = move.working
    ? [[move.working, note], after]
    : [[after, note]];
  const balance =
    move.kind === 'transpose' && !isBlank
      ? buildBalanceFigure([move.before], {crossesCommonPart: true})
      : undefined;
  return {
    title,
    body: isBlank ? `${body}\n$${after}$` : body,
    narration: isBlank ? `${narration}最後は自分で計算してみよう。` : narration,
    reason,
    figure: stackFigures(balance, buildEquationFigure(move.before, ...lines)),
  };
}

/** One slide per move. With `endsWithBlank` the last one stops at 「x＝□」. */
export function buildEquationSteps(
  {letter, moves}: Derivation,
  {endsWithBlank = false} = {},
): StepDraft[] {
  return moves.map(move =>
    buildMoveStep(
      move,
      formatLetter(letter),
      endsWithBlank && move === moves.at(-1),
    ),
  );
}

/** The lines after the starting equation, for showing all of a side calculation on one slide. */
export function listEquationLines(
  {letter, moves}: Derivation,
  {endsWithBlank = false} = {},
): WorkingLine[] {
  const letterLatex = formatLetter(letter);
  return moves.map(move => [
    endsWithBlank && move === moves.at(-1)
      ? `${letterLatex}=\\square`
      : stripDecorations(move.after),
    describeEquationMove(move, letterLatex).note,
  ]);
}

/** Two hints about the first move, and the values that they mention. */
export function buildEquationHints({letter, moves: [move]}: Derivation): {
  hints: [SlideDraft, SlideDraft];
  hintValues: string[];
} {
  const unknown = formatLetter(letter);
  const [observation, suggestion] = describeEquationMove(move, unknown).hints;
  return {
    hints: [
      {
        title: '式の形を見よう',
        body: observation,
        narration: `目標は、$${unknown}$だけを取り出すことだよ。いま、いちばんじゃまになっているものを探してみよう。`,
        figure: buildEquationFigure(stripDecorations(move.before)),
      },
      {
        title: '最初の一手',
        body: suggestion,
        narration:
          '等式は、つり合ったてんびんと同じだよ。つり合いをくずさずに、もっと簡単な式に変えられないかな。',
        figure: stackFigures(
          buildBalanceFigure([move.before]),
          buildEquationFigure(move.before),
        ),
      },
    ],
    hintValues: [...move.operands, ...(move.before.match(/-?[\d.]+/g) ?? [])],
  };
}
