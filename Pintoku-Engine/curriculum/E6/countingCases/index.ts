import type {FigureOf} from '@pintoku/common';
import {buildAnswer} from '../../../rules/wording/answers';
import {defineUnit} from '../../unit';
import {listOutcomes, readCounting, type Counting} from './readCounting';

const MAX_DRAWN_PATH_COUNT = 8;

function buildTree(paths: string[][]): FigureOf<'tree'> {
  const drawn =
    paths.length > MAX_DRAWN_PATH_COUNT
      ? [...paths.slice(0, 6), [paths[0][0], '…']]
      : paths;
  return {type: 'tree', paths: drawn.map(nodes => ({nodes}))};
}

function describeRule({
  kind,
  isNumber,
  items,
  parity,
  pools,
  condition,
}: Counting): string {
  if (pools) {
    return '1つめに何を選んでも、続きの選び方は同じだけあるね。';
  }
  if (condition) {
    return `${condition.text}場合だけを数えるよ。`;
  }
  if (kind !== 'ordered') {
    return kind === 'unordered'
      ? '順番がちがうだけの組は同じだから、前に数えた組はのぞくよ。'
      : '毎回、どちらも出ることがあるね。';
  }
  const zeroRule =
    isNumber && items.includes('0') ? '0は先頭に置けないね。' : '';
  return `一度使ったものは、もう使えないよ。${zeroRule}${parity === undefined ? '' : `一の位が${parity ? '奇数' : '偶数'}のものだけ数えよう。`}`;
}

export const countingCases = defineUnit({
  id: 'E6/countingCases',
  grade: 'E6',
  topic: '場合の数',
  prerequisiteId: 'E2/timesTables',
  keywords: ['何通り', 'ならび方', '組み合わせ'],
  examples: [
    'A、B、C、Dの4人が1列にならびます。ならび方は全部で何通りありますか。',
    '5種類の中から2種類を選ぶ組み合わせは何通りありますか。',
    '0、3、5、8の4枚のカードから2枚を選んで、2けたの整数をつくります。整数は全部で何通りできますか。',
    '6チームで、どのチームとも1回ずつ試合をします。試合は全部で何試合ですか。',
    'コインを続けて3回投げます。表と裏の出方は何通りありますか。',
  ],
  parentGuide: {
    method:
      '1番めを1つに決めて樹形図をかき、落ちや重なりがないように順序よく調べます。順番がちがうものを区別するかどうかを、はじめにたしかめます。',
    commonMistake:
      '思いついた順に書いて見落としたり、組み合わせで同じ組を2回数えたりしがちです。',
    questions: [
      '「順番を入れかえたら、別のものになる？」',
      '「1番めを決めると、何通り？」',
    ],
  },

  recognizeProblem(problem) {
    const counting = readCounting(problem);
    return counting && listOutcomes(counting).length > 1 ? counting : null;
  },

  buildExplanation(counting, {sentence}) {
    const {kind, items} = counting;
    const outcomes = listOutcomes(counting);
    const groups = items
      .map(item => outcomes.filter(([head]) => head === item))
      .filter(group => group.length > 0);
    const counts = groups.map(group => group.length);
    const [first] = outcomes[0];
    const second = [...outcomes[0], ...items].find(item => item !== first);
    const isUniform = new Set(counts).size === 1;
    const unit = /[何□]試合/.test(sentence) ? '試合' : '通り';
    const otherCount =
      counting.pools?.flat().length ??
      listOutcomes({
        ...counting,
        condition: undefined,
        isNumber: false,
        kind:
          kind === 'ordered' && !counting.isNumber && !counting.condition
            ? 'unordered'
            : 'ordered',
      }).length;
    return {
      topic: kind === 'unordered' || counting.pools ? '組み合わせ' : 'ならべ方',
      hints: [
        {
          title: '順番は関係ある？',
          body: counting.pools
            ? `${first}を選んだとき、その続きの選び方は何通りあるかな。`
            : `「${first}、${second}」と「${second}、${first}」は、同じものかな、ちがうものかな。`,
          narration: '数え始める前に、何を別々に数えるのかを確かめよう。',
        },
        {
          title: '1つめを決めよう',
          body: `1つめを${first}に決めて、続きを枝でかいていこう。\nほかには、どんな続きがあるかな。`,
          narration:
            '思いついた順ではなく、順序よく調べると、落ちや重なりがなくなるよ。',
          figure: buildTree(outcomes.slice(0, 1)),
        },
      ],
      steps: [
        {
          title: `1つめが${first}のとき`,
          body: `${describeRule(counting)}\n1つめが${first}の場合は、${counts[0]}通りだね。`,
          narration:
            '枝を左から右へたどると、1通りになるよ。右はしの数を数えよう。',
          reason: `1つめを${first}に決めると、残りだけを考えればよくなって、見落としにくいからだよ。`,
          figure: buildTree(groups[0]),
        },
        {
          title: '全部の場合を合わせる',
          body: isUniform
            ? `1つめは${counts.length}通りあって、どれも同じ形の図になるよ。\n$${counts[0]}×${counts.length}=□$`
            : `1つめを変えて、同じように調べよう。重なりはないから、たせばいいね。\n$${counts.join('+')}=□$`,
          narration: '1つめごとの数を、表にまとめたよ。全部で何通りかな。',
          reason: `どの場合も、1つめは${groups.map(([[head]]) => head).join('、')}のどれか1つだから、これで落ちも重なりもないんだ。`,
          figure: {
            type: 'table',
            hasHeaderColumn: true,
            rows: [
              ['1つめ', ...groups.map(([[head]]) => head)],
              ['通り', ...counts.map(String)],
            ],
          },
        },
      ],
      answer: buildAnswer(outcomes.length, unit),
      conclusion: {
        check: `$${counts.toReversed().join('+')}=${outcomes.length}$`,
        takeaway: '1つめを決めて、順序よく調べよう。',
        narration: `答えは${outcomes.length}${unit}。図や表を使うと、落ちや重なりなく数えられるね。`,
      },
      mistakes: [
        {
          name: '1つめの場合だけを数える',
          answerText: `${counts[0]}${unit}`,
          hint: `それは1つめが${first}の場合だけだね。ほかの場合も調べよう。`,
        },
        {
          name: '数える条件のとりちがえ',
          answerText: `${otherCount}${unit}`,
          hint: `${kind === 'ordered' && !counting.isNumber && !counting.condition ? '順番がちがえば、べつのならび方として数えるよ。' : describeRule(counting)}もう一度、図でたしかめよう。`,
        },
      ],
      simplerExplanations: [
        `${items.join('、')}と書いた紙を用意して、実際に動かしながら書き出そう。`,
        'AとBの2つだけなら、ならべ方はABとBA、組み合わせは1つだね。1つずつふやして考えよう。',
      ],
      alternativeMethod:
        kind === 'unordered'
          ? 'ならべ方を全部数えてから、同じ組が何回ずつ出てくるかでわってもいいよ。'
          : '1つめ、2つめ、…と、それぞれ何通り選べるかを考えて、かけ算を使ってもいいよ。',
    };
  },

  generateSimilarProblems({kind}, {pickInteger}) {
    const digit = pickInteger(1, 5);
    const cards = [digit, digit + 1, digit + pickInteger(2, 4)].join('、');
    return kind === 'unordered'
      ? [
          `${pickInteger(4, 6)}種類の中から2種類を選ぶ組み合わせは何通りありますか。`,
          `${pickInteger(4, 6)}チームで、どのチームとも1回ずつ試合をします。試合は全部で何試合ですか。`,
          `${pickInteger(5, 6)}人の中から3人を選ぶ選び方は何通りありますか。`,
        ]
      : [
          `${pickInteger(3, 4)}人が1列にならびます。ならび方は何通りありますか。`,
          `${cards}の3枚のカードで、3けたの整数は何通りできますか。`,
          `0、${cards}の4枚のカードから3枚を選んで、3けたの整数をつくります。何通りできますか。`,
        ];
  },
});
