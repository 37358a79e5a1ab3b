import type {Grade} from '@pintoku/common';
import {getValue} from '../../math/evaluatePolynomial';
import {pickDistinct, pickSigned} from '../algebra/practice';
import {
  buildOptionTable,
  buildSubsetAnswer,
  OPTION_TRIGGER,
  takeOptionRequest,
} from '../questions/optionQuestion';
import {defineQuestion} from '../questions/problemForms';
import {formatValue} from '../wording/answers';
import {buildGraph, buildValueTable} from './graphFigure';
import {
  formatPoint,
  FUNCTION_KINDS,
  getPoint,
  readFunctions,
  skipFunctionWords,
  type FunctionKind,
  type SchoolFunction,
} from './schoolFunction';

interface Criterion {
  pattern: RegExp;
  /** Completes 「…もの」. */
  wording: string;
  /** The kinds that the options may be. */
  kinds: FunctionKind[];
  rule: string;
  isMet(option: SchoolFunction, options: SchoolFunction[]): boolean;
}

const LINES: FunctionKind[] = ['linear', 'proportional'];
const ALL_KINDS: FunctionKind[] = [...LINES, 'inverse', 'quadratic'];
const SLOPE_RULE =
  '$x$の係数が正なら、$x$がふえると$y$もふえる。負なら$y$はへるよ。';
const OPENING_RULE =
  '$x^2$は負にならないから、$y$の符号は係数の符号で決まるよ。';
const WIDTH_RULE =
  '係数の絶対値が大きいほど$y$は速く変わるから、開き方は小さくなるよ。';

// prettier-ignore
const CRITERIA: Partial<Record<Grade, Criterion[]>> = {
  J1: [
    {pattern: /y[がは]xに比例(?:する|している)/, wording: '$y$が$x$に比例する', kinds: ALL_KINDS, rule: '$y$が「決まった数×$x$」だけで表せるなら、比例だよ。', isMet: ({kind}) => kind === 'proportional'},
    {pattern: /y[がは]xに反比例(?:する|している)/, wording: '$y$が$x$に反比例する', kinds: ALL_KINDS, rule: '$y$が「決まった数÷$x$」で表せるなら、反比例だよ。', isMet: ({kind}) => kind === 'inverse'},
  ],
  J2: [
    {pattern: /(?:y[がは]xの)?一次関数(?:である|といえる)/, wording: '$y$が$x$の一次関数である', kinds: ALL_KINDS, rule: '$y$が$x$の一次式なら一次関数。数の項は、0でもいいよ。', isMet: ({kind}) => LINES.includes(kind)},
    {pattern: /右上がり(?:の直線)?(?:[にと]なる|である|の)?/, wording: 'グラフが右上がりになる', kinds: LINES, rule: SLOPE_RULE, isMet: ({a}) => !a.hasMinusSign},
    {pattern: /右下がり(?:の直線)?(?:[にと]なる|である|の)?/, wording: 'グラフが右下がりになる', kinds: LINES, rule: SLOPE_RULE, isMet: ({a}) => a.hasMinusSign},
  ],
  J3: [
    {pattern: /上に開(?:いている|いた|く)/, wording: 'グラフが上に開いている', kinds: ['quadratic'], rule: OPENING_RULE, isMet: ({a}) => !a.hasMinusSign},
    {pattern: /下に開(?:いている|いた|く)/, wording: 'グラフが下に開いている', kinds: ['quadratic'], rule: OPENING_RULE, isMet: ({a}) => a.hasMinusSign},
    {pattern: /開き方が(?:最も|もっとも|いちばん)大きい/, wording: 'グラフの開き方がもっとも大きい', kinds: ['quadratic'], rule: WIDTH_RULE, isMet: ({a}, options) => options.every(other => a.abs().compare(other.a.abs()) <= 0)},
    {pattern: /開き方が(?:最も|もっとも|いちばん)小さい/, wording: 'グラフの開き方がもっとも小さい', kinds: ['quadratic'], rule: WIDTH_RULE, isMet: ({a}, options) => options.every(other => a.abs().compare(other.a.abs()) >= 0)},
  ],
};

/** Which of several formulas have a property that `grade` teaches. */
export function defineFunctionChoiceQuestion(grade: Grade) {
  const criteria = CRITERIA[grade] ?? [];
  return defineQuestion({
    trigger: OPTION_TRIGGER,
    readQuestion(reader) {
      const criterion = criteria.find(({pattern}) => reader.takeMatch(pattern));
      const options = criterion ? readFunctions(reader) : [];
      const labels = takeOptionRequest(reader, options.length);
      skipFunctionWords(reader);
      if (
        !criterion ||
        !labels ||
        !options.every(({kind}) => criterion.kinds.includes(kind))
      ) {
        return null;
      }
      const selected = options.filter(option =>
        criterion.isMet(option, options),
      );
      return selected.length > 0 && {criterion, options, selected, labels};
    },
    buildExplanation({
      criterion: {wording, rule, kinds},
      options,
      selected,
      labels,
    }) {
      const [sources, selectedSources] = [options, selected].map(functions =>
        functions.map(({source}) => source),
      );
      const answer = buildSubsetAnswer(sources, selectedSources, {
        labels,
        formatOption: formatValue,
      });
      const isAboutKind = kinds === ALL_KINDS;
      const samplePoints = [1, 2].map(x => getPoint(selected[0], x));
      return {
        hints: [
          {
            title: '式のどこを見る？',
            body: `${wording}かどうかは、式のどこで決まるのかな。`,
            narration: 'ならんでいる式の、同じ所とちがう所をさがそう。',
          },
          {
            title: '数を入れてみよう',
            body: 'それぞれの式で、$x$を1、2、3と変えると、$y$はどう変わるかな。',
            narration: 'きまりを忘れても、表を作れば自分で確かめられるよ。',
            figure: buildValueTable([1, 2, 3].map(x => ({x, y: '?'}))),
          },
        ],
        steps: [
          {
            title: isAboutKind ? '式の形で見分ける' : '係数で見分ける',
            body: `${rule}\n${wording}ものは、どれかな。`,
            narration:
              '表の右の列を、上から1つずつ調べよう。答えは1つとは限らないよ。',
            reason:
              '$y$の値は式から計算されるから、変わり方やグラフの特ちょうは、式に全部表れるんだ。',
            figure: buildOptionTable(
              ['式', isAboutKind ? '$y$を表す式' : '係数'],
              options.map(({source, formula, a}) => [
                source,
                isAboutKind ? formula : a,
              ]),
            ),
          },
        ],
        answer,
        conclusion: {
          check: `$${selected[0].source}$は、${samplePoints.map(formatPoint).join('、')}を通る。`,
          takeaway: '式から、変わり方がわかる。',
          narration: `答えは${answer.text}。グラフの形も、いっしょに覚えておこう。`,
          figure: buildGraph(selected.slice(0, 1), samplePoints),
        },
        bindings: options.map(({formula}) => ({y: `${formula}`})),
        mistakes: answer.choices.map(answerText => ({
          name: '式の特ちょうの見まちがい',
          answerText,
          hint: `${rule}選んだ式と、残した式の両方を見なおそう。`,
        })),
        simplerExplanations: [
          `まず$${options[0].source}$だけを考えよう。$x$が1のときと2のときで、$y$をくらべてみて。`,
          '式を1つずつ調べて、あてはまらないものから消していこう。',
        ],
        alternativeMethod:
          'それぞれのグラフを簡単にかいて、形をくらべてもいいよ。',
      };
    },
    generateSimilarProblems({criterion}, random) {
      const formatProblem = (
        {wording, kinds}: Criterion,
        optionCount: number,
      ) => {
        const options = Array.from({length: optionCount}, (_, index) => {
          const {template} =
            FUNCTION_KINDS[kinds[index % Math.min(3, kinds.length)]];
          // Alternating signs and growing sizes leave every criterion with an answer.
          const a = (-1) ** index * (2 * index + random.pickInteger(2, 3));
          return `$y=${getValue(template).substituteValues({a, b: pickSigned(random, 1, 6)})}$`;
        });
        return `次の関数のうち，${wording}ものを選びなさい。\n${pickDistinct(random, options, optionCount).join('，')}`;
      };
      return [
        formatProblem(criterion, 3),
        formatProblem(random.pickItem(criteria), 3),
        formatProblem(criterion, 4),
      ];
    },
  });
}
