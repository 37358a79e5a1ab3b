import type {CurriculumUnit} from '../unit';
import {algebraicProofs} from './algebraicProofs';
import {angleChasing} from './angleChasing';
import {angleFigures} from './angleFigures';
import {boxPlotReading} from './boxPlotReading';
import {congruenceProofs} from './congruenceProofs';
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
  algebraicProofs,
  simultaneousEquations,
  linearFunctions,
  polygonAngles,
  angleChasing,
  congruenceProofs,
  quartiles,
  probability,
  angleFigures,
  boxPlotReading,
];
