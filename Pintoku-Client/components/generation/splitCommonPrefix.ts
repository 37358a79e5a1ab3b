const SENTENCE_PATTERN = /[^。\n]+[。\n]*/g;

/** Separates the sentences that open all of `texts` from the rest of each, which is never empty. */
export function splitCommonPrefix(texts: string[]) {
  const sentenceLists = texts.map(
    text => text.match(SENTENCE_PATTERN) ?? [text],
  );
  const [firstSentences = []] = sentenceLists;
  const prefixLength =
    texts.length < 2
      ? 0
      : firstSentences.findIndex((sentence, index) =>
          sentenceLists.some(
            sentences =>
              sentences[index] !== sentence || index === sentences.length - 1,
          ),
        );
  return {
    prefix: firstSentences.slice(0, prefixLength).join('').trim(),
    suffixes: sentenceLists.map(sentences =>
      sentences.slice(prefixLength).join('').trim(),
    ),
  };
}
