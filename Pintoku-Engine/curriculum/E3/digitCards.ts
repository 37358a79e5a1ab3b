import Fraction from 'fraction.js';
import {listIntegers} from '../../math/integers';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {buildNumberGrid} from '../../rules/shortQuestions/numberSets';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer} from '../../rules/wording/answers';
import {
  getLatestGrade,
  getNumberGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {getPlaceName} from '../../rules/wording/places';
import {defineUnit} from '../unit';

const IGNORED =
  /数字|カード|どれも|すべて|全部|1(?:まい|枚|回|こ)ずつ|使って|使い|ならべて|できる|[つ作]く?(?:ります|りなさい|る|れる)|整数|うち|中で/;

export const digitCards = defineUnit({
  id: 'E3/digitCards',
  grade: 'E3',
  topic: '数字カードで数をつくる',
  prerequisiteId: 'E1/ordering',
  keywords: ['いちばん大きい数', 'いちばん小さい数', '1回ずつ'],
  examples: [
    '0、2、5、7、8の5まいのカードをならべてできる5けたの数のうち、いちばん小さい数はいくつですか。',
    '0から9までの数字を1回ずつ使って、いちばん大きい10けたの整数をつくりましょう。',
  ],
  parentGuide: {
    method:
      '数の大きさは上の位で決まるので、上の位から順に、大きい（小さい）数字を置きます。ただし、0は先頭には置けません。',
    commonMistake:
      'いちばん小さい数をつくるとき、0を先頭に置いてしまいがちです。',
    questions: ['「どの位から決める？」', '「0はどこに置ける？」'],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const goal =
      // Without this wording, a digit may be used more than once.
      /カード|ずつ|すべて|全部|どれも|ならべ|並べ|\d[つこ個]の数字/.test(
        problem.sentence,
      ) &&
      !/それぞれ(?!,?1)/.test(problem.sentence) &&
      reader.takeMatch(/いちばん(?:(大きい)|小さい)/);
    const cards =
      goal && reader.takeMatch(/(\d)から(\d)まで|(\d)[〜~](\d)|\d(?:,\d){2,9}/);
    if (!goal || !cards) {
      return null;
    }
    const [first, last] = cards.slice(1).filter(Boolean).map(Number);
    const digits = (
      last ? listIntegers(first, last) : cards[0].split(',').map(Number)
    ).sort();
    reader.takeMatches(`(?<!\\d)${digits.length}(?:まい|枚|こ|つ|けた)`);
    return digits.length > 2 &&
      digits.at(-1)! > 0 &&
      reader.isFullyRead(IGNORED)
      ? {digits, isLargest: Boolean(goal[1])}
      : null;
  },

  buildExplanation({digits, isLargest}) {
    const leadIndex = digits.findIndex(digit => digit > 0);
    const [largest, smallest] = [
      digits.toReversed(),
      [digits[leadIndex], ...digits.toSpliced(leadIndex, 1)],
    ].map(order => order.join(''));
    const text = isLargest ? largest : smallest;
    const value = new Fraction(text);
    const swapped = text.replace(/(\d)(\d)$/, '$2$1');
    const word = isLargest ? '大きい' : '小さい';
    const topExponent = digits.length - 1;
    const chart = buildPlaceChart([{hidden: value}], [topExponent]);
    const startedChart = {
      ...chart,
      rows: [
        {
          cells: chart.rows[0].cells.with(0, {
            digit: text[0],
            isHighlighted: true,
          }),
        },
      ],
    };
    return spellDraftForGrade(getLatestGrade('E2', getNumberGrade([value])), {
      hints: [
        {
          title: 'どの 位が だいじ？',
          body: `${digits.length}けたの 数の 大きさは、まず どの 位で きまるかな。`,
          narration: '数の大きさを比べるとき、どこから見たかを思い出そう。',
          figure: buildPlaceChart([{hidden: value}]),
        },
        {
          title: 'はじめの カード',
          body: `${word} 数に するには、${getPlaceName(topExponent)}に どの 数字を おくと いいかな。`,
          narration: `${digits.length}けたの数になるように、気をつけてね。`,
          figure: buildNumberGrid(digits),
        },
      ],
      steps: [
        {
          title: 'いちばん 上の 位',
          body: `上の 位ほど 大きさに ひびくから、${!isLargest && leadIndex > 0 ? '0の ほかで ' : ''}いちばん ${word} ${text[0]}を おくよ。`,
          narration: `先頭に0を置くと、${digits.length}けたの数にならないことにも注意しよう。`,
          reason: `${getPlaceName(topExponent)}が 1 ちがうと、下の 位を どう ならべても おいつけないからだよ。`,
          figure: startedChart,
        },
        {
          title: 'のこりを ならべる',
          body: `次の 位からも 同じ 考えで、のこりを ${word} 順に おこう。\nできる 数は □`,
          narration: '使ったカードを消しながら、左から並べていこう。',
          reason: `${text[0]}が きまったら、次に 大きさを きめるのは その 右の 位だからだよ。`,
          figure: startedChart,
        },
      ],
      answer: buildAnswer(value),
      conclusion: {
        check:
          swapped === text || swapped.startsWith('0')
            ? `カードを ${digits.length}まい ぜんぶ 使った`
            : `右の 2まいを 入れかえた ${swapped}より ${word}`,
        takeaway: '上の 位から 順に きめよう。',
        narration: `答えは${value}。どの2枚を入れかえても、これより${word}数は作れないよ。`,
        figure: buildPlaceChart([value]),
      },
      mistakes: [
        {
          name: '大小の読みちがえ',
          answerText: isLargest ? smallest : largest,
          hint: `つくるのは、いちばん ${word} 数だよ。`,
        },
        {
          name: '0を先頭に置く',
          answerText: `${Number(digits.join(''))}`,
          hint: `0から はじめると、${digits.length}けたの 数に なるかな。`,
        },
      ],
      simplerExplanations: [
        '1と 2の 2まいなら、12と 21が できるね。どちらが 大きいかな。',
        `紙に ${digits.join('、')}を 書いて、ならべかえて くらべて みよう。`,
      ],
      alternativeMethod: `一の位から 順に、${isLargest ? '小さい' : '大きい'} 数字を おいて いっても いいよ。`,
    });
  },

  generateSimilarProblems({isLargest}, {pickInteger}) {
    const pickProblem = (largest: boolean, extra: number[]) =>
      `${[pickInteger(4, 6), ...extra, pickInteger(7, 9), pickInteger(1, 3)].join('、')}の カードを ならべて できる、いちばん ${largest ? '大きい' : '小さい'} ${3 + extra.length}けたの 数は いくつですか。`;
    return [
      pickProblem(isLargest, []),
      pickProblem(!isLargest, []),
      pickProblem(false, [0]),
    ];
  },
});
