import {isWholeNumeral} from '../../math/numeral';
import {INVERSE_OPERATORS} from '../../rules/arithmetic/checks';
import {
  buildCounterFigure,
  buildTenFrames,
} from '../../rules/arithmetic/counterFigures';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  listRunningValues,
  recognizeChain,
} from '../../rules/arithmetic/recognize';
import {formatChain} from '../../rules/fractions/moves';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

export const threeNumbers = defineUnit({
  id: 'E1/threeNumbers',
  grade: 'E1',
  topic: '3つの かずの けいさん',
  prerequisiteId: 'E1/addition',
  keywords: ['3つのかず', 'のって', 'おりて'],
  examples: ['$7+3+5$', '$12-2-4$', '$9-5+3$'],
  parentGuide: {
    method:
      'バスの乗り降りのように、増えたり減ったりした順に、左から計算します。途中の答えを式の下に小さく書くと確実です。',
    commonMistake:
      '2つめの＋と−を見落としたり、最初の計算だけで終えたりしがちです。',
    questions: ['「はじめに計算するのはどこ？」', '「いま、いくつになった？」'],
  },

  recognizeProblem(problem) {
    const chain = recognizeChain(problem);
    return chain?.operators.length === 2 &&
      '+-'.includes(chain.operators[0]) &&
      problem.calculation?.instruction.method !== 'shortcut' &&
      chain.operands.every(isWholeNumeral) &&
      listRunningValues(chain).every(value => value.lte(20))
      ? chain
      : null;
  },

  buildExplanation(chain) {
    const [first, second, third] = chain.operands.map(operand =>
      Number(operand.latex),
    );
    const [firstOperator, secondOperator] = chain.operators;
    const [, middle, result] = listRunningValues(chain).map(Number);
    const [firstChange, secondChange] = chain.operators.map(operator =>
      operator === '+' ? 'ふえる' : 'へる',
    );
    const head = `${first}${firstOperator}${second}`;
    const oppositeResult = Math.abs(2 * middle - result);
    return {
      hints: [
        {
          title: 'おはなしに しよう',
          body: `はじめに ${first}こ あるよ。\nつぎに ふえるかな、へるかな。`,
          narration: `式を、左からお話のように読んでみよう。${first}個あって、その次はどうなるかな。`,
          figure: buildTenFrames({count: first, tone: 'primary'}),
        },
        {
          title: '左から じゅんに',
          body: `まず、左の 2つだけ 見よう。\n$${head}$は いくつかな。`,
          narration: `最後の${third}は、指でかくしておこう。はじめの2つなら、計算できるかな。`,
          figure: buildWorkingFigure(
            `\\markA{${head}}${secondOperator}${third}`,
          ),
        },
      ],
      steps: [
        {
          title: 'はじめの 2つ',
          body: `さきに おきた ことから けいさんするよ。\n$${head}=${middle}$`,
          narration: `${first}個から${second}個${firstChange}と、${middle}個。忘れないように、小さく書いておこう。`,
          reason: `しきは、おきた じゅんに 左から かいて あるよ。だから $${head}$が さきなんだ。`,
          figure: buildCounterFigure(first, firstOperator, second),
        },
        {
          title: 'つづきを けいさん',
          body: `いまは ${middle}こ。そこから ${third}こ ${secondChange}よ。\n$${middle}${secondOperator}${third}=□$`,
          narration: `続きは、今の数の${middle}から考えるよ。${third}個${secondChange}と、いくつになるかな。`,
          reason: `もう ${first}こでは なくて ${middle}こに なって いるから、${middle}から つづけるよ。`,
          figure: buildCounterFigure(middle, secondOperator, third),
        },
      ],
      answer: buildAnswer(result),
      conclusion: {
        result: `$${formatChain(chain)}=${result}$`,
        check: `$${result}${INVERSE_OPERATORS[secondOperator]}${third}${INVERSE_OPERATORS[firstOperator]}${second}=${first}$`,
        takeaway: '3つの かずは、左から じゅんに けいさんしよう。',
        narration: `${first}が${middle}になって、最後は${result}。逆にたどると、はじめの数に戻るね。`,
      },
      mistakes: [
        {
          name: '途中で終える',
          answerText: `${middle}`,
          hint: `はじめの 2つは できたね。さいごの ${third}が のこって いるよ。`,
        },
        {
          name: '＋と−の見まちがい',
          answerText: `${oppositeResult}`,
          hint: `${third}の まえの しるしは、＋と −の どちらかな。`,
        },
      ],
      simplerExplanations: [
        `バスに ${first}人 のって いるよ。${second}人 ${firstChange}と なん人かな。つぎに ${third}人 ${secondChange}よ。`,
        `おはじきを ${first}こ ならべて、しきの とおりに 1つずつ うごかして みよう。`,
      ],
      alternativeMethod: `かずの せんで ${first}から スタートして、＋は 右へ、−は 左へ すすんでも いいよ。`,
    };
  },

  generateSimilarProblems({operators}, random) {
    const pickSmall = () => random.pickInteger(1, 3);
    const part = random.pickInteger(2, 8);
    return [
      `$${operators[0] === '+' ? random.pickInteger(3, 4) : random.pickInteger(7, 9)}${operators[0]}${pickSmall()}${operators[1]}${pickSmall()}$`,
      `$${part}+${10 - part}${INVERSE_OPERATORS[operators[1]]}${random.pickInteger(2, 8)}$`,
      `$${10 + part}-${part}-${random.pickInteger(2, 8)}$`,
    ];
  },
});
