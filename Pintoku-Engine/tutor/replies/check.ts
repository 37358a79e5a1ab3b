import type {ArithmeticOperator} from '../../math/rational';
import {OPERATION_NAMES} from '../../rules/arithmetic/checks';
import {
  buildAnswer,
  pickWording,
  type Conversation,
  type Responder,
} from '../conversation';
import {isFormula, takeSentences} from '../sentences';

const OPERATOR_PATTERNS: [RegExp, ArithmeticOperator][] = [
  [/×|\\times/, '×'],
  [/÷|\\div/, '÷'],
  [/\+/, '+'],
  [/\d-/, '-'],
];

/** The answer slide's たしかめ as a sentence. It contains the answer. */
export function describeCheck(conversation: Conversation): string {
  const {check} = conversation.explanation;
  if (!isFormula(check)) {
    return check;
  }
  const operations = OPERATOR_PATTERNS.filter(([pattern]) =>
    pattern.test(check),
  ).map(([, operator]) => OPERATION_NAMES[operator]);
  return `${operations.join('と ') || '計算'}で たしかめると、${check.replace(/。$/, '')} に なるね。`;
}

/** 「どうやってたしかめるの？」 */
export const respondToCheckQuestion: Responder = conversation =>
  buildAnswer(
    conversation.isAnswerUnlocked &&
      pickWording(
        conversation,
        'でた こたえが、もとの もんだいに あうかを みよう。',
        '出た答えが、もとの問題に合うかを調べよう。',
      ) + describeCheck(conversation),
    pickWording(
      conversation,
      'べつの やりかたでも おなじに なるか、たしかめよう。',
      '別のやり方でも同じ答えになるか、たしかめよう。',
    ) + takeSentences(conversation.explanation.alternativeMethod, 2),
  );
