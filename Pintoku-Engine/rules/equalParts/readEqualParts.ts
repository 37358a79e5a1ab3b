import type {Polynomial} from '../../math/Polynomial';
import {getValue} from '../../math/evaluatePolynomial';
import {sortVertexNames} from '../mensuration/polygonNames';
import type {QuestionReader} from '../questions/QuestionReader';
import {DECIMAL} from '../shortQuestions/ShortQuestionReader';

/** A side by its two ends, or an angle by its vertex. */
export type Part = string;

export interface EqualPartsQuestion {
  /** The vertices of one parallelogram, or of two congruent polygons in corresponding order. */
  polygons: string[];
  /** Where a parallelogram's diagonals cross. */
  center: string | undefined;
  givens: Map<Part, Polynomial>;
  asked: Part;
  unit: string;
  lengthUnit: string;
  property:
    'corresponding' | 'thirdAngle' | 'opposite' | 'adjacent' | 'diagonal';
  sources: Part[];
  /** LaTeX; absent when the asked part equals its source. */
  expression?: string;
}
type Derivation = Pick<
  EqualPartsQuestion,
  'property' | 'sources' | 'expression'
>;

const POLYGON = '(?:△|[三四]角形)([A-Z]{3,4})';
const PART =
  '(?:[角∠]([A-Z])|(?:辺|線分|対角線)?(?<![A-Z角∠])([A-Z]{2}))(?![A-Z])(?:の(?:長さ|大きさ))?';

function findGiven(
  givens: Map<Part, Polynomial>,
  part: Part,
): Part | undefined {
  return [...givens.keys()].find(
    given => sortVertexNames(given) === sortVertexNames(part),
  );
}

function mapPart(part: Part, from: string, to: string): Part {
  return [...part].map(vertex => to[from.indexOf(vertex)] ?? '?').join('');
}

function deriveFromCongruence(
  [first, second]: string[],
  givens: Map<Part, Polynomial>,
  asked: Part,
): Derivation | null {
  const findImage = (part: Part) =>
    findGiven(givens, mapPart(part, first, second)) ??
    findGiven(givens, mapPart(part, second, first));
  if ([...givens.keys()].some(findImage)) {
    return null;
  }
  const source = findImage(asked);
  if (source) {
    return {property: 'corresponding', sources: [source]};
  }
  const triangle = [first, second].find(
    polygon =>
      polygon.length === 3 && asked.length === 1 && polygon.includes(asked),
  );
  const sources = [...(triangle ?? '')].flatMap(
    vertex => findGiven(givens, vertex) ?? findImage(vertex) ?? [],
  );
  return sources.length === 2
    ? {
        property: 'thirdAngle',
        sources,
        expression: `180-(${sources.map(part => givens.get(part)).join('+')})`,
      }
    : null;
}

function deriveFromParallelogram(
  polygon: string,
  givens: Map<Part, Polynomial>,
  asked: Part,
  center = '',
): Derivation | null {
  // A half turn about the centre maps the parallelogram onto itself.
  const turnPart = (part: Part) =>
    mapPart(
      part,
      polygon + center,
      polygon.slice(2) + polygon.slice(0, 2) + center,
    );
  const angles = [...givens.keys()].filter(part => part.length === 1);
  if (angles.length > 1) {
    return null;
  }
  const opposite = findGiven(givens, turnPart(asked));
  const isHalf = center !== '' && asked.includes(center);
  if (opposite) {
    return {property: isHalf ? 'diagonal' : 'opposite', sources: [opposite]};
  }
  if (asked.length === 1) {
    return angles.length > 0
      ? {
          property: 'adjacent',
          sources: angles,
          expression: `180-${givens.get(angles[0])}`,
        }
      : null;
  }
  const end = asked.replace(center, '')[0];
  const diagonal = end + turnPart(end);
  const source = isHalf
    ? findGiven(givens, diagonal)
    : sortVertexNames(asked) === sortVertexNames(diagonal) &&
      center &&
      (findGiven(givens, asked[0] + center) ??
        findGiven(givens, asked[1] + center));
  return source
    ? {
        property: 'diagonal',
        sources: [source],
        expression: `${givens.get(source)}${isHalf ? '÷' : '×'}2`,
      }
    : null;
}

/** Reads a side or an angle asked of a parallelogram or of congruent polygons. Null unless one property gives it. */
export function readEqualParts(
  reader: QuestionReader,
): EqualPartsQuestion | null {
  const lengthUnit = reader.takeLengthUnit();
  // Only ≡ promises corresponding order; 「合同です」 leaves it to a picture.
  const polygons = (
    reader.takeMatch(`${POLYGON}(?:≡|\\\\equiv)${POLYGON}`) ??
    reader.takeMatch('平行四辺形([A-Z]{4})')
  )?.slice(1);
  if (!polygons) {
    return null;
  }
  const center =
    polygons.length === 1
      ? reader.takeMatch('対角線(?:の交点|が交わ(?:る|った)点)を([A-Z])')?.[1]
      : undefined;
  const measurements = reader.takeMatches(`${PART}[がは=](${DECIMAL})(°|度)?`);
  const givens = new Map(
    measurements.map(([, angle, side, amount]) => [
      angle ?? side,
      getValue(amount),
    ]),
  );
  const [, askedAngle, asked = askedAngle] = reader.takeMatch(PART) ?? [];
  const vertices = polygons.join('') + (center ?? '');
  const isPart = (part: Part) =>
    part !== center &&
    new Set(part).size === part.length &&
    [...part].every(vertex => vertices.includes(vertex));
  if (
    !asked ||
    findGiven(givens, asked) ||
    ![asked, ...givens.keys()].every(isPart) ||
    new Set(vertices).size < vertices.length ||
    polygons[0].length !== polygons.at(-1)!.length ||
    measurements.some(
      ([, angle, , amount, degreeSign]) =>
        Boolean(angle) !== Boolean(degreeSign) ||
        (angle && Number(amount) >= 180),
    )
  ) {
    return null;
  }
  const derivation =
    polygons.length > 1
      ? deriveFromCongruence(polygons, givens, asked)
      : deriveFromParallelogram(polygons[0], givens, asked, center);
  return (
    derivation && {
      polygons,
      center,
      givens,
      asked,
      unit: askedAngle ? '°' : lengthUnit,
      lengthUnit,
      ...derivation,
    }
  );
}
