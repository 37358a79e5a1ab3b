import {sumBy} from 'es-toolkit';
import {getBestText, normalizeCandidates, type Token} from './tokens';

/** How much likelier a pair of characters is than one in no word list. */
const MATH_PAIR_WEIGHT = 60;
const COMMON_PAIR_WEIGHT = 8;

/** Pairs of adjacent Japanese characters, each list as one concatenated string. */
export interface Vocabulary {
  mathPairs: string;
  commonPairs: string;
}

/** Returns a function that favours, among similar characters, the one that forms words: 確率, not 確卒. */
export function createVocabularyRescorer({
  mathPairs,
  commonPairs,
}: Vocabulary): (tokens: Token[]) => Token[] {
  const weighPairs = (pairs: string, weight: number) =>
    pairs.match(/../g)!.map(pair => [pair, weight] as const);
  const weights = new Map([
    ...weighPairs(commonPairs, COMMON_PAIR_WEIGHT),
    ...weighPairs(mathPairs, MATH_PAIR_WEIGHT),
  ]);
  const getSupport = (
    neighbor: Token | undefined,
    createPair: (text: string) => string,
  ) =>
    neighbor
      ? sumBy(
          neighbor.candidates.slice(0, 4),
          ({text, probability}) =>
            probability * (weights.get(createPair(text)) ?? 1),
        )
      : 1;

  return tokens => {
    const characters = tokens.filter(token => getBestText(token).trim());
    return tokens.map(token => {
      const index = characters.indexOf(token);
      // Words never overrule a digit.
      if (
        index < 0 ||
        token.candidates[0].probability > 0.9999 ||
        /\d/.test(getBestText(token))
      ) {
        return token;
      }
      const candidates = token.candidates.map(({text, probability}) => ({
        text,
        probability:
          probability *
          getSupport(characters[index - 1], previous => previous + text) *
          getSupport(characters[index + 1], next => text + next),
      }));
      return {...token, candidates: normalizeCandidates(candidates)};
    });
  };
}
