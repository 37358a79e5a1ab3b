import {compileWords} from '../foldText';
import * as distressWords from './distressWords';
import * as offTopicWords from './offTopicWords';
import * as personalWords from './personalWords';

/** Each list that a message matches is one feature of the classifier, which so learns words that its examples lack. */
export const WORD_LISTS = Object.entries({
  ...distressWords,
  ...offTopicWords,
  ...personalWords,
}).map(([name, words]) => ({name, pattern: compileWords(words)}));
