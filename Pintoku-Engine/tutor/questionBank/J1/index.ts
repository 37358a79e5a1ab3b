import {DATA} from './data';
import {EQUATIONS} from './equations';
import {EXPRESSIONS} from './expressions';
import {FUNCTIONS} from './functions';
import {GEOMETRY} from './geometry';
import {PROBLEM_VARIANTS} from './problemVariants';
import {SIGNED_NUMBERS} from './signedNumbers';
import {STORIES} from './stories';

export const J1_GROUPS = [
  DATA,
  EQUATIONS,
  EXPRESSIONS,
  FUNCTIONS,
  GEOMETRY,
  PROBLEM_VARIANTS,
  SIGNED_NUMBERS,
  STORIES,
].flat();
