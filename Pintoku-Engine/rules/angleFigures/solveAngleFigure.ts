import {listIntegers} from '../../math/integers';
import {canonicalizeSentence} from '../../problem/canonicalizeSentence';
import {layOutFigure, listCorners, type Layout} from './layOutFigure';
import {
  parseAngleFigure,
  type AngleFigure,
  type AngleName,
} from './parseAngleFigure';
import {
  ANGLE_TOLERANCE,
  createAngleNamer,
  extendLine,
  listRelations,
  measureNamedAngle,
  REFLEX,
  type Relation,
} from './relations';
import {THEOREMS} from './theorems';

const SEED_COUNT = 14;
const MAX_COST = 14;

export interface KnownAngle {
  angle: string;
  degrees: number;
  /** Absent for a given angle. */
  relation?: Relation;
  cost: number;
}

export interface AngleSolution {
  layout: Layout;
  degrees: number;
  /** The angles that lead to the target, which is last; empty when no chain of theorems reaches it. */
  chain: KnownAngle[];
}

const formatAngle = ({points, isReflex}: AngleName) =>
  points + (isReflex ? REFLEX : '');

/** Returns the segments that the description mentions or implies. */
export function listSegments({
  kind,
  basePoints,
  specialPoint,
  alignments,
  equalSides,
  parallelSides,
  equalAngles,
  givens,
  target,
}: AngleFigure): string[] {
  const paths = [
    ...(kind === 'polygon' ? listCorners(basePoints) : []),
    ...alignments,
    ...equalAngles.flat(),
    ...[...givens, target].map(({points}) => points),
  ];
  return [
    ...(kind === 'rays'
      ? [...basePoints].map(point => specialPoint + point)
      : []),
    ...[...equalSides, ...parallelSides].flat(),
    ...paths.flatMap(points => [points.slice(0, 2), points.slice(1)]),
  ];
}

/** Finds the cheapest chain, preferring angles between lines that are already drawn. */
function deduceTarget(
  figure: AngleFigure,
  layout: Layout,
  isElementary: boolean,
): KnownAngle[] {
  const nameAngle = createAngleNamer(figure, layout);
  const lines = listSegments(figure).map(segment =>
    extendLine(figure, segment),
  );
  const countNewArms = ([first, vertex, last]: string) =>
    [first, last].filter(
      end => !lines.some(line => line.includes(vertex) && line.includes(end)),
    ).length;
  const known = new Map<string, KnownAngle>(
    figure.givens.map(given => [
      nameAngle(formatAngle(given)),
      {angle: nameAngle(formatAngle(given)), degrees: given.degrees, cost: 0},
    ]),
  );
  const relations = listRelations(figure, layout);
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    for (const relation of relations) {
      const {angles, coefficients, total, theorem} = relation;
      for (const [index, angle] of angles.entries()) {
        if (angles.some(other => other !== angle && !known.has(other))) {
          continue;
        }
        const sources = angles.map(other =>
          other === angle ? {degrees: 0, cost: 0} : known.get(other)!,
        );
        const cost = sources.reduce(
          (sum, source) => sum + source.cost,
          1 +
            countNewArms(angle) +
            (isElementary && THEOREMS[theorem].isJunior ? 3 : 0),
        );
        if (cost < (known.get(angle)?.cost ?? MAX_COST)) {
          const degrees =
            sources.reduce(
              (rest, source, sourceIndex) =>
                rest - coefficients[sourceIndex] * source.degrees,
              total,
            ) / coefficients[index];
          known.set(angle, {angle, degrees, relation, cost});
          hasChanged = true;
        }
      }
    }
  }
  const listChain = (step?: KnownAngle): KnownAngle[] =>
    step
      ? [
          ...(step.relation?.angles ?? [])
            .filter(angle => angle !== step.angle)
            .flatMap(angle => listChain(known.get(angle))),
          step,
        ]
      : [];
  return [
    ...new Set(listChain(known.get(nameAngle(formatAngle(figure.target))))),
  ];
}

/**
 * Returns one solution for each size that the target can have. A size counts as deduced only
 * when a second layout has it too, which rules out a coincidence of the first.
 */
export function solveAngleFigure(
  figure: AngleFigure,
  isElementary: boolean,
): AngleSolution[] {
  const measureTarget = (layout: Layout) =>
    measureNamedAngle(layout, formatAngle(figure.target));
  const layouts = listIntegers(1, SEED_COUNT)
    .map(seed => layOutFigure(figure, seed))
    .filter(layout => layout !== null)
    .filter(
      layout =>
        measureTarget(layout) > figure.targetRange[0] &&
        measureTarget(layout) < figure.targetRange[1],
    );
  const groups = layouts
    .map(layout =>
      layouts.filter(
        other =>
          Math.abs(measureTarget(other) - measureTarget(layout)) <
          ANGLE_TOLERANCE,
      ),
    )
    .filter((group, index) => group[0] === layouts[index]);
  return groups.map(([layout, ...others]) => {
    const chain =
      others.length > 0 ? deduceTarget(figure, layout, isElementary) : [];
    const degrees = chain.at(-1)?.degrees ?? NaN;
    return chain.at(-1)?.relation &&
      Math.abs(degrees - measureTarget(layout)) < ANGLE_TOLERANCE
      ? {layout, degrees, chain}
      : {layout, degrees: measureTarget(layout), chain: []};
  });
}

/** Returns the sizes that `text`, a figure in words, allows for the angle that it asks for. */
export function listAngleSolutions(text: string) {
  const figure = parseAngleFigure(canonicalizeSentence(text));
  return (figure ? solveAngleFigure(figure, false) : []).map(
    ({degrees, chain}) => ({degrees, isDeduced: chain.length > 0}),
  );
}
