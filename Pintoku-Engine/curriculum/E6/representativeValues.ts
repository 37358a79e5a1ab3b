import type {Figure} from '@pintoku/common';
import type Fraction from 'fraction.js';
import {createNumeral} from '../../math/numeral';
import {
  condenseDataStory,
  takeDataList,
} from '../../rules/shortQuestions/dataList';
import {buildNumberGrid} from '../../rules/shortQuestions/numberSets';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

interface Statistic {
  /** Null when the data has no single one. */
  value: Fraction | null;
  meaning: string;
  check: string;
  explanation: string;
  /** LaTeX that computes the value, where it is not simply read off. */
  expression?: string;
  /** Of the sorted values that decide it. */
  indexes: number[];
}

function describeStatistic(name: string, sorted: Fraction[]): Statistic {
  const count = sorted.length;
  const [low, high] = [Math.floor((count - 1) / 2), Math.floor(count / 2)];
  const frequencies = sorted.map(
    value => sorted.filter(other => other.equals(value)).length,
  );
  const modeIndexes = [...sorted.keys()].filter(
    index => frequencies[index] === Math.max(...frequencies),
  );
  const total = sorted.reduce((sum, value) => sum.add(value));
  const statistics: Record<string, Statistic> = {
    中央値: {
      value: sorted[low].add(sorted[high]).div(2),
      meaning: '大きさの順でまん中にくる値',
      explanation:
        low === high
          ? `${count}個のまん中は、${low + 1}番めだよ。`
          : `${count}個だと、まん中は${low + 1}番めと${high + 1}番めの間だから、その2つの平均をとるよ。`,
      expression:
        low === high ? undefined : `(${sorted[low]}+${sorted[high]})÷2`,
      indexes: [low, high],
      check: `中央値の前にも後ろにも${high}個ずつある`,
    },
    最頻値: {
      value:
        modeIndexes.length === Math.max(...frequencies)
          ? sorted[modeIndexes[0]]
          : null,
      meaning: 'いちばん多く出てくる値',
      explanation: `同じ値がいちばん長く続く所をさがそう。答えるのは、回数の${modeIndexes.length}ではなく値だよ。`,
      indexes: modeIndexes,
      check: `${modeIndexes.length}回出てくる値は、ほかにない`,
    },
    平均値: {
      value: total.div(count),
      meaning: '全体をならした値',
      explanation: `合計の${total}を、個数の${count}で等分するよ。`,
      expression: `${total}÷${count}`,
      indexes: [],
      check: `$${createNumeral(total.div(count)).latex}×${count}=${total}$`,
    },
    範囲: {
      value: sorted[count - 1].sub(sorted[0]),
      meaning: 'ちらばりのはば',
      explanation:
        'はしからはしまでのはばだから、最大の値から最小の値をひくよ。',
      expression: `${sorted[count - 1]}-${sorted[0]}`,
      indexes: [0, count - 1],
      check: `$${sorted[0]}+${sorted[count - 1].sub(sorted[0])}=${sorted[count - 1]}$`,
    },
  };
  return statistics[name];
}

function buildDataGrid(values: Fraction[], indexes: number[] = []): Figure {
  return buildNumberGrid(values.map(Number), (_value, index) =>
    indexes.includes(index),
  );
}

export const representativeValues = defineUnit({
  id: 'E6/representativeValues',
  grade: 'E6',
  topic: 'データの代表値',
  prerequisiteId: 'E5/average',
  keywords: ['中央値', '最頻値', '代表値', 'ドットプロット'],
  examples: [
    '次のデータの中央値を求めましょう。\n8、3、6、9、4、7、5',
    '12、15、11、18、15、20の中央値を求めましょう。',
    '次のデータの最頻値を求めましょう。\n3、5、4、5、2、5、4（点）',
    '2、7、4、7、5の平均値、中央値、最頻値を求めましょう。',
  ],
  parentGuide: {
    method:
      'まずデータを小さい順に並べかえます。まん中の値が中央値、いちばん多い値が最頻値です。',
    commonMistake:
      '並べかえずにまん中を読んだり、最頻値で回数のほうを答えたりしがちです。',
    questions: [
      '「小さい順に並べた？ 個数は合っている？」',
      '「まん中は何番め？」',
    ],
  },

  recognizeProblem(original) {
    const problem = {
      ...original,
      sentence: condenseDataStory(original.sentence),
    };
    const reader = new ShortQuestionReader(problem);
    const names = reader
      .takeMatches(
        /(中央値|最(?:頻|ひん)値|平均値|はんい)(?!の[中最平])(?:\((?:メジアン|モード|レンジ)\))?/,
      )
      .map(([, name]) => name.replace('ひん', '頻').replace('はんい', '範囲'));
    // Unless the data is in that unit, 「最頻値は何回」 asks how often the value occurs.
    const counter = /何([回個こ人])/.exec(problem.sentence)?.[1];
    const asksFrequency =
      counter && problem.sentence.split(counter).length === 2;
    const data =
      names.length > 0 && !asksFrequency ? takeDataList(reader) : null;
    const sorted =
      data?.values.toSorted((left, right) => left.compare(right)) ?? [];
    return data && names.every(name => describeStatistic(name, sorted).value)
      ? {...data, sorted, names}
      : null;
  },

  buildExplanation({values, sorted, unit, names}) {
    const statistics = names.map(name => describeStatistic(name, sorted));
    const results = statistics.map(({value}) => createNumeral(value!).latex);
    const text = results.map(result => formatValue(result) + unit).join('、');
    const unsortedMedian = describeStatistic('中央値', values).value;
    return {
      hints: [
        {
          title: `${names[0]}とは？`,
          body: `データは${values.length}個あるね。\n${names[0]}は、データの何を表す値だったかな。`,
          narration: '言葉の漢字から、意味を思い出してみよう。',
          figure: buildDataGrid(values),
        },
        {
          title: '見やすくしよう',
          body: `${names[0]}は、${statistics[0].meaning}だよ。\nデータをどうならべると、見つけやすいかな。`,
          narration: `いちばん小さい値をさがす所から、始めてみよう。`,
        },
      ],
      steps: [
        {
          title: '小さい順にならべる',
          body: `順にならべると、データのようすが見えるよ。同じ値も省かずに、${values.length}個全部書こう。`,
          narration: '書いた値には印をつけて、最後に個数を確かめよう。',
          reason: `もとの順番は大きさと関係がないから、そのままでは${statistics[0].meaning}がわかりにくいんだ。`,
          figure: buildDataGrid(sorted),
        },
        ...statistics.map(
          ({meaning, explanation, expression, indexes}, index) => {
            const result = index === names.length - 1 ? '□' : results[index];
            return {
              title: `${names[index]}を求める`,
              body: `${explanation}\n${expression ? `$${expression}=${result}$` : `${names[index]}は${result}${unit}`}`,
              narration: `${names[index]}は、${meaning}だったね。`,
              reason: `${names[index]}は、${meaning}のことだからだよ。この1つの数で、${sorted.length}個のデータ全体のようすを表すんだ。`,
              figure: buildDataGrid(sorted, indexes),
            };
          },
        ),
      ],
      answer: {text, values: results},
      blank: buildAnswer(results.at(-1)!, unit),
      hintValues: [...values, values.length].map(String),
      conclusion: {
        result: names
          .map((name, index) => `${name}${formatValue(results[index])}${unit}`)
          .join('、'),
        check: statistics[0].check,
        takeaway: 'データは、まず小さい順にならべよう。',
        narration: `答えは${text}。並べかえると、データの様子がよく分かるね。`,
      },
      mistakes: [
        ...(names.join() === '中央値'
          ? [
              {
                name: 'ならべかえ忘れ',
                answerText: `${unsortedMedian}${unit}`,
                hint: '書いてある順のまん中を見たかな。先に小さい順にならべよう。',
              },
            ]
          : []),
        ...(names.join() === '最頻値'
          ? [
              {
                name: '回数を答える',
                answerText: `${statistics[0].indexes.length}${unit}`,
                hint: 'それは出てきた回数だね。いちばん多く出てきた値は何かな。',
              },
            ]
          : []),
        {
          name: '最大の値を答える',
          answerText: `${sorted.at(-1)}${unit}`,
          hint: `それは最大の値だね。${names[0]}は、${statistics[0].meaning}だよ。`,
        },
      ],
      simplerExplanations: [
        `${values.length}人が、数のカードを持って小さい順に1列にならんだ所を思いうかべよう。`,
        '1、1、2、4、7なら、まん中は2、いちばん多いのは1、ならすと3だね。',
      ],
      alternativeMethod: `${sorted[0]}から${sorted.at(-1)}までの数直線に点を積んで、ドットプロットで調べてもいいよ。`,
    };
  },

  generateSimilarProblems({names: [name]}, {pickInteger}) {
    const pickProblem = (asked: string, count: number) => {
      const base = pickInteger(2, 20);
      const offsets = [
        5,
        1,
        pickInteger(6, 7),
        1,
        3,
        0,
        1,
        pickInteger(8, 9),
        4,
      ];
      return `次のデータの${asked}を求めましょう。\n${offsets
        .slice(0, count)
        .map(offset => base + offset)
        .join('、')}`;
    };
    return [
      pickProblem(name, 5),
      pickProblem(name === '最頻値' ? '中央値' : '最頻値', 9),
      pickProblem('中央値', 8),
    ];
  },
});
