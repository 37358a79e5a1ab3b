/** @jest-environment ./Pintoku-Backend/__tests__/reader/support/onnxEnvironment.js */
import {explainProblem} from '@pintoku/engine';
import {range} from 'es-toolkit';
import sharp from 'sharp';
import {createTextAnalyzer} from '../../generation/furigana';
import {createReader} from '../../generation/reader';
import {FIGURE_CASES} from './support/figureCases';
import {
  drawArrow,
  drawCircle,
  drawDot,
  drawPath,
  drawText,
  wrapDrawing,
} from './support/svg';
import {createWorksheetRenderer} from './support/worksheet';

let analyzeMorphemes;
let reader;
let renderer;

beforeAll(async () => {
  [{analyzeMorphemes}, reader, renderer] = await Promise.all([
    createTextAnalyzer(),
    createReader(),
    createWorksheetRenderer(),
  ]);
});
afterAll(() => renderer.close());

async function readFigure(question, parts) {
  const worksheet = await renderer.renderWorksheet(
    `${question}<br><svg width="640" height="420">${wrapDrawing(parts)}</svg>`,
    'font-size: 28px',
  );
  return reader.readImage(
    await sharp(worksheet)
      .removeAlpha()
      .rotate(2, {background: 'white'})
      .blur(0.6)
      .jpeg()
      .toBuffer(),
  );
}

it.each(FIGURE_CASES.filter(([, , , expectedValues]) => expectedValues))(
  'explains %s',
  async (_name, grade, question, expectedValues, parts) => {
    const reading = await readFigure(question, parts);
    expect(reading).toEqual(expect.objectContaining({status: 'read'}));
    expect(
      explainProblem({text: reading.text, grade, analyzeMorphemes}),
    ).toMatchObject({
      explanation: {answer: {values: expectedValues}},
    });
  },
);

it.each(FIGURE_CASES.filter(([, , , expectedValues]) => !expectedValues))(
  'refuses %s',
  async (_name, _grade, question, _values, parts) => {
    expect(await readFigure(question, parts)).toMatchObject({
      status: 'rejected',
      reason: 'unsupported',
    });
  },
);

it('asks whether a label beside half of a diameter is the radius', async () => {
  const reading = await readFigure('下の円の面積を求めましょう。', [
    drawCircle([320, 210], 160),
    drawDot([320, 210]),
    drawPath([
      [160, 210],
      [480, 210],
    ]),
    drawText([400, 188], '6cm'),
  ]);
  expect(reading).toEqual({
    status: 'ambiguous',
    choices: [
      '半径6cmの円の面積を求めましょう。',
      '直径6cmの円の面積を求めましょう。',
    ],
  });
});

it('reads a number line on curled paper', async () => {
  const getPoint = (tick, offset = 0) => [
    40 + 28 * tick,
    120 + 0.07 * (tick - 10) ** 2 + offset,
  ];
  const reading = await readFigure('↓のめもりが表す数を書きましょう。', [
    drawPath(range(21).map(tick => getPoint(tick))),
    range(21).map(tick => drawPath([getPoint(tick, -14), getPoint(tick)])),
    [0, 10, 20].map(tick => drawText(getPoint(tick, 26), `${10 * tick}`)),
    drawArrow(getPoint(13, -28)),
  ]);
  expect(explainProblem({text: reading.text, grade: 'E2'})).toMatchObject({
    explanation: {answer: {values: ['130']}},
  });
});

it('reads a shape that is given in words as text', async () => {
  const reading = await readFigure(
    '次の図形の面積を求めましょう。<br>半径5cmの円',
    [],
  );
  expect(reading).toMatchObject({
    status: 'read',
    text: expect.stringContaining('半径5cmの円'),
  });
});
