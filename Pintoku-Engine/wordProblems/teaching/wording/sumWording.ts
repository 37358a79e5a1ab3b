import {listQuantities, listSignedTerms} from '../../model/formula';
import type {Formula, Relation} from '../../model/types';
import {getLabel, getOperationName} from '../Presenter';
import {getComparative} from './comparatives';
import type {DescribeStep} from './types';

/** The three amounts of a comparison, whichever way the relation is written. */
export function splitComparison({
  result,
  formula,
}: Relation): Record<'larger' | 'smaller' | 'difference', Formula> {
  const [first, second = {formula: 0, sign: 1}] = listSignedTerms(formula);
  if (
    second.sign < 0 &&
    !/^(?:ちがい|差|面積の 差)$/.test(getLabel(second.formula))
  ) {
    return {larger: first.formula, smaller: second.formula, difference: result};
  }
  const [larger, smaller] =
    second.sign > 0 ? [result, first.formula] : [first.formula, result];
  return {larger, smaller, difference: second.formula};
}

export const describeCombine: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => {
  const [first, ...rest] = listSignedTerms(formula).map(term =>
    presenter.formatValue(term.formula),
  );
  const [namedFirst, ...namedRest] = listSignedTerms(formula).map(term =>
    presenter.formatNamedValue(term.formula),
  );
  const namedParts =
    rest.length > 1
      ? `${first}や ${rest[0]}など ${rest.length + 1}つの 数`
      : `${namedFirst}と ${namedRest[0]}`;
  const parts =
    rest.length > 2
      ? `${first}や ${rest[0]}など`
      : [first, ...rest].join('と ');
  return quantity === relation.result
    ? {
        notice: 'どれと どれを あわせるのかな。',
        pictureQuestion: `${parts}を ならべたよ。\n求めるのは、図の どこかな。`,
        why: `${parts}を ひとつに まとめるから、たし算だよ。`,
        elaboration: `${namedParts}を あわせた ものが「${quantity.label}」だね。あわせた 大きさを 求めるから、たし算なんだ。`,
        takeaway: '全体を 求める ときは たし算。',
        smallExample: `右手に あめが 2こ、左手に 1こ あったら、あわせた 数は $2+1$だね。この お話も、${parts}を あわせる ところは 同じだよ。`,
      }
    : {
        notice: '全体に あたるのは どれかな。',
        pictureQuestion: `全体は ${first}だね。\nわからないのは、どの 部分かな。`,
        why: `全体の ${first}から、わかって いる 部分を のぞくから、ひき算だよ。`,
        elaboration: `${namedFirst}の 中には、${(rest.length > 1 ? rest : namedRest).join('と ')}も 入って いるね。それを のぞいた のこりが「${quantity.label}」だから、ひき算なんだ。`,
        takeaway: '部分を 求める ときは ひき算。',
        smallExample: `赤と 白の 玉が 全部で 3こ あって、赤が 1こなら、白の 数は $3-1$だね。この お話では、${first}が 全部に あたるよ。`,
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
  const verbs =
    quantity.unit.dimension === 'temperature'
      ? ['上がった', '下がった']
      : ['ふえた', 'へった'];
  const pastVerb = verbs[Number(changes[0].sign < 0)];
  const listChangeLabels = (sign: number) =>
    changes
      .filter(term => term.sign === sign)
      .map(term => `「${getLabel(term.formula)}」`)
      .join('と');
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
        ? `${listChangeLabels(1)}は ふえるから たして、${listChangeLabels(-1)}は へるから ひくよ。お話の 順に 計算すると「${quantity.label}」に なるんだ。`
        : `${presenter.formatNamedValue(start.formula)}から、${listChangeLabels(changes[0].sign)}の ぶんだけ ${pastVerb}ね。その あとの「${quantity.label}」を 求めるから、${operation}なんだ。`,
      takeaway: isMixed
        ? 'お話の 順に 式に しよう。'
        : `${pastVerb} あとは ${operation}。`,
      smallExample: `あめが 3こ あって、1こ ${changes[0].sign > 0 ? 'もらったら $3+1$' : 'たべたら $3-1$'}だね。この お話は、${startText}から はじまるよ。`,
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
      elaboration: isMixed
        ? `${end}は、お話の おわりの 数だね。「${quantity.label}」まで まきもどすから、ふえる・へるが ぎゃくに なるんだ。`
        : `${end}は、${changed} ${pastVerb} あとの 数だね。「${quantity.label}」は それより ${changes[0].sign > 0 ? '小さい' : '大きい'}はずだから、${operation}なんだ。`,
      takeaway: 'ことばだけで きめず、図に しよう。',
      smallExample: `あめを 1こ ${changes[0].sign > 0 ? 'もらったら' : 'たべたら'} 3こに なったよ。はじめの 数は $3${changes[0].sign > 0 ? '-' : '+'}1$だね。この お話も、${end}から もとに もどそう。`,
    };
  }
  return {
    notice: `${startText}から ${end}に、どう かわったかな。`,
    pictureQuestion:
      'かわった ぶんを「?」に したよ。\nどこと どこの ちがいかな。',
    why: `かわる 前と あとの ちがいが「${quantity.label}」だから、ひき算を 使うよ。`,
    elaboration: `${presenter.formatNamedValue(start.formula)}が ${end}に なったね。${changes.length > 1 ? 'わかって いる ふえ方や へり方では うまらない' : 'その'} ちがいが「${quantity.label}」だから、ひき算で 求めるんだ。`,
    takeaway: 'かわった ぶんは、前と あとの ちがい。',
    smallExample: `3こ あった あめが ${changes[0].sign > 0 ? '5こに なって いたら、ふえた 数は $5-3$' : '2こに なって いたら、へった 数は $3-2$'}だね。この お話では、${startText}と ${end}を くらべよう。`,
  };
};

export const describeCompare: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => {
  const {difference} = splitComparison(relation);
  // The wording takes the first term as the standard and the second as the difference.
  const terms = listSignedTerms(formula)
    .map(term => term.formula)
    .sort(
      (left, right) =>
        Number(left === difference) - Number(right === difference),
    );
  const [first, second] = terms.map(term => presenter.formatValue(term));
  const [namedFirst, namedSecond] = terms.map(term =>
    presenter.formatNamedValue(term),
  );
  const operation = getOperationName(formula);
  const comparative = getComparative(quantity, operation === 'たし算');
  const common = {
    notice: `${getComparative(listQuantities(formula)[0], true)}のは どちらかな。`,
    takeaway: 'どちらが 大きいか、先に たしかめよう。',
  };
  return quantity === difference
    ? {
        ...common,
        pictureQuestion:
          'はしを そろえて ならべたよ。\nちがいは、図の どこかな。',
        why: `${first}から、${second}と 同じ ぶんを のぞくと ちがいが のこるから、ひき算だよ。`,
        elaboration: `${namedFirst}と ${namedSecond}を ならべると、はみ出した ところが ちがいだね。同じ ところを とりのぞくから、ひき算なんだ。`,
        smallExample: `あめ 3こと ガム 2こを ならべると、あめが はみ出すね。式は $3-2$で、${first}と ${second}でも 同じように くらべられるよ。`,
      }
    : {
        ...common,
        pictureQuestion: `はしを そろえて ならべたよ。\n「?」は ${first}より 大きいかな。`,
        why: `「${quantity.label}」は ${first}より ${second} ${comparative.replace(/な$/, 'だ')}から、${operation}だよ。`,
        elaboration: `「${quantity.label}」は、${namedFirst}より ${comparative.replace(/な$/, 'の')} ほうだね。ちがいの ${second}の ぶんだけ ${operation === 'たし算' ? 'ふやす' : 'へらす'}から、${operation}なんだ。`,
        smallExample: `3こより 1こ ${operation === 'たし算' ? '多い 数は $3+1$' : 'すくない 数は $3-1$'}だね。この お話では、${first}を もとに して 考えよう。`,
      };
};

export const describeShortage: DescribeStep = (
  {relation, quantity, formula},
  presenter,
) => ({
  notice: 'いる ぶんと、ある ぶんは どれかな。',
  pictureQuestion: 'いる ぶんを 全体に したよ。\nたりないのは どこかな。',
  why:
    quantity === relation.result
      ? 'いる ぶんから、もう ある ぶんを のぞくと たりない ぶんに なるから、ひき算だよ。'
      : `ある ぶんと たりない ぶんで、いる ぶんに なるね。だから ${getOperationName(formula)}だよ。`,
  elaboration: `${listSignedTerms(relation.formula)
    .slice(1)
    .map(term => `「${getLabel(term.formula)}」`)
    .join(
      'と',
    )}に「${relation.result.label}」を つぎたすと、ちょうど「${getLabel(listSignedTerms(relation.formula)[0].formula)}」に とどくね。だから「${quantity.label}」は ${getOperationName(formula)}で 求めるんだ。`,
  takeaway: 'たりない ぶんは、ちがいの こと。',
  smallExample: `あめが 3こ いるのに 2こしか なかったら、たりない 数は $3-2$だね。この お話の ${presenter.formatValue(listQuantities(formula)[0])}は、どの 数に あたるかな。`,
});

export const describeEqualize: DescribeStep = (
  {quantity, formula},
  presenter,
) => {
  const [first, second] = listQuantities(formula).map(operand =>
    presenter.formatValue(operand),
  );
  const isMultiple = quantity.unit.symbol === '倍';
  return {
    notice: '2つを 同じ 大きさの まとまりで 表せないかな。',
    pictureQuestion: isMultiple
      ? '2本の テープを あわせた ものが 全体だね。\n全体は、みじかい ほうの いくつ分かな。'
      : `2本 あわせて ${first}だね。\n2本の 長さを そろえるには、どう すれば いいかな。`,
    why: isMultiple
      ? `もとに する ほうを 1と みると、もう一方は ${first}。全体は その 2つを たした ぶんに なるよ。`
      : `ちがいの ぶんを なくして そろえると、全体が「${quantity.label}」に なるよ。`,
    elaboration: isMultiple
      ? `全体には、${first}の ほうだけで なく、もとに する ほうの 1つ分も 入って いるね。だから 1を たすんだ。`
      : `全体の ${first}${getOperationName(formula) === 'たし算' ? `に ちがいの ${second}を たす` : `から ちがいの ${second}を ひく`}と、2つが 同じ 大きさに そろうね。そろえば、2で わって 1つ分を 求められるんだ。`,
    takeaway: '一方に そろえて 考えよう。',
    smallExample: isMultiple
      ? 'あめ 6こを、姉が 妹の 2倍に なるように 分けるよ。妹の ぶんの 3つ分が 6こだから、妹は $6÷3$だね。'
      : 'あめ 5こを、姉が 1こ 多く なるように 分けるよ。先に 1こ よけると、のこりを 2こずつに 分けられるね。',
  };
};
