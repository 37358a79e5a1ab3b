import {listIntegers} from '../../math/integers';
import {buildDotArray} from '../../rules/arithmetic/figures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const timesTables = defineUnit({
  id: 'E2/timesTables',
  grade: 'E2',
  topic: 'かけ算九九',
  prerequisiteId: 'E1/sequences',
  keywords: ['かけ算', '九九', 'のだん', 'ずつ'],
  examples: ['$4×7$', '$8×1$', '$1×6$'],
  parentGuide: {
    method:
      'かけ算は「1つ分の数×いくつ分」と教えます。かける数が1増えると答えが1つ分だけ増えることを使えば、忘れた九九も自分で作り直せます。',
    commonMistake:
      '「し」と「しち」など音の似た九九や、となりの九九と取りちがえがちです。',
    questions: [
      '「いくつのまとまりが、いくつ分？」',
      '「1つ前の九九から、いくつ増える？」',
    ],
  },

  recognizeProblem(problem) {
    const {left = 0, right = 0} = recognizeWholeOperands(problem, ['×']) ?? {};
    return left * right > 0 && Math.max(left, right) <= 9
      ? {left, right}
      : null;
  },

  buildExplanation({left, right}) {
    const product = left * right;
    const previous = product - left;
    return {
      topic: `${left}のだんの 九九`,
      hints: [
        {
          title: 'しきの いみ',
          body: `$${left}×${right}$は、いくつの まとまりが いくつ分かな。`,
          narration:
            'お皿を見てみよう。1皿に何個のっているかな。お皿は何枚あるかな。',
          figure: {
            type: 'groups',
            groupCount: right,
            itemCount: left,
            highlightedGroupCount: 1,
          },
        },
        {
          title: 'いくつずつ ふえる？',
          body: `${left}この まとまりが ${right}つ分だね。\nまとまりが 1つ ふえると、何こ ふえるかな。`,
          narration: `${left}個ずつ、縦に並べたよ。1列増えるごとに、いくつ増えるかな。`,
          figure: buildDotArray(left, right),
        },
      ],
      steps: [
        ...(right === 1
          ? []
          : [
              {
                title: `${left}ずつ 数える`,
                body: `1れつに ${left}こ あるから、${left}ずつ ふえるよ。\n${listIntegers(
                  1,
                  right - 1,
                )
                  .map(count => left * count)
                  .join('、')}\n$${left}×${right - 1}=${previous}$`,
                narration: `${left}の段を、はじめから唱えてみよう。${right - 1}列目までで、${previous}個だね。`,
                reason: `${left}のだんの 九九は、${left}を くりかえし たした 答えだからだよ。`,
                figure: buildDotArray(left, right - 1),
              },
            ]),
        {
          title: `${right}つ分は いくつ？`,
          body: `${right === 1 ? `${left}この まとまりが 1つだけだね。` : `あと 1れつ あるから、${previous}より ${left} 大きく なるよ。`}\n$${left}×${right}=□$`,
          narration: `色のちがう列も入れて、${right}列。全部でいくつになるかな。`,
          reason: `かける数の ${right}は、${left}の まとまりの 数だよ。かける数が 1 ふえると、答えは ${left} ふえるんだ。`,
          figure: buildDotArray(left, right, right - 1),
        },
      ],
      answer: buildAnswer(product),
      conclusion: {
        result: `$${left}×${right}=${product}$`,
        check:
          right === 1
            ? `$1×${left}=${product}$`
            : `$${Array(right).fill(left).join('+')}=${product}$`,
        takeaway: 'かけ算は「1つ分の 数×いくつ分」だね。',
        narration: `答えは${product}。九九を忘れても、${left}ずつ足していけば、自分で作れるよ。`,
      },
      mistakes: [
        {
          name: 'かけ算とたし算のとりちがえ',
          answerText: `${left + right}`,
          hint: `${left}と ${right}を たしたかな。${left}が ${right}つ分 あるよ。`,
        },
        ...[previous, product + left].map(value => ({
          name: 'となりの九九とのとりちがえ',
          answerText: `${value}`,
          hint: `${left}のだんの、となりの 答えだね。はじめから じゅんに となえて みよう。`,
        })),
        ...[product - right, product + right].map(value => ({
          name: 'だんのとりちがえ',
          answerText: `${value}`,
          hint: `となりの だんの 答えだね。${left}ずつ ふえる だんで 考えよう。`,
        })),
      ],
      simplerExplanations: [
        `1ふくろに ${left}こ 入った あめが、${right}ふくろ あるよ。ぜんぶで 何こかな。`,
        `○を ${left}こずつ、${right}れつ かいて 数えて みよう。`,
      ],
      alternativeMethod: `図を よこから 見ると、${right}こずつ ${left}つ分だよ。$${right}×${left}$でも 答えは 同じだね。`,
    };
  },

  generateSimilarProblems({left, right}, random) {
    // The neighbouring facts are on the slides, and children ask for them in the chat.
    const factors = [2, 3, 4, 5, 6, 7, 8, 9].filter(
      factor => Math.abs(factor - right) > 1,
    );
    return [
      `$${left}×${random.pickItem(factors)}$`,
      `${left}の ${random.pickItem(factors)}ばいは いくつですか。`,
      `$${left}×□=${left * random.pickItem(factors.slice(2))}$`,
    ];
  },
});
