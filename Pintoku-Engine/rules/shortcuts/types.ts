/** A law of arithmetic that makes an expression easier. Texts are written for spellDraftForGrade. */
export interface Shortcut {
  /** LaTeX with the same value as the problem; the easy part is marked. */
  rewritten: string;
  /** What to notice; a question. */
  notice: string;
  /** The first move; a question. */
  move: string;
  /** Why the value stays the same. */
  law: string;
  /** The same law in an everyday scene. */
  scene: string;
  takeaway: string;
  /** LaTeX of a typical misuse of the law, and the hint for it. */
  misuse?: [latex: string, hint: string];
  /** Names the generators of similar problems. */
  family: 'sum' | 'product' | 'distribution' | 'quotient' | 'fraction';
}
