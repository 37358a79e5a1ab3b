import {averageReader} from './arithmetic/averageReader';
import {clockReader} from './arithmetic/clockReader';
import {commonMeasureReader} from './arithmetic/commonMeasureReader';
import {geometryReader} from './arithmetic/geometryReader';
import {intervalReader, overlapReader} from './arithmetic/intervalReader';
import {matchingReader} from './arithmetic/matchingReader';
import {ordinalReader} from './arithmetic/ordinalReader';
import {proportionReader} from './arithmetic/proportionReader';
import {ratioReader, scaleReader} from './arithmetic/ratioReader';
import {workReader} from './arithmetic/workReader';
import {functionReader} from './equations/functionReader';
import {groupPercentReader} from './equations/groupPercentReader';
import {mixtureReader} from './equations/mixtureReader';
import {motionReader} from './equations/motionReader';
import {numberReader} from './equations/numberReader';
import {basketReader, twoKindsReader} from './equations/purchaseReaders';
import {reshapeReader} from './equations/reshapeReader';
import {surplusReader} from './equations/surplusReader';
import {twoPartyReader} from './equations/twoPartyReader';
import {generalReader} from './general/generalReader';
import type {StoryReader} from './reader';
import type {Story} from '../parsing/types';

/** In these stories plain adding and multiplying gives a plausible wrong answer, so the general reader stays out. */
const EXCLUSIVE_READERS: StoryReader[] = [
  ordinalReader,
  matchingReader,
  commonMeasureReader,
  intervalReader,
  overlapReader,
  workReader,
  reshapeReader,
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
  generalReader,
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
