import type {RecognizedLine} from '../recognition/recognizeLine';
import {
  DIGIT_LIKE_COUNTER_PATTERN,
  type Candidate,
  type Token,
} from '../recognition/tokens';

const MIN_ALTERNATIVE_PROBABILITY = 0.02;
const MIN_LIKELY_PROBABILITY = 0.35;
/** Characters whose misreading changes the answer and still leaves a well-formed problem. */
const CRITICAL_PATTERN = /^[\d.+−×÷=()abckmxyπ√⌉⁰¹²³⁴-⁹ ]?$/;

type Substitutions = Map<Token, Candidate>;

function substituteTokens(
  lines: RecognizedLine[],
  substitutions: Substitutions,
): RecognizedLine[] {
  return lines.map(line => ({
    ...line,
    tokens: line.tokens.map(token =>
      substitutions.has(token)
        ? {...token, candidates: [substitutions.get(token)!]}
        : token,
    ),
  }));
}

/** Returns the likeliest reading, and the others that could pass for part of a problem. */
function listPlausible({candidates: [best, ...others]}: Token): Candidate[] {
  const isAlternative = ({text, probability}: Candidate) =>
    probability >= MIN_ALTERNATIVE_PROBABILITY &&
    (CRITICAL_PATTERN.test(text || best.text) ||
      (best.text === '.' && /[,、]/.test(text)) ||
      (/\d/.test(best.text) && DIGIT_LIKE_COUNTER_PATTERN.test(text)));
  return [best, ...others.filter(isAlternative).slice(0, 2)];
}

/** Returns the tokens that have a second plausible reading which changes the result of `getText`. */
export function findDoubts(
  lines: RecognizedLine[],
  getText: (lines: RecognizedLine[]) => string | null,
): Token[] {
  const bestText = getText(lines);
  return lines
    .flatMap(line => line.tokens)
    .filter(token =>
      listPlausible(token)
        .slice(1)
        .some(
          candidate =>
            getText(substituteTokens(lines, new Map([[token, candidate]]))) !==
            bestText,
        ),
    );
}

/** Returns `lines` with every combination of the plausible readings of `doubts`. */
export function listVariants(
  lines: RecognizedLine[],
  doubts: Token[],
): {
  variant: RecognizedLine[];
  probability: number;
  hasUnlikelyDigit: boolean;
}[] {
  const combinations = doubts.reduce<Substitutions[]>(
    (partial, token) =>
      partial.flatMap(chosen =>
        listPlausible(token).map(candidate =>
          new Map(chosen).set(token, candidate),
        ),
      ),
    [new Map()],
  );
  return combinations.map(chosen => ({
    variant: substituteTokens(lines, chosen),
    hasUnlikelyDigit: [...chosen.values()].some(
      ({text, probability}) =>
        /\d/.test(text) && probability < MIN_LIKELY_PROBABILITY,
    ),
    probability: [...chosen.values()].reduce(
      (product, candidate) => product * candidate.probability,
      1,
    ),
  }));
}
