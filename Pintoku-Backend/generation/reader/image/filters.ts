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

/** Replaces each value by the maximum (`sign` 1) or minimum (-1) of the square around it. */
function filterExtremes(
  {width, height, data}: Plane,
  radius: number,
  sign: number,
): Plane {
  const result = data.slice();
  const line = new Float32Array(Math.max(width, height) + 2 * radius);
  const filterLine = (start: number, stride: number, length: number) => {
    line.fill(-Infinity);
    for (let index = 0; index < length; index++) {
      line[index + radius] = sign * result[start + index * stride];
    }
    for (let index = 0; index < length; index++) {
      let extreme = line[index];
      for (let offset = 1; offset <= 2 * radius; offset++) {
        if (line[index + offset] > extreme) {
          extreme = line[index + offset];
        }
      }
      result[start + index * stride] = sign * extreme;
    }
  };
  for (let y = 0; y < height; y++) {
    filterLine(y * width, 1, width);
  }
  for (let x = 0; x < width; x++) {
    filterLine(x, width, height);
  }
  return {width, height, data: result};
}

export const dilatePlane = (plane: Plane, radius: number) =>
  filterExtremes(plane, radius, 1);

export const erodePlane = (plane: Plane, radius: number) =>
  filterExtremes(plane, radius, -1);
