import {intersection, maxBy, range, sortBy, sumBy} from 'es-toolkit';

/** Ink that is not a known character. */
export const NOT_TEXT = '�';

/** Counters that pass for a number's last digit: 2回 for 20. ◎ stands for 回. */
export const DIGIT_LIKE_COUNTER_PATTERN = /^[回◎日円台万]$/;

const MAX_CANDIDATE_COUNT = 8;
const MIN_CANDIDATE_PROBABILITY = 1e-4;
/** A frame this likely to hold a character becomes a token even if "nothing" is likelier. */
const MIN_PRESENCE = 0.03;

export interface Candidate {
  /** Empty for "no character here". */
  text: string;
  probability: number;
}

/** One position in a line, with its possible readings from the likeliest. */
export interface Token {
  candidates: Candidate[];
  /** In the strip that the token was read from; NaN for markup, which has no ink. */
  column: number;
  handwritingProbability: number;
}

export const getBestText = (token: Pick<Token, 'candidates'>) =>
  token.candidates[0].text;

export const joinBestTexts = (tokens: Token[]) =>
  tokens.map(getBestText).join('');

export function createToken(text: string, column: number): Token {
  return {
    candidates: [{text, probability: 1}],
    column,
    handwritingProbability: 0,
  };
}

/** Merges equal texts, scales the probabilities to a sum of 1 and sorts from the likeliest. */
export function normalizeCandidates(candidates: Candidate[]): Candidate[] {
  const total = sumBy(candidates, candidate => candidate.probability);
  const probabilities = new Map<string, number>();
  for (const {text, probability} of candidates) {
    probabilities.set(
      text,
      (probabilities.get(text) ?? 0) + probability / total,
    );
  }
  return sortBy(
    Array.from(probabilities, ([text, probability]) => ({text, probability})),
    [candidate => -candidate.probability],
  );
}

interface Frame {
  frameIndex: number;
  candidates: Candidate[];
}

const listCharacters = (frame: Frame) =>
  frame.candidates.filter(candidate => candidate.text);
const sumPresence = (frame: Frame) =>
  sumBy(listCharacters(frame), candidate => candidate.probability);

/** True for X beside x: one character whose likeliest reading changes between two frames. */
function areAlternatives(first: Frame, second: Frame): boolean {
  const listLikelyTexts = (frame: Frame) =>
    listCharacters(frame)
      .filter(({probability}) => probability > 0.15)
      .map(({text}) => text);
  return (
    getBestText(first) !== '' &&
    intersection(listLikelyTexts(first), listLikelyTexts(second)).length > 0
  );
}

function continuesPeak(peak: Frame[], frame: Frame): boolean {
  const previous = peak.at(-1)!;
  const startsNextCharacter =
    getBestText(frame) !== '' &&
    peak.some(getBestText) &&
    getBestText(previous) !== getBestText(frame) &&
    !areAlternatives(previous, frame);
  return previous.frameIndex === frame.frameIndex - 1 && !startsNextCharacter;
}

/** A character is absent only if every frame of its peak is blank. */
function mergePeak(peak: Frame[]): Frame {
  const absence = peak.reduce(
    (product, frame) => product * Math.max(1 - sumPresence(frame), 0),
    1,
  );
  const characters = normalizeCandidates(peak.flatMap(listCharacters)).map(
    ({text, probability}) => ({text, probability: probability * (1 - absence)}),
  );
  return {
    frameIndex: maxBy(peak, sumPresence)!.frameIndex,
    candidates: normalizeCandidates([
      ...characters,
      {text: '', probability: absence},
    ]),
  };
}

/** Greedy CTC decoding that keeps each character's alternatives. `classes[0]` is the blank, ''. */
export function decodeFrames(
  probabilities: Float32Array,
  classes: readonly string[],
): Frame[] {
  const frameCount = probabilities.length / classes.length;
  const getPresence = (frameIndex: number) =>
    1 - (probabilities[frameIndex * classes.length] ?? 1);
  const frames = range(frameCount)
    .filter(frameIndex => getPresence(frameIndex) >= MIN_PRESENCE)
    .map(frameIndex => {
      const candidates: Candidate[] = [];
      for (let classIndex = 0; classIndex < classes.length; classIndex++) {
        const probability =
          probabilities[frameIndex * classes.length + classIndex];
        if (probability >= MIN_CANDIDATE_PROBABILITY) {
          candidates.push({text: classes[classIndex], probability});
        }
      }
      return {
        frameIndex,
        candidates: normalizeCandidates(candidates).slice(
          0,
          MAX_CANDIDATE_COUNT,
        ),
      };
    });

  const peaks: Frame[][] = [];
  for (const frame of frames) {
    const peak = peaks.at(-1);
    if (peak && continuesPeak(peak, frame)) {
      peak.push(frame);
    } else {
      peaks.push([frame]);
    }
  }
  return peaks.map(mergePeak);
}
