import {sortLetters} from '../formulas/namedParts';
import {findPlacement, type Placement} from './configurations';
import type {Claim, Equality, TriangleFacts} from './triangleFacts';

/** The parts that each criterion needs: S is the side opposite a vertex, A its angle, R its angle when right. */
export const CRITERIA: Record<Claim, Record<string, string[]>> = {
  合同: {
    '3組の辺': ['S0 S1 S2'],
    '2組の辺とその間の角': ['S1 S2 A0'],
    '1組の辺とその両端の角': ['S0 A1 A2'],
    直角三角形の斜辺と1つの鋭角: ['R0 S0 A1', 'R0 S0 A2'],
    直角三角形の斜辺と他の1辺: ['R0 S0 S1', 'R0 S0 S2'],
  },
  相似: {
    '3組の辺の比': [],
    '2組の辺の比とその間の角': [],
    '2組の角': ['A0 A1'],
  },
};
const RIGHT_ANGLE_BASIS = 'どちらも直角だから';

export interface TriangleProof {
  claim: Claim;
  facts: TriangleFacts;
  placement: Placement;
  equalities: Equality[];
  criterion: string;
}

/** Names a side or angle so that every name of the same part is equal. */
function getPartKey({lines}: TriangleFacts, name: string): string {
  const vertex = name[1];
  const getRayEnd = (point: string) =>
    lines
      .flatMap(line => [line, [...line].reverse().join('')])
      .find(line => line.startsWith(vertex + point))?.[2] ?? point;
  return name.length === 2
    ? sortLetters(name)
    : vertex + sortLetters(getRayEnd(name[0]) + getRayEnd(name[2]));
}

/** For two angles with one arm on each parallel and the other on one transversal. */
function findParallelBasis(
  {lines, parallels}: TriangleFacts,
  left: string,
  right: string,
): string | undefined {
  for (const armIndex of [0, 2]) {
    const arms = [left, right]
      .map(angle => sortLetters(angle[1] + angle[armIndex]))
      .sort();
    const transversal = sortLetters(
      [
        ...new Set(
          left[1] + right[1] + left[2 - armIndex] + right[2 - armIndex],
        ),
      ].join(''),
    );
    const line =
      transversal.length === 2
        ? transversal
        : lines.find(candidate => sortLetters(candidate) === transversal);
    if (
      line &&
      parallels.some(pair => `${pair.map(sortLetters).sort()}` === `${arms}`)
    ) {
      const isBetween =
        line.length === 2 || ![left[1], right[1]].includes(line[1]);
      return `平行線の${isBetween ? '錯角' : '同位角'}は等しいから`;
    }
  }
  return undefined;
}

function findBasis(
  facts: TriangleFacts,
  left: string,
  right: string,
): string | undefined {
  const listKeys = (...names: string[]) =>
    names.map(name => getPartKey(facts, name)).sort();
  const keys = listKeys(left, right);
  const given = facts.equalities.find(
    equality => `${listKeys(equality.left, equality.right)}` === `${keys}`,
  );
  if (given || keys[0] === keys[1] || left.length === 2) {
    return keys[0] === keys[1]
      ? `共通な${left.length === 2 ? '辺' : '角'}だから`
      : given?.basis;
  }
  if (keys.every(key => listKeys(...facts.rightAngles).includes(key))) {
    return RIGHT_ANGLE_BASIS;
  }
  const crossingLines = facts.lines.filter(
    line => line[1] === left[1] && line[1] === right[1],
  );
  return crossingLines.length === 2 && new Set(left + right).size === 5
    ? '対頂角は等しいから'
    : findParallelBasis(facts, left, right);
}

/** Null unless the claim follows from the facts by one criterion, in a standard figure. */
export function proveTriangles(
  facts: TriangleFacts,
  claim: Claim,
): TriangleProof | null {
  const placement = findPlacement(facts, {isCongruent: claim === '合同'});
  const findEquality = (
    [kind, offset]: string,
    rotation: number,
  ): Equality | null => {
    const [left, right] = facts.triangles.map(triangle => {
      const vertex = triangle[(Number(offset) + rotation) % 3];
      return [...triangle.replace(vertex, '')].join(kind === 'S' ? '' : vertex);
    });
    const basis = findBasis(facts, left, right);
    return basis && (kind !== 'R' || basis === RIGHT_ANGLE_BASIS)
      ? {left, right, basis}
      : null;
  };
  for (const [criterion, patterns] of Object.entries(CRITERIA[claim])) {
    for (const pattern of patterns) {
      for (const rotation of [0, 1, 2]) {
        const equalities = pattern
          .split(' ')
          .map(part => findEquality(part, rotation));
        if (placement && equalities.every(equality => equality !== null)) {
          return {claim, facts, placement, equalities, criterion};
        }
      }
    }
  }
  return null;
}
