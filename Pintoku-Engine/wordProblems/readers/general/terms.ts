import type {Quantity} from '../../model/types';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
  readPhraseAfter,
} from '../../parsing/tokens';
import type {Clause, Mention, Story, Token} from '../../parsing/types';
import {
  findAttribute,
  findComparative,
  findPreviousClause,
  getParticle,
  hasMarker,
  isAsked,
  isGiven,
  isNegated,
  listLeadingTokens,
  listOwnTokens,
} from '../mentions';

/**
 * What an amount does in the account of its kind. `moved` (入れる, 取る) adds or
 * removes depending on the story; `activity` (読む, 走る) uses up a whole.
 */
export type Role =
  | 'stock'
  | 'gain'
  | 'loss'
  | 'cost'
  | 'rebate'
  | 'moved'
  | 'activity'
  | 'subset'
  | 'goal'
  | 'total'
  | 'remainder'
  | 'final'
  | 'shortage'
  | 'difference';

/** A mention, or a quantity that the story only implies, as an entry of an account. */
export interface Term extends Mention {
  quantity: Quantity;
  /** Terms of one kind can be added. */
  kind: string;
  role: Role;
  /** The mentions that become distractors if the term is irrelevant. */
  sources: Mention[];
  /** True when another relation defines `quantity`. */
  isDerived?: boolean;
  /** True for a total that no word marks as one. */
  isUnmarked?: boolean;
  /** True for a rate times its count. */
  isProduct?: boolean;
  /** True for a count that belongs to its own rate and to no account. */
  isSettled?: boolean;
}

const MONEY_KINDS = ['money', 'dollar'];
const CASH_LEMMAS = ['玉', '札', 'さつ', '硬貨', 'さいふ', '貯金箱', '箱'];

export function isMoney(kind: string): boolean {
  return MONEY_KINDS.includes(kind);
}

export function isCash(noun: Token | undefined): boolean {
  return hasLemma(noun, ...CASH_LEMMAS);
}

export function hasRole(
  term: Pick<Term, 'role'> | undefined,
  ...roles: Role[]
): boolean {
  return term !== undefined && roles.includes(term.role);
}

export function isChange(term: Pick<Term, 'role'>): boolean {
  return hasRole(term, 'gain', 'loss', 'cost', 'rebate', 'moved', 'activity');
}

/** A closer is the total, the balance or the difference of other terms. */
export function isCloser(term: Term): boolean {
  return hasRole(term, 'total', 'difference', 'remainder', 'final', 'shortage');
}

export function isQuestion(term: Term): boolean {
  return isAsked(term) && !term.isDerived;
}

/** True for the question, and for a product that has it as a factor. */
export function dependsOnQuestion(term: Term): boolean {
  return term.sources.some(isAsked);
}

/** True when the verb says where the amount is, not what happens to it. */
export function isState({verb}: Mention): boolean {
  return (
    isLightVerb(verb) ||
    hasTag(verb, 'exist', 'finish') ||
    hasInflection(verb, 'progressive')
  );
}

/** True for 「2人で」 and 「みんなで」, which cover every party. */
export function isJoint({clause, token}: Mention): boolean {
  return clause.tokens.some(
    word =>
      hasTag(word, 'everyone') ||
      (word.amount?.unit.symbol === '人' &&
        word !== token &&
        !word.amount.value?.equals(1)),
  );
}

export function isConditional(clause: Clause | undefined): boolean {
  const ending =
    clause?.tokens.slice(clause.tokens.indexOf(clause.predicate!) + 1) ?? [];
  return (
    hasInflection(clause?.predicate, 'conditional') ||
    isParticle(ending[0], 'と', 'ところ')
  );
}

function isRemainderWord(token: Token): boolean {
  return hasTag(token, 'remainder', 'remain');
}

/** True for 「残りを6個ずつ」, where the remainder is what the clause acts on. */
export function actsOnRemainder(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      isRemainderWord(token) &&
      isParticle(
        tokens[index + readPhraseAfter(tokens, index).length],
        'を',
        'で',
        'から',
        'に',
      ),
  );
}

function isWholeOfSubset({after, modified}: Mention): boolean {
  return containsTag(after.slice(0, modified.length + 2), 'among');
}

function isTotal(mention: Mention, story: Story): boolean {
  const {clause, token} = mention;
  const previous = findPreviousClause(mention, story);
  const isTogether = clause.tokens.some(
    (word, index) =>
      word.offset < token.offset &&
      isParticle(clause.tokens[index + 1], 'で') &&
      (hasTag(word, 'everyone') || /^(?:ふたり|二人)$/.test(word.surface)),
  );
  return (
    containsTag(listOwnTokens(mention), 'total', 'combine') ||
    containsLemma(mention.before, '和') ||
    (isTogether &&
      !hasTag(mention.verb, 'divide') &&
      (isAsked(mention) || !hasTag(mention.verb, 'consume'))) ||
    (hasTag(previous?.predicate, 'combine') && isConditional(previous))
  );
}

/** The amount that 「あと何個」 counts up to: 100個まで, 1000羽にするには, 55人乗れるバス. */
function isLimit(mention: Mention, {mentions}: Story): boolean {
  const {verb, after} = mention;
  return (
    isGiven(mention) &&
    mentions.some(other => isAsked(other) && hasMarker(other, 'further')) &&
    ((isParticle(after[0], 'まで') && !hasInflection(verb, 'past')) ||
      (isParticle(after[0], 'に') && hasLemma(after[1], 'する')) ||
      (mentions[0] === mention &&
        (hasInflection(verb, 'potential') || hasMarker(mention, 'capacity')) &&
        !hasInflection(verb, 'past')))
  );
}

/** The role that words other than the verb's own meaning give. */
function findMarkedRole(mention: Mention, story: Story): Role | undefined {
  const {verb, before, modified, after} = mention;
  if (
    containsTag(listLeadingTokens(mention), 'difference') ||
    hasTag(verb, 'differ')
  ) {
    return 'difference';
  }
  if (hasTag(verb, 'lack') || (hasTag(verb, 'suffice') && isNegated(mention))) {
    return 'shortage';
  }
  if (
    hasTag(verb, 'remain') ||
    ([...before, ...modified, ...after.slice(0, 1)].some(isRemainderWord) &&
      (!actsOnRemainder(before) || containsLemma(before, 'おつり')))
  ) {
    return 'remainder';
  }
  const furtherIndex = before.findLastIndex(token => hasTag(token, 'further'));
  const isAfterwards =
    before[furtherIndex + 1]?.kind === 'comma' ||
    isParticle(before[furtherIndex + 1], 'に', 'の');
  if (
    furtherIndex >= 0 &&
    !isAfterwards &&
    (isAsked(mention) ||
      getParticle(mention) === 'で' ||
      hasTag(verb, 'exist', 'hold', 'need') ||
      (isConditional(mention.clause) && !mention.clause.isQuestion))
  ) {
    return hasTag(verb, 'exist', 'hold') && !isConditional(mention.clause)
      ? 'remainder'
      : 'shortage';
  }
  if (isNegated(mention) && !isWholeOfSubset(mention)) {
    return isAsked(mention) ? 'remainder' : 'subset';
  }
  if (
    !isAsked(mention) &&
    (hasTag(verb, 'need') || hasInflection(verb, 'obligation', 'desire')) &&
    !hasTag(verb, 'buy', 'give', 'divide') &&
    !(hasTag(verb, 'consume') && story.mentions[0] !== mention)
  ) {
    return 'goal';
  }
  if (isLimit(mention, story)) {
    return 'goal';
  }
  // A tank that holds 80L is full at 80L.
  if (
    hasLemma(verb, '入る') &&
    verb!.inflections.every(form => form === 'plain') &&
    !isAsked(mention) &&
    containsTag(story.tokens, 'full')
  ) {
    return 'final';
  }
  if (isTotal(mention, story)) {
    return 'total';
  }
  const comparative = findComparative(mention);
  if (
    hasTag(verb, 'reduce') ||
    hasTag(after[0], 'discount') ||
    hasLemma(comparative, '安い')
  ) {
    return 'rebate';
  }
  if (comparative) {
    return hasTag(comparative, 'more') ? 'gain' : 'loss';
  }
  const isOutcome =
    hasTag(verb, 'copula') &&
    !before.some(isEntity) &&
    isConditional(findPreviousClause(mention, story));
  // 「85円にふえました」 states the outcome, not the change.
  const isReached =
    ['に', 'まで'].includes(after[0]?.lemma) &&
    containsLemma(
      mention.clause.sentence,
      '増える',
      '増やす',
      '減る',
      '減らす',
      '伸びる',
      '縮む',
      '上がる',
      '下がる',
      '増加する',
      '減少する',
      '成長する',
    );
  return hasTag(verb, 'become') || isOutcome || isReached ? 'final' : undefined;
}

function getMoneyRole(
  mention: Mention,
  {tokens, mentions}: Story,
): Role | undefined {
  const {verb, item, isItemElided, modified} = mention;
  const hasGoods =
    item !== undefined &&
    !isItemElided &&
    (!isCash(item) || isParticle(modified[0], 'の'));
  if (
    hasTag(verb, 'sell') ||
    hasLemma(verb, '売れる') ||
    hasLemma(findAttribute(mention), '利益', '収入')
  ) {
    return 'gain';
  }
  if (
    hasLemma(verb, '出す', '出し合う') ||
    (mentions.findLast(
      other => !isAsked(other) && hasTag(other.verb, 'pay', 'give'),
    ) === mention &&
      containsLemma(tokens, 'おつり')) ||
    ((!hasGoods ||
      (mentions[0] === mention &&
        ![...mention.before, ...modified].includes(item!) &&
        !mention.clause.head.includes(item!))) &&
      hasTag(verb, 'buy') &&
      getParticle(mention) === 'で')
  ) {
    return 'stock';
  }
  const isPrice =
    (hasGoods &&
      (modified.includes(item) ||
        getParticle(mention) === 'で' ||
        !verb ||
        hasTag(verb, 'copula'))) ||
    hasLemma(findAttribute(mention), '値段', '代金', '費用', '料金');
  return isPrice || hasTag(verb, 'buy', 'pay', 'cost') || hasLemma(verb, '使う')
    ? 'cost'
    : undefined;
}

function getVerbRole(mention: Mention, story: Story): Role {
  const {verb, before, clause} = mention;
  const whole = story.mentions.find(
    ({token, amount}) =>
      token.offset < mention.token.offset &&
      amount.unit.dimension === mention.amount.unit.dimension &&
      !amount.value?.equals(1),
  );
  // 「6本が当たりでした」 and 「2個はくさっていました」 describe some of an earlier amount.
  const isDescribed =
    whole !== undefined &&
    ['は', 'が'].includes(getParticle(mention) ?? '') &&
    mention.modified.length === 0 &&
    (hasTag(verb, 'copula') ||
      (hasInflection(verb, 'progressive') && hasTag(verb, 'leave')));
  if (isDescribed) {
    return 'subset';
  }
  const isAmong =
    containsTag(before, 'among') ||
    (whole !== undefined && getParticle(mention) === 'は' && !isAsked(mention));
  // 「2Lのジュースを3dL飲む」 acts on part of the first amount.
  const isActedOnInPart =
    getParticle(mention) === 'を' &&
    mention.modified.length > 0 &&
    story.mentions.some(
      other =>
        other.clause === clause &&
        other.token.offset > mention.token.offset &&
        other.amount.unit.dimension === mention.amount.unit.dimension &&
        other.modified.length === 0 &&
        !other.before.some(
          token =>
            isEntity(token) && !hasTag(token, 'time', 'person', 'container'),
        ) &&
        !containsLemma(other.before, 'は', 'が'),
    );
  if (
    isActedOnInPart ||
    getParticle(mention) === 'から' ||
    (getParticle(mention) === 'の' &&
      mention.after.length === mention.modified.length + 1) ||
    isWholeOfSubset(mention)
  ) {
    return 'stock';
  }
  if (
    hasTag(verb, 'consume', 'leave', 'give', 'sell') ||
    (hasTag(verb, 'divide') && whole && whole.clause !== clause)
  ) {
    return 'loss';
  }
  if (hasInflection(verb, 'away') && hasTag(verb, 'move', 'hold', 'take')) {
    return 'loss';
  }
  if (isAmong) {
    return 'subset';
  }
  if (
    hasInflection(verb, 'toward') &&
    hasTag(verb, 'move', 'hold', 'take', 'put')
  ) {
    return 'gain';
  }
  const isOngoing =
    hasInflection(verb, 'progressive') && !hasTag(verb, 'progress');
  // In 「96ページの本を読む」 the amount is the size of the whole book.
  const isSize =
    hasTag(verb, 'progress') &&
    mention.modified.length > 0 &&
    !hasInflection(verb, 'past');
  if (
    !verb ||
    isOngoing ||
    isSize ||
    hasTag(
      verb,
      'exist',
      'hold',
      'copula',
      'divide',
      'observe',
      'ask',
      'stand',
      'combine',
    ) ||
    (hasTag(verb, 'start', 'finish') && getParticle(mention) === 'で')
  ) {
    return hasLemma(verb, '咲く') && !isState ? 'gain' : 'stock';
  }
  if (hasTag(verb, 'acquire', 'buy', 'receive', 'arrive', 'add')) {
    return 'gain';
  }
  if (hasTag(verb, 'put', 'take')) {
    return getParticle(mention) === 'に' &&
      !containsLemma(clause.tokens, 'ずつ')
      ? 'stock'
      : 'moved';
  }
  return 'activity';
}

export function getRole(mention: Mention, kind: string, story: Story): Role {
  return (
    findMarkedRole(mention, story) ??
    (isMoney(kind) ? getMoneyRole(mention, story) : undefined) ??
    getVerbRole(mention, story)
  );
}

/** Compares two stated values; NaN when either is unknown. */
export function compareValues(left: Term, right: Term): number {
  const [leftValue, rightValue] = [left, right].map(
    ({quantity: {value, unit}}) => value?.mul(unit.size),
  );
  return leftValue && rightValue ? leftValue.compare(rightValue) : NaN;
}
