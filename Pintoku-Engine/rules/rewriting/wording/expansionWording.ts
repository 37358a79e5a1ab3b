import {joinTerms, type Polynomial} from '../../../math/Polynomial';
import {buildAreaFigure} from '../../factoring/factorFigures';
import type {EXPANSION_RULES} from '../expansionRules';
import type {SHORTCUT_RULES} from '../shortcutRules';
import type {DescribeRewrite, RewriteWording} from '../types';
import {LETTER_WORDING} from './letterWording';

function describeArea(
  rowTerms: Polynomial[],
  columnTerms: Polynomial[],
  takeaway: string,
): Pick<RewriteWording, 'buildPicture' | 'finish' | 'lesson'> {
  const [height, width] = [rowTerms, columnTerms].map(joinTerms);
  return {
    buildPicture: hidesResult =>
      buildAreaFigure(rowTerms, columnTerms, hidesResult ? 'cells' : undefined),
    finish: 'それぞれの部分を、符号に気をつけて計算しよう。',
    lesson: {
      takeaway,
      simplerExplanations: [
        `縦が$${height}$、横が$${width}$の長方形を考えよう。小さい長方形の面積を全部たすと、全体の面積になるよ。`,
        '$12×13$を$(10+2)×(10+3)$とみると、$100+30+20+6$だね。どの組も1回ずつかければいいんだ。',
      ],
      alternativeMethod: `$${width}$をひとまとまりとみて、まず$${rowTerms[0]}$をかけ、残りの項も順にかける、と分配法則をくり返してもいいよ。`,
    },
  };
}

export const EXPANSION_WORDING: Record<
  keyof typeof EXPANSION_RULES,
  DescribeRewrite
> = {
  squareFormula: ([x, a]) => {
    const sign = a.toSigned()[0];
    return {
      title: '平方の公式を使う',
      body: `同じ式どうしの積では、$${x}$と$${a}$の積が2回出てくる。だから$(a${sign}b)^2=a^2${sign}2ab+b^2$の形になるよ。`,
      narration:
        '図の中に、同じ積が2つあるね。それが、真ん中の項を2倍にする理由だよ。',
      reason: `$${joinTerms([x, a])}$を2つかけると、外側どうしと内側どうしで、同じ積が2つできるからだよ。`,
      focus: '2乗の意味',
      hints: [
        `2乗は、$${joinTerms([x, a])}$を2つかけることだね。$${x}$と$${a.abs()}$をそれぞれ2乗するだけでいいのかな。`,
        `$${joinTerms([x, a])}$どうしの積を、4つの部分に分けたよ。同じになる部分はどれとどれかな。`,
      ],
      mistake: {
        name: '真ん中の項の書き忘れ',
        hint: `$${x}$と$${a}$の積の2倍の項が、ぬけていないかな。`,
      },
      ...describeArea([x, a], [x, a], '2乗の展開は「2乗、積の2倍、2乗」。'),
    };
  },

  sumAndDifference: ([x, a]) => ({
    title: '和と差の積の公式',
    body: `$${x}$と$${a}$の、和と差の積になっている。真ん中の項が打ち消し合うから、$(a+b)(a-b)=a^2-b^2$が使えるよ。`,
    narration:
      '図の、ななめに向かい合う2つを見よう。符号だけがちがうから、たすと消えるね。',
    reason: `展開すると$${x.mul(a)}$と$${x.mul(a).neg()}$が出てきて、合わせると0になる。だから2乗の項だけが残るんだ。`,
    focus: 'ちがうのはどこ？',
    hints: [
      `どちらのかっこにも$${x}$と$${a}$があるね。2つのかっこで、ちがうのはどこかな。`,
      `4つの積を図に入れてみよう。$${x}$と$${a}$の積どうしをたすと、どうなるかな。`,
    ],
    mistake: {
      name: '2乗の差の符号のまちがい',
      hint: `$${a}$と$${a.neg()}$の積の符号は、どちらかな。`,
    },
    ...describeArea([x, a], [x, a.neg()], '和と差の積は、2乗の差になる。'),
  }),

  commonTermFormula: ([x, a, b]) => ({
    title: '和と積の公式を使う',
    body: `どちらのかっこにも$${x}$がある。展開すると、$${x}$には$${a}$と$${b}$の和がかかり、最後の項はその2つの積になる。`,
    narration:
      '図の、ななめに向かい合う2つは、同じ種類の項だね。それを先にまとめたのが、この公式だよ。',
    reason: `1つずつかけると、$${x.mul(a)}$と$${x.mul(b)}$が出てくる。この2つがまとまるから、真ん中は「和」になるんだ。`,
    focus: '共通な項は？',
    hints: [
      `2つのかっこで共通なのは$${x}$だね。ちがう部分は、符号もふくめて何と何かな。`,
      `4つの積を図に入れてみよう。$${a}$と$${b}$の和と積は、それぞれどこに出てくるかな。`,
    ],
    mistake: {
      name: '最後の項の符号のまちがい',
      hint: `$${a}$と$${b}$の積の符号を、もう一度確かめよう。`,
    },
    ...describeArea([x, a], [x, b], '共通の項があれば、真ん中は和、最後は積。'),
  }),

  commonPart: ([common]) => ({
    title: 'ひとまとまりとみる',
    body: `$${common}$を1つの文字$M$とみると、項が2つのかっこどうしの積になる。乗法公式で展開してから、$M$をもとにもどそう。`,
    narration:
      '長い式も、同じ部分をひとかたまりにすれば、知っている公式の形になるよ。',
    reason: `公式の文字には、$${common}$のような式を入れてもいいんだ。1つずつかけるより、計算がずっと少なくてすむよ。`,
    focus: '同じまとまりは？',
    hints: [
      'かっこの中の項が多いね。ひとまとまりにできる部分はないかな。',
      `$${common}$を$M$とおくと、どの乗法公式が使える形になるかな。`,
    ],
    lesson: {
      takeaway: '共通な部分を1つの文字とみると、公式が使える。',
      simplerExplanations: [
        `$${common}$を丸で囲んで、1つの文字だと思って式をながめてみよう。`,
        '長い名前にあだ名をつけるのと同じだよ。計算の間だけ$M$とよんで、最後に本名にもどそう。',
      ],
      alternativeMethod:
        'おきかえずに、左のかっこの各項を右のかっこの各項に1回ずつかけて、同類項をまとめてもいいよ。',
    },
  }),

  expandProduct: ([left, right]) => {
    const [rowTerms, columnTerms] = [left.splitTerms(), right.splitTerms()];
    return {
      title: 'すべての組をかける',
      body: `分配法則をくり返すと、$${left}$の各項を、$${right}$の各項に1回ずつかけることになる。積は${rowTerms.length * columnTerms.length}個できるよ。`,
      narration:
        'ます目に分けて考えると、かけ忘れがないね。それぞれの積を、全部たそう。',
      reason: `$${right}$を1つの数とみて分配法則を使い、そのあともう一度かっこをはずすと、全部の組の積が出てくるんだ。`,
      focus: 'どの項にかける？',
      hints: [
        `$${rowTerms[0]}$は、$${right}$のどの項にかければいいかな。`,
        `縦に$${left}$、横に$${right}$の項をならべたよ。それぞれの部分の積はどうなるかな。`,
      ],
      mistake: {
        name: 'かける組のぬけ',
        hint: `前どうし、後ろどうしだけをかけていないかな。積は${rowTerms.length * columnTerms.length}個できるはずだよ。`,
      },
      ...describeArea(
        rowTerms,
        columnTerms,
        '展開では、すべての項の組を1回ずつかける。',
      ),
    };
  },
};

export const SHORTCUT_WORDING: Record<
  keyof typeof SHORTCUT_RULES,
  DescribeRewrite
> = {
  distributeOverFractions: (values, source) => ({
    ...LETTER_WORDING.distribute(values, source),
    body: `$${values[0]}$は、かっこの中のどの分母でもわりきれる。分配法則でそれぞれの項にかければ、通分しなくても整数になるよ。`,
  }),

  commonNumber: ([common]) => ({
    title: '共通な数でまとめる',
    body: `どの積にも$${common}$がかけてある。分配法則を逆に使えば、$${common}$をかけるのは最後の1回だけですむ。`,
    narration:
      '同じ数をかっこの外に出すと、かっこの中が計算しやすい数になるよ。',
    reason: `どの項も「$${common}$のいくつ分」だから、いくつ分かを先に計算しても同じなんだ。`,
    focus: 'くり返し出てくる数',
    hints: [
      'そのまま計算すると大変だね。くり返しかけられている数はないかな。',
      `$${common}$をかっこの外に出すと、かっこの中には何が残るかな。`,
    ],
    lesson: {
      takeaway: '同じ数がかけてあれば、分配法則でまとめよう。',
      simplerExplanations: [
        `$${common}$を文字$a$だと思おう。同類項をまとめるのと同じ計算だよ。`,
        '同じ値段のパンを7個と3個買うなら、10個分をまとめて計算したほうが楽だね。',
      ],
      alternativeMethod: `$${common}$との積を1つずつ計算してから合わせても、同じ答えになるよ。`,
    },
  }),

  factorSquares: ([a, b, termCount]) => ({
    title: '因数分解の公式を使う',
    body: termCount.equals(2)
      ? `${a}の2乗と${b}の2乗の差だから、$a^2-b^2=(a+b)(a-b)$が使える。2乗を計算しなくてすむよ。`
      : `${a}と${b}の2乗と、その積の2倍がならんでいる。平方の公式を逆に使えば、2乗1回の計算になるよ。`,
    narration:
      '文字の公式は、どんな数でも成り立つよ。和や差を先に計算すると、楽な数になるね。',
    reason: `公式の文字に${a}と${b}を入れただけだよ。展開すれば、もとの式にもどることが確かめられるね。`,
    focus: '公式と同じ形は？',
    hints: [
      `${a}と${b}を文字だと思って見よう。どの因数分解の公式と同じ形かな。`,
      `${a}と${b}の和や差は、どんな数になるかな。`,
    ],
    lesson: {
      takeaway: '数の計算でも、因数分解の公式が使える形をさがそう。',
      simplerExplanations: [
        `${a}を$a$、${b}を$b$と書きかえて、先に因数分解してから数にもどそう。`,
        '小さい数でためそう。$3^2-2^2$と$(3+2)×(3-2)$は、同じ数になるね。',
      ],
      alternativeMethod: `${a}の2乗と${b}の2乗を筆算で求めて、そのまま計算しても確かめられるよ。`,
    },
  }),

  nearRoundProduct: ([round, a, b], source) => ({
    title: '乗法公式を使う',
    body: `$${round.add(a)}$を$${joinTerms([round, a])}$のように、きりのよい${round}をもとにして表す。すると乗法公式が使えて、暗算できる積だけになる。`,
    narration:
      '文字の公式は、どんな数でも成り立つよ。大きい正方形と、小さい部分に分けて考えよう。',
    reason: `${round}の2乗や${round}との積は簡単に求められる。数を分けて書いても、値は変わらないからね。`,
    focus: 'きりのよい数に近い',
    hints: [
      `${source}の数は、どんなきりのよい数に近いかな。`,
      `${round}との和や差で書きなおすと、どの乗法公式が使えるかな。`,
    ],
    mistake: {
      name: '乗法公式の使いまちがい',
      hint: '図の4つの部分を、符号もふくめて全部たしたかな。',
    },
    ...describeArea(
      [round, a],
      [round, b],
      'きりのよい数との和や差になおすと、乗法公式が使える。',
    ),
  }),

  nearRoundFactor: (values, source) => {
    const [multiplier, round, offset] = values;
    return {
      ...LETTER_WORDING.distribute(values, source),
      body: `$${round.add(offset)}$を$${joinTerms([round, offset])}$とみる。分配法則でそれぞれに$${multiplier}$をかければ、暗算できる積だけになるよ。`,
      focus: 'きりのよい数に近い',
      hints: [
        `$${round.add(offset)}$は、どんなきりのよい数に近いかな。`,
        `$${round}$と$${offset}$に分けて、それぞれに$${multiplier}$をかけるとどうなるかな。`,
      ],
    };
  },

  roundPair: ([first, second]) => ({
    title: 'かける順番を変える',
    body: `乗法は、どの順にかけても積が変わらない。きりのよい数になる$${first}$と$${second}$を、先にかけよう。`,
    narration:
      '左から順にかけなくてもいいんだね。相性のよい組を先に見つけよう。',
    reason: '乗法の交換法則と結合法則は、負の数があっても成り立つからだよ。',
    focus: '相性のよい組は？',
    hints: [
      '左から順にかけると大変だね。かけるときりのよい数になる組はないかな。',
      `$${first}$と$${second}$を先にかけると、残りはどんな計算になるかな。`,
    ],
  }),
};
