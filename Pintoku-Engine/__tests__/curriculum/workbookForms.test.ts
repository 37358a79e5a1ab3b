import {explainProblem, generateSimilarProblems} from '../..';
import {getExplanation, testAnswerTable} from '../support/unitAssertions';

// prettier-ignore
testAnswerTable([
  ['E2', 'かどが みんな 直角に なって いる 四角形を 何と いいますか。', 'E2/shapeFacts', ['長方形']],
  ['E3', '辺の長さが7cm、7cm、7cmの三角形の名前を書きましょう。', 'E2/shapeFacts', ['正三角形']],
  ['E3', '辺の長さが4cm、7cm、4cmの三角形を何といいますか。', 'E2/shapeFacts', ['二等辺三角形']],
  ['J1', '正十二面体の面の形を答えなさい。', 'E2/solidFacts', ['正五角形']],
  ['E5', '八角形の1つの頂点からひける対角線は何本ですか。', 'E5/polygonAngles', ['5']],
  ['E5', '八角形の1つの頂点から対角線をひくと、三角形はいくつできますか。', 'E5/polygonAngles', ['6']],
  ['E5', '角柱の側面はどんな形ですか。', 'E2/solidFacts', ['長方形']],
  ['E5', '8つの辺の長さがすべて等しく、8つの角の大きさもすべて等しい多角形を何といいますか。', 'E2/solidFacts', ['正八角形']],
  ['J1', '直角三角形を，直角をはさむ1辺を軸として1回転させると，どんな立体ができますか。', 'J1/solids', ['円錐']],
  ['J2', '∠A＝50°，∠B＝40°の△ABCは，鋭角三角形，直角三角形，鈍角三角形のどれですか。', 'J2/angleChasing', ['直角三角形']],
  ['J2', '平行四辺形ABCDで，AC⊥BD，∠A＝90°のとき，どんな四角形になりますか。', 'J2/angleChasing', ['正方形']],
  ['E6', '正七角形は点対称な図形ですか。', 'E6/symmetry', ['いえない']],
  ['E6', '平行四辺形、ひし形、正三角形のうち、線対称な図形をすべて選びましょう。', 'E6/symmetry', ['ひし形', '正三角形']],
  ['E6', '$y$が$x$に反比例するとき、$x$の値が$\\frac{1}{3}$倍になると、$y$の値は何倍になりますか。', 'E6/proportion', ['3']],
  ['E6', '$3:4$と等しい比はどれですか。\n$6:9$、$9:12$、$1.5:2$', 'E6/equalRatios', ['9:12', '1.5:2']],
  ['E5', '商が6より小さくなるのはどれですか。\n$6÷1.5$、$6÷0.8$、$6÷1$', 'E4/decimalDivision', ['6÷1.5']],
  ['E4', '直方体ABCD-EFGHで、面ABCDに垂直な辺をすべて答えましょう。', 'E4/cuboidRelations', ['AE', 'BF', 'CG', 'DH']],
  ['J1', '直方体ABCD-EFGHで，辺ABと平行な面をすべて答えなさい。', 'E4/cuboidRelations', ['EFGH', 'DHGC']],
  ['J1', '立方体ABCD-EFGHで，辺AEとねじれの位置にある辺をすべて答えなさい。', 'E4/cuboidRelations', ['BC', 'CD', 'FG', 'GH']],
  ['E4', '平行四辺形ABCDで、辺ABが5cm、辺BCが8cmのとき、辺ADの長さは何cmですか。', 'J2/angleChasing', ['8']],
  ['J2', '△ABC≡△EFDで，∠A＝70°，∠B＝45°のとき，∠Dの大きさを求めなさい。', 'J2/angleChasing', ['65']],
  ['J2', '平行四辺形ABCDの対角線の交点をOとする。OC＝4.5cmのとき，ACの長さを求めなさい。', 'J2/angleChasing', ['9']],
  ['J1', '$a$gの7%は何gですか。', 'J1/expressionNotation', ['\\frac{7}{100}a']],
  ['J1', '$y=-\\frac{9}{x}$のグラフ上で，$x$座標と$y$座標がともに整数である点はいくつありますか。', 'J1/inverseFunctions', ['6']],
  ['J1', '3点O(0, 0)，A(6, 0)，B(2, 5)を頂点とする三角形の面積を求めなさい。', 'J1/coordinates', ['15']],
  ['J2', '3点A(1, 4)，B(-3, -2)，C(5, 0)を頂点とする△ABCの面積を求めなさい。', 'J2/linearFunctions', ['20']],
  ['J2', '直線$3x+4y=12$と$x$軸，$y$軸で囲まれた三角形の面積を求めなさい。', 'J2/linearFunctions', ['6']],
  ['J3', '関数$y=\\frac{1}{2}x^2$のグラフと直線$y=x+4$が2点A，Bで交わっている。△AOBの面積を求めなさい。', 'J3/quadraticFunctions', ['12']],
  ['J2', '直線$y=2x+1$と$y$軸について対称な直線の式を求めなさい。', 'J2/linearFunctions', ['-2x+1']],
  ['J2', '直線$y=-3x$を下に4だけ平行移動した直線の式を求めなさい。', 'J2/linearFunctions', ['-3x-4']],
  ['J2', '2点(1, 2)，(3, 8)を通る直線の切片を求めなさい。', 'J2/linearFunctions', ['-1']],
  ['J2', '次のうち，$y$が$x$の1次関数であるものをすべて選びなさい。\n$y=3x$，$y=x^2$，$y=2x-1$', 'J2/linearFunctions', ['y=3x', 'y=2x-1']],
  ['J2', '$3x+2y=17$を成り立たせる自然数$x$，$y$の組は何組ありますか。', 'J2/simultaneousEquations', ['3']],
]);

it('keeps labelled options on separate lines as one problem', () => {
  expect(
    getExplanation(
      '積が8より小さくなるのはどれですか。記号で答えましょう。\n㋐ 8×1.2\n㋑ 8×0.9\n㋒ 8×1',
      'E5',
    ).answer.text,
  ).toBe('イ $8×0.9$');
});

describe('several questions in one text', () => {
  // prettier-ignore
  testAnswerTable([
    ['E5', '正五角形の角の大きさの和と、1つの角の大きさを求めましょう。', 'E5/polygonAngles', ['540', '108']],
    ['E5', '1辺が20cmの立方体の体積は何cm³ですか。また、それは何Lですか。', 'E5/cuboidVolume', ['8000', '8']],
    ['E5', '$\\frac{1}{8}$を小数で、0.6を分数で表しましょう。', 'E5/fractionToDecimal', ['0.125', '\\frac{3}{5}']],
    ['E5', '3/4を小数で表しましょう。また、百分率で表しましょう。', 'E5/fractionToDecimal', ['0.75', '75']],
    ['E6', '18:24を簡単にし、比の値も求めましょう。', 'E6/simplestRatio', ['3', '4', '\\frac{3}{4}']],
    ['E6', '正五角形の対称の軸は何本ですか。また、点対称な図形といえますか。', 'E6/symmetry', ['5', 'いえない']],
    ['J1', '$-7$，$+2.5$の絶対値をそれぞれ答えなさい。', 'J1/numberLine', ['7', '2.5']],
    ['J2', '直線$y=-x+6$と$x$軸，$y$軸との交点の座標をそれぞれ求めなさい。', 'J2/linearFunctions', ['6', '0', '0', '6']],
  ]);

  it('leaves only the last question blank and generates practice for both', () => {
    const explanation = getExplanation(
      'たて7cm、横12cmの長方形の面積とまわりの長さを求めましょう。',
      'E4',
    );
    expect(explanation).toMatchObject({
      answer: {text: '84cm²、38cm'},
      blank: {values: ['38']},
    });
    expect(explanation.slides.filter(({body}) => body.includes('□'))).toEqual([
      explanation.slides.at(-2),
    ]);
    expect(generateSimilarProblems(explanation, {seed: 0})).toMatchObject([
      {prompt: expect.stringContaining('面積')},
      {prompt: expect.stringContaining('まわり')},
      {prompt: expect.stringContaining('まわり')},
    ]);
  });
});

// prettier-ignore
it.each([
  '相似比が2:3の三角形の体積比を求めなさい。',
  '1辺が4cmの正方形の面積の長さを求めなさい。',
  '1辺が4cmの立方体の長さの体積を求めなさい。',
  '正六角形の辺の数の頂点の数を求めなさい。',
  '正六角形の内角の和は何cmですか。',
  '半径3cm²の円の面積を求めなさい。',
  '半径3cmの球の体積は何cm²ですか。',
  '半径0cmの円の直径を求めなさい。',
  '辺の長さが2cm、2cm、5cmの三角形を何といいますか。',
  '3点A(1, 1)，B(2, 2)，C(3, 3)を頂点とする△ABCの面積を求めなさい。',
  '直線$y=2x$と$x$軸，$y$軸で囲まれた三角形の面積を求めなさい。',
])('rejects the ill-posed %s', text => {
  expect(explainProblem({text, grade: 'J3'})).toMatchObject({reason: 'unsupported'});
});

// prettier-ignore
it.each([
  '一次関数y=2x-4の傾きと切片を求め，そのグラフをかきなさい。',
  '正六角形の1つの内角と外角の和を求めなさい。',
  '半径3cmの球の表面積と体積の比を求めなさい。',
  '直径12cmの円の半分の面積とまわりの長さを求めましょう。',
  '3倍の拡大図で、12cmの辺に対応するもとの辺の長さは何cmですか。',
  '正三角形、平行四辺形、正六角形のうち、点対称でない図形はどれですか。',
  '2つの辺の長さが等しく、直角の角がある三角形を何といいますか。',
  '$y$軸の正の方向に5だけ平行移動した直線が$y=2x$である直線の式を求めなさい。',
  '3点A(1, 4)，B(-3, -2)，C(5, -2)について，△OBCの面積を求めなさい。',
  '平行四辺形ABCDに，AB＝CDという条件を加えると，どんな四角形になりますか。',
])('rejects the near miss %s', text => {
  expect(explainProblem({text, grade: 'J2'}).status).toBe('rejected');
});

// prettier-ignore
it.each([
  ['正六角形の2つの角の大きさの和は何度ですか。', 'angleCount 2'],
  ['半径5cmの円の直径は、半径3cmの円の直径より何cm長いですか。', 'an operand'],
])('rejects %s before the story units see it', (text, expectedDiagnostic) => {
  expect(explainProblem({text, grade: 'E5'}).diagnostics.at(-1)).toContain(expectedDiagnostic);
});
