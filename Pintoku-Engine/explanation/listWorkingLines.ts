import type {Explanation} from './types';

const FINAL_BLANK_PATTERN = /(?<==\s*)(?:\\square|□)(?=\s*\$[^$□]*$)/;

/** The solution slides' bodies, with the closing 「＝□」 filled in. */
export function listWorkingLines({
  slides,
  blank,
}: Pick<Explanation, 'slides' | 'blank'>): string[] {
  const lines = slides
    .filter(slide => slide.stepType === 'solution')
    .map(slide => slide.body);
  return lines.map((line, index) =>
    index === lines.length - 1 && blank.values.length === 1 && !blank.choices
      ? line.replace(FINAL_BLANK_PATTERN, () => blank.values[0])
      : line,
  );
}
