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
  `^([^]+?(?:${INDEPENDENT_REQUEST}|(?:か|う|い|よ)。(?=また)))(?:また)?[、,] ?(?:それは(?=何[a-zA-Z]))?((?:(?!そ[のれ])[^。])+。?)$`,
);
/** 「内角と外角の和」 is one question. */
const COMBINATION_PATTERN = /の(?:[和差積比]|合計|平均|ちがい)$/;
const STEM_END_PATTERN = /[のをは、,。]/g;
/** A digit other than the exponent of a unit. */
const NUMBER_PATTERN = /(?<!m\^\{?)\d/;
/** Nouns that are part of the name of what is asked, as in 「弧の長さ」, rather than of what it is asked about. */
const ASKED_MODIFIER = String.raw`(?:[内外]?角|辺|面|頂点|円?周|まわり|弧|対角線|大きさ|長さ|(?:表?面|体)積|1つ|比|変化|対称|軸|[$a-zA-Z∠と ]+)の`;
/** What a second request replaces. A condition or a qualifier such as 「半分の」 must stay. */
const REPLACED_PATTERN = new RegExp(
  `^ ?(?:${ASKED_MODIFIER})*[^のをは、,。]*(?:[をは][^、,。]*)?。?$`,
);
const VALUE = String.raw`(?:\$[^$]+\$|[-+]?[\d./]+)`;
/** Requests that take one number at a time, unlike 平均 or 公約数. */
const UNARY_REQUEST =
  'の(?:逆数|絶対値|平方根|答え)を|を(?:それぞれ)?(?:約分|(?:[帯仮]?分数|小数|百分率|歩合)(?:(?:か|または|や)整数)?[でに])';
/** 「5、0.4の逆数をそれぞれ求めなさい」 */
const VALUE_LIST_PATTERN = new RegExp(
  `^(${VALUE}(?: ?(?:[、と]|,(?!\\d{3})) ?${VALUE}){1,2}) ?((?:${UNARY_REQUEST})[^。、,]*。?)$`,
);
const SPOKEN_MIXED_NUMBER_PATTERN = /^\$?\d+\$? ?と ?(?:\$\\frac|\d+\/)/;
const AXIS = String.raw`(?:\$?[xy]\$? ?軸|原点)`;
/** 「x軸，y軸との交点」 */
const AXIS_LIST_PATTERN = new RegExp(
  `${AXIS}(?:[、,] ?${AXIS}){1,2}(?=について|に関して|との交点|と交わる点)`,
);
/** 「3/8を小数で、0.35を分数で表しなさい」 */
const SHARED_VERB_PATTERN = new RegExp(
  `^(${VALUE} ?を[^、,]+[でに])[、,] ?(${VALUE} ?を[^、,]+[でに])((?:表|なお)[^。、,]*。?)$`,
);

/** The beginnings of `text` that a second request may share, longest first. Each keeps every number. */
function listStems(text: string): string[] {
  return Array.from(text.matchAll(STEM_END_PATTERN), ({index}) => index + 1)
    .filter(
      endIndex =>
        !NUMBER_PATTERN.test(text.slice(endIndex)) &&
        REPLACED_PATTERN.test(text.slice(endIndex)) &&
        endIndex < text.length,
    )
    .reverse()
    .map(endIndex => text.slice(0, endIndex));
}

/**
 * Lists the ways to read `text` as several independent questions. Most are
 * nonsense, so the caller keeps one only when it understands every question.
 */
export function splitCompoundQuestion(text: string): string[][] {
  const [, valueList, unaryRequest] = VALUE_LIST_PATTERN.exec(text) ?? [];
  if (valueList && !SPOKEN_MIXED_NUMBER_PATTERN.test(valueList)) {
    return [
      valueList
        .match(new RegExp(VALUE, 'g'))!
        .map(value => value + unaryRequest.replace('それぞれ', '')),
    ];
  }
  const axisList = AXIS_LIST_PATTERN.exec(text)?.[0];
  if (axisList) {
    return [
      axisList
        .split(/[、,]/)
        .map(axis =>
          text.replace(axisList, () => axis).replace('それぞれ', ''),
        ),
    ];
  }
  const [, firstClause, secondClause, verb] =
    SHARED_VERB_PATTERN.exec(text) ?? [];
  if (verb) {
    return [[firstClause + verb, secondClause + verb]];
  }
  const [, first, second] = SECOND_REQUEST_PATTERN.exec(text) ?? [];
  if (first) {
    return listStems(first).map(stem => [
      first.endsWith('。') ? first : `${first}なさい。`,
      (/[をはも]/.test(second) ? stem.replace(/を$/, 'の') : stem) +
        second.replace(/も(?=求め)/, 'を'),
    ]);
  }
  const [, subjects = '', request = ''] =
    SHARED_REQUEST_PATTERN.exec(text) ?? [];
  const singleRequest = request.replace('それぞれ', '');
  return [...subjects.matchAll(CONJUNCTION_PATTERN)]
    .slice(-2)
    .flatMap(({0: conjunction, index}) => {
      const secondSubject = subjects.slice(index + conjunction.length);
      const combinesSubjects =
        COMBINATION_PATTERN.test(secondSubject) &&
        !COMBINATION_PATTERN.test(subjects.slice(0, index));
      return secondSubject.includes('。') || combinesSubjects
        ? []
        : listStems(subjects.slice(0, index)).map((stem): [string, string] => [
            subjects.slice(0, index) + singleRequest,
            stem + secondSubject + singleRequest,
          ]);
    });
}
