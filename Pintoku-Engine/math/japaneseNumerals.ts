import Fraction from 'fraction.js';

const DIGITS = '〇一二三四五六七八九';
const MULTIPLIERS = {兆: 1e12, 億: 1e8, 万: 1e4, 千: 1000, 百: 100, 十: 10};
const NUMERAL_PATTERN =
  /(?:\d+(?:\.\d+)?|[〇一二三四五六七八九十百千万億兆])+/g;

/** Parses 千二百, 3万5000, 1.2億 and 三〇. Returns null for a malformed numeral such as 百千. */
export function parseJapaneseNumeral(text: string): Fraction | null {
  for (const [symbol, multiplier] of Object.entries(MULTIPLIERS)) {
    const index = text.indexOf(symbol);
    if (index >= 0) {
      const count = parseJapaneseNumeral(text.slice(0, index) || '1');
      const rest = parseJapaneseNumeral(text.slice(index + 1) || '0');
      const countLimit = multiplier < 1e4 ? 10 : 1e4;
      return count?.lt(countLimit) && rest?.lt(multiplier)
        ? count.mul(multiplier).add(rest)
        : null;
    }
  }
  const digits = text.replace(
    /[^\d.]/g,
    character => `${DIGITS.indexOf(character)}`,
  );
  return /^\d+(?:\.\d+)?$/.test(digits) ? new Fraction(digits) : null;
}

/** Rewrites every numeral in ASCII digits. It does not know words: 三角形 becomes 3角形. */
export function replaceJapaneseNumerals(text: string): string {
  return text.replace(NUMERAL_PATTERN, numeral =>
    /^[\d.]+$/.test(numeral)
      ? numeral
      : (parseJapaneseNumeral(numeral)?.toString() ?? numeral),
  );
}
