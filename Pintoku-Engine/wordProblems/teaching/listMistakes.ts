import type {Mistake} from '../../explanation/types';
import {isTerminating} from '../../math/decimals';
import type {Polynomial} from '../../math/Polynomial';
import {isOperation} from '../model/formula';
import {catchFailure, ReadingFailure} from '../model/ReadingFailure';
import type {Formula} from '../model/types';
import type {Presenter} from './Presenter';
import {buildStoryAnswer} from './storyAnswer';

const OPPOSITE_OPERATORS = {
  '+': '-',
  '-': '+',
  '×': '÷',
  '÷': '×',
  lcm: '×',
  gcd: 'lcm',
  power: '×',
  root: '÷',
} as const;

type Slip = [name: string, hint: string, value: Polynomial | undefined];

function listArithmeticSlips(presenter: Presenter): Slip[] {
  const {formula, division, relation, quantity} =
    presenter.solution.steps.at(-1)!;
  const {value} = presenter.write(quantity);
  const evaluate = (variant: Formula) => {
    const written = catchFailure(() => presenter.write(variant));
    return written instanceof ReadingFailure ? undefined : written.value.abs();
  };
  if (division) {
    return [
      [
        'あまりの扱いのまちがい',
        'あまった ぶんを どう するか、もう 一度 お話を 読んで みよう。',
        value.add(relation.quotientRounding === 'up' ? -1 : 1),
      ],
    ];
  }
  if (relation.meaning === 'ordinal') {
    return [1, -1].map(step => [
      '本人の数えまちがい',
      'その 人を 数えわすれたり、2かい 数えたり して いないかな。○を かいて みよう。',
      value.add(step),
    ]);
  }
  if (!isOperation(formula)) {
    return [];
  }
  const {operator, left, right} = formula;
  const [leftValue, rightValue] = [left, right].map(
    operand => presenter.write(operand).value,
  );
  const isPercentChange =
    operator === '×' &&
    presenter.solution.steps.some(
      step =>
        step.quantity === right && step.relation.meaning === 'percentChange',
    );
  const [leftDigit, rightDigit] = [leftValue, rightValue].map(operand =>
    operand.isInteger && relation.meaning !== 'clock'
      ? operand.toNumber() % 10
      : NaN,
  );
  return [
    [
      '変わった分を答えにした',
      'それは かわった ぶんだけだね。聞かれて いるのは、かわった あとの 量だよ。',
      isPercentChange ? value.sub(leftValue).abs() : undefined,
    ],
    [
      'くり上がりのたし忘れ',
      '一の位の 計算で、10の まとまりが できて いないかな。',
      operator === '+' && leftDigit + rightDigit >= 10
        ? value.sub(10)
        : undefined,
    ],
    [
      'くり下がりのひき忘れ',
      '十の位から 1 くり下げた ことを、わすれて いないかな。',
      operator === '-' && leftDigit < rightDigit ? value.add(10) : undefined,
    ],
    [
      '演算の選びまちがい',
      `「${quantity.label}」は、${presenter.formatValue(left)}より 大きく なるかな、小さく なるかな。図で たしかめよう。`,
      evaluate({...formula, operator: OPPOSITE_OPERATORS[operator]}),
    ],
    [
      'わる数とわられる数の取りちがえ',
      'どちらを どちらで わるのかな。1に あたる ものを たしかめよう。',
      operator === '÷'
        ? evaluate({operator, left: right, right: left})
        : undefined,
    ],
    [
      'かけ算とたし算の取りちがえ',
      '同じ 大きさが いくつ分 あるのかな。図で 数えて みよう。',
      operator === '×' ? evaluate({...formula, operator: '+'}) : undefined,
    ],
  ];
}

/** The wrong answers that typical modelling mistakes give for this story. */
export function listMistakes(presenter: Presenter): Mistake[] {
  const {solution} = presenter;
  const {steps, algebra, model, values} = solution;
  const [{quantity: asked}, second] = model.targets;
  const createMistake = (
    name: string,
    hint: string,
    wrongValues: typeof values,
  ): Mistake => ({
    name,
    hint,
    answerText: buildStoryAnswer({
      ...solution,
      values: wrongValues,
      alternativeValues: undefined,
    }).text,
  });
  if (second) {
    const swapped = new Map(values)
      .set(asked, values.get(second.quantity)!)
      .set(second.quantity, values.get(asked)!);
    return [
      createMistake(
        '2つの答えの取りちがえ',
        `どちらが「${asked.label}」かな。もう 一度 たしかめよう。`,
        swapped,
      ),
    ];
  }
  const intermediates = [
    ...(algebra?.unknowns ?? []),
    ...steps.map(step => step.quantity),
  ].filter(quantity => quantity !== asked && asked.unit.dimension !== 'clock');
  const slips: Slip[] = [
    ...(algebra ? [] : listArithmeticSlips(presenter)),
    ...intermediates
      .slice(-2)
      .map((quantity): Slip => [
        'とちゅうの値を答えにした',
        `それは「${quantity.label}」だね。聞かれて いるのは 何だったかな。`,
        values.get(quantity)!.value,
      ]),
  ];
  const isWhole = values.get(asked)!.value.isInteger;
  return slips.flatMap(([name, hint, value]) =>
    value &&
    (value.isInteger ||
      (!isWhole &&
        (isTerminating(value.coefficient) || value.coefficient.d < 100n)))
      ? createMistake(
          name,
          hint,
          new Map(values).set(asked, {value, latex: `${value}`}),
        )
      : [],
  );
}
