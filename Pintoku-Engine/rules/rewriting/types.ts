import type {Expression, SingleFigure} from '@pintoku/common';
import type {Mistake} from '../../explanation/types';
import type {Polynomial} from '../../math/Polynomial';

/** What a rule does to one part of an expression. Every string is LaTeX. */
export interface Change {
  /** The part with its own colour marks; by default all of it takes one colour. */
  before?: string;
  working?: string;
  after: string;
  /** What the rule's typical mistake gives instead of `after`. */
  mistaken?: string;
  /** The values that the rule's wording mentions. */
  values: Polynomial[];
}

export interface RewriteRule {
  /** Whether `findChange` sees any node, one signed summand, or a whole sum. */
  level: 'node' | 'summand' | 'sum';
  findChange(node: Expression, root: Expression): Change | null;
}

/** One rule applied everywhere it fits. The LaTeX lines cover the whole expression. */
export interface Rewrite {
  before: string;
  working?: string;
  after: string;
  mistaken?: string;
  /** The first part that changed, and the values of its Change. */
  source: Expression;
  values: Polynomial[];
  /** The other parts that the rule changed at the same time. */
  otherParts?: Pick<Rewrite, 'source' | 'values'>[];
}

/** No text gives the result of the rewrite, since any rewrite may be the last. */
export interface RewriteWording {
  title: string;
  /** What is done and why it is allowed or useful. */
  body: string;
  /** One sentence for this part when `body` has described another one. */
  summary?: string;
  narration: string;
  reason: string;
  /** The first hint's title. */
  focus: string;
  /** For a first rewrite: what to notice, then what to try. Each ends in a question. */
  hints: [string, string];
  /** What remains to be done after the working line. */
  finish?: string;
  buildPicture?(
    hidesResult: boolean,
    isHint: boolean,
  ): SingleFigure | undefined;
  mistake?: Omit<Mistake, 'answerText'>;
  /** Absent from a rule that only prepares or tidies. */
  lesson?: Lesson;
}

export interface Lesson {
  takeaway: string;
  simplerExplanations: string[];
  alternativeMethod: string;
}

/** `source` is the changed part as markup. */
export type DescribeRewrite = (
  values: Polynomial[],
  source: string,
) => RewriteWording;
