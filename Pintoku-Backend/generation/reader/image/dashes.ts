import {difference, sortBy} from 'es-toolkit';
import {findClusters} from './clusters';
import {
  getCenterX,
  getCenterY,
  getGap,
  getHeight,
  getWidth,
  mergeBoxes,
} from './box';
import type {Component, Segmentation} from './components';

const MIN_DASH_COUNT = 7;
/** In pixels; thicker dots in a row are counters. */
const MAX_DASH_THICKNESS = 9;

const getThickness = (component: Component) =>
  component.pixelIndexes.length /
  Math.max(getWidth(component), getHeight(component));

/** True for a dot or straight stroke, which fills the rectangle that its second moments span. */
export function isSolidStroke(
  {pixelIndexes, left, top}: Component,
  width: number,
): boolean {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const index of pixelIndexes) {
    const x = (index % width) - left;
    const y = Math.floor(index / width) - top;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const count = pixelIndexes.length;
  const determinant =
    (sumXX - sumX ** 2 / count) * (sumYY - sumY ** 2 / count) -
    (sumXY - (sumX * sumY) / count) ** 2;
  return count ** 2 > 0.88 * 12 * Math.sqrt(Math.max(determinant, 0));
}

function areAdjacentDashes(first: Component, second: Component): boolean {
  const areaRatio = first.pixelIndexes.length / second.pixelIndexes.length;
  return (
    areaRatio > 0.5 &&
    areaRatio < 2 &&
    getGap(first, second) < 1.6 * Math.max(getWidth(first), getHeight(first))
  );
}

/** True when the two nearest dashes lie on opposite sides of `dash`, equally far. */
function isInRow(dash: Component, dashes: Component[]): boolean {
  const offsets = dashes.map(other => [
    getCenterX(other) - getCenterX(dash),
    getCenterY(other) - getCenterY(dash),
  ]);
  const [, nearest, next] = sortBy(offsets, [offset => Math.hypot(...offset)]);
  return (
    Math.hypot(nearest[0] + next[0], nearest[1] + next[1]) <
    0.4 * Math.hypot(...nearest)
  );
}

/** Makes each dashed or dotted line one component, so that its dashes are not taken for characters. */
export function mergeDashes(
  {components, labels}: Segmentation,
  width: number,
): Segmentation {
  const dashedLines = findClusters(
    components.filter(
      component =>
        getThickness(component) < MAX_DASH_THICKNESS &&
        isSolidStroke(component, width),
    ),
    areAdjacentDashes,
  ).filter(
    dashes =>
      dashes.length >= MIN_DASH_COUNT &&
      dashes.filter(dash => isInRow(dash, dashes)).length >=
        0.6 * dashes.length,
  );
  const merged = dashedLines.map(dashes => {
    const pixelIndexes = Int32Array.from(
      dashes.flatMap(dash => [...dash.pixelIndexes]),
    );
    pixelIndexes.forEach(index => (labels[index] = dashes[0].label));
    return {...dashes[0], ...mergeBoxes(dashes), pixelIndexes};
  });
  return {
    components: [...difference(components, dashedLines.flat()), ...merged],
    labels,
  };
}
