import type {CurriculumUnit} from '../unit';
import {angleChasing} from './angleChasing';
import {linearFunctions} from './linearFunctions';
import {literalEquations} from './literalEquations';
import {monomialProducts} from './monomialProducts';
import {polygonAngles} from './polygonAngles';
import {polynomialArithmetic} from './polynomialArithmetic';
import {probability} from './probability';
import {quartiles} from './quartiles';
import {simultaneousEquations} from './simultaneousEquations';

export const J2_UNITS: CurriculumUnit[] = [
  polynomialArithmetic,
  monomialProducts,
  literalEquations,
  simultaneousEquations,
  linearFunctions,
  polygonAngles,
  angleChasing,
  quartiles,
  probability,
];
