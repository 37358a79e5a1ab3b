import {range} from 'es-toolkit';
import {getUnitVector, movePoint, sampleCurve} from '../drawing/vectors';

const PETAL_COUNT = 8;
const SPIRAL_DEGREES = 900;

const SPIRAL = sampleCurve(
  ratio =>
    movePoint([0, 0], getUnitVector(-SPIRAL_DEGREES * ratio), 3 + 27 * ratio),
  90,
);
const PETALS = range(PETAL_COUNT).map(
  index =>
    `A13 13 0 1 1 ${movePoint([0, 0], getUnitVector(-SPIRAL_DEGREES - ((index + 1) * 360) / PETAL_COUNT), 32)}`,
);
const PATH = `M${SPIRAL.join(' ')}${PETALS.join('')}`;

/** The flower circle that a teacher draws on good work. */
const Hanamaru = () => (
  <svg className="hanamaru" viewBox="-52 -52 104 104" aria-hidden>
    <path d={PATH} pathLength={1} />
  </svg>
);

export default Hanamaru;
