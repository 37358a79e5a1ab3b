import {meanBy, range} from 'es-toolkit';
import {getHeight, getWidth} from '../../image/box';
import type {Component} from '../../image/components';
import {getCentroid, getDirection, getDistance, movePoint} from './geometry';
import {isTinted, listPixels} from './marks';
import type {Drawing} from './traceDrawing';

const BIN_COUNT = 30;
/** The outline's strongest harmonic, its least amplitude as a share of the radius, and the filled and hollow symbol. */
const SHAPES: [number, number, string][] = [
  [5, 0.14, '★☆'],
  [3, 0.17, '▲△'],
  [4, 0.085, '■◇'],
];

/** Names a circle, star, triangle or square by how its radius varies; returns null for any other shape. */
export function classifySymbol(
  drawing: Drawing,
  component: Component,
): string | null {
  const points = listPixels(drawing, component);
  const center = getCentroid(points);
  const radii = range(BIN_COUNT).map(() => 0);
  for (const to of points) {
    const index = Math.floor(
      (getDirection({from: center, to}) * BIN_COUNT) / 360,
    );
    radii[index] = Math.max(radii[index], getDistance(center, to));
  }
  const radius = meanBy(radii, Number);
  const getAmplitude = (harmonic: number) => {
    const origin = {x: 0, y: 0};
    return (
      (2 *
        getDistance(
          origin,
          getCentroid(
            radii.map((distance, index) =>
              movePoint(origin, (360 * harmonic * index) / BIN_COUNT, distance),
            ),
          ),
        )) /
      radius
    );
  };
  if (Math.abs(Math.log(getWidth(component) / getHeight(component))) > 0.27) {
    return null;
  }
  const isRound =
    meanBy(radii, distance => Math.abs(distance - radius)) <
    0.05 * radius + 0.1;
  const symbols = isRound
    ? '●○'
    : SHAPES.find(
        ([harmonic, minAmplitude]) =>
          getAmplitude(harmonic) > minAmplitude &&
          range(2, 6).every(
            other =>
              other === harmonic ||
              getAmplitude(other) < 0.6 * getAmplitude(harmonic),
          ),
      )?.[2];
  // The edge of a shadow can darken the centre against two of the four.
  const isFilled =
    range(45, 360, 90).filter(degrees =>
      isTinted(
        drawing,
        center,
        movePoint(center, degrees, Math.max(...radii) + 5),
      ),
    ).length > 2;
  return symbols?.[isFilled ? 0 : 1] ?? null;
}
