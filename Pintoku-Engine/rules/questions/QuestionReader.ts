import {parseExpression, type Expression} from '@pintoku/common';
import {
  evaluatePolynomial,
  getValue,
  parsePolynomial,
} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {SentenceReader} from '../../problem/SentenceReader';
import {DECIMAL} from '../shortQuestions/ShortQuestionReader';
import {asksAboutDescribedData, listIntroductoryNouns} from './dataDescription';
import {DATA_VOCABULARY_PATTERN} from './dataVocabulary';

const ARGUMENT = String.raw`\{(?:[^{}]|\{[^{}]*\})+\}`;
const COMMAND = String.raw`\\frac${ARGUMENT}${ARGUMENT}|\\sqrt${ARGUMENT}`;
const NUMBER = String.raw`(?<![-+\d.^{])[-+]?(?:(?:${DECIMAL}(?:/\d+|${COMMAND})?|${COMMAND})π?|π)(?![\d.])`;
const EXPRESSION_CHARACTER = String.raw`[-+×÷/^.\\\da-zA-Zℓπ(){}|]`;
const EXPRESSION = `(?<!${EXPRESSION_CHARACTER})${EXPRESSION_CHARACTER}+(?!${EXPRESSION_CHARACTER})`;
const PLACEHOLDERS: Record<string, string> = {
  '<number>': `(${NUMBER})`,
  '<numbers>': `(${NUMBER}(?:[, と]+${NUMBER})+)`,
  '<expression>': `(${EXPRESSION})`,
  '<expressions>': `(${EXPRESSION}(?:[, と]+${EXPRESSION})+)`,
  '<is>': '(?:の(?:長さ|大きさ|値))?[がはを=]?,?(?:それぞれ)?',
};
const PLACEHOLDER_PATTERN = new RegExp(
  Object.keys(PLACEHOLDERS).join('|'),
  'g',
);

const LENGTH_UNIT_PATTERN = /(?<=[\d}π何□])([ckm]?m)(?:\^[23])?/;
/** The second 数 of 「整数の数」, which means 個数. */
const COUNT_NOUN_PATTERN = /(?<=(?:[整素然理約の]数|解)の)数(?=[をは])/g;
const CONNECTIVE_PATTERN =
  /であり|であった|でした|ました|があり(?!ます)|があって|[とに]なる(?!か)|[とに]なった|とした|として|とすると(?!き)|ものと(?:します|する)|ような|ならば|また|場合|もの|こと|(?<!ただ)[しと](?=,)|(?<=,)と(?![きしす])/;

/**
 * A SentenceReader whose patterns may contain the capture groups `<number>`,
 * `<expression>` and their plurals for lists, and `<is>` for the particle
 * between a label and its value.
 */
export class QuestionReader extends SentenceReader {
  private hasUnparsablePart = false;

  constructor(private readonly sentence: string) {
    super(sentence.replaceAll('()', '').replace(COUNT_NOUN_PATTERN, '個数'));
  }

  override takeMatch(pattern: RegExp | string): RegExpExecArray | null {
    const source = typeof pattern === 'string' ? pattern : pattern.source;
    return super.takeMatch(
      source.replace(PLACEHOLDER_PATTERN, name => PLACEHOLDERS[name]),
    );
  }

  /** Parses every capture group of the first match. Empty without a match. */
  takeExpressions(pattern: RegExp | string): Expression[] {
    const sources = (this.takeMatch(pattern)?.slice(1) ?? [])
      .filter(Boolean)
      .flatMap(group => group.split(/[, と]+/));
    const expressions = sources
      .map(parseExpression)
      .filter(
        (node): node is Expression =>
          node !== null && evaluatePolynomial(node) !== null,
      );
    this.hasUnparsablePart ||= expressions.length < sources.length;
    return expressions.length < sources.length ? [] : expressions;
  }

  takeValues(pattern: RegExp | string): Polynomial[] {
    return this.takeExpressions(pattern).map(getValue);
  }

  takeValue(pattern: RegExp | string): Polynomial | undefined {
    return this.takeValues(pattern)[0];
  }

  /** Repeats takeValues until `pattern` no longer matches. */
  takeAllValues(pattern: RegExp | string): Polynomial[][] {
    const values = this.takeValues(pattern);
    return values.length > 0 ? [values, ...this.takeAllValues(pattern)] : [];
  }

  /** Every `x=3`, 「xが3」 or 「xに3」. A letter may be given only once. */
  takeAssignments(): Record<string, Polynomial> {
    const match =
      this.takeMatch(`(?<!${EXPRESSION_CHARACTER})([a-zA-Z])=<expression>`) ??
      this.takeMatch('([a-z])(?:の値)?[がに]<number>');
    const value = match && parsePolynomial(match[2]);
    if (!match || !value) {
      this.hasUnparsablePart ||= match !== null;
      return {};
    }
    const others = this.takeAssignments();
    this.hasUnparsablePart ||= match[1] in others;
    return {[match[1]]: value, ...others};
  }

  /** Removes every length, area and volume unit, which must all be of one length unit, and returns that. */
  takeLengthUnit(): string {
    const [unit = '', ...others] = new Set(
      this.takeMatches(LENGTH_UNIT_PATTERN).map(match => match[1]),
    );
    this.hasUnparsablePart ||= others.length > 0;
    this.takeMatches(/何(?:度|°|(?=,))/);
    return unit;
  }

  /**
   * Takes the words that only say where some data came from.
   * Only request wording may follow the last match of `askedTerm`, which must
   * have no capture group.
   */
  skipDataDescription(askedTerm: RegExp): void {
    this.hasUnparsablePart ||= !asksAboutDescribedData(
      this.sentence,
      askedTerm,
    );
    this.takeMatches(DATA_VOCABULARY_PATTERN);
    for (const noun of listIntroductoryNouns(this.sentence, askedTerm)) {
      // The vocabulary may have taken a part of the noun, such as the 時間 of 帰宅時間.
      for (const part of noun.split(DATA_VOCABULARY_PATTERN).filter(Boolean)) {
        this.takeMatch(part);
      }
    }
  }

  /** Call when the answer is a list, where 「いくつですか」 may ask for its length instead. */
  rejectCountRequest(): void {
    this.hasUnparsablePart ||= this.takeMatch(/いくつ/) !== null;
  }

  override isFullyRead(): boolean {
    this.takeMatches(CONNECTIVE_PATTERN);
    return !this.hasUnparsablePart && super.isFullyRead();
  }
}
