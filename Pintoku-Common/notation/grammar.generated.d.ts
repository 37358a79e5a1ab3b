// Types of the parser that `npm run build:grammar` compiles from grammar.peggy.
import type {Notation} from './types';

export function parse(source: string): Notation;
export class SyntaxError extends Error {}
