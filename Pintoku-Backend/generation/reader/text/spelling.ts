import {HIRAGANA, JAPANESE, KANJI, KATAKANA} from './characters';

const SUPERSCRIPTS = '⁰¹²³⁴-⁹ⁿˣ⁻';
const OPERAND_END = `\\d)□⟧⌉}${SUPERSCRIPTS}`;
const OPERAND_START = '\\d(□⟦√\\\\';
const KATAKANA_BY_KANJI: Record<string, string> = {
  力: 'カ',
  口: 'ロ',
  工: 'エ',
  二: 'ニ',
  夕: 'タ',
  八: 'ハ',
  才: 'オ',
};

type Replacement = [RegExp, (match: string, ...groups: string[]) => string];

const createPattern = (source: string) => new RegExp(source, 'g');

/** Characters that look alike in most fonts, told apart by their neighbours. */
const LOOK_ALIKE_RULES: Replacement[] = [
  [
    createPattern(
      `(?<=[${KATAKANA}])(?:−(?![${OPERAND_START}a-z])|一(?=[${KATAKANA}玉]))|^−(?=[${KATAKANA}${HIRAGANA}])`,
    ),
    () => 'ー',
  ],
  [
    createPattern(
      `(?<![${KATAKANA}${HIRAGANA}])ー(?=[${KANJI}])|(?<=[のをはがと、])ー`,
    ),
    () => '一',
  ],
  [
    createPattern(`(?<![${KANJI}])[力口工二夕八才](?=[${KATAKANA}ー])`),
    match => KATAKANA_BY_KANJI[match],
  ],
  [
    createPattern(
      `(?<![${KATAKANA}ー])[ヘベペリ](?=[${HIRAGANA}${KANJI}、。])`,
    ),
    match => shiftKana(match, -1),
  ],
  [
    createPattern(
      `ぺ(?=[${KATAKANA}ー])|(?<=[${KATAKANA}ー])[べり](?=[${KATAKANA}ー])|べ(?=[ンルクー])|り(?=[ボッー])`,
    ),
    match => shiftKana(match, 1),
  ],
  [
    createPattern(`(?<=[${OPERAND_END}]) ?[xX] ?(?=[\\d□⟦√]|\\\\frac)`),
    () => '×',
  ],
  [createPattern(`(?<=[${OPERAND_END}])十(?=[${OPERAND_START}])`), () => '+'],
  [createPattern(`(?<=[${OPERAND_END}])二`), () => '='],
  [
    /(?<=[+−×÷=])[口ロ]|[口ロ](?=[+−×÷=]|に ?(?:あてはまる|当てはまる|入る数|はいる))/g,
    () => '□',
  ],
  [
    /(?<=[△∠A-KM-Z])0(?![\d.])|(?<![\d.])0(?=[A-KM-Z])|(?<=の円|原点|中心|^円|点を)[0○](?![\d.])/g,
    () => 'O',
  ],
  [
    /(?<=\d\.?)[Oo○](?=[^a-zA-Z]|$|[ckm]?[mgL](?![a-z]))|(?<![a-zA-Z])[Oo](?=\.?\d)/g,
    () => '0',
  ],
  [/(?<=^(?:\(\d+\))?[^(√]*\d ?)\)(?=[\d. ]+(?:⌉|$))/g, () => '⟌'],
  [/(?<!\d ?)⟌/g, () => ')'],
  [createPattern(`(?<=[${KATAKANA}])[0O□](?=[${KATAKANA}ー])`), () => 'ロ'],
  [/(?<=高さ[がはを]?)ん/g, () => 'h'],
  [/\/\//g, () => '∥'],
  [/(?<=直線|軸)[lI]|[lI](?= ?∥)/g, () => 'ℓ'],
  [
    /(?<![a-zA-Z\d])[lI](?=[\d.+−×÷=ぁ-龠]|[ckm]?[mgL](?![a-z]))|(?<=[+−×÷=])[lI](?![a-zA-Z])/g,
    () => '1',
  ],
  [
    /(?<=[\d□⟧何])(?:C(?=m)|K(?=[mg]))|(?<![A-Z])X(?![A-Z])/g,
    match => match.toLowerCase(),
  ],
  [
    createPattern(
      `(?<=[${OPERAND_END}a-z=(])[ー一](?=[${OPERAND_START}a-z])|(?<=^|[はがをとら、,])[ー一](?=\\d)`,
    ),
    () => '−',
  ],
  [createPattern(`(?<=[${HIRAGANA}])[.°o](?![a-z\\d])`), () => '。'],
  // Only a line's first number can be a problem number.
  [/(?<=[^\d問題].*\d\.) (?=\d)/g, () => ''],
  // Spaces matter only between words, between numbers and after a problem number.
  [
    createPattern(
      `(?<![${JAPANESE}\\da-zA-Z.:%]) +| +(?=[ +−×÷=)⟧}\\\\、。]|$)(?<!\\. )`,
    ),
    () => '',
  ],
];

/** Misreadings that their word rules out; it may wrap over two lines. */
const WORD_RULES: Replacement[] = [
  [
    /(?<=人)(?:[O0ロ](?=[はがのを])|[O0□ロ](?=密度))|(?<=[入出]り?)[O0ロ](?=[はがのをかま])/g,
    () => '口',
  ],
  [/(?<=[ぱぴぷぺぽパピプペポ])°|一(?=一次)/g, () => ''],
  [/(?<=[まで]し)[ょよ][つ7](?=。)/g, () => 'ょう'],
  [/(?<![ァ-ー])エ(?=[場事作夫])/g, () => '工'],
  [/(?<=\d)◎(?=[ぁ-ん一-龠、。])/g, () => '回'],
];

const LATEX_RULES: Replacement[] = [
  // The overline cannot run on past a closing bracket or the end of the line.
  [/√[\d.]+(?=\)|$)/g, match => `${match}⌉`],
  [/√([^√⌉]*)⌉/g, (_, radicand) => `\\sqrt{${radicand}}`],
  [/⟌([^⌉]*)⌉?/g, (_, dividend) => `\\overline{)${dividend}}`],
  [
    createPattern(`(?<![${SUPERSCRIPTS}])(?!(?<=m)[²³])[${SUPERSCRIPTS}]+`),
    match => `^{${match.normalize('NFKC')}}`,
  ],
  [/[₁₂₃ₙ]+/g, match => `_{${match.normalize('NFKC')}}`],
  // The digits of 筆算 are spaced out to line up in columns.
  [
    /\\begin\{array\}.*|[\d. ]+\\overline.*/g,
    match => match.replaceAll(' ', ''),
  ],

  [/\\\\/g, () => ' \\\\ '],
];

/** `direction` 1 converts hiragana to katakana, and -1 back. */
function shiftKana(character: string, direction: number): string {
  return String.fromCharCode(
    character.charCodeAt(0) +
      direction * ('ア'.charCodeAt(0) - 'あ'.charCodeAt(0)),
  );
}

const applyRules = (text: string, rules: Replacement[]) =>
  rules.reduce(
    (result, [pattern, replace]) => result.replace(pattern, replace),
    text,
  );

export const correctLookAlikes = (text: string) =>
  applyRules(text, LOOK_ALIKE_RULES);

export const correctWords = (text: string) => applyRules(text, WORD_RULES);

/** Converts the recognizer's radicals, brackets and scripts to LaTeX. */
export const convertToLatex = (text: string) => applyRules(text, LATEX_RULES);

const LATEX_SYMBOLS: Record<string, string> = {
  '×': '\\times ',
  '÷': '\\div ',
  '□': '\\square ',
  '−': '-',
  π: '\\pi ',
  '±': '\\pm ',
};
const ENVIRONMENT = String.raw`\\begin.*\\end\{\w+\}`;
const COMMAND = String.raw`\\[a-z]+`;
const UNIT = String.raw`(?:[ckm]?m|[km]?g|[dm]?L)(?![a-z^}])`;
const NOTATION_RUN_PATTERN = createPattern(
  `${ENVIRONMENT}|(?:${COMMAND}|(?!${UNIT})[\\da-zπ.+−×÷±=:<>(){}[\\]^_□])+`,
);

/** Wraps each run of notation that needs LaTeX in `$…$`; the rest stays plain. */
export function delimitLatex(text: string): string {
  return text.replace(NOTATION_RUN_PATTERN, run =>
    /[\\^_]/.test(run)
      ? `$${run.replace(/./g, symbol => LATEX_SYMBOLS[symbol] ?? symbol).trim()}$`
      : run,
  );
}
