import {getUnit, NO_UNIT, type Unit} from '../../lexicon/counters';
import {createQuantity} from '../../model/ModelBuilder';
import {hasLemma, hasTag} from '../../parsing/tokens';
import type {Mention, Story} from '../../parsing/types';
import {getDistinctName, getMeasureNoun, qualifyNoun} from '../labels';
import {findAttribute, hasMarker, isNegated} from '../mentions';
import {getRole} from './getRole';
import {DAYS_KIND} from './linkRates';
import {isMoney, type Role, type Term} from './terms';

const QUALIFIER_BY_ROLE: Partial<Record<Role, string>> = {
  total: '全部の',
  remainder: '残りの',
  final: '今の',
  shortage: 'たりない',
  goal: 'めあての',
  rebate: 'やすく なった',
};

export function getTermLabel(
  mention: Mention,
  role: Role,
  unit: Unit,
  peers: Mention[],
): string {
  const {verb} = mention;
  const measureNoun = getMeasureNoun(mention, unit);
  const isCost =
    isMoney(unit.dimension) &&
    ['cost', 'total', 'final'].includes(role) &&
    !hasTag(verb, 'hold', 'exist', 'acquire');
  const noun =
    isCost && measureNoun === 'お金' && role !== 'final'
      ? hasTag(verb, 'copula') && mention.item && !mention.isItemElided
        ? 'ねだん'
        : '代金'
      : measureNoun;
  const others = peers.filter(peer => peer.token !== mention.token);
  if (role === 'difference') {
    return 'ちがい';
  }
  if (
    hasLemma(findAttribute(mention), 'おつり', '残金') ||
    (isCost && role === 'final')
  ) {
    return noun;
  }
  if (
    role in QUALIFIER_BY_ROLE &&
    !(
      role === 'final' &&
      others.some(other => hasTag(other.verb, 'divide')) &&
      mention.owner
    )
  ) {
    return `${QUALIFIER_BY_ROLE[role]} ${noun}`;
  }
  if (hasMarker(mention, 'initial', 'current') && role === 'stock') {
    return `${hasMarker(mention, 'initial') ? 'はじめ' : '今'}の ${noun}`;
  }
  const isEvent =
    !['stock', 'cost'].includes(role) ||
    (isMoney(unit.dimension) &&
      hasLemma(verb, '出す', '使う', '払う') &&
      (!mention.item || mention.isItemElided));
  const isOnlyEvent = !others.some(
    other =>
      other.verb?.lemma === verb?.lemma &&
      other.amount.status !== 'indefinite' &&
      (other.amount.status === 'given' ||
        other.owner?.lemma !== mention.owner?.lemma),
  );
  if (
    isEvent &&
    isOnlyEvent &&
    verb?.pastForm &&
    !isNegated(mention) &&
    !hasTag(verb, 'exist', 'do')
  ) {
    return `${verb.pastForm} ${noun}`;
  }
  const name =
    role === 'cost' && mention.isItemElided
      ? ''
      : getDistinctName(mention, others);
  return isMoney(unit.dimension) &&
    role === 'stock' &&
    hasTag(verb, 'hold', 'buy') &&
    isOnlyEvent
    ? 'もって いた お金'
    : qualifyNoun(name, noun);
}

/** `peers` are the mentions of the same kind, which lend a unit to 「いくつ」. */
export function createTerm(
  mention: Mention,
  kind: string,
  peers: Mention[],
  story: Story,
  fallbackUnit?: Unit,
): Term {
  const role = getRole(mention, kind, story);
  const isCounted =
    mention.item !== undefined || mention.token.surface === 'いくつ';
  const unit =
    [mention, ...peers]
      .map(peer => peer.amount.unit)
      .find(
        (candidate, index) =>
          candidate !== NO_UNIT &&
          (index === 0 || candidate.symbol !== 'ダース'),
      ) ??
    fallbackUnit ??
    (isCounted ? getUnit('こ') : NO_UNIT);
  const quantity = {
    ...createQuantity(mention, getTermLabel(mention, role, unit, peers)),
    unit: kind === DAYS_KIND ? {...unit, dimension: kind} : unit,
  };
  return {...mention, quantity, kind, role, sources: [mention]};
}
