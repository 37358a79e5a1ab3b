import {once} from 'node:events';
import {
  composeSilentResult,
  composeSimilarProblems,
  createSilentSpeech,
} from '../dev/composeSilentResult';
import type {
  ExplanationGenerator,
  GenerationOptions,
  GenerationRequest,
  GenerationResult,
  ProblemGenerator,
  TextAnalyzer,
} from '../generation/types';

/** Composes with the real Engine at once, and pauses or fails when a test says so. */
export class ScriptedGenerator implements ExplanationGenerator {
  concurrency = 2;
  /** What every photo is read as. */
  photoText = '8+5';
  /** The number of coming attempts that fail. */
  failureCount = 0;
  hasAudio = true;
  readonly requests: GenerationRequest[] = [];
  readonly spokenTexts: string[] = [];
  private resumption = Promise.resolve();

  constructor(private readonly textAnalyzer: TextAnalyzer) {}

  /** Holds attempts in the reading stage until the returned function is called. */
  pauseAttempts(): () => void {
    let resumeAttempts!: () => void;
    this.resumption = new Promise(resolve => (resumeAttempts = resolve));
    return resumeAttempts;
  }

  async generateExplanation(
    request: GenerationRequest,
    {onProgress, signal}: GenerationOptions,
  ): Promise<GenerationResult> {
    const {source, grade, seed} = request;
    this.requests.push(request);
    onProgress({stage: 'reading'});
    await Promise.race([this.resumption, once(signal, 'abort')]);
    signal.throwIfAborted();
    onProgress({stage: 'composing'});
    if (this.failureCount > 0) {
      this.failureCount--;
      throw new Error('scripted failure');
    }
    const text = 'problemText' in source ? source.problemText : this.photoText;
    const result = composeSilentResult(this.textAnalyzer, {text, grade, seed});
    if (result.status === 'rejected') {
      return result;
    }
    onProgress({stage: 'voicing'});
    return {
      ...result,
      speeches: result.speeches.map(speech =>
        this.hasAudio ? speech : {...speech, audio: null},
      ),
    };
  }

  readonly generateSimilarProblems: ProblemGenerator = async (source, seed) =>
    composeSimilarProblems(this.textAnalyzer, source, seed);

  async synthesizeSpeech(markup: string) {
    this.spokenTexts.push(markup);
    const speech = createSilentSpeech(markup);
    return this.hasAudio ? speech : {...speech, audio: null};
  }

  async close() {}
}
