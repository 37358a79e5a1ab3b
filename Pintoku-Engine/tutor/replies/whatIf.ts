import {stripRuby} from '@pintoku/common';
import {
  buildAnswer,
  explainVariant,
  pickWording,
  type Responder,
} from '../conversation';
import {pairsProblemWithAnswer} from '../leakGuard';
import {fillBlank, findNearestMove} from '../stepTexts';
import {changeFormula} from '../variants/changeFormula';
import {changeValue} from '../variants/changeValue';
import {changeWord} from '../variants/changeWord';
import {refuseOtherAnswer} from './answerRequests';

/** 「7さらだったら？」: solves the problem again with one number, operation or word changed. */
export const respondToWhatIf: Responder = conversation => {
  const {foldedMessage, explanation, similarProblems, isAnswerUnlocked} =
    conversation;
  const problemText = stripRuby(explanation.problemText);
  const variant = [changeFormula, changeValue, changeWord]
    .map(applyChange => applyChange(problemText, foldedMessage))
    .find(candidate => candidate && candidate.text !== problemText);
  const other = variant && explainVariant(conversation, variant.text);
  if (!other) {
    return null;
  }
  if (
    similarProblems.some(
      problem =>
        !problem.isRevealed &&
        pairsProblemWithAnswer(
          `${variant.text}。${other.answer.text}`,
          problem,
        ),
    )
  ) {
    return refuseOtherAnswer(conversation, variant.text, [
      'それは「にた もんだい」に あるから、',
      'それは「似た問題」にあるから、',
    ]);
  }
  const {description} = variant;
  const result = other.slides[other.slides.length - 1].body
    .split(/\n(?:たしかめ|確かめ)/)[0]
    .replaceAll('\n', '、')
    .replaceAll('：', 'は ');
  const isRestated =
    result.includes('=') && !other.expression && !/[=が]/.test(description);
  const move = findNearestMove(
    conversation,
    other.takeaway,
    fillBlank(other).slides.slice(2, -1),
    result,
  );
  return buildAnswer(
    // While the answer is locked, the result for a neighbouring number would give it away.
    isAnswerUnlocked &&
      `${isRestated ? 'そのときは' : `${description}なら`}、${result} に なるよ。${move}\n${other.takeaway}`,
    ...other.slides
      .slice(0, 2)
      .map(
        ({body}) =>
          `${description}なら、${pickWording(conversation, 'こう かんがえるよ。', 'こう考えるよ。')}${body}`,
      ),
  );
};

/** For a change that cannot be applied, or that makes a problem which the Engine does not explain. */
export const askForChange: Responder = conversation =>
  buildAnswer(
    pickWording(
      conversation,
      'その ときの こたえは、ここでは だせなかったよ。「○が △だったら？」と、かずを 1つ かえて きいてね。',
      'その場合の答えは、ここでは出せなかったよ。「○が△だったら？」のように、数を1つ変えて聞いてみてね。',
    ) + conversation.explanation.takeaway,
  );
