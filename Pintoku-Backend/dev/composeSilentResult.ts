import {stripRuby, type Grade} from '@pintoku/common';
import {explainProblem, generateSimilarProblems} from '@pintoku/engine';
import {annotateContent} from '../generation/furigana/annotateContent';
import type {GenerationResult, Speech, TextAnalyzer} from '../generation/types';

/** MPEG-1 Layer III, 32 kbit/s, 32 kHz, mono: 144 bytes and 36 ms a frame. */
const SILENT_FRAME = Buffer.concat([Buffer.from('fffb18c0', 'hex')], 144);
const FRAME_COUNT = 25;
const SILENCE = Buffer.concat(Array(FRAME_COUNT).fill(SILENT_FRAME));
const SILENCE_DURATION_SEC = 0.9;

export function createSilentSpeech(markup: string): Speech {
  return {
    narration: stripRuby(markup).replaceAll('$', ''),
    segments: [{textRuby: markup, startSec: 0, endSec: SILENCE_DURATION_SEC}],
    audio: SILENCE,
    durationSec: SILENCE_DURATION_SEC,
  };
}

export function composeSimilarProblems(
  {analyzeMorphemes, annotateRuby}: TextAnalyzer,
  source: Parameters<typeof generateSimilarProblems>[0],
  seed: number,
) {
  const problems = generateSimilarProblems(source, {seed, analyzeMorphemes});
  return annotateContent(problems, annotateRuby).content;
}

/** The Engine's real explanation of `text`, in this process and with silence for narration. */
export function composeSilentResult(
  textAnalyzer: TextAnalyzer,
  {text, grade, seed}: {text: string; grade: Grade; seed: number},
): GenerationResult {
  const {analyzeMorphemes} = textAnalyzer;
  const annotateStrings = <Value>(value: Value): Value =>
    annotateContent(value, textAnalyzer.annotateRuby).content;
  const result = explainProblem({text, grade, analyzeMorphemes});
  if (result.status === 'rejected') {
    return annotateStrings(result);
  }
  const explanation = annotateStrings(result.explanation);
  return {
    status: 'ready',
    explanation,
    speeches: explanation.slides.map(slide =>
      createSilentSpeech(slide.narration),
    ),
    similarProblems: composeSimilarProblems(
      textAnalyzer,
      result.explanation,
      seed,
    ),
  };
}
