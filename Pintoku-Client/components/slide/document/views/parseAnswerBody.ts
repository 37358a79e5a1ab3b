import {stripRuby} from '@pintoku/common';

interface LabelledLine {
  label?: string;
  text: string;
}

const RESULT_LABEL_PATTERN = /^(しき|式|こたえ|答え)$/;
const CHECK_LABEL_PATTERN = /^(たしかめ|確かめ)$/;

function splitLabel(line: string, labelPattern: RegExp): LabelledLine {
  const [label, ...rest] = line.split('：');
  return rest.length > 0 && labelPattern.test(stripRuby(label))
    ? {label, text: rest.join('：')}
    : {text: line};
}

/**
 * Splits an answer slide's body into the result, the check and the sentence to
 * remember. Returns null for a body without a check line.
 */
export function parseAnswerBody(body: string) {
  const lines = body.split('\n');
  const checkIndex = lines.findIndex(
    line => splitLabel(line, CHECK_LABEL_PATTERN).label,
  );
  if (checkIndex < 1 || checkIndex === lines.length - 1) {
    return null;
  }
  return {
    results: lines
      .slice(0, checkIndex)
      .map(line => splitLabel(line, RESULT_LABEL_PATTERN)),
    check: splitLabel(
      lines.slice(checkIndex, -1).join('\n'),
      CHECK_LABEL_PATTERN,
    ),
    takeaway: lines[lines.length - 1],
  };
}
