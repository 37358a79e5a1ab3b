import type {Figure} from '@pintoku/common';
import {SentenceReader} from '../../problem/SentenceReader';
import {roundDecimal, SIGNED_DECIMAL} from '../../rules/figureReading/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const VALUE = `(${SIGNED_DECIMAL})[^\\d,と]{0,2}`;
const PATTERN = `^箱ひげ図で,ひげの両端は${VALUE}と${VALUE},箱の両端は${VALUE}と${VALUE},箱の中の線は(${SIGNED_DECIMAL})(.{0,2})です`;
const MARK_NAMES = ['最小値', '第1四分位数', '中央値', '第3四分位数', '最大値'];
const MARK_POSITIONS = [
  'ひげの左端',
  '箱の左端',
  '箱の中の線',
  '箱の右端',
  'ひげの右端',
];
/** The indexes of the marks that each statistic is read from. */
const STATISTICS: Record<string, number[]> = {
  四分位範囲: [3, 1],
  範囲: [4, 0],
  第2四分位数: [2],
  ...Object.fromEntries(MARK_NAMES.map((name, index) => [name, [index]])),
};

const formatProblem = (
  [minimum, lower, median, upper, maximum]: number[],
  statistic: string,
) =>
  `箱ひげ図で、ひげの両端は${minimum}点と${maximum}点、箱の両端は${lower}点と${upper}点、箱の中の線は${median}点です。${statistic}を求めなさい。`;

export const boxPlotReading = defineUnit({
  id: 'J2/boxPlotReading',
  grade: 'J2',
  topic: '箱ひげ図の読み取り',
  prerequisiteId: 'J2/quartiles',
  keywords: ['箱ひげ図'],
  examples: ['四分位範囲', '中央値'].map(statistic =>
    formatProblem([3, 7, 12, 16, 19], statistic),
  ),
  parentGuide: {
    method: 'ひげの両端が最小値と最大値、箱の両端と中の線が四分位数です。',
    commonMistake:
      '範囲（全体の長さ）と四分位範囲（箱の長さ）を取りちがえがちです。',
    questions: [
      '「箱の両端は何を表している？」',
      '「聞かれているのは、位置？ 長さ？」',
    ],
  },

  recognizeProblem({sentence}) {
    const reader = new SentenceReader(sentence);
    const match = sentence.startsWith('箱ひげ図') && reader.takeMatch(PATTERN);
    const statistic =
      match && reader.takeMatch(Object.keys(STATISTICS).join('|'))?.[0];
    if (!match || !statistic) {
      return null;
    }
    reader.takeMatches(/データ|得点|記録|読み取りなさい/);
    reader.takeMatch(`何${match[6].replace(/\P{L}/gu, '')}`);
    const values = [1, 3, 5, 4, 2].map(index => Number(match[index]));
    return reader.isFullyRead() &&
      values.every((value, index) => index === 0 || value >= values[index - 1])
      ? {values, statistic, unit: match[6]}
      : null;
  },

  buildExplanation({values, statistic, unit}) {
    const indexes = STATISTICS[statistic];
    const [high, low] = indexes.map(index => values[index]);
    const isSpread = indexes.length > 1;
    const result = roundDecimal(high - (low ?? 0));
    const drawFigure = (hasNames: boolean): Figure => ({
      type: 'boxPlot',
      marks: values.map((value, index) => ({
        value,
        label: `${value}`,
        tone: hasNames && indexes.includes(index) ? 'primary' : undefined,
        isHighlighted: hasNames && indexes.includes(index),
      })),
    });
    const positions = `${indexes.map(index => `${MARK_NAMES[index]}は${MARK_POSITIONS[index]}`).join('、')}だよ。`;
    return {
      hints: [
        {
          title: '5つの値',
          body: '箱ひげ図の5つの区切りは、それぞれ何を表していたかな。',
          narration: 'データを小さい順にならべて、4つに等しく分けた図だよ。',
          figure: drawFigure(false),
        },
        {
          title: statistic,
          body: `${statistic}は、図のどの部分に表れるかな。`,
          narration: '色のついたところに注目しよう。',
          figure: drawFigure(true),
        },
      ],
      steps: [
        {
          title: '図から読み取る',
          body: `${positions}\n${isSpread ? `その差が${statistic}だね。\n$${high}-${low < 0 ? `(${low})` : low}=□$` : `${statistic}は□${unit}`}`,
          narration: isSpread
            ? '大きいほうから小さいほうをひくと、散らばりの大きさがわかるよ。'
            : 'その位置の値を読もう。',
          reason:
            '左から順に、最小値、3つの四分位数、最大値をかいた図だからだよ。',
          figure: drawFigure(true),
        },
      ],
      answer: buildAnswer(result, unit),
      conclusion: {
        check: isSpread
          ? `$${low}+${result}=${high}$`
          : `小さいほうから${indexes[0] + 1}番目の区切りだね。`,
        takeaway: positions,
        narration: `答えは${result}${unit}。箱には、まん中の約半分のデータが入っているよ。`,
      },
      mistakes: isSpread
        ? [
            {
              name: '範囲と四分位範囲の取りちがえ',
              answerText: `${roundDecimal(statistic === '範囲' ? values[3] - values[1] : values[4] - values[0])}${unit}`,
              hint: '範囲は全体の長さ、四分位範囲は箱の長さだよ。',
            },
          ]
        : [],
      simplerExplanations: [
        'ひげ、箱の左、箱の右、ひげに、データが約4分の1ずつ入っているよ。',
        '5つの区切りの上に、左から順に名前を書いてみよう。',
      ],
      alternativeMethod:
        '先に5つの値を表にまとめてから、必要なものを選んでもいいよ。',
    };
  },

  generateSimilarProblems({statistic}, {pickInteger}) {
    const pickProblem = (name: string) =>
      formatProblem(
        [0, 1, 2, 3, 4].map(index => 5 * index + pickInteger(1, 4)),
        name,
      );
    return [
      pickProblem(statistic),
      pickProblem('範囲'),
      pickProblem('四分位範囲'),
    ];
  },
});
