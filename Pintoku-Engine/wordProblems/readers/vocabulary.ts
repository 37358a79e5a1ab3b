import {ATTRIBUTE_TAGS, type Tag} from '../lexicon/lexicon';
import {THINGS} from '../lexicon/things';
import type {ModelBuilder} from '../model/ModelBuilder';
import {requireThat} from '../model/ReadingFailure';
import {
  containsLemma,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  isPredicate,
} from '../parsing/tokens';
import type {Story, Token} from '../parsing/types';

const NEUTRAL_NOUN_TAGS = [
  ...Object.keys(THINGS),
  ...ATTRIBUTE_TAGS,
  ...'name label denomination total anaphor sequence approximate position each initial current later answer expression'.split(
    ' ',
  ),
] as Tag[];
// prettier-ignore
const NEUTRAL_PREDICATE_TAGS: Tag[] = ['exist', 'hold', 'copula', 'ask', 'become', 'do', 'observe', 'result', 'need', 'equal', 'colour', 'quality'];
const NEUTRAL_VERB_LEMMAS = ['作る', '書く', '使う'];
// prettier-ignore
const RELATING_PARTICLES = ['より', 'だけ', 'しか', 'ずつ', 'あたり', 'につき', 'ごと', 'おき'];

/** A source for defineVocabulary. */
export const NEGATED_PREDICATE =
  '[^。,はがをに\\d]{0,6}(?:な[いかく]|ず|ません)';

/** Each of `sources` is a regular expression for the beginning of a word or for a whole phrase. */
export function defineVocabulary(...ownSources: string[]): RegExp {
  const sources = [...ownSources, '2(?:つの)?地点'];
  // One lookahead per source, so that a short word does not hide a longer phrase at the same offset.
  const alternatives = sources.map(
    (source, index) => `(?=(?<source${index}>${source})|)`,
  );
  return new RegExp(`(?=${sources.join('|')})${alternatives.join('')}`, 'g');
}

function isNeutral(token: Token): boolean {
  if (token.kind === 'noun') {
    return token.tags.length === 0 || hasTag(token, ...NEUTRAL_NOUN_TAGS);
  }
  return isPredicate(token)
    ? (hasTag(token, ...NEUTRAL_PREDICATE_TAGS) ||
        hasLemma(token, ...NEUTRAL_VERB_LEMMAS)) &&
        !hasInflection(token, 'negative')
    : !isParticle(token, ...RELATING_PARTICLES) && token.kind !== 'equation';
}

const THING_NAME_PATTERN =
  /(?:形をした|の形の)([^。,\dのがを]{1,8}(?:の[ァ-ー]+)?)(?=があ|を|の)|[形体柱錐球]の([^。,\dのがを]{1,8})があ/;

/** Each mention of the thing that has a figure's shape. Its name is opaque, however the analyzer splits it. */
function listThingNames(text: string): {index: number; text: string}[] {
  const name = THING_NAME_PATTERN.exec(text)?.slice(1).find(Boolean);
  const matches =
    name && /^[ぁ-ー一-鿿]+$/.test(name)
      ? text.matchAll(new RegExp(`(?:[こそ]の|した)?${name}`, 'g'))
      : [];
  return Array.from(matches, ({0: phrase, index}) => ({index, text: phrase}));
}

/** Returns `story` without the words that `vocabulary` matches. A negation counts only where it is matched too. */
export function omitVocabulary(story: Story, vocabulary: RegExp): Story {
  const phrases = Array.from(story.text.matchAll(vocabulary)).flatMap(
    ({index, groups}) =>
      Object.values(groups!).flatMap(text => (text ? {index, text} : [])),
  );
  phrases.push(...listThingNames(story.text));
  const listPhrasesAt = (offset: number) =>
    phrases.filter(
      ({index, text}) => offset >= index && offset < index + text.length,
    );
  const tokens = story.tokens.filter(
    token =>
      !listPhrasesAt(token.offset).some(
        ({text}) =>
          !hasInflection(token, 'negative') ||
          /な[いかくし]|ず|ません/.test(text),
      ),
  );
  return {
    ...story,
    text: story.text.replace(/./g, (character, offset) =>
      listPhrasesAt(offset).length > 0 ? ' ' : character,
    ),
    tokens,
    mentions: story.mentions.filter(({token}) => tokens.includes(token)),
  };
}

/**
 * Requires that no word of `residue` can change an amount. Words before the
 * first amount only set the scene, and the question may repeat them.
 */
export function checkResidue(
  builder: ModelBuilder,
  residue: Story,
  handledTags: Tag[] = [],
): void {
  const {tokens, mentions} = builder.story;
  const setting = tokens.filter(
    ({offset}) => offset < mentions[0].token.offset,
  );
  const unread = residue.tokens.find(
    token =>
      !isNeutral(token) &&
      !(hasTag(token, ...handledTags) && !hasInflection(token, 'negative')) &&
      (token.kind === 'particle'
        ? !setting.includes(token)
        : hasInflection(token, 'negative') ||
          !containsLemma(setting, token.lemma)),
  );
  requireThat(
    !unread,
    `"${unread?.surface}" is outside the reader's vocabulary`,
  );
  // A vocabulary excuses counts such as 「2つの辺」, but never a measurement.
  builder.markStructural(
    ...mentions.filter(
      mention =>
        !residue.mentions.includes(mention) &&
        (mention.amount.unit.isCounter ||
          ['none', 'angle', 'parts'].includes(mention.amount.unit.dimension)),
    ),
  );
  builder.model.isFullyRead = true;
}

// prettier-ignore
const RELATING_TAGS: Tag[] = ['half', 'remainder', 'remain', 'lack', 'difference', 'differ', 'superlative', 'other', 'further', 'more', 'less', 'earlier', 'slower'];

/** Verbs that cover a route again or only in part. */
const ROUTE_CHANGE_PATTERN = /^(?:もど|戻|帰|(?:引き|折り)返|半)/;

/** Requires that `residue` has no comparison, negation or selection from its first amount on. */
export function checkRelatingWords(story: Story, residue: Story): void {
  const {tokens, mentions} = story;
  // 「大きい箱」 and 「城あと」 only name things.
  const isNaming = (token: Token, index: number) =>
    token.kind === 'adjective'
      ? tokens[index + 1]?.kind === 'noun' && !tokens[index - 1].amount
      : hasTag(token, 'further') && isEntity(tokens[index - 1]);
  const unread = tokens.find(
    (token, index) =>
      residue.tokens.includes(token) &&
      token.offset > mentions[0].token.offset &&
      (hasInflection(token, 'negative') ||
        isParticle(token, 'より', 'だけ', 'しか') ||
        (hasLemma(token, 'さらに', 'それから') &&
          tokens[index + 1]?.amount?.status === 'asked') ||
        (token.kind === 'verb' && ROUTE_CHANGE_PATTERN.test(token.surface)) ||
        (hasTag(token, ...RELATING_TAGS) && !isNaming(token, index))),
  );
  requireThat(!unread, `"${unread?.surface}" has no relation in the reading`);
}
