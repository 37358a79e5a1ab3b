import {parseExpression} from '@pintoku/common';
import {ONE, Polynomial} from '../../../math/Polynomial';
import {formatList} from '../../algebra/display';
import {buildDistanceFigure, buildMovesFigure} from '../figures';
import {createUnreducedFormatter, type NUMBER_RULES} from '../numberRules';
import type {DescribeRewrite, Lesson} from '../types';

/** Formats a term as `source` shows it, over the common denominator. */
function formatAsIn(source: string, term: Polynomial): string {
  return `$${createUnreducedFormatter(parseExpression(source.slice(1, -1))!)(term)}$`;
}

function describeMove(term: Polynomial): string {
  return `${term.hasMinusSign ? '左' : '右'}へ$${term.abs()}$`;
}

function buildSumLesson([first, second]: Polynomial[]): Lesson {
  const describeScore = (term: Polynomial) =>
    `$${term.abs()}$点${term.hasMinusSign ? 'の負け' : 'の勝ち'}`;
  return {
    takeaway: '加法と減法は、符号をふくめた「項」の和とみよう。',
    simplerExplanations: [
      `数直線の0に立ってみよう。まず${describeMove(first)}、次に${describeMove(second)}進むと、どこに着くかな。`,
      `ゲームの点数で考えよう。${describeScore(first)}と${describeScore(second)}を合わせると、何点の勝ち、または負けかな。`,
    ],
    alternativeMethod: `数直線で、$${first}$から${describeMove(second)}、というように、項の順に動いて求めてもいいよ。`,
  };
}

function buildPowerLesson(base: Polynomial, exponent: Polynomial): Lesson {
  return {
    takeaway: '指数が、どの部分についているかを先に確かめよう。',
    simplerExplanations: [
      `指数の${exponent}は「${exponent}倍」ではなく、「$${base}$を${exponent}個かけ合わせる」という意味だよ。`,
      '小さい数でくらべよう。$(-1)^2$は$(-1)×(-1)$、$-1^2$は$-(1×1)$。かっこがあるかどうかで、意味が変わるんだ。',
    ],
    alternativeMethod:
      exponent.compare(2) > 0
        ? `まず$${base.toBase()}^2$を計算して、そこへ$${base}$を1個ずつかけていってもいいよ。`
        : `先に$${base.abs().toBase()}^{${exponent}}$を計算して、あとからマイナスの個数で符号を決めてもいいよ。`,
  };
}

const describeSimplestForm: DescribeRewrite = (_, source) => {
  const isFraction = source.includes('\\frac');
  const hasLetter = /(?<![\\a-z])[a-z]/.test(source);
  return {
    title: isFraction ? '分数を簡単にする' : '式を整える',
    body: isFraction
      ? `分母と分子を同じ数でわっても、大きさは変わらない。${source}をいちばん簡単な形にしよう。`
      : `${source}は、もっと簡単に書ける。${hasLetter ? '符号を1つにまとめ、数は前に、文字はアルファベット順にするよ' : 'いらないかっこをはずして、符号を1つにまとめよう'}。`,
    narration:
      '答えは、いちばん簡単な形で書く約束だよ。符号もあわせて確かめよう。',
    reason:
      '同じ値でも書き方は何通りもあるから、だれが見てもくらべやすい形にそろえるんだ。',
    focus: '符号から考えよう',
    hints: [
      `${source}の符号は、＋と−のどちらになるかな。`,
      `${source}の中に、約分したり省いたりできるものはないかな。`,
    ],
  };
};

export const NUMBER_WORDING: Record<
  keyof typeof NUMBER_RULES,
  DescribeRewrite
> = {
  asFractions: (_, source) => ({
    title: '分数の形にそろえる',
    body: source.includes('.')
      ? `小数はいつでも分数になおせる。${source}を分数にすれば、わりきれない計算も正確にできるよ。`
      : `帯分数${source}は、整数と分数の和。仮分数になおすと、1つの数としてあつかえるよ。`,
    narration:
      '大きさは変えずに、書き方だけを変えるよ。形がそろうと、通分や約分が使えるね。',
    reason: `${source}のままでは、ほかの数と通分や約分ができないからだよ。`,
    focus: '数の形がばらばら',
    hints: [
      `${source}は、このままの形で計算しやすいかな。`,
      `${source}を、分母と分子だけの分数で表すとどうなるかな。`,
    ],
  }),

  negatedPower: ([base, exponent], source) => ({
    title: '累乗を計算する',
    body: `${source}の指数${exponent}がついているのは$${base}$だけ。$${base}$を${exponent}個かけてから、前の−をつけるよ。`,
    narration:
      'マイナスは、累乗される部分の外にあるね。だから、マイナスはくり返しかけないよ。',
    reason: `指数は、すぐ左の数やかっこにだけつく約束なんだ。符号もいっしょにかけたいときは$${base.neg().toBase()}^{${exponent}}$と書くよ。`,
    focus: '指数はどこにつく？',
    hints: [
      `${source}で、${exponent}乗されるのは$${base}$かな、$${base.neg()}$かな。`,
      `${source}を、指数を使わないかけ算の式で書くとどうなるかな。`,
    ],
    finish: 'かっこの中の積を求めて、−をつけよう。',
    mistake: {
      name: '指数がつく範囲のとりちがえ',
      hint: `${source}で、−もいっしょに${exponent}乗していないかな。指数がついているのは$${base}$だけだよ。`,
    },
    lesson: buildPowerLesson(base, exponent),
  }),

  power: ([base, exponent], source) => {
    const parity =
      exponent.toNumber() % 2 ? '奇数個だから符号は−' : '偶数個だから符号は＋';
    const remark = base.hasRoot
      ? '根号のついた数は、2乗すると根号の中の数になるよ。'
      : '累乗は1つのまとまりだから、ほかの計算より先にするよ。';
    return {
      title: '累乗を計算する',
      body: `${source}は、$${base}$を${exponent}個かけ合わせたもの。${base.hasMinusSign ? `負の数が${parity}になるよ。` : remark}`,
      summary: `${source}は、$${base}$を${exponent}個かける。`,
      narration: `右上の${exponent}は、かけ合わせる個数を表しているよ。${exponent}倍とまちがえないようにしよう。`,
      reason: `同じもののかけ算を短く書いたのが累乗なんだ。$${base}$全体を、${exponent}個ならべてかけるよ。`,
      focus: '指数の意味',
      hints: [
        `${source}の右上の${exponent}は、何を${exponent}個かけるという意味かな。`,
        `${source}を、指数を使わないかけ算の式で書いてみよう。符号はどうなるかな。`,
      ],
      finish: 'まず符号を決めて、それから残りの部分をかけよう。',
      mistake: base.hasMinusSign
        ? {
            name: '累乗の符号のまちがい',
            hint: `${source}では、負の数を${exponent}個かけるよ。符号はどうなるかな。`,
          }
        : {
            name: '累乗とかけ算の混同',
            hint: `${source}は${exponent}倍ではないよ。$${base}$を何個かけ合わせるのかな。`,
          },
      lesson: buildPowerLesson(base, exponent),
    };
  },

  absolute: ([value], source) => ({
    title: '絶対値を求める',
    body: `${source}は$${value}$の絶対値。数直線で、0から$${value}$までの距離のことだよ。`,
    narration: '距離には向きがないから、負の数にはならないね。',
    reason:
      '絶対値は、0からどれだけはなれているかだけを表すので、符号を取った数になるんだ。',
    focus: 'たて線の意味',
    hints: [
      `${source}の2本のたて線は、何を表す記号だったかな。`,
      `数直線で、$${value}$は0からどれだけはなれているかな。`,
    ],
    buildPicture: hidesResult =>
      buildDistanceFigure([value], hidesResult ? '?' : `$${value.abs()}$`),
    mistake: {
      name: '絶対値に符号をつける',
      hint: '絶対値は距離だよ。距離が負の数になることはあるかな。',
    },
  }),

  reciprocal: ([divisor]) => {
    const reciprocal = ONE.div(divisor).withDecimals(false).toSingleFraction();
    return {
      title: '逆数をかける',
      body: `$${divisor}$でわることは、逆数の$${reciprocal}$をかけることと同じ。乗法だけの式にすれば、順番を変えたり約分したりできる。`,
      narration: divisor.isRational
        ? '逆数は、分母と分子を入れかえた数だよ。符号はそのままにしておこう。'
        : '分数の横にある文字は、分子の仲間だよ。逆数にすると、文字は分母にくるね。',
      reason: `$${divisor}$と$${reciprocal}$の積は1。だから、$${divisor}$倍をもとにもどすわり算は、$${reciprocal}$倍と同じはたらきをするんだ。`,
      focus: 'わり算をなくしたい',
      hints: [
        `$${divisor}$でわる計算があるね。わり算は、どんなかけ算になおせたかな。`,
        `$${divisor}$にかけると1になるものが逆数だよ。逆数の分母と分子、符号はどうなるかな。`,
      ],
      mistake: {
        name: '逆数にし忘れ',
        hint: `÷を×に変えたとき、$${divisor}$を逆数にしたかな。`,
      },
      lesson: {
        takeaway: '除法は、逆数をかける乗法になおそう。',
        simplerExplanations: [
          `$${divisor}$を分数の形とみて、分母と分子をひっくり返すと$${reciprocal}$。÷を×に変えるのと、いつもセットで使うよ。`,
          '「2でわる」と「半分にする、つまり$\\frac{1}{2}$をかける」は同じだね。どんな数でわるときも同じなんだ。',
        ],
        alternativeMethod: `「$${divisor}$をかけると、わられるほうにもどるものは何か」と、かけ算の逆として考えてもいいよ。`,
      },
    };
  },

  signedProduct: (values, source) => {
    const negativeCount = values.filter(value => value.hasMinusSign).length;
    const operation = source.includes('\\div') ? '商' : '積';
    const signRule =
      negativeCount === 0
        ? `${source}は1つの項。負の数がないから、${operation}は正になるよ。`
        : `${source}には負の数が${negativeCount}個。${negativeCount % 2 ? '奇数個だから符号は−' : '偶数個だから符号は＋'}で、あとは絶対値どうしを計算すればいい。`;
    const hasZero = values.some(value => value.isZero);
    return {
      title: `${operation}の符号と絶対値`,
      body: hasZero
        ? `${source}には0がある。0は何倍しても何等分しても変わらないから、符号を考えなくていいよ。`
        : signRule,
      summary: `${source}も先に計算する。${hasZero || negativeCount === 0 ? '' : `負の数が${negativeCount}個だから、符号は${negativeCount % 2 ? '−' : '＋'}。`}`,
      narration: `${operation}は、まず符号、次に数、の順に決めるとまちがえにくいよ。`,
      reason: hasZero
        ? `0には＋も−もないね。${source}のように0をかけたり、0をわったりする計算では、符号を決めなくていいんだ。`
        : negativeCount === 0
          ? `${source}は正の数だけの計算だから、小学校と同じだよ。かけ算やわり算でつながった部分は、全体で1つの数を表すんだ。`
          : '負の数をかけたり、負の数でわったりするたびに、数直線での向きが反対になる。2回反対になるともとにもどるから、負の数の個数で符号が決まるんだ。',
      focus: '負の数はいくつ？',
      hints: [
        `${source}の中に、負の数は何個あるかな。`,
        `符号と絶対値を分けて考えよう。${source}の符号は、＋と−のどちらかな。`,
      ],
      finish: '符号は決まったね。かっこの中は、小学校と同じ計算だよ。',
      mistake: {
        name: '積や商の符号のまちがい',
        hint: `${source}の負の数の個数を数えよう。偶数個かな、奇数個かな。`,
      },
      lesson: {
        takeaway: '積や商の符号は、負の数が偶数個なら＋、奇数個なら−。',
        simplerExplanations: [
          `まず符号をかくして、${formatList(values.map(value => value.abs()))}だけで計算しよう。符号は最後につければいいよ。`,
          'マイナスは「回れ右」の合図だと思おう。1回なら反対向き、2回ならもとの向きだね。',
        ],
        alternativeMethod:
          '左から2つずつ、「同符号なら＋、異符号なら−」と決めながら計算してもいいよ。',
      },
    };
  },

  innerSum: (terms, source) => ({
    title: 'まとまりの中を先に',
    body: `${source}は、全体で1つの数を表している。先に計算して、1つの数になおそう。`,
    narration:
      '計算の順序は、累乗とかっこの中、次にかけ算とわり算、最後にたし算とひき算だよ。',
    reason: `${source}の値がわからないと、その外側の計算ができないからだよ。`,
    focus: 'どこから計算する？',
    hints: [
      `${source}は、ひとまとまりになっているね。この式は、どこから計算するのかな。`,
      `数直線で、$${terms[0]}$から${describeMove(terms[1])}進むと、どこに着くかな。`,
    ],
    buildPicture: hidesResult => buildMovesFigure(terms, hidesResult),
    lesson: {
      ...buildSumLesson(terms),
      takeaway: '累乗・かっこの中 → 乗除 → 加減の順に計算しよう。',
    },
  }),

  subtractionAsAddition: terms => {
    const [subtrahend, addend] = [terms[1].neg(), terms[1]].map(
      term => `$${term.toSigned()}$`,
    );
    return {
      title: '減法を加法になおす',
      body: `ひくことは、たすときと反対の向きに進むこと。だから${addend}をたせば、${subtrahend}をひいたのと同じになる。`,
      narration:
        'ひき算をたし算に変えて、ひく数の符号も変えるよ。ひかれる数は、そのままだね。',
      reason: `${subtrahend}をたすと${describeMove(terms[1].neg())}進む。ひくのはその逆だから${describeMove(terms[1])}進み、${addend}をたすのと同じになるんだ。`,
      focus: 'ひき算をなくしたい',
      hints: [
        `${subtrahend}をひく計算だね。ひき算は、どんなたし算になおせるかな。`,
        `数直線の$${terms[0]}$から出発しよう。${subtrahend}をひくとき、左右どちらへ進むかな。`,
      ],
      buildPicture: () => buildMovesFigure(terms, true),
      mistake: {
        name: 'ひく数の符号の変え忘れ',
        hint: `${subtrahend}をひくことは、何をたすことと同じかな。`,
      },
      lesson: {
        ...buildSumLesson(terms),
        takeaway: 'ひくことは、符号を変えた数をたすことと同じ。',
      },
    };
  },

  listTerms: terms => ({
    title: '項だけの式にする',
    body: `ひくことは、符号を変えてたすことと同じ。前が＋のかっこはそのまま、前が−のかっこは符号を変えてはずすと、${terms.length}つの項がならぶ。`,
    narration:
      'マイナスの数をひくところは、プラスに変わるよ。かっこがなくなると、式が見やすくなるね。',
    reason: `全部をたし算とみれば、${formatList(terms.slice(0, 4))}の順番を自由に入れかえられるようになるからだよ。`,
    focus: 'かっこの前の符号',
    hints: [
      `この式は、${terms.length}つの項の和とみることができるよ。かっこの前の記号は、＋と−のどちらかな。`,
      `$${terms[0]}$から順に、かっこをはずして項だけをならべると、どんな式になるかな。`,
    ],
    mistake: {
      name: 'ひく数の符号の変え忘れ',
      hint: '負の数をひくところを見直そう。かっこをはずすと、符号はどうなるかな。',
    },
  }),

  alignDenominators: ([denominator]) => ({
    title: '通分する',
    body: `分母がちがうと、大きさをくらべることも、たすこともできない。分母を最小公倍数の${denominator}にそろえよう。`,
    narration:
      '分母と分子に同じ数をかけても、大きさは変わらないね。符号はそのままだよ。',
    reason: `通分すると、どの項も$\\frac{1}{${denominator}}$の何個分かで表せて、整数と同じように計算できるんだ。`,
    focus: '分母がちがう',
    hints: [
      '分母がそろっていないね。このままで、絶対値の大きさをくらべられるかな。',
      `分母を${denominator}にそろえると、それぞれの分子はいくつになるかな。`,
    ],
  }),

  gatherSigns: (terms, source) => ({
    title: '同じ符号の項を集める',
    body: `加法は、順番を入れかえても和が変わらない。正の項（${terms
      .filter(term => !term.hasMinusSign)
      .map(term => formatAsIn(source, term))
      .join('、')}）と負の項を、それぞれまとめよう。`,
    narration:
      '項を動かすときは、前の符号もいっしょに動かすよ。同じ符号どうしなら、絶対値をたすだけだね。',
    reason:
      '右へ進む分と左へ進む分を先にまとめておけば、符号のちがう計算が最後の1回だけですむからだよ。',
    focus: '正の項と負の項',
    hints: [
      `$${terms[0]}$のように、符号までふくめて1つの項だよ。正の項と負の項は、それぞれどれかな。`,
      `${terms.length}つの項を、同じ符号どうしで集めよう。正の項の和と負の項の和は、それぞれいくつかな。`,
    ],
    lesson: buildSumLesson(terms),
  }),

  signedSum: (terms, source) => {
    const [first, second] = terms;
    const pair = `${formatAsIn(source, first)}と${formatAsIn(source, second)}`;
    const [larger, smaller] = terms.toSorted((left, right) =>
      right.abs().compare(left.abs()),
    );
    const isSameSign = first.hasMinusSign === second.hasMinusSign;
    const oppositeRule = larger.equals(smaller.neg())
      ? '絶対値が等しいから、行った分だけもどってくるよ。'
      : `打ち消し合うから、絶対値の差に、絶対値が大きい${formatAsIn(source, larger)}の符号をつける。`;
    const signRule = isSameSign
      ? `${pair}は同じ符号。同じ向きに続けて進むから、絶対値の和に共通の符号をつける。`
      : `${pair}は符号がちがう。${oppositeRule}`;
    return {
      title: isSameSign ? '同符号の和' : '異符号の和',
      body: smaller.isZero
        ? '0をたしてもひいても、数直線の上の位置は動かないよ。'
        : signRule,
      narration: `数直線で、0から${describeMove(first)}、そこから${describeMove(second)}進むと考えよう。`,
      reason: smaller.isZero
        ? `0は、右にも左にも進まないという意味だから、$${larger}$の分だけ考えればいいんだ。`
        : isSameSign
          ? '同じ向きに進むので、0からの距離はたし算になり、向きは変わらないんだ。'
          : `$${smaller.abs()}$の分は行ってもどるだけで消える。残るのは、長く進んだほうの向きだからだよ。`,
      focus: '2つの符号をくらべる',
      hints: [
        `$${first.toSigned()}$と$${second.toSigned()}$の和とみよう。符号は同じかな、ちがうかな。`,
        `0から${describeMove(first)}、そこから${describeMove(second)}進むよ。着くのは0の左かな、右かな。`,
      ],
      finish: '符号は決まったね。あとは、0からの距離を計算しよう。',
      buildPicture: hidesResult => buildMovesFigure(terms, hidesResult),
      mistake: {
        name: '和の符号や向きのまちがい',
        hint: `数直線で確かめよう。$${first}$から${describeMove(second)}進むと、どこに着くかな。`,
      },
      lesson: buildSumLesson(terms),
    };
  },

  simplestForm: describeSimplestForm,
  directEvaluation: describeSimplestForm,
};
