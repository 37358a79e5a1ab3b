import {stripDecorations} from '@pintoku/common';
import {getExplanation} from '../support/unitAssertions';

function getBodyText(text, grade) {
  return stripDecorations(
    getExplanation(text, grade)
      .slides.map(slide => slide.body)
      .join('\n'),
  );
}

it.each([
  '2直線$y=2x-3$，$y=-x+6$の交点の座標を求めなさい。',
  '一次関数$y=-2x+5$のグラフの傾きと切片を答えなさい。',
  '一次関数$y=3x-2$で，$x$の増加量が4のときの$y$の増加量を求めなさい。',
  '関数$y=2x^2$で，$x$の変域が$-1≦x≦3$のとき，$y$の変域を求めなさい。',
  '$y=\\frac{18}{x}$で，$x=-6$のときの$y$の値を求めなさい。',
])('omits the grid from the hint graph of %s', text => {
  const graphs = getExplanation(text, 'J3')
    .slides.slice(0, 2)
    .map(slide => slide.figure)
    .filter(figure => figure?.type === 'coordinatePlane');
  expect(graphs).toMatchObject([{isSketch: true}]);
});

// prettier-ignore
it.each([
  ['直角をはさむ2辺の長さが4cm，6cmの直角三角形の斜辺の長さを求めなさい。', '4^{2}+6^{2}=x^{2}'],
  ['△ABC∽△DEFで，AB＝6cm，DE＝9cm，BC＝10cmのとき，EFの長さを求めなさい。', '6:9=10:x'],
])('sets up an equation for %s', (text, expectedEquation) => {
  expect(getBodyText(text, 'J3')).toContain(expectedEquation);
});

it('cites the distributive law only for a bracketed sum', () => {
  expect(getBodyText('$3(x-4)=5x+2$', 'J1')).toContain('分配法則');
  expect(
    getBodyText(
      '$x$についての方程式$3x+a=x-4$の解が$x=-5$であるとき，$a$の値を求めなさい。',
      'J1',
    ),
  ).not.toContain('分配法則');
});

// prettier-ignore
it.each([
  ['E4', 'たて6cm、横9cmの長方形の面積は何cm²ですか。', /54÷9=6/],
  ['J2', '2点$(-2,7)$，$(1,1)$を通る直線の式を求めなさい。', /x=-2/],
  ['J3', '$x^2-2x-15=0$', /-3.*5/],
])('checks %s %s by another calculation', (grade, text, expectedPattern) => {
  expect(getExplanation(text, grade).check).toMatch(expectedPattern);
});
