import {createOperation} from '../../math/numeral';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {varyDigits} from '../../rules/arithmetic/variation';
import {
  buildComparisonDraft,
  readComparables,
} from '../../rules/comparison/comparables';
import {KNOWN_QUANTITY} from '../../rules/quantities/quantity';
import {
  matchQuestion,
  NUMBER,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

const SIDE = `(?:${KNOWN_QUANTITY}|${NUMBER}(?:[-+×÷]${NUMBER}){0,3})`;
const REQUEST_PATTERN = /等号|大小|[<>]/;
const IGNORED =
  /[□○](?:の中)?に(?:入る|あう)?|不?等号|記号|しるし|[<>=][かや]?|大小|大きさ|(?:くら|比)べ(?:て|なさい)?|使って|通分して|各?組|2つ|[分小]数|式|長さ|かさ|重さ|や|(?<=号)か/;
const SIGNS = ['＜', '＝', '＞'];

export const comparing = defineUnit({
  id: 'E2/comparing',
  grade: 'E2',
  topic: '数の 大小',
  prerequisiteId: 'E1/ordering',
  keywords: ['不等号', '大小', '＞', '＜'],
  examples: [
    '□に あてはまる ＞、＜を 書きましょう。\n398□401',
    '30＋50□80',
    '1m5cm□98cm',
    '$\\frac{3}{4}\\ \\square\\ \\frac{5}{7}$',
    '0.7と$\\frac{8}{10}$の大小を、不等号を使って表しましょう。',
    '$\\frac{2}{5}\\ \\square\\ \\frac{2}{7}$',
    '54万□539000',
  ],
  parentGuide: {
    method:
      '書き方や単位、分母をそろえてから、大きい位から順にくらべます。不等号は、開いているほうに大きい数がきます。',
    commonMistake:
      '下の位の大きな数字やけた数の多さにつられたり、不等号の向きを逆にしたりしがちです。',
    questions: [
      '「どこを見て決めた？」',
      '「しるしが開いているのは、どちらの数のほう？」',
    ],
  },

  recognizeProblem(problem) {
    const separator = REQUEST_PATTERN.test(problem.sentence)
      ? '[□○,と ]'
      : '[□○]';
    const groups = matchQuestion(
      problem,
      `(?<left>${SIDE})${separator}(?<right>${SIDE})(?!=)`,
      IGNORED,
    );
    return groups && readComparables([groups.left, groups.right]);
  },

  buildExplanation(comparables) {
    const {texts, numerals, unit} = comparables;
    const order = numerals[0].value.compare(numerals[1].value);
    const sign = SIGNS[order + 1];
    const [smaller, larger] = order < 0 ? numerals : numerals.toReversed();
    const gap = formatValue(
      computeOperation(createOperation(larger, '-', smaller)).latex,
    );
    const {takeaway, ...draft} = buildComparisonDraft(
      comparables,
      'しるしは 大きい ほうに ひらくよ。どれが 入るかな。',
    );
    return spellDraftForGrade(getLatestGrade('E2', draft.grade), {
      ...draft,
      topic: '数の 大小',
      answer: {text: sign, values: [sign.normalize('NFKC')], choices: SIGNS},
      conclusion: {
        result: texts.join(` ${sign} `),
        check:
          order === 0
            ? 'ちがいは 0'
            : `${order < 0 ? '右' : '左'}の ほうが ${gap}${unit} 大きい`,
        takeaway,
        narration: `${texts[0]}は、${texts[1]}${['より小さい', 'と同じ大きさだ', 'より大きい'][order + 1]}ね。`,
      },
      mistakes: SIGNS.map(answerText => ({
        name:
          answerText === '＝' || order === 0
            ? '大きさのくらべまちがい'
            : '不等号の向きのまちがい',
        answerText,
        hint: `${takeaway}しるしの ひらいた ほうが 大きい 数だよ。`,
      })),
    });
  },

  generateSimilarProblems({texts, numerals}, random) {
    const {pickInteger} = random;
    const [tens, denominator] = [pickInteger(3, 6), pickInteger(5, 9)];
    const others = numerals.some(numeral => numeral.parts)
      ? [
          `$0.${tens}\\ \\square\\ \\frac{${pickInteger(3, 7)}}{10}$`,
          `$\\frac{${denominator + pickInteger(-1, 1)}}{${denominator}}\\ \\square\\ 1$`,
        ]
      : [
          `$${tens}0+30\\ \\square\\ ${tens + pickInteger(2, 3)}0$`,
          `$${tens}0${denominator}\\ \\square\\ ${tens}${pickInteger(1, 4)}0$`,
        ];
    const [first, second, third] = [
      varyDigits(texts.join(' □ '), random),
      ...others,
    ].map(text => `□に あてはまる ＞、＜、＝を 書きましょう。\n${text}`);
    return [first, second, third];
  },
});
