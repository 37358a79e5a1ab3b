import {listQuantities} from '../../model/formula';
import type {Meaning} from '../../model/types';
import {getLabel} from '../Presenter';
import {
  describeByFormula,
  describeGeometry,
  describePhrase,
  describePythagoras,
} from './formulaWording';
import {
  describeClock,
  describeInterval,
  describeMatching,
  describeOrdinal,
  describeOverlap,
} from './positionWording';
import {
  describeAverage,
  describeGroups,
  describeHalf,
  describePercentChange,
  describePerUnit,
  describeRatio,
  describeRelativeSpeed,
  describeScale,
  describeTimes,
} from './productWording';
import {
  describeChange,
  describeCombine,
  describeCompare,
  describeEqualize,
  describeShortage,
} from './sumWording';
import type {DescribeStep} from './types';

const describeCommonMeasure: DescribeStep = (
  {relation, formula},
  presenter,
) => {
  const numbers = listQuantities(formula)
    .map(quantity => presenter.write(quantity).latex)
    .join('と ');
  return relation.meaning === 'commonMultiple'
    ? {
        notice: 'くりかえして いくと、どんな 数が 出て くるかな。',
        pictureQuestion: `${numbers}の 倍数を 書いて いこう。\nはじめて そろうのは どこかな。`,
        why: `そろうのは ${numbers}の 公倍数の ときだね。いちばん 小さい ものだから、最小公倍数だよ。`,
        elaboration: `${numbers}を それぞれ くりかえすから、出て くるのは その 倍数だね。はじめて 同じ 数に なる ところが、最小公倍数なんだ。`,
        takeaway: 'くりかえして そろう ときは 公倍数。',
        smallExample:
          '2日ごとと 3日ごとの 当番が 同じ 日に なるのは 6日後。6は 2の 倍数でも 3の 倍数でも あるね。',
      }
    : {
        notice: 'あまりが 出ないのは、どんな 数で 分ける ときかな。',
        pictureQuestion: `${numbers}の 約数を 書いて いこう。\nどちらにも ある 数は どれかな。`,
        why: `あまりが 出ないのは ${numbers}の 公約数の ときだね。いちばん 大きい ものだから、最大公約数だよ。`,
        elaboration: `${numbers}の どちらも あまりなく わりきれる 数は、公約数だね。その 中で いちばん 大きい ものが いるから、最大公約数なんだ。`,
        takeaway: 'あまりなく 分ける ときは 公約数。',
        smallExample:
          'あめ 4こと ガム 6こは、2人なら あまりなく 分けられるね。2は 4の 約数でも 6の 約数でも あるからだよ。',
      };
};

const describeConstantProduct: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => ({
  notice: '一方が 2倍に なると、もう一方は どう なるかな。',
  pictureQuestion:
    '2つの 場合を ならべたよ。\nどちらの 場合でも かわらない ものは 何かな。',
  why:
    quantity === relation.result
      ? '一方が 2倍に なると もう一方は 半分に なる、反比例の 関係だね。積は いつも 同じだよ。'
      : '積が かわらないから、積を わかって いる ほうの 数で わるよ。',
  elaboration:
    quantity === relation.result
      ? `${listQuantities(formula)
          .map(operand => presenter.formatGiven(operand))
          .join(
            'と ',
          )}を かけた 数は、全体の 量を 表して いるね。これは どちらの 場合でも かわらないから、先に 求めるんだ。`
      : `「${quantity.label}」に ${presenter.formatValue(listQuantities(formula)[1])}を かけても、積は 同じ ${presenter.formatValue(relation.result)}に なるはずだね。だから 積を わるんだ。`,
  takeaway: '反比例では、積が いつも 同じ。',
  smallExample:
    'あめ 6こを 2人で 分けると 3こずつ、3人なら 2こずつ。かけると、どちらも 6だね。',
});

const describeWork: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => ({
  notice: '全体の 量が わからない とき、いくつと みれば いいかな。',
  pictureQuestion: `全体を 1と みるよ。\n「${quantity.label}」は、全体の どれだけかな。`,
  why:
    quantity === relation.result
      ? '全体を 1と みて、かかる 時間で 等しく 分けるから、わり算だよ。'
      : `${getLabel(relation.result).replace('の 量', '')}の ${presenter.formatValue(relation.result)}の 中に、「${listQuantities(formula)[1].label}」が いくつ あるかを 求めるから、わり算だよ。`,
  elaboration:
    quantity === relation.result
      ? `${presenter.formatValue(listQuantities(formula)[1])}で 全体が おわるから、1を 等しく 分けた ものが「${quantity.label}」だね。かかる 時間は たせないけれど、この 量なら たしたり ひいたり できるんだ。`
      : `${presenter.formatValue(listQuantities(formula)[1])}ずつ 進めて ${presenter.formatValue(relation.result)}に とどくまでの 回数が、「${quantity.label}」だね。いくつ分かを 求めるから、わり算なんだ。`,
  takeaway: '全体を 1と みて 考えよう。',
  smallExample:
    '2日で おわる 仕事は、1日で 全体の 半分 すすむね。式は $1÷2$だよ。',
});

const DESCRIBERS: Record<Meaning, DescribeStep> = {
  combine: describeCombine,
  change: describeChange,
  age: describeChange,
  road: describeChange,
  border: describeCombine,
  passage: (step, presenter) => ({
    ...describeCombine(step, presenter),
    notice: '通りおわった とき、列車の 先頭は どこに あるかな。',
    why: '最後の 車両が 出るまでに、先頭は 列車の 長さの ぶんも 進むから、たし算だよ。',
  }),
  compare: describeCompare,
  shortage: describeShortage,
  equalize: describeEqualize,
  matching: describeMatching,
  ordinal: describeOrdinal,
  clock: describeClock,
  interval: describeInterval,
  overlap: describeOverlap,
  groups: describeGroups,
  perUnit: describePerUnit,
  speed: describePerUnit,
  relativeSpeed: describeRelativeSpeed,
  times: describeTimes,
  half: describeHalf,
  percent: describeTimes,
  concentration: describeTimes,
  percentChange: describePercentChange,
  average: describeAverage,
  ratio: describeRatio,
  scale: describeScale,
  constantProduct: describeConstantProduct,
  work: describeWork,
  commonMultiple: describeCommonMeasure,
  commonDivisor: describeCommonMeasure,
  geometry: describeGeometry,
  proportion: describePhrase,
  phrase: describePhrase,
  pythagoras: describePythagoras,
  function: describeByFormula,
  angle: describeByFormula,
  similarity: describeByFormula,
  pattern: describeByFormula,
  signed: describeByFormula,
};

export const describeStep: DescribeStep = (step, presenter) => {
  const {meaning, insight: {reason, ...insight} = {}} = step.relation;
  const wording = DESCRIBERS[meaning](step, presenter);
  const lead =
    insight.fact && !wording.elaboration.includes(insight.fact)
      ? insight.fact
      : '';
  return {
    ...wording,
    ...insight,
    elaboration: reason ?? lead + wording.elaboration,
  };
};
