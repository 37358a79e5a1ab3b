import {
  buildCounterFigure,
  buildNumberBond,
  buildTenFrames,
} from '../../rules/arithmetic/counterFigures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const subtraction = defineUnit({
  id: 'E1/subtraction',
  grade: 'E1',
  topic: '10までの ひきざん',
  prerequisiteId: 'E1/numberBonds',
  keywords: ['ひき算', 'のこり', 'ちがい'],
  examples: ['$7-3$', '$10-6$', '$4-4$', '$6-0$'],
  parentGuide: {
    method:
      'ブロックを「取る」動きと式を結びつけ、「7は3と4」のような数の分け方で答えを見つけます。',
    commonMistake: '残りではなく、取ったほうの数を答えることがあります。',
    questions: [
      '「はじめはいくつ？ いくつ取る？」',
      '「取ったものをもどすと、いくつになる？」',
    ],
  },

  recognizeProblem(problem) {
    const operands = recognizeWholeOperands(problem, ['-']);
    return operands && operands.left <= 10 ? operands : null;
  },

  buildExplanation({left, right}) {
    const difference = left - right;
    const figure = buildCounterFigure(left, '-', right);
    const removal = right === 0 ? '1こも とらないよ' : `${right}こ とるよ`;
    return {
      hints: [
        {
          title: '「−」の いみ',
          body: `はじめに ${left}こ あるよ。\n「−」は、どう する しるしかな。`,
          narration: `箱の中に${left}個あるね。ひき算は、ここからどうする計算だったかな。`,
          figure: buildTenFrames({count: left, tone: 'primary'}),
        },
        {
          title: `${left}を わけよう`,
          body: `とる ぶんと のこる ぶんに わけよう。\n${left}は、${right}と いくつかな。`,
          narration: `${left}個のうち、取るのは${right}個。その分を指でかくすと、いくつ見えるかな。`,
          figure: buildNumberBond([left], 0, [right, '?']),
        },
      ],
      steps: [
        {
          title: 'のこりを かぞえる',
          body: `「−」は とる しるしだから、${removal}。のこりを かぞえよう。\n$${left}-${right}=□$`,
          narration:
            'ばつ印は、取ったものだよ。印のついていないものは、いくつあるかな。',
          reason:
            right === 0
              ? `0は 1こも ない ことだから、${left}こから なにも とらないんだ。`
              : `ひきざんの こたえは、${left}こから ${right}こ とった あとの、のこりの かずだからだよ。`,
          figure,
        },
      ],
      answer: buildAnswer(difference),
      conclusion: {
        result: `$${left}-${right}=${difference}$`,
        check: `$${difference}+${right}=${left}$`,
        takeaway:
          right === 0
            ? '0を ひいても かずは かわらないよ。'
            : 'のこりを もとめる ときは ひきざんだね。',
        narration: `残りは${difference}。取った${right}個を戻すと、はじめの${left}個になるね。`,
        figure,
      },
      mistakes: [
        {
          name: '取った数を答える',
          answerText: `${right}`,
          hint: 'それは とった かずだね。のこって いるのは いくつかな。',
        },
        {
          name: 'たし算とひき算のとりちがえ',
          answerText: `${left + right}`,
          hint: '「−」は とる しるしだよ。ふえるかな、へるかな。',
        },
        {
          name: '数えひきのずれ',
          answerText: `${difference + 1}`,
          hint: `${left}から かぞえはじめたかな。○を かいて ${right}こ けして みよう。`,
        },
      ],
      simplerExplanations: [
        `クッキーが ${left}こ あって、${right === 0 ? '1こも たべなかったよ' : `${right}こ たべたよ`}。おさらに なんこ のこって いるかな。`,
        `ゆびを ${left}本 たてて、${right === 0 ? '1本も おらずに かぞえて' : `${right}本 おって`} みよう。たって いる ゆびは なん本かな。`,
      ],
      alternativeMethod: `${right}に いくつ たすと ${left}に なるかを かんがえても いいよ。`,
    };
  },

  generateSimilarProblems(_operands, random) {
    const [first, second] = [
      random.pickInteger(5, 9),
      random.pickInteger(6, 10),
    ];
    return [
      `$${first}-${random.pickInteger(2, first - 1)}$`,
      `${second}は ${random.pickInteger(2, second - 2)}と □`,
      `$10-${random.pickInteger(2, 4)}-${random.pickInteger(2, 5)}$`,
    ];
  },
});
