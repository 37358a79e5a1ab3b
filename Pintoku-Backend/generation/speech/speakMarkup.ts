import {
  convertToKatakana,
  formatRuby,
  isJuniorHigh,
  normalizeNotation,
  parseMarkup,
  type Grade,
} from '@pintoku/common';
import {KANA, KANJI} from '../furigana/kana';
import {readNumber} from '../furigana/numerals';
import {speakNotation} from './speakNotation';
import {LONG_UNIT, UNIT_SUFFIX} from './spokenWords';

/** Everything in prose but Japanese words and their punctuation. */
const SYMBOL_RUN_PATTERN = new RegExp(
  `(?:(?!${KANA}|${KANJI}|[ヵヶ、。？！?!「」『』・〜～：\\n])[^])+`,
  'g',
);
const AMOUNT_END_PATTERN = /(?:[\d０-９□$]|何《なん》|なん) ?$/;
/** 120円 in 120円×3. */
const QUANTITY_END_PATTERN = /(?:\$|[\d０-９□$](?:｜[^｜]+》|こ|まい|つ)+) ?$/;
/** The /時 of km/時, whose slash may end a math span. */
const RATE_PATTERN = /[/／](\}?\$)?(?=｜[時分秒]間?《)/g;
const PHONE_NUMBER_PATTERN = /^[\s(（]*0\d+(?:-\d+){2}[\s)）]*$/;
const OPERATION_PATTERN = /[-+×÷=^]/;
const CONTEXT_LENGTH = 30;

/** Applied last, to the whole spoken markup. */
const WORDING_REPLACEMENTS: [RegExp, string][] = [
  // 「$3<5$だから」 would be spoken 「3は5より小さいだから」.
  [/(?<=より(?:小さ|大き)い)(?:だ|な(?=ので))/g, ''],
  // In spaced kana, は and へ are particles at the end of a word and never at its start.
  [/(?<=\S)は(?=[ 　、])/g, '｜は《わ》'],
  [/(?<=\S)へ(?=[ 　、])/g, '｜へ《え》'],
  [/(?<=^|[、。]|[ぁ-ん][ 　])[はへ](?=[ぁ-ん])/g, '｜$&《$&》'],
  [/(?<=\d)[ 　]+(?=\d)|\n|[・：]/g, '、'],
  [/(?<=[\d》ル])[〜～](?=[\d｜])/g, 'から'],
  [/[\s「」『』〜～]/g, ''],
  [/\?/g, '？'],
  [/[!！]/g, '。'],
  [/^、+|(?<=[、。？])、+|、+(?=[。？]|$)/g, ''],
];

function markUnits(run: string, grade: Grade, isAfterAmount: boolean): string {
  // Junior high has letters and products such as 3a, so there a unit must follow its amount.
  const amount = `(?<=(?:[\\d□πxy]${isAfterAmount ? '|^' : ''}) ?\\(?|[a-z] )`;
  const shortUnit = isJuniorHigh(grade)
    ? `${amount}[mgLℓ]`
    : `(?<![a-zA-Z])[mgLℓt]|${amount}[amgL]`;
  return run.replace(
    new RegExp(
      `(?:(?<![a-zA-Z]{2})${LONG_UNIT}|${shortUnit})${UNIT_SUFFIX}`,
      'g',
    ),
    '\\text{$&}',
  );
}

function speakSymbolRun(run: string, grade: Grade, before: string): string {
  // The helpline's number is not a subtraction.
  if (PHONE_NUMBER_PATTERN.test(run)) {
    return run
      .replace(/[^\d-]/g, '、')
      .replaceAll('-', 'の、')
      .replace(/\d/g, digit =>
        digit === '0' ? 'ゼロ' : convertToKatakana(readNumber(digit)),
      );
  }
  // Outside `$…$`, a backslash or a brace is stray text and not LaTeX.
  const notation = normalizeNotation(
    run.replace(/<\/?[a-z]+\b[^<>]*>|[\\{}｜《》$]/g, ''),
  );
  // Brackets without an operation hold a remark, which a pause sets apart.
  const withoutRemarks = OPERATION_PATTERN.test(notation)
    ? notation.replace(/\(([a-zL%°]+(?:\^\d)?)\)|\($|^\)/g, '$1')
    : notation.replace(/\(([a-zL%°]+)\)/, '$1').replace(/[()[\]]/g, ',');
  const isBalanced =
    withoutRemarks.split('(').length === withoutRemarks.split(')').length;
  const spoken = speakNotation(
    markUnits(
      isBalanced ? withoutRemarks : withoutRemarks.replace(/[()]/g, ','),
      grade,
      AMOUNT_END_PATTERN.test(before),
    ),
    grade,
    QUANTITY_END_PATTERN.test(before),
  );
  // Spaces mark the words of spaced kana.
  return run.replace(/\S(?:[^]*\S)?/, () => spoken);
}

/**
 * Rewrites the notation, units and symbols of `markup` as the words that a
 * teacher of `grade` says. The result is markup with ruby and without math.
 */
export function speakMarkup(markup: string, grade: Grade): string {
  let source = '';
  const tokens = parseMarkup(markup.replace(RATE_PATTERN, '$1｜毎《まい》'));
  const spokenParts = tokens.map(token => {
    const offset = source.length;
    if (token.type === 'math') {
      const before = source.slice(-CONTEXT_LENGTH);
      source += '$';
      return speakNotation(
        token.latex,
        grade,
        QUANTITY_END_PATTERN.test(before),
      );
    }
    if (token.type === 'ruby') {
      source += formatRuby(token.base, token.reading);
      return source.slice(offset);
    }
    source += token.text;
    return token.text.replace(SYMBOL_RUN_PATTERN, (run, index: number) =>
      speakSymbolRun(
        run,
        grade,
        source.slice(0, offset + index).slice(-CONTEXT_LENGTH),
      ),
    );
  });
  return WORDING_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    spokenParts.join(''),
  );
}
