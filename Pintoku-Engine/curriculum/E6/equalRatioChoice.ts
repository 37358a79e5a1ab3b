import {getValue} from '../../math/evaluatePolynomial';
import {pickDistinct} from '../../rules/algebra/practice';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {
  buildOptionTable,
  buildSubsetAnswer,
  OPTION_TRIGGER,
  takeOptionRequest,
  takeOptions,
} from '../../rules/questions/optionQuestion';
import {defineQuestion} from '../../rules/questions/problemForms';
import {formatValue} from '../../rules/wording/answers';

function getRatioValue(ratio: string) {
  const [first, second] = ratio.split(':').map(getValue);
  return first.div(second).withDecimals(false);
}

/** 「3：4と等しい比はどれですか」 */
export const equalRatioChoiceQuestion = defineQuestion({
  trigger: OPTION_TRIGGER,
  readQuestion(reader) {
    const given = reader
      .takeMatch('<number>:<number>[とに]等しい比')
      ?.slice(1)
      .join(':');
    if (!given) {
      return null;
    }
    const options = takeOptions(reader, '<number>:<number>').map(terms =>
      terms.join(':'),
    );
    const selected = options.filter(option =>
      getRatioValue(option).equals(getRatioValue(given)),
    );
    const labels = takeOptionRequest(reader, options.length);
    return labels && selected.length > 0 && {given, options, selected, labels};
  },
  buildExplanation({given, options, selected, labels}) {
    const answer = buildSubsetAnswer(options, selected, {
      labels,
      formatOption: formatValue,
    });
    const buildTable = (showsValues: boolean) =>
      buildOptionTable(
        ['比', '比の値'],
        options.map(option => [
          option,
          showsValues ? getRatioValue(option) : '□',
        ]),
      );
    const formatQuotient = (ratio: string) =>
      `$${ratio.replace(':', '÷')}=${getRatioValue(ratio)}$`;
    return {
      hints: [
        {
          title: '等しい比とは？',
          body: `数がちがっても、$${given}$と等しい比があるよ。\n何が同じなら、等しいといえるかな。`,
          narration:
            '同じ味のジュースを、たくさん作るときのことを考えてみよう。',
        },
        {
          title: '比の値でくらべよう',
          body: 'それぞれの比で、前の数は後ろの数の何倍かな。',
          narration: '2つの数を1つの数にまとめると、くらべやすくなるよ。',
          figure: buildTable(false),
        },
      ],
      steps: [
        {
          title: '比の値をくらべる',
          body: `比の値が同じなら、割合が同じだから等しい比だよ。\n${formatQuotient(given)}と同じになるのは、どれかな。`,
          narration: '約分しておくと、同じ大きさかどうかがひと目で分かるね。',
          reason: '前と後ろに同じ数をかけても、比の値は変わらないからだよ。',
          figure: buildTable(true),
        },
      ],
      answer,
      conclusion: {
        check: formatQuotient(selected[0]),
        takeaway: '比の値が同じ比は、等しい比だよ。',
        narration: `答えは${answer.text}。2つの数の差ではなく、何倍かでくらべるんだね。`,
      },
      mistakes: answer.choices.map(answerText => ({
        name: '等しい比の見分けまちがい',
        answerText,
        hint: `$${given}$の前と後ろに同じ数をかけて、その比になるかな。ほかの比も調べよう。`,
      })),
      simplerExplanations: [
        `$${given}$の両方の数を、2倍、3倍、…してみよう。出てくる比はあるかな。`,
        'す1ぱいと油2はいのドレッシングは、す2はいと油4はいでも同じ味だね。',
      ],
      alternativeMethod:
        'どの比も、できるだけ小さい整数の比になおしてくらべてもいいよ。',
    };
  },
  generateSimilarProblems(_question, random) {
    const formatProblem = (scale: number) => {
      const [first, second] = pickCoprimePair(random, 7);
      const factor = scale + random.pickInteger(1, 3);
      const options = [
        [first * factor, second * factor],
        [second * 2, first * 2],
        [first + factor, second + factor],
      ];
      return `$${first * scale}:${second * scale}$と等しい比はどれですか。\n${pickDistinct(
        random,
        options,
        3,
      )
        .map(terms => `$${terms.join(':')}$`)
        .join('、')}`;
    };
    return [formatProblem(1), formatProblem(2), formatProblem(6)];
  },
});
