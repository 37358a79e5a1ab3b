import {
  CIRCLE_AREA_REASON,
  CIRCUMFERENCE_REASON,
  DIAMETER_RULE,
  RECTANGLE_AREA_REASON,
  type ShapeDefinition,
  SQUARE_AREA_REASON,
} from './planeShapes';

type Rules = ShapeDefinition['rules'];

// prettier-ignore
const PRISM_RULES: Rules = [
  ['体積=底面積×高さ', '底面の 形を した 1だん分を、高さの ぶんだけ つみ上げると 考えるんだ。'],
  ['側面積=底面のまわり×高さ', '側面を 切り開くと 長方形に なり、その 横は 底面の まわりと 同じ 長さなんだ。'],
  ['表面積=底面積×2+側面積', '展開図には、側面の ほかに、同じ 底面が 2つ あるんだ。'],
];
// prettier-ignore
const PYRAMID_RULES: Rules = [
  ['体積=底面積×高さ÷3', '底面と 高さが 同じ 柱の 形の 容器に、ちょうど 3杯分の 水が 入るんだ。'],
  ['表面積=底面積+側面積', '展開図には、側面の ほかに、底面が 1つ あるんだ。'],
];
const ROUND_BASE_RULES: Rules = [
  DIAMETER_RULE,
  ['底面積=半径²×円周率', CIRCLE_AREA_REASON],
  ['底面のまわり=直径×円周率', CIRCUMFERENCE_REASON],
];
// prettier-ignore
const SQUARE_BASE_RULES: Rules = [
  ['底面積=1辺²', `底面は 正方形だね。${SQUARE_AREA_REASON}`],
  ['底面のまわり=1辺×4', '底面は 正方形だから、同じ 長さの 辺が 4本 あるんだ。'],
];
const DIAGONAL_REASON =
  '底面の 対角線と 高さで 直角三角形が できるから、三平方の定理を 2回 使って いるんだ。';

export const PYRAMID: ShapeDefinition = {rules: PYRAMID_RULES};

export function definePrism(sideCount?: number): ShapeDefinition {
  const edgeRules: Rules = sideCount
    ? [
        [
          `辺の合計=底面のまわり×2+高さ×${sideCount}`,
          `上と 下に 同じ 底面が あり、その 間を ${sideCount}本の 辺が つないで いるんだ。`,
        ],
      ]
    : [];
  return {rules: [...PRISM_RULES, ...edgeRules], aliases: {長さ: ['高さ']}};
}

// prettier-ignore
export const SOLID_SHAPES: Record<string, ShapeDefinition> = {
  直方体: {
    rules: [
      ['体積=たて×横×高さ', '1辺が 1の 立方体を たてと 横に ならべ、それを 高さの ぶんだけ つみ上げるんだ。'],
      ['表面積=(たて×横+横×高さ+高さ×たて)×2', 'むかいあう 面は 同じ 長方形だから、3種類の 面が 2つずつ あるんだ。'],
      ['辺の合計=(たて+横+高さ)×4', 'たて、横、高さの 辺が、それぞれ 4本ずつ あるんだ。'],
      ['対角線=√(たて²+横²+高さ²)', DIAGONAL_REASON],
      ['底面積=たて×横', RECTANGLE_AREA_REASON],
      PRISM_RULES[0],
    ],
    aliases: {幅: ['横'], 奥行き: ['たて']},
  },
  立方体: {
    rules: [
      ['体積=1辺×1辺×1辺', '1辺が 1の 立方体が、たて、横、高さに 同じ 数ずつ ならぶんだ。'],
      ['表面積=1辺²×6', '同じ 大きさの 正方形の 面が 6つ あるんだ。'],
      ['辺の合計=1辺×12', '同じ 長さの 辺が、上に 4本、下に 4本、その 間に 4本 あるんだ。'],
      ['対角線=√(1辺²×3)', DIAGONAL_REASON],
      SQUARE_BASE_RULES[0],
    ],
    aliases: {辺: ['1辺']},
  },
  円柱: {rules: [...ROUND_BASE_RULES, ...PRISM_RULES], aliases: {長さ: ['高さ']}},
  正四角柱: {rules: [...SQUARE_BASE_RULES, ...PRISM_RULES], aliases: {辺: ['1辺']}},
  正四角錐: {
    rules: [
      ...SQUARE_BASE_RULES,
      ...PYRAMID_RULES,
      ['側面積=1辺×側面の高さ÷2×4', '側面は、合同な 二等辺三角形 4つで できて いるんだ。'],
      ['底面の対角線の半分=1辺×√2÷2', '頂点の 真下は 底面の 対角線の 交点で、正方形の 対角線は 1辺の $\\sqrt{2}$倍なんだ。'],
      ['ななめの辺=√(高さ²+底面の対角線の半分²)', '高さは 底面に 垂直だから、ななめの 辺を 斜辺と する 直角三角形が できるんだ。'],
      ['ななめの辺=√(側面の高さ²+(1辺÷2)²)', '側面の 二等辺三角形を 半分に すると、直角三角形に なるんだ。'],
      ['側面の高さ=√(高さ²+(1辺÷2)²)', '高さは 底面に 垂直だから、側面の 高さを 斜辺と する 直角三角形が できるんだ。'],
    ],
    aliases: {辺: ['1辺'], 他の辺: ['ななめの辺']},
  },
  円錐: {
    rules: [
      ...ROUND_BASE_RULES,
      ...PYRAMID_RULES,
      ['側面積=母線×半径×円周率', '側面は 母線を 半径と する おうぎ形で、その 円全体に 対する 割合は 半径÷母線なんだ。'],
      ['中心角=360×半径÷母線', '側面の おうぎ形の 弧は 底面の 円周と 等しいから、円全体に 対する 割合は 半径÷母線なんだ。'],
      ['母線=√(半径²+高さ²)', '高さは 底面に 垂直だから、母線を 斜辺と する 直角三角形が できるんだ。'],
    ],
  },
  球: {
    rules: [
      DIAMETER_RULE,
      ['体積=半径×半径×半径×円周率×4÷3', '球の 体積は、その 球が ぴったり 入る 円柱の 体積の $\\frac{2}{3}$なんだ。'],
      ['表面積=半径²×円周率×4', '球の 表面積は、同じ 半径の 円の 面積の ちょうど 4倍なんだ。'],
    ],
  },
  半球: {
    rules: [
      DIAMETER_RULE,
      ['体積=半径×半径×半径×円周率×4÷3÷2', '同じ 形を 2つ あわせると 球に なるから、球の 体積の 半分なんだ。'],
      ['曲面の面積=半径²×円周率×4÷2', '曲面の ところは、球の 表面の ちょうど 半分なんだ。'],
      ['切り口の面積=半径²×円周率', '中心を 通る 切り口は、球と 同じ 半径の 円に なるんだ。'],
      ['表面積=曲面の面積+切り口の面積', '表面には、曲面の ほかに、平らな 円の 面も あるんだ。'],
    ],
  },
};
