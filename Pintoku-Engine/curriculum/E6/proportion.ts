import {isJuniorHigh, type FigureOf} from '@pintoku/common';
import {
  createOperation,
  formatOperation,
  type Numeral,
} from '../../math/numeral';
import {SentenceReader} from '../../problem/SentenceReader';
import type {Problem} from '../../problem/types';
import {buildOperationStep} from '../../rules/arithmetic/evaluationSteps';
import {computeOperation} from '../../rules/arithmetic/operationFigure';
import {
  DECIMAL,
  FRACTION,
  parseNumber,
} from '../../rules/shortQuestions/ShortQuestionReader';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

/** A column of the table: x, then y. The value that is asked for is undefined. */
type Pair = (Numeral | undefined)[];

const VALUE = `(?:${FRACTION}|${DECIMAL})`;
const CELL = `(?:${VALUE}|[□ア])`;

function takeTablePairs(reader: SentenceReader): Pair[] {
  const [inputs, outputs] = ['x', 'y'].map(
    name =>
      reader
        .takeMatch(
          `${name}(?:\\([^()]*\\))?[:|]?((?:${CELL}[,| ]?){3,12})…?`,
        )?.[1]
        .match(new RegExp(CELL, 'g')) ?? [],
  );
  return inputs.length === outputs.length
    ? inputs.map((input, index) =>
        [input, outputs[index]].map(text =>
          /\d/.test(text) ? parseNumber(text) : undefined,
        ),
      )
    : [];
}

function takeStatedPairs(reader: SentenceReader): Pair[] {
  const known = reader.takeMatch(
    `x(?:の値)?[が=](${VALUE})のとき[,の]?y(?:の値)?[がは=](${VALUE})`,
  );
  const given = reader.takeMatch(
    `([xy])(?:の値)?[が=](${VALUE})のとき[,の]?(?!\\1)[xy]`,
  );
  const asked: Pair[] = given
    ? [
        ['x', 'y'].map(name =>
          name === given[1] ? parseNumber(given[2]) : undefined,
        ),
      ]
    : [];
  return known ? [known.slice(1).map(parseNumber), ...asked] : [];
}

function getConstantOperation([input, output]: Pair, isInverse: boolean) {
  return isInverse
    ? createOperation(input!, '×', output!)
    : createOperation(output!, '÷', input!);
}

function readProportion({sentence, grade}: Problem) {
  const reader = new SentenceReader(sentence);
  const relation =
    !isJuniorHigh(grade) &&
    reader.takeMatch(
      /y[はが],?xに(反)?比例(?:していて|しています|している|します|する|し)/,
    );
  if (!relation) {
    return null;
  }
  const isInverse = Boolean(relation[1]);
  const pairs = /のとき/.test(sentence)
    ? takeStatedPairs(reader)
    : takeTablePairs(reader);
  const [knowns, askedPairs] = [true, false].map(isKnown =>
    pairs.filter(pair => pair.every(Boolean) === isKnown),
  );
  const asksConstant = reader.takeMatch(/[決き]まった数/) !== null;
  const asksFormula =
    reader.takeMatch(/(?:yを,?xの|xとyの関係を,?(?:表す)?)式/) !== null;
  reader.takeMatches(/[□ア]にあてはまる数|表(?![しす])|値|になります(?!か)/);
  const isPositive =
    pairs.flat().every(numeral => !numeral || numeral.value.gt(0)) &&
    pairs.every(pair => pair.some(Boolean));
  if (
    !isPositive ||
    knowns.length === 0 ||
    askedPairs.length + Number(asksConstant) + Number(asksFormula) !== 1 ||
    !reader.isFullyRead()
  ) {
    return null;
  }
  const [constant, ...others] = knowns.map(pair =>
    computeOperation(getConstantOperation(pair, isInverse)),
  );
  return others.every(other => other.value.equals(constant.value))
    ? {
        isInverse,
        known: knowns[0],
        asked: askedPairs.at(0),
        asksFormula,
        constant,
      }
    : null;
}

function getAskedOperation(
  [input, output]: Pair,
  constant: Numeral,
  isInverse: boolean,
) {
  if (isInverse) {
    return createOperation(constant, '÷', (input ?? output)!);
  }
  return input
    ? createOperation(constant, '×', input)
    : createOperation(output!, '÷', constant);
}

export const proportion = defineUnit({
  id: 'E6/proportion',
  grade: 'E6',
  topic: '比例と反比例',
  prerequisiteId: 'E4/substitution',
  keywords: ['比例', '反比例', '決まった数'],
  examples: [
    '$y$は$x$に比例し、$x$の値が3のとき$y$の値は12です。$x$の値が7のときの$y$の値を求めましょう。',
    '$y$は$x$に反比例し、$x$の値が4のとき$y$の値は9です。$y$を$x$の式で表しましょう。',
    '$y$は$x$に比例しています。□にあてはまる数を求めましょう。\nx 2 4 6 9\ny 5 10 □ 22.5',
  ],
  parentGuide: {
    method:
      '比例では「y÷x」、反比例では「x×y」がいつも決まった数になります。わかっている組から決まった数を求めて、式に表します。',
    commonMistake:
      '同じ数ずつ増えると考えてたし算をしたり、比例と反比例の式を取りちがえたりしがちです。',
    questions: [
      '「xが2倍になると、yはどうなる？」',
      '「いつも同じになる数は何？」',
    ],
  },

  recognizeProblem: readProportion,

  buildExplanation({isInverse, known, asked, asksFormula, constant}) {
    const [name, invariant, sign] = isInverse
      ? ['反比例', 'x×y', '÷']
      : ['比例', 'y÷x', '×'];
    const formula = `${constant.latex}${sign}x`;
    const solveAs = (inverse: boolean) => {
      const fixed = computeOperation(getConstantOperation(known, inverse));
      const right = `${fixed.latex}${inverse ? '÷' : '×'}x`;
      return asksFormula
        ? {text: `$y=${right}$`, values: [right]}
        : buildAnswer(
            (asked
              ? computeOperation(getAskedOperation(asked, fixed, inverse))
              : fixed
            ).latex,
          );
    };
    const answer = solveAs(isInverse);
    const [input, output] = (asked ?? known).map(
      numeral => numeral?.latex ?? answer.values[0],
    );
    const table: FigureOf<'table'> = {
      type: 'table',
      hasHeaderColumn: true,
      rows: ['$x$', '$y$'].map((label, index) => [
        label,
        ...(asked ? [known, asked] : [known]).map(pair => ({
          text: formatValue(pair[index]?.latex ?? '□'),
          isHighlighted: !pair[index],
        })),
      ]),
    };
    const constantStep = {
      title: '決まった数を求める',
      body: `${name}では$${invariant}$がいつも同じだから、わかっている組で求められるよ。式は「$y$＝決まった数${sign}$x$」だね。\n$${formatOperation(getConstantOperation(known, isInverse))}=${asked ? constant.latex : '□'}$`,
      narration: '表を縦に見て、両方とも分かっている所を使おう。',
      reason: `$x$が2倍、3倍になると$y$は${isInverse ? '半分、3分の1' : '2倍、3倍'}になるから、$${invariant}$は変わらないんだ。`,
      figure: table,
    };
    const askedWording = {
      figure: table,
      title: '式にあてはめる',
      body: `どの組でも$y=${formula}$になるから、わかっている値をあてはめるよ。`,
      narration: '決まった数が分かれば、どんな値のときも計算できるね。',
      reason: `求める組でも、$${invariant}$は${formatValue(constant.latex)}になるはずだからだよ。`,
    };
    return {
      topic: name,
      hints: [
        {
          title: `${name}とは？`,
          body: `$y$は$x$に${name}しているね。\n$x$の値が2倍、3倍になると、$y$の値はどうなるかな。`,
          narration: '分かっている値を、表に整理してみたよ。',
          figure: table,
        },
        {
          title: '変わらない数は？',
          body: `${known.map(numeral => formatValue(numeral!.latex)).join('と')}の組をたてに見よう。\n${name}では、どんな計算の答えがいつも同じになるかな。`,
          narration:
            '値は変わっても、変わらないものがあったね。積かな、商かな。',
          figure: table,
        },
      ],
      steps: [
        constantStep,
        ...(asked
          ? [
              buildOperationStep(
                getAskedOperation(asked, constant, isInverse),
                askedWording,
              ),
            ]
          : []),
      ],
      answer,
      blank: asked ? answer : buildAnswer(constant.latex),
      bindings: [{y: formula}],
      conclusion: {
        check: asked
          ? `$${isInverse ? `${input}×${output}` : `${output}÷${input}`}=${constant.latex}$`
          : `$${constant.latex}${sign}${input}=${output}$`,
        takeaway: `${name}では、$${invariant}$がいつも決まった数になるよ。`,
        narration: `答えは${answer.text}。まず決まった数を見つけるのが、こつだね。`,
      },
      mistakes: [
        {
          name: '比例と反比例のとりちがえ',
          answerText: solveAs(!isInverse).text,
          hint: `${name}で決まった数になるのは、積かな、商かな。`,
        },
      ],
      simplerExplanations: [
        isInverse
          ? '決まった数のあめを$x$人で分けると、1人分が$y$個になる、と考えよう。まず全部の数を出すんだ。'
          : '同じ品物を$x$個買うと$y$円になる、と考えよう。まず1個のねだんを出すんだ。',
        '$x$の値が1のときの$y$の値を、先に考えてみよう。',
      ],
      alternativeMethod: `表を横に見てもいいよ。$x$が□倍になると、$y$は${isInverse ? 'その数でわった大きさ' : '同じ□倍'}になるね。`,
    };
  },

  generateSimilarProblems({isInverse}, {pickInteger}) {
    const pickProblem = (
      getRequest: (input: number, output: number) => string,
    ) => {
      const [first, second, scale] = [
        pickInteger(2, 4),
        pickInteger(5, 9),
        pickInteger(2, 5),
      ];
      const [known, asked] = isInverse
        ? [second * scale, first * scale]
        : [first * scale, second * scale];
      return `$y$は$x$に${isInverse ? '反' : ''}比例し、$x$の値が${first}のとき$y$の値は${known}です。${getRequest(second, asked)}`;
    };
    return [
      pickProblem(input => `$x$の値が${input}のときの$y$の値を求めましょう。`),
      pickProblem(() => '$y$を$x$の式で表しましょう。'),
      pickProblem(
        (_input, output) => `$y$の値が${output}のときの$x$の値を求めましょう。`,
      ),
    ];
  },
});
