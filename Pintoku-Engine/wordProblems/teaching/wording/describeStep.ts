import {listQuantities} from '../../model/formula';
import type {Meaning} from '../../model/types';
import {formatWordFormula} from '../Presenter';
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
  describeClock,
  describeCombine,
  describeCompare,
  describeEqualize,
  describeInterval,
  describeMatching,
  describeOrdinal,
  describeOverlap,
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
        elaboration:
          'どちらも 同じ 大きさずつ ふえて いくから 倍数に なるね。どちらの 列にも ある 数を さがそう。',
        takeaway: 'くりかえして そろう ときは 公倍数。',
        smallExample:
          '2日ごとと 3日ごとの 当番が 同じ 日に なるのは 6日後。6は 2の 倍数でも 3の 倍数でも あるね。',
      }
    : {
        notice: 'あまりが 出ないのは、どんな 数で 分ける ときかな。',
        pictureQuestion: `${numbers}の 約数を 書いて いこう。\nどちらにも ある 数は どれかな。`,
        why: `あまりが 出ないのは ${numbers}の 公約数の ときだね。いちばん 大きい ものだから、最大公約数だよ。`,
        elaboration:
          'あまりなく 分けられる 数が 約数だね。どちらも わりきれる 数を さがそう。',
        takeaway: 'あまりなく 分ける ときは 公約数。',
        smallExample:
          'あめ 4こと ガム 6こは、2人なら あまりなく 分けられるね。2は 4の 約数でも 6の 約数でも あるからだよ。',
      };
};

const AREA_REASONS: Record<string, string> = {
  長方形: '1辺が 1の 正方形が、たてと 横に いくつ ならぶかを 数えて いるんだ。',
  正方形: '1辺が 1の 正方形が、たてと 横に 同じ 数だけ ならぶんだ。',
  平行四辺形: 'はしを 切って 動かすと、同じ 面積の 長方形に なるんだ。',
  円: '細かく 切って ならべかえると、たてが 半径、横が 円周の 半分の 長方形に 近づくんだ。',
  ひし形: '対角線を 辺に した 長方形の、ちょうど 半分に なるんだ。',
};

const describeGeometry: DescribeStep = ({relation, quantity}) => {
  const {result, formula, shape = '長方形'} = relation;
  const statement = `${result.label}＝${formatWordFormula(formula)}`;
  const lengthReason =
    shape === '円'
      ? '直径は 半径の 2倍で、円周は どんな 円でも 直径の 3倍と 少しなんだ。'
      : '辺を ゆびで なぞって、同じ 長さの 辺が いくつ あるか たしかめよう。';
  const reasonByDimension: Record<string, string> = {
    area:
      AREA_REASONS[shape] ??
      '同じ 形を 2つ あわせると 平行四辺形に なるから、その 半分なんだ。',
    volume:
      'いちばん 下の 1だん分を、高さの ぶんだけ つみ上げると 考えるんだ。',
  };
  return {
    notice: 'どんな 形で、どこの 長さが わかって いるかな。',
    pictureQuestion: `${shape}を 図に したよ。\n「${result.label}」は、どの 長さで きまるかな。`,
    why: `${shape}だから、${statement}だね。${quantity === result ? '' : `ぎゃくに たどって「${quantity.label}」を 求めるよ。`}`,
    elaboration: reasonByDimension[result.unit.dimension] ?? lengthReason,
    takeaway: '形を 図に かいて 考えよう。',
    smallExample: `ノートの ますに 小さな ${shape}を かいて、ますを 数えて みよう。`,
  };
};

const describeConstantProduct: DescribeStep = ({relation, quantity}) => ({
  notice: '一方が 2倍に なると、もう一方は どう なるかな。',
  pictureQuestion:
    '2つの 場合を ならべたよ。\nどちらの 場合でも かわらない ものは 何かな。',
  why:
    quantity === relation.result
      ? '一方が 2倍に なると もう一方は 半分に なる、反比例の 関係だね。積は いつも 同じだよ。'
      : '積が かわらないから、積を わかって いる ほうの 数で わるよ。',
  elaboration:
    '2つを かけた 数は、全体の 量を 表して いるね。やり方を かえても、全体の 量は 同じなんだ。',
  takeaway: '反比例では、積が いつも 同じ。',
  smallExample:
    'あめ 6こを 2人で 分けると 3こずつ、3人なら 2こずつ。かけると、どちらも 6だね。',
});

const describeWork: DescribeStep = ({relation, quantity}) => ({
  notice: '全体の 量が わからない とき、いくつと みれば いいかな。',
  pictureQuestion: `全体を 1と みるよ。\n「${quantity.label}」は、全体の どれだけかな。`,
  why:
    quantity === relation.result
      ? '全体を 1と みて、かかる 時間で 等しく 分けるから、わり算だよ。'
      : '全体の 1の 中に、いっしょに できる 量が いくつ あるかを 求めるから、わり算だよ。',
  elaboration:
    'かかる 時間どうしは たせないけれど、同じ 時間に できる 量なら たせるんだ。',
  takeaway: '全体を 1と みて 考えよう。',
  smallExample:
    '2日で おわる 仕事は、1日で 全体の 半分 すすむね。式は $1÷2$だよ。',
});

const describePhrase: DescribeStep = ({relation, quantity}) => ({
  notice: 'どの 数に、どんな 順で 計算を して いるかな。',
  pictureQuestion:
    '文の とおりに 式に したよ。\n「?」は どう すれば わかるかな。',
  why:
    quantity === relation.result
      ? 'わかった 数を、文の とおりに 式に あてはめるよ。'
      : 'あとに した 計算から 順に、ぎゃくの 計算で もとに もどすよ。',
  elaboration:
    quantity === relation.result
      ? '計算の しかたは 文に 書いて あるね。順番を かえずに 計算しよう。'
      : 'たした ものは ひく、かけた ものは わると、計算する 前の 数に もどるんだ。',
  takeaway: 'まず 文の とおりに 式に しよう。',
  smallExample:
    'ある数に 1を たしたら 3に なったよ。もとの 数は、ぎゃくに ひいて $3-1$だね。',
});

const DESCRIBERS: Record<Meaning, DescribeStep> = {
  combine: describeCombine,
  change: describeChange,
  age: describeChange,
  road: describeChange,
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
  pythagoras: describePhrase,
  function: describePhrase,
  angle: describeCombine,
  similarity: describeTimes,
  pattern: describePhrase,
  signed: describePhrase,
};

export const describeStep: DescribeStep = (step, presenter) =>
  DESCRIBERS[step.relation.meaning](step, presenter);
