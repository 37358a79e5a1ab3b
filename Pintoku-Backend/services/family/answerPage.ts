import type {AnswerPage} from '@pintoku/common';
import type {Explanation} from '@pintoku/engine';

export function buildAnswerPage(explanation: Explanation): AnswerPage {
  return {
    problemText: explanation.problemText,
    expression: explanation.expression ?? null,
    steps: explanation.slides
      .filter(slide => slide.stepType === 'solution')
      .map(({title, body, figure = null}) => ({title, body, figure})),
    blank: explanation.blank.text,
    answer: explanation.answer.text,
    check: explanation.check,
  };
}
