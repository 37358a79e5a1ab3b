import {convertToHiragana} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {refineAmount} from './refineAmount';
import {
  containsLemma,
  containsTag,
  hasInflection,
  hasLemma,
  hasTag,
  isEntity,
  isParticle,
} from './tokens';
import type {Directions, Token} from './types';

const LEMMA_BY_DETERMINER: Record<string, string> = {
  大きな: '大きい',
  小さな: '小さい',
};

const STACKING_NOUN_PATTERN =
  /^(?:[つ積]み[き木]|ブロック|ぶろっく|れんが|レンガ|[に荷](?:もつ|物)|トラック|とらっく)$/;

/** Chooses among the words that one spelling stands for, by what else the story mentions. */
function resolveHomograph(token: Token, index: number, tokens: Token[]): Token {
  const nextVerb = tokens.slice(index).find(({kind}) => kind === 'verb');
  if (
    token.surface === '入り' &&
    tokens[index + 1]?.kind === 'comma' &&
    hasLemma(nextVerb, '入る')
  ) {
    return {...nextVerb!, surface: token.surface, offset: token.offset};
  }
  if (
    hasLemma(token, 'まちがえる') &&
    tokens.every(
      ({amount}) =>
        !amount || ['問', 'proportion'].includes(amount.unit.dimension),
    )
  ) {
    return {...token, tags: ['contest']};
  }
  const hasDimension = (...dimensions: string[]) =>
    tokens.some(({amount}) =>
      dimensions.includes(amount?.unit.dimension ?? ''),
    );
  if (
    (hasLemma(token, '地図') &&
      !hasDimension('length', 'area', 'inch', 'mile')) ||
    (hasTag(token, 'solution') && !hasDimension('proportion', 'mass'))
  ) {
    return {...token, tags: ['thing']};
  }
  if (
    hasLemma(token, '続く') &&
    tokens[index - 1]?.amount?.unit.dimension === 'time'
  ) {
    return {...token, tags: ['cost']};
  }
  if (
    hasTag(token, 'eachTime') &&
    token.surface !== '毎回' &&
    !hasDimension('回')
  ) {
    return {...token, tags: ['sequence']};
  }
  if (
    hasLemma(token, '誤る') &&
    hasTag(
      tokens.slice(index + 1).find(({kind}) => kind === 'verb'),
      'consume',
    ) &&
    !containsTag(tokens, 'number')
  ) {
    return {...token, kind: 'noun', tags: ['sequence']};
  }
  if (
    hasLemma(token, '摘む') &&
    token.surface.startsWith('つ') &&
    tokens.some(({surface}) => STACKING_NOUN_PATTERN.test(surface)) &&
    !containsTag(tokens, 'flower', 'fruit', 'vegetable')
  ) {
    return {...token, lemma: '積む', tags: ['put']};
  }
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
  if (
    hasLemma(token, '取る', '借りる') &&
    hasInflection(token, 'passive') &&
    hasInflection(token, 'past')
  ) {
    return {
      ...token,
      tags: ['consume'],
      pastForm: token.pastForm?.replace(/っ?た$/, 'られた'),
    };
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

/** The analyzer lacks foreign names and takes surnames for places. Such a word is a name when it acts and is never counted. */
function tagUnknownNames(tokens: Token[]): Token[] {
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
      !/^(?:[ァ-ヴー]{2,}|[A-Z][a-z]+|[一-鿿]{1,2}[田野山川島崎村井原本沢藤木谷岡内口橋浦宮子])$/.test(
        token.surface,
      )
    ) {
      return token;
    }
    const indexes = tokens.flatMap(({lemma}, index) =>
      lemma === token.lemma ? [index] : [],
    );
    const isBesideNames =
      !/^[ァ-ヴA-Z]/.test(token.surface) &&
      containsTag(tokens, 'name') &&
      indexes.some(index => isParticle(tokens[index + 1], 'は', 'より'));
    return (isBesideNames || indexes.some(isActor)) &&
      !indexes.some(isCommonNoun)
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
  if (
    hasLemma(token, '上', '下') &&
    ['age', '個'].includes(previous?.amount?.unit.dimension ?? '') &&
    hasTag(next, 'copula') &&
    containsLemma(tokens, 'より')
  ) {
    return {
      ...token,
      kind: 'verb',
      tags: [token.lemma === '上' ? 'more' : 'less'],
    };
  }
  if (
    token.surface === 'かさ' &&
    tokens.some(({amount}) => amount?.unit.dimension === 'volume')
  ) {
    return {...token, lemma: '量', tags: ['amount']};
  }
  if (
    token.surface === '年' &&
    tokens.some(({amount}) => amount?.unit.dimension === 'age')
  ) {
    return {...token, lemma: '年齢', tags: ['age']};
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
    const isOccupation =
      previous?.kind === 'noun' &&
      isEntity(previous) &&
      !hasTag(previous, 'time') &&
      /^[主屋員係]$/.test(token.surface);
    if (isOccupation) {
      const surface = previous.surface + token.surface;
      return joined.with(-1, {
        ...previous,
        surface,
        lemma: convertToHiragana(surface),
        tags: [token.surface === '屋' ? 'location' : 'person'],
      });
    }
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
    tagUnknownNames(joinCompounds(tokens))
      .filter(
        (token, index, all) =>
          !hasTag(token, 'honorific') &&
          // The plural suffix can win the lattice as a form of 立つ.
          !(token.surface === 'たち' && all[index + 1]?.kind === 'particle') &&
          !/^[「」『』]$/.test(token.surface),
      )
      .map(unifyLemma)
      .map(resolveHomograph)
      .map(applyAuxiliary)
      .map(token => substituteLetter(token, directions))
      .map(refineAmount),
    directions,
  );
}
