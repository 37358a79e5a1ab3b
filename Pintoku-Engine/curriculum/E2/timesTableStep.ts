import {buildDotArray} from '../../rules/arithmetic/figures';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const CHANGE =
  '(?:[ふ増]え(?:ますか?|る|ていますか?|ていきますか?)|[へ減]り?(?:ますか?|る)|(?:大き|小さ)(?:くな(?:りますか?|る)|い))';
const PATTERNS = [
  `(?<factor>[1-9])の(?:だん|段)(?:の九九)?(?:では|は|で|の)?(?:かける数が1(?:[ふ増]える|[へ減]る)と)?答え[はが]□(?:ずつ)?${CHANGE}`,
  String.raw`(?<factor>[1-9])×(?<first>\d+)(?:の答え)?は\k<factor>×(?<second>\d+)(?:の答え)?より□(?:だけ)?(?:(?<isLarger>大きい)|小さい)`,
];

export const timesTableStep = defineUnit({
  id: 'E2/timesTableStep',
  grade: 'E2',
  topic: '九九の きまり',
  prerequisiteId: 'E2/timesTables',
  keywords: ['かける数が1', 'のだん'],
  examples: [
    '7のだんの 九九では、かける数が 1 ふえると、答えは いくつ ふえますか。',
    '8×6の 答えは、8×5の 答えより いくつ 大きいですか。',
  ],
  parentGuide: {
    method:
      'かける数が1増えると、まとまりが1つ増えるので、答えはかけられる数だけ増えます。点をならべた図でたしかめます。',
    commonMistake: 'かける数が1増えたので、答えも1増えると考えがちです。',
    questions: ['「図では、どこが増えた？」', '「1列には何こある？」'],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERNS);
    const [first, second] = [groups?.first, groups?.second].map(Number);
    return groups &&
      (!groups.first ||
        (first - second === (groups.isLarger ? 1 : -1) && first <= 12))
      ? {factor: Number(groups.factor), count: Math.min(first, second) || 3}
      : null;
  },

  buildExplanation({factor, count}) {
    const [before, after] = [count, count + 1].map(each => `${factor}×${each}`);
    const figure = {
      ...buildDotArray(factor, count + 1, count),
      leftLabel: undefined,
    };
    return {
      hints: [
        {
          title: 'しきの いみ',
          body: `$${before}$は、いくつの まとまりが いくつ分かな。`,
          narration: '縦の1列が、1つのまとまりだよ。',
          figure: buildDotArray(factor, count),
        },
        {
          title: '図を くらべよう',
          body: `$${after}$に すると、図は どこが かわるかな。`,
          narration: 'かける数は、列の数を表していたね。',
          figure,
        },
      ],
      steps: [
        {
          title: '1れつ分の ちがい',
          body: `かける数が 1 ちがうと、まとまり 1つ分 ちがうよ。\n$${after}=${before}+□$`,
          narration: '色のちがう1列には、何個あるかな。',
          reason: `$${before}$は ${count}れつ、$${after}$は ${count + 1}れつで、ちがいは 1れつだけだからだよ。`,
          figure,
        },
      ],
      answer: buildAnswer(factor),
      conclusion: {
        check: `$${factor * (count + 1)}-${factor * count}=${factor}$`,
        takeaway: 'かける数が 1 ふえると、答えは かけられる数だけ ふえるよ。',
        narration: `答えは${factor}。${factor}の段は、${factor}ずつ変わるんだね。`,
        figure,
      },
      mistakes: [
        {
          name: 'ふえる数のとりちがえ',
          answerText: '1',
          hint: '1 ちがうのは まとまりの 数だね。1つの まとまりには 何こ あるかな。',
        },
      ],
      simplerExplanations: [
        `${factor}こ入りの ふくろを もう 1つ もらうと、何こ ふえるかな。`,
        '2のだんは 2、4、6と 2ずつ ふえるね。この だんは どうかな。',
      ],
      alternativeMethod: `$${after}$と $${before}$を 計算して、ひき算で くらべても いいよ。`,
    };
  },

  generateSimilarProblems(_parsed, {pickInteger}) {
    const [factor, count] = [pickInteger(3, 9), pickInteger(3, 8)];
    return [
      `${pickInteger(3, 9)}のだんでは、かける数が 1 ふえると、答えは いくつ ふえますか。`,
      `$${factor}×${count + 1}=${factor}×${count}+□$`,
      `$${factor}×${count}=${factor}×□-${factor}$`,
    ];
  },
});
