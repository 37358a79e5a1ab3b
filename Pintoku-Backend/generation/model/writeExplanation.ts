import type {Grade, RejectionReason} from '@pintoku/common';
import {areAnswersEqual, type CheckedLesson} from './checkLesson';
import type {ModelClient, ModelMessage} from './ModelClient';
import {buildLessonPrompt, REVIEW_PROMPT, SOLUTION_PROMPT} from './prompts';
import {
  lessonReplySchema,
  reviewSchema,
  solutionSchema,
  type Lesson,
} from './schemas';

/** The first lesson and one correction. */
const MAX_LESSON_COUNT = 2;
const MAX_REPORTED_FAULT_COUNT = 12;

interface WritingRequest {
  text: string;
  grade: Grade;
  signal: AbortSignal;
  /** Runs checkLesson, which evaluates the model's notation, in a worker. */
  checkLesson(lesson: Lesson): Promise<CheckedLesson>;
}

type WritingResult =
  | ({status: 'ready'} & Omit<CheckedLesson, 'faults'>)
  | {status: 'rejected'; reason: RejectionReason; diagnostics: string[]};

function buildUserMessage(data: object): ModelMessage {
  return {role: 'user', content: JSON.stringify(data)};
}

/**
 * Recomputing cannot tell whether equations fit the story, or a proof holds. A
 * request that shares no context solves the problem again or examines the proof.
 */
async function requestIndependentCheck(
  model: ModelClient,
  {answer, slides, blank}: Lesson,
  {text, signal}: WritingRequest,
): Promise<string[]> {
  const request = {maxTokenCount: 3000, signal};
  if (answer.values.length > 0) {
    const {values} = await model.requestJson({
      ...request,
      name: 'solution',
      schema: solutionSchema,
      instructions: SOLUTION_PROMPT,
      messages: [buildUserMessage({problem: text})],
    });
    // The other answer is withheld, or the correction would simply copy it.
    return areAnswersEqual(values, answer.values)
      ? []
      : ['an independent solution has another answer'];
  }
  const steps = slides.slice(2).map(slide => slide.body);
  const {isCorrect, findings} = await model.requestJson({
    ...request,
    name: 'review',
    schema: reviewSchema,
    instructions: REVIEW_PROMPT,
    messages: [
      buildUserMessage({
        problem: text,
        steps,
        blank: blank.text,
        conclusion: answer.text,
      }),
    ],
  });
  return isCorrect ? [] : [`an examiner rejects it: ${findings}`];
}

/** Has the model explain a problem that no unit can. Rejects when the server fails. */
export async function writeExplanation(
  model: ModelClient,
  request: WritingRequest,
): Promise<WritingResult> {
  const messages = [buildUserMessage({problem: request.text})];
  const diagnostics: string[] = [];
  for (let attempt = 0; attempt < MAX_LESSON_COUNT; attempt++) {
    const reply = await model.requestJson({
      name: 'lesson',
      schema: lessonReplySchema,
      instructions: buildLessonPrompt(request.grade),
      messages,
      maxTokenCount: 8000,
      signal: request.signal,
    });
    if (reply.scope !== 'in_scope') {
      return {status: 'rejected', reason: reply.scope, diagnostics};
    }
    if (!reply.lesson) {
      break;
    }
    const {faults, ...content} = await request.checkLesson(reply.lesson);
    if (faults.length === 0) {
      faults.push(
        ...(await requestIndependentCheck(model, reply.lesson, request)),
      );
    }
    if (faults.length === 0) {
      return {status: 'ready', ...content};
    }
    diagnostics.push(...faults.map(fault => `model: ${fault}`));
    messages.push(
      {role: 'assistant', content: JSON.stringify(reply)},
      buildUserMessage({faults: faults.slice(0, MAX_REPORTED_FAULT_COUNT)}),
    );
  }
  return {status: 'rejected', reason: 'unsupported', diagnostics};
}
