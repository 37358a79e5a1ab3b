import {readConversionQuestion} from '../../rules/fractions/conversionQuestion';
import {buildFractionBars} from '../../rules/fractions/figures';
import {formatUnitFraction} from '../../rules/fractions/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const TENTH = formatUnitFraction(10);

export const tenths = defineUnit({
  id: 'E3/tenths',
  grade: 'E3',
  topic: '分数と小数',
  prerequisiteId: 'E3/unitFractions',
  keywords: ['小数で'],
  examples: ['$\\frac{7}{10}$を小数で表しましょう。'],
  parentGuide: {
    method:
      '10分の1と0.1は、どちらも1を10等分した1こ分です。その何こ分かを考えて書きかえます。',
    commonMistake: '分子と分母の数字をそのままならべて書いてしまいがちです。',
    questions: ['「1ますは、小数でいくつ？」', '「それが何こ分ある？」'],
  },

  recognizeProblem(problem) {
    const {given, forms = []} = readConversionQuestion(problem) ?? {};
    return given?.parts?.denominator === 10 &&
      given.value.gt(0) &&
      given.value.lt(1) &&
      forms.includes('小数')
      ? {given, parts: given.parts}
      : null;
  },

  buildExplanation({given, parts}) {
    const {numerator} = parts;
    const figure = buildFractionBars([parts]);
    return {
      hints: [
        {
          title: '何の何こ分？',
          body: `$${given.latex}$は、${TENTH}を何こ集めた数かな。`,
          narration: '色のついたますを数えてみよう。',
          figure,
        },
        {
          title: '1ますを小数にすると',
          body: '1を10等分した1こ分は、小数でどう書いたかな。',
          narration:
            '1個分を小数で表せれば、あとはその何個分かを考えるだけだよ。',
        },
      ],
      steps: [
        {
          title: '0.1のこ数で表す',
          body: `${TENTH}と0.1は同じ大きさだから、0.1の${numerator}こ分になるね。\n$${given.latex}=□$`,
          narration: '0.1の個数は、小数点のすぐ右に書くよ。',
          reason: `${TENTH}も0.1も、10こ集めると1になる大きさだよ。書き方がちがうだけだから、どちらも${numerator}こ分なんだ。`,
          figure,
        },
      ],
      answer: buildAnswer(given.value),
      conclusion: {
        result: `$${given.latex}=${given.value}$`,
        check: `どちらも、あと${10 - numerator}ます分で1になる`,
        takeaway: `${TENTH}と0.1は、同じ大きさだよ。`,
        narration: `答えは${given.value}。同じ大きさを、分数でも小数でも表せるね。`,
      },
      mistakes: [given.value.mul(10), given.value.div(10)].map(value => ({
        name: '位のずれ',
        answerText: `${value}`,
        hint: `${numerator}は、0.1のこ数だね。0.1のこ数は、どの位に書くのかな。`,
      })),
      simplerExplanations: [
        `10めもりで1Lになるますに、水が${numerator}めもりまで入っているよ。1めもりは何Lかな。`,
        '色のついたますを指でさしながら、0.1ずつふやして数えてみよう。',
      ],
      alternativeMethod: `0から1までを10等分した数直線の上に分数、下に小数を書いて、$${given.latex}$の下を読んでもいいよ。`,
    };
  },

  generateSimilarProblems: (_, {pickInteger}) => [
    `$\\frac{${pickInteger(2, 9)}}{10}$を小数で表しましょう。`,
    `0.${pickInteger(2, 9)}を分数で表しましょう。`,
    `□にあてはまる等号や不等号を書きましょう。\n$0.${pickInteger(2, 9)}\\ □\\ \\frac{${pickInteger(2, 9)}}{10}$`,
  ],
});
