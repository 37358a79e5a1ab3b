import {
  buildNumberBond,
  buildTenFrames,
} from '../../rules/arithmetic/counterFigures';
import {stackFigures} from '../../rules/arithmetic/figures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const subtractionWithBorrowing = defineUnit({
  id: 'E1/subtractionWithBorrowing',
  grade: 'E1',
  topic: 'くり下がりの ひきざん',
  prerequisiteId: 'E1/subtraction',
  keywords: ['ひき算', 'のこり', 'さくらんぼ'],
  examples: ['$13-9$', '$11-3$'],
  parentGuide: {
    method:
      '10のまとまりから先にひき、残りをばらと合わせる「減加法」で教えます。2年生の筆算のくり下がりと同じ考え方です。',
    commonMistake:
      'ばらの数とひく数を逆にしてひいたり、最後に合わせるところでもう一度ひいたりしがちです。',
    questions: [
      '「どこからなら取れる？」',
      '「10から取った残りと、ばらでいくつ？」',
    ],
  },

  recognizeProblem(problem) {
    const {left = 0, right = 0} = recognizeWholeOperands(problem, ['-']) ?? {};
    return left > 10 && right < 10 && left - right < 10 ? {left, right} : null;
  },

  buildExplanation({left, right}) {
    const ones = left - 10;
    const rest = 10 - right;
    const difference = left - right;
    const frames = buildTenFrames(
      {count: 10, tone: 'primary'},
      {count: ones, tone: 'secondary'},
    );
    const buildTakenFrames = (highlightsRest: boolean) =>
      buildTenFrames(
        {
          count: right,
          tone: 'muted',
          isCrossed: true,
          isHighlighted: !highlightsRest,
        },
        {count: rest, tone: 'primary', isHighlighted: highlightsRest},
        {count: ones, tone: 'secondary', isHighlighted: highlightsRest},
      );
    const bond = buildNumberBond([left, '-', right], 0, [10, ones]);
    return {
      hints: [
        {
          title: 'ばらから とれる？',
          body: `${left}は、10と ${ones}だね。\nばらの ${ones}こから、${right}こ とれるかな。`,
          narration: `いっぱいの箱と、ばらが${ones}個あるね。${right}個取りたいけれど、ばらだけで足りるかな。`,
          figure: frames,
        },
        {
          title: '10から とろう',
          body: `${ones}から ${right}は ひけないね。\n10から ${right}を とると、いくつ のこるかな。`,
          narration: `10のまとまりからなら、${right}個をいっぺんに取れるよ。箱には、いくつ残るかな。`,
          figure: stackFigures(frames, bond),
        },
      ],
      steps: [
        {
          title: '10から ひく',
          body: `10の まとまりからなら、${right}を いちどに とれるよ。\n$10-${right}=${rest}$`,
          narration: `箱から${right}個取ると、${rest}個残ったね。ばらの${ones}個は、そのままだよ。`,
          reason: `ばらの ${ones}こでは たりないからだよ。10は ${right}と ${rest}だから、すぐに わかるね。`,
          figure: stackFigures(buildTakenFrames(false), bond),
        },
        {
          title: 'のこりを あわせる',
          body: `はこの ${rest}こも、ばらの ${ones}こも のこって いるから、あわせるよ。\n$${rest}+${ones}=□$`,
          narration: `もう${right}個取ったから、これ以上は取らないよ。残っているものを合わせると、いくつかな。`,
          reason: `ひきざんなのに たすのは、のこりが ${rest}こと ${ones}この 2つに わかれて いるからだよ。`,
          figure: buildTakenFrames(true),
        },
      ],
      answer: buildAnswer(difference),
      conclusion: {
        result: `$${left}-${right}=${difference}$`,
        check: `$${difference}+${right}=${left}$`,
        takeaway: 'ひけない ときは、10の まとまりから ひこう。',
        narration: `答えは${difference}。取った${right}を戻すと、${left}になるね。10から引いて、残りを合わせるのがこつだよ。`,
      },
      mistakes: [
        {
          name: '逆にひく',
          answerText: `${10 + right - ones}`,
          hint: `${right}から ${ones}を ひいたかな。とるのは ${right}こだから、10から とろう。`,
        },
        {
          name: 'ばらのたし忘れ',
          answerText: `${rest}`,
          hint: `10から ひけたね。ばらの ${ones}こも のこって いるよ。`,
        },
        {
          name: '残りどうしをひく',
          answerText: `${Math.abs(rest - ones)}`,
          hint: 'さいごも ひいたかな。のこった ものは あわせるよ。',
        },
        {
          name: '数えひきのずれ',
          answerText: `${difference + 1}`,
          hint: `1つ ずれて いるよ。10から ${right}を ひいて かんがえよう。`,
        },
      ],
      simplerExplanations: [
        `たまごが 10こ はいった はこと、ばらの ${ones}こが あるよ。はこから ${right}こ つかうと、ぜんぶで なんこ のこるかな。`,
        `○を ${left}こ かいて、${right}こ けして みよう。のこりを かぞえてね。`,
      ],
      alternativeMethod: `${right}を ${ones}と ${right - ones}に わけても いいよ。${left}から ${ones}を ひいて 10。あと ${right - ones}を ひこう。`,
    };
  },

  generateSimilarProblems(_operands, random) {
    const pickDifference = (minRight: number, maxRight: number) => {
      const right = random.pickInteger(minRight, maxRight);
      return `${10 + random.pickInteger(1, right - 1)}-${right}`;
    };
    return [
      `$${pickDifference(8, 9)}$`,
      `$${pickDifference(3, 5)}$`,
      `$${pickDifference(6, 7)}+${random.pickInteger(1, 4)}$`,
    ];
  },
});
