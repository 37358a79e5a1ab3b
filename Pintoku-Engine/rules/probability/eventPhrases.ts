import {parsePolynomial} from '../../math/evaluatePolynomial';
import {getProduct, getSum, isPrime} from '../../math/integers';
import type {Experiment, Item, Outcome} from './experiments';

export type Test<Subject> = (subject: Subject) => boolean;

export interface ProbabilityEvent {
  occursIn: Test<Outcome>;
  /** The number that the event is about, such as the sum of two dice. */
  measure?: (outcome: Outcome) => number;
  /** True when the question names no event and counts every outcome. */
  isCertain?: boolean;
}

export const COUNTER = '[個枚本人回つ]';
const NOUN = '(?:の?(?:目|数字?|カード|札)|[玉球]|くじ)?';

const NUMBER_TESTS: [
  RegExp,
  (value: number, first: number, second: number) => boolean,
][] = [
  [/^(\d+)$/, (value, target) => value === target],
  [
    /^(\d+)(?:または|か)(\d+)$/,
    (value, first, second) => value === first || value === second,
  ],
  [/^(\d+)以上(\d+)以下$/, (value, min, max) => value >= min && value <= max],
  [/^(\d+)以上$/, (value, min) => value >= min],
  [/^(\d+)以下$/, (value, max) => value <= max],
  [/^(\d+)(?:未満|より小さ(?:い|くなる))$/, (value, limit) => value < limit],
  [/^(\d+)より大き(?:い|くなる)$/, (value, limit) => value > limit],
  [/^(\d+)(?:の倍数|でわりきれる)$/, (value, divisor) => value % divisor === 0],
  [
    /^(\d+)の約数$/,
    (value, multiple) =>
      Number.isInteger(value) && value > 0 && multiple % value === 0,
  ],
  [/^偶数$/, value => value % 2 === 0],
  [/^奇数$/, value => Math.abs(value) % 2 === 1],
  [/^素数$/, value => Number.isInteger(value) && isPrime(value)],
  [/^整数$/, value => Number.isInteger(value)],
];

export function parseNumberTest(text: string): Test<number> | null {
  for (const [pattern, test] of NUMBER_TESTS) {
    const match = pattern.exec(
      text.replace(new RegExp(`(?<=\\d)(?:円|${COUNTER})`, 'g'), ''),
    );
    if (match) {
      return value => test(value, Number(match[1]), Number(match[2]));
    }
  }
  return null;
}

/** 赤玉, 表, 偶数の目, 赤玉または白玉. */
export function parseItemTest(
  text: string,
  {items}: Experiment,
): Test<Item> | null {
  const categories = text
    .split(/または|か/)
    .map(name => name.replace(/(?:い?[玉球]|くじ|の(?:カード|札))$/, ''));
  if (
    categories.every(category =>
      items.some(item => item.categories.includes(category)),
    )
  ) {
    return item =>
      categories.some(category => item.categories.includes(category));
  }
  const test =
    parseNumberTest(text) ??
    parseNumberTest(text.replace(new RegExp(`${NOUN}$`), '')) ??
    parseNumberTest(text.replace(/の?数の(?:カード|玉)$|の玉$/, ''));
  return test && items[0].value !== undefined
    ? item => test(item.value!)
    : null;
}

export function parseMeasure(
  text: string,
  {
    items,
    drawCount,
    mode,
    coinValues = [],
    drawNames = [],
    formsNumber,
  }: Experiment,
): ProbabilityEvent['measure'] {
  if (
    /^表(?:が出[たる]|の出た|になった)(?:硬貨)?の(?:金額の合計|合計金額|合計)$/.test(
      text,
    ) &&
    coinValues.length > 0
  ) {
    return outcome =>
      getSum(coinValues.filter((_, index) => outcome[index].label === '表'));
  }
  const name = text.replace(
    new RegExp(
      `^(?:出[たる]|取り出した|[引ひ]いた|でき[たる]|[こそ]の|${drawCount}[つ個枚数]の|さいころの|カードの|玉の|(?:カード|玉)に書かれ(?:た|ている)|書かれた|目の|数字?の)+`,
    ),
    '',
  );
  const expression =
    drawNames.length === drawCount && /^[!-~]+$/.test(name.replace('の値', ''))
      ? parsePolynomial(name.replace('の値', ''))
      : null;
  // With a 0 among the items, some outcomes have a leading zero and are not numbers of that length.
  const isConcatenation =
    mode !== 'unordered' &&
    (formsNumber || /けた|でき/.test(text)) &&
    !/[目枚個]|カード|玉/.test(text) &&
    items.every(item => item.value !== 0);
  const measures: [boolean, (values: number[]) => number][] = [
    [name === '和' || name === '合計', getSum],
    [name === '積', getProduct],
    [
      /^差(?:の絶対値)?$/.test(name) && drawCount === 2,
      ([first, second]) => Math.abs(first - second),
    ],
    [
      /^(?:[23]けたの)?(?:整数|自然数|数字?|番号|目)$/.test(name) &&
        (drawCount === 1 || isConcatenation),
      values => Number(values.join('')),
    ],
    [
      expression?.letters.every(letter => drawNames.includes(letter)) ===
        true && expression.letters.length > 0,
      values =>
        expression!
          .substituteValues(
            Object.fromEntries(
              drawNames.map((letter, index) => [letter, values[index]]),
            ),
          )
          .toNumber(),
    ],
  ];
  const measure =
    items[0].value === undefined
      ? undefined
      : measures.find(([isNamed]) => isNamed)?.[1];
  return measure && (outcome => measure(outcome.map(item => item.value!)));
}
