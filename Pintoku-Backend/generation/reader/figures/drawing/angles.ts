import {minBy, range} from 'es-toolkit';
import {
  getDirection,
  getDirectionDifference,
  getDistance,
  movePoint,
  normalizeDegrees,
} from './geometry';
import type {Graph, Vertex} from './graph';
import {measureCoverage} from './marks';
import type {Drawing} from './traceDrawing';

/** How far a printed angle may be from the drawn one, in degrees. */
const MAX_DEVIATION = 13;
/** The degree sign is lost where it touches a side. */
const DEGREES_PATTERN = /^[1-9](?:\d*(?:\.5)?°|\d{1,2})$/;

/** The region swept clockwise around `vertex`, from neighbour `from` to neighbour `to`. */
export interface Sector {
  vertex: Vertex;
  from: Vertex;
  to: Vertex;
  /** As drawn. */
  degrees: number;
}

export interface MarkedAngle extends Sector {
  /** As printed; NaN for the angle that the question asks for. */
  value: number;
}

function listSectors(vertex: Vertex, rayStep: number): Sector[] {
  const {neighbors} = vertex;
  return neighbors.length <= rayStep
    ? []
    : neighbors.map((from, index) => {
        const to = neighbors[(index + rayStep) % neighbors.length];
        return {
          vertex,
          from,
          to,
          degrees: normalizeDegrees(
            getDirection({from: vertex, to}) -
              getDirection({from: vertex, to: from}),
          ),
        };
      });
}

const getInnerDirection = ({vertex, from, degrees}: Sector, share: number) =>
  getDirection({from: vertex, to: from}) + share * degrees;

function hasArcMark(drawing: Drawing, sector: Sector): boolean {
  const {glyphHeight} = drawing;
  // Close to the vertex, the two sides of a narrow angle cover the arc by themselves.
  const minRadius = Math.max(0.4 * glyphHeight, 560 / sector.degrees);
  return range(
    Math.round(minRadius),
    Math.round(Math.max(minRadius, 2.8 * glyphHeight)),
  ).some(radius =>
    range(1, 12).every(index =>
      [-1.5, 0, 1.5].some(offset =>
        measureCoverage(drawing, [
          movePoint(
            sector.vertex,
            getInnerDirection(sector, index / 12),
            radius + offset,
          ),
        ]),
      ),
    ),
  );
}

/**
 * Ties every label in degrees, and the label `unknownName`, to the marked angle on whose bisector it stands.
 * Returns null when a number is left over or disagrees with the drawing.
 */
export function assignAngles(
  drawing: Drawing,
  {vertices}: Graph,
  unknownName?: string,
): MarkedAngle[] | null {
  const {labels, glyphHeight} = drawing;
  const sectors = vertices
    .flatMap(vertex => [1, 2].flatMap(rayStep => listSectors(vertex, rayStep)))
    .filter(
      sector =>
        Math.abs(sector.degrees - 180) > 4 &&
        sector.degrees > 8 &&
        hasArcMark(drawing, sector),
    );
  const angles: MarkedAngle[] = [];
  for (const label of labels) {
    const isUnknown = label.text.replace(/[∠°]/g, '') === unknownName;
    if (!isUnknown && !DEGREES_PATTERN.test(label.text)) {
      if (/\d\d|°/.test(label.text) && !/\d[cm]?m$/.test(label.text)) {
        return null;
      }
      continue;
    }
    const getCost = (sector: Sector) => {
      const distance = getDistance(sector.vertex, label) / glyphHeight;
      const offset =
        getDirectionDifference(
          getInnerDirection(sector, 0.5),
          getDirection({from: sector.vertex, to: label}),
        ) / sector.degrees;
      return offset < 0.5 && distance < 5 ? distance + 8 * offset : Infinity;
    };
    const sector = minBy(sectors, getCost);
    const value = isUnknown ? NaN : parseFloat(label.text);
    if (
      !sector ||
      getCost(sector) === Infinity ||
      Math.abs(value - sector.degrees) > MAX_DEVIATION ||
      angles.some(
        ({vertex, from, to}) =>
          vertex === sector.vertex && from === sector.from && to === sector.to,
      )
    ) {
      return null;
    }
    angles.push({...sector, value});
  }
  return angles;
}
