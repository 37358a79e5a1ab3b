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
  const lines = [move.working, isBlank ? undefined : move.after]
    .filter(line => line !== undefined)
    .map((line, index): WorkingLine => (index === 0 ? [line, note] : line));
  const balance =
    move.kind === 'transpose' && !isBlank
      ? buildBalanceFigure([move.before], {crossesCommonPart: true})
      : undefined;
  return {
    title,
    body: isBlank ? `${body}\n$${letterLatex}=\\square$` : body,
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
  // A phone shows four lines, so a transposition that is combined at once goes unwritten.
  const shownMoves = moves.filter(
    (move, index) =>
      moves.length <= 2 ||
      move.kind !== 'transpose' ||
      moves[index + 1]?.kind !== 'combine',
  );
  return shownMoves.map(move => [
    endsWithBlank && move === moves.at(-1)
      ? `${letterLatex}=\\square`
      : stripDecorations(move.after),
    shownMoves.includes(moves[moves.indexOf(move) - 1] ?? move)
      ? describeEquationMove(move, letterLatex).note
      : '移項してまとめる',
  ]);
}

/** Two hints about the first move, and the values that they mention. */
export function buildEquationHints({letter, moves: [move]}: Derivation): {
  hints: [SlideDraft, SlideDraft];
  hintValues: string[];
} {
  const unknown = formatLetter(letter);
  const {
    title,
    focus,
    hints: [observation, suggestion],
  } = describeEquationMove(move, unknown);
  return {
    hints: [
      {
        title: focus,
        body: observation,
        narration: `目標は、$${unknown}$だけを取り出すことだよ。いま、いちばんじゃまになっているものを探してみよう。`,
        figure: buildEquationFigure(stripDecorations(move.before)),
      },
      {
        title: title.includes('$') ? '係数を1にする' : title,
        body: suggestion,
        narration:
          move.kind === 'crossMultiply'
            ? '同じ色の項に注目しよう。式の外側と内側に分かれているね。'
            : '等式は、つり合ったてんびんと同じだよ。つり合いをくずさずに、もっと簡単な式に変えられないかな。',
        figure: stackFigures(
          buildBalanceFigure([move.before]),
          buildEquationFigure(move.before),
        ),
      },
    ],
    hintValues: [...move.operands, ...(move.before.match(/-?[\d.]+/g) ?? [])],
  };
}
