import {isJuniorHigh, normalizeNotation, type Grade} from '@pintoku/common';
import {KANA, KANJI} from '../furigana/kana';
import {NUMBER} from '../furigana/numerals';
import {
  LONG_UNIT,
  speakUnit,
  spellLetter,
  SYMBOL_NAMES,
  UNIT_SUFFIX,
} from './spokenWords';

/*
 * Narration also quotes fragments ($+3$, $=5$) and symbols outside the notation
 * grammar (⊥, ∽), so this reads tokens from left to right instead of a tree.
 */

const UNIT_TOKEN = String.raw`\\text\{[^{}]*\}(?:\^[23])?(?:/(?:\\text\{[^{}]*\}(?:\^[23])?|[hs]))?`;
const TOKEN_PATTERN = new RegExp(
  String.raw`${UNIT_TOKEN}|\\[a-zA-Z]+|\\\\|//|${NUMBER}|(?:${KANA}|${KANJI})+|\S`,
  'gu',
);
const OPERAND_END_PATTERN = new RegExp(
  `^[a-zA-Z]$|(?:[\\d)\\]}π□○〇△ℓ%°'①-⑳]|${KANJI})$`,
);
const MAX_NESTING_DEPTH = 12;
/** A longer left side gets a pause before its equals sign. */
const MAX_UNBROKEN_TOKEN_COUNT = 5;

const SIMPLE_VALUE = String.raw`[\d.]*(?:\\frac\{\d+\}\{\d+\})?[a-z]*`;
const SLASH_OPERAND = String.raw`\d*[a-zπ□]|[\d.]+`;

/** Rewrites layouts into the linear notation that a teacher reads from them. */
// prettier-ignore
const LAYOUT_REPLACEMENTS: [RegExp, string][] = [
  [/([\d.]+) ?\\overline\{ ?\) ?([\d.]+) ?\}/g, '$2÷$1'],
  [/\\begin\{array\}\{[a-z|]*\}|\\(?:begin|end)\{[a-z*]+\}|(?:\\\\ ?)?\\hline/g, ''],
  [/\\(?:[hv]?phantom|hspace|(?:text)?color)\{[^{}]*\}/g, ''],
  [/\\\\ ?(?=[×+]|-[\d. ]+$)/g, ''],
  [/\\dot\{(\d)\}(?:(\d*)\\dot\{(\d)\})?/g, '$1$2$3$1$2$3$1$2$3てんてんてん'],
  [/(?<=÷[^=]+= ?[\d.□]+ ?)…(?= ?[\d□])/g, 'あまり'],
  [/° ?C(?![A-Z])/g, '°'],
  [/\((\d+),(\d+)\)/g, '($1, $2)'],
  [/\/ \//g, '//'],
  [/(?:□|\\Diamond) ?(?=[A-Z]{4})/g, '▱'],
  [new RegExp(String.raw`(?<=[\d□π)}] ?)${LONG_UNIT}${UNIT_SUFFIX}`, 'g'), '\\text{$&}'],
  [new RegExp(String.raw`(?<![\w/.^{])(${SLASH_OPERAND})/([\d.]+|[a-z□])(?![\d/])`, 'g'), '\\frac{$1}{$2}'],
  // Brackets around a signed number are silent, except in (-3)² and 2(-3).
  [new RegExp(String.raw`(?<![\w)}] ?)\( ?([-+]${SIMPLE_VALUE}) ?\)(?! ?[\^(\w\\])`, 'g'), '$1'],
];

// prettier-ignore
const BRACKET_NAMES = new Map(Object.entries({
  '(': 'かっこ', ')': 'かっこ｜閉《と》じ', '{': '｜中《ちゅう》かっこ', '}': '｜中《ちゅう》かっこ｜閉《と》じ',
  '[': '｜大《だい》かっこ', ']': '｜大《だい》かっこ｜閉《と》じ',
}));
// prettier-ignore
const COMPARISON_ENDINGS = new Map(Object.entries({
  '<': 'より小さい', '>': 'より大きい', '≦': '以下', '≧': '以上',
}));

/** Returns the index of the bracket that closes `tokens[openIndex]`, or the token count. */
function findClosingIndex(tokens: string[], openIndex: number): number {
  let depth = 0;
  for (let index = openIndex; index < tokens.length; index++) {
    if ('({['.includes(tokens[index])) {
      depth++;
    } else if (')}]'.includes(tokens[index]) && --depth === 0) {
      return index;
    }
  }
  return tokens.length;
}

class NotationSpeaker {
  private index = 0;
  private isAfterOperand = false;

  constructor(
    private readonly tokens: string[],
    private readonly grade: Grade,
    private readonly depth = 0,
  ) {}

  speakTokens(isAfterOperand = false): string {
    this.isAfterOperand = isAfterOperand;
    let spoken = '';
    while (this.index < this.tokens.length) {
      const token = this.tokens[this.index++];
      spoken += this.speakStructure(token) ?? this.speakSymbol(token);
      this.isAfterOperand =
        token === '|' ||
        OPERAND_END_PATTERN.test(this.tokens[this.index - 1] ?? '');
    }
    return spoken;
  }

  /** Speaks the tokens before `endIndex` and moves past that one. */
  private speakUntil(endIndex: number): string {
    const tokens = this.tokens.slice(this.index, endIndex);
    this.index = endIndex + 1;
    return this.depth < MAX_NESTING_DEPTH
      ? new NotationSpeaker(tokens, this.grade, this.depth + 1).speakTokens()
      : '';
  }

  private speakArgument(): string {
    const token = this.tokens[this.index++] ?? '';
    return token === '{'
      ? this.speakUntil(findClosingIndex(this.tokens, this.index - 1))
      : this.speakSymbol(token);
  }

  /** A pause marks where a sum under a bar or a root sign ends. */
  private closeArgument(spoken: string): string {
    const isSum = /[足引]/.test(spoken);
    return isSum && this.index < this.tokens.length ? `${spoken}、` : spoken;
  }

  private speakStructure(token: string): string | null {
    const {tokens} = this;
    switch (token) {
      case '\\frac': {
        const isMixed = /^(?:\d+|□)$/.test(tokens[this.index - 2] ?? '');
        const numerator = this.speakArgument();
        const denominator = this.speakArgument();
        return `${isMixed ? 'と' : ''}${denominator}｜分《ぶん》の${this.closeArgument(numerator)}`;
      }
      case '\\sqrt':
        return `ルート${this.closeArgument(this.speakArgument())}`;
      case '^':
        return `の${this.speakArgument()}｜乗《じょう》`;
      case '_':
        return this.speakArgument();
      case '|': {
        const endIndex = tokens.indexOf('|', this.index);
        return endIndex < 0 ? '' : `${this.speakUntil(endIndex)}の絶対値`;
      }
      case '(': {
        const endIndex = findClosingIndex(tokens, this.index - 1);
        const isPoint = tokens.slice(this.index, endIndex).includes(',');
        return isPoint ? `、${this.speakUntil(endIndex)}` : null;
      }
      case '\\overset':
      case '\\stackrel':
        return this.speakArgument() + this.speakArgument();
      default: {
        const isUnknownCommand =
          /^\\[a-zA-Z]+$/.test(token) && !SYMBOL_NAMES.has(token);
        return isUnknownCommand && tokens[this.index] === '{'
          ? this.speakArgument()
          : null;
      }
    }
  }

  private speakEquals(): string {
    const sideLength =
      this.index - 2 - this.tokens.slice(0, this.index - 1).lastIndexOf('=');
    const pause = sideLength > MAX_UNBROKEN_TOKEN_COUNT ? '、' : '';
    return isJuniorHigh(this.grade) || !this.isAfterOperand
      ? `${pause}イコール`
      : `｜は《わ》${pause}`;
  }

  private speakSymbol(token: string): string {
    const nextToken = this.tokens[this.index] ?? '';
    // Elementary school has no signed numbers, so $+3$ there is an operation.
    const isSign =
      !this.isAfterOperand &&
      (isJuniorHigh(this.grade) || this.tokens.length > 2 || this.depth > 0);
    if (token === '+') {
      return isSign ? 'プラス' : '｜足す《たす》';
    }
    if (token === '-') {
      return isSign ? 'マイナス' : '｜引く《ひく》';
    }
    if (token === '=') {
      return this.speakEquals();
    }
    if (token === '△' && /^[A-Z]$/.test(nextToken)) {
      return '三角形';
    }
    if (token === '\\sim' && /^\d/.test(nextToken)) {
      return 'から';
    }
    if (token === '0' && isJuniorHigh(this.grade)) {
      return 'ゼロ';
    }
    if (/^[a-zA-Z]$/.test(token)) {
      return spellLetter(token);
    }
    if (/^[①-⑳]$/.test(token)) {
      return `｜丸《まる》${token.normalize('NFKC')}`;
    }
    if (token.startsWith('\\text{')) {
      return speakUnit(token.replace(/\\text|[{}]/g, ''));
    }
    if (/^\d/.test(token)) {
      return /^\d/.test(nextToken) ? `${token}、` : token;
    }
    const name = SYMBOL_NAMES.get(token) ?? BRACKET_NAMES.get(token);
    return name ?? (/^\p{L}/u.test(token) ? token : '');
  }
}

/**
 * Returns the words, as markup, with which a teacher of `grade` reads LaTeX or
 * typed notation. With `isAfterOperand`, a leading sign continues earlier text.
 */
export function speakNotation(
  source: string,
  grade: Grade,
  isAfterOperand = false,
): string {
  const notation = LAYOUT_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeNotation(source),
  );
  const speakPart = (part: string) =>
    new NotationSpeaker(part.match(TOKEN_PATTERN) ?? [], grade).speakTokens(
      isAfterOperand,
    );

  // Elementary school reads 3<5 as a sentence and has no names for the signs.
  const [left, sign, right, ...rest] = notation.split(/([<>≦≧=,])/);
  const ending = COMPARISON_ENDINGS.get(sign);
  return ending && left && right && rest.length === 0 && !isJuniorHigh(grade)
    ? `${speakPart(left)}｜は《わ》${speakPart(right)}${ending}`
    : speakPart(notation);
}
