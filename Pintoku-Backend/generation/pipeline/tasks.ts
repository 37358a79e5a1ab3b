import type {Grade} from '@pintoku/common';
import {
  CURRICULUM_UNITS,
  explainProblem,
  findUnit,
  generateSimilarProblems,
  type Explanation,
  type ExplanationRequest,
  type SimilarProblem,
} from '@pintoku/engine';
import {chunk, memoize, once} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {annotateRuby, buildTextAnalyzer} from '../furigana';
import {annotateContent} from '../furigana/annotateContent';
import {checkLesson} from '../model/checkLesson';
import type {Lesson} from '../model/schemas';
import {loadOpenJTalk} from '../openJTalk';
import {createReader} from '../reader';
import type {WorkerSettings} from '../settings';
import {prepareSentences} from '../speech/sentences';
import type {GeneratedExplanation, SimilarProblemSource} from '../types';
import {createLocalRunner, type RunnerOf} from './createLocalRunner';
import {createSpeechTasks} from './speechTasks';

/** The other workers wait while a lone photo is read, so the reader borrows one more core. */
const MAX_READER_THREAD_COUNT = 2;

const WARM_UP_PHOTO_FILE = path.join(__dirname, 'warmUpPhoto.jpg');
const WARM_UP_UNIT_STRIDE = 10;

/** Loads the models and returns the CPU-bound steps. Arguments and results cross a process boundary. */
export async function createTasks(settings: WorkerSettings) {
  const openJTalk = await loadOpenJTalk(settings.VOICE_FILE);
  const {analyzeMorphemes} = buildTextAnalyzer(openJTalk);
  // On demand, because evaluating text needs no OCR models.
  const loadReader = once(() =>
    createReader({
      modelDirectory: settings.READER_MODEL_DIRECTORY,
      threadCount: Math.min(
        settings.GENERATION_WORKER_COUNT,
        MAX_READER_THREAD_COUNT,
      ),
    }),
  );
  const speechTasks = await createSpeechTasks(openJTalk, settings);

  const annotateForProblem = <Content>(
    content: Content,
    {problemText}: SimilarProblemSource,
  ) =>
    annotateContent(
      content,
      memoize((markup: string) => annotateRuby(openJTalk, markup, problemText)),
    );

  /** Returns the sentences of each slide. */
  const prepareNarration = ({
    slides,
    problemText,
    grade,
    methodGrade,
  }: Explanation) =>
    slides.map(({narration}) =>
      prepareSentences(
        annotateRuby(openJTalk, narration, problemText),
        grade,
        methodGrade,
      ),
    );

  const tasks = {
    ...speechTasks,
    readImage: async (image: Uint8Array) =>
      (await loadReader()).readImage(Buffer.from(image)),
    explainText: (request: Omit<ExplanationRequest, 'analyzeMorphemes'>) =>
      explainProblem({...request, analyzeMorphemes}),
    checkLesson: (lesson: Lesson, text: string, grade: Grade) =>
      checkLesson(lesson, {text, grade, analyzeMorphemes}),
    annotateTexts: (texts: string[]) =>
      texts.map(text => annotateRuby(openJTalk, text)),
    /** Adds ruby, and the similar problems unless the model has written them. */
    completeExplanation: (
      explanation: GeneratedExplanation,
      seed: number,
      similarProblems: SimilarProblem[] = generateSimilarProblems(explanation, {
        seed,
        analyzeMorphemes,
      }),
    ) => annotateForProblem({explanation, similarProblems}, explanation),
    generateSimilarProblems: (source: SimilarProblemSource, seed: number) =>
      annotateForProblem(
        generateSimilarProblems(source, {seed, analyzeMorphemes}),
        source,
      ).content,
    prepareNarration,
    prepareText: (markup: string, grade: Grade) =>
      prepareSentences(annotateRuby(openJTalk, markup), grade),
    listExampleSentences(unitId: string) {
      const {examples, grade} = findUnit(unitId)!;
      return examples.flatMap(text => {
        const result = explainProblem({text, grade, analyzeMorphemes});
        return result.status === 'ready'
          ? prepareNarration({
              ...result.explanation,
              grade: result.explanation.methodGrade,
            }).flat()
          : [];
      });
    },
  };

  /** Code and patterns are compiled only once they run, which would slow the first dozen photos. */
  async function warmUp(): Promise<void> {
    speechTasks.warmUp();
    await tasks.readImage(await readFile(WARM_UP_PHOTO_FILE));
    for (const [unit] of chunk(CURRICULUM_UNITS, WARM_UP_UNIT_STRIDE)) {
      const result = tasks.explainText({
        text: unit.examples[0],
        grade: unit.grade,
      });
      if (result.status === 'ready') {
        prepareNarration(result.explanation);
        tasks.completeExplanation(result.explanation, 0);
      }
    }
  }

  return {...tasks, warmUp};
}

type Tasks = Awaited<ReturnType<typeof createTasks>>;
export type TaskName = keyof Tasks;
export type TaskRunner = RunnerOf<Tasks>;

export function createTaskRunner(settings: WorkerSettings): TaskRunner {
  return createLocalRunner(createTasks(settings));
}
