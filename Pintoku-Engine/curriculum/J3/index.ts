import type {CurriculumUnit} from '../unit';
import {expansion} from './expansion';
import {factoring} from './factoring';
import {inscribedAngles} from './inscribedAngles';
import {pythagoreanTheorem} from './pythagoreanTheorem';
import {quadraticEquations} from './quadraticEquations';
import {quadraticFunctions} from './quadraticFunctions';
import {rootArithmetic} from './rootArithmetic';
import {sampling} from './sampling';
import {significantFigures} from './significantFigures';
import {squareRoots} from './squareRoots';

export const J3_UNITS: CurriculumUnit[] = [
  factoring,
  expansion,
  squareRoots,
  rootArithmetic,
  significantFigures,
  quadraticEquations,
  quadraticFunctions,
  inscribedAngles,
  pythagoreanTheorem,
  sampling,
];
