import type {FigureOf} from '@pintoku/common';
import {isTerminating} from '../../math/decimals';
import {listIntegers} from '../../math/integers';
import {formatWithMyriads} from '../../math/kanjiNumerals';
import {
  matchQuestion,
  NUMBER,
  NUMBER_OR_BLANK,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const SEPARATOR = '[-,→―ー─ ]';

const PATTERNS = [
  `(?<row>${NUMBER_OR_BLANK}(?:${SEPARATOR}${NUMBER_OR_BLANK}){2,9})`,
  `(?<first>${NUMBER})と(?<last>${NUMBER})の(?:(?<between>あいだ|間)|(?:ちょうど)?(?:まん|真ん)(?:なか|中))の数`,
];
const IGNORED =
  /順に?|ならんでいます|あいている|ところ|\d+(?:とびで|ずつ)(?:(?:かぞ|数)え(?:ます|なさい)|(?:ふえて|へって|[大小][きさ]くなって)い(?:ます|きます))/;

function buildRow(
  items: string[],
  arrows: FigureOf<'table'>['arrows'],
): FigureOf<'table'> {
  return {
    type: 'table',
    rows: [items.map(text => ({text, isHighlighted: text === '□'}))],
    arrows,
  };
}

export const sequences = defineUnit({
  id: 'E1/sequences',
  grade: 'E1',
  topic: 'かずの ならびかた',
  keywords: ['ならびかた', 'とび', 'じゅんに'],
  examples: [
    '12、14、□、18、20',
    '□に はいる かずを かきましょう。\n100－90－□－70－□',
    '9800→9900→□→10100',
    '0.8、0.9、□、1.1',
  ],
  parentGuide: {
    method:
      'となり合う2つの数から「いくつずつ増える（減る）か」を見つけ、そのきまりを□にあてはめます。',
    commonMistake:
      'いつも1ずつだと思いこんだり、位が上がるところでまちがえたりしがちです。',
    questions: [
      '「いくつずつ変わっている？」',
      '「□の次の数とも合っている？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERNS, IGNORED);
    const items = groups?.first
      ? [groups.first, '□', groups.last]
      : (groups?.row.split(new RegExp(SEPARATOR)) ?? []);
    const knowns = items.flatMap((item, index) =>
      item === '□' ? [] : {index, value: parseNumber(item).value},
    );
    if (
      knowns.length < 2 ||
      knowns.length === items.length ||
      items.join().includes('frac')
    ) {
      return null;
    }
    const adjacentIndex = Math.max(
      0,
      knowns.findIndex(
        (known, index) => knowns[index + 1]?.index === known.index + 1,
      ),
    );
    const [from, to] = knowns.slice(adjacentIndex);
    const difference = to.value.sub(from.value).div(to.index - from.index);
    const values = items.map((_, index) =>
      from.value.add(difference.mul(index - from.index)),
    );
    const isRegular =
      knowns.every(({index, value}) => value.equals(values[index])) &&
      values.every(value => value.gte(0)) &&
      isTerminating(difference, items.join().includes('.') ? 4 : 0);
    // 10-□-2 may be a subtraction that lost its right side.
    const mayBeSubtraction = items.length === 3 && groups?.row?.includes('-');
    const hasOneAnswer =
      !(groups?.between || mayBeSubtraction) || difference.abs().equals(1);
    const [, statedStep, statedFall] =
      /(\d+)(?:とびで|ずつ)(へ|小|ちい)?/.exec(problem.sentence) ?? [];
    const fitsStatedRule =
      !statedStep ||
      (difference.abs().equals(statedStep) &&
        (!statedFall || difference.lt(0)));
    return isRegular && hasOneAnswer && fitsStatedRule && !difference.equals(0)
      ? {items, values, difference, fromIndex: from.index, toIndex: to.index}
      : null;
  },

  buildExplanation({items, values, difference, fromIndex, toIndex}) {
    const formatNumber = /[万億兆]/.test(items.join())
      ? formatWithMyriads
      : String;
    const missing = values.filter((_, index) => items[index] === '□');
    const step = formatNumber(difference.abs());
    const [from, to] = [items[fromIndex], items[toIndex]];
    const [change, sign] = difference.gt(0)
      ? ['大きく', '＋']
      : ['小さく', '−'];
    const arrows = items.slice(1).map((_, index) => ({
      side: 'above' as const,
      fromIndex: index,
      toIndex: index + 1,
      label: sign + step,
    }));
    const text = missing.map(value => formatNumber(value)).join('、');
    const blankIndex = items.indexOf('□');
    return spellDraftForGrade(getNumberGrade(values), {
      topic: '数の ならびかた',
      hints: [
        {
          title: 'ならびかたを 見よう',
          body: `${from}と ${to}を 見よう。\n右へ いくと、大きく なるかな、小さく なるかな。`,
          narration: '分かっている数を、左から声に出して読んでみよう。',
          figure: buildRow(items, []),
        },
        {
          title: 'いくつずつ？',
          body: `${from}から ${to}まで ${toIndex - fromIndex}ます。\n1ますで いくつ ${change} なるかな。`,
          narration: '1ずつとは限らないよ。となりの数とのちがいを調べよう。',
          figure: buildRow(items, [
            {side: 'above', fromIndex, toIndex, label: '?'},
          ]),
        },
      ],
      steps: [
        {
          title: `${step}ずつ ${change} なる`,
          body: `どこも 同じ きまりで ならぶから、□の ところも 右へ ${step}ずつ ${change} なるよ。`,
          narration: `となりの数から、${step}ずつ変えていこう。四角に入る数は、いくつかな。`,
          reason: `${from}から ${to}までを 見ると、1ますで ${step} ${change} なって いるからだよ。`,
          figure: buildRow(items, arrows),
        },
      ],
      answer: {text, values: missing.map(String)},
      conclusion: {
        check: `となりとの ちがいは どこも ${step}`,
        takeaway: 'いくつずつ かわるかを 見つけよう。',
        narration: `答えは${text}。はじめから読むと、きれいに${step}ずつ${change}なっているね。`,
        figure: buildRow(
          values.map(value => formatNumber(value)),
          arrows,
        ),
      },
      mistakes: [
        {
          name: '1ずつと思いこむ',
          answerText: formatNumber(
            values[blankIndex].sub(difference).add(difference.s).abs(),
          ),
          hint: `1ずつ かわって いるかな。${from}と ${to}の ちがいを 見よう。`,
        },
      ],
      simplerExplanations: [
        `${step}ずつ とぶ カエルが いるよ。${from}から 順に とんで みよう。`,
        '2、4、6は 2ずつ ふえて いるね。この ならびは いくつずつかな。',
      ],
      alternativeMethod: `右の 数から 左へ、${step}ずつ もどって 考えても いいよ。`,
    });
  },

  generateSimilarProblems({values, difference}, random) {
    const step = difference.abs();
    const pickRow = (isRising: boolean, blankIndexes: number[]) => {
      const start = (difference.gt(0) ? values[0] : values.at(-1)!).add(
        step.mul(random.pickInteger(1, 4)),
      );
      const row = listIntegers(0, 4).map(
        index => `${start.add(step.mul(index))}`,
      );
      return (isRising ? row : row.reverse())
        .map((item, index) => (blankIndexes.includes(index) ? '□' : item))
        .join('、');
    };
    return [
      pickRow(difference.gt(0), [2]),
      pickRow(difference.lt(0), [3]),
      pickRow(difference.gt(0), [0, 3]),
    ];
  },
});
