import type {Figure} from '@pintoku/common';
import {getSum} from '../../math/integers';
import {buildCalculationSteps} from '../../rules/figureReading/steps';
import {buildAnswer} from '../../rules/wording/answers';
import {defineUnit} from '../unit';

const CELL = '(?:\\d+|□|空らん)';
const PATTERN = new RegExp(
  `^右はしが合計の表で,((?:(?:\\d+だんめ|合計のだん)は${CELL}(?:,${CELL}){2,9}(?:です)?。){1,9})□にあてはまる数を求めなさい$`,
);

interface Cell {
  text: string;
  /** NaN until it is found. */
  value: number;
  /** The row or column, total last, that gave the value. */
  line?: Cell[];
}

const sumParts = (line: Cell[]) =>
  getSum(line.slice(0, -1).map(({value}) => value || 0));

/** Fills every line that lacks one value, and returns false if a total disagrees with its parts. */
function fillCells(lines: Cell[][]): boolean {
  const listBlanks = (line: Cell[]) =>
    line.filter(({value}) => Number.isNaN(value));
  for (
    let ready = lines;
    ready.length > 0;
    ready = lines.filter(line => listBlanks(line).length === 1)
  ) {
    for (const line of ready.filter(
      candidate => listBlanks(candidate).length === 1,
    )) {
      listBlanks(line).forEach(cell =>
        Object.assign(cell, {
          line,
          value:
            cell === line.at(-1)
              ? sumParts(line)
              : line.at(-1)!.value - sumParts(line),
        }),
      );
    }
  }
  return lines.every(
    line =>
      listBlanks(line).length > 0 ||
      (sumParts(line) === line.at(-1)!.value &&
        line.every(({value}) => value >= 0)),
  );
}

const listPrerequisites = (cell: Cell): Cell[] =>
  cell.line
    ? [
        ...cell.line.filter(other => other !== cell).flatMap(listPrerequisites),
        cell,
      ]
    : [];

export const totalsTable = defineUnit({
  id: 'E4/totalsTable',
  grade: 'E4',
  topic: '整理した表',
  prerequisiteId: 'E3/chartReading',
  keywords: ['合計'],
  examples: [
    '右はしが合計の表で、1だんめは4、空らん、12。2だんめは6、□、空らん。合計のだんは空らん、空らん、31です。□にあてはまる数を求めましょう。',
    '右はしが合計の表で、1だんめは8、5、9、□です。□にあてはまる数を求めましょう。',
  ],
  parentGuide: {
    method:
      '空らんが1つだけの列を見つけ、合計とのたし算・ひき算で順にうめます。',
    commonMistake: '合計のらんまで、いっしょにたしてしまいがちです。',
    questions: [
      '「空いているところが1つだけの列はどれ？」',
      '「たてにたしても、横にたしても合う？」',
    ],
  },

  recognizeProblem({sentence}) {
    const rowTexts = PATTERN.exec(sentence)?.[1].split('。').slice(0, -1) ?? [];
    const rows = rowTexts.map(row =>
      row
        .replace(/^.*は|です/g, '')
        .split(',')
        .map((text): Cell => ({text, value: Number(text)})),
    );
    const targets = rows.flat().filter(({text}) => text === '□');
    if (
      targets.length !== 1 ||
      rows.some(row => row.length !== rows[0].length)
    ) {
      return null;
    }
    const hasTotalRow = rows.length > 2 && rowTexts.at(-1)!.startsWith('合計');
    const columns = hasTotalRow
      ? rows[0].map((_, index) => rows.map(row => row[index]))
      : [];
    return fillCells([...rows, ...columns]) && targets[0].line
      ? {rows, hasTotalRow, target: targets[0]}
      : null;
  },

  buildExplanation({rows, hasTotalRow, target}) {
    const cells = [...new Set(listPrerequisites(target))];
    const drawFigure = (filledCount: number, line: Cell[] = []): Figure => ({
      type: 'table',
      hasHeaderRow: true,
      hasHeaderColumn: true,
      rows: [
        [...rows[0].map(() => ''), '合計'],
        ...rows.map(row => [
          hasTotalRow && row === rows.at(-1) ? '合計' : '',
          ...row.map(cell => ({
            text: cells.slice(0, filledCount).includes(cell)
              ? `${cell.value}`
              : cell.text.replace('空らん', ''),
            tone: line.includes(cell) ? ('primary' as const) : undefined,
          })),
        ]),
      ],
    });
    const listParts = (line: Cell[], excluded?: Cell) =>
      line
        .slice(0, -1)
        .filter(cell => cell !== excluded)
        .map(({value}) => value);
    return {
      grade: hasTotalRow ? 'E4' : 'E3',
      hints: [
        {
          title: '合計の意味',
          body: '合計のらんは、どの数をたしたものかな。',
          narration: '合計には、同じ列の数を全部たした数が入るよ。',
          figure: drawFigure(0),
        },
        {
          title: 'うめられるところ',
          body: 'わからない数が1つだけの列は、どこかな。',
          narration: 'わからない数が1つなら、計算で求められるよ。',
          figure: drawFigure(0, cells[0].line),
        },
      ],
      steps: buildCalculationSteps(
        cells.map((cell, index) => {
          const line = cell.line!;
          const isTotal = cell === line.at(-1);
          return {
            title: `${rows.includes(line) ? '横' : 'たて'}に見る`,
            body: isTotal
              ? '色のついた列の数をたすと、合計がわかるよ。'
              : '合計から、わかっている数をひくと、残りがわかるよ。',
            expression: isTotal
              ? listParts(line).join('+')
              : [line.at(-1)!.value, ...listParts(line, cell)].join('-'),
            result: cell.value,
            narration: 'この列は、わからない数が1つだけだね。',
            reason: '同じ列の数を全部たすと、合計になるからだよ。',
            figure: drawFigure(index + Number(cell !== target), line),
          };
        }),
      ),
      answer: buildAnswer(target.value),
      conclusion: {
        check: `$${listParts(target.line!).join('+')}=${target.line!.at(-1)!.value}$`,
        takeaway: 'わからない数が1つだけの列から、うめていこう。',
        narration: `答えは${target.value}。たすと、ちゃんと合計になるね。`,
      },
      mistakes: cells.slice(0, -1).map(({value}) => ({
        name: 'とちゅうのらんを答える',
        answerText: `${value}`,
        hint: 'それは、べつのらんの数だね。その数を使って、次の列を見よう。',
      })),
      simplerExplanations: [
        '合計が「全体」、ほかの数が「部分」だよ。',
        '1つの列だけを残して、ほかを手でかくしてみよう。',
      ],
      alternativeMethod:
        'うめられるらんを先に全部うめてから、□を見てもいいよ。',
    };
  },

  generateSimilarProblems(_table, {pickInteger}) {
    const [a, b, c, d] = [0, 3, 1, 5].map(offset => offset + pickInteger(3, 9));
    const [first, second, third] = [
      `1だんめは${a}、□、${c}、${a + b + c}`,
      `1だんめは${a}、${b}、${a + b}。2だんめは□、空らん、空らん。合計のだんは${a + c}、空らん、${a + b + c + d}`,
      `1だんめは${a}、空らん、${a + b}。2だんめは${c}、□、空らん。合計のだんは空らん、空らん、${a + b + c + d}`,
    ].map(
      rows =>
        `右はしが合計の表で、${rows}です。□にあてはまる数を求めましょう。`,
    );
    return [first, second, third];
  },
});
