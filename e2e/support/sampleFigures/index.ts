import {CALCULATION_FIGURES} from './calculations';
import {CHART_FIGURES} from './charts';
import {COUNTING_FIGURES} from './counting';
import {RELATION_FIGURES} from './relations';
import {SHAPE_FIGURES} from './shapes';

/** Every figure type, with ordinary numbers and with numbers that crowd its labels. */
export const SAMPLE_FIGURES = [
  ...COUNTING_FIGURES,
  ...RELATION_FIGURES,
  ...CHART_FIGURES,
  ...SHAPE_FIGURES,
  ...CALCULATION_FIGURES,
];
