import {isOperation, listQuantities} from '../../model/formula';
import type {Formula, Step} from '../../model/types';
import {formatPrintedAmount} from '../../readers/labels';
import {isGiven} from '../../readers/mentions';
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
  const [countText, oneText] = [count, one].map(text =>
    text.replace('等分', 'こ').replace(/分$/, '分間').replace(/日間$/, '日'),
  );
  return {parts, rate, count: countText, whole, one: oneText, select};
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
      `「${step.quantity.label}」は、${one}分の ${rate}を ${count}分 あつめた ものだね。同じ 数の いくつ分かを 求めるから、${presenter.grade === 'E1' ? 'くりかえし たす' : 'かけ算な'}んだ。`,
      `「${step.quantity.label}」を ${count}分 あつめると ${whole}に なるね。${whole}を 同じ 数ずつ 分けた 1つ分だから、わり算なんだ。`,
      `${whole}から ${rate}ずつ とって いった とき、とれた 回数が「${step.quantity.label}」だね。いくつ分かを 求めるから、わり算なんだ。`,
    ),
    takeaway: select(
      presenter.grade === 'E1'
        ? '同じ 数ずつ たそう。'
        : '1つ分×いくつ分＝全部。',
      '1つ分を 求める ときは わり算。',
      'いくつ分を 求める ときも わり算。',
    ),
    smallExample: select(
      `2こずつ のった さらが 3さら あったら、全部で $2+2+2$だね。この お話では、1さらの 2こが ${rate}に あたるよ。`,
      `あめ 6こを 2人で 同じ 数ずつ 分けるなら、1人分は $6÷2$だね。この お話で 分けるのは、${whole}だよ。`,
      `あめ 6こを 2こずつ くばるなら、くばれる 人数は $6÷2$だね。この お話では、${whole}を ${rate}ずつに 分けるよ。`,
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
    elaboration: select(
      `${count}は ${one}の ${factor}倍だから、「${step.quantity.label}」も ${perOne}の ${factor}倍に なるね。何倍かした 量を 求めるから、かけ算なんだ。`,
      `「${step.quantity.label}」を ${factor}倍すると ${whole}に なるね。だから、${whole}を ${factor}で わると ${one}あたりに もどるんだ。`,
      `${one}ごとに ${perOne}だから、${whole}が ${perOne}の 何倍かが わかれば「${step.quantity.label}」が わかるね。何倍かを 求めるから、わり算なんだ。`,
    ),
    takeaway: isSpeed
      ? '速さ×時間＝道のり を もとに 考えよう。'
      : `${one}あたりの 量を もとに 考えよう。`,
    smallExample: isSpeed
      ? select(
          '1時間に 4km 歩く 人が 2時間 歩くと、道のりは $4×2$だね。速さに 時間を かけて いるよ。',
          '2時間で 8km 歩く 人は、1時間に $8÷2$だけ 進むね。この 1時間分の 道のりが 速さだよ。',
          '1時間に 4km 歩く 人が 8km 歩くと、時間は $8÷4$だね。道のりを 速さで わって いるよ。',
        )
      : select(
          `1mが 100円の リボンを 2m 買うと、代金は $100×2$だね。この お話では、100円が ${perOne}に、2mが ${count}に あたるよ。`,
          `2mで 200円の リボンなら、1mの ねだんは $200÷2$だね。この お話では、200円が ${whole}に、2mが ${count}に あたるよ。`,
          `1mが 100円の リボンを 200円分 買うと、長さは $200÷100$だね。この お話では、200円が ${whole}に、100円が ${perOne}に あたるよ。`,
        ),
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
  const isPercent =
    ['percent', 'concentration'].includes(step.relation.meaning) ||
    !presenter.write(parts.count).value.isInteger;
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
    elaboration: select(
      `もとに する 量は ${presenter.formatNamedValue(parts.rate)}で、「${step.quantity.label}」は その ${factor}倍だね。何倍かした 量を 求めるから、かけ算なんだ。`,
      `もとに する 量は「${step.quantity.label}」で、その ${factor}倍が ${whole}だね。${factor}倍する 前に もどすから、わり算なんだ。`,
      `もとに する 量は ${presenter.formatNamedValue(parts.rate)}だね。${presenter.formatNamedValue(parts.whole)}が その 何倍かを 求めるから、もとに する 量で わるんだ。`,
    ),
    takeaway: 'まず「もとに する 量」を 見つけよう。',
    smallExample: isPercent
      ? select(
          `100円の 半分は、100円の 0.5倍で $100×0.5$だね。この お話で 100円に あたるのは、${base}だよ。`,
          `ある ねだんの 0.5倍が 50円なら、もとの ねだんは $50÷0.5$だね。この お話で 50円に あたるのは、${whole}だよ。`,
          `10人の うちの 5人なら、割合は $5÷10$だね。この お話で 10人に あたるのは、${base}だよ。`,
        )
      : select(
          `2cmの テープの 3倍は、2cmが 3つ分で $2×3$だね。この お話で 2cmに あたるのは、${base}だよ。`,
          `ある テープの 3倍が 6cmなら、もとの 長さは $6÷3$だね。この お話で 6cmに あたるのは、${whole}だよ。`,
          `6cmが 2cmの 何倍かは、$6÷2$で わかるね。この お話で 2cmに あたるのは、${base}だよ。`,
        ),
  };
};

export const describeHalf: DescribeStep = (step, presenter) => ({
  ...describeTimes(step, presenter),
  pictureQuestion:
    '同じ 大きさに 2つに 分けたよ。\n求めるのは 全体かな、1つ分かな。',
  why: `半分は、同じ 大きさに 2つに 分けた 1つ分だね。だから 2の ${getOperationName(step.formula)}だよ。`,
  elaboration: `「${getLabel(splitProduct(step).count)}」を 2つ あわせると「${getLabel(splitProduct(step).whole)}」に なるね。だから「${step.quantity.label}」は、2の ${getOperationName(step.formula)}で 求めるんだ。`,
  smallExample:
    'あめ 6この 半分は $6÷2$だね。その 半分を 2つ あわせると、6こに もどるよ。',
});

export const describePercentChange: DescribeStep = ({relation, formula}) => {
  const shares = listQuantities(relation.formula).map(({label, mention}) =>
    mention && isGiven(mention) ? formatPrintedAmount(mention) : `「${label}」`,
  );
  const isRise = getOperationName(relation.formula) === 'たし算';
  return {
    notice: '100%に あたるのは どの 量かな。',
    pictureQuestion: `もとの 量が 1だよ。\n${isRise ? 'ふえた' : 'へった'} あとは、1より 大きいかな。`,
    why: `もとの 量を 1と みるよ。そこから ${isRise ? 'ふえる' : 'へる'}ので、割合どうしの ${getOperationName(formula)}だね。`,
    elaboration: `${shares.join('と ')}は、${isRise ? 'ふえる' : 'へる'} 部分だけの 割合だね。「${relation.result.label}」は、もとの 1${isRise ? 'に それを たした' : 'から それを ひいた'} ものなんだ。`,
    takeaway: 'もとの 量を 1と みて 考えよう。',
    smallExample: `100円の 10%${isRise ? '増しは 110円' : '引きは 90円'}だね。もとの ${isRise ? 1.1 : 0.9}倍に なって いるよ。`,
  };
};

export const describeAverage: DescribeStep = (step, presenter) => {
  const {rate, count, whole, select} = readProduct(step, presenter);
  const divisionReason = `合計の ${whole}を ${count}で 等しく 分けるから、わり算だよ。`;
  return {
    notice: '平均は、何を ならした 大きさかな。',
    pictureQuestion:
      'ならすと、どれも 同じ 大きさに なるね。\nならしても かわらない ものは 何かな。',
    why: select(
      `平均が ${rate}なら、どれも ${rate}と みて いいね。${count}分の 合計は かけ算だよ。`,
      divisionReason,
      divisionReason,
    ),
    elaboration:
      step.quantity === splitProduct(step).whole
        ? `ならしても 合計は かわらないから、${count}とも ${rate}だと 考えて いいね。だから「${step.quantity.label}」は かけ算で 求められるんだ。`
        : `平均は、合計の ${whole}を 同じ 大きさに ならした ものだね。等しく 分けるから、「${step.quantity.label}」は わり算で 求めるんだ。`,
    takeaway: '平均×個数＝合計 を もとに 考えよう。',
    smallExample:
      'つみ木が 1こと 3こ。同じ 高さに ならすと、合計の 4こを 2つに 分けて 2こずつだね。',
  };
};

export const describeRatio: DescribeStep = (step, presenter) => {
  const {rate, count, whole, select} = readProduct(step, presenter);
  const isTermStep =
    isOperation(step.formula) && '+-'.includes(step.formula.operator);
  const shareReason = `${whole}が 比の ${count}に あたるね。1に あたる 量は、わり算で 求められるよ。`;
  return {
    notice: 'わかって いる 量は、比の いくつに あたるかな。',
    pictureQuestion:
      '比の 数だけ、同じ 長さに 区切ったよ。\n1つ分は どう すれば わかるかな。',
    why: isTermStep
      ? `「${step.quantity.label}」は、比の 数どうしの ${getOperationName(step.formula)}で わかるよ。`
      : select(
          `1に あたる 量が ${rate}。「${step.quantity.label}」は その ${count}こ分だから、かけ算だよ。`,
          shareReason,
          shareReason,
        ),
    elaboration: isTermStep
      ? `比の ${rate}と ${count}は、同じ 大きさの まとまりの 数だね。だから ${getOperationName(step.formula)}を すると、「${step.quantity.label}」が わかるんだ。`
      : select(
          `比の 1つ分は どこも ${rate}だね。「${step.quantity.label}」は その ${count}こ分だから、かけ算なんだ。`,
          `${presenter.formatNamedValue(splitProduct(step).whole)}は、同じ 大きさの まとまり ${count}こ分だね。${count}で わると、比の 1つ分が わかるんだ。`,
          shareReason,
        ),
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
    elaboration: `${listQuantities(step.formula)
      .map(speed => presenter.formatValue(speed))
      .join(
        'と ',
      )}で ${isOpposite ? '反対の 向きに 進むと、両方の 道のりの ぶんだけ' : '同じ 向きに 進むと、速い ほうが 多く 進んだ ぶんだけ'} 2人の 間が かわるんだ。`,
    smallExample: `1秒に 2m 進む 人と 1m 進む 人なら、2人の 間は 1秒ごとに $2${isOpposite ? '+' : '-'}1$だけ かわるね。`,
  };
};
