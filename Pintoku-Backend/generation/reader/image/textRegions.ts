import {difference} from 'es-toolkit';
import {
  containsCenter,
  getGap,
  getVerticalGap,
  getHeight,
  getWidth,
  type Box,
} from './box';
import {findClusters} from './clusters';
import {findComponents, type Component} from './components';
import type {Photo} from './decodePhoto';
import {createPlane, type Plane} from './plane';

/** Grows the detector's cores of text into areas of `photo`, with room for fractions and stray operators. */
export function findTextRegions(probabilities: Plane, {ink}: Photo): Box[] {
  const xScale = ink.width / probabilities.width;
  const yScale = ink.height / probabilities.height;
  return findComponents(probabilities)
    .components.filter(
      core =>
        core.peakInk > 0.6 && Math.min(getWidth(core), getHeight(core)) > 2,
    )
    .map(core => {
      const margin =
        (2 * core.pixelIndexes.length) /
        Math.max(getWidth(core), getHeight(core));
      return {
        left: (core.left - margin) * xScale,
        top: (core.top - margin) * yScale,
        right: (core.right + margin) * xScale,
        bottom: (core.bottom + margin) * yScale,
      };
    });
}

const getSize = (box: Box) => Math.max(getWidth(box), getHeight(box));

function areAlike(first: Component, second: Component): boolean {
  return (
    getGap(first, second) < 1.2 * getSize(first) &&
    Math.abs(Math.log2(getSize(first) / getSize(second))) < 1.3 &&
    Math.abs(Math.log2(first.peakInk / second.peakInk)) < 0.5
  );
}

/** Keeps the components in `regions` and, since the detector can miss part of a formula, similar ones beside them. */
export function keepRegions(
  {grey, ink}: Photo,
  components: Component[],
  regions: Box[],
): Photo {
  const text = findClusters(components, areAlike).flatMap(cluster => {
    const detected = cluster.filter(component =>
      regions.some(region => containsCenter(region, component)),
    );
    return detected.length >= 0.3 * cluster.length ? cluster : detected;
  });
  // A faint minus sign resembles nothing, but has text on both sides.
  const hasTextBeside = (component: Component, direction: number) =>
    text.some(
      other =>
        direction * (other.left - component.left) > 0 &&
        getVerticalGap(other, component) < 2 &&
        getGap(other, component) < 1.5 * getSize(component),
    );
  const kept = components.filter(
    component =>
      text.includes(component) ||
      (hasTextBeside(component, -1) && hasTextBeside(component, 1)),
  );
  const result = createPlane(ink.width, ink.height);
  for (const component of kept) {
    const margin = Math.ceil(Math.min(0.4 * getSize(component), 16));
    const left = Math.max(component.left - margin, 0);
    const right = Math.min(component.right + margin, ink.width);
    for (
      let y = Math.max(component.top - margin, 0);
      y < Math.min(component.bottom + margin, ink.height);
      y++
    ) {
      result.data.set(
        ink.data.subarray(y * ink.width + left, y * ink.width + right),
        y * ink.width + left,
      );
    }
  }
  for (const {pixelIndexes} of difference(components, kept)) {
    pixelIndexes.forEach(index => (result.data[index] = 0));
  }
  return {grey, ink: result};
}
