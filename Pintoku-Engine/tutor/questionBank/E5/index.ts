import {FRACTIONS} from './fractions';
import {GEOMETRY} from './geometry';
import {INTEGERS} from './integers';
import {PERCENTAGES} from './percentages';
import {RATES} from './rates';

export const E5_GROUPS = [
  FRACTIONS,
  GEOMETRY,
  INTEGERS,
  PERCENTAGES,
  RATES,
].flat();
