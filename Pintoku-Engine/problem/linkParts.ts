const EARLIER_PART_LABEL = '前の問い';
const PART_REFERENCE_PATTERN =
  /(?:\([1-9]\)|[①-⑨])(?:の|で求めた|でもとめた|で)/g;
const CONTINUATION_PATTERN = new RegExp(
  [
    '^(?:さらに|また|その|この(?:あと|後|とき)|そこ|それ|これ|次に|つぎに|続けて|つづけて|あとから)',
    '^(?:残り|のこり|あまり)[をでの]|^(?:残った|のこった|あまった)',
    '^[^買]*おつり',
  ].join('|'),
);
const LINKED_TEXT_PATTERN = new RegExp(
  `^([^]*)\\(${EARLIER_PART_LABEL}:([^]*?)\\)\\n([^]*)$`,
);

/**
 * Returns the text of each sub-question. One that continues from the part before
 * it keeps that part in front, as 「(前の問い:…)」, so that its result carries forward.
 */
export function linkParts(parts: string[]): string[] {
  let earlierParts = '';
  return parts.map((part, index) => {
    const text =
      index === 0 ? part : part.replace(PART_REFERENCE_PATTERN, 'その');
    const continues =
      text !== part ||
      (CONTINUATION_PATTERN.test(text) && /\d/.test(earlierParts));
    const context = continues ? earlierParts : '';
    earlierParts = `${context}(${EARLIER_PART_LABEL}:${text})\n`;
    return context + text;
  });
}

/** Undoes one link of linkParts. Returns null when `text` does not continue from an earlier part. */
export function splitLinkedText(
  text: string,
): {earlierText: string; part: string} | null {
  const match = LINKED_TEXT_PATTERN.exec(text);
  return match && {earlierText: match[1] + match[2], part: match[3]};
}
