import type {FigureOf} from '@pintoku/common';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {listIntegers} from '../../math/integers';
import {Polynomial} from '../../math/Polynomial';
import {pickDistinct} from '../../rules/algebra/practice';
import {
  defineQuestion,
  defineUnitFromForms,
} from '../../rules/questions/problemForms';
import {condenseDataStory} from '../../rules/shortQuestions/dataList';
import {buildAnswer, formatValue} from '../../rules/wording/answers';

const NAMES = ['第1四分位数', '第2四分位数', '第3四分位数', '四分位範囲'];
const RANGE_INDEX = 3;
const MAX_DATA_COUNT = 24;

interface QuartileQuestion {
  /** In ascending order. */
  data: Polynomial[];
  /** Indexes into NAMES. */
  askedIndexes: number[];
  unit: string;
}

function listMiddleValues(data: Polynomial[]): Polynomial[] {
  return data.slice(
    Math.ceil(data.length / 2) - 1,
    Math.floor(data.length / 2) + 1,
  );
}

/** The lower half, all of the data and the upper half; the median of each is a quartile. */
function listGroups(
  data: Polynomial[],
  halfCount = Math.floor(data.length / 2),
): Polynomial[][] {
  return [data.slice(0, halfCount), data, data.slice(-halfCount)];
}

function listStatistics(groups: Polynomial[][]): Polynomial[] {
  const quartiles = groups
    .map(listMiddleValues)
    .map(middle => Polynomial.sum(middle).div(middle.length).withDecimals());
  return [...quartiles, quartiles[2].sub(quartiles[0])];
}

function buildHalvesTable(
  data: Polynomial[],
  highlighted: Polynomial[],
): FigureOf<'expression'> {
  const [lower, , upper] = listGroups(data);
  const rows = {
    前半: lower,
    中央: data.slice(lower.length, -upper.length),
    後半: upper,
  };
  return {
    type: 'expression',
    lines: Object.entries(rows)
      .filter(([, values]) => values.length > 0)
      .map(([name, values]) => ({
        text: `${name} $${values.map(value => (highlighted.includes(value) ? `\\markA{\\underline{${value}}}` : value)).join(',\\ ')}$`,
      })),
  };
}

function buildQuartileDraft({
  data,
  askedIndexes,
  unit,
}: QuartileQuestion): ExplanationDraft {
  const groups = listGroups(data);
  const statistics = listStatistics(groups);
  const needsRange = askedIndexes.includes(RANGE_INDEX);
  const stepIndexes = [1, 0, 2, RANGE_INDEX].filter(
    index => askedIndexes.includes(index) || (needsRange && index !== 1),
  );
  const lastIndex = stepIndexes.at(-1)!;
  const formatAnswer = (values: Polynomial[]) =>
    askedIndexes.map(index => formatValue(values[index]) + unit).join('、');
  const boxPlot: FigureOf<'boxPlot'> = {
    type: 'boxPlot',
    marks: [data[0], ...statistics.slice(0, 3), data.at(-1)!].map(value => ({
      value: value.toNumber(),
      label: formatValue(value),
    })),
  };
  const buildStep = (index: number): StepDraft => {
    const result = index === lastIndex ? '\\square' : statistics[index];
    if (index === RANGE_INDEX) {
      return {
        title: NAMES[index],
        body: `四分位範囲は、真ん中の約半分のデータが入る幅。第3四分位数から第1四分位数をひく。\n$${statistics[2]}-${statistics[0].toOperand()}=${result}$`,
        narration: '箱ひげ図でいうと、箱の長さにあたるよ。',
        reason:
          '両はしを除いた幅だから、とびはなれた値があっても、散らばり方を正しくくらべられるんだ。',
        figure: boxPlot,
      };
    }
    const middle = listMiddleValues(groups[index]);
    const part = ['前半', '全体', '後半'][index];
    return {
      title: NAMES[index],
      body: `${NAMES[index]}は、${part}の${groups[index].length}個の中央値。${middle.length === 1 ? `奇数個だから、ちょうど真ん中の値で $${result}$` : `偶数個だから、真ん中の2つの平均をとる。\n$(${middle[0]}+${middle[1].toOperand()})÷2=${result}$`}`,
      narration: `${part}の両はしから1つずつ消していくと、真ん中が見つかるよ。`,
      reason: `${part}をさらに半分に分ける値だから、全体を4等分する区切りの${index + 1}番目になるんだ。`,
      figure: buildHalvesTable(data, middle),
    };
  };
  const isOdd = data.length % 2 === 1;
  return {
    hints: [
      {
        title: 'まず、ならべよう',
        body: `データは${data.length}個あるね。小さい順にならべたとき、真ん中はどこになるかな。`,
        narration: '四分位数は、データを個数で4等分する区切りの値だよ。',
      },
      {
        title: '半分を、さらに半分に',
        body: `前半と後半は${groups[0].length}個ずつ。それぞれの真ん中は、どこかな。`,
        narration: '個数が奇数か偶数かで、真ん中の決め方が変わるね。',
        figure: buildHalvesTable(data, []),
      },
    ],
    steps: [
      {
        title: '前半と後半に分ける',
        body: `区切りは順番で決まるから、小さい順にならべて${groups[0].length}個ずつに分ける。${isOdd ? '個数が奇数なので、真ん中の1個はどちらにも入れないよ。' : '個数が偶数なので、ちょうど半分に分かれるね。'}`,
        narration: '値の大きさではなく、個数で半分にするんだよ。',
        reason: `前半と後半を同じ${groups[0].length}個にしておくと、それぞれの中央値で、全体がほぼ4等分されるからだよ。`,
        figure: buildHalvesTable(data, []),
      },
      ...stepIndexes.map(buildStep),
    ],
    blank: buildAnswer(statistics[lastIndex]),
    answer: {
      text: formatAnswer(statistics),
      values: askedIndexes.map(index => `${statistics[index]}`),
    },
    conclusion: {
      result: askedIndexes
        .map(
          index => `${NAMES[index]}は${formatValue(statistics[index])}${unit}`,
        )
        .join('、'),
      check: `$${statistics[0]}$以下は${data.filter(value => value.compare(statistics[0]) <= 0).length}個、$${statistics[2]}$以上は${data.filter(value => value.compare(statistics[2]) >= 0).length}個ある。`,
      takeaway: '四分位数は、前半・全体・後半の中央値。',
      narration:
        '箱ひげ図にすると、4つの区間に、ほぼ同じ個数ずつデータが入っているよ。',
      figure: boxPlot,
    },
    mistakes: [
      {
        name: '中央値を前半・後半に入れる',
        answerText: formatAnswer(
          listStatistics(listGroups(data, Math.ceil(data.length / 2))),
        ),
        hint: '真ん中の1個は、前半にも後半にも入れないよ。',
      },
      {
        name: '範囲と四分位範囲の混同',
        answerText: formatAnswer(
          statistics.with(RANGE_INDEX, data.at(-1)!.sub(data[0])),
        ),
        hint: 'それは最大値と最小値の差だね。箱の部分の幅を求めよう。',
      },
    ],
    simplerExplanations: [
      `${data.length}人が背の順にならんでいると考えよう。列を半分に分けて、それぞれの真ん中の人を探すんだ。`,
      'ひもを半分に折って、もう一度半分に折ると、折り目が3つできるね。その3つが四分位数だよ。',
    ],
    alternativeMethod: `丸を${data.length}個かいて、先に区切りの位置だけを決めてから、値をあてはめてもいいよ。`,
  };
}

const quartileQuestion = defineQuestion<QuartileQuestion>({
  trigger: /四分位|箱ひげ図/,
  readQuestion(reader, {sentence}) {
    const requests = reader.takeMatches(
      /第([1-3一二三])四分位数(?:\(中央値\))?|(中央値)|(四分位範囲)|四分位数|箱ひげ図(?=を書き|に表)/,
    );
    const askedIndexes = requests.flatMap(([, ordinal, median, range]) => {
      const index = ordinal
        ? '123一二三'.indexOf(ordinal) % 3
        : [median, range].findIndex(Boolean) * 2 + 1;
      return index < 0 ? [0, 1, 2] : [index];
    });
    reader.takeMatches(/(?<=\d)(?:点|分|回|冊|cm|kg|m|g)(?=,\d)/);
    const data = reader
      .takeValues('((?:-?[\\d.]+[, ]+){3,}-?[\\d.]+)')
      .sort((left, right) => left.compare(right));
    reader.takeMatches(
      `(?<!\\d)${data.length}(?:[人個回日]|試合)|1(?:か月|週間|日)|\\d年(?:\\d組)?`,
    );
    reader.skipDataDescription(/四分位(?:数|範囲)|中央値|箱ひげ図/);
    return (
      askedIndexes.length > 0 &&
      !/四分位(?:数|範囲)(?:で|を[表示]し[たて])/.test(sentence) &&
      data.length > 0 &&
      data.length <= MAX_DATA_COUNT && {
        data,
        askedIndexes: [...new Set(askedIndexes)],
        unit:
          /(?:[何(]|,[\d.]+)(点|分|秒|回|冊|本|cm|kg|m|g)(?:[),か]|です|$)/.exec(
            sentence,
          )?.[1] ?? '',
      }
    );
  },
  buildExplanation: buildQuartileDraft,
  generateSimilarProblems({data, askedIndexes}, random) {
    const pickData = (count: number) =>
      pickDistinct(random, listIntegers(2, 30), count);
    const formatProblem = (index: number, values: number[]) =>
      `次のデータの${NAMES[index]}を求めなさい。\n${values.join('，')}`;
    const pickSorted = (count: number) =>
      pickData(count).sort((left, right) => left - right);
    return [
      formatProblem(askedIndexes[0], pickSorted(data.length)),
      formatProblem(
        askedIndexes[0] === 0 ? 2 : 0,
        pickSorted(data.length % 2 ? 8 : 7),
      ),
      formatProblem(RANGE_INDEX, pickData(11)),
    ];
  },
});

export const quartiles = defineUnitFromForms({
  id: 'J2/quartiles',
  grade: 'J2',
  topic: '四分位数と箱ひげ図',
  prerequisiteId: 'J1/dataDistribution',
  keywords: ['四分位', '箱ひげ図'],
  examples: [
    '次のデータの四分位範囲を求めなさい。\n4，7，9，10，13，15，16，20，24',
    '次のデータの四分位数を求めなさい。\n12，5，8，15，9，3，11，6',
  ],
  parentGuide: {
    method:
      'データを小さい順にならべて前半と後半に分け、それぞれの中央値で4等分します。箱ひげ図で散らばりをくらべるための値です。',
    commonMistake:
      'ならべかえを忘れたり、個数が奇数のときに真ん中の値を前半や後半に入れたりしがちです。',
    questions: [
      '「小さい順にならんでいる？」',
      '「前半は、どこからどこまで？」',
    ],
  },
  forms: [
    {
      ...quartileQuestion,
      recognizeProblem: problem =>
        quartileQuestion.recognizeProblem({
          ...problem,
          sentence: condenseDataStory(problem.sentence),
        }),
    },
  ],
});
