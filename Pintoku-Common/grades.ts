import {z} from 'zod';

// prettier-ignore
export const GRADES = ['E1', 'E2', 'E3', 'E4', 'E5', 'E6', 'J1', 'J2', 'J3'] as const;
export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

export const FURIGANA_MODES = ['all', 'difficult', 'none'] as const;
export const furiganaModeSchema = z.enum(FURIGANA_MODES);
export type FuriganaMode = z.infer<typeof furiganaModeSchema>;

/** Negative when `left` is the earlier grade, zero when both are equal. */
export function compareGrades(left: Grade, right: Grade): number {
  return GRADES.indexOf(left) - GRADES.indexOf(right);
}

export function isGradeAtLeast(grade: Grade, minimum: Grade): boolean {
  return compareGrades(grade, minimum) >= 0;
}

export function isJuniorHigh(grade: Grade): boolean {
  return isGradeAtLeast(grade, 'J1');
}

/** E1 and E2 get spaced kana, shorter slides and slower speech. */
export function isEarlyGrade(grade: Grade): boolean {
  return !isGradeAtLeast(grade, 'E3');
}

export function getDefaultFuriganaMode(grade: Grade): FuriganaMode {
  return isJuniorHigh(grade) ? 'difficult' : 'all';
}
