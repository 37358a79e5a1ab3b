import {countDecimalPlaces, getPowerOfTen} from '../../../math/decimals';
import type {Polynomial} from '../../../math/Polynomial';
import {
  isOperation,
  listQuantities,
  listSignedTerms,
  type SignedTerm,
} from '../../model/formula';
import type {Meaning, Step} from '../../model/types';
import type {Presenter} from '../Presenter';
import {splitProduct} from './productWording';

const RATE_MEANINGS: Meaning[] = [
  'groups',
  'perUnit',
  'speed',
  'times',
  'percent',
  'scale',
  'average',
];
const MAX_REPEAT_COUNT = 5;

function describeMultiplication(rate: string, count: Polynomial): string {
  const {coefficient, isInteger} = count;
  if (!isInteger) {
    return `先に ${rate}を ${coefficient.d}で わって 小さな 1つ分を 求め${coefficient.n === 1n ? 'る' : `、それを ${coefficient.n}倍する`} やり方も あるよ。`;
  }
  const size = count.toNumber();
  const place = 10 ** (`${size}`.length - 1);
  const leading =
    size < 10 ? MAX_REPEAT_COUNT : Math.floor(size / place) * place;
  if (size <= MAX_REPEAT_COUNT) {
    return `${rate}を ${size}回 たす やり方も あるよ。${rate}ずつ ふやして いこう。`;
  }
  return leading === size
    ? `${rate}を まず ${size === place ? size / 2 : size / place}倍して、それを さらに ${size === place ? 2 : place}倍する やり方も あるよ。`
    : `${size}を ${leading}と ${size - leading}に 分ける やり方も あるよ。${rate}の ${leading}こ分と ${size - leading}こ分を べつべつに 求めて、たそう。`;
}

function describeProductAlternative(presenter: Presenter, step: Step): string {
  const {rate, count, whole} = splitProduct(step);
  const [rateText, wholeText] = [rate, whole].map(part =>
    presenter.formatValue(part).replace(/^[時分秒]速/, ''),
  );
  const {value} = presenter.write(count);
  if (step.quantity === whole) {
    return presenter.grade === 'E1'
      ? `${rateText}ずつ ○を かいて、はしから 数える やり方も あるよ。`
      : describeMultiplication(rateText, value);
  }
  if (step.quantity === count) {
    return `かけ算で さがす やり方も あるよ。${rateText}の 何倍で ${wholeText}に とどくか、数を あてはめて みよう。`;
  }
  return value.isInteger
    ? `かけ算で さがす やり方も あるよ。${value}倍すると ${wholeText}に なる 数を、あてはめて みよう。`
    : `先に ${wholeText}を ${value.coefficient.n}で わって 小さな 1つ分を 求め、それを ${value.coefficient.d}倍する やり方も あるよ。`;
}

function describeSumAlternative(
  presenter: Presenter,
  terms: SignedTerm[],
): string {
  const [first, second] = terms.map(term =>
    presenter.formatValue(term.formula),
  );
  const written = terms.map(term => presenter.write(term.formula));
  const subtracted = terms
    .filter(term => term.sign < 0)
    .map(term => presenter.formatValue(term.formula));
  if (
    written.some(({value}) => value.hasMinusSign) ||
    presenter.solution.model.allowsNegatives
  ) {
    return `数直線に ${first}の 点を とり、そこから 正の 向きと 負の 向きに 動いて たしかめる やり方も あるよ。`;
  }
  if (terms.length > 2) {
    return subtracted.length > 1
      ? `ひく ${subtracted.join('と ')}を 先に たして まとめる やり方も あるよ。ひき算が 1回で すむね。`
      : `計算の 順番を かえる やり方も あるよ。${first}と ${presenter.formatValue(terms.at(-1)!.formula)}を 先に 計算しても、答えは 同じだね。`;
  }
  if (!written.every(({value}) => value.isInteger)) {
    const [left, right] = written.map(({value}) => value.coefficient);
    const step = written.some(({latex}) => latex.includes('frac'))
      ? `\\frac{1}{${left.gcd(right).d}}`
      : getPowerOfTen(
          -Math.max(countDecimalPlaces(left), countDecimalPlaces(right)),
        );
    return `${first}と ${second}が、それぞれ $${step}$の いくつ分かを 考える やり方も あるよ。整数の 計算に なおせるね。`;
  }
  if (subtracted.length > 0) {
    return `たし算で 考える やり方も あるよ。${second}に あと どれだけ たすと ${first}に なるか、さがして みよう。`;
  }
  return written[1].value.compare(10) <= 0
    ? `数えて たしかめる やり方も あるよ。${written[0].latex}の 次の 数から、${written[1].latex}だけ 数えて みよう。`
    : `${first}と ${second}を 位ごとに 分けて、大きい 位から 順に たす やり方も あるよ。`;
}

function describeFigureAlternative(
  presenter: Presenter,
  {relation, quantity, formula}: Step,
): string | undefined {
  const [first] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  if (quantity !== relation.result) {
    return undefined;
  }
  if (
    relation.meaning === 'pythagoras' ||
    quantity.unit.dimension === 'length'
  ) {
    return relation.meaning === 'pythagoras' ||
      /円|おうぎ/.test(relation.shape ?? '')
      ? `同じ 形を ちぢめた 図を かいて、「${quantity.label}」に あたる ところを はかると、およその 長さを たしかめられるよ。`
      : `${first}の 辺から はじめて、辺の 長さを 1本ずつ 全部 たす やり方も あるよ。`;
  }
  return quantity.unit.dimension === 'volume' ||
    /円|球|おうぎ/.test(relation.shape ?? '')
    ? `かける 順番を かえる やり方も あるよ。「${quantity.label}」の 式の 中で、きりの いい 数に なる 組を 先に 計算しよう。`
    : `形を 2つに 分けて、それぞれの 面積を たして「${quantity.label}」を 求める やり方も あるよ。`;
}

/** A second method with the story's own numbers, stopping short of the answer. */
export function describeAlternative(presenter: Presenter): string {
  const {steps} = presenter.solution;
  const last = steps.at(-1)!;
  const {formula, relation, quantity} = last;
  const findStep = (...meanings: Meaning[]) =>
    steps.find(step => meanings.includes(step.relation.meaning));
  const [first, second] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  const terms = listSignedTerms(formula);
  const change = findStep('percentChange');
  const common = findStep('commonMultiple', 'commonDivisor');
  const {value} = presenter.write(quantity);
  const isRational = listQuantities(formula).every(
    operand => presenter.write(operand).value.isRational,
  );
  if (value.letters.length > 0) {
    return `$${value.letters[0]}$が 1、2、3の ときの「${quantity.label}」の 式を ならべて 書く やり方も あるよ。かわる ところだけを 文字に しよう。`;
  }
  if (
    change &&
    quantity === relation.result &&
    relation.meaning === 'percent' &&
    listSignedTerms(change.formula).length === 2 &&
    steps.length === 2
  ) {
    const [, share] = listSignedTerms(change.formula);
    return `${share.sign > 0 ? 'ふえる' : 'へる'} ぶんの $${presenter.write(splitProduct(last).rate).latex}×${presenter.write(share.formula).latex}$を 先に 求めて、${first}${share.sign > 0 ? 'に たす' : 'から ひく'} やり方も あるよ。`;
  }
  if (common) {
    const sizes = listQuantities(common.formula).map(operand =>
      presenter.getSize(operand),
    );
    const [min, max] = [Math.min(...sizes), Math.max(...sizes)];
    return common.relation.meaning === 'commonMultiple'
      ? `大きい ほうの ${max}の 倍数だけを 書いて、${min}で わりきれるか 調べる やり方も あるよ。`
      : `小さい ほうの ${min}の 約数を 大きい 順に 書いて、${max}も わりきれるか 調べる やり方も あるよ。`;
  }
  const byMeaning: Partial<Record<Meaning, string | false>> = {
    ratio: `等しい 比を つくる やり方も あるよ。${presenter
      .listGivens()
      .map(given => presenter.formatGiven(given))
      .at(
        -1,
      )}が 比の 数の 何倍かを 調べて、「${quantity.label}」の 比の 数にも 同じ 数を かけよう。`,
    average:
      steps.length > 1 &&
      quantity !== relation.result &&
      `いちばん 小さい 値を もとに して、はみ出した ぶんだけを ならして「${quantity.label}」を 求める やり方も あるよ。`,
    clock: `時計の えを かいて、長い はりを 5分ずつ 動かして 数える やり方も あるよ。${quantity.unit.dimension === 'clock' ? first : second}から はじめよう。`,
    function: `$x$と $y$の 値の 組を 表に して グラフを かき、「${quantity.label}」を 読み取る やり方も あるよ。`,
    similarity: `もとの 長さを 1と きめて 実際の 大きさを 計算し、「${quantity.label}」を たしかめる やり方も あるよ。`,
    pattern: `少ない 数の ときから 順に 表に 書いて、「${quantity.label}」まで 続ける やり方も あるよ。`,
    geometry: describeFigureAlternative(presenter, last),
    pythagoras: describeFigureAlternative(presenter, last),
  };
  const isSum = terms.length > 1 && relation.meaning !== 'phrase';
  return (
    byMeaning[relation.meaning] ||
    (isRational && isSum && describeSumAlternative(presenter, terms)) ||
    (isRational &&
      RATE_MEANINGS.includes(relation.meaning) &&
      isOperation(relation.formula) &&
      describeProductAlternative(presenter, last)) ||
    (quantity === relation.result
      ? `${first}を きりの いい 数に かえて 計算し、「${quantity.label}」の 見当を つけてから たしかめる やり方も あるよ。`
      : `「${quantity.label}」に 数を あてはめて、${presenter.formatValue(relation.result)}に なるか ためす やり方も あるよ。大きすぎたら 小さく しよう。`)
  );
}
