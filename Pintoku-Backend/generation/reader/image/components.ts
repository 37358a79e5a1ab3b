import type {Box} from './box';
import {dilatePlane, getQuantile, poolPlane, type Plane} from './plane';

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
function markInk(ink: Plane): {labels: Int32Array; minPeakInk: number} {
  const {maxima} = poolPlane(ink, CELL_SIZE);
  const printInk = Math.min(
    getQuantile(maxima.data, Math.max(0.97, 1 - 20 / maxima.data.length)),
    0.75,
  );
  const noiseInk = Math.min(getQuantile(maxima.data, 0.35) * 2, printInk * 0.4);
  const floor = Math.max(MIN_INK, noiseInk, printInk * 0.17);
  const nearbyPeaks = dilatePlane(maxima, 1);
  const labels = new Int32Array(ink.data.length);
  for (let y = 0; y < ink.height; y++) {
    const rowOffset =
      Math.floor((y * maxima.height) / ink.height) * maxima.width;
    for (let x = 0; x < ink.width; x++) {
      const value = ink.data[y * ink.width + x];
      if (
        value > floor &&
        value >
          0.4 *
            nearbyPeaks.data[
              rowOffset + Math.floor((x * maxima.width) / ink.width)
            ]
      ) {
        labels[y * ink.width + x] = UNVISITED;
      }
    }
  }
  return {labels, minPeakInk: floor * 1.5};
}

export function findComponents(ink: Plane): Segmentation {
  const {width, height, data} = ink;
  const {labels, minPeakInk} = markInk(ink);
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
      box.left = Math.min(box.left, x);
      box.top = Math.min(box.top, y);
      box.right = Math.max(box.right, x + 1);
      box.bottom = Math.max(box.bottom, y + 1);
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
    if (peakInk >= minPeakInk && pixelCount >= 3) {
      components.push({...box, label, pixelIndexes, peakInk});
    } else {
      pixelIndexes.forEach(index => (labels[index] = DISCARDED));
    }
  }
  return {components, labels};
}
