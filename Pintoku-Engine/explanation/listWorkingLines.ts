import {formatValue} from '../rules/wording/answers';
import type {Answer, Explanation} from './types';

const BLANK_PATTERN = /\\square|□/g;

/** Fills the last blanks of `line` with one value each, or its only blank with the whole answer. */
function fillBlanks(line: string, {text, values}: Answer): string {
  const blankCount = line.match(BLANK_PATTERN)?.length ?? 0;
  const fillers =
    blankCount === 1 && values.length > 1
      ? [{latex: values.join(',\\ '), markup: text}]
      : values.map(latex => ({latex, markup: formatValue(latex)}));
  if (fillers.length > blankCount) {
    return line;
  }
  let fillerIndex = fillers.length - blankCount;
  return line.replace(BLANK_PATTERN, (blank, offset: number) => {
    const isInMath = line.slice(0, offset).split('$').length % 2 === 0;
    return fillers[fillerIndex++]?.[isInMath ? 'latex' : 'markup'] ?? blank;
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
    bodies.at(-1)!.replace(/.+$/, line => fillBlanks(line, blank)),
  );
}
