import type {StoryReader} from '../reader';
import {
  borderReader,
  displacementReader,
  revolutionReader,
  sliceReader,
  wallReader,
} from './alteredFigureReaders';
import {
  clockAngleReader,
  parallelogramAngleReader,
  polygonAngleReader,
} from './angleReaders';
import {enlargementReader} from './enlargementReader';
import {equalAreaReader} from './equalAreaReader';
import {movingPointReader} from './movingPointReader';
import {packedBallsReader, rollingReader} from './repeatedCircleReaders';
import {RIGHT_TRIANGLE_READERS, sectionReader} from './rightTriangleReader';
import {scaledMeasureReader} from './scaledMeasureReader';
import {
  coneWaterReader,
  similarityReader,
  sizeProportionReader,
} from './similarityReader';
import {midpointReader, streetLightReader} from './similarTriangleReaders';
import {singleFigureReader} from './singleFigureReader';
import {sweepReader} from './sweepReader';
import {
  equalSizeReader,
  figureComparisonReader,
  innerFigureReader,
  tilingReader,
} from './twoFigureReaders';

export const FIGURE_READERS: StoryReader[] = [
  singleFigureReader,
  equalSizeReader,
  equalAreaReader,
  innerFigureReader,
  figureComparisonReader,
  tilingReader,
  borderReader,
  sliceReader,
  wallReader,
  displacementReader,
  revolutionReader,
  rollingReader,
  packedBallsReader,
  ...RIGHT_TRIANGLE_READERS,
  sectionReader,
  similarityReader,
  coneWaterReader,
  sizeProportionReader,
  enlargementReader,
  scaledMeasureReader,
  polygonAngleReader,
  clockAngleReader,
  parallelogramAngleReader,
  movingPointReader,
  sweepReader,
  midpointReader,
  streetLightReader,
];
