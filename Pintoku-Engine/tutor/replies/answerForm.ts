import {parseExpression} from '@pintoku/common';
import {markProblem} from '../../marking/markProblem';
import {
  evaluateRational,
  formatDecimal,
  formatFraction,
  formatMixedNumber,
  isInteger,
} from '../../math/rational';
import {buildAnswer, type Responder} from '../conversation';
import {compilePattern} from '../foldText';
import {WHY_PATTERN} from '../vocabulary';

const FORM_PATTERN = compilePattern(
  '(帯分数|たいぶんすう)|(仮分数|かぶんすう|分数|ぶんすう)|(小数|しょうすう)(?!点|てん)',
);

/** 「帯分数にしてもいい？」 */
export const respondToAnswerForm: Responder = conversation => {
  const {foldedMessage, explanation} = conversation;
  const {answer, problemText: prompt, grade} = explanation;
  const form =
    /(?:[てで]も|ままで?)いい|だめ|なきゃ|ないと|なお[すし]|直[すし]|にすると/.test(
      foldedMessage,
    ) && FORM_PATTERN.exec(foldedMessage);
  const expression =
    answer.values.length === 1 ? parseExpression(answer.values[0]) : null;
  const value = expression && evaluateRational(expression);
  if (!form || !value || isInteger(value) || WHY_PATTERN.test(foldedMessage)) {
    return null;
  }
  const latex = [formatMixedNumber, formatFraction, formatDecimal][
    form.slice(1).findIndex(Boolean)
  ](value);
  if (latex === null) {
    return buildAnswer(
      'この答えは、小数にするとわりきれなくて、どこまでも続くよ。分数なら正確に表せるね。',
    );
  }
  const {outcome} = markProblem(
    {prompt, answer, mistakes: [], hint: ''},
    latex,
    grade,
  );
  const verdict =
    outcome === 'correct'
      ? '大きさが同じだから、どちらで答えてもいいよ。'
      : '大きさは同じだけれど、問題で言われた形で答えよう。';
  return buildAnswer(
    conversation.isAnswerUnlocked &&
      `その形で書くと $${latex}$ だね。${verdict}`,
    verdict,
  );
};
