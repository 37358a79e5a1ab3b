import {defineFormulaQuestion} from '../../../rules/formulas/formulaQuestion';
import {revolutionNameQuestion} from '../../../rules/naming/solidQuestion';
import {defineUnitFromForms} from '../../../rules/questions/problemForms';
import {PRISM, PYRAMID} from './angularSolids';
import {POLYHEDRON_MODELS} from './polyhedra';
import {CONE, CYLINDER} from './roundSolids';
import {HEMISPHERE, SPHERE} from './spheres';

export const solids = defineUnitFromForms({
  id: 'J1/solids',
  grade: 'J1',
  topic: '立体の体積と表面積',
  prerequisiteId: 'J1/sectors',
  keywords: [
    '円錐',
    '角錐',
    '円柱',
    '球',
    '表面積',
    '回転',
    '投影図',
    '展開図',
  ],
  examples: [
    '底面の半径が3cm，母線の長さが8cmの円錐の表面積を求めなさい。',
    '底面の半径が4cm，高さが5cmの円柱の体積と表面積を求めなさい。',
    '底面の1辺が6cm，高さが7cmの正四角錐の体積を求めなさい。',
    '半径3cmの球の体積を求めなさい。',
    '底面の半径が5cm，母線の長さが13cmの円錐の体積を求めなさい。',
    '正十二面体の辺の数を答えなさい。',
    '半円を，その直径を軸として1回転させてできる立体の名前を答えなさい。',
  ],
  parentGuide: {
    method:
      '体積は「底面積×高さ」をもとに、錐ならその3分の1とします。表面積は展開図をかき、面ごとに求めて合わせます。',
    commonMistake:
      '錐の体積で3でわり忘れたり、表面積で底面をたし忘れたり、高さと母線を取りちがえたりしがちです。',
    questions: [
      '「底面はどんな形？」',
      '「切り開くと、どんな形が何枚になる？」',
    ],
  },
  forms: [
    ...[
      CYLINDER,
      CONE,
      HEMISPHERE,
      SPHERE,
      PRISM,
      PYRAMID,
      ...POLYHEDRON_MODELS,
    ].map(defineFormulaQuestion),
    revolutionNameQuestion,
  ],
});
