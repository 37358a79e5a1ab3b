import {
  formatLatex,
  hasNodeType,
  isExpression,
  parseExpression,
} from '@pintoku/common';
import type {Mistake} from '../../explanation/types';
import {formatOperation, readNumeral} from '../../math/numeral';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {
  getOperationsGrade,
  reduceExpression,
} from '../../rules/arithmetic/evaluation';
import {buildReductionSteps} from '../../rules/arithmetic/evaluationSteps';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {getNotation} from '../../rules/arithmetic/recognize';
import {varyExpression} from '../../rules/arithmetic/varyExpression';
import {recognizeFractionCalculation} from '../../rules/fractions/calculation';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {ProblemRejection} from '../../explanation/ProblemRejection';
import {defineUnit} from '../unit';

/** The mistake of computing `latex` instead of the problem; none when that has no value. */
function listMistake(latex: string, name: string, hint: string): Mistake[] {
  try {
    const result = reduceExpression(parseExpression(latex)!)?.reductions.at(
      -1,
    )?.result;
    return result ? [{name, answerText: formatValue(result.latex), hint}] : [];
  } catch (error) {
    if (error instanceof ProblemRejection || error instanceof RangeError) {
      return [];
    }
    throw error;
  }
}

function listOrderMistakes(latex: string): Mistake[] {
  const unbracketed = latex.replace(/\\left|\\right|\\[{}]|[()[\]]/g, '');
  const leftToRight = unbracketed
    .split(/(?=[-+]|\\times|\\div)/)
    .reduce((head, tail) => `(${head}${tail})`);
  return [
    ...listMistake(
      unbracketed,
      'かっこの見落とし',
      '（ ）の 中を 先に 計算したかな。',
    ),
    ...(parseExpression(leftToRight)
      ? listMistake(
          leftToRight,
          '左から順に計算する',
          '左から 順に 計算したかな。×と ÷は、＋と −より 先だよ。',
        )
      : []),
  ];
}

export const orderOfOperations = defineUnit({
  id: 'E4/orderOfOperations',
  grade: 'E4',
  topic: '計算の順序',
  prerequisiteId: 'E1/threeNumbers',
  keywords: ['計算の順序', 'かっこ', '1つの式'],
  examples: [
    '$120÷(15-3×3)$',
    '$18+4×7$',
    '$27+(16+4)$',
    '$3×2×4$',
    '$6.4-1.5×2.8$',
    '$\\left(\\frac{1}{2}+\\frac{1}{3}\\right)÷\\frac{5}{9}$',
  ],
  parentGuide: {
    method:
      '（ ）の中、×と÷、＋と−の順に、同じなかまは左から計算します。先に計算する所に線を引き、ほかは書き写しながら1行ずつ進めます。',
    commonMistake:
      '×や÷があっても左から順に計算したり、まだ計算していない数を書き落としたりしがちです。',
    questions: [
      '「どこから計算する？ 番号をつけてみて」',
      '「その計算をすると、式はどうなる？」',
    ],
  },

  recognizeProblem(problem) {
    const notation = getNotation(
      problem,
      problem.sentence.includes('frac') ? {method: ['asFractions']} : {},
    );
    if (
      !notation ||
      !isExpression(notation) ||
      recognizeFractionCalculation(problem, 'sum') ||
      recognizeFractionCalculation(problem, 'product')
    ) {
      return null;
    }
    const reduced = reduceExpression(notation);
    return reduced?.reductions.length &&
      readNumeral(reduced.rest) &&
      (reduced.reductions.length > 1 || notation.type === 'group')
      ? {expression: notation, reductions: reduced.reductions}
      : null;
  },

  buildExplanation({expression, reductions}) {
    const latex = formatLatex(expression);
    const operations = reductions.map(reduction => reduction.operation);
    const [first] = reductions;
    const {operation, result} = reductions.at(-1)!;
    const hasBrackets = hasNodeType(expression, 'group');
    const isMixed =
      new Set(operations.map(({operator}) => '+-'.includes(operator))).size > 1;
    const order = [hasBrackets && '（ ）の 中', isMixed && '×と ÷']
      .filter(Boolean)
      .join('、');
    const rule = order
      ? `${order}${hasBrackets && isMixed ? '、＋と −の 順だよ' : 'が 先だよ'}。`
      : '左から 順に 計算するよ。';
    return spellDraftForGrade(
      getLatestGrade(getOperationsGrade(operations), isMixed ? 'E4' : 'E2'),
      {
        topic: '計算の 順番',
        hints: [
          {
            title: '式を 見わたそう',
            body: `この 式には 計算が ${reductions.length}こ あるね。\n${hasBrackets ? '（ ）は、どんな しるしだったかな。' : 'どの 計算から はじめると いいかな。'}`,
            narration: 'すぐに計算を始めないで、まず式の記号を全部見てみよう。',
            figure: buildWorkingFigure(latex),
          },
          {
            title: 'はじめの 計算',
            body: `${rule}\n$${formatOperation(first.operation)}$は いくつかな。`,
            narration:
              '色のついた所だけを計算しよう。ほかの所は、そのまま書き写すよ。',
            figure: buildWorkingFigure(first.before),
          },
        ],
        steps: buildReductionSteps(reductions, ''),
        answer: buildAnswer(result.latex),
        conclusion: {
          result: `$${latex}=${result.latex}$`,
          check: formatInverseCheck(operation, result.latex),
          takeaway: rule,
          narration: `答えは${formatValue(result.latex)}。1つ計算するたびに式を書き直すと、間違えにくいよ。`,
          figure:
            reductions.length <= 3
              ? buildWorkingFigure(
                  ...reductions.map(reduction => reduction.before),
                  result.latex,
                )
              : undefined,
        },
        mistakes: [
          ...listOrderMistakes(latex),
          {
            name: '途中で終える',
            answerText: formatValue(first.result.latex),
            hint: 'はじめの 計算は できたね。まだ のこって いる 計算が あるよ。',
          },
        ],
        simplerExplanations: [
          isMixed
            ? '100円の パンと、20円の あめ 3こを 買うと $100+20×3$。あめの 代金を 先に 出さないと、たせないね。'
            : '計算する 順に ①、②と 番ごうを 書いてから はじめよう。',
          `ほかを 手で かくして、$${formatOperation(first.operation)}$だけ 計算しよう。その 答えを すぐ 下に 書いてね。`,
        ],
        alternativeMethod: `$${formatOperation(first.operation)}$から 1つずつ べつの 式に 書いて、その 答えを 次の 式に 使っても いいよ。`,
      },
    );
  },

  generateSimilarProblems({expression, reductions}, random) {
    const isSumOnly = reductions.every(({operation}) =>
      '+-'.includes(operation.operator),
    );
    const varyTemplate = (latex: string) =>
      `$${varyExpression(parseExpression(latex)!, random)}$`;
    return [
      `$${varyExpression(expression, random)}$`,
      varyTemplate(
        isSumOnly
          ? '11-(11+1)'
          : random.pickItem(['11-1×1', '(11+1)×1', '11+11÷1']),
      ),
      varyTemplate(isSumOnly ? '11+(11-1)-11' : '1×(11-11÷1)'),
    ];
  },
});
