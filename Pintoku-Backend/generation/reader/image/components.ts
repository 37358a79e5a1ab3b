import {partition} from 'es-toolkit';
import {getHeight, getWidth, mergeBoxes, type Box} from './box';
import {dilatePlane, findCellMaxima, listCellBounds} from './filters';
import type {Plane} from './plane';

const CELL_SIZE = 5;
const MIN_INK = 0.05;

/** An 8-connected region of ink. */
export interface Component extends Box {
  /** This component's value in `Segmentation.labels`. */
  label: number;
  /** Indexes into the ink plane. */
  pixelIndexes: Int32Array;
  peakInk: number;
}

export interface Segmentation {
  components: Component[];
  /** Per pixel: a component's label, or at most 0 outside all components. */
  labels: Int32Array;
}

const UNVISITED = -1;
const DISCARDED = -2;

/** Marks ink relative to the darkest stroke nearby, so that pencil beside print survives. */
function markInk(ink: Plane): {
  labels: Int32Array;
  floor: number;
  noiseInk: number;
} {
  const {width, height, data} = ink;
  const maxima = findCellMaxima(ink, CELL_SIZE);
  const sortedPeaks = maxima.data.toSorted();
  const printInk = Math.min(
    sortedPeaks.at(-Math.min(20, Math.ceil(0.03 * sortedPeaks.length)))!,
    0.75,
  );
  const noiseInk = Math.min(
    sortedPeaks[Math.floor(0.35 * sortedPeaks.length)] * 2,
    printInk * 0.4,
  );
  const floor = Math.max(MIN_INK, noiseInk, printInk * 0.17);
  const ridgeFloor = Math.max(MIN_INK, noiseInk, printInk * 0.13);
  const nearbyPeaks = dilatePlane(maxima, 1);
  const labels = new Int32Array(ink.data.length);
  const lefts = listCellBounds(width, maxima.width);
  const tops = listCellBounds(height, maxima.height);
  for (let cellIndex = 0; cellIndex < maxima.data.length; cellIndex++) {
    if (maxima.data[cellIndex] <= ridgeFloor) {
      continue;
    }
    const column = cellIndex % maxima.width;
    const row = (cellIndex - column) / maxima.width;
    const nearbyPeak = nearbyPeaks.data[cellIndex];
    const minRidgeInk = Math.max(ridgeFloor, 0.15 * nearbyPeak);
    const minInk = Math.max(floor, 0.4 * nearbyPeak);
    for (let y = tops[row]; y < tops[row + 1]; y++) {
      for (let x = lefts[column]; x < lefts[column + 1]; x++) {
        const index = y * width + x;
        const value = data[index];
        if (value <= minRidgeInk) {
          continue;
        }
        const above = y >= 2 ? data[index - 2 * width] : 0;
        const below = y < height - 2 ? data[index + 2 * width] : 0;
        // Blur fades a thin fraction bar and fills the gap between it and the digits.
        const isRidge = above + below < 1.3 * value;
        const isValley = value < 0.85 * Math.min(above, below);
        if (isRidge || (!isValley && value > minInk)) {
          labels[index] = UNVISITED;
        }
      }
    }
  }
  return {labels, floor, noiseInk};
}

function includePixel(box: Box, x: number, y: number): void {
  box.left = Math.min(box.left, x);
  box.top = Math.min(box.top, y);
  box.right = Math.max(box.right, x + 1);
  box.bottom = Math.max(box.bottom, y + 1);
}

export function findComponents(ink: Plane): Segmentation {
  const {width, height, data} = ink;
  const {labels, floor, noiseInk} = markInk(ink);
  const components: Component[] = [];
  const queue = new Int32Array(data.length);
  for (
    let seed = labels.indexOf(UNVISITED);
    seed >= 0;
    seed = labels.indexOf(UNVISITED, seed)
  ) {
    const label = components.length + 1;
    const box = {left: width, top: height, right: 0, bottom: 0};
    let peakInk = 0;
    let pixelCount = 0;
    queue[pixelCount++] = seed;
    labels[seed] = label;
    for (let head = 0; head < pixelCount; head++) {
      const x = queue[head] % width;
      const y = (queue[head] - x) / width;
      includePixel(box, x, y);
      peakInk = Math.max(peakInk, data[queue[head]]);
      for (
        let row = Math.max(y - 1, 0);
        row <= Math.min(y + 1, height - 1);
        row++
      ) {
        for (
          let column = Math.max(x - 1, 0);
          column <= Math.min(x + 1, width - 1);
          column++
        ) {
          if (labels[row * width + column] === UNVISITED) {
            labels[row * width + column] = label;
            queue[pixelCount++] = row * width + column;
          }
        }
      }
    }
    const pixelIndexes = queue.slice(0, pixelCount);
    const isFlat = getWidth(box) > 8 && getWidth(box) > 3 * getHeight(box);
    if (
      peakInk >= (isFlat ? Math.max(floor, 1.3 * noiseInk) : 1.5 * floor) &&
      pixelCount >= 3
    ) {
      components.push({...box, label, pixelIndexes, peakInk});
    } else {
      pixelIndexes.forEach(index => (labels[index] = DISCARDED));
    }
  }
  return {components, labels};
}

/** Returns the pixels of `component` at `indexes` as a component with the same label. */
export function createComponentPart<Whole extends Component>(
  component: Whole,
  indexes: number[],
  width: number,
): Whole {
  const part = {
    ...component,
    ...mergeBoxes([]),
    pixelIndexes: Int32Array.from(indexes),
  };
  indexes.forEach(index =>
    includePixel(part, index % width, Math.floor(index / width)),
  );
  return part;
}

/** Returns faint specks to the paper. Their grey ink stays visible to the recognizer, in case one is a decimal point. */
export function removeSpecks(
  {components, labels}: Segmentation,
  glyphHeight: number,
  glyphInk: number,
): Segmentation {
  const [specks, others] = partition(components, component => {
    const size =
      Math.max(getWidth(component), getHeight(component)) / glyphHeight;
    return (
      size < 0.25 && component.peakInk < (size < 0.07 ? 0.7 : 0.45) * glyphInk
    );
  });
  for (const {pixelIndexes} of specks) {
    pixelIndexes.forEach(index => (labels[index] = DISCARDED));
  }
  return {components: others, labels};
}
