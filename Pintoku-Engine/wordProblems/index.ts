import type {CurriculumUnit} from '../curriculum/unit';
import {STORY_TOPICS} from './units/catalog';
import {defineStoryUnit} from './units/defineStoryUnit';

export const WORD_PROBLEM_UNITS: CurriculumUnit[] = Object.entries(
  STORY_TOPICS,
).map(([id, topic]) => defineStoryUnit(id, topic));
