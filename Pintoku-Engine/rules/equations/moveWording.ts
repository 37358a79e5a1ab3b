import type {EquationMove, EquationMoveKind} from './EquationDerivation';

export interface MoveWording {
  title: string;
  /** What is done and why it is allowed or useful. */
  body: string;
  narration: string;
  reason: string;
  /** Labels the arrow between two lines of working. */
  note: string;
  /** The first hint's title. */
  focus: string;
  /** For a first move: what to notice, then what to try. Each ends in a question. */
  hints: [string, string];
}

const WORDING_BY_KIND: Record<
  EquationMoveKind,
  (operands: string[], unknown: string) => MoveWording
> = {
  crossMultiply: ([first, second, third, fourth]) => ({
    title: '比例式の性質を使う',
    body: `比例式では、外側の項の積と内側の項の積が等しい。外側は${first}と${fourth}、内側は${second}と${third}だね。`,
    narration:
      '外側どうし、内側どうしをかけよう。比の記号がなくなって、いつもの方程式になるよ。',
    reason: `比が等しいとは、比の値が等しいこと。比の値を分数で書いて、両辺に${second}と${fourth}をかけると、この式になるんだ。`,
    note: '外側の積と内側の積',
    focus: '2つの比が等しい',
    hints: [
      `${first}と${second}の比が、${third}と${fourth}の比に等しいね。比のない方程式になおせないかな。`,
      '比例式には、積が等しくなる2つの組があるよ。どの項とどの項をかければいいかな。',
    ],
  }),
  swapSides: (_, unknown) => ({
    title: '両辺を入れかえる',
    body: `${unknown}が右辺にあるので、左辺と右辺をそっくり入れかえる。等しいものどうしだから、符号は変わらないよ。`,
    narration:
      'てんびんを反対側から見ても、つり合ったままだね。求めたい文字を左に持ってくると、考えやすくなるよ。',
    reason: `めざす形は「${unknown}＝〜」だから、先に${unknown}を左辺に置いておくんだ。移項とちがって、符号はそのままだよ。`,
    note: '左右を入れかえる',
    focus: '文字はどちらの辺？',
    hints: [
      `めざす形は「${unknown}＝〜」。いま${unknown}は、左辺と右辺のどちらにあるかな。`,
      `左辺と右辺をそっくり入れかえても、等式は成り立つよ。そのあと、${unknown}のまわりの何をなくせばいいかな。`,
    ],
  }),
  clearFractions: ([factor]) => ({
    title: '分母をはらう',
    body: `両辺に同じものをかけても等式は成り立つ。どの分母でも約分できる${factor}をかければ、分数がなくなるよ。`,
    narration: `両辺のすべての項に${factor}をかけるよ。分数でない項にも、忘れずにかけよう。`,
    reason: `${factor}はどの分母でもわりきれるから、かけると分母が全部消える。左右に同じ数をかけるので、解は変わらないよ。`,
    note: `両辺に${factor}をかける`,
    focus: '分母をなくしたい',
    hints: [
      '分数があると計算しにくいね。両辺に何をかければ、分母が全部消えるかな。',
      `両辺に${factor}をかけてみよう。それぞれの項は、どう変わるかな。`,
    ],
  }),
  clearDecimals: ([factor]) => ({
    title: '係数を整数にする',
    body: `両辺に同じ数をかけても等式は成り立つ。${factor}をかければ、小数が全部整数になるよ。`,
    narration: `両辺のすべての項を${factor}倍するよ。もともと整数だった項も、忘れずに${factor}倍しよう。`,
    reason: `小数のけた数がいちばん多い項に合わせて${factor}倍するんだ。左右を同じだけ倍にするので、解は変わらないよ。`,
    note: `両辺に${factor}をかける`,
    focus: '小数をなくしたい',
    hints: [
      '小数があると計算しにくいね。両辺を何倍すれば、全部整数になるかな。',
      `両辺に${factor}をかけてみよう。それぞれの項は、どう変わるかな。`,
    ],
  }),
  removeBrackets: ([first]) => ({
    title: 'かっこをはずす',
    body: `かっこの中の項は、そのままでは移項できない。分配法則で${first}のかっこをはずそう。`,
    narration:
      'かっこの中の、すべての項にかけるよ。かっこの前の数は、符号ごとかけよう。',
    reason: `${first}は、かっこの中全体で1つのまとまり。項をばらばらにしないと、文字の項と数の項に分けられないんだ。`,
    note: 'かっこをはずす',
    focus: 'かっこに注目',
    hints: [
      `${first}にはかっこがあるね。このままで、文字の項と数の項に分けられるかな。`,
      `まず分配法則を使おう。${first}のかっこをはずすと、どんな式になるかな。`,
    ],
  }),
  evaluateTerms: ([first]) => ({
    title: '項ごとに計算する',
    body: `${first}は、全体で1つの項。先に計算して簡単な形にしておくと、符号をまちがえにくい。`,
    narration: '1つの項ごとに、まず符号を決めて、それから数を計算しよう。',
    reason: `${first}を同じ値のまま書きなおすだけだから、等式はそのまま成り立つんだ。`,
    note: '計算する',
    focus: '先に計算できるのは？',
    hints: [
      '移項する前に、式をよく見よう。先に簡単にできる項はないかな。',
      `${first}を簡単にすると、どうなるかな。`,
    ],
  }),
  transpose: (operands, unknown) => {
    const [first] = operands;
    const terms = operands.slice(0, 3).join('と');
    const magnitude = first.replace(/^\$[-+]/, '$');
    const [continuative, plain] = first.startsWith('$-')
      ? [`に${magnitude}をたして`, `に${magnitude}をたす`]
      : [`から${magnitude}をひいて`, `から${magnitude}をひく`];
    return {
      title: '移項する',
      body: `両辺${operands.length > 1 ? 'に同じものをたしてもひいて' : continuative}も等式は成り立つ。だから${terms}${operands.length > 3 ? 'など' : ''}は、符号を変えて反対の辺へ移せるよ。`,
      narration: `両辺${plain}と、片方では消えて、もう片方には符号が逆になって現れるね。これが移項だよ。`,
      reason: `${first}を消すために、両辺${plain}んだ。反対の辺にはその分が残るから、符号が変わって移ったように見えるよ。`,
      note: '符号を変えて移項',
      focus: '文字と数を分けたい',
      hints: [
        `左辺を${unknown}の項だけにしたいね。反対の辺へ移したい項はどれかな。`,
        `両辺に同じことをすれば、つり合ったままだよ。${first}を消すには、両辺に何をすればいいかな。`,
      ],
    };
  },
  combine: ([first]) => ({
    title: '項をまとめる',
    body: `${first}は、${/[a-zA-Zℓ]/.test(first.replace(/\\[a-z]+/g, '')) ? '文字の部分が同じ項どうしを' : '数だけの式だから、計算して'}まとめられる。値は変わらないから、等式も成り立ったままだよ。`,
    narration:
      '同じ仲間の項を、符号に気をつけて計算しよう。式がぐっと短くなるよ。',
    reason: `${first}のように項がいくつもあると、最後に何でわればいいかが見えないね。同じ種類の項を1つにしておくと、あと1歩で解ける形になるんだ。`,
    note: 'まとめる',
    focus: '同じ仲間の項は？',
    hints: [
      '移項する前に、式をよく見よう。同じ辺の中に、まとめられる項はないかな。',
      `${first}を計算すると、どんな簡単な式になるかな。`,
    ],
  }),
  reduce: ([divisor]) => ({
    title: '係数を簡単にする',
    body: `両辺を同じ数でわっても等式は成り立つ。どの項も${divisor}でわると、あとの計算が楽になるよ。`,
    narration: `すべての項を${divisor}でわるよ。数が簡単になると、まちがいも減るね。`,
    reason: `左右をそろって${divisor}でわるだけだから、解は変わらない。わらなくても解けるけれど、計算が大変になるよ。`,
    note: `両辺を${divisor}でわる`,
    focus: '係数を見くらべよう',
    hints: [
      '係数をよく見よう。どの項もわりきれる数はないかな。',
      `両辺を${divisor}でわってみよう。どんな方程式になるかな。`,
    ],
  }),
  divide: ([divisor], unknown) => ({
    title: `両辺を${divisor}でわる`,
    body: `左辺には${divisor}がかけてある。両辺を同じものでわっても等式は成り立つから、${divisor}でわろう。`,
    narration: `かけ算をもとにもどすのは、わり算だね。右辺も同じように${divisor}でわるよ。`,
    reason: `${divisor}はたしてあるのではなく、かけてあるから、移項ではなくせない。わり算でなくすと、${unknown}を取り出せるんだ。`,
    note: `両辺を${divisor}でわる`,
    focus: 'たしてある？ かけてある？',
    hints: [
      `左辺を${unknown}だけにしたいね。左辺の${divisor}は、たしてあるのかな、かけてあるのかな。`,
      `両辺に同じことをすれば、つり合ったままだよ。かけてある${divisor}をなくすには、両辺に何をすればいいかな。`,
    ],
  }),
  multiply: ([reciprocal, coefficient], unknown) => ({
    title: `両辺に${reciprocal}をかける`,
    body: `係数の${coefficient}に逆数をかけると1になる。両辺に同じ数をかけても等式は成り立つから、${reciprocal}をかけよう。`,
    narration: `逆数をかけると、左辺の係数がちょうど1になるね。右辺にも同じ${reciprocal}をかけるよ。`,
    reason: `${coefficient}でわることは、逆数の${reciprocal}をかけることと同じ。分数の係数は、かけ算のほうが楽になくせるよ。`,
    note: `両辺に${reciprocal}をかける`,
    focus: '係数は分数',
    hints: [
      `左辺を${unknown}だけにしたいね。${unknown}の係数はいくつかな。`,
      `係数の${coefficient}を1にしたいね。両辺に何をかければいいかな。`,
    ],
  }),
};

/** `letterLatex` is the unknown that the moves isolate. */
export function describeEquationMove(
  {kind, operands}: EquationMove,
  letterLatex: string,
): MoveWording {
  return WORDING_BY_KIND[kind](
    operands.map(latex => `$${latex}$`),
    `$${letterLatex}$`,
  );
}
