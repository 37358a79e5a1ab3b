import {
  getGcd,
  getLcm,
  getProduct,
  listDivisors,
  listPrimeFactors,
} from '../../../math/integers';
import {
  buildOpenLadder,
  formatPrimePowers,
  MAX_FACTORED_NUMBER,
} from '../../../rules/factoring/primeFactorization';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {buildAnswer, buildListAnswer} from '../../../rules/wording/answers';

const GOAL_PATTERNS = {
  gcd: /最大公約数/,
  lcm: /最小公倍数/,
  squareBase:
    /(?:どんな|どのような|何の?)(?:自然数の|数の)?(?:2乗|平方)(?:になっていますか)?/,
  divisorCount: /約数(?:の個数|は,?(?:全部で)?(?:何個|いくつ))/,
  divisors: /約数を,?(?:すべて|全て)?/,
  primes: /素因数を,?(?:すべて|全て)?/,
};
type Goal = keyof typeof GOAL_PATTERNS;

function countFactor(value: number, prime: number): number {
  return listPrimeFactors(value).filter(factor => factor === prime).length;
}

function describeGoal(goal: Goal, values: number[]) {
  const [first] = values;
  const describeProduct = (result: number, rule: string, check: string) => ({
    answer: buildAnswer(result),
    rule,
    question: `$${listPrimeFactors(result).join('×') || 1}=\\square$`,
    check,
  });
  const divisors = listDivisors(first);
  const optionCounts = [...new Set(listPrimeFactors(first))]
    .map(prime => countFactor(first, prime) + 1)
    .join('×');
  const divisorRule =
    '約数は、素因数の一部を選んでかけた数。どの素数も「使わない」から「全部使う」まで選べる。';
  const [gcd, lcm, base] = [
    getGcd(...values),
    getLcm(...values),
    Math.round(Math.sqrt(first)),
  ];
  return {
    gcd: describeProduct(
      gcd,
      'どの数もわりきるには、共通する素因数だけを使う。素数ごとに、個数の少ないほうを選ぼう。',
      values.map(value => `$${value}÷${gcd}=${value / gcd}$`).join('、'),
    ),
    lcm: describeProduct(
      lcm,
      'どの数でもわりきれるには、全部の素因数が必要。素数ごとに、個数の多いほうを選ぼう。',
      values.map(value => `$${lcm}÷${value}=${lcm / value}$`).join('、'),
    ),
    squareBase: describeProduct(
      base,
      '2乗は、同じ数を2つかけたもの。素因数を半分ずつ、同じ2組に分けよう。',
      `$${base}^2=${base ** 2}$`,
    ),
    divisorCount: {
      answer: buildAnswer(divisors.length, '個'),
      rule: divisorRule,
      question: `$${optionCounts}=\\square$`,
      check: `書き出すと ${divisors.join(', ')}`,
    },
    divisors: {
      answer: buildListAnswer(divisors),
      rule: divisorRule,
      question: '小さい順に書くと □',
      check: `個数は $${optionCounts}=${divisors.length}$`,
    },
    primes: {
      answer: buildListAnswer([...new Set(listPrimeFactors(first))]),
      rule: '素因数は、約数のうち素数であるもの。素因数分解に出てきた素数を、1回ずつ書けばいい。',
      question: '小さい順に書くと □',
      check: `$${listPrimeFactors(first).join('×')}=${first}$`,
    },
  }[goal];
}

/** Common divisors and multiples, divisors and square roots, read off the prime factors. */
export const applicationQuestion = defineQuestion<{
  goals: Goal[];
  values: number[];
}>({
  trigger: /素因数|\^\d.*[約倍]数|の(?:2乗|平方)/,
  readQuestion(reader, {sentence}) {
    const goals = (Object.keys(GOAL_PATTERNS) as Goal[])
      .filter(goal => reader.takeMatch(GOAL_PATTERNS[goal]))
      .sort(
        (left, right) =>
          sentence.search(GOAL_PATTERNS[left]) -
          sentence.search(GOAL_PATTERNS[right]),
      );
    reader.takeMatches(
      /素因数分解(?:を使って|を?して|し|によって)|[23]つの(?:自然)?数/,
    );
    const values = reader
      .takeValues(/(\d[\d^×]*(?:[,と ]\d[\d^×]*)*)/)
      .map(value => value.toNumber());
    const isForSeveral = goals.every(goal => goal === 'gcd' || goal === 'lcm');
    const isAnswerable = isForSeveral
      ? goals.length > 0 && [2, 3].includes(values.length)
      : goals.length === 1 &&
        values.length === 1 &&
        (goals[0] !== 'squareBase' || Number.isInteger(Math.sqrt(values[0])));
    return (
      isAnswerable &&
      values.every(value => value > 1 && value <= MAX_FACTORED_NUMBER) && {
        goals,
        values,
      }
    );
  },
  buildExplanation({goals, values}) {
    const descriptions = goals.map(goal => describeGoal(goal, values));
    const last = descriptions.at(-1)!;
    const primes = [...new Set(listPrimeFactors(getProduct(values)))];
    const figure = {
      type: 'table' as const,
      hasHeaderRow: true,
      hasHeaderColumn: true,
      rows: [
        ['素数', ...primes.map(String)],
        ...values.map(value => [
          `${value}`,
          ...primes.map(prime => `${countFactor(value, prime)}個`),
        ]),
      ],
    };
    return {
      hints: [
        {
          title: '素数の積に分けよう',
          body: `${values.join('と')}は、どんな素数の積でできているかな。`,
          narration:
            '素数は、数を組み立てている部品だよ。まず部品に分けてみよう。',
          figure: buildOpenLadder(values[0]),
        },
        {
          title: '素数ごとに数える',
          body: `素数${primes[0]}は、${values.join('と')}に何個ふくまれているかな。`,
          narration:
            'どの部品がいくつあるかがわかると、約数や倍数のことが全部わかるよ。',
        },
      ],
      hintValues: primes.map(String),
      steps: [
        {
          title: '素因数分解する',
          body: `素数の積にすると、何でわりきれるかがひと目でわかる。\n${values.map(value => `$${value}=${formatPrimePowers(value)}$`).join('\n')}`,
          narration:
            '小さい素数から順にわって、それぞれの個数を表にまとめたよ。',
          reason: `${values[0]}をわりきる数は、${values[0]}の素因数だけでできているからだよ。`,
          figure,
        },
        ...descriptions.map(({rule, question, answer}) => ({
          title: '使う素数を選ぶ',
          body: `${rule}\n${answer === last.answer ? question : question.replace('\\square', answer.text)}`,
          narration: '表を縦に見て、それぞれの素数をいくつ使うか決めよう。',
          reason:
            'ある数でわりきれるのは、その数の素因数を、個数もふくめて全部もっているときだけなんだ。',
          figure,
        })),
      ],
      blank: last.answer,
      answer:
        goals.length > 1
          ? buildListAnswer(descriptions.map(({answer}) => answer.text))
          : last.answer,
      conclusion: {
        check: last.check,
        takeaway: '約数や倍数は、素因数の個数で考えられる。',
        narration:
          '大きい数でも、素数に分ければ、全部を書き出さずに調べられるね。',
      },
      mistakes:
        values.length > 1 && goals.length === 1
          ? [getGcd, getLcm].map(compute => ({
              name: '最大公約数と最小公倍数の混同',
              answerText: `${compute(...values)}`,
              hint: '約数はもとの数以下、倍数はもとの数以上だよ。どちらを求める問題かな。',
            }))
          : [],
      simplerExplanations: [
        `${values[0]}を、${listPrimeFactors(values[0]).join('、')}のカードの集まりだと思おう。カードを選んでかけると、約数ができるよ。`,
        '$6=2×3$だから、6は2でも3でもわりきれるね。もっている素数の積でなら、必ずわりきれるんだ。',
      ],
      alternativeMethod: `${values[0]}の約数や倍数を、小さい順に書き出して調べてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const common = random.pickItem([6, 12, 14, 15, 18]);
    return [
      `素因数分解を使って，${common * 2}と${common * 5}の最大公約数を求めなさい。`,
      `${(common + 12) ** 2}はどんな自然数の2乗ですか。`,
      `素因数分解を使って，${common * 3}と${common * 4}の最小公倍数を求めなさい。`,
    ];
  },
});
