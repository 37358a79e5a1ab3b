import {z} from 'zod';
import {
  labelSchema,
  labelledShape,
  pointSchema,
  strokeShape,
  styleShape,
} from './parts';

const geometryElementSchema = z.discriminatedUnion('kind', [
  /** Filled when it has a tone; the label sits at its centre. */
  z.object({
    kind: z.literal('polygon'),
    points: z.array(pointSchema),
    ...strokeShape,
  }),
  /** The label sits beside the midpoint, away from the drawing's centre. */
  z.object({
    kind: z.literal('segment'),
    from: pointSchema,
    to: pointSchema,
    mark: z.enum(['arrow', 'parallel', 'tick', 'doubleTick']).optional(),
    ...strokeShape,
  }),
  z.object({
    kind: z.literal('circle'),
    center: pointSchema,
    radius: z.number().positive(),
    ...strokeShape,
  }),
  /** Counterclockwise from the positive x axis. */
  z.object({
    kind: z.enum(['arc', 'sector']),
    center: pointSchema,
    radius: z.number().positive(),
    startDegrees: z.number(),
    endDegrees: z.number(),
    ...strokeShape,
  }),
  /** Marks the smaller angle between the two rays, or the larger when `isReflex`. */
  z.object({
    kind: z.literal('angle'),
    vertex: pointSchema,
    from: pointSchema,
    to: pointSchema,
    isRight: z.boolean().optional(),
    isReflex: z.boolean().optional(),
    ...labelledShape,
  }),
  z.object({kind: z.literal('point'), at: pointSchema, ...labelledShape}),
  z.object({
    kind: z.literal('text'),
    at: pointSchema,
    label: labelSchema,
    ...styleShape,
  }),
]);
export type GeometryElement = z.infer<typeof geometryElementSchema>;

/** Any plane drawing, scaled to fit: shapes, angles, parallels, nets, constructions. */
export const geometrySchema = z.object({
  type: z.literal('geometry'),
  elements: z.array(geometryElementSchema).max(120),
});

/**
 * For round solids `width` is the diameter. A triangular prism stands on a right
 * triangle: `width` and `depth` are its legs, and `slantLabel` its hypotenuse.
 * A pyramid's `slantLabel` is the height of a side face, and `diagonalLabel` a side edge.
 */
export const solidSchema = z.object({
  type: z.literal('solid'),
  shape: z.enum([
    'cuboid',
    'triangularPrism',
    'cylinder',
    'pyramid',
    'cone',
    'sphere',
    'hemisphere',
  ]),
  width: z.number().positive(),
  depth: z.number().positive().optional(),
  height: z.number().positive().optional(),
  widthLabel: labelSchema.optional(),
  depthLabel: labelSchema.optional(),
  heightLabel: labelSchema.optional(),
  radiusLabel: labelSchema.optional(),
  slantLabel: labelSchema.optional(),
  diagonalLabel: labelSchema.optional(),
  hasUnitCubes: z.boolean().optional(),
  highlightedPart: z.enum(['base', 'side', 'height']).optional(),
});
