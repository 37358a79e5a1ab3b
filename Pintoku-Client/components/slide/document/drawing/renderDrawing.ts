import {round} from 'es-toolkit';
import {
  DEFAULT_FONT_SIZE,
  type Drawing,
  type Label,
  type Shape,
} from './Drawing';
import type {Color, Paint} from './paints';
import {getSize, padBox, type Box, type Size} from './vectors';

/** Room for stroke widths and highlights, which bounds leave out. */
export const DRAWING_MARGIN = 4;

interface RenderedDrawing extends Size {
  html: string;
}

function formatLength(length: number): string {
  return String(round(length, 2));
}

function formatColor(color?: Color): string {
  return color ? `var(--${color})` : 'none';
}

function renderShape(shape: Shape, paint: Paint): string {
  const style = [
    `fill:${formatColor(paint.fill)}`,
    `fill-opacity:${paint.fillOpacity ?? 1}`,
    `stroke:${formatColor(paint.stroke)}`,
    `stroke-width:${paint.strokeWidth ?? 1}`,
    `stroke-dasharray:${paint.isDashed ? '4 5' : 'none'}`,
  ].join(';');
  if (shape.kind !== 'rect') {
    const points = shape.points.flat().map(formatLength).join(' ');
    return `<${shape.kind} points="${points}" style="${style}"/>`;
  }
  const attributes = Object.entries({
    x: shape.box.left,
    y: shape.box.top,
    ...getSize(shape.box),
    rx: shape.cornerRadius,
  })
    .map(([name, length]) => `${name}="${formatLength(length)}"`)
    .join(' ');
  return `<rect ${attributes} style="${style}"/>`;
}

function renderLabel({box, style}: Label, bounds: Box, html: string): string {
  const classNames = [
    'label',
    style.hasBackdrop && 'hasBackdrop',
    style.isVertical && 'isVertical',
    style.isHighlighted && 'isHighlighted',
  ].filter(Boolean);
  const declarations = [
    `left:${formatLength(box.left - bounds.left)}px`,
    `top:${formatLength(box.top - bounds.top)}px`,
    `width:${formatLength(getSize(box).width)}px`,
    `font-size:${style.fontSize ?? DEFAULT_FONT_SIZE}px`,
    `color:${formatColor(style.color ?? 'text')}`,
  ];
  return `<div class="${classNames.join(' ')}" style="${declarations.join(';')}">${html}</div>`;
}

/** Labels are HTML over the SVG, because WebKit misplaces KaTeX inside a foreignObject. */
export function renderDrawing(
  drawing: Drawing,
  renderText: (markup: string) => string,
): RenderedDrawing {
  const bounds = padBox(drawing.bounds, DRAWING_MARGIN);
  const {width, height} = getSize(bounds);
  const viewBox = [bounds.left, bounds.top, width, height]
    .map(formatLength)
    .join(' ');
  const highlights = drawing.shapes
    .filter(shape => shape.paint.isHighlighted)
    .map(shape => renderShape(shape, {stroke: 'highlight', strokeWidth: 10}));
  const shapes = drawing.shapes.map(shape => renderShape(shape, shape.paint));
  const labels = drawing.labels.map(label =>
    renderLabel(label, bounds, renderText(label.markup)),
  );
  return {
    width,
    height,
    html: `<svg viewBox="${viewBox}" aria-hidden="true">${highlights.join('')}${shapes.join('')}</svg>${labels.join('')}`,
  };
}
