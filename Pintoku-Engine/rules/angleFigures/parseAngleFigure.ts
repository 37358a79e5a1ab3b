/** Three point names, the vertex in the middle. */
export interface AngleName {
  points: string;
  isReflex: boolean;
}

/** A figure of lines and at most one circle, as its description in words states it. Each letter is a point. */
export interface AngleFigure {
  kind: 'polygon' | 'circle' | 'parallels' | 'rays';
  /** Counterclockwise; for parallels, the two lines from the left. */
  basePoints: string;
  /** The circle's centre, the rays' origin or the polygon's dent; '' if there is none. */
  specialPoint: string;
  isRegular: boolean;
  /** Between the parallels from the top, or outside the circle. */
  freePoints: string;
  /** Three points on a line, in order. */
  alignments: string[];
  equalSides: string[][];
  parallelSides: string[][];
  equalAngles: string[][];
  givens: (AngleName & {degrees: number})[];
  target: AngleName;
  targetRange: [number, number];
}

const MAX_POINT_COUNT = 13;
const LIST = '([A-Z](?:,[A-Z])*)';
const LINE = '[A-Z]{2}(?:の延長)?';
const ANGLE = '(大きいほうの)?∠([A-Z]{3})';
const CORNER_COUNTS = '   三四五六七八';

const joinLetters = (list: string) => list.replace(/[^A-Z]/g, '');

function addAlignments(figure: AngleFigure, lines: string, point: string) {
  figure.alignments.push(
    ...lines
      .split('と')
      .map(line =>
        line.length > 2 ? line.slice(0, 2) + point : line[0] + point + line[1],
      ),
  );
}

function setPolygon(
  figure: AngleFigure,
  dent = '',
  noun: string,
  points: string,
) {
  const [a, b, c, d] = points;
  const isParallelogram = /平行四辺形|長方形/.test(noun);
  if (
    points.length ===
    (isParallelogram ? 4 : CORNER_COUNTS.indexOf(noun.at(-3)!))
  ) {
    Object.assign(figure, {
      kind: 'polygon',
      basePoints: points,
      specialPoint: dent,
      isRegular: noun.startsWith('正'),
    });
  }
  if (isParallelogram) {
    figure.parallelSides.push([a + b, d + c], [a + d, b + c]);
  }
  if (noun === '長方形') {
    figure.givens.push(
      ...[a + b + c, b + c + d, c + d + a, d + a + b].map(corner => ({
        points: corner,
        isReflex: false,
        degrees: 90,
      })),
    );
  }
}

const CLAUSES: [
  string,
  (figure: AngleFigure, ...groups: string[]) => unknown,
][] = [
  [
    '(?:点([A-Z])でへこんだ)?(正?[三四五六七八]角形|平行四辺形|長方形)([A-Z]+)があります。',
    setPolygon,
  ],
  [
    `円([A-Z]?)の周上に,点${LIST}がこの順にあります。`,
    (figure, center, points) =>
      Object.assign(figure, {
        kind: 'circle',
        specialPoint: center,
        basePoints: joinLetters(points),
      }),
  ],
  [
    '直線([A-Z]{2})と直線([A-Z]{2})は平行です。',
    (figure, first, second) =>
      Object.assign(figure, {
        kind: 'parallels',
        basePoints: first + second,
        parallelSides: [[first, second]],
      }),
  ],
  [
    '点([A-Z])から,直線(\\1[A-Z](?:,\\1[A-Z])+)をこの順にひきます。',
    (figure, origin, rays) =>
      Object.assign(figure, {
        kind: 'rays',
        specialPoint: origin,
        basePoints: joinLetters(rays).replaceAll(origin, ''),
      }),
  ],
  [
    `(?:その間|円の外)に点${LIST}があります。`,
    (figure, points) => (figure.freePoints += joinLetters(points)),
  ],
  [
    '([A-Z])([A-Z])は直径です。',
    (figure, first, second) =>
      figure.alignments.push(first + figure.specialPoint + second),
  ],
  [
    `${LIST}は一直線にならんでいます。`,
    (figure, points) => figure.alignments.push(joinLetters(points)),
  ],
  [`(${LINE})上に点([A-Z])があります。`, addAlignments],
  [`(${LINE}(?:と${LINE})+)は点([A-Z])で交わります。`, addAlignments],
  [
    '((?:[A-Z]{2}=)+[A-Z]{2})(?:のとき)?,',
    (figure, chain) => figure.equalSides.push(chain.split('=')),
  ],
  [
    '([A-Z]{2})(?://|∥|\\\\parallel)([A-Z]{2})(?:のとき)?,',
    (figure, ...sides) => figure.parallelSides.push(sides),
  ],
  [
    '∠([A-Z]{3})=∠([A-Z]{3})(?:のとき)?,',
    (figure, ...angles) => figure.equalAngles.push(angles),
  ],
  [
    `${ANGLE}=(\\d+(?:\\.5)?)°(?:のとき)?,`,
    (figure, reflex, points, degrees) =>
      figure.givens.push({
        points,
        isReflex: Boolean(reflex),
        degrees: Number(degrees),
      }),
  ],
  [
    `${ANGLE}(?:は何度ですか|の大きさを求めなさい)(?:。この角は(\\d+)°と(\\d+)°の間とします)?$`,
    (figure, reflex, points, low = '0', high = '360') =>
      Object.assign(figure, {
        target: {points, isReflex: Boolean(reflex)},
        targetRange: [Number(low), Number(high)],
      }),
  ],
];
const CLAUSE_PATTERNS = CLAUSES.map(([source]) => new RegExp(`^${source}`));

export const listPointNames = ({
  basePoints,
  specialPoint,
  freePoints,
  alignments,
}: AngleFigure) => [
  ...new Set(basePoints + specialPoint + freePoints + alignments.join('')),
];

/** Returns null unless `sentence`, in canonical spelling, consists wholly of known clauses about points that it introduces. */
export function parseAngleFigure(sentence: string): AngleFigure | null {
  const figure: AngleFigure = {
    kind: 'polygon',
    basePoints: '',
    specialPoint: '',
    isRegular: false,
    freePoints: '',
    alignments: [],
    equalSides: [],
    parallelSides: [],
    equalAngles: [],
    givens: [],
    target: {points: '', isReflex: false},
    targetRange: [0, 360],
  };
  for (
    let rest = sentence.replace(/(?:角|\\angle)(?=[A-Z]{3})/g, '∠');
    rest !== '';
  ) {
    const matches = CLAUSE_PATTERNS.map(pattern => pattern.exec(rest));
    const index = matches.findIndex(Boolean);
    if (index < 0) {
      return null;
    }
    const [clause, ...groups] = matches[index]!;
    CLAUSES[index][1](figure, ...groups);
    rest = rest.slice(clause.length);
  }
  const names = listPointNames(figure);
  const triples = [
    ...figure.alignments,
    ...figure.equalAngles.flat(),
    ...[figure.target, ...figure.givens].map(({points}) => points),
  ];
  const isKnown = (points: string) =>
    new Set(points).size === points.length &&
    [...points].every(name => names.includes(name));
  return figure.basePoints !== '' &&
    names.length <= MAX_POINT_COUNT &&
    triples.every(({length}) => length === 3) &&
    [
      figure.basePoints,
      ...triples,
      ...figure.equalSides.flat(),
      ...figure.parallelSides.flat(),
    ].every(isKnown)
    ? figure
    : null;
}
