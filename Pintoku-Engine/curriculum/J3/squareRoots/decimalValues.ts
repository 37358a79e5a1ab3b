import {formatLatex, type Expression} from '@pintoku/common';
import {isTerminating} from '../../../math/decimals';
import {getValue} from '../../../math/evaluatePolynomial';
import {Polynomial} from '../../../math/Polynomial';
import {markLatex} from '../../../rules/algebra/display';
import {buildWorkingFigure} from '../../../rules/arithmetic/figures';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {buildRewriteSteps} from '../../../rules/rewriting/rewriteSlides';
import {simplifyExpression} from '../../../rules/rewriting/simplifyExpression';
import {buildAnswer, formatValue} from '../../../rules/wording/answers';

/** √2＝1.414 として √200 の値. */
export const approximationQuestion = defineQuestion<{
  expression: Expression;
  root: Polynomial;
  decimal: Polynomial;
}>({
  trigger: /\\sqrt\{\d+\}[=≒]\d+\./,
  readQuestion(reader) {
    const givens = reader.takeAllValues(
      '(\\\\sqrt\\{\\d+\\})[=≒](\\d+\\.\\d+)',
    );
    const [expression] = reader.takeExpressions('<expression>');
    reader.takeMatches(/近似値|およその値|値|数|を使って/);
    const [root, decimal] =
      givens.find(
        ([candidate]) =>
          expression && getValue(expression).div(candidate).isRational,
      ) ?? [];
    const isUsable =
      root &&
      root.hasRoot &&
      Math.abs(root.toNumber() - decimal.toNumber()) < 0.1;
    return (
      isUsable &&
      isTerminating(
        getValue(expression).div(root).mul(decimal).coefficient,
      ) && {expression, root, decimal}
    );
  },
  buildExplanation({expression, root, decimal}) {
    const source = formatLatex(expression);
    const value = getValue(expression);
    const multiplier = value.div(root).withDecimals(false);
    const result = decimal.mul(multiplier);
    return {
      hints: [
        {
          title: 'わかっている値は？',
          body: `値がわかっているのは$${root}$だね。$${source}$の中に、$${root}$はかくれていないかな。`,
          narration: '電卓がなくても、式の形を変えれば求められるよ。',
          figure: buildWorkingFigure(source),
        },
        {
          title: '何倍かを調べよう',
          body: `根号の中を簡単にし、分母の根号もなくそう。$${source}$は、$${root}$の何倍かな。`,
          narration: '100や4のような、2乗の数を見つけるのがこつだよ。',
        },
      ],
      steps: [
        ...buildRewriteSteps(simplifyExpression(expression)!.rewrites),
        {
          title: '近似値を代入する',
          body: `$${source}$は$${root}$の$${multiplier}$倍。だから$${root}$を${decimal}におきかえて計算できる。\n$${decimal}×${multiplier.toOperand()}=\\square$`,
          narration:
            '小数を入れるのは、いちばん最後にするよ。そのほうが計算が楽で、ずれも小さいんだ。',
          reason: `形を変えても値は同じだから、$${root}$の近似値を同じだけ倍にすればいいんだ。`,
          figure: buildWorkingFigure(
            source,
            `${markLatex(root)}×${multiplier.toOperand()}`,
          ),
        },
      ],
      answer: buildAnswer(result),
      conclusion: {
        check: `答えを2乗すると約${Number(result.pow(2).toNumber().toPrecision(4))}で、$${value.pow(2)}$に近い。`,
        takeaway: '値のわかる根号の形になおしてから、代入しよう。',
        narration: `答えは$${result}$。根号の中が100倍になると、値は10倍になることも覚えておこう。`,
      },
      mistakes: [
        {
          name: '2乗のまま根号の外に出す',
          answerText: formatValue(result.mul(multiplier)),
          hint: '根号の外に出るのは、2乗する前の数だよ。',
        },
      ],
      simplerExplanations: [
        `$${root}$を文字$a$だと思おう。$${source}$を$a$の式にしてから、$a$に${decimal}を入れるんだ。`,
        '正方形の面積が100倍になっても、1辺は10倍にしかならないね。',
      ],
      alternativeMethod: `先に、2乗が$${value.pow(2)}$に近い数を探しておくと、小数点の位置の見当がつくよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const prime = random.pickItem([2, 3, 5]);
    const formatProblem = (latex: string) =>
      `$\\sqrt{${prime}}=${Math.sqrt(prime).toFixed(3)}$ として，$${latex}$ の値を求めなさい。`;
    return [
      formatProblem(`\\sqrt{${prime * random.pickItem([4, 9, 100])}}`),
      formatProblem(`\\sqrt{0.0${prime}}`),
      formatProblem(
        `\\frac{${prime * random.pickInteger(2, 4)}}{\\sqrt{${prime}}}`,
      ),
    ];
  },
});

export const integerPartQuestion = defineQuestion<{
  expression: Expression;
  parts: string[];
}>({
  trigger: /\\sqrt.*[整小]数(?:の)?部分/,
  readQuestion(reader) {
    const parts = reader
      .takeMatches(/([整小]数)の?部分と?/)
      .map(match => match[1]);
    const [expression] = reader.takeExpressions('<number>');
    return (
      expression &&
      getValue(expression).hasRoot &&
      !getValue(expression).hasMinusSign && {expression, parts}
    );
  },
  buildExplanation({expression, parts}) {
    const source = formatLatex(expression);
    const value = getValue(expression);
    const whole = Math.floor(value.toNumber());
    const results = parts.map(part =>
      part === '整数' ? `${whole}` : `${value}-${whole}`,
    );
    const asksFraction = parts.includes('小数');
    const figure = {
      type: 'numberLine' as const,
      range: [whole - 0.3, whole + 1.3] as [number, number],
      ticks: [whole, whole + 1].map(integer => ({
        value: integer,
        label: `$\\sqrt{${integer ** 2}}$`,
      })),
      points: [
        {
          value: value.toNumber(),
          label: `$${source}$`,
          tone: 'primary' as const,
        },
      ],
    };
    const fractionStep = {
      title: '整数部分をひく',
      body: `もとの数は、整数部分と小数部分の和。だから整数部分の${whole}をひけば、小数部分を正確に表せる。\n小数部分は □`,
      narration: '小数で書くと限りなく続くから、根号を使った式のまま答えるよ。',
      reason: '3.7の小数部分が$3.7-3$であるのと、同じ考え方だよ。',
      figure: {
        ...figure,
        intervals: [{from: whole, to: value.toNumber(), isHighlighted: true}],
      },
    };
    return {
      hints: [
        {
          title: '2乗してみよう',
          body: `$${source}$を2乗すると、いくつになるかな。`,
          narration: 'だいたいの大きさは、2乗するとつかめるよ。',
        },
        {
          title: '2乗の数ではさむ',
          body: `$${value.pow(2)}$は、どの整数の2乗と、どの整数の2乗の間にあるかな。`,
          narration: '2乗の数を、小さいほうから順に思い出そう。',
        },
      ],
      steps: [
        {
          title: '整数ではさむ',
          body: `$${whole ** 2}<${value.pow(2)}<${(whole + 1) ** 2}$で、正の平方根をとっても大小の順は同じ。だから$\\sqrt{${whole ** 2}}<${source}<\\sqrt{${(whole + 1) ** 2}}$\n整数部分は ${asksFraction ? whole : '□'}`,
          narration:
            '両どなりの根号は、はずせるね。小さいほうの整数が、整数部分だよ。',
          reason:
            'となり合う2つの整数の間にある数は、「小さいほうの整数と、あと少し」と表せるからだよ。',
          figure,
        },
        ...(asksFraction ? [fractionStep] : []),
      ],
      blank: buildAnswer(asksFraction ? `${value}-${whole}` : whole),
      answer: {text: results.map(formatValue).join('、'), values: results},
      conclusion: {
        check: `$${source}$は約${value.toNumber().toFixed(2)}`,
        takeaway: '根号のついた数は、2乗の数ではさんで大きさを調べる。',
        narration: `${whole}と${whole + 1}の間の数だったね。`,
      },
      mistakes: [
        {
          name: '大きいほうの整数を選ぶ',
          answerText: formatValue(
            asksFraction ? `${value}-${whole + 1}` : whole + 1,
          ),
          hint: `$${source}$は、${whole + 1}まで届いているかな。`,
        },
      ],
      simplerExplanations: [
        `1、2、3…を順に2乗して、$${value.pow(2)}$をこえる手前で止めよう。`,
        '3.7なら、整数部分は3で、小数部分は0.7。根号のついた数も、同じように分けられるよ。',
      ],
      alternativeMethod: `面積が$${value.pow(2)}$の正方形に入る、1辺が整数のいちばん大きい正方形を考えてもいいよ。`,
    };
  },
  generateSimilarProblems: (_, random) => [
    `$\\sqrt{${random.pickItem([13, 19, 30, 41, 55])}}$ の整数部分を求めなさい。`,
    `$${random.pickInteger(2, 4)}\\sqrt{${random.pickItem([3, 5, 7])}}$ の整数部分を求めなさい。`,
    `$\\sqrt{${random.pickItem([7, 11, 23, 29])}}$ の小数部分を求めなさい。`,
  ],
});

/** A point before \dot has become 。 in the canonical sentence. */
const REPEATING_PATTERN =
  /(\d)[.。](\d{0,2})\\dot\{(\d)\}(?:(\d{0,4})\\dot\{(\d)\})?/;

export const repeatingDecimalQuestion = defineQuestion<{
  head: string;
  period: string;
  source: string;
}>({
  trigger: REPEATING_PATTERN,
  readQuestion(reader) {
    const [source, whole, fixed, ...periodParts] =
      reader.takeMatch(REPEATING_PATTERN)!;
    reader.takeMatch(/(?:循環)?小数/);
    return (
      reader.takeMatch(/分数/) && {
        source: source.replace('。', '.'),
        head: `${whole}.${fixed}`,
        period: periodParts.join(''),
      }
    );
  },
  buildExplanation({source, head, period}) {
    const scale = 10 ** period.length;
    const difference = getValue(head + period)
      .mul(scale)
      .sub(getValue(`${head}0`));
    const value = difference.div(scale - 1).withDecimals(false);
    const shifted = getValue(head + period.repeat(3)).mul(scale);
    const rows = [
      [`$${scale}x$`, `${shifted}…`],
      ['$x$', `${head}${period.repeat(2)}…`],
    ];
    return {
      hints: [
        {
          title: 'くり返しは何けた？',
          body: `$${source}$は、どの数字のならびが、くり返されているかな。`,
          narration:
            '点のついた数字から、点のついた数字までがくり返されるんだったね。',
        },
        {
          title: 'ずらして重ねる',
          body: `この数を$x$とおいて${scale}倍しよう。もとの数と、同じになる部分はどこかな。`,
          narration: '限りなく続く部分を、うまく消せないか考えよう。',
          figure: {type: 'table', rows},
        },
      ],
      steps: [
        {
          title: 'ひいて、くり返しを消す',
          body: `くり返しは${period.length}けただから、${scale}倍しても後ろの部分は同じ。ひき算すると、そこが全部消える。\n$${scale - 1}x=${difference}$`,
          narration: 'どこまでも続く部分が消えて、ふつうの方程式になったね。',
          reason:
            '限りなく続くので、1周分ずらしても、後ろのならびはまったく同じだからだよ。',
          figure: {
            type: 'table',
            rows: [
              ...rows,
              [`$${scale - 1}x$`, {text: `${difference}`, isHighlighted: true}],
            ],
          },
        },
        {
          title: '分数にする',
          body: `両辺を${scale - 1}でわれば、$x$が分数で表せる。約分まで進めよう。\n$x=\\square$`,
          narration: '分母と分子に、共通な約数がないか確かめよう。',
          reason: `$x$の${scale - 1}倍が${difference}だから、わり算で$x$にもどせるんだ。`,
        },
      ],
      answer: buildAnswer(value),
      conclusion: {
        check: `分子を分母でわると ${head}${period.repeat(2)}…`,
        takeaway: '循環小数は、ずらしてひくと分数になおせる。',
        narration: `答えは$${value}$。循環小数は分数で表せるから、有理数なんだね。`,
      },
      bindings: [{x: `${value}`}],
      mistakes: [
        {
          name: '有限小数としてあつかう',
          answerText: formatValue(getValue(head + period).withDecimals(false)),
          hint: 'その分数は、わりきれてしまうね。くり返しが続くことを使おう。',
        },
      ],
      simplerExplanations: [
        `${head}${period.repeat(2)}…を2行ならべて書き、上の行だけ小数点を${period.length}けた右へ動かして、ひいてみよう。`,
        '$1÷9$は0.111…、$1÷99$は0.0101…。9がならぶ分母は、くり返しを作るんだ。',
      ],
      alternativeMethod: `$${Polynomial.from(1).div(scale - 1)}$を小数にしたものの何倍にあたるか、と考えてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const [first, second] = [
      random.pickInteger(1, 4),
      random.pickInteger(5, 8),
    ];
    const formatProblem = (latex: string) =>
      `循環小数 $${latex}$ を分数で表しなさい。`;
    return [
      formatProblem(`0.\\dot{${first}}\\dot{${second}}`),
      formatProblem(`1.\\dot{${second}}`),
      formatProblem(`0.\\dot{${first}}0\\dot{${second}}`),
    ];
  },
});
