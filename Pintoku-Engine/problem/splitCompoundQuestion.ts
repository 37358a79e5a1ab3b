const REQUEST =
  '[をで]\\s*(?:それぞれ)?(?:求め|もとめ|答え|表し|書き)[^。、,]*。?';
/** 「…の面積とまわりの長さを求めなさい」 */
const SHARED_REQUEST_PATTERN = new RegExp(`^([^]+?)(${REQUEST})$`);
const CONJUNCTION_PATTERN = /と(?![きしすな])[、,]?/g;
/** Requests whose result the next one does not work on. */
const INDEPENDENT_REQUEST =
  '式[にで]表し|を答え|すべて書き|(?:求め|簡単にし)(?=[^。]*も求め)';
/** 「…を式に表し、…を求めなさい」 and 「…ですか。また、…ですか」 */
const SECOND_REQUEST_PATTERN = new RegExp(
  `^([^]+?(?:${INDEPENDENT_REQUEST}|か。(?=また)))(?:また)?[、,]((?:(?!そ[のれ])[^。])+。?)$`,
);
const STEM_END_PATTERN = /[のをは、,。]/g;
/** A digit other than the exponent of a unit. */
const NUMBER_PATTERN = /(?<!m\^\{?)\d/;
const MAX_STEM_COUNT = 4;

/** The beginnings of `text` that a second request may share, longest first. Each keeps every number. */
function listStems(text: string): string[] {
  return Array.from(text.matchAll(STEM_END_PATTERN), ({index}) => index + 1)
    .filter(
      endIndex =>
        !NUMBER_PATTERN.test(text.slice(endIndex)) && endIndex < text.length,
    )
    .slice(-MAX_STEM_COUNT)
    .reverse()
    .map(endIndex => text.slice(0, endIndex));
}

/**
 * Lists the ways to read `text` as two questions about the same givens. Most
 * are nonsense, so the caller keeps a pair only when it understands both.
 */
export function splitCompoundQuestion(text: string): [string, string][] {
  const [, first, second] = SECOND_REQUEST_PATTERN.exec(text) ?? [];
  if (first) {
    return listStems(first).map(stem => [
      first.endsWith('。') ? first : `${first}なさい。`,
      stem.replace(/を$/, 'の') + second.replace(/も(?=求め)/, 'を'),
    ]);
  }
  const [, subjects = '', request = ''] =
    SHARED_REQUEST_PATTERN.exec(text) ?? [];
  const singleRequest = request.replace('それぞれ', '');
  return [...subjects.matchAll(CONJUNCTION_PATTERN)]
    .slice(-2)
    .flatMap(({0: conjunction, index}) => {
      const secondSubject = subjects.slice(index + conjunction.length);
      return secondSubject.includes('。')
        ? []
        : listStems(subjects.slice(0, index)).map((stem): [string, string] => [
            subjects.slice(0, index) + singleRequest,
            stem + secondSubject + singleRequest,
          ]);
    });
}
