import type {StepDraft} from '../../explanation/types';
import {
  createNumeral,
  createOperation,
  formatOperation,
  type Numeral,
} from '../../math/numeral';
import {
  formatInverseCheck,
  INVERSE_OPERATORS,
} from '../../rules/arithmetic/checks';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {buildArrowFigure, buildRateLines} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {
  buildAligningSteps,
  finishInUnits,
  getAmount,
} from '../../rules/quantities/conversionSteps';
import {
  getUnit,
  hasBlank,
  parseQuantity,
  QUANTITY,
} from '../../rules/quantities/quantity';
import {formatUnitRelation} from '../../rules/quantities/unitFacts';
import {
  NUMBER_OR_BLANK,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const MOVERS = '自動車|自転車|電車|列車|バス|新幹線|飛行機|車|人';
const MOTION_WORDS = `${MOVERS}|(?:進[みむめん]|走[りるっ]|歩[きくい])(?:ました|ますか?|[ただ])?|かか(?:る|りますか?|りました)|速さ|道のり|時間`;

function takeSpeeds(reader: ShortQuestionReader) {
  return reader
    .takeMatches(
      `([時分秒])速(?:(?:に(?:なお)?すると|で|は)?(${NUMBER_OR_BLANK})([ck]?m))?`,
    )
    .map(([, prefix, amount = '□', symbol]) => ({
      name: `${prefix}速`,
      timeUnit: getUnit(prefix.replace('時', '時間')),
      amount: amount === '□' ? undefined : parseNumber(amount),
      lengthUnit: symbol ? getUnit(symbol) : undefined,
    }));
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
      : createOperation(rate.amount!, '×', duration!);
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
    const body = !length
      ? `${perLength}の${timeText}倍だけ進むから、かけ算だよ。`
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
    const finish = (numeral: Numeral) =>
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
    const {steps, answer} = finish(result);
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
            finish(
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
      alternativeMethod: `$${rate.amount?.latex ?? '□'}×${duration?.latex ?? '□'}=${length?.latex ?? '□'}$と、「速さ×時間＝道のり」の式に表して考えてもいいよ。`,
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

export const speedConversion = defineUnit({
  id: 'E5/speedConversion',
  grade: 'E5',
  topic: '時速・分速・秒速',
  prerequisiteId: 'E5/speed',
  keywords: ['時速', '分速', '秒速'],
  examples: [
    '時速72kmは分速何mですか。',
    '秒速15m＝時速□km',
    '時速54kmは分速何mですか。また、秒速何mですか。',
  ],
  parentGuide: {
    method:
      '「1時間に72km」を「1分あたり」になおすなら60でわる、というように、速さの意味から考えます。時間と長さの単位は、1つずつなおします。',
    commonMistake: '60をかけるか、60でわるかを取りちがえがちです。',
    questions: [
      '「短い時間では、進む道のりは長い？ 短い？」',
      '「長さの単位もなおした？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const speeds = takeSpeeds(reader);
    const [given, ...targets] = speeds[0]?.amount ? speeds : speeds.reverse();
    const isConversion =
      given?.amount &&
      targets.length > 0 &&
      targets.every(target => !target.amount && target.name !== given.name);
    return isConversion &&
      reader.isFullyRead(`${MOVERS}|[で](?:走る|進む|歩く)|速さ`)
      ? {
          amount: given.amount!,
          stages: [given, ...targets].map(stage => ({
            ...stage,
            lengthUnit: stage.lengthUnit ?? given.lengthUnit!,
          })),
        }
      : null;
  },

  buildExplanation({amount, stages}) {
    const [given, first] = stages;
    const formatSpeed = (stage: typeof given, latex: string) =>
      stage.name + formatValue(latex) + stage.lengthUnit.symbol;
    const steps: StepDraft[] = [];
    const results: string[] = [];
    let current = amount;
    stages.slice(1).forEach((target, index) => {
      const source = stages[index];
      const kinds = (['lengthUnit', 'timeUnit'] as const).filter(
        kind => source[kind] !== target[kind],
      );
      // Multiplying first avoids a quotient that does not terminate.
      for (const kind of source.timeUnit.size.gt(target.timeUnit.size)
        ? kinds
        : kinds.reverse()) {
        const [larger, smaller] = [source[kind], target[kind]].sort(
          (left, right) => right.size.compare(left.size),
        );
        const isProduct = (larger === source[kind]) === (kind === 'lengthUnit');
        const operation = createOperation(
          current,
          isProduct ? '×' : '÷',
          larger.size.div(smaller.size),
        );
        current = computeOperation(operation);
        const shown =
          target === stages.at(-1) && kind === kinds.at(-1)
            ? '□'
            : current.latex;
        steps.push({
          title:
            kind === 'timeUnit'
              ? `${target.name}になおす`
              : `${target.lengthUnit.symbol}になおす`,
          body: `${formatUnitRelation(larger, smaller)}だから、${kind === 'timeUnit' ? `1${target.timeUnit.symbol}に進む道のり` : `${target.lengthUnit.symbol}で表した数`}は${operation.right.latex}${isProduct ? '倍' : 'でわった大きさ'}になるよ。\n$${formatOperation(operation)}=${shown}$`,
          narration:
            kind === 'timeUnit'
              ? `時間が${isProduct ? '長く' : '短く'}なれば、進む道のりも${isProduct ? '長く' : '短く'}なるね。`
              : '時間はそのままで、長さの単位だけを直そう。',
          reason: `速さは同じままで、${source[kind].symbol}を${target[kind].symbol}に言いかえているだけだよ。`,
          figure: buildArrowFigure(
            formatValue(operation.left.latex),
            `$${operation.operator}${operation.right.latex}$`,
            formatValue(shown),
          ),
        });
      }
      results.push(current.latex);
    });
    const text = results
      .map((latex, index) => formatSpeed(stages[index + 1], latex))
      .join('、');
    const givenLength = formatValue(amount.latex) + given.lengthUnit.symbol;
    return {
      hints: [
        {
          title: '速さの意味',
          body: `${formatSpeed(given, amount.latex)}は、1${given.timeUnit.symbol}に${givenLength}進む速さだね。\n${first.name}は、どれだけの時間に進む道のりかな。`,
          narration: '同じ速さでも、はかる時間がちがうと、数が変わるよ。',
        },
        {
          title: '時間をくらべよう',
          body: `1${first.timeUnit.symbol}に進む道のりは、${givenLength}より長いかな、短いかな。`,
          narration: '先に大きさの見当をつけると、かけるか割るかで迷わないよ。',
          figure: {
            type: 'table',
            hasHeaderColumn: true,
            rows: [
              [
                '時間',
                `1${given.timeUnit.symbol}`,
                `1${first.timeUnit.symbol}`,
              ],
              ['道のり', givenLength, {text: '?', isHighlighted: true}],
            ],
          },
        },
      ],
      steps,
      answer: {text, values: results},
      blank: buildAnswer(current.latex),
      conclusion: {
        check: `逆になおすと${formatSpeed(given, amount.latex)}`,
        takeaway: '時間の単位と長さの単位は、1つずつなおそう。',
        narration: `答えは${text}。表し方がちがうだけで、同じ速さだね。`,
      },
      mistakes: [
        {
          name: '長さの単位のなおし忘れ',
          answerText: formatSpeed(
            first,
            createNumeral(
              amount.value.mul(first.timeUnit.size).div(given.timeUnit.size),
            ).latex,
          ),
          hint: `${given.lengthUnit.symbol}を${first.lengthUnit.symbol}になおしたかな。`,
        },
      ],
      simplerExplanations: [
        '1秒に1m歩く人は、1分では60m進むね。時間が60倍なら、道のりも60倍だよ。',
        `まず、1${given.timeUnit.symbol}と1${first.timeUnit.symbol}の関係だけを書いてみよう。`,
      ],
      alternativeMethod:
        '時間の単位と長さの単位は、どちらを先になおしても同じ答えになるよ。',
    };
  },

  generateSimilarProblems: (_parsed, {pickInteger}) => [
    `時速${pickInteger(5, 15) * 6}kmは分速何mですか。`,
    `秒速${pickInteger(3, 12)}mは分速何mですか。`,
    `秒速${pickInteger(1, 6) * 5}mは時速何kmですか。`,
  ],
});
