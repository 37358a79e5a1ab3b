import type {Tag} from '../lexicon/lexicon';
import type {ModelBuilder} from '../model/ModelBuilder';
import type {Story} from '../parsing/types';

/** Turns the mentions of one family of stories into relations. */
export interface StoryReader {
  /** The GUARDED_TAGS whose effect on the quantities this reader models. */
  handledTags?: Tag[];
  /** Matches the guarded and relating words that a reader without a `vocabulary` models. */
  handledWords?: RegExp;
  /** Matches the words that this reader models. Every other word of the story must then be neutral. */
  vocabulary?: RegExp;
  /** Matches the words by which a question may name a target, besides the target's own name. */
  questionWords?: RegExp;
  isApplicable(story: Story): boolean;
  /** Throws ReadingFailure when the story does not fit. */
  buildModel(builder: ModelBuilder): void;
}

/** A word with one of these tags changes what the amounts mean, so only a reader that handles it may answer. */
// prettier-ignore
export const GUARDED_TAGS: Tag[] = [
  'unmodelled', 'roundTrip', 'interval', 'apart', 'average', 'density', 'ratio', 'scale', 'proportional', 'inverse', 'gear',
  'lever', 'shadow', 'overlap', 'chance', 'digit', 'bound', 'who', 'chase', 'meet', 'mistake', 'swap', 'continue', 'discount',
  'markup', 'reduce', 'free', 'opposite', 'solution', 'pass',
];
