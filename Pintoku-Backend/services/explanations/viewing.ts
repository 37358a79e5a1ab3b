import type {Context} from '../context';
import {markChildAnswer} from '../marking';
import {getReadyExplanation, requireSlideIndex} from './records';

export async function saveSlideProgress(
  context: Context,
  accountId: string,
  id: string,
  maxViewedSlideIndex: number,
): Promise<void> {
  const {content} = await getReadyExplanation(context, accountId, id);
  requireSlideIndex(content, maxViewedSlideIndex);
  await context.database
    .updateTable('explanations')
    .set({maxViewedSlideIndex})
    .where('id', '=', id)
    .where('maxViewedSlideIndex', '<', maxViewedSlideIndex)
    .execute();
}

export async function markBlank(
  context: Context,
  accountId: string,
  id: string,
  childAnswer: string,
) {
  const explanation = await getReadyExplanation(context, accountId, id);
  const {problemText, slides, answer, blank, mistakes} = explanation.content;
  const lastStep = slides[slides.length - 2];
  // The problem's instruction and typical mistakes are about its final answer.
  const isFinalAnswer = blank.text === answer.text;
  const {correct, outcome, hint} = await markChildAnswer(
    context,
    explanation,
    {
      prompt: isFinalAnswer ? problemText : '',
      answer: blank,
      hint: explanation.content.simplerExplanations[0] ?? lastStep.body,
      mistakes: isFinalAnswer ? mistakes : [],
    },
    childAnswer,
  );
  if (correct) {
    await context.database
      .updateTable('explanations')
      .set({isBlankSolved: 1})
      .where('id', '=', id)
      .execute();
  }
  return {correct, outcome, hint};
}
