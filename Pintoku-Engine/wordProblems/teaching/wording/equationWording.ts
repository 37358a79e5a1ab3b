import {Polynomial} from '../../../math/Polynomial';
import {
  writeAlgebra,
  writeArithmetic,
  writePolynomial,
} from '../../model/evaluateFormula';
import {isOperation, listRelatedQuantities} from '../../model/formula';
import {catchFailure, ReadingFailure} from '../../model/ReadingFailure';
import type {
  Equation,
  Formula,
  Meaning,
  Quantity,
  Relation,
  Step,
  Written,
} from '../../model/types';
import {
  formatWordFormula,
  getLabel,
  hasName,
  type Presenter,
} from '../Presenter';
import {formatWordEquation, quoteSentence} from './formulaWording';

/** What to notice first, by the meaning of a relation in the equation's model. */
const NOTICES: Partial<Record<Meaning, string>> = {
  shortage: '2つの場合で、変わらない量は何だろう。',
  concentration: '混ぜる前と後で、変わらない重さは何だろう。',
  age: '年がたつと、年れいはそれぞれどう変わるだろう。',
  road: '道をはしに寄せると、残りはどんな形になるだろう。',
  passage: '通り終わるまでに、列車の先頭はどれだけ進むだろう。',
  speed: '等しいといえるのは、道のりと時間のどちらだろう。',
  proportion: '同じ比になるのは、どの量とどの量だろう。',
  percent: 'それぞれの割合は、何をもとにしているだろう。',
};

/** Why the other quantities are written as they are, by the relation that gives them. */
const EXPRESSION_FACTS: Partial<Record<Meaning, string>> = {
  shortage:
    '余るときは余る分だけ、たりないときはたりない分だけ、計算した数と実際の数がずれるね。',
  groups: '1つ分の量に個数をかけると、それぞれの合計を表せるね。',
  speed: '道のり＝速さ×時間、時間＝道のり÷速さ を使って、残りの量を表そう。',
  concentration:
    '溶けている量は、全体の重さ×濃度。混ぜてもうすめても、その合計は変わらないね。',
  percent: 'もとにする量に割合をかけると、その部分の量を表せるね。',
  average: '平均に個数をかけると、合計を表せるね。',
  passage: '最後の車両が出るまでに、先頭は列車の長さの分も余分に進むね。',
  age: '同じ年数がたつと、だれもが同じだけ年をとるね。',
  road: '道をはしに寄せても、残りの面積は変わらない。残りは1つの長方形になるね。',
};

function listUsedRelations({solution}: Presenter): Relation[] {
  return [...solution.steps, ...solution.algebra!.equations].map(
    ({relation}) => relation,
  );
}

export function writeExpression(
  {solution}: Presenter,
  formula: Formula,
): string {
  return writeAlgebra(formula, quantity =>
    solution.algebra!.expressions.get(quantity)!,
  ).latex;
}

export function formatExpression(
  presenter: Presenter,
  formula: Formula,
): string {
  return presenter.formatValue(formula, writeExpression(presenter, formula));
}

export function isWrittenTwice(
  {result, meaning}: Relation,
  {solution}: Presenter,
): boolean {
  return solution.steps.some(
    ({relation, quantity}) =>
      relation.result === result &&
      quantity === result &&
      relation.meaning === meaning,
  );
}

export function getEquationNotice(presenter: Presenter): string {
  const relations = listUsedRelations(presenter);
  const isSystem = presenter.solution.algebra!.equations.length > 1;
  const byMeaning = Object.entries(NOTICES).find(
    ([meaning]) =>
      relations.some(relation => relation.meaning === meaning) &&
      !(isSystem && meaning === 'speed'),
  );
  return (
    relations.map(({insight}) => insight?.notice).find(Boolean) ??
    byMeaning?.[1] ??
    (isSystem
      ? '等しい関係を2つ見つけられるかな。'
      : '何と何が等しいといえるだろう。')
  );
}

function listLetteredSteps({solution}: Presenter): Step[] {
  return solution.steps.filter(
    ({quantity}) =>
      solution.algebra!.expressions.get(quantity)!.value.letters.length > 0,
  );
}

/** The idea behind the table of expressions, and how its first rows come about. */
export function describeExpressions(presenter: Presenter): {
  fact: string;
  reason: string;
} {
  const {steps} = presenter.solution;
  const lettered = listLetteredSteps(presenter);
  const sentences = (lettered.length > 0 ? lettered : steps)
    .slice(0, 2)
    .map(
      ({quantity, formula}) =>
        `「${quantity.label}」は「${formatWordFormula(formula, true)}」だから、${formatExpression(presenter, quantity)}と表せる`,
    );
  const fact =
    steps.map(({relation}) => relation.insight?.fact).find(Boolean) ??
    steps.map(({relation}) => EXPRESSION_FACTS[relation.meaning]).find(Boolean);
  return {
    fact: fact ?? `${sentences[0]}ね。`,
    reason: `${sentences.join('ね。')}んだ。`,
  };
}

/** What makes the two sides of `equation` equal: briefly for the slide, and in full for the tutor. */
export function describeEquality(
  presenter: Presenter,
  {relation, latex}: Equation,
): {fact: string; reason: string} {
  const {meaning, result, formula, insight} = relation;
  const [left, right] = latex.split('=').map(side => `$${side}$`);
  if (meaning === 'proportion') {
    const [b, c, a, d] = listRelatedQuantities(relation).map(
      ({label}) => `「${label}」`,
    );
    return {
      fact: '対応する2つの量の比は等しいね。',
      reason: `${a}と${b}の比が、${c}と${d}の比に等しいからだよ。左右で、同じ順にならべるんだ。`,
    };
  }
  if (meaning === 'phrase') {
    const sentence = quoteSentence(relation);
    return {
      fact: '問題文の関係を、そのまま等式にできるね。',
      reason: `${sentence ? `「${sentence}」` : '問題文'}を式にすると、${left}と${right}が等しいことになるからだよ。`,
    };
  }
  if (isWrittenTwice(relation, presenter)) {
    return {
      fact: `「${result.label}」は、どちらの表し方でも同じだね。`,
      reason: `${left}も${right}も、同じ「${result.label}」を表しているから、等号で結べるんだ。`,
    };
  }
  if (!isOperation(formula)) {
    const fact = `「${result.label}」と「${getLabel(formula)}」は等しい`;
    return {
      fact: `${fact}ね。`,
      reason: `問題文より${fact}から、それぞれを表す${left}と${right}を等号で結べるんだ。`,
    };
  }
  const statement =
    meaning === 'function'
      ? ''
      : `${meaning === 'pythagoras' ? '三平方の定理より、' : ''}${formatWordEquation(relation, true)}だね。`;
  return {
    fact: insight?.fact ?? statement,
    reason: `${statement || insight!.fact}「${result.label}」は${formatExpression(presenter, result)}だから、${left}と${right}が等しくなるんだ。`,
  };
}

/** The first expression with a number in place of each letter. */
function describeTrial(presenter: Presenter): string {
  const {unknowns, equations} = presenter.solution.algebra!;
  const trials = unknowns.map(unknown => {
    const size = presenter.getSize(unknown);
    const place = 10 ** Math.floor(Math.log10(size || 1));
    return Polynomial.from(size === place ? 2 * place : place).withDecimals();
  });
  const expandQuantity = (quantity: Quantity): Written => {
    const step = listLetteredSteps(presenter).find(
      other => other.quantity === quantity,
    );
    if (unknowns.includes(quantity)) {
      return writePolynomial(trials[unknowns.indexOf(quantity)]);
    }
    return step
      ? writeArithmetic(step.formula, expandQuantity)
      : presenter.write(quantity);
  };
  const {relation} =
    equations.findLast(
      equation => !unknowns.includes(equation.relation.result),
    ) ?? equations[0];
  const {quantity = relation.result, formula = relation.formula} =
    listLetteredSteps(presenter)[0] ?? {};
  const conditions = unknowns
    .map(
      (unknown, index) =>
        `「${unknown.label}」が${presenter.formatValue(unknown, `${trials[index]}`)}`,
    )
    .join('、');
  const written = catchFailure(() => writeArithmetic(formula, expandQuantity));
  return written instanceof ReadingFailure ||
    (formula === relation.formula && relation.meaning === 'proportion')
    ? `もし${conditions}だったら、問題文の条件に合うかを調べてみよう。そのときの計算の数を文字にかえると、式になるよ。`
    : `もし${conditions}なら、${hasName(quantity) ? `「${quantity.label}」は` : '問題文の計算は'}$${written.latex}$だね。ためした数を文字に書きかえると、そのまま式になるよ。`;
}

export function listEquationSimplifications(presenter: Presenter): string[] {
  const [left, right] = presenter.solution
    .algebra!.equations.at(-1)!
    .latex.split('=');
  return [
    describeTrial(presenter),
    left.includes(':')
      ? `$1:2$と$3:6$は、どちらも後ろが前の2倍だから等しい比だね。$${left}$と$${right}$も、同じ関係になっているんだ。`
      : `方程式は、つり合っているてんびんと同じだよ。左の皿の$${left}$と右の皿の$${right}$がつり合うような数をさがしているんだ。`,
  ];
}

export function describeEquationAlternative(presenter: Presenter): string {
  const {unknowns, equations, degree} = presenter.solution.algebra!;
  const [first, second] = unknowns.map(({label}) => `「${label}」`);
  const {meaning, result} = equations[0].relation;
  const other = listLetteredSteps(presenter).find(
    ({quantity, relation}) =>
      relation.meaning !== 'phrase' &&
      quantity.unit.dimension === unknowns[0].unit.dimension,
  );
  if (second) {
    return `①を使って${second}を$x$の式で表すと、${first}だけの一次方程式にして解くこともできるよ。`;
  }
  if (meaning === 'proportion') {
    return `わかっている2つの数から、一方の比が他方の何倍かを調べて、${first}を求める方法もあるよ。`;
  }
  if (meaning === 'shortage' || (other && degree === 1)) {
    return `「${(meaning === 'shortage' ? result : other!.quantity).label}」のほうを$x$として方程式をつくることもできるよ。式は変わっても、最後の答えは同じになるんだ。`;
  }
  return `${first}に数を順にあてはめて、$${equations[0].latex.replace('=', '$と$')}$が等しくなるところをさがす方法もあるよ。`;
}
