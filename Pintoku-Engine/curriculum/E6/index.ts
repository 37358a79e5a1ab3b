import type {CurriculumUnit} from '../unit';
import {circleArea} from './circleArea';
import {countingCases} from './countingCases';
import {enlargement} from './enlargement';
import {equalRatios} from './equalRatios';
import {fractionDivision, fractionMultiplication} from './fractionProducts';
import {prismVolume} from './prismVolume';
import {proportion} from './proportion';
import {ratioValue, simplestRatio} from './ratios';
import {reciprocal} from './reciprocal';
import {representativeValues} from './representativeValues';
import {scale} from './scale';
import {sharingByRatio} from './sharingByRatio';
import {symmetry} from './symmetry';

export const E6_UNITS: CurriculumUnit[] = [
  fractionMultiplication,
  fractionDivision,
  reciprocal,
  ratioValue,
  simplestRatio,
  equalRatios,
  sharingByRatio,
  proportion,
  scale,
  enlargement,
  circleArea,
  prismVolume,
  symmetry,
  representativeValues,
  countingCases,
];
