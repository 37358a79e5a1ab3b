import {explainProblem} from '../..';
import {testAnswerTable} from '../support/unitAssertions';

const CIRCLE = '円Oの周上に、点A、B、Cがこの順にあります。';
const FREQUENCIES =
  '度数分布表で、度数は5m以上10m未満が3、10m以上15m未満が9、15m以上20m未満が8です。';

// prettier-ignore
testAnswerTable([
  ['E1', 'みじかい はりが 12と 1の あいだ、ながい はりが 12の 4めもり さきを さして います。なんじなんぷんですか。', 'E1/clockReading', ['12', '4']],
  ['E1', '★は みぎから なんばんめですか。\n●★●●●●', 'E1/countingSymbols', ['5']],
  ['E1', '50円が 1こ、10円が 2こ、1円が 4こ あります。ぜんぶで なん円ですか。', 'E1/countingCoins', ['74']],
  ['E2', 'ものさしで、5cmから6cmまでが10めもりです。5cmより7めもり大きいところは何cm何mmですか。', 'E2/scaleReading', ['5', '7']],
  ['E3', 'はかりで、1000gから1200gまでが20めもりです。1000gより15めもり大きいところは何kg何gですか。', 'E2/scaleReading', ['1', '150']],
  ['E3', '数直線で、0から1までが5めもりです。1より2めもり大きいところはいくつですか。仮分数で答えましょう。', 'E2/scaleReading', ['\\frac{7}{5}']],
  ['E2', 'たて4cm、横4cm、高さ7cmのはこの形に、4cmのへんはいくつありますか。', 'E2/boxEdges', ['8']],
  ['E3', '2めもりが10を表すグラフで、「月」は9めもり、「火」は4めもりです。「火」と「月」のちがいは何分ですか。', 'E3/chartReading', ['25']],
  ['E3', '半径3cmの円が4こ、一列にぴったりならんでいます。はしからはしまでの長さは何cmですか。', 'E3/circleRow', ['24']],
  ['E3', '箱に、同じボールがたてに2こ、横に4こ、ぴったり入っています。箱のたては14cmです。箱の横は何cmですか。', 'E3/packedBalls', ['28']],
  ['E4', '右はしが合計の表で、1だんめは14、空らん、20。2だんめは空らん、□、空らん。合計のだんは空らん、15、42です。□にあてはまる数を求めましょう。', 'E4/totalsTable', ['9']],
  ['E6', '半径5cmの円から、半径3cmの円を切り取った形の面積を求めましょう。', 'E4/cutOutShapes', ['50.24']],
  ['J1', `${FREQUENCIES}10m以上の生徒は全体の何%ですか。`, 'J1/frequencyTables', ['85']],
  ['J1', `${FREQUENCIES}度数がもっとも多い階級の階級値を求めなさい。`, 'J1/frequencyTables', ['12.5']],
  ['J1', '点Pは、原点から右へ0、下へ4進んだところにあります。点Pの座標を答えなさい。', 'J1/pointReading', ['0', '-4']],
  ['J2', '箱ひげ図で、ひげの両端は5分と40分、箱の両端は15分と35分、箱の中の線は20分です。第3四分位数を求めなさい。', 'J2/boxPlotReading', ['35']],
  ['J2', '点Cでへこんだ四角形ABCDがあります。∠BAD=60°、∠ABC=25°、∠ADC=30°のとき、∠BCDの大きさを求めなさい。', 'J2/angleFigures', ['115']],
  ['J3', `${CIRCLE}∠AOB=100°のとき、∠ACBの大きさを求めなさい。この角は90°と180°の間とします。`, 'J2/angleFigures', ['130']],
  ['J3', '線分ABとCDが点Eで交わり、AC//BDです。AE=3cm、BE=5cm、CE=4cmのとき、DEの長さを求めなさい。', 'J3/parallelCuts', ['\\frac{20}{3}']],
]);

// prettier-ignore
it.each([
  ['an angle with two configurations', `${CIRCLE}∠AOB=100°のとき、∠ACBの大きさを求めなさい。`],
  ['an undetermined angle', '三角形ABCがあります。∠BAC=50°のとき、∠ABCの大きさを求めなさい。'],
  ['contradictory angles', '三角形ABCがあります。∠BAC=120°、∠ACB=70°のとき、∠ABCの大きさを求めなさい。'],
  ['a bound inside a class', `${FREQUENCIES}12m以上の生徒は何人ですか。`],
  ['a question about the number of classes', `${FREQUENCIES}10m以上の階級はいくつありますか。`],
  ['a total below its parts', '右はしが合計の表で、1だんめは8、□、9、12です。□にあてはまる数を求めましょう。'],
])('rejects %s', (_name, text) => {
  expect(explainProblem({text, grade: 'J3'}).status).toBe('rejected');
});
