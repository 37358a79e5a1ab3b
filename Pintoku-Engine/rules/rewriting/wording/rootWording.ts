import {buildRootSquareFigure} from '../figures';
import type {ROOT_RULES} from '../rootRules';
import type {DescribeRewrite} from '../types';

const describeRootProduct: DescribeRewrite = ([first, second], source) => ({
  title: '根号の中どうし、外どうし',
  body: second
    ? `平方根の積や商は、中の数どうしを計算して1つの根号にまとめられる。$\\sqrt{${first}}$と$\\sqrt{${second}}$をまとめ、外の数は外どうしで計算しよう。`
    : `$\\sqrt{${first}}$は、文字と同じように1つの数としてあつかえる。根号の外の数どうしを計算し、わる数は分母に書こう。`,
  narration:
    '根号の外の数と中の数は、そのままかけ合わせてはいけないよ。別々に計算しよう。',
  reason: !second
    ? `${source}は、$\\sqrt{${first}}$がいくつ分あるかの計算だね。$\\sqrt{${first}}$そのものは変わらないから、根号の外の数だけ計算するんだ。`
    : '$\\sqrt{a}×\\sqrt{b}$を2乗すると$ab$になる。2乗して$ab$になる正の数だから、$\\sqrt{ab}$と等しいんだ。わり算も同じだよ。',
  focus: '根号の中と外',
  hints: [
    `${source}で、根号の中にある数と外にある数は、それぞれどれかな。`,
    second
      ? `$${first}$と$${second}$を1つの根号の中に入れると、中はどんな式になるかな。`
      : `$\\sqrt{${first}}$を1つの文字とみると、どんな式になるかな。`,
  ],
  finish: '根号の中と外を、それぞれ計算しよう。分数は、先に約分すると楽だよ。',
  mistake: {
    name: '根号のつけ忘れ',
    hint: '計算のとちゅうで、根号が消えていないかな。',
  },
  lesson: {
    takeaway: '平方根の乗除は、根号の中どうし、外どうしで計算する。',
    simplerExplanations: [
      `${source}を、「符号」「根号の外の数」「根号の中の数」の3つに分けて、順に計算しよう。`,
      '$\\sqrt{4}×\\sqrt{25}$は$2×5$で、$\\sqrt{100}$と同じだね。中どうしをかけてよいことがわかるよ。',
    ],
    alternativeMethod: `$${first}$などを素因数分解して根号をばらばらにし、同じ根号どうしを組にして計算してもいいよ。`,
  },
});

export const ROOT_WORDING: Record<keyof typeof ROOT_RULES, DescribeRewrite> = {
  cancelRoots: describeRootProduct,
  multiplyRoots: describeRootProduct,

  simplifyRoot: ([radicand]) => {
    const root = `$\\sqrt{${radicand}}$`;
    const isFraction = root.includes('\\frac');
    const isSquare = radicand.sqrt().isRational;
    const squareRule = isSquare
      ? `${root}は、2乗すると$${radicand}$になる数のうち、負でないほう。根号の中を2乗の形で書けば、根号をはずせる。`
      : `2乗の平方根はもとの数だから、根号の中の2乗の因数は外に出せる。$${radicand}$を「2乗×残り」の形に分けよう。`;
    return {
      title: isSquare ? '根号をはずす' : '根号の中を簡単にする',
      body: isFraction
        ? `分数の平方根は、分母と分子の平方根に分けられる。${root}を分けて、それぞれ簡単にしよう。`
        : squareRule,
      narration: isSquare
        ? '正方形の面積から、1辺の長さを求めるのと同じだよ。'
        : '4、9、16、25のような、2乗の数でわれないか探そう。中を小さくすると、同じ根号の仲間が見つけやすくなるよ。',
      reason: isSquare
        ? `${root}は、面積が$${radicand}$の正方形の1辺の長さ。同じ数を2回かけて$${radicand}$になる正の数を見つければ、根号なしで書けるんだ。`
        : `${root}は、面積が$${radicand}$の正方形の1辺の長さ。$\\sqrt{a^2b}=a\\sqrt{b}$となおしても、長さは変わらないんだ。`,
      focus: 'かくれた2乗',
      hints: [
        isSquare
          ? `${root}は、2乗するといくつになる数かな。`
          : `${root}の中の数には、4や9のような「2乗の数」がかくれていないかな。`,
        `面積が$${radicand}$の正方形を考えよう。1辺の長さは、どう表せるかな。`,
      ],
      finish: '2乗になっている数を、根号の外に出そう。',
      buildPicture: hidesResult => buildRootSquareFigure(radicand, hidesResult),
      mistake: {
        name: '2乗のまま根号の外に出す',
        hint: '根号の外に出るのは、2乗する前の数だよ。答えを2乗して、もとにもどるか確かめよう。',
      },
      lesson: {
        takeaway: '根号の中は、できるだけ小さい自然数にしよう。',
        simplerExplanations: [
          `$${radicand}$をかけ算に分けて、同じ数のペアを探そう。ペア1組につき、その数が1つ根号の外に出るよ。`,
          '$\\sqrt{7×7}$は7だね。根号の中で2つそろった数は、1つになって外に出られるんだ。',
        ],
        alternativeMethod: !radicand.isInteger
          ? `$${radicand}$を分数で考えて、分母と分子がそれぞれ何の2乗をふくむかを調べてもいいよ。`
          : `$${radicand}$の中の2乗が見つけにくいときは、素因数分解して、同じ素数を2個ずつ組にしよう。`,
      },
    };
  },

  rationalize: ([factor, denominator], source) => ({
    title: '分母を有理化する',
    body: `分母と分子に同じ数をかけても、値は変わらない。$${factor}$をかければ、${denominator.terms.length > 1 ? '和と差の積になって、' : ''}分母の根号がなくなるよ。`,
    narration:
      '同じ根号を2回かけると、根号がとれるね。分子にも、忘れずに同じ数をかけよう。',
    reason: `$\\frac{${factor}}{${factor}}$は1だから、かけても大きさは同じ。分母が整数になると、大きさの見当がつき、たし算やひき算もできるんだ。`,
    focus: '分母に根号がある',
    hints: [
      `${source}は、分母に根号があるね。分母に何をかけると、根号がなくなるかな。`,
      `${source}の大きさを変えないためには、分子には何をかければいいかな。`,
    ],
    finish: '分母と分子を、それぞれ計算しよう。',
    mistake: {
      name: '分子へのかけ忘れ',
      hint: `$${factor}$を、分母だけでなく分子にもかけたかな。`,
    },
    lesson: {
      takeaway: '分母の根号は、分母と分子に同じ数をかけてなくす。',
      simplerExplanations: [
        `分母の$${denominator}$に$${factor}$をかけると$${denominator.mul(factor)}$。分母だけ変えると別の数になるから、分子にもかけるよ。`,
        '$\\frac{1}{2}$を$\\frac{3}{6}$になおす通分と同じだよ。かける数に根号がついているだけなんだ。',
      ],
      alternativeMethod: `分子を、$${denominator}$をふくむ積の形で書けるときは、そのまま約分してもいいよ。`,
    },
  }),
};
