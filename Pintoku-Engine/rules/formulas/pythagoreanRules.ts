import type {FormulaRule} from './types';

const REASON =
  '直角三角形では、直角をはさむ2辺の上の正方形の面積をたすと、斜辺の上の正方形の面積と等しくなるんだ。';

function createEquation(
  target: string,
  relation: string,
  setting: string,
): FormulaRule['equation'] {
  return {
    relation,
    basis: `${setting}三平方の定理より、直角をはさむ2辺の2乗の和は、斜辺の2乗に等しい。`,
    reducedSide: `${target}^2`,
    solving:
      '$x^2$の値がわかったね。長さは正の数だから、正の平方根だけが答えになる。',
  };
}

/** `left` and `right` are formulas for the legs. `setting` says where the right triangle is. */
export function createHypotenuseRule(
  target: string,
  left: string,
  right: string,
  setting: string,
): FormulaRule {
  return {
    target,
    formula: `\\sqrt{${left}^2+${right}^2}`,
    hint: `${setting}<${left}>、<${right}>、[${target}]をそれぞれ2乗すると、どんな関係があるかな。`,
    body: `${setting}三平方の定理より、斜辺の2乗は、ほかの2辺の2乗の和。長さは正だから、正の平方根をとる。`,
    narration:
      '2乗のままで終わらずに、平方根をとるのを忘れないでね。根号の中は、できるだけ小さくしよう。',
    reason: REASON,
    equation: createEquation(
      target,
      `${left}^2+${right}^2=${target}^2`,
      setting,
    ),
    mistake: {
      formula: `${left}^2+${right}^2`,
      name: '平方根のとり忘れ',
      hint: `それは[${target}]の2乗だね。長さにもどすには、どうするかな。`,
    },
  };
}

/** `hypotenuse` and `leg` are formulas. `setting` says where the right triangle is. */
export function createLegRule(
  target: string,
  hypotenuse: string,
  leg: string,
  setting: string,
): FormulaRule {
  return {
    target,
    formula: `\\sqrt{${hypotenuse}^2-${leg}^2}`,
    hint: `${setting}斜辺が<${hypotenuse}>のとき、[${target}]の2乗は、たし算とひき算のどちらで求められるかな。`,
    body: `${setting}三平方の定理より、斜辺の2乗からもう1辺の2乗をひくと、[${target}]の2乗になる。`,
    narration:
      'いちばん長い斜辺がわかっているから、ひき算だね。最後に正の平方根をとろう。',
    reason: REASON,
    equation: createEquation(
      target,
      `${target}^2+${leg}^2=${hypotenuse}^2`,
      setting,
    ),
    mistake: {
      formula: `\\sqrt{${hypotenuse}^2+${leg}^2}`,
      name: '斜辺の取りちがえ',
      hint: `斜辺は<${hypotenuse}>の辺だよ。それより長くなっていないかな。`,
    },
  };
}
