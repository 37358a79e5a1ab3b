import {
  getDistance,
  listCorners,
  measureAngle,
  type Layout,
} from './layOutFigure';
import {listPointNames, type AngleFigure} from './parseAngleFigure';
import type {Theorem} from './theorems';

/** The angles, each times its coefficient, add up to `total`. An angle is three points, with REFLEX after them for the larger side. */
export interface Relation {
  theorem: Theorem;
  angles: string[];
  coefficients: number[];
  total: number;
}

export const REFLEX = '*';
/** In degrees; a layout is more exact than this. */
export const ANGLE_TOLERANCE = 0.3;

const relateAngles = (
  theorem: Theorem,
  angles: string[],
  coefficients: number[],
  total = 0,
): Relation => ({theorem, angles, coefficients, total});
const equateAngles = (theorem: Theorem, ...angles: string[]) =>
  relateAngles(
    theorem,
    angles,
    angles.map((_, index) => (index === 0 ? -1 : 1)),
  );
const relateAngleSum = (theorem: Theorem, total: number, ...angles: string[]) =>
  relateAngles(
    theorem,
    angles,
    angles.map(() => 1),
    total,
  );

export const measureNamedAngle = (layout: Layout, angle: string) =>
  angle.endsWith(REFLEX)
    ? 360 - measureAngle(layout, angle)
    : measureAngle(layout, angle);

function listCombinations(points: string[], count: number): string[] {
  return count === 0
    ? ['']
    : points.flatMap((point, index) =>
        listCombinations(points.slice(index + 1), count - 1).map(
          rest => point + rest,
        ),
      );
}

const listRotations = (points: string) =>
  [...points].map((_, index) => points.slice(index) + points.slice(0, index));

/** Returns every point that the description puts on the line through the two `points`. */
export function extendLine({alignments}: AngleFigure, points: string): string {
  let line = points;
  for (let length = 0; length < line.length;) {
    length = line.length;
    const known = line;
    line = [
      ...new Set(
        line +
          alignments
            .filter(
              triple =>
                [...triple].filter(point => known.includes(point)).length > 1,
            )
            .join(''),
      ),
    ].join('');
  }
  return line;
}

/** Returns a function that gives all spellings of one angle the same name. */
export function createAngleNamer(figure: AngleFigure, layout: Layout) {
  const arms = new Map<string, string>();
  const getArm = (vertex: string, end: string) => {
    const arm =
      arms.get(vertex + end) ??
      [...extendLine(figure, vertex + end)]
        .filter(
          point =>
            point !== vertex && measureAngle(layout, point + vertex + end) < 90,
        )
        .sort(
          (first, second) =>
            getDistance(layout, vertex + first) -
            getDistance(layout, vertex + second),
        )[0];
    arms.set(vertex + end, arm);
    return arm;
  };
  return (angle: string) =>
    [getArm(angle[1], angle[0]), getArm(angle[1], angle[2])]
      .sort()
      .join(angle[1]) + angle.slice(3);
}

function listPointRelations(
  points: string[],
  isStraight: (angle: string) => boolean,
): Relation[] {
  return points.flatMap(vertex => {
    const ends = points.filter(point => point !== vertex);
    const lines = listCombinations(ends, 2).filter(([a, b]) =>
      isStraight(a + vertex + b),
    );
    return [
      ...lines.flatMap(([a, b]) => [
        ...lines.flatMap(line =>
          listRotations(line).map(([c, d]) =>
            equateAngles('vertical', a + vertex + c, b + vertex + d),
          ),
        ),
        ...ends.map(c =>
          relateAngleSum('straight', 180, a + vertex + c, c + vertex + b),
        ),
        ...listCombinations(ends, 2)
          .flatMap(listRotations)
          .map(([c, d]) =>
            relateAngleSum(
              'straight',
              180,
              a + vertex + c,
              c + vertex + d,
              d + vertex + b,
            ),
          ),
      ]),
      ...listCombinations(ends, 3).flatMap(triple => {
        const listAngles = ([a, b, c]: string) => [
          a + vertex + c,
          a + vertex + b,
          b + vertex + c,
        ];
        return [
          relateAngleSum('fullTurn', 360, ...listAngles(triple)),
          ...listRotations(triple).map(order =>
            equateAngles('parts', ...listAngles(order)),
          ),
        ];
      }),
    ];
  });
}

function listPolygonRelations(
  figure: AngleFigure,
  points: string[],
  isStraight: (angle: string) => boolean,
): Relation[] {
  const radii =
    figure.kind === 'circle'
      ? [[...figure.basePoints].map(point => figure.specialPoint + point)]
      : [];
  const areEqual = (apex: string, ...feet: string[]) =>
    [...figure.equalSides, ...radii].some(sides =>
      feet.every(
        foot => sides.includes(apex + foot) || sides.includes(foot + apex),
      ),
    );
  const listExteriors = ([a, vertex, b]: string) =>
    points.flatMap(point => [
      ...(isStraight(a + vertex + point) ? [point + vertex + b] : []),
      ...(isStraight(b + vertex + point) ? [point + vertex + a] : []),
    ]);
  const corners =
    figure.kind === 'polygon' ? listCorners(figure.basePoints) : [];
  const exteriors = corners.map(corner => listExteriors(corner)[0]);
  const interiorSum = 180 * (corners.length - 2);
  return [
    ...listCombinations(points, 3).flatMap(triangle => [
      relateAngleSum('triangle', 180, ...listCorners(triangle)),
      ...listRotations(triangle).flatMap(([a, b, c]) => [
        ...listExteriors(b + a + c).map(exterior =>
          equateAngles('exterior', exterior, a + b + c, a + c + b),
        ),
        ...(areEqual(a, b, c)
          ? [
              equateAngles('baseAngles', a + b + c, a + c + b),
              ...[a + b + c, a + c + b].map(base =>
                relateAngles('apex', [b + a + c, base], [1, 2], 180),
              ),
            ]
          : []),
        ...(areEqual(a, b, c) && areEqual(b, a, c)
          ? [relateAngles('regular', [b + a + c], [3], 180)]
          : []),
      ]),
    ]),
    ...listCombinations(points, 4)
      .flatMap(([a, b, c, d]) => [a + b + c + d, a + b + d + c, a + c + b + d])
      .flatMap(quadrilateral => [
        relateAngleSum('polygon', 360, ...listCorners(quadrilateral)),
        ...listRotations(quadrilateral).map(order =>
          equateAngles('dent', ...listCorners(order)),
        ),
      ]),
    ...(corners.length > 4
      ? [relateAngleSum('polygon', interiorSum, ...corners)]
      : []),
    ...(corners.length > 0 && exteriors.every(Boolean)
      ? [relateAngleSum('exteriorSum', 360, ...exteriors)]
      : []),
    ...(figure.isRegular
      ? corners.map(corner =>
          relateAngles('regular', [corner], [corners.length], interiorSum),
        )
      : []),
  ];
}

function listCircleRelations(
  {basePoints, specialPoint: center}: AngleFigure,
  isStraight: (angle: string) => boolean,
): Relation[] {
  return listCombinations([...basePoints], 2).flatMap(([a, b]) => {
    const inscribed = [...basePoints].map(point => a + point + b);
    const central = a + center + b;
    return inscribed
      .flatMap(angle => [
        ...inscribed.flatMap(other => [
          equateAngles('sameArc', angle, other),
          relateAngleSum('cyclic', 180, angle, other),
        ]),
        ...(center === ''
          ? []
          : isStraight(central)
            ? [relateAngleSum('diameter', 90, angle)]
            : [central, central + REFLEX].map(side =>
                relateAngles('central', [side, angle], [1, -2]),
              )),
      ])
      .concat(
        center === ''
          ? []
          : [relateAngleSum('fullTurn', 360, central, central + REFLEX)],
      );
  });
}

function listParallelRelations(
  figure: AngleFigure,
  points: string[],
): Relation[] {
  return figure.parallelSides.flatMap(sides => {
    const [firstRays, secondRays] = sides.map(side =>
      listCombinations([...extendLine(figure, side)], 2).flatMap(listRotations),
    );
    const [upperBend, lowerBend] = figure.freePoints;
    return firstRays.flatMap(([p, a]) =>
      secondRays.flatMap(([q, b]) => [
        equateAngles('alternate', a + p + q, p + q + b),
        relateAngleSum('interior', 180, a + p + q, p + q + b),
        ...[...extendLine(figure, p + q)].map(end =>
          equateAngles('corresponding', a + p + end, b + q + end),
        ),
        ...points.flatMap(bend => [
          equateAngles('bend', p + bend + q, a + p + bend, b + q + bend),
        ]),
        ...(lowerBend
          ? [
              relateAngles(
                'zigzag',
                [
                  p + upperBend + lowerBend,
                  b + q + lowerBend,
                  a + p + upperBend,
                  upperBend + lowerBend + q,
                ],
                [1, 1, -1, -1],
              ),
            ]
          : []),
      ]),
    );
  });
}

/** Where two bisectors of a triangle meet. */
function listIncenterRelations(
  {equalAngles, kind, basePoints}: AngleFigure,
  points: string[],
  nameAngle: (angle: string) => string,
): Relation[] {
  const isBisected = (first: string, second: string) =>
    equalAngles.some(pair =>
      [first, second].every(half =>
        pair.map(nameAngle).includes(nameAngle(half)),
      ),
    );
  return kind === 'polygon' && basePoints.length === 3
    ? listRotations(basePoints).flatMap(([a, b, c]) =>
        points
          .filter(
            point =>
              !basePoints.includes(point) &&
              isBisected(a + b + point, c + b + point) &&
              isBisected(a + c + point, b + c + point),
          )
          .map(point =>
            relateAngles('incenter', [b + point + c, b + a + c], [2, -1], 180),
          ),
      )
    : [];
}

/** Each theorem is proposed for every arrangement of its points, and `layout` shows which arrangement the figure has. */
export function listRelations(figure: AngleFigure, layout: Layout): Relation[] {
  const points = listPointNames(figure);
  const nameAngle = createAngleNamer(figure, layout);
  const sizes = new Map<string, number>();
  const getSize = (angle: string) => {
    const size =
      sizes.get(angle) ??
      (new Set(angle).size < angle.length
        ? 0
        : measureNamedAngle(layout, angle));
    sizes.set(angle, size);
    return size;
  };
  const isStraight = (angle: string) =>
    getSize(angle) > 179 &&
    extendLine(figure, angle.slice(1)).includes(angle[0]);
  return [
    ...figure.equalAngles.flatMap(([first, second]) => [
      equateAngles('stated', first, second),
      ...(first[1] + first[2] === second[1] + second[0]
        ? [first, second].map(half =>
            relateAngles(
              'bisector',
              [first.slice(0, 2) + second[2], half],
              [1, -2],
            ),
          )
        : []),
    ]),
    ...[figure.target, ...figure.givens]
      .filter(angle => angle.isReflex)
      .map(angle =>
        relateAngleSum('fullTurn', 360, angle.points, angle.points + REFLEX),
      ),
    ...(figure.kind === 'circle'
      ? listCircleRelations(figure, isStraight)
      : []),
    ...listParallelRelations(figure, points),
    ...listPointRelations(points, isStraight),
    ...(figure.kind === 'rays'
      ? []
      : listPolygonRelations(figure, points, isStraight)),
    ...listIncenterRelations(figure, points, nameAngle),
  ]
    .filter(
      ({angles, coefficients, total}) =>
        Math.abs(
          angles.reduce(
            (sum, angle, index) => sum + coefficients[index] * getSize(angle),
            -total,
          ),
        ) < ANGLE_TOLERANCE &&
        angles.every(angle => Math.abs((getSize(angle) % 180) - 90) < 89),
    )
    .map(relation => ({...relation, angles: relation.angles.map(nameAngle)}))
    .filter(({angles}) => new Set(angles).size === angles.length);
}
