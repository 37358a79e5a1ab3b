/** What speaks for a passage, besides its similarity to the message. Absent signals are 0. */
export interface Signals {
  /** The log probability that the message has the intent which the passage serves. */
  intent: number;
  /** The share of the message's numbers that the passage, or the step that goes with it, shows. */
  notationOverlap: number;
  /** The similarity of a common question to the explanation as a whole. */
  context?: number;
  /** By how many grades another unit's question is below the child's. */
  gradeGap?: number;
  isStep?: boolean;
  /** It belongs to a story's calculation rather than to the story. */
  isOfCalculation?: boolean;
  isOfOtherUnit?: boolean;
  hasStep?: boolean;
  /** The question is about a step that this problem does not have. */
  lacksStep?: boolean;
}

/** A text that can be sent as the answer to a question. */
export interface Passage {
  similarity: number;
  signals: Signals;
  composeReply(): string;
}
