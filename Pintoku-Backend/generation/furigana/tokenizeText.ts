import type {Morpheme} from '@pintoku/engine';
import {
  MAX_TOKEN_LENGTH,
  type FrontendToken,
  type OpenJTalk,
} from '../openJTalk';
import {KANA, KANJI, LETTER} from './kana';
import {NUMBER} from './numerals';

export interface Token extends Morpheme {
  offset: number;
  /** Katakana as spoken: the particle は is ワ. Empty for an unknown word. */
  pronunciation: string;
}

/**
 * The front end rewrites digits, letters and symbols and reports no offsets, so
 * it is given one placeholder character for each number, Latin word or symbol.
 */
interface Atom {
  source: string;
  offset: number;
  placeholder: string;
  /** Part of speech and subcategories; absent for Japanese, which the front end tags. */
  tags?: string[];
}

const ATOM_PATTERN = new RegExp(
  `(?<number>${NUMBER})|(?<word>${LETTER}+)|(?<japanese>${KANA}|${KANJI}|[ヵヶ])|(?<space>\\s+)|[^]`,
  'gu',
);
const CHUNK_BODY = `[^。\\n]{0,${MAX_TOKEN_LENGTH - 1}}`;
/** A sentence; a longer one is cut at a comma or a space if it has any. */
const CHUNK_PATTERN = new RegExp(
  `${CHUNK_BODY}(?:[。\\n]|[^]$)|${CHUNK_BODY}[、，\\s]|${CHUNK_BODY}[^]`,
  'gu',
);
const NUMBER_TAGS = ['名詞', '数'];
const COUNTER_TAGS = ['名詞', '接尾', '助数詞'];
const SYMBOL_CATEGORIES: [RegExp, string, string][] = [
  [/[。．.!！?？]/, '。', '句点'],
  [/[、，,]/, '、', '読点'],
  [/\p{Ps}/u, '「', '括弧開'],
  [/\p{Pe}/u, '」', '括弧閉'],
  [/[^]/, '□', '一般'],
];

function classifyAtom(
  {0: source, groups}: RegExpExecArray,
  isAfterNumber: boolean,
): Pick<Atom, 'placeholder' | 'tags'> {
  if (groups!.japanese) {
    return {placeholder: source};
  }
  if (groups!.number) {
    return {placeholder: '６', tags: NUMBER_TAGS};
  }
  if (groups!.space) {
    return {placeholder: '　', tags: ['記号', '空白']};
  }
  if (groups!.word || '%％°℃'.includes(source)) {
    return isAfterNumber
      ? {placeholder: 'ｍ', tags: COUNTER_TAGS}
      : {placeholder: 'Ｘ', tags: ['名詞', '一般']};
  }
  const [, placeholder, category] = SYMBOL_CATEGORIES.find(([pattern]) =>
    pattern.test(source),
  )!;
  return {placeholder, tags: ['記号', category]};
}

function splitAtoms(chunk: string, chunkOffset: number): Atom[] {
  const matches = [...chunk.matchAll(ATOM_PATTERN)];
  return matches.map((match, index) => ({
    source: match[0],
    offset: chunkOffset + match.index,
    ...classifyAtom(match, /[\d０-９何]$/.test(matches[index - 1]?.[0] ?? '')),
  }));
}

function buildToken(
  atoms: Atom[],
  [partOfSpeech, ...subcategories]: string[],
  entry?: FrontendToken,
): Token {
  const surface = atoms.map(atom => atom.source).join('');
  const keepKatakana = (text = '') => text.replace(/[^ァ-ヴー]/g, '');
  return {
    surface,
    offset: atoms[0].offset,
    partOfSpeech,
    subcategories: subcategories.filter(category => category !== '*'),
    baseForm: entry && entry.orig !== '*' ? entry.orig : surface,
    conjugationForm: entry && entry.cform !== '*' ? entry.cform : '',
    reading: keepKatakana(entry?.read),
    pronunciation: keepKatakana(entry?.pron),
  };
}

/** A dictionary entry that spans a placeholder, such as ６つ, is split at it. */
function convertEntry(atoms: Atom[], entry?: FrontendToken): Token[] {
  if (entry && atoms.every(atom => !atom.tags)) {
    const {pos, pos_group1, pos_group2, pos_group3} = entry;
    return [
      buildToken(atoms, [pos, pos_group1, pos_group2, pos_group3], entry),
    ];
  }
  const runs: Atom[][] = [];
  atoms.forEach((atom, index) => {
    if (index === 0 || atom.tags || atoms[index - 1].tags) {
      runs.push([]);
    }
    runs.at(-1)!.push(atom);
  });
  return runs.map((run, index) => {
    const isCounter = runs[index - 1]?.[0].tags === NUMBER_TAGS;
    return buildToken(
      run,
      run[0].tags ?? (isCounter ? COUNTER_TAGS : ['名詞', '一般']),
    );
  });
}

function tokenizeAtoms(openJTalk: OpenJTalk, atoms: Atom[]): Token[] {
  const unifyDigits = (text: string) => text.replaceAll('６', '六');
  const input = atoms.map(atom => atom.placeholder).join('');
  const expectedText = unifyDigits(input);
  const tokens: Token[] = [];
  let atomIndex = 0;
  for (const entry of openJTalk.runFrontend(input)) {
    const spelling = unifyDigits(entry.string);
    const startIndex = expectedText.indexOf(spelling, atomIndex);
    // The front end inserts numerals of its own: 二三 becomes 二十三.
    const isInserted = entry.pos_group1 === '数' && startIndex !== atomIndex;
    if (startIndex >= 0 && spelling && !isInserted) {
      const endIndex = startIndex + spelling.length;
      tokens.push(
        ...convertEntry(atoms.slice(atomIndex, startIndex)),
        ...convertEntry(atoms.slice(startIndex, endIndex), entry),
      );
      atomIndex = endIndex;
    }
  }
  return [...tokens, ...convertEntry(atoms.slice(atomIndex))];
}

/** The surfaces concatenate to `text`. A number, with its commas and decimals, is one token. */
export function tokenizeText(openJTalk: OpenJTalk, text: string): Token[] {
  return [...text.matchAll(CHUNK_PATTERN)].flatMap(match =>
    tokenizeAtoms(openJTalk, splitAtoms(match[0], match.index)),
  );
}
