import type {Step} from '../../model/types';
import type {Presenter} from '../Presenter';

/** What a teacher says about one step. Written with kanji and a space between phrases. */
export interface Wording {
  /** The question of the first hint: what to notice. */
  notice: string;
  /** The question of the second hint, beside the diagram. */
  pictureQuestion: string;
  /** What the story implies without saying it. */
  fact?: string;
  /** Why this operation fits the story. */
  why: string;
  /** The same reason in other words, for narration and the tutor. */
  elaboration: string;
  takeaway: string;
  /** The same idea with small numbers. */
  smallExample: string;
}

export type DescribeStep = (step: Step, presenter: Presenter) => Wording;
