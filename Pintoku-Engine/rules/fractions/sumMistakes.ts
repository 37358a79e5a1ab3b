import type {Mistake} from '../../explanation/types';
import {getLcm, getSum} from '../../math/integers';
import type {FractionParts} from '../../math/numeral';
import {listRunningValues} from '../arithmetic/recognize';
import type {FractionCalculation} from './calculation';
import {formatParts, getFractionParts, getPartsValue} from './moves';

export function listFractionSumMistakes(
  calculation: FractionCalculation,
): Mistake[] {
  const {operands, operators, moves, denominators} = calculation;
  const value = listRunningValues(calculation).at(-1)!;
  const [whole, numerator, denominator] = (
    ['whole', 'numerator', 'denominator'] as const
  ).map(part =>
    Math.abs(
      getSum(
        operands.map(
          (operand, index) =>
            getFractionParts(operand)[part] *
            (operators[index - 1] === '-' ? -1 : 1),
        ),
      ),
    ),
  );
  const candidates: [string, FractionParts, string][] = [
    [
      '分母どうしも計算する',
      {whole, numerator, denominator},
      '分母も計算していないかな。分母は1こ分の大きさを表すから、たしたりひいたりしないよ。',
    ],
    denominators.length > 1
      ? [
          '通分で分子を変え忘れる',
          {whole, numerator, denominator: getLcm(...denominators)},
          '分母を何倍かしたら、分子も同じだけ倍にするよ。',
        ]
      : [
          '分子を逆にひく',
          {whole, numerator, denominator: denominators[0]},
          '分子をぎゃくにひいていないかな。ひけないときは、整数の1をくずそう。',
        ],
  ];
  if (moves.some(move => move.kind === 'borrow')) {
    const wrongValue = value.add(1);
    candidates.push([
      'くり下げた1のひき忘れ',
      {
        whole: Number(wrongValue.floor()),
        numerator: Number(wrongValue.n % wrongValue.d),
        denominator: Number(wrongValue.d),
      },
      '1をくずしたあと、整数の部分を1へらしたかな。',
    ]);
  }
  return candidates
    .filter(
      ([, parts]) =>
        parts.denominator > 0 && !getPartsValue(parts).equals(value),
    )
    .map(([name, parts, hint]) => ({
      name,
      answerText: `$${formatParts(parts)}$`,
      hint,
    }));
}
