import {listQuantities, listSignedTerms} from '../../model/formula';
import {getLabel, getOperationName} from '../Presenter';
import type {DescribeStep} from './types';

export const describeCombine: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => {
  const [first, ...rest] = listSignedTerms(formula).map(term =>
    presenter.formatValue(term.formula),
  );
  const parts =
    rest.length > 2
      ? `${first}や ${rest[0]}など`
      : [first, ...rest].join('と ');
  return quantity === relation.result
    ? {
        notice: 'どれと どれを あわせるのかな。',
        pictureQuestion: `${parts}を ならべたよ。\n求めるのは、図の どこかな。`,
        why: `${parts}を ひとつに まとめるから、たし算だよ。`,
        elaboration: `べつべつの ものを いっしょに すると、「${quantity.label}」に なるね。いっしょに する ときは たすんだよ。`,
        takeaway: '全体を 求める ときは たし算。',
        smallExample:
          '右手に あめが 2こ、左手に 1こ あったら、あわせた 数は $2+1$だね。それと 同じ 考え方だよ。',
      }
    : {
        notice: '全体に あたるのは どれかな。',
        pictureQuestion: `全体は ${first}だね。\nわからないのは、どの 部分かな。`,
        why: `全体の ${first}から、わかって いる 部分を のぞくから、ひき算だよ。`,
        elaboration: `${first}の 中に、${rest.join('と ')}も 入って いるね。そこを 手で かくすと、「${quantity.label}」が 見えるよ。`,
        takeaway: '部分を 求める ときは ひき算。',
        smallExample:
          '赤と 白の 玉が 全部で 3こ あって、赤が 1こなら、白の 数は $3-1$だね。それと 同じ 考え方だよ。',
      };
};

export const describeChange: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => {
  const [start, ...changes] = listSignedTerms(relation.formula);
  const [startText, ...changeTexts] = [start, ...changes].map(term =>
    presenter.formatValue(term.formula),
  );
  const changed = changeTexts.join('と ');
  const isMixed = new Set(changes.map(term => term.sign)).size > 1;
  const pastVerb = changes[0].sign > 0 ? 'ふえた' : 'へった';
  const operation = getOperationName(formula);
  if (quantity === relation.result) {
    return {
      notice: isMixed
        ? 'ふえたのは どれで、へったのは どれかな。'
        : `${startText}より ふえるかな、へるかな。`,
      pictureQuestion: `お話を 図に したよ。\n「${quantity.label}」は どこかな。`,
      why: isMixed
        ? `${startText}から はじめて、ふえた ときは たし、へった ときは ひくよ。`
        : `${startText}から ${changed} ${pastVerb}から、${operation}だよ。`,
      elaboration: isMixed
        ? 'お話の 順に、おはじきを 動かす つもりで 考えよう。その 順に 式に すれば いいんだ。'
        : `「${getLabel(changes[0].formula)}」の ぶんだけ ${changes[0].sign > 0 ? '多く なる' : 'なくなる'}ね。そうして できるのが「${quantity.label}」だよ。`,
      takeaway: isMixed
        ? 'お話の 順に 式に しよう。'
        : `${pastVerb} あとは ${operation}。`,
      smallExample: `あめが 3こ あって、1こ ${changes[0].sign > 0 ? 'もらったら $3+1$' : 'たべたら $3-1$'}だね。それと 同じ 考え方だよ。`,
    };
  }
  const end = presenter.formatValue(relation.result);
  if (quantity === start.formula) {
    return {
      notice: `はじめは ${end}より 多かったかな、すくなかったかな。`,
      pictureQuestion:
        'わからない ところを「?」に したよ。\nそこは 全体かな、部分かな。',
      why: isMixed
        ? `${end}から もとに もどすよ。へった ぶんは たして、ふえた ぶんは ひこう。`
        : `${pastVerb} ${changed}を もとに もどすと はじめに なるから、${operation}だよ。`,
      elaboration: `お話を まきもどして みよう。おわりの ${end}から、かわる 前に もどれば いいんだね。`,
      takeaway: 'ことばだけで きめず、図に しよう。',
      smallExample: `あめを 1こ ${changes[0].sign > 0 ? 'もらったら' : 'たべたら'} 3こに なったよ。はじめの 数は $3${changes[0].sign > 0 ? '-' : '+'}1$だね。それと 同じ 考え方だよ。`,
    };
  }
  return {
    notice: `${startText}から ${end}に、どう かわったかな。`,
    pictureQuestion:
      'かわった ぶんを「?」に したよ。\nどこと どこの ちがいかな。',
    why: `かわる 前と あとの ちがいが「${quantity.label}」だから、ひき算を 使うよ。`,
    elaboration: `${startText}が ${end}に なったんだね。図の 全体から、わかって いる 部分を のぞくと、かわった ぶんが 見えるよ。`,
    takeaway: 'かわった ぶんは、前と あとの ちがい。',
    smallExample:
      '3こ あった あめが 2こに なって いたら、たべた 数は $3-2$だね。それと 同じ 考え方だよ。',
  };
};

export const describeCompare: DescribeStep = (
  {quantity, formula},
  presenter,
) => {
  const [first, second] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  const isAddition = getOperationName(formula) === 'たし算';
  const common = {
    notice: '大きいのは どちらかな。',
    takeaway: 'どちらが 大きいか、先に たしかめよう。',
    smallExample:
      'あめ 3こと ガム 2こを、1こずつ ならべて みよう。はみ出した ところが ちがいだよ。',
  };
  return quantity.label === 'ちがい'
    ? {
        ...common,
        pictureQuestion:
          'はしを そろえて ならべたよ。\nちがいは、図の どこかな。',
        why: `${first}から、${second}と 同じ ぶんを のぞくと ちがいが のこるから、ひき算だよ。`,
        elaboration:
          'そろって いる ところを かくすと、はみ出した ところだけ 見えるね。そこが ちがいだよ。',
      }
    : {
        ...common,
        pictureQuestion: `はしを そろえて ならべたよ。\n「?」は ${first}より 大きいかな。`,
        why: `「${quantity.label}」は ${first}より ${second} ${isAddition ? '大きい' : '小さい'}から、${getOperationName(formula)}だよ。`,
        elaboration: `求めるのは ${isAddition ? '大きい' : '小さい'} ほうだね。「多い」「すくない」の ことばではなく、図の 長さで きめよう。`,
      };
};

export const describeShortage: DescribeStep = ({
  relation,
  quantity,
  formula,
}) => ({
  notice: 'いる ぶんと、ある ぶんは どれかな。',
  pictureQuestion: 'いる ぶんを 全体に したよ。\nたりないのは どこかな。',
  why:
    quantity === relation.result
      ? 'いる ぶんから、もう ある ぶんを のぞくと たりない ぶんに なるから、ひき算だよ。'
      : `ある ぶんと たりない ぶんで、いる ぶんに なるね。だから ${getOperationName(formula)}だよ。`,
  elaboration:
    'たりない ぶんを つぎたすと、ちょうど いる ぶんに とどくんだね。',
  takeaway: 'たりない ぶんは、ちがいの こと。',
  smallExample:
    'あめが 3こ いるのに 2こしか ないよ。たりない 数は $3-2$だね。それと 同じ 考え方だよ。',
});

export const describeMatching: DescribeStep = ({formula}, presenter) => {
  const [first, second] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  return {
    notice: '1つずつ くみに すると、どう なるかな。',
    pictureQuestion:
      '上と 下を 1つずつ くみに しよう。\nくみに ならないのは どこかな。',
    why: `${first}と くみに なる ぶんは 同じ 数だね。だから ${second}と ${getOperationName(formula)}が できるよ。`,
    elaboration:
      '人と ものは、そのままでは 計算できないね。1つずつ くみに して、同じ ものの 数に おきかえるんだ。',
    takeaway: '1つずつ くみに して 考えよう。',
    smallExample:
      '3人に 1こずつ あめを あげると、あめは いくつ いるかな。人と 同じ 数だね。',
  };
};

export const describeOrdinal: DescribeStep = ({relation, formula}) => {
  const own = listSignedTerms(relation.formula).find(
    term => term.formula === 1,
  );
  const whyOfOwn =
    own?.sign === 1
      ? '数に 入って いない 1人が いるよ。図で たしかめて、1を わすれずに 式に しよう。'
      : 'どちらから 数えても 入る 1人が いるよ。2かい 数えないように 式に しよう。';
  return {
    notice: 'その 人は、どの 数に 入って いるかな。',
    pictureQuestion:
      'ならんで いる ようすを ○で かいたよ。\n求めるのは どこかな。',
    why: own
      ? whyOfOwn
      : `「何ばんめ」は、その 人までの 数だね。かさなりが ないから、${getOperationName(formula)}だよ。`,
    elaboration:
      '「何ばんめ」には その 人も 入るけれど、「前に 何人」「うしろに 何人」には 入らないんだ。',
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
    elaboration:
      '1時間は 60分だね。ちょうどの 時こくで 区切ると、数えやすく なるよ。',
    takeaway: 'ちょうどの 時こくで 区切ろう。',
    smallExample: '時計の 長い はりを、5分ずつ ゆびで 動かして みよう。',
  };
};

export const describeInterval: DescribeStep = ({formula}) => ({
  notice: 'ものの 数と、あいだの 数は 同じかな。',
  pictureQuestion: '少ない 数で 図に したよ。\nあいだは いくつ あるかな。',
  why:
    listSignedTerms(formula).length > 1
      ? 'まっすぐ ならべると、あいだの 数は ものの 数より 1 少ないよ。'
      : 'わに すると はしが つながるから、あいだの 数は ものの 数と 同じだよ。',
  elaboration: '長さを きめるのは、ものの 数ではなくて、あいだの 数なんだ。',
  takeaway: 'あいだの 数を 図で たしかめよう。',
  smallExample: '手を ひらいて みよう。ゆびは 5本、ゆびの あいだは 4つだね。',
});

export const describeOverlap: DescribeStep = ({formula}) => ({
  notice: 'そのまま たすと、全体より 大きく なるかな。',
  pictureQuestion:
    'そのまま たした 大きさを 図に したよ。\n2かい 数えて いるのは どこかな。',
  why: `かさなる ところは 2かい 数えて いるね。その ぶん 全体は 小さいから、${getOperationName(formula)}だよ。`,
  elaboration:
    'かさなった ところは どちらにも 入って いるけれど、全体では 1かいだけ 数えるんだ。',
  takeaway: 'かさなりは 2かい 数えない。',
  smallExample:
    'えんぴつを 2本、先を 少し かさねて ならべると、かさねた ぶんだけ みじかく なるね。',
});

export const describeEqualize: DescribeStep = ({quantity}) => ({
  notice: '2つを 同じ 大きさの まとまりで 表せないかな。',
  pictureQuestion: '全体を 図に したよ。\n同じ 大きさの ところは どこかな。',
  why:
    quantity.unit.symbol === '倍'
      ? 'もとに する ほうを 1と みると、全体は 2つの 倍の 数を たした ぶんに なるよ。'
      : `ちがいの ぶんを なくして そろえると、全体が「${quantity.label}」に なるよ。`,
  elaboration:
    'わからない 数が 2つ あると こまるね。一方に そろえれば、わからない 数が 1つに なるんだ。',
  takeaway: '一方に そろえて 考えよう。',
  smallExample:
    'あめ 5こを、姉が 1こ 多く なるように 分けるよ。先に 1こ よけると、のこりを 2こずつに 分けられるね。',
});
