import {formatList} from '../../algebra/display';
import {buildDistributionFigure} from '../figures';
import {getLetterPart, type LETTER_RULES} from '../letterRules';
import type {DescribeRewrite} from '../types';

export const LETTER_WORDING: Record<
  keyof typeof LETTER_RULES,
  DescribeRewrite
> = {
  monomialQuotient: ([divisor], source) => ({
    title: '1つの分数にする',
    body: `わり算は分数で表せる。先に符号を決めて、かけるものを分子に、わるものを分母に書こう。分母は$${divisor}$になるよ。`,
    narration:
      'わり算の記号のすぐ後ろが、分母にいくよ。上と下をくらべて、約分できるかも見ておこう。',
    reason:
      '文字も数の代わりだから、分母と分子に同じ文字があれば、数と同じように約分できるんだ。',
    focus: '分母にくるのは？',
    hints: [
      `${source}を分数の形で書くとき、分母にくるのはどれかな。`,
      `分母の$${divisor}$と分子をくらべよう。約分できる数や文字はあるかな。`,
    ],
    finish: '数は数どうし、文字は同じ文字どうしで約分しよう。',
    mistake: {
      name: '商の符号のまちがい',
      hint: `${source}の中の−の個数を数えよう。符号はどうなるかな。`,
    },
    lesson: {
      takeaway: '単項式の除法は、分数の形にして約分しよう。',
      simplerExplanations: [
        `${source}を、符号、数、文字の3つに分けて、1つずつ決めていこう。`,
        '$\\frac{5×7}{7}$は7で約分できるね。7のところが文字になっても、同じように消せるよ。',
      ],
      alternativeMethod:
        'わる式の逆数をかける形になおしてから、係数どうし、文字どうしを計算してもいいよ。',
    },
  }),

  monomialProduct: ([first, second], source) => ({
    title: '数どうし、文字どうし',
    body: `${source}は、かけ算だけの式。かける順番は変えてよいから、係数の積に文字の積をかければいい。`,
    narration:
      '数を前に、文字を後ろに集めるよ。符号、数、文字の順に決めていこう。',
    reason: `$${first}$も$${second}$も、数や文字をかけ合わせたもの。乗法の交換法則と結合法則で、自由に組みかえられるんだ。`,
    focus: '数の部分と文字の部分',
    hints: [
      `${source}の中で、数の部分と文字の部分はそれぞれどれかな。`,
      `$${first}$と$${second}$を、数どうし、文字どうしでかけてみよう。符号はどうなるかな。`,
    ],
    finish: '数の積を前に書き、×を省こう。同じ文字の積は累乗で表すよ。',
    mistake: {
      name: '積の符号のまちがい',
      hint: `${source}の中の−の個数を数えよう。符号はどうなるかな。`,
    },
    lesson: {
      takeaway: '単項式の乗法は、係数の積に文字の積をかける。',
      simplerExplanations: [
        `${source}の省かれている×を全部書いてから、数を前、文字を後ろにならべかえてみよう。`,
        '$2×7×5$は、$2×5$を先にしても同じだね。7のところが文字でも、数だけ先にかけていいんだ。',
      ],
      alternativeMethod: `縦が$${first.abs()}$、横が$${second.abs()}$の長方形の面積と考えて、あとから符号をつけてもいいよ。`,
    },
  }),

  divideTerms: ([divisor, ...terms]) => ({
    title: 'すべての項をわる',
    body: `全体を$${divisor}$でわることは、それぞれの項を$${divisor}$でわることと同じ。${formatList(terms)}を1つずつわろう。`,
    narration:
      '最初の項だけでなく、全部の項をわるよ。符号も、1つずつ確かめよう。',
    reason: `$${divisor}$でわるのは逆数をかけることだから、分配法則がそのまま使えるんだ。`,
    focus: 'わられるのはどこまで？',
    hints: [
      `$${divisor}$でわられるのは、$${terms[0]}$だけかな、式全体かな。`,
      `項ごとに分数の形にしてみよう。$${terms[1]}$を$${divisor}$でわると、符号はどうなるかな。`,
    ],
    finish: 'それぞれの分数で、符号を決めてから約分しよう。',
    mistake: {
      name: '後ろの項のわり忘れ',
      hint: `$${terms[1]}$も、$${divisor}$でわったかな。`,
    },
    lesson: {
      takeaway: '多項式をわるときは、すべての項をわる。',
      simplerExplanations: [
        `$${terms[0]}$をわる計算と、$${terms[1]}$をわる計算に分けて、別々にやってみよう。`,
        'あめとガムの入ったふくろを等分するときは、あめもガムも両方分けるよね。式の項も同じだよ。',
      ],
      alternativeMethod: `$${divisor}$の逆数をかける式になおして、分配法則でかっこをはずしてもいいよ。`,
    },
  }),

  cancelDenominator: ([denominator, numerator]) => ({
    title: '先に約分する',
    body: `かける数と分母の$${denominator}$は約分できる。分子の$${numerator}$はひとまとまりだから、かっこをつけて残すよ。`,
    narration:
      '先に約分すると、分数が消えて計算が楽になるね。分子のかっこを忘れないようにしよう。',
    reason: `分数の横線には、$${numerator}$全体をまとめるはたらきがある。横線がなくなるときは、代わりにかっこが必要なんだ。`,
    focus: '分母とかける数',
    hints: [
      `分母の$${denominator}$と、かける数をくらべよう。先にできることはないかな。`,
      `約分して残った数は、分子$${numerator}$のどの項にかかるかな。`,
    ],
  }),

  distribute: ([multiplier, ...terms], source) => {
    const signRule = multiplier.hasMinusSign
      ? `${source}は、かっこの中全体をひくという意味。だから、すべての項の符号を変えてはずす。`
      : `${source}をたすことは、${formatList(terms)}を順にたすのと同じだから、そのままはずせる。`;
    const isSignOnly = multiplier.abs().equals(1);
    return {
      title: isSignOnly ? 'かっこをはずす' : '分配法則を使う',
      body: isSignOnly
        ? signRule
        : `かっこ全体を$${multiplier}$倍することは、中のどの項も$${multiplier}$倍すること。${formatList(terms)}のすべてにかけよう。`,
      summary: isSignOnly
        ? `${source}は、${multiplier.hasMinusSign ? '前が−だから、すべての項の符号を変えて' : 'そのまま'}はずす。`
        : `${source}では、${multiplier.hasMinusSign ? '符号ごと' : ''}$${multiplier}$を${formatList(terms)}にかける。`,
      narration:
        'かっこの中の、後ろの項に気をつけよう。前にマイナスがあるときは、後ろの項の符号も変わるよ。',
      reason: multiplier.equals(-1)
        ? `${source}は、$${terms[0]}$だけでなく$${terms[1]}$もひくという意味だよ。ひくことは符号を変えてたすことと同じだから、どの項も符号が変わるんだ。`
        : `かっこは、$${terms[0]}$と$${terms[1]}$がセットになったふくろのようなもの。ふくろにした計算は、中身の全部にはたらくんだ。`,
      focus: 'かっこの前に注目',
      hints: [
        isSignOnly
          ? `${source}のかっこをはずしたいね。かっこの前が−のとき、中の項の符号はどうなるかな。`
          : `${source}の$${multiplier}$は、かっこの中のどの項にかかっているかな。`,
        `矢印の先の項を、1つずつ計算しよう。$${terms[1]}$は、かっこの外に出るとどうなるかな。`,
      ],
      finish: 'それぞれの積を、符号に気をつけて計算しよう。',
      buildPicture: () => buildDistributionFigure(multiplier, terms),
      mistake: {
        name: 'かっこの後ろの項の計算忘れ',
        hint: 'かっこの前の数や符号を、後ろの項にもかけたかな。1つずつ確かめよう。',
      },
      lesson: {
        takeaway: 'かっこの前の数や符号は、中のすべての項にかける。',
        simplerExplanations: [
          `$${terms[0]}$に$${multiplier}$をかける、$${terms[1]}$に$${multiplier}$をかける、と1つずつ別の行に書いてみよう。`,
          'パンとジュースのセットを3つ買うと、パンも3つ、ジュースも3つだね。かっこをはずすのも同じ考えだよ。',
        ],
        alternativeMethod: isSignOnly
          ? '同じ種類の項が縦にそろうように式を上下に書いて、筆算のように計算してもいいよ。'
          : `縦が$${multiplier.abs()}$の長方形を、横の長さで項ごとに区切った面積図で考えてもいいよ。`,
      },
    };
  },

  commonDenominator: ([denominator]) => ({
    title: '通分して1つの分数に',
    body: `分母を$${denominator}$にそろえれば、分子どうしを計算できる。分子はひとまとまりだから、かっこをつけてから何倍かするよ。`,
    narration:
      '方程式とちがって、分母をはらうことはできないよ。分母は最後まで残しておこう。',
    reason: `分母と分子に同じ数をかけても、式の値は変わらない。でも全体を$${denominator}$倍すると値が変わってしまうから、通分するんだ。`,
    focus: '分母がちがう',
    hints: [
      'これは方程式ではなく、式の計算だね。分母をいくつにそろえればいいかな。',
      `分母を$${denominator}$にするとき、それぞれの分子全体を何倍すればいいかな。`,
    ],
    mistake: {
      name: '式の計算で分母をはらう',
      hint: `分母の$${denominator}$が消えていないかな。分母をはらえるのは、等式のときだけだよ。`,
    },
    lesson: {
      takeaway: '分数の式は、分子にかっこをつけて通分しよう。',
      simplerExplanations: [
        `分子を1つの箱だと思おう。分母を$${denominator}$にするために何倍かしたら、箱の中身も全部同じだけ倍にするよ。`,
        '$\\frac{1}{2}+\\frac{1}{3}$を$\\frac{3+2}{6}$とするのと同じだよ。分子が式になっただけなんだ。',
      ],
      alternativeMethod:
        '「分数×（分子の式）」の形になおして、分配法則でかっこをはずしてから、同類項をまとめてもいいよ。',
    },
  }),

  reduceFraction: terms => ({
    title: '約分して整える',
    body: `分母と分子全体を同じ数でわっても、値は変わらない。分子は${formatList(terms)}の全部がわれるときだけ、約分できるよ。`,
    narration:
      '分子の片方の項だけで、約分してはいけないよ。全部の項と分母を見くらべよう。',
    reason: `分子は、$${terms[0]}$と$${terms[1]}$を合わせて1つの数だから、片方だけわると大きさが変わってしまうんだ。`,
    focus: '分子はひとまとまり',
    hints: [
      `分子の$${terms[0]}$と$${terms[1]}$は、ひとまとまりだね。全体で約分できる数はあるかな。`,
      `約分したあと、$${terms[1]}$の項と分母はそれぞれどうなるかな。`,
    ],
  }),

  combineLikeTerms: ([first, second]) => {
    const unit = `$${getLetterPart(first)}$`;
    const kind = first.hasRoot ? '根号の中' : '文字の部分';
    return {
      title: '同じ種類の項をまとめる',
      body:
        first.isRational || second.isZero
          ? '数の項どうしは、そのまま計算できる。文字や根号のついた項とは、種類がちがうからまとめられないよ。'
          : `$${first}$と$${second}$は、どちらも${unit}のいくつ分かを表している。${kind}が同じ項は、前の数どうしを計算して1つにできる。`,
      narration:
        '同じ色の項どうしをまとめるよ。項を動かすときは、前の符号もいっしょに連れていこう。',
      reason:
        first.isRational || second.isZero
          ? 'たす順番は変えてもよいから、数の項だけを集めて先に計算できるんだ。文字や根号のついた項は1つ分の大きさがちがうから、そのまま残すよ。'
          : `$${first}$も$${second}$も${unit}の何個分かだから、個数だけをたしひきできるんだ。分配法則を逆に使って、${unit}をかっこの外に出すのと同じだよ。`,
      focus: '同じ種類の項は？',
      hints: [
        `$${first}$と同じ種類の項は、どれかな。`,
        `同じ色の項どうしを集めよう。$${first}$と$${second}$を合わせると、どうなるかな。`,
      ],
      finish:
        '種類ごとに数を計算しよう。種類のちがう項は、そのままならべておくよ。',
      mistake: {
        name: '項の符号の見落とし',
        hint: `$${second.toSigned()}$は、前の符号までふくめて1つの項だよ。符号をつけたまま計算したかな。`,
      },
      lesson: {
        takeaway: `${kind}が同じ項だけを、1つにまとめられる。`,
        simplerExplanations: [
          `${unit}を箱1個と思おう。$${first}$は箱が$${first.div(getLetterPart(first))}$個分。同じ箱どうしなら、個数をたしひきできるね。`,
          'りんご3個とりんご2個は「りんご5個」とまとめられるけれど、りんごとみかんはまとめられないね。項も同じだよ。',
        ],
        alternativeMethod: `$${first}$の下に$${second}$がくるように、同じ種類の項を縦にそろえて書いて計算してもいいよ。`,
      },
    };
  },
};
