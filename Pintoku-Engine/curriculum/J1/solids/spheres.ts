import {
  createCircleAreaRule,
  RADIUS_QUANTITIES,
  RADIUS_RULE,
} from '../../../rules/formulas/circleRules';
import type {FigureContext, FormulaModel} from '../../../rules/formulas/types';
import {SOLID_QUANTITIES, SOLID_WORDS} from './sharedRules';

function buildSphereFigure(
  shape: 'sphere' | 'hemisphere',
  {getLabel}: FigureContext,
) {
  const radiusLabel = getLabel('r');
  return {
    type: 'solid' as const,
    shape,
    width: 2,
    radiusLabel,
    widthLabel: radiusLabel ? undefined : getLabel('d'),
  };
}

export const SPHERE: FormulaModel = {
  topic: '球の体積と表面積',
  trigger: /球|半円.*回転/,
  subject: new RegExp(`球|半円|${SOLID_WORDS}`),
  quantities: {
    ...RADIUS_QUANTITIES,
    S: SOLID_QUANTITIES.S,
    V: SOLID_QUANTITIES.V,
  },
  readSpecialParts: (reader, {sentence}) =>
    reader.takeMatch(/直径を(?=軸|回転の軸)/) || !sentence.includes('半円')
      ? {}
      : null,
  rules: [
    RADIUS_RULE,
    {
      target: 'V',
      formula: '\\frac{4}{3}×π×r^3',
      hint: '球の体積は、ぴったり入る円柱の体積の$\\frac{2}{3}$だよ。半径<r>は、何回かけることになるかな。',
      body: '球の体積は、ぴったり入る円柱の$\\frac{2}{3}$で、$\\frac{4}{3}\\pi r^3$になる。体積だから、半径は3乗するよ。',
      narration: '先に3乗を計算して、分母の3と約分できないか見てみよう。',
      reason:
        'ぴったり入る円柱の体積は<=π×r^2×(2r)>。水を入れてくらべると、球はその$\\frac{2}{3}$になるんだ。',
      mistake: {
        formula: '4÷3×π×r^2',
        name: '球の体積と表面積の公式の混同',
        hint: '体積の単位には3がつくね。半径は何乗するのかな。',
      },
    },
    {
      target: 'S',
      formula: '4×π×r^2',
      hint: '球の表面積は、同じ半径<r>の円の面積の何枚分だったかな。',
      body: '球の表面積は、同じ半径の円のちょうど4枚分で、$4\\pi r^2$になる。面積だから、半径は2乗するよ。',
      narration: '球を真ん中で切った切り口の円を、4枚集めた広さだね。',
      reason:
        '球に巻いたひもをほどいて平らに巻きなおすと、半径が2倍の円になる。面積は、もとの円の4倍だね。',
      mistake: {
        formula: '4÷3×π×r^3',
        name: '球の体積と表面積の公式の混同',
        hint: '面積の単位には2がつくね。半径は何乗するのかな。',
      },
    },
    {
      target: 'r',
      formula: '\\sqrt{S÷4π}',
      hint: '表面積<S>は、半径の2乗の何倍かな。',
      body: '表面積は、半径の2乗の$4\\pi$倍。$4\\pi$でわって、2乗すると<S÷4π>になる正の数を探そう。',
      narration: '長さだから、正の数のほうだけを答えるよ。',
      reason: '表面積を求める計算を、後ろから逆にたどっているんだ。',
    },
  ],
  buildFigure: context => buildSphereFigure('sphere', context),
  observation:
    '球の大きさは、半径だけで決まるね。面積と体積では、それぞれ長さを何回かけるのかな。',
  takeaway: '球の体積は$\\frac{4}{3}\\pi r^3$、表面積は$4\\pi r^2$。',
  simplerExplanation:
    'みかんなら、皮の広さが表面積、中身の量が体積だよ。広さは2乗、量は3乗と覚えよう。',
  alternativeMethod:
    'ぴったり入る円柱を考えてもいいよ。球の体積は円柱の$\\frac{2}{3}$、表面積は円柱の側面積と同じなんだ。',
  listPractice: random => [
    `半径${random.pickInteger(2, 6)}cmの球の体積を求めなさい。`,
    `直径${2 * random.pickInteger(2, 7)}cmの球の表面積を求めなさい。`,
    `半径${random.pickInteger(2, 6)}cmの半球の表面積を求めなさい。`,
  ],
};

export const HEMISPHERE: FormulaModel = {
  ...SPHERE,
  trigger: /半球/,
  subject: new RegExp(`半球|${SOLID_WORDS}`),
  quantities: {
    ...RADIUS_QUANTITIES,
    S: {name: '球全体の表面積', unit: 2},
    V: {name: '球全体の体積', unit: 3},
    B: {name: '切り口の面積', unit: 2},
    T: SOLID_QUANTITIES.S,
    W: SOLID_QUANTITIES.V,
  },
  rules: [
    ...SPHERE.rules,
    createCircleAreaRule('B'),
    {
      target: 'W',
      formula: 'V÷2',
      hint: '半球は、球のどれだけにあたるかな。',
      body: '半球は、球を中心を通る面で2等分した形。だから体積も半分になる。',
      narration: '球全体で考えてから、最後に半分にするよ。',
      reason: '同じ半球を2つ合わせると、もとの球にもどるからだよ。',
      mistake: {
        formula: 'V',
        name: '半分にし忘れる',
        hint: 'それは球全体の体積だね。',
      },
    },
    {
      target: 'T',
      formula: 'S÷2+B',
      hint: '半球の表面には、曲がった面のほかに、どんな面があるかな。',
      body: '曲がった面は、球の表面の半分。切ると平らな円の面が新しくできるから、それもたそう。',
      narration: '半分に切ったすいかの、皮の部分と赤い切り口の両方だね。',
      reason: '切り口も、外から見える面の1つだからだよ。',
      mistake: {
        formula: 'S÷2',
        name: '切り口の数え忘れ',
        hint: '平らな面もたしたかな。',
      },
    },
  ],
  buildFigure: context => buildSphereFigure('hemisphere', context),
};
