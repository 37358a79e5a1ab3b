import {parseExpression} from '@pintoku/common';
import {pickBinomial} from '../../rules/algebra/practice';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {
  buildRewriteDraft,
  defineExpressionForm,
  type SimplifiedExpression,
} from '../../rules/rewriting/expressionForm';
import {buildRewriteSteps} from '../../rules/rewriting/rewriteSlides';
import {simplifyExpression} from '../../rules/rewriting/simplifyExpression';
import {buildListAnswer} from '../../rules/wording/answers';

const NARRATIONS: [string, string] = [
  '文字は、まだわからない数の代わりだよ。数のときと同じ計算のきまりが使えるね。',
  '符号は、すぐ後ろの項とセットだよ。1つずつ順に考えてみよう。',
];

/** Adds two given expressions, subtracts the second from the first, or both. */
const sumAndDifferenceQuestion = defineQuestion<SimplifiedExpression[]>({
  trigger: /2つの(?:多項)?式|式から|を[ひ引]|[をの](?:たし|加え|和)/,
  readQuestion(reader) {
    const pair = reader.takeValues(
      '<expression>から,?<expression>を[ひ引](?:きなさい|いた(?:差|式)|け)',
    );
    const isSum = reader.takeMatch(
      /をたしなさい|を加えなさい|を(?:たした|加えた)(?:和|式)|の和/,
    );
    const isDifference =
      pair.length > 0 ||
      reader.takeMatch(
        /左の式から,?右の式を[ひ引](?:きなさい|いた(?:ときの)?差|け)/,
      );
    const [left, right] =
      pair.length > 0
        ? pair
        : reader.takeValues('<expression>[,とに]<expression>');
    reader.takeMatches(/2つの(?:多項)?式/);
    if (!right || left.degree === 0 || right.degree === 0) {
      return null;
    }
    const results = [isSum && '+', isDifference && '-']
      .filter(Boolean)
      .map(operator => {
        const expression = parseExpression(`(${left})${operator}(${right})`)!;
        return {expression, ...simplifyExpression(expression)!};
      });
    return results.length > 0 && results;
  },
  buildExplanation(results) {
    const draft = buildRewriteDraft(results.at(-1)!, NARRATIONS);
    const [observation, suggestion] = draft.hints;
    return {
      ...draft,
      hints: [
        {
          ...observation,
          title: '式をまるごと計算する',
          body: '式全体をたしたりひいたりするよ。それぞれの式にかっこをつけるのは、なぜかな。',
        },
        suggestion,
      ],
      ...(results.length > 1 && {
        steps: [...buildRewriteSteps(results[0].rewrites), ...draft.steps],
        blank: draft.answer,
        answer: buildListAnswer(results.map(result => result.resultLatex)),
        conclusion: {
          ...draft.conclusion,
          result: `和は$${results[0].resultLatex}$、差は$${results[1].resultLatex}$`,
          check: `差に${draft.conclusion.check}`,
          narration: '和と差で、後ろの式の符号がどう変わったかを見くらべよう。',
        },
        mistakes: [],
      }),
    };
  },
  generateSimilarProblems: (_, random) => [
    `次の2つの式をたしなさい。\n$${pickBinomial(random)}$，$${pickBinomial(random)}$`,
    `$${pickBinomial(random, 'a')}$ から $${pickBinomial(random, 'a').mul(2)}$ をひきなさい。`,
    `$${pickBinomial(random, 'x', 'y')}$ から $${pickBinomial(random, 'x', 'y').neg()}$ をひきなさい。`,
  ],
});

export const linearExpressions = defineUnitFromForms({
  id: 'J1/linearExpressions',
  grade: 'J1',
  topic: '文字式の計算',
  prerequisiteId: 'J1/signedOperations',
  keywords: ['文字式', '一次式', '式で表'],
  examples: [
    '$5x+3-2x-8$',
    '$2(3a-1)-4(a-2)$',
    '$(12x-8)\\div(-4)$',
    '$\\frac{2x+5}{3}\\times(-6)$',
    '$4x\\times(-3)$',
    '次の2つの式をたしなさい。また、左の式から右の式をひきなさい。$3x+2$，$5x-7$',
  ],
  parentGuide: {
    method:
      '分配法則でかっこをはずし、文字の項どうし、数の項どうしをまとめます。文字を「同じものの何個分」とみる考え方が、方程式につながります。',
    commonMistake:
      'かっこの前の−を後ろの項にかけ忘れたり、文字の項と数の項を1つにまとめたりしがちです。',
    questions: [
      '「かっこの前の数は、どの項にかかる？」',
      '「まとめられるのは、どれとどれ？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'linear',
      narrations: NARRATIONS,
      listPractice: random => [
        `(${pickBinomial(random)})+(${pickBinomial(random)})`,
        `${random.pickInteger(6, 9)}a-(${pickBinomial(random, 'a')})`,
        `${random.pickInteger(2, 5)}(${pickBinomial(random)})-${random.pickInteger(2, 5)}(${pickBinomial(random)})`,
      ],
    }),
    sumAndDifferenceQuestion,
  ],
});
