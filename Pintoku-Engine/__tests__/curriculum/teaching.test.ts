import {listFigureText, stripDecorations} from '@pintoku/common';
import {listWorkingLines} from '../../explanation/listWorkingLines';
import {WORD_PROBLEM_UNITS} from '../../wordProblems';
import {CURRICULUM_UNITS} from '../..';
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

// prettier-ignore
it.each([
  ['E3', '5004-2768', 'この0は、左から10もらって右に1あげたから9'],
  ['E4', '3.6×7', 'まず$36×7$を計算する'],
  ['E4', '8370÷27', '27の中に27は1こ入る'],
  ['J1', '2(3a-1)-4(a-2)', '符号ごと$-4$を'],
  ['J1', '-2²×5-(-3)³÷9', '$(-27)\\div 9$も先に計算する'],
  ['J2', '(2x²-3x+4)-(x²+5x-1)', '$-(x^{2}+5x-1)$のかっこをはずしたい'],
])('works through every part of %s %s', (grade, text, expectedText) => {
  expect(getBodyText(text, grade)).toContain(expectedText);
});

// prettier-ignore
it.each([
  ['E2', '12cm8mm-4cm2mm', '単位のくり上がり・くり下がりの忘れ', []],
  ['E2', '2L7dL+6dL', '単位のくり上がり・くり下がりの忘れ', ['2L3dL']],
  ['E2', '3時10分の20分後の時こくは何時何分ですか。', '「時」の変え忘れ', []],
  ['E3', '3時50分の20分後の時こくは何時何分ですか。', '「時」の変え忘れ', ['3時10分']],
  ['E2', '8時10分から8時45分までの時間は何分ですか。', '1時間を100分とする', []],
  ['E3', '8時45分から9時10分までの時間は何分ですか。', '1時間を100分とする', ['65分']],
  ['E3', '9.8+3.3', 'くり上がりのたし忘れ', ['12.1']],
  ['E6', 'x÷8=4.5', '途中で終える', []],
])('lists for %s %s only the values that %s gives', (grade, text, mistakeName, expectedTexts) => {
  expect(
    getExplanation(text, grade).mistakes.filter(({name}) => name === mistakeName).map(({answerText}) => answerText),
  ).toEqual(expectedTexts);
});

it.each([
  ['E2', '86mm=□cm□mm', '86mm＝8cm6mm'],
  ['E5', '18の約数をすべて書きましょう。', '1、2、3、6、9、18'],
  ['J3', 'x^2-2x-15=0', '$x=-3,\\ 5$'],
])(
  'fills the last blank in the working of %s %s',
  (grade, text, expectedText) => {
    expect(listWorkingLines(getExplanation(text, grade)).at(-1)).toContain(
      expectedText,
    );
  },
);

function getLastStepText({slides}) {
  const {title, body, narration, figure} = slides.at(-2);
  return stripDecorations(
    [title, body, narration, ...(figure ? listFigureText(figure) : [])].join(
      '\n',
    ),
  );
}

// prettier-ignore
it.each([
  ['J3', '2x^2+5x-1=0', '\\sqrt{33}'],
  ['J3', '(x+3)^2=11', '-3±'],
  ['E2', '9×□=9×5+9', '6'],
  ['E2', '1L=□mL', '1000'],
  ['E3', '63万-28万=□万', '35'],
  ['E4', '$3=\\frac{□}{4}$', '12'],
  ['E4', '2707÷3の商とあまりを求めましょう。', '9\n0\n2'],
  ['E4', '一の位を四捨五入して250になる数のはんいを、以上、未満を使って表しましょう。', '245'],
  ['E5', '1から60までの整数の中に、4の倍数は何個ありますか。', '15'],
  ['E5', '六角柱の側面はいくつありますか。', '6'],
])('omits the blank value from the last step of %s %s', (grade, text, valueText) => {
  expect(getLastStepText(getExplanation(text, grade))).not.toContain(valueText);
});

it('omits every blank value that is an expression from the last step of each example', () => {
  const leaks = CURRICULUM_UNITS.filter(
    unit => !WORD_PROBLEM_UNITS.includes(unit),
  ).flatMap(({examples, grade}) =>
    examples.filter(text => {
      const explanation = getExplanation(text, grade);
      const [value = '', ...otherValues] = explanation.blank.values;
      return (
        otherValues.length === 0 &&
        /\\|.[-+]/.test(value) &&
        getLastStepText(explanation).includes(`=${value}$`)
      );
    }),
  );
  expect(leaks).toEqual([]);
});

it('announces the answer when the closing narration omits it', () => {
  expect(
    getExplanation('絶対値が3以下の整数は何個ありますか。', 'J1').slides.at(-1)
      .narration,
  ).toMatch(/^答えは7個。/);
});
