import {requireOne} from '../model/ReadingFailure';
import type {Mention, Story} from '../parsing/types';
import {getDimension, hasValue, isAsked, listGivenAmounts} from './mentions';

export interface Phrase {
  /** One entry per placeholder of the pattern, in order. Undefined for one that took no part in the match. */
  amounts: Mention[];
  /** The named groups of the pattern. */
  words: Record<string, string>;
  offset: number;
}

const PLACEHOLDER_PATTERN = /(?<!\(\?|\\k)<([^<>]+)>/g;

function fitsPlaceholder(mention: Mention, name: string): boolean {
  return (
    name === 'any' ||
    name === getDimension(mention) ||
    (name === 'count' && mention.amount.unit.isCounter) ||
    (name === 'one' && hasValue(mention, 1)) ||
    name === mention.amount.status
  );
}

/**
 * Matches `pattern` against the story's text. A placeholder stands for one parsed
 * amount: a dimension such as `<length>`, a status such as `<asked>`, `<count>`,
 * `<one>`, `<any>`, or alternatives such as `<area|volume>`.
 */
export function listPhrases(
  {text, mentions}: Story,
  pattern: string,
): Phrase[] {
  const groupNames: string[] = [];
  const source = pattern.replace(PLACEHOLDER_PATTERN, (_, names: string) => {
    const alternatives = mentions
      .filter(mention =>
        names.split('|').some(name => fitsPlaceholder(mention, name)),
      )
      .map(({token}) => `(?<=^.{${token.offset}}).{${token.surface.length}}`);
    groupNames.push(`amount${groupNames.length}`);
    return `(?<${groupNames.at(-1)}>${alternatives.join('|') || '(?!)'})`;
  });
  return Array.from(
    text.matchAll(new RegExp(source, 'dg')),
    ({indices, groups = {}, index}) => ({
      amounts: groupNames.map(name =>
        mentions.find(
          ({token}) => token.offset === indices!.groups![name]?.[0],
        )!,
      ),
      words: groups,
      offset: index,
    }),
  );
}

/** The amounts of the first match of `pattern`; empty without one. */
export function findAmounts(story: Story, pattern: string): Mention[] {
  return listPhrases(story, pattern)[0]?.amounts.filter(Boolean) ?? [];
}

/** The amounts of the only match of `pattern`. */
export function requireAmounts(story: Story, pattern: string): Mention[] {
  return requireOne(
    listPhrases(story, pattern),
    `match of /${pattern}/`,
  ).amounts.filter(Boolean);
}

function getEndOffset({token}: Mention): number {
  return token.offset + token.surface.length;
}

/** The text of the sentence from the previous one of `peers` up to `mention`. */
export function getTextBefore(
  {text, mentions}: Story,
  mention: Mention,
  peers = mentions,
): string {
  const previous = peers.findLast(
    ({token}) => token.offset < mention.token.offset,
  );
  return text
    .slice(previous ? getEndOffset(previous) : 0, mention.token.offset)
    .split('。')
    .at(-1)!;
}

/** The text of the sentence from `mention` up to the next one of `peers`. */
export function getTextAfter(
  {text, mentions}: Story,
  mention: Mention,
  peers = mentions,
): string {
  const next = peers.find(({token}) => token.offset > mention.token.offset);
  return text.slice(getEndOffset(mention), next?.token.offset).split('。')[0];
}

/** The question's sentence from its last given amount other than a 1. */
export function getQuestionText(story: Story): string {
  const question = story.mentions.findLast(isAsked);
  return question
    ? getTextBefore(story, question, listGivenAmounts(story)) +
        question.token.surface +
        getTextAfter(story, question, [])
    : '';
}

/** The first amount of the list that `mention` is in: the 3cm of 「3cm、4cmと5cm」. */
export function findListStart(story: Story, mention: Mention): Mention {
  const previous = story.mentions[story.mentions.indexOf(mention) - 1];
  return previous && /^[,と]$/.test(getTextBefore(story, mention))
    ? findListStart(story, previous)
    : mention;
}

/** The amount of each match of `pattern`, without repeats. */
export function listAmounts(story: Story, pattern: string): Mention[] {
  return [
    ...new Set(
      listPhrases(story, pattern).flatMap(({amounts}) =>
        amounts.filter(Boolean),
      ),
    ),
  ];
}
