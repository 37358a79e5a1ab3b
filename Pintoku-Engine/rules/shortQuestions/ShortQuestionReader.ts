import {parseJapaneseNumeral} from '../../math/japaneseNumerals';
import {createNumeral, parseNumeral, type Numeral} from '../../math/numeral';
import {
  BLANK_OPERAND_PATTERN,
  SentenceReader,
} from '../../problem/SentenceReader';
import type {Problem} from '../../problem/types';
import {normalizeQuestion} from './normalizeQuestion';

/* Regular expression sources for the values in a question. */
export const DECIMAL = String.raw`\d+(?:\.\d+)?`;
export const FRACTION = String.raw`\d*\\frac\{\d+\}\{\d+\}`;
/** Also 3万5000 and 千二百. */
export const NUMBER = String.raw`(?:${FRACTION}|(?:[\d〇一二三四五六七八九十百千万億兆]|\.(?=\d)){1,40})`;
export const NUMBER_OR_BLANK = `(?:${NUMBER}|□)`;
export const NUMBER_LIST = `${NUMBER}(?:[,と ]${NUMBER})+`;

const FILLER_PATTERN =
  /あてはまる|答え(?!なさい)|あります(?!か)|できますか|にし(?:なさい)?|にすると|いくつ|また|数字|[数とも]/;

const questionByProblem = new WeakMap<Problem, string>();

/** The normalized question, computed once for all units. */
export function getQuestion(problem: Problem): string {
  const question =
    questionByProblem.get(problem) ?? normalizeQuestion(problem.sentence);
  questionByProblem.set(problem, question);
  return question;
}

/** Parses a match of NUMBER. */
export function parseNumber(text: string): Numeral {
  const value = /^[ -~]+$/.test(text) ? null : parseJapaneseNumeral(text);
  return value ? createNumeral(value) : parseNumeral(text);
}

/** Parses a match of NUMBER_LIST. */
export function parseNumberList(text: string): Numeral[] {
  return text.split(/[,と ]/).map(parseNumber);
}

/** A SentenceReader over the normalized question that also refuses a second, unread □. */
export class ShortQuestionReader extends SentenceReader {
  private readonly blankCount: number;
  /** True when □ stands for how many numbers qualify, rather than for one of them. */
  private readonly asksCount: boolean;

  constructor(problem: Problem) {
    super(getQuestion(problem));
    this.blankCount = getQuestion(problem).split('□').length - 1;
    this.asksCount = /[数値][はが](?:全部で)?□あ[りる]/.test(
      getQuestion(problem),
    );
  }

  /** `ignored` matches wording that is harmless in this kind of question. */
  override isFullyRead(ignored?: RegExp | string): boolean {
    if (ignored) {
      this.takeMatches(ignored);
    }
    // 「もとの」 reverses a question, and would otherwise pass as three particles.
    if (this.takeMatch(BLANK_OPERAND_PATTERN) || this.takeMatch('もと')) {
      return false;
    }
    const unreadBlankCount = this.takeMatches('□').length;
    // Elsewhere, "…になります" states a result, which must not be read as the input.
    if (this.blankCount > 0 && unreadBlankCount === 0) {
      this.takeMatches(/になります(?!か)|になる$/);
    }
    const hasUnreadBlank =
      unreadBlankCount > 0 && (this.blankCount > 1 || this.asksCount);
    this.takeMatches(
      /数字で(?![すし])|とします|とする|[この]*とき|[表な]お?すと/,
    );
    this.takeMatches(FILLER_PATTERN);
    return !hasUnreadBlank && super.isFullyRead();
  }
}

/** The named groups of the first of `patterns` that leaves only request wording and `ignored`. */
export function matchQuestion(
  problem: Problem,
  patterns: string | string[],
  ignored?: RegExp | string,
): Record<string, string> | null {
  for (const pattern of [patterns].flat()) {
    const reader = new ShortQuestionReader(problem);
    const match = reader.takeMatch(pattern);
    if (match && reader.isFullyRead(ignored)) {
      return match.groups ?? {};
    }
  }
  return null;
}

/** A value that is absent from the question, or a □, is the one asked for. */
export function findOnlyBlankIndex(
  texts: (string | undefined)[],
): number | null {
  const indexes = texts.flatMap((text, index) =>
    text === undefined || text.includes('□') ? index : [],
  );
  return indexes.length === 1 ? indexes[0] : null;
}
