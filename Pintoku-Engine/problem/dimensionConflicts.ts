const AMOUNT = String.raw`[がはを]?,?(?:[\d.]+π?|何|□)`;
const METRE = '[ckm]?m';
const LENGTH = '(?:[半直]径|1辺|底辺|[高長]さ|円周)';
const ANGLE = '(?:[内外]角|中心角|円周角|角の和)';
const COUNT = '(?:[辺面]|頂点|対角線)の数';

const CONFLICT_PATTERN = new RegExp(
  [
    // A measure of another measure.
    `(?:[面体容]積|${ANGLE}|${COUNT}|長さ)の長さ`,
    `(?<!同じ|等しい)(?:長さ|${COUNT})の[面体]積`,
    `${COUNT}の${COUNT}`,
    `${ANGLE}の中心角|中心角の(?:1つの)?${ANGLE}`,
    // A unit of another dimension. A missing exponent is tolerated, since keyboards lack one.
    String.raw`面積${AMOUNT}(?:${METRE}\^3|[度°])`,
    String.raw`[体容]積${AMOUNT}(?:${METRE}\^2|[度°])`,
    String.raw`${LENGTH}${AMOUNT}(?:${METRE}\^[23]|°)`,
    `${ANGLE}(?:の大きさ)?${AMOUNT}${METRE}`,
  ].join('|'),
);

/** True for 「面積の長さ」 and 「半径3cm²」 in `sentence`, in canonical spelling. */
export function hasDimensionConflict(sentence: string): boolean {
  return CONFLICT_PATTERN.test(sentence);
}
