import type {Grade, RejectionReason} from '@pintoku/common';
import type {
  ChatRequest,
  Explanation,
  MorphemeAnalyzer,
  SimilarProblem,
} from '@pintoku/engine';

export type GenerationStage = 'reading' | 'composing' | 'voicing';

export interface GenerationRequest {
  /** A confirmed choice, a correction or a worked example has text and is not read again. */
  source: {image: Uint8Array} | {problemText: string};
  grade: Grade;
  /** Seeds the similar problems. */
  seed: number;
}

export interface GenerationProgress {
  stage: GenerationStage;
  /** Markup of the problem as read, once it is known. */
  problemText?: string;
}

export interface Speech {
  /** Plain text, without notation or ruby. */
  narration: string;
  segments: {textRuby: string; startSec: number; endSec: number}[];
  /** MP3; null when synthesis failed. */
  audio: Uint8Array | null;
  durationSec: number;
}

export interface GeneratedExplanation extends Explanation {
  /** The model server wrote it, and the app says so. */
  isWrittenByAi?: true;
}

/** Every markup string in a result has ruby on every kanji. */
export type GenerationResult =
  | {
      status: 'ready';
      explanation: GeneratedExplanation;
      /** One for each of `explanation.slides`. */
      speeches: Speech[];
      similarProblems: SimilarProblem[];
    }
  | {
      status: 'rejected';
      reason: RejectionReason;
      problemText: string;
      choices: string[];
    };

export interface GenerationOptions {
  onProgress(progress: GenerationProgress): void;
  /** Aborting abandons the attempt and rejects its promise. */
  signal: AbortSignal;
}

export type SimilarProblemSource = Pick<
  Explanation,
  'unitId' | 'problemText' | 'grade'
>;

export type ProblemGenerator = (
  source: SimilarProblemSource,
  seed: number,
) => Promise<SimilarProblem[]>;

/** The work that runs outside the API process. */
export interface ExplanationGenerator {
  /** How many attempts the queue should run at once. */
  concurrency: number;
  /** One attempt. Rejects on a crash, an error or a stage's time limit; the queue retries. */
  generateExplanation(
    request: GenerationRequest,
    options: GenerationOptions,
  ): Promise<GenerationResult>;
  /** Reads stored markup aloud: a chat reply, a similar problem or a rejection message. */
  synthesizeSpeech(markup: string, grade: Grade): Promise<Speech>;
  /** More practice, with ruby. It runs ahead of the attempts' waiting tasks. */
  generateSimilarProblems: ProblemGenerator;
  /** The same, for work that no request waits for. Present with local workers. */
  generateSimilarProblemsWhenIdle?: ProblemGenerator;
  /**
   * Present with a model server. Answers a screened message that the tutor did
   * not understand, as markup without ruby. Resolves to null when the model
   * fails or its reply fails a check.
   */
  replyWithModel?(request: ChatRequest): Promise<string | null>;
  /** Synthesizes the units' fixed sentences whenever the workers are idle. Never rejects. */
  warmSpeechCache?(): Promise<void>;
  close(): Promise<void>;
}

/** Synchronous and fast enough to call while handling a request. */
export interface TextAnalyzer {
  /** Adds ruby to each kanji in `markup` that has none. */
  annotateRuby(markup: string): string;
  analyzeMorphemes: MorphemeAnalyzer;
}
