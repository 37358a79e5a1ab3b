import type {Figure, GeometryElement} from '@pintoku/common';
import Fraction from 'fraction.js';
import {formatDecimal, formatFraction} from '../../math/rational';
import {buildAnswer, formatValue} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const POINTS = '[A-Z],[A-Z],[A-Z]';
const PATTERN = new RegExp(
  [
    `^(?:平行な3直線に,1本の直線が点(?<first>${POINTS})で,もう1本が点(?<second>${POINTS})で交わっています`,
    '|線分(?<a>[A-Z])(?<b>[A-Z])と(?<c>[A-Z])(?<d>[A-Z])が点(?<crossing>[A-Z])で交わり,\\k<a>\\k<c>(?://|∥|\\\\parallel)\\k<b>\\k<d>です)。',
    '(?<givens>(?:[A-Z]{2}=\\d+(?:\\.\\d+)?(?:c?m)?,?)+)のとき,(?<target>[A-Z]{2})の長さを求めなさい$',
  ].join(''),
);

const sortLetters = (name: string) => [...name].sort().join('');
const formatLength = (length: Fraction) =>
  formatDecimal(length) ?? formatFraction(length);
const formatParallels = (givens: string, target: string) =>
  `平行な3直線に、1本の直線が点A、B、Cで、もう1本が点D、E、Fで交わっています。${givens}のとき、${target}の長さを求めなさい。`;
const formatCrossing = (givens: string, target: string) =>
  `線分ABとCDが点Eで交わり、AC//BDです。${givens}のとき、${target}の長さを求めなさい。`;

export const parallelCuts = defineUnit({
  id: 'J3/parallelCuts',
  grade: 'J3',
  topic: '平行線と線分の比',
  prerequisiteId: 'J3/similarity',
  keywords: ['平行線と線分の比'],
  examples: [
    formatParallels('AB=4cm、BC=6cm、DE=6cm', 'EF'),
    formatCrossing('AC=6cm、AE=4cm、BE=10cm', 'BD'),
  ],
  parentGuide: {
    method:
      '平行線で区切られた線分は、対応するものどうしの比が等しいので、比例式をつくります。',
    commonMistake: '部分と全体など、対応しない線分で比をつくりがちです。',
    questions: [
      '「この線分に対応するのはどれ？」',
      '「左右で、比の順番はそろっている？」',
    ],
  },

  recognizeProblem({sentence}) {
    const groups = PATTERN.exec(sentence)?.groups;
    if (!groups) {
      return null;
    }
    const {a, b, c, d, crossing, first, second} = groups;
    const lines = crossing
      ? [a + crossing + b, c + crossing + d]
      : [first, second].map(points => points.replaceAll(',', ''));
    const givens = groups.givens.split(',').filter(Boolean);
    const units = new Set(givens.map(given => given.replace(/[^cm]/g, '')));
    const lengths = new Map(
      givens.map(given => [
        sortLetters(given.slice(0, 2)),
        new Fraction(given.replace(/[^\d.]/g, '')),
      ]),
    );
    // Each row lists corresponding segments: the upper part, the lower part and the whole.
    const rows = [
      ...lines.map(([top, middle, bottom]) => [
        top + middle,
        middle + bottom,
        top + bottom,
      ]),
      ...(crossing ? [[a + c, b + d]] : []),
    ].map(row => row.map(sortLetters));
    const target = sortLetters(groups.target);
    const targetRow = rows.find(row => row.includes(target)) ?? [];
    const [names, ...others] = rows
      .filter(row => row !== targetRow)
      .flatMap(row =>
        targetRow.map((partner, index) => [
          row[index],
          row[targetRow.indexOf(target)],
          partner,
        ]),
      )
      .filter(candidate => candidate.every(name => lengths.get(name)?.gt(0)));
    const solveProportion = (segments: string[]) =>
      lengths
        .get(segments[1])!
        .mul(lengths.get(segments[2])!)
        .div(lengths.get(segments[0])!);
    return names &&
      units.size === 1 &&
      !lengths.has(target) &&
      others.every(other =>
        solveProportion(other).equals(solveProportion(names)),
      )
      ? {
          lines,
          lengths,
          names,
          target,
          unit: [...units][0],
          result: solveProportion(names),
          isCrossing: Boolean(crossing),
        }
      : null;
  },

  buildExplanation({lines, lengths, names, target, unit, result, isCrossing}) {
    const [first, second, third] = names.map(name =>
      formatLength(lengths.get(name)!),
    );
    const value = formatLength(result);
    const getLength = (name: string) =>
      Number(
        sortLetters(name) === target ? result : lengths.get(sortLetters(name)),
      );
    const share =
      lines
        .flatMap(([top, middle, bottom]) => {
          const [upper, lower, whole] = [
            top + middle,
            middle + bottom,
            top + bottom,
          ].map(getLength);
          return [upper / (upper + lower), upper / whole, 1 - lower / whole];
        })
        .find(ratio => ratio > 0 && ratio < 1) ?? 0.5;
    const levels = [0, share, 1];
    const positions = Object.fromEntries(
      lines.flatMap((line, lineIndex) =>
        levels.map((level, index): [string, [number, number]] => [
          line[index],
          [
            (2 * lineIndex - 1) *
              (isCrossing ? share - level : 0.3 + 0.3 * level),
            -level,
          ],
        ]),
      ),
    );
    const drawFigure = (marked: string[]): Figure => ({
      type: 'geometry',
      elements: [
        ...levels
          .filter((_, index) => !isCrossing || index !== 1)
          .map((level): GeometryElement => ({
            kind: 'segment',
            from: [-0.9, -level],
            to: [0.9, -level],
            tone: 'muted',
          })),
        ...lines.map((line): GeometryElement => ({
          kind: 'segment',
          from: positions[line[0]],
          to: positions[line[2]],
        })),
        ...[...names, target].map((name): GeometryElement => ({
          kind: 'segment',
          from: positions[name[0]],
          to: positions[name[1]],
          label: name === target ? '$x$' : `${getLength(name)}`,
          tone: marked.includes(name)
            ? names.slice(0, 2).includes(name)
              ? 'secondary'
              : 'primary'
            : undefined,
        })),
        ...Object.entries(positions).map(([label, at]): GeometryElement => ({
          kind: 'point',
          at,
          label,
        })),
      ],
    });
    const figure = drawFigure([...names, target]);
    return {
      hints: [
        {
          title: '平行線に注目',
          body: isCrossing
            ? '向かい合う2つの三角形には、どんな関係があるかな。'
            : '平行線で区切られた線分の比には、どんな性質があったかな。',
          narration: '平行線があると、等しい比が見つかるよ。',
          figure: drawFigure([]),
        },
        {
          title: '対応する線分',
          body: `${names[0]}と${names[1]}の比に等しいのは、どの線分の比かな。`,
          narration: '同じ位置にある線分を、同じ順に見ていこう。',
          figure: drawFigure(names.slice(0, 2)),
        },
      ],
      steps: [
        {
          title: '比例式をつくる',
          body: `${names[0]}と${names[1]}の比は、${names[2]}と${target}の比に等しいよ。${target}を$x$としよう。\n$${first}:${second}=${third}:x$`,
          narration: '対応する順番をそろえて、比を書くよ。',
          reason: isCrossing
            ? '錯角が等しいので、2つの三角形が相似になるからだよ。'
            : '一方の直線を平行にずらすと、相似な三角形ができるからだよ。',
          figure,
        },
        {
          title: '比例式を解く',
          body: `外側の積と内側の積は等しいね。\n$${first}×x=${second}×${third}$\n$x=□$`,
          narration: `比の記号が消えて、方程式になったね。$x$にかけてある${first}で両辺をわると、いくつになるかな。`,
          reason: '比が等しいとき、比の値も等しいからだよ。',
          figure,
        },
      ],
      answer: buildAnswer(value, unit),
      bindings: [{x: value}],
      conclusion: {
        check: `$${first}×${value}=${second}×${third}$`,
        takeaway: '平行線があれば、対応する線分の比は等しいよ。',
        narration: `答えは${formatValue(value)}${unit}。比の順番をそろえるのが大切だよ。`,
      },
      mistakes: [
        {
          name: '比の順を逆にする',
          answerText: `$${formatLength(new Fraction(first).mul(third).div(second))}$${unit}`,
          hint: '左右の比で、線分の順番はそろっているかな。',
        },
      ],
      simplerExplanations: [
        '一方が2倍になっていれば、対応するもう一方も2倍になるよ。',
        '対応する線分を、同じ色でなぞってみよう。',
      ],
      alternativeMethod: `${names[1]}が${names[0]}の何倍かを求めて、${names[2]}にかけてもいいよ。`,
    };
  },

  generateSimilarProblems(_cuts, {pickInteger}) {
    const [upper, lower] = [pickInteger(2, 3), pickInteger(4, 6)];
    return [
      formatParallels(
        `AB=${2 * upper}cm、BC=${2 * lower}cm、DE=${3 * upper}cm`,
        'EF',
      ),
      formatCrossing(
        `AC=${3 * upper}cm、AE=${2 * upper}cm、BE=${2 * lower}cm`,
        'BD',
      ),
      formatParallels(
        `AB=${2 * upper}cm、AC=${2 * (upper + lower)}cm、DF=${3 * (upper + lower)}cm`,
        'DE',
      ),
    ];
  },
});
