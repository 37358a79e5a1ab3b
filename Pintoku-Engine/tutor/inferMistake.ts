import type {Explanation} from '../explanation/types';
import {areExpressionsEqual} from '../verification/environments';
import {foldMarkup} from './conversation';
import {listNumbers} from './messageNotation';

const MAX_OPERAND_COUNT = 5;

/** Each builds the wrong value from the right one. */
const SLIPS: [buildValues: (answer: string) => string[], remark: string][] = [
  [answer => [`-(${answer})`], '絶対値は合っているから、符号を見直そう。'],
  [
    answer =>
      ['×10', '÷10', '×100', '÷100'].map(scale => `(${answer})${scale}`),
    '数字の ならびは あって いるから、くらいが ずれて いないか 見なおそう。',
  ],
  [
    answer => [`1÷(${answer})`],
    '分母と分子、わる数とわられる数が、逆になっていないかな。',
  ],
];

/** Returns the calculation of two of the problem's numbers that yields `value`, if only one does. */
export function findGivenCalculation(
  {problemText}: Explanation,
  value: string,
): string | null {
  const numbers = [...new Set(listNumbers(foldMarkup(problemText)))]
    .filter(number => number !== '1')
    .slice(0, MAX_OPERAND_COUNT)
    .sort((left, right) => Number(right) - Number(left));
  const calculations = numbers
    .flatMap((left, index) =>
      numbers
        .slice(index + 1)
        .flatMap(right => [...'+-×÷'].map(operator => left + operator + right)),
    )
    .filter(
      calculation =>
        /^[\d.]+$/.test(value) && areExpressionsEqual(calculation, value),
    );
  return calculations.length === 1 ? calculations[0] : null;
}

/** Explains a wrong `value` that is none of the explanation's typical mistakes. */
export function inferMistake(
  explanation: Explanation,
  value: string,
): string | null {
  const {answer, problemText, expression, unitId} = explanation;
  const substitution = /(?:linear|quadratic)Equations$/.test(unitId)
    ? 'その値をもとの式に代入すると、左辺と右辺が等しくならないね。'
    : null;
  if (
    value.includes('あまり') &&
    unitId.endsWith('decimalDivision') &&
    answer.values.length === 1
  ) {
    return 'あまりを出さずに、0をつけたしてわり続ける問題だよ。';
  }
  if (answer.values.length !== 1 || !/^-?[\d./]+$/.test(value)) {
    return substitution;
  }
  const problem = foldMarkup(problemText);
  const [first, second] = listNumbers(problem);
  if (
    /長方形.*面積/.test(problem) &&
    areExpressionsEqual(`(${first}+${second})×2`, value)
  ) {
    return 'それは、まわりの長さだね。';
  }
  if (
    /公倍数/.test(problem) &&
    [first, second].every(number => Number(number) % Number(value) === 0)
  ) {
    return 'それは、両方をわりきる公約数だね。';
  }
  const rate = /([\d.]+)(%|割)(?:引|び|増|まし)/.exec(problem);
  const part =
    rate && `${first}×${Number(rate[1]) / (rate[2] === '%' ? 100 : 10)}`;
  if (part && areExpressionsEqual(part, value)) {
    return `それは $${part}$ で、引いたりたしたりする部分だけの大きさだね。`;
  }
  const calculation = expression && findGivenCalculation(explanation, value);
  if (calculation) {
    return `それは、$${calculation}$ の こたえだね。`;
  }
  const slip = SLIPS.find(([buildValues]) =>
    buildValues(answer.values[0]).some(wrongValue =>
      areExpressionsEqual(wrongValue, value),
    ),
  );
  return slip?.[1] ?? substitution;
}
