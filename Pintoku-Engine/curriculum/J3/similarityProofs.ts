import {defineTriangleProofQuestion} from '../../rules/proofs/triangleProofQuestion';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

const EXAMPLES = [
  '△ABCの辺AB，AC上にそれぞれ点D，Eがあり，DE//BCです。△ADE∽△ABCであることを証明しなさい。',
  '線分ABとCDが点Oで交わっていて，AC//DBです。△AOC∽△BODであることを証明しなさい。',
  '△ABCの辺AB，AC上にそれぞれ点D，Eがあり，∠AED＝∠ABCです。△AED∽△ABCであることを証明しなさい。',
  '∠A＝90°の直角三角形ABCで，頂点Aから辺BCに垂線ADをひきます。△ABC∽△DBAであることを証明しなさい。',
];

export const similarityProofs = defineUnitFromForms({
  id: 'J3/similarityProofs',
  grade: 'J3',
  topic: '三角形の相似の証明',
  prerequisiteId: 'J2/congruenceProofs',
  keywords: ['証明', '相似', '∽'],
  examples: EXAMPLES,
  parentGuide: {
    method:
      '合同の証明と同じ書き方で、相似条件にあてはめます。長さが書かれていないときは、等しい角を2組探します。',
    commonMistake:
      '裏返しや回転の位置にある三角形で、対応する頂点を取りちがえがちです。',
    questions: [
      '「2つの三角形を、同じ向きにかける？」',
      '「等しい角は、どことどこ？」',
    ],
  },
  forms: [defineTriangleProofQuestion('相似', EXAMPLES)],
});
