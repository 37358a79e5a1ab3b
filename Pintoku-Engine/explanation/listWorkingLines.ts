import {formatValue} from '../rules/wording/answers';
import type {Explanation} from './types';

const BLANK_PATTERN = /\\square|□/g;

/** Fills the last blanks of `line` with one of `values` each, or its only blank with all of them. */
function fillBlanks(line: string, values: string[]): string {
  const blankCount = line.match(BLANK_PATTERN)?.length ?? 0;
  const fillers = blankCount === 1 ? [values] : values.map(value => [value]);
  if (values.length === 0 || fillers.length > blankCount) {
    return line;
  }
  let fillerIndex = fillers.length - blankCount;
  return line.replace(BLANK_PATTERN, (blank, offset: number) => {
    const filler: string[] | undefined = fillers[fillerIndex++];
    const isInMath = line.slice(0, offset).split('$').length % 2 === 0;
    return (
      (isInMath ? filler?.join(',\\ ') : filler?.map(formatValue).join('、')) ??
      blank
    );
  });
}

/** The solution slides' bodies, with the child's part of the last one filled in. */
export function listWorkingLines({
  slides,
  blank,
}: Pick<Explanation, 'slides' | 'blank'>): string[] {
  const bodies = slides
    .filter(slide => slide.stepType === 'solution')
    .map(slide => slide.body);
  return bodies.with(
    -1,
    bodies.at(-1)!.replace(/.+$/, line => fillBlanks(line, blank.values)),
  );
}
