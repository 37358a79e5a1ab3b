import {formatLatex, type Expression} from '@pintoku/common';
import {getValue} from '../../../math/evaluatePolynomial';
import {Polynomial} from '../../../math/Polynomial';
import type {Random} from '../../../math/random';
import {buildWorkingFigure} from '../../../rules/arithmetic/figures';
import {
  buildOrderingEnd,
  hasRootItem,
  readOrdering,
  type Ordering,
} from '../../../rules/ordering/orderingForms';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {
  buildDistanceFigure,
  buildRootSquareFigure,
} from '../../../rules/rewriting/figures';
import {
  buildAnswer,
  buildListAnswer,
  formatValue,
} from '../../../rules/wording/answers';

function pickPrime(random: Random): number {
  return random.pickItem([2, 3, 5, 7]);
}

export const squareRootQuestion = defineQuestion<{
  value: Polynomial;
  sign?: string;
}>({
  trigger: /平方根|2乗すると/,
  readQuestion(reader) {
    reader.takeMatch(/(?:根号|\\sqrt(?:\{\})?)を使って/);
    const sign = reader
      .takeMatch(
        /([正負])の(?=平方根)|(?<=平方根)のうち,?([正負])の(?:ほう|方|もの|数)/,
      )
      ?.slice(1)
      .find(Boolean);
    const value =
      reader.takeValue('2乗すると<number>になる数') ??
      (reader.takeMatch(/(?:数の)?平方根/) && reader.takeValue('<number>'));
    reader.takeMatch(/すべて/);
    return value?.isRational && !value.isZero && {value, sign};
  },
  buildExplanation({value, sign}) {
    const root = value.sqrt();
    const answer = sign
      ? buildAnswer(sign === '正' ? root : root.neg())
      : {text: `$±${root}$`, values: [`${root}`, `${root.neg()}`]};
    const figure = buildDistanceFigure(
      [root, root.neg()],
      '同じ距離',
      () => '?',
    );
    return {
      hints: [
        {
          title: '平方根とは',
          body: `$${value}$の平方根とは、どんな計算をすると$${value}$になる数のことかな。`,
          narration: '正方形の面積から、1辺の長さを考えるのと似ているよ。',
          figure: buildRootSquareFigure(value, true),
        },
        {
          title: '負の数も考えよう',
          body: `負の数も、2乗すると正になるね。2乗して$${value}$になる数は、いくつあるかな。`,
          narration: '数直線の、0の右側と左側の両方を探そう。',
          figure,
        },
      ],
      steps: [
        {
          title: '2乗してもどる数',
          body: `符号だけがちがう2つの数は、2乗すると同じになる。だから平方根は正と負の2つ。${root.hasRoot ? '2乗してぴったりになる分数や小数はないので、根号を使って表そう。' : `同じ数を2回かけて$${value}$になる数を探そう。`}\n${sign ? `${sign}の` : ''}平方根は □`,
          narration: sign
            ? `2つのうち、${sign}のほうだけを答えよう。`
            : '2つをまとめて、プラスマイナスの記号で書けるよ。',
          reason: `平方根は「2乗すると$${value}$になる数」全部のこと。$\\sqrt{${value}}$は、そのうち正のほうだけを表す記号なんだ。`,
          figure,
        },
      ],
      answer,
      conclusion: {
        check: `$${root.toBase()}^2=${value}$、$${root.neg().toBase()}^2=${value}$`,
        takeaway: '正の数の平方根は、正と負の2つある。',
        narration: `答えは${answer.text}。正と負のどちらを2乗しても、もとの数にもどるね。`,
      },
      mistakes: [
        sign
          ? {
              name: '平方根を2つとも答える',
              answerText: `$±${root}$`,
              hint: `平方根は2つあるけれど、聞かれているのは${sign}のほうだけだよ。`,
            }
          : {
              name: '負の平方根の書き落とし',
              answerText: formatValue(root),
              hint: `2乗して$${value}$になる数は、それだけかな。`,
            },
        {
          name: '2乗と2倍の混同',
          answerText: `$±${value.div(2)}$`,
          hint: `2倍ではなく、2乗して$${value}$になる数だよ。`,
        },
      ],
      simplerExplanations: [
        `「同じ数×同じ数」が$${value}$になる数を探そう。マイナスどうしの積も、忘れずにね。`,
        '$10×10$も$(-10)×(-10)$も100だね。だから100の平方根は、10と$-10$の2つなんだ。',
      ],
      alternativeMethod: `まず$±\\sqrt{${value}}$と書いてから、根号の中の2乗を外に出してもいいよ。`,
    };
  },
  generateSimilarProblems: (_, random) => [
    `${random.pickInteger(4, 15) ** 2}の平方根を求めなさい。`,
    `${random.pickItem([6, 10, 11, 13, 15])}の平方根を，根号を使って表しなさい。`,
    `$\\frac{${random.pickItem([4, 9, 16])}}{${random.pickItem([25, 49, 121])}}$ の平方根を求めなさい。`,
  ],
});

export const singleRootQuestion = defineQuestion<Expression>({
  trigger: /(?<![a-z])\\sqrt\{a\}の形/,
  readQuestion(reader) {
    reader.takeMatches(/\\sqrt\{a\}の形|変形(?:して)?|数/);
    const [expression] = reader.takeExpressions('<expression>');
    return (
      expression &&
      expression.type !== 'root' &&
      getValue(expression).terms.length === 1 &&
      getValue(expression).compare(0) > 0 &&
      expression
    );
  },
  buildExplanation(expression) {
    const source = formatLatex(expression);
    const value = getValue(expression);
    const inside = getValue(/\\sqrt\{(\d+)\}/.exec(source)?.[1] ?? '1');
    const outside = value.div(inside.sqrt());
    const product = `\\markA{\\sqrt{${outside.pow(2)}}}×\\sqrt{${inside}}`;
    return {
      hints: [
        {
          title: 'かくれた×',
          body: `$${source}$は、$\\sqrt{${inside}}$に何をかけた数かな。`,
          narration: '根号の外の数と中の数を、分けて見てみよう。',
          figure: buildWorkingFigure(source),
        },
        {
          title: '外の数を根号で表す',
          body: `$${outside}$を根号を使って表すと、根号の中はいくつになるかな。`,
          narration: '根号どうしのかけ算なら、1つにまとめられるね。',
        },
      ],
      steps: [
        {
          title: '2乗して中に入れる',
          body: `$${outside}=\\sqrt{${outside.pow(2)}}$だから、外の数は2乗すれば根号の中に入れられる。あとは中どうしをかけよう。\n$${source}=\\sqrt{\\square}$`,
          narration: '根号の中を簡単にする計算の、ちょうど逆だね。',
          reason: `根号は2乗をもとにもどす記号だから、$${outside}$のまま入れると、値が変わってしまうんだ。`,
          figure: buildWorkingFigure(source, product, '\\sqrt{\\square}'),
        },
      ],
      blank: buildAnswer(value.pow(2)),
      answer: buildAnswer(`\\sqrt{${value.pow(2)}}`),
      conclusion: {
        check: `$\\left(${source}\\right)^2=${value.pow(2)}$`,
        takeaway: '根号の外の数は、2乗して中に入れる。',
        narration: `答えは$\\sqrt{${value.pow(2)}}$。この形にすると、大きさをくらべやすくなるよ。`,
      },
      mistakes: [
        {
          name: '2乗せずに根号の中に入れる',
          answerText: `$\\sqrt{${outside.mul(inside)}}$`,
          hint: `$${outside}$と$\\sqrt{${outside}}$は、同じ数かな。`,
        },
      ],
      simplerExplanations: [
        `$${source}$を1辺とする正方形の面積を求めよう。その面積が、根号の中の数だよ。`,
        '$10=\\sqrt{100}$だね。ふつうの数は、2乗すれば根号の中に入れるんだ。',
      ],
      alternativeMethod: `$${source}$全体を2乗して、その結果に根号をつけてもいいよ。`,
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (latex: string) =>
      `$${latex}$ を $\\sqrt{a}$ の形に表しなさい。`;
    return [
      formatProblem(`${random.pickInteger(2, 4)}\\sqrt{${pickPrime(random)}}`),
      formatProblem(`${random.pickInteger(5, 7)}\\sqrt{${pickPrime(random)}}`),
      formatProblem(`\\frac{\\sqrt{${9 * pickPrime(random)}}}{3}`),
    ];
  },
});

export const rootOrderingQuestion = defineQuestion<Ordering>({
  trigger: /\\sqrt/,
  readQuestion(reader) {
    const ordering = readOrdering(reader);
    return (
      ordering &&
      hasRootItem(ordering) &&
      ordering.items.every(item => getValue(item).pow(2).isRational) &&
      ordering
    );
  },
  buildExplanation(ordering) {
    const labels = ordering.items.map(item => `$${formatLatex(item)}$`);
    const end = buildOrderingEnd(
      ordering,
      '根号のある数は、2乗して絶対値をくらべる。',
    );
    const buildTable = (showsSquares: boolean) => ({
      type: 'table' as const,
      hasHeaderColumn: true,
      rows: [
        ['数', ...labels],
        [
          '2乗',
          ...ordering.items.map(item =>
            showsSquares ? formatValue(getValue(item).pow(2)) : '?',
          ),
        ],
      ],
    });
    return {
      ...end,
      hints: [
        {
          title: '形をそろえたい',
          body: `${labels[0]}と${labels[1]}は、このままではくらべにくいね。どうすれば根号がなくなるかな。`,
          narration: '根号の中の数と、外の数を、そのままくらべてはいけないよ。',
        },
        {
          title: '2乗してみよう',
          body: 'それぞれを2乗すると、いくつになるかな。もとの数の符号は、どうだったかな。',
          narration: '正方形は、面積が大きいほど、1辺も長いね。',
          figure: buildTable(false),
        },
      ],
      steps: [
        {
          title: '2乗してくらべる',
          body: `2乗が大きい数ほど、絶対値も大きい。${labels.join('、')}を2乗すれば、根号のない数でくらべられる。`,
          narration:
            '2乗すると符号が消えるから、負の数だったことは覚えておこう。',
          reason:
            '絶対値を正方形の1辺とみると、2乗は面積。面積が大きい正方形のほうが、辺も長いからだよ。',
          figure: buildTable(true),
        },
        ...end.steps,
      ],
      simplerExplanations: [
        `${labels.find(label => label.includes('sqrt'))}が、どの整数とどの整数の間にあるかを考えて、数直線に置いてみよう。`,
        '$\\sqrt{99}$は$\\sqrt{100}$より少し小さいから、10より少し小さい数だね。',
      ],
      alternativeMethod:
        '全部を「根号だけの形」になおして、根号の中の数をくらべてもいいよ。',
    };
  },
  generateSimilarProblems(_, random) {
    const base = random.pickInteger(3, 7);
    return [
      `$${base}$，$\\sqrt{${base ** 2 + random.pickItem([-2, 1, 2])}}$ の大小を，不等号を使って表しなさい。`,
      `$-${base + 1}$，$-\\sqrt{${(base + 1) ** 2 - 1}}$ の大小を，不等号を使って表しなさい。`,
      `$${base}\\sqrt{2}$，$\\sqrt{${2 * base ** 2 + 3}}$，$${base + 1}$ を，小さい順に並べなさい。`,
    ];
  },
});

export const irrationalQuestion = defineQuestion<{
  items: Expression[];
  asksRational: boolean;
}>({
  trigger: /[有無]理数/,
  readQuestion(reader) {
    const asksRational = reader.takeMatch(/[有無]理数/)?.[0] === '有理数';
    const items = reader.takeExpressions('<expressions>');
    reader.rejectCountRequest();
    reader.takeMatches(
      /の?(?:うち|中から|中で)|数|すべて|選びなさい|選べ|どれ/,
    );
    const values = items.map(getValue);
    return (
      values.length <= 7 &&
      values.every(value => value.letters.length === 0) &&
      values.some(value => value.isRational === asksRational) && {
        items,
        asksRational,
      }
    );
  },
  buildExplanation({items, asksRational}) {
    const name = asksRational ? '有理数' : '無理数';
    const selectItems = (isRational: (item: Expression) => boolean) =>
      buildListAnswer(
        items
          .filter(item => isRational(item) === asksRational)
          .map(formatLatex),
      );
    const rootItem =
      items.find(item => formatLatex(item).includes('sqrt')) ?? items[0];
    const buildTable = (showsValues: boolean) => ({
      type: 'table' as const,
      rows: [
        items.map(item => `$${formatLatex(item)}$`),
        items.map(item =>
          showsValues ? `$${getValue(item).withDecimals(false)}$` : '?',
        ),
      ],
    });
    return {
      hintValues: items.map(formatLatex),
      hints: [
        {
          title: `${name}とは`,
          body: `${name}は、整数どうしの分数で表せる数かな、表せない数かな。`,
          narration: '整数や、終わりのある小数は、どれも分数になおせるね。',
        },
        {
          title: '根号ははずれる？',
          body: `$${formatLatex(rootItem)}$などを、できるだけ簡単にしよう。根号が残るのはどれかな。`,
          narration: '見た目に根号があっても、はずれることがあるよ。',
          figure: buildTable(false),
        },
      ],
      steps: [
        {
          title: '簡単にして見分ける',
          body: `分数で表せる数が有理数。簡単にしても根号が残る数や$\\pi$は、分数で表せないから無理数だよ。\n${name}は □`,
          narration: '表の下の段を見て、もとの形のほうで答えよう。',
          reason:
            '根号が残る数を小数にすると、くり返しのないまま限りなく続く。分数なら、必ず終わるか、くり返すんだ。',
          figure: buildTable(true),
        },
      ],
      answer: selectItems(item => getValue(item).isRational),
      conclusion: {
        check: `$${formatLatex(rootItem)}$は約$${Polynomial.from(Number(getValue(rootItem).toNumber().toFixed(4)))}$`,
        takeaway: '根号をはずせるか調べてから、見分けよう。',
        narration:
          '有理数と無理数を合わせると、数直線の点がすきまなくうまるんだよ。',
      },
      mistakes: [
        {
          name: '根号の有無だけで決める',
          answerText: selectItems(item => !/sqrt|pi/.test(formatLatex(item)))
            .text,
          hint: '根号の中が、何かの2乗になっている数はないかな。',
        },
      ],
      simplerExplanations: [
        `$${formatLatex(rootItem)}$を、根号を使わずに書けるかためしてみよう。書ければ有理数だよ。`,
        '$\\sqrt{100}$は10だから有理数。$\\sqrt{101}$は根号がとれないから無理数だね。',
      ],
      alternativeMethod:
        '根号の中を素因数分解して、指数が全部偶数かどうかで見分けてもいいよ。',
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (name: string, last: string) =>
      `次の数のうち，${name}をすべて答えなさい。\n$\\sqrt{${pickPrime(random)}}$，$-\\sqrt{${random.pickInteger(2, 9) ** 2}}$，$0.${random.pickInteger(1, 9)}$，$${last}$`;
    return [
      formatProblem('無理数', '\\pi'),
      formatProblem('有理数', '\\sqrt{10}'),
      formatProblem('無理数', '\\sqrt{\\frac{4}{9}}'),
    ];
  },
});
