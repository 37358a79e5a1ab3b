import type {Polynomial} from '../../../math/Polynomial';
import {buildAreaFigure, buildPairTable} from '../../factoring/factorFigures';
import type {FormulaKind} from '../../factoring/factorFormulas';
import type {DescribeRewrite} from '../types';

const SIGN_MISTAKE = {
  name: '因数の符号のまちがい',
  hint: '答えを展開して、もとの式とくらべよう。符号がちがう項はないかな。',
};

function describeSubstitutions(sums: Polynomial[]): string {
  return sums.map((sum, index) => `$${sum}$を$${'MN'[index]}$`).join('、');
}

const describeSquareDifference: DescribeRewrite = ([a, b], source) => ({
  title: '2乗の差とみる',
  body: `${source}は、$${a}$の2乗から$${b}$の2乗をひいた形。和と差の積の公式を逆に使えるよ。\n$a^2-b^2=(a+b)(a-b)$`,
  narration:
    '和と差をかけると真ん中の項が消えて、2乗の差だけが残るんだったね。それを逆向きに使おう。',
  reason: `$${a}$と$${b}$の和と差をかけると、2つの積が打ち消し合って、ちょうど${source}にもどるからだよ。`,
  focus: 'かくれた2乗',
  hints: [
    `${source}の中に、「何かの2乗」とみられる部分はないかな。`,
    `$${a.pow(2)}$は$${a}$の2乗だね。「2乗−2乗」の形に使える公式は何かな。`,
  ],
  finish: '色のついた2つの、和と差の積を書こう。',
  mistake: {
    name: '2乗の差と差の2乗の混同',
    hint: '答えを展開してみよう。真ん中の項が消えるのは、どんな符号の組み合わせかな。',
  },
  lesson: {
    takeaway: '2乗の差は、和と差の積に因数分解できる。',
    simplerExplanations: [
      `$${a.pow(2)}$と$${b.pow(2)}$の下に、2乗する前の式をそれぞれ書こう。それをたしたものと、ひいたものをかけるよ。`,
      '数でためそう。$5^2-2^2$も$(5+2)×(5-2)$も、同じ数になるね。',
    ],
    alternativeMethod: `1辺が$${a}$の正方形から1辺が$${b}$の正方形を切り取り、残りを長方形にならべかえて考えてもいいよ。`,
  },
});

export const FACTORING_WORDING: Record<
  FormulaKind | 'substituteBracket' | 'restoreBracket' | 'expandFirst',
  DescribeRewrite
> = {
  differenceOfSquares: describeSquareDifference,
  squareGrouping: describeSquareDifference,

  commonFactor: ([common, rest], source) => ({
    title: '共通因数をくくり出す',
    body: `${source}のどの項にも、$${common}$がかけられている。分配法則を逆に使って、かっこの外にくくり出そう。`,
    narration:
      '因数分解は、いつも共通因数さがしから始めるよ。数も文字も、出せるものは全部出そう。',
    reason: `かっこの外の$${common}$をもう一度かけると、もとの式にもどる。先にくくり出すと、残りの式が簡単になるんだ。`,
    focus: 'どの項にもあるものは？',
    hints: [
      `${source}のすべての項に、共通してかけられている数や文字はないかな。`,
      `各項を、縦が同じ長方形の面積とみよう。縦が$${common}$なら、横はそれぞれ何になるかな。`,
    ],
    finish: '色のついた部分をかっこの外に、残りをかっこの中に書こう。',
    buildPicture: hidesResult =>
      buildAreaFigure(
        [common],
        rest.splitTerms(),
        hidesResult ? 'sides' : undefined,
      ),
    mistake: SIGN_MISTAKE,
    lesson: {
      takeaway: 'まず共通因数をすべてくくり出し、次に公式を考える。',
      simplerExplanations: [
        `${source}の各項を×を使って書きなおし、全部の項にあるものに丸をつけよう。`,
        '$7×3+7×2$は、7の5個分だから$7×(3+2)$と書けるね。文字でも同じだよ。',
      ],
      alternativeMethod: `各項を$${common}$でわった商を順にならべると、かっこの中の式になるよ。`,
    },
  }),

  perfectSquare: ([a, b], source) => ({
    title: '平方の公式を使う',
    body: `両はしは$${a}$の2乗と$${b.abs()}$の2乗で、真ん中はその積の2倍。だから平方の公式を逆に使える。かっこの中の符号は、真ん中の項と同じだよ。`,
    narration:
      '両はしが2乗になっていたら、真ん中の項が積の2倍かどうかを確かめよう。',
    reason: `$2×${a}×${b.abs()}=${a.mul(b.abs()).mul(2)}$で、真ん中の項とぴったり合う。4つの部分が、1つの正方形にまとまるんだ。`,
    focus: '両はしの項に注目',
    hints: [
      `${source}の最初の項と最後の項は、それぞれ何の2乗かな。`,
      `真ん中の$${a.mul(b).mul(2)}$を半分ずつに分けてならべると、正方形になるよ。1辺はどう表せるかな。`,
    ],
    finish: '色のついた2つを使って、かっこの2乗の形に書こう。',
    buildPicture: hidesResult =>
      buildAreaFigure([a, b], [a, b], hidesResult ? 'sides' : undefined),
    mistake: SIGN_MISTAKE,
    lesson: {
      takeaway: '「2乗、積の2倍、2乗」は、かっこの2乗にまとまる。',
      simplerExplanations: [
        `$${a.pow(2)}$と$${b.pow(2)}$の下に、2乗する前の式を書こう。その2つを、真ん中の項の符号でつなぐよ。`,
        '$100+20+1$は$11×11$だね。$10$の2乗、$10×1$の2倍、$1$の2乗がそろっているからだよ。',
      ],
      alternativeMethod: `$${a}$の式とみて、積が$${b.pow(2)}$、和が$${b.mul(2)}$になる2つをさがしてもいいよ。同じものが2つ見つかるね。`,
    },
  }),

  sumAndProduct: ([x, a, b], source) => {
    const [product, sum] = [a.mul(b), a.add(b)];
    return {
      title: '積と和から2数をさがす',
      body: `展開の公式を逆にたどる。$${x}$の式とみて、積が$${product}$、和が$${sum}$になる2つをさがすと、$${a}$と$${b}$だね。`,
      narration:
        '和が合う組は無数にあるけれど、積が合う整数の組は少しだけ。だから積から調べるよ。',
      reason: `$(x+a)(x+b)=x^2+(a+b)x+ab$だから、最後の項$${product}$が積、真ん中の$${sum}$が和にあたるんだ。`,
      focus: '和はどれ？ 積はどれ？',
      hints: [
        `${source}は、2つのかっこを展開した形だよ。$${product}$は、2数の和かな、積かな。`,
        `積が$${product}$になる組を書き出そう。その中で、和が$${sum}$になるのはどれかな。`,
      ],
      buildPicture: (_, isHint) =>
        buildPairTable(
          product.coefficient.valueOf(),
          sum.coefficient.valueOf(),
          {showsSums: !isHint},
        ),
      mistake: SIGN_MISTAKE,
      lesson: {
        takeaway: '積が合う組を書き出してから、和が合うものを選ぶ。',
        simplerExplanations: [
          `積が$${product}$だから、2つの符号は${product.hasMinusSign ? 'ちがう' : '同じ'}。和が$${sum}$だから、絶対値の大きいほうは${sum.hasMinusSign ? '負' : '正'}だよ。`,
          `「かけて$${product}$、たして$${sum}$になる2つは何？」という数あてゲームだと思ってみよう。`,
        ],
        alternativeMethod: `積が$${product}$になる組でかっこを2つ作り、実際に展開して${source}にもどるものを選んでもいいよ。`,
      },
    };
  },

  crossProducts: ([first, second], source) => ({
    title: '真ん中の項を分ける',
    body: `真ん中の項を、積が両はしの積と等しい$${first}$と$${second}$に分ける。前の2項と後ろの2項をそれぞれくくると、同じかっこが現れるよ。`,
    narration:
      '公式がそのまま使えない、発展の形だよ。展開したときの4つの項を、逆に作り出そう。',
    reason: `かっこを2つ展開すると項は4つできて、そのうち$${first}$と$${second}$がまとまって真ん中の項になるからだよ。`,
    focus: '最初の項を分ける',
    hints: [
      `${source}の最初の項は、何と何の積に分けられるかな。`,
      `和が$${first.add(second)}$、積が両はしの積$${first.mul(second)}$になる2つの項は何かな。`,
    ],
    mistake: SIGN_MISTAKE,
    lesson: {
      takeaway: '公式に合わないときは、展開の逆を順にたどろう。',
      simplerExplanations: [
        `${source}の両はしの項を作れるかっこの組を書き出して、1つずつ展開してためそう。`,
        '先に最初の項、次に最後の項を合わせて、真ん中が合うまで組み合わせを変えるパズルだよ。',
      ],
      alternativeMethod:
        '両はしの係数を2数の積に分けて縦にならべ、ななめにかけた和を調べる「たすきがけ」でも求められるよ。',
    },
  }),

  grouping: ([left, right], source) => ({
    title: '2つの組に分ける',
    body: `全体に共通因数がないので、$${left}$と$${right}$に分けて、それぞれ因数分解する。同じかっこが現れるから、それをくくり出せるよ。`,
    narration:
      '同じ文字をふくむ項どうしを、組にしてみよう。かっこも、1つの文字のようにくくり出せるよ。',
    reason:
      'たす順番は変えてよいから、組に分けても式は同じ。共通因数が見えるように、分け方をくふうしているんだ。',
    focus: '一部の項だけなら？',
    hints: [
      `${source}の全部の項に共通な因数はないね。一部の項だけならどうかな。`,
      `$${left}$だけを因数分解してみよう。残りの項から、同じかっこを作れないかな。`,
    ],
    finish: '同じかっこを1つの文字とみて、くくり出そう。',
    mistake: SIGN_MISTAKE,
    lesson: {
      takeaway: '項が多い式は、組に分けて共通のかっこを作る。',
      simplerExplanations: [
        `$${left}$と$${right}$を、別々の小さな問題だと思って因数分解してみよう。`,
        '同じかっこが2つ出たら、それを$M$と書こう。共通因数をくくり出す、いつもの問題になるよ。',
      ],
      alternativeMethod: `$${left.letters[0]}$をふくむ項とふくまない項に分けて、整理してもいいよ。`,
    },
  }),

  substituteBracket: sums => ({
    title: '1つの文字におきかえる',
    body: `かっこは1つの数を表している。${describeSubstitutions(sums)}とおくと、式が短くなって、使える方法が見えてくる。`,
    narration:
      'あわてて展開しないのがこつだよ。かたまりのまま見ると、知っている形になるね。',
    reason: `$${sums[0]}$に名前をつけただけだから、式の意味は同じ。展開すると項がふえて、かえって因数が見えにくくなるんだ。`,
    focus: '同じまとまりは？',
    hints: [
      '展開する前に、式全体をながめよう。ひとまとまりとみられる部分はないかな。',
      `${describeSubstitutions(sums)}とおくと、どんな式になるかな。`,
    ],
    lesson: {
      takeaway: 'かっこを1つの文字とみて因数分解し、最後にもどす。',
      simplerExplanations: [
        `$${sums[0]}$を丸で囲んで、1つの文字だと思って式をながめてみよう。`,
        '長い名前にあだ名をつけるのと同じだよ。計算の間だけ$M$とよんで、最後に本名にもどそう。',
      ],
      alternativeMethod: `$${sums[0]}$のかっこをいったん展開し、同類項をまとめてから因数分解しても、同じ答えになるよ。`,
    },
  }),

  restoreBracket: (sums, source) => ({
    ...FACTORING_WORDING.substituteBracket(sums, source),
    title: 'もとの式にもどす',
    body: `$M$は自分でつけた名前だから、答えには残せない。${describeSubstitutions(sums)}とおいたのをもどして、かっこの中を整理しよう。`,
    narration: 'もどしたあと、かっこの中にまとめられる項がないかを確かめよう。',
    reason: `問題の式に$M$はなかったね。$M$と$${sums[0]}$は等しいから、入れかえても式の値は変わらないよ。`,
  }),

  expandFirst: (_, source) => ({
    title: 'いったん整理する',
    body: 'このままでは共通因数も公式も見えない。かっこをはずして同類項をまとめ、次数の高い順にならべよう。',
    narration:
      '一部がかけ算の形でも、式全体が積になっていなければ、因数分解は終わっていないよ。',
    reason: `${source}は、全体としてはまだ和の形。整理すると、公式が使える形になるんだ。`,
    focus: 'このままでは見えない',
    hints: [
      `${source}は、このままで共通因数や公式が見つかるかな。`,
      'かっこをはずして同類項をまとめると、どんな式になるかな。',
    ],
  }),
};
