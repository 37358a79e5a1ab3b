import {GEOMETRY} from './geometry';
import {POLYNOMIALS} from './polynomials';
import {PROBLEM_VARIANTS} from './problemVariants';
import {QUADRATICS} from './quadratics';
import {ROOTS} from './roots';
import {STORIES_AND_SAMPLING} from './storiesAndSampling';

export const J3_GROUPS = [
  GEOMETRY,
  POLYNOMIALS,
  PROBLEM_VARIANTS,
  QUADRATICS,
  ROOTS,
  STORIES_AND_SAMPLING,
].flat();
