import {range, sum, sumBy, unzip} from 'es-toolkit';
import {getCellIndexes, isInsideGrid} from '../drawing/grid';
import {parseValue} from '../drawing/labels';
import type {Drawing} from '../drawing/traceDrawing';
import {isPlainSurvey, type FigureDescriber, type Question} from '../question';
import {
  describeCategories,
  describeFrequencies,
  describeStatistic,
} from './dataText';

type Cells = string[][];

const MAX_TALLY_COUNT = 40;
const TOTAL_PATTERN = /^(?:合?計|ごうけい)/;
const BLANK_NAME_PATTERN = /^[㋐-㋔アイウエオ□]$/;
const BLANK_REQUEST_PATTERN =
  /(?<![㋐-㋔アイウエオ][、と〜~]?)([㋐-㋔アイウエオ□])(?:に(?:あてはまる|当てはまる|入る|はいる)|の)(?:数|値|人数)/;
const CLASS_PATTERN = /^([\d.]+)(?:以上)?[^\d.]{1,2}([\d.]+)(?:未満)?$/;

const parseCell = (text: string) => parseValue(text.replace(/^[Oo]$/, '0'));
const findUnit = (heading: string) =>
  /\(([^()\d]{1,3})\)$/.exec(heading)?.[1] ?? '';

function readCells({grid, labels}: Drawing): Cells {
  const cells = range(grid.rowLines.length - 1).map(() =>
    range(grid.columnLines.length - 1).map(() => ''),
  );
  for (const label of labels.filter(point => isInsideGrid(grid, point))) {
    const {rowIndex, columnIndex} = getCellIndexes(grid, label);
    cells[rowIndex][columnIndex] = label.text;
  }
  return cells;
}

function isAskedBlank(cell: string, {request}: Question): boolean {
  return (
    cell.normalize('NFKC') ===
    BLANK_REQUEST_PATTERN.exec(request)?.[1].normalize('NFKC')
  );
}

function describeFunctionOfKind(
  cells: Cells,
  question: Question,
  kind: string,
): string | null {
  const {request} = question;
  const columns = unzip(cells)
    .slice(1)
    .filter(column => column.some(cell => /\d/.test(cell)));
  const pairs = columns
    .map(column => column.map(parseCell))
    .filter(pair => !Number.isNaN(sum(pair)));
  if (cells.length !== 2 || pairs.length < 2 || /y/.test(cells[0][0])) {
    return null;
  }
  const isLinear = kind.includes('関数');
  const [originX, originY] = isLinear ? pairs[0] : [0, 0];
  const samples = pairs.filter(([x]) => x !== originX);
  const constants = samples.map(
    ([x, y]) =>
      (y - originY) /
      (x - originX) ** ({反比例: -1, '2乗に比例': 2}[kind] ?? 1),
  );
  if (constants.some(constant => Math.abs(constant - constants[0]) > 1e-9)) {
    return null;
  }
  const blankColumn = columns.find(column =>
    column.some(cell => isAskedBlank(cell, question)),
  );
  const formulaRequest =
    /式[でにを]/.test(request) && !/\d|また/.test(request)
      ? 'yをxの式で表しなさい。'
      : /[xy](?:の値)?[=が][^、]+のとき.*$/.exec(request)?.[0];
  if (!blankColumn === !formulaRequest) {
    return null;
  }
  if (
    /^反?比例$/.test(kind) &&
    !/なさい/.test(request) &&
    pairs.flat().every(value => value > 0)
  ) {
    const rows = unzip(
      columns.filter(
        column =>
          column === blankColumn || !Number.isNaN(sumBy(column, parseCell)),
      ),
    );
    const lines = rows.map((row, index) =>
      [
        'xy'[index],
        ...row.map(cell => (BLANK_NAME_PATTERN.test(cell) ? '□' : cell)),
      ].join(' '),
    );
    return `yはxに${kind}しています。${formulaRequest?.replace('なさい', 'ましょう') ?? '□にあてはまる数を求めましょう。'}\n${lines.join('\n')}`;
  }
  const givens = (isLinear ? pairs.slice(0, 2) : samples.slice(-1))
    .map(([x, y]) => `x=${x}のときy=${y}`)
    .join('、');
  const [givenName, askedName] =
    blankColumn && isAskedBlank(blankColumn[0], question) ? 'yx' : 'xy';
  const valueRequest = `${givenName}=${blankColumn?.['xy'.indexOf(givenName)]}のときの${askedName}の値を求めなさい。`;
  return `yはx${isLinear ? 'の一次関数で' : `${kind.startsWith('2') ? 'の' : 'に'}${kind}し`}、${givens}です。${formulaRequest ?? valueRequest}`;
}

/** Two rows of corresponding values, the second a function of the first. A full table shows a proportion by itself. */
function describeFunctionTable(
  cells: Cells,
  question: Question,
): string | null {
  const isFull =
    cells[0].length > 4 &&
    cells.every(row => !Number.isNaN(sumBy(row.slice(1), parseCell)));
  const kinds =
    /2乗に比例|反比例|比例|[一1]次関数/.exec(question.text) ??
    (isFull && /x/.test(cells[0][0]) ? ['比例', '反比例'] : []);
  return (
    kinds
      .map(kind => describeFunctionOfKind(cells, question, kind))
      .find(Boolean) ?? null
  );
}

function describeFrequencyTable(
  cells: Cells,
  question: Question,
): string | null {
  const [heading, ...rows] = cells;
  const classRows = rows.filter(([name]) => !TOTAL_PATTERN.test(name));
  const classes = classRows.map(([name, count]) => {
    const [, low, high] = CLASS_PATTERN.exec(name) ?? [];
    return {low: Number(low), high: Number(high), count: parseCell(count)};
  });
  const total = rows.find(row => !classRows.includes(row))?.[1];
  const hasOneCountColumn =
    heading.slice(2).every(name => /相対|累積/.test(name)) &&
    !/相対|累積|階級/.test(heading[1]);
  return hasOneCountColumn &&
    (total === undefined ||
      parseCell(total) === sumBy(classes, ({count}) => count))
    ? describeFrequencies(classes, question, findUnit(heading[0]))
    : null;
}

/** A named blank in a table whose last row, last column or both are totals. */
function describeTotalsTable(cells: Cells, question: Question): string | null {
  const [heading, ...rows] = cells;
  const values = rows.map(row =>
    row
      .slice(1)
      .map(cell =>
        isAskedBlank(cell, question)
          ? '□'
          : cell === '' || BLANK_NAME_PATTERN.test(cell)
            ? '空らん'
            : `${parseCell(cell)}`,
      ),
  );
  const hasTotalRow = TOTAL_PATTERN.test(rows.at(-1)![0]);
  if (
    !TOTAL_PATTERN.test(heading.at(-1)!) ||
    values.flat().includes('NaN') ||
    values.flat().filter(value => value === '□').length !== 1 ||
    !isPlainSurvey(question.text, values.flat().map(Number))
  ) {
    return null;
  }
  const lines = values.map(
    (row, index) =>
      `${hasTotalRow && index === rows.length - 1 ? '合計のだん' : `${index + 1}だんめ`}は${row.join('、')}`,
  );
  return `右はしが合計の表で、${lines.join('。')}です。□にあてはまる数を求めましょう。`;
}

/** One row of names above one row of values. */
function describeValueTable(cells: Cells, question: Question): string | null {
  if (!Number.isNaN(sumBy(cells.flat(), parseCell))) {
    const isNumbered = [cells[0], unzip(cells)[0]].some(
      line =>
        line.length > 2 &&
        line.every((cell, index) => parseCell(cell) === index + 1),
    );
    return isNumbered
      ? null
      : describeStatistic(cells.flat().map(parseCell), question, '');
  }
  if (cells.length !== 2) {
    return null;
  }
  const hasHeading = /[^\d.]{2}/.test(cells[1][0]);
  const columns = unzip(cells)
    .slice(Number(hasHeading))
    .map(([name, cell]) => ({
      name,
      value: parseCell(cell),
      shownText: `${parseCell(cell)}`,
    }));
  const categories = columns.filter(({name}) => !TOTAL_PATTERN.test(name));
  const values = categories.map(({value}) => value);
  if (
    columns.some(
      column =>
        /平均/.test(column.name) ||
        (!categories.includes(column) &&
          Math.abs(column.value - sum(values)) > 1e-9),
    )
  ) {
    return null;
  }
  const [[nameHeading], [valueHeading]] = cells;
  // Numbers in the first row are data, unless they only number the columns.
  if (
    categories.some(({name}) => /\d$|未満|点$/.test(name)) &&
    !/^\(?(?:回|回目|番号?|[月日週]|試合|[班組])\)?$|回目/.test(nameHeading)
  ) {
    const isTally =
      /^(?:人数|度数)/.test(valueHeading) &&
      values.every(Number.isInteger) &&
      Math.min(...values) >= 0 &&
      sum(values) <= MAX_TALLY_COUNT;
    return isTally
      ? describeStatistic(
          categories.flatMap(({name, value}) =>
            Array(value).fill(parseCell(name)),
          ),
          question,
          findUnit(nameHeading),
        )
      : null;
  }
  const namesCategory = categories.some(({name}) =>
    new RegExp(
      name.length > 1
        ? name.replace(/[^\p{L}\d]/gu, '.')
        : `[${name.replace(/[^\p{L}\d]/u, '')}](?:曜|さん|回目)`,
    ).test(question.request),
  );
  return (
    (namesCategory
      ? null
      : describeStatistic(values, question, findUnit(cells[1][0]))) ??
    describeCategories(categories, question, '表で')
  );
}

export const describeTable: FigureDescriber = (drawing, question) => {
  if (
    !drawing.isTable ||
    drawing.grid.rowLines.length < 2 ||
    drawing.grid.columnLines.length < 3
  ) {
    return null;
  }
  const cells = readCells(drawing);
  const describers =
    cells.length === 1
      ? [describeValueTable]
      : [
          describeFunctionTable,
          describeFrequencyTable,
          describeTotalsTable,
          describeValueTable,
        ];
  return (
    describers
      .flatMap(describe =>
        [cells, unzip(cells)].map(rows => describe(rows, question)),
      )
      .find(Boolean) ?? null
  );
};
