import {formatLatex} from '@pintoku/common';
import {listIntegers} from '../../math/integers';
import {buildDotArray} from '../../rules/arithmetic/figures';
import {getNotation} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const PRODUCT_PATTERN =
  /^(?:\\square ?\\times ([1-9])|([1-9])\\times \\square)$/;

export const missingFactor = defineUnit({
  id: 'E2/missingFactor',
  grade: 'E2',
  topic: '九九で □を 見つける',
  prerequisiteId: 'E2/timesTables',
  keywords: ['九九', '□'],
  examples: ['$6×□=42$', '$□×4=12$'],
  parentGuide: {
    method:
      'わかっている数のだんの九九を順にとなえて、答えが合うところをさがします。3年生のわり算の答えの見つけ方と同じです。',
    commonMistake: '見えている2つの数をひいたり、かけたりしてしまいがちです。',
    questions: [
      '「何のだんを使えばいい？」',
      '「□に入れて、となえてみると合っている？」',
    ],
  },

  recognizeProblem(problem) {
    const relation = getNotation(problem);
    if (relation?.type !== 'relation' || relation.operators.join() !== '=') {
      return null;
    }
    const sides = relation.operands.map(formatLatex);
    const match = sides.map(side => PRODUCT_PATTERN.exec(side)).find(Boolean);
    const factor = Number(match?.[1] ?? match?.[2]);
    const product = Number(sides.find(side => /^\d+$/.test(side)));
    return listIntegers(1, 9).includes(product / factor)
      ? {factor, product, isBlankFirst: Boolean(match?.[1])}
      : null;
  },

  buildExplanation({factor, product, isBlankFirst}) {
    const count = product / factor;
    const formatEquation = (blank: string | number) =>
      `$${isBlankFirst ? `${blank}×${factor}` : `${factor}×${blank}`}=${product}$`;
    return {
      hints: [
        {
          title: '何の だん？',
          body: `${isBlankFirst ? `$□×${factor}$は $${factor}×□$と 答えが 同じだね。` : `${factor}の いくつ分かで ${product}に なるよ。`}\n何の だんの 九九が つかえるかな。`,
          narration: '分かっている数に目をつけよう。どの段を唱えればいいかな。',
          figure: {
            type: 'expression',
            lines: [{text: formatEquation('\\markA{□}')}],
          },
        },
        {
          title: 'じゅんに となえよう',
          body: `${factor}のだんを はじめから となえよう。\n${product}は 何ばんめに 出て くるかな。`,
          narration: `${factor}個ずつ増やしていって、${product}個になる所をさがそう。`,
          figure: buildDotArray(factor, 1),
        },
      ],
      steps: [
        {
          title: '何れつ あるかな',
          body: `${factor}こずつ ${product}こ ならべたよ。れつの 数が、${factor}の いくつ分かを あらわすね。\n${formatEquation('□')}`,
          narration: `1列に${factor}個ずつ並んでいるね。列はいくつあるかな。`,
          reason: `${factor}のだんは ${factor}ずつ ふえるから、${product}までに 何回 ふえたかが □に なるよ。`,
          figure: {...buildDotArray(factor, count), topLabel: '□'},
        },
      ],
      answer: buildAnswer(count),
      conclusion: {
        check: formatEquation(count),
        takeaway: 'わかって いる 数の だんを となえて さがそう。',
        narration: `答えは${count}。$${factor}×${count}$は、ちゃんと${product}だね。`,
      },
      mistakes: [
        {
          name: 'かけ算とたし算のとりちがえ',
          answerText: `${product - factor}`,
          hint: `たし算では なく、かけ算で ${product}に するよ。`,
        },
        ...[count - 1, count + 1].map(value => ({
          name: '九九のまちがい',
          answerText: `${value}`,
          hint: `$${factor}×${value}=${factor * value}$で、${product}に ならないね。`,
        })),
      ],
      simplerExplanations: [
        `あめが ${factor}こ 入った ふくろを いくつ あつめると、${product}こに なるかな。`,
        `○を ${product}こ かいて、${factor}こずつ かこんで みよう。`,
      ],
      alternativeMethod: `九九の ひょうで、${factor}のだんから ${product}を さがしても いいよ。`,
    };
  },

  generateSimilarProblems({factor}, {pickInteger}) {
    const other = pickInteger(6, 9);
    return [
      `$${factor}×□=${factor * pickInteger(2, 9)}$`,
      `$□×${other}=${other * pickInteger(3, 9)}$`,
      `$${other}×□=${other}×${pickInteger(3, 8)}+${other}$`,
    ];
  },
});
