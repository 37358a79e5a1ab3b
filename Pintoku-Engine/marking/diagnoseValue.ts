import {
  formatLatex,
  isEarlyGrade,
  listVariables,
  parseExpression,
  type Expression,
  type Grade,
} from '@pintoku/common';
import type {Mistake} from '../explanation/types';
import {areExpressionsEqual} from '../verification/environments';

type Diagnosis = Pick<Mistake, 'name' | 'hint'>;

/** Without a printed operation, one wrong digit may as well come from a wrong expression. */
const OPERATOR_PATTERN = /[-−+＋×÷]|\\(?:times|div|overline)/;
const PLACE_NAMES = ['一', '十', '百', '千', '一万'];

/** Returns the one place, counted from the ones, at which two integers of equal length differ. */
function findWrongPlace(expected: string, input: string): number | null {
  if (
    !/^\d{2,5}$/.test(expected) ||
    !/^\d+$/.test(input) ||
    expected.length !== input.length
  ) {
    return null;
  }
  const indexes = Array.from(expected).flatMap((digit, index) =>
    digit === input[index] ? [] : [index],
  );
  return indexes.length === 1 ? expected.length - 1 - indexes[0] : null;
}

/** Returns the letters of the one term that differs between two polynomials; '' is the constant. */
function findWrongTerm(expected: string, input: string): string | null {
  const [expectedTerms, inputTerms] = [expected, input].map(latex =>
    latex.replace(/^(?!-)/, '+').split(/(?=[-+])/),
  );
  const missingTerms = expectedTerms.filter(term => !inputTerms.includes(term));
  return expectedTerms.length > 1 &&
    missingTerms.length === 1 &&
    !/[\\(]/.test(expected + input)
    ? missingTerms[0].replace(/^[-+][\d.]*/, '')
    : null;
}

/** Describes how a wrong value differs from the answer, when the unit lists no mistake that gives it. */
export function diagnoseValue(
  expectedLatex: string,
  inputValue: Expression,
  grade: Grade,
  prompt: string,
): Diagnosis | undefined {
  const expectedValue = parseExpression(expectedLatex);
  if (!expectedValue) {
    return undefined;
  }
  const [expected, input] = [expectedValue, inputValue].map(formatLatex);
  const stripScale = (decimal: string) =>
    decimal.replace('.', '').replace(/^0+|0+$/g, '');
  const placeIndex = findWrongPlace(expected, input);
  const termLetters = findWrongTerm(expected, input);

  if (areExpressionsEqual(expected, input)) {
    return {
      name: '単位のまちがい',
      hint: isEarlyGrade(grade)
        ? 'かずの あとに つける ことばを、もんだいで たしかめよう。'
        : '何を聞かれているかな。単位をたしかめよう。',
    };
  }
  if (areExpressionsEqual(expected, `-(${input})`)) {
    return {
      name: '符号のまちがい',
      hint: '符号を決めるところを、もう一度見直そう。',
    };
  }
  if (/\\sqrt|\\pi/.test(expected) && input.includes('.')) {
    return {
      name: '近似値で答える',
      hint: '小数で書くと、およその値を表す近似値になってしまうよ。どこまでも続く数は、記号のまま書くと正確だね。',
    };
  }
  if (expected.includes('\\sqrt') && inputValue.type === 'root') {
    return {
      name: '根号の中どうしの計算',
      hint: '根号の中の数どうしを、たしたりひいたりしていないかな。中の数が同じものだけが、まとめられるよ。',
    };
  }
  if (termLetters !== null) {
    return {
      name: '項の符号や係数のまちがい',
      hint: `${termLetters ? `$${termLetters}$の` : '数だけの'}項を見直そう。マイナスがあるところで、符号は正しく変えたかな。`,
    };
  }
  if (
    expectedValue.type === 'binary' &&
    inputValue.type === 'product' &&
    listVariables(inputValue).length > 0 &&
    !input.includes('(')
  ) {
    return {
      name: '同類項でない項をまとめる',
      hint: 'まとめられるのは、文字の部分が同じ同類項だけだよ。ちがう項までまとめていないかな。',
    };
  }
  if (
    /^[\d.]+$/.test(expected + input) &&
    stripScale(expected) === stripScale(input)
  ) {
    return {
      name: '位取りのずれ',
      hint: isEarlyGrade(grade)
        ? 'くらいが ずれて いないかな。0の かずを たしかめよう。'
        : '位がずれていないかな。小数点の場所や、0の数をたしかめよう。',
    };
  }
  if (
    placeIndex !== null &&
    OPERATOR_PATTERN.test(prompt) &&
    grade !== 'E1' &&
    stripScale(expected).length > 1
  ) {
    const placeName = PLACE_NAMES[placeIndex];
    return {
      name: '1つの位の計算まちがい',
      hint: isEarlyGrade(grade)
        ? `${placeName}のくらいを 見なおそう。くり上がりや くり下がりは ないかな。`
        : `${placeName}の位の計算を見直そう。くり上がりやくり下がりはないかな。`,
    };
  }
  return undefined;
}
