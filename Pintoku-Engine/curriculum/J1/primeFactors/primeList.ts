import {isPrime, listIntegers, listPrimeFactors} from '../../../math/integers';
import {
  buildSelectionAnswer,
  readSelection,
  type Selection,
} from '../../../rules/ordering/selection';
import {defineQuestion} from '../../../rules/questions/problemForms';
import type {QuestionReader} from '../../../rules/questions/QuestionReader';

const MAX_CANDIDATE_COUNT = 50;
const COLUMN_COUNT = 7;

function readCandidates(reader: QuestionReader): number[] {
  const takeBound = (pattern: string, offset = 0) => {
    const match = reader.takeMatch(`(?<![\\d.-])(\\d{1,3})(?:${pattern})`);
    return match ? Number(match[1]) + offset : undefined;
  };
  const min = takeBound('以上|から') ?? takeBound('より大き[いく]', 1) ?? 1;
  const max = takeBound('以下|まで') ?? takeBound('未満|より小さい', -1);
  return max === undefined
    ? reader
        .takeValues('<numbers>')
        .map(value => value.toNumber())
        .sort((left, right) => left - right)
    : listIntegers(min, max);
}

export const primeListQuestion = defineQuestion<{
  candidates: number[];
  selection: Selection;
}>({
  trigger: /素数/,
  readQuestion(reader) {
    const candidates = readCandidates(reader);
    reader.takeMatches(
      /素数|自然数|整数|(?:数の)?中から|数の(?:うち|中で)|(?:の間)?にある|選びなさい|どれ/,
    );
    const isListable =
      candidates.length <= MAX_CANDIDATE_COUNT &&
      candidates.every(
        value => Number.isInteger(value) && value > 0 && value < 1000,
      );
    return (
      isListable &&
      candidates.some(isPrime) && {candidates, selection: readSelection(reader)}
    );
  },
  buildExplanation({candidates, selection}) {
    const largest = candidates.at(-1)!;
    const divisors = listIntegers(2, Math.max(2, Math.sqrt(largest)))
      .filter(isPrime)
      .join('、');
    const composite =
      candidates.findLast(
        value => value > 1 && value % 2 === 1 && !isPrime(value),
      ) ?? 9;
    const {answer, question} = buildSelectionAnswer(
      selection,
      candidates.filter(isPrime),
    );
    const buildSieve = (isCrossed: (value: number) => boolean) => ({
      type: 'table' as const,
      rows: listIntegers(0, (candidates.length - 1) / COLUMN_COUNT).map(
        rowIndex =>
          candidates
            .slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
            .map(value =>
              isCrossed(value)
                ? {text: `$\\cancel{${value}}$`, tone: 'muted' as const}
                : `${value}`,
            ),
      ),
    });
    const formatWith = (extra: number) =>
      buildSelectionAnswer(
        selection,
        candidates.filter(value => value === extra || isPrime(value)),
      ).answer.text;
    return {
      hintValues: candidates.map(String),
      hints: [
        {
          title: '素数とは',
          body: `素数には、約数がいくつあるかな。${largest}は素数かな。`,
          narration:
            'それより小さい自然数のかけ算に分けられるかどうかを考えよう。',
          figure: buildSieve(() => false),
        },
        {
          title: '素数でない数を消す',
          body: '2より大きい偶数は、2でわりきれるから消せるね。次は、何の倍数を消せばいいかな。',
          narration: '素数を探すより、素数でない数を消していくほうが簡単だよ。',
          figure: buildSieve(value => value > 2 && value % 2 === 0),
        },
      ],
      steps: [
        {
          title: '倍数を消して残す',
          body: `自分より小さい素数でわりきれる数と1は、素数ではない。${largest}までなら、${divisors}でわって調べれば十分だよ。\n${question}`,
          narration:
            '残っている数を1つずつわってみて、わりきれたら消そう。最後まで残るのはどれかな。',
          reason: `かけ算に分けられる数は、2乗が${largest}以下の素数を必ず因数にもつ。だから、それより大きい素数は調べなくていいんだ。`,
          figure: buildSieve(
            value => value === 1 || (value > 2 && value % 2 === 0),
          ),
        },
      ],
      answer,
      conclusion: {
        check: `奇数でも $${composite}=${listPrimeFactors(composite).join('×')}$ は素数ではない。`,
        takeaway: '素数は約数がちょうど2個。1は素数ではない。',
        narration: '表に残った数と、自分の答えをくらべてみよう。',
        figure: buildSieve(value => !isPrime(value)),
      },
      mistakes: [
        {
          name: '1を素数に入れる',
          answerText: formatWith(1),
          hint: '1の約数は、いくつあるかな。',
        },
        {
          name: '奇数を素数と思いこむ',
          answerText: formatWith(composite),
          hint: `${composite}をわりきる数は、ほかにないかな。`,
        },
      ],
      simplerExplanations: [
        `${composite}は$${listPrimeFactors(composite).join('×')}$と分けられるね。こんなふうに分けられない数を探そう。`,
        'その数のおはじきを長方形にならべてみよう。1列にしかならべられない数が素数だよ。',
      ],
      alternativeMethod: `${candidates[0]}から1つずつ約数を書き出して、約数が2個の数を選んでもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const start = 10 * random.pickInteger(1, 4);
    return [
      `${start}以上${start + 10}以下の素数をすべて答えなさい。`,
      `${random.pickInteger(14, 28)}以下の素数は何個ありますか。`,
      `${start + 40}以上${start + 60}以下の素数をすべて答えなさい。`,
    ];
  },
});
