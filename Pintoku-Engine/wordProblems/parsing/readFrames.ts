import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isAttribute,
  isEntity,
  isNounPhrasePart,
  isParticle,
  isPerson,
} from './tokens';
import type {Frame, FrameWord, Mention, Slot, Token} from './types';

// prettier-ignore
const SLOT_BY_PARTICLE: Record<string, Slot> = {
  は: 'party', が: 'party', も: 'party', に: 'goal', へ: 'goal', まで: 'goal', から: 'source', を: 'object', より: 'standard',
};
const TIME_LABEL_PATTERN =
  /[日月週回時期]|にち|がつ|かい|ラウンド|らうんど|試合|^\d{4}年/;

interface FrameContext {
  /** The owners so far. */
  subjects: Token[];
  /** The lemmas of the position words that the story contrasts. */
  positions: string[];
}

/** True for a verb that says no more than that the amount is there. */
export function isLightVerb(verb: Token | undefined): boolean {
  return (
    !verb ||
    (hasTag(verb, 'ask') && !hasInflection(verb, 'progressive', 'past')) ||
    hasTag(
      verb,
      'copula',
      'become',
      'do',
      'equal',
      'remain',
      'combine',
      'differ',
    ) ||
    hasLemma(verb, 'ある', 'いる', '存在する') ||
    (hasTag(verb, 'hold') && !hasInflection(verb, 'toward', 'away'))
  );
}

function isConjunction(token: Token | undefined): boolean {
  return isParticle(token, 'と', 'や', 'か');
}

/** The tokens from `index` to the end of their noun phrase or list of noun phrases. */
function readRestOfPhrase(sentence: Token[], index: number): Token[] {
  const rest = sentence.slice(index);
  const endIndex = rest.findIndex((token, restIndex) => {
    const [previous, next] = [rest[restIndex - 1], rest[restIndex + 1]];
    const joinsList =
      (isConjunction(token) || token.kind === 'comma') &&
      isEntity(previous) &&
      (isEntity(next) || next?.kind === 'adjective');
    return !(
      isNounPhrasePart(token) ||
      joinsList ||
      isParticle(token, 'だけ') ||
      (token.amount && isParticle(previous, 'の', 'な'))
    );
  });
  return endIndex < 0 ? rest : rest.slice(0, endIndex);
}

function findFixedSlot(
  token: Token,
  {item, after, modified, amount}: Mention,
): Slot | null | undefined {
  if (token.kind === 'verb') {
    return isLightVerb(token) || hasTag(token, 'more', 'less') ? null : 'event';
  }
  if (token.kind === 'adjective') {
    return hasInflection(token, 'adverbial') ||
      hasTag(token, 'same') ||
      (after.includes(token) &&
        !modified.includes(token) &&
        hasTag(token, 'more', 'less', 'earlier', 'slower'))
      ? null
      : 'quality';
  }
  if (isAttribute(token)) {
    return hasTag(token, 'count', 'total') ||
      hasLemma(token, '量', 'お金', '金額')
      ? null
      : 'measure';
  }
  if (
    !(isEntity(token) || hasTag(token, 'everyone')) ||
    hasLemma(token, '自分') ||
    (amount.unit.symbol === 'ページ' && hasLemma(token, 'ぺーじ'))
  ) {
    return null;
  }
  return token === item && !hasTag(token, 'label') ? 'item' : undefined;
}

function readWord(
  token: Token,
  mention: Mention,
  {subjects, positions}: FrameContext,
): FrameWord[] {
  const {sentence} = mention.clause;
  const index = sentence.indexOf(token);
  const phrase = readRestOfPhrase(sentence, index);
  const [marker, topicMarker] = sentence.slice(index + phrase.length);
  // 上 and 下 tell two shelves apart, but 「机の上」 alone is the desk.
  const fixedSlot = positions.includes(token.lemma)
    ? undefined
    : findFixedSlot(token, mention);
  const createWord = (slot: Slot) => [{token, slot, marker}];
  // 「最初の店」 and 「朝食の後」 set one amount apart from another.
  const isRelativeTime =
    (hasTag(token, 'initial', 'current') &&
      isParticle(phrase[1], 'の') &&
      isEntity(phrase[2]) &&
      phrase[2] !== mention.item) ||
    (hasLemma(token, '前', '後') &&
      hasTag(
        sentence.slice(0, index).findLast(word => !isParticle(word, 'の')),
        'time',
      ));
  if (isRelativeTime && !isParticle(marker, 'より')) {
    return createWord('time');
  }
  if (fixedSlot === null) {
    return [];
  }
  if (isParticle(marker, 'より')) {
    return createWord('standard');
  }
  if (fixedSlot) {
    return createWord(fixedSlot);
  }
  if (
    hasTag(token, 'time', 'outward', 'homeward') ||
    (hasTag(token, 'label') && TIME_LABEL_PATTERN.test(token.surface))
  ) {
    return createWord('time');
  }
  const isPossessor =
    (isPerson(token) || containsLemma(subjects, token.lemma)) &&
    isParticle(phrase[1], 'の');
  const caseSlot =
    marker?.kind === 'particle' ? SLOT_BY_PARTICLE[marker.lemma] : undefined;
  if (isPossessor) {
    // 「彼女の弟」 names one person.
    const head = phrase.findLast(isEntity);
    const isRelative =
      head !== token &&
      head !== mention.item &&
      (isPerson(head) || head === mention.owner);
    const hasOtherSubject =
      mention.owner !== token && mention.clause.tokens.includes(mention.owner!);
    return isRelative
      ? []
      : createWord(
          !hasOtherSubject ? 'party' : caseSlot === 'goal' ? 'goal' : 'source',
        );
  }
  if (phrase.slice(1).includes(mention.item!)) {
    const isListed =
      (isConjunction(phrase[1]) || phrase[1].kind === 'comma') &&
      !isParticle(phrase[phrase.indexOf(mention.item!) - 1], 'の');
    return createWord(isListed ? 'item' : 'quality');
  }
  if (hasTag(token, 'colour') || hasTag(marker, 'copula')) {
    return createWord('quality');
  }
  const hasItem = mention.item && !mention.isItemElided;
  const isGoods =
    caseSlot === 'goal' &&
    ['money', 'dollar'].includes(mention.amount.unit.dimension) &&
    (hasTag(mention.verb, 'pay', 'cost') || hasLemma(mention.verb, '使う'));
  if (
    !hasItem &&
    !isPerson(token) &&
    token !== mention.owner &&
    token === phrase.at(-1) &&
    (isGoods || isParticle(marker, 'も'))
  ) {
    return createWord('item');
  }
  const isHolder =
    isPerson(token) &&
    (caseSlot
      ? isParticle(topicMarker, 'は') && isLightVerb(mention.verb)
      : !isParticle(marker, 'と'));
  return createWord(
    isHolder || hasTag(token, 'everyone') ? 'party' : (caseSlot ?? 'setting'),
  );
}

/** In 「3匹を兄に、6匹を姉に」 the words before the comma belong to the first amount. */
function listTrailingTokens({after, modified}: Mention): Token[] {
  const rest = after.slice(modified.length);
  return isParticle(rest[0], 'を', 'は', 'が')
    ? rest.slice(0, rest.findIndex(({kind}) => kind === 'comma') + 1)
    : [];
}

/** A phrase holds for the later amounts of its clause, unless it is the last of a slot that they fill themselves. */
function listSharedWords(previous: Frame, own: Frame): Frame {
  return previous.filter(
    ({slot, marker}) =>
      !['item', 'quality', 'standard', 'event', 'measure'].includes(slot) &&
      !(
        own.some(word => word.slot === slot) &&
        marker === previous.findLast(word => word.slot === slot)!.marker
      ),
  );
}

/** Sorts the content words of a clause into the frames of its amounts, `siblings`. */
export function assignFrames(siblings: Mention[], context: FrameContext): void {
  let shared: Frame = [];
  siblings.forEach((mention, index) => {
    const {before, modified, lead, clause, item, isItemElided, verb, owner} =
      mention;
    const readWords = (tokens: Token[]) =>
      [...new Set(tokens)].flatMap(token => readWord(token, mention, context));
    const last = siblings.at(-1)!;
    const taken = index > 0 ? listTrailingTokens(siblings[index - 1]) : [];
    // In 「5分でぬいた水の量は」 the relative clause is a clause of its own.
    const relative =
      clause.sentence[clause.sentence.indexOf(clause.tokens[0]) - 1];
    const own = readWords([
      ...(index === 0 &&
      mention.amount.status === 'asked' &&
      hasInflection(relative, 'plain') &&
      clause.tokens[0].kind === 'noun' &&
      !hasTag(
        clause.tokens[0],
        'later',
        'further',
        'initial',
        'between',
        'sequence',
      )
        ? [relative]
        : []),
      ...lead.filter(
        token =>
          containsTag(lead, 'combine') ||
          hasTag(token, 'time') ||
          (token.kind === 'verb' && /[ただ]り$/.test(token.surface)),
      ),
      ...before.slice(taken.length),
      ...modified,
      ...(item && !isItemElided ? [...mention.modifiers, item] : []),
    ]);
    shared = [
      ...listSharedWords(shared, own).filter(word => word.token !== item),
      ...own,
    ];
    const trailing =
      mention === last ? [] : readWords(listTrailingTokens(mention));
    const closing = readWords([
      ...last.after.slice(last.modified.length),
      ...clause.head,
      ...(verb ? [verb] : []),
    ]).filter(
      ({token, slot}) =>
        !shared.some(word => word.token === token) &&
        !trailing.some(word => word.slot === slot),
    );
    // 「えんぴつ5本はいくら」 and 「あめが1袋に5個」 name the item of both amounts.
    const counted = siblings[index - 1];
    const goods =
      counted?.amount.unit.isCounter &&
      (!mention.amount.unit.isCounter ||
        (counted.amount.value?.equals(1) &&
          counted.before.slice(0, -1).includes(counted.item!) &&
          !isParticle(counted.after[0], 'と'))) &&
      !own.some(({slot}) => slot === 'item') &&
      !before.some(({kind}) => kind === 'comma')
        ? counted.frame.filter(
            ({slot}) => slot === 'item' || slot === 'quality',
          )
        : [];
    // What happens to 「30枚のうち8枚」 is not said of the 30.
    const isWhole = containsTag(mention.after, 'among') && mention !== last;
    const words = [
      ...shared,
      ...goods,
      ...trailing,
      ...closing.filter(({slot}) => !isWhole || slot === 'item'),
    ].map(word =>
      word.slot === 'party' && hasTag(word.token, 'pronoun') && owner
        ? {...word, token: owner}
        : word,
    );
    // 「Bの棚には3個あります」 is not of the earlier subject.
    const isElsewhere =
      (hasLemma(verb, 'ある', 'いる') &&
        own.filter(({slot}) => slot === 'goal').length > 1) ||
      (mention.amount.unit.dimension === 'age' &&
        own.some(({marker}) => isParticle(marker, 'は')));
    mention.frame =
      owner &&
      !isElsewhere &&
      !words.some(
        ({slot, token}) => slot === 'party' || token.lemma === owner.lemma,
      )
        ? [{token: owner, slot: 'party', isInherited: true}, ...words]
        : words;
  });
}
