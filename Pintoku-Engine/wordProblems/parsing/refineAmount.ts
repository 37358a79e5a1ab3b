import Fraction from 'fraction.js';
import {getValue} from '../../math/evaluatePolynomial';
import {
  getUnit,
  isCalendarUnit,
  NO_UNIT,
  PROPORTION_UNIT,
  type Unit,
} from '../lexicon/counters';
import {THING_TAGS} from './OwnerTracker';
import {
  containsLemma,
  containsTag,
  hasLemma,
  hasTag,
  isParticle,
} from './tokens';
import type {Amount, Token} from './types';

const DOZEN_SIZE = new Fraction(12);

/** A translated story may count a noun without a counter: 「12のコイン」, 「コインが12あります」. */
function isBareCount(index: number, tokens: Token[]): boolean {
  const [noun] = isParticle(tokens[index + 1], 'の')
    ? tokens.slice(index + 2)
    : isParticle(tokens[index - 1], 'が', 'を') &&
        hasTag(tokens[index + 1], 'exist', 'hold')
      ? tokens.slice(index - 2)
      : [];
  return (
    /^\d+$/.test(tokens[index].amount!.latex ?? '') &&
    noun?.kind === 'noun' &&
    (noun.tags.length === 0 || hasTag(noun, ...THING_TAGS)) &&
    tokens.some(
      ({amount, surface}, otherIndex) =>
        amount?.unit.symbol === '個' ||
        (surface === 'いくつ' &&
          containsLemma(
            tokens.slice(otherIndex - 2, otherIndex + 3),
            noun.lemma,
          )),
    )
  );
}

/** キロ, ダース, 度 and a bare fraction take their meaning from the rest of the story. */
function resolveUnit(index: number, tokens: Token[]): Unit {
  const {unit, latex} = tokens[index].amount!;
  const units = tokens.flatMap(token => token.amount?.unit ?? []);
  const hasDimension = (dimension: string) =>
    units.some(other => other.dimension === dimension);
  if (
    unit.dimension === 'kilo' &&
    hasDimension('length') !== hasDimension('mass')
  ) {
    return getUnit(hasDimension('mass') ? 'kg' : 'km');
  }
  if (unit.dimension === 'dozen') {
    const dimension = ['本', '枚', '冊'].find(hasDimension) ?? '個';
    return {...unit, dimension, size: DOZEN_SIZE, isCounter: true};
  }
  if (
    ['個', ''].includes(unit.symbol) &&
    isParticle(tokens[index - 1], 'の') &&
    hasLemma(tokens[index + 1], '分') &&
    latex !== '1' &&
    !hasDimension('parts')
  ) {
    return getUnit('倍');
  }
  if (
    ['ブロック', 'ピース'].includes(unit.symbol) &&
    !containsTag(tokens, 'each', 'distributive', 'per', 'divide') &&
    hasDimension('個')
  ) {
    return {...unit, dimension: '個'};
  }
  if (unit.symbol === '席' && hasDimension('人')) {
    return {...unit, dimension: '人'};
  }
  if (unit.symbol === '度' && containsTag(tokens, 'temperature')) {
    return {...unit, dimension: 'temperature'};
  }
  if (unit === NO_UNIT && isBareCount(index, tokens)) {
    return getUnit('個');
  }
  const previous = tokens
    .slice(0, index)
    .findLast(token => token.kind !== 'comma');
  const isShare =
    unit === NO_UNIT &&
    /frac|^0\./.test(latex ?? '') &&
    (isParticle(previous, 'の') ||
      hasLemma(previous, 'その', 'この') ||
      hasTag(previous, 'among'));
  return isShare ? PROPORTION_UNIT : unit;
}

function convertToAmount(token: Token, latex: string, unit: Unit): Token {
  const amount: Amount = {
    status: 'given',
    value: getValue(latex),
    latex,
    unit,
    printedUnits: [unit],
  };
  return {...token, kind: 'amount', amount};
}

/** Turns a word into an amount or an amount into a name, or settles its unit, by the rest of the story. */
export function refineAmount(
  token: Token,
  index: number,
  tokens: Token[],
): Token {
  if (hasTag(token, 'half')) {
    return convertToAmount(token, '\\frac{1}{2}', PROPORTION_UNIT);
  }
  const isOnlySpan = tokens.every(
    ({amount}) =>
      amount?.unit.dimension !== 'time' ||
      (amount.unit.symbol === '日' && amount.value?.equals(1)),
  );
  if (
    hasLemma(token, '先週', '今週') &&
    isOnlySpan &&
    containsTag(tokens, 'average') &&
    tokens.filter(other => hasTag(other, 'time')).length === 1
  ) {
    return convertToAmount(token, '7', getUnit('日'));
  }
  if (hasTag(token, 'double')) {
    return convertToAmount(token, '2', getUnit('倍'));
  }
  if (!token.amount) {
    return token;
  }
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  // 「2番目の箱」 and 「1冊は…、もう1冊は…」 name a thing instead of counting.
  const isOrdinalName =
    token.amount.unit.dimension === 'ordinal' &&
    isParticle(next, 'の') &&
    !isParticle(previous, 'から');
  const isOneOfTwo =
    token.amount.value?.equals(1) &&
    isParticle(next, 'は') &&
    tokens.some(
      (other, otherIndex) =>
        other.surface.startsWith('もう') &&
        (hasTag(other, 'other') ||
          tokens[otherIndex + 1]?.amount?.value?.equals(1)),
    );
  // In a story that only counts coins, 10円硬貨 is a name too.
  const isCoin = (coinIndex: number) =>
    hasLemma(tokens[coinIndex + 1], '玉', '札', '硬貨', '切手');
  const isCoinName =
    token.amount.unit.dimension === 'money' &&
    tokens.every((other, otherIndex) =>
      other.amount?.unit.dimension === 'money'
        ? isCoin(otherIndex)
        : other.surface !== 'いくら' && !hasTag(other, 'money'),
    );
  if (isCoinName) {
    return {...token, kind: 'noun', tags: ['denomination'], amount: undefined};
  }
  const isTimeName =
    token.amount.unit.dimension === 'clock' &&
    !containsTag(tokens, 'duration', 'clock', 'wage') &&
    tokens.every(
      ({amount}) =>
        amount?.unit.dimension !== 'time' &&
        !amount?.perUnit &&
        !(amount?.status === 'asked' && amount.unit.dimension === 'clock'),
    );
  // In 「2かいで5人乗り」 the floor is a place.
  const isFloorName =
    /(?:階|[かが]い)$/.test(token.surface) &&
    isParticle(next, 'で') &&
    token.amount.status === 'given' &&
    containsLemma(tokens, 'えれべーたー');
  // 「1か月前の体重」
  const isDateName =
    token.amount.status === 'given' &&
    isCalendarUnit(token.amount.unit) &&
    hasLemma(next, '前') &&
    isParticle(tokens[index + 2], 'の') &&
    hasTag(tokens[index + 3], 'mass', 'length', 'count', 'money');
  if (isOrdinalName || isOneOfTwo || isTimeName || isFloorName || isDateName) {
    return {
      ...token,
      kind: 'noun',
      lemma: `${token.lemma}${previous?.surface === 'もう' ? '2' : ''}`,
      tags: ['label'],
      amount: undefined,
    };
  }
  const [, period] =
    /^([時分秒])速$/.exec(tokens[index - 2]?.surface ?? '') ?? [];
  if (
    period &&
    isParticle(previous, 'は', 'が') &&
    token.amount.unit.dimension === 'length'
  ) {
    return {
      ...token,
      amount: {
        ...token.amount,
        perUnit:
          token.amount.perUnit ?? getUnit(period === '時' ? '時間' : period),
      },
    };
  }
  const unit = resolveUnit(index, tokens);
  return unit === token.amount.unit
    ? token
    : {...token, amount: {...token.amount, unit, printedUnits: [unit]}};
}
