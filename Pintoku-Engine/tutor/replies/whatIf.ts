import {stripRuby} from '@pintoku/common';
import {listHintSlides} from '../../explanation/selectSlides';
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
  const variantExplanation =
    variant && explainVariant(conversation, variant.text);
  if (!variantExplanation) {
    return null;
  }
  if (
    similarProblems.some(
      problem =>
        !problem.isRevealed &&
        pairsProblemWithAnswer(
          `${variant.text}。${variantExplanation.answer.text}`,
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
  const result = variantExplanation.slides[
    variantExplanation.slides.length - 1
  ].body
    .split(/\n(?:たしかめ|確かめ)/)[0]
    .replaceAll('\n', '、')
    .replaceAll('：', 'は ');
  const isRestated =
    result.includes('=') &&
    !variantExplanation.expression &&
    !/[=が]/.test(description);
  const move = findNearestMove(
    conversation,
    variantExplanation.takeaway,
    fillBlank(variantExplanation).slides.slice(2, -1),
    result,
  );
  return buildAnswer(
    // While the answer is locked, the result for a neighbouring number would give it away.
    isAnswerUnlocked &&
      `${isRestated ? 'そのときは' : `${description}なら`}、${result} に なるよ。${move}\n${variantExplanation.takeaway}`,
    ...listHintSlides(variantExplanation.slides).map(
      ({body}) =>
        `${description}なら、${pickWording(conversation, 'こう かんがえるよ。', 'こう考えるよ。')}${body}`,
    ),
  );
};

/** For a change that cannot be applied, or that makes a problem which the Engine does not explain. */
export const respondToUnsolvedWhatIf: Responder = conversation =>
  buildAnswer(
    pickWording(
      conversation,
      'その ときの こたえは、ここでは だせなかったよ。「○が △だったら？」と、かずを 1つ かえて きいてね。',
      'その場合の答えは、ここでは出せなかったよ。「○が△だったら？」のように、数を1つ変えて聞いてみてね。',
    ) + conversation.explanation.takeaway,
  );
