import type {Tone} from '@pintoku/common';

/** Names of CSS variables. `Ink` has text contrast on the surface; `Soft` is a background. */
export type Color =
  | 'text'
  | 'textMuted'
  | 'line'
  | 'grid'
  | 'surface'
  | 'highlight'
  | `${Tone}${'Solid' | 'Ink' | 'Soft'}`;

export interface Paint {
  stroke?: Color;
  strokeWidth?: number;
  isDashed?: boolean;
  fill?: Color;
  fillOpacity?: number;
  /** Adds a marker-pen stroke underneath. */
  isHighlighted?: boolean;
  /** Labels may cover it. */
  isBackground?: boolean;
}

/** The style fields that figure schemas share. */
export interface PartStyle {
  tone?: Tone;
  isHighlighted?: boolean;
  isDashed?: boolean;
}

export interface LabelStyle {
  fontSize?: number;
  color?: Color;
  /** Wraps the label; the default is the width of the figure. */
  maxWidth?: number;
  isHighlighted?: boolean;
  isVertical?: boolean;
  /** Hides the strokes behind the label. */
  hasBackdrop?: boolean;
}

export const INK_PAINT: Paint = {stroke: 'text', strokeWidth: 1.8};
export const THIN_PAINT: Paint = {stroke: 'line', strokeWidth: 1.2};
export const GRID_PAINT: Paint = {
  stroke: 'grid',
  strokeWidth: 1,
  isBackground: true,
};
export const CAPTION_STYLE: LabelStyle = {fontSize: 14, color: 'textMuted'};
export const TICK_STYLE: LabelStyle = {fontSize: 12, color: 'textMuted'};

export function getInkColor({tone}: PartStyle): Color {
  return tone ? `${tone}Ink` : 'text';
}

export function getLabelStyle(part: PartStyle, fontSize?: number): LabelStyle {
  return {
    color: getInkColor(part),
    isHighlighted: part.isHighlighted,
    fontSize,
  };
}

export function getStrokePaint(part: PartStyle): Paint {
  const isEmphasized =
    part.isHighlighted || (part.tone && part.tone !== 'muted');
  return {
    stroke: getInkColor(
      part.isHighlighted ? applyDefaultTone(part, 'primary') : part,
    ),
    strokeWidth: isEmphasized ? 2.4 : 1.8,
    isDashed: part.isDashed,
    isHighlighted: part.isHighlighted,
  };
}

/** A pale fill with an outline; white when `part` has no tone. */
export function getAreaPaint(part: PartStyle): Paint {
  return {
    ...getStrokePaint(part),
    strokeWidth: part.isHighlighted ? 2.4 : 1.5,
    fill: part.tone ? `${part.tone}Soft` : 'surface',
  };
}

/** Returns `part` with `tone` when it has none. */
export function applyDefaultTone<Part extends PartStyle>(
  part: Part,
  tone: Tone,
): Part & {tone: Tone} {
  return {...part, tone: part.tone ?? tone};
}
