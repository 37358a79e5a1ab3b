import {defineScalingQuestion} from '../../rules/functions/scalingQuestion';
import {extendUnit} from '../../rules/questions/problemForms';
import type {CurriculumUnit} from '../unit';
import {circleArea} from './circleArea';
import {countingCases} from './countingCases';
import {enlargement} from './enlargement';
import {equalRatioChoiceQuestion} from './equalRatioChoice';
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
import {symmetryKindQuestion} from './symmetryKinds';

export const E6_UNITS: CurriculumUnit[] = [
  fractionMultiplication,
  fractionDivision,
  reciprocal,
  ratioValue,
  simplestRatio,
  extendUnit(equalRatios, {
    forms: [equalRatioChoiceQuestion],
    examples: ['$2:5$と等しい比はどれですか。\n$4:7$、$6:15$、$10:4$'],
  }),
  sharingByRatio,
  extendUnit(proportion, {
    forms: [
      defineScalingQuestion('proportional'),
      defineScalingQuestion('inverse'),
    ],
    examples: [
      '$y$が$x$に反比例するとき、$x$の値が4倍になると、$y$の値は何倍になりますか。',
    ],
  }),
  scale,
  enlargement,
  circleArea,
  prismVolume,
  extendUnit(symmetry, {
    forms: [symmetryKindQuestion],
    examples: [
      '平行四辺形は、点対称な図形といえますか。',
      '台形、ひし形、正五角形のうち、線対称な図形をすべて選びましょう。',
    ],
  }),
  representativeValues,
  countingCases,
];
