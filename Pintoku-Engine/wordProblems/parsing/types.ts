import type {Grade} from '@pintoku/common';
import type Fraction from 'fraction.js';
import type {Polynomial} from '../../math/Polynomial';
import type {Unit} from '../lexicon/counters';
import type {Tag} from '../lexicon/lexicon';

/** A number, letter or question word, with its unit. */
export interface Amount {
  /** `indefinite` is 何人か or □; a letter is `given`, with a symbolic value. */
  status: 'given' | 'asked' | 'indefinite';
  /** In `unit`. A clock time is in minutes after midnight. */
  value?: Polynomial;
  /** The number as printed. Absent when several units make up the amount. */
  latex?: string;
  unit: Unit;
  /** Every printed unit, largest first: 1m20cm, 何時間何分. */
  printedUnits: Unit[];
  /** The denominator that 時速 or 毎分 gives. */
  perUnit?: Unit;
  /** The terms of 2：3. */
  ratioTerms?: Fraction[];
}

export type Inflection =
  | 'plain'
  | 'past'
  | 'negative'
  | 'progressive'
  | 'passive'
  | 'causative'
  | 'potential'
  | 'desire'
  | 'obligation'
  | 'conditional'
  | 'request'
  | 'adverbial'
  | 'attempt'
  | 'starting'
  | 'finishing'
  | 'planned'
  | 'received'
  | 'granted'
  | 'away'
  | 'toward';

export interface Token {
  kind:
    | 'amount'
    | 'noun'
    | 'determiner'
    | 'particle'
    | 'verb'
    | 'adjective'
    | 'equation'
    | 'comma'
    | 'period';
  surface: string;
  lemma: string;
  /** Offset of `surface` in Story.text. */
  offset: number;
  tags: Tag[];
  inflections: Inflection[];
  amount?: Amount;
  /** A verb's plain past form in the story's spelling, for labels: たべた. */
  pastForm?: string;
}

export interface Clause {
  tokens: Token[];
  predicate?: Token;
  /** The noun phrase that this clause modifies, when it is a relative clause. */
  head: Token[];
  /** Every token of the sentence. */
  sentence: Token[];
  isQuestion: boolean;
}

/** The denominator of a rate: 1箱に, それぞれの棚, 時速. */
export interface Denominator {
  unit?: Unit;
  noun?: Token;
}

/**
 * The dimensions in which amounts agree or differ. `party` has the amount or
 * acts on it; `goal`, `source`, `setting`, `object` and `standard` are the other
 * phrases marked by に, から, で, を and より; `measure` is a noun such as 高さ.
 */
export type Slot =
  | 'item'
  | 'quality'
  | 'party'
  | 'goal'
  | 'source'
  | 'setting'
  | 'object'
  | 'standard'
  | 'time'
  | 'event'
  | 'measure';

export interface FrameWord {
  token: Token;
  slot: Slot;
  /** The particle or copula that ends the word's phrase. */
  marker?: Token;
  /** True for a subject that the clause leaves out. */
  isInherited?: boolean;
}

/** Every content word that the clause says of one amount. */
export type Frame = FrameWord[];

/** One amount with what the syntax says about it. */
export interface Mention {
  token: Token;
  amount: Amount;
  clause: Clause;
  /** The tokens between the previous amount's phrase and this amount. */
  before: Token[];
  /** The clauses without an amount that lead up to this one: 「土曜日と日曜日を合わせると」. */
  lead: Token[];
  /** The tokens up to the next amount or the end of the clause. */
  after: Token[];
  /** The noun phrase that the amount modifies: 3個の赤いりんご. */
  modified: Token[];
  /** The verb that says what happens to the amount. */
  verb?: Token;
  /** What is counted or measured. */
  item?: Token;
  /** True when `item` is carried over from an earlier sentence. */
  isItemElided: boolean;
  /** Words that narrow `item`: 赤い, 算数の. */
  modifiers: Token[];
  owner?: Token;
  /** Every content word that identifies the amount: item, modifiers, owner, times and places. */
  descriptors: Token[];
  frame: Frame;
}

export interface Rounding {
  /** The power of ten to round to; absent with `significantDigits`. */
  exponent?: number;
  significantDigits?: number;
  /** True for an estimate, which rounds the given numbers instead of the result. */
  roundsOperands: boolean;
  /** 切り上げ or 切り捨て instead of 四捨五入. */
  mode?: 'ceil' | 'floor';
}

/** What the sentences outside the story ask of the answer. */
export interface Directions {
  rounding?: Rounding;
  pi?: Polynomial;
  answerForm?: 'fraction' | 'mixed' | 'decimal';
  asksInteger?: boolean;
  order?: 'ascending' | 'descending';
  usesEquation?: boolean;
  /** The answer is an expression in the story's letters. */
  asksExpression?: boolean;
  /** The amount written with this letter or □ is the one asked for. */
  askedSymbol?: string;
  /** 「xの値が40のとき」, with the number as LaTeX. */
  substitution?: {letter: string; latex: string};
}

export interface Story {
  /** Normalized, without spaces and directions. */
  text: string;
  grade: Grade;
  tokens: Token[];
  clauses: Clause[];
  mentions: Mention[];
  directions: Directions;
  /** True when the text includes a solved sub-question, whose amounts need not be used again. */
  hasCarriedResult?: boolean;
}
