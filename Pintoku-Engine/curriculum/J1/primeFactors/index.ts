import {getProduct, listPrimeFactors} from '../../../math/integers';
import type {Random} from '../../../math/random';
import {buildWorkingFigure} from '../../../rules/arithmetic/figures';
import {
  buildPerfectSquareDraft,
  type SquareCompletion,
} from '../../../rules/factoring/perfectSquareDraft';
import {
  buildLadderStep,
  buildOpenLadder,
  formatPrimePowers,
  MAX_FACTORED_NUMBER,
} from '../../../rules/factoring/primeFactorization';
import {readSelection} from '../../../rules/ordering/selection';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../../rules/questions/problemForms';
import {buildAnswer} from '../../../rules/wording/answers';
import {applicationQuestion} from './applications';
import {primeListQuestion} from './primeList';

function pickComposite(random: Random): number {
  return random.pickItem([4, 9]) * random.pickItem([5, 6, 7, 10, 14, 15]);
}

function formatSquareProblem(value: number, {isDivision = false} = {}): string {
  return isDivision
    ? `${value}をできるだけ小さい自然数でわって，ある自然数の2乗にしたい。わる数を求めなさい。`
    : `${value}にできるだけ小さい自然数をかけて，ある自然数の2乗にしたい。かける数を求めなさい。`;
}

const factorizationQuestion = defineQuestion<number>({
  trigger: /素因数|素数/,
  readQuestion(reader) {
    const isAsked = reader.takeMatch(
      /素因数に?分解(?:すると)?|素(?:因)?数(?:だけ)?の積(?:の形)?/,
    );
    reader.takeMatches(/(?:累乗の)?指数を使って|自然数|数/);
    const value = Number(reader.takeMatch(/\d+/));
    return (
      isAsked &&
      value <= MAX_FACTORED_NUMBER &&
      listPrimeFactors(value).length > 1 &&
      value
    );
  },
  buildExplanation(value) {
    const factors = listPrimeFactors(value);
    const [first, second] = factors;
    return {
      hints: [
        {
          title: '素数でわれるかな',
          body: `素数は2、3、5、7…と続くね。${value}をわりきる、いちばん小さい素数は何かな。`,
          narration:
            '一の位が偶数なら2で、各位の数の和が3の倍数なら3でわれるよ。',
          figure: buildOpenLadder(value),
        },
        {
          title: '商をさらにわる',
          body: `${first}でわると${value / first}。この商は、まだ素数でわれるかな。`,
          narration: 'これ以上分けられない数だけになるまで、続けよう。',
          figure: {
            type: 'divisionLadder',
            rows: [
              {divisor: `${first}`, values: [`${value}`]},
              {values: [`${value / first}`], isHighlighted: true},
            ],
          },
        },
      ],
      steps: [
        buildLadderStep(value),
        {
          title: '素数の積で書く',
          body: `わった素数と最後の商（${factors.join('、')}）を全部かけると、もとの数にもどる。同じ素数は指数でまとめよう。\n$${value}=\\square$`,
          narration:
            '左にならんだ数だけでなく、いちばん下の数も忘れずにかけるよ。',
          reason: `わり算の逆はかけ算だから、はしごを下からかけていくと${value}にもどるんだ。`,
          figure: buildWorkingFigure(
            `${value}`,
            `${first}×${value / first}`,
            '\\square',
          ),
        },
      ],
      answer: buildAnswer(formatPrimePowers(value)),
      conclusion: {
        result: `$${value}=${formatPrimePowers(value)}$`,
        check: `$${factors.join('×')}=${value}$`,
        takeaway: '商が素数になるまで、素数でわり続ける。',
        narration: `答えは$${formatPrimePowers(value)}$。ならんでいる数が、全部素数になっているね。`,
      },
      mistakes: [
        {
          name: '最後の商の書き忘れ',
          answerText: buildAnswer(
            formatPrimePowers(getProduct(factors.slice(0, -1))),
          ).text,
          hint: `かけると${value}にもどるかな。いちばん下の数も見よう。`,
        },
      ],
      simplerExplanations: [
        `${value}を$${first}×${value / first}$のように2つに分け、分けられる数がなくなるまでくり返すだけだよ。`,
        'ブロックの作品を、いちばん小さい部品までばらすのと同じだよ。その部品が素数なんだ。',
      ],
      alternativeMethod: `${value}を、${first * second}のような見つけやすい約数との積に分け、枝分かれの図でさらに分けていってもいいよ。`,
    };
  },
  generateSimilarProblems: (_, random) => [
    `${pickComposite(random)}を素因数分解しなさい。`,
    `${pickComposite(random) * random.pickItem([5, 7, 11])}を素数の積で表しなさい。`,
    formatSquareProblem(pickComposite(random)),
  ],
});

const squareQuestion = defineQuestion<SquareCompletion>({
  trigger: /(?:かけ|わ[っり]|割[っり]).*(?:2乗|平方)/,
  readQuestion(reader, {sentence}) {
    const isAsked = reader.takeMatch(
      /(?:その)?(?:結果|積|商)?[をが]?,?(?:ある)?(?:自然|整)?数の(?:2乗|平方)に(?:したい|する(?:には)?|します|なるように(?:したい|する(?:には)?|します))/,
    );
    const isSmallest = readSelection(reader) === 'smallest';
    reader.takeMatches(
      /(?:どんな|どのような|何)(?:自然数|数)?[をで](?:かけれ|われ|割れ)ば(?:よい|いい)か?|(?:かけ|わ|割)る(?:自然)?数|[をで](?:かけて?|(?:わ|割)って)|自然数n?|n(?:の値)?|あまりがなく/,
    );
    const value = Number(reader.takeMatch(/\d+/));
    const isDivision = /[わ割][っるれり]/.test(sentence);
    if (isDivision && sentence.includes('かけ')) {
      return null;
    }
    return (
      isAsked &&
      isSmallest &&
      value > 1 &&
      value <= MAX_FACTORED_NUMBER && {value, isDivision}
    );
  },
  buildExplanation: completion =>
    buildPerfectSquareDraft(
      completion,
      '$100=2×2×5×5$のような2乗の数では、同じ素因数が何個ずつあるかな。',
    ),
  generateSimilarProblems: (_, random) => [
    formatSquareProblem(pickComposite(random)),
    formatSquareProblem(pickComposite(random), {isDivision: true}),
    formatSquareProblem(pickComposite(random) * 4),
  ],
});

export const primeFactors = defineUnitFromForms({
  id: 'J1/primeFactors',
  grade: 'J1',
  topic: '素数と素因数分解',
  keywords: ['素数', '素因数分解', '2乗'],
  examples: [
    '84を素因数分解しなさい。',
    '20以上40以下の素数をすべて答えなさい。',
    '90にできるだけ小さい自然数をかけて，ある自然数の2乗にしたい。どんな数をかければよいですか。',
    '素因数分解を使って，36と60の最大公約数と最小公倍数を求めなさい。',
  ],
  parentGuide: {
    method:
      '小さい素数から順にわり、自然数を素数だけの積で表します。約数や倍数を調べるほか、3年生で平方根を簡単にするときに使います。',
    commonMistake:
      '9や15のような、素数でない数を残したまま終えてしまいがちです。',
    questions: [
      '「その数は、もう分けられない？」',
      '「全部かけると、もとの数にもどる？」',
    ],
  },
  forms: [
    factorizationQuestion,
    squareQuestion,
    primeListQuestion,
    applicationQuestion,
  ],
});
