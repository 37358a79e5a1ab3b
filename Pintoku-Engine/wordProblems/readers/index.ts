import {arrayReader} from './arithmetic/arrayReader';
import {averageReader, deviationReader} from './arithmetic/averageReader';
import {clockReader} from './arithmetic/clockReader';
import {commonMeasureReader} from './arithmetic/commonMeasureReader';
import {geometryReader} from './arithmetic/geometryReader';
import {intervalReader, overlapReader} from './arithmetic/intervalReader';
import {largeUnitReader} from './arithmetic/largeUnitReader';
import {matchingReader} from './arithmetic/matchingReader';
import {ordinalReader} from './arithmetic/ordinalReader';
import {proportionReader} from './arithmetic/proportionReader';
import {
  lowestRatioReader,
  ratioReader,
  scaleReader,
} from './arithmetic/ratioReader';
import {rateComparisonReader} from './arithmetic/rateComparisonReader';
import {twoSetsReader} from './arithmetic/twoSetsReader';
import {workReader} from './arithmetic/workReader';
import {ageReader} from './equations/ageReader';
import {equalAreaReader} from './equations/equalAreaReader';
import {functionReader} from './equations/functionReader';
import {groupPercentReader} from './equations/groupPercentReader';
import {ladderReader} from './equations/ladderReader';
import {mixtureReader} from './equations/mixtureReader';
import {motionReader} from './equations/motionReader';
import {numberReader} from './equations/numberReader';
import {basketReader, twoKindsReader} from './equations/purchaseReaders';
import {reshapeReader} from './equations/reshapeReader';
import {surplusReader} from './equations/surplusReader';
import {trainReader} from './equations/trainReader';
import {twoPartyReader} from './equations/twoPartyReader';
import {generalReader, singleCountReader} from './general/generalReader';
import type {StoryReader} from './reader';
import type {Story} from '../parsing/types';

/** In these stories plain adding and multiplying gives a plausible wrong answer, so the general reader stays out. */
const EXCLUSIVE_READERS: StoryReader[] = [
  ordinalReader,
  matchingReader,
  arrayReader,
  ageReader,
  lowestRatioReader,
  commonMeasureReader,
  intervalReader,
  overlapReader,
  workReader,
  reshapeReader,
  equalAreaReader,
  trainReader,
  ladderReader,
  twoSetsReader,
  deviationReader,
  functionReader,
];

const OTHER_READERS: StoryReader[] = [
  clockReader,
  averageReader,
  ratioReader,
  scaleReader,
  geometryReader,
  numberReader,
  mixtureReader,
  motionReader,
  surplusReader,
  twoPartyReader,
  groupPercentReader,
  twoKindsReader,
  basketReader,
  proportionReader,
  rateComparisonReader,
  largeUnitReader,
  generalReader,
  singleCountReader,
];

/** Where several readers agree, the relations of the first are taught. */
export function listApplicableReaders(story: Story): StoryReader[] {
  const exclusive = EXCLUSIVE_READERS.filter(reader =>
    reader.isApplicable(story),
  );
  return exclusive.length > 0
    ? exclusive
    : OTHER_READERS.filter(reader => reader.isApplicable(story));
}
