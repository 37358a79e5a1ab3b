import {listIntegers} from '../../math/integers';
import {buildCounterFigure} from '../../rules/arithmetic/counterFigures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const addition = defineUnit({
  id: 'E1/addition',
  grade: 'E1',
  topic: '10までの たしざん',
  prerequisiteId: 'E1/numberBonds',
  keywords: ['たし算', 'あわせて', 'ふえると'],
  examples: ['$4+3$', '$2+8$', '$5+0$'],
  parentGuide: {
    method:
      'ブロックを「合わせる」動きと式を結びつけて教えます。答えを暗記する前に、＋が何を表すのかを手と目でつかむためです。',
    commonMistake:
      '続きを数えるとき、はじめの数から数え始めて1小さくなりがちです。',
    questions: [
      '「ブロックを動かすと、どうなる？」',
      '「この式で、お話を作れる？」',
    ],
  },

  recognizeProblem(problem) {
    const operands = recognizeWholeOperands(problem, ['+']);
    return operands && operands.left + operands.right <= 10 ? operands : null;
  },

  buildExplanation({left, right}) {
    const sum = left + right;
    const [smaller, larger] = [Math.min(left, right), Math.max(left, right)];
    const joined = buildCounterFigure(left, '+', right);
    return {
      hints: [
        {
          title: '「＋」の いみ',
          body: `${left}こと ${right}こが あるよ。\n「＋」は、どう する しるしかな。`,
          narration: `左に${left}個、右に${right}個あるね。たし算は、この2つをどうする計算だったかな。`,
          figure: {
            type: 'tenFrame',
            sets: [
              {
                isFramed: true,
                label: `${left}`,
                runs: [{count: left, tone: 'primary'}],
              },
              {
                isFramed: false,
                label: `${right}`,
                runs: [{count: right, tone: 'secondary'}],
              },
            ],
            arrow: {fromIndex: 1, toIndex: 0},
          },
        },
        smaller === 0
          ? {
              title: '0は いくつ？',
              body: '0は、1こも ない ことだね。\nあわせると、かずは ふえるかな。',
              narration: `空っぽのお皿と、${larger}個のったお皿を合わせるよ。数は変わるかな。`,
              figure: joined,
            }
          : {
              title: 'つづきを かぞえよう',
              body: `${larger}こは もう わかって いるね。\n${larger}の つぎの かずは なにかな。`,
              narration: `はじめから数え直さなくてもいいよ。${larger}の続きから、${smaller}個数えてみよう。`,
              figure: buildCounterFigure(larger, '+', smaller),
            },
      ],
      steps: [
        {
          title: 'あわせる',
          body: `「＋」は あわせる しるしだから、1つの はこに いれて かぞえよう。\n$${left}+${right}=□$`,
          narration: `同じ箱に入れたよ。${left + right > 5 ? '上の段は、いっぱいで5個だね。' : '1つずつ指でおさえてみよう。'}全部でいくつあるかな。`,
          reason: `${left}こと ${right}こを いっしょに した ぜんぶの かずが、たしざんの こたえだからだよ。`,
          figure: joined,
        },
      ],
      answer: buildAnswer(sum),
      conclusion: {
        result: `$${left}+${right}=${sum}$`,
        check:
          smaller === 0
            ? `${larger}この まま`
            : `${larger}の つぎから ${listIntegers(larger + 1, sum).join('、')}`,
        takeaway:
          smaller === 0
            ? '0を たしても かずは かわらないよ。'
            : 'あわせる ときは たしざんだね。',
        narration: `${left}と${right}を合わせると、${sum}。ブロックを数えても、${sum}個だね。`,
        figure: joined,
      },
      mistakes:
        smaller === 0
          ? [
              {
                name: '0があると答えも0にする',
                answerText: '0',
                hint: `0を たしても、はじめの ${larger}こは なくならないよ。`,
              },
            ]
          : [
              {
                name: '数えたしのずれ',
                answerText: `${Math.abs(sum - 1)}`,
                hint: `${larger}から かぞえはじめたかな。${larger}の つぎから かぞえよう。`,
              },
              {
                name: 'たし算とひき算のとりちがえ',
                answerText: `${larger - smaller}`,
                hint: '「＋」は あわせる しるしだよ。ふえるかな、へるかな。',
              },
            ],
      simplerExplanations: [
        smaller === 0
          ? `あめが ${larger}こ のった おさらと、からっぽの おさらが あるよ。あめは ぜんぶで なんこかな。`
          : `あめを ${left}こ もって いて、${right}こ もらったよ。ぜんぶで なんこかな。`,
        `${smaller === 0 ? `○を ${larger}こ かこう。0の ぶんは かかないよ。` : `○を ${left}こ かいて、となりに ${right}こ かこう。`}1つずつ ゆびで さして かぞえてね。`,
      ],
      alternativeMethod:
        smaller === 0
          ? `かずの せんでも かんがえられるよ。0を たす ときは、${larger}から うごかないんだ。`
          : `かずの せんで、${larger}から 右へ ${smaller} すすんでも いいよ。`,
    };
  },

  generateSimilarProblems(_operands, random) {
    const [first, second] = [
      random.pickInteger(2, 5),
      random.pickInteger(2, 4),
    ];
    const part = random.pickInteger(2, 7);
    return [
      `$${first}+${second}$`,
      `${part}と ${random.pickInteger(2, 10 - part)}で □`,
      `$${second}+1+${first}$`,
    ];
  },
});
