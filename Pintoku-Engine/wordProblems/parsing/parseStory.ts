import {normalizeNotation, type Grade} from '@pintoku/common';
import type {MorphemeAnalyzer} from '../../problem/types';
import {readDirections} from './readDirections';
import {readMentions} from './readMentions';
import {refineTokens} from './refineTokens';
import {splitClauses} from './splitClauses';
import {tokenize} from './tokenize';
import type {Story} from './types';

export const MAX_STORY_LENGTH = 400;
const MAX_AMOUNT_COUNT = 16;

/** One spelling for notation and punctuation. A line break may fall inside a word, so it is not a space. */
function normalizeStoryText(markup: string): string {
  return `${normalizeNotation(markup.replaceAll('$', ''))}。`
    .replace(/\\text\{([^{}]*)\}/g, '$1')
    .replace(/(?<![\d.,])[1-9]\d{0,2}(?:,\d{3})+(?!\d|,\d)/g, digits =>
      digits.replaceAll(',', ''),
    )
    .replace(/(?<=\d) (?=\d+\/\d)/g, 'と')
    .replace(/(?<=\d)\s+(?=\d)|、/g, ',')
    .replace(/(?<!\d)\.|\.(?!\d)|[?!]/g, '。')
    .replace(
      /(?<=ます|ました|です|でした|すか|たか)\s*\n(?![かがとのら。,])/g,
      '。',
    )
    .replace(/(?<=です|ます|ました)(?=[こそ]の)/g, '。')
    .replace(/\n/g, '')
    .replace(/(?<=[!-~□])\s+(?=[!-~])/g, '')
    .replace(/(?:\s*。)+/g, '。');
}

/** Returns null for a text beyond MAX_STORY_LENGTH or MAX_AMOUNT_COUNT. */
export function parseStory(
  markup: string,
  grade: Grade,
  analyzeMorphemes: MorphemeAnalyzer,
): Story | null {
  const characters = Array.from(
    normalizeStoryText(markup).matchAll(/(\s*)(\S)/g),
    ([, space, character]) => ({character, followsSpace: space !== ''}),
  );
  if (characters.length > MAX_STORY_LENGTH) {
    return null;
  }
  const joinCharacters = (list: typeof characters) =>
    list.map(({character}) => character).join('');
  const {directions, ranges} = readDirections(joinCharacters(characters));
  const storyCharacters = characters.filter((_, offset) =>
    ranges.every(([start, end]) => offset < start || offset >= end),
  );
  const text = joinCharacters(storyCharacters);
  const spaceOffsets = new Set(
    storyCharacters.flatMap(({followsSpace}, offset) =>
      followsSpace ? [offset] : [],
    ),
  );
  const clauses = splitClauses(
    refineTokens(tokenize(text, spaceOffsets, analyzeMorphemes), directions),
  );
  const tokens = clauses.flatMap(clause => clause.tokens);
  return tokens.filter(token => token.amount).length > MAX_AMOUNT_COUNT
    ? null
    : {
        text,
        grade,
        tokens,
        clauses,
        mentions: readMentions(clauses),
        directions,
      };
}
