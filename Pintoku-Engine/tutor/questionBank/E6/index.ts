import {FRACTIONS} from './fractions';
import {GEOMETRY_AND_DATA} from './geometryAndData';
import {RATIOS} from './ratios';
import {STORIES} from './stories';

export const E6_GROUPS = [FRACTIONS, GEOMETRY_AND_DATA, RATIOS, STORIES].flat();
