import type {ExplanationDraft, StepDraft} from '../../../explanation/types';
import {parsePolynomial} from '../../../math/evaluatePolynomial';
import {listIntegers} from '../../../math/integers';
import type {Polynomial} from '../../../math/Polynomial';
import type {Random} from '../../../math/random';
import {
  buildPerfectSquareDraft,
  type SquareCompletion,
} from '../../../rules/factoring/perfectSquareDraft';
import {MAX_FACTORED_NUMBER} from '../../../rules/factoring/primeFactorization';
import {
  buildSelectionAnswer,
  readSelection,
  type Selection,
} from '../../../rules/ordering/selection';
import {defineQuestion} from '../../../rules/questions/problemForms';
import type {QuestionReader} from '../../../rules/questions/QuestionReader';

const MAX_CANDIDATE = 1000;
const MAX_LISTED_COUNT = 16;

function skipConditionWords(reader: QuestionReader, letter: string): void {
  reader.takeMatches(
    `(?:[とに]なる|を(?:満|み)たす|にあてはまる)(?:ような|ようにしたい)?|自然数|正の整数|整数|${letter}|値|そのような`,
  );
}

function listPractice(random: Random): [string, string, string] {
  const [base, prime] = [
    random.pickInteger(2, 5),
    random.pickItem([3, 5, 6, 7]),
  ];
  return [
    `$\\sqrt{${base ** 2 * prime}n}$ が自然数となるような，最も小さい自然数 $n$ を求めなさい。`,
    `$${base}<\\sqrt{n}<${base + 1}$ を満たす自然数 $n$ は何個ありますか。`,
    `$\\sqrt{${random.pickInteger(10, 24)}-n}$ が整数となるような自然数 $n$ をすべて求めなさい。`,
  ];
}

export const smallestMultiplierQuestion = defineQuestion<SquareCompletion>({
  trigger: /\\sqrt.*(?:自然|整)数/,
  readQuestion(reader, {sentence}) {
    const [, factor, letter, dividend, divisor] =
      reader.takeMatch(
        /\\sqrt\{(?:(\d+)×?([a-z])|\\frac\{(\d+)\}\{([a-z])\})\}(?:の値)?[がを]/,
      ) ?? [];
    const isSmallest = readSelection(reader) === 'smallest';
    skipConditionWords(reader, letter ?? divisor);
    const value = Number(factor ?? dividend);
    return (
      isSmallest &&
      /自然数|正の整数/.test(sentence) &&
      value > 1 &&
      value <= MAX_FACTORED_NUMBER && {value, isDivision: !factor}
    );
  },
  buildExplanation: completion =>
    buildPerfectSquareDraft(
      completion,
      '根号がはずれて自然数になるのは、根号の中がどんな数のときかな。',
    ),
  generateSimilarProblems: (_, random) => listPractice(random),
});

interface IntegerCondition extends Pick<
  StepDraft,
  'body' | 'reason' | 'figure'
> {
  letter: string;
  integers: number[];
  hints: [string, string];
}

/** 2＜√n＜3 or √10＜n＜√50. */
function readInequality(
  reader: QuestionReader,
  isNatural: boolean,
): IntegerCondition | null {
  const match = reader.takeMatch(
    '<number>([<≦])(\\\\sqrt\\{[a-z]\\}|[a-z])([<≦])<number>',
  );
  const between = match
    ? []
    : reader.takeValues(
        '<number>(?:より大きく,?|と)<number>(?:より小さい|の間にある)',
      );
  const upperOnly =
    match || between.length > 0 || !isNatural
      ? null
      : (reader.takeMatch('(\\\\sqrt\\{[a-z]\\})([<≦])<number>') ??
        reader.takeMatch('()()<number>より小さい(?=自然数|正の整数)'));
  const [
    ,
    lowerLatex = '0',
    lowerSign = '<',
    middleLatex,
    upperSymbol,
    upperLatex = '',
  ] = match ?? (upperOnly ? ['', '0', '<', ...upperOnly.slice(1)] : []);
  const [middle, upperSign] = [middleLatex || 'n', upperSymbol || '<'];
  const [min, max] =
    between.length > 0
      ? between
      : [lowerLatex, upperLatex].map(parsePolynomial);
  if (
    !min ||
    !max ||
    min.hasMinusSign ||
    (min.isZero && !isNatural) ||
    !min.pow(2).add(max.pow(2)).isRational ||
    max.pow(2).compare(MAX_CANDIDATE) >= 0
  ) {
    return null;
  }
  const isUnderRoot = middle.length > 1;
  const letter = middle.replace(/\\sqrt|[{}]/g, '');
  const squared = isUnderRoot ? letter : `${letter}^2`;
  const [lower, upper] = [min, max].map(bound => bound.pow(2));
  const isBelow = (left: number, sign: string, right: number) =>
    left < right || (sign === '≦' && left === right);
  const integers = listIntegers(1, MAX_CANDIDATE).filter(integer => {
    const square = isUnderRoot ? integer : integer ** 2;
    return (
      isBelow(lower.toNumber(), lowerSign, square) &&
      isBelow(square, upperSign, upper.toNumber())
    );
  });
  const margin = upper.sub(lower).toNumber() / 4;
  return {
    letter,
    integers,
    hints: [
      `$${min}$と$${middle}$と$${max}$を、根号のない数でくらべるには、どうすればいいかな。`,
      `全部を2乗すると、$${squared}$はいくつといくつの間にあるかな。`,
    ],
    body: `正の数は、2乗しても大小の順が変わらない。だから$${lower}${lowerSign}${squared}${upperSign}${upper}$となる整数を探せばいい。`,
    reason:
      '正方形は、1辺が長いほど面積も大きいからだよ。根号がなくなれば、整数を順にあてはめられるね。',
    figure: {
      type: 'numberLine',
      range: [lower.toNumber() - margin, upper.toNumber() + margin],
      ticks: [lower, upper].map(bound => ({
        value: bound.toNumber(),
        label: `$${bound}$`,
      })),
      points: [lower, upper].map((bound, index) => ({
        value: bound.toNumber(),
        isOpen: [lowerSign, upperSign][index] === '<',
      })),
      intervals: [
        {
          from: lower.toNumber(),
          to: upper.toNumber(),
          label: `$${squared}$`,
          tone: 'primary',
        },
      ],
    },
  };
}

/** √(20−n) or √(72/n) is an integer. */
function readWholeRoot(reader: QuestionReader): IntegerCondition | null {
  const [, latex, kind] =
    reader.takeMatch(
      /\\sqrt\{(\d+-\d*[a-z]|\\frac\{\d+\}\{[a-z]\})\}(?:の値)?が(整数|自然数)/,
    ) ?? [];
  const radicand = latex ? parsePolynomial(latex) : null;
  const [letter] = radicand?.letters ?? [];
  const getRadicand = (integer: number) =>
    radicand!.substituteValues({[letter]: integer});
  if (!letter || getRadicand(1).compare(MAX_CANDIDATE) > 0) {
    return null;
  }
  const constant = radicand!.getCoefficient(letter, 0);
  const solveFor = (square: number): Polynomial =>
    constant.isZero
      ? getRadicand(1).div(square)
      : constant.sub(square).div(radicand!.getCoefficient(letter).neg());
  const squares = listIntegers(
    kind === '整数' && !constant.isZero ? 0 : 1,
    Math.sqrt(Math.max(0, getRadicand(1).toNumber())),
  )
    .map(root => root ** 2)
    .filter(square => solveFor(square).isInteger);
  return {
    letter,
    integers: squares.map(square => solveFor(square).toNumber()).reverse(),
    hints: [
      `根号がはずれるのは、$${latex}$がどんな数のときかな。`,
      `$${letter}$は自然数だから、$${latex}$は$${getRadicand(1)}$以下だね。その中に、2乗の数はどれだけあるかな。`,
    ],
    body: `根号がはずれるのは、中が${kind}の2乗のとき。$${latex}$が${squares.join('、')}になる場合に、$${letter}$が自然数になる。`,
    reason: `$${letter}$を1つずつためすより、数の少ない「2乗の数」のほうから調べるほうが、もれなく速く見つかるんだ。`,
    figure: {
      type: 'table',
      hasHeaderColumn: true,
      rows: [
        [`$${latex}$`, ...squares.map(String)],
        [`$${letter}$`, ...squares.map(() => '?')],
      ],
    },
  };
}

function buildConditionDraft({
  letter,
  integers,
  hints,
  selection,
  ...step
}: IntegerCondition & {selection: Selection}): ExplanationDraft {
  const {answer, question} = buildSelectionAnswer(selection, integers);
  const listed =
    integers.length > MAX_LISTED_COUNT
      ? `${integers[0]}から${integers.at(-1)}まで`
      : integers.join('、');
  return {
    hints: [
      {
        title: '根号をなくすには',
        body: hints[0],
        narration: '根号と2乗は、たがいに逆のはたらきだったね。',
      },
      {
        title: '範囲をしぼろう',
        body: hints[1],
        narration: '調べる範囲が決まれば、あとは順に書き出すだけだよ。',
      },
    ],
    hintValues: hints[1].match(/\d+/g) ?? [],
    steps: [
      {
        ...step,
        title: '2乗の数で考える',
        body: `${step.body}\n${question}`,
        narration: 'はしの値が入るかどうかに気をつけて、順に調べよう。',
      },
    ],
    answer,
    conclusion: {
      check: `あてはまる数は ${listed}`,
      takeaway: '根号の条件は、2乗した数の条件になおそう。',
      narration:
        'いちばん小さい値と、いちばん大きい値を、もとの条件に入れて確かめよう。',
    },
    bindings: [{[letter]: `${integers[0]}`}],
    mistakes: [integers.slice(0, -1), [...integers, integers.at(-1)! + 1]]
      .filter(mistaken => mistaken.length > 0)
      .map(mistaken => ({
        name: 'はしの数のあつかいのまちがい',
        answerText: buildSelectionAnswer(selection, mistaken).answer.text,
        hint: 'いちばん大きい値のあたりを、もとの条件に入れて確かめよう。',
      })),
    simplerExplanations: [
      `$${letter}$に1、2、3…と順に入れて、条件に合うかを調べてみよう。きまりが見えてくるよ。`,
      '$\\sqrt{1}$、$\\sqrt{4}$、$\\sqrt{9}$は、ちょうど1、2、3だね。これを目印にして考えよう。',
    ],
    alternativeMethod:
      '整数のほうを根号のついた形になおして、根号の中どうしをくらべてもいいよ。',
  };
}

export const integerConditionQuestion = defineQuestion<
  IntegerCondition & {selection: Selection}
>({
  trigger: /\\sqrt.*(?:自然|整)数|(?:自然|整)数.*\\sqrt/,
  readQuestion(reader, {sentence}) {
    const isNatural = /(?:自然数|正の整数)(?:[a-z]|とする|とします)/.test(
      sentence,
    );
    const condition =
      readInequality(reader, /自然数|正の整数/.test(sentence)) ??
      (isNatural ? readWholeRoot(reader) : null);
    const selection = readSelection(reader);
    skipConditionWords(reader, condition?.letter ?? 'n');
    const count = condition?.integers.length ?? 0;
    return (
      condition &&
      count > 0 &&
      (count <= MAX_LISTED_COUNT || !selection.endsWith('ing')) && {
        ...condition,
        selection,
      }
    );
  },
  buildExplanation: buildConditionDraft,
  generateSimilarProblems(_, random) {
    const [multiplier, inequality, harder] = listPractice(random);
    return [inequality, multiplier, harder];
  },
});
