import type {Figure, FigureOf} from '@pintoku/common';

const createSolid = (
  shape: FigureOf<'solid'>['shape'],
  fields: Partial<FigureOf<'solid'>>,
): Figure => ({type: 'solid', shape, width: 6, depth: 4, height: 5, ...fields});

export const SHAPE_FIGURES: Figure[] = [
  {
    type: 'geometry',
    elements: [
      {
        kind: 'polygon',
        points: [
          [0, 0],
          [8, 0],
          [2, 3],
        ],
        tone: 'secondary',
      },
      {
        kind: 'segment',
        from: [2, 3],
        to: [2, 0],
        isDashed: true,
        label: '3cm',
        tone: 'primary',
      },
      {
        kind: 'segment',
        from: [0, 0],
        to: [8, 0],
        label: '8cm',
        mark: 'doubleTick',
      },
      {kind: 'angle', vertex: [2, 0], from: [8, 0], to: [2, 3], isRight: true},
      {kind: 'angle', vertex: [0, 0], from: [8, 0], to: [2, 3], label: '56°'},
      {
        kind: 'angle',
        vertex: [8, 0],
        from: [0, 0],
        to: [2, 3],
        label: '$x$',
        tone: 'primary',
        isHighlighted: true,
      },
      {kind: 'point', at: [2, 3], label: 'A'},
      {kind: 'point', at: [0, 0], label: 'B'},
      {kind: 'point', at: [8, 0], label: 'C'},
    ],
  },
  {
    type: 'geometry',
    elements: [
      {
        kind: 'circle',
        center: [0, 0],
        radius: 6,
        isDashed: true,
        tone: 'muted',
      },
      {
        kind: 'sector',
        center: [0, 0],
        radius: 6,
        startDegrees: 0,
        endDegrees: 10,
        tone: 'primary',
      },
      {
        kind: 'arc',
        center: [0, 0],
        radius: 6,
        startDegrees: 0,
        endDegrees: 10,
        label: '$\\ell$',
        isHighlighted: true,
      },
      {
        kind: 'angle',
        vertex: [0, 0],
        from: [1, 0],
        to: [1, 0.176],
        label: '10°',
      },
      {kind: 'segment', from: [0, 0], to: [6, 0], label: '6cm'},
      {kind: 'point', at: [0, 0], label: 'O'},
      {kind: 'text', at: [-2, -3], label: '350°'},
    ],
  },
  createSolid('cuboid', {
    widthLabel: '6cm',
    depthLabel: '4cm',
    heightLabel: '5cm',
    hasUnitCubes: true,
  }),
  createSolid('cuboid', {
    width: 120,
    widthLabel: '120cm',
    depthLabel: '4cm',
    heightLabel: '5cm',
    diagonalLabel: '$x$',
    highlightedPart: 'base',
  }),
  createSolid('triangularPrism', {
    widthLabel: '6cm',
    depthLabel: '4cm',
    heightLabel: '5cm',
    highlightedPart: 'base',
  }),
  createSolid('pyramid', {
    widthLabel: '6cm',
    heightLabel: '5cm',
    highlightedPart: 'height',
  }),
  createSolid('cylinder', {
    radiusLabel: '3cm',
    heightLabel: '5cm',
    highlightedPart: 'side',
  }),
  createSolid('cone', {
    height: 4,
    radiusLabel: '3cm',
    heightLabel: '4cm',
    slantLabel: '5cm',
  }),
  createSolid('sphere', {radiusLabel: '3cm'}),
  createSolid('hemisphere', {widthLabel: '6cm', highlightedPart: 'base'}),
];
