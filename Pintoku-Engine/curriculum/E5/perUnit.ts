import {isTerminating} from '../../math/decimals';
import {createOperation} from '../../math/numeral';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {buildRateLines} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {ANY_UNIT, formatUnit} from '../../rules/quantities/quantity';
import {
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const UNIT_PATTERNS_BY_NOUN = [
  [/ねだん|値段/, /円/],
  [/重さ/, /[gt]$/],
  [/面積/, /\^2|a$/],
  [/道のり/, /m$/],
];

export const perUnit = defineUnit({
  id: 'E5/perUnit',
  grade: 'E5',
  topic: '単位量あたりの大きさ',
  prerequisiteId: 'E5/average',
  keywords: ['あたり', '人口密度', 'こみぐあい'],
  examples: [
    '6本で480円のとき、1本あたりのねだんは何円ですか。',
    '面積が25km²で、人口が8000人の町の人口密度を求めましょう。',
    '15Lで180km走る自動車は、1Lあたり何km走りますか。',
  ],
  parentGuide: {
    method:
      '「1○あたり」の○にあたる量で、もう一方の量をわります。数直線で、どちらを1にするのかをたしかめます。',
    commonMistake: 'わる順序を逆にしてしまいがちです。',
    questions: ['「1にしたいのは、どちらの量？」', '「答えの単位は何？」'],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const isDensity =
      reader.takeMatch(/人口(?:密度|みつ度)(?![がは]?\d)/) !== null;
    const baseSymbol =
      reader.takeMatch(
        `(?<![\\d.])1(${ANY_UNIT})[あ当]たり(?![^□。を,]*\\d)`,
      )?.[1] ??
      (isDensity && 'km^2');
    const amounts = baseSymbol
      ? reader.takeMatches(`(${NUMBER})(${ANY_UNIT})`)
      : [];
    const [base, total] = [true, false].map(isBase =>
      amounts.find(([, , symbol]) => (symbol === baseSymbol) === isBase),
    );
    const hasUnmeasuredNoun = UNIT_PATTERNS_BY_NOUN.some(
      ([noun, unit]) =>
        noun.test(problem.sentence) &&
        !amounts.some(([, , symbol]) => unit.test(symbol)),
    );
    if (
      amounts.length !== 2 ||
      hasUnmeasuredNoun ||
      !base ||
      !total ||
      !reader.isFullyRead(
        `□${total[2].replace('^', '\\^')}|面積|人口|ねだん|値段|重さ|道のり|[町市村県]|ガソリン|自動車|走(?:る|りますか)`,
      )
    ) {
      return null;
    }
    const operation = createOperation(
      parseNumber(total[1]),
      '÷',
      parseNumber(base[1]),
    );
    const [baseUnit, totalUnit] = [base, total].map(([, , symbol]) =>
      formatUnit({symbol}),
    );
    return isTerminating(computeOperation(operation).value, 3) &&
      operation.left.value.gt(0)
      ? {operation, baseUnit, totalUnit, isDensity}
      : null;
  },

  buildExplanation({operation, baseUnit, totalUnit, isDensity}) {
    const [total, count] = [operation.left, operation.right].map(({latex}) =>
      formatValue(latex),
    );
    const result = computeOperation(operation);
    return {
      hints: [
        {
          title: '1にするのはどちら？',
          body: `${count}${baseUnit}で${total}${totalUnit}だね。\n${isDensity ? '人口密度' : '求める大きさ'}は、どちらの量を1にしたときの大きさかな。`,
          narration: '2つの量のうち、片方を1にそろえると、比べやすくなるんだ。',
        },
        {
          title: '図に表そう',
          body: `${count}${baseUnit}を1${baseUnit}にするには、いくつでわればいいかな。`,
          narration: '下の目盛りにした計算と同じ計算を、上の目盛りにもするよ。',
          figure: buildRateLines(
            [totalUnit, baseUnit],
            ['□', count, total],
            Number(operation.right.value),
          ),
        },
      ],
      steps: [
        buildOperationStep(
          operation,
          {
            title: `1${baseUnit}あたりを求める`,
            body: `${total}${totalUnit}を、どの1${baseUnit}も同じになるようにならすから、${count}でわるよ。`,
            narration: '1にしたいほうの量で割るんだね。',
            reason: `1${baseUnit}あたりの大きさを${count}倍すると、${total}${totalUnit}になるからだよ。`,
          },
          totalUnit,
        ),
      ],
      answer: buildAnswer(result.latex, totalUnit),
      conclusion: {
        check: formatInverseCheck(operation, result.latex),
        takeaway: '1にしたいほうの量でわろう。',
        narration: `答えは、1${baseUnit}あたり${formatValue(result.latex)}${totalUnit}。かけ算で、もとの量に戻るね。`,
      },
      mistakes: [
        {
          name: 'わる順序のとりちがえ',
          answerText:
            formatValue(
              computeOperation(
                createOperation(operation.right, '÷', operation.left),
              ).latex,
            ) + totalUnit,
          hint: `それは1${totalUnit}あたりの大きさだね。求めるのは1${baseUnit}あたりの大きさだよ。`,
        },
      ],
      simplerExplanations: [
        `${total}${totalUnit}を、${count}この入れ物に同じ量ずつ配ると考えよう。`,
        '2こで100円なら、1こあたりは$100÷2$だね。この問題も同じ形だよ。',
      ],
      alternativeMethod: `$□×${operation.right.latex}=${operation.left.latex}$と、かけ算の式に表してから□を求めてもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, {pickInteger}) {
    const [count, litres, area] = [
      pickInteger(4, 8),
      pickInteger(12, 25),
      pickInteger(24, 48),
    ];
    return [
      `${count}本で${count * pickInteger(6, 12) * 10}円のとき、1本あたりのねだんは何円ですか。`,
      `${litres}Lで${litres * pickInteger(11, 19)}km走る自動車は、1Lあたり何km走りますか。`,
      `面積が${area}km²で、人口が${area * pickInteger(12, 45) * 10}人の町の人口密度を求めましょう。`,
    ];
  },
});
