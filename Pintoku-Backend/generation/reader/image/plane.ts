/** A single-channel image in row-major order. */
export interface Plane {
  width: number;
  height: number;
  data: Float32Array;
}

export function createPlane(width: number, height: number): Plane {
  return {width, height, data: new Float32Array(width * height)};
}

/** Interpolates bilinearly; everything outside the plane is 0. */
export function samplePlane(
  {width, height, data}: Plane,
  x: number,
  y: number,
): number {
  if (x < 0 || y < 0 || x > width - 1 || y > height - 1) {
    return 0;
  }
  const column = Math.floor(x);
  const row = Math.floor(y);
  const xWeight = x - column;
  const upperIndex = row * width + column;
  const lowerIndex = y > row ? upperIndex + width : upperIndex;
  const step = xWeight > 0 ? 1 : 0;
  const upper =
    data[upperIndex] + (data[upperIndex + step] - data[upperIndex]) * xWeight;
  const lower =
    data[lowerIndex] + (data[lowerIndex + step] - data[lowerIndex]) * xWeight;
  return upper + (lower - upper) * (y - row);
}

/** Bilinear, so it suits enlarging and shrinking by up to a half. */
export function resizePlane(
  plane: Plane,
  width: number,
  height: number,
): Plane {
  const result = createPlane(width, height);
  const mapCoordinate = (index: number, size: number, sourceSize: number) =>
    Math.min(
      Math.max(((index + 0.5) * sourceSize) / size - 0.5, 0),
      sourceSize - 1,
    );
  const sourceXs = Float64Array.from({length: width}, (_, x) =>
    mapCoordinate(x, width, plane.width),
  );
  for (let y = 0; y < height; y++) {
    const sourceY = mapCoordinate(y, height, plane.height);
    for (let x = 0; x < width; x++) {
      result.data[y * width + x] = samplePlane(plane, sourceXs[x], sourceY);
    }
  }
  return result;
}

/** Returns the mean and the maximum of each cell of about `cellSize` pixels square. */
export function poolPlane(
  {width, height, data}: Plane,
  cellSize: number,
): {means: Plane; maxima: Plane} {
  const columnCount = Math.ceil(width / cellSize);
  const rowCount = Math.ceil(height / cellSize);
  const means = createPlane(columnCount, rowCount);
  const maxima = createPlane(columnCount, rowCount);
  const pixelCounts = new Int32Array(columnCount * rowCount);
  const columns = Int32Array.from(
    {length: width},
    (_, x) => (x * columnCount) / width,
  );
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor((y * rowCount) / height) * columnCount;
    for (let x = 0; x < width; x++) {
      const value = data[y * width + x];
      const cellIndex = rowOffset + columns[x];
      means.data[cellIndex] += value;
      pixelCounts[cellIndex]++;
      if (value > maxima.data[cellIndex]) {
        maxima.data[cellIndex] = value;
      }
    }
  }
  pixelCounts.forEach((pixelCount, index) => (means.data[index] /= pixelCount));
  return {means, maxima};
}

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

/** Joins column ranges of equally high planes from left to right, with `gap` empty columns around each. */
export function joinColumns(
  ranges: {plane: Plane; left: number; right: number}[],
  gap: number,
): {plane: Plane; offsets: number[]} {
  let width = gap;
  const offsets = ranges.map(({left, right}) => {
    const offset = width;
    width += right - left + gap;
    return offset;
  });
  const result = createPlane(width, ranges[0]?.plane.height ?? 0);
  ranges.forEach(({plane, left, right}, index) => {
    for (let y = 0; y < plane.height; y++) {
      const rowOffset = y * plane.width;
      result.data.set(
        plane.data.subarray(rowOffset + left, rowOffset + right),
        y * width + offsets[index],
      );
    }
  });
  return {plane: result, offsets};
}

/** Returns the value that a share of `fraction` (0 to 1) of `values` lies below. */
export function getQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  return Float32Array.from(values).sort()[
    Math.round(fraction * (values.length - 1))
  ];
}
