import {sumBy} from 'es-toolkit';
import {normalizeCandidates} from '../recognition/tokens';
import type {Label} from './drawing/labels';
import type {Drawing} from './drawing/traceDrawing';
import {describeAngles} from './kinds/angles';
import {describeBeakers} from './kinds/beakers';
import {describeBoxPlot} from './kinds/boxPlot';
import {describeChart} from './kinds/charts';
import {describeCircle} from './kinds/circles';
import {describeCompositeShape} from './kinds/compositeShapes';
import {describeCoordinateGraph} from './kinds/coordinateGraph';
import {
  describeCoins,
  describeDotPlot,
  describePictograph,
  describeSymbols,
} from './kinds/counters';
import {describeClock, describeWeighingScale} from './kinds/dials';
import {describeEnlargement} from './kinds/enlargement';
import {describeMissingSide} from './kinds/missingSide';
import {describeNumberLine, describeRuler} from './kinds/numberLine';
import {describeCircleRow, describePackedBalls} from './kinds/packedCircles';
import {describePercentChart} from './kinds/percentChart';
import {describePolygon} from './kinds/polygons';
import {describeSolid} from './kinds/solids';
import {describeTable} from './kinds/tables';
import {
  describeFractionTape,
  describeTapeDiagram,
  describeSquaredLengths,
} from './kinds/tapes';
import {describeUnknownLength} from './kinds/unknownLengths';
import type {FigureDescriber, Question} from './question';

const DESCRIBERS: FigureDescriber[] = [
  describeTable,
  describeClock,
  describeWeighingScale,
  describeBoxPlot,
  describeDotPlot,
  describeCoordinateGraph,
  describeChart,
  describeBeakers,
  describeRuler,
  describeNumberLine,
  describeSolid,
  describePolygon,
  describeCompositeShape,
  describeCircle,
  describeCircleRow,
  describeMissingSide,
  describeEnlargement,
  describeFractionTape,
  describeTapeDiagram,
  describeSquaredLengths,
  describeCoins,
  describePackedBalls,
  describePercentChart,
  describeUnknownLength,
  describeAngles,
  describeSymbols,
  describePictograph,
];
/** A description needs no confirmation when it holds this share of the probability. */
const MIN_CERTAINTY = 0.9;
const MIN_TOTAL_PROBABILITY = 0.25;
const MAX_ALTERNATIVE_COUNT = 8;
const MAX_CHOICE_COUNT = 5;

/** The ring of ㋐ is thin, and may be lost. */
const restoreRing = (text: string) =>
  text.replace(
    /^[アイウエオ]$/,
    kana => '㋐㋑㋒㋓㋔'['アイウエオ'.indexOf(kana)],
  );

/** Among the readings of a letter, prefers one that the question uses. */
function selectNamedReading(label: Label, question: Question): Label {
  const reading = label.readings
    .map(candidate => ({
      ...candidate,
      text: question.text.includes(candidate.text)
        ? candidate.text
        : restoreRing(candidate.text),
    }))
    .find(
      ({text}) => /^[xyA-Z㋐-㋔]$/.test(text) && question.text.includes(text),
    );
  return reading && /^\D$/.test(label.text)
    ? {...label, text: reading.text, readings: [reading]}
    : label;
}

function listDescriptions(drawing: Drawing, question: Question): string[] {
  for (const describe of DESCRIBERS) {
    const descriptions = [describe(drawing, question) ?? []].flat();
    if (descriptions.length > 0) {
      return descriptions;
    }
  }
  return [];
}

/**
 * Returns the problem as one text that needs no figure, as several to choose from, or as none.
 * Each doubtful label is also tried with its other readings, which the drawing may rule out.
 */
export function describeFigure(traced: Drawing, question: Question): string[] {
  // The meeting of dashed lines passes for a letter.
  const drawing = {
    ...traced,
    labels: traced.labels
      .map(label => selectNamedReading(label, question))
      .filter(({text}) => !/^[xy]$/.test(text) || question.text.includes(text)),
  };
  const getNumbers = (text: string) =>
    text.match(/-?[\d.]+|(?<=\d)[cmk]?m/g)?.join();
  const alternatives = drawing.labels
    .flatMap((label, index) =>
      label.readings
        .slice(1)
        .filter(
          ({text}) =>
            (getNumbers(text) !== getNumbers(label.text) &&
              !/^[ぁ-ー]{2,}$/.test(label.text)) ||
            /^(?:[a-zA-Z㋐-㋔]|\d+°)$/.test(text),
        )
        .map(({text, probability}) => ({
          labels: drawing.labels.with(index, {...label, text}),
          probability: probability / label.readings[0].probability,
        })),
    )
    .sort((first, second) => second.probability - first.probability);
  const candidates = [
    {labels: drawing.labels, probability: 1},
    ...alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
  ].flatMap(({labels, probability}) =>
    listDescriptions({...drawing, labels}, question).map(text => ({
      text,
      probability,
    })),
  );
  if (
    sumBy(candidates, ({probability}) => probability) < MIN_TOTAL_PROBABILITY
  ) {
    return [];
  }
  const descriptions = normalizeCandidates(candidates);
  return descriptions
    .slice(
      0,
      descriptions[0].probability >= MIN_CERTAINTY ? 1 : MAX_CHOICE_COUNT,
    )
    .map(({text}) => text);
}
