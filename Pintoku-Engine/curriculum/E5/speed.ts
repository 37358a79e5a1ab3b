import {
  createOperation,
  type Numeral,
  type Operation,
} from '../../math/numeral';
import {
  formatInverseCheck,
  INVERSE_OPERATORS,
} from '../../rules/arithmetic/checks';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {buildRateLines} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {
  buildAligningSteps,
  finishInUnits,
  getAmount,
} from '../../rules/quantities/conversionSteps';
import {
  hasBlank,
  parseQuantity,
  QUANTITY,
} from '../../rules/quantities/quantity';
import {MOTION_WORDS, takeSpeeds} from '../../rules/quantities/speeds';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {formatValue} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

/** Multiplying by a fraction comes in E6, so 48×1/3 is worked as 48÷3. */
function createDistanceOperation(rate: Numeral, duration: Numeral): Operation {
  const {n, d} = duration.value;
  return duration.parts
    ? createOperation(rate.value.mul(n), '÷', Number(d))
    : createOperation(rate, '×', duration);
}

export const speed = defineUnit({
  id: 'E5/speed',
  grade: 'E5',
  topic: '速さ',
  prerequisiteId: 'E5/perUnit',
  keywords: ['速さ', '時速', '分速', '道のり'],
  examples: [
    '150kmを3時間で走る自動車の時速を求めましょう。',
    '分速60mで15分歩くと、何m進みますか。',
    '時速40kmで100km進むのに何時間何分かかりますか。',
    '時速48kmで20分間走ると何km進みますか。',
    '1.2kmを15分で歩く人の速さは分速何mですか。',
  ],
  parentGuide: {
    method:
      '速さは「1時間（1分、1秒）あたりに進む道のり」です。公式を暗記するのではなく、時間と道のりの数直線から式を考えます。',
    commonMistake:
      '時速なのに分の数をそのままかけるなど、単位をそろえ忘れがちです。',
    questions: [
      '「その速さは、どれだけの時間でどれだけ進むこと？」',
      '「単位はそろっている？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const [rate, ...otherRates] = takeSpeeds(reader);
    if (!rate || otherRates.length > 0) {
      return null;
    }
    const quantities = reader
      .takeMatches(QUANTITY)
      .map(([text]) => parseQuantity(text));
    const [time, distance] = ['time', 'length'].map(dimension =>
      quantities.find(({parts}) => parts[0].unit.dimension === dimension),
    );
    const knowns = [time, distance].map(quantity =>
      quantity && !hasBlank(quantity) ? quantity : undefined,
    );
    const isMentioned =
      (time || reader.takeMatch('時間')) &&
      (distance || reader.takeMatch('道のり'));
    const isComplete =
      quantities.every(
        quantity => quantity === time || quantity === distance,
      ) && [rate.amount, ...knowns].filter(Boolean).length === 2;
    return isMentioned && isComplete && reader.isFullyRead(MOTION_WORDS)
      ? {
          rate,
          time: knowns[0],
          distance: knowns[1],
          template: quantities.find(hasBlank),
          lengthUnit: rate.lengthUnit ?? distance!.parts.at(-1)!.unit,
        }
      : null;
  },

  buildExplanation({rate, time, distance, template, lengthUnit}) {
    const {name, timeUnit} = rate;
    const measurements = [
      time && {quantity: time, unit: timeUnit},
      distance && {quantity: distance, unit: lengthUnit},
    ];
    const [duration, length] = measurements.map(
      measurement => measurement && getAmount(measurement),
    );
    const operation = length
      ? createOperation(length, '÷', (rate.amount ?? duration)!)
      : createDistanceOperation(rate.amount!, duration!);
    const result = computeOperation(operation);
    const [speedText, timeText, lengthText] = [
      rate.amount,
      duration,
      length,
    ].map(numeral => formatValue(numeral?.latex ?? '□'));
    const filled = [rate.amount, duration, length].map(
      numeral => (numeral ?? result).latex,
    );
    const [perTime, perLength] = [
      `1${timeUnit.symbol}`,
      speedText + lengthUnit.symbol,
    ];
    const resultUnit = duration ? lengthUnit : timeUnit;
    const distanceBody =
      operation.operator === '×'
        ? `${perLength}の${timeText}倍だけ進むから、かけ算だよ。`
        : `${duration?.value.n}${timeUnit.symbol}では${formatValue(operation.left.latex)}${lengthUnit.symbol}進むね。${timeText}${timeUnit.symbol}はそれを${operation.right.latex}等分した時間だから、道のりも同じように分けるよ。`;
    const body = !length
      ? distanceBody
      : duration
        ? `${lengthText}${lengthUnit.symbol}を${timeText}でわると、${perTime}あたりに進む道のりになるよ。`
        : `${lengthText}${lengthUnit.symbol}が${perLength}のいくつ分かが、かかる時間になるから、わり算だよ。`;
    const figure = buildRateLines(
      [lengthUnit.symbol, timeUnit.symbol],
      [speedText, timeText, lengthText],
      Number((duration ?? result).value),
    );
    const step = buildOperationStep(
      operation,
      {
        figure,
        title: `${length ? (duration ? '速さ' : '時間') : '道のり'}を求める`,
        body,
        narration: '時間が2倍、3倍になると、道のりも2倍、3倍になるね。',
        reason: `${perTime}ごとに${perLength}ずつ進むから、「速さ×時間」が道のりになるんだ。`,
      },
      resultUnit.symbol,
    );
    const finishSolution = (numeral: Numeral) =>
      finishInUnits(
        [
          ...buildAligningSteps(
            measurements.filter(each => each !== undefined),
          ),
          step,
        ],
        numeral,
        resultUnit,
        template,
      );
    const {steps, answer} = finishSolution(result);
    const prefix = rate.amount ? '' : name;
    return spellDraftForGrade('E5', {
      hints: [
        {
          title: `${name}とは？`,
          body: `${name}${perLength}は、どれだけの時間に進む道のりのことかな。`,
          narration: '速さは、決まった時間に進む道のりで表すよ。',
        },
        {
          title: '図に表そう',
          body: `${perTime}で${perLength}進むんだね。\n□を求めるのは、かけ算かな、わり算かな。`,
          narration:
            '上が道のり、下が時間の目盛りだよ。単位がそろっているかも確かめよう。',
          figure,
        },
      ],
      steps,
      answer: {...answer, text: prefix + answer.text},
      hintValues: [speedText, timeText, lengthText],
      conclusion: {
        check: length
          ? `$${filled[0]}×${filled[1]}=${filled[2]}$`
          : formatInverseCheck(operation, result.latex),
        takeaway: `${name}は、${perTime}あたりに進む道のりだよ。`,
        narration: `答えは${prefix}${answer.text}。速さに時間をかけると、道のりになっているね。`,
      },
      mistakes: [
        {
          name: 'かけ算とわり算のとりちがえ',
          answerText:
            prefix +
            finishSolution(
              computeOperation({
                ...operation,
                operator: INVERSE_OPERATORS[operation.operator],
              }),
            ).answer.text,
          hint: `${perTime}で${perLength}進むことから、答えの大きさの見当をつけよう。`,
        },
      ],
      simplerExplanations: [
        `${perTime}ごとに、道に旗を立てると考えよう。旗と旗の間が${perLength}だよ。`,
        '1時間に4km歩く人は、2時間で8km進むね。この問題も同じ関係だよ。',
      ],
      alternativeMethod: !length
        ? `時間と道のりの表をかいて、${perTime}で${perLength}をもとに、何倍になるかで考えてもいいよ。`
        : `$${rate.amount?.latex ?? '□'}×${duration?.latex ?? '□'}=${length?.latex ?? '□'}$と、「速さ×時間＝道のり」の式に表して考えてもいいよ。`,
    });
  },

  generateSimilarProblems({time, distance}, {pickInteger}) {
    const pickProblem = (index: number) => {
      const [rate, hours] = [pickInteger(6, 16) * 5, pickInteger(2, 6)];
      return [
        `${rate * hours}kmを${hours}時間で走る電車の速さは時速何kmですか。`,
        `時速${rate}kmで${hours}時間走ると、何km進みますか。`,
        `分速${rate}mで${rate * hours}m歩くと、何分かかりますか。`,
      ][index % 3];
    };
    const askedIndex = distance ? (time ? 0 : 2) : 1;
    return [
      pickProblem(askedIndex),
      pickProblem(askedIndex + 1),
      `時速${pickInteger(3, 8) * 12}kmで${pickInteger(1, 3) * 15}分間走ると、何km進みますか。`,
    ];
  },
});
