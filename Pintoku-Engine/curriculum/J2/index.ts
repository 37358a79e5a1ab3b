import type {CurriculumUnit} from '../unit';
import {literalEquations} from './literalEquations';
import {monomialProducts} from './monomialProducts';
import {polynomialArithmetic} from './polynomialArithmetic';
import {simultaneousEquations} from './simultaneousEquations';

export const J2_UNITS: CurriculumUnit[] = [
  polynomialArithmetic,
  monomialProducts,
  literalEquations,
  simultaneousEquations,
];
