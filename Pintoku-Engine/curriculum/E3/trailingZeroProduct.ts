import {getPowerOfTen, getTrailingExponent} from '../../math/decimals';
import {createOperation, formatOperation} from '../../math/numeral';
import {
  buildArrowFigure,
  buildWorkingFigure,
} from '../../rules/arithmetic/figures';
import {buildOperationFigure} from '../../rules/arithmetic/operationFigure';
import {
  isWholeOperation,
  recognizeOperation,
} from '../../rules/arithmetic/recognize';
import {varyDigits} from '../../rules/arithmetic/variation';
import {formatProductEstimate} from '../../rules/columnArithmetic/productSteps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const trailingZeroProduct = defineUnit({
  id: 'E3/trailingZeroProduct',
  grade: 'E3',
  topic: '終わりに0のある数のかけ算',
  prerequisiteId: 'E3/multiplyingTens',
  keywords: ['何十をかける', '終わりに0'],
  examples: ['$12×30$', '$5×70$', '$3800×260$'],
  parentGuide: {
    method:
      '「30は3の10倍」とみて、0をのぞいた数で先に計算し、あとで10倍、100倍します。かける順序を変えても答えが同じというきまりを使っています。',
    commonMistake: '途中の答えが0で終わるとき、つける0の数をまちがえがちです。',
    questions: [
      '「0をのぞくと、どんなかけ算？」',
      '「あとで何倍すればいい？」',
    ],
  },

  recognizeProblem(problem) {
    const operation = recognizeOperation(problem, ['×']);
    return operation &&
      isWholeOperation(operation) &&
      /0(?:×|$)/.test(formatOperation(operation))
      ? operation
      : null;
  },

  buildExplanation(operation) {
    const {left, right} = operation;
    const expression = formatOperation(operation);
    const scales = [left, right].map(({value}) =>
      getPowerOfTen(getTrailingExponent(value)),
    );
    const core = createOperation(
      left.value.div(scales[0]),
      '×',
      right.value.div(scales[1]),
    );
    const coreProduct = core.left.value.mul(core.right.value);
    const scale = scales[0].mul(scales[1]);
    const product = coreProduct.mul(scale);
    const views = [left, right].flatMap(({value}, index) =>
      scales[index].equals(1)
        ? []
        : {value, core: value.div(scales[index]), scale: scales[index]},
    );
    const regrouped = `\\markA{${formatOperation(core)}}×\\markB{${views.map(view => view.scale).join('×')}}`;
    return {
      hints: [
        {
          title: '終わりの0に注目',
          body: `${views[0].value}は、${views[0].core}の何倍かな。`,
          narration:
            '終わりの0を指でかくしてみよう。もとの数は、見えている数の何倍かな。',
          figure: buildWorkingFigure(
            expression.replace(/0+(?=×|$)/g, '\\markB{$&}'),
          ),
        },
        {
          title: '0をあと回しに',
          body: `${views.map(view => `${view.value}は$${view.core}×${view.scale}$`).join('、')}だね。\nどこから先にかけると楽かな。`,
          narration:
            'かけ算は、順番を変えても答えが同じだったね。小さい数どうしを先にかけられないかな。',
          figure: buildWorkingFigure(expression, regrouped),
        },
      ],
      steps: [
        {
          title: '0をのぞいてかける',
          body: `かけるじゅんばんをかえても答えは同じだから、0をのぞいた数を先にかけるよ。\n$${formatOperation(core)}=${coreProduct}$`,
          narration: `${scale}倍は後回しにして、まず$${formatOperation(core)}$を計算しよう。`,
          reason: `0をのぞくと、けた数がへって計算しやすいからだよ。のぞいた分は、あとで${scale}倍すればもとにもどるんだ。`,
          figure: buildOperationFigure(core, true),
        },
        {
          title: `${scale}倍する`,
          body: `あと回しにした${scale}倍をしよう。位が${`${scale}`.length - 1}つ上がるよ。\n$${coreProduct}×${scale}=□$`,
          narration: `10倍するごとに、右に0が1つ増えるね。${coreProduct}の${scale}倍は、いくつかな。`,
          reason: `${views.map(view => `${view.value}は${view.core}の${view.scale}倍`).join('、')}だから、答えは${coreProduct}の${scale}倍になるんだ。`,
          figure: buildArrowFigure(`${coreProduct}`, `${scale}倍`, '□'),
        },
      ],
      answer: buildAnswer(product),
      conclusion: {
        result: `$${expression}=${product}$`,
        check: formatProductEstimate(left.latex, right.latex),
        takeaway: '0をのぞいて計算し、のぞいた0の数だけ0をつけよう。',
        narration: `答えは${product}。のぞいた0と、後でつけた0の数が同じか、確かめよう。`,
      },
      mistakes: [product.div(10), coreProduct, product.mul(10)].map(value => ({
        name: '0の数のまちがい',
        answerText: `${value}`,
        hint: `のぞいた0は全部でいくつかな。$${formatOperation(core)}$の答えの右に、その数だけつけよう。`,
      })),
      simplerExplanations: [
        `${views[0].value}を、${views[0].scale}のたばが${views[0].core}こあると考えよう。たばの数で計算できるよ。`,
        '$2×3$と$2×30$をくらべてみよう。かける数が10倍になると、答えも10倍だね。',
      ],
      alternativeMethod: `$${expression}$を、0もふくめてそのまま筆算しても同じ答えになるよ。`,
    };
  },

  generateSimilarProblems({left, right}, random) {
    return [
      `$${varyDigits(`${left.latex}×${right.latex}`, random)}$`,
      `${varyDigits(`${left.latex}の${right.latex}`, random)}倍はいくつですか。`,
      `$${varyDigits(`${left.latex.slice(0, 4)}0×${right.latex.slice(0, 4)}`, random)}$`,
    ];
  },
});
