import {parseExpression} from '@pintoku/common';
import Fraction from 'fraction.js';
import {isWholeNumeral, readNumeral} from '../../math/numeral';
import {formatDivision} from '../../rules/arithmetic/checks';
import {listReductions} from '../../rules/arithmetic/evaluation';
import {buildReductionSteps} from '../../rules/arithmetic/evaluationSteps';
import {
  buildPartWholeFigure,
  buildWorkingFigure,
} from '../../rules/arithmetic/figures';
import {getNotation} from '../../rules/arithmetic/recognize';
import {
  buildUnwindingSteps,
  solveForUnknown,
} from '../../rules/arithmetic/unwinding';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

export const missingDividend = defineUnit({
  id: 'E3/missingDividend',
  grade: 'E3',
  topic: 'あまりのあるわり算のたしかめ',
  prerequisiteId: 'E3/divisionWithRemainder',
  keywords: ['あまり', '確かめ', 'ある数'],
  examples: [
    '$□÷6=7\\text{ あまり }5$',
    '$38÷□=4\\text{ あまり }2$',
    '$29÷4=7\\text{ あまり }□$',
  ],
  parentGuide: {
    method:
      '「わる数×商＋あまり＝わられる数」という、たしかめの式になおして求めます。分けたものと残りを集めると、もとにもどるという意味です。',
    commonMistake: 'あまりをたし忘れたり、ひいてしまったりしがちです。',
    questions: [
      '「分けた分は、全部で何こ？」',
      '「あまりは、どうすればいい？」',
    ],
  },

  recognizeProblem(problem) {
    const relation = getNotation(problem);
    const [division, outcome] =
      relation?.type === 'relation' && relation.operators.join() === '='
        ? relation.operands
        : [];
    if (
      division?.type !== 'binary' ||
      division.operator !== '÷' ||
      outcome?.type !== 'remainder'
    ) {
      return null;
    }
    const terms = [
      division.left,
      division.right,
      outcome.quotient,
      outcome.remainder,
    ].map(node =>
      node.type === 'blank' ? '□' : (readNumeral(node)?.latex ?? ''),
    );
    if (terms.includes('') || terms.filter(term => term === '□').length !== 1) {
      return null;
    }
    const restored = `${terms[1]}×${terms[2]}+${terms[3]}`;
    const [unknownSide, knownSide] = (
      terms[0] === '□' ? [terms[0], restored] : [restored, terms[0]]
    ).map(latex => parseExpression(latex)!);
    const solution = solveForUnknown(unknownSide, knownSide);
    const [, divisor, , remainder] = terms.map(term =>
      Number(term === '□' ? solution?.value.value : term),
    );
    return solution &&
      remainder < divisor &&
      (isWholeNumeral(solution.value) || terms.join().includes('.'))
      ? {terms, restored, solution}
      : null;
  },

  buildExplanation({terms, restored, solution}) {
    const [dividend, divisor, quotient, remainder] = terms;
    const {latex, value} = solution.value;
    const filled = terms.map(term => term.replace('□', latex));
    return spellDraftForGrade('E3', {
      hints: [
        {
          title: 'お話にしよう',
          body: `${dividend}こを${divisor}こずつふくろに入れると、${quotient}ふくろできて${remainder}こあまったよ。\nわからないのは、何の数かな。`,
          narration:
            '全部の数、1袋の数、袋の数、あまり。4つのうち、どれが四角になっているかな。',
        },
        {
          title: 'もとにもどそう',
          body: `ふくろの中身とあまりを、全部集めてみよう。\n全部の数は、どんな式で表せるかな。`,
          narration:
            '図の左は袋に入れた分、右はあまりだよ。わり算の確かめの式を思い出そう。',
          figure: buildPartWholeFigure(dividend, [
            [3, `$${divisor}×${quotient}$`],
            [1, remainder],
          ]),
        },
      ],
      steps: [
        {
          title: 'たしかめの式にする',
          body: `分けた数とあまりを合わせると、わられる数にもどるよ。\n$${restored}=${dividend}$`,
          narration: '割る数かける答え、足すあまりが、割られる数だったね。',
          reason: `ふくろに入れた分が$${divisor}×${quotient}$こ、入らなかった分が${remainder}こで、ほかにはないからだよ。`,
          figure: buildWorkingFigure(
            `\\markA{${divisor}×${quotient}}+\\markB{${remainder}}=${dividend}`,
          ),
        },
        ...(dividend === '□'
          ? buildReductionSteps(listReductions(restored), '')
          : buildUnwindingSteps(solution)),
      ],
      answer: buildAnswer(latex),
      bindings: [{'□': latex}],
      conclusion: {
        result: `$□=${latex}$`,
        check: formatDivision(filled[0], filled[1], filled[2], filled[3]),
        takeaway: '「わる数×答え＋あまり」で、わられる数にもどるよ。',
        narration: `答えは${latex}。もとのわり算をしてみると、あまりまでぴったり合うね。`,
      },
      mistakes: [1, 2].map(count => ({
        name: 'あまりのあつかいのまちがい',
        answerText: `${value.sub(new Fraction(filled[3]).mul(count)).abs()}`,
        hint: 'あまりも、はじめにあった数の一部だよ。たしかめの式に入れてみよう。',
      })),
      simplerExplanations: [
        '小さい数で考えよう。2こずつ3ふくろと、あまりが1こなら、はじめの数は$2×3+1$だね。',
        `${divisor}こずつのふくろと、あまりを○で絵にかいてみよう。`,
      ],
      alternativeMethod: `あまりがなかったら、と先に考えてもいいよ。そのときは$${divisor}×${quotient}$がわられる数だね。`,
    });
  },

  generateSimilarProblems(_parsed, random) {
    const pickProblem = (blankIndex: number) => {
      const divisor = random.pickInteger(4, 9);
      const [quotient, remainder] = [
        random.pickInteger(3, 9),
        random.pickInteger(1, divisor - 1),
      ];
      const terms = [
        `${divisor * quotient + remainder}`,
        `${divisor}`,
        `${quotient}`,
        `${remainder}`,
      ].with(blankIndex, '□');
      return formatDivision(terms[0], terms[1], terms[2], terms[3]);
    };
    return [pickProblem(0), pickProblem(3), pickProblem(1)];
  },
});
