import {formatOperation} from '../../math/numeral';
import {isNegative, type ArithmeticOperator} from '../../math/rational';
import {
  formatInverseCheck,
  INVERSE_OPERATORS,
  OPERATION_NAMES,
} from '../../rules/arithmetic/checks';
import {
  getOperationsGrade,
  listReductions,
} from '../../rules/arithmetic/evaluation';
import {
  buildOperationStep,
  buildReductionSteps,
} from '../../rules/arithmetic/evaluationSteps';
import {
  buildArrowFigure,
  buildPartWholeFigure,
} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {listRunningValues} from '../../rules/arithmetic/recognize';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {formatChain} from '../../rules/fractions/moves';
import {
  matchQuestion,
  NUMBER,
  NUMBER_LIST,
  parseNumberList,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const [FIRST, SECOND] = ['first', 'second'].map(
  name => `(?<${name}>${NUMBER})`,
);

const WORDINGS: {
  operator: ArithmeticOperator;
  pattern: string;
  meaning: string;
  isUnordered?: boolean;
}[] = [
  {
    operator: '+',
    pattern: `(?<first>${NUMBER_LIST})(?:を(?:合わせ(?:た|ると)|た(?:した|すと))|の(?:和|合計))`,
    meaning: 'ぜんぶを あわせた 数',
  },
  {
    operator: '+',
    pattern: `${FIRST}に${SECOND}をた(?:した|すと)`,
    meaning: 'ふえた あとの 数',
  },
  {
    operator: '-',
    pattern: `${FIRST}から${SECOND}を(?:[ひ引](?:いた|くと)|と(?:った|ると))`,
    meaning: 'とった のこりの 数',
  },
  {
    operator: '-',
    pattern: `${FIRST}と${SECOND}の(?:ちがい|差)`,
    meaning: 'くらべた ときに はみ出す 数',
    isUnordered: true,
  },
  {
    operator: '×',
    pattern: `${FIRST}[にと]${SECOND}(?:をかけ(?:た|ると)|の積)`,
    meaning: '何倍かに した 数',
  },
  {
    operator: '÷',
    pattern: `${FIRST}を${SECOND}でわ(?:った(?:ときの)?商?|ると)`,
    meaning: '同じ 数ずつ 分けた 1つ分',
  },
];

export const wordedCalculation = defineUnit({
  id: 'E1/wordedCalculation',
  grade: 'E1',
  topic: 'ことばを しきに する',
  prerequisiteId: 'E1/addition',
  keywords: ['たすと', 'ひくと', 'ちがい'],
  examples: [
    '9から 4を ひくと いくつですか。',
    '5と 8の ちがいは いくつですか。',
    '3000と 400と 6を あわせた 数は いくつですか。',
    '24と15の積を求めましょう。',
    '84を7でわった商を求めましょう。',
  ],
  parentGuide: {
    method:
      'ことばを図にしてから式に表します。和はたし算、差はひき算、積はかけ算、商はわり算の答えのことです。',
    commonMistake: '「ちがい」を求めるのに、出てきた数をたしてしまいがちです。',
    questions: ['「図にかくと、□はどこ？」', '「式にすると、どうなる？」'],
  },

  recognizeProblem(problem) {
    for (const {operator, pattern, meaning, isUnordered} of WORDINGS) {
      const groups =
        !/[万億兆]/.test(problem.sentence) && matchQuestion(problem, pattern);
      if (groups) {
        const numerals = parseNumberList(
          [groups.first, groups.second ?? []].flat().join(),
        );
        const operands = isUnordered
          ? numerals.sort((left, right) => right.value.compare(left.value))
          : numerals;
        const chain = {
          operands,
          operators: operands.slice(1).map(() => operator),
        };
        const value = listRunningValues(chain).at(-1)!;
        return isNegative(value) || (operator === '÷' && value.d > 1n)
          ? null
          : {chain, operator, meaning};
      }
    }
    return null;
  },

  buildExplanation({chain, operator, meaning}) {
    const expression = formatChain(chain);
    const reductions = listReductions(expression);
    const {operation, result} = reductions.at(-1)!;
    const texts = chain.operands.map(({latex}) => formatValue(latex));
    const parts = chain.operands.map(({value}, index): [number, string] => [
      Number(value),
      texts[index],
    ]);
    const isSum = '+-'.includes(operator);
    const tape =
      operator === '+'
        ? buildPartWholeFigure('□', parts)
        : buildPartWholeFigure(texts[0], [
            parts[1],
            [Number(result.value), '□'],
          ]);
    const figure = isSum ? tape : buildArrowFigure(texts[0], '?', '□');
    const name = OPERATION_NAMES[operator];
    const wording = {
      title: `${name}の 式`,
      body: `${meaning}を 求めるから、${name}だよ。`,
      narration: '言葉を、記号に置きかえよう。',
      reason: `${name}は、${meaning}を 出す 計算だね。だから、この もんだいは $${expression}$と 書けるんだ。`,
    };
    const opposite = {...operation, operator: INVERSE_OPERATORS[operator]};
    const canMisread =
      reductions.length === 1 &&
      (operator !== '×' ||
        operation.left.value.divisible(operation.right.value)) &&
      operation.left.value.gte(operation.right.value) &&
      operation.right.value.gt(0);
    return spellDraftForGrade(
      getLatestGrade(
        getNumberGrade([operation.left.value, result.value]),
        isSum ? 'E1' : getOperationsGrade([operation]),
      ),
      {
        topic: 'ことばを 式に する',
        hints: [
          {
            title: 'なにを 求める？',
            body: `${texts.join('と ')}を、どう する もんだいかな。`,
            narration: '計算を表す言葉に、線を引いてみよう。',
            figure: {type: 'table', rows: [texts]},
          },
          {
            title: '図に しよう',
            body: `□は ${meaning}だね。\nどんな 式に なるかな。`,
            narration: '図の中で、分からない所はどこかな。',
            figure,
          },
        ],
        steps:
          reductions.length === 1
            ? [buildOperationStep(operation, wording)]
            : [
                {...wording, body: `${wording.body}\n$${expression}$`, figure},
                ...buildReductionSteps(reductions, ''),
              ],
        answer: buildAnswer(result.latex),
        conclusion: {
          result: `$${expression}=${result.latex}$`,
          check: formatInverseCheck(operation, result.latex),
          takeaway: 'ことばは、図と 式に して 考えよう。',
          narration: `答えは${formatValue(result.latex)}。式にすると、いつもの計算と同じだね。`,
        },
        mistakes: canMisread
          ? [
              {
                name: '計算の種類のとりちがえ',
                answerText: formatValue(computeOperation(opposite).latex),
                hint: `$${formatOperation(opposite)}$に したかな。求めるのは ${meaning}だよ。`,
              },
            ]
          : [],
        simplerExplanations: [
          `${texts.join('と ')}を、おはじきや テープの 図に して みよう。`,
          '6と 2のような 小さい 数に かえると、どんな 式に なるかな。',
        ],
        alternativeMethod: '+×'.includes(operator)
          ? `順番を 入れかえて、$${formatChain({...chain, operands: chain.operands.toReversed()})}$と 計算しても 答えは 同じだよ。`
          : `$□${opposite.operator}${operation.right.latex}=${operation.left.latex}$に なる □を さがしても いいよ。`,
      },
    );
  },

  generateSimilarProblems({chain, operator}, random) {
    const template = chain.operands[1].parts
      ? '1'
      : chain.operands[1].latex.replace(/^0$/, '1');
    const [first, second, third] = [template, template, template].map(each =>
      pickDecimal(each, random),
    );
    return '+-'.includes(operator)
      ? [
          `${first.add(second)}から ${second}を ひくと いくつですか。`,
          `${second}に ${third}を たすと いくつですか。`,
          `${third}と ${third.add(first)}の ちがいは いくつですか。`,
        ]
      : [
          `${first}と${second}の積を求めましょう。`,
          `${second.mul(random.pickInteger(4, 19))}を${second}でわった商を求めましょう。`,
          `$□×${first}=${first.mul(third)}$`,
        ];
  },
});
