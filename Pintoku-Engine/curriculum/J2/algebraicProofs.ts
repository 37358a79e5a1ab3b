import {parseExpression} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial} from '../../math/Polynomial';
import {formatList} from '../../rules/algebra/display';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  formatClaimForm,
  readNumberClaim,
  type NumberClaim,
} from '../../rules/proofs/numberClaims';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {buildRewriteSteps} from '../../rules/rewriting/rewriteSlides';
import {simplifyExpression} from '../../rules/rewriting/simplifyExpression';
import {buildAnswer} from '../../rules/wording/answers';

const PRACTICE_CLAIMS = [
  [
    '連続する5つの整数の和は5の倍数になる',
    '連続する3つの偶数の和は6の倍数になる',
    '連続する2つの奇数の和は4の倍数になる',
  ],
  [
    '2つの奇数の和は偶数になる',
    '奇数と偶数の差は奇数になる',
    '2つの偶数の積は4の倍数になる',
  ],
  [
    '2けたの自然数と，その数の十の位と一の位を入れかえた数の差は9の倍数になる',
    '連続する4つの奇数の和は8の倍数になる',
  ],
];

function buildClaimDraft(claim: NumberClaim): ExplanationDraft {
  const {subject, calculation, property, form, inner, justification} = claim;
  const value = getValue(calculation);
  const letters = Polynomial.sum(subject.numbers).letters;
  const sample = Object.fromEntries(
    letters.map((letter, index) => [letter, 5 - 3 * index]),
  );
  const sampleNumbers = subject.numbers.map(number =>
    number.substituteValues(sample),
  );
  const result = formatClaimForm(claim, inner);
  const buildTable = (showsLetters: boolean) => ({
    type: 'table' as const,
    hasHeaderColumn: true,
    rows: [
      ['例', ...sampleNumbers.map(String)],
      [
        '文字',
        ...subject.numbers.map(number => (showsLetters ? `$${number}$` : '?')),
      ],
    ],
  });
  const choices = [inner, inner.add(1), inner.mul(2)].map(
    candidate => `$${formatClaimForm(claim, candidate)}$`,
  );
  return {
    hints: [
      {
        title: 'どんな数でもいうには',
        body: `${formatList(sampleNumbers)}でためすだけでは、全部の場合の説明にならないね。${subject.name}は、文字でどう表せるかな。`,
        narration:
          '文字を使えば、限りなくある場合を、1つの式でまとめてあつかえるよ。',
        figure: buildTable(false),
      },
      {
        title: 'ゴールの形は？',
        body: `「${property}」だといいきるには、計算した式を、最後にどんな形にすればいいかな。`,
        narration:
          '先にゴールの形を決めておくと、どう変形すればいいかが見えてくるよ。',
      },
    ],
    steps: [
      {
        title: '文字で表す',
        body: `${subject.basis}だから${formatList(letters)}を整数とすると、${formatList(subject.numbers)}と表せる。`,
        narration:
          '文字が整数を表すことを、最初に書いておこう。最後の理由に使うよ。',
        reason: `${formatList(letters)}にいろいろな整数を入れると、${subject.name}がもれなく作れるからだよ。`,
        figure: buildTable(true),
      },
      ...buildRewriteSteps(
        simplifyExpression(parseExpression(calculation)!)!.rewrites,
      ),
      {
        title: 'ゴールの形にする',
        body: `$${value}$のままでは、${property}かどうかが見えにくい。それがひと目でわかる形に変形しよう。\n$${value}=${form.replace('□', '(\\square )').replace('×', '')}$`,
        narration:
          'かっこの中に入る式を考えよう。展開すると、もとにもどるはずだよ。',
        reason: `この形になれば、文字がどんな整数でも${property}になることを、式そのものが示してくれるんだ。`,
        figure: buildWorkingFigure(calculation, `${value}`),
      },
    ],
    blank: buildAnswer(inner),
    answer: {text: choices[0], values: [], choices: choices.toSorted()},
    conclusion: {
      result: `$${result}$と表せて、${justification}だから、${property}になる。`,
      check: `${formatList(sampleNumbers)}でためすと$${value.substituteValues(sample)}$で、${property}になる。`,
      takeaway: '文字で表す → 計算する → ゴールの形にする。',
      narration: `${justification}だから、${property}になる。この理由まで書いて、説明の完成だよ。`,
      figure: buildWorkingFigure(...new Set([calculation, `${value}`, result])),
    },
    mistakes: choices.map(choice => ({
      name: 'くくり出しのまちがい',
      answerText: choice,
      hint: `その式を展開すると、$${value}$にもどるかな。`,
    })),
    simplerExplanations: [
      `まず${formatList(sampleNumbers)}で計算してみよう。同じ計算を、数の代わりに文字でするだけだよ。`,
      '7の倍数は、$7×1$、$7×2$、$7×3$…と、どれも「7×整数」の形だね。数の性質は、式の形で表せるんだ。',
    ],
    alternativeMethod: `${subject.name}をおはじきの列で表し、ならべかえて${property}になる理由を考えてもいいよ。`,
  };
}

export const algebraicProofs = defineUnitFromForms({
  id: 'J2/algebraicProofs',
  grade: 'J2',
  topic: '式による説明',
  prerequisiteId: 'J2/polynomialArithmetic',
  keywords: ['説明しなさい', '文字を使って', '連続する', 'の倍数になる'],
  examples: [
    '連続する3つの整数の和は3の倍数になることを，文字を使って説明しなさい。',
    '偶数と奇数の和は奇数になることを，文字を使って説明しなさい。',
    '2けたの自然数と，その数の十の位と一の位を入れかえた数の和は11の倍数になることを説明しなさい。',
    '連続する2つの奇数の積に1を加えた数は，偶数の2乗になることを証明しなさい。',
  ],
  parentGuide: {
    method:
      '数を文字で表し、計算して、「3×整数」のような性質が見える形になおします。例をいくつ挙げても、すべての場合の説明にはならないためです。',
    commonMistake:
      '関係のない2つの数に同じ文字を使ったり、かっこの中が整数であることを書き忘れたりしがちです。',
    questions: [
      '「最後に、どんな形になればいい？」',
      '「その文字は、何を表している？」',
    ],
  },
  forms: [
    defineQuestion<NumberClaim>({
      trigger: /説明|証明/,
      readQuestion: readNumberClaim,
      buildExplanation: buildClaimDraft,
      generateSimilarProblems: (_, random) =>
        PRACTICE_CLAIMS.map(
          claims =>
            `${random.pickItem(claims)}ことを，文字を使って説明しなさい。`,
        ) as [string, string, string],
    }),
  ],
});
