import type {
  Figure,
  Grade,
  ParentGuide,
  RejectionReason,
  StepType,
} from '@pintoku/common';

/*
 * Every string below is markup unless its comment says otherwise. Ruby is
 * optional: the backend adds it to each kanji that has none.
 */

export interface Answer {
  /** As a child writes it, with its unit: `900円`, `$7$あまり$2$`, `$x=2,\ y=-1$`. Marking compares with this. */
  text: string;
  /** The final values as LaTeX, in the order asked and without units: ["7", "2"]. Empty for a drawing or proof. */
  values: string[];
  /** Options to tap; `text` is one of them. */
  choices?: string[];
}

export interface SlideDraft {
  title: string;
  /** A newline starts a new line. */
  body: string;
  /** What a teacher says beside the slide: with kanji and without spaces at every grade. */
  narration: string;
  figure?: Figure;
  /** LaTeX statements on this slide that are presented as mistakes; each must be false. */
  labelledMistakes?: string[];
}

export interface StepDraft extends SlideDraft {
  /** The tutor's reply to 「なんで？」 about this step, in other words than the body. */
  reason: string;
}

/** A typical mistake and the wrong answer that it gives for this problem. */
export interface Mistake {
  /** Names the kind of mistake for parents, without this problem's numbers: 「くり上がりのたし忘れ」. */
  name: string;
  /** In the format of Answer.text. */
  answerText: string;
  /** Points at the mistake without giving the answer. */
  hint: string;
}

/**
 * LaTeX values of letters and of □, such as {x: '3', y: '2'} or {y: '2x+3'}.
 * A displayed statement must be an identity or hold under one of the bindings.
 */
export type Binding = Record<string, string>;

export interface ExplanationDraft {
  /** Overrides the unit's topic. */
  topic?: string;
  /** Overrides the unit's grade, for a unit that spans grades. */
  grade?: Grade;
  /** What to notice, then the picture or the first move. Each body ends in a question. */
  hints: [SlideDraft, SlideDraft];
  /** One move each. The last one stops at a □ or a choice. */
  steps: StepDraft[];
  /** What fills the last step's □, when that is not `answer`. */
  blank?: Answer;
  answer: Answer;
  conclusion: {
    /** The 式 line of a word problem. */
    expression?: string;
    /** The answer slide's main line, such as `$8+5=13$`; the default is `answer.text`. */
    result?: string;
    /** たしかめ, without that label. */
    check: string;
    /** One sentence to remember. */
    takeaway: string;
    narration: string;
    figure?: Figure;
  };
  bindings?: Binding[];
  /** Intermediate LaTeX values that the hints show and that may equal the result by coincidence. */
  hintValues?: string[];
  mistakes: Mistake[];
  /** Two or more other ways to see the idea, each simpler than the last. None gives the answer. */
  simplerExplanations: string[];
  /** Another method for this problem, stopping short of the answer. */
  alternativeMethod: string;
}

export interface ExplanationSlide extends SlideDraft {
  stepType: StepType;
  reason?: string;
}

/** JSON-serializable. The backend stores it for the tutor and for marking. */
export interface Explanation extends Pick<
  ExplanationDraft,
  'answer' | 'mistakes' | 'simplerExplanations' | 'alternativeMethod'
> {
  unitId: string;
  topic: string;
  /** The grade whose method and wording the slides use. */
  methodGrade: Grade;
  /** The child's grade. */
  grade: Grade;
  problemText: string;
  slides: ExplanationSlide[];
  blank: Answer;
  /** The 式 line of a word problem. */
  expression?: string;
  check: string;
  takeaway: string;
  bindings: Binding[];
  parentGuide: ParentGuide;
}

export interface SimilarProblem {
  prompt: string;
  /** The grade that teaches its method; absent when a model wrote it. */
  methodGrade?: Grade;
  answer: Answer;
  hint: string;
  /** The worked solution, one line a step. */
  solution: string;
  mistakes: Mistake[];
}

export interface Rejection {
  status: 'rejected';
  reason: RejectionReason;
  problemText: string;
  /** Complete problem texts to pick from, for `needs_confirmation`. */
  choices: string[];
  /** Plain English for developers: why each unit that recognized the problem gave up. */
  diagnostics: string[];
}

export type ExplanationResult =
  {status: 'ready'; explanation: Explanation} | Rejection;
