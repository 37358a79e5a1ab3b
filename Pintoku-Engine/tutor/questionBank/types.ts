import type {Intent} from '../model/labels';

/** Questions that children ask in these units, whatever the numbers. Lists are separated by " | ". */
export interface QuestionGroup {
  unitIds: string[];
  rows: [
    intent: Intent,
    /** Different wordings of the one question. */
    examples: string,
    /** Markup of two sentences at most, which leaves one for the problem's own step. */
    reply: string,
    /** Phrases of the step that shows the point on the problem's numbers. */
    stepPhrases?: string,
    /** The `Mistake` names that the reply corrects. */
    mistakeNames?: string,
  ][];
}
