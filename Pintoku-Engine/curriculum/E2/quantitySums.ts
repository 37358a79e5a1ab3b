import {hasNodeType, type FigureOf} from '@pintoku/common';
import Fraction from 'fraction.js';
import type {StepDraft} from '../../explanation/types';
import type {MeasurementUnit} from '../../math/measurementUnits';
import {createNumeral, isWholeNumeral} from '../../math/numeral';
import {INVERSE_OPERATORS} from '../../rules/arithmetic/checks';
import {listReductions} from '../../rules/arithmetic/evaluation';
import {describeWorking} from '../../rules/arithmetic/evaluationSteps';
import {buildOperationFigure} from '../../rules/arithmetic/operationFigure';
import {joinTerms} from '../../rules/fractions/moves';
import {
  buildQuantityAnswer,
  createTemplate,
  fillQuantity,
  fitTemplate,
  formatQuantity,
  formatUnit,
  hasBlank,
  KNOWN_QUANTITY,
  listUnits,
  parseQuantity,
  QUANTITY,
  type Quantity,
} from '../../rules/quantities/quantity';
import {
  DIMENSION_NAMES,
  formatUnitRelation,
  getUnitsGrade,
  hasUnitFacts,
} from '../../rules/quantities/unitFacts';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const TARGET = `(?<target>${QUANTITY})`;
const PATTERNS = [
  `(?<sum>${KNOWN_QUANTITY}より${KNOWN_QUANTITY})(?:長い|重い|多い|(?<isLess>短い|軽い|少ない))(?:長さ|重さ|かさ|時間)は${TARGET}`,
  `(?<sum>${KNOWN_QUANTITY}(?:[-+]${KNOWN_QUANTITY}){1,2})(?:[=は]${TARGET})?`,
  `(?<sum>${KNOWN_QUANTITY}(?:と${KNOWN_QUANTITY}){1,2})を合わせ(?:ると|た(?:長さ|重さ|かさ|時間)は)${TARGET}`,
];

interface QuantitySum {
  terms: Quantity[];
  operators: ('+' | '-')[];
  units: MeasurementUnit[];
  template: Quantity;
  result: Quantity;
}

function getAmount({parts}: Quantity, unit: MeasurementUnit): string {
  const part = parts.find(candidate => candidate.unit === unit);
  return part ? (part.amount?.latex ?? '□') : '0';
}

function sumSigned(values: Fraction[], operators: string[]): Fraction {
  return values.reduce((sum, value, index) =>
    operators[index - 1] === '-' ? sum.sub(value) : sum.add(value),
  );
}

function buildUnitTable(
  {terms, operators, units, template}: QuantitySum,
  activeUnit?: MeasurementUnit,
): FigureOf<'table'> {
  const buildRow = (label: string, quantity: Quantity) => [
    label.replace('+', '＋').replace('-', '−'),
    ...units.map(unit => ({
      text: formatValue(getAmount(quantity, unit)).replace(/^0$/, ''),
      isHighlighted: unit === activeUnit,
    })),
  ];
  return {
    type: 'table',
    hasHeaderRow: true,
    rows: [
      ['', ...units.map(formatUnit)],
      ...terms.map((term, index) => buildRow(operators[index - 1] ?? '', term)),
      buildRow('＝', template),
    ],
  };
}

/** Returns null when some unit needs a carry or a borrowing. */
function buildUnitwiseSteps(sum: QuantitySum): StepDraft[] | null {
  const {terms, operators, units, template, result} = sum;
  const getPartValue = ({parts}: Quantity, unit: MeasurementUnit) =>
    parts.find(part => part.unit === unit)?.amount!.value ?? new Fraction(0);
  if (
    units.some(
      unit =>
        !sumSigned(
          terms.map(term => getPartValue(term, unit)),
          operators,
        ).equals(getPartValue(result, unit)),
    )
  ) {
    return null;
  }
  return units.toReversed().map(unit => {
    const name = formatUnit(unit);
    const expression = joinTerms(
      terms.map(term => getAmount(term, unit)),
      operators,
    );
    return {
      title: `${name}どうし`,
      body: `同じ 単位の 数は、そのまま 計算できるよ。${units.length > 1 ? `${name}は ` : ''}${unit === units[0] ? `$${expression}$だね。\n答えは ${formatQuantity(template)}` : `\n$${expression}=${getAmount(result, unit)}$`}`,
      narration: `表の${name}の列だけを、縦に見て計算しよう。`,
      reason: `どれも 1${name}が いくつ あるかを 表す 数だから、たしたり ひいたり できるんだ。`,
      figure: buildUnitTable(sum, unit),
    };
  });
}

function buildConvertingSteps(sum: QuantitySum): StepDraft[] {
  const {terms, operators, units, template} = sum;
  const smallest = units.at(-1)!;
  const name = formatUnit(smallest);
  const amounts = terms.map(
    term => createNumeral(term.value.div(smallest.size)).latex,
  );
  const expression = joinTerms(amounts, operators);
  const {operation, result} = listReductions(expression).at(-1)!;
  const relation = formatUnitRelation(units[0], smallest);
  const conversions = terms.flatMap((term, index) =>
    term.parts[0].unit === smallest
      ? []
      : `${formatQuantity(term)}＝${formatValue(amounts[index])}${name}`,
  );
  const needsRegrouping = template.parts[0].unit !== smallest;
  const converting = {
    title: `${name}に そろえる`,
    body: `単位を そろえると、ふつうの 計算に なるよ。\n${conversions.join('、')}`,
    narration: `${relation}を使って、小さい単位にそろえよう。`,
    reason: `${formatUnit(units[0])}と ${name}の 間で くり上がりや くり下がりが あるから、1つの 単位に すると かんたんなんだ。`,
    figure: buildUnitTable(sum),
  };
  const computing = {
    title: '計算する',
    body: `どれも 1${name}の いくつ分だから、そのまま 計算できるね。\n$${expression}=${needsRegrouping ? result.latex : '□'}$`,
    narration: `単位は${name}だよ。${describeWorking(operation)}`,
    reason: `単位が ${name}に そろって いるから、数だけを 計算すれば いいんだ。`,
    figure: buildOperationFigure(operation, needsRegrouping),
  };
  const regrouping = {
    title: '大きい 単位に まとめる',
    body: `${relation}だから、まとまりを ${formatUnit(units[0])}に なおそう。\n${formatValue(result.latex)}${name}＝${formatQuantity(template)}`,
    narration: `${formatValue(result.latex)}${name}の中に、1${formatUnit(units[0])}はいくつあるかな。`,
    reason: `もんだいに ${formatUnit(units[0])}が 使われて いるから、答えも 同じ 書き方に するんだ。`,
    figure: buildUnitTable(sum),
  };
  return [
    ...(conversions.length > 0 ? [converting] : []),
    computing,
    ...(needsRegrouping ? [regrouping] : []),
  ];
}

export const quantitySums = defineUnit<QuantitySum>({
  id: 'E2/quantitySums',
  grade: 'E2',
  topic: 'たんいの ある 計算',
  prerequisiteId: 'E2/unitConversion',
  keywords: ['長さの計算', 'かさの計算', '重さの計算'],
  examples: [
    '12cm8mm－4cm2mm＝□cm□mm',
    '2L7dL＋6dL',
    '1kg200g－700g＝□g',
    '800m＋500m＝□km□m',
    '1時間40分＋50分',
  ],
  parentGuide: {
    method:
      '同じ単位の数どうしで計算します。くり上がりやくり下がりがあるときは、小さい単位にそろえてから計算すると確実です。',
    commonMistake:
      'ちがう単位の数をそのまま計算したり、時間を100でくり上げたりしがちです。',
    questions: [
      '「同じ単位の数は、どれとどれ？」',
      '「いくつ集まると、上の単位になる？」',
    ],
  },

  recognizeProblem(problem) {
    // With a calculation, 3a+2a has letters rather than units.
    const groups =
      !(
        problem.calculation &&
        hasNodeType(problem.calculation.notation, 'variable')
      ) &&
      matchQuestion(
        problem,
        PATTERNS,
        /計算|[たひ][しき]算|長さ|重さ|かさ|時間(?=の計算)/,
      );
    if (!groups) {
      return null;
    }
    const terms = groups.sum.split(/[-+と]|より/).map(parseQuantity);
    const operators = groups.sum
      .replace(/と|より/g, groups.isLess ? '-' : '+')
      .match(/[-+]/g) as QuantitySum['operators'];
    const target = groups.target ? [parseQuantity(groups.target)] : [];
    const units = listUnits([...terms, ...target]);
    const value = sumSigned(
      terms.map(term => term.value),
      operators,
    );
    if (
      !units ||
      !hasUnitFacts(units) ||
      value.lt(0) ||
      !target.every(hasBlank)
    ) {
      return null;
    }
    const [template = fitTemplate(units, value)] = target;
    return {
      terms,
      operators,
      units,
      template,
      result: fillQuantity(
        template,
        value,
        groups.sum.includes('frac') ? 'fraction' : 'decimal',
      ),
    };
  },

  buildExplanation(sum) {
    const {terms, operators, units, template, result} = sum;
    const [first, ...others] = terms.map(formatQuantity);
    const formatSum = (texts: string[], signs: string[]) =>
      joinTerms(
        texts,
        signs.map(sign => (sign === '+' ? '＋' : '−')),
      );
    const smallest = units.at(-1)!;
    const answer = buildQuantityAnswer(template, result);
    const unitwiseSteps = buildUnitwiseSteps(sum);
    // A forgotten carry loses one of the larger unit, and a forgotten borrowing keeps one.
    const regroupingError = units[0].size.mul(operators[0] === '+' ? -1 : 1);
    const isWhole = terms.every(({parts}) =>
      parts.every(part => isWholeNumeral(part.amount!)),
    );
    return spellDraftForGrade(
      getLatestGrade(getUnitsGrade(units), isWhole ? 'E2' : 'E3'),
      {
        topic: `${DIMENSION_NAMES[smallest.dimension]}の 計算`,
        hints: [
          {
            title: '単位を 見よう',
            body: `${first}と ${others[0]}で、同じ 単位の 数は あるかな。`,
            narration:
              '足したり引いたりできるのは、同じ単位の数どうしだけだよ。',
            figure: {type: 'table', rows: [[first, ...others]]},
          },
          {
            title: '単位ごとに ならべよう',
            body: `${formatUnit(smallest)}の ところを 見よう。\n${operators[0] === '+' ? 'たすと、上の 単位に とどくかな。' : 'そのまま ひけるかな。'}`,
            narration:
              '筆算の位のように、単位を縦にそろえたよ。小さい単位から見ていこう。',
            figure: buildUnitTable(sum, smallest),
          },
        ],
        steps: unitwiseSteps ?? buildConvertingSteps(sum),
        hintValues: terms.flatMap(term =>
          units.map(unit => getAmount(term, unit)),
        ),
        answer,
        conclusion: {
          result: formatQuantity(result),
          check: `${formatSum([formatQuantity(result), ...others.toReversed()], operators.map(operator => INVERSE_OPERATORS[operator]).reverse())}＝${first}`,
          takeaway: '同じ 単位の 数どうしで 計算しよう。',
          narration: `答えは${formatQuantity(result)}。単位を書くのを忘れないでね。`,
        },
        mistakes: (unitwiseSteps ? [] : [result.value.add(regroupingError)])
          .filter(value => value.gt(template.value))
          .map(value => ({
            name: '単位のくり上がり・くり下がりの忘れ',
            answerText: buildQuantityAnswer(
              template,
              fillQuantity(template, value),
            ).text,
            hint: `${formatUnit(units[0])}の 数を 見なおそう。くり上がりや くり下がりは ないかな。`,
          })),
        simplerExplanations: [
          units.length === 1
            ? `単位の ${formatUnit(smallest)}を 手で かくして、数だけ 計算しよう。さいごに 単位を つけてね。`
            : `${units.map(formatUnit).join('と ')}に 色を 分けて しるしを つけ、同じ 色どうしで 計算しよう。`,
          '100円玉は 100円玉どうし、10円玉は 10円玉どうしで 数えるのと 同じだよ。',
        ],
        alternativeMethod: `${first}の 下に ${others[0]}を、単位を そろえて 書いて 筆算しても いいよ。`,
      },
    );
  },

  generateSimilarProblems({units, operators: [operator]}, {pickInteger}) {
    const factor = Number(units[0].size.div(units.at(-1)!.size));
    const chosenUnits = factor > 1 ? [units[0], units.at(-1)!] : [units[0]];
    const pickProblem = (sign: string, regroups: boolean) => {
      const tenths =
        sign === '+'
          ? [pickInteger(4, 5), regroups ? 8 : pickInteger(1, 4)]
          : [regroups ? 2 : pickInteger(6, 8), pickInteger(3, 5)];
      const template = createTemplate(chosenUnits);
      const [left, right] = [pickInteger(4, 6), pickInteger(1, 2)].map(
        (count, index) =>
          formatQuantity(
            fillQuantity(
              template,
              units
                .at(-1)!
                .size.mul(
                  count * factor + Math.floor((factor * tenths[index]) / 10),
                ),
            ),
          ),
      );
      return `${left}${sign === '+' ? '＋' : '－'}${right}＝${formatQuantity(template)}`;
    };
    return [
      pickProblem(operator, false),
      pickProblem(INVERSE_OPERATORS[operator], false),
      pickProblem(operator, true),
    ];
  },
});
