import Fraction from 'fraction.js';
import {createOperation} from '../../math/numeral';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {
  buildCounterFigure,
  buildNumberBond,
} from '../../rules/arithmetic/counterFigures';
import {buildBlocksFigure} from '../../rules/arithmetic/placeValueFigures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

/** The blocks of `base`, with `change` added to or crossed out of its own column. */
function buildChangeFigure(base: number, operator: string, change: number) {
  if (base < 20 && change < 10) {
    return buildCounterFigure(base, operator, change);
  }
  const figure = buildBlocksFigure([new Fraction(base)])!;
  const runs = figure.rows[0].cells.at(change < 10 ? -1 : -2)!;
  const count = change < 10 ? change : change / 10;
  runs[0].count -= operator === '-' ? count : 0;
  runs.push({
    count,
    tone: 'secondary',
    isCrossed: operator === '-',
    isHighlighted: true,
  });
  return figure;
}

export const tensAndOnes = defineUnit({
  id: 'E1/tensAndOnes',
  grade: 'E1',
  topic: '10より 大きい かずの けいさん',
  prerequisiteId: 'E1/placeValue',
  keywords: ['10と', 'ばら', '大きいかず'],
  examples: ['$17-4$', '$10+6$', '$4+32$', '$48-8$', '$56-30$', '$34+20$'],
  parentGuide: {
    method:
      '数を「10のまとまり」と「ばら」に分け、同じなかまどうしで計算します。位ごとに計算する筆算の土台になります。',
    commonMistake:
      'ばらの数を十の位にたしたり、計算しなかったほうの位を書き忘れたりしがちです。',
    questions: [
      '「10のまとまりはいくつ？ ばらはいくつ？」',
      '「変わるのはどっち？」',
    ],
  },

  recognizeProblem(problem) {
    const operands = recognizeWholeOperands(problem, ['+', '-']);
    if (!operands) {
      return null;
    }
    const {left, right, operator} = operands;
    const isSwapped =
      operator === '+' && right >= 10 && (left < 10 || left % 10 === 0);
    const [base, change] = isSwapped ? [right, left] : [left, right];
    const changedPart = change < 10 ? base % 10 : (base % 100) - (base % 10);
    const newPart =
      operator === '+' ? changedPart + change : changedPart - change;
    const staysInColumn = newPart >= 0 && newPart < (change < 10 ? 10 : 100);
    return base >= 10 &&
      base < 130 &&
      (change < 10 || change % 10 === 0) &&
      staysInColumn
      ? {...operands, isSwapped, base, change, changedPart, newPart}
      : null;
  },

  buildExplanation({
    left,
    right,
    operator,
    isSwapped,
    base,
    change,
    changedPart,
    newPart,
  }) {
    const keptPart = base - changedPart;
    const result = keptPart + newPart;
    const ones = base % 10;
    const [changedName, keptName] =
      change < 10 ? ['ばら', '10の まとまり'] : ['10の まとまり', 'ばら'];
    const verb = operator === '+' ? 'たす' : 'ひく';
    const figure = buildChangeFigure(base, operator, change);
    return spellDraftForGrade('E1', {
      hints: [
        {
          title: `${base}を わけよう`,
          body: `${base}は、10の まとまりが いくつと、ばらが いくつかな。`,
          narration: `${base}を、ブロックで見てみよう。10のまとまりと、ばらに分けられるかな。`,
          figure: buildBlocksFigure([new Fraction(base)]),
        },
        {
          title: 'かわるのは どっち？',
          body: `${change}を ${verb}と かわるのは、10の まとまりと ばらの どちらかな。`,
          narration: `${change}は、10のまとまりと、ばらの、どちらの仲間かな。同じ仲間どうしで計算するよ。`,
          figure: buildNumberBond([left, operator, right], isSwapped ? 2 : 0, [
            base - ones,
            ones,
          ]),
        },
      ],
      steps: [
        ...(changedPart === 0
          ? []
          : [
              {
                title: `${changedName}を けいさん`,
                body: `${change}は ${changedName}の なかまだから、${changedName}だけ けいさんするよ。\n$${changedPart}${operator}${change}=${newPart}$`,
                narration: `${changedPart}${operator === '+' ? 'に' : 'から'}${change}を${verb}と、${newPart}。${keptPart}のほうは、さわらないよ。`,
                reason: `10の まとまり 1こと、ばらの 1こは 大きさが ちがうよ。だから ${changedPart}と ${change}のように、おなじ なかまで けいさんするんだ。`,
                figure,
              },
            ]),
        {
          title: 'ぜんぶで いくつ？',
          body: `${keptPart}は そのまま のこって いるから、あわせよう。\n$${keptPart}+${newPart}=□$`,
          narration: `さわらなかった${keptPart}を、忘れないでね。${keptPart}と${newPart}で、いくつかな。`,
          reason:
            changedPart === 0
              ? `${keptPart}は ${keptName}、${newPart}は ${changedName}だから、そのまま ならべると 1つの かずに なるんだ。`
              : `はじめに わけた ${keptPart}も ${base}の 中の かずだから、さいごに あわせるよ。`,
          figure,
        },
      ],
      answer: buildAnswer(result),
      hintValues: [`${base - ones}`],
      conclusion: {
        result: `$${left}${operator}${right}=${result}$`,
        check: formatInverseCheck(
          createOperation(base, operator, change),
          result,
        ),
        takeaway: '10の まとまりと ばらに わけて かんがえよう。',
        narration: `${keptPart}と${newPart}で、${result}。分けて考えると、知っている計算でできたね。`,
      },
      mistakes: [
        {
          name: '計算しなかった位の書き忘れ',
          answerText: `${newPart}`,
          hint: `${changedName}は できたね。${keptName}も わすれずに あわせよう。`,
        },
        {
          name: '位のとりちがえ',
          answerText: `${Math.abs(base + ((newPart - changedPart) * (change < 10 ? 100 : 1)) / 10)}`,
          hint: `${change}は ${changedName}の なかまだよ。${keptName}は かわらないね。`,
        },
      ],
      simplerExplanations: [
        `10円玉と 1円玉で ${base}円を つくろう。${change}円 ${operator === '+' ? 'もらう' : 'つかう'}と、どちらの お金が かわるかな。`,
        changedPart === 0
          ? `${base}の つぎの かずから、${change}こ つづけて かぞえて みよう。`
          : `まず $${changedPart}${operator}${change}$だけ やって みよう。その あとで ${keptPart}を あわせてね。`,
      ],
      alternativeMethod: `かずの せんで、${base}から ${change} ${operator === '+' ? 'すすんでも' : 'もどっても'} いいよ。`,
    });
  },

  generateSimilarProblems({base, operator}, random) {
    const pickTens = () => (base < 20 ? 10 : random.pickInteger(2, 9) * 10);
    const change = random.pickInteger(2, 5);
    const texts = [
      `$${pickTens() + random.pickInteger(1, 4)}+${change}$`,
      `$${pickTens() + random.pickInteger(6, 9)}-${change}$`,
    ];
    const [same, other] = operator === '+' ? texts : texts.toReversed();
    return [
      same,
      other,
      `$${random.pickInteger(41, 49)}${operator}${random.pickInteger(2, 3) * 10}$`,
    ];
  },
});
