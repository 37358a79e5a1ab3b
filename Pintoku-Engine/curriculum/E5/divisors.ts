import type {FigureOf} from '@pintoku/common';
import {getGcd, getLcm, listDivisors} from '../../math/integers';
import {pickCoprimePair} from '../../rules/arithmetic/variation';
import {
  buildNumberGrid,
  NUMBER_SET_WORDS,
  takeBaseNumbers,
} from '../../rules/shortQuestions/numberSets';
import {ShortQuestionReader} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, buildListAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const MAX_DIVISOR_COUNT = 18;

/** The divisors of `value` in pairs whose product is `value`. */
function buildPairTable(
  value: number,
  hidesPartners: boolean,
): FigureOf<'table'> {
  const smallDivisors = listDivisors(value).filter(
    divisor => divisor * divisor <= value,
  );
  return {
    type: 'table',
    rows: [
      smallDivisors.map(String),
      smallDivisors.map(divisor => ({
        text: hidesPartners ? '□' : `${value / divisor}`,
        isHighlighted: true,
      })),
    ],
  };
}

export const divisors = defineUnit({
  id: 'E5/divisors',
  grade: 'E5',
  topic: '約数と公約数',
  prerequisiteId: 'E3/division',
  keywords: ['約数', '公約数', 'あまりなく'],
  examples: [
    '24と40の最大公約数を求めましょう。',
    '18の約数をすべて書きましょう。',
    '（　）の中の数の公約数を全部求めましょう。\n（12、30）',
    '36の約数は全部で何個ありますか。',
    '12と18の最大公約数と最小公倍数を求めましょう。',
  ],
  parentGuide: {
    method:
      '約数は、1から順にわって「かけるとその数になる組」で見つけると、もれがありません。公約数は、小さいほうの数の約数からさがします。',
    commonMistake:
      '1やその数自身を書き落としたり、最大でない公約数で止めたりしがちです。',
    questions: [
      '「その約数の相手はいくつ？」',
      '「もっと大きい数でもわりきれない？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const question =
      problem.sentence.includes('約数') &&
      takeBaseNumbers(
        reader,
        '最小公倍数と最大公約数|最大公約数と最小公倍数|(?:最大)?公?約数',
      );
    if (
      !question ||
      listDivisors(Math.min(...question.bases)).length > MAX_DIVISOR_COUNT
    ) {
      return null;
    }
    const isGreatest =
      question.noun.includes('最大') ||
      (question.bases.length > 1 &&
        reader.takeMatch(/いちばん大きい(?:もの)?/));
    const request = isGreatest
      ? 'greatest'
      : reader.takeMatch(/□(?:こ|(?=あ[りる]))|こ数/)
        ? 'count'
        : 'all';
    const asksTwice =
      request === 'all'
        ? reader.takeMatch('□')
        : /(?:すべて|全部)(?:求|書|答)/.test(problem.sentence);
    return !asksTwice && reader.isFullyRead(NUMBER_SET_WORDS)
      ? ({...question, request} as const)
      : null;
  },

  buildExplanation({bases, noun, request}) {
    const smallest = Math.min(...bases);
    const others =
      bases.filter(base => base !== smallest).join('も') || smallest;
    const [gcd, lcm] = [getGcd(...bases), getLcm(...bases)];
    const common = listDivisors(gcd);
    const isCommon = bases.length > 1;
    const asksLcm = noun.includes('倍数');
    const buildResultAnswer = (found: number[]) => {
      const greatest = found.at(-1) ?? 0;
      const both = noun.startsWith('最小') ? [lcm, greatest] : [greatest, lcm];
      return {
        all: buildListAnswer(found),
        count: buildAnswer(found.length, 'こ'),
        greatest: buildListAnswer(asksLcm ? both : [greatest]),
      }[request];
    };
    const answer = buildResultAnswer(common);
    const goal = {
      all: '全部書くと□',
      count: '全部で□こ',
      greatest: `いちばん大きいのは${asksLcm ? gcd : '□'}`,
    }[request];
    const steps = [
      {
        title: `${smallest}の約数`,
        body: `かけて${smallest}になる2つの数は、どちらも約数だよ。${isCommon ? '組でさがすと、もれがないね。' : `同じ数は1回だけ数えよう。\n${goal}`}`,
        narration: `上の段は、${smallest}を割り切る数を1から調べたもの。下の段は、その相手だよ。`,
        reason: `${smallest}を約数でわった商も、${smallest}をわりきるからだよ。上と下の数が近づいたら、さがし終わりだね。`,
        figure: buildPairTable(smallest, !isCommon),
      },
      {
        title: '共通な約数を選ぶ',
        body: `この中で${others}もわりきる数が、公約数だよ。\n${goal}`,
        narration: `大きい約数から順に、${others}も割り切れるかを調べよう。`,
        reason: `公約数は${smallest}の約数でもあるから、この中だけを調べればいいんだ。`,
        figure: buildNumberGrid(
          listDivisors(smallest),
          value => asksLcm && value === gcd,
        ),
      },
      {
        title: '最小公倍数をさがす',
        body: `次は、大きい${Math.max(...bases)}の倍数を順に調べよう。\nはじめてどの数でもわりきれるのは□`,
        narration:
          '約数は小さいほうの数から、倍数は大きいほうの数からさがすと早いよ。',
        reason: `公倍数は${Math.max(...bases)}の倍数でもあるから、その中だけを調べればいいんだ。`,
        figure: buildNumberGrid([
          ...[1, 2, 3, 4].map(count => count * Math.max(...bases)),
          '…',
        ]),
      },
    ];
    return {
      hints: [
        {
          title: isCommon ? '公約数とは？' : '約数とは？',
          body: `${bases.join('こと')}このおかしを、あまりなく同じ数ずつ配るよ。\n2人ならできるかな。3人ならどうかな。`,
          narration: `${bases.join('も')}${isCommon ? 'も' : 'を'}割り切ることのできる整数が、${isCommon ? '公' : ''}約数だよ。`,
        },
        {
          title: '組でさがそう',
          body: `${isCommon ? `小さいほうの${smallest}から調べよう。\n` : ''}かけて${smallest}になる整数の組には、どんなものがあるかな。`,
          narration: '1から順に割っていくと、見落とさないよ。',
          figure: {
            type: 'expression',
            lines: [
              {text: `$1×${smallest}=${smallest}$`},
              {text: `$\\markA{□}×\\markB{□}=${smallest}$`},
            ],
          },
        },
      ],
      steps: steps.slice(0, 1 + Number(isCommon) + Number(asksLcm)),
      answer,
      blank: asksLcm ? buildAnswer(lcm) : answer,
      conclusion: {
        check: isCommon
          ? bases.map(base => `$${base}÷${gcd}=${base / gcd}$`).join('、')
          : `どの組も、かけると${smallest}`,
        takeaway: isCommon
          ? '公約数は、小さいほうの数の約数からさがそう。'
          : '1とその数自身も約数だよ。',
        narration: `${answer.values.length <= 6 ? `答えは${answer.text}。` : ''}約数は、かけ算の組で見つけると、もれがないね。`,
        figure: buildNumberGrid(
          listDivisors(smallest),
          value => gcd % value === 0,
        ),
      },
      mistakes: [
        {
          name: '大きい約数の見落とし',
          answerText:
            buildResultAnswer(common.slice(0, -1)).text || answer.text,
          hint: 'もっと大きい数でも、わりきれないかな。',
        },
        {
          name: '1の見落とし',
          answerText: buildResultAnswer(common.slice(1)).text || answer.text,
          hint: 'どんな整数もわりきる、いちばん小さい数をわすれていないかな。',
        },
        ...(isCommon
          ? [
              {
                name: '約数と倍数のとりちがえ',
                answerText: `${lcm}`,
                hint: `それは公倍数だね。約数は${smallest}より大きくならないよ。`,
              },
            ]
          : []),
      ],
      simplerExplanations: [
        `${smallest}まいのタイルを長方形にならべてみよう。たてと横のまい数が約数だよ。`,
        '6なら、$1×6$と$2×3$だから、約数は1、2、3、6だね。',
      ],
      alternativeMethod: isCommon
        ? `${bases.join('と')}を同じ数でわれるだけわって、わった数を全部かけても最大公約数がわかるよ。`
        : `${smallest}を1から順にわって、わりきれた数を書き出してもいいよ。`,
    };
  },

  generateSimilarProblems({bases}, random) {
    const factor = random.pickItem([4, 6, 8, 9]);
    const pickPair = () =>
      pickCoprimePair(random, 5)
        .map(value => value * factor)
        .sort((left, right) => left - right)
        .join('と');
    return bases.length === 1
      ? [
          `${factor * random.pickInteger(2, 5)}の約数をすべて書きましょう。`,
          `${factor * random.pickInteger(4, 8)}の約数は全部で何個ありますか。`,
          `${pickPair()}の公約数をすべて書きましょう。`,
        ]
      : [
          `${pickPair()}の最大公約数を求めましょう。`,
          `${pickPair()}の公約数をすべて書きましょう。`,
          `${pickPair()}と${factor * 7}の最大公約数を求めましょう。`,
        ];
  },
});
