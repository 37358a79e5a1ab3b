import {setTimeout} from 'node:timers/promises';
import type {
  ExplanationGenerator,
  GenerationProgress,
  TextAnalyzer,
} from '../generation/types';
import {
  composeSilentResult,
  composeSimilarProblems,
  createSilentSpeech,
} from './composeSilentResult';

export const TIMER_OUTCOMES = ['succeed', 'fail', 'reject'] as const;

const STAGE_DURATION_MS = 400;
/** What every photo is taken to show, since the timer generator reads none. */
const PHOTO_TEXT = '8+5';

/** Passes through the stages on a timer and ends in `outcome`. */
export function createTimerGenerator(
  textAnalyzer: TextAnalyzer,
  outcome: (typeof TIMER_OUTCOMES)[number],
): ExplanationGenerator {
  return {
    concurrency: 4,
    async generateExplanation({source, grade, seed}, {onProgress, signal}) {
      const runStage = (progress: GenerationProgress) => {
        onProgress(progress);
        return setTimeout(STAGE_DURATION_MS, null, {signal});
      };
      await runStage({stage: 'reading'});
      if (outcome === 'fail') {
        throw new Error('the timer generator is set to fail');
      }
      if (outcome === 'reject') {
        return {
          status: 'rejected',
          reason: 'no_math',
          problemText: '',
          choices: [],
        };
      }
      const text = 'problemText' in source ? source.problemText : PHOTO_TEXT;
      const result = composeSilentResult(textAnalyzer, {text, grade, seed});
      if (result.status === 'ready') {
        await runStage({
          stage: 'composing',
          problemText: result.explanation.problemText,
        });
        await runStage({stage: 'voicing'});
      }
      return result;
    },
    generateSimilarProblems: async (source, seed) =>
      composeSimilarProblems(textAnalyzer, source, seed),
    synthesizeSpeech: async markup => createSilentSpeech(markup),
    async close() {},
  };
}
