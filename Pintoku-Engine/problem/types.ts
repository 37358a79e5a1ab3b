import type {Grade, Notation} from '@pintoku/common';

/** One token of a morphological analysis, with IPA dictionary tags. */
export interface Morpheme {
  surface: string;
  /** 名詞, 動詞, 助詞 and so on. */
  partOfSpeech: string;
  /** 接尾, 助数詞, 格助詞 and so on, without the empty levels. */
  subcategories: string[];
  baseForm: string;
  /** 連用形, 未然形 and so on; empty for a word that does not conjugate. */
  conjugationForm: string;
  /** Katakana; empty for an unknown word. */
  reading: string;
}

/** The surfaces of the result concatenate to `text`. */
export type MorphemeAnalyzer = (text: string) => Morpheme[];

/** What a printed instruction asks for. Every field is absent when there is none. */
export interface Instruction {
  task?:
    'calculate' | 'solve' | 'expand' | 'factor' | 'compare' | 'rationalize';
  method?:
    | 'column'
    | 'mental'
    | 'shortcut'
    | 'asFractions'
    | 'substitution'
    | 'elimination'
    | 'quadraticFormula'
    | 'completingSquare'
    | 'factoring'
    | 'squareRoot';
  answerForm?: 'fraction' | 'mixedNumber' | 'improperFraction' | 'decimal';
  /** How a division ends. */
  division?: 'remainder' | 'exact';
  /** Decimal places of the quotient: rounded, or cut off when `division` is 'remainder'. */
  decimalPlaces?: number;
  /** 上からnけたのがい数. */
  significantDigits?: number;
  /** The letter in 「yについて解きなさい」. */
  targetVariable?: string;
}

/** One piece of notation, with every other word of the problem understood as its instruction. */
export interface Calculation {
  /** Without a trailing ＝ or answer box. Printed 筆算 is a binary node with method 'column'. */
  notation: Notation;
  instruction: Instruction;
}

export interface Problem {
  /** Markup for display, without the problem number and answer fields. */
  text: string;
  /** The form to match patterns against; see canonicalizeSentence. */
  sentence: string;
  calculation: Calculation | null;
  /** The child's grade. */
  grade: Grade;
  analyzeMorphemes?: MorphemeAnalyzer;
}
