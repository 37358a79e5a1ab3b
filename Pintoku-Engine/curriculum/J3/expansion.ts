import {pickDistinct} from '../../rules/algebra/practice';
import {defineUnitFromForms} from '../../rules/questions/problemForms';
import {defineExpressionForm} from '../../rules/rewriting/expressionForm';

export const expansion = defineUnitFromForms({
  id: 'J3/expansion',
  grade: 'J3',
  topic: '式の展開と乗法公式',
  prerequisiteId: 'J2/polynomialArithmetic',
  keywords: ['展開', '乗法公式', '多項式'],
  examples: [
    '$(x+5)(x-3)$を展開しなさい。',
    '$(2a-3b)^2$',
    '$(x+6)(x-6)$',
    '$(2x+1)(x-4)$',
    '$(8x^2y-6xy^2)\\div 2xy$',
    '$(a+b+2)(a+b-5)$',
    '$(x+3)^2-(x-1)(x+4)$',
    'くふうして計算しなさい。$98^2$',
    '因数分解を利用して計算しなさい。$65^2-35^2$',
  ],
  parentGuide: {
    method:
      '長方形の面積図で「すべての項の組をかける」ことを確かめてから、乗法公式を使います。意味がわかっていれば、公式を忘れても自分で作れるためです。',
    commonMistake:
      '2乗の展開で真ん中の項を落としたり、−の後ろの式を展開するときにかっこを忘れたりしがちです。',
    questions: [
      '「2つのかっこで、同じところはどこ？」',
      '「真ん中の項は、どこから出てきた？」',
    ],
  },
  forms: [
    defineExpressionForm({
      kind: 'expansion',
      narrations: [
        'かっこの中身をよく見くらべよう。式の形によって、いちばん楽な計算のしかたが決まるよ。',
        'かっこをはずすもとになるのは、いつも分配法則だよ。どの項とどの項を計算するのかな。',
      ],
      listPractice(random) {
        const [a, b, c] = pickDistinct(random, [2, 3, 5, 7], 3);
        return [
          `(x+${a})(x-${b})`,
          `(${a}a-${c}b)^2`,
          `(x+${c})^2-(x+${a})(x-${b})`,
        ];
      },
    }),
    defineExpressionForm({
      kind: 'numericShortcut',
      narrations: [
        '筆算を始める前に、数の特ちょうを探そう。公式は、数の計算にも使えるよ。',
        '計算しやすい数が出てくるように、式の形を変えてみよう。',
      ],
      listPractice(random) {
        const [round, offset] = [
          10 * random.pickInteger(3, 10),
          random.pickInteger(1, 3),
        ];
        const larger = random.pickInteger(52, 78);
        return [
          `${round - offset}^2`,
          `${round + offset}\\times ${round - offset}`,
          `${larger}^2-${100 - larger}^2`,
        ];
      },
    }),
  ],
});
