import {equalPartsQuestion} from '../../../rules/equalParts/equalPartsQuestion';
import {defineFormulaQuestion} from '../../../rules/formulas/formulaQuestion';
import {defineUnitFromForms} from '../../../rules/questions/problemForms';
import {BISECTOR_CROSSING} from './bisectors';
import {
  parallelogramClassQuestion,
  triangleClassQuestion,
} from './classification';
import {PARALLEL_LINES, PARALLELOGRAM} from './parallels';
import {ISOSCELES_TRIANGLE, TRIANGLE} from './triangles';

export const angleChasing = defineUnitFromForms({
  id: 'J2/angleChasing',
  grade: 'J2',
  topic: '平行線と三角形の角',
  keywords: [
    '∠x',
    '平行',
    '//',
    '錯角',
    '同位角',
    '二等辺三角形',
    '平行四辺形',
  ],
  examples: [
    '平行な2直線に1つの直線が交わっています。1つの角が65°のとき，その錯角の大きさを求めなさい。',
    '△ABCで，∠A＝48°，∠B＝67°のとき，∠Cの外角の大きさを求めなさい。',
    'AB＝ACの二等辺三角形ABCで，∠A＝40°のとき，∠Bの大きさを求めなさい。',
    '平行四辺形ABCDで，∠A＝115°のとき，∠Bの大きさを求めなさい。',
    '△ABCで，∠Bと∠Cの二等分線の交点をPとします。∠A＝70°のとき，∠BPCの大きさを求めなさい。',
    '2つの内角が25°，50°である三角形は，鋭角三角形，直角三角形，鈍角三角形のどれですか。',
    '△ABC≡△DEFで，AB＝4cm，BC＝7cmのとき，辺EFの長さを求めなさい。',
    '平行四辺形ABCDの対角線の交点をOとする。BD＝10cmのとき，ODの長さを求めなさい。',
    '平行四辺形ABCDに，AB＝BCという条件を加えると，どんな四角形になりますか。',
  ],
  parentGuide: {
    method:
      '対頂角、平行線の同位角と錯角、三角形の内角と外角の性質を根拠にして、わかる角を順に図へ書きこみます。証明の準備になります。',
    commonMistake:
      '見た目だけで角が等しいと決めたり、頂角と底角を取りちがえたりしがちです。',
    questions: [
      '「いま、すぐにわかる角はどこ？」',
      '「その2つが等しいのは、どうして？」',
    ],
  },
  forms: [
    ...[
      ISOSCELES_TRIANGLE,
      TRIANGLE,
      BISECTOR_CROSSING,
      PARALLELOGRAM,
      PARALLEL_LINES,
    ].map(defineFormulaQuestion),
    parallelogramClassQuestion,
    triangleClassQuestion,
    equalPartsQuestion,
  ],
});
