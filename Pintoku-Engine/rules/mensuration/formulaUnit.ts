import {isEarlyGrade, parseExpression, type Figure} from '@pintoku/common';
import {
  defineUnit,
  type CurriculumUnit,
  type UnitSummary,
} from '../../curriculum/unit';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {
  createNumeral,
  createOperation,
  formatOperation,
  type Numeral,
} from '../../math/numeral';
import type {Random} from '../../math/random';
import {formatInverseCheck, OPERATION_NAMES} from '../arithmetic/checks';
import {evaluateLatex, listReductions} from '../arithmetic/evaluation';
import {buildOperationStep} from '../arithmetic/evaluationSteps';
import {buildWorkingFigure} from '../arithmetic/figures';
import {computeOperation} from '../arithmetic/operationFigure';
import {buildUnwindingSteps, solveForUnknown} from '../arithmetic/unwinding';
import {
  buildAligningSteps,
  finishInUnits,
  getAmount,
} from '../quantities/conversionSteps';
import {formatUnit} from '../quantities/quantity';
import {formatValue} from '../wording/answers';
import {spellDraftForGrade} from '../wording/gradeSpelling';
import {MEASURE_POWERS, type Formula} from './formula';
import {readFormulaProblem, type FormulaProblem} from './readFormulaProblem';

interface Solution {
  steps: StepDraft[];
  result: Numeral;
  check: string;
}

function solveForward(
  {words, grade}: Formula,
  expression: string,
  unit: string,
  figure: Figure,
): Solution {
  const reductions = listReductions(expression);
  const {operation, result} = reductions.at(-1)!;
  const previous = reductions.at(-2);
  const wording = {
    figure,
    title: words.length > 10 ? '式に あてはめる' : words,
    body: `「${words}」に、わかって いる 数を 入れよう。`,
    narration: `言葉を数に置きかえると、$${expression}$になるね。`,
    reason: `「${words}」は 大きさが かわっても 使える 式だから、この 形では $${expression}$に なるんだ。`,
  };
  return {
    result,
    check: formatInverseCheck(operation, result.latex, !isEarlyGrade(grade)),
    steps: !previous
      ? [buildOperationStep(operation, wording, unit)]
      : [
          {
            ...wording,
            figure: buildWorkingFigure(
              ...reductions.map(reduction => reduction.before),
            ),
          },
          buildOperationStep(
            operation,
            {
              title: `さいごの ${OPERATION_NAMES[operation.operator]}`,
              body: `$${formatOperation(previous.operation)}=${previous.result.latex}$まで できたね。\nのこりの 計算を しよう。`,
              narration: 'あと1回の計算で、答えが出るよ。',
              reason: `$${expression}$を 順に 計算すると、$${formatOperation(operation)}$が のこるからだよ。`,
              figure,
            },
            unit,
          ),
        ],
  };
}

/** For □×□ and □×□×□, perhaps times a constant. */
function solvePower(
  expression: string,
  total: Numeral,
  unit: string,
): Pick<Solution, 'steps' | 'result'> {
  const power = expression.match(/□/g)!.join('×');
  const count = power.split('×').length;
  const constant = evaluateLatex(expression.replaceAll('□', '1'));
  const product = computeOperation(createOperation(total, '÷', constant));
  const root = product.value.pow(1, count);
  if (!root) {
    throw new RangeError(
      `product ${product.latex} has no rational root of degree ${count}`,
    );
  }
  const step = {
    title: '同じ数をさがす',
    body: `${constant.latex === '1' ? '' : `$${total.latex}÷${constant.latex}=${product.latex}$だね。`}同じ数を${count}こかけて${formatValue(product.latex)}になるように、数をためそう。\nその数は□（${unit}）`,
    narration:
      '大きすぎたら小さく、小さすぎたら大きくして、ぴったりの数を見つけよう。',
    reason: `$${power}$の□は、どれも同じ長さを表しているからだよ。`,
    figure: buildWorkingFigure(power, product.latex),
  };
  return {steps: [step], result: createNumeral(root)};
}

function solveBackward(
  {words}: Formula,
  expression: string,
  total: Numeral,
  unit: string,
): Solution {
  const solution = solveForUnknown(
    parseExpression(expression)!,
    parseExpression(total.latex)!,
  );
  const {steps, result} = solution
    ? {steps: buildUnwindingSteps(solution), result: solution.value}
    : solvePower(expression, total, unit);
  const equationStep = {
    title: '□を 使った 式に する',
    body: `わからない ところを □に して、「${words}」に あてはめよう。\n$${expression}=${total.latex}$`,
    narration: '逆を聞かれても、まずはいつもの式を書くと考えやすいよ。',
    reason: `「${words}」の 答えが ${formatValue(total.latex)}に なると わかって いるからだよ。`,
  };
  return {
    result,
    steps: [equationStep, ...steps],
    check: `$${expression.replaceAll('□', result.latex)}=${total.latex}$`,
  };
}

function buildFormulaDraft({
  formula,
  slots,
  askedIndex,
  template,
  pi,
}: FormulaProblem): ExplanationDraft {
  const {dimensions, shape, measure} = formula;
  const formatWithPi = (text: string) =>
    text.replace(/(?<=[×÷])3\.14(?=(?:÷\d)?(?:\+|$))/, pi);
  const words = formatWithPi(formula.words);
  const derivations = slots.flatMap(({quantity, unit, source}, index) => {
    const latex =
      quantity &&
      source &&
      getAmount({quantity, unit}).latex + formatWithPi(source.suffix);
    return latex
      ? {
          index,
          latex,
          explanation: source.explanation,
          result: evaluateLatex(latex),
        }
      : [];
  });
  const amounts = slots.map(
    ({quantity, unit}, index) =>
      derivations.find(each => each.index === index)?.result ??
      (quantity && getAmount({quantity, unit})),
  );
  const values = amounts.slice(0, -1).map(amount => amount?.latex ?? '□');
  const labels = values.map(
    (value, index) => formatValue(value) + formatUnit(slots[index].unit),
  );
  const expression = formatWithPi(formula.formatExpression(values));
  const total = amounts.at(-1);
  const askedUnit = slots[askedIndex].unit;
  const solution = total
    ? solveBackward(
        {...formula, words},
        expression,
        total,
        formatUnit(askedUnit),
      )
    : solveForward(
        {...formula, words},
        expression,
        formatUnit(askedUnit),
        formula.buildFigure(
          amounts.slice(0, -1).map(amount => Number(amount!.value)),
          labels,
          true,
        ),
      );
  const sizes = amounts
    .slice(0, -1)
    .map(amount => Number((amount ?? solution.result).value));
  if (solution.result.parts && formula.words.includes('3.14')) {
    throw new RangeError(
      `result ${solution.result.latex} needs an instruction on rounding`,
    );
  }
  const wording = formula.describe(labels);
  const ideaFigure = formula.buildFigure(sizes, labels, true);
  const {steps, answer} = finishInUnits(
    [
      ...buildAligningSteps(
        slots.flatMap(({quantity, unit}) => (quantity ? {quantity, unit} : [])),
      ),
      ...derivations.map(({index, latex, explanation, result}) => ({
        title: `${dimensions[index].name}を求める`,
        body: `式に使うのは${dimensions[index].name}だね。${explanation}\n$${latex}=${result.latex}$`,
        narration: `問題の数をそのまま使わずに、まず${dimensions[index].name}を出そう。`,
        reason: `「${words}」には${dimensions[index].name}が必要なのに、問題には書かれていないからだよ。`,
        figure: formula.buildFigure(sizes, labels, false),
      })),
      {
        title: '式の わけ',
        body: wording.explanation,
        narration: `${labels.filter(label => !label.includes('□')).join('と') || '長さ'}が図のどこにあたるか、指でなぞってみよう。式を忘れても、この図から作れるよ。`,
        reason: wording.reason,
        figure: ideaFigure,
      },
      ...solution.steps,
    ],
    solution.result,
    askedUnit,
    template,
  );
  const mistakes: ReturnType<Formula['listMistakes']> = total
    ? [
        [
          '逆算のまちがい',
          `${solution.result.latex}÷2`,
          `その 数を「${words}」に 入れると、${formatValue(total.latex)}に なるかな。`,
        ],
      ]
    : formula.listMistakes(values);
  return spellDraftForGrade(formula.grade, {
    topic: measure === '円周' ? '円周の長さ' : `${shape}の ${measure}`,
    hints: [
      {
        title: `${shape}を かこう`,
        body: wording.notice,
        narration: `${shape}をかいて、分かっている長さを書きこんだよ。`,
        figure: formula.buildFigure(sizes, labels, false),
      },
      {
        title: `${measure}の 見方`,
        body: wording.question,
        narration: `${measure}の求め方を、図から思い出してみよう。`,
        figure: ideaFigure,
      },
    ],
    steps,
    answer,
    bindings: total && [{'□': solution.result.latex}],
    hintValues: values,
    conclusion: {
      expression:
        total || isEarlyGrade(formula.grade)
          ? undefined
          : `$${expression}=${solution.result.latex}$`,
      check: solution.check,
      takeaway: `${measure === '円周' ? '' : `${shape}の `}${measure}は「${words}」だよ。`,
      narration: `答えは${answer.text}。単位まで正しく書けたか、確かめよう。`,
    },
    mistakes: mistakes.map(([name, latex, hint]) => ({
      name,
      hint,
      answerText: finishInUnits(
        steps,
        evaluateLatex(formatWithPi(latex)),
        askedUnit,
        template,
      ).answer.text,
    })),
    simplerExplanations: [
      wording.simpler,
      `${shape}を 自分で かいて、${labels.join('と ')}の ところを 色えんぴつで なぞって みよう。`,
    ],
    alternativeMethod: total
      ? `$${expression}$の □に 数を 順に 入れて、${formatValue(total.latex)}に なる 数を さがしても いいよ。`
      : wording.alternative,
  });
}

function pickFormulaProblem(
  formula: Formula,
  askedIndex: number,
  random: Random,
): string {
  const {dimensions, shape, measure} = formula;
  const sizes = dimensions.map((_, index) =>
    index === 1 ? random.pickInteger(4, 6) * 2 : random.pickInteger(2, 7),
  );
  const formatSize = (size: unknown, power = 1) =>
    `${size}cm${['', '²', '³'][power - 1]}`;
  const givens = dimensions.map(
    ({name, power}, index) => `${name}が ${formatSize(sizes[index], power)}`,
  );
  if (askedIndex >= dimensions.length) {
    return `${givens.join('、')}の ${shape}の ${measure}は ${formatSize('何', MEASURE_POWERS[measure])}ですか。`;
  }
  const total = evaluateLatex(
    formula.formatExpression(sizes.map(String)),
  ).latex;
  const {name, power} = dimensions[askedIndex];
  return `${[`${measure}が ${formatSize(total, MEASURE_POWERS[measure])}`, ...givens.toSpliced(askedIndex, 1)].join('、')}の ${shape}の ${name}は ${formatSize('何', power)}ですか。`;
}

/** A unit that explains each of `formulas`, forward and inverse, in any units. */
export function defineFormulaUnit(
  summary: UnitSummary,
  formulas: Formula[],
): CurriculumUnit {
  return defineUnit({
    ...summary,
    recognizeProblem: problem => readFormulaProblem(problem, formulas),
    buildExplanation: buildFormulaDraft,
    generateSimilarProblems({formula, askedIndex}, random) {
      const other =
        formulas[
          (formulas.indexOf(formula) + 1) % Math.min(3, formulas.length)
        ];
      const pickProblem = (chosen: Formula, index: number) =>
        pickFormulaProblem(chosen, index, random) +
        (chosen.words.includes('3.14') ? '円周率は3.14とします。' : '');
      return [
        pickProblem(formula, askedIndex),
        pickProblem(other, Infinity),
        pickProblem(
          formula.dimensions.length === 1 ? formulas[0] : formula,
          formula.dimensions.length - 1,
        ),
      ];
    },
  });
}
