import {getPowerOfTen} from '../../math/decimals';
import {formatWithMyriads} from '../../math/kanjiNumerals';
import {applyOperator, type ArithmeticOperator} from '../../math/rational';
import {hasOtherResultName} from '../../problem/resultNames';
import {buildPlaceChart} from '../../rules/arithmetic/placeValueFigures';
import {findExponent} from '../../rules/shortQuestions/placeTerms';
import {
  DECIMAL,
  NUMBER,
  parseNumber,
  ShortQuestionReader,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {formatScale} from '../../rules/wording/places';
import {defineUnit} from '../unit';

export const scaledFacts = defineUnit({
  id: 'E4/scaledFacts',
  grade: 'E4',
  topic: 'かけ算・わり算のきまりの利用',
  prerequisiteId: 'E3/timesTen',
  keywords: ['をもとにして', 'を使って'],
  examples: [
    '$27×34=918$をもとにして、次の積を求めましょう。\n$2.7×3.4$',
    '$35×28=980$を使って、35万×28万の答えを求めましょう。',
    '$378÷27=14$を使って、$3.78÷2.7$の商を求めましょう。',
  ],
  parentGuide: {
    method:
      '数字のならびが同じ計算は、答えの数字のならびも同じです。それぞれの数が何倍になったかを調べて、答えの位だけを動かします。',
    commonMistake:
      '片方の数の変化だけを見たり、わる数の変化を逆向きにし忘れたりしがちです。',
    questions: [
      '「それぞれの数は、もとの何倍？」',
      '「答えは、もとより大きくなる？」',
    ],
  },

  recognizeProblem(problem) {
    const reader = new ShortQuestionReader(problem);
    const fact = reader.takeMatch(
      `(${DECIMAL})([×÷])(${DECIMAL})=(${DECIMAL})`,
    );
    const asked = fact && reader.takeMatch(`(${NUMBER})${fact[2]}(${NUMBER})`);
    if (
      !asked ||
      asked[0].includes('frac') ||
      hasOtherResultName(problem.sentence, fact[2]) ||
      !reader.isFullyRead(
        /もとに(?:して)?|使って|であること|このこと|これ|[積商式]|計算/,
      )
    ) {
      return null;
    }
    const operator = fact[2] as ArithmeticOperator;
    const [left, right, outcome, newLeft, newRight] = [
      fact[1],
      fact[3],
      fact[4],
      asked[1],
      asked[2],
    ].map(text => parseNumber(text).value);
    const shifts = outcome.equals(0)
      ? []
      : [newLeft.div(left), newRight.div(right)].flatMap(
          scale => findExponent(scale) ?? [],
        );
    return shifts.length === 2 &&
      applyOperator(operator, left, right).equals(outcome)
      ? {
          operator,
          known: [left, right, outcome],
          texts: asked.slice(1),
          operands: [newLeft, newRight],
          shifts,
        }
      : null;
  },

  buildExplanation({operator, known, texts, operands, shifts}) {
    const isProduct = operator === '×';
    const name = isProduct ? '積' : '商';
    const shift = shifts[0] + (isProduct ? shifts[1] : -shifts[1]);
    const result = known[2].mul(getPowerOfTen(shift));
    const formatNumber = /[万億兆]/.test(texts.join())
      ? formatWithMyriads
      : String;
    const buildTable = (scales: string[]) => ({
      type: 'table' as const,
      rows: [
        [`${known[0]}`, operator, `${known[1]}`, '＝', `${known[2]}`],
        [scales[0], '', scales[1], '', scales[2]].map(text => ({
          text,
          isHighlighted: text !== '',
        })),
        [texts[0], operator, texts[1], '＝', '□'],
      ],
    });
    const rule = isProduct
      ? 'どちらの数を10倍しても、積は10倍になるよ。'
      : 'わられる数を10倍すると商は10倍、わる数を10倍すると商は$\\frac{1}{10}$だよ。';
    return {
      grade: texts.join().includes('.') ? 'E5' : 'E4',
      hints: [
        {
          title: '2つの式をくらべよう',
          body: `数字のならびは同じだね。\n${texts[0]}は${known[0]}の、${texts[1]}は${known[1]}の何倍かな。`,
          narration:
            '筆算をしなくても、分かっている答えが使えるよ。上と下を見比べよう。',
          figure: buildTable(['?', '?', '']),
        },
        {
          title: `${name}はどうなる？`,
          body: `${rule}\n${name}の位は、いくつ動くかな。`,
          narration: '2つの数の変わり方を、順に合わせて考えよう。',
          figure: buildTable([...shifts.map(formatScale), '?']),
        },
      ],
      steps: [
        {
          title: `${name}の変わり方`,
          body: `前の数は${formatScale(shifts[0])}、後ろの数は${formatScale(shifts[1])}。${isProduct ? '両方の分だけ変わる' : 'わる数の分は逆向きに変わる'}から、${name}は${formatScale(shift)}だね。`,
          narration: `${name}の数字の並びは変わらず、位だけを考えればいいんだ。`,
          reason: isProduct
            ? '1つ分の大きさを10倍しても、いくつ分を10倍しても、全体は10倍になるからだよ。'
            : '分ける量が10倍なら1人分も10倍、分ける人数が10倍なら1人分は10でわった量になるからだよ。',
          figure: buildTable([...shifts, shift].map(formatScale)),
        },
        {
          title: '位を動かす',
          body: `もとの${name}の${known[2]}から、位${shift === 0 ? 'は動かない' : `が${Math.abs(shift)}つ${shift > 0 ? '上がる' : '下がる'}`}よ。\n答えは□`,
          narration:
            '同じ数字を、新しい位に書き写そう。あいた位には0を書くよ。',
          reason: `10倍するごとに位は1つ上がり、10でわるごとに1つ下がるからだよ。`,
          figure: buildPlaceChart([known[2], {hidden: result}]),
        },
      ],
      answer: {text: formatNumber(result), values: [`${result}`]},
      conclusion: {
        check: `$${result}${isProduct ? '÷' : '×'}${operands[1]}=${operands[0]}$`,
        takeaway: '数字のならびが同じなら、位の動きだけを考えよう。',
        narration: `答えは${formatNumber(result)}。計算のきまりを使うと、筆算をしなくても求められるね。`,
      },
      mistakes: [
        result.mul(10),
        result.div(10),
        known[2].mul(getPowerOfTen(shifts[0])),
      ].map(value => ({
        name: '位を動かす数のまちがい',
        answerText: formatNumber(value),
        hint: `${texts[0]}と${texts[1]}の、両方の変わり方を考えたかな。`,
      })),
      simplerExplanations: [
        isProduct
          ? '$2×3$、$20×3$、$20×30$をくらべてみよう。0がふえるたびに、積は10倍だね。'
          : '$60÷2$、$6÷2$、$60÷20$をくらべてみよう。',
        `まず${known[0]}だけを${texts[0]}に変えて、答えを考えよう。次に、もう一方を変えるよ。`,
      ],
      alternativeMethod: `がい数で見当をつけて、それに近くなるように${known[2]}の位を動かしてもいいよ。`,
    };
  },

  generateSimilarProblems({operator, shifts}, {pickInteger}) {
    const [factor, other] = [pickInteger(23, 29), pickInteger(31, 39)];
    const [left, outcome] =
      operator === '×' ? [other, factor * other] : [factor * other, other];
    const direction = Math.min(...shifts) < 0 ? -1 : 1;
    const formatProblem = (leftShift: number, rightShift: number) =>
      `$${left}${operator}${factor}=${outcome}$をもとにして、次の計算をしましょう。\n$${getPowerOfTen(leftShift * direction).mul(left)}${operator}${getPowerOfTen(rightShift * direction).mul(factor)}$`;
    return [formatProblem(1, 1), formatProblem(1, 0), formatProblem(2, 1)];
  },
});
