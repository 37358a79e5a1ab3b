import {listQuantities, listSignedTerms} from '../../model/formula';
import {getLabel, getOperationName} from '../Presenter';
import type {DescribeStep} from './types';

export const describeMatching: DescribeStep = ({formula}, presenter) => {
  const [first, second] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  return {
    notice: '1つずつ くみに すると、どう なるかな。',
    pictureQuestion:
      '上と 下を 1つずつ くみに しよう。\nくみに ならないのは どこかな。',
    why: `${first}と くみに なる ぶんは 同じ 数だね。だから ${second}と ${getOperationName(formula)}が できるよ。`,
    elaboration: `${first}と ${second}は ちがう ものの 数だね。1つずつ くみに すると 同じ ものの 数に おきかえられるから、${getOperationName(formula)}が できるんだ。`,
    takeaway: '1つずつ くみに して 考えよう。',
    smallExample:
      '3人に 1こずつ あめを あげると、あめは いくつ いるかな。人と 同じ 数だね。',
  };
};

export const describeOrdinal: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => {
  const [first, second = '1'] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  const isAddition = getOperationName(formula) === 'たし算';
  const own = listSignedTerms(relation.formula).find(
    term => term.formula === 1,
  );
  const ownCountReason =
    own?.sign === 1
      ? '数に 入って いない 1人が いるよ。図で たしかめて、1を わすれずに 式に しよう。'
      : 'どちらから 数えても 入る 1人が いるよ。2かい 数えないように 式に しよう。';
  return {
    notice: 'その 人は、どの 数に 入って いるかな。',
    pictureQuestion:
      'ならんで いる ようすを ○で かいたよ。\n求めるのは どこかな。',
    why: own
      ? ownCountReason
      : `「何ばんめ」は、その 人までの 数だね。${isAddition ? 'のこりと あわせるから、たし算' : 'わかって いる ぶんを のぞくから、ひき算'}だよ。`,
    elaboration: `「何ばんめ」には その 人も 入るけれど、前や うしろの 数には 入らないね。だから ${first}と ${second}から「${quantity.label}」を 求める ときは、${own ? 'その 1人の ぶんを なおす' : `そのまま ${getOperationName(formula)}が できる`}んだ。`,
    takeaway: 'ならぶ お話は、○の 図に しよう。',
    smallExample:
      '前から 3ばんめの 人の 前には、2人 いるね。ゆびを 3本 立てて たしかめよう。',
  };
};

export const describeClock: DescribeStep = ({quantity, formula}, presenter) => {
  const [first, second] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  const isForward = getOperationName(formula) === 'たし算';
  const asksTime = quantity.unit.dimension === 'clock';
  return {
    notice: asksTime
      ? `${first}より 前かな、あとかな。`
      : 'いつから いつまでの 時間かな。',
    pictureQuestion:
      '時間を 線に したよ。\nとちゅうに「ちょうど 何時」は あるかな。',
    why: asksTime
      ? `求めるのは ${first}の ${second}${isForward ? 'あと' : '前'}だから、時計を ${isForward ? 'すすめる' : 'もどす'}よ。`
      : `${second}から ${first}までに、長い はりが すすんだ ぶんを 数えるよ。`,
    elaboration: `${asksTime ? `「${quantity.label}」は ${first}より ${isForward ? 'あと' : '前'}だから、${second}だけ はりを ${isForward ? 'すすめる' : 'もどす'}んだ` : `${second}から ${first}までの あいだが「${quantity.label}」だね`}。1時間は 60分だから、ちょうどの 時こくで 区切ると 数えやすいよ。`,
    takeaway: 'ちょうどの 時こくで 区切ろう。',
    smallExample: `時計を ${asksTime ? first : second}に あわせた ところを 思いうかべよう。そこから 長い はりを、5分ずつ ${asksTime && !isForward ? 'もどして' : 'すすめて'} みよう。`,
  };
};

export const describeInterval: DescribeStep = ({relation, formula}) => ({
  notice: 'ものの 数と、あいだの 数は 同じかな。',
  pictureQuestion: '少ない 数で 図に したよ。\nあいだは いくつ あるかな。',
  why:
    listSignedTerms(formula).length > 1
      ? 'まっすぐ ならべると、あいだの 数は ものの 数より 1 少ないよ。'
      : 'わに すると はしが つながるから、あいだの 数は ものの 数と 同じだよ。',
  elaboration:
    listSignedTerms(formula).length > 1
      ? `さいごの 1つの 先には、もう あいだが ないね。だから「${relation.result.label}」は「${listQuantities(relation.formula)[0].label}」より 1 少ないんだ。`
      : `わに なって いると、さいごと さいしょの 間にも あいだが できるね。だから「${relation.result.label}」は「${getLabel(relation.formula)}」と 同じなんだ。`,
  takeaway: 'あいだの 数を 図で たしかめよう。',
  smallExample: '手を ひらいて みよう。ゆびは 5本、ゆびの あいだは 4つだね。',
});

export const describeOverlap: DescribeStep = ({relation, formula}) => ({
  notice: 'そのまま たすと、全体より 大きく なるかな。',
  pictureQuestion:
    'そのまま たした 大きさを 図に したよ。\n2かい 数えて いるのは どこかな。',
  why: `かさなる ところは 2かい 数えて いるね。その ぶん 全体は 小さいから、${getOperationName(formula)}だよ。`,
  elaboration: `そのまま たすと「${listQuantities(relation.formula).at(-1)!.label}」を 2かい 数えて しまうね。「${relation.result.label}」は、その 1かい分だけ 小さく なるんだ。`,
  takeaway: 'かさなりは 2かい 数えない。',
  smallExample:
    'えんぴつを 2本、先を 少し かさねて ならべると、かさねた ぶんだけ みじかく なるね。',
});
