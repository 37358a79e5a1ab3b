import type {Figure} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const SYMBOL = '[★☆●○▲△■◇]';
const PATTERN = new RegExp(
  `^(${SYMBOL})は(?:(ひだり|みぎ)からなんばんめですか|いくつありますか)。(${SYMBOL}{2,60})$`,
);
const ROW_LENGTH = 10;

export const countingSymbols = defineUnit({
  id: 'E1/countingSymbols',
  grade: 'E1',
  topic: 'かずを かぞえる',
  keywords: ['なんばんめ', 'かぞえ'],
  examples: [
    '★は いくつ ありますか。\n★★●★★●★',
    '▲は みぎから なんばんめですか。\n●●▲●●●●',
  ],
  parentGuide: {
    method:
      '1つに1つずつ印をつけながら数を唱えます。最後に言った数が、個数や順番になります。',
    commonMistake:
      '同じものを2回数えたり、数えはじめる向きを取りちがえたりしがちです。',
    questions: [
      '「どこから数えはじめる？」',
      '「数えたものに印をつけてみようか」',
    ],
  },

  recognizeProblem({sentence}) {
    const [, target, side, row] = PATTERN.exec(sentence) ?? [];
    const indexes = [...(row ?? '')].flatMap((symbol, index) =>
      symbol === target ? index : [],
    );
    if (indexes.length === 0 || (side && indexes.length > 1)) {
      return null;
    }
    const countedIndexes =
      side === 'ひだり'
        ? listIntegers(0, indexes[0])
        : side
          ? listIntegers(indexes[0], row.length - 1).reverse()
          : indexes;
    return {target, side, row, countedIndexes};
  },

  buildExplanation({target, side, row, countedIndexes}) {
    const count = countedIndexes.length;
    const unit = side ? 'ばんめ' : 'こ';
    const drawFigure = (numberedCount: number): Figure => ({
      type: 'table',
      rows: listIntegers(0, Math.ceil(row.length / ROW_LENGTH) - 1).flatMap(
        rowIndex => {
          const indexes = listIntegers(
            rowIndex * ROW_LENGTH,
            Math.min((rowIndex + 1) * ROW_LENGTH, row.length) - 1,
          );
          const numbers = indexes.map(
            index =>
              `${countedIndexes.slice(0, numberedCount).indexOf(index) + 1 || ''}`,
          );
          return [
            indexes.map(index =>
              row[index] === target
                ? {text: target, tone: 'primary' as const}
                : row[index],
            ),
            ...(numberedCount > 0 ? [numbers] : []),
          ];
        },
      ),
    });
    return {
      hints: [
        {
          title: 'みつけよう',
          body: `${target}は どこに あるかな。`,
          narration: '聞かれている形を、指でさしてみよう。',
          figure: drawFigure(0),
        },
        {
          title: 'かぞえはじめ',
          body: side
            ? `${side}の はしは どれかな。`
            : 'どこから かぞえると、まちがえないかな。',
          narration: 'はしから順番に見ていくといいよ。',
          figure: drawFigure(0),
        },
      ],
      steps: [
        {
          title: '1つずつ かぞえる',
          body: `${side ? `${side}の はしから ${target}まで` : `${target}だけに しるしを つけて`} かぞえよう。\n□${unit}`,
          narration: '1つさしたら、数を1つ言うよ。最後に言う数は何かな。',
          reason:
            'じゅんに かぞえると、とばしたり 2かい かぞえたり しないからだよ。',
          figure: drawFigure(Math.min(2, count - 1)),
        },
      ],
      answer: buildAnswer(count, unit),
      conclusion: {
        check: 'もう 1かい かぞえても おなじだね。',
        takeaway: 'さいごに いった かずが こたえだよ。',
        narration: `答えは${count}${side ? '番目' : '個'}。1つずつ数えられたね。`,
        figure: drawFigure(count),
      },
      mistakes: [
        side
          ? {
              name: '反対から数える',
              answerText: `${row.length + 1 - count}${unit}`,
              hint: `${side}は どちらかな。`,
            }
          : {
              name: '同じものを2回数える',
              answerText: `${count + 1}${unit}`,
              hint: 'かぞえた ものに しるしを つけよう。',
            },
      ],
      simplerExplanations: [
        '1つに 1こずつ おはじきを おいて、おはじきを かぞえよう。',
        'ゆびで さしながら、こえに 出して かぞえよう。',
      ],
      alternativeMethod: side
        ? 'えの 下に、はしから ばんごうを かいても いいよ。'
        : '2こずつ まるで かこんで かぞえても いいよ。',
    };
  },

  generateSimilarProblems({side}, {pickInteger}) {
    const repeatSymbol = (symbol: string) => symbol.repeat(pickInteger(2, 4));
    const pickOrder = (start: string) =>
      `★は ${start}から なんばんめですか。\n${repeatSymbol('●')}★${repeatSymbol('●')}`;
    const pickCount = (symbols: string) =>
      `${symbols[0]}は いくつ ありますか。\n${[...symbols].map(repeatSymbol).join('')}`;
    return side
      ? [pickOrder('ひだり'), pickOrder('みぎ'), pickCount('●★●')]
      : [pickCount('★●★'), pickCount('▲■▲'), pickCount('●▲●★●')];
  },
});
