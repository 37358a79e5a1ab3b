import {naturalSolutionQuestion} from '../../rules/functions/integerPointQuestions';
import {extendUnit} from '../../rules/questions/problemForms';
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
  extendUnit(simultaneousEquations, {
    forms: [naturalSolutionQuestion],
    examples: [
      '二元一次方程式$2x+y=9$を成り立たせる自然数$x$，$y$の組をすべて求めなさい。',
    ],
  }),
  linearFunctions,
  polygonAngles,
  angleChasing,
  congruenceProofs,
  quartiles,
  probability,
  angleFigures,
  boxPlotReading,
];
