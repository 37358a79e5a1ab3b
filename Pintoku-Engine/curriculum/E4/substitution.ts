import {isJuniorHigh, parseExpression} from '@pintoku/common';
import {SentenceReader} from '../../problem/SentenceReader';
import type {Problem} from '../../problem/types';
import {formatInverseCheck} from '../../rules/arithmetic/checks';
import {buildReductionSteps} from '../../rules/arithmetic/evaluationSteps';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {
  buildUnwindingSteps,
  solveForUnknown,
} from '../../rules/arithmetic/unwinding';
import {
  DECIMAL,
  FRACTION,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {spellDraftForGrade} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const SYMBOL = String.raw`(?:[□○△]|(?<![a-z\\])[abxy](?![a-z]))`;
const OPERAND = String.raw`\(*(?:${SYMBOL}|${FRACTION}|${DECIMAL})\)*`;
const FORMULA = `${OPERAND}(?:[-+×÷=]${OPERAND})+`;

/** "y=48÷xで、xが2.5のときのyの値". A formula without ＝ is asked for its own value. */
function readSubstitution({sentence, grade}: Problem) {
  const reader = new SentenceReader(sentence);
  const given = reader.takeMatch(
    `(?<![-+×÷])(${SYMBOL})(?:の値)?[がを=に](${FRACTION}|${DECIMAL})(?=(?:の|になる)とき|と(?:した|する)|をあてはめ|に対応する)`,
  );
  const formula =
    given && !isJuniorHigh(grade) && reader.takeMatch(FORMULA)?.[0];
  if (!formula) {
    return null;
  }
  const [, symbol, value] = given;
  const symbols: string[] = formula.match(new RegExp(SYMBOL, 'g')) ?? [];
  const [asked, ...extraSymbols] = symbols.filter(each => each !== symbol);
  const isAsked = asked
    ? formula.includes('=') &&
      reader.takeMatch(`${asked}(?=の値|の表す|は|を求|にあてはまる)`)
    : !formula.includes('=');
  reader.takeMatches(
    `${SYMBOL}と${SYMBOL}の関係|で表される|という|になる|をあてはめ(?:た|ると|て)|とした|とすると|に?対応する|あてはまる数|表す数|式|値`,
  );
  return isAsked &&
    symbols.includes(symbol) &&
    extraSymbols.length === 0 &&
    reader.isFullyRead()
    ? {formula, symbol, value, asked}
    : null;
}

function replaceSymbol(
  formula: string,
  symbol: string | undefined,
  latex: string,
): string {
  return formula.replace(new RegExp(SYMBOL, 'g'), match =>
    match === symbol ? latex : match,
  );
}

export const substitution = defineUnit({
  id: 'E4/substitution',
  grade: 'E4',
  topic: '変わり方と式',
  prerequisiteId: 'E3/missingNumber',
  keywords: ['変わり方', 'の値', '文字と式', 'あてはめ'],
  examples: [
    '□×4＝○の式で、□が7のとき、○はいくつですか。',
    '□＋○＝12の式で、□が5のときの○を求めましょう。',
    '$y=48÷x$の式で、$x$の値が2.5のときの$y$の値を求めましょう。',
    '$x×6+15$の式で、$x$が4のときの値を求めましょう。',
    '$80×x=y$で、$y$の値が560のときの$x$の値を求めましょう。',
  ],
  parentGuide: {
    method:
      '□や○、xやyは、いろいろな数が入る場所です。わかっている数をその場所に入れると、数だけの式や、□が1つの式になります。',
    commonMistake: 'もう一方の記号のほうに数を入れてしまうことがあります。',
    questions: [
      '「その数は、式のどこに入る？」',
      '「入れたあとの式を書いてみて」',
    ],
  },

  recognizeProblem(problem) {
    const question = readSubstitution(problem);
    if (!question) {
      return null;
    }
    const {formula, symbol, value, asked} = question;
    const sides = replaceSymbol(formula, symbol, value)
      .split('=')
      .concat(asked ? [] : '□');
    const [unknownSide, knownSide] = (
      new RegExp(SYMBOL).test(sides[0]) ? sides : sides.toReversed()
    ).map(parseExpression);
    const solution =
      sides.length === 2 &&
      unknownSide &&
      knownSide &&
      solveForUnknown(unknownSide, knownSide);
    return solution &&
      solution.reductions.length + solution.unwindings.length > 0
      ? {...question, solution}
      : null;
  },

  buildExplanation({formula, symbol, value, asked, solution}) {
    const {reductions, unwindings} = solution;
    const result = solution.value.latex;
    const [name, number] = [symbol, value].map(formatValue);
    const substituted = replaceSymbol(formula, symbol, `\\markA{${value}}`);
    const isLetter = /[a-z]/.test(symbol);
    return spellDraftForGrade(isLetter ? 'E6' : 'E4', {
      topic: isLetter ? '文字と式' : undefined,
      hints: [
        {
          title: `${name}はどこ？`,
          body: `${name}は、いろいろな数が入る場所だよ。\nこの問題では、${name}はいくつかな。`,
          narration: '式の中で、色のついた所を見てみよう。',
          figure: buildWorkingFigure(
            replaceSymbol(formula, symbol, `\\markA{${symbol}}`),
          ),
        },
        {
          title: '数を入れてみよう',
          body: `${name}のかわりに${number}を書いてみよう。\nどんな式になるかな。`,
          narration: 'ほかの数や記号は、そのまま書き写すよ。',
        },
      ],
      steps: [
        {
          title: `${number}をあてはめる`,
          body: `この式は、${name}がどんな数のときにも使えるよ。だから、${name}を${number}におきかえられるね。`,
          narration: 'あてはめると、もう知っている計算になったね。',
          reason: `「${name}が${number}のとき」は、式の${name}が${number}を表している、という意味だからだよ。`,
          figure: {
            type: 'expression',
            lines: [
              {
                text: `$${replaceSymbol(formula, symbol, `\\markA{${symbol}}`)}$`,
              },
              {
                text: `$${substituted}$`,
                note: 'あてはめる',
                isHighlighted: true,
              },
            ],
          },
        },
        ...(unwindings.length > 0
          ? buildUnwindingSteps(solution)
          : buildReductionSteps(reductions, '')),
      ],
      answer: buildAnswer(result),
      // A figure's □ stands for the result, also when □ is the given symbol.
      bindings: [
        {[symbol]: value, ...(asked && {[asked]: result})},
        {'□': result},
      ],
      conclusion: {
        result: asked && `$${asked}=${result}$`,
        check:
          unwindings.length > 0
            ? `$${replaceSymbol(substituted, asked, result)}$`
            : formatInverseCheck(reductions.at(-1)!.operation, result),
        takeaway: 'わかっている数を、式にあてはめて考えよう。',
        narration: `答えは${formatValue(result)}。式があれば、ほかの数のときも同じように求められるね。`,
      },
      mistakes: [
        {
          name: 'あてはめた数を答える',
          answerText: number,
          hint: `${number}は${name}の数だね。式に入れて計算しよう。`,
        },
      ],
      simplerExplanations: [
        `${name}を、数のカードを入れる箱と考えよう。今は${number}のカードが入っているよ。`,
        `式の${name}を指でかくして、そこに${number}と書いてあるつもりで読んでみよう。`,
      ],
      alternativeMethod: `${name}が1、2、3、…のときを表にして、変わり方のきまりから考えてもいいよ。`,
    });
  },

  generateSimilarProblems({symbol}, {pickInteger}) {
    const [input, output] = /[a-z]/.test(symbol) ? ['x', 'y'] : ['□', '○'];
    const [factor, count] = [pickInteger(3, 9), pickInteger(6, 15)];
    const formatProblem = (
      formula: string,
      given: string,
      value: number,
      asked: string,
    ) =>
      `$${formula}$の式で、$${given}$が${value}のとき、$${asked}$はいくつですか。`;
    return [
      formatProblem(`${input}×${factor}=${output}`, input, count, output),
      formatProblem(
        `${input}+${output}=${count + factor}`,
        input,
        factor,
        output,
      ),
      formatProblem(
        `${input}×${factor}+2=${output}`,
        output,
        factor * pickInteger(4, 12) + 2,
        input,
      ),
    ];
  },
});
