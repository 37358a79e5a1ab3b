import {FALL_LEMMAS, RISE_LEMMAS} from '../../lexicon/predicates';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  isPerson,
  listLemmas,
  listMarkedPhrases,
  readPhraseAfter,
  readPhraseBefore,
} from '../../parsing/tokens';
import type {Mention, Story, Token} from '../../parsing/types';
import {
  findComparative,
  findPreviousClause,
  getDimension,
  hasMarker,
  isGiven,
  listTokensBefore,
} from '../mentions';
import {contrastsWith, findPrecedingTerm, listKeywords} from './findTerm';
import {findConflict, getStatedFrame} from './frames';
import {listRedundantMentions} from './redundantMentions';
import {hasRole, type Term} from './terms';

/** Returns 1 for 多い, 増える or 増し, -1 for their opposites, and 0 for any other amount. */
export function getDirection(mention: Mention): number {
  const comparative = findComparative(mention);
  const {verb} = mention;
  if (
    hasTag(comparative, 'more') ||
    hasMarker(mention, 'markup') ||
    hasLemma(verb, ...RISE_LEMMAS)
  ) {
    return 1;
  }
  const isFall =
    hasTag(comparative, 'less') ||
    hasMarker(mention, 'discount') ||
    hasTag(verb, 'reduce') ||
    hasLemma(verb, ...FALL_LEMMAS);
  return isFall ? -1 : 0;
}

/** The noun phrase before `endIndex`, with the subject of its relative clause: 「兄が集めた数」. */
function readComparedPhrase(tokens: Token[], endIndex: number): Token[] {
  const phrase = readPhraseBefore(tokens, endIndex);
  const subjectIndex = endIndex - phrase.length - 1;
  return phrase[0]?.kind === 'verb' &&
    isParticle(tokens[subjectIndex], 'が') &&
    containsLemma(tokens.slice(0, subjectIndex), 'は')
    ? [
        ...readPhraseBefore(tokens, subjectIndex),
        tokens[subjectIndex],
        ...phrase,
      ]
    : phrase;
}

/** The phrase before より, which may be a clause: 歩くより. */
export function findStandardPhrase(
  mention: Mention,
  story: Story,
): Token[] | undefined {
  const previous = findPreviousClause(mention, story);
  const tokens = listTokensBefore(mention);
  const index = tokens.findLastIndex(token => isParticle(token, 'より'));
  if (index >= 0) {
    return readComparedPhrase(tokens, index);
  }
  if (hasLemma(previous?.predicate, 'くらべる')) {
    return listMarkedPhrases(previous!.tokens, 'に', 'と').findLast(
      phrase => !phrase.includes(previous!.predicate!),
    );
  }
  return containsLemma(previous?.tokens.slice(-2) ?? [], 'より')
    ? readComparedPhrase(
        previous!.tokens,
        previous!.tokens.indexOf(previous!.predicate!) + 1,
      )
    : undefined;
}

/** In 「兄は8さいです。妹は3さい年下です」 the standard is the one earlier amount. */
function omitsStandard(mention: Mention, {mentions}: Story): boolean {
  return (
    mentions.length === 3 &&
    mentions[1].token === mention.token &&
    isGiven(mention) &&
    findComparative(mention) !== undefined &&
    !hasTag(mention.verb, 'become', 'do') &&
    findConflict(getStatedFrame(mention.frame), mentions[0].frame, [
      'party',
      'quality',
      'item',
      'time',
    ]) !== undefined &&
    !findConflict(mention.frame, mentions[2].frame, [
      'party',
      'quality',
      'item',
      'time',
    ])
  );
}

export function isComparison(mention: Mention, story: Story): boolean {
  return (
    getDimension(mention) === 'proportion' ||
    (getDirection(mention) !== 0 && omitsStandard(mention, story)) ||
    (getDirection(mention) !== 0 &&
      (findStandardPhrase(mention, story) !== undefined ||
        (containsLemma(mention.before, 'ほう') &&
          !hasMarker(mention, 'which'))))
  );
}

export function findSubjectPhrase(
  mention: Mention,
  standardPhrase: Token[],
): Token[] {
  const tokens = listTokensBefore(mention).filter(
    token => !standardPhrase.includes(token),
  );
  const subjects = listMarkedPhrases(
    tokens.slice(
      tokens.findLastIndex(
        (token, index) =>
          token.amount &&
          (token.amount.unit.dimension !== 'proportion' ||
            tokens[index + 1]?.kind === 'comma'),
      ) + 1,
    ),
    'は',
    'が',
    'に',
    'で',
    'を',
  ).flat();
  const {after, clause, verb} = mention;
  const following = readPhraseAfter(after, findComparative(mention) ? 1 : 0);
  const isVerbStandard = standardPhrase.at(-1)?.kind === 'verb';
  return [
    ...subjects,
    ...(subjects.length === 0 ? [...following, ...clause.head] : []),
    ...(isVerbStandard && verb ? [verb] : []),
  ];
}

/** With two terms and one of them identified, the other is what the remaining phrase means. */
export function findByElimination(
  phrase: Token[],
  known: Term | undefined,
  terms: Term[],
  story: Story,
): Term | undefined {
  const others = terms.filter(
    term => term !== known && term.kind === known?.kind,
  );
  const [other] = others;
  const isCandidate =
    others.length === 1 &&
    new Set(
      story.mentions
        .filter(mention => isComparison(mention, story))
        .map(({clause}) => clause),
    ).size === 1 &&
    !hasRole(other, 'remainder', 'shortage', 'difference') &&
    (!hasRole(other, 'total') || containsTag(phrase, 'total')) &&
    !hasTag(other.owner, 'everyone') &&
    !listRedundantMentions(story).some(({clause}) => clause === other.clause) &&
    !other.clause.sentence.some(
      (token, index, sentence) =>
        isParticle(token, 'と') &&
        isEntity(sentence[index - 1]) &&
        isEntity(sentence[index + 1]),
    ) &&
    !(
      hasTag(other.verb, 'divide') ||
      (other.kind !== '人' &&
        phrase.some(isPerson) &&
        !other.descriptors.some(isPerson))
    ) &&
    !contrastsWith(listKeywords(phrase), other);
  return isCandidate ? other : undefined;
}

/** In 「姉と妹で分けます。姉のほうが多い」 the standard is the other person. */
export function findOtherParty(
  subjectPhrase: Token[],
  {tokens}: Story,
): Token[] {
  const lemmas = listLemmas(subjectPhrase);
  return tokens.flatMap((token, index) => {
    const pair = [
      readPhraseBefore(tokens, index),
      readPhraseAfter(tokens, index + 1),
    ];
    const others = pair.filter(
      phrase => !phrase.some(word => lemmas.includes(word.lemma)),
    );
    return isParticle(token, 'と') && others.length === 1 ? others[0] : [];
  });
}

/** The amount that a proportion is taken of: 「800円の」, 「赤いテープの」, 「そのうち」. */
export function findBase(
  mention: Mention,
  terms: Term[],
  story: Story,
): {phrase: Token[]; term?: Term} {
  const tokens = listTokensBefore(mention);
  const standardPhrase = findStandardPhrase(mention, story);
  const referenceIndex = tokens.findIndex(
    (token, index) =>
      hasLemma(token, 'に対して', '対する') ||
      (isParticle(token, 'を') && hasLemma(tokens[index + 1], 'もと')),
  );
  if (standardPhrase ?? referenceIndex >= 0) {
    return {
      phrase:
        standardPhrase ??
        readPhraseBefore(
          tokens,
          referenceIndex - Number(tokens[referenceIndex].kind === 'verb'),
        ),
    };
  }
  const linkIndex = tokens.findLastIndex(
    token =>
      !hasTag(token, 'approximate', 'sequence') && token.kind !== 'comma',
  );
  const isLinked =
    isParticle(tokens[linkIndex], 'の') || hasLemma(tokens[linkIndex], 'その');
  const phrase = isLinked ? readComparedPhrase(tokens, linkIndex + 1) : [];
  const adjacent = terms.find(
    term =>
      isLinked &&
      !term.isDerived &&
      term.token === tokens[linkIndex - phrase.length],
  );
  return {
    phrase,
    term:
      adjacent ??
      (containsTag(tokens, 'among')
        ? findPrecedingTerm(mention, terms)
        : undefined),
  };
}
