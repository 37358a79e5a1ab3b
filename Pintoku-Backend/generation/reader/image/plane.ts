/** A single-channel image in row-major order. */
export interface Plane {
  width: number;
  height: number;
  data: Float32Array;
}

export function createPlane(width: number, height: number): Plane {
  return {width, height, data: new Float32Array(width * height)};
}

export function mapPlane(
  {width, height, data}: Plane,
  getValue: (value: number, index: number) => number,
): Plane {
  const result = createPlane(width, height);
  for (let index = 0; index < data.length; index++) {
    result.data[index] = getValue(data[index], index);
  }
  return result;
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
  const sourceXs = Float32Array.from({length: width}, (_, x) =>
    mapCoordinate(x, width, plane.width),
  );
  const columns = Int32Array.from(sourceXs);
  const weights = sourceXs.map((x, index) => x - columns[index]);
  const row = new Float32Array(plane.width + 1);
  const [source, target] = [plane.data, result.data];
  for (let y = 0; y < height; y++) {
    const sourceY = mapCoordinate(y, height, plane.height);
    const upperOffset = Math.floor(sourceY) * plane.width;
    const lowerOffset = Math.ceil(sourceY) * plane.width;
    const yWeight = sourceY - Math.floor(sourceY);
    for (let x = 0; x < plane.width; x++) {
      const upper = source[upperOffset + x];
      row[x] = upper + (source[lowerOffset + x] - upper) * yWeight;
    }
    for (let x = 0; x < width; x++) {
      const left = row[columns[x]];
      target[y * width + x] = left + (row[columns[x] + 1] - left) * weights[x];
    }
  }
  return result;
}

/** Maps a pixel of a rotated plane of size `width` by `height` to the point of the source that it shows. */
export interface Rotation {
  width: number;
  height: number;
  originX: number;
  originY: number;
  sine: number;
  cosine: number;
}

/** Returns the rotation that makes a direction of `angle` radians horizontal and keeps all of `source`. */
export function createRotation(source: Plane, angle: number): Rotation {
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const width = Math.round(
    source.width * Math.abs(cosine) + source.height * Math.abs(sine),
  );
  const height = Math.round(
    source.width * Math.abs(sine) + source.height * Math.abs(cosine),
  );
  const originX =
    (source.width - 1 - (width - 1) * cosine + (height - 1) * sine) / 2;
  const originY =
    (source.height - 1 - (width - 1) * sine - (height - 1) * cosine) / 2;
  return {width, height, originX, originY, sine, cosine};
}

export function rotatePlane(
  source: Plane,
  {width, height, originX, originY, sine, cosine}: Rotation,
): Plane {
  const result = createPlane(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      result.data[y * width + x] = samplePlane(
        source,
        originX + x * cosine - y * sine,
        originY + x * sine + y * cosine,
      );
    }
  }
  return result;
}

/** Samples `source` every `step` pixels, starting each column of the result at its entry in `columnTops`. */
export function resampleColumns(
  source: Plane,
  columnTops: number[],
  height: number,
  step: number,
): Plane {
  const result = createPlane(columnTops.length, height);
  // Averaging several samples per pixel keeps thin strokes when shrinking.
  const sampleCount = Math.max(1, Math.round(step));
  const sampleStep = step / sampleCount;
  for (let column = 0; column < result.width * sampleCount; column++) {
    const x = Math.floor(column / sampleCount);
    for (let row = 0; row < height * sampleCount; row++) {
      const value = samplePlane(
        source,
        (column + 0.5) * sampleStep - 0.5,
        columnTops[x] + (row + 0.5) * sampleStep - 0.5,
      );
      result.data[Math.floor(row / sampleCount) * result.width + x] +=
        value / sampleCount ** 2;
    }
  }
  return result;
}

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
  return new Float32Array(values).sort()[
    Math.round(fraction * (values.length - 1))
  ];
}
