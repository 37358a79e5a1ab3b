import {range} from 'es-toolkit';
import {
  DASHED,
  drawAngle,
  drawArrow,
  drawCircle,
  drawDot,
  drawEllipse,
  drawLength,
  drawNames,
  drawPath,
  drawPolygon,
  drawRightAngle,
  drawSector,
  drawText,
  FAINT,
  interpolate,
  movePoint,
  TINT,
} from './svg';

const CENTER = [320, 210];
const getCirclePoint = degrees => movePoint(CENTER, degrees, 160);

function drawDial(tickCount, texts, hands) {
  const getPoint = (share, radius) =>
    movePoint(CENTER, 90 - 360 * share, radius);
  return [
    drawCircle(CENTER, 185),
    drawCircle(CENTER, 6, '#222'),
    range(tickCount).map(index =>
      drawPath(
        [185, index % 5 ? 176 : 168].map(radius =>
          getPoint(index / tickCount, radius),
        ),
        'stroke-width="1.5"',
      ),
    ),
    texts.map((text, index) =>
      drawText(getPoint(index / texts.length, 140 - 2 * text.length), text),
    ),
    hands.map(([share, length, width]) =>
      drawPath([CENTER, getPoint(share, length)], `stroke-width="${width}"`),
    ),
  ];
}
const drawClock = (hour, minute) =>
  drawDial(
    60,
    range(12).map(index => `${index || 12}`),
    [
      [(hour + minute / 60) / 12, 92, 7],
      [minute / 60, 160, 4],
    ],
  );

const drawNumberLine = (tickCount, texts, arrowIndex) => [
  drawPath([
    [30, 120],
    [610, 120],
  ]),
  drawArrow([40 + (560 * arrowIndex) / tickCount, 92]),
  range(tickCount + 1).map(index =>
    drawPath(
      [index % 5 ? 109 : 100, 120].map(y => [
        40 + (560 * index) / tickCount,
        y,
      ]),
    ),
  ),
  texts.map((text, index) =>
    drawText([40 + (560 * index) / (texts.length - 1), 146], text),
  ),
];

function drawTable(text, firstWidth, width) {
  const rows = text.split('/').map(row => row.split(','));
  const getLeft = index => (index ? 20 + firstWidth + (index - 1) * width : 20);
  return [
    range(rows.length + 1).map(index =>
      drawPath(
        [20, getLeft(rows[0].length)].map(x => [x, 20 + 48 * index]),
        'stroke-width="1.4"',
      ),
    ),
    range(rows[0].length + 1).map(index =>
      drawPath(
        [20, 20 + 48 * rows.length].map(y => [getLeft(index), y]),
        'stroke-width="1.4"',
      ),
    ),
    rows.map((row, rowIndex) =>
      row.map((cell, index) =>
        drawText(
          [(getLeft(index) + getLeft(index + 1)) / 2, 44 + 48 * rowIndex],
          cell,
        ),
      ),
    ),
  ];
}

function drawChart(kind, names, tickCounts, step) {
  const getX = index => 100 + 90 * (index + 0.5);
  const getY = tickCount => 370 - 22 * tickCount;
  const [left, right] = kind === 'histogram' ? [0, 90] : [-25, 25];
  const points = tickCounts.map((count, index) => [getX(index), getY(count)]);
  return [
    range(1, 16).map(index =>
      drawPath(
        [100, 550].map(x => [x, getY(index)]),
        FAINT,
      ),
    ),
    drawPath([
      [100, 40],
      [100, 370],
      [550, 370],
    ]),
    [0, 5, 10, 15].map(index =>
      drawText([72, getY(index)], `${index * step}`, 22),
    ),
    names.map((name, index) => drawText([getX(index), 394], name, 22)),
    kind === 'line'
      ? [
          drawPath(points),
          points.map(drawDot),
          points.map(([x]) =>
            drawPath(
              [
                [x, 40],
                [x, 370],
              ],
              FAINT,
            ),
          ),
        ]
      : points.map(([x, y]) =>
          drawPolygon(
            [
              [x + left, 370],
              [x + left, y],
              [x + right, y],
              [x + right, 370],
            ],
            TINT,
          ),
        ),
  ];
}

const getGridPoint = (x, y) => [320 + 30 * x, 215 - 30 * y];
const drawGraph = (...curves) => [
  range(-6, 7).map(index => [
    drawPath([getGridPoint(index, -6), getGridPoint(index, 6)], FAINT),
    drawPath([getGridPoint(-6, index), getGridPoint(6, index)], FAINT),
  ]),
  drawPath([getGridPoint(-6.2, 0), getGridPoint(6.4, 0)]),
  drawPath([getGridPoint(0, -6.2), getGridPoint(0, 6.4)]),
  drawText(getGridPoint(5, -0.5), '5', 19),
  drawText(getGridPoint(-5, -0.5), '−5', 19),
  drawText(getGridPoint(-0.5, 5), '5', 19),
  drawText(getGridPoint(-0.5, -0.5), 'O', 19),
  curves.map(([getY, from, to]) =>
    drawPath(
      range(101)
        .map(index => from + ((to - from) * index) / 100)
        .map(x => getGridPoint(x, getY(x))),
      'stroke-width="2.6"',
    ),
  ),
];

function drawPrism(front, [xShift, yShift], visibleIndexes) {
  const back = front.map(([x, y]) => [x + xShift, y + yShift]);
  const getStyle = (...indexes) =>
    indexes.every(index => visibleIndexes.includes(index)) ? '' : DASHED;
  return [
    drawPolygon(front),
    front.map((point, index) => [
      drawPath([point, back[index]], getStyle(index)),
      drawPath(
        [back[index], back[(index + 1) % back.length]],
        getStyle(index, (index + 1) % back.length),
      ),
    ]),
  ];
}

/** Returns a triangle's apex, left and right corner. */
function getTriangle(leftDegrees, rightDegrees, width = 340) {
  const getSine = degrees => Math.sin((degrees * Math.PI) / 180);
  return [
    movePoint(
      [110, 370],
      leftDegrees,
      (width * getSine(rightDegrees)) / getSine(leftDegrees + rightDegrees),
    ),
    [110, 370],
    [110 + width, 370],
  ];
}
const drawWithPoints = (points, draw) => draw(...points);
const PARALLELS = [
  drawPath([
    [70, 90],
    [580, 90],
  ]),
  drawPath([
    [70, 320],
    [580, 320],
  ]),
  drawText([48, 90], 'ℓ'),
  drawText([48, 320], 'm'),
];
const FIND_X = '下の図で，∠xの大きさを求めなさい。';

/** Each row is [name, grade, question, answer values or null for a refusal, drawing in 640 by 420 pixels]. */
// prettier-ignore
export const FIGURE_CASES = [
  ['a clock between numerals', 'E1', 'なんじなんぷんですか。', ['10', '23'], drawClock(10, 23)],
  ['a clock at half past', 'E1', 'とけいを よみましょう。', ['8', '30'], drawClock(8, 30)],
  ['a clock and a later time', 'E2', '下の 時計の 30分後の 時こくは 何時何分ですか。', ['3', '15'], drawClock(2, 45)],
  ['a clock in a story', 'E3', '下の時計は、家を出た時こくです。学校に着くまでに25分かかりました。着いた時こくは何時何分ですか。', ['8', '15'], drawClock(7, 50)],
  ['a weighing scale', 'E3', 'はかりのはりがさしている重さは何gですか。', ['670'], drawDial(100, ['0', '200g', '400g', '600g', '800g'], [[0.67, 165, 3]])],
  ['a number line', 'E3', '↓のめもりが表す数を書きましょう。', ['680'], drawNumberLine(20, ['400', '600', '800'], 14)],
  ['a number line of fractions', 'E3', '↓のめもりが表す分数を書きましょう。', ['\\frac{4}{7}'], drawNumberLine(7, ['0', '1'], 4)],
  ['a number line whose numbers are uneven', 'E3', '↓のめもりが表す数を書きましょう。', null, drawNumberLine(20, ['400', '600', '900'], 14)],
  ['a ruler', 'E2', 'テープの 長さは 何cm何mmですか。', ['5', '7'], [
    drawPolygon([[40, 60], [439, 60], [439, 92], [40, 92]], TINT), drawPolygon([[40, 100], [600, 100], [600, 170], [40, 170]]),
    range(81).map(index => drawPath([100, index % 10 ? 112 : 124].map(y => [40 + 7 * index, y]), 'stroke-width="1.2"')), range(1, 8).map(index => drawText([40 + 70 * index, 142], `${index}`, 20))]],
  ['measuring cups', 'E3', '水のかさは何dLですか。', ['14'], [10, 4].map((level, index) => drawWithPoints([150 + 180 * index], x => [
    drawPolygon([[x, 260], [x, 260 - 20 * level], [x + 130, 260 - 20 * level], [x + 130, 260]], TINT), drawPolygon([[x, 60], [x + 130, 60], [x + 130, 260], [x, 260]]),
    range(1, 10).map(tick => drawPath([x, x + 25].map(end => [end, 60 + 20 * tick]))), drawText([x + 65, 36], '1L')]))],
  ['symbols to count', 'E1', 'さんかくは いくつ ありますか。', ['4'], [...'1011001'].map((bit, index) =>
    (bit === '1' ? drawPolygon([90, 210, 330].map(degrees => movePoint([90 + 70 * index, 66], degrees, 26)), '#222') : drawCircle([90 + 70 * index, 60], 20, TINT)))],
  ['a long row of tinted counters', 'E1', 'おはじきは いくつ ありますか。', ['13'], range(13).map(index => drawCircle([60 + 55 * (index % 10), 50 + 60 * Math.floor(index / 10)], 20, TINT))],
  ['a table of values', 'E5', '下の表は，5個のたまごの重さです。重さの平均は何gですか。', ['60'], drawTable('番号,1,2,3,4,5/重さ(g),58,63,57,61,61', 130, 70)],
  ['a table of a proportion', 'J1', '下の表で，yはxに比例しています。㋐にあてはまる数を求めなさい。', ['-15'], drawTable('x,−2,−1,0,1,5/y,6,3,0,−3,㋐', 70, 70)],
  ['a table of an unnamed proportion', 'E6', '下の表を見て、yをxの式で表しましょう。', ['15×x'], drawTable('長さx(m),1,2,3,4/重さy(g),15,30,45,60', 150, 70)],
  ['a table of counts', 'E3', 'すきなくだものを調べました。みかんはももより何人多いですか。', ['5'], drawTable('しゅるい,人数(人)/りんご,9/みかん,12/もも,7/合計,28', 150, 140)],
  ['a table whose total is wrong', 'E3', '下の表で，みかんはももより何人多いですか。', null, drawTable('しゅるい,人数(人)/りんご,9/みかん,12/もも,7/合計,31', 150, 140)],
  ['a two-way table', 'E4', '下の表の㋐にあてはまる数を求めましょう。', ['9'], drawTable(',すき,きらい,合計/1組,14,,20/2組,,㋐,/合計,,15,42', 110, 110)],
  ['a frequency table', 'J1', '下の表で，15m以上20m未満の階級の相対度数を求めなさい。', ['0.36'], drawTable('階級(m),度数(人)/5〜10,3/10〜15,8/15〜20,9/20〜25,5/計,25', 170, 140)],
  ['a bar chart', 'E3', '下のぼうグラフで，ねこがすきな人は何人ですか。', ['18'], drawChart('bar', ['いぬ', 'ねこ', 'うさぎ', 'パンダ', 'その他'], [13, 9, 6, 3, 4], 2)],
  ['a line graph', 'E4', '下の折れ線グラフで，いちばん高い気温は何度ですか。', ['26'], drawChart('line', ['9時', '10時', '11時', '12時', '1時'], [6, 8, 11, 13, 12], 2)],
  ['a histogram', 'E6', '下の柱状グラフで，25m以上の人は何人ですか。', ['10'], drawChart('histogram', ['15', '20', '25', '30', '35'], [4, 11, 7, 3], 1)],
  ['a dot plot', 'E6', '下のドットプロットで，最頻値を求めましょう。', ['7'], [drawPath([[80, 200], [560, 200]]), [1, 2, 4, 3, 0, 1].map((count, index) => [
    drawPath([200, 210].map(y => [120 + 80 * index, y])), drawText([120 + 80 * index, 230], `${5 + index}`), range(count).map(row => drawCircle([120 + 80 * index, 180 - 28 * row], 9, '#444'))])]],
  ['a box plot', 'J2', '下の箱ひげ図で，範囲を求めなさい。', ['35'], [drawPath([[60, 170], [560, 170]]), range(11).map(index => [drawPath([30, 170].map(y => [60 + 50 * index, y]), FAINT), drawText([60 + 50 * index, 194], `${5 * index}`, 20)]),
    drawPolygon([[210, 70], [410, 70], [410, 130], [210, 130]], TINT), drawPath([[260, 70], [260, 130]]), drawPath([[110, 85], [110, 115], [110, 100], [210, 100]]), drawPath([[460, 85], [460, 115], [460, 100], [410, 100]])]],
  ['a line on a grid', 'J2', '下の図の直線の式を求めなさい。', ['\\frac{2}{3}x-1'], drawGraph([x => (2 * x) / 3 - 1, -6, 6])],
  ['a hyperbola', 'J1', '下の図は反比例のグラフです。yをxの式で表しなさい。', ['-\\frac{6}{x}'], drawGraph([x => -6 / x, -6, -1], [x => -6 / x, 1, 6])],
  ['a parabola', 'J3', '下の図の放物線の式を求めなさい。', ['\\frac{1}{2}x^{2}'], drawGraph([x => x ** 2 / 2, -3.46, 3.46])],
  ['a point on a grid', 'J1', '下の図の点Aの座標を答えなさい。', ['-3', '2'], [drawGraph(), drawDot(getGridPoint(-3, 2)), drawText(getGridPoint(-3.5, 2.5), 'A', 20)]],
  ['a triangle with its height inside', 'E5', '下の三角形の面積を求めましょう。', ['27'], [drawPolygon([[120, 320], [480, 320], [240, 80]]), drawPath([[240, 80], [240, 320]], DASHED), drawRightAngle([480, 320], [240, 320], [240, 80]),
    drawLength([120, 320], [480, 320], '9cm', true), drawLength([240, 320], [240, 80], '6cm')]],
  ['a parallelogram with a slanted side', 'E5', '次の平行四辺形の面積は何cm²ですか。', ['28'], [drawPolygon([[90, 290], [405, 290], [540, 110], [225, 110]], TINT), drawPath([[310, 110], [310, 290]], DASHED),
    drawLength([90, 290], [405, 290], '7cm'), drawLength([310, 290], [310, 110], '4cm'), drawLength([225, 110], [90, 290], '5cm')]],
  ['a trapezoid', 'E5', '下の台形の面積を求めましょう。', ['35'], [drawPolygon([[100, 300], [500, 300], [360, 100], [200, 100]]), drawPath([[200, 100], [200, 300]], DASHED),
    drawLength([100, 300], [500, 300], '10cm', true), drawLength([360, 100], [200, 100], '4cm', true), drawLength([200, 300], [200, 100], '5cm')]],
  ['a rectangle', 'E2', '下の 長方形の まわりの 長さは 何cmですか。', ['20'], [drawPolygon([[150, 60], [500, 60], [500, 210], [150, 210]]), drawLength([150, 210], [500, 210], '7cm', true), drawLength([150, 60], [150, 210], '3cm', true)]],
  ['a square with a solid brace', 'E2', '下の 形は 正方形です。まわりの 長さは 何cmですか。', ['24'], [drawPolygon([[220, 40], [420, 40], [420, 240], [220, 240]], TINT), drawLength([220, 240], [420, 240], '6cm', true).replace('"3 3"', '"none"')]],
  ['the perimeter of an isosceles triangle', 'E3', '下の三角形は二等辺三角形です。まわりの長さは何cmですか。', ['21'], drawWithPoints(getTriangle(72, 72, 190), (a, b, c) => [drawPolygon([a, b, c]), drawLength(b, c, '5cm'), drawLength(a, b, '8cm')])],
  ['the perimeter of a parallelogram', 'E4', '下の平行四辺形のまわりの長さは何cmですか。', ['26'], drawWithPoints([[220, 70], [150, 230], [430, 230], [500, 70]], (a, b, c, d) => [drawPolygon([a, b, c, d]), drawLength(a, b, '5cm'), drawLength(b, c, '8cm')])],
  ['a rectangle whose labels contradict it', 'E4', '下の図の長方形の面積を求めましょう。', null, [drawPolygon([[150, 60], [500, 60], [500, 210], [150, 210]]), drawLength([150, 210], [500, 210], '2cm'), drawLength([150, 60], [150, 210], '3cm')]],
  ['a tinted part of a rectangle', 'E5', '色をぬった部分の面積を求めましょう。', null, [drawPolygon([[150, 210], [500, 210], [260, 60]], TINT), drawPolygon([[150, 60], [500, 60], [500, 210], [150, 210]]), drawLength([150, 210], [500, 210], '7cm'), drawLength([150, 60], [150, 210], '3cm')]],
  ['an L shape', 'E4', '下の図形の面積は何cm²ですか。', ['48'], drawWithPoints([[140, 60], [140, 340], [500, 340], [500, 180], [300, 180], [300, 60]], (...points) =>
    [drawPolygon(points), drawLength(points[0], points[1], '7cm'), drawLength(points[1], points[2], '9cm'), drawLength(points[2], points[3], '4cm'), drawLength(points[5], points[0], '4cm')])],
  ['a circle with a radius', 'E6', '下の円の面積を求めましょう。', ['50.24'], [drawCircle(CENTER, 160), drawDot(CENTER), drawPath([CENTER, getCirclePoint(20)]), drawLength(getCirclePoint(20), CENTER, '4cm')]],
  ['a circle with a diameter', 'E5', '下の円の円周の長さは何cmですか。', ['37.68'], [drawCircle(CENTER, 160), drawDot(CENTER), drawPath([0, 180].map(getCirclePoint)), drawLength(getCirclePoint(0), getCirclePoint(180), '12cm')]],
  ['a semicircle', 'E6', '下の図形の面積を求めましょう。', ['39.25'], [drawSector(CENTER, 160, 0, 180, TINT), drawLength(getCirclePoint(180), getCirclePoint(0), '10cm', true)]],
  ['a sector', 'J1', '下の図のおうぎ形の弧の長さを求めなさい。', ['6\\pi'], drawWithPoints([[260, 290]], center => [drawSector(center, 230, 0, 120), drawAngle(movePoint(center, 0, 1), center, movePoint(center, 120, 1), '120°'), drawLength(center, movePoint(center, 0, 230), '9cm', true)])],
  ['a square without its circle', 'E6', '色をぬった部分の面積を求めましょう。', ['13.76'], [drawPolygon([[160, 50], [480, 50], [480, 370], [160, 370]], TINT), drawCircle(CENTER, 160, 'white'), drawLength([160, 50], [160, 370], '8cm')]],
  ['a cuboid', 'E5', '下の直方体の体積を求めましょう。', ['160'], [drawPrism([[130, 160], [130, 320], [450, 320], [450, 160]], [70, -60], [0, 2, 3]), drawLength([130, 160], [130, 320], '4cm'), drawLength([130, 320], [450, 320], '8cm'), drawLength([450, 320], [520, 260], '5cm')]],
  ['a stepped block', 'E5', '下の立体の体積を求めましょう。', ['165'], [drawPrism([[130, 110], [130, 350], [450, 350], [450, 230], [250, 230], [250, 110]], [70, -60], [0, 2, 3, 4, 5]),
    drawLength([130, 110], [130, 350], '6cm'), drawLength([130, 350], [450, 350], '8cm'), drawLength([450, 350], [520, 290], '5cm'), drawLength([520, 290], [520, 170], '3cm'), drawLength([320, 50], [200, 50], '3cm')]],
  ['a triangular prism', 'E6', '下の三角柱の体積を求めましょう。', ['84'], [drawPrism([[150, 170], [150, 330], [390, 330]], [130, -90], [0, 2]), drawRightAngle([390, 330], [150, 330], [150, 170]),
    drawLength([150, 170], [150, 330], '4cm'), drawLength([150, 330], [390, 330], '6cm'), drawLength([390, 330], [520, 240], '7cm')]],
  ['a cylinder', 'J1', '下の図の円柱の体積を求めなさい。', ['112\\pi'], [drawEllipse([320, 90], 132, false), drawEllipse([320, 321], 132, true), [188, 452].map(x => drawPath([[x, 90], [x, 321]])), drawDot([320, 90]), drawPath([[320, 90], [452, 90]]),
    drawText([386, 32], '4cm'), drawLength([452, 321], [452, 90], '7cm')]],
  ['a cone', 'J1', '下の図の円錐の体積を求めなさい。', ['48\\pi'], [drawEllipse([320, 320], 128, true), drawPath([[192, 320], [320, 32], [448, 320]]), drawPath([[320, 32], [320, 320], [448, 320]], DASHED), drawText([384, 380], '4cm'), drawText([354, 220], '9cm')]],
  ['a sphere', 'J1', '下の図の球の表面積を求めなさい。', ['100\\pi'], [drawCircle(CENTER, 160), drawEllipse(CENTER, 160, true), drawDot(CENTER), drawPath([CENTER, getCirclePoint(0)]), drawLength(getCirclePoint(0), CENTER, '5cm')]],
  ['a square pyramid', 'J1', '下の図の正四角錐の体積を求めなさい。', ['84'], [drawPath([[320, 40], [150, 360], [390, 360], [320, 40], [490, 280], [390, 360]]), drawPath([[150, 360], [250, 280], [490, 280]], DASHED), drawPath([[250, 280], [320, 40], [320, 320]], DASHED),
    drawLength([150, 360], [390, 360], '6cm'), drawText([292, 232], '7cm', 21)]],
  ['a right triangle', 'J3', '下の図の直角三角形で，xの値を求めなさい。', ['2\\sqrt{10}'], drawWithPoints([[450, 150], [134, 300], [450, 300]], (a, b, c) => [drawPolygon([a, b, c]), drawRightAngle(a, c, b), drawLength(a, b, '7cm'), drawLength(c, a, '3cm'), drawLength(b, c, 'xcm')])],
  ['a triangle cut by a parallel', 'J3', '下の図で，DE//BCのとき，xの値を求めなさい。', ['6'], drawWithPoints([[260, 50], [130, 350], [460, 350]], (A, B, C) => drawWithPoints([B, C].map(foot => interpolate(A, foot, 0.6)), (D, E) =>
    [drawPolygon([A, B, C]), drawPath([D, E]), drawNames([280, 240], {A, B, C, D, E}), drawLength(A, D, '6cm', true), drawLength(D, B, '4cm', true), drawLength(B, C, '10cm', true), drawLength(E, D, 'xcm')]))],
  ["a trapezoid's midline", 'J3', '下の図の台形ABCDで，AD//BCであり，点E，Fは辺AB，DCの中点です。線分EFの長さを求めなさい。', ['7'], drawWithPoints([[220, 80], [120, 300], [520, 300], [380, 80]], (A, B, C, D) => drawWithPoints([interpolate(A, B), interpolate(D, C)], (E, F) =>
    [drawPolygon([A, B, C, D]), drawPath([E, F]), drawNames([310, 190], {A, B, C, D, E, F}), drawLength(D, A, '4cm'), drawLength(B, C, '10cm')]))],
  ['three parallels', 'J3', '下の図で，3つの直線が平行のとき，xの値を求めなさい。', ['7.5'], [PARALLELS, drawPath([[70, 182], [580, 182]]), drawPath([[225, 50], [175, 360]]), drawPath([[310, 50], [540, 360]]),
    drawLength([219, 90], [204, 182], '4'), drawLength([204, 182], [181, 320], '6'), drawLength([408, 182], [340, 90], '5'), drawLength([510, 320], [408, 182], 'x')]],
  ['crossing lines', 'E4', '㋐の角度は何度ですか。', ['130'], [drawPath([0, 180].map(getCirclePoint)), drawPath([50, 230].map(getCirclePoint)), drawAngle(getCirclePoint(0), CENTER, getCirclePoint(50), '50°'), drawAngle(getCirclePoint(230), CENTER, getCirclePoint(0), '㋐')]],
  ['a reflex angle', 'E4', '㋐の角度は何度ですか。', ['295'], [drawPath([getCirclePoint(0), CENTER, getCirclePoint(-65)]), drawAngle(getCirclePoint(-65), CENTER, getCirclePoint(0), '65°'), drawAngle(getCirclePoint(0), CENTER, getCirclePoint(-65), '㋐')]],
  ['an exterior angle', 'E5', '下の図の㋐の角度を計算で求めましょう。', ['125'], drawWithPoints(getTriangle(50, 55), (a, b, c) => [drawPolygon([a, b, c]), drawPath([c, [580, 370]]), drawAngle(c, b, a, '50°'), drawAngle(b, a, c, '75°'), drawAngle([580, 370], c, a, '㋐')])],
  ['an isosceles triangle', 'J2', '下の図で，AB＝ACのとき，∠xの大きさを求めなさい。', ['65'], drawWithPoints(getTriangle(65, 65, 290), (A, B, C) => [drawPolygon([A, B, C]), drawNames([255, 260], {A, B, C}), drawAngle(B, A, C, '50°'), drawAngle(C, B, A, 'x')])],
  ['a triangle that only looks isosceles', 'J2', FIND_X, null, drawWithPoints(getTriangle(65, 65, 290), (a, b, c) => [drawPolygon([a, b, c]), drawAngle(b, a, c, '50°'), drawAngle(c, b, a, 'x')])],
  ['a quadrilateral', 'E5', '下の四角形の㋐の角度は何度ですか。', ['115'], drawWithPoints([[120, 360], [520, 360], movePoint([520, 360], 115, 230), movePoint([120, 360], 80, 212)], (a, b, c, d) =>
    [drawPolygon([a, b, c, d]), drawAngle(b, a, d, '80°'), drawAngle(c, b, a, '65°'), drawAngle(a, d, c, '100°'), drawAngle(d, c, b, '㋐')])],
  ['a transversal', 'J2', '下の図で，ℓ//mのとき，∠xの大きさを求めなさい。', ['120'], drawWithPoints([[250, 320], [383, 90]], (p, q) => [PARALLELS, drawPath([-0.3, 1.3].map(share => interpolate(p, q, share))), drawAngle([580, 90], q, interpolate(p, q, 2), '60°'), drawAngle(q, p, [70, 320], 'x')])],
  ['a bend between parallels', 'J2', '下の図で，ℓ//mのとき，∠xの大きさを求めなさい。', ['75'], drawWithPoints([[240, 90], [383, 210], [226, 320]], (p, bend, q) => [PARALLELS, drawPath([p, bend, q]), drawAngle(bend, p, [580, 90], '40°'), drawAngle(bend, q, [70, 320], '145°'), drawAngle(p, bend, q, 'x')])],
  ['a radius and an inscribed angle', 'J3', '下の図の円Oで，∠xの大きさを求めなさい。', ['40'], drawWithPoints([100, 220, 320].map(getCirclePoint), (A, B, C) =>
    [drawCircle(CENTER, 160), drawDot(CENTER), drawText([320, 188], 'O'), drawPolygon([A, B, C]), drawPath([B, CENTER, C]), drawNames(CENTER, {A, B, C}), drawAngle(B, A, C, '50°'), drawAngle(C, B, CENTER, 'x')])],
  ['a diameter and crossing chords', 'J3', '下の図で，ABが円Oの直径のとき，∠xの大きさを求めなさい。', ['55'], drawWithPoints([180, 0, 70, 280].map(getCirclePoint), (A, B, C, D) =>
    [drawCircle(CENTER, 160), drawDot(CENTER), drawText([312, 232], 'O'), drawPolygon([A, B, C]), drawPath([A, D, C]), drawNames(CENTER, {A, B, C, D}), drawAngle(B, A, C, '35°'), drawAngle(C, D, A, 'x')])],
  ['a story whose figure holds another number', 'E2', '下の 図の ように、8cmの テープと 5cmの テープを つなぎます。あわせて 何cmですか。', null, [drawPolygon([[80, 60], [400, 60], [400, 150], [80, 150]]), drawPolygon([[320, 60], [520, 60], [520, 150], [320, 150]]), drawLength([320, 150], [400, 150], '2cm')]],
  ['balls in a box', 'E3', 'ボールが6こ、箱にぴったり入っています。ボールの半径は何cmですか。', ['4'], [drawPolygon([[140, 50], [500, 50], [500, 290], [140, 290]]),
    [200, 320, 440].map(x => [110, 230].map(y => drawCircle([x, y], 60, TINT))), drawLength([140, 290], [500, 290], '24cm', true)]],
  ['a tape in equal parts', 'E3', '色をぬったところの長さは何mですか。', ['\\frac{3}{7}'], [range(70, 560, 70).map(x => drawPolygon([[x, 90], [x + 70, 90], [x + 70, 145], [x, 145]], x < 280 ? TINT : 'none')), drawLength([560, 90], [70, 90], '1m', true)]],
];
