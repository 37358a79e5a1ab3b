const OPERATOR_BY_RESULT_NAME: Record<string, string> = {
  和: '+',
  差: '-',
  積: '×',
  商: '÷',
};
const RESULT_NAME_PATTERN = /[和差商]|(?<!見)積/g;

/** True for 「48÷6の和」, where `text` names only results that none of `operators` gives. */
export function hasOtherResultName(text: string, operators: string): boolean {
  const names = text.match(RESULT_NAME_PATTERN);
  return (
    names !== null &&
    !names.some(name => operators.includes(OPERATOR_BY_RESULT_NAME[name]))
  );
}
