import type {Figure} from '@pintoku/common';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const PATTERN =
  /^たて([1-9]\d*)cm,横([1-9]\d*)cm,高さ([1-9]\d*)cmのはこの形に,(?:長さが)?(\d+)cmの(?:へん|辺)は(?:いくつ|何本)(?:あります|です)か$/;

const formatProblem = ([depth, width, height]: number[], length: number) =>
  `たて${depth}cm、横${width}cm、高さ${height}cmの はこの 形に、${length}cmの へんは いくつ ありますか。`;

export const boxEdges = defineUnit({
  id: 'E2/boxEdges',
  grade: 'E2',
  topic: 'はこの 形の へん',
  prerequisiteId: 'E2/solidFacts',
  keywords: ['はこの形', 'ひご'],
  examples: [formatProblem([3, 8, 6], 6), formatProblem([5, 5, 9], 5)],
  parentGuide: {
    method:
      '同じ向きの辺は同じ長さです。向きごとに、見えない辺までふくめて数えます。',
    commonMistake: 'うしろにかくれた辺を、数えわすれがちです。',
    questions: ['「同じ向きの辺はどれ？」', '「本物の箱でたしかめてみようか」'],
  },

  recognizeProblem({sentence}) {
    const [depth, width, height, length] =
      PATTERN.exec(sentence)?.slice(1).map(Number) ?? [];
    const directionCount = [depth, width, height].filter(
      size => size === length,
    ).length;
    return length && directionCount > 0
      ? {depth, width, height, length, directionCount}
      : null;
  },

  buildExplanation({depth, width, height, length, directionCount}) {
    const figure: Figure = {
      type: 'solid',
      shape: 'cuboid',
      width,
      depth,
      height,
      widthLabel: `${width}cm`,
      depthLabel: `${depth}cm`,
      heightLabel: `${height}cm`,
    };
    const count = 4 * directionCount;
    return {
      hints: [
        {
          title: '同じ むきの へん',
          body: `${length}cmの へんと 同じ むきの へんは どれかな。`,
          narration: '同じ向きの辺は、長さも同じだよ。',
          figure,
        },
        {
          title: '見えない へん',
          body: 'うしろに かくれて いる へんは ないかな。',
          narration: '点線は、うしろにある辺だよ。',
          figure,
        },
      ],
      steps: [
        {
          title: 'むきごとに 数える',
          body:
            directionCount === 1
              ? '同じ むきの へんは、見える ところに 3つ、うしろに 1つ。\n$3+1=□$'
              : `1つの むきに 4つずつ。${length}cmの むきは ${directionCount}つ。\n$4×${directionCount}=□$`,
          narration: 'かくれている辺も、わすれずに数えよう。',
          reason:
            'めんは 長方形や 正方形で、むかいあう へんの 長さが 同じだからだよ。',
          figure,
        },
      ],
      answer: buildAnswer(count),
      conclusion: {
        check: `ほかの へんと あわせて $${count}+${12 - count}=12$`,
        takeaway: 'はこの 形には、同じ むきの へんが 4つずつ あるよ。',
        narration: `答えは${count}本。箱の形の辺は、全部で12本あるよ。`,
        figure,
      },
      mistakes: [
        {
          name: '見えない辺の数え忘れ',
          answerText: `${3 * directionCount}`,
          hint: '点線の へんも 数えたかな。',
        },
      ],
      simplerExplanations: [
        '同じ むきの へんを、同じ 色で なぞって みよう。',
        'ティッシュの はこを もって、ゆびで 数えよう。',
      ],
      alternativeMethod:
        '上の めん、下の めん、その あいだに 分けて 数えても いいよ。',
    };
  },

  generateSimilarProblems(_box, {pickInteger}) {
    const [short, middle, long] = [2, 5, 9].map(min =>
      pickInteger(min, min + 2),
    );
    return [
      formatProblem([short, long, middle], long),
      formatProblem([middle, short, long], short),
      formatProblem([middle, middle, long], middle),
    ];
  },
});
