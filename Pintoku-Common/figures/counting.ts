import {z} from 'zod';
import {countSchema, indexSchema, labelSchema, styleShape} from './parts';

/** Consecutive counters of one style; a highlighted run is circled. */
const counterRunSchema = z.object({
  count: countSchema,
  isCrossed: z.boolean().optional(),
  ...styleShape,
});

export const tenFrameSchema = z.object({
  type: z.literal('tenFrame'),
  /** Left to right. A framed set has ten cells and dashed outlines in the empty ones. */
  sets: z.array(
    z.object({
      isFramed: z.boolean(),
      runs: z.array(counterRunSchema),
      label: labelSchema.optional(),
    }),
  ),
  arrow: z.object({fromIndex: indexSchema, toIndex: indexSchema}).optional(),
});

/** さくらんぼ: `terms` is one line (["8", "＋", "5"]); `parts` hang from `terms[splitIndex]`. */
export const numberBondSchema = z.object({
  type: z.literal('numberBond'),
  terms: z.array(labelSchema),
  splitIndex: indexSchema,
  parts: z.array(z.object({label: labelSchema, ...styleShape})),
});

/** Rows of counters, aligned one to one for comparing and for ordinals. */
export const countersSchema = z.object({
  type: z.literal('counters'),
  rows: z.array(
    z.object({
      label: labelSchema.optional(),
      runs: z.array(counterRunSchema.extend({label: labelSchema.optional()})),
    }),
  ),
});

/** Plates that each hold `itemCount` counters, with `remainderCount` loose ones. */
export const groupsSchema = z.object({
  type: z.literal('groups'),
  groupCount: countSchema,
  itemCount: countSchema,
  remainderCount: countSchema.optional(),
  highlightedGroupCount: countSchema.optional(),
  groupLabel: labelSchema.optional(),
  remainderLabel: labelSchema.optional(),
});

/** Dots, or unit squares for an area grid. Regions colour rectangles of cells. */
export const arraySchema = z.object({
  type: z.literal('array'),
  cellShape: z.enum(['dot', 'square']),
  rowCount: countSchema,
  columnCount: countSchema,
  leftLabel: labelSchema.optional(),
  topLabel: labelSchema.optional(),
  regions: z
    .array(
      z.object({
        rowIndex: indexSchema,
        columnIndex: indexSchema,
        rowCount: countSchema,
        columnCount: countSchema,
        /** These brace the region's own rows and columns, outside the grid. */
        leftLabel: labelSchema.optional(),
        topLabel: labelSchema.optional(),
        ...styleShape,
      }),
    )
    .optional(),
});

/** One column per entry of `places` (100, 10, 1, 0.1); `cells[i]` fills `places[i]`. */
export const placeValueBlocksSchema = z.object({
  type: z.literal('placeValueBlocks'),
  places: z.array(z.object({value: z.number(), label: labelSchema})),
  rows: z.array(
    z.object({
      label: labelSchema.optional(),
      cells: z.array(z.array(counterRunSchema)),
    }),
  ),
});

export const clockSchema = z.object({
  type: z.literal('clock'),
  faces: z.array(
    z.object({
      hour: z.number(),
      minute: z.number(),
      label: labelSchema.optional(),
      highlightedHand: z.enum(['hour', 'minute']).optional(),
      /** Prints 0, 5, 10, … around the dial, which gives away the minutes. */
      hasMinuteNumbers: z.boolean().optional(),
      /** Shades this many minutes from the minute hand; negative is counterclockwise. */
      sweepMinutes: z.number().optional(),
    }),
  ),
});
