import {formatLatex, parseExpression} from '@pintoku/common';
import type {Polynomial} from '../../../math/Polynomial';
import {buildArrowFigure} from '../../../rules/arithmetic/figures';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {buildRewriteDraft} from '../../../rules/rewriting/expressionForm';
import {simplifyExpression} from '../../../rules/rewriting/simplifyExpression';

/** 「−3より5大きい数」. */
export const offsetQuestion = defineQuestion<{
  start: Polynomial;
  offset: Polynomial;
  isLarger: boolean;
}>({
  trigger: /より.*(?:大きい|小さい)数/,
  readQuestion(reader, {sentence}) {
    const [start, offset] = reader.takeValues(
      '<number>より,?<number>(?:だけ)?(?:大きい|小さい)数',
    );
    reader.takeMatches(
      /(?:正の符号,?負の符号|正,?負の符号|符号)を(?:使って|つけて)|数直線を使って|数/,
    );
    const isLarger = sentence.includes('大きい');
    const isSigned =
      offset &&
      (/[-+]|符号/.test(sentence) || (!isLarger && start.compare(offset) < 0));
    return (
      isSigned && start.add(offset).isRational && {start, offset, isLarger}
    );
  },
  buildExplanation({start, offset, isLarger}) {
    const expression = parseExpression(
      `${start}${isLarger ? '+' : '-'}${offset.toOperand()}`,
    )!;
    const phrase = `「$${offset}$${isLarger ? '大きい' : '小さい'}」`;
    const draft = buildRewriteDraft(
      {expression, ...simplifyExpression(expression)!},
      [
        '言葉を式になおせば、いつもの計算で求められるよ。',
        '大きくなるのは右、小さくなるのは左。負の数がつくと、向きが反対になるよ。',
      ],
    );
    const figure = buildArrowFigure(`$${start}$`, phrase, '?');
    return {
      ...draft,
      hints: [
        {
          ...draft.hints[0],
          title: '式になおそう',
          body: `もとになる数は$${start}$。${phrase}は、たし算とひき算のどちらかな。`,
          figure,
        },
        draft.hints[1],
      ],
      steps: [
        {
          title: '言葉を式にする',
          body: `${phrase}数は、もとの数${isLarger ? `に$${offset}$をたした` : `から$${offset}$をひいた`}数のこと。式は$${formatLatex(expression)}$になる。`,
          narration: '負の数が出てきても、式の作り方は正の数のときと同じだよ。',
          reason:
            '「10より3大きい数」を$10+3$、「10より3小さい数」を$10-3$とするのと同じだよ。',
          figure,
        },
        ...draft.steps,
      ],
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (
      startSign: string,
      offsetSign: string,
      word: string,
    ) =>
      `$${startSign}${random.pickInteger(1, 5)}$ より $${offsetSign}${random.pickInteger(6, 9)}$ ${word}数を求めなさい。`;
    return [
      formatProblem('-', '', '大きい'),
      formatProblem('', '', '小さい'),
      formatProblem('-', '-', '小さい'),
    ];
  },
});
