export {createTextAnalyzer} from './furigana';
export type * from './types';
