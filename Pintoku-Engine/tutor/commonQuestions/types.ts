/** Questions that children ask about a method, whatever the numbers. */
export interface QuestionGroup {
  /** A pattern for the unit's id or the explanation's folded text. */
  context: string;
  questions: [
    /** Space-separated patterns, which must all match the message in any order. */
    keywords: string,
    /** Markup of two sentences at most, which leaves one for the problem's own step. */
    reply: string,
  ][];
}
