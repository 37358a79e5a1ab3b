import {clamp} from 'es-toolkit';
import {THIN_PAINT, type LabelStyle, type Paint} from './paints';
import {
  createBox,
  doBoxesOverlap,
  doesSegmentCrossBox,
  getBounds,
  getCenter,
  listCorners,
  moveBox,
  movePoint,
  padBox,
  sampleArc,
  type Box,
  type Point,
  type Size,
} from './vectors';

export const DEFAULT_FONT_SIZE = 16;
const LABEL_GAP = 3;
const SEARCH_STEP = 4;
const MAX_SEARCH_DISTANCE = 400;
const MIN_LEADER_LENGTH = 16;
// Placement costs, in pixels of displacement.
const STROKE_CROSSING_COST = 60;
const ANCHOR_RANK_COST = 1.5;

export interface LabelMetrics extends Size {
  /** Distance from the top to the middle of the digits, which ruby and fractions shift. */
  axisOffset: number;
  /** The `\markA`, `\markB` and `\markC` spans, relative to the top left corner. */
  markBoxes: Box[];
}

export type LabelFormat = Required<
  Pick<LabelStyle, 'fontSize' | 'maxWidth' | 'isVertical'>
>;
export type MeasureLabel = (
  markup: string,
  format: LabelFormat,
) => LabelMetrics;

/** A label is centred on `at`, or sits beside it on the side of the unit vector `direction`. */
export interface Anchor {
  at: Point;
  direction?: Point;
  /** How much displacement at a better anchor, in pixels, is preferable to this one. */
  cost?: number;
  hasLeader?: boolean;
}

export type Shape = {paint: Paint} & (
  | {kind: 'polyline' | 'polygon'; points: Point[]}
  | {kind: 'rect'; box: Box; cornerRadius: number}
);

export interface Label {
  markup: string;
  box: Box;
  style: LabelStyle;
}

/** Collects shapes and labels. Its bounds grow to hold them, so nothing is ever clipped. */
export class Drawing {
  readonly shapes: Shape[] = [];
  readonly labels: Label[] = [];
  private readonly obstacles: [Point, Point][] = [];
  private extent: Box | null = null;

  /** `width` and `height` are the space to aim for; a larger drawing is scaled down. */
  constructor(
    readonly width: number,
    readonly height: number,
    private readonly measure: MeasureLabel,
  ) {}

  get bounds(): Box {
    return this.extent ?? createBox([0, 0], 0);
  }

  createLayer(width = this.width, height = this.height): Drawing {
    return new Drawing(width, height, this.measure);
  }

  addLayer(layer: Drawing, offset: Point): void {
    const applyOffset = (point: Point) => movePoint(point, offset);
    for (const shape of layer.shapes) {
      this.shapes.push(
        shape.kind === 'rect'
          ? {...shape, box: moveBox(shape.box, offset)}
          : {...shape, points: shape.points.map(applyOffset)},
      );
    }
    for (const label of layer.labels) {
      this.labels.push({...label, box: moveBox(label.box, offset)});
    }
    for (const [from, to] of layer.obstacles) {
      this.obstacles.push([applyOffset(from), applyOffset(to)]);
    }
    this.extendBounds(listCorners(layer.bounds).map(applyOffset));
  }

  /** Keeps the x coordinates of `layer`, and returns its vertical offset. */
  addLayerBelow(layer: Drawing, gap: number, offsetX = 0): number {
    const offsetY = this.extent
      ? this.extent.bottom + gap - layer.bounds.top
      : 0;
    this.addLayer(layer, [offsetX, offsetY]);
    return offsetY;
  }

  extendBounds(points: Point[]): void {
    if (points.length > 0) {
      this.extent = getBounds(
        this.extent ? [...listCorners(this.extent), ...points] : points,
      );
    }
  }

  addLine(points: Point[], paint: Paint): void {
    this.addShape({kind: 'polyline', points, paint}, points);
  }

  addHorizontalLine(y: number, from: number, to: number, paint: Paint): void {
    this.addLine(
      [
        [from, y],
        [to, y],
      ],
      paint,
    );
  }

  addVerticalLine(x: number, from: number, to: number, paint: Paint): void {
    this.addLine(
      [
        [x, from],
        [x, to],
      ],
      paint,
    );
  }

  addPolygon(points: Point[], paint: Paint): void {
    this.addShape({kind: 'polygon', points, paint}, [
      ...points,
      ...points.slice(0, 1),
    ]);
  }

  addRect(box: Box, paint: Paint, cornerRadius = 0): void {
    const corners = listCorners(box);
    this.addShape({kind: 'rect', box, cornerRadius, paint}, [
      ...corners,
      corners[0],
    ]);
  }

  addCircle(center: Point, radius: number, paint: Paint): void {
    const box = createBox(center, 2 * radius);
    this.addShape(
      {kind: 'rect', box, cornerRadius: radius, paint},
      sampleArc(center, radius, 0, 360).filter((_, index) => index % 5 === 0),
    );
    this.extendBounds(listCorners(box));
  }

  measureLabel(markup = '', style: LabelStyle = {}): LabelMetrics {
    const {
      fontSize = DEFAULT_FONT_SIZE,
      maxWidth = this.width,
      isVertical = false,
    } = style;
    return markup
      ? this.measure(markup, {fontSize, maxWidth, isVertical})
      : {width: 0, height: 0, axisOffset: 0, markBoxes: []};
  }

  /** Returns the size that holds any one of `markups`. */
  measureLabels(markups: (string | undefined)[], style?: LabelStyle): Size {
    const sizes = markups.map(markup => this.measureLabel(markup, style));
    return {
      width: Math.max(0, ...sizes.map(size => size.width)),
      height: Math.max(0, ...sizes.map(size => size.height)),
    };
  }

  /** Adds a label exactly at `anchor`, for a layout that has reserved its space. */
  addLabel(
    markup: string | undefined,
    anchor: Anchor,
    style: LabelStyle = {},
  ): Box {
    const box = getLabelBox(this.measureLabel(markup, style), anchor, 0);
    this.pushLabel(markup, box, style);
    return box;
  }

  /** Centres a label in `container`, on its digits as far as the container's height allows. */
  addLabelInBox(
    markup: string | undefined,
    container: Box,
    style: LabelStyle = {},
  ): void {
    const metrics = this.measureLabel(markup, style);
    const box = getLabelBox(metrics, {at: getCenter(container)}, 0);
    const top = clamp(
      box.top,
      container.top + 2,
      container.bottom - metrics.height - 2,
    );
    this.pushLabel(markup, moveBox(box, [0, top - box.top]), style);
  }

  /** Adds a dispensable label, such as an axis number, unless its space is taken. */
  addLabelIfFree(markup: string, anchor: Anchor, style: LabelStyle): void {
    const box = getLabelBox(this.measureLabel(markup, style), anchor, 0);
    if (!this.overlapsLabel(box) && !this.crossesStroke(box)) {
      this.pushLabel(markup, box, style);
    }
  }

  /**
   * Adds a label at the nearest position that overlaps no earlier label and,
   * where possible, no stroke. `anchors` are in order of preference. A label
   * that had to move far gets a leader line.
   */
  placeLabel(
    markup: string | undefined,
    anchors: Anchor[],
    style: LabelStyle = {},
  ): Box {
    if (!markup) {
      return createBox(anchors[0].at, 0);
    }
    const metrics = this.measureLabel(markup, style);
    let best = {anchor: anchors[0], distance: 0, cost: Infinity};
    anchors.forEach((anchor, rank) => {
      const maxDistance = anchor.direction ? MAX_SEARCH_DISTANCE : 0;
      const minDistance = anchor.hasLeader ? MIN_LEADER_LENGTH : 0;
      for (
        let distance = minDistance;
        distance <= maxDistance;
        distance += SEARCH_STEP
      ) {
        const baseCost =
          distance + rank * ANCHOR_RANK_COST + (anchor.cost ?? 0);
        if (baseCost >= best.cost) {
          return;
        }
        const box = getLabelBox(metrics, anchor, distance);
        if (!this.overlapsLabel(box)) {
          const cost =
            baseCost + (this.crossesStroke(box) ? STROKE_CROSSING_COST : 0);
          best = cost < best.cost ? {anchor, distance, cost} : best;
        }
      }
    });

    const box = getLabelBox(metrics, best.anchor, best.distance);
    const hasBackdrop = style.hasBackdrop || this.crossesStroke(box);
    if (best.distance >= MIN_LEADER_LENGTH) {
      const {at} = best.anchor;
      const edge: Point = [
        clamp(at[0], box.left, box.right),
        clamp(at[1], box.top, box.bottom),
      ];
      this.addLine([at, edge], {...THIN_PAINT, strokeWidth: 1});
    }
    this.pushLabel(markup, box, {...style, hasBackdrop});
    return box;
  }

  private addShape(shape: Shape, outline: Point[]): void {
    this.shapes.push(shape);
    this.extendBounds(outline);
    if (!shape.paint.isBackground) {
      outline
        .slice(1)
        .forEach((point, index) =>
          this.obstacles.push([outline[index], point]),
        );
    }
  }

  private pushLabel(
    markup: string | undefined,
    box: Box,
    style: LabelStyle,
  ): void {
    if (markup) {
      this.labels.push({markup, box, style});
      this.extendBounds(listCorners(box));
    }
  }

  overlapsLabel(box: Box): boolean {
    const paddedBox = {...box, left: box.left - 3, right: box.right + 3};
    return this.labels.some(label => doBoxesOverlap(label.box, paddedBox));
  }

  private crossesStroke(box: Box): boolean {
    const inkBox = padBox(box, -0.5);
    return this.obstacles.some(([from, to]) =>
      doesSegmentCrossBox(from, to, inkBox),
    );
  }
}

function getLabelBox(
  {width, height, axisOffset}: LabelMetrics,
  {at, direction = [0, 0]}: Anchor,
  distance: number,
): Box {
  const [x, y] = direction;
  const clearance = (Math.abs(x) * width + Math.abs(y) * height) / 2;
  const center = movePoint(at, direction, LABEL_GAP + clearance + distance);
  const axisShift = y === 0 ? height / 2 - axisOffset : 0;
  return createBox([center[0], center[1] + axisShift], width, height);
}
