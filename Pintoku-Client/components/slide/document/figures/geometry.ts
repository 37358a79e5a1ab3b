import type {FigureOf, GeometryElement} from '@pintoku/common';
import {clamp} from 'es-toolkit';
import {drawAngle} from '../drawing/angles';
import {
  drawArrow,
  drawDot,
  listAnchorsAlong,
  listAnchorsAround,
} from '../drawing/annotations';
import type {Anchor, Drawing} from '../drawing/Drawing';
import {
  getLabelStyle,
  getStrokePaint,
  type Paint,
  type PartStyle,
} from '../drawing/paints';
import {
  getBounds,
  getCentroid,
  getDirection,
  getDistance,
  getNormal,
  getSize,
  getUnitVector,
  interpolatePoints,
  movePoint,
  sampleArc,
  UP,
  type Point,
} from '../drawing/vectors';

type ElementOf<Kind> = Extract<GeometryElement, {kind: Kind}>;

/** Labels that have the least freedom are placed first. */
const LABEL_ORDER: GeometryElement['kind'][] = [
  'angle',
  'point',
  'text',
  'segment',
  'arc',
  'sector',
  'circle',
  'polygon',
];
const LABEL_FONT_SIZE = 15;

/** Returns `element` in screen coordinates. */
function projectElement(
  element: GeometryElement,
  scale: number,
): GeometryElement {
  const projectPoint = ([x, y]: Point): Point => [x * scale, -y * scale];
  switch (element.kind) {
    case 'polygon':
      return {...element, points: element.points.map(projectPoint)};
    case 'segment':
      return {
        ...element,
        from: projectPoint(element.from),
        to: projectPoint(element.to),
      };
    case 'angle':
      return {
        ...element,
        vertex: projectPoint(element.vertex),
        from: projectPoint(element.from),
        to: projectPoint(element.to),
      };
    case 'point':
    case 'text':
      return {...element, at: projectPoint(element.at)};
    default:
      return {
        ...element,
        center: projectPoint(element.center),
        radius: element.radius * scale,
      };
  }
}

function listOutlinePoints(element: GeometryElement): Point[] {
  switch (element.kind) {
    case 'polygon':
      return element.points;
    case 'segment':
      return [element.from, element.to];
    case 'angle':
      return [element.vertex];
    case 'point':
    case 'text':
      return [element.at];
    case 'circle':
      return sampleArc(element.center, element.radius, 0, 360);
    default: {
      const {center, radius, startDegrees, endDegrees} = element;
      const arc = sampleArc(
        center,
        radius,
        startDegrees,
        endDegrees + (endDegrees < startDegrees ? 360 : 0),
      );
      return element.kind === 'sector' ? [center, ...arc] : arc;
    }
  }
}

/** Fills are translucent, so that overlapping shapes stay visible. */
function getRegionPaint(style: PartStyle): Paint {
  return {
    ...getStrokePaint(style),
    strokeWidth: style.isHighlighted ? 2.4 : 1.8,
    fill: style.tone && `${style.tone}Solid`,
    fillOpacity: style.isHighlighted ? 0.4 : 0.22,
  };
}

function drawSegment(drawing: Drawing, segment: ElementOf<'segment'>): void {
  const {from, to, mark} = segment;
  const paint = getStrokePaint(segment);
  if (mark === 'arrow') {
    drawArrow(drawing, [from, to], paint);
    return;
  }
  drawing.addLine([from, to], paint);

  const markPaint: Paint = {stroke: paint.stroke, strokeWidth: 1.6};
  const along = getDirection(from, to);
  const listCrossEnds = (center: Point) =>
    [5, -5].map(offset => movePoint(center, getNormal(from, to), offset));
  if (mark === 'parallel') {
    const tip = interpolatePoints(
      from,
      to,
      getDistance(from, to) > 170 ? 0.88 : 0.55,
    );
    const [first, second] = listCrossEnds(movePoint(tip, along, -8));
    drawing.addLine([first, tip, second], markPaint);
  } else if (mark) {
    for (const offset of mark === 'tick' ? [0] : [-2.2, 2.2]) {
      drawing.addLine(
        listCrossEnds(movePoint(interpolatePoints(from, to), along, offset)),
        markPaint,
      );
    }
  }
}

function listInnerAnchors(at: Point): Anchor[] {
  const nearbyAnchors = [8, 16].flatMap(radius =>
    listAnchorsAround(at, UP, radius).map(anchor => ({at: anchor.at})),
  );
  return [{at}, ...nearbyAnchors, ...listAnchorsAround(at, UP, 0)];
}

/** Returns the anchors for the element's label. */
function drawElement(
  drawing: Drawing,
  element: GeometryElement,
  center: Point,
  corners: Point[],
): Anchor[] {
  const outline = listOutlinePoints(element);
  switch (element.kind) {
    case 'segment':
      drawSegment(drawing, element);
      return listAnchorsAlong(element.from, element.to, center);
    case 'angle':
      return drawAngle(drawing, element);
    case 'text':
      return listInnerAnchors(element.at);
    case 'point': {
      // Textbooks name a polygon's corner without a dot.
      const isCorner = corners.some(
        corner => getDistance(corner, element.at) < 0.5,
      );
      if (
        !isCorner ||
        !element.label ||
        element.tone ||
        element.isHighlighted
      ) {
        drawDot(drawing, element.at, element, 2.4);
      }
      const isCentral = getDistance(center, element.at) < 12;
      return listAnchorsAround(
        element.at,
        isCentral ? getUnitVector(135) : getDirection(center, element.at),
        1,
      );
    }
    case 'arc': {
      drawing.addLine(outline, getStrokePaint(element));
      const index = Math.floor((outline.length - 1) / 2);
      return listAnchorsAlong(
        outline[index],
        outline[index + 1],
        element.center,
        [0],
      );
    }
    default:
      drawing.addPolygon(outline, getRegionPaint(element));
      return listInnerAnchors(
        element.kind === 'sector'
          ? interpolatePoints(
              element.center,
              outline[Math.floor(outline.length / 2)],
              0.62,
            )
          : getCentroid(outline),
      );
  }
}

/** Returns the centre of the only polygon that has `element` as a side or a corner, so that its label goes outside. */
function findShapeCenter(
  element: GeometryElement,
  elements: GeometryElement[],
): Point | null {
  const polygons = elements
    .flatMap(other => (other.kind === 'polygon' ? [other.points] : []))
    .filter(corners =>
      listOutlinePoints(element).every(point =>
        corners.some(corner => getDistance(corner, point) < 0.5),
      ),
    );
  return polygons.length === 1 ? getCentroid(polygons[0]) : null;
}

function createScaledLayer(
  drawing: Drawing,
  sourceElements: GeometryElement[],
  scale: number,
): Drawing {
  const layer = drawing.createLayer();
  const elements = sourceElements.map(element =>
    projectElement(element, scale),
  );
  const corners = elements.flatMap(element =>
    element.kind === 'polygon' ? element.points : [],
  );
  const center = getCentroid(
    corners.length > 0
      ? corners
      : elements.map(element => getCentroid(listOutlinePoints(element))),
  );
  elements
    .map(element => ({
      element,
      anchors: drawElement(
        layer,
        element,
        findShapeCenter(element, elements) ?? center,
        corners,
      ),
    }))
    .sort(
      (left, right) =>
        LABEL_ORDER.indexOf(left.element.kind) -
        LABEL_ORDER.indexOf(right.element.kind),
    )
    .forEach(({element, anchors}) =>
      layer.placeLabel(
        element.label,
        anchors,
        getLabelStyle(element, LABEL_FONT_SIZE),
      ),
    );
  return layer;
}

export function drawGeometry(
  drawing: Drawing,
  {elements}: FigureOf<'geometry'>,
): void {
  const extent = getSize(
    getBounds(
      elements.flatMap(element =>
        listOutlinePoints(projectElement(element, 1)),
      ),
    ),
  );
  const height = clamp(drawing.height, 170, 205);
  const getScale = (marginX: number, marginY: number) => {
    const scale = Math.min(
      (drawing.width - marginX) / extent.width,
      (height - marginY) / extent.height,
    );
    return Number.isFinite(scale) ? scale : 1;
  };
  // A trial finds how much room the labels take around the shapes.
  const trialScale = getScale(40, 40);
  const trialSize = getSize(
    createScaledLayer(drawing, elements, trialScale).bounds,
  );
  const scale = getScale(
    clamp(trialSize.width - extent.width * trialScale, 8, drawing.width / 2),
    clamp(trialSize.height - extent.height * trialScale, 8, height / 3),
  );
  drawing.addLayer(createScaledLayer(drawing, elements, scale), [0, 0]);
}
