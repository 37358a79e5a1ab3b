import {
  formatLatex,
  isEarlyGrade,
  isExpression,
  isJuniorHigh,
  listNodes,
  parseExpression,
  type Notation,
} from '@pintoku/common';
import {createOperation, isWholeNumeral} from '../../math/numeral';
import {
  INVERSE_OPERATORS,
  OPERATION_NAMES,
} from '../../rules/arithmetic/checks';
import {getOperationsGrade} from '../../rules/arithmetic/evaluation';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {getNotation} from '../../rules/arithmetic/recognize';
import {
  buildUnwindingFigure,
  buildUnwindingSteps,
  solveForUnknown,
} from '../../rules/arithmetic/unwinding';
import {pickDecimal} from '../../rules/arithmetic/variation';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {formatUnitFraction} from '../../rules/fractions/steps';
import {defineUnit} from '../unit';

/** 4÷□=4/7 is read off the fraction, which E5 teaches. */
const QUOTIENT_AS_FRACTION_PATTERN =
  /^(?:(\d+)\\div \\square=\\frac\{\1\}|\\square \\div (\d+)=\\frac.*\{\2\}$)/;

function listUnknowns(node: Notation): Notation[] {
  return listNodes(node).filter(
    ({type}) => type === 'blank' || type === 'variable',
  );
}

/** For a sum of fractions with one denominator whose □ is a numerator. */
function findSharedDenominator(relation: Notation): number | undefined {
  const terms = formatLatex(relation)
    .split(/[-+=]/)
    .filter(term => !/^\d+$/.test(term));
  const [denominator, ...others] = new Set(
    terms.map(term => /^\\frac\{(?:\d+|\\square)\}\{(\d+)\}$/.exec(term)?.[1]),
  );
  return denominator && others.length === 0 ? Number(denominator) : undefined;
}

function countUnitFractions(side: Notation, denominator: number): Notation {
  return parseExpression(
    formatLatex(side).replace(
      /\\frac\{(.+?)\}\{\d+\}|\d+/g,
      (term, numerator?: string) =>
        numerator ?? `${Number(term) * denominator}`,
    ),
  )!;
}

export const missingNumber = defineUnit({
  id: 'E3/missingNumber',
  grade: 'E3',
  topic: '□を使った式',
  prerequisiteId: 'E1/numberBonds',
  keywords: ['あてはまる数', '□', '文字と式'],
  examples: [
    '$□-28=45$',
    '$7+□=12$',
    '$83-□=47$',
    '$□×6=84$',
    '$56÷□=8$',
    '$□÷4=9$',
    '$x×6+15=87$',
    '$3+5=□+2$',
  ],
  parentGuide: {
    method:
      'テープ図や矢印の図で、わからない数が「全体」か「部分」かを見てから、逆の計算で求めます。求めた数は、もとの式に入れてたしかめます。',
    commonMistake:
      '式に見えている記号のまま計算したり、「ひき算はいつもたし算で求める」と思いこんだりしがちです。',
    questions: [
      '「わからない数は、図のどこ？」',
      '「もとの式に入れると合っている？」',
    ],
  },

  recognizeProblem(problem) {
    const relation = getNotation(problem, {task: ['solve']});
    if (
      relation?.type !== 'relation' ||
      relation.operators.join() !== '=' ||
      listUnknowns(relation).length !== 1
    ) {
      return null;
    }
    const [unknown] = listUnknowns(relation);
    const symbol = unknown.type === 'variable' ? unknown.name : '□';
    const isLetter = /[a-z]/i.test(symbol);
    const denominator = findSharedDenominator(relation);
    const sides = denominator
      ? relation.operands.map(side => countUnitFractions(side, denominator))
      : relation.operands;
    const [unknownSide, knownSide] = sides.toSorted(
      (left, right) => listUnknowns(right).length - listUnknowns(left).length,
    );
    const isAlgebra =
      isLetter &&
      (isJuniorHigh(problem.grade) || problem.sentence.includes('方程式'));
    const solution =
      !isAlgebra && isExpression(unknownSide) && isExpression(knownSide)
        ? solveForUnknown(unknownSide, knownSide)
        : null;
    return solution?.unwindings.length &&
      !QUOTIENT_AS_FRACTION_PATTERN.test(solution.equation)
      ? {
          latex: formatLatex(relation).replace(/\\square ?/, '□'),
          unknown,
          symbol,
          isLetter,
          solution,
          denominator,
        }
      : null;
  },

  buildExplanation(
    {latex, unknown, symbol, isLetter, solution, denominator},
    {grade},
  ) {
    const {unwindings, reductions, value} = solution;
    const [first] = unwindings;
    const {inverse} = unwindings.at(-1)!;
    const name = formatValue(symbol);
    const target = formatValue(first.target);
    const isSum = '+-'.includes(first.operator);
    const unknownPattern = isLetter
      ? new RegExp(`(?<![a-z\\\\])${symbol}(?![a-z])`)
      : symbol === '□'
        ? '□'
        : formatLatex(unknown);
    const fillUnknown = (text: string) =>
      latex.replace(unknownPattern, `\\markA{${text}}`);
    const opposite = createOperation(
      inverse.left,
      INVERSE_OPERATORS[inverse.operator],
      inverse.right,
    );
    const canMisread =
      opposite.operator === '-'
        ? inverse.left.value.gte(inverse.right.value)
        : !inverse.right.value.equals(0);
    const partialResult = (unwindings.at(-2) ?? reductions.at(-1))?.result;
    const operations = [
      ...reductions.map(reduction => reduction.operation),
      ...unwindings.map(unwinding => unwinding.inverse),
    ];
    return spellDraftForGrade(
      getLatestGrade(
        getOperationsGrade(operations),
        isLetter ? 'E6' : isEarlyGrade(grade) ? grade : 'E3',
      ),
      {
        topic: isLetter ? '文字と式' : '□を 使った 式',
        hints: [
          {
            title: '式を 読もう',
            body: denominator
              ? `分母は${denominator}だね。\n何のこ数で考えると、整数の式になるかな。`
              : unwindings.length > 1
                ? `${name}から はじめて、どんな 順番で 計算して いる 式かな。`
                : `「＝」の 左と 右は 同じ 大きさだよ。\n${name}は、${formatValue(first.total.latex)}より 大きいかな、小さいかな。`,
            narration: `色のついた所が、分からない数だね。計算すると${formatValue(first.total.latex)}になる数をさがすよ。`,
            figure: buildWorkingFigure(fillUnknown(symbol)),
          },
          {
            title: '図で 考えよう',
            body: `${unwindings.length > 1 ? `${target}を ひとまとまりと みよう。\n` : ''}${isSum ? `${target}は、図の 全体かな、部分かな。` : `矢じるしを ぎゃくに たどって ${target}に もどるには、何算を すれば いいかな。`}`,
            narration: isSum
              ? '全体を求めるならたし算、部分を求めるならひき算だよ。図のどこが分からないのかな。'
              : '行きと帰りでは、逆の計算になるよ。帰りの矢印には、何が入るかな。',
            figure: buildUnwindingFigure(first, '?'),
          },
        ],
        steps: [
          ...(denominator
            ? [
                {
                  title: '分子だけで考える',
                  body: `どれも${formatUnitFraction(denominator)}の集まりだから、そのこ数の式にできるよ。\n$${solution.equation}$`,
                  narration: '分母が同じなら、分子だけを見ればいいね。',
                  reason: `1こ分の大きさが同じだから、こ数が等しければ大きさも等しいんだ。1は${denominator}こ分だよ。`,
                  figure: buildUnwindingFigure(first, '?'),
                },
              ]
            : []),
          ...buildUnwindingSteps(solution),
        ],
        answer: isLetter
          ? {text: `$${symbol}=${value.latex}$`, values: [value.latex]}
          : buildAnswer(value.latex),
        blank: buildAnswer(value.latex),
        bindings: [{[symbol]: value.latex}],
        hintValues: [solution.equation.replace('=', ' , ')],
        conclusion: {
          result: `$${symbol}=${value.latex}$`,
          check: `$${fillUnknown(value.latex)}$`,
          takeaway: 'わからない 数は、図に かいて 求めよう。',
          narration: `答えは${formatValue(value.latex)}。もとの式に入れると、ちゃんと合っているね。`,
        },
        mistakes: [
          ...(canMisread
            ? [
                {
                  name: '逆の計算のとりちがえ',
                  answerText: formatValue(computeOperation(opposite).latex),
                  hint: `${OPERATION_NAMES[opposite.operator]}を したかな。その 数を もとの 式に 入れて、あうか たしかめよう。`,
                },
              ]
            : []),
          ...(partialResult
            ? [
                {
                  name: '途中で終える',
                  answerText: formatValue(partialResult.latex),
                  hint: `それは ${name}では ないよ。${name}を 出すには、もう 1つ 計算が いるね。`,
                },
              ]
            : []),
        ],
        simplerExplanations: [
          isSum
            ? '小さい 数で 考えよう。2と 3で 5なら、5は たし算で、2や 3は ひき算で 出せるね。'
            : '小さい 数で 考えよう。$2×3=6$なら、6は かけ算で、2や 3は わり算で 出せるね。',
          `${name}は、数が かくれて いる はこだよ。はこの 中の 数に した 計算を、さいごから 1つずつ もとに もどして みよう。`,
        ],
        alternativeMethod: `${name}に 数を 入れて 計算し、大きすぎたか 小さすぎたかを 見て なおして いっても いいよ。`,
      },
    );
  },

  generateSimilarProblems({symbol, solution}, random) {
    const {operator, known, inverse} = solution.unwindings.at(-1)!;
    const isSum = '+-'.includes(operator);
    const template =
      isWholeNumeral(known) || known.parts
        ? isSum && inverse.left.value.gt(20)
          ? '11'
          : '1'
        : '1.1';
    const pickProblem = (isForward: boolean, tail = 0) => {
      const [first, second] = [
        pickDecimal(template, random),
        pickDecimal(template, random),
      ];
      const total = isSum ? first.add(second) : first.mul(second);
      const [sign, outcome] = isForward
        ? [isSum ? '+' : '×', total]
        : [isSum ? '-' : '÷', first];
      return `$${symbol}${sign}${second}${tail ? `+${tail}` : ''}=${outcome.add(tail)}$`;
    };
    const isForward = '+×'.includes(operator);
    const tail = solution.unwindings.length > 1 ? random.pickInteger(3, 19) : 0;
    const [part, rest] = [
      pickDecimal(template, random),
      pickDecimal(template, random),
    ];
    return [
      pickProblem(isForward, tail),
      pickProblem(!isForward, tail),
      `$${isSum ? `${part.add(rest)}-` : `${part.mul(rest)}÷`}${symbol}${tail ? `+${tail}` : ''}=${rest.add(tail)}$`,
    ];
  },
});
