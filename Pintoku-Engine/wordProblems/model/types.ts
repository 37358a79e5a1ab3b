import type {Polynomial} from '../../math/Polynomial';
import type {ArithmeticOperator} from '../../math/rational';
import type {Unit} from '../lexicon/counters';
import type {Mention, Story} from '../parsing/types';

export interface Quantity {
  /** In the story's own words, with a space between phrases: 「たべた 数」. */
  label: string;
  unit: Unit;
  /** The denominator of a rate. */
  perUnit?: Unit;
  /** In `unit` per `perUnit`; absent for an unknown. */
  value?: Polynomial;
  /** Where the story states or asks for it. */
  mention?: Mention;
}

export interface Operation {
  /** `right` is always 2 for a power and a root. */
  operator: ArithmeticOperator | 'lcm' | 'gcd' | 'power' | 'root';
  left: Formula;
  right: Formula;
}
export type Formula = Quantity | number | Operation;

/** Why a relation holds. It selects the wording and the diagram. */
export type Meaning =
  | 'combine'
  | 'change'
  | 'compare'
  | 'shortage'
  | 'age'
  | 'road'
  | 'border'
  | 'pythagoras'
  | 'passage'
  | 'equalize'
  | 'matching'
  | 'ordinal'
  | 'clock'
  | 'interval'
  | 'overlap'
  | 'groups'
  | 'perUnit'
  | 'speed'
  | 'relativeSpeed'
  | 'times'
  | 'half'
  | 'percent'
  | 'percentChange'
  | 'average'
  | 'ratio'
  | 'scale'
  | 'proportion'
  | 'constantProduct'
  | 'concentration'
  | 'work'
  | 'commonMultiple'
  | 'commonDivisor'
  | 'geometry'
  | 'phrase'
  | 'function'
  | 'angle'
  | 'similarity'
  | 'pattern'
  | 'signed';

/** What a reader knows about a relation beyond its meaning, in the story's words. */
export interface Insight {
  /** A question that leads to `fact`. */
  notice?: string;
  /** What makes the relation hold. */
  fact?: string;
  /** Why `fact` is so. */
  reason?: string;
  takeaway?: string;
  smallExample?: string;
}

/** `result` equals `formula`. A product is written rate × count, or base × proportion. */
export interface Relation {
  meaning: Meaning;
  result: Quantity;
  formula: Formula;
  /** What the story does with a quotient that is not whole. */
  quotientRounding?: 'down' | 'up';
  remainder?: Quantity;
  /** True for 「ちがいは」, which subtracts whichever amount turns out smaller. */
  isUnordered?: boolean;
  /** The lemma of the figure that a `geometry` relation measures. */
  shape?: string;
  /** The parts of that figure, by the names in its formulas. */
  parts?: Map<string, Quantity>;
  insight?: Insight;
}

export interface Target {
  quantity: Quantity;
  /** The units of the answer, largest first. */
  units: Unit[];
  /** Tells several answers apart: りんご. */
  name?: string;
}

/** One reading of a story. */
export interface StoryModel {
  story: Story;
  relations: Relation[];
  targets: Target[];
  /** Amounts that the question does not depend on. */
  distractors: Mention[];
  /** Amounts that only shape a relation, such as the 1 of 1箱に. */
  structuralMentions: Mention[];
  /** What a textbook would call x and y. */
  preferredUnknowns: Quantity[];
  /** Pairs whose first value must not exceed the second. */
  orderings: [Formula, Formula][];
  allowsNegatives: boolean;
  requiresIntegers: boolean;
  /** Joins targets that make up one answer, such as the terms of a ratio. */
  answerSeparator?: string;
  /** The answer is the name of the target with this value. */
  choice?: 'larger' | 'smaller';
  /** True when the reader checked every word of the story against its own vocabulary. */
  isFullyRead?: boolean;
}

/** A value with the way that the working writes it. */
export interface Written {
  value: Polynomial;
  latex: string;
  /** The outermost operation of `latex`, which decides its brackets. */
  operator?: ArithmeticOperator;
}

/** One relation, solved for one of its quantities. */
export interface Step {
  relation: Relation;
  quantity: Quantity;
  formula: Formula;
  /** Set when a division is not exact. */
  division?: {quotient: Polynomial; remainder: Polynomial};
}

export interface Equation {
  relation: Relation;
  latex: string;
}

export interface Algebra {
  /** The quantities called x and y. */
  unknowns: Quantity[];
  expressions: Map<Quantity, Written>;
  equations: Equation[];
  degree: number;
}

export interface Solution {
  model: StoryModel;
  /** The unit of each dimension in which the working is done. */
  workingUnits: Map<string, Unit>;
  /** In working units. */
  values: Map<Quantity, Written>;
  /** The other root of a quadratic equation, when it fits the story too. */
  alternativeValues?: Map<Quantity, Written>;
  steps: Step[];
  algebra?: Algebra;
}
