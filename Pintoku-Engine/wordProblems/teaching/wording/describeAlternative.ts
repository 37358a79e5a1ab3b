import {
  isOperation,
  listQuantities,
  listSignedTerms,
} from '../../model/formula';
import type {Formula, Step} from '../../model/types';
import type {Presenter} from '../Presenter';
import {splitProduct} from './productWording';

const RATE_MEANINGS = [
  'groups',
  'perUnit',
  'speed',
  'times',
  'percent',
  'scale',
];

function describeProductAlternative(presenter: Presenter, step: Step): string {
  const {rate, count, whole} = splitProduct(step);
  const [rateText, countText, wholeText] = [rate, count, whole].map(part =>
    presenter.formatValue(part).replace(/^[時分秒]速/, ''),
  );
  const {coefficient, isInteger} = presenter.write(count).value;
  if (step.quantity === whole) {
    return isInteger
      ? `${rateText}を ${coefficient}回 たす やり方も あるよ。${rateText}ずつ ふやして いこう。`
      : `先に ${rateText}を ${coefficient.d}で わって 小さな 1つ分を 求め、それを ${coefficient.n}倍する やり方も あるよ。`;
  }
  if (step.quantity === count) {
    return `かけ算で さがす やり方も あるよ。${rateText}の 何倍で ${wholeText}に とどくか、数を あてはめて みよう。`;
  }
  return isInteger
    ? `かけ算で さがす やり方も あるよ。${countText}分で ${wholeText}に なる 数を、あてはめて みよう。`
    : `先に ${wholeText}を ${coefficient.n}で わって 小さな 1つ分を 求め、それを ${coefficient.d}倍する やり方も あるよ。`;
}

/** A second method with the story's own numbers, stopping short of the answer. */
export function describeAlternative(presenter: Presenter): string {
  const {steps} = presenter.solution;
  const last = steps.at(-1)!;
  const {formula, relation, quantity} = last;
  const formatValue = (part: Formula) => presenter.formatValue(part);
  const findStep = (meaning: string) =>
    steps.find(step => step.relation.meaning === meaning);
  const [first, second] = listQuantities(formula).map(formatValue);
  const terms = listSignedTerms(formula);
  const change = findStep('percentChange');
  const {value} = presenter.write(quantity);
  if (value.letters.length > 0) {
    return `$${value.letters[0]}$が 1、2、3の ときの 式を ならべて 書く やり方も あるよ。かわる ところだけを 文字に しよう。`;
  }
  if (
    change &&
    quantity === relation.result &&
    relation.meaning === 'percent'
  ) {
    const [, share] = listSignedTerms(change.formula);
    return `${share.sign > 0 ? 'ふえる' : 'へる'} ぶんの $${presenter.write(splitProduct(last).rate).latex}×${presenter.write(share.formula).latex}$を 先に 求めて、${first}${share.sign > 0 ? 'に たす' : 'から ひく'} やり方も あるよ。`;
  }
  if (relation.meaning === 'ratio') {
    return '等しい 比を つくる やり方も あるよ。わかって いる 量が 比の 数の 何倍かを 調べて、もう一方の 比の 数も 同じだけ 何倍かしよう。';
  }
  if (relation.meaning === 'average') {
    return 'いちばん 小さい 値を もとに して、はみ出した ぶんだけを ならす やり方も あるよ。数が 小さく なって 計算しやすいね。';
  }
  if (findStep('commonMultiple') ?? findStep('commonDivisor')) {
    return findStep('commonMultiple')
      ? '大きい ほうの 数の 倍数だけを 書いて、小さい ほうの 数で わりきれるか 調べる やり方も あるよ。'
      : '小さい ほうの 数の 約数を 大きい 順に 書いて、もう一方も わりきれるか 調べる やり方も あるよ。';
  }
  if (relation.meaning === 'clock') {
    return `時計の 絵を かいて、長い はりを 5分ずつ 動かして 数える やり方も あるよ。${quantity.unit.dimension === 'clock' ? first : second}から はじめよう。`;
  }
  if (terms.length > 2) {
    return terms.some(term => term.sign < 0)
      ? 'たす 数と ひく 数を、それぞれ 先に まとめる やり方も あるよ。ひき算が 1回で すむね。'
      : 'たす 順番を かえる やり方も あるよ。きりの いい 数に なる 2つを、先に たそう。';
  }
  if (terms.length === 2 && second) {
    return terms[1].sign < 0
      ? `たし算で 考える やり方も あるよ。${second}に あと どれだけ たすと ${first}に なるか、さがして みよう。`
      : `${first}に、${second}を 2回に わけて たす やり方も あるよ。まず きりの いい 数に して、のこりを あとから たそう。`;
  }
  if (
    RATE_MEANINGS.includes(relation.meaning) &&
    isOperation(relation.formula)
  ) {
    return describeProductAlternative(presenter, last);
  }
  return quantity === relation.result
    ? `ノートに ${first}を 小さく した 図を かいて、数えて たしかめる やり方も あるよ。`
    : `「${quantity.label}」に 数を あてはめて、${formatValue(relation.result)}に なるか ためす やり方も あるよ。大きすぎたら 小さく しよう。`;
}
