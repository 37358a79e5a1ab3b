import {listIntegers} from '../../math/integers';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {
  parseNumberList,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {
  buildAnswer,
  buildChoiceAnswer,
  buildListAnswer,
} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const PARITY_NAMES = ['偶数', '奇数'];
const MAX_LISTED_COUNT = 30;

export const evenAndOdd = defineUnit({
  id: 'E5/evenAndOdd',
  grade: 'E5',
  topic: '偶数と奇数',
  prerequisiteId: 'E3/divisionWithRemainder',
  keywords: ['偶数', '奇数'],
  examples: [
    '374は偶数ですか、奇数ですか。',
    '次の数の中から、奇数をすべて選びましょう。\n0、13、28、51、106',
    '次の数を偶数と奇数に分けましょう。\n7、12、35、40',
  ],
  parentGuide: {
    method:
      '2でわりきれる整数が偶数、1あまる整数が奇数です。10のまとまりは必ず2でわりきれるので、一の位だけで決まります。',
    commonMistake:
      '0を偶数に入れ忘れたり、上の位の数字につられたりしがちです。',
    questions: [
      '「2人組をつくると、あまる人はいる？」',
      '「どうして一の位だけでわかるの？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const parities = [
      ...new Set(
        reader
          .takeMatches('[偶奇]数')
          .map(([name]) => PARITY_NAMES.indexOf(name)),
      ),
    ];
    const range = reader.takeMatch(/(\d{1,3})から(\d{1,3})まで/);
    const list = range
      ? listIntegers(Number(range[1]), Number(range[2])).join()
      : reader.takeMatch(/\d+(?:[, ]\d+){0,11}/)?.[0];
    const asksCount = reader.takeMatch(/□(?:こ|(?=あ[りる]))/) !== null;
    if (
      parities.length === 0 ||
      !list ||
      reader.takeMatch('□') ||
      !reader.isFullyRead(
        /整数|中|うち|から|すべて|全部|選(?:びなさい|んで)|どれ|どちら|それとも|[分わ]けなさい|(?<=,)か/,
      )
    ) {
      return null;
    }
    const values = parseNumberList(list).map(numeral => numeral.value);
    const hasMembers = parities.every(parity =>
      values.some(value => value.mod(2).equals(parity)),
    );
    const isListable = asksCount
      ? parities.length === 1
      : values.length <= MAX_LISTED_COUNT;
    return isListable &&
      (values.length === 1 ? parities.length === 2 : hasMembers)
      ? {values, parities, asksCount, isRange: range !== null}
      : null;
  },

  buildExplanation({values, parities, asksCount, isRange}) {
    const sample = values.at(-1)!;
    const sampleParity = Number(sample.mod(2));
    const ones = Number(sample.mod(10)) || 10;
    const buildParityAnswer = (offset: number) => {
      const groups = parities.map(parity =>
        buildListAnswer(
          values.filter(value => value.add(offset).mod(2).equals(parity)),
        ),
      );
      if (asksCount) {
        return buildAnswer(groups[0].values.length, 'こ');
      }
      return values.length === 1
        ? buildChoiceAnswer(
            PARITY_NAMES[(sampleParity + offset) % 2],
            PARITY_NAMES,
          )
        : {
            text: groups
              .map(
                (group, index) =>
                  (groups.length > 1
                    ? `${PARITY_NAMES[parities[index]]}は`
                    : '') + group.text,
              )
              .join('、'),
            values: groups.flatMap(group => group.values),
          };
    };
    const answer = buildParityAnswer(0);
    return {
      hints: [
        {
          title: '2こずつ組にすると',
          body: `偶数と奇数は、2でわったあまりで分けるよ。\n${sample}こを2こずつ組にすると、あまりは出るかな。`,
          narration: `図は、ばらの${ones}個を2個ずつ組にしたところだよ。`,
          figure: {
            type: 'groups',
            groupCount: Math.floor(ones / 2),
            itemCount: 2,
            remainderCount: ones % 2,
          },
        },
        {
          title: '見るのはどの位？',
          body: `10や100のまとまりは、いつも2でわりきれるね。\n${sample}の、どの位だけを見ればいいかな。`,
          narration: '全部をわり算しなくても、見分ける方法があるよ。',
          figure: buildPlaceChart([sample]),
        },
      ],
      steps: [
        {
          title: '一の位で決める',
          body: `あまりが出るかは、一の位で決まるよ。0、2、4、6、8なら偶数、ほかは奇数だね。${isRange ? `${values.length}この整数に、かわりばんこに出てくるよ。` : ''}\n${answer.choices ? `${sample}はどちらかな。` : parities.map(parity => `${PARITY_NAMES[parity]}は□${asksCount ? 'こ' : ''}`).join('、')}`,
          narration:
            '色のついた一の位の数字が、2で割り切れるかを見よう。0は偶数だよ。',
          reason: `${sample}は${sample.sub(sample.mod(10))}と${sample.mod(10)}に分けられて、何十の部分は必ず2でわりきれるからだよ。`,
          figure: {
            type: 'expression',
            lines: [
              {
                text:
                  values
                    .slice(0, 12)
                    .map(
                      value => `$${`${value}`.replace(/\d$/, '\\markA{$&}')}$`,
                    )
                    .join('、') + (values.length > 12 ? '…' : ''),
              },
            ],
          },
        },
      ],
      answer,
      conclusion: {
        check: `$${sample}=2×${sample.div(2).floor()}${sampleParity ? '+1' : ''}$`,
        takeaway: '偶数か奇数かは、一の位を見ればわかるよ。',
        narration: `${sample}は、2で割ると${sampleParity ? '1余るから奇数' : '割り切れるから偶数'}だね。どんなに大きい数でも、見るのは一の位だけだよ。`,
      },
      mistakes: [
        {
          name: '偶数と奇数のとりちがえ',
          answerText: buildParityAnswer(1).text || answer.text,
          hint: '2でわりきれるほうが偶数、1あまるほうが奇数だよ。',
        },
      ],
      simplerExplanations: [
        `${sample}人で2人組をつくると考えよう。1人残るかな。`,
        '0から順に、偶数、奇数、偶数、奇数と、かわりばんこにならんでいるよ。',
      ],
      alternativeMethod: `$${sample}÷2$を計算して、あまりを調べてもいいよ。`,
    };
  },

  generateSimilarProblems(_parsed, {pickInteger}) {
    const pickList = () =>
      [
        pickInteger(3, 9) * 2,
        pickInteger(10, 24) * 2 + 1,
        pickInteger(50, 99),
        pickInteger(100, 999),
      ].join('、');
    return [
      `${pickInteger(21, 999)}は偶数ですか、奇数ですか。`,
      `奇数をすべて選びましょう。\n${pickList()}`,
      `偶数をすべて選びましょう。\n0、${pickList()}`,
    ];
  },
});
