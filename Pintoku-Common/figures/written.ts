import {z} from 'zod';
import {indexSchema, labelSchema, styleShape} from './parts';

const digitCellSchema = z.object({
  /** One digit, "□", or "" for an empty cell. */
  digit: z.string().max(1),
  /** A small carry, or the digit's value after borrowing, above the cell. */
  carry: z.string().max(2).optional(),
  isCrossed: z.boolean().optional(),
  /** A decimal point to the right of the digit. */
  point: z.enum(['shown', 'crossed']).optional(),
  ...styleShape,
});
export type DigitCell = z.infer<typeof digitCellSchema>;

/** Rows are right-aligned; trailing empty cells shift a row to the left. */
const digitRowSchema = z.object({
  operator: z.enum(['+', '-', '×']).optional(),
  cells: z.array(digitCellSchema),
  hasRuleBelow: z.boolean().optional(),
  note: labelSchema.optional(),
});
export type DigitRow = z.infer<typeof digitRowSchema>;

/** 筆算 for ＋, − and ×. `placeLabels` are right-aligned above the columns. */
export const columnSchema = z.object({
  type: z.literal('column'),
  placeLabels: z.array(labelSchema).optional(),
  rows: z.array(digitRowSchema),
});

/** `quotient` and `rows` are right-aligned with `dividend`. */
export const longDivisionSchema = z.object({
  type: z.literal('longDivision'),
  divisor: z.array(digitCellSchema),
  dividend: z.array(digitCellSchema),
  quotient: z.array(digitCellSchema),
  rows: z.array(digitRowSchema),
});

/** Repeated division (すだれ算). The last row has no divisor. */
export const divisionLadderSchema = z.object({
  type: z.literal('divisionLadder'),
  rows: z.array(
    z.object({
      divisor: labelSchema.optional(),
      values: z.array(labelSchema),
      ...styleShape,
    }),
  ),
});

/**
 * Annotated lines of working. `note` labels the arrow from the previous line.
 * An arc joins two `\markA`, `\markB` or `\markC` spans, counted in source order.
 */
export const expressionSchema = z.object({
  type: z.literal('expression'),
  lines: z.array(
    z.object({
      text: labelSchema,
      note: labelSchema.optional(),
      arcs: z
        .array(z.object({fromIndex: indexSchema, toIndex: indexSchema}))
        .optional(),
      ...styleShape,
    }),
  ),
});

/** Equations with like terms in columns; a row's `terms` are LaTeX and concatenate to its equation. */
export const alignedEquationsSchema = z.object({
  type: z.literal('alignedEquations'),
  rows: z.array(
    z.object({
      operator: z.enum(['+', '-']).optional(),
      terms: z.array(z.string().max(200)),
      label: labelSchema.optional(),
      hasRuleBelow: z.boolean().optional(),
      ...styleShape,
    }),
  ),
});

export const tableSchema = z.object({
  type: z.literal('table'),
  hasHeaderRow: z.boolean().optional(),
  hasHeaderColumn: z.boolean().optional(),
  rows: z.array(
    z.array(
      z.union([labelSchema, z.object({text: labelSchema, ...styleShape})]),
    ),
  ),
  /** Curved arrows between columns, such as 「2倍」. */
  arrows: z
    .array(
      z.object({
        side: z.enum(['above', 'below']),
        fromIndex: indexSchema,
        toIndex: indexSchema,
        label: labelSchema,
      }),
    )
    .optional(),
});
