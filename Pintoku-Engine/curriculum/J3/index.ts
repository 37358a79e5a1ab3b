import type {CurriculumUnit} from '../unit';
import {expansion} from './expansion';
import {factoring} from './factoring';
import {quadraticEquations} from './quadraticEquations';
import {rootArithmetic} from './rootArithmetic';

export const J3_UNITS: CurriculumUnit[] = [
  factoring,
  expansion,
  rootArithmetic,
  quadraticEquations,
];
