import type {Meaning, StoryModel} from '../../../model/types';
import type {Story} from '../../../parsing/types';
import type {RateTerm} from '../linkRates';
import type {Term} from '../terms';

/** What the general reader made of a story, for the checks that it accounts for every word. */
export interface Reading {
  story: Story;
  model: StoryModel;
  /** The terms whose quantities are in a relation. */
  terms: Term[];
  /** The rates whose quantities are in a relation. */
  rates: RateTerm[];
  comparisons: Term[];
}

export function hasMeaning(
  {model}: Pick<Reading, 'model'>,
  ...meanings: Meaning[]
): boolean {
  return model.relations.some(({meaning}) => meanings.includes(meaning));
}
