import {
  formatLatex,
  isExpression,
  isJuniorHigh,
  parseExpression,
  type Grade,
} from '@pintoku/common';
import {formatOperation, readNumeral} from '../../math/numeral';
import type {Random} from '../../math/random';
import {
  getOperationsGrade,
  listReductions,
  reduceExpression,
} from '../../rules/arithmetic/evaluation';
import {buildReductionSteps} from '../../rules/arithmetic/evaluationSteps';
import {buildWorkingFigure} from '../../rules/arithmetic/figures';
import {getNotation} from '../../rules/arithmetic/recognize';
import {
  collectCommonFactor,
  distributeFactor,
  scaleQuotient,
  splitFactor,
  splitNearRound,
} from '../../rules/shortcuts/distribution';
import {
  compensateSum,
  regroupPair,
  regroupSubtraction,
} from '../../rules/shortcuts/regrouping';
import type {Shortcut} from '../../rules/shortcuts/types';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const RULES = [
  regroupPair,
  regroupSubtraction,
  compensateSum,
  collectCommonFactor,
  distributeFactor,
  splitFactor,
  splitNearRound,
  scaleQuotient,
];

const FAMILIES: Record<
  Shortcut['family'],
  {grade: Grade; pickExpressions(random: Random): string[]}
> = {
  sum: {
    grade: 'E2',
    pickExpressions: ({pickInteger}) => {
      const [ones, other] = [pickInteger(2, 8), pickInteger(2, 4) * 10 + 9];
      return [
        `${other}+${10 + ones}+${10 - ones}`,
        `${ones}+${other}+${30 - ones}`,
        `${other + 44}-${10 + ones}-${30 - ones}`,
      ];
    },
  },
  product: {
    grade: 'E3',
    pickExpressions: ({pickInteger}) => [
      `${pickInteger(13, 39)}×25×4`,
      `25×${4 * pickInteger(3, 9)}`,
      `125×${pickInteger(11, 19)}×8`,
    ],
  },
  distribution: {
    grade: 'E4',
    pickExpressions: ({pickInteger}) => {
      const [part, factor] = [pickInteger(23, 47), pickInteger(6, 19)];
      return [
        `${part}×${factor}+${100 - part}×${factor}`,
        `${pickInteger(97, 99)}×${pickInteger(6, 9)}`,
        `${pickInteger(101, 103)}×${pickInteger(32, 34)}`,
      ];
    },
  },
  quotient: {
    grade: 'E4',
    pickExpressions: ({pickInteger}) => [
      `${pickInteger(3, 9)}00÷25`,
      `${pickInteger(3, 9) * 600}÷600`,
      `${pickInteger(2, 9)}000÷125`,
    ],
  },
  fraction: {
    grade: 'E5',
    pickExpressions: ({pickInteger, pickItem}) => {
      const [numerator, denominator] = [
        pickInteger(1, 6),
        pickItem([5, 11, 13]),
      ];
      const factor = `\\frac{${pickInteger(2, 4)}}{${denominator}}`;
      return [
        `\\left(\\frac{3}{4}+\\frac{${pickItem([1, 5])}}{6}\\right)×${12 * pickInteger(1, 3)}`,
        `\\frac{${numerator}}{7}×${factor}+\\frac{${7 - numerator}}{7}×${factor}`,
        `\\frac{3}{8}×${factor}×\\frac{16}{3}`,
      ];
    },
  },
};

export const shortcuts = defineUnit({
  id: 'E2/shortcuts',
  grade: 'E2',
  topic: '計算の くふう',
  prerequisiteId: 'E2/calculationLaws',
  keywords: ['くふう', '計算のきまり'],
  examples: [
    '27+38+13',
    '27+(16+4)',
    '83-26-14',
    '58+37-18',
    '298+145',
    '25×7×4',
    '25×36',
    '99×7',
    '3.8×2.6+6.2×2.6',
    '600÷25',
    '\\left(\\frac{5}{6}+\\frac{3}{8}\\right)×24',
  ].map(latex => `くふうして計算しましょう。\n$${latex}$`),
  parentGuide: {
    method:
      '順序を変えたり、分けたりまとめたりしても答えが変わらないという「計算のきまり」を使って、10や100などきりのよい数をつくります。',
    commonMistake:
      '式全体を見ずに左から計算してしまい、くふうできる組を見のがしがちです。',
    questions: [
      '「きりのいい数になる組はある？」',
      '「どうして式を変えても答えが同じなの？」',
    ],
  },

  recognizeProblem(problem) {
    const expression =
      problem.calculation?.instruction.method === 'shortcut' &&
      !isJuniorHigh(problem.grade) &&
      getNotation(problem);
    if (!expression || !isExpression(expression)) {
      return null;
    }
    const reduced = reduceExpression(expression);
    const shortcut =
      reduced &&
      readNumeral(reduced.rest) &&
      RULES.map(applyRule => applyRule(expression)).find(Boolean);
    return shortcut
      ? {
          latex: formatLatex(expression),
          plainReductions: reduced.reductions,
          shortcut,
        }
      : null;
  },

  buildExplanation({latex, plainReductions, shortcut}) {
    const {rewritten, notice, move, law, scene, takeaway, misuse, family} =
      shortcut;
    const reductions = listReductions(rewritten);
    const {operation, result} = plainReductions.at(-1)!;
    const grade = getLatestGrade(
      FAMILIES[family].grade,
      getOperationsGrade(reductions.map(reduction => reduction.operation)),
    );
    const misuseResult =
      misuse &&
      reduceExpression(parseExpression(misuse[0])!)?.reductions.at(-1)?.result;
    return spellDraftForGrade(grade, {
      topic: '計算の くふう',
      hints: [
        {
          title: '数を よく 見よう',
          body: notice,
          narration:
            'そのまま計算する前に、式の中の数を見わたそう。楽になる所がかくれているよ。',
          figure: buildWorkingFigure(latex),
        },
        {
          title: '計算の きまり',
          body: move,
          narration:
            '答えを変えずに、式の形だけを変えたいね。どの計算のきまりが使えるかな。',
          figure: buildWorkingFigure(latex, '□'),
        },
      ],
      steps: [
        {
          title: '式を 書きかえる',
          body: law,
          narration:
            '計算のきまりを使って、式を書きかえたよ。色のついた所が、くふうした所だね。',
          reason: scene,
          figure: buildWorkingFigure(latex, rewritten),
        },
        ...buildReductionSteps(reductions, ''),
      ],
      answer: buildAnswer(result.latex),
      hintValues: [rewritten],
      conclusion: {
        result: `$${latex}=${result.latex}$`,
        check:
          plainReductions.length > 1
            ? `式の とおりでも $${formatOperation(operation)}=${result.latex}$`
            : `筆算でも ${result.latex}`,
        takeaway,
        narration: `答えは${formatValue(result.latex)}。そのまま計算しても同じ答えだけれど、くふうすると、ずっと楽だね。`,
      },
      mistakes: [
        ...(misuseResult
          ? [
              {
                name: '計算のきまりの使いまちがい',
                answerText: formatValue(misuseResult.latex),
                hint: misuse[1],
              },
            ]
          : []),
        {
          name: '途中で終える',
          answerText: formatValue(reductions[0].result.latex),
          hint: 'くふうした ところは できたね。のこりの 計算も しよう。',
        },
      ],
      simplerExplanations: [
        '10や 100のような きりの いい 数なら、あたまの 中でも 計算できるね。そういう 数を 先に つくるのが、くふうだよ。',
        `まず $${formatOperation(reductions[0].operation)}$を やって みよう。この 答えを 使うと らくに なるよ。`,
      ],
      alternativeMethod: `$${formatOperation(plainReductions[0].operation)}$から 式の とおりに 計算しても、答えは 同じだよ。どちらが らくか くらべて みよう。`,
    });
  },

  generateSimilarProblems({shortcut}, random) {
    const [first, second, third] = FAMILIES[shortcut.family]
      .pickExpressions(random)
      .map(latex => `くふうして計算しましょう。\n$${latex}$`);
    return [first, second, third];
  },
});
