import {clamp, sum} from 'es-toolkit';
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

/** Returns the squared differences between horizontal neighbours, and between vertical ones. */
function measureVariation({width, data}: Plane): number[] {
  const variation = [0, 0];
  for (let index = width + 1; index < data.length; index++) {
    if (index % width > 0) {
      variation[0] += (data[index] - data[index - 1]) ** 2;
      variation[1] += (data[index] - data[index - width]) ** 2;
    }
  }
  return variation;
}

/** A maximum filter removes dark text but spreads light text. A band of light varies along one axis only. */
function hasLightText(cells: Plane): boolean {
  const dilated = measureVariation(dilatePlane(cells, PAPER_RADIUS));
  const eroded = measureVariation(erodePlane(cells, PAPER_RADIUS));
  return (
    sum(dilated) > 2 * sum(eroded) &&
    dilated.every((value, axis) => value > eroded[axis]) &&
    Math.min(...dilated) > 0.03 * sum(dilated)
  );
}

/** A morphological closing, which removes strokes and keeps shadows. The extra erosion keeps an edge from becoming ink. */
const removeStrokes = (cells: Plane, radius: number) =>
  erodePlane(dilatePlane(cells, radius), radius + 1);

/** Coarse cells bridge thick strokes, and fine ones follow the edge of a shadow or tint. */
function estimatePaper(coarsePaper: Plane, fineCells: Plane): Plane {
  const finePaper = removeStrokes(fineCells, FINE_PAPER_RADIUS);
  const [lower, upper] = [coarsePaper, dilatePlane(coarsePaper, 2)].map(bound =>
    resizePlane(bound, fineCells.width, fineCells.height),
  );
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
  if (hasLightText(cells)) {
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
