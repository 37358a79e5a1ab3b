import type {FigureOf} from '@pintoku/common';
import type {Answer, ExplanationDraft} from '../../explanation/types';
import {parsePolynomial} from '../../math/evaluatePolynomial';
import {ZERO, type Polynomial} from '../../math/Polynomial';
import {describeSubstitution} from '../algebra/display';
import {defineQuestion} from '../questions/problemForms';
import type {QuestionReader} from '../questions/QuestionReader';
import {
  buildGraph,
  buildSketch,
  buildValueTable,
  getPosition,
} from './graphFigure';
import {
  getPoint,
  listFunctionBindings,
  pickFunction,
  readFunctionOfKind,
  type FunctionKind,
  type SchoolFunction,
} from './schoolFunction';

/** `sign` is ≦ or ＜. */
export type Bound = {value: Polynomial; sign: string};

interface RangeQuestion {
  schoolFunction: SchoolFunction;
  domain: Bound[];
  /** The ends that are asked for by name (最大値, or the b of a≦y≦b) rather than as a range. */
  extremes: {name: string; endIndex: number}[];
}

/** The lower and upper bound of `axis`, or none. */
export function readBounds(reader: QuestionReader, axis: 'x' | 'y'): Bound[] {
  const lead = `${axis}の変域[がはを],?`;
  const [, min, lowerSign, upperSign, max] =
    reader.takeMatch(`(?:${lead})?\\(?<number>([≦<])${axis}([≦<])<number>`) ??
    reader.takeMatch(`${lead}<number>(以上)(,?)<number>以下`) ??
    [];
  const bounds = [
    [min, lowerSign],
    [max, upperSign],
  ].flatMap(([latex, sign]) => {
    const value = latex && parsePolynomial(latex);
    return value ? [{value, sign: sign === '<' ? sign : '≦'}] : [];
  });
  return bounds.length === 2 && bounds[0].value.compare(bounds[1].value) < 0
    ? bounds
    : [];
}

export function buildDomainGraph(
  schoolFunction: SchoolFunction,
  domain: Bound[],
  showsValues: boolean,
): FigureOf<'coordinatePlane'> {
  const ends = domain.map(({value}) => getPoint(schoolFunction, value));
  const [from, to] = ends.map(({x}) => getPosition({x, y: ZERO}));
  return {
    ...buildGraph(
      [schoolFunction],
      ends.map(point => (showsValues ? point : {...point, label: ''})),
    ),
    segments: [
      {from, to, tone: 'secondary', isHighlighted: true},
      ...[from, to].map((foot, index) => ({
        from: foot,
        to: getPosition(ends[index]),
        tone: 'muted' as const,
        isDashed: true,
      })),
    ],
  };
}

function buildRangeAnswer([min, max]: Bound[]): Answer {
  return {
    text: `$${min.value}${min.sign}y${max.sign}${max.value}$`,
    values: [`${min.value}`, `${max.value}`],
  };
}

function buildRangeDraft({
  schoolFunction,
  domain,
  extremes,
}: RangeQuestion): ExplanationDraft {
  const {kind, a, formula} = schoolFunction;
  const [start, end] = domain.map(({value}) => getPoint(schoolFunction, value));
  const endBounds = [start, end].map(({y}, index) => ({
    value: y,
    sign: domain[index].sign,
  }));
  const hasVertex = kind === 'quadratic' && start.x.mul(end.x).hasMinusSign;
  const candidates = [
    ...endBounds,
    ...(hasVertex ? [{value: ZERO, sign: '≦'}] : []),
  ];
  const range = [1, -1].map(
    direction =>
      candidates.toSorted(
        (left, right) =>
          direction * left.value.compare(right.value) ||
          Number(left.sign === '<') - Number(right.sign === '<'),
      )[0],
  );
  const middle = getPoint(
    schoolFunction,
    start.x.add(end.x).isZero ? end.x.div(2) : start.x.add(end.x).div(2),
  );
  const shape = hasVertex
    ? `$x$の変域に0がふくまれるから、グラフは原点で折り返す。いちばん${a.hasMinusSign ? '高い' : '低い'}のは、はしではなく原点だよ。`
    : `この範囲でグラフは${start.y.compare(end.y) < 0 ? '上がり' : '下がり'}続けるから、両はしが最小と最大になる。小さい値を左に書こう。`;
  const blank = buildRangeAnswer(range);
  const values = extremes.map(({endIndex}) => blank.values[endIndex]);
  const answer =
    values.length > 0
      ? {
          text: extremes
            .map(({name}, index) =>
              name.length === 1
                ? `$${name}=${values[index]}$`
                : `${name}$${values[index]}$`,
            )
            .join('、'),
          values,
        }
      : blank;
  return {
    hints: [
      {
        title: 'グラフの形は？',
        body: `$y=${formula}$のグラフは、$x$が$${start.x}$から$${end.x}$の間で、上がるかな、下がるかな。`,
        narration:
          '変域の問題は、簡単なグラフをかいて考えるのがいちばん確実だよ。',
      },
      {
        title: '高いところ、低いところ',
        body: '色をつけた$x$の範囲で、グラフがいちばん高い点と、いちばん低い点はどこかな。',
        narration: 'グラフを左はしから右はしまで、指でなぞってみよう。',
        figure: buildSketch(buildDomainGraph(schoolFunction, domain, false)),
      },
    ],
    steps: [
      {
        title: '両はしの$y$を求める',
        body: `$y$の変域は、グラフの高さの範囲。まず$x=${start.x}$と$x=${end.x}$を代入して、両はしの高さを調べよう。`,
        narration: describeSubstitution([start.x, end.x]),
        reason:
          '最大や最小になる場所は、範囲のはしか、グラフが折り返す点のどちらかだからだよ。',
        figure: buildValueTable([start, end]),
      },
      {
        title: '最小と最大を読む',
        body: `${shape}\n$\\square ${range[0].sign}y${range[1].sign}\\square$`,
        narration:
          'グラフを真横から見て、$y$軸のどこからどこまでになるかを読み取ろう。',
        reason: hasVertex
          ? `$x$が$${start.x}$から$${end.x}$へ動く途中で0を通り、そのとき$y$も0になるからだよ。`
          : 'グラフが途中で折り返さないので、両はしの間の高さを1回ずつ全部通るんだ。',
        figure: buildDomainGraph(schoolFunction, domain, true),
      },
    ],
    blank,
    answer,
    conclusion: {
      check: `途中の$x=${middle.x}$では$y=${middle.y}$で、範囲に入る。`,
      takeaway:
        kind === 'quadratic'
          ? '$x$の変域に0が入るかを、必ず確かめよう。'
          : '右下がりのときは、両はしの大小が入れかわる。',
      narration: `答えは${answer.text}。式だけでなく、グラフで確かめる習慣をつけよう。`,
    },
    bindings: [
      Object.fromEntries(
        extremes.map(({name}, index) => [name, values[index]]),
      ),
      ...listFunctionBindings(schoolFunction, [start, end, middle]),
    ],
    mistakes: [
      {
        name: hasVertex ? '原点の見落とし' : '変域の大小の逆転',
        answerText: buildRangeAnswer(
          hasVertex
            ? endBounds.toSorted((left, right) =>
                left.value.compare(right.value),
              )
            : range.toReversed(),
        ).text,
        hint: hasVertex
          ? '両はしだけを見ていないかな。$x$が0のときの$y$も調べよう。'
          : '不等号の左には、小さいほうの値を書くよ。',
      },
    ],
    simplerExplanations: [
      `$x$に$${start.x}$から$${end.x}$までの数をいくつか入れて、$y$の値を表にしよう。いちばん小さい値と大きい値はどれかな。`,
      'グラフをジェットコースターだと思おう。乗っている間の、いちばん低い高さと、いちばん高い高さを答えるんだ。',
    ],
    alternativeMethod: `グラフをかかずに、$x$が$${start.x}$、$${end.x}$${hasVertex ? '、0' : ''}のときの$y$をくらべて、最小と最大を選んでもいいよ。`,
  };
}

/** yの変域. */
export function defineRangeQuestion(kind: FunctionKind) {
  return defineQuestion<RangeQuestion>({
    trigger: /yの変域|最[大小]値/,
    readQuestion(reader) {
      const domain = readBounds(reader, 'x');
      reader.takeMatch(/(?<=,)\)/);
      const extremes = domain.every(({sign}) => sign === '≦')
        ? reader
            .takeMatches(/(?:yの)?(最[大小]値)/)
            .map(([, name]) => ({name, endIndex: Number(name === '最大値')}))
        : [];
      const letters = reader.takeMatch(/([a-q])≦y≦([a-q])/)?.slice(1) ?? [];
      extremes.push(
        ...letters.flatMap((name, endIndex) =>
          reader.takeMatch(`${name}(?:の値)?`) ? {name, endIndex} : [],
        ),
      );
      reader.takeMatch(/□≦y≦□/);
      const schoolFunction =
        (reader.takeMatch(/yの変域/) || extremes.length > 0) &&
        readFunctionOfKind(reader, kind);
      const isContinuous =
        domain.length > 0 &&
        (kind !== 'inverse' ||
          domain[0].value.mul(domain[1].value).compare(0) > 0);
      return (
        schoolFunction && isContinuous && {schoolFunction, domain, extremes}
      );
    },
    buildExplanation: buildRangeDraft,
    generateSimilarProblems(_, random) {
      const formatProblem = (min: number, max: number) =>
        `関数 $y=${pickFunction(kind, random).formula}$ で，$x$ の変域が $${min}\\leqq x\\leqq ${max}$ のとき，$y$ の変域を求めなさい。`;
      return [
        formatProblem(1, 3),
        formatProblem(-3, -2),
        kind === 'inverse' ? formatProblem(-6, -1) : formatProblem(-3, 2),
      ];
    },
  });
}
