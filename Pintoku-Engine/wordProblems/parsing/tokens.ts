import {ATTRIBUTE_TAGS, type Tag} from '../lexicon/lexicon';
import type {Inflection, Token} from './types';

/** Nouns with these tags relate quantities; they do not name a thing. */
// prettier-ignore
const FUNCTION_TAGS: Tag[] = [
  'total', 'remainder', 'initial', 'current', 'further', 'among', 'each', 'same', 'anaphor', 'sequence', 'approximate',
  'position', 'difference', 'which', 'everyone', 'later', 'between', 'daily', 'weekly', 'monthly', 'yearly', 'average',
  'discount', 'markup', 'half', 'superlative', 'simultaneous', 'full', 'expression', 'answer', 'wage', 'stride', 'density', 'other', 'eachTime',
];

export function hasTag(token: Token | undefined, ...tags: Tag[]): boolean {
  return token?.tags.some(tag => tags.includes(tag)) ?? false;
}

export function containsTag(tokens: Token[], ...tags: Tag[]): boolean {
  return tokens.some(token => hasTag(token, ...tags));
}

export function hasLemma(
  token: Token | undefined,
  ...lemmas: string[]
): boolean {
  return token !== undefined && lemmas.includes(token.lemma);
}

export function containsLemma(tokens: Token[], ...lemmas: string[]): boolean {
  return tokens.some(token => hasLemma(token, ...lemmas));
}

export function hasInflection(
  token: Token | undefined,
  ...inflections: Inflection[]
): boolean {
  return token?.inflections.some(form => inflections.includes(form)) ?? false;
}

export function isParticle(
  token: Token | undefined,
  ...lemmas: string[]
): boolean {
  return token?.kind === 'particle' && lemmas.includes(token.lemma);
}

export function isPredicate(token: Token | undefined): boolean {
  return token?.kind === 'verb' || token?.kind === 'adjective';
}

export function isAttribute(token: Token | undefined): boolean {
  return token?.kind === 'noun' && hasTag(token, ...ATTRIBUTE_TAGS);
}

/** True for a noun that names a thing, a person, a place or a time. */
export function isEntity(token: Token | undefined): boolean {
  return (
    token?.kind === 'noun' &&
    !isAttribute(token) &&
    !hasTag(token, ...FUNCTION_TAGS)
  );
}

export function isPerson(token: Token | undefined): boolean {
  return hasTag(token, 'person', 'pronoun');
}

/** Returns the words of `tokens` that tell one quantity from another. */
export function listDescriptors(tokens: Token[]): Token[] {
  return tokens.filter(
    (token, index) =>
      isEntity(token) ||
      (token.kind === 'adjective' && tokens[index + 1]?.kind === 'noun'),
  );
}

export function listLemmas(tokens: Token[]): string[] {
  return [...new Set(tokens.map(token => token.lemma))];
}

export function joinSurfaces(tokens: Token[]): string {
  return tokens.map(token => token.surface).join('');
}

export function isNounPhrasePart(token: Token): boolean {
  return (
    ['noun', 'determiner'].includes(token.kind) ||
    isParticle(token, 'の', 'な') ||
    hasInflection(token, 'plain')
  );
}

/** Returns the noun phrase that ends just before `endIndex`, without any amount. */
export function readPhraseBefore(
  tokens: Token[],
  endIndex = tokens.length,
): Token[] {
  const preceding = tokens.slice(0, Math.max(endIndex, 0));
  return preceding.slice(
    preceding.findLastIndex(
      (token, index) =>
        !(
          isNounPhrasePart(token) ||
          (isParticle(token, 'まで') && isParticle(preceding[index + 1], 'の'))
        ) || hasTag(token, 'sequence'),
    ) + 1,
  );
}

/** Returns the noun phrase that starts at `startIndex`, without any amount. */
export function readPhraseAfter(tokens: Token[], startIndex = 0): Token[] {
  const following = tokens.slice(startIndex);
  const endIndex = following.findIndex(
    token => !isNounPhrasePart(token) || hasTag(token, 'among'),
  );
  const phrase = endIndex < 0 ? following : following.slice(0, endIndex);
  return phrase.slice(
    0,
    phrase.findLastIndex(token => token.kind === 'noun') + 1,
  );
}

/** Returns each noun phrase of `tokens` that one of `particles` marks, in order. */
export function listMarkedPhrases(
  tokens: Token[],
  ...particles: string[]
): Token[][] {
  return tokens
    .map((token, index) =>
      isParticle(token, ...particles)
        ? readPhraseBefore(
            tokens,
            isParticle(tokens[index - 1], 'だけ') ? index - 1 : index,
          )
        : [],
    )
    .filter(phrase => phrase.length > 0);
}

export function splitTokens(
  tokens: Token[],
  isSeparator: (token: Token, index: number) => boolean,
): Token[][] {
  const groups: Token[][] = [[]];
  tokens.forEach((token, index) =>
    isSeparator(token, index) ? groups.push([]) : groups.at(-1)!.push(token),
  );
  return groups.filter(group => group.length > 0);
}
