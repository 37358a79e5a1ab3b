import {meanBy} from 'es-toolkit';
import {
  getBestText,
  joinBestTexts,
  normalizeCandidates,
  type Token,
} from '../recognition/tokens';
import {JAPANESE_PATTERN} from './characters';

const getPenShare = (tokens: Token[]) =>
  meanBy(tokens, token => token.handwritingProbability);

export const arePenTokens = (tokens: Token[]) => getPenShare(tokens) > 0.6;

/** Judged by what stands before the equals sign, since the answer after it is handwritten anyway. */
export function isHandwritten(tokens: Token[]): boolean {
  const equalsIndex = tokens.findIndex(token => getBestText(token) === '=');
  const head = equalsIndex > 0 ? tokens.slice(0, equalsIndex) : tokens;
  return arePenTokens(
    head.filter(
      token =>
        /^[\da-z]$/.test(getBestText(token)) ||
        JAPANESE_PATTERN.test(getBestText(token)),
    ),
  );
}

/** An answer written over the equals sign hides it, so where print turns into pen there may be one. */
function restoreEqualsSign(tokens: Token[]): Token[] {
  const characters = tokens.filter(token => getBestText(token).trim());
  const penIndex = characters.findIndex(
    (token, index) =>
      /\d/.test(getBestText(token)) &&
      arePenTokens([token]) &&
      arePenTokens(characters.slice(index)),
  );
  const print = characters.slice(0, Math.max(penIndex, 0));
  if (
    !/^[^=]*[+−×÷][\d.)]+[^\d=]?$/.test(joinBestTexts(print)) ||
    getPenShare(print) > 0.3 ||
    characters.some(token => getBestText(token) === '=')
  ) {
    return tokens;
  }
  const last = print.at(-1)!;
  const isPartlyVisible = last.candidates.some(
    ({text, probability}) => text === '=' && probability > 0.02,
  );
  const isReplaced = isPartlyVisible || !/[\d)]/.test(getBestText(last));
  const candidates = normalizeCandidates([
    {
      text: '=',
      probability: isPartlyVisible && !/\d/.test(getBestText(last)) ? 100 : 1,
    },
    {text: isReplaced ? getBestText(last) : '', probability: 1},
  ]);
  return tokens.toSpliced(
    tokens.indexOf(last),
    1,
    ...(isReplaced ? [] : [last]),
    {...last, candidates},
  );
}

/** Between print and pen, an equals sign is certain; and pen before print may be the next problem's answer. */
function weighPenBoundaries(tokens: Token[]): Token[] {
  const characters = tokens.filter(token => getBestText(token).trim());
  const equalsIndex = characters.findIndex(token => getBestText(token) === '=');
  const [first, ...print] = characters.slice(0, Math.max(equalsIndex, 0));
  if (!(getPenShare(print) < 0.2)) {
    return tokens;
  }
  return tokens.map(token => {
    if (
      token === characters[equalsIndex] &&
      arePenTokens(characters.slice(equalsIndex + 1))
    ) {
      return {...token, candidates: [{text: '=', probability: 1}]};
    }
    return token === first && first.handwritingProbability > 0.9
      ? {
          ...token,
          candidates: normalizeCandidates([
            ...token.candidates,
            {text: '', probability: 1},
          ]),
        }
      : token;
  });
}

/** A handwritten 1 is often as curved as a bracket, but a bracket would have a partner. */
function straightenLoneBrackets(tokens: Token[]): Token[] {
  const text = joinBestTexts(tokens);
  if (!isHandwritten(tokens) || /\(.*\)|^\d\) ?\d/.test(text)) {
    return tokens;
  }
  return tokens.map(token =>
    /^[()]$/.test(getBestText(token)) &&
    token.candidates.some(candidate => candidate.text === '1')
      ? {...token, candidates: [{text: '1', probability: 1}]}
      : token,
  );
}

/** Revises a line's candidates by where the child's handwriting is. */
export const applyHandwritingCues = (tokens: Token[]) =>
  straightenLoneBrackets(restoreEqualsSign(weighPenBoundaries(tokens)));
