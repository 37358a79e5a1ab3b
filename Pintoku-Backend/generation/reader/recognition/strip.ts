import {mergeBoxes, type Box} from '../image/box';
import type {Component} from '../image/components';
import type {Page} from '../image/page';
import {
  createPlane,
  getQuantile,
  resampleColumns,
  samplePlane,
  type Plane,
} from '../image/plane';
import type {Line} from '../layout/types';

/** The recognizer's input height, and the size of a character that it was trained on. */
const STRIP_HEIGHT = 40;
export const STRIP_GLYPH_HEIGHT = 25;
const AXIS_SAMPLE_INTERVAL = 16;

/** Components that share a baseline. */
export interface InkRun extends Pick<Line, 'glyphHeight' | 'getAxisY'> {
  components: Component[];
}

export interface Strip {
  plane: Plane;
  /** The run's components at the scale of `plane`, and in its columns. */
  boxes: Box[];
  getPageX(column: number): number;
}

/** Copies the grey ink in `box`, without components other than `components` and their halo. */
function cropInk(
  {ink, labels}: Page,
  box: Box,
  components: Component[],
  haloRadius: number,
): Plane {
  const ownLabels = new Set(components.map(component => component.label));
  const crop = createPlane(box.right - box.left, box.bottom - box.top);
  for (let y = box.top; y < box.bottom; y++) {
    crop.data.set(
      ink.data.subarray(y * ink.width + box.left, y * ink.width + box.right),
      (y - box.top) * crop.width,
    );
  }
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left; x < box.right; x++) {
      const label = labels[y * ink.width + x];
      if (label <= 0 || ownLabels.has(label)) {
        continue;
      }
      for (
        let row = Math.max(y - haloRadius, box.top);
        row < Math.min(y + haloRadius + 1, box.bottom);
        row++
      ) {
        for (
          let column = Math.max(x - haloRadius, box.left);
          column < Math.min(x + haloRadius + 1, box.right);
          column++
        ) {
          const neighborLabel = labels[row * ink.width + column];
          if (neighborLabel <= 0 || neighborLabel === label) {
            crop.data[(row - box.top) * crop.width + column - box.left] = 0;
          }
        }
      }
    }
  }
  return crop;
}

/** Scales the ink so that the core of a typical dark stroke is 1. */
function normalizeContrast({width, data}: Plane): void {
  const columnPeaks = new Float32Array(width);
  for (let index = 0; index < data.length; index++) {
    columnPeaks[index % width] = Math.max(
      columnPeaks[index % width],
      data[index],
    );
  }
  const strokeInk = Math.max(getQuantile(columnPeaks, 0.95), 0.05);
  for (let index = 0; index < data.length; index++) {
    data[index] = Math.min(data[index] / strokeInk, 1);
  }
}

/** Straightens `run` along its axis and scales it for the recognizer. */
export function renderStrip(
  page: Page,
  {components, glyphHeight, getAxisY}: InkRun,
): Strip {
  const step = glyphHeight / STRIP_GLYPH_HEIGHT;
  const margin = Math.ceil(3 * step);
  const inkBox = mergeBoxes(components);
  const box = {
    left: Math.max(inkBox.left - margin, 0),
    top: Math.max(inkBox.top - margin, 0),
    right: Math.min(inkBox.right + margin, page.ink.width),
    bottom: Math.min(inkBox.bottom + margin, page.ink.height),
  };
  const crop = cropInk(
    page,
    box,
    components,
    Math.min(Math.ceil(1.5 * step), 4),
  );
  const width = Math.ceil(crop.width / step);
  const axis = createPlane(Math.ceil(width / AXIS_SAMPLE_INTERVAL) + 1, 1);
  axis.data = axis.data.map(
    (_, index) =>
      getAxisY(box.left + index * AXIS_SAMPLE_INTERVAL * step) - box.top,
  );
  const columnTops = Array.from(
    {length: width},
    (_, x) =>
      samplePlane(axis, x / AXIS_SAMPLE_INTERVAL, 0) -
      (STRIP_HEIGHT / 2) * step,
  );
  const plane = resampleColumns(crop, columnTops, STRIP_HEIGHT, step);
  normalizeContrast(plane);
  const boxes = components.map(({left, top, right, bottom}) => ({
    left: (left - box.left) / step,
    top: top / step,
    right: (right - box.left) / step,
    bottom: bottom / step,
  }));
  return {plane, boxes, getPageX: column => box.left + column * step};
}
