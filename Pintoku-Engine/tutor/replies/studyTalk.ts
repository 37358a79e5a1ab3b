import type {Explanation} from '../../explanation/types';
import {matchesMessage} from '../analyzeMessage';
import {buildAnswer, pickWording, type Responder} from '../conversation';
import {compileWords} from '../foldText';

interface Topic {
  pattern: RegExp;
  /** Wordings for E1–E2 and for later grades. */
  getWordings(explanation: Explanation): [string, string];
}

const TOPICS: Topic[] = [
  {
    pattern: compileWords(
      '(?:しゃしん|もんだい)(?:のしき)?(?:と|が)ちがう よみまちが',
    ),
    getWordings: () => [
      'もんだいを よみまちがえたのかも しれないね。もういちど しゃしんを とって みてね。',
      '問題を読みまちがえたのかもしれないね。問題の文をなおすか、写真をとりなおしてみてね。',
    ],
  },
  {
    pattern: compileWords(
      'こたえが?(?:あわな|ちがっ) (?:ばつ|×)(?:にされ|だった) どこ[がで](?:ちがう|まちが)',
    ),
    getWordings: ({takeaway}) => [
      `でた こたえを おしえて くれたら、いっしょに みて みるよ。${takeaway}`,
      `出た答えを送ってくれたら、どこでちがったかを調べるよ。${takeaway}`,
    ],
  },
  {
    pattern: compileWords(
      '(?:じぶん|ひとり)で(?:といて|やって|かんがえ|でき(?:る|そう))',
    ),
    getWordings: ({slides}) => [
      `いいね、やって みよう。${slides[0].body}`,
      `いいね、やってみよう。${slides[0].body}`,
    ],
  },
  {
    pattern: compileWords(
      '(?:かた|けいさん)のなまえ たんげん なんねんせい?で (?:ねん|年|いつ)で?ならう テストに(?:も)?で[るま]',
    ),
    getWordings: ({topic, takeaway}) => [
      `これは「${topic}」の べんきょうで、これからも よく つかうよ。${takeaway}`,
      `これは「${topic}」の学習で、この先もよく使うよ。${takeaway}`,
    ],
  },
  {
    pattern: compileWords(
      'つかれた あきた やるきが?でな (?:さんすう|すうがく|べんきょう).{0,3}(?:きらい|いや|やだ|したくな) ^めんど[^?]{0,5}$',
    ),
    getWordings: ({slides}) => [
      `そんな 日も あるよね、ひと休みしたら 1つだけ かんがえよう。${slides[0].body}`,
      `そんな日もあるよね、ひと休みしたら1つだけ考えてみよう。${slides[0].body}`,
    ],
  },
];

/** Remarks about the work rather than the mathematics: 「答えが合わない」, 「つかれた」. */
export const respondToStudyTalk: Responder = conversation => {
  const topic = TOPICS.find(({pattern}) =>
    matchesMessage(conversation, pattern),
  );
  return topic
    ? buildAnswer(
        pickWording(
          conversation,
          ...topic.getWordings(conversation.explanation),
        ),
      )
    : null;
};
