import {z} from 'zod';
import {gradeSchema} from '../grades';
import {idSchema, markupSchema} from './fields';

/** A curriculum unit, for a worked example, practice or a printed sheet. */
export const unitSchema = z.object({
  id: idSchema,
  grade: gradeSchema,
  topic: markupSchema,
  /** The problem of the unit's worked example. */
  exampleText: markupSchema,
});
export type Unit = z.infer<typeof unitSchema>;
