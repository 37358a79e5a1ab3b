import type {Figure} from '@pintoku/common';
import type {Answer} from '../../explanation/types';
import type {QuestionReader} from './QuestionReader';

const LABELS = 'アイウエオ';
const MAX_CHOICE_COUNT = 4;
const OPTION_LABEL = String.raw`\(?(?<![ァ-ー])([${LABELS}])(?![ァ-ー])\)?`;
const REQUEST_PATTERN = /どれ|どちら|選(?:びなさい|び|んで|べ)|答えなさい/;
const CONTEXT_PATTERN =
  /(?:うち|中)(?:から|で)?|から|[~〜]|すべて|全部|記号で|式|計算を?しないで/;

export const OPTION_TRIGGER = /どれ|どちら|選|のうち/;

/** The capture groups of every match of `pattern`, which may contain placeholders. */
export function takeOptions(
  reader: QuestionReader,
  pattern: string,
): string[][] {
  const match = reader.takeMatch(pattern);
  return match ? [match.slice(1), ...takeOptions(reader, pattern)] : [];
}

/** Takes the request to choose among `optionCount` options and returns their labels, if printed. Null without such a request. */
export function takeOptionRequest(
  reader: QuestionReader,
  optionCount: number,
): string[] | null {
  const labels = reader
    .takeMatches(OPTION_LABEL)
    .map(match => match[1])
    .slice(-optionCount);
  const hasRequest = reader.takeMatches(REQUEST_PATTERN).length > 0;
  reader.takeMatches(CONTEXT_PATTERN);
  const isLabelledInOrder =
    labels.length === 0 || labels.join('') === LABELS.slice(0, optionCount);
  return hasRequest &&
    isLabelledInOrder &&
    optionCount > 1 &&
    optionCount <= LABELS.length
    ? labels
    : null;
}

/** `selected` as one choice among other subsets of `options`, those in `rivals` first. */
export function buildSubsetAnswer(
  options: string[],
  selected: string[],
  {
    rivals = [],
    labels = [],
    formatOption = String,
  }: {
    rivals?: string[][];
    labels?: string[];
    formatOption?: (option: string) => string;
  } = {},
): Required<Answer> {
  const texts = [
    selected,
    ...rivals,
    options.filter(option => !selected.includes(option)),
    ...options.map(option => [option]),
  ].map(subset =>
    subset
      .map(option =>
        [labels[options.indexOf(option)] ?? [], formatOption(option)]
          .flat()
          .join(' '),
      )
      .join('、'),
  );
  return {
    text: texts[0],
    values: selected,
    choices: [...new Set(texts.filter(Boolean))]
      .slice(0, MAX_CHOICE_COUNT)
      .sort(),
  };
}

/** Each option beside the value that decides it. Both are LaTeX. */
export function buildOptionTable(
  headings: string[],
  rows: unknown[][],
): Figure {
  return {
    type: 'table',
    hasHeaderRow: true,
    rows: [headings, ...rows.map(row => row.map(latex => `$${latex}$`))],
  };
}
