import {countDecimalPlaces, removeDecimalPoint} from '../../math/decimals';
import {buildArrowFigure} from '../../rules/arithmetic/figures';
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
import {formatPlaceUnit} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const decimalMultiplication = defineUnit({
  id: 'E4/decimalMultiplication',
  grade: 'E4',
  topic: '小数のかけ算',
  prerequisiteId: 'E3/columnMultiplication',
  keywords: ['小数', 'かけ算', '小数点'],
  examples: ['$3.6×7$', '$3.76×24$', '$4.7×3.6$', '$0.25×0.4$', '$80×2.3$'],
  parentGuide: {
    method:
      '10倍、100倍して整数のかけ算にし、その分だけ積をわってもどします。「小数点より下のけた数をたす」というきまりは、この考えをまとめたものです。',
    commonMistake:
      'たし算のように小数点をそのまま下ろしたり、0を消してから小数点をうったりしがちです。',
    questions: [
      '「整数にするために、全部で何倍した？」',
      '「答えはだいたいいくつになりそう？」',
    ],
  },

  recognizeProblem(problem) {
    const operation = recognizeOperation(problem, ['×'], {
      method: ['column'],
      answerForm: ['decimal'],
    });
    return operation && !isWholeOperation(operation)
      ? traceProduct(operation.left.latex, operation.right.latex)
      : null;
  },

  buildExplanation(trace) {
    const {left, right, digits, decimalPlaces, result} = trace;
    const decimals = [left, right].filter(operand => operand.includes('.'));
    const scalings = decimals
      .map(operand => `${operand}を${10 ** countDecimalPlaces(operand)}倍`)
      .join('、');
    const wholeProduct = [left, right].map(removeDecimalPoint).join('×');
    const scale = 10 ** decimalPlaces;
    const zeroNote =
      (digits.length <= decimalPlaces ? 'たりない位には0を書こう。' : '') +
      (digits.endsWith('0') ? '終わりの0は、うったあとで消すよ。' : '');
    return {
      grade: right.includes('.') ? 'E5' : 'E4',
      hints: [
        {
          title: '整数にして考えよう',
          body: `整数のかけ算ならできるね。\n${decimals[0]}は、何倍すると整数になるかな。`,
          narration:
            '小数点がなければ、知っている計算だね。10倍すると、小数点は右へ1つ動くよ。',
          figure: buildProductFigure(trace, []),
        },
        {
          title: '積は何倍になる？',
          body: `${scalings}すると、$${wholeProduct}$になるね。\n積は、もとの何倍になるかな。`,
          narration:
            'かける数やかけられる数を10倍すると、積も10倍になるよ。後で戻せるように、覚えておこう。',
          figure: buildArrowFigure(
            `$${left}×${right}$`,
            '?倍',
            `$${wholeProduct}$`,
          ),
        },
      ],
      steps: [
        {
          title: '整数の計算にする',
          body: `${scalings}して、まず$${wholeProduct}$を計算するよ。整数なら、知っている筆算でできるね。`,
          narration: `小数点はないものとみて、右はしをそろえて書こう。積は${scale}倍になるから、最後に戻すよ。`,
          reason: `$${left}×${right}$と$${wholeProduct}$は、答えの数字のならびが同じで、位だけがちがうからだよ。`,
          figure: buildProductFigure(trace, []),
        },
        ...buildProductSteps(trace, false),
        {
          title: '小数点をうつ',
          body: `${digits}は本当の積の${scale}倍だから、小数点を左へ${decimalPlaces}けたもどすよ。${zeroNote}\n$${digits}÷${scale}=□$`,
          narration: `整数にするために${scale}倍したから、${scale}で割って戻そう。右から${decimalPlaces}けた数えた所に、小数点を打つよ。`,
          reason: `${scalings}して計算したから、積も${scale}倍になっているんだ。わってもどさないと、大きすぎるよ。`,
          figure: buildFinishedProductFigure(trace, digits),
        },
      ],
      answer: buildAnswer(result),
      hintValues: [wholeProduct],
      conclusion: {
        result: `$${left}×${right}=${result}$`,
        check: formatProductEstimate(left, right),
        takeaway: '整数とみてかけ、小数点より下のけた数の分だけもどそう。',
        narration: `答えは${result}。およその数で計算した見当と比べると、小数点の位置を確かめられるよ。`,
        figure: buildFinishedProductFigure(trace),
      },
      mistakes: [
        {
          name: '小数点のうち忘れ',
          answerText: digits,
          hint: `それは$${wholeProduct}$の答えだね。もとの大きさにもどそう。`,
        },
        ...[result.mul(10), result.div(10)].map(value => ({
          name: '小数点の位置のずれ',
          answerText: `${value}`,
          hint: `${left}と${right}で、小数点より下の数字は合わせて何こかな。`,
        })),
        ...listProductMistakes(trace),
      ],
      simplerExplanations: [
        `${decimals[0]}は、${formatPlaceUnit(-countDecimalPlaces(decimals[0]))}が${removeDecimalPoint(decimals[0])}こ分だよ。こ数で考えると整数の計算になるね。`,
        `まず小数点をかくして、$${wholeProduct}$だけ計算しよう。小数点はそのあとで考えるよ。`,
      ],
      alternativeMethod: `${left}と${right}を上から1けたのがい数にして見当をつけ、それに近くなる位置に小数点をうってもいいよ。`,
    };
  },

  generateSimilarProblems({left, right}, random) {
    return [
      `$${varyDigits(`${left}×${right}`, random)}$`,
      `${varyDigits(`${left}の${right}`, random)}倍はいくつですか。`,
      `$0.${random.pickInteger(1, 9)}5×${random.pickInteger(1, 4)}${right.includes('.') ? '.' : ''}${random.pickItem([2, 4, 6, 8])}$`,
    ];
  },
});
