import type {Tag} from '../lexicon/lexicon';
import {
  hasInflection,
  hasTag,
  isAttribute,
  isEntity,
  isParticle,
  isPerson,
  listDescriptors,
  listMarkedPhrases,
  readPhraseAfter,
  readPhraseBefore,
} from './tokens';
import type {Clause, Mention, Token} from './types';

// prettier-ignore
const TRANSITIVE_TAGS: Tag[] = ['hold', 'acquire', 'buy', 'pay', 'sell', 'give', 'receive', 'consume', 'put', 'add', 'progress', 'move'];
// prettier-ignore
const THING_TAGS: Tag[] = ['thing', 'fruit', 'vegetable', 'sweet', 'flower', 'container'];

/** Returns the noun phrase that the amount modifies, with the particles that join them. */
function readModifiedPhrase(after: Token[]): Token[] {
  const linkCount = after.findIndex(
    token => !hasTag(token, 'holding', 'distributive') && token.lemma !== '分',
  );
  const phrase = readPhraseAfter(after, linkCount);
  const isVerbPhrase =
    phrase[0]?.kind === 'verb' || hasTag(phrase[0], 'more', 'less');
  return linkCount < 0 || phrase.length === 0 || isVerbPhrase
    ? []
    : [...after.slice(0, linkCount), ...phrase];
}

/** For 「食べた数は5こです」 the verb of the relative clause, not the copula. */
function findVerb(clause: Clause, ownTokens: Token[]): Token | undefined {
  const {predicate} = clause;
  const relativeVerb = ownTokens.findLast(
    token =>
      token.kind === 'verb' &&
      token !== predicate &&
      !hasTag(token, 'copula') &&
      token.surface !== 'ある',
  );
  const isLight =
    !predicate ||
    hasTag(predicate, 'copula', 'ask', 'become') ||
    ['ある', 'いる'].includes(predicate.lemma);
  return (isLight ? relativeVerb : undefined) ?? predicate;
}

function createMentions(clause: Clause): Mention[] {
  const {tokens} = clause;
  const indexes = tokens.flatMap((token, index) =>
    token.amount ? [index] : [],
  );
  let startIndex = 0;
  return indexes.map((index, order) => {
    const before = tokens.slice(startIndex, index);
    const after = tokens.slice(index + 1, indexes[order + 1]);
    const modified = readModifiedPhrase(after);
    startIndex = index + 1 + modified.length;
    return {
      token: tokens[index],
      amount: tokens[index].amount!,
      clause,
      before,
      after,
      modified,
      verb: findVerb(clause, before),
      isItemElided: false,
      modifiers: [],
      descriptors: [],
    };
  });
}

/** Drops the standard of a comparison, which describes another quantity. */
function omitStandard(tokens: Token[]): Token[] {
  const standard = listMarkedPhrases(tokens, 'より').flat();
  return tokens.filter(token => !standard.includes(token));
}

function findHead(phrase: Token[], {amount}: Mention): Token | undefined {
  const head = phrase.findLast(
    token => isEntity(token) && !hasTag(token, 'time', 'pronoun'),
  );
  const countsPeople = amount.unit.symbol === '人';
  return isPerson(head) && (!countsPeople || hasTag(head, 'name'))
    ? undefined
    : head;
}

/** Candidate phrases for what `mention` counts, the most reliable first. */
function listItemPhrases(
  mention: Mention,
  siblings: Mention[],
  countedLemmas: Set<string>,
): Token[][] {
  const {clause, verb, modified} = mention;
  const before = omitStandard(mention.before);
  const order = siblings.indexOf(mention);
  const previous = siblings[order - 1];
  const hasAgent =
    verb === clause.predicate &&
    (hasTag(verb, ...TRANSITIVE_TAGS) || verb?.lemma === '取る') &&
    !hasInflection(verb, 'passive');
  const subjects = listMarkedPhrases(before, 'は', 'が', 'も').filter(
    phrase => {
      const head = phrase.at(-1)!;
      return (
        !hasAgent ||
        hasTag(head, ...THING_TAGS) ||
        countedLemmas.has(head.lemma)
      );
    },
  );
  // In 「80円のりんごを3個」 the count continues the phrase of the price.
  const continuesPrevious =
    previous &&
    !before.some(token => isEntity(token) || isParticle(token, 'と'));
  return [
    modified,
    before.at(-1)?.kind === 'noun' ? readPhraseBefore(before) : [],
    ...listMarkedPhrases(before, 'を').toReversed(),
    ...subjects.toReversed(),
    continuesPrevious ? previous.modified : [],
    ...siblings
      .slice(0, order)
      .flatMap(sibling => listMarkedPhrases(sibling.before, 'を'))
      .toReversed(),
    ...listMarkedPhrases(siblings.at(-1)!.after, 'を', 'が').filter(
      () =>
        siblings.at(-1)!.amount.unit.dimension ===
        mention.amount.unit.dimension,
    ),
    clause.head,
  ];
}

function assignItem(
  mention: Mention,
  phrases: Token[][],
  earlier: Mention[],
): void {
  const colours: Token[] = [];
  for (const phrase of phrases) {
    const head = findHead(phrase, mention);
    if (hasTag(head, 'colour')) {
      colours.push(head!);
    } else if (head) {
      const adjacent =
        phrase === mention.modified ? mention.before.slice(-1) : [];
      mention.item = head;
      mention.modifiers = [
        ...colours,
        ...adjacent.filter(token => hasTag(token, 'colour')),
        ...listDescriptors(phrase).filter(
          token => token !== head && !isPerson(token) && !hasTag(token, 'time'),
        ),
      ];
      return;
    }
  }
  const sameUnit = earlier.filter(
    ({amount, item}) =>
      item && amount.unit.dimension === mention.amount.unit.dimension,
  );
  const describeItem = ({item, modifiers}: Mention) =>
    [item!, ...modifiers].map(token => token.lemma).join();
  const last = sameUnit.at(-1);
  mention.modifiers = colours;
  if (last && sameUnit.every(other => other.item!.lemma === last.item!.lemma)) {
    mention.item = last.item;
    mention.isItemElided = true;
    if (
      colours.length === 0 &&
      sameUnit.every(other => describeItem(other) === describeItem(last))
    ) {
      mention.modifiers = last.modifiers;
    }
  }
}

/** Returns who the last は or が phrase of `tokens` is about, unless that is the item. */
function findSubject(tokens: Token[], item?: Token): Token | undefined {
  return listMarkedPhrases(tokens, 'は', 'が', 'も')
    .map(phrase => {
      const head = phrase.findLast(
        token => isEntity(token) || hasTag(token, 'everyone'),
      );
      const isThing =
        head?.lemma === item?.lemma ||
        hasTag(head, 'time', 'colour', ...THING_TAGS) ||
        isAttribute(phrase.at(-1));
      return isThing
        ? phrase.findLast(token => isPerson(token) && token !== item)
        : head;
    })
    .findLast(subject => subject !== undefined);
}

/** Describes each amount: what it counts, who has it and what happens to it. */
export function readMentions(clauses: Clause[]): Mention[] {
  const mentions: Mention[] = [];
  const topics: Token[] = [];
  const countedLemmas = new Set<string>();
  const noteSubject = (subject: Token | undefined) => {
    if (
      subject &&
      !hasTag(subject, 'pronoun') &&
      !countedLemmas.has(subject.lemma)
    ) {
      topics.push(subject);
    } else if (subject && topics.length > 0 && hasTag(subject, 'pronoun')) {
      topics.push(topics.find(topic => hasTag(topic, 'name')) ?? topics[0]);
    }
  };

  for (const clause of clauses) {
    const siblings = createMentions(clause);
    if (siblings.length === 0) {
      noteSubject(findSubject(clause.tokens));
    }
    for (const mention of siblings) {
      assignItem(
        mention,
        listItemPhrases(mention, siblings, countedLemmas),
        mentions,
      );
      const before = omitStandard(mention.before);
      const subject = findSubject(before, mention.item);
      noteSubject(subject);
      const topic = topics.at(-1);
      // A question names its subject; without one it is about everyone.
      const isStated =
        subject ||
        clause.sentence.some(
          token => token.lemma === topic?.lemma || hasTag(token, 'pronoun'),
        );
      mention.owner =
        isStated || mention.amount.status !== 'asked' ? topic : undefined;
      mention.descriptors = [
        ...new Set(
          [
            mention.owner,
            ...listDescriptors([...before, ...mention.modified]),
            ...mention.modifiers,
            mention.item,
          ].filter(token => token !== undefined),
        ),
      ].filter(token => !hasTag(token, 'pronoun', 'everyone'));
      if (mention.item && mention.amount.unit.isCounter) {
        countedLemmas.add(mention.item.lemma);
      }
      mentions.push(mention);
    }
  }
  return mentions;
}
