import type {Position} from '../formulas/planeFigures';
import type {TriangleFacts} from './triangleFacts';

export type Placement = Record<string, Position>;

/** Pairs of triangles in corresponding order: the figures of the textbooks' proofs. */
// prettier-ignore
const CONFIGURATIONS: Position[][] = [
  // Two segments that cross: half turns and reflections, with and without scaling.
  [[0, 0], [-2, 1], [-2.4, -1], [0, 0], [3, -1.5], [3.6, 1.5]],
  [[0, 0], [-4, 2], [-2.6, -1.3], [0, 0], [6, 3], [3.9, -1.95]],
  [[0, 0], [-3, 1.6], [-4, -1.4], [0, 0], [3, -1.6], [4, 1.4]],
  [[0, 0], [-4, 2], [-2.6, -1.3], [0, 0], [4, 2], [2.6, -1.3]],
  // A shared side: a kite, the halves of an isosceles triangle, a parallelogram, an isosceles trapezoid.
  [[0, 0], [6, 0], [1.6, 2], [0, 0], [6, 0], [1.6, -2]],
  [[0, 0], [5, 0], [4, 2], [0, 0], [5, 0], [4, -2]],
  [[0, 4], [0, 0], [-3, 0], [0, 4], [0, 0], [3, 0]],
  [[1, 3], [0, 0], [5, 0], [5, 0], [6, 3], [1, 3]],
  [[1, 3], [0, 0], [6, 0], [5, 3], [6, 0], [0, 0]],
  // A shared angle: a parallel cut, a reversed cut, two cuts of an isosceles triangle, a cut from a vertex.
  [[0, 0], [-1.2, -2.4], [2.4, -2.4], [0, 0], [-2, -4], [4, -4]],
  [[0, 0], [2.4, -1.8], [-2.25, -3], [0, 0], [-3.6, -4.8], [6, -4.5]],
  [[0, 0], [-3, -4], [1.8, -2.4], [0, 0], [3, -4], [-1.8, -2.4]],
  [[0, 0], [4.8, -3.6], [-2.4, -3.2], [0, 0], [-5.4, -7.2], [4.8, -3.6]],
  // The altitude of a right triangle.
  [[9, 12], [0, 0], [25, 0], [9, 0], [0, 0], [9, 12]],
  [[9, 0], [0, 0], [9, 12], [9, 0], [9, 12], [25, 0]],
];
const VERTEX_ORDERS = ['012', '021', '102', '120', '201', '210'];

function getDirection(placement: Placement, [from, to]: string): number {
  return (
    (Math.atan2(
      placement[to][1] - placement[from][1],
      placement[to][0] - placement[from][0],
    ) *
      180) /
    Math.PI
  );
}

/** The length of AB or the degrees of ∠ABC, rounded so that equal parts compare equal. */
export function measurePart(placement: Placement, [a, b, c]: string): number {
  const turn = c
    ? Math.abs(getDirection(placement, b + a) - getDirection(placement, b + c))
    : 0;
  const size = c
    ? Math.min(turn, 360 - turn)
    : Math.hypot(
        placement[a][0] - placement[b][0],
        placement[a][1] - placement[b][1],
      );
  return Number(size.toFixed(5));
}

function satisfiesFacts(
  placement: Placement,
  {equalities, lines, parallels, rightAngles}: TriangleFacts,
): boolean {
  return (
    equalities.every(
      ({left, right}) =>
        measurePart(placement, left) === measurePart(placement, right),
    ) &&
    lines.every(line => measurePart(placement, line) === 180) &&
    rightAngles.every(angle => measurePart(placement, angle) === 90) &&
    parallels.every(
      ([left, right]) =>
        Math.round(
          getDirection(placement, left) - getDirection(placement, right),
        ) %
          180 ===
        0,
    )
  );
}

/** Coordinates at which every fact and the claim hold, or null when no standard figure fits. */
export function findPlacement(
  facts: TriangleFacts,
  {isCongruent}: {isCongruent: boolean},
): Placement | null {
  const letters = [...facts.triangles.join('')];
  const mentioned = [
    facts.equalities.map(({left, right}) => left + right),
    facts.lines,
    facts.parallels,
    facts.rightAngles,
  ]
    .flat(2)
    .join('');
  if ([...mentioned].some(letter => !letters.includes(letter))) {
    return null;
  }
  for (const configuration of CONFIGURATIONS) {
    for (const order of VERTEX_ORDERS) {
      const positions = [0, 3].flatMap(offset =>
        [...order].map(index => configuration[offset + Number(index)]),
      );
      const placement = Object.fromEntries(
        letters.map((letter, index) => [letter, positions[index]]),
      );
      const isOneToOne =
        letters.every(
          (letter, index) => `${placement[letter]}` === `${positions[index]}`,
        ) && new Set(positions.map(String)).size === new Set(letters).size;
      const [first, second] = facts.triangles.map(triangle =>
        measurePart(placement, triangle.slice(0, 2)),
      );
      if (
        isOneToOne &&
        (first === second) === isCongruent &&
        satisfiesFacts(placement, facts)
      ) {
        return placement;
      }
    }
  }
  return null;
}
