import {listIntegers} from '../../math/integers';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {defineUnit} from '../unit';

function formatTime(hour: number, minute: number): string {
  return `${hour}じ${minute === 0 ? '' : minute + ([2, 5, 7, 9].includes(minute % 10) ? 'ふん' : 'ぷん')}`;
}

export const clockReading = defineUnit({
  id: 'E1/clockReading',
  grade: 'E1',
  topic: 'とけいの よみかた',
  prerequisiteId: 'E1/sequences',
  keywords: ['とけい', 'なんじ', '何時', 'はり'],
  examples: [
    'みじかい はりが 3と 4の あいだ、ながい はりが 8を さして います。なんじなんぷんですか。',
    'ながい はりが 12、みじかい はりが 7の とき、なんじですか。',
    'みじかい はりが 9と 10の あいだ、ながい はりが 4の 3めもり さきを さして います。なんじなんぷんですか。',
  ],
  parentGuide: {
    method:
      '短いはりで「何時」、長いはりで「何分」を読みます。分は、12から5とびで数えます。',
    commonMistake:
      '長いはりが指す数字をそのまま分としたり、短いはりの近いほうの数字を読んだりしがちです。',
    questions: [
      '「短いはりが通りすぎた数字は？」',
      '「5、10、15…と数えると、長いはりはどこ？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const short = reader.takeMatch(
      /短いはり[がは](\d+)(?:と(\d+)の(?:あいだ|間|まんなか|まん中))?/,
    );
    const long =
      short &&
      reader.takeMatch(/長いはり[がは](\d+)(?:の([1-4])めもり(?:さき|先))?/);
    if (
      !short ||
      !long ||
      !reader.isFullyRead(
        /□時(?:□分)?|(?:とけい|時計|時こく)(?:を[よ読]みなさい)?|[さ指]して(?:います|いる|いて)|あって/,
      )
    ) {
      return null;
    }
    const [hour, nextHour, mark, tickCount] = [
      short[1],
      short[2] ?? 0,
      long[1],
      long[2] ?? 0,
    ].map(Number);
    const minute = (mark % 12) * 5 + tickCount;
    const isConsistent = nextHour === (minute === 0 ? 0 : (hour % 12) + 1);
    return isConsistent &&
      Math.min(hour, mark) >= 1 &&
      Math.max(hour, mark) <= 12
      ? {hour, mark, minute}
      : null;
  },

  buildExplanation({hour, mark, minute}) {
    const buildClock = (
      highlightedHand?: 'hour' | 'minute',
      hasMinuteNumbers = false,
    ) => ({
      type: 'clock' as const,
      faces: [{hour, minute, highlightedHand, hasMinuteNumbers}],
    });
    return {
      hints: [
        {
          title: '2本の はり',
          body: '「なんじ」を おしえて くれるのは、どちらの はりかな。',
          narration:
            '時計には、短い針と長い針があるね。それぞれ役目がちがうよ。',
          figure: buildClock(),
        },
        {
          title: 'ながい はり',
          body: `ながい はりは ${mark}${minute % 5 ? 'の さき' : ''}だね。\n${minute === 0 ? 'スタートの ばしょから すすんで いるかな。' : 'すうじ 1つぶんで、小さい めもりは いくつ あるかな。'}`,
          narration: '長い針は、数字ではなくて、小さい目盛りを読むよ。',
          figure: buildClock('minute'),
        },
      ],
      steps: [
        {
          title: 'みじかい はり',
          body: `みじかい はりは、${minute === 0 ? 'さして いる' : 'とおりすぎた'} すうじを よむよ。${hour}じだね。`,
          narration: `短い針は、ゆっくり進むよ。次の数字に着くまでは、ずっと${hour}時なんだ。`,
          reason: `まだ ${(hour % 12) + 1}に ついて いないから、${hour}じなんだ。`,
          figure: buildClock('hour'),
        },
        {
          title: 'ながい はり',
          body:
            minute === 0
              ? 'ながい はりが 12の ときは、ちょうどの じこくだよ。\n□じ'
              : `すうじ 1つぶんは 5ふん。12から 5とびで${minute % 5 ? '、のこりは 1ずつ' : ''} かぞえよう。\n□じ□ふん`,
          narration:
            minute === 0
              ? '12は、長い針のスタートの場所だよ。'
              : `1で5分、2で10分。${mark}${minute % 5 ? `の${minute % 5}目盛り先` : ''}まで数えると、何分かな。`,
          reason:
            '小さい 1めもりが 1ぷんで、すうじと すうじの あいだに 5めもり あるからだよ。',
          figure: buildClock('minute', true),
        },
      ],
      answer: {
        text: formatTime(hour, minute),
        values: [hour, minute].filter(Boolean).map(String),
      },
      conclusion: {
        check:
          minute === 0
            ? 'ながい はりは ま上'
            : listIntegers(1, minute)
                .filter(
                  count => count % 5 === 0 || count > minute - (minute % 5),
                )
                .slice(-4)
                .join('、'),
        takeaway: 'みじかい はりで「じ」、ながい はりで「ふん」。',
        narration: `答えは${hour}時${minute ? `${minute}分` : ''}。短い針から先に読むのが、こつだよ。`,
        figure: buildClock(),
      },
      mistakes: [
        {
          name: '数字をそのまま分とする',
          answerText: formatTime(hour, mark),
          hint: 'ながい はりは、すうじでは なく 小さい めもりを よむよ。',
        },
        {
          name: '次の「時」を読む',
          answerText: formatTime((hour % 12) + 1, minute),
          hint: 'みじかい はりは、もう その すうじに ついたかな。',
        },
      ],
      simplerExplanations: [
        'ながい はりを 手で かくして、みじかい はりだけ 見て みよう。',
        'とけいの すうじの そとがわに、5、10、15…と かいて みよう。',
      ],
      alternativeMethod:
        'ながい はりが 6で 30ぷんだと おぼえて、そこから かぞえても いいよ。',
    };
  },

  generateSimilarProblems(_time, {pickInteger}) {
    const pickProblem = (mark: number) => {
      const hour = pickInteger(1, 11);
      return `みじかい はりが ${hour}と ${hour + 1}の あいだ、ながい はりが ${mark}を さして います。なんじなんぷんですか。`;
    };
    return [
      pickProblem(pickInteger(1, 4)),
      pickProblem(pickInteger(5, 7)),
      pickProblem(pickInteger(10, 11)),
    ];
  },
});
