import {formatLatex, type Expression} from '@pintoku/common';
import {getValue} from '../../../math/evaluatePolynomial';
import type {Polynomial} from '../../../math/Polynomial';
import {buildOrderingLine} from '../../../rules/ordering/orderingForms';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {buildListAnswer} from '../../../rules/wording/answers';

const NUMBER_SETS: Record<
  string,
  [definition: string, contains: (value: Polynomial) => boolean]
> = {
  自然数: ['0より大きい整数', value => value.isInteger && value.compare(0) > 0],
  正の整数: [
    '0より大きい整数',
    value => value.isInteger && value.compare(0) > 0,
  ],
  負の整数: ['0より小さい整数', value => value.isInteger && value.hasMinusSign],
  整数: ['0から1ずつ進んだり、もどったりして着く数', value => value.isInteger],
  正の数: ['0より大きい数', value => value.compare(0) > 0],
  負の数: ['0より小さい数', value => value.hasMinusSign],
};

export const classifyingQuestion = defineQuestion<{
  items: Expression[];
  setName: string;
}>({
  trigger: /(?:自然|整|[正負]の)数[をは]/,
  readQuestion(reader) {
    const setName = reader.takeMatch(Object.keys(NUMBER_SETS).join('|'))![0];
    const items = reader.takeExpressions('<numbers>');
    reader.rejectCountRequest();
    reader.takeMatches(
      /の?(?:うち|中から|中で)|数|すべて|選びなさい|選べ|どれ/,
    );
    const values = items.map(getValue);
    return (
      values.length <= 10 &&
      values.every(value => value.isRational) &&
      values.some(NUMBER_SETS[setName][1]) && {items, setName}
    );
  },
  buildExplanation({items, setName}) {
    const [definition, contains] = NUMBER_SETS[setName];
    const selectItems = (test: typeof contains) =>
      buildListAnswer(
        items.filter(item => test(getValue(item))).map(formatLatex),
      );
    const figure = buildOrderingLine({items});
    return {
      hintValues: items.map(formatLatex),
      hints: [
        {
          title: `${setName}とは`,
          body: `${setName}は、どんな数のことだったかな。0は仲間に入るかな。`,
          narration: '言葉の意味を、数直線の上の場所で思い出そう。',
        },
        {
          title: '数直線に置こう',
          body: `$${formatLatex(items[0])}$は、0のどちら側にあるかな。整数の目もりの上にあるかな。`,
          narration: '1つずつ、この2つのことを調べていこう。',
          figure,
        },
      ],
      steps: [
        {
          title: '意味に合う数を選ぶ',
          body: `${setName}は、${definition}のこと。0は正でも負でもない整数だよ。\n${setName}は □`,
          narration: '符号のない数は、正の数と同じだね。',
          reason:
            '正と負は、0を基準にして決めた呼び方だから、基準の0自身はどちらにも入らないんだ。',
          figure,
        },
      ],
      answer: selectItems(contains),
      conclusion: {
        check: `どれも、${definition}になっている。`,
        takeaway: '0は整数だが、正の数でも負の数でも自然数でもない。',
        narration: '選び落としがないか、はしから順に見なおそう。',
      },
      mistakes: [
        {
          name: '0のあつかいのまちがい',
          answerText: selectItems(value => contains(value) !== value.isZero)
            .text,
          hint: `0は、${definition}といえるかな。`,
        },
      ],
      simplerExplanations: [
        `1つずつ、「これは${definition}かな」と声に出して調べよう。`,
        'ものを数えるときの1、2、3…が自然数。それに0と、マイナスをつけた数を合わせたものが整数だよ。',
      ],
      alternativeMethod:
        '正・0・負の3つに分けてから、小数や分数を分けていってもいいよ。',
    };
  },
  generateSimilarProblems({setName}, random) {
    const pickDigit = () => random.pickInteger(2, 6);
    const formatProblem = (name: string) =>
      `次の数の中から，${name}をすべて選びなさい。\n$-${pickDigit()}$，$0.${pickDigit()}$，$+${pickDigit()}$，$0$，$-1.${pickDigit()}$，$${pickDigit() + 5}$`;
    return [
      formatProblem(setName),
      formatProblem(setName === '整数' ? '自然数' : '整数'),
      formatProblem('負の整数'),
    ];
  },
});
