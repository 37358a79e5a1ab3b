import {COLUMNS_AND_SHORTCUTS} from './columnsAndShortcuts';
import {MEASURES_AND_TIME} from './measuresAndTime';
import {MULTIPLICATION} from './multiplication';
import {NUMBERS_AND_STORIES} from './numbersAndStories';
import {SHAPES} from './shapes';

export const E2_GROUPS = [
  COLUMNS_AND_SHORTCUTS,
  MEASURES_AND_TIME,
  MULTIPLICATION,
  NUMBERS_AND_STORIES,
  SHAPES,
].flat();
