import {getBestText, joinBestTexts, type Token} from '../recognition/tokens';
import {JAPANESE, JAPANESE_PATTERN} from './characters';
import {removeBracketedPoints} from './fields';
import {arePenTokens, isHandwritten} from './handwriting';
import {convertToLatex, correctLookAlikes} from './spelling';

/** Words that follow a number and cannot begin a problem. */
const NUMBER_CONTINUATION = [
  String.raw`[とはが] ?[\d□⟦]|を|より|の(?![こりぼ])|[%°×÷=:]`,
  '(?:[ckm]?m|[km]?g|[dm]?L)(?![a-z=])',
  '(?:つ|こ|個|枚|まい|にん|えん|さつ|けた)(?:[ でずがを]|\\d)|[つ個枚]の',
].join('|');
export const NUMBER_CONTINUATION_PATTERN = new RegExp(
  `^(?:${NUMBER_CONTINUATION})`,
);
const PROBLEM_NUMBER_PATTERN = new RegExp(
  `^(?:${[
    '[①-⑳]+',
    String.raw`[(\[【] ?\d{1,2}[)\]】](?![×÷=])`,
    String.raw`(?:問題?|もんだい|Q) ?\d{1,2}(?:[.:]? |[.:]?(?!\d))`,
    String.raw`\d{1,2}(?:\.(?!\d)|\) ?(?![\d. ]+$|[+−×÷=]))`,
    // A bare number; "2 3/4" is a mixed number.
    String.raw`\d{1,2}(?=\\begin)`,
    String.raw`\d{1,2} (?!\d+/\d|${NUMBER_CONTINUATION})(?=.*[+−×÷=${JAPANESE}])`,
  ].join('|')}) *`,
);
const EQUATION_LABEL_PATTERN =
  /(?:…|[…・.。]{2,})(?:[①-③]|\([1-3]\))|[①-③](?=\\\\|\\end)/g;
/** Handwriting in a printed line is written ‹thus› while the line is parsed. */
const PEN_MARK_PATTERN = /[‹›]/g;
const OPERATION_PATTERN =
  /[\da-z□)}›][+−×÷*/=:^]|\\(?:frac|sqrt|begin|overline)/;
const ALGEBRAIC_TERM_PATTERN = /\d›?x|[a-z].*[+−×÷:/}²]|[+−×÷:/{].*[a-z]/;
const UNKNOWN_PATTERN = /(?<!\\[a-z]*)[a-zA-Z□○△?]/;

export interface ParsedLine {
  /** Without the problem number, point value and the child's writing. */
  text: string;
  hasProblemNumber: boolean;
  writtenAnswers: string[];
}

/** Returns the line's text with each handwritten number marked. */
function markHandwrittenNumbers(tokens: Token[]): string {
  const text = correctLookAlikes(joinBestTexts(tokens));
  const digits = tokens.filter(token => /^\d$/.test(getBestText(token)));
  // A corrected look-alike shifts the digits; such a line is taken as printed.
  if (digits.length !== text.replace(/\D/g, '').length) {
    return text;
  }
  return text.replace(/\d+(?:\.\d+)?/g, number => {
    const numberTokens = digits.splice(0, number.replace('.', '').length);
    return arePenTokens(numberTokens) ? `‹${number}›` : number;
  });
}

/** Returns [problem, answer] for a formula that the child may have continued after an equals sign. */
function splitAtAnswer(formula: string, isPrinted: boolean): [string, string?] {
  const [left, ...rest] = formula.split('=');
  const answer = rest.findLast(Boolean);
  if (!answer || JAPANESE_PATTERN.test(left) || /[□?]/.test(rest.join(''))) {
    return [formula];
  }
  // After an operation, a stray letter is a teacher's tick or a scrawl rather than an unknown.
  const unknownPattern = OPERATION_PATTERN.test(left)
    ? ALGEBRAIC_TERM_PATTERN
    : /[a-z]/;
  const isArithmetic =
    !UNKNOWN_PATTERN.test(left) &&
    (!unknownPattern.test(answer.replaceAll('\\frac', '')) ||
      (isPrinted && answer.includes('‹')));
  const isPenOnly =
    isPrinted &&
    /\d/.test(left) &&
    !left.includes('‹') &&
    answer.includes('‹') &&
    !/\d/.test(rest.join('').replace(/‹.*?›/g, ''));
  return isArithmetic || (isPenOnly && UNKNOWN_PATTERN.test(answer))
    ? [`${left}=`, answer]
    : [formula];
}

export function parseLine(tokens: Token[]): ParsedLine {
  const isPrinted = !isHandwritten(tokens);
  const writtenAnswers: string[] = [];
  const replaceWithBlank = (_: string, contents: string) => {
    writtenAnswers.push(contents);
    return '□';
  };

  let text = removeBracketedPoints(markHandwrittenNumbers(tokens))
    .replace(/^([([]?)‹(\d{1,2})›(?=[).\] ].)/, '$1$2')
    .replace(/^⟦(\d{1,2})⟧(?![+−×÷=⟦,、]|$)/, '($1)')
    .replace(EQUATION_LABEL_PATTERN, '');
  const hasProblemNumber = PROBLEM_NUMBER_PATTERN.test(text);
  text = text.replace(PROBLEM_NUMBER_PATTERN, '');
  if (!text.includes('=') && (text.match(/⟦\d⟧/g) ?? []).length >= 3) {
    // Number cards.
    text = text.replace(/⟧⟦/g, '⟧、⟦').replace(/⟦(\d)⟧/g, '$1');
  }
  text = text.replace(/⟦([^⟦⟧]*)⟧/g, replaceWithBlank);
  if (text.includes('=')) {
    text = text.replace(/\((‹[\d.]+›|)\)/g, replaceWithBlank);
  }
  // An answer written straight after the question.
  text = text.replace(/(?<=か[。?] ?)‹[^›]*›.{0,3}$/, answer => {
    writtenAnswers.push(answer);
    return '';
  });
  const [problem, answer = ''] = splitAtAnswer(text, isPrinted);
  const finishText = (marked: string) =>
    convertToLatex(marked.replace(PEN_MARK_PATTERN, '')).trim();
  return {
    text: finishText(problem),
    hasProblemNumber,
    writtenAnswers: [...writtenAnswers, answer].map(finishText).filter(Boolean),
  };
}

/** True for a line that holds an operation and no Japanese. */
export function isFormula(text: string): boolean {
  return (
    OPERATION_PATTERN.test(text) &&
    !JAPANESE_PATTERN.test(text.replace('あまり', ''))
  );
}
