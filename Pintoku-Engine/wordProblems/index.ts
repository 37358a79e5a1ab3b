import type {CurriculumUnit} from '../curriculum/unit';

export const WORD_PROBLEM_UNITS: CurriculumUnit[] = [];
