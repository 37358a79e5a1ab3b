import {parseExpression} from '@pintoku/common';
import {getValue} from '../../../math/evaluatePolynomial';
import {formatList} from '../../../rules/algebra/display';
import {buildWorkingFigure} from '../../../rules/arithmetic/figures';
import {defineQuestion} from '../../../rules/questions/problemForms';
import {buildRewriteDraft} from '../../../rules/rewriting/expressionForm';
import {simplifyExpression} from '../../../rules/rewriting/simplifyExpression';

const PAIR = '<number>と<number>の';

/** The pattern, the word that names the calculation, its operator, and what the word means. A mean has no operator. */
const PHRASES: [
  pattern: string,
  word: string,
  operator: string | null,
  meaning: string,
][] = [
  [
    '<number>より,?<number>(?:だけ)?大きい',
    '大きい',
    '+',
    'もとの数に、その分をたした数',
  ],
  [
    '<number>より,?<number>(?:だけ)?小さい',
    '小さい',
    '-',
    'もとの数から、その分をひいた数',
  ],
  [
    '<number>から,?<number>を[ひ引]いた差?',
    'ひいた差',
    '-',
    '前の数から後ろの数をひいた答え',
  ],
  [
    `${PAIR}和|<number>に<number>を(?:たした|加えた)`,
    '和',
    '+',
    'たし算の答え',
  ],
  [`${PAIR}積`, '積', '×', 'かけ算の答え'],
  ['<number>を<number>で[わ割]った商', '商', '÷', 'わり算の答え'],
  [
    `${PAIR}(?:ちょうど)?(?:真ん中|まん中|中央)(?:にある|の)`,
    '真ん中',
    null,
    '2つの数をならした大きさ、つまり平均',
  ],
  ['<numbers>', '平均', null, '合計を個数でわった数'],
];

/** A calculation with signed numbers that is given in words: 「−3より5大きい数」. */
export const wordedCalculationQuestion = defineQuestion<{
  latex: string;
  operands: string;
  word: string;
  meaning: string;
}>({
  trigger: /より|[和差積商]|[ひ引]いた|たした|加えた|中|平均/,
  readQuestion(reader, {sentence}) {
    for (const [pattern, word, operator, meaning] of PHRASES) {
      const values =
        word === '平均' && !reader.takeMatch(/平均値?/)
          ? []
          : reader.takeValues(pattern);
      const operands = values.map(value => value.toOperand());
      if (values.length > 0) {
        reader.takeMatches(
          `(?:正の符号,?負の符号|正,?負の符号|符号)を(?:使って|つけて)|数直線(?:を使って|上)|${values.length}[つ個]の|データ|数`,
        );
        const latex = operator
          ? operands.join(operator)
          : `\\{${operands.join('+')}\\}÷${values.length}`;
        const isSigned =
          /[-+]|符号/.test(sentence) || getValue(latex).hasMinusSign;
        return (
          isSigned &&
          values.every(value => value.isRational) && {
            latex,
            operands: formatList(values),
            word,
            meaning,
          }
        );
      }
    }
    return null;
  },
  buildExplanation({latex, operands, word, meaning}) {
    const expression = parseExpression(latex)!;
    const draft = buildRewriteDraft(
      {expression, ...simplifyExpression(expression)!},
      [
        '言葉を式になおせば、いつもの計算で求められるよ。',
        '負の数は、かっこをつけて式に入れよう。符号に気をつけて進めるよ。',
      ],
    );
    return {
      ...draft,
      hints: [
        {
          title: `「${word}」を式に`,
          body: `${operands}を使って、「${word}」はどんな式で表せるかな。`,
          narration: draft.hints[0].narration,
        },
        draft.hints[1],
      ],
      steps: [
        {
          title: '言葉を式にする',
          body: `「${word}」が表すのは、${meaning}。${operands.includes('-') ? '負の数はかっこに入れて' : 'そのとおりに'}式にしよう。`,
          narration: '負の数が出てきても、式の作り方は正の数のときと同じだよ。',
          reason: `「${word}」の意味は、正の数でも負の数でも変わらないよ。だから${operands}を、小学校のときと同じ形の式に入れて$${latex}$とするんだ。`,
          figure: buildWorkingFigure(latex),
        },
        ...draft.steps,
      ],
    };
  },
  generateSimilarProblems(_, random) {
    const formatProblem = (
      startSign: string,
      offsetSign: string,
      word: string,
    ) =>
      `$${startSign}${random.pickInteger(1, 5)}$ より $${offsetSign}${random.pickInteger(6, 9)}$ ${word}数を求めなさい。`;
    return [
      formatProblem('-', '', '大きい'),
      formatProblem('', '', '小さい'),
      formatProblem('-', '-', '小さい'),
    ];
  },
});
