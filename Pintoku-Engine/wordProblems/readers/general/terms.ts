import type {Quantity} from '../../model/types';
import {isLightVerb} from '../../parsing/readFrames';
import {
  containsLemma,
  hasInflection,
  hasLemma,
  hasTag,
  isParticle,
  readPhraseAfter,
} from '../../parsing/tokens';
import type {Clause, Mention, Token} from '../../parsing/types';
import {hasMarker, isAsked} from '../mentions';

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
  /** The quantity that a proportion makes this term a part of. */
  whole?: Quantity;
  /** True for a total that no word marks as one. */
  isUnmarked?: boolean;
  /** True for a rate times its count. */
  isProduct?: boolean;
  /** True for a count that belongs to its own rate and to no account. */
  isConsumed?: boolean;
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

export function isRemainderWord(token: Token): boolean {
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

/** Compares two stated values; NaN when either is unknown. */
export function compareValues(left: Term, right: Term): number {
  const [leftValue, rightValue] = [left, right].map(
    ({quantity: {value, unit}}) => value?.mul(unit.size),
  );
  return leftValue && rightValue ? leftValue.compare(rightValue) : NaN;
}

/** さらに, 別の and も present an amount as a new one. */
export function isAdditional(term: Mention): boolean {
  return (
    hasMarker(term, 'other', 'loose', 'further') ||
    containsLemma(
      [...term.before, ...term.after],
      'さらに',
      'また',
      'もう',
      'も',
      'あとから',
      'すでに',
      '追加',
    )
  );
}

/** Inserts `term` into `terms` in story order. */
export function insertTerm(terms: Term[], term: Term): Term {
  terms.splice(
    terms.findLastIndex(other => other.token.offset <= term.token.offset) + 1,
    0,
    term,
  );
  return term;
}

export function isOutflow(term: Term): boolean {
  return hasRole(term, 'loss', 'cost', 'rebate');
}

/** True for a question that has taken the place of 何個か. */
export function isAnnounced(term: Term): boolean {
  return isQuestion(term) && term.token !== term.sources[0].token;
}

/** A translation renames an item when it is acted on, but another noun that is only held, or marked by も, is another item. */
export function introducesItem(term: Term): boolean {
  const items = term.frame.filter(({slot}) => slot === 'item');
  return (
    items.length > 0 &&
    (items.some(({marker}) => isParticle(marker, 'も')) ||
      (hasRole(term, 'stock') && hasTag(term.verb, 'hold')))
  );
}

/** True for a removal that nothing is made of or paid for. */
export function isDiscarded({verb}: Term): boolean {
  return (
    (hasTag(verb, 'leave') && !hasLemma(verb, '売れる')) ||
    hasLemma(verb, '捨てる', 'なくす', '失う', '処分する', '食べる', '割る')
  );
}
