import {isEarlyGrade, stripRuby, type Grade} from '@pintoku/common';
import type {Speech} from '../types';
import {getDurationSeconds} from './audio';
import {speakMarkup} from './speakMarkup';

export interface Sentence {
  /** As the captions show it. */
  markup: string;
  /** See speakMarkup. */
  spokenMarkup: string;
  speed: number;
  pauseSeconds: number;
}

const PACES = {
  early: {speed: 0.9, pauseSeconds: 0.55, questionPauseSeconds: 1.2},
  later: {speed: 1, pauseSeconds: 0.4, questionPauseSeconds: 0.9},
};

const UNBREAKABLE = String.raw`\$[^$]+\$|｜[^｜《》$\n]+《[^｜《》$\n]+》|「[^「」$\n]*」`;
const SENTENCE_PATTERN = new RegExp(
  String.raw`(?:${UNBREAKABLE}|[^。！？\n]|？(?=[はがをにのとで]))+[。！？」）]*`,
  'g',
);
const QUESTION_END_PATTERN = /(?:？|(?:かな|だろう|でしょう|か|っけ)。?)$/;
const SPEAKABLE_PATTERN = /[\p{L}\d]/u;

/**
 * Splits markup that has its ruby into the sentences that are synthesized one by
 * one. The child's `grade` sets the pace, and `methodGrade` how notation is read.
 */
export function prepareSentences(
  markup: string,
  grade: Grade,
  methodGrade = grade,
): Sentence[] {
  const pace = PACES[isEarlyGrade(grade) ? 'early' : 'later'];
  return (markup.match(SENTENCE_PATTERN) ?? [])
    .map(sentence => {
      const spokenMarkup = speakMarkup(sentence, methodGrade);
      const isQuestion = QUESTION_END_PATTERN.test(spokenMarkup);
      return {
        markup: sentence.trim(),
        spokenMarkup,
        speed: pace.speed,
        pauseSeconds: isQuestion
          ? pace.questionPauseSeconds
          : pace.pauseSeconds,
      };
    })
    .filter(({spokenMarkup}) => SPEAKABLE_PATTERN.test(spokenMarkup));
}

/** Joins one clip for each sentence. One missing clip makes the speech text-only. */
export function assembleSpeech(
  sentences: Sentence[],
  clips: (Uint8Array | null)[],
): Speech {
  const completeClips = clips.every(clip => clip !== null) ? clips : [];
  let byteCount = 0;
  const segments = sentences.map(({markup}, index) => {
    const startSec = getDurationSeconds(byteCount);
    byteCount += completeClips[index]?.length ?? 0;
    return {textRuby: markup, startSec, endSec: getDurationSeconds(byteCount)};
  });
  return {
    narration: sentences
      .map(({spokenMarkup}) =>
        stripRuby(spokenMarkup).replace(/[^。？]$/, '$&。'),
      )
      .join(''),
    segments,
    audio: byteCount > 0 ? Buffer.concat(completeClips) : null,
    durationSec: getDurationSeconds(byteCount),
  };
}
