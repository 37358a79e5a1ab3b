import {createModelClient} from '../../Pintoku-Backend/generation/model/ModelClient';
import {
  completeResult,
  composeExplanation,
} from '../../Pintoku-Backend/generation/pipeline/composeExplanation';
import {createTaskRunner} from '../../Pintoku-Backend/generation/pipeline/tasks';
import {generationSettingsSchema} from '../../Pintoku-Backend/generation/settings';
import type {GenerationRequest} from '../../Pintoku-Backend/generation/types';
import {problemCaseSchema, scoreProblemCase} from './problemCase';
import type {CaseRunner} from './suite';

/** Runs the server's pipeline, without audio and similar problems, under the environment's generation settings. */
export function createProblemRunner(
  loadSource: (rawCase: unknown) => Promise<GenerationRequest['source']>,
): CaseRunner {
  const settings = generationSettingsSchema.parse(process.env);
  const runTask = createTaskRunner(settings);
  const context = {
    runTask,
    model: createModelClient(settings),
    onProgress: () => {},
    signal: new AbortController().signal,
  };
  return async rawCase => {
    const testCase = problemCaseSchema.parse(rawCase);
    const request = {
      source: await loadSource(rawCase),
      grade: testCase.grade,
      seed: 0,
    };
    const composed = await composeExplanation(request, context);
    return scoreProblemCase(
      testCase,
      await completeResult(
        Object.assign(composed, {similarProblems: []}),
        request.seed,
        runTask,
      ),
    );
  };
}
