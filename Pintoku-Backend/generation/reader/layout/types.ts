import type {Box} from '../image/box';
import type {Component} from '../image/components';

/** A component that is a character, part of one, or several that touch. */
export interface Glyph extends Component {
  kind: 'glyph';
}

/** Notation that does not fit on one baseline. */
export interface Structure extends Box {
  kind:
    'box' | 'fraction' | 'column' | 'system' | 'root' | 'bracket' | 'exponent';
  /** Its contents in reading order. */
  rows: Line[];
  /** Where the centre of the surrounding line passes through it. */
  axisY: number;
  glyphHeight: number;
}

export type Item = Glyph | Structure;

export interface Line extends Box {
  /** From left to right. */
  items: Item[];
  glyphHeight: number;
  /** Follows a line that slopes or curves. */
  getAxisY(x: number): number;
}
