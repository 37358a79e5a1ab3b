import Fraction from 'fraction.js';
import {createOperation} from '../../math/numeral';
import {
  formatInverseCheck,
  INVERSE_OPERATORS,
} from '../../rules/arithmetic/checks';
import {buildNumberBond} from '../../rules/arithmetic/counterFigures';
import {buildJumpFigure} from '../../rules/arithmetic/figures';
import {recognizeWholeOperands} from '../../rules/arithmetic/recognize';
import {buildAnswer} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {buildBlocksFigure} from '../../rules/arithmetic/placeValueFigures';
import {defineUnit} from '../unit';

export const mentalSums = defineUnit({
  id: 'E2/mentalSums',
  grade: 'E2',
  topic: '分けて 計算する',
  prerequisiteId: 'E1/tensAndOnes',
  keywords: ['暗算', '何十'],
  examples: ['$27+6$', '$42-7$', '暗算でしましょう。$46+38$'],
  parentGuide: {
    method:
      'たす数やひく数を2つに分け、きりのよい数を通って2回で計算します。数の線の上を2回とぶイメージです。',
    commonMistake:
      '分けたうちの片方だけを計算して終えたり、2回めでたすとひくを逆にしたりしがちです。',
    questions: ['「どう分けると計算しやすい？」', '「あといくつ残っている？」'],
  },

  recognizeProblem(problem) {
    const operands = recognizeWholeOperands(problem, ['+', '-']);
    if (!operands || operands.left > 100 || operands.right >= 100) {
      return null;
    }
    const {left, right, operator} = operands;
    const toTens = operator === '+' ? 10 - (left % 10) : left % 10;
    const firstPart = right < 10 ? toTens : right - (right % 10);
    const isMental =
      right < 10 || problem.calculation?.instruction.method !== undefined;
    return isMental && firstPart > 0 && firstPart < right
      ? {...operands, firstPart}
      : null;
  },

  buildExplanation({left, right, operator, firstPart}) {
    const sign = operator === '+' ? 1 : -1;
    const secondPart = right - firstPart;
    const middle = left + sign * firstPart;
    const result = left + sign * right;
    const verb = operator === '+' ? 'たす' : 'ひく';
    const goal =
      right < 10
        ? `ちょうど ${middle}に なって 計算しやすいよ`
        : '十の位だけの 計算で すむよ';
    return spellDraftForGrade(right < 10 ? 'E2' : 'E3', {
      hints: [
        {
          title: 'きりの いい 数',
          body:
            right < 10
              ? `${left}は、いくつ ${verb}と ちょうど 何十に なるかな。`
              : `${right}は、何十と いくつに 分けられるかな。`,
          narration: `${right}をいっぺんに${verb}のは大変だね。何十という、きりのいい数を使えないかな。`,
          figure: buildBlocksFigure(
            [new Fraction(right < 10 ? left : right)],
            0,
          ),
        },
        {
          title: `${right}を 分けよう`,
          body: `先に ${firstPart}だけ ${verb}よ。\n${right}は、${firstPart}と いくつかな。`,
          narration: `2回に分けて${verb}ことにしよう。1回目は${firstPart}。2回目は、いくつになるかな。`,
          figure: buildNumberBond([left, operator, right], 2, [firstPart, '?']),
        },
      ],
      steps: [
        {
          title: `まず ${firstPart}を ${verb}`,
          body: `${firstPart}を 先に ${verb}と、${goal}。\n$${left}${operator}${firstPart}=${middle}$`,
          narration: `数の線で見ると、${left}から${middle}まで、ひとっとびだね。`,
          reason: `${right}は ${firstPart}と ${secondPart}だから、2回に 分けても ${verb} 数は 同じだよ。`,
          figure: buildJumpFigure([left, middle], false),
        },
        {
          title: `のこりの ${secondPart}を ${verb}`,
          body: `${right}の うち、まだ ${secondPart}が のこって いるね。\n$${middle}${operator}${secondPart}=□$`,
          narration: `${middle}から、同じ向きにあと${secondPart}進もう。どこに着くかな。`,
          reason: `ぜんぶで ${right}を ${verb} もんだいだから、のこりの ${secondPart}も 同じように ${verb}んだ。`,
          figure: buildJumpFigure([left, middle, result], true),
        },
      ],
      answer: buildAnswer(result),
      hintValues: [`${firstPart}`],
      conclusion: {
        result: `$${left}${operator}${right}=${result}$`,
        check: formatInverseCheck(
          createOperation(left, operator, right),
          result,
        ),
        takeaway: '数を 分けると、あたまの 中で 計算できるね。',
        narration: `${left}から${middle}を通って、答えは${result}。2回に分けると、筆算をしなくてもできたね。`,
      },
      mistakes: [
        {
          name: '途中で終える',
          answerText: `${middle}`,
          hint: `${firstPart}は できたね。${right}の うち、あと いくつ のこって いるかな。`,
        },
        {
          name: '2回めの向きのまちがい',
          answerText: `${Math.abs(middle - sign * secondPart)}`,
          hint: `のこりの ${secondPart}も、${verb} 数の なかまだよ。`,
        },
        {
          name: '十の位の変え忘れ',
          answerText: `${result - sign * 10}`,
          hint: '十の位は そのままで いいかな。数直線で たしかめよう。',
        },
      ],
      simplerExplanations: [
        `すごろくで ${left}の ますに いるよ。まず ${firstPart}、つぎに ${secondPart} ${sign > 0 ? 'すすもう' : 'もどろう'}。`,
        `${left}から 1つずつ ${right}回 ${sign > 0 ? 'ふやして' : 'へらして'} 数えて みよう。`,
      ],
      alternativeMethod: `${left}と ${right}の 位を たてに そろえて、筆算で しても いいよ。`,
    });
  },

  generateSimilarProblems({operator, right}, random) {
    const pickProblem = (chosen: string, rightTens: number) => {
      const ones =
        chosen === '+' ? random.pickInteger(6, 9) : random.pickInteger(1, 4);
      const text = `$${random.pickInteger(4, 5)}${ones}${chosen}${rightTens * 10 + random.pickInteger(5, 9)}$`;
      return rightTens > 0 ? `あんざんで しましょう。\n${text}` : text;
    };
    const rightTens = right < 10 ? 0 : 2;
    return [
      pickProblem(operator, rightTens),
      pickProblem(INVERSE_OPERATORS[operator], rightTens),
      pickProblem(operator, rightTens + 1),
    ];
  },
});
