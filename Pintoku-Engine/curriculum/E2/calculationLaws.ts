import {
  formatLatex,
  unwrapGroups,
  type BinaryNode,
  type Grade,
  type SingleFigure,
} from '@pintoku/common';
import {createNumeral, getResultForm, isWholeNumeral} from '../../math/numeral';
import {evaluateRational} from '../../math/rational';
import {
  buildDotArray,
  buildWorkingFigure,
} from '../../rules/arithmetic/figures';
import {
  fillBlanks,
  findCommonFactor,
  listNumerals,
  readLawEquation,
  type LawEquation,
} from '../../rules/arithmetic/laws';
import {getNotation} from '../../rules/arithmetic/recognize';
import {buildListAnswer, formatValue} from '../../rules/wording/answers';
import {
  getLatestGrade,
  spellDraftForGrade,
} from '../../rules/wording/gradeSpelling';
import {defineUnit} from '../unit';

interface LawWording {
  grade: Grade;
  question: string;
  explanation: string;
  /** How to get the □ from the law. */
  conclusion: string;
  takeaway: string;
  example: string;
  figure?: SingleFigure;
}

function describeReordering({known, filled}: LawEquation): LawWording {
  const isProduct = formatLatex(known).includes('times');
  const verb = isProduct ? 'かける' : 'たす';
  const [knownNumbers, filledNumbers] = [known, filled].map(side =>
    listNumerals(side).map(({latex}) => latex),
  );
  const hasSameNumbers =
    knownNumbers.toSorted().join() === filledNumbers.toSorted().join();
  const isTimesTable = isProduct && /^[1-9],[1-9]$/.test(knownNumbers.join());
  return {
    grade:
      isProduct && knownNumbers.length + filledNumbers.length > 4 ? 'E3' : 'E2',
    question: `${verb} 順番を かえると、答えは かわるかな。`,
    explanation: `${verb} 順番や まとめかたを かえても、答えは 同じだよ。`,
    conclusion: hasSameNumbers
      ? 'どちらの 式も 同じ 数を 使うよ。たりない 数は どれかな。'
      : '同じ 数の ほかの ところも、同じ 大きさに しよう。',
    takeaway: `${verb} 順番を かえても 答えは 同じ。`,
    example: isProduct
      ? '$2×3$も $3×2$も、同じ ならびを たてと よこから 見た だけだね。'
      : '赤 2こと 青 3こは、どちらから 数えても 同じ 数だね。',
    figure: isTimesTable
      ? buildDotArray(Number(knownNumbers[0]), Number(knownNumbers[1]))
      : undefined,
  };
}

function describeDistribution(equation: LawEquation): LawWording {
  const factor = findCommonFactor(equation)!;
  const sum = [equation.known, equation.filled]
    .map(unwrapGroups)
    .find(
      node => node.type === 'binary' && node.operator !== '×',
    ) as BinaryNode;
  const form = getResultForm(listNumerals(sum));
  const counts = [sum, sum.left, sum.right].map(node =>
    createNumeral(evaluateRational(node)!.div(factor.value), form),
  );
  const [unit, total, first, second] = [factor, ...counts].map(({latex}) =>
    formatValue(latex),
  );
  const isAddition = sum.operator === '+';
  const [columnCount, splitIndex] = (
    isAddition ? counts : [counts[1], counts[0]]
  ).map(({value}) => Number(value));
  const isSmall =
    [factor, ...counts].every(isWholeNumeral) &&
    factor.value.lte(10) &&
    columnCount <= 14;
  return {
    grade: isSmall ? 'E2' : 'E4',
    question: `どちらも ${unit}の いくつ分かを 表す 式だね。\n$${formatLatex(equation.known)}$は、${unit}の いくつ分かな。`,
    explanation: `${unit}の ${total}こ分は、${first}こ分${isAddition ? `と ${second}こ分を あわせた` : `から ${second}こ分を とった`} 大きさだよ。`,
    conclusion: `左も 右も、${unit}の 同じ こ数分に なるように しよう。`,
    takeaway: '分けて かけても 答えは 同じ。',
    example:
      '2こ入りの ふくろが 3つ あるよ。2ふくろと 1ふくろに 分けて 数えても、ぜんぶの 数は 同じだね。',
    figure: isSmall
      ? buildDotArray(Number(factor.value), columnCount, splitIndex)
      : {
          type: 'areaModel',
          rows: [{length: 2, label: unit}],
          columns: [
            {length: 3, label: isAddition ? first : total},
            {length: 2, label: second},
          ],
          cells: [[{tone: 'primary'}, {tone: 'secondary'}]],
        },
  };
}

function describeQuotient({known, open, filled}: LawEquation): LawWording {
  const givenIndex = formatLatex(open).startsWith('\\square') ? 1 : 0;
  const [from, to] = [known, filled].map(
    side => listNumerals(side)[givenIndex],
  );
  const isEnlarged = to.value.gte(from.value);
  const scale = formatValue(
    createNumeral(
      isEnlarged ? to.value.div(from.value) : from.value.div(to.value),
    ).latex,
  );
  const action = isEnlarged ? `${scale}倍する` : `${scale}でわる`;
  const [before, after, other] = [
    from,
    to,
    listNumerals(known)[1 - givenIndex],
  ].map(({latex}) => formatValue(latex));
  return {
    grade: 'E4',
    question: `${before}は${after}に変わっているね。\nどんな計算をしたのかな。`,
    explanation: `${before}を${action}と${after}だね。わられる数とわる数に同じ数をかけたり、同じ数でわったりしても、商は変わらないよ。`,
    conclusion: `商を同じにするには、${other}も${action}といいね。`,
    takeaway: '両方に同じ数をかけても、両方を同じ数でわっても、商は同じ。',
    example: '6こを2人で分けても、60こを20人で分けても、1人分は同じだね。',
  };
}

const WORDINGS = {
  reordering: describeReordering,
  distribution: describeDistribution,
  quotient: describeQuotient,
};

export const calculationLaws = defineUnit({
  id: 'E2/calculationLaws',
  grade: 'E2',
  topic: '計算の きまり',
  prerequisiteId: 'E2/timesTables',
  keywords: ['きまり', 'かける数', '入れかえ'],
  examples: [
    '$6×5=6×4+□$',
    '$7×3=□×7$',
    '$8×7=8×□-8$',
    '$(18+7)×4=18×□+7×□$',
    '$25×28=25×4×□=□$',
    '$600÷20=60÷□$',
  ],
  parentGuide: {
    method:
      '「＝」は左右が同じ大きさだという記号です。計算して求めるのではなく、左右の式を見くらべて、計算のきまりから□を見つけます。',
    commonMistake:
      '「＝」を「答えは」と読んで、左の式の答えをそのまま□に書きがちです。',
    questions: [
      '「左と右で、同じところとちがうところは？」',
      '「□に入れたら、左右の答えは同じになる？」',
    ],
  },

  recognizeProblem(problem) {
    const notation = getNotation(problem);
    const equation = readLawEquation(notation);
    return equation && {equation, latex: formatLatex(notation!)};
  },

  buildExplanation({equation, latex}) {
    const {known, open, filled, values, law} = equation;
    const wording = WORDINGS[law](equation);
    const numerals = listNumerals(known);
    const total = createNumeral(
      evaluateRational(known)!,
      getResultForm(numerals),
    ).latex;
    const comparison = buildWorkingFigure(
      formatLatex(known),
      formatLatex(open).replace(/\\square/g, '\\markA{□}'),
    );
    const answer = buildListAnswer(values);
    const isPlain =
      numerals.every(
        numeral => isWholeNumeral(numeral) && numeral.value.lt(1000),
      ) && values.length === 1;
    return spellDraftForGrade(
      getLatestGrade(wording.grade, isPlain ? 'E2' : 'E3'),
      {
        topic: '計算の きまり',
        hints: [
          {
            title: '2つの 式を くらべよう',
            body: `$${formatLatex(known)}$と $${formatLatex(open)}$は 同じ 大きさだよ。\nにて いる ところは どこかな。`,
            narration:
              '計算する前に、2つの式を見比べよう。同じ数は、どこにあるかな。',
            figure: comparison,
          },
          {
            title: 'きまりを 見つけよう',
            body: wording.question,
            narration: '計算のきまりを使えば、全部計算しなくても分かるよ。',
            figure: comparison,
          },
        ],
        steps: [
          {
            title: '計算の きまり',
            body: wording.explanation,
            narration: '式の形はちがっても、表している大きさは同じなんだね。',
            reason: wording.example,
            figure: wording.figure ?? comparison,
          },
          {
            title: '□に 入る 数',
            body: `${wording.conclusion}\n$${latex}$`,
            narration:
              '左と右が同じ大きさになるように、四角に入る数を考えよう。',
            reason: `「＝」は、$${formatLatex(known)}$と 同じ 大きさだと いう しるしだからだよ。`,
            figure: law === 'distribution' ? comparison : wording.figure,
          },
        ],
        answer,
        conclusion: {
          check: `$${formatLatex(known)}=${total}$、$${formatLatex(filled)}=${total}$`,
          takeaway: wording.takeaway,
          narration: `答えは${answer.text}。どちらの式も、計算すると${formatValue(total)}になるね。`,
          figure: buildWorkingFigure(
            ...fillBlanks(
              latex,
              values.map(value => `\\markA{${value}}`),
            ).split('='),
          ),
        },
        mistakes: [
          {
            name: '式の答えを□に書く',
            answerText: formatValue(total),
            hint: `それは $${formatLatex(known)}$の 答えだね。□に 入れると、左と 右は 同じに なるかな。`,
          },
          ...(law === 'distribution'
            ? [
                {
                  name: 'ふえる数のとりちがえ',
                  answerText: '1',
                  hint: 'まとまりが 1つ ちがうと、答えは いくつ ちがうかな。',
                },
              ]
            : []),
        ],
        simplerExplanations: [
          `「＝」の 左と 右は、つりあった シーソーと 同じだよ。$${formatLatex(known)}$と つりあうには、□が いくつなら いいかな。`,
          `$${formatLatex(known)}$と 同じ 数に、○を つけて みよう。○の つかない 数が 手がかりだよ。`,
        ],
        alternativeMethod: `$${formatLatex(known)}$を 計算して、同じ 答えに なる □を さがしても いいよ。`,
      },
    );
  },

  generateSimilarProblems({equation}, {pickInteger}) {
    const [first, second, third] = [
      pickInteger(3, 5),
      pickInteger(6, 8),
      pickInteger(2, 9),
    ];
    const operator = formatLatex(equation.known).includes('times') ? '×' : '+';
    const product = first * second;
    const problems: Record<LawEquation['law'], [string, string, string]> = {
      reordering: [
        `$${first}${operator}${second}=□${operator}${first}$`,
        `$${third}${operator}□=${second + 1}${operator}${third}$`,
        `$(${third}${operator}${first})${operator}${second}=${third}${operator}(□${operator}${second})$`,
      ],
      distribution: [
        `$${first}×${second}=${first}×${second - 1}+□$`,
        `$${third}×${second}=${third}×□-${third}$`,
        `$${second}×9=${second}×${first}+${second}×□$`,
      ],
      quotient: [
        `$${product}0÷${first}0=${product}÷□$`,
        `$${product}÷${second}=□÷${second * third}$`,
        `$${product * 25}÷25=□÷100$`,
      ],
    };
    return problems[equation.law];
  },
});
