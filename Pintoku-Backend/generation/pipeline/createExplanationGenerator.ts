import {omit, pick} from 'es-toolkit';
import path from 'node:path';
import {isAbortError} from '../../utils/isAbortError';
import {createModelClient} from '../model/ModelClient';
import {createModelReplier} from '../model/replyWithModel';
import {WORKER_SETTING_NAMES, type GenerationSettings} from '../settings';
import type {Sentence} from '../speech/sentences';
import type {
  ExplanationGenerator,
  GenerationOptions,
  GenerationRequest,
  GenerationResult,
} from '../types';
import {completeResult, composeExplanation} from './composeExplanation';
import {synthesizeSpeeches} from './synthesizeSpeeches';
import {warmSpeechCache} from './warmSpeechCache';
import {WorkerPool} from './WorkerPool';

/** Attempts that only wait for the model server must not keep the workers idle. */
const MODEL_ATTEMPT_COUNT = 4;
/** Above the longest chat reply or worked solution with its ruby. */
const MAX_SPOKEN_MARKUP_LENGTH = 8000;
/** An open HTTP request comes first. Composing precedes narration, so that the speech workers never run out of sentences. */
const PRIORITIES = {narration: 0, composing: 1, request: 2};

interface GeneratorOptions extends GenerationSettings {
  /** Receives the errors that fail no attempt: a lost sentence, a failed chat request. */
  onError?(error: unknown): void;
}

/** Resolves when every worker has loaded its models. */
export async function createExplanationGenerator({
  onError = () => {},
  ...settings
}: GeneratorOptions): Promise<ExplanationGenerator> {
  const workerCount = settings.GENERATION_WORKER_COUNT;
  const stageTimeoutMs = Math.ceil(
    settings.GENERATION_STAGE_TIMEOUT_SECONDS * 1000,
  );
  const model = createModelClient(settings);
  // Speech is most of the work, and a worker that does nothing else needs half the memory.
  const speechWorkerCount = Math.floor(workerCount / 2);
  const pool = new WorkerPool({
    workerGroups: [
      {
        workerFile: path.join(__dirname, 'speechWorker.ts'),
        workerCount: speechWorkerCount,
        taskNames: ['synthesizeSentence', 'storeSentence'],
      },
      {
        workerFile: path.join(__dirname, 'worker.ts'),
        workerCount: workerCount - speechWorkerCount,
      },
    ],
    // Arguments are visible in process listings, so secrets stay out.
    workerArguments: [JSON.stringify(pick(settings, WORKER_SETTING_NAMES))],
    taskTimeoutMs: stageTimeoutMs,
  });
  const reportError = (error: unknown) => {
    if (!isAbortError(error)) {
      onError(error);
    }
  };
  const createVoicingRunner = (priority: number, ...signals: AbortSignal[]) =>
    pool.createTaskRunner({
      priority,
      signals: [...signals, AbortSignal.timeout(stageTimeoutMs)],
    });

  async function generateExplanation(
    request: GenerationRequest,
    {onProgress, signal}: GenerationOptions,
  ): Promise<GenerationResult> {
    const runTask = pool.createTaskRunner({
      signals: [signal],
      priority: PRIORITIES.composing,
    });
    const composed = await composeExplanation(request, {
      runTask,
      model,
      onProgress,
      signal,
    });
    let sentenceLists: Sentence[][] = [];
    if (composed.status === 'ready') {
      const {explanation} = composed;
      const [[problemText], narration] = await Promise.all([
        runTask('annotateTexts', [explanation.problemText]),
        runTask('prepareNarration', explanation),
      ]);
      sentenceLists = narration;
      onProgress({stage: 'voicing', problemText});
    }
    const [result, speeches] = await Promise.all([
      completeResult(composed, request.seed, runTask),
      synthesizeSpeeches(
        sentenceLists,
        createVoicingRunner(PRIORITIES.narration, signal),
        reportError,
      ),
    ]);
    signal.throwIfAborted();
    return result.status === 'ready'
      ? {...result, speeches}
      : omit(result, ['diagnostics']);
  }

  try {
    await pool.warmUpWorkers();
  } catch (error) {
    await pool.close();
    throw error;
  }

  return {
    concurrency: workerCount + (model ? MODEL_ATTEMPT_COUNT : 0),
    generateExplanation,
    async synthesizeSpeech(markup, grade) {
      if (markup.length > MAX_SPOKEN_MARKUP_LENGTH) {
        throw new RangeError(
          `markup length ${markup.length} exceeds ${MAX_SPOKEN_MARKUP_LENGTH}`,
        );
      }
      const runTask = createVoicingRunner(PRIORITIES.request);
      const sentences = await runTask('prepareText', markup, grade);
      const [speech] = await synthesizeSpeeches(
        [sentences],
        runTask,
        reportError,
      );
      return speech;
    },
    generateSimilarProblems: (source, seed) =>
      pool.createTaskRunner({priority: PRIORITIES.request})(
        'generateSimilarProblems',
        source,
        seed,
      ),
    generateSimilarProblemsWhenIdle: (source, seed) =>
      pool.runTaskWhenIdle('generateSimilarProblems', source, seed),
    replyWithModel: createModelReplier(model, reportError),
    async warmSpeechCache() {
      if (settings.cacheDirectory) {
        await warmSpeechCache(settings.cacheDirectory, pool.runTaskWhenIdle, {
          onError,
        }).catch(reportError);
      }
    },
    close: () => pool.close(),
  };
}
