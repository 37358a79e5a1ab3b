import {
  isWholeOperation,
  recognizeOperation,
} from '../../rules/arithmetic/recognize';
import {varyDigits} from '../../rules/arithmetic/variation';
import {
  buildProductSteps,
  formatProductEstimate,
  listProductMistakes,
} from '../../rules/columnArithmetic/productSteps';
import {
  buildFinishedProductFigure,
  buildProductFigure,
  traceProduct,
} from '../../rules/columnArithmetic/productTrace';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** "308" gives ["300", "8"]. */
function splitByColumn(digits: string): string[] {
  return Array.from(digits, (digit, index) =>
    digit.padEnd(digits.length - index, '0'),
  ).filter(part => part[0] !== '0');
}

export const columnMultiplication = defineUnit({
  id: 'E3/columnMultiplication',
  grade: 'E3',
  topic: 'かけ算の筆算',
  prerequisiteId: 'E2/splitMultiplication',
  keywords: ['筆算', 'かけ算'],
  examples: [
    '$47×6$',
    '$409×7$',
    '$58×34$',
    '$364×207$',
    '筆算でしましょう。$63×40$',
    '$7×48$',
  ],
  parentGuide: {
    method:
      '数を位ごとに分けて九九で計算し、合わせます。2だんめを左にずらすのは、本当は「何十」をかけているからだと教えます。',
    commonMistake:
      'くり上げた数をたし忘れたり、2だんめをずらさずに書いたりしがちです。',
    questions: [
      '「このだんは、何×何の答え？」',
      '「答えはだいたいいくつになりそう？」',
    ],
  },

  recognizeProblem(problem) {
    const operation = recognizeOperation(problem, ['×'], {method: ['column']});
    if (!operation || !isWholeOperation(operation)) {
      return null;
    }
    const [left, right] = [operation.left.latex, operation.right.latex];
    const isSwapped =
      left.length === 1 && problem.calculation?.instruction.method !== 'column';
    return {
      expression: `${left}×${right}`,
      isSwapped,
      trace: isSwapped ? traceProduct(right, left) : traceProduct(left, right),
    };
  },

  buildExplanation({expression, isSwapped, trace}) {
    const {left, right, result, partials} = trace;
    const [kept, split] = right.length === 1 ? [right, left] : [left, right];
    const parts = splitByColumn(split);
    const [{multiplierDigit, columnIndex}] = partials;
    return {
      grade: right.length > 2 ? 'E4' : 'E3',
      hints: [
        {
          title: '位ごとに分けよう',
          body: `${isSwapped ? `入れかえても答えは同じだから、$${left}×${right}$で考えよう。\n` : ''}${split}を位ごとに分けると、どんな九九が使えるかな。`,
          narration: `いっぺんにかけるのは大変だね。${split}を位ごとに見ると、九九だけで計算できるよ。`,
          figure:
            parts.length > 4
              ? undefined
              : {
                  type: 'areaModel',
                  rows: [{length: 3, label: kept}],
                  columns: parts.map(part => ({
                    length: part.length + 1,
                    label: part,
                  })),
                  cells: [
                    parts.map((_, index) => ({
                      label: '?',
                      tone: index % 2 ? 'secondary' : 'primary',
                    })),
                  ],
                },
        },
        {
          title: '小さい位から',
          body: `位をそろえて書き、右からじゅんにかけるよ。\nはじめの$${multiplierDigit}×${left.at(-1)}$は、くり上がるかな。`,
          narration:
            '繰り上がりがあっても困らないように、小さい位から計算するよ。色のついた数字から始めよう。',
          figure: buildProductFigure(trace, [], {
            leftIndex: 0,
            rightIndex: columnIndex,
          }),
        },
      ],
      steps: buildProductSteps(trace, true),
      answer: buildAnswer(result),
      conclusion: {
        result: `$${expression}=${result}$`,
        check: formatProductEstimate(left, right),
        takeaway: '位ごとに分けて、九九で計算しよう。',
        narration: `答えは${result}。およその数で計算した見当と比べて、けた数がずれていないか確かめよう。`,
        figure: buildFinishedProductFigure(trace),
      },
      mistakes: listProductMistakes(trace),
      simplerExplanations: [
        `${left}円の品物を${right}こ買うと考えよう。${parts.length > 1 ? `${parts.join('と')}に分けて、べつべつに代金を出してみよう。` : `まず${multiplierDigit}こ分の代金を出して、その何倍になるかを考えよう。`}`,
        `まず$${multiplierDigit}×${left.at(-1)}$だけ計算しよう。1つできたら、左の数字へ進むよ。`,
      ],
      alternativeMethod:
        parts.length === 1
          ? `横の式で、$${kept}×${split[0]}×${10 ** (split.length - 1)}$と計算してもいいよ。`
          : `横の式で、$${parts.map(part => (split === left ? `${part}×${kept}` : `${kept}×${part}`)).join('+')}$と計算してもいいよ。`,
    };
  },

  generateSimilarProblems({trace: {left, right}}, random) {
    const [first, second] = [left.slice(0, 4), right.slice(0, 3)];
    return [
      `$${varyDigits(`${first}×${second}`, random)}$`,
      `${varyDigits(`${first}の${second}`, random)}倍はいくつですか。`,
      `$${varyDigits(first.length < 3 ? `1${first}×${second}` : `${first}×1${second}`, random)}$`,
    ];
  },
});
