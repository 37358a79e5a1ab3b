import {ALGEBRA} from './algebra';
import {DATA_AND_PROBABILITY} from './dataAndProbability';
import {GEOMETRY} from './geometry';
import {LINEAR_FUNCTIONS} from './linearFunctions';
import {PROBLEM_VARIANTS} from './problemVariants';
import {STORIES} from './stories';

export const J2_GROUPS = [
  ALGEBRA,
  DATA_AND_PROBABILITY,
  GEOMETRY,
  LINEAR_FUNCTIONS,
  PROBLEM_VARIANTS,
  STORIES,
].flat();
