import {convertToHiragana} from '@pintoku/common';
import {getSum} from '../../math/integers';
import type {Morpheme} from '../../problem/types';
import {NO_UNIT} from '../lexicon/counters';
import {type Entry, LEXICON, type Tag} from '../lexicon/lexicon';
import {getPastForm, listConjugations} from './conjugation';
import {matchAt, scanAmounts} from './scanAmount';
import type {Inflection, Token} from './types';

/*
 * The analyzer misreads spaced kana and numerals, so its tokens compete in a
 * lattice with amounts and lexicon words, and the cheapest path wins.
 */
export const COSTS = {
  amount: 4,
  bareNumber: 9,
  particle: 6,
  lexicon: 10,
  analyzer: 13,
  analyzerKana: 21,
  unknownKana: 22,
  unknownKanaCharacter: 3,
  unknownCharacter: 45,
  /** A one-kana noun or verb stem matches almost anywhere. */
  shortKana: 9,
  unlikelyNeighbour: 12,
  spannedSpace: 25,
};
/** とれる is a verb of its own, and 「で終わる」 is not 出終わる. */
const INFLECTION_COSTS: Partial<Record<Inflection, number>> = {
  potential: 1,
  passive: 1,
  request: 2,
  finishing: 7,
  starting: 7,
};
const MAX_UNKNOWN_KANA_LENGTH = 8;
const KANA_PATTERN = /^[ぁ-んー]+$/;

const NUMBERED_LABEL = String.raw`[\d一二三四五六]年生|\dねんせい|\d年(?=\d組|の|と|は)|(?<=年|ねん)\d(?:組|くみ)|1(?:組|くみ)(?=.*2(?:組|くみ))|(?<=1(?:組|くみ).*)2(?:組|くみ)|(?<=1(?:組|くみ).*2(?:組|くみ).*)1(?:組|くみ)|(?<=2(?:組|くみ).*)[34](?:組|くみ)|\dねん(?=\dくみ)|1(?:ぱん|班)(?=[はがとの].*2(?:はん|班)[はがとの])|(?<=1(?:ぱん|班)[はがとの].*)[23](?:はん|ぱん|班)(?=[はがとのよ])|^\d組(?=[のは])|^\d(?:組|くみ)(?=には)(?!.*(?:組|くみ))|\d{1,2}(?:月|がつ)(?:\d{1,2}日)?|\d{4}年|第\d+(?:試合|[ァ-ヴー]+|[一-鿿])?|\d+(?:号[車室]?|学期|丁目|番(?![目め]))|\d+(?:回|かい|日|にち|人|つ|個|本|枚|冊|週|試合|ラウンド|ゲーム|時間|だん|段|球|曲|軒|周|年|か月|箱|袋)[目め]`;
const EQUATION = String.raw`\([-+\d.tx]+\^2[-+\d.tx]*\)m|[a-z]=(?:[-+\da-z.^()]|\\frac\{[\da-z]+\}\{[\da-z]+\})+`;

// prettier-ignore
const PATTERN_WORDS: [source: string, kind: Token['kind'], cost: number, ...Tag[]][] = [
  ['。', 'period', 0], ['[,()「」『』・]', 'comma', 1], [EQUATION, 'equation', 0],
  [NUMBERED_LABEL, 'noun', 2, 'label'],
  ['[A-Z][A-Za-z]*|[a-z]{2,}\\d?', 'noun', 11], ['[ァ-ヴ][ァ-ヴー]+', 'noun', 11],
  ['(?:[一-鿿々]{1,3}|[ァ-ヴー]{2,6}|[A-Z])(?:さん|くん|君|ちゃん)', 'noun', 11, 'name', 'person'],
];

export interface Edge {
  token: Token;
  cost: number;
}

const entriesByInitial = new Map<string, {entry: Entry; spelling: string}[]>();
for (const entry of LEXICON) {
  for (const spelling of entry.spellings) {
    const initials =
      {する: 'すしさせ', くる: 'くきこ'}[spelling] ??
      convertToHiragana(spelling[0]);
    for (const initial of initials) {
      entriesByInitial.set(initial, [
        ...(entriesByInitial.get(initial) ?? []),
        {entry, spelling},
      ]);
    }
  }
}

function createEdge(
  surface: string,
  offset: number,
  cost: number,
  fields: Partial<Token> & Pick<Token, 'kind'>,
): Edge {
  return {
    cost,
    token: {
      surface,
      offset,
      lemma: convertToHiragana(surface),
      tags: [],
      inflections: [],
      ...fields,
    },
  };
}

function listPredicateEdges(
  text: string,
  offset: number,
  word: {wordClass: 'verb' | 'adjective'; spelling: string; lemma: string},
  tags: Tag[],
  cost: number,
): Edge[] {
  return listConjugations(text, offset, word).map(
    ({endOffset, inflections}) => {
      const surface = text.slice(offset, endOffset);
      // A bare stem is a predicate only before a comma; elsewhere it is a noun: 残り, 帰り.
      const isBareStem =
        !/[るうくぐすつぬぶむいたてでだばらんずに]$/.test(surface) ||
        surface.length < word.spelling.length ||
        (word.wordClass === 'verb' && /[^なたさ]い$/.test(surface));
      const stemCost =
        isBareStem && !/[,。]/.test(text[endOffset] ?? '。')
          ? COSTS.shortKana
          : 0;
      return createEdge(
        surface,
        offset,
        cost +
          stemCost +
          getSum(inflections.map(form => INFLECTION_COSTS[form] ?? 0)),
        {
          kind: word.wordClass,
          lemma: word.lemma,
          tags,
          inflections,
          pastForm: word.wordClass === 'verb' ? getPastForm(word) : undefined,
        },
      );
    },
  );
}

export function listLexiconEdges(
  text: string,
  folded: string,
  offset: number,
): Edge[] {
  return (entriesByInitial.get(folded[offset]) ?? []).flatMap(
    ({entry: {wordClass, lemma, tags}, spelling}) => {
      if (wordClass === 'verb' || wordClass === 'adjective') {
        return listPredicateEdges(
          text,
          offset,
          {wordClass, spelling, lemma},
          tags,
          COSTS.lexicon,
        );
      }
      const surface = text.slice(offset, offset + spelling.length);
      const isInsideKatakanaWord = [offset, offset + spelling.length].some(
        boundary =>
          boundary > 0 &&
          /^[ァ-ヴー]{2}/.test(text.slice(boundary - 1, boundary + 1)),
      );
      const isMatch =
        wordClass === 'noun'
          ? convertToHiragana(surface) === convertToHiragana(spelling) &&
            !isInsideKatakanaWord
          : surface === spelling;
      const isShortNoun = wordClass === 'noun' && /^[ぁ-ん]$/.test(surface);
      const cost =
        wordClass === 'particle'
          ? COSTS.particle
          : COSTS.lexicon + (isShortNoun ? COSTS.shortKana : 0);
      const kind = wordClass === 'invariant' ? 'verb' : wordClass;
      return isMatch
        ? [createEdge(surface, offset, cost, {kind, lemma, tags})]
        : [];
    },
  );
}

export function listAnalyzerEdges(
  text: string,
  offset: number,
  {surface, partOfSpeech, subcategories, baseForm}: Morpheme,
): Edge[] {
  const cost = KANA_PATTERN.test(surface) ? COSTS.analyzerKana : COSTS.analyzer;
  const listEdgesOfLemma = (wordClass: 'verb' | 'adjective', lemma: string) =>
    listPredicateEdges(
      text,
      offset,
      {wordClass, spelling: lemma, lemma},
      [],
      cost,
    );
  if (partOfSpeech === '動詞' || partOfSpeech === '形容詞') {
    return listEdgesOfLemma(
      partOfSpeech === '動詞' ? 'verb' : 'adjective',
      baseForm,
    );
  }
  if (
    !['名詞', '副詞', '接頭詞', '接続詞', '連体詞'].includes(partOfSpeech) ||
    !/^[ぁ-ヴー一-鿿々]+$/.test(surface) ||
    /^[ぁ-ん]$|^各(?![位辺])/.test(surface)
  ) {
    return [];
  }
  const tags: Tag[] = [];
  if (subcategories.includes('人名')) {
    tags.push('name', 'person');
  } else if (
    subcategories.includes('数') &&
    !/^(?![何数])[一-鿿][一二三]$/.test(
      text.slice(offset - 1, offset + surface.length),
    )
  ) {
    tags.push('unmodelled');
  } else if (['副詞', '接続詞'].includes(partOfSpeech)) {
    const opensSentence =
      partOfSpeech === '接続詞' && text[offset - 1] === '。';
    tags.push('sequence', ...(opensSentence ? [] : ['unlisted' as const]));
  } else if (subcategories.includes('副詞可能') && surface.length > 1) {
    tags.push('unlisted');
  }
  return [
    createEdge(surface, offset, cost, {kind: 'noun', tags}),
    ...(subcategories.includes('サ変接続')
      ? listEdgesOfLemma('verb', `${surface}する`)
      : []),
  ];
}

export function listUnknownEdges(text: string, offset: number): Edge[] {
  const [run = ''] =
    matchAt('(?![ぁぃぅぇぉっゃゅょんー])[ぁ-わんー]+', text, offset) ?? [];
  const kanaEdges = Array.from(
    {length: Math.min(run.length, MAX_UNKNOWN_KANA_LENGTH) - 1},
    (_, index) => {
      const word = run.slice(0, index + 2);
      const [honorific] =
        matchAt('[子太]?(?:さん|くん|君|ちゃん)', text, offset + word.length) ??
        [];
      return honorific && word.length <= 5 && word !== 'たく'
        ? createEdge(
            word + honorific,
            offset,
            COSTS.lexicon + word.length ** 2,
            {
              kind: 'noun',
              tags: ['name', 'person'],
            },
          )
        : createEdge(
            word,
            offset,
            COSTS.unknownKana +
              word.length * COSTS.unknownKanaCharacter +
              (/.[のがはにでとも]$/.test(word) ? COSTS.particle + 1 : 0),
            {kind: 'noun'},
          );
    },
  );
  const tags: Tag[] = /[ぁ-ヴー一-鿿々]/.test(text[offset])
    ? []
    : ['unmodelled'];
  return [
    ...kanaEdges,
    createEdge(text[offset], offset, COSTS.unknownCharacter, {
      kind: 'noun',
      tags,
    }),
  ];
}

export function listPatternEdges(text: string, offset: number): Edge[] {
  return [
    ...scanAmounts(text, offset).map(({endOffset, amount}) =>
      createEdge(
        text.slice(offset, endOffset),
        offset,
        amount.unit === NO_UNIT ? COSTS.bareNumber : COSTS.amount,
        {kind: 'amount', amount},
      ),
    ),
    ...PATTERN_WORDS.flatMap(([source, kind, cost, ...tags]) => {
      const match = matchAt(source, text, offset);
      return match ? [createEdge(match[0], offset, cost, {kind, tags})] : [];
    }),
  ];
}
