import Fraction from 'fraction.js';
import {getDigit, getPowerOfTen} from '../../math/decimals';
import {
  buildBlocksFigure,
  buildPlaceChart,
  listExponents,
} from '../../rules/arithmetic/placeValueFigures';
import {
  findExponent,
  readCountTerms,
} from '../../rules/shortQuestions/placeTerms';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {formatPlaceUnit, getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const placeValue = defineUnit({
  id: 'E1/placeValue',
  grade: 'E1',
  topic: 'かずの しくみ',
  prerequisiteId: 'E1/numberBonds',
  keywords: ['あわせた数', '位', 'まとまり'],
  examples: [
    '10が 7こと 1が 4こで □',
    '68は 10が □こと 1が □こ',
    '十のくらいが 5、一のくらいが 0の かずは □',
    '100を 6こ、1を 8こ あわせた 数を 書きましょう。',
    '1億を3こ、1万を450こ合わせた数を書きましょう。',
    '$2.135=1×□+0.1×□+0.01×□+0.001×□$',
  ],
  parentGuide: {
    method:
      '数字は書く場所（位）で大きさが決まることを、ブロックや位取りの表でたしかめます。何もない位には0を書きます。',
    commonMistake:
      '何もない位の0を書き忘れたり、「70と4」を704と書いたりしがちです。',
    questions: [
      '「この数字は、何がいくつあるということ？」',
      '「何もない位はある？」',
    ],
  },

  recognizeProblem(problem) {
    const {terms = [], total = null} = readCountTerms(problem) ?? {};
    const exponents = terms.map(term => findExponent(term.unit.value));
    if (
      terms.length < 2 ||
      exponents.includes(null) ||
      new Set(exponents).size < terms.length
    ) {
      return null;
    }
    const knownSum = terms.reduce(
      (sum, {unit, count}) => sum.add(unit.value.mul(count ?? 0)),
      new Fraction(0),
    );
    let rest = total ? total.value.sub(knownSum) : new Fraction(0);
    const parts = terms.map((term, index) => ({
      exponent: exponents[index]!,
      count: term.count ?? rest,
      isAsked: !term.count,
    }));
    for (const part of parts
      .filter(({isAsked}) => isAsked)
      .sort((left, right) => right.exponent - left.exponent)) {
      part.count = rest.div(getPowerOfTen(part.exponent)).floor();
      rest = rest.mod(getPowerOfTen(part.exponent));
    }
    return rest.equals(0) &&
      parts.every(({count}) => count.gte(0) && count.d === 1n)
      ? {parts, total: total?.value ?? knownSum, isComposing: total === null}
      : null;
  },

  buildExplanation({parts, total, isComposing}) {
    const [first] = parts;
    const firstUnit = formatPlaceUnit(first.exponent);
    const exponents = parts.map(part => part.exponent);
    const amounts = parts.map(({count, exponent}) =>
      count.mul(getPowerOfTen(exponent)),
    );
    const emptyExponent = listExponents([total]).find(
      exponent => getDigit(total, exponent) === 0,
    );
    const answer = isComposing
      ? buildAnswer(total)
      : buildListAnswer(
          parts.filter(part => part.isAsked).map(part => part.count),
        );
    const description = parts
      .map(
        ({exponent, count, isAsked}) =>
          `${formatPlaceUnit(exponent)}が ${isAsked ? '□' : count}こ`,
      )
      .join('、');
    const chart = buildPlaceChart(
      isComposing
        ? [...amounts.filter(amount => amount.gt(0)), {hidden: total}]
        : [total],
      exponents,
    );
    return spellDraftForGrade(getNumberGrade([total]), {
      topic: '数の しくみ',
      hints: [
        {
          title: `${firstUnit}の まとまり`,
          body: isComposing
            ? `${firstUnit}が ${first.count}こ あると、いくつに なるかな。`
            : `${total}の 中に、${firstUnit}は いくつ あるかな。`,
          narration: `まず、${firstUnit}のまとまりだけに目をつけよう。`,
          figure: parts.every(part => part.count.lt(10))
            ? buildBlocksFigure([total], first.exponent)
            : undefined,
        },
        {
          title: '位の へや',
          body: `${firstUnit}の 数は、${getPlaceName(first.exponent)}で わかるよ。\n${formatPlaceUnit(parts[1].exponent)}の 数は、どの 位かな。`,
          narration: '数字は、書く場所で大きさが決まるよ。位の部屋で考えよう。',
          figure: buildPlaceChart(
            [isComposing ? {hidden: total} : total],
            [first.exponent],
          ),
        },
      ],
      steps: [
        {
          title: isComposing ? '位ごとに 書く' : '位ごとに 読む',
          body: isComposing
            ? `位を そろえて あわせるよ。${emptyExponent === undefined ? '' : `からの ${getPlaceName(emptyExponent)}には 0を 書こう。`}\n${amounts.join('と ')}で □`
            : `位の 数字が、その まとまりの 数だよ。\n${description}`,
          narration: isComposing
            ? '同じ位の数字を、真下に下ろしてみよう。どんな数になるかな。'
            : '色のついた位を、左から順に読んでみよう。',
          reason: `同じ 数字でも、${getPlaceName(first.exponent)}に あれば ${firstUnit}の 数を 表すよ。場所が ずれると 大きさが かわるんだ。`,
          figure: chart,
        },
      ],
      answer,
      hintValues: exponents.map(formatPlaceUnit),
      conclusion: {
        check:
          amounts.join().length > 50
            ? `${getPlaceName(first.exponent)}までの 数は ${first.count}`
            : `$${amounts.join('+')}=${total}$`,
        takeaway: '数字の 大きさは、位で きまるよ。',
        narration: `答えは${answer.text}。位の部屋に入れると、何がいくつあるかがよく分かるね。`,
        figure: buildPlaceChart([total]),
      },
      mistakes: isComposing
        ? [
            {
              name: '空位の0の書き忘れ',
              answerText: parts.map(part => part.count).join(''),
              hint: 'なにも ない 位は ないかな。そこには 0を 書くよ。',
            },
            {
              name: '読んだとおりに数字をならべる',
              answerText: amounts.join('').replace(/(?<=\..*)\./g, ''),
              hint: '1つの 位に 書く 数字は 1つだけだよ。位の へやに 入れて みよう。',
            },
          ]
        : [
            {
              name: 'こ数と大きさのとりちがえ',
              answerText: amounts.join('、'),
              hint: `${firstUnit}の まとまりが いくつ あるかを 書くよ。`,
            },
          ],
      simplerExplanations: [
        `${parts.map(part => formatPlaceUnit(part.exponent)).join('と ')}の カードを、なかまごとに 分けて ならべて みよう。`,
        '23円は、10円玉が 2こと 1円玉が 3こだね。同じように 考えよう。',
      ],
      alternativeMethod: `${firstUnit}ずつ 数えて いって、のこりを 小さい まとまりで 数えても いいよ。`,
    });
  },

  generateSimilarProblems({parts, isComposing}, random) {
    const exponents = parts
      .map(part => part.exponent)
      .sort((left, right) => right - left);
    const pickProblem = (chosenExponents: number[], asksTotal: boolean) => {
      const counts = chosenExponents.map(exponent =>
        exponent > exponents[0] ? 1 : random.pickInteger(2, 9),
      );
      const total = counts.reduce(
        (sum, count, index) =>
          sum.add(getPowerOfTen(chosenExponents[index]).mul(count)),
        new Fraction(0),
      );
      const terms = chosenExponents
        .map(
          (exponent, index) =>
            `${formatPlaceUnit(exponent)}が ${asksTotal ? counts[index] : '□'}こ`,
        )
        .join('と ');
      return asksTotal ? `${terms}で □` : `${total}は ${terms}`;
    };
    return [
      pickProblem(exponents, isComposing),
      pickProblem(exponents, !isComposing),
      pickProblem([exponents[0] + 1, ...exponents.slice(1)], true),
    ];
  },
});
