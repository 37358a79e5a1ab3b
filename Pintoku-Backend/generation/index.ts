export {createTextAnalyzer} from './furigana';
export {createExplanationGenerator} from './pipeline/createExplanationGenerator';
export {
  generationSettingsSchema,
  getSpeechCacheDirectory,
  getVoiceCredit,
  type GenerationSettings,
} from './settings';
export type * from './types';
