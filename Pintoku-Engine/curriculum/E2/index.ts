import {faceNameQuestion} from '../../rules/naming/faceQuestion';
import {planeShapeQuestion} from '../../rules/naming/planeShapeQuestion';
import {prismNameQuestion} from '../../rules/naming/solidQuestion';
import {extendUnit} from '../../rules/questions/problemForms';
import type {CurriculumUnit} from '../unit';
import {boxEdges} from './boxEdges';
import {calculationLaws} from './calculationLaws';
import {clockShift} from './clockShift';
import {columnAddition, columnSubtraction} from './columnSums';
import {comparing} from './comparing';
import {countingUnits} from './countingUnits';
import {elapsedTime} from './elapsedTime';
import {kanjiNumerals} from './kanjiNumerals';
import {mentalSums} from './mentalSums';
import {missingFactor} from './missingFactor';
import {perimeter} from './perimeter';
import {quantitySums} from './quantitySums';
import {scaleReading} from './scaleReading';
import {shapeFacts} from './shapeFacts';
import {shortcuts} from './shortcuts';
import {simpleFractions} from './simpleFractions';
import {solidFacts} from './solidFacts';
import {splitMultiplication} from './splitMultiplication';
import {timesAsMany} from './timesAsMany';
import {timesTableStep} from './timesTableStep';
import {timesTables} from './timesTables';
import {unitConversion} from './unitConversion';

export const E2_UNITS: CurriculumUnit[] = [
  kanjiNumerals,
  countingUnits,
  comparing,
  shortcuts,
  mentalSums,
  columnAddition,
  columnSubtraction,
  timesTables,
  missingFactor,
  timesTableStep,
  splitMultiplication,
  simpleFractions,
  timesAsMany,
  calculationLaws,
  unitConversion,
  quantitySums,
  clockShift,
  elapsedTime,
  extendUnit(shapeFacts, {
    forms: [planeShapeQuestion],
    examples: [
      '4本の 直線で かこまれた 形を 何と いいますか。',
      '辺の長さが5cm、3cm、5cmの三角形は、何という三角形ですか。',
      '向かい合った2組の辺が平行な四角形を何といいますか。',
    ],
  }),
  extendUnit(solidFacts, {
    forms: [prismNameQuestion, faceNameQuestion],
    examples: [
      'さいころの 形の 面は、どんな 四角形ですか。',
      '六角柱の底面はどんな形ですか。',
      '底面が五角形の角柱を何といいますか。',
    ],
  }),
  perimeter,
  scaleReading,
  boxEdges,
];
