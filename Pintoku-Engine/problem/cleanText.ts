import {normalizeWidth, stripRuby} from '@pintoku/common';
import {linkParts} from './linkParts';

const CIRCLED_LABEL = '[①-⑳❶-❿➀-➓⑴-⒇㋐-㋾]';
// "(5)-(3)" and "(2)×3" start with an operand, not a label.
const BRACKETED_LABEL = String.raw`[(\[【〔](?:[1-9]\d?|[ア-ンあ-こ])[)\]】〕](?!\s*[×÷*/^=]|\s*[-+−].*\(\d+\)|\()`;
const NAMED_LABEL = String.raw`(?:問題?|もんだい|練習|例題?|Q|No\.)\s*\d{1,2}(?:[.:]\s+|[.:](?!\d)|\s+)`;
const DOTTED_LABEL = String.raw`\d{1,2}(?:\.(?:\s+|(?![\d\s]))|\)\s+(?![\d.]+$))`;
const LABEL_PATTERN = new RegExp(
  `^(?:(${CIRCLED_LABEL})|(${BRACKETED_LABEL})|(${NAMED_LABEL})|(${DOTTED_LABEL}))\\s*`,
);
const INLINE_LABEL_PATTERN = new RegExp(
  String.raw`(?<=[\da-z)}$=□。?])\s+(?=(?:${CIRCLED_LABEL}\s*|\([1-9]\d?\)\s+)[^\s+×÷*/=,、)\\])`,
  'g',
);

const OPTION_LIST_PATTERN =
  /(?:どれですか|記号で|(?:から|うち)[^。]*選)[^]*㋐[^]*㋑/;

const PAGE_BOILERPLATE_PATTERNS = [
  /[\u200b-\u200d\ufeff]/g,
  // Point values: (5点), 【各4点】, (1つ10点).
  /[([【〔]\s*(?:各|1つ|1問)?\s*\d+\s*(?:点|てん)\s*(?:×\s*\d+)?[)\]】〕]/g,
  // Equation labels: …①.
  /(?:[…・.]+|\\[cl]dots)\s*(?:\\text\{)?[①-③]\}?/g,
  // Empty 式 and 答え fields at the end.
  /(?<=[\s。?])(?:[([【]?(?:式|しき|答え?|こたえ)[)\]】]?[\s:()_]*)+$/g,
];

const TRANSLATIONS: [RegExp, string][] = [
  [
    /\b(?:solve(?: the(?: following)? equations?)?(?: for [a-z]\b)?|find(?: the value of)? [a-z]\b)[ .:,]*/gi,
    '\n方程式を解きなさい。\n',
  ],
  [
    /\b(?:calculate|compute|evaluate|simplify|work out|what(?: is|'s))(?: the (?:following|expression))?[ .:]*/gi,
    '\n計算しましょう。\n',
  ],
  [/\bexpand\b[ .:]*/gi, '\n展開しなさい。\n'],
  [/\bfactor(?:i[sz]e)?\b[ .:]*/gi, '\n因数分解しなさい。\n'],
  // The long-vowel mark and the letter x, typed for − and ×.
  [/(?<=^|[\s\da-z)=(□×÷])ー(?=\s*[\da-z(□])/g, '-'],
  // Beside another x that is a variable, 3x2 is 3x² without its superscript.
  [/(?<=\d)(?<![xX](?! ?\d).*)( ?)[xX]\1(?=\d)(?!.*[xX](?! ?\d))/g, '×'],
  // An area or volume unit typed without its superscript; 1m2cm and 5m2本 are not.
  [
    /(?<=[\d何□] ?[ckm]?m)([23])(?= ?(?:[-+=)のではをにと、,。]|あたり|か?$))/gm,
    '^{$1}',
  ],
];

const POWER_BASE = String.raw`(?<!\\[a-z]*)[abcxyz]|\([^()]*[-−+a-z][^()]*\)`;
const FLAT_EXPONENT_PATTERN = new RegExp(
  String.raw`(?<=${POWER_BASE})[23](?![\d.])`,
  'g',
);

/** Reads the 2 of a typed 3x2 or (x+1)2 as an exponent. Returns null when `text` has no such digit. */
export function restoreExponents(text: string): string | null {
  const normalized = normalizeWidth(text);
  const restored = normalized.replace(FLAT_EXPONENT_PATTERN, '^{$&}');
  return restored === normalized ? null : restored;
}

interface Line {
  /** Which alternative of LABEL_PATTERN numbered the line; null without a number. */
  labelStyle: number | null;
  text: string;
}

function splitLabel(line: string): Line {
  const match = LABEL_PATTERN.exec(line);
  if (!match) {
    return {labelStyle: null, text: line};
  }
  const labelStyle = match.slice(1).findIndex(Boolean);
  const rest = line.slice(match[0].length);
  const inner = splitLabel(rest);
  return inner.labelStyle === null || inner.labelStyle === labelStyle
    ? {labelStyle, text: rest}
    : inner;
}

function joinLines(lines: Line[]): string {
  return lines
    .map(line => line.text)
    .filter(Boolean)
    .join('\n');
}

/**
 * Removes what a page prints around a problem. Returns one text per numbered
 * item, each with the lines that stand before the first item.
 */
export function splitProblemTexts(rawText: string): string[] {
  const plainText = stripRuby(rawText);
  // NFKC turns ㋐ into a letter of the problem, which is right only for an option.
  const normalized = normalizeWidth(
    OPTION_LIST_PATTERN.test(plainText)
      ? plainText
      : plainText.replace(
          /^[ \u3000]*[㋐-㋾](?![のにはとがを、,，〜~])/gm,
          '①',
        ),
  );
  const withoutBoilerplate = PAGE_BOILERPLATE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ''),
    normalized,
  );
  const lines = TRANSLATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    withoutBoilerplate,
  )
    .replace(INLINE_LABEL_PATTERN, '\n')
    .split(/[\r\n]+/)
    .map(line => splitLabel(line.trim()));

  const itemStyle = lines.findLast(
    line => line.labelStyle !== null,
  )?.labelStyle;
  const startIndexes = lines.flatMap((line, index) =>
    line.labelStyle === itemStyle ? [index] : [],
  );
  if (startIndexes.length < 2) {
    return [joinLines(lines)];
  }
  const header = joinLines(lines.slice(0, startIndexes[0]));
  const items = startIndexes.map((startIndex, itemIndex) =>
    joinLines(lines.slice(startIndex, startIndexes[itemIndex + 1])),
  );
  const isStory =
    /\d[^\n]*(?:ます|ました|です|でした|る|た)。/.test(header) &&
    !/[=△∠]/.test(header);
  return (isStory ? linkParts(items) : items).map(item =>
    [header, item].filter(Boolean).join('\n'),
  );
}
