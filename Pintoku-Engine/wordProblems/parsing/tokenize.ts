import {convertToHiragana} from '@pintoku/common';
import type {Morpheme, MorphemeAnalyzer} from '../../problem/types';
import {hasTag} from './tokens';
import type {Token} from './types';
import {
  COSTS,
  type Edge,
  listLexiconEdges,
  listAnalyzerEdges,
  listUnknownEdges,
  listPatternEdges,
} from './latticeEdges';

function getConnectionCost(
  previous: Token | undefined,
  token: Token,
  followsSpace: boolean,
): number {
  const startsPhrase =
    followsSpace ||
    !previous ||
    ['period', 'determiner'].includes(previous.kind) ||
    previous.surface === ',';
  if (token.kind === 'particle') {
    const needsAmount = token.tags.some(tag =>
      ['holding', 'apart'].includes(tag),
    );
    const isStacked =
      previous?.kind === 'particle' &&
      /^[がをはにでとやもへ]$/.test(previous.lemma) &&
      !/^[にでとへ][はも]$|^[でとへ]の$|^とで$/.test(
        previous.lemma + token.lemma,
      );
    if (needsAmount && previous?.kind !== 'amount') {
      return COSTS.unknownCharacter;
    }
    // Typeset mathematics leaves a space in 「和は 11 で、」.
    const mayFollowSpace =
      needsAmount || (previous?.kind === 'amount' && token.lemma === 'で');
    return (startsPhrase && !mayFollowSpace) || isStacked
      ? COSTS.unlikelyNeighbour
      : Number(previous?.surface === 'の');
  }
  if (token.kind === 'comma') {
    // Before a comma あり and 行き are verbs.
    return previous?.kind === 'noun' && !hasTag(previous, 'initial', 'total')
      ? 1
      : 0;
  }
  // 「先生はゆかさん」 has no name はゆか.
  if (
    !startsPhrase &&
    previous.kind === 'noun' &&
    hasTag(token, 'name') &&
    /^[はがにとの]/.test(token.surface)
  ) {
    return COSTS.unlikelyNeighbour;
  }
  const isKanaJoint = /^[ぁ-ん]{2}$/.test(
    `${previous?.surface.at(-1)}${token.surface[0]}`,
  );
  const isSuffix = token.tags.some(tag =>
    ['copula', 'honorific'].includes(tag),
  );
  return !startsPhrase &&
    previous.kind === 'noun' &&
    isKanaJoint &&
    !isSuffix &&
    token.kind !== 'amount'
    ? COSTS.unlikelyNeighbour / 2
    : Number(
        !startsPhrase && previous.kind === 'noun' && token.kind === 'noun',
      );
}

function getSpaceCost({token, cost}: Edge, spaceOffsets: Set<number>): number {
  const spansSpace = Array.from(token.surface).some(
    (_, index) => index > 0 && spaceOffsets.has(token.offset + index),
  );
  if (!spansSpace) {
    return 0;
  }
  // Spaced kana breaks ならんで います and おとこの こ, but no unknown word.
  const isKnownPhrase =
    token.kind !== 'noun' ||
    (cost === COSTS.lexicon && /の|もう|ある|あと/.test(token.surface));
  return isKnownPhrase &&
    token.kind !== 'particle' &&
    token.amount?.status !== 'indefinite'
    ? 1
    : COSTS.spannedSpace;
}

/** `spaceOffsets` are the offsets in `text` before which the story had a space. */
export function tokenize(
  text: string,
  spaceOffsets: Set<number>,
  analyzeMorphemes: MorphemeAnalyzer,
): Token[] {
  const folded = convertToHiragana(text);
  const morphemesByOffset = new Map<number, Morpheme>();
  analyzeMorphemes(text).reduce((offset, morpheme) => {
    morphemesByOffset.set(offset, morpheme);
    return offset + morpheme.surface.length;
  }, 0);

  interface Path {
    cost: number;
    token?: Token;
    previous?: Path;
  }
  const pathsByOffset = Array.from({length: text.length + 1}, (): Path[] => []);
  const findCheapest = (paths: Path[]) =>
    paths.reduce((best, path) => (path.cost < best.cost ? path : best));
  pathsByOffset[0].push({cost: 0});
  for (let offset = 0; offset < text.length; offset++) {
    const morpheme = morphemesByOffset.get(offset);
    for (const edge of [
      ...listPatternEdges(text, offset),
      ...listLexiconEdges(text, folded, offset),
      ...(morpheme ? listAnalyzerEdges(text, offset, morpheme) : []),
      ...listUnknownEdges(text, offset),
    ]) {
      const {token} = edge;
      const edgeCost = edge.cost + getSpaceCost(edge, spaceOffsets);
      pathsByOffset[offset + token.surface.length].push(
        findCheapest(
          pathsByOffset[offset].map(previous => ({
            previous,
            token,
            cost:
              previous.cost +
              edgeCost +
              getConnectionCost(
                previous.token,
                token,
                spaceOffsets.has(offset),
              ),
          })),
        ),
      );
    }
  }

  const tokens: Token[] = [];
  for (
    let path = findCheapest(pathsByOffset[text.length]);
    path.token;
    path = path.previous!
  ) {
    tokens.unshift(path.token);
  }
  return tokens;
}
