import type {FigureOf} from '@pintoku/common';
import type {Mistake, StepDraft} from '../../explanation/types';
import {findMeasurementUnit} from '../../math/measurementUnits';
import {
  createNumeral,
  createOperation,
  type Numeral,
  type NumeralForm,
  type Operation,
} from '../../math/numeral';
import type {Problem} from '../../problem/types';
import {buildOperationStep} from '../arithmetic/evaluationSteps';
import {buildRateLines} from '../arithmetic/figures';
import {computeOperation} from '../arithmetic/operationFigure';
import {ANY_UNIT, formatUnit} from '../quantities/quantity';
import {formatValue} from '../wording/answers';
import {
  findOnlyBlankIndex,
  matchQuestion,
  NUMBER_OR_BLANK,
  parseNumber,
} from './ShortQuestionReader';

/** "BASEのRATEはCOMPARED" with one of the three asked for. */
export interface RateQuestion {
  asked: 'base' | 'rate' | 'compared';
  /** As printed; absent when the question only says 割合. */
  rateText?: string;
  /** In `unit`; absent when asked for. */
  base?: Numeral;
  compared?: Numeral;
  unit: string;
  /** Markup such as 2kg＝2000g, when a given amount had another unit. */
  conversion: string;
  /** The form that the question asks the answer to have. */
  form?: NumeralForm;
}

const [BASE, COMPARED] = ['base', 'compared'].map(
  name => `(?<${name}>${NUMBER_OR_BLANK}|ある数)(?<${name}Unit>${ANY_UNIT})?`,
);
const FORM_BY_NAME: Record<string, NumeralForm> = {
  小数: 'decimal',
  分数: 'fraction',
};
const AMOUNT_NOUN =
  '(?:(?:の|にあたる)(?:長さ|重さ|かさ|大きさ|人数|金額|ねだん|値段|量|数))?';

/** `rateSource` matches the rate with its suffix, known or asked for. */
export function readRateQuestion(
  problem: Problem,
  rateSource: string,
  ignored = '',
): RateQuestion | null {
  const rate = `(?<rate>${rateSource})`;
  const groups = matchQuestion(
    problem,
    [
      `${COMPARED}[はが]${BASE}[のを]${rate}(?:した|にあたり(?:ますか?)?)?`,
      `${BASE}の${rate}${AMOUNT_NOUN}(?:[はが]${COMPARED})?`,
      `${BASE}を${rate}(?:すると|した数は)${COMPARED}`,
      `${rate}すると${COMPARED}になる数`,
      `${BASE}(?:をもとにし?た(?:とき)?の?|をもとにすると|に対する|を1とみると)${COMPARED}(?:の割合|(?=は□))(?:は${rate})?`,
    ],
    `[小分]数で|ある数${ignored && `|${ignored}`}`,
  );
  const blankIndex = findOnlyBlankIndex(
    [groups?.base, groups?.rate, groups?.compared].map(text =>
      text?.replace('ある数', '□'),
    ),
  );
  if (!groups || blankIndex === null) {
    return null;
  }
  const asked = (['base', 'rate', 'compared'] as const)[blankIndex];
  const symbols = [
    ...new Set([groups.baseUnit, groups.comparedUnit].filter(Boolean)),
  ];
  const units = symbols
    .flatMap(symbol => findMeasurementUnit(symbol) ?? [])
    .sort((left, right) => left.size.compare(right.size));
  if (
    symbols.length > 1 &&
    (units.length < 2 || units[0].dimension !== units[1].dimension)
  ) {
    return null;
  }
  const symbol = groups[`${asked}Unit`] ?? units[0]?.symbol ?? symbols[0] ?? '';
  const question: RateQuestion = {
    asked,
    rateText: groups.rate,
    unit: formatUnit({symbol}),
    conversion: '',
    form: FORM_BY_NAME[/[小分]数(?=で)/.exec(problem.sentence)?.[0] ?? ''],
  };
  for (const name of (['base', 'compared'] as const).filter(
    each => each !== asked,
  )) {
    const printed = parseNumber(groups[name]);
    const printedSymbol = groups[`${name}Unit`] ?? symbol;
    question[name] = printed;
    if (printedSymbol !== symbol) {
      question[name] = createNumeral(
        printed.value
          .mul(findMeasurementUnit(printedSymbol)!.size)
          .div(findMeasurementUnit(symbol)!.size),
      );
      question.conversion = `${formatValue(printed.latex)}${formatUnit({symbol: printedSymbol})}は ${formatValue(question[name].latex)}${question.unit}だね。`;
    }
  }
  return [question.base, question.compared].some(amount =>
    amount?.value.equals(0),
  )
    ? null
    : question;
}

export interface RateSolution {
  operation: Operation;
  result: Numeral;
  /** LaTeX of base×rate=compared with the answer in place. */
  check: string;
  figure: FigureOf<'doubleNumberLine'>;
  /** Written for spellDraftForGrade; it stops at a □. */
  step: StepDraft;
  /** Written for spellDraftForGrade. */
  alternativeMethod: string;
  /** The wrong operation, and its result. */
  mistake: Omit<Mistake, 'answerText'> & {result: Numeral};
}

/** How to find `rate` times `base` without multiplying by `rate`. */
function describeScaling(base: string, {value}: Numeral): string {
  if (value.d > 1n) {
    return `${base}を ${value.d}等分してから、その ${value.n}こ分を 求めても いいよ。`;
  }
  return value.lte(10)
    ? `${base}を ${value}回 たしても 求められるよ。`
    : `${base}の 10倍を 先に 出して、それを もとに ${value}倍を 考えても いいよ。`;
}

/** `knownRate` is absent when the rate is asked for. */
export function solveRateQuestion(
  question: RateQuestion,
  knownRate?: Numeral,
): RateSolution {
  const {asked, unit} = question;
  const operation =
    asked === 'compared'
      ? createOperation(question.base!, '×', knownRate!)
      : createOperation(question.compared!, '÷', (knownRate ?? question.base)!);
  const computed = computeOperation(operation);
  const result = question.form
    ? createNumeral(computed.value, question.form)
    : computed;
  if (question.form === 'decimal' && result.parts) {
    throw new RangeError(`result ${result.latex} has no terminating decimal`);
  }
  const [base, rate, compared] = [
    question.base,
    knownRate,
    question.compared,
  ].map(numeral => formatValue(numeral?.latex ?? '□'));
  const filled = [question.base, knownRate, question.compared].map(
    numeral => numeral ?? result,
  );
  const figure = buildRateLines(
    [unit, '倍'],
    [base, rate, compared],
    Number(filled[1].value),
  );
  const body = {
    compared: `${base}${unit}を 1と みた とき ${rate}に あたる 大きさだから、かけ算だよ。`,
    rate: `${compared}${unit}が ${base}${unit}の 何倍かを 求めるから、${base}で わるよ。`,
    base: `もとの 大きさに ${rate}を かけると ${compared}に なるから、わり算で もどすよ。`,
  }[asked];
  return {
    operation,
    result,
    check: `${filled[0].latex}×${filled[1].latex}=${filled[2].latex}`,
    figure,
    step: buildOperationStep(
      operation,
      {
        figure,
        title: asked === 'compared' ? 'なぜ かけ算？' : 'なぜ わり算？',
        body,
        narration: `「${base}${unit}の${rate}倍が${compared}${unit}」と、声に出して言ってみよう。`,
        reason: {
          compared: `2倍なら 2を、3倍なら 3を かけるね。同じように、${base}${unit}の ${rate}倍は ${rate}を かけると 出るんだ。`,
          rate: `${base}${unit}を 1と みた とき、${compared}${unit}が いくつに あたるかを 知りたいね。だから、1と みる ${base}で わるんだ。`,
          base: `${compared}${unit}は、もとの 大きさを ${rate}倍した あとの 大きさだよ。かける 前に もどすから、${rate}で わるんだ。`,
        }[asked],
      },
      asked === 'rate' ? '' : unit,
    ),
    alternativeMethod:
      asked === 'compared'
        ? describeScaling(`${base}${unit}`, knownRate!)
        : `ことばの とおりに $${[question.base, knownRate].map(numeral => numeral?.latex ?? '□').join('×')}=${question.compared!.latex}$と かけ算の 式に して、□を 考えても いいよ。`,
    mistake: {
      name:
        asked === 'rate'
          ? 'もとにする量のとりちがえ'
          : 'かけ算とわり算のとりちがえ',
      hint: `1と みるのは「〜の」の 前の ${base}${unit}だよ。答えの 大きさを 図で たしかめよう。`,
      result: computeOperation(
        asked === 'rate'
          ? createOperation(operation.right, '÷', operation.left)
          : {...operation, operator: asked === 'base' ? '×' : '÷'},
      ),
    },
  };
}
