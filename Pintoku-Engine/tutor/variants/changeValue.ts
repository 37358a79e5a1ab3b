import Fraction from 'fraction.js';
import {areUnitsEqual} from '../../marking/parseAnswer';
import {foldMarkup} from '../conversation';
import {foldText, joinWords} from '../foldText';
import {listNotationMentions, type NotationMention} from '../messageNotation';
import {restoreUnitSymbol, UNIT} from '../vocabulary';
import type {Variant} from './types';

const MAGNITUDE = String.raw`\d*\\frac\{\d+\}\{\d+\}|\d*\\sqrt\{\d+\}|\d+(?:\.\d+)?`;
const VALUE_PATTERN = new RegExp(
  String.raw`([-+]?)(?<![\d.]|\^\{?)((?:${MAGNITUDE})(?:[abxy](?:\^\{\d\}|\^\d)?)*)`,
  'g',
);
const UNIT_PATTERN = new RegExp(`^${UNIT}`);
const REPLACEMENT_PATTERN =
  /^[^\d]{0,3}(?:が|を|じゃなく|で[は]?なく|の(?:かわり|代わり))[^\d]{0,4}[-+√\d]/;
const FIRST_OPERAND_PATTERN =
  /左|ひだり|(?:前|まえ|上|うえ)[がの]|(?:され|かれ|られ)る(?:数|かず)/;
const LAST_OPERAND_PATTERN =
  /右|みぎ|(?:後ろ|うしろ|下|した)[がの]|(?:たす|ひく|かける|わる)(?:数|かず|の)/;

/** The words that a plain change of one number may have, besides those of the problem. */
const CHANGE_WORD_PATTERN = new RegExp(
  joinWords(String.raw`
    ${FIRST_OPERAND_PATTERN.source} ${LAST_OPERAND_PATTERN.source} もしも? たとえば 例えば かりに これ この
    じゃなくて? で[は]?なくて? かわり 代わり [だや]ったら だと なら (?:なっ|あっ|し|[か変](?:え|わっ)|ふ[えや]し?|増[えや]し?|[き来い]|たし|ひい|かけ|わっ)たら たら
    もう あと さらに とき ばあい びき 場合 みたい だけ 辺 かず 数 ほう [はわがをにのでもと、,?]
  `),
  'g',
);
const CONDITION_PATTERN =
  /^.*?\d.*?(?:[ただな]ら|だと|とき|場合|ばあい|でも)|^(?!.*[ただな]ら).*/;

/** For scoreTarget, in units of one character pair that the message shares with a value's phrase. */
const SIGN_CHANGE_WEIGHT = 4;
const SAME_SHAPE_WEIGHT = 3;
const NAMED_POSITION_WEIGHT = 3;
const RATE_UNIT_PENALTY = 5;
const TIE_BREAK_WEIGHT = 0.01;

interface ProblemValue {
  index: number;
  sign: string;
  latex: string;
  /** Folded, without the sign. */
  source: string;
  unit: string;
  /** The folded words around the value, up to the next punctuation or number. */
  phrase: string;
}

function listProblemValues(problemText: string): ProblemValue[] {
  return [...problemText.matchAll(VALUE_PATTERN)].map(
    ({0: match, 1: sign, 2: latex, index}) => {
      const [before, after] = [
        problemText.slice(0, index),
        problemText.slice(index + match.length),
      ].map(text => foldText(text).split(/[、,。\d]/));
      return {
        index,
        sign,
        latex,
        source: foldText(latex),
        unit: UNIT_PATTERN.exec(after[0])?.[0] ?? '',
        phrase: `${before.at(-1)}#${after[0]}`,
      };
    },
  );
}

/** 2/3 and 5/7 have one shape, and so have 3x and 12x. */
function getShape(source: string): string {
  return source.replace(/^[-+]|[\d.]+/g, '');
}

/** How likely `mention` is to replace `value`. `position` is 0 for the problem's first value and 1 for its last. */
function scoreTarget(
  value: ProblemValue,
  position: number,
  mention: NotationMention,
): number {
  const words = `${mention.textBefore}#${mention.unit}${mention.textAfter}`;
  const sharedPairCount = [...words].filter(
    (_, index) =>
      index > 0 && value.phrase.includes(words.slice(index - 1, index + 1)),
  ).length;
  const sharedKanjiCount = (words.match(/[一-鿿]/g) ?? []).filter(kanji =>
    value.phrase.includes(kanji),
  ).length;
  const ratio = parseFloat(value.source) / Math.abs(parseFloat(mention.source));
  const changesOnlySign =
    value.sign + value.source !== mention.source &&
    /^[-+]/.test(mention.source) &&
    value.source === mention.source.slice(1);
  const hasSameShape = getShape(value.source) === getShape(mention.source);
  const namedDirection =
    Number(LAST_OPERAND_PATTERN.test(words)) -
    Number(FIRST_OPERAND_PATTERN.test(words));
  // The 1 of 1さらに or 1mあたり only names the rate.
  const isRateUnit = value.source === '1' && value.unit !== '';
  return (
    sharedPairCount +
    sharedKanjiCount +
    SIGN_CHANGE_WEIGHT * Number(changesOnlySign) +
    SAME_SHAPE_WEIGHT * Number(hasSameShape) +
    NAMED_POSITION_WEIGHT * position * namedDirection -
    RATE_UNIT_PENALTY * Number(isRateUnit) +
    (Math.min(ratio, 1 / ratio) || 0) +
    TIE_BREAK_WEIGHT * position
  );
}

/** Among more than two values, only a clear best is taken. */
function findTarget(
  values: ProblemValue[],
  mention: NotationMention,
): ProblemValue | undefined {
  const scores = values.map((value, index) =>
    scoreTarget(value, index / (values.length - 1 || 1), mention),
  );
  const [best, second] = scores.toSorted((left, right) => right - left);
  return values.length <= 2 || best - second >= 1
    ? values[scores.indexOf(best)]
    : undefined;
}

/** In 「A、B、C、Dの4チーム」 the list changes with the count that follows `prefix`. */
function resizeLetterList(prefix: string, count: number): string {
  return prefix.replace(
    /\$?A(?:[$、,\\ ]+[B-H])+[ $]*(?=の[ $]*$)/,
    [...'ABCDEFGH'].slice(0, count).join('、'),
  );
}

function replaceValue(
  problemText: string,
  {index, sign, latex, unit}: ProblemValue,
  newLatex: string,
): Variant {
  const oldLatex = /^[-+]/.test(newLatex) ? sign + latex : latex;
  const endIndex = index + sign.length + latex.length;
  const prefix = problemText.slice(0, endIndex - oldLatex.length);
  const isInMath = prefix.split('$').length % 2 === 0;
  const printedUnit = restoreUnitSymbol(unit);
  return {
    text:
      resizeLetterList(prefix, Number(newLatex)) +
      (isInMath || /^[\d.]+$/.test(newLatex) ? newLatex : `$${newLatex}$`) +
      problemText.slice(endIndex),
    description: `$${oldLatex}$${printedUnit}が $${newLatex}$${printedUnit}`,
  };
}

/** True for 「3人休んだら」, which tells of a new event rather than replacing a number. */
function hasNewWord(
  problemText: string,
  condition: string,
  mentions: NotationMention[],
): boolean {
  const problem = foldMarkup(problemText);
  const words = mentions.reduce(
    (text, {source, unit}) => text.replace(source + unit, '、'),
    condition,
  );
  const unknownText = [...words].map((character, index) =>
    [
      character,
      words.slice(index, index + 2),
      words.slice(index - 1, index + 1),
    ].some(part => /[一-鿿]|../.test(part) && problem.includes(part))
      ? '、'
      : character,
  );
  for (const {0: word, index} of words.matchAll(CHANGE_WORD_PATTERN)) {
    unknownText.fill('、', index, index + word.length);
  }
  return /[一-鿿]|[^、]{2}/.test(
    unknownText.join('').slice(words.indexOf('、')),
  );
}

function isNamedBy({phrase}: ProblemValue, words: string): boolean {
  const noun = /([^\d、の]{1,4})[がを]$/.exec(words)?.[1];
  return noun !== undefined && phrase.includes(noun);
}

/** Writes 半分 as a factor, and 割 or % as the problem does. */
function convertRates(problemText: string, foldedMessage: string): string {
  const text = foldedMessage.replace(/(?<=[がを])(?:半分|はんぶん)/, '0.5倍');
  return problemText.includes('%')
    ? text
        .replace(/(\d)(?:割|わり)(?!\d)/, (_, tenths) => `${tenths}0%`)
        .replace(/半額|はんがく/, '50%引き')
    : text.replace(/(?<!\d)(\d)0%/, '$1割');
}

/** 「5が7だったら」, 「7さらなら」, 「もう1人きたら」, 「高さが2倍なら」 */
export function changeValue(
  problemText: string,
  foldedMessage: string,
): Variant | null {
  const values = listProblemValues(problemText);
  const condition =
    CONDITION_PATTERN.exec(convertRates(problemText, foldedMessage))?.[0] ?? '';
  const mentions = listNotationMentions(condition);
  const listEqualValues = ({source}: NotationMention) =>
    values.filter(value =>
      [value.source, value.sign + value.source].includes(
        source.replace(/^[a-z]=|[()]/g, ''),
      ),
    );
  const replacedMention = mentions.find(
    mention =>
      listEqualValues(mention).length > 0 &&
      REPLACEMENT_PATTERN.test(mention.textAfter),
  );
  const changes = replacedMention
    ? mentions.slice(mentions.indexOf(replacedMention) + 1)
    : mentions.filter(
        mention =>
          listEqualValues(mention).length === 0 ||
          (mentions.length === 1 && !mention.textAfter.startsWith('が')),
      );
  const [change] = changes;
  if (
    changes.length !== 1 ||
    change.hasOperation ||
    change.source.includes(':') ||
    hasNewWord(problemText, condition, mentions) ||
    change.textAfter.startsWith('も')
  ) {
    return null;
  }

  const haveSameUnit = ({unit}: ProblemValue) =>
    !change.unit || areUnitsEqual(unit, change.unit);
  const isFactor =
    areUnitsEqual(change.unit, '倍') && !values.some(haveSameUnit);
  const isIncrement =
    /(?:もう|あと|さらに)$/.test(change.textBefore) ||
    /^(?:ふえ|増え|ふや|増や)/.test(change.textAfter);
  const candidates =
    replacedMention &&
    (isFactor || listEqualValues(replacedMention).some(haveSameUnit))
      ? listEqualValues(replacedMention)
      : values.filter(value =>
          mentions.every(
            mention =>
              mention === change || !listEqualValues(mention).includes(value),
          ),
        );
  const target = findTarget(
    candidates.filter(value =>
      isFactor
        ? replacedMention || isNamedBy(value, change.textBefore)
        : haveSameUnit(value),
    ),
    change,
  );
  // 「分母48でやったら」 and 「7/7になったら」 speak of the working or the result.
  const isAboutWorking =
    !replacedMention &&
    !change.unit &&
    (/分[母子]が?$/.test(change.textBefore) ||
      /^(?:になっ|でやっ)/.test(change.textAfter));
  if (!target || isAboutWorking) {
    return null;
  }
  if (!isFactor && !isIncrement) {
    const latex = change.markup.replace(/^\$(?:[a-z]=)?|\$$/g, '');
    // 「-4が4なら」 changes the sign too.
    return replaceValue(
      problemText,
      target,
      replacedMention?.source.startsWith('-')
        ? latex.replace(/^(?![-+])/, '+')
        : latex,
    );
  }
  return [target, change].every(({source}) => /^\d+(?:\.\d+)?$/.test(source))
    ? replaceValue(
        problemText,
        target,
        new Fraction(target.source)
          [isFactor ? 'mul' : 'add'](change.source)
          .toString(),
      )
    : null;
}
