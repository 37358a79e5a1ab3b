/** Wording that only asks for the answer, in canonical spelling. Longer phrases first. */
const REQUEST_PHRASES = [
  '□(?:の中)?(?:に|の),?(?:あてはまる|入る|あう)?(?:数字|数|単位)',
  '(?:求め|書き|答え|入れ|いれ|表し|なおし|計算し|いい|言い|調べ|見つけ|あげ)(?:なさい)?',
  '(?:いくつ|どれだけ|いくら)?(?:に?なりますか|になるか|ですか|でしょうか?|ありますか|あるか)',
  '次の|下の|数字で|それぞれ|このとき|この|その|ただし|しなさい|いくつか?|表せ|いえ|表すと|なおすと',
  'があります|がある|である|です|とします|とする|について|のとき|とき',
  '[のをはがでに,。()□?=]',
  'か$',
];
const REQUEST_PATTERN = new RegExp(REQUEST_PHRASES.join('|'), 'g');
/** Asks for the number of answers rather than for the answers, so a unit that counts must take it. */
const COUNT_REQUEST_PATTERN = /いくつ,?あ[りる]/;
/** The □ of 「□の平方根は7」 is an operand rather than the answer field. */
export const BLANK_OPERAND_PATTERN = /□の(?!中|,?数)/;

/** 「平方根は7です」 asks nothing, so its number may be the result rather than the input. */
const STATEMENT_PATTERN =
  /^(?!.*(?:[□何?]|なん|いく[つら]|なさい|か。)).*\d[^\d]{0,4}(?:です|である)$/;

/** Some patterns contain a problem's numbers, so the cache needs a bound. */
const MAX_CACHED_PATTERN_COUNT = 4000;
const patternBySource = new Map<string, RegExp>();

/** V8 empties its own cache of compiled patterns at each major garbage collection. */
function getGlobalPattern(pattern: RegExp | string): RegExp {
  const source = typeof pattern === 'string' ? pattern : pattern.source;
  let globalPattern = patternBySource.get(source);
  if (!globalPattern) {
    if (patternBySource.size >= MAX_CACHED_PATTERN_COUNT) {
      patternBySource.clear();
    }
    globalPattern = new RegExp(source, 'g');
    patternBySource.set(source, globalPattern);
  }
  globalPattern.lastIndex = 0;
  return globalPattern;
}

/**
 * Reads a short standard question piece by piece, in any word order:
 *
 *     const reader = new SentenceReader(problem.sentence);
 *     const radius = reader.takeMatch(/半径(?:が|は)?(\d+)cm/);
 *     return radius && reader.takeMatch(/円の面積/) && reader.isFullyRead() ? … : null;
 */
export class SentenceReader {
  private remainingText: string;

  constructor(private readonly text: string) {
    this.remainingText = text;
  }

  /** Removes and returns the first match of `pattern`. */
  takeMatch(pattern: RegExp | string): RegExpExecArray | null {
    const match = getGlobalPattern(pattern).exec(this.remainingText);
    if (match) {
      // The comma keeps the neighbours from joining into a new number or word.
      this.remainingText = `${this.remainingText.slice(0, match.index)},${this.remainingText.slice(match.index + match[0].length)}`;
    }
    return match;
  }

  /** Removes and returns every match of `pattern`. */
  takeMatches(pattern: RegExp | string): RegExpExecArray[] {
    const globalPattern = getGlobalPattern(pattern);
    const matches = [...this.remainingText.matchAll(globalPattern)];
    this.remainingText = this.remainingText.replace(globalPattern, ',');
    return matches;
  }

  /** True when nothing that could change the answer is left. */
  isFullyRead(): boolean {
    return (
      !COUNT_REQUEST_PATTERN.test(this.remainingText) &&
      !BLANK_OPERAND_PATTERN.test(this.remainingText) &&
      this.remainingText.replace(REQUEST_PATTERN, '') === '' &&
      !STATEMENT_PATTERN.test(this.text)
    );
  }
}
