import {listIntegers} from '../../math/integers';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const PATTERN = String.raw`(?<low>\d+)(?<lowWord>以上|より大きく)で?(?<high>\d+)(?<highWord>以下|未満|より小さい)の?整数(?:を(?:すべて|全部)|は(?:全部で)?(?<asksCount>□(?:こ|(?=あり))))`;
const MAX_SPAN = 20;

export const integerRange = defineUnit({
  id: 'E4/integerRange',
  grade: 'E4',
  topic: '以上・以下・未満',
  prerequisiteId: 'E1/ordering',
  keywords: ['以上', '以下', '未満'],
  examples: [
    '5以上9未満の整数をすべて書きましょう。',
    '12以上18以下の整数は何こありますか。',
  ],
  parentGuide: {
    method:
      '「以上」「以下」はその数をふくみ、「未満」「より大きい」はふくみません。数直線に黒丸と白丸をかいて区別します。',
    commonMistake: '「未満」の数をふくめてしまいがちです。',
    questions: [
      '「その数ちょうどは、入る？」',
      '「『6才未満は無料』なら、6才は無料？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERN);
    const [low, high] = [groups?.low, groups?.high].map(Number);
    return groups && high - low >= 2 && high - low <= MAX_SPAN
      ? {
          low,
          high,
          hasLow: groups.lowWord === '以上',
          hasHigh: groups.highWord === '以下',
          highWord: groups.highWord,
          asksCount: Boolean(groups.asksCount),
        }
      : null;
  },

  buildExplanation({low, high, hasLow, hasHigh, highWord, asksCount}) {
    const listMembers = (includesLow: boolean, includesHigh: boolean) =>
      listIntegers(low + Number(!includesLow), high - Number(!includesHigh));
    const buildMembersAnswer = (members: number[]) =>
      asksCount ? buildAnswer(members.length, 'こ') : buildListAnswer(members);
    const members = listMembers(hasLow, hasHigh);
    const answer = buildMembersAnswer(members);
    const [lowPhrase, highPhrase] = [
      `「${low}${hasLow ? '以上' : 'より大きい'}」`,
      `「${high}${highWord}」`,
    ];
    const line = {
      type: 'numberLine' as const,
      range: [Math.max(0, low - 1), high + 1] as [number, number],
      tickStep: 1,
      ticks: [low, high].map(value => ({value, label: `${value}`})),
    };
    return {
      hints: [
        {
          title: '小さいほうのはし',
          body: `${lowPhrase}に、${low}ちょうどは入るかな。`,
          narration: '範囲の問題は、両はしの数が入るかどうかが大切だよ。',
          figure: line,
        },
        {
          title: '大きいほうのはし',
          body: `${highPhrase}に、${high}ちょうどは入るかな。`,
          narration: '「以」という字がついているかどうかに、目をつけよう。',
          figure: line,
        },
      ],
      steps: [
        {
          title: 'はんいの整数',
          body: `「以」がつくときだけ、その数も入るよ。${low}は${hasLow ? '入り' : '入らず'}、${high}${hasLow === hasHigh ? 'も' : 'は'}${hasHigh ? '入る' : '入らない'}ね。\nあてはまる整数は□${asksCount ? 'こ' : ''}`,
          narration:
            '黒い丸は入る数、白い丸は入らない数だよ。間の目盛りを順に読もう。',
          reason:
            '「以上」「以下」は「その数か、それより大きい・小さい」、「未満」は「まだその数に満たない」という意味だからだよ。',
          figure: {
            ...line,
            intervals: [{from: low, to: high}],
            points: [
              {value: low, isOpen: !hasLow},
              {value: high, isOpen: !hasHigh},
            ],
          },
        },
      ],
      answer,
      conclusion: {
        check: `${members[0] - 1}は${lowPhrase}に、${members.at(-1)! + 1}は${highPhrase}に入らない`,
        takeaway: '「以上」「以下」はその数が入り、「未満」は入らないよ。',
        narration: `${members[0]}から${members.at(-1)}までの、${members.length}個だね。`,
      },
      mistakes: [
        {
          name: 'はしの数のあつかいのまちがい',
          answerText: buildMembersAnswer(listMembers(hasLow, !hasHigh)).text,
          hint: `${highPhrase}に${high}は入るかな。`,
        },
        {
          name: 'はしの数のあつかいのまちがい',
          answerText: buildMembersAnswer(listMembers(!hasLow, hasHigh)).text,
          hint: `${lowPhrase}に${low}は入るかな。`,
        },
      ],
      simplerExplanations: [
        '「身長120cm以上」の乗り物は、ちょうど120cmの人も乗れるね。「6才未満」は、6才になったら入らないよ。',
        `${low}から${high}までを全部書いてから、入らない数を消そう。`,
      ],
      alternativeMethod: `${low}から順に1つずつ、2つのことばの両方にあてはまるかを調べてもいいよ。`,
    };
  },

  generateSimilarProblems(_range, {pickInteger}) {
    const low = pickInteger(3, 25);
    return [
      `${low}以上${low + pickInteger(3, 5)}未満の整数をすべて書きましょう。`,
      `${low + 7}以上${low + pickInteger(10, 12)}以下の整数をすべて書きましょう。`,
      `${low}より大きく${low + pickInteger(8, 14)}以下の整数は何こありますか。`,
    ];
  },
});
