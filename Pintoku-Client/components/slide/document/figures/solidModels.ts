import type {FigureOf} from '@pintoku/common';
import {range} from 'es-toolkit';
import {sampleArc, type Point} from '../drawing/vectors';

type Solid = FigureOf<'solid'>;

export type DimensionName =
  'width' | 'depth' | 'height' | 'radius' | 'slant' | 'diagonal';

/** A 見取図 in screen coordinates. */
interface SolidModel {
  base: Point[];
  top?: Point[];
  /** The visible side faces, lightest first. */
  sides: Point[][];
  visibleEdges: Point[][];
  hiddenEdges: Point[][];
  gridLines?: Point[][];
  /** An interior dimension is not an edge, so it is drawn only when labelled. */
  dimensions: Partial<
    Record<DimensionName, {from: Point; to: Point; isInterior?: boolean}>
  >;
}

interface Lengths {
  width: number;
  depth: number;
  height: number;
}

const ELLIPSE_RATIO = 0.32;
/** Shorter sides are drawn at this share of the longest, to leave room for labels. */
const MIN_SIDE_RATIO = 0.3;
const MAX_UNIT_CUBE_COUNT = 20;
const ORIGIN: Point = [0, 0];

/** Oblique projection; `z` recedes to the upper right. */
function projectPoint(x: number, y: number, z: number): Point {
  return [x + z * 0.42, -y - z * 0.34];
}

function listGridLines(
  {width, depth, height}: Lengths,
  unit: number,
): Point[][] {
  const listCuts = (length: number) =>
    range(Math.round(length / unit))
      .slice(1)
      .map(index => index * unit);
  return [
    ...listCuts(width).map(x => [
      projectPoint(x, 0, 0),
      projectPoint(x, height, 0),
      projectPoint(x, height, depth),
    ]),
    ...listCuts(height).map(y => [
      projectPoint(0, y, 0),
      projectPoint(width, y, 0),
      projectPoint(width, y, depth),
    ]),
    ...listCuts(depth).map(z => [
      projectPoint(0, height, z),
      projectPoint(width, height, z),
      projectPoint(width, 0, z),
    ]),
  ];
}

/** Returns the front left, front right, back right and back left corners at height `y`. */
function listRectangleCorners({width, depth}: Lengths, y: number): Point[] {
  return [
    projectPoint(0, y, 0),
    projectPoint(width, y, 0),
    projectPoint(width, y, depth),
    projectPoint(0, y, depth),
  ];
}

/** Stacked cubes hide the base, so the visible sides of their lowest layer stand for it. */
function listBottomLayerOutline(lengths: Lengths, unit: number): Point[] {
  const [lower, upper] = [0, unit].map(y =>
    listRectangleCorners(lengths, y).slice(0, 3),
  );
  return [...lower, ...upper.reverse()];
}

function buildCuboid(lengths: Lengths): SolidModel {
  const [a, b, c, d] = listRectangleCorners(lengths, 0);
  const [e, f, g, h] = listRectangleCorners(lengths, lengths.height);
  return {
    base: [a, b, c, d],
    top: [e, f, g, h],
    sides: [
      [a, b, f, e],
      [b, c, g, f],
    ],
    visibleEdges: [
      [a, b, c, g, h, e, a],
      [e, f, g],
      [b, f],
    ],
    hiddenEdges: [
      [a, d, c],
      [d, h],
    ],
    dimensions: {
      width: {from: a, to: b},
      depth: {from: b, to: c},
      height: {from: a, to: e},
      diagonal: {from: e, to: c, isInterior: true},
    },
  };
}

/** Half of a cuboid: `width` and `depth` are the legs of a right triangle. */
function buildTriangularPrism(lengths: Lengths): SolidModel {
  const [a, b, , c] = listRectangleCorners(lengths, 0);
  const [d, e, , f] = listRectangleCorners(lengths, lengths.height);
  const markSize = lengths.width * 0.09;
  const [, ...rightAngleMark] = listRectangleCorners(
    {...lengths, width: markSize, depth: markSize * 2},
    lengths.height,
  );
  return {
    base: [a, b, c],
    top: [d, e, f],
    sides: [[a, b, e, d]],
    visibleEdges: [[a, b, e, f, d, a], [d, e], rightAngleMark],
    hiddenEdges: [
      [a, c, b],
      [c, f],
    ],
    dimensions: {
      width: {from: a, to: b},
      depth: {from: d, to: f},
      slant: {from: f, to: e},
      height: {from: b, to: e},
    },
  };
}

function buildPyramid(lengths: Lengths): SolidModel {
  const {width, depth, height} = lengths;
  const [a, b, c, d] = listRectangleCorners(lengths, 0);
  const apex = projectPoint(width / 2, height, depth / 2);
  return {
    base: [a, b, c, d],
    sides: [
      [a, b, apex],
      [b, c, apex],
    ],
    visibleEdges: [
      [a, b, c, apex, a],
      [b, apex],
    ],
    hiddenEdges: [
      [a, d, c],
      [d, apex],
    ],
    dimensions: {
      width: {from: a, to: b},
      depth: {from: b, to: c},
      height: {
        from: projectPoint(width / 2, 0, depth / 2),
        to: apex,
        isInterior: true,
      },
      slant: {
        from: projectPoint(width, 0, depth / 2),
        to: apex,
        isInterior: true,
      },
      diagonal: {from: a, to: apex},
    },
  };
}

function sampleRim(
  radius: number,
  y: number,
  startDegrees: number,
  endDegrees: number,
): Point[] {
  return sampleArc(
    [0, y],
    radius,
    startDegrees,
    endDegrees,
    radius * ELLIPSE_RATIO,
  );
}

/** The parts that round solids share: a rim at y = 0 whose back is hidden. */
function buildRoundModel(radius: number, outline: Point[]): SolidModel {
  const front = sampleRim(radius, 0, 180, 360);
  return {
    base: sampleRim(radius, 0, 0, 360),
    sides: [[...front, ...outline]],
    visibleEdges: [front, outline],
    hiddenEdges: [sampleRim(radius, 0, 0, 180)],
    dimensions: {
      radius: {from: ORIGIN, to: [radius, 0], isInterior: true},
      width: {from: [-radius, 0], to: [radius, 0], isInterior: true},
    },
  };
}

function buildCylinder({width, height}: Lengths): SolidModel {
  const radius = width / 2;
  const model = buildRoundModel(radius, [
    [radius, 0],
    ...sampleRim(radius, -height, 360, 180),
    [-radius, 0],
  ]);
  return {
    ...model,
    top: sampleRim(radius, -height, 0, 360),
    visibleEdges: [...model.visibleEdges, sampleRim(radius, -height, 0, 180)],
    dimensions: {
      radius: {from: [0, -height], to: [radius, -height], isInterior: true},
      width: {
        from: [-radius, -height],
        to: [radius, -height],
        isInterior: true,
      },
      height: {from: [radius, 0], to: [radius, -height]},
    },
  };
}

function buildCone({width, height}: Lengths): SolidModel {
  const radius = width / 2;
  const apex: Point = [0, -height];
  const model = buildRoundModel(radius, [[radius, 0], apex, [-radius, 0]]);
  return {
    ...model,
    dimensions: {
      ...model.dimensions,
      height: {from: ORIGIN, to: apex, isInterior: true},
      slant: {from: [radius, 0], to: apex},
    },
  };
}

function buildSphere({width}: Lengths): SolidModel {
  const outline = sampleArc(ORIGIN, width / 2, 0, 360);
  return {...buildRoundModel(width / 2, outline), sides: [outline]};
}

function buildHemisphere({width}: Lengths): SolidModel {
  return buildRoundModel(width / 2, sampleArc(ORIGIN, width / 2, 0, 180));
}

const MODEL_BUILDERS: Record<Solid['shape'], (lengths: Lengths) => SolidModel> =
  {
    cuboid: buildCuboid,
    triangularPrism: buildTriangularPrism,
    pyramid: buildPyramid,
    cylinder: buildCylinder,
    cone: buildCone,
    sphere: buildSphere,
    hemisphere: buildHemisphere,
  };

/** `scale` is in pixels per unit of the solid's lengths. */
export function buildSolidModel(solid: Solid, scale: number): SolidModel {
  const {shape, width, depth = width, height = width} = solid;
  const longest = Math.max(width, depth, height);
  const hasGrid =
    shape === 'cuboid' && solid.hasUnitCubes && longest <= MAX_UNIT_CUBE_COUNT;
  const minRatio = shape === 'cuboid' ? MIN_SIDE_RATIO : 2 * MIN_SIDE_RATIO;
  const getLength = (length: number) =>
    Math.max(length, hasGrid ? 0 : longest * minRatio) * scale;
  const lengths = {
    width: getLength(width),
    depth: getLength(depth),
    height: getLength(height),
  };
  const model = MODEL_BUILDERS[shape](lengths);
  return hasGrid
    ? {
        ...model,
        gridLines: listGridLines(lengths, scale),
        base: listBottomLayerOutline(lengths, scale),
      }
    : model;
}
