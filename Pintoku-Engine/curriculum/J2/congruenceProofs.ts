import {defineTriangleProofQuestion} from '../../rules/proofs/triangleProofQuestion';
import {defineUnitFromForms} from '../../rules/questions/problemForms';

const EXAMPLES = [
  '線分ABとCDが点Oで交わっていて，AO＝BO，CO＝DOです。△AOC≡△BODであることを証明しなさい。',
  '四角形ABCDで，AB＝AD，BC＝DCならば，△ABC≡△ADCであることを証明しなさい。',
  'AB＝ACの二等辺三角形ABCで，∠Aの二等分線と辺BCとの交点をDとします。△ABD≡△ACDであることを証明しなさい。',
  '線分ABとCDが点Oで交わっていて，AC//DB，AO＝BOです。△AOC≡△BODであることを証明しなさい。',
  'AB＝ACの二等辺三角形ABCの辺AB，AC上にそれぞれ点D，Eをとります。AD＝AEのとき，△ABE≡△ACDであることを証明しなさい。',
  '四角形ABCDで，∠ABC＝∠ADC＝90°，AB＝ADならば，△ABC≡△ADCであることを証明しなさい。',
];

export const congruenceProofs = defineUnitFromForms({
  id: 'J2/congruenceProofs',
  grade: 'J2',
  topic: '三角形の合同の証明',
  prerequisiteId: 'J2/angleChasing',
  keywords: ['証明', '合同', '≡', '\\equiv', '仮定', '結論'],
  examples: EXAMPLES,
  parentGuide: {
    method:
      '等しい辺や角を、根拠をそえて3つ示し、合同条件にあてはめます。先に図へ印をつけて見通しを立ててから、文章にします。',
    commonMistake:
      '見た目で等しいと決めたり、証明したい結論を根拠に使ったり、頂点の順をそろえ忘れたりしがちです。',
    questions: [
      '「問題文からわかっていることは何？」',
      '「その2つが等しい理由は？」',
    ],
  },
  forms: [defineTriangleProofQuestion('合同', EXAMPLES)],
});
