import type {ExplanationDraft} from '../../explanation/types';
import {listPrimeFactors} from '../../math/integers';
import {extractSquareFactor} from '../../math/term';
import {markLatex} from '../algebra/display';
import {buildWorkingFigure} from '../arithmetic/figures';
import {buildAnswer} from '../wording/answers';
import {
  buildLadderStep,
  buildOpenLadder,
  formatPrimePowers,
} from './primeFactorization';

export interface SquareCompletion {
  value: number;
  isDivision: boolean;
}

/** The least natural number that makes `value` a square when it multiplies or divides it. */
export function buildPerfectSquareDraft(
  {value, isDivision}: SquareCompletion,
  observation: string,
): ExplanationDraft {
  const {outside, inside} = extractSquareFactor(value);
  const pairs = listPrimeFactors(outside).map(prime =>
    markLatex(`(${prime}×${prime})`, 'B'),
  );
  const singles = listPrimeFactors(inside).map(prime => markLatex(prime));
  const action = isDivision ? 'わって取りのぞけば' : 'もう1個ずつかければ';
  const base = isDivision ? outside : outside * inside;
  return {
    hints: [
      {
        title: '2乗になる数とは',
        body: observation,
        narration:
          '同じ数を2回かけてできる数を、素数の積に分けたところを思いうかべよう。',
      },
      {
        title: '素数の積に分けよう',
        body: `${value}を素因数分解しよう。2個ずつの組にできない素数はどれかな。`,
        narration: '2乗の数では、どの素数も2個ずつのペアになっているよ。',
        figure: buildOpenLadder(value),
      },
    ],
    steps: [
      buildLadderStep(value),
      {
        title: 'ペアにならない素数',
        body: `$${value}=${formatPrimePowers(value)}$。2乗の数は、どの素因数も偶数個ある。ペアにならない素数を${action}いいね。\n求める数は □`,
        narration:
          'ペアになった素数は、もう2乗になっているね。相手のいない素数だけに注目しよう。',
        reason: `素因数を同じ2組に分けられれば、「同じ数×同じ数」になる。${value}に足りないのは、あまった素数の相手だけなんだ。`,
        figure: buildWorkingFigure(
          `${value}`,
          [...pairs, ...singles].join('×'),
        ),
      },
    ],
    answer: buildAnswer(inside),
    conclusion: {
      check: `$${value}${isDivision ? '÷' : '×'}${inside}=${base ** 2}=${base}^2$`,
      takeaway: '2乗の数は、素因数の指数がすべて偶数。',
      narration: `答えは${inside}。そのとき、ちょうど${base}の2乗になるね。`,
    },
    mistakes: [
      {
        name: 'いちばん小さい数にしていない',
        answerText: `${value}`,
        hint: 'それでも2乗になるけれど、もっと小さい数があるよ。もうペアになっている素数はないかな。',
      },
      {
        name: '2乗する前の数を答える',
        answerText: `${base}`,
        hint: `それは「何の2乗になるか」の答えだね。聞かれているのは、${isDivision ? 'わる' : 'かける'}数だよ。`,
      },
    ],
    simplerExplanations: [
      `${value}の素因数をカードにして、2人に同じように配ってみよう。配りきれずに残るカードはどれかな。`,
      '$2×2×7$では7だけ相手がいないね。7の相手を用意するか、7を取りのぞけば、全部がペアになるよ。',
    ],
    alternativeMethod: `${value}を、4、9、25のような2乗の数でわれるだけわって、残る数を調べてもいいよ。`,
  };
}
