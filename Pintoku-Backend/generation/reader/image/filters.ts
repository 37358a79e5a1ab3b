import {createPlane, type Plane} from './plane';

/** Returns the first index of each of `cellCount` nearly equal cells, and `length`. */
export const listCellBounds = (length: number, cellCount: number) =>
  Int32Array.from({length: cellCount + 1}, (_, index) =>
    Math.ceil((index * length) / cellCount),
  );

function reduceCells(
  {width, height, data}: Plane,
  cellSize: number,
  statistic: 'mean' | 'maximum',
): Plane {
  const cells = createPlane(
    Math.ceil(width / cellSize),
    Math.ceil(height / cellSize),
  );
  const lefts = listCellBounds(width, cells.width);
  const tops = listCellBounds(height, cells.height);
  const isMean = statistic === 'mean';
  for (let row = 0; row < cells.height; row++) {
    const top = tops[row];
    const bottom = tops[row + 1];
    for (let column = 0; column < cells.width; column++) {
      const left = lefts[column];
      const right = lefts[column + 1];
      let result = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const value = data[y * width + x];
          if (isMean) {
            result += value;
          } else if (value > result) {
            result = value;
          }
        }
      }
      cells.data[row * cells.width + column] = isMean
        ? result / ((bottom - top) * (right - left))
        : result;
    }
  }
  return cells;
}

/** Returns the mean of each cell of about `cellSize` pixels square. */
export const averageCells = (plane: Plane, cellSize: number) =>
  reduceCells(plane, cellSize, 'mean');

export const findCellMaxima = (plane: Plane, cellSize: number) =>
  reduceCells(plane, cellSize, 'maximum');

/** Filters each row with its maximum (`sign` 1) or minimum (-1), and transposes the result. */
function filterRows(
  {width, height, data}: Plane,
  radius: number,
  sign: number,
): Plane {
  const result = createPlane(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let extreme = -Infinity;
      const lastX = Math.min(x + radius, width - 1);
      for (let windowX = Math.max(x - radius, 0); windowX <= lastX; windowX++) {
        extreme = Math.max(extreme, sign * data[y * width + windowX]);
      }
      result.data[x * height + y] = sign * extreme;
    }
  }
  return result;
}

export const dilatePlane = (plane: Plane, radius: number) =>
  filterRows(filterRows(plane, radius, 1), radius, 1);

export const erodePlane = (plane: Plane, radius: number) =>
  filterRows(filterRows(plane, radius, -1), radius, -1);
