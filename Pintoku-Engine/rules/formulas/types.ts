import type {SingleFigure} from '@pintoku/common';
import type {Polynomial} from '../../math/Polynomial';
import type {Random} from '../../math/random';
import type {Problem} from '../../problem/types';
import type {QuestionReader} from '../questions/QuestionReader';

/*
 * A model names each quantity by one letter. In its texts, `[r]` stands for the
 * name of r, `<2r>` for the value of that formula, and `<=2r>` for the formula
 * with its numbers put in, followed by ＝ and the value.
 */

export type QuantityValues = Record<string, Polynomial>;

export interface Quantity {
  name: string;
  /** Pattern source. Before a number the quantity is given, and without one it is asked for. */
  label?: string;
  /** The power of the problem's length unit, or a unit of its own. */
  unit: 1 | 2 | 3 | string;
}

/** Computes `target` from the letters of `formula`. */
export interface FormulaRule {
  target: string;
  formula: string;
  /** The second hint when this rule comes first. It ends in a question. */
  hint: string;
  /** Why the formula holds. */
  body: string;
  narration: string;
  reason: string;
  mistake?: {formula: string; name: string; hint: string};
  /** Replaces the formula in the last step, where the textbook solves an equation for the target. */
  equation?: {
    /** Formulas joined by = and :. */
    relation: string;
    /** Why `relation` holds. */
    basis: string;
    /** The formula in the target alone that `relation` reduces to. */
    reducedSide: string;
    /** How the target follows from `reducedSide`. */
    solving: string;
  };
}

export interface Reading {
  givens: QuantityValues;
  asked: string[];
  /** Overrides Quantity.name and names things that are not quantities, such as vertices. */
  names: Record<string, string>;
  /** Overrides the length unit. */
  unit?: string;
  /** Stands before the answer's value: the 正 of 正十二角形. */
  answerPrefix?: string;
}

export interface FigureContext {
  /** The quantity that the slide is about. */
  target: string;
  /** False on the first hint, which shows only what the problem states. */
  showsIdea: boolean;
  names: Record<string, string>;
  /** For drawing to scale; a quantity that the problem does not fix is absent. */
  sizes: Record<string, number>;
  /** A value known on this slide, "?" for one being looked for, and otherwise undefined. */
  getLabel(letter: string): string | undefined;
}

/** The quantities of one kind of figure or data, and the rules that relate them. */
export interface FormulaModel {
  topic: string;
  trigger: RegExp;
  /** Wording that only names the subject. */
  subject: RegExp;
  quantities: Record<string, Quantity>;
  rules: FormulaRule[];
  /** Takes what labels cannot, before they are tried. Null declines the problem. */
  readSpecialParts?(
    reader: QuestionReader,
    problem: Problem,
  ): Partial<Reading> | null;
  /** False for values that no such figure has. Every value is already positive. */
  isPossible?(sizes: Record<string, number>): boolean;
  buildFigure(context: FigureContext): SingleFigure;
  /** The first hint. It ends in a question. */
  observation: string;
  takeaway: string;
  simplerExplanation: string;
  alternativeMethod: string;
  /** A standard problem, one in another form, and a harder one. */
  listPractice(random: Random): [string, string, string];
}
