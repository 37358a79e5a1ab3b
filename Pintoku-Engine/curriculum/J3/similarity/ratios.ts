import type {FigureOf} from '@pintoku/common';
import type {ExplanationDraft, StepDraft} from '../../../explanation/types';
import {getValue} from '../../../math/evaluatePolynomial';
import {Polynomial} from '../../../math/Polynomial';
import {buildEquationFigure} from '../../../rules/algebra/display';
import {pickDistinct} from '../../../rules/algebra/practice';
import {listEquationLines, solveLinearEquation} from '../../../rules/equations';
import {SIMILAR_SIGN} from '../../../rules/formulas/namedParts';
import {buildSegment} from '../../../rules/formulas/planeFigures';
import {defineQuestion} from '../../../rules/questions/problemForms';
import type {QuestionReader} from '../../../rules/questions/QuestionReader';
import {buildAnswer} from '../../../rules/wording/answers';

const SHAPE =
  '(?:△|正?[三四五六]角[形錐柱]|[三四]角すい|円[錐柱]|円すい|[直立]方体|立体|図形|多角形|円|球)';
const FIGURE_NAME = `${SHAPE}?((?:[A-Z]'?)+)`;
const FIGURE_PAIR = `${FIGURE_NAME}(?:[と,]|${SIMILAR_SIGN})${FIGURE_NAME}`;
const MEASURE = '(相似|表面積|面積|体積|周の長さ|周|高さ|半径)';
/** A plane figure has no volume or surface area. */
const PLANE_VOLUME_PATTERN =
  /^(?=.*(?:△|角形|円(?![錐柱す])))(?=.*(?:体積|表面積))/;
const DIMENSION_BY_MEASURE: Record<string, number> = {
  表面積: 2,
  面積: 2,
  体積: 3,
};
const GROWTH = [
  '対応する長さの比は、どこでくらべても同じで、簡単にすると相似比',
  '縦も横も同じ割合で変わるから、面積の比は相似比の2乗',
  '縦・横・高さが同じ割合で変わるから、体積の比は相似比の3乗',
];

interface RatioQuestion {
  /** The similarity ratio, in lowest terms. */
  ratio: Polynomial[];
  /** The ratio as the problem gives it. */
  givenTerms: string[];
  givenDimension: number;
  measure: string;
  /** One figure's measure, when the other's is asked for rather than a ratio. */
  known?: {index: number; value: Polynomial; unit: string};
}

function getDimension(measure: string): number {
  return DIMENSION_BY_MEASURE[measure] ?? 1;
}

/** AB＝6 and DE＝10, where AB in the first figure corresponds to DE in the second. */
function readCorrespondingSides(
  reader: QuestionReader,
  sentence: string,
): string[] | null {
  const [, first = '', second = ''] =
    new RegExp(FIGURE_PAIR).exec(sentence) ?? [];
  const [, left, leftLength, right, rightLength] =
    reader.takeMatch(/([A-Z]{2})=(\d+),+([A-Z]{2})=(\d+)/) ?? [];
  const image = [...(left ?? '')]
    .map(letter => second[first.indexOf(letter)])
    .join('');
  return left && image === right ? ['', '辺', leftLength, rightLength] : null;
}

function readSimilarityRatio(
  reader: QuestionReader,
  sentence: string,
): Pick<RatioQuestion, 'ratio' | 'givenTerms' | 'givenDimension'> | null {
  const [, measure, ...terms] =
    reader.takeMatch(`${MEASURE}の?比<is>([1-9]\\d{0,3}):([1-9]\\d{0,3})`) ??
    reader.takeMatch(
      `(半径|直径|1辺|高さ)<is>([1-9]\\d?)[,と]+([1-9]\\d?)(?!\\d)`,
    ) ??
    readCorrespondingSides(reader, sentence) ??
    [];
  if (!measure) {
    return null;
  }
  const givenDimension = getDimension(measure);
  const {n, d} = getValue(terms.join('÷')).coefficient;
  const ratio = [n, d].map(term =>
    Polynomial.from(Math.round(Number(term) ** (1 / givenDimension))),
  );
  return ratio.every((term, index) =>
    term.pow(givenDimension).equals(Number([n, d][index])),
  )
    ? {ratio, givenTerms: terms, givenDimension}
    : null;
}

function buildScaleFigure(
  ratio: Polynomial[],
  dimension: number,
): FigureOf<'geometry'> {
  const [first, second] = ratio.map(term => term.toNumber());
  const gap = Math.max(first, second) * 0.6;
  return {
    type: 'geometry',
    elements: [
      [0, first],
      [first + gap, second],
    ].flatMap(([left, size], index) => {
      const [right, depth] = [left + size, size * 0.35];
      const tone = index ? ('secondary' as const) : ('primary' as const);
      const faces: [number, number][][] = [
        [
          [left, 0],
          [right, 0],
          [right, size],
          [left, size],
        ],
        [
          [left, size],
          [right, size],
          [right + depth, size + depth],
          [left + depth, size + depth],
        ],
        [
          [right, 0],
          [right + depth, depth],
          [right + depth, size + depth],
          [right, size],
        ],
      ];
      const cuts = Array.from(
        {length: size <= 8 ? size - 1 : 0},
        (_, cutIndex) => cutIndex + 1,
      );
      return [
        ...faces
          .slice(0, dimension === 3 ? 3 : 1)
          .map(points => ({kind: 'polygon' as const, points, tone})),
        ...cuts
          .flatMap(cut => [
            buildSegment([left + cut, 0], [left + cut, size]),
            buildSegment([left, cut], [right, cut]),
          ])
          .map(line => ({...line, tone})),
        buildSegment([left, 0], [right, 0], `${size}`),
      ];
    }),
  };
}

function buildRatioDraft({
  ratio,
  givenTerms,
  givenDimension,
  measure,
  known,
}: RatioQuestion): ExplanationDraft {
  const dimension = getDimension(measure);
  const formatPowers = (exponent: number) =>
    ratio.map(term => (exponent > 1 ? `${term}^${exponent}` : term)).join(':');
  const solveWith = (exponent: number) => {
    const powers = ratio.map(term => term.pow(exponent));
    const proportion = `${[0, 1].map(index => (index === known?.index ? known.value : 'x')).join(':')}=${powers.join(':')}`;
    const solution = known && solveLinearEquation(proportion)!;
    const unit = known?.unit && known.unit + ['', '²', '³'][dimension - 1];
    return {
      powers,
      proportion,
      solution,
      answer: solution
        ? buildAnswer(solution.value, unit)
        : {text: `$${powers.join(':')}$`, values: powers.map(String)},
    };
  };
  const {powers, proportion, solution, answer} = solveWith(dimension);
  const largestDimension = Math.max(dimension, givenDimension);
  const figure = buildScaleFigure(ratio, largestDimension);
  const reason =
    '図形を小さい正方形や立方体の集まりとみると、その1つ1つが、どの向きにも同じ割合で大きくなるからだよ。';
  const steps: StepDraft[] = [];
  if (givenDimension > 1) {
    steps.push({
      title: '相似比にもどす',
      body: `${GROWTH[givenDimension - 1]}。${givenDimension}乗して$${solveWith(givenDimension).powers.join(':')}$になる比を探そう。\n相似比は $${known || dimension > 1 ? ratio.join(':') : '\\square :\\square'}$`,
      narration: 'どの比を求めるときも、まず長さの比にもどすのが基本だよ。',
      reason,
    });
  }
  if (dimension > 1 || givenDimension === 1) {
    steps.push({
      title: `${measure === '相似' ? measure : `${measure}の`}比を求める`,
      body: `${GROWTH[dimension - 1]}になる。\n$${dimension > 1 ? formatPowers(dimension) : givenTerms.join(':')}=${known ? powers.join(':') : '\\square :\\square'}$`,
      narration:
        dimension > 1
          ? '図で、小さいますがいくつ分になるかをくらべてみよう。'
          : '両方の数を同じ数でわって、できるだけ小さい整数の比にしよう。',
      reason,
      figure: dimension > 1 ? figure : undefined,
    });
  }
  if (known && solution) {
    steps.push({
      title: '比例式を解く',
      body: `求める${measure}を$x$とする。2つの図形を同じ順にならべれば、$${proportion}$が成り立つ。\n$x=\\square$`,
      narration:
        '外側の積と内側の積が等しいことを使おう。大きい図形のほうが、大きい値になるはずだね。',
      reason: `$${known.value}$が比の$${powers[known.index]}$にあたるから、比の1あたりの量がわかるんだ。`,
      figure: buildEquationFigure(
        proportion,
        ...listEquationLines(solution, {endsWithBlank: true}),
      ),
    });
  }
  return {
    topic: '相似な図形の面積比と体積比',
    hints: [
      {
        title: '何の比かを確かめよう',
        body: `相似比は、長さの比だね。長さが2倍になると、${['周', '面積', '体積'][largestDimension - 1]}も2倍になるのかな。`,
        narration: '簡単な形で、ためしてみよう。',
        figure: buildScaleFigure([1, 2].map(Polynomial.from), largestDimension),
      },
      {
        title: 'いくつの向きにのびる？',
        body: `${['周', '面積', '体積'][largestDimension - 1]}は、長さを何回かけた量かな。$${givenTerms.join(':')}$から、どんな計算をすればいいかな。`,
        narration: '単位の右上についている、小さな数字もヒントになるよ。',
      },
    ],
    steps,
    answer,
    conclusion: {
      check:
        known && solution
          ? `$${solution.value}÷${powers[1 - known.index]}=${known.value}÷${powers[known.index]}$`
          : `$${formatPowers(largestDimension)}=${solveWith(largestDimension).powers.join(':')}$`,
      takeaway: '面積比は相似比の2乗、体積比は3乗。',
      narration: `答えは${answer.text}。長さ、面積、体積のどの比なのかを、いつも確かめよう。`,
      figure,
    },
    bindings: solution ? [{x: `${solution.value}`}] : [],
    mistakes: [1, 2, 3].map(exponent => ({
      name: '相似比・面積比・体積比の混同',
      answerText: solveWith(exponent).answer.text,
      hint: '長さは1乗、面積は2乗、体積は3乗。この問題で使うのは、どの比かな。',
    })),
    simplerExplanations: [
      `1辺が${ratio[0]}と${ratio[1]}の${largestDimension === 3 ? '立方体' : '正方形'}で、実際に計算してくらべてみよう。どんな形でも、比は同じになるよ。`,
      '折り紙の1辺を2倍にするには4枚、さいころの1辺を2倍にするには8個いるね。',
    ],
    alternativeMethod: `長さが$${ratio[1].div(ratio[0])}$倍になると考えて、その倍率を${largestDimension}回かけて調べてもいいよ。`,
  };
}

export const ratioQuestion = defineQuestion<RatioQuestion>({
  trigger: /相似|∽|2つの(?:球|円(?![錐柱す])|立方体)/,
  readQuestion(reader, {sentence}) {
    const unit = reader.takeLengthUnit();
    const similarity = readSimilarityRatio(reader, sentence);
    const ratioMeasure = reader.takeMatch(`${MEASURE}の?比`)?.[1];
    const owner = `(?:${FIGURE_NAME}|(小さい|大きい)(?:方|ほう)?(?:の?${SHAPE})?)の${MEASURE}`;
    const [, knownName, knownSize, knownMeasure, amount] =
      reader.takeMatch(`${owner}<is><number>`) ?? [];
    const [, askedName, askedSize, askedMeasure] =
      reader.takeMatch(owner) ?? [];
    const pairs = reader.takeMatches(FIGURE_PAIR).map(match => match.slice(1));
    reader.takeMatches(`相似な?|2つの|${SHAPE}`);
    if (
      !similarity ||
      PLANE_VOLUME_PATTERN.test(sentence) ||
      new Set(pairs.map(String)).size > 1
    ) {
      return null;
    }
    if (ratioMeasure) {
      return !amount && !askedMeasure && {...similarity, measure: ratioMeasure};
    }
    const sizes =
      similarity.ratio[0].compare(similarity.ratio[1]) < 0
        ? ['小さい', '大きい']
        : ['大きい', '小さい'];
    const order = knownName ? (pairs[0] ?? []) : sizes;
    const index = order.indexOf(knownName ?? knownSize);
    const isPaired =
      index >= 0 &&
      order[1 - index] === (askedName ?? askedSize) &&
      askedMeasure === knownMeasure;
    return (
      isPaired && {
        ...similarity,
        measure: askedMeasure,
        known: {index, value: getValue(amount), unit},
      }
    );
  },
  buildExplanation: buildRatioDraft,
  generateSimilarProblems({measure}, random) {
    const [m, n] = pickDistinct(random, [2, 3, 5], 2).sort();
    const scale = random.pickInteger(2, 6);
    return [
      `相似比が${m}：${random.pickItem([7, n])}である2つの立体の${measure === '体積' ? '体積' : '表面積'}の比を求めなさい。`,
      `相似な図形F，Gの相似比は${m}：${n}です。Fの面積が${m * m * scale}cm²のとき，Gの面積を求めなさい。`,
      `相似な立体P，Qの表面積の比は${m * m}：${n * n}です。Pの体積が${m ** 3 * scale}cm³のとき，Qの体積を求めなさい。`,
    ];
  },
});
