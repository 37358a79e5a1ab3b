import {getValue} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import type {QuestionReader} from '../questions/QuestionReader';
import type {Reading} from './types';

/** Pattern sources for symbols that publishers typeset in several ways. */
export const PARALLEL_SIGN = String.raw`(?:\\mathbin\{//\}|//|\\parallel|[∥‖⫽])`;
export const SIMILAR_SIGN = String.raw`(?:∽|\\backsim|\\sim)`;

const PART_PATTERNS = {
  side: '(?:線分|辺)?(?<![A-Z∠△])([A-Z]{2})(?![A-Z])',
  angle: '∠([A-Z]{3}|[A-Z](?![A-Z])(?:の外角)?)',
};

interface NamedPart {
  name: string;
  /** Absent when the part is asked for. */
  value?: Polynomial;
}

/** AB and BA are one side. */
export function sortLetters(name: string): string {
  return [...name].sort().join('');
}

/** Every AB＝6 or ∠A＝50°, then every bare AB or ∠A. */
export function readNamedParts(
  reader: QuestionReader,
  kind: keyof typeof PART_PATTERNS,
): NamedPart[] {
  const match =
    reader.takeMatch(`${PART_PATTERNS[kind]}<is><number>(?:°|度)?`) ??
    reader.takeMatch(`${PART_PATTERNS[kind]}(?:の(?:長さ|大きさ))?(?![=:])`);
  return match
    ? [
        {name: match[1], value: match[2] ? getValue(match[2]) : undefined},
        ...readNamedParts(reader, kind),
      ]
    : [];
}

/** Assigns each part to the quantity that `getLetter` picks. Null when a part has none, or two share one. */
export function assignParts(
  parts: NamedPart[],
  getLetter: (name: string) => string | undefined,
  prefix = '',
): Reading | null {
  const entries = parts.map(
    part => [getLetter(part.name) ?? '', part] as const,
  );
  const letters = new Set(entries.map(([letter]) => letter));
  if (letters.has('') || letters.size < parts.length) {
    return null;
  }
  return {
    givens: Object.fromEntries(
      entries.flatMap(([letter, {value}]) => (value ? [[letter, value]] : [])),
    ),
    asked: entries.flatMap(([letter, {value}]) => (value ? [] : [letter])),
    names: Object.fromEntries(
      entries.map(([letter, {name}]) => [letter, prefix + name]),
    ),
  };
}

/** The vertex of ∠B or ∠ABC, provided that all its letters belong to `polygon`. */
export function getAngleVertex(name: string, polygon: string): string {
  return [...name].every(letter => polygon.includes(letter))
    ? name[(name.length - 1) / 2]
    : '?';
}
