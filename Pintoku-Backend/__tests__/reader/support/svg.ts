import {range} from 'es-toolkit';

export const TINT = '#b9d3e3';
export const DASHED = 'stroke-dasharray="7 5"';
export const FAINT = 'stroke="#777" stroke-width="1"';

/** `degrees` run counterclockwise from the right. */
export const movePoint = ([x, y], degrees, distance) => [
  x + distance * Math.cos((degrees * Math.PI) / 180),
  y - distance * Math.sin((degrees * Math.PI) / 180),
];
export const interpolate = (from, to, share = 0.5) =>
  from.map((value, axis) => value + share * (to[axis] - value));
const getDegrees = (from, to) =>
  (Math.atan2(from[1] - to[1], to[0] - from[0]) * 180) / Math.PI;

export const drawPath = (points, style = '') =>
  `<polyline points="${points.join(' ')}" ${style}/>`;
export const drawPolygon = (points, fill = 'none') =>
  `<polygon points="${points.join(' ')}" fill="${fill}"/>`;
export const drawCircle = ([x, y], radius, fill = 'none') =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
export const drawDot = point => drawCircle(point, 3.5, '#222');
export const drawText = ([x, y], text, size = 24) =>
  `<text x="${x}" y="${y + 0.36 * size}" font-size="${size}" text-anchor="middle" fill="#222" stroke="none">${text}</text>`;
export const drawArrow = ([x, y]) =>
  drawPath([
    [x, y - 40],
    [x, y - 5],
  ]) +
  drawPolygon(
    [
      [x, y],
      [x - 5, y - 12],
      [x + 5, y - 12],
    ],
    '#222',
  );

function drawArc(center, radius, start, sweep, closing = '', fill = 'none') {
  return `<path d="M${movePoint(center, start, radius)} A${radius} ${radius} 0 ${Number(sweep > 180)} 0 ${movePoint(center, start + sweep, radius)}${closing}" fill="${fill}"/>`;
}
export const drawSector = (center, radius, start, sweep, fill = 'none') =>
  drawArc(center, radius, start, sweep, ` L${center} Z`, fill);

/** Marks the angle counterclockwise from `from` to `to`. */
export function drawAngle(from, vertex, to, text) {
  const start = getDegrees(vertex, from);
  const sweep = (getDegrees(vertex, to) - start + 360) % 360;
  return (
    drawArc(vertex, 26, start, sweep) +
    drawText(
      movePoint(vertex, start + sweep / 2, Math.max(58, 2700 / sweep)),
      text,
    )
  );
}

export function drawRightAngle(from, vertex, to) {
  const [first, second] = [from, to].map(end => getDegrees(vertex, end));
  return drawPath([
    movePoint(vertex, first, 14),
    movePoint(movePoint(vertex, first, 14), second, 14),
    movePoint(vertex, second, 14),
  ]);
}

/** Labels the span on the right-hand side of the way from `from` to `to`. */
export function drawLength(from, to, text, hasBrace = false) {
  const normal = getDegrees(from, to) - 90;
  const middle = interpolate(from, to);
  const clearance =
    20 + (7 * text.length - 6) * Math.abs(Math.cos((normal * Math.PI) / 180));
  const brace = `<path d="M${from} Q${movePoint(middle, normal, 30)} ${to}" stroke-width="1.2" stroke-dasharray="3 3"/>`;
  return (
    (hasBrace ? brace : '') +
    drawText(movePoint(middle, normal, clearance + (hasBrace ? 15 : 0)), text)
  );
}

export const drawNames = (center, points) =>
  Object.entries(points)
    .map(([name, point]) =>
      drawText(movePoint(point, getDegrees(center, point), 20), name),
    )
    .join('');

export function drawEllipse([x, y], radius, hasHiddenHalf) {
  return range(2)
    .map(
      sweep =>
        `<path d="M${x - radius} ${y} A${radius} ${0.3 * radius} 0 0 ${sweep} ${x + radius} ${y}" ${sweep && hasHiddenHalf ? DASHED : ''}/>`,
    )
    .join('');
}

export const wrapDrawing = parts =>
  `<g stroke="#222" stroke-width="2" stroke-linejoin="round" fill="none">${parts.flat(3).join('')}</g>`;
