import {clamp} from 'es-toolkit';
import {averageCells, dilatePlane, erodePlane, findCellMaxima} from './filters';
import {getQuantile, mapPlane, resizePlane, type Plane} from './plane';

/** In coarse cells: wider than any stroke. */
const PAPER_RADIUS = 3;
const FINE_CELLS_PER_CELL = 3;
const FINE_PAPER_RADIUS = 2;
/** Keeps sensor noise in near-black areas from becoming ink. */
const MIN_PAPER_BRIGHTNESS = 60;
/** In grey levels; a closing of fine cells follows the peaks of the noise. */
const NOISE_MARGIN = 3;
const MAX_GLARE_GAIN = 4;

function measureVariation({width, data}: Plane): number {
  let variation = 0;
  for (let index = width + 1; index < data.length; index++) {
    if (index % width > 0) {
      variation +=
        (data[index] - data[index - 1]) ** 2 +
        (data[index] - data[index - width]) ** 2;
    }
  }
  return variation;
}

/** A maximum filter removes dark text but spreads light text. The edge of a shadow affects both filters alike. */
const measureLightness = (cells: Plane) =>
  measureVariation(dilatePlane(cells, PAPER_RADIUS)) /
  measureVariation(erodePlane(cells, PAPER_RADIUS));

/** A morphological closing, which removes strokes and keeps shadows. */
const removeStrokes = (cells: Plane, radius: number) =>
  erodePlane(dilatePlane(cells, radius), radius);

/** Coarse cells bridge thick strokes, and fine ones follow the edge of a shadow or tint. Erosion keeps that edge from becoming ink. */
function estimatePaper(coarsePaper: Plane, fineCells: Plane): Plane {
  const closing = removeStrokes(fineCells, FINE_PAPER_RADIUS);
  const finePaper = mapPlane(
    erodePlane(closing, 1),
    (value, index) => (value + closing.data[index]) / 2,
  );
  const [lower, upper] = [
    erodePlane(coarsePaper, 1),
    dilatePlane(coarsePaper, 1),
  ].map(bound => resizePlane(bound, fineCells.width, fineCells.height));
  return mapPlane(finePaper, (value, index) =>
    clamp(value - NOISE_MARGIN, lower.data[index], upper.data[index]),
  );
}

const measureInk = (paper: number, grey: number) =>
  Math.max(0, paper - grey) / Math.max(paper, MIN_PAPER_BRIGHTNESS);

/** Returns the factor that restores the ink where glare has made the paper brighter than any under dark print. */
function estimateGlareGain(paper: Plane, fineCells: Plane): Plane {
  const peaks = findCellMaxima(
    mapPlane(paper, (value, index) => measureInk(value, fineCells.data[index])),
    FINE_CELLS_PER_CELL,
  );
  const brightness = averageCells(paper, FINE_CELLS_PER_CELL);
  const printInk = getQuantile(peaks.data, 0.98);
  const printBrightness = getQuantile(
    brightness.data.filter((_, index) => peaks.data[index] >= 0.7 * printInk),
    0.85,
  );
  return mapPlane(dilatePlane(peaks, 2), (nearbyPeak, index) =>
    clamp(
      Math.min(
        (brightness.data[index] / (printBrightness + 5)) ** 3,
        printInk / (nearbyPeak + 0.01),
      ),
      1,
      MAX_GLARE_GAIN,
    ),
  );
}

/**
 * Returns the share of the paper's brightness that each pixel lacks. Inverts `grey`
 * in place if its text is light. `cellSize` is in pixels, about a stroke's greatest width.
 */
export function extractInk(grey: Plane, cellSize: number): Plane {
  const fineCells = averageCells(grey, cellSize / FINE_CELLS_PER_CELL);
  const cells = averageCells(fineCells, FINE_CELLS_PER_CELL);
  // At the coarse scale alone, a band of light passes for light text.
  if (measureLightness(cells) > 2 && measureLightness(fineCells) > 0.9) {
    for (const plane of [grey, fineCells, cells]) {
      plane.data = plane.data.map(value => 255 - value);
    }
  }
  const paper = estimatePaper(removeStrokes(cells, PAPER_RADIUS), fineCells);
  const [ink, gain] = [paper, estimateGlareGain(paper, fineCells)].map(plane =>
    resizePlane(plane, grey.width, grey.height),
  );
  for (let index = 0; index < ink.data.length; index++) {
    ink.data[index] =
      gain.data[index] * measureInk(ink.data[index], grey.data[index]);
  }
  return ink;
}
