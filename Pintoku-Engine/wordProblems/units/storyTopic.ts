import type {Random} from '../../math/random';

/** Writes a story with numbers that come out as a workbook's would. */
export type StoryTemplate = (random: Random) => string;

export interface StoryTopic {
  topic: string;
  keywords: string[];
  prerequisiteId?: string;
  /** The method that school teaches, the common mistake, and two questions to ask the child. */
  parentGuide: [
    method: string,
    commonMistake: string,
    ...questions: [string, string],
  ];
  /** The typical story, the same idea in another setting, and one step harder. */
  templates: [StoryTemplate, StoryTemplate, StoryTemplate];
}

type Range = [min: number, max: number, step?: number];

/** `write` gets one number from each range; with a step, the number is a multiple of it. */
export function createTemplate(
  ranges: Range[],
  write: (...numbers: number[]) => string,
): StoryTemplate {
  return random =>
    write(
      ...ranges.map(
        ([min, max, step = 1]) =>
          random.pickInteger(min / step, max / step) * step,
      ),
    );
}
