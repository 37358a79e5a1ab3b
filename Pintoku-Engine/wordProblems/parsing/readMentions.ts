import type {Tag} from '../lexicon/lexicon';
import {OwnerTracker, THING_TAGS} from './OwnerTracker';
import {assignFrames} from './readFrames';
import {
  hasInflection,
  hasLemma,
  hasTag,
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

/** Returns the noun phrase that the amount modifies, with the particles that join them. */
function readModifiedPhrase(after: Token[]): Token[] {
  const linkCount = after.findIndex(
    token => !hasTag(token, 'holding', 'distributive') && token.lemma !== '分',
  );
  const phrase = linkCount < 0 ? [] : readPhraseAfter(after, linkCount);
  const next = after[linkCount + phrase.length];
  // Without の only 100円玉 and 「3冊本を」 are one phrase; 「4個箱に入れる」 is not.
  const isJoined =
    isParticle(phrase[0], 'の') ||
    (phrase[0]?.kind === 'noun' &&
      !hasTag(phrase[0], 'daily', 'weekly', 'monthly', 'each', 'average') &&
      (!isParticle(next, 'に', 'で', 'から', 'へ') ||
        /^(?:玉|札|さつ|硬貨|引き|びき|増し|まし|後|前)$/.test(
          phrase[0].surface,
        )));
  return isJoined ? [...after.slice(0, linkCount), ...phrase] : [];
}

function findVerb(
  clause: Clause,
  nextClause: Clause | undefined,
  ownTokens: Token[],
): Token | undefined {
  const {predicate} = clause;
  // In 「おどろいてにげる」 the second verb is the event.
  if (
    predicate?.tags.length === 0 &&
    nextClause?.sentence === clause.sentence &&
    nextClause.tokens[0].kind === 'verb'
  ) {
    return nextClause.tokens[0];
  }
  // In 「食べた数は5こです」 the relative clause has it.
  const relativeVerb = ownTokens.findLast(
    token =>
      token.kind === 'verb' &&
      token !== predicate &&
      !hasTag(token, 'copula') &&
      token.surface !== 'ある',
  );
  const isLight =
    !predicate ||
    (hasInflection(relativeVerb, 'negative') &&
      isParticle(ownTokens.at(-1), 'は')) ||
    hasTag(predicate, 'copula', 'ask', 'become') ||
    (hasLemma(predicate, 'ある', 'いる') &&
      hasInflection(
        relativeVerb,
        'past',
        'negative',
        'progressive',
        'obligation',
        'potential',
      ));
  return (isLight ? relativeVerb : undefined) ?? predicate;
}

function createMentions(
  clause: Clause,
  nextClause: Clause | undefined,
): Mention[] {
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
      lead: [],
      before,
      after,
      modified,
      // The verb of 「1人5こで、4こあまる」 belongs to the second amount alone.
      verb:
        isParticle(after[0], 'で') &&
        after[1]?.kind === 'comma' &&
        hasTag(clause.predicate, 'remain', 'suffice') &&
        order < indexes.length - 1
          ? undefined
          : // In 「袋を作るのに2m、旗を作るのに3m使う」 the purpose is not the event.
            after[0]?.kind === 'comma' &&
              isParticle(after.at(-1), 'のに', 'ため') &&
              nextClause?.sentence === clause.sentence
            ? nextClause.predicate
            : findVerb(clause, nextClause, before),
      isItemElided: false,
      modifiers: [],
      descriptors: [],
      frame: [],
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
  return (isPerson(head) || hasTag(head, 'label')) &&
    (!countsPeople || hasTag(head, 'name'))
    ? undefined
    : head;
}

/** Candidate phrases for what `mention` counts, the most reliable first. */
function listItemPhrases(
  mention: Mention,
  siblings: Mention[],
  countedLemmas: Set<string>,
): Token[][] {
  const {clause, verb, modified, amount} = mention;
  const before = omitStandard(mention.before);
  const order = siblings.indexOf(mention);
  const previous = siblings[order - 1];
  const last = siblings.at(-1)!;
  const hasAgent =
    verb === clause.predicate &&
    (hasTag(verb, ...TRANSITIVE_TAGS) || hasLemma(verb, '取る')) &&
    !hasInflection(verb, 'passive');
  const subjects = listMarkedPhrases(before, 'は', 'が', 'も').filter(
    phrase => {
      const head = phrase.at(-1)!;
      return (
        !hasAgent ||
        hasTag(head, ...THING_TAGS) ||
        countedLemmas.has(head.lemma) ||
        amount.unit.symbol === '人'
      );
    },
  );
  const listObjects = (tokens: Token[]) =>
    listMarkedPhrases(tokens, 'を')
      .filter(phrase => amount.unit.symbol !== '人' || isPerson(phrase.at(-1)))
      .toReversed();
  // In 「80円のりんごを3個」 the count continues the phrase of the price.
  const continuesPrevious =
    previous &&
    !before.some(
      token => isEntity(token) || isParticle(token, 'と', 'に', 'で', 'から'),
    );
  return [
    // The balloons of 「2人の風船」 are not what 2人 counts.
    amount.unit.symbol === '人' &&
    countedLemmas.has(modified.at(-1)?.lemma ?? '') &&
    !isPerson(modified.at(-1)) &&
    !hasTag(modified.at(-1), 'container') &&
    amount.value?.compare(4) === -1
      ? []
      : modified,
    before.at(-1)?.kind === 'noun' ? readPhraseBefore(before) : [],
    ...listObjects(before),
    ...subjects.toReversed(),
    continuesPrevious ? previous.modified : [],
    ...listObjects(siblings.slice(0, order).flatMap(sibling => sibling.before)),
    ...(last.amount.unit.dimension === amount.unit.dimension &&
    !(isParticle(mention.after[0], 'で') && hasLemma(verb, '作る'))
      ? [
          ...listObjects(last.after).toReversed(),
          ...listMarkedPhrases(last.after, 'が'),
        ]
      : []),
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
    if (hasTag(head, 'colour') || hasLemma(head, 'おす', 'めす')) {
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
      item &&
      amount.unit.dimension === mention.amount.unit.dimension &&
      !amount.value?.equals(1),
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

/** Describes each amount: what it counts, who has it and what happens to it. */
export function readMentions(clauses: Clause[]): Mention[] {
  const mentions: Mention[] = [];
  const countedLemmas = new Set<string>();
  const positions = ['上', '下', '中', '横'].filter(lemma =>
    clauses.some(({tokens}) =>
      tokens.some(
        token => token.lemma === lemma && hasTag(token, 'position', 'side'),
      ),
    ),
  );
  const owners = new OwnerTracker(countedLemmas);
  clauses.forEach((clause, index) => {
    const siblings = createMentions(clause, clauses[index + 1]);
    if (siblings.length === 0) {
      owners.readSubject(clause.tokens, clause);
    } else {
      const earlier = clauses.slice(0, index);
      const leadIndex =
        earlier.findLastIndex(
          ({tokens, sentence}) =>
            sentence !== clause.sentence || tokens.some(token => token.amount),
        ) + 1;
      siblings[0].lead = earlier.slice(leadIndex).flatMap(({tokens}) => tokens);
    }
    for (const mention of siblings) {
      assignItem(
        mention,
        listItemPhrases(mention, siblings, countedLemmas),
        mentions,
      );
      const before = omitStandard(mention.before);
      mention.owner =
        owners.readSubject(before, clause, mention.item) ??
        owners.findImpliedSubject(clause, mention.amount.status === 'asked');
      const words = [
        mention.owner,
        ...listDescriptors([...before, ...mention.modified, ...clause.head]),
        ...mention.modifiers,
        mention.item,
      ];
      mention.descriptors = [
        ...new Set(words.filter(token => token !== undefined)),
      ].filter(token => !hasTag(token, 'pronoun', 'everyone'));
      if (mention.item && mention.amount.unit.isCounter) {
        countedLemmas.add(mention.item.lemma);
      }
      mentions.push(mention);
    }
    assignFrames(siblings, {
      subjects: mentions.flatMap(({owner}) => owner ?? []),
      positions: positions.length > 1 ? positions : [],
    });
  });
  return mentions;
}
