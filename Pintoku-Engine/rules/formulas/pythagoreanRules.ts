import type {FormulaRule} from './types';

const REASON =
  '直角三角形では、直角をはさむ2辺の上の正方形の面積をたすと、斜辺の上の正方形の面積と等しくなるんだ。';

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
    hint: `${setting}<${left}>と<${right}>と[${target}]の間には、どんな関係があるかな。`,
    body: `${setting}三平方の定理より、斜辺の2乗は、ほかの2辺の2乗の和。長さは正だから、正の平方根をとる。`,
    narration:
      '2乗してたしたら、平方根をとるのを忘れないでね。根号の中は、できるだけ小さくしよう。',
    reason: REASON,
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
    mistake: {
      formula: `\\sqrt{${hypotenuse}^2+${leg}^2}`,
      name: '斜辺の取りちがえ',
      hint: `斜辺は<${hypotenuse}>の辺だよ。それより長くなっていないかな。`,
    },
  };
}
