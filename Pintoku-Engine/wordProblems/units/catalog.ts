import {EARLY_TOPICS} from './earlyTopics';
import {FIGURE_TOPICS} from './figureTopics';
import {JUNIOR_TOPICS} from './juniorTopics';
import {MIDDLE_TOPICS} from './middleTopics';
import {UPPER_TOPICS} from './upperTopics';

/** Keyed by unit id, which starts with the grade that teaches the topic. */
export const STORY_TOPICS = {
  ...EARLY_TOPICS,
  ...MIDDLE_TOPICS,
  ...UPPER_TOPICS,
  ...JUNIOR_TOPICS,
  ...FIGURE_TOPICS,
};

export type StoryUnitId = keyof typeof STORY_TOPICS;
