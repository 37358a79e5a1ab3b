/** Each text is markup, worded for the grade that introduces the term. */
export type GlossaryRow = [
  /** The term, then its readings and everyday names, separated by spaces. */
  names: string,
  definition: string,
  example: string,
  /** Why the rule behind the term holds. */
  reason?: string,
];
