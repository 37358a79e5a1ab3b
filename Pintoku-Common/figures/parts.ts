import {z} from 'zod';

/** Every visible string in a figure is markup: ruby and `$…$` apply. */
export const labelSchema = z.string().max(600);
export const countSchema = z.number().int().min(0).max(120);
export const indexSchema = z.number().int().min(0);
/** `[x, y]` in the figure's own units, y upward. */
export const pointSchema = z.tuple([z.number(), z.number()]);
export const rangeSchema = z.tuple([z.number(), z.number()]);

/** Pink, teal, amber and grey. */
const toneSchema = z.enum(['primary', 'secondary', 'accent', 'muted']);
export type Tone = z.infer<typeof toneSchema>;

export const styleShape = {
  tone: toneSchema.optional(),
  /** Marks the part that changed since the previous slide. */
  isHighlighted: z.boolean().optional(),
};
export const labelledShape = {...styleShape, label: labelSchema.optional()};
export const strokeShape = {...labelledShape, isDashed: z.boolean().optional()};
