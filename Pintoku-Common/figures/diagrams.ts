import {z} from 'zod';
import {
  countSchema,
  labelSchema,
  labelledShape,
  rangeSchema,
  strokeShape,
  styleShape,
} from './parts';

const spanShape = {from: z.number(), to: z.number(), ...labelledShape};

/** Tapes share one scale. `isLine` draws a segment diagram (線分図). */
export const tapeDiagramSchema = z.object({
  type: z.literal('tapeDiagram'),
  isLine: z.boolean().optional(),
  tapes: z.array(
    z.object({
      label: labelSchema.optional(),
      segments: z.array(z.object({length: z.number().min(0), ...strokeShape})),
      /** `from` and `to` are distances from the tape's left end. */
      braces: z
        .array(z.object({side: z.enum(['above', 'below']), ...spanShape}))
        .optional(),
    }),
  ),
});

export const numberLineSchema = z.object({
  type: z.literal('numberLine'),
  range: rangeSchema,
  /** Spacing of the unlabelled ticks. */
  tickStep: z.number().positive().optional(),
  /** Labelled ticks, below the line. */
  ticks: z.array(z.object({value: z.number(), label: labelSchema})),
  /** Dots, labelled above the line. */
  points: z
    .array(
      z.object({
        value: z.number(),
        isOpen: z.boolean().optional(),
        ...labelledShape,
      }),
    )
    .optional(),
  arrows: z.array(z.object(spanShape)).optional(),
  intervals: z.array(z.object(spanShape)).optional(),
});

/** Two lines from a shared zero; `position` is on any one positive scale. */
export const doubleNumberLineSchema = z.object({
  type: z.literal('doubleNumberLine'),
  topLabel: labelSchema,
  bottomLabel: labelSchema,
  marks: z.array(
    z.object({
      position: z.number(),
      top: labelSchema,
      bottom: labelSchema,
      ...styleShape,
    }),
  ),
  /** Drawn on both lines, between two positions. */
  arrows: z.array(z.object(spanShape)).optional(),
});

/** Each whole has `denominator` parts; runs past one whole continue into the next. */
export const fractionBarsSchema = z.object({
  type: z.literal('fractionBars'),
  bars: z.array(
    z.object({
      label: labelSchema.optional(),
      denominator: countSchema.min(1),
      /** The denominator before 通分; its cuts are drawn heavier. */
      coarseDenominator: countSchema.min(1).optional(),
      runs: z.array(
        z.object({
          count: z.number().int().min(0).max(600),
          isCrossed: z.boolean().optional(),
          ...styleShape,
        }),
      ),
    }),
  ),
});

const areaSideSchema = z.array(
  z.object({length: z.number().positive(), label: labelSchema}),
);

/** A rectangle cut into `rows` by `columns` tiles, for the distributive law. */
export const areaModelSchema = z.object({
  type: z.literal('areaModel'),
  rows: areaSideSchema,
  columns: areaSideSchema,
  cells: z.array(z.array(z.object(labelledShape))),
});

/** 関係図: `links[i]` joins `nodes[i]` to `nodes[i + 1]`. */
export const relationDiagramSchema = z.object({
  type: z.literal('relationDiagram'),
  nodes: z.array(z.object({text: labelSchema, ...labelledShape})),
  links: z.array(
    z.object({
      forwardLabel: labelSchema,
      backwardLabel: labelSchema.optional(),
      ...styleShape,
    }),
  ),
});

const panSchema = z.array(
  z.object({
    label: labelSchema,
    shape: z.enum(['box', 'weight']),
    isCrossed: z.boolean().optional(),
    ...styleShape,
  }),
);

/** Level balances, one under another. Boxes are unknowns. */
export const balanceSchema = z.object({
  type: z.literal('balance'),
  balances: z.array(
    z.object({
      left: panSchema,
      right: panSchema,
      label: labelSchema.optional(),
    }),
  ),
});

/** 樹形図: paths from root to leaf; consecutive paths share their common prefix. */
export const treeSchema = z.object({
  type: z.literal('tree'),
  levelLabels: z.array(labelSchema).optional(),
  paths: z
    .array(z.object({nodes: z.array(labelSchema), ...labelledShape}))
    .max(24),
});
