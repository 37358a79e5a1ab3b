import type {FigureOf} from '@pintoku/common';
import {createOperation} from '../../math/numeral';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {takeDataList} from '../../rules/shortQuestions/dataList';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const MAX_WRITTEN_TERM_COUNT = 12;

export const average = defineUnit({
  id: 'E5/average',
  grade: 'E5',
  topic: '平均',
  prerequisiteId: 'E4/decimalDivision',
  keywords: ['平均', 'ならす'],
  examples: [
    '58g、62g、55g、65gの平均を求めましょう。',
    '次のデータの平均値を求めましょう。\n7、9、0、8、10（点）',
  ],
  parentGuide: {
    method:
      '平均は、でこぼこを同じ高さに「ならした」大きさです。全部を合わせてから等分するので、「合計÷個数」になります。',
    commonMistake: '0のデータを個数に入れ忘れがちです。',
    questions: [
      '「ならすと、どのくらいの高さになりそう？」',
      '「データは全部でいくつ？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    return (
      reader.takeMatch(/平均(?![値点]?[がは]\d)(?:値|点|すると|して)?/) &&
      takeDataList(reader)
    );
  },

  buildExplanation({values, unit}) {
    const count = values.length;
    const total = values.reduce((sum, value) => sum.add(value));
    const operation = createOperation(total, '÷', count);
    const mean = computeOperation(operation);
    const sorted = values.toSorted((left, right) => left.compare(right));
    const nonZeroCount = values.filter(value => value.gt(0)).length || count;
    const buildChart = (label?: string): FigureOf<'barChart'> => ({
      type: 'barChart',
      unitLabel: unit || undefined,
      bars: values.map(value => ({
        value: Number(value),
        valueLabel: count > MAX_WRITTEN_TERM_COUNT ? undefined : `${value}`,
      })),
      referenceLine: label
        ? {value: Number(mean.value), label, isHighlighted: true}
        : undefined,
    });
    return {
      hints: [
        {
          title: 'ならしてみよう',
          body: `${sorted[0]}から${sorted.at(-1)}まで、でこぼこだね。\n同じ高さにならすと、どのくらいになりそうかな。`,
          narration: '高い所から低い所へ移して、平らにした大きさが平均だよ。',
          figure: buildChart(),
        },
        {
          title: '計算でならすには',
          body: '全部を一度集めてから、等しく配りなおそう。\nいくつに分ければいいかな。',
          narration: 'ならしても、全部を合わせた量は変わらないね。',
          figure: buildChart(),
        },
      ],
      steps: [
        {
          title: '合計を求める',
          body: `配りなおすために、まず全部を合わせるよ。\n${count > MAX_WRITTEN_TERM_COUNT ? `合計は${total}${unit}` : `$${values.join('+')}$\n$=${total}$`}`,
          narration: '足し忘れがないように、印をつけながら計算しよう。',
          reason: `ならす前もならした後も、合計は同じ${total}${unit}だからだよ。`,
          figure: buildChart(),
        },
        buildOperationStep(
          operation,
          {
            title: '個数でわる',
            body: `データは${count}個だから、合計を${count}等分するよ。${nonZeroCount < count ? '0も1個と数えよう。' : ''}`,
            narration: '等しく分けた1つ分が、平均だよ。',
            reason: `同じ大きさが${count}個で${total}${unit}になるような、1個分を求めたいからだよ。`,
          },
          unit,
        ),
      ],
      answer: buildAnswer(mean.latex, unit),
      hintValues: values.map(String),
      conclusion: {
        check: `$${mean.latex}×${count}=${total}$`,
        takeaway: '平均は「合計÷個数」だよ。',
        narration: `答えは${formatValue(mean.latex)}${unit}。いちばん小さい値と、いちばん大きい値の間にあるね。`,
        figure: buildChart(formatValue(mean.latex)),
      },
      mistakes: [
        {
          name: '合計を答える',
          answerText: `${total}${unit}`,
          hint: 'それは合計だね。1個分にならそう。',
        },
        {
          name: '0を個数に入れ忘れる',
          answerText:
            formatValue(
              computeOperation(createOperation(total, '÷', nonZeroCount)).latex,
            ) + unit,
          hint: '0もデータの1つだよ。個数を数えなおそう。',
        },
      ],
      simplerExplanations: [
        `${count}個のコップのジュースを、大きな入れ物に集めてから、同じ量ずつ分けなおすと考えよう。`,
        '積み木が2個と6個なら、2個うつすと同じ高さになるね。$(2+6)÷2$と同じだよ。',
      ],
      alternativeMethod: `いちばん小さい${sorted[0]}をこえた分だけを平均して、あとで${sorted[0]}をたしてもいいよ。`,
    };
  },

  generateSimilarProblems({unit}, {pickInteger}) {
    const pickValues = (mean: number) => {
      const [first, second] = [pickInteger(1, 2), pickInteger(3, 4)];
      return [mean + first, mean - second, mean + second - 1, mean - first + 1];
    };
    const formatProblem = (values: number[], chosenUnit: string) =>
      `${values.map(value => value + chosenUnit).join('、')}の平均を求めましょう。`;
    return [
      formatProblem(pickValues(pickInteger(6, 30)), unit),
      formatProblem(pickValues(pickInteger(55, 85)), unit === 'g' ? '点' : 'g'),
      formatProblem(pickValues(pickInteger(6, 9)).toSpliced(2, 0, 0), '人'),
    ];
  },
});
