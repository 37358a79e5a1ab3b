import type {Grade} from '@pintoku/common';
import {
  explainProblem,
  findUnit,
  generateSimilarProblems,
  type Explanation,
  type ExplanationRequest,
  type SimilarProblem,
} from '@pintoku/engine';
import {memoize, once} from 'es-toolkit';
import {annotateRuby, buildTextAnalyzer} from '../furigana';
import {annotateContent} from '../furigana/annotateContent';
import {checkLesson} from '../model/checkLesson';
import type {Lesson} from '../model/schemas';
import {loadOpenJTalk} from '../openJTalk';
import {createReader} from '../reader';
import type {WorkerSettings} from '../settings';
import {createClipEncoder} from '../speech/audio';
import {SentenceSynthesizer} from '../speech/SentenceSynthesizer';
import {prepareSentences, type Sentence} from '../speech/sentences';
import {createOpenJTalkVoice, createVoicevoxVoice} from '../speech/voices';
import type {GeneratedExplanation, SimilarProblemSource} from '../types';

/** The other workers wait while a lone photo is read, so the reader borrows one more core. */
const MAX_READER_THREAD_COUNT = 2;

/** A story, so that most units try their patterns on it. */
const WARM_UP_PROBLEM = {
  text: 'あめが24こあります。6人で同じ数ずつ分けると、1人分は何こになりますか。',
  grade: 'E3',
} as const;

/** Loads the models and returns the CPU-bound steps. Arguments and results cross a process boundary. */
async function createTasks(settings: WorkerSettings) {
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
  const encodeClip = await createClipEncoder();
  const synthesizer = new SentenceSynthesizer(
    openJTalk,
    settings.VOICEVOX_URL
      ? createVoicevoxVoice(settings.VOICEVOX_URL, settings.VOICEVOX_STYLE_ID)
      : await createOpenJTalkVoice(openJTalk, settings.VOICE_FILE),
    encodeClip,
    settings.cacheDirectory,
  );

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

  return {
    /** Code and patterns are compiled only once they run, which would double the first photo's time. */
    async warmUp() {
      explainProblem({...WARM_UP_PROBLEM, analyzeMorphemes});
      encodeClip(openJTalk.synthesizeWaveform('準備ができたよ。', 1), 0);
      await loadReader();
    },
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
    synthesizeSentence: (sentence: Sentence) =>
      synthesizer.synthesizeSentence(sentence),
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
    storeSentence: (sentence: Sentence) => synthesizer.storeSentence(sentence),
  };
}

type Tasks = Awaited<ReturnType<typeof createTasks>>;

export type TaskRunner = <Name extends keyof Tasks>(
  name: Name,
  ...args: Parameters<Tasks[Name]>
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

/** Runs the tasks in this process. An error in loading the models rejects every call. */
export function createTaskRunner(settings: WorkerSettings): TaskRunner {
  const tasksPromise = createTasks(settings);
  tasksPromise.catch(() => {});
  return async (name, ...args) =>
    Reflect.apply((await tasksPromise)[name], undefined, args);
}
