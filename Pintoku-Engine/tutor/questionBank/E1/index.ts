import {CALCULATION} from './calculation';
import {NUMBERS} from './numbers';
import {STORIES} from './stories';

export const E1_GROUPS = [CALCULATION, NUMBERS, STORIES].flat();
