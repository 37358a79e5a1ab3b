import type {CurriculumUnit} from '../unit';
import {expansion} from './expansion';
import {factoring} from './factoring';
import {inscribedAngles} from './inscribedAngles';
import {pythagoreanTheorem} from './pythagoreanTheorem';
import {quadraticEquations} from './quadraticEquations';
import {quadraticFunctions} from './quadraticFunctions';
import {rootArithmetic} from './rootArithmetic';

export const J3_UNITS: CurriculumUnit[] = [
  factoring,
  expansion,
  rootArithmetic,
  quadraticEquations,
  quadraticFunctions,
  inscribedAngles,
  pythagoreanTheorem,
];
