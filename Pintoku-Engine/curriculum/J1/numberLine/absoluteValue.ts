import {listIntegers} from '../../../math/integers';
import {Polynomial} from '../../../math/Polynomial';
import type {Random} from '../../../math/random';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {
  buildSelectionAnswer,
  readSelection,
  type Selection,
} from '../../../rules/ordering/selection';
import {
  buildDistanceFigure,
  buildNumberLine,
} from '../../../rules/rewriting/figures';
import {buildListAnswer} from '../../../rules/wording/answers';

const MAX_BOUND = 100;
const MAX_LISTED_COUNT = 25;
const BOUND_TESTS: Record<string, (comparison: number) => boolean> = {
  以上: comparison => comparison >= 0,
  以下: comparison => comparison <= 0,
  未満: comparison => comparison < 0,
  より小さ: comparison => comparison < 0,
  より大き: comparison => comparison > 0,
};

function listPractice(random: Random): [string, string, string] {
  return [
    `$-${random.pickInteger(2, 9)}.${random.pickInteger(1, 9)}$ の絶対値を答えなさい。`,
    `絶対値が${random.pickInteger(2, 15)}である数をすべて答えなさい。`,
    `絶対値が${random.pickInteger(3, 7)}${random.pickItem(['以下の', 'より小さい'])}整数は何個ありますか。`,
  ];
}

/** The absolute value of a number, or the numbers that have a given one. */
export const absoluteValueQuestion = defineQuestion<{
  value: Polynomial;
  isReverse: boolean;
}>({
  trigger: /絶対値/,
  readQuestion(reader) {
    const magnitude = reader.takeValue(
      '絶対値が<number>(?:である|[にと]なる|の)数',
    );
    const value =
      magnitude ??
      (reader.takeMatch(/(?:数の)?絶対値/) && reader.takeValue('<number>'));
    reader.takeMatch(/すべて|全て/);
    const isReverse = magnitude !== undefined;
    return (
      value?.isRational &&
      !(isReverse && value.compare(0) <= 0) && {value, isReverse}
    );
  },
  buildExplanation({value, isReverse}) {
    const points = isReverse ? [value, value.neg()] : [value];
    const answer = buildListAnswer(isReverse ? points : [value.abs()]);
    const figure = isReverse
      ? buildDistanceFigure(points, `$${value}$`, () => '?')
      : buildDistanceFigure(points, '?');
    return {
      hints: [
        {
          title: '絶対値とは',
          body: `絶対値は、数直線の上のある距離のことだよ。どこからの距離だったかな。`,
          narration: '言葉の意味を、数直線の絵で思い出してみよう。',
        },
        {
          title: '数直線で見る',
          body: isReverse
            ? `0から$${value}$だけはなれた点は、いくつあるかな。`
            : `$${value}$は、0からどれだけはなれているかな。`,
          narration: '右か左かは関係なく、はなれている長さだけを考えるよ。',
          figure,
        },
      ],
      steps: [
        {
          title: '0からの距離',
          body: isReverse
            ? `絶対値は0からの距離。距離が$${value}$の点は、0の右側と左側に1つずつある。\nその数は □`
            : `絶対値は0からの距離。距離に向きはないから、$${value}$から符号を取った数になる。\n絶対値は □`,
          narration: '符号は向きを、符号の後ろの数は距離を表しているんだね。',
          reason:
            '右へ進んでも左へ進んでも、同じだけ歩けば距離は同じ。だから絶対値には符号が関係しないんだ。',
          figure,
        },
      ],
      answer,
      conclusion: {
        check: `0との差は $0-${value.abs().neg().toOperand()}=${value.abs()}$`,
        takeaway: '絶対値は、数直線での0からの距離。',
        narration: `答えは${answer.text}。迷ったら、数直線をかいて0から測ろう。`,
      },
      mistakes: [
        {
          name: isReverse ? '負の数の書き落とし' : '絶対値に符号をつける',
          answerText: buildListAnswer([isReverse ? value : value.abs().neg()])
            .text,
          hint: isReverse
            ? '0の左側にも、同じ距離の点がないかな。'
            : '絶対値は距離だよ。距離が負になることはあるかな。',
        },
      ],
      simplerExplanations: [
        `家を0として、東を＋、西を−とするよ。$${value}$の絶対値は、家から何歩はなれているかと同じ意味だね。`,
        '数直線を0のところで折ると重なる2つの数は、絶対値が同じだよ。',
      ],
      alternativeMethod: `「絶対値は、＋や−の符号を取り去った数」と考えてもいいよ。`,
    };
  },
  generateSimilarProblems({isReverse}, random) {
    const [forward, reverse, harder] = listPractice(random);
    return isReverse ? [reverse, forward, harder] : [forward, reverse, harder];
  },
});

interface IntegerRange {
  bounds: {value: Polynomial; word: string}[];
  isByMagnitude: boolean;
  /** 1 or −1 when only positive or negative integers count. */
  sign: number | undefined;
  selection: Selection;
}

function listMatchingIntegers({
  bounds,
  isByMagnitude,
  sign,
}: Omit<IntegerRange, 'selection'>): number[] {
  return listIntegers(-MAX_BOUND, MAX_BOUND).filter(
    integer =>
      (sign ?? Math.sign(integer)) === Math.sign(integer) &&
      bounds.every(({value, word}) =>
        BOUND_TESTS[word](
          (isByMagnitude ? Math.abs(integer) : integer) - value.toNumber(),
        ),
      ),
  );
}

/** The integers between two bounds, or whose absolute value is. */
export const integerRangeQuestion = defineQuestion<IntegerRange>({
  trigger: /(?:絶対値|-).*(?:整|自然)数/,
  readQuestion(reader, {sentence}) {
    // A bound that is negative or outside the 絶対値 clause applies to the integer itself.
    if (/\d.*絶対値|絶対値.*(?:数.*\d|-)/.test(sentence)) {
      return null;
    }
    const isByMagnitude = reader.takeMatch(/絶対値が/) !== null;
    const between = reader
      .takeValues('<number>と<number>の間(?:にある|に|の)')
      .sort((left, right) => left.compare(right));
    const bounds = [
      ...between.map((value, index) => ({
        value,
        word: index ? 'より小さ' : 'より大き',
      })),
      ...Object.keys(BOUND_TESTS).flatMap(word =>
        reader
          .takeValues(`<number>${word}[いく]?`)
          .map(value => ({value, word})),
      ),
    ].sort((left, right) => left.value.compare(right.value));
    const signWord = reader.takeMatch(/[正負]の整数|自然数/)?.[0];
    const sign = signWord ? (signWord === '負の整数' ? -1 : 1) : undefined;
    const integers = listMatchingIntegers({bounds, isByMagnitude, sign});
    const selection = readSelection(reader);
    reader.takeMatches(/整数|数直線上|数/);
    const relevant =
      {smallest: integers.slice(0, 1), largest: integers.slice(-1)}[
        selection as string
      ] ?? integers;
    const isBounded = !relevant.some(
      integer => Math.abs(integer) === MAX_BOUND,
    );
    return (
      isBounded &&
      bounds.length > 0 &&
      integers.length > 0 &&
      relevant.length <= MAX_LISTED_COUNT && {
        bounds,
        isByMagnitude,
        sign,
        selection,
      }
    );
  },
  buildExplanation(range) {
    const {bounds, isByMagnitude, selection} = range;
    const matches = listMatchingIntegers(range);
    const isEndless = matches.length > MAX_LISTED_COUNT;
    const nearest =
      selection === 'smallest' ? matches.slice(0, 3) : matches.slice(-3);
    const integers = isEndless ? nearest : matches;
    const limit = bounds.at(-1)!;
    const condition = bounds
      .map(
        ({value, word}, index) =>
          `$${value}$${word.replace(/[さき]$/, index === bounds.length - 1 ? '$&い' : '$&く')}`,
      )
      .join('');
    const ends = bounds.flatMap(({value}) =>
      isByMagnitude ? [value, value.neg()] : [value],
    );
    const line = buildNumberLine([...ends, ...integers.map(Polynomial.from)]);
    line.ticks.push(
      ...ends.map(value => ({value: value.toNumber(), label: `$${value}$`})),
    );
    const {answer, question} = buildSelectionAnswer(selection, integers);
    const figure = {
      ...line,
      points: integers.map(value => ({value, tone: 'primary' as const})),
    };
    const flippedWord = limit.word === '以下' ? '未満' : '以下';
    return {
      hints: [
        {
          title: 'はしの数は入る？',
          body: `条件は「${isByMagnitude ? '絶対値が' : ''}${condition}」。$${limit.value}$ちょうどの数は、ふくまれるかな。`,
          narration:
            '以上と以下はその数をふくみ、より大きい、より小さい、未満はふくまないんだったね。',
        },
        {
          title: '数直線で範囲を見る',
          body: `あてはまる範囲を数直線でなぞろう。0や、0の左側も入るかな。`,
          narration: '整数には、正の整数だけでなく、0と負の整数もあるよ。',
          figure: line,
        },
      ],
      hintValues: ends.map(String),
      steps: [
        {
          title: 'あてはまる整数に印をつける',
          body: `${isByMagnitude ? '絶対値は0からの距離だから、0の左右両方を調べる。距離が' : '数直線では右ほど大きい。'}${condition}という条件に合う${range.sign ? `${range.sign > 0 ? '正' : '負'}の` : ''}整数に、印をつけよう。\n${question}`,
          narration: '左のはしから順に見ていくと、数え落としがないよ。',
          reason: `整数は、数直線に1ずつの間かくでならんでいる。$${limit.value}$のようなはしの位置さえ決まれば、残りは順に拾えるんだ。`,
          figure,
        },
      ],
      answer,
      conclusion: {
        check: `あてはまる整数は $${integers.join(',\\ ')}$${isEndless ? ' など' : ''}`,
        takeaway: 'はしの数が入るかどうかと、0を確かめよう。',
        narration: '数直線の印と、1つずつ照らし合わせてみよう。',
        figure,
      },
      mistakes: [
        {
          name: '0の数え忘れ',
          kept: integers.filter(Boolean),
          hint: '0も整数だよ。条件に合うか調べたかな。',
        },
        {
          name: '負の整数の数え忘れ',
          kept: integers.filter(integer => integer >= 0),
          hint: '0の左側の整数も調べたかな。',
        },
        {
          name: 'はしの数のあつかいのまちがい',
          kept: listMatchingIntegers({
            ...range,
            bounds: bounds.with(-1, {...limit, word: flippedWord}),
          }),
          hint: `$${limit.value}$ちょうどが入るかどうか、問題の言葉を確かめよう。`,
        },
      ]
        .filter(({kept}) => kept.length > 0)
        .map(({kept, ...mistake}) => ({
          ...mistake,
          answerText: buildSelectionAnswer(selection, kept).answer.text,
        })),
      simplerExplanations: [
        `0から順に1、2、3…と調べ、次に$-1$、$-2$、$-3$…と調べて、「${condition}」に合うものに丸をつけよう。`,
        '数直線を道、整数を電柱だと思おう。決められた区間の中に立っている電柱を探すんだ。',
      ],
      alternativeMethod:
        '正の整数、0、負の整数の3つに分けて調べてから、合わせてもいいよ。',
    };
  },
  generateSimilarProblems: (_, random) => [
    listPractice(random)[2],
    `$-${random.pickInteger(2, 4)}.5$ と $${random.pickInteger(1, 3)}.2$ の間にある整数をすべて答えなさい。`,
    `絶対値が${random.pickInteger(2, 3)}以上${random.pickInteger(5, 8)}未満の整数は何個ありますか。`,
  ],
});
