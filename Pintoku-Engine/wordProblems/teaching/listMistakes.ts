import type {Mistake} from '../../explanation/types';
import {isTerminating} from '../../math/decimals';
import type {Polynomial} from '../../math/Polynomial';
import {
  buildDifference,
  buildProduct,
  buildQuotient,
  buildSum,
  isOperation,
  isQuantity,
  listQuantities,
} from '../model/formula';
import {catchFailure, ReadingFailure} from '../model/ReadingFailure';
import type {Formula, Operation, Step} from '../model/types';
import {hasTag} from '../parsing/tokens';
import {getLabel, type Presenter} from './Presenter';
import {buildStoryAnswer} from './storyAnswer';
import {describeStep} from './wording/describeStep';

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

function evaluateVariant(
  presenter: Presenter,
  variant: Formula,
): Polynomial | undefined {
  const written = catchFailure(() => presenter.write(variant));
  return written instanceof ReadingFailure ? undefined : written.value.abs();
}

function listColumnSlips(
  presenter: Presenter,
  {operator, left, right}: Operation,
  value: Polynomial,
): Slip[] {
  const [leftDigit, rightDigit] = [left, right].map(operand => {
    const written = presenter.write(operand).value;
    return written.isInteger && !presenter.isJuniorHigh
      ? written.toNumber() % 10
      : NaN;
  });
  return [
    [
      'くり上がりのたし忘れ',
      `${leftDigit}と ${rightDigit}を たすと、10の まとまりが できるね。その 10を わすれて いないかな。`,
      operator === '+' && leftDigit + rightDigit >= 10
        ? value.sub(10)
        : undefined,
    ],
    [
      'くり下がりのひき忘れ',
      `${leftDigit}から ${rightDigit}は ひけないから、10の まとまりを 1つ くずしたね。その ぶんを へらしたかな。`,
      operator === '-' && leftDigit < rightDigit ? value.add(10) : undefined,
    ],
  ];
}

function listOperationSlips(
  presenter: Presenter,
  {quantity, relation}: Step,
  formula: Operation,
): Slip[] {
  const {operator, left, right} = formula;
  const [first, second] = [left, right].map(operand =>
    presenter.formatValue(operand).replace(/倍$/, ''),
  );
  const isPercentChange =
    operator === '×' &&
    presenter.solution.steps.some(
      step =>
        step.quantity === right && step.relation.meaning === 'percentChange',
    );
  const commonHints = {
    lcm: `${first}と ${second}を かけた 数でも そろうけれど、それより 前に そろう ところは ないかな。`,
    gcd: `それは 公倍数だね。${first}と ${second}を 分けるのだから、どちらも わりきれる 数を さがそう。`,
  };
  const isSigned = [left, right, quantity].some(
    operand => presenter.write(operand).value.toNumber() < 0,
  );
  const verbs: Partial<Record<Operation['operator'], string[]>> = {
    '+': ['から', 'を ひいて'],
    '-': ['に', 'を たして'],
    '×': ['を', 'で わって'],
    '÷': ['に', 'を かけて'],
  };
  const [particle, verb] = verbs[operator] ?? [];
  const sizeHint = isSigned
    ? `${first}と ${second}を 数直線に とって、向きと 符号を たしかめよう。`
    : `${isOperation(left) ? '' : `${first}${particle} `}${second}${verb} いないかな。${describeStep({quantity, relation, formula}, presenter).notice}`;
  return [
    [
      '変わった分を答えにした',
      `それは ${first}から かわった ぶんだけだね。聞かれて いる「${quantity.label}」は、かわった あとの 量だよ。`,
      isPercentChange
        ? evaluateVariant(presenter, buildDifference(quantity, left))
        : undefined,
    ],
    [
      '演算の選びまちがい',
      operator === 'lcm' || operator === 'gcd'
        ? commonHints[operator]
        : sizeHint,
      evaluateVariant(presenter, {
        ...formula,
        operator: OPPOSITE_OPERATORS[operator],
      }),
    ],
    [
      'わる数とわられる数の取りちがえ',
      `${second}を ${first}で わって いないかな。「${quantity.label}」を 求める とき、分けられる ほうは どちらかな。`,
      operator === '÷'
        ? evaluateVariant(presenter, buildQuotient(right, left))
        : undefined,
    ],
    [
      'かけ算とたし算の取りちがえ',
      `${first}と ${second}を たして いないかな。${first}が いくつ分 あるのか、図で 数えて みよう。`,
      operator === '×' && isQuantity(left) && isQuantity(right)
        ? evaluateVariant(presenter, buildSum(left, right))
        : undefined,
    ],
  ];
}

/** Slips in a formula: its last constant or its root is left out. */
function listFormulaSlips(
  presenter: Presenter,
  {quantity}: Step,
  {operator, left, right}: Operation,
): Slip[] {
  const hint =
    operator === 'root'
      ? `それは「${quantity.label}」の 2乗だね。2乗すると その 数に なる 長さを 求めよう。`
      : `「${quantity.label}」の 式の さいごに、${right}${operator === '÷' ? 'で わる' : 'を かける'}のを わすれて いないかな。`;
  return ['root', '÷', '×'].includes(operator)
    ? [['とちゅうの値を答えにした', hint, evaluateVariant(presenter, left)]]
    : [];
}

function listArithmeticSlips(presenter: Presenter): Slip[] {
  const step = presenter.solution.steps.at(-1)!;
  const {formula, division, relation, quantity} = step;
  const {value} = presenter.write(quantity);
  if (division) {
    const remainder = presenter.formatValue(
      relation.result,
      `${division.remainder}`,
    );
    const isRoundedUp = relation.quotientRounding === 'up';
    const hint = isRoundedUp
      ? `それだと ${remainder}が あまった ままだね。その ぶんは どう するのかな。`
      : `あまりの ${remainder}で、もう 1つ分に なるかな。`;
    return relation.remainder
      ? []
      : [['あまりの扱いのまちがい', hint, value.add(isRoundedUp ? -1 : 1)]];
  }
  if (relation.meaning === 'ordinal') {
    const name =
      presenter.solution.model.story.tokens.find(token => hasTag(token, 'name'))
        ?.surface ?? 'その 1つ';
    return [1, -1].map(offset => [
      '本人の数えまちがい',
      `${name}を ${offset > 0 ? 'よぶんに 数えて' : '数えわすれて'} いないかな。○を かいて たしかめよう。`,
      value.add(offset),
    ]);
  }
  if (!isOperation(formula)) {
    return [];
  }
  if (
    typeof formula.right === 'number' &&
    (relation.shape ?? formula.operator === 'root')
  ) {
    return listFormulaSlips(presenter, step, formula);
  }
  const [radius] = listQuantities(formula);
  if (
    getLabel(formula.right) === '円周率' &&
    quantity === relation.result &&
    relation.shape === '円'
  ) {
    const isArea = quantity.unit.dimension === 'area';
    const hint = isArea
      ? `それは 円周の 長さだね。面積は、半径の ${presenter.formatValue(radius)}を 2回 かけるよ。`
      : `半径に 円周率を かけて いないかな。円周率を かけるのは、直径の ${presenter.formatValue(radius)}だよ。`;
    return [
      [
        '演算の選びまちがい',
        hint,
        evaluateVariant(
          presenter,
          isArea
            ? buildProduct(radius, 2, formula.right)
            : buildQuotient(formula, 2),
        ),
      ],
    ];
  }
  return [
    ...listOperationSlips(presenter, step, formula),
    ...(relation.meaning === 'clock'
      ? []
      : listColumnSlips(presenter, formula, value)),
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
        `「${asked.label}」と「${second.quantity.label}」が 入れかわって いないかな。それぞれを お話に あてはめて みよう。`,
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
        `それは「${quantity.label}」だね。それを 使って、聞かれて いる「${asked.label}」まで 求めよう。`,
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
