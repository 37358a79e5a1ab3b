import type {CurriculumUnit} from '../unit';
import {completingSquare} from './completingSquare';
import {expansion} from './expansion';
import {factoring} from './factoring';
import {inscribedAngles} from './inscribedAngles';
import {parallelCuts} from './parallelCuts';
import {pythagoreanTheorem} from './pythagoreanTheorem';
import {quadraticEquations} from './quadraticEquations';
import {quadraticFunctions} from './quadraticFunctions';
import {rootArithmetic} from './rootArithmetic';
import {sampling} from './sampling';
import {significantFigures} from './significantFigures';
import {similarity} from './similarity';
import {similarityProofs} from './similarityProofs';
import {squareRoots} from './squareRoots';
import {symmetricExpressions} from './symmetricExpressions';

export const J3_UNITS: CurriculumUnit[] = [
  factoring,
  expansion,
  symmetricExpressions,
  squareRoots,
  rootArithmetic,
  significantFigures,
  completingSquare,
  quadraticEquations,
  quadraticFunctions,
  similarity,
  similarityProofs,
  inscribedAngles,
  pythagoreanTheorem,
  sampling,
  parallelCuts,
];
