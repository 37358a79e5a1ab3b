import {parse, SyntaxError as GrammarError} from './grammar.generated';
import {normalizeNotation} from './normalize';
import {isExpression} from './traverse';
import type {Expression, Notation} from './types';

const MAX_NOTATION_LENGTH = 600;
const MAX_NOTATION_DEPTH = 12;

function getBracketDepth(source: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const character of source) {
    if ('({['.includes(character)) {
      maxDepth = Math.max(maxDepth, ++depth);
    } else if (')}]'.includes(character)) {
      depth--;
    }
  }
  return maxDepth;
}

/**
 * Parses LaTeX or typed notation. Returns null unless all of `source` is in the
 * grammar and within MAX_NOTATION_LENGTH and MAX_NOTATION_DEPTH.
 */
export function parseNotation(source: string): Notation | null {
  const normalized = normalizeNotation(source);
  if (
    normalized.length > MAX_NOTATION_LENGTH ||
    getBracketDepth(normalized) > MAX_NOTATION_DEPTH
  ) {
    return null;
  }
  try {
    return parse(normalized);
  } catch (error) {
    if (error instanceof GrammarError) {
      return null;
    }
    throw error;
  }
}

/** Like parseNotation, but null also for a relation, ratio, point or list. */
export function parseExpression(source: string): Expression | null {
  const notation = parseNotation(source);
  return notation && isExpression(notation) ? notation : null;
}
