import type {Story} from '../parsing/types';
import {arrayReader} from './arithmetic/arrayReader';
import {averageReader} from './arithmetic/averageReader';
import {clockReader} from './arithmetic/clockReader';
import {commonMeasureReader} from './arithmetic/commonMeasureReader';
import {deviationReader} from './arithmetic/deviationReader';
import {
  cutReader,
  prismPartReader,
  roundTripReader,
} from './arithmetic/impliedCountReaders';
import {intervalReader, overlapReader} from './arithmetic/intervalReader';
import {largeUnitReader} from './arithmetic/largeUnitReader';
import {lowestRatioReader} from './arithmetic/lowestRatioReader';
import {matchingReader} from './arithmetic/matchingReader';
import {ordinalReader} from './arithmetic/ordinalReader';
import {proportionReader} from './arithmetic/proportionReader';
import {rateComparisonReader} from './arithmetic/rateComparisonReader';
import {
  densityReader,
  jointOutputReader,
  twoShopsReader,
  unitStandardReader,
} from './arithmetic/rateReaders';
import {ratioReader} from './arithmetic/ratioReader';
import {remainderReader} from './arithmetic/remainderReader';
import {scaleReader, unknownScaleReader} from './arithmetic/scaleReader';
import {
  multipleCountReader,
  sampledSequenceReader,
  stickRowReader,
} from './arithmetic/sequenceReader';
import {shareReader} from './arithmetic/shareReader';
import {
  signedDifferenceReader,
  signedMoveReader,
  signedTotalReader,
  timeZoneReader,
} from './arithmetic/signedReaders';
import {
  expectedCountReader,
  extremesReader,
  sampleMeanReader,
  spreadReader,
} from './arithmetic/statisticsReaders';
import {sumDifferenceReader} from './arithmetic/sumDifferenceReader';
import {tallyReader} from './arithmetic/tallyReader';
import {tradeReader} from './arithmetic/tradeReader';
import {twoSetsReader} from './arithmetic/twoSetsReader';
import {workReader} from './arithmetic/workReader';
import {ageReader, ageSumReader} from './equations/ageReader';
import {basketReader} from './equations/basketReader';
import {calendarReader} from './equations/calendarReader';
import {
  encounterReader,
  meanSpeedReader,
  scheduleReader,
} from './equations/encounterReader';
import {groupPercentReader} from './equations/groupPercentReader';
import {alloyReader, mixtureReader} from './equations/mixtureReader';
import {motionReader} from './equations/motionReader';
import {numberReader} from './equations/numberReader';
import {PAIR_COUNT_READERS} from './equations/pairCountReaders';
import {
  equalCostReader,
  limbCountReader,
  pairedGoodsReader,
  swappedCountsReader,
} from './equations/purchaseReaders';
import {ratioChangeReader} from './equations/ratioChangeReader';
import {
  squareProportionReader,
  statedFunctionReader,
} from './equations/statedFunctionReader';
import {
  pricePlanReader,
  steadyChangeReader,
} from './equations/steadyChangeReader';
import {surplusReader} from './equations/surplusReader';
import {
  groupMeanReader,
  recipeReader,
  scoreReader,
  twoMixturesReader,
} from './equations/systemReaders';
import {trainReader} from './equations/trainReader';
import {twoKindsReader} from './equations/twoKindsReader';
import {twoPartyReader} from './equations/twoPartyReader';
import {twoPointsReader} from './equations/twoPointsReader';
import {pondReader, riverReader} from './equations/unknownSpeedsReader';
import {FIGURE_READERS} from './figures/index';
import {reshapeReader} from './figures/reshapeReader';
import {generalReader, singleCountReader} from './general/generalReader';
import type {StoryReader} from './reader';

/** These check every word, so their reading overrules those of the readers below. */
const VOCABULARY_READERS: StoryReader[] = [
  ...FIGURE_READERS,
  tallyReader,
  remainderReader,
  sampledSequenceReader,
  stickRowReader,
  multipleCountReader,
  sumDifferenceReader,
  shareReader,
  tradeReader,
  signedMoveReader,
  timeZoneReader,
  signedDifferenceReader,
  signedTotalReader,
  steadyChangeReader,
  pricePlanReader,
  scoreReader,
  recipeReader,
  groupMeanReader,
  twoMixturesReader,
  riverReader,
  pondReader,
  encounterReader,
  scheduleReader,
  meanSpeedReader,
  ratioChangeReader,
  unknownScaleReader,
  ageSumReader,
  alloyReader,
  equalCostReader,
  pairedGoodsReader,
  swappedCountsReader,
  limbCountReader,
  calendarReader,
  ...PAIR_COUNT_READERS,
  spreadReader,
  expectedCountReader,
  sampleMeanReader,
  extremesReader,
  roundTripReader,
  cutReader,
  prismPartReader,
  unitStandardReader,
  densityReader,
  jointOutputReader,
  twoShopsReader,
];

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
  trainReader,
  twoSetsReader,
  deviationReader,
  statedFunctionReader,
  squareProportionReader,
  twoPointsReader,
];

const OTHER_READERS: StoryReader[] = [
  clockReader,
  averageReader,
  ratioReader,
  scaleReader,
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
  const isApplicable = (reader: StoryReader) => reader.isApplicable(story);
  return [
    ...VOCABULARY_READERS.filter(isApplicable),
    ...(exclusive.length > 0 ? exclusive : OTHER_READERS.filter(isApplicable)),
  ];
}
