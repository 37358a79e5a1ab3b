import type {CurriculumUnit} from '../unit';

export const E2_UNITS: CurriculumUnit[] = [];
