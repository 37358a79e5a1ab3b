import {z} from 'zod';
import {
  labelSchema,
  labelledShape,
  pointSchema,
  rangeSchema,
  strokeShape,
} from './parts';

export const coordinatePlaneSchema = z.object({
  type: z.literal('coordinatePlane'),
  xRange: rangeSchema,
  yRange: rangeSchema,
  xLabel: labelSchema.optional(),
  yLabel: labelSchema.optional(),
  /** Omits the grid and the axis numbers, so that no value can be read off. */
  isSketch: z.boolean().optional(),
  /** line: y = ax + b; parabola: y = ax²; hyperbola: y = a / x. */
  curves: z
    .array(
      z.object({
        kind: z.enum(['line', 'parabola', 'hyperbola']),
        a: z.number(),
        b: z.number().optional(),
        ...strokeShape,
      }),
    )
    .optional(),
  segments: z
    .array(z.object({from: pointSchema, to: pointSchema, ...strokeShape}))
    .optional(),
  points: z.array(z.object({at: pointSchema, ...labelledShape})).optional(),
});

export const barChartSchema = z.object({
  type: z.literal('barChart'),
  isHistogram: z.boolean().optional(),
  unitLabel: labelSchema.optional(),
  bars: z.array(
    z.object({
      value: z.number(),
      valueLabel: labelSchema.optional(),
      ...labelledShape,
    }),
  ),
  /** A horizontal line, such as the mean. */
  referenceLine: z.object({value: z.number(), ...labelledShape}).optional(),
});

/** `marks` are the minimum, the three quartiles and the maximum. */
export const boxPlotSchema = z.object({
  type: z.literal('boxPlot'),
  marks: z.array(z.object({value: z.number(), ...labelledShape})).length(5),
});
