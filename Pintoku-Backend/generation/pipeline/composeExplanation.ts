import type {RejectionReason} from '@pintoku/common';
import {
  typesetNotation,
  type Rejection,
  type SimilarProblem,
} from '@pintoku/engine';
import type {ModelClient} from '../model/ModelClient';
import {isCorroborated, transcribePhoto} from '../model/transcribePhoto';
import {writeExplanation} from '../model/writeExplanation';
import type {Reading} from '../reader';
import type {
  GeneratedExplanation,
  GenerationOptions,
  GenerationRequest,
} from '../types';
import type {TaskRunner} from './tasks';

export interface PipelineContext extends GenerationOptions {
  runTask: TaskRunner;
  model: ModelClient | null;
}

export interface ComposedExplanation {
  status: 'ready';
  explanation: GeneratedExplanation;
  similarProblems?: SimilarProblem[];
}

/** What the embedded path leaves to a model server. */
const MODEL_REASONS: RejectionReason[] = ['unreadable', 'unsupported'];

function buildRejection(
  reason: RejectionReason,
  text: string,
  choices: string[] = [],
): Rejection {
  return {
    status: 'rejected',
    reason,
    problemText: typesetNotation(text),
    choices: choices.map(choice => typesetNotation(choice)),
    diagnostics: [],
  };
}

function explainReading(
  reading: Reading,
  {grade}: GenerationRequest,
  {runTask}: PipelineContext,
) {
  switch (reading.status) {
    case 'ambiguous':
      return buildRejection('needs_confirmation', '', reading.choices);
    case 'rejected':
      return buildRejection(reading.reason, reading.text);
    case 'read': {
      const {text, writtenAnswer} = reading;
      return runTask('explainText', {text, writtenAnswer, grade});
    }
  }
}

/** Returns the problem as the model reads it, for the child to confirm, or null when our reading stands. */
async function rereadPhoto(
  image: Uint8Array,
  readerText: string | null,
  model: ModelClient,
  signal: AbortSignal,
): Promise<Rejection | null> {
  const {scope, problemTexts} = await transcribePhoto(model, image, signal);
  if (
    scope !== 'in_scope' ||
    problemTexts.length === 0 ||
    problemTexts.includes('')
  ) {
    return buildRejection(
      scope === 'in_scope' ? 'unreadable' : scope,
      readerText ?? '',
    );
  }
  return readerText && isCorroborated(problemTexts, readerText)
    ? null
    : buildRejection('needs_confirmation', '', problemTexts);
}

/** The reading and composing stages. The result has no ruby yet. */
export async function composeExplanation(
  request: GenerationRequest,
  context: PipelineContext,
): Promise<ComposedExplanation | Rejection> {
  const {source, grade} = request;
  const {runTask, model, onProgress, signal} = context;
  onProgress({stage: 'reading'});
  const reading: Reading =
    'image' in source
      ? await runTask('readImage', source.image)
      : {
          status: 'read',
          text: source.problemText,
          writtenAnswer: null,
        };

  onProgress({stage: 'composing'});
  const result = await explainReading(reading, request, context);
  if (
    !model ||
    result.status === 'ready' ||
    !MODEL_REASONS.includes(result.reason)
  ) {
    return result;
  }
  const text = result.problemText;
  const rejection =
    'image' in source &&
    (await rereadPhoto(
      source.image,
      reading.status === 'read' ? text : null,
      model,
      signal,
    ));
  if (rejection) {
    return rejection;
  }
  const written = await writeExplanation(model, {
    text,
    grade,
    signal,
    checkLesson: lesson => runTask('checkLesson', lesson, text, grade),
  });
  return written.status === 'ready' ? written : {...result, ...written};
}

/** Adds the ruby and the similar problems. An explanation with a kanji that has no reading is rejected. */
export async function completeResult(
  result: ComposedExplanation | Rejection,
  seed: number,
  runTask: TaskRunner,
): Promise<Required<ComposedExplanation> | Rejection> {
  if (result.status === 'rejected') {
    const [problemText, ...choices] = await runTask('annotateTexts', [
      result.problemText,
      ...result.choices,
    ]);
    return {...result, problemText, choices};
  }
  const {explanation, similarProblems} = result;
  const {content, kanjiWithoutRuby} = await runTask(
    'completeExplanation',
    explanation,
    seed,
    similarProblems,
  );
  if (kanjiWithoutRuby.length === 0) {
    return {status: 'ready', ...content};
  }
  const rejection = buildRejection('unsupported', explanation.problemText);
  rejection.diagnostics.push(`no ruby for ${kanjiWithoutRuby.join(', ')}`);
  return completeResult(rejection, seed, runTask);
}
