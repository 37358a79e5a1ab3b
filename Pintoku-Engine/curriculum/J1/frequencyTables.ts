import type {Figure} from '@pintoku/common';
import type {Answer} from '../../explanation/types';
import {getSum} from '../../math/integers';
import {SentenceReader} from '../../problem/SentenceReader';
import {
  buildCalculationSteps,
  roundDecimal,
  type CalculationStep,
} from '../../rules/figureReading/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const CLASS = String.raw`([\d.]+)([^\d.,]{0,2})以上([\d.]+)[^\d.,]{0,2}未満が(\d+)`;
const PATTERN = new RegExp(
  `^度数分布表で,度数は(?<classes>(?:${CLASS},?){3,12})です。(?<request>.+)$`,
);
/** What was measured and who was counted. */
const SUBJECT_PATTERN =
  /^[一-鿿ァ-ー]+(?:投げ|とび)?(?:の[一-鿿]+)?さ?が|階級|度数|全体|生徒|人数|児童|記録|[人数個]|小数で|何|いますか|投げた|だった/;

const PROSE_CLASS = String.raw`(?:[\d.]+[^\d.,]{0,2}以上)?[\d.]+[^\d.,]{0,2}未満が\d+人`;
const PROSE_PATTERN = new RegExp(
  `^(?<description>.*?),(?<classes>(?:${PROSE_CLASS},?){3,12})(?:でした|であった|だった|です|である)。(?:階級値を使って,?)?(?<request>.+)$`,
);

/** Rewrites classes listed in a sentence as a table. An open first class starts at 0 when that makes it as wide as the next. */
function condenseProse(sentence: string): string {
  const {description, classes, request} =
    PROSE_PATTERN.exec(sentence)?.groups ?? {};
  if (!classes) {
    return sentence;
  }
  const total = getSum(classes.match(/\d+(?=人)/g)!.map(Number));
  const closed = classes.replace(
    /^(\d+)([^\d.,]{0,2})未満/,
    (match, high, unit) =>
      classes.includes(`以上${2 * Number(high)}${unit}未満`)
        ? `0${unit}以上${match}`
        : match,
  );
  return /\d/.test(
    description.replace(
      new RegExp(String.raw`(?<!\d)${total}人|1(?:日|週間|か月)`, 'g'),
      '',
    ),
  )
    ? sentence
    : `度数分布表で,度数は${closed.replaceAll('人', '')}です。${request}`;
}

interface FrequencyClass {
  low: number;
  high: number;
  count: number;
}

interface Solution {
  selected: FrequencyClass[];
  definition: string;
  steps: CalculationStep[];
  answer: Answer;
}

const sumCounts = (classes: FrequencyClass[]) =>
  getSum(classes.map(({count}) => count));
const buildSumStep = (
  title: string,
  body: string,
  classes: FrequencyClass[],
) => ({
  title,
  body,
  expression: classes.map(({count}) => count).join('+'),
  result: sumCounts(classes),
  narration: '表の右の列を、指でおさえながら順にたしていこう。',
  reason: 'どの値も、1つの階級だけで数えられているからだよ。',
});

function solveMode(modal: FrequencyClass, unit: string): Solution {
  const result = roundDecimal((modal.low + modal.high) / 2);
  return {
    selected: [modal],
    definition: '最頻値は、度数がいちばん多い階級の階級値だよ。',
    answer: buildAnswer(result, unit),
    steps: [
      {
        title: '階級値を求める',
        body: '度数がいちばん多い階級の、まん中の値を求めよう。',
        expression: `(${modal.low}+${modal.high})÷2`,
        result,
        narration: '答えるのは度数ではなくて、その階級を代表する値だよ。',
        reason: '1つ1つの値はわからないので、まん中の値で代表させるからだよ。',
      },
    ],
  };
}

function solveMean(classes: FrequencyClass[], unit: string): Solution {
  const getMiddle = ({low, high}: FrequencyClass) =>
    roundDecimal((low + high) / 2);
  const sum = roundDecimal(
    getSum(classes.map(row => getMiddle(row) * row.count)),
  );
  const result = roundDecimal(sum / sumCounts(classes));
  return {
    selected: classes,
    definition: '平均値は、階級値と度数の積の合計を、度数の合計でわるよ。',
    answer: buildAnswer(result, unit),
    steps: [
      {
        title: '階級値×度数',
        body: 'どの値も、階級のまん中の値だと考えて合計しよう。',
        expression: classes
          .map(row => `${getMiddle(row)}×${row.count}`)
          .join('+'),
        result: sum,
        narration: '階級ごとに、真ん中の値がその度数だけあるとみなすんだ。',
        reason: '表からは、1つ1つの値がわからないからだよ。',
      },
      {
        title: '度数の合計でわる',
        body: '合計を、全体の度数でわろう。',
        expression: `${sum}÷${sumCounts(classes)}`,
        result,
        narration: 'わる数は、階級の個数ではないことに気をつけよう。',
        reason: '平均は、合計を同じ大きさにならした値だからだよ。',
      },
    ],
  };
}

function solveShare(
  classes: FrequencyClass[],
  selected: FrequencyClass[],
  form: string,
  counter: string,
): Solution {
  const [count, total] = [selected, classes].map(sumCounts);
  const sumSteps =
    selected.length > 1
      ? [
          buildSumStep(
            'あてはまる度数',
            'あてはまる階級の度数を、全部たそう。',
            selected,
          ),
        ]
      : [];
  if (form === '') {
    return {
      selected,
      definition: '「以上」はその数をふくみ、「未満」はふくまないよ。',
      steps: sumSteps,
      answer: buildAnswer(count, counter),
    };
  }
  const isPercent = form === '%';
  const result = roundDecimal(((isPercent ? 100 : 1) * count) / total);
  return {
    selected,
    definition: '全体に対する割合は、度数を合計でわって求めるよ。',
    answer: buildAnswer(result, isPercent ? '%' : ''),
    steps: [
      ...sumSteps,
      buildSumStep('度数の合計', '全体の度数をたしかめよう。', classes),
      {
        title: '合計でわる',
        body: `${total}のうちの${count}が、どれだけの割合かを求めよう。`,
        expression: `${count}÷${total}${isPercent ? '×100' : ''}`,
        result,
        narration:
          'もとにするのは全体だね。半分より多いか少ないか、先に見当をつけよう。',
        reason: '割合は、くらべる量をもとにする量でわった値だからだよ。',
      },
    ],
  };
}

function solveRequest(
  classes: FrequencyClass[],
  request: string,
  unit: string,
): Solution | null {
  const reader = new SentenceReader(
    request.replace(
      /度数[がの](?:もっとも|最も|いちばん)(?:多い|大きい)階級の階級値/,
      '最頻値',
    ),
  );
  const maxCount = Math.max(...classes.map(({count}) => count));
  const modalClasses = classes.filter(({count}) => count === maxCount);
  const [low, high] = ['以上', '未満'].map(bound =>
    Number(reader.takeMatch(`([\\d.]+)${unit}${bound}`)?.[1]),
  );
  const isModal = reader.takeMatch(
    /度数[がの](?:もっとも|最も|いちばん)(?:多い|大きい)/,
  );
  const statistic = reader.takeMatch(/最頻値|平均値?/)?.[0];
  const isCumulative = reader.takeMatch(/(?:まで)?の?累積/);
  const form = reader.takeMatch(/(?:割合は,?(?:全体の)?)?何%/)
    ? '%'
    : (reader.takeMatch(/相対度数/)?.[0] ?? '');
  const counter = reader.takeMatch(/何([人個回日本])/)?.[1] ?? '';
  reader.takeMatches(SUBJECT_PATTERN);
  const hasBounds = low >= 0 || high >= 0;
  if (
    !reader.isFullyRead() ||
    ((isModal || statistic === '最頻値') && modalClasses.length > 1)
  ) {
    return null;
  }
  if (statistic) {
    return hasBounds || form || isModal || /(?:最頻値|平均).*階級/.test(request)
      ? null
      : statistic === '最頻値'
        ? solveMode(modalClasses[0], unit)
        : solveMean(classes, unit);
  }
  const firstIndex = isModal
    ? classes.indexOf(modalClasses[0])
    : low >= 0
      ? classes.findIndex(row => row.low === low)
      : 0;
  const lastIndex = isModal
    ? firstIndex
    : high >= 0
      ? classes.findIndex(row => row.high === high)
      : classes.length - 1;
  return (isModal
    ? !hasBounds && (form || isCumulative || counter)
    : hasBounds) &&
    firstIndex >= 0 &&
    lastIndex >= firstIndex
    ? solveShare(
        classes,
        classes.slice(isCumulative ? 0 : firstIndex, lastIndex + 1),
        form,
        counter,
      )
    : null;
}

export const frequencyTables = defineUnit({
  id: 'J1/frequencyTables',
  grade: 'J1',
  topic: '度数分布表',
  prerequisiteId: 'E6/representativeValues',
  keywords: ['度数分布表', 'ヒストグラム', '柱状グラフ'],
  examples: [
    '10分以上20分未満の階級の累積相対度数を求めなさい。',
    '10分以上の人は何人ですか。',
    '10分未満の人は何人ですか。',
    '最頻値を求めなさい。',
    '平均値を求めなさい。',
  ].map(
    request =>
      `度数分布表で、度数は0分以上10分未満が4、10分以上20分未満が11、20分以上30分未満が5です。${request}`,
  ),
  parentGuide: {
    method:
      '聞かれている階級に印をつけ、その度数をたしたり、合計でわったりします。',
    commonMistake: '「以上」「未満」の境目の階級を、入れまちがえがちです。',
    questions: [
      '「あてはまる階級は、どこからどこまで？」',
      '「全体では、いくつ？」',
    ],
  },

  recognizeProblem({sentence}) {
    const groups = PATTERN.exec(condenseProse(sentence))?.groups;
    if (!groups) {
      return null;
    }
    const matches = [...groups.classes.matchAll(new RegExp(CLASS, 'g'))];
    const classes = matches.map(([, low, , high, count]) => ({
      low: Number(low),
      high: Number(high),
      count: Number(count),
    }));
    const unit = matches[0][2].replace(/[^\p{L}℃°]/gu, '');
    const solution = solveRequest(classes, groups.request, unit);
    // A value that does not terminate needs a rounding instruction.
    return solution && /^\d+(?:\.\d{1,3})?$/.test(solution.answer.values[0])
      ? {classes, unit, request: groups.request, ...solution}
      : null;
  },

  buildExplanation({
    classes,
    unit,
    request,
    selected,
    definition,
    steps,
    answer,
  }) {
    const drawFigure = (marked: FrequencyClass[]): Figure => ({
      type: 'table',
      hasHeaderRow: true,
      rows: [
        [`以上〜未満${unit && `（${unit}）`}`, '度数'],
        ...classes.map(row =>
          [`${row.low}〜${row.high}`, `${row.count}`].map(text =>
            marked.includes(row) ? {text, tone: 'primary' as const} : text,
          ),
        ),
      ],
    });
    const figure = drawFigure(selected);
    return {
      grade: /相対|累積|最頻値|平均/.test(request) ? 'J1' : 'E6',
      hints: [
        {
          title: '階級と度数',
          body: `${request.includes('累積') ? '累積は、最初の階級からその階級までの合計だよ。' : '度数は、その階級に入る値の個数だよ。'}\nどの階級を見ればいいかな。`,
          narration: '聞かれている言葉に線をひいて、表と見くらべよう。',
          figure: drawFigure([]),
        },
        {
          title: '言葉の意味',
          body: `${definition}\n色のついた階級の、どの数を使うかな。`,
          narration: '言葉の意味がわかれば、使う数が決まるよ。',
          figure,
        },
      ],
      steps:
        steps.length > 0
          ? buildCalculationSteps(
              steps.map(step => ({
                ...step,

                figure,
              })),
            )
          : [
              {
                title: '度数を読む',
                body: 'あてはまる階級は1つだね。\n度数は□',
                narration: '色のついた階級を、横に見よう。',
                reason: '階級の横の数が、そこに入る個数だからだよ。',
                figure,
              },
            ],
      answer,
      conclusion: {
        check: `度数の合計は${sumCounts(classes)}。表と見くらべて、大きさをたしかめよう。`,
        takeaway: definition,
        narration: `答えは${answer.text}。使う階級に印をつけると、まちがえにくいよ。`,
      },
      mistakes:
        answer.values[0] === `${selected.at(-1)!.count}`
          ? []
          : [
              {
                name: '1つの階級の度数を答える',
                answerText: `${selected.at(-1)!.count}`,
                hint: `それは1つの階級の度数だね。${definition}`,
              },
            ],
      simplerExplanations: [
        '階級は値を分けて入れる箱、度数は箱の中の個数だよ。',
        '使う階級だけを、えんぴつで囲んでみよう。',
      ],
      alternativeMethod: 'ヒストグラムをかいて、柱の高さで考えてもいいよ。',
    };
  },

  generateSimilarProblems({request}, {pickInteger}) {
    const requests = /相対|累積|最頻値|平均/.test(request)
      ? [
          '10分以上20分未満の階級の相対度数を求めなさい。',
          '最頻値を求めなさい。',
          '20分以上30分未満の階級の累積相対度数を求めなさい。',
        ]
      : [
          '20分以上の人は何人ですか。',
          '30分未満の人は何人ですか。',
          '20分未満の人は全体の何%ですか。',
        ];
    const [first, second, third] = requests.map(text => {
      const counts = [pickInteger(1, 4), pickInteger(9, 10), pickInteger(3, 5)];
      const rows = [...counts, 20 - getSum(counts)].map(
        (count, index) =>
          `${10 * index}分以上${10 * index + 10}分未満が${count}`,
      );
      return `度数分布表で、度数は${rows.join('、')}です。${text}`;
    });
    return [first, second, third];
  },
});
