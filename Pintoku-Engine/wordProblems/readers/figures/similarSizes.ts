import {getUnit} from '../../lexicon/counters';
import {buildProduct} from '../../model/formula';
import type {ModelBuilder} from '../../model/ModelBuilder';
import type {Formula, Quantity} from '../../model/types';

export const MEASURE_NAMES = ['', '長さ', '面積', '体積'];
// prettier-ignore
export const REASON_BY_EXPONENT = [
  '',
  '形を かえずに 大きさを かえると、どの 長さも 同じ 倍率で かわるんだ。',
  '面積は 2つの 方向の 長さの 積で、その どちらも 同じ 倍率で かわるんだ。',
  '体積は 3つの 方向の 長さの 積で、その どれも 同じ 倍率で かわるんだ。',
];

/** `to` is `from` times `factor`, once per dimension of the measure. */
export function relateSimilarSizes(
  builder: ModelBuilder,
  [from, to]: Quantity[],
  factor: Quantity,
  exponent: number,
): void {
  const measure = MEASURE_NAMES[exponent];
  const insight = {
    notice: `長さが 2倍に なると、${exponent > 1 ? measure : 'ほかの 長さ'}は 何倍に なるかな。`,
    fact:
      exponent > 1
        ? `相似な 形では、${measure}の 倍率は 長さの 倍率の ${exponent}乗に なるね。`
        : '形が 同じだから、どの 長さも 同じ 倍率だね。',
    reason: REASON_BY_EXPONENT[exponent],
    takeaway:
      exponent > 1
        ? `${measure}の 比は、相似比の ${exponent}乗。`
        : '対応する 長さの 比は どこも 同じ。',
    smallExample: `1辺が 1cmの ${exponent > 2 ? '立方体' : '正方形'}を 1辺 2cmに すると、${exponent > 1 ? measure : 'まわりの 長さも '}${exponent > 1 ? 'は ' : ''}${2 ** exponent}倍に なるね。`,
  };
  const multiple =
    exponent > 1
      ? builder.deriveQuantity(
          'similarity',
          `${measure}の 倍率`,
          factor.unit,
          buildProduct(...Array<Formula>(exponent).fill(factor)),
          insight,
        )
      : factor;
  builder.addRelation(
    'times',
    to,
    buildProduct(from, multiple),
    exponent > 1 ? {} : {insight},
  );
}

export function deriveFactor(
  builder: ModelBuilder,
  [from, to]: Quantity[],
): Quantity {
  const factor = {label: '長さの 倍率', unit: getUnit('倍')};
  builder.addRelation('times', to, buildProduct(from, factor));
  return factor;
}
