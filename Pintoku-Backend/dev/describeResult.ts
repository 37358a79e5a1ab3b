import {stripRuby, type RejectionReason} from '@pintoku/common';
import type {GenerationResult} from '../generation/types';

const REJECTION_DESCRIPTIONS: Record<RejectionReason, string> = {
  no_math: 'the photo has no math problem',
  too_advanced: 'the problem is above junior-high level',
  entrance_exam: 'it is an entrance-exam problem',
  unreadable: 'the text could not be read with confidence',
  needs_confirmation: 'several readings remain, so the app asks which one',
  unsupported: 'no curriculum unit can explain this problem',
};

function formatText(markup: string): string {
  return stripRuby(markup).replaceAll('$', '').replaceAll('\n', ' ');
}

/** Returns an English account of `result` for the terminal. */
export function describeResult(result: GenerationResult): string {
  if (result.status === 'rejected') {
    return [
      `Read:     ${formatText(result.problemText) || '(nothing)'}`,
      `Rejected: ${REJECTION_DESCRIPTIONS[result.reason]} (${result.reason})`,
      ...result.choices.map(choice => `  Choice: ${formatText(choice)}`),
    ].join('\n');
  }
  const {problemText, answer, unitId, slides} = result.explanation;
  return [
    `Read:     ${formatText(problemText)}`,
    `Answer:   ${formatText(answer.text)} (${unitId}, ${slides.length} slides)`,
  ].join('\n');
}
