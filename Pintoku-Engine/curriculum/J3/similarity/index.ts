import {defineFormulaQuestion} from '../../../rules/formulas/formulaQuestion';
import {defineUnitFromForms} from '../../../rules/questions/problemForms';
import {ANGLE_BISECTOR} from './angleBisector';
import {CUT_MODELS, SIMILAR_SIDES} from './lengths';
import {ratioQuestion} from './ratios';
import {TRAPEZOID_MIDLINE} from './trapezoidMidline';

export const similarity = defineUnitFromForms({
  id: 'J3/similarity',
  grade: 'J3',
  topic: '相似な図形',
  prerequisiteId: 'J1/proportionEquations',
  keywords: ['相似', '∽', '中点', '面積比', '体積比', '影の長さ', '//'],
  examples: [
    '△ABC∽△DEFで，AB＝6cm，DE＝9cm，BC＝10cmのとき，EFの長さを求めなさい。',
    '相似比が3：4である2つの図形の面積比を求めなさい。',
    '相似な立体P，Qの相似比は2：3です。Pの体積が40cm³のとき，Qの体積を求めなさい。',
    '△ABCの辺AB，AC上にそれぞれ点D，Eがあり，DE//BCです。AD＝4cm，DB＝2cm，BC＝9cmのとき，DEの長さを求めなさい。',
    '△ABCの辺AB，ACの中点をそれぞれM，Nとします。BC＝14cmのとき，MNの長さを求めなさい。',
    '△ABCで，AB＝8cm，AC＝6cm，BC＝7cmです。∠Aの二等分線と辺BCとの交点をDとするとき，BDの長さを求めなさい。',
  ],
  parentGuide: {
    method:
      '相似な図形では対応する辺の比が等しいことを使います。面積比は相似比の2乗、体積比は3乗になります。',
    commonMistake:
      '対応しない辺どうしで比を作ったり、面積や体積にも相似比をそのまま使ったりしがちです。',
    questions: [
      '「この辺に対応するのは、どの辺？」',
      '「それは長さの比？ 面積の比？」',
    ],
  },
  forms: [
    ...[SIMILAR_SIDES, ...CUT_MODELS, TRAPEZOID_MIDLINE, ANGLE_BISECTOR].map(
      defineFormulaQuestion,
    ),
    ratioQuestion,
  ],
});
