import {PARALLEL_SIGN, SIMILAR_SIGN} from '../formulas/namedParts';
import type {QuestionReader} from '../questions/QuestionReader';

/** Two equal sides (AB) or angles (ABC), with the textbook's phrase for why. */
export interface Equality {
  left: string;
  right: string;
  basis: string;
}

export interface TriangleFacts {
  /** The two triangles of the claim, with their vertices in corresponding order. */
  triangles: [string, string];
  equalities: Equality[];
  /** Three collinear points in order. */
  lines: string[];
  parallels: [string, string][];
  rightAngles: string[];
}

const CLAIM_SIGNS = {合同: String.raw`(?:≡|\\equiv)`, 相似: SIMILAR_SIGN};
export type Claim = keyof typeof CLAIM_SIGNS;

const SEGMENT = '(?:線分|斜辺|底辺|辺|対角線)?([A-Z])([A-Z])';
const GIVEN = '仮定から';

/** Each pattern with what its captured letters add to the facts. */
const FACT_READERS: [
  string,
  (facts: TriangleFacts, letters: string[]) => void,
][] = [
  [
    `${SEGMENT}[と,]${SEGMENT}(?:が,?(それぞれの中)?点|と?の交点を)([A-Z])(?:で交わ(?:っている|っています|っていて|る|り))?`,
    (facts, [a, b, c, d, isMidpoint, o]) => {
      facts.lines.push(a + o + b, c + o + d);
      facts.equalities.push(
        ...(isMidpoint
          ? [
              {left: a + o, right: b + o, basis: GIVEN},
              {left: c + o, right: d + o, basis: GIVEN},
            ]
          : []),
      );
    },
  ],
  [
    `${SEGMENT},${SEGMENT}上に,?(?:それぞれ)?,?点([A-Z]),([A-Z])`,
    (facts, [a, b, c, d, p, q]) => facts.lines.push(a + p + b, c + q + d),
  ],
  [
    `${SEGMENT}上に,?点([A-Z])`,
    (facts, [a, b, p]) => facts.lines.push(a + p + b),
  ],
  [
    `${SEGMENT}の中点を([A-Z])`,
    (facts, [a, b, m]) => {
      facts.lines.push(a + m + b);
      facts.equalities.push({
        left: a + m,
        right: b + m,
        basis: `${m}は中点だから`,
      });
    },
  ],
  [
    `(?:頂角)?∠([A-Z])の二等分線と${SEGMENT}と?の交点を([A-Z])`,
    (facts, [a, b, c, d]) => {
      facts.lines.push(b + d + c);
      facts.equalities.push({
        left: b + a + d,
        right: c + a + d,
        basis: `${a}${d}は角の二等分線だから`,
      });
    },
  ],
  [
    `(?:頂点|点)?([A-Z])から${SEGMENT}に垂線[A-Z]([A-Z])を[ひ引](?:きます|く|き)`,
    (facts, [a, b, c, d]) => {
      facts.lines.push(b + d + c);
      facts.rightAngles.push(a + d + b, a + d + c);
    },
  ],
  [
    '平行四辺形([A-Z])([A-Z])([A-Z])([A-Z])',
    (facts, [a, b, c, d]) => {
      const pairs: [string, string][] = [
        [a + b, d + c],
        [a + d, b + c],
      ];
      facts.parallels.push(...pairs);
      facts.equalities.push(
        ...pairs.map(([left, right]) => ({
          left,
          right,
          basis: '平行四辺形の対辺は等しいから',
        })),
      );
    },
  ],
  [
    '(?:∠([A-Z]{3})=)?∠([A-Z]{3})=90°',
    (facts, angles) => facts.rightAngles.push(...angles.filter(Boolean)),
  ],
  [
    '∠([A-Z]{3})=∠([A-Z]{3})',
    (facts, [left, right]) =>
      facts.equalities.push({left, right, basis: GIVEN}),
  ],
  [
    '([A-Z]{2})=([A-Z]{2})',
    (facts, [left, right]) =>
      facts.equalities.push({left, right, basis: GIVEN}),
  ],
  [
    `([A-Z]{2})${PARALLEL_SIGN}([A-Z]{2})`,
    (facts, [left, right]) => facts.parallels.push([left, right]),
  ],
];

export function readTriangleFacts(
  reader: QuestionReader,
  claim: Claim,
): TriangleFacts | null {
  const goal = reader.takeMatch(
    `△([A-Z]{3})(?:${CLAIM_SIGNS[claim]}△([A-Z]{3})|と△([A-Z]{3})[はが]${claim})(?:である|となる|になる)?(?:こと)?を,?証明`,
  );
  if (!goal) {
    return null;
  }
  const facts: TriangleFacts = {
    triangles: [goal[1], goal[2] ?? goal[3]],
    equalities: [],
    lines: [],
    parallels: [],
    rightAngles: [],
  };
  const [, corner, triangle] =
    reader.takeMatch(/∠([A-Z])=90°(?:の|である)(?:直角三角形|△)([A-Z]{3})/) ??
    [];
  facts.rightAngles.push(
    ...(corner ? [[...triangle.replace(corner, '')].join(corner)] : []),
  );
  for (const [pattern, addFacts] of FACT_READERS) {
    reader
      .takeMatches(pattern)
      .forEach(match => addFacts(facts, match.slice(1)));
  }
  reader.takeMatches(
    /[右下]?の?図(?:のように|において)?|(?:△|(?:二等辺)?三角形|四角形|台形)[A-Z]{3,4}|対角線[A-Z]{2}を[ひ引](?:きます|く|き)|2つの|使う条件はどれ|において|となるように|と(?:ります|る|り)|とし(?=,)/,
  );
  return facts;
}
