import type {FigureOf} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import type {MeasurementUnit} from '../../math/measurementUnits';
import {
  createNumeral,
  isWholeNumeral,
  type NumeralForm,
} from '../../math/numeral';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
import {varyDigits} from '../../rules/arithmetic/variation';
import {
  buildQuantityAnswer,
  createQuantity,
  createTemplate,
  fillQuantity,
  formatQuantity,
  formatUnit,
  hasBlank,
  KNOWN_QUANTITY,
  listUnits,
  parseQuantity,
  QUANTITY,
  UNIT,
  type Quantity,
} from '../../rules/quantities/quantity';
import {
  describeUnit,
  DIMENSION_NAMES,
  explainUnitRelation,
  formatUnitRelation,
  getUnitsGrade,
  hasUnitFacts,
} from '../../rules/quantities/unitFacts';
import {getOuterUnits} from '../../rules/quantities/conversionSteps';
import {matchQuestion} from '../../rules/shortQuestions/ShortQuestionReader';
import {formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const PATTERNS = [
  `(?<sides>${QUANTITY}ですか。${KNOWN_QUANTITY})`,
  `(?<sides>${QUANTITY}(?:[=はを]${QUANTITY}){1,3})`,
  String.raw`(?<sides>${KNOWN_QUANTITY})(?:[をは]|\()(?<unit>${UNIT})(?:\)|(?:の|を)?単位(?:で|に|として)|[でに])(?:(?:(?:表|なお)?(?:しなさい|す?る?と)|答えなさい|いうと)?。?(?:\k<sides>[=は])?\(?□\k<unit>)?`,
];
const IGNORED =
  /\(\)(?:の中|内)?の?単位[でに]|[小分]数(?:を使って|で)|長さ|重さ|かさ|[面体]積|(?<=次の)時間|単位/;

function buildScaleFigure(
  known: Quantity,
  [larger, smaller]: MeasurementUnit[],
): FigureOf<'doubleNumberLine'> {
  const getLabel = (unit: MeasurementUnit) =>
    known.parts[0].unit === unit ? formatQuantity(known) : '□';
  const position = Number(known.value.div(larger.size));
  const factor = `${larger.size.div(smaller.size)}`;
  return {
    type: 'doubleNumberLine',
    topLabel: formatUnit(smaller),
    bottomLabel: formatUnit(larger),
    marks: [
      ...(position === 1 ? [] : [{position: 1, top: factor, bottom: '1'}]),
      // Not to scale, so that the labels of the two marks stay apart.
      {
        position: position < 1 ? 0.45 : Math.min(3, position + 0.8),
        top: getLabel(smaller),
        bottom: getLabel(larger),
        isHighlighted: true,
      },
    ],
  };
}

function describeConversion(known: Quantity, target: Quantity): string {
  const [larger, smaller] = getOuterUnits([known, target]);
  const factor = larger.size.div(smaller.size);
  const [largerName, smallerName] = [larger, smaller].map(formatUnit);
  const total = createNumeral(known.value.div(smaller.size)).latex;
  if (target.parts.length > 1) {
    return `${formatValue(total)}${smallerName}から ${factor}${smallerName}の まとまりを とって ${largerName}に し、のこりを 小さい 単位で 書くよ。`;
  }
  if (target.parts[0].unit !== smaller) {
    const divisor = target.parts[0].unit.size.div(smaller.size);
    return `${formatValue(total)}${smallerName}が ${divisor}${smallerName}の いくつ分かを 考えるよ。${known.value.divisible(larger.size) ? '' : `$${total}÷${divisor}$だね。`}`;
  }
  const terms = known.parts.map(({amount, unit}) =>
    unit === smaller
      ? `${amount!.latex}${smallerName}`
      : `${unit.size.div(smaller.size)}${smallerName}の ${formatValue(amount!.latex)}${isWholeNumeral(amount!) ? 'こ分' : '倍'}`,
  );
  return `${formatQuantity(known)}は、${terms.join('と ')}だよ。`;
}

function buildConversionSteps(
  known: Quantity,
  target: Quantity,
  shown: Quantity,
): StepDraft[] {
  const [larger, smaller] = getOuterUnits([known, target]);
  const statement = `${formatQuantity(known)}＝${formatQuantity(shown)}`;
  const figure = buildScaleFigure(known, [larger, smaller]);
  const relationStep = {
    title: '単位の かんけい',
    body: `${explainUnitRelation(larger, smaller)}\n${formatUnitRelation(larger, smaller)}`,
    narration: `まず、1${formatUnit(larger)}が何${formatUnit(smaller)}かを確かめよう。これが、もとになるよ。`,
    reason: `1${formatUnit(smaller)}の ${larger.size.div(smaller.size)}こ分を 1${formatUnit(larger)}と よぶ きまりなんだ。${describeUnit(larger, smaller)}、${describeUnit(smaller, larger)}だよ。`,
    figure: buildArrowFigure(
      `1${formatUnit(smaller)}`,
      `${larger.size.div(smaller.size)}こ分`,
      `1${formatUnit(larger)}`,
    ),
  };
  if (known.value.equals(larger.size)) {
    const relation = explainUnitRelation(larger, smaller);
    const statesFactor = relation.includes(
      ` ${larger.size.div(smaller.size)}こ`,
    );
    const [one, whole] = [smaller, larger].map(unit => `1${formatUnit(unit)}`);
    return [
      {
        ...relationStep,
        body: `${statesFactor ? `${one}を いくつ あつめると ${whole}に なる きまりだったかな。` : relation}\n${statement}`,
        narration: `${describeUnit(larger, smaller)}、${describeUnit(smaller, larger)}だよ。大きさをくらべながら、思い出してみよう。`,
        figure,
      },
    ];
  }
  return [
    relationStep,
    {
      title: '単位を なおす',
      body: `${describeConversion(known, target)}\n${statement}`,
      narration:
        '上と下の目盛りは、同じ大きさを別の単位で表しているよ。色のついた所を読んでみよう。',
      reason: `大きさは かわらず、数える 1つ分だけが かわるよ。${formatUnit(smaller)}で 数えるほうが、数は 大きく なるね。`,
      figure,
    },
  ];
}

export const unitConversion = defineUnit({
  id: 'E2/unitConversion',
  grade: 'E2',
  topic: 'たんいの かんけい',
  prerequisiteId: 'E2/countingUnits',
  keywords: ['単位', '何cm', '何dL', '何g', '何分'],
  examples: [
    '3cm5mm＝□mm',
    '4250g＝□kg□g',
    '1時間25分は 何分ですか。',
    '1m＝□cm',
    '2.5m³＝□L',
    '45分＝□時間',
    '1km80mをkm単位で表しましょう。',
    '3ha＝□a＝□m²',
    '3直角＝□°',
  ],
  parentGuide: {
    method:
      '「1mは100cm」のような基本の関係を先に書き、そのいくつ分かを考えます。面積や体積は、正方形や立方体の1辺の長さから関係を作り直せます。',
    commonMistake:
      '1m5cmを15cmとするなど数字をそのまま並べたり、1時間を100分と考えたりしがちです。',
    questions: [
      '「大きい単位の1つ分は、小さい単位でいくつ？」',
      '「なおすと、数は大きくなる？ 小さくなる？」',
    ],
  },

  recognizeProblem(problem) {
    const groups = matchQuestion(problem, PATTERNS, IGNORED);
    const sides = groups
      ? [
          ...groups.sides.split(/[=はを]|ですか。/),
          ...(groups.unit ? [`□${groups.unit}`] : []),
        ].map(parseQuantity)
      : [];
    const [known, ...otherKnowns] = sides.filter(side => !hasBlank(side));
    const targets = sides.filter(hasBlank);
    const units = listUnits(sides);
    if (
      !known ||
      otherKnowns.length > 0 ||
      !units ||
      !hasUnitFacts(units) ||
      targets.some(target => listUnits([known, target])!.length < 2)
    ) {
      return null;
    }
    const isFraction =
      problem.sentence.includes('分数') ||
      (units[0].dimension === 'time' && !problem.sentence.includes('小数'));
    const form: NumeralForm = isFraction ? 'fraction' : 'decimal';
    return {
      known,
      targets,
      units,
      form,
      results: targets.map(target => fillQuantity(target, known.value, form)),
    };
  },

  buildExplanation({known, targets, units, form, results}) {
    const [larger, smaller] = getOuterUnits([known, targets[0]]);
    const [largerName, smallerName] = [larger, smaller].map(formatUnit);
    const answers = targets.map((target, index) =>
      buildQuantityAnswer(target, results[index]),
    );
    const text = answers.map(answer => answer.text).join('、');
    const amounts = [known, ...results].flatMap(({parts}) =>
      parts.map(part => part.amount!),
    );
    const numberGrade = amounts.some(amount => amount.parts)
      ? 'E5'
      : amounts.every(isWholeNumeral)
        ? 'E2'
        : 'E3';
    const factor = larger.size.div(smaller.size);
    const mistakes = [10, 100, 1000].map(wrongFactor => {
      const resizeUnit = ({parts}: Quantity) =>
        createQuantity(
          parts.map(part =>
            part.unit === larger
              ? {
                  ...part,
                  unit: {...larger, size: smaller.size.mul(wrongFactor)},
                }
              : part,
          ),
        );
      const template = resizeUnit(
        createTemplate(targets[0].parts.map(part => part.unit)),
      );
      return {
        name: '単位の関係のとりちがえ',
        answerText: factor.equals(wrongFactor)
          ? text
          : formatQuantity(
              fillQuantity(template, resizeUnit(known).value, form),
            ),
        hint: `1${largerName}を ${wrongFactor}${smallerName}と 考えたかな。${describeUnit(larger, smaller)}だよ。`,
      };
    });
    return spellDraftForGrade(
      getLatestGrade(getUnitsGrade(units), numberGrade),
      {
        topic: `${units.some(unit => unit.symbol.endsWith('^3')) ? '体積' : DIMENSION_NAMES[larger.dimension]}の 単位`,
        hints: [
          {
            title: 'どちらが 大きい 単位？',
            body: `${describeUnit(smaller, larger)}だね。\n1${largerName}と くらべると、どちらが 大きいかな。`,
            narration: 'まず、それぞれの単位の大きさを思いうかべよう。',
            figure: {
              type: 'table',
              rows: [[`1${smallerName}`, `1${largerName}`]],
            },
          },
          {
            title: `1${largerName}は どれだけ？`,
            body: `${describeUnit(larger, smaller)}だよ。\n1${largerName}は 何${smallerName}かな。`,
            narration: `1${smallerName}をいくつ集めると、1${largerName}になるかな。`,
            figure: buildArrowFigure(
              `1${smallerName}`,
              '?こ分',
              `1${largerName}`,
            ),
          },
        ],
        steps: targets.flatMap((target, index) =>
          buildConversionSteps(
            known,
            target,
            index === targets.length - 1 ? target : results[index],
          ),
        ),
        answer: {text, values: answers.flatMap(answer => answer.values)},
        blank: answers.at(-1),
        hintValues: ['20'],
        conclusion: {
          result: [known, ...results].map(formatQuantity).join('＝'),
          check: `${formatUnitRelation(larger, smaller)}で もどすと ${formatQuantity(known)}`,
          takeaway: `1${largerName}の いくつ分かで 考えよう。`,
          narration: `答えは${text}。単位がちがっても、表している大きさは同じだね。`,
        },
        mistakes:
          numberGrade === 'E2'
            ? mistakes.filter(({answerText}) => !/\.|frac/.test(answerText))
            : mistakes,
        simplerExplanations: [
          `りょうがえと 同じだよ。1${smallerName}が ${factor}こ たまると、1${largerName}と とりかえられるんだ。`,
          `1${largerName}は 何${smallerName}、2${largerName}は 何${smallerName}と、順に 書いて みよう。`,
        ],
        alternativeMethod:
          factor.divisible(10) &&
          larger.dimension !== 'time' &&
          larger.dimension !== 'angle'
            ? `${largerName}と ${smallerName}の 間を ${`${factor}`.length - 1}ますに 分けた 表に、数字を 1つずつ 入れても いいよ。`
            : `${factor}${smallerName}ずつ たしたり ひいたりして 考えても いいよ。`,
      },
    );
  },

  generateSimilarProblems(
    {known, targets: [target], results: [result]},
    random,
  ) {
    const [larger, smaller] = getOuterUnits([known, target]);
    const factor = Number(larger.size.div(smaller.size));
    const isCompound = known.parts.length + target.parts.length > 2;
    const isWhole = [known, result].every(({parts}) =>
      parts.every(part => isWholeNumeral(part.amount!)),
    );
    const pickProblem = (from: Quantity, to: Quantity, rest: number) => {
      const [source, template] = [from, to].map(({parts}) =>
        createTemplate(parts.map(part => part.unit)),
      );
      const value = larger.size
        .mul(varyDigits('1', random))
        .add(smaller.size.mul(rest));
      return `${formatQuantity(fillQuantity(source, value))}＝${formatQuantity(template)}`;
    };
    const pickRest = () =>
      isCompound || !isWhole
        ? Math.ceil(factor / 10) * random.pickInteger(1, 6)
        : 0;
    const canCompound =
      factor > 1 &&
      factor <= 1000 &&
      !/\^|a$/.test(larger.symbol + smaller.symbol);
    return [
      pickProblem(known, target, pickRest()),
      pickProblem(target, known, pickRest()),
      pickProblem(
        createTemplate(canCompound ? [larger, smaller] : [larger]),
        createTemplate([smaller]),
        canCompound ? random.pickInteger(2, 6) : factor / 2,
      ),
    ];
  },
});
