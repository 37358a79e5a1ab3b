import Fraction from 'fraction.js';
import {getValue} from '../../math/evaluatePolynomial';
import {
  getUnit,
  NO_UNIT,
  PROPORTION_UNIT,
  type Unit,
} from '../lexicon/counters';
import {THING_TAGS} from './OwnerTracker';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isParticle,
} from './tokens';
import type {Amount, Directions, Token} from './types';

const DOZEN_SIZE = new Fraction(12);
const LEMMA_BY_DETERMINER: Record<string, string> = {
  大きな: '大きい',
  小さな: '小さい',
};

/** おりました is 降りる when people are counted, and 折る otherwise; まける is 負ける beside 勝つ. */
function resolveHomograph(token: Token, index: number, tokens: Token[]): Token {
  if (hasLemma(token, 'まける') && containsLemma(tokens, '勝つ')) {
    return {...token, lemma: '負ける', tags: ['contest']};
  }
  if (!hasLemma(token, '折る') || !token.surface.startsWith('おり')) {
    return token;
  }
  const amountIndex = tokens
    .slice(0, index)
    .findLastIndex(({amount}) => amount);
  const countsPassengers =
    ['人', '匹', '頭'].includes(tokens[amountIndex]?.amount!.unit.symbol) &&
    !isParticle(tokens[amountIndex + 1], 'で') &&
    !tokens.some(({surface}) => /つる|づる|鶴|紙|がみ/.test(surface));
  return countsPassengers
    ? {...token, lemma: '降りる', tags: ['leave'], pastForm: 'おりた'}
    : token;
}

/** 「しかない」 exists, 帰ってくる arrives, only 落ちている is a state, 返してもらう acquires and 買ってくれる gives to the speaker. */
function applyAuxiliary(token: Token, index: number, tokens: Token[]): Token {
  const clause = tokens.slice(
    tokens
      .slice(0, index)
      .findLastIndex(({kind}) => kind === 'verb' || kind === 'period') + 1,
    index,
  );
  if (hasLemma(token, 'ない') && containsLemma(clause, 'しか')) {
    return {...token, kind: 'verb', lemma: 'ある', tags: ['exist']};
  }
  if (
    hasLemma(token, '帰る', '戻る', 'もどる') &&
    hasInflection(token, 'toward')
  ) {
    return {
      ...token,
      tags: ['arrive'],
      pastForm: token.pastForm?.replace(/た$/, 'て きた'),
    };
  }
  if (hasLemma(token, '落ちる') && !hasInflection(token, 'progressive')) {
    return {...token, tags: ['take']};
  }
  if (!hasTag(token, 'give', 'buy', 'acquire')) {
    return token;
  }
  if (hasInflection(token, 'received')) {
    return {...token, tags: ['acquire'], pastForm: 'もらった'};
  }
  return hasInflection(token, 'granted')
    ? {...token, tags: ['receive']}
    : token;
}

/** The analyzer knows few foreign names. An unknown katakana word is one when it acts and is never counted. */
function tagForeignNames(tokens: Token[]): Token[] {
  const isActor = (index: number) => {
    const rest = tokens.slice(index + 1);
    return (
      isParticle(rest[0], 'は', 'が') &&
      rest
        .slice(
          0,
          rest.findIndex(({kind}) => kind === 'period'),
        )
        .some(
          token =>
            (hasTag(
              token,
              'hold',
              'acquire',
              'buy',
              'give',
              'receive',
              'pay',
              'put',
              'add',
            ) ||
              hasLemma(token, '取り出す', 'なくす')) &&
            !hasInflection(token, 'passive', 'potential'),
        ) &&
      rest
        .slice(
          0,
          rest.findIndex(({kind}) => kind === 'verb'),
        )
        .some(token => isParticle(token, 'を'))
    );
  };
  const isCommonNoun = (index: number) =>
    tokens[index - 1]?.kind === 'determiner' ||
    hasTag(tokens[index - 1], 'each') ||
    (isParticle(tokens[index - 1], 'の') &&
      (tokens[index - 2]?.amount || hasTag(tokens[index - 2], 'each'))) ||
    isParticle(tokens[index + 1], 'を') ||
    tokens[index + 1]?.amount;
  return tokens.map(token => {
    if (
      token.kind !== 'noun' ||
      token.tags.length > 0 ||
      !/^(?:[ァ-ヴー]{2,}|[A-Z][a-z]+)$/.test(token.surface)
    ) {
      return token;
    }
    const indexes = tokens.flatMap(({lemma}, index) =>
      lemma === token.lemma ? [index] : [],
    );
    return indexes.some(isActor) && !indexes.some(isCommonNoun)
      ? {...token, tags: ['name', 'person']}
      : token;
  });
}

/** Gives one lemma to 山田 and 山田さん, to 赤 and 赤い, and to 大きな and 大きい. */
function unifyLemma(token: Token, index: number, tokens: Token[]): Token {
  if (hasTag(token, 'name')) {
    return {
      ...token,
      lemma: token.lemma.replace(/(?:さん|くん|君|ちゃん)$/, ''),
    };
  }
  if (hasTag(token, 'colour')) {
    return {
      ...token,
      kind: 'noun',
      lemma: token.lemma.replace(/い$/, ''),
      inflections: token.inflections.filter(form => form === 'negative'),
    };
  }
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (
    token.surface === 'した' &&
    (previous?.amount || isParticle(previous, 'を'))
  ) {
    return {
      ...token,
      kind: 'verb',
      lemma: 'する',
      tags: ['do'],
      inflections: ['past', 'plain'],
    };
  }
  if (token.lemma === '前' && previous?.kind === 'verb') {
    return {...token, tags: ['initial']};
  }
  if (
    token.surface === 'ある' &&
    next?.kind === 'noun' &&
    !previous?.amount &&
    !isParticle(previous, 'が', 'に', 'ずつ', 'の')
  ) {
    return {...token, kind: 'determiner', tags: [], inflections: []};
  }
  return token.lemma in LEMMA_BY_DETERMINER
    ? {
        ...token,
        kind: 'adjective',
        lemma: LEMMA_BY_DETERMINER[token.lemma],
        inflections: ['plain'],
      }
    : token;
}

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
  if (unit.symbol === 'ブロック' && hasDimension('個')) {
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

function refineAmount(token: Token, index: number, tokens: Token[]): Token {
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
  if (isOrdinalName || isOneOfTwo || isTimeName || isFloorName) {
    return {
      ...token,
      kind: 'noun',
      lemma: `${token.lemma}${previous?.surface === 'もう' ? '2' : ''}`,
      tags: ['label'],
      amount: undefined,
    };
  }
  const unit = resolveUnit(index, tokens);
  return unit === token.amount.unit
    ? token
    : {...token, amount: {...token.amount, unit, printedUnits: [unit]}};
}

function substituteLetter(token: Token, {substitution}: Directions): Token {
  const {amount, surface} = token;
  return amount && substitution && amount.latex === substitution.letter
    ? {
        ...token,
        surface: surface.replace(amount.latex, substitution.latex),
        amount: {
          ...amount,
          latex: substitution.latex,
          value: getValue(substitution.latex),
        },
      }
    : token;
}

/** Without a question word, the last amount written with `askedSymbol` is the question. */
function markAskedSymbol(tokens: Token[], {askedSymbol}: Directions): Token[] {
  const candidates = tokens.filter(
    ({amount, surface}) =>
      askedSymbol &&
      amount &&
      (amount.latex === askedSymbol || surface.startsWith(askedSymbol)),
  );
  const asked = tokens.some(token => token.amount?.status === 'asked')
    ? undefined
    : candidates.at(-1);
  return tokens.map(token =>
    token === asked
      ? {
          ...token,
          amount: {...token.amount!, status: 'asked', value: undefined},
        }
      : token,
  );
}

/** Joins nouns that the lexicon does not know into one word: 作業＋員, A＋地点. */
function joinCompounds(tokens: Token[]): Token[] {
  const isUnknownNoun = (token: Token | undefined) =>
    token?.kind === 'noun' && token.tags.length === 0;
  return tokens.reduce<Token[]>((joined, token) => {
    const previous = joined.at(-1)!;
    const isSuffix =
      token.surface.length === 1 ||
      /^[A-Z]$/.test(previous?.surface) ||
      /^[ぁ-ん]+$/.test(token.surface);
    const isGivenName =
      (hasTag(previous, 'name') &&
        hasTag(token, 'name') &&
        previous.surface.length === 1) ||
      (/^[一-鿿]{2}$/.test(previous?.surface + token.surface) &&
        token.kind === 'noun' &&
        (hasTag(previous, 'name') ||
          (isUnknownNoun(previous) && hasTag(token, 'flower'))));
    const isLettered =
      /^[A-Z]$/.test(previous?.surface) && hasTag(token, 'location');
    return isGivenName ||
      isLettered ||
      (isUnknownNoun(token) &&
        isUnknownNoun(previous) &&
        isSuffix &&
        !/^[ぁ-ん]+$/.test(previous.surface))
      ? joined.with(-1, {
          ...previous,
          surface: previous.surface + token.surface,
          lemma: previous.lemma + token.lemma,
        })
      : [...joined, token];
  }, []);
}

/** Settles what a word means where that depends on the other words of the story. */
export function refineTokens(tokens: Token[], directions: Directions): Token[] {
  return markAskedSymbol(
    tagForeignNames(joinCompounds(tokens))
      .filter(
        token =>
          !hasTag(token, 'honorific') && !/^[「」『』]$/.test(token.surface),
      )
      .map(unifyLemma)
      .map(resolveHomograph)
      .map(applyAuxiliary)
      .map(token => substituteLetter(token, directions))
      .map(refineAmount),
    directions,
  );
}
