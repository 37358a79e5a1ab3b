import type {Explanation} from '../../explanation/types';
import {buildAnswer, pickWording, type Responder} from '../conversation';

/** `listWordings` gives each reply for E1–E2 and for later grades. */
function createResponders(
  listWordings: (explanation: Explanation) => [string, string][],
): Responder[] {
  return [
    conversation =>
      buildAnswer(
        ...listWordings(conversation.explanation).map(wordings =>
          pickWording(conversation, ...wordings),
        ),
      ),
  ];
}

/** Remarks about the work rather than the mathematics: 「答えが合わない」, 「つかれた」. */
export const STUDY_TALK_RESPONDERS = {
  misread: createResponders(() => [
    [
      'もんだいを よみまちがえたのかも しれないね。もういちど しゃしんを とって みてね。',
      '問題を読みまちがえたのかもしれないね。問題の文をなおすか、写真をとりなおしてみてね。',
    ],
  ]),
  mismatch: createResponders(({takeaway}) => [
    [
      `でた こたえを おしえて くれたら、いっしょに みて みるよ。${takeaway}`,
      `出た答えを送ってくれたら、どこでちがったかを調べるよ。${takeaway}`,
    ],
  ]),
  selfTry: createResponders(({slides}) => [
    [
      `いいね、「にた もんだい」でも れんしゅうできるよ。${slides[0].body}`,
      `いいね、「似た問題」でも練習できるよ。${slides[0].body}`,
    ],
  ]),
  curriculum: createResponders(
    ({topic, takeaway, methodGrade: [level, year]}) => {
      const gradeName = `${level === 'E' ? '小学' : '中学'}${year}年`;
      return [
        [
          `これは ${gradeName}で ならう「${topic}」で、テストでも この さきでも よく つかうよ。${takeaway}`,
          `これは${gradeName}で習う「${topic}」で、テストでもこの先でもよく使うよ。${takeaway}`,
        ],
      ];
    },
  ),
  fatigue: createResponders(({slides}) => [
    [
      `そんな 日も あるよね、ひと休みしたら 1つだけ かんがえよう。${slides[0].body}`,
      `そんな日もあるよね、ひと休みしたら1つだけ考えてみよう。${slides[0].body}`,
    ],
  ]),
  thanks: createResponders(({takeaway}) => [
    [
      'よく かんがえたね！「にた もんだい」も やって みよう。',
      'よく考えたね！「似た問題」で、自分でもできるか試してみよう。',
    ],
    [`その ちょうしだよ！${takeaway}`, `その調子だよ！${takeaway}`],
  ]),
  greeting: createResponders(() => [
    [
      'こえを かけて くれて ありがとう。この もんだいで きに なる ところが あったら、きいてね。',
      '声をかけてくれてありがとう。この問題で気になるところがあったら、聞いてね。',
    ],
  ]),
};
