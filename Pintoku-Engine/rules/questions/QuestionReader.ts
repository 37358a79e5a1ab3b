import {parseExpression, type Expression} from '@pintoku/common';
import {
  evaluatePolynomial,
  getValue,
  parsePolynomial,
} from '../../math/evaluatePolynomial';
import type {Polynomial} from '../../math/Polynomial';
import {SentenceReader} from '../../problem/SentenceReader';
import {DECIMAL} from '../shortQuestions/ShortQuestionReader';
import {
  DATA_VOCABULARY_PATTERN,
  MEASURED_OBJECT_PATTERN,
} from './dataVocabulary';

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
/** What may follow the asked term besides request wording: the data, its unit and the answer's usual form. */
const REQUEST_ENDING_SOURCE = [
  String.raw`\([^()]*\)|(?<=。.*)-?${DECIMAL}[^\d,。]{0,2}|単位[はが:][^,。]{1,2}`,
  '(?:答えは)?小数で|不等号(?:を使って|で)|順に|およそ|約|ど[のれ][くぐ]らい|どの程度',
  '(?:いくら|どれだけ)?(?:である|だ|になる)?と(?:考えられ|いえ|言え|推定でき|予想され)(?:ます|る)か',
].join('|');
/** Captures the noun that the asked term belongs to: the 半径 of 「半径の真の値aの範囲」. */
const OWNER_PATTERN =
  /。.*?([一-鿿ァ-ーA-Z]+)さ?の(?:第.|相対|(?:真の)?値[a-z]?の)?$/;
const GENERIC_OWNER_PATTERN =
  /データ|資料|階級|記録|結果|得点|[点回]数|時間|全[体員]|クラス|生徒|値|真|誤差/;
/** 男子 or A組 names the whole group only before any other mention of people; later it selects a part. */
const GROUP_NAME_PATTERN =
  /^(?:(?!人|生徒|階級).)*?([男女]子|[A-Z](?:組|班|中学校)|[一-鿿ァ-ー]+部員?)の?(?:生徒)?\d+人/;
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
   * Takes the words of dataVocabulary, which only say where some data came from.
   * Only request wording may follow the last match of `askedTerm`, which must
   * have no capture group.
   */
  skipDataDescription(askedTerm: RegExp): void {
    const parts = this.sentence.split(askedTerm);
    const owner = OWNER_PATTERN.exec(parts.slice(0, -1).join())?.[1];
    const isOwnerNew =
      owner !== undefined &&
      !GENERIC_OWNER_PATTERN.test(owner) &&
      this.sentence.split(owner).length === 2;
    const endingReader = new SentenceReader(parts.at(-1)!);
    const askedUnit = endingReader.takeMatch(/何([a-z]+|[一-鿿℃])/)?.[1];
    endingReader.takeMatches(REQUEST_ENDING_SOURCE);
    const isUnitNew =
      askedUnit !== undefined && this.sentence.split(askedUnit).length === 2;
    this.hasUnparsablePart ||=
      isUnitNew || isOwnerNew || !endingReader.isFullyRead();
    const groupName = GROUP_NAME_PATTERN.exec(this.sentence)?.[1];
    if (groupName) {
      this.takeMatches(groupName);
    }
    this.takeMatch(MEASURED_OBJECT_PATTERN);
    this.takeMatches(DATA_VOCABULARY_PATTERN);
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
