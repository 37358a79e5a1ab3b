import {isOperation, listQuantities} from '../../model/formula';
import type {Formula, Step} from '../../model/types';
import {formatUnit} from '../formatAmount';
import {getLabel, getOperationName, type Presenter} from '../Presenter';
import type {DescribeStep} from './types';

/** The three quantities of whole = rate × count, whichever way the relation is written. */
export function splitProduct({
  relation: {result, formula},
}: Pick<Step, 'relation'>): Record<'rate' | 'count' | 'whole', Formula> {
  if (!isOperation(formula)) {
    return {rate: formula, count: 1, whole: result};
  }
  return formula.operator === '÷'
    ? {rate: formula.right, count: result, whole: formula.left}
    : {rate: formula.left, count: formula.right, whole: result};
}

function readProduct(step: Step, presenter: Presenter) {
  const parts = splitProduct(step);
  const [rate, count, whole] = [parts.rate, parts.count, parts.whole].map(
    part => presenter.formatValue(part),
  );
  const [countQuantity] = listQuantities(parts.count);
  const countUnit = countQuantity && presenter.getUnit(countQuantity.unit);
  const one =
    countUnit?.symbol && countUnit.dimension !== 'parts'
      ? `1${formatUnit(countUnit, '1')}`
      : '1つ';
  const select = (forWhole: string, forRate: string, forCount: string) =>
    step.quantity === parts.whole
      ? forWhole
      : step.quantity === parts.rate
        ? forRate
        : forCount;
  return {parts, rate, count: count.replace('等分', 'こ'), whole, one, select};
}

export const describeGroups: DescribeStep = (step, presenter) => {
  const {rate, count, whole, one, select} = readProduct(step, presenter);
  const repeats = presenter.grade === 'E1' ? 'くりかえし たすよ' : 'かけ算だよ';
  return {
    notice: select(
      '同じ 大きさの まとまりは どれかな。',
      '何を、いくつに 同じように 分けるのかな。',
      `${one}分は どれだけかな。`,
    ),
    pictureQuestion: select(
      `${one}分は ${rate}だね。\nそれが いくつ分 あるかな。`,
      `${count}分が ${whole}だね。\n${one}分は、図の どこかな。`,
      `${whole}の 中に、${rate}は いくつ とれるかな。`,
    ),
    why: select(
      `${rate}の まとまりが ${count}分 あるから、${repeats}。`,
      `${whole}を ${count}分に 同じように 分けた ${one}分だから、わり算だよ。`,
      `${whole}の 中に ${rate}が いくつ あるかを 求めるから、わり算だよ。`,
    ),
    elaboration: select(
      `どの まとまりも 同じ ${rate}だね。同じ 数が いくつ分 あるかで、「${step.quantity.label}」が きまるんだ。`,
      `${one}分を ${count}分 あつめると ${whole}に なるね。かけ算の ぎゃくだから、わるんだよ。`,
      `${whole}から ${rate}ずつ とって いくと、何回 とれるかな。その 回数が「${step.quantity.label}」だよ。`,
    ),
    takeaway: select(
      presenter.grade === 'E1'
        ? '同じ 数ずつ たそう。'
        : '1つ分×いくつ分＝全部。',
      '1つ分を 求める ときは わり算。',
      'いくつ分を 求める ときも わり算。',
    ),
    smallExample: select(
      '2こずつ のった さらが 3さら あったら、全部で $2+2+2$だね。それと 同じ 考え方だよ。',
      'あめ 6こを 2人で 同じ 数ずつ 分けるなら、1人分は $6÷2$だね。それと 同じ 考え方だよ。',
      'あめ 6こを 2こずつ くばるなら、人数は $6÷2$だね。それと 同じ 考え方だよ。',
    ),
  };
};

export const describePerUnit: DescribeStep = (step, presenter) => {
  const {parts, rate, count, whole, one, select} = readProduct(step, presenter);
  const factor = `$${presenter.write(parts.count).latex}$`;
  const isSpeed = step.relation.meaning === 'speed';
  const perOne = rate.replace(/^[時分秒]速/, '');
  return {
    notice: isSpeed
      ? '速さは、どれだけの 時間に 進む 道のりの ことかな。'
      : `${one}あたりの 量は、わかって いるかな。`,
    pictureQuestion: select(
      `${one}で ${perOne}だね。\n${count}は ${one}の 何倍かな。`,
      `${count}で ${whole}だね。\n${one}に するには、何で わるかな。`,
      `${one}で ${perOne}だね。\n${whole}は その 何倍かな。`,
    ),
    why: select(
      `${one}で ${perOne}。${count}は その ${factor}倍だから、かけ算だよ。`,
      `${count}で ${whole}。${one}あたりに するから、${factor}で わるよ。`,
      `${one}で ${perOne}。${whole}が その いくつ分かを 求めるから、わり算だよ。`,
    ),
    elaboration: `「${getLabel(parts.count)}」が 2倍、3倍に なると、「${getLabel(parts.whole)}」も 2倍、3倍に なるね。だから、数直線の 上と 下で 同じ 計算を するんだ。`,
    takeaway: isSpeed
      ? '速さ×時間＝道のり を もとに 考えよう。'
      : '小数や 分数でも、整数の ときと 同じ 式に なる。',
    smallExample: isSpeed
      ? '1時間に 4km 歩く 人は、2時間で 8km 進むね。この 3つの 数で、同じ 形の 式を つくって みよう。'
      : '1mが 100円の リボン 2mなら 200円だね。この 3つの 数で、同じ 形の 式を つくって みよう。',
  };
};

export const describeTimes: DescribeStep = (step, presenter) => {
  const {
    parts,
    rate: base,
    count,
    whole,
    select,
  } = readProduct(step, presenter);
  const isPercent = step.relation.meaning !== 'times';
  const factor = `$${presenter.write(parts.count).latex}$`;
  return {
    notice: 'もとに する 量は どれかな。',
    pictureQuestion: `「${getLabel(parts.rate)}」を 1と みるよ。\n「${getLabel(parts.whole)}」は、それより 大きいかな。`,
    why: select(
      isPercent
        ? `${base}を 1と みた とき、${factor}に あたる 量を 求めるから、かけ算だよ。`
        : `${count}は、${base}の ${factor}こ分の ことだから、かけ算だよ。`,
      `もとに する 量の ${factor}倍が ${whole}だね。1に あたる 量を 求めるから、わり算だよ。`,
      `${base}を 1と みた とき、${whole}が いくつに あたるかを 求めるから、わり算だよ。`,
    ),
    elaboration: `「${getLabel(parts.rate)}」に ${isPercent ? '割合' : '倍の 数'}を かけると「${getLabel(parts.whole)}」に なるね。${select('その まま 式に しよう。', 'もとを 求める ときは、ぎゃくに わるんだ。', 'かけた 数を 求めるから、もとの 量で わるんだ。')}`,
    takeaway: 'まず「もとに する 量」を 見つけよう。',
    smallExample: isPercent
      ? '100円の 50%は 50円だね。この 3つの 数で、同じ 形の 式を つくって みよう。'
      : '2cmの 3倍は 6cmだね。この 3つの 数で、同じ 形の 式を つくって みよう。',
  };
};

export const describeHalf: DescribeStep = (step, presenter) => ({
  ...describeTimes(step, presenter),
  pictureQuestion:
    '同じ 大きさに 2つに 分けたよ。\n求めるのは 全体かな、1つ分かな。',
  why: `半分は、同じ 大きさに 2つに 分けた 1つ分だね。だから 2の ${getOperationName(step.formula)}だよ。`,
  elaboration: '半分を 2つ あわせると、もとの 大きさに もどるんだ。',
});

export const describePercentChange: DescribeStep = ({relation, formula}) => {
  const isRise = getOperationName(relation.formula) === 'たし算';
  return {
    notice: '100%に あたるのは どの 量かな。',
    pictureQuestion: `もとの 量が 1だよ。\n${isRise ? 'ふえた' : 'へった'} あとは、1より 大きいかな。`,
    why: `もとの 量を 1と みるよ。そこから ${isRise ? 'ふえる' : 'へる'}ので、割合どうしの ${getOperationName(formula)}だね。`,
    elaboration: `問題の 割合は、${isRise ? 'ふえる' : 'へる'} 部分だけの 割合だね。かわった あとの 全体の 割合とは ちがうんだ。`,
    takeaway: 'もとの 量を 1と みて 考えよう。',
    smallExample: `100円の 10%${isRise ? '増しは 110円' : '引きは 90円'}だね。もとの ${isRise ? 1.1 : 0.9}倍に なって いるよ。`,
  };
};

export const describeAverage: DescribeStep = (step, presenter) => {
  const {rate, count, whole, select} = readProduct(step, presenter);
  const evened = `合計の ${whole}を ${count}で 等しく 分けるから、わり算だよ。`;
  return {
    notice: '平均は、何を ならした 大きさかな。',
    pictureQuestion:
      'ならすと、どれも 同じ 大きさに なるね。\nならしても かわらない ものは 何かな。',
    why: select(
      `平均が ${rate}なら、どれも ${rate}と みて いいね。${count}分の 合計は かけ算だよ。`,
      evened,
      evened,
    ),
    elaboration:
      '多い ほうから 少ない ほうへ うつして ならしても、合計は かわらないんだ。',
    takeaway: '平均×個数＝合計 を もとに 考えよう。',
    smallExample:
      'つみ木が 1こと 3こ。同じ 高さに ならすと、合計の 4こを 2つに 分けて 2こずつだね。',
  };
};

export const describeRatio: DescribeStep = (step, presenter) => {
  const {rate, count, whole, select} = readProduct(step, presenter);
  const isTermStep =
    isOperation(step.formula) && '+-'.includes(step.formula.operator);
  const shareWhy = `${whole}が 比の ${count}に あたるね。1に あたる 量は、わり算で 求められるよ。`;
  return {
    notice: 'わかって いる 量は、比の いくつに あたるかな。',
    pictureQuestion:
      '比の 数だけ、同じ 長さに 区切ったよ。\n1つ分は どう すれば わかるかな。',
    why: isTermStep
      ? `「${step.quantity.label}」は、比の 数どうしの ${getOperationName(step.formula)}で わかるよ。`
      : select(
          `1に あたる 量が ${rate}。「${step.quantity.label}」は その ${count}こ分だから、かけ算だよ。`,
          shareWhy,
          shareWhy,
        ),
    elaboration:
      '比は、同じ 大きさの まとまりが いくつずつ あるかを 表して いるんだ。',
    takeaway: '比の 1に あたる 量を 先に 求めよう。',
    smallExample:
      'あめ 6こを 1：2に 分けると、2こと 4こだね。6こを 3つに 分けた 2こが、比の 1に あたるよ。',
  };
};

export const describeScale: DescribeStep = (step, presenter) => {
  const {count} = readProduct(step, presenter);
  return {
    ...describeTimes(step, presenter),
    notice: '実際の 長さは、縮図の 長さの 何倍かな。',
    why: `実際の 長さは 縮図の ${count}倍だね。「${step.quantity.label}」を 求めるから、${getOperationName(step.formula)}だよ。`,
    takeaway: '縮尺の 計算は、単位を 最後に なおそう。',
  };
};

export const describeRelativeSpeed: DescribeStep = (step, presenter) => {
  const isOpposite = getOperationName(step.formula) === 'たし算';
  return {
    ...describePerUnit(step, presenter),
    notice: '2人の 進む 向きは、同じかな、反対かな。',
    pictureQuestion:
      '同じ 時間に 進む 道のりを ならべたよ。\n2人の 間は どれだけ かわるかな。',
    why: isOpposite
      ? '向きが 反対だから、2人の 間は 速さの 和だけ かわるよ。'
      : '向きが 同じだから、2人の 間は 速さの 差だけ かわるよ。',
    elaboration:
      '1人ずつ 追うのではなく、2人の 間の 道のりが どう かわるかに 目を つけるんだ。',
  };
};
