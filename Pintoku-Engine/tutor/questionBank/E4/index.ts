import {DECIMAL_PRODUCTS} from './decimalProducts';
import {DIVISION} from './division';
import {FRACTIONS_AND_EXPRESSIONS} from './fractionsAndExpressions';
import {GEOMETRY} from './geometry';
import {ROUNDING} from './rounding';
import {STORIES} from './stories';

export const E4_GROUPS = [
  DECIMAL_PRODUCTS,
  DIVISION,
  FRACTIONS_AND_EXPRESSIONS,
  GEOMETRY,
  ROUNDING,
  STORIES,
].flat();
