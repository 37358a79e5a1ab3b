import type {SingleFigure} from '@pintoku/common';
import type {StepDraft} from '../../explanation/types';
import {isWholeNumeral} from '../../math/numeral';
import {buildWorkingFigure, stackFigures} from '../arithmetic/figures';
import {buildCombinedBar, buildFractionBars} from './figures';
import {
  formatParts,
  isScalingByWhole,
  joinTerms,
  type FractionMove,
} from './moves';

/** No text gives the move's result, so that any move can be left to the child. */
interface MoveWording extends Omit<StepDraft, 'figure'> {
  /** Labels the move in a figure of the working. */
  note: string;
  picture?: SingleFigure;
}
type MoveOf<Kind> = Extract<FractionMove, {kind: Kind}>;

export function formatUnitFraction(denominator: number): string {
  return `$\\frac{1}{${denominator}}$`;
}

function describeRewrite({changes}: MoveOf<'rewrite'>): MoveWording {
  const equalities = changes
    .slice(0, 3)
    .map(({from, to}) => `$${from.latex}=${to}$`);
  const [{from, to}] = changes;
  const {parts} = from;
  if (parts) {
    return {
      title: '仮分数になおす',
      note: '仮分数に',
      body: `整数の部分も分数にまとめると、分子と分母だけで計算できるよ。${equalities.join('、')}`,
      narration: `整数の${parts.whole}は、${formatUnitFraction(parts.denominator)}が${parts.whole * parts.denominator}個分。分子の${parts.numerator}と合わせて、仮分数にしよう。`,
      reason: `$${from.latex}$は${formatUnitFraction(parts.denominator)}が$${parts.denominator}×${parts.whole}+${parts.numerator}$こ分だから、$${to}$と同じ大きさだよ。`,
    };
  }
  const source = isWholeNumeral(from) ? '整数' : '小数';
  return {
    title: '分数にそろえる',
    note: '分数に',
    body: `${source}も分数で表すと、分数どうしの計算になるよ。${equalities.join('、')}`,
    narration: `${from.latex}は、$${to}$と同じ大きさだね。書き方を変えただけで、大きさは変わらないよ。`,
    reason: `${source}は、いつでもぴったり分数で表せるよ。${from.latex}を$${to}$にすれば、分数の計算のしかたがそのまま使えるんだ。`,
  };
}

function describeCombine({terms, operators}: MoveOf<'combine'>): MoveWording {
  const {denominator} = terms[0];
  const unit = formatUnitFraction(denominator);
  const numerators = `$${joinTerms(
    terms.map(term => term.numerator),
    operators,
  )}$`;
  const hasWholes = terms.some(term => term.whole > 0);
  const isAddition = operators[0] === '+';
  const verb = operators.length > 1 ? '計算する' : isAddition ? 'たす' : 'ひく';
  return {
    title: hasWholes ? '整数と分数に分けて計算' : `分子どうしを${verb}`,
    note: `分子を${verb}`,
    body: hasWholes
      ? `同じ大きさのものどうしで計算するよ。整数は$${joinTerms(
          terms.map(term => term.whole),
          operators,
        )}$、${unit}は${numerators}こ分。`
      : `どれも${unit}の集まりだから、そのこ数を${numerators}で計算するよ。分母は${denominator}のまま。`,
    narration: `${hasWholes ? '整数は整数どうし、分数は分数どうしで計算しよう。' : ''}${unit}が何個分になるかを考えるよ。1個分の大きさは変わらないから、分母はそのままだね。`,
    reason: `分母の${denominator}は「1を${denominator}等分した」という1こ分の大きさ、分子はそのこ数だよ。かわるのはこ数だけだから、分子だけ計算するんだ。`,
    picture: buildCombinedBar(terms, isAddition),
  };
}

function describeJoin({chain}: MoveOf<'join'>): MoveWording {
  if (!isScalingByWhole(chain)) {
    return {
      title: '分母どうし、分子どうし',
      note: '1つの分数に',
      body: '分母どうしをかけると1を何等分したかが、分子どうしをかけるとそのいくつ分かがわかるよ。',
      narration:
        '分母は分母どうし、分子は分子どうしをかけるよ。約分できるかもしれないから、かけ算の形のまま書いておこう。',
      reason:
        '1の正方形をたてと横に分けると、ます目の数は分母どうしの積、色をぬるますの数は分子どうしの積になるからだよ。',
    };
  }
  const [{parts}, {latex: whole}] = chain.operands;
  const unit = formatUnitFraction(parts!.denominator);
  return chain.operators[0] === '×'
    ? {
        title: `分子に${whole}をかける`,
        note: '分子にかける',
        body: `${unit}のこ数が${whole}倍になるから、分母はそのままで、分子に${whole}をかけるよ。`,
        narration: `1個分の大きさは変わらずに、個数だけが${whole}倍になるね。個数を表すのは分子だよ。`,
        reason: `分母にも${whole}をかけると、もとと同じ大きさにもどってしまうよ。ふえるのは${unit}のこ数だけなんだ。`,
      }
    : {
        title: `分母に${whole}をかける`,
        note: '分母にかける',
        body: `${unit}をさらに${whole}等分するから、分子はそのままで、分母に${whole}をかけるよ。`,
        narration: `${whole}等分すると、1個分がもっと細かくなるね。細かさを表すのは分母だよ。`,
        reason: `1を${parts!.denominator}等分したものをさらに${whole}等分すると、1を$${parts!.denominator}×${whole}$等分したことになるからだよ。`,
      };
}

export function describeFractionMove(move: FractionMove): MoveWording {
  switch (move.kind) {
    case 'rewrite':
      return describeRewrite(move);
    case 'commonDenominator': {
      const {from, denominator} = move;
      const denominators = [
        ...new Set(from.map(term => term.denominator)),
      ].join('と');
      const changed = from.find(term => term.denominator !== denominator)!;
      return {
        title: '通分する',
        note: '通分',
        body: `${denominators}の最小公倍数${denominator}に分母をそろえるよ。分母と分子に同じ数をかけても、大きさは変わらないね。`,
        narration: `$${formatParts({...changed, whole: 0})}$は、分母と分子に${denominator / changed.denominator}をかけるよ。これで、どれも${formatUnitFraction(denominator)}のいくつ分かで数えられるね。`,
        reason: `分母が${denominators}のままだと、1こ分の大きさがちがって数えられないよ。${denominator}等分にそろえると、同じ大きさのいくつ分になるんだ。`,
        picture: buildFractionBars(from, denominator),
      };
    }
    case 'borrow': {
      const {from, to, subtrahend} = move;
      const borrowed = from.whole - to.whole;
      const asFraction = `\\frac{${borrowed * from.denominator}}{${from.denominator}}`;
      return {
        title: `${borrowed}を分数にくずす`,
        note: `${borrowed}をくずす`,
        body: `このままでは$\\frac{${subtrahend}}{${from.denominator}}$がひけないから、整数の${borrowed}を$${asFraction}$にくずすよ。`,
        narration: `整数から${borrowed}をもらって、分数にするよ。$${formatParts(from)}$と$${formatParts(to)}$は、同じ大きさだね。`,
        reason: `$${borrowed}=${asFraction}$だから、くずしても大きさは同じだよ。ひき算の筆算のくり下がりと同じ考え方なんだ。`,
        picture: buildFractionBars([to]),
      };
    }
    case 'combine':
      return describeCombine(move);
    case 'reciprocal': {
      const [divisor] = move.divisors;
      const original = `$${formatParts(divisor)}$`;
      const reciprocal = `$\\frac{${divisor.denominator}}{${divisor.numerator}}$`;
      return {
        title: '逆数をかける',
        note: '逆数をかける',
        body: `わられる数とわる数の両方に${reciprocal}をかけると、わる数が1になるね。だから、わる数の逆数をかければいいよ。`,
        narration: `${original}で割ることは、分母と分子を入れかえた${reciprocal}をかけることと同じだよ。入れかえるのは、割る数だけだね。`,
        reason: `わり算は、両方に同じ数をかけても商が変わらないよ。${original}に${reciprocal}をかけると1で、1でわっても数はそのままだから、かけ算だけが残るんだ。`,
      };
    }
    case 'join':
      return describeJoin(move);
    case 'cancel': {
      const pairs = move.pairs
        .slice(0, 3)
        .map(
          ({numerator, denominator, divisor}) =>
            `${numerator}と${denominator}は${divisor}で`,
        );
      return {
        title: 'とちゅうで約分する',
        note: '約分',
        body: `${pairs.join('、')}われるね。かける前に約分すると、数が小さくなって楽だよ。`,
        narration: `分子と分母を見比べよう。${pairs[0]}割れるね。ななめの線で消して、割った後の数を書いておこう。`,
        reason:
          '分母と分子を同じ数でわっても、分数の大きさは変わらないよ。かけてから約分しても答えは同じだけど、先にするほうがまちがえにくいんだ。',
      };
    }
    case 'multiply':
      return {
        title: 'かけ算をする',
        note: 'かける',
        body: `もう約分できないから、かけ算を仕上げよう。分子は$${move.numerators.join('×')}$、分母は$${move.denominators.join('×')}$だね。`,
        narration: `残った数を、分子どうし、分母どうしでかけよう。${move.denominators.every(value => value === 1) ? '分母が1になったら、整数で答えるよ。' : ''}`,
        reason:
          '分子と分母に、同じ数でわれる組がもうないからだよ。あとは残った数をかけるだけで、いちばんかんたんな形になるんだ。',
      };
    case 'reduce': {
      const {from, divisor} = move;
      return {
        title: '約分する',
        note: `${divisor}で約分`,
        body: `${from.numerator}と${from.denominator}は、どちらも${divisor}でわれるね。分母と分子を同じ数でわっても、大きさは変わらないよ。`,
        narration: `答えは、分母ができるだけ小さい分数にするよ。分母と分子を、それぞれ${divisor}で割ってみよう。`,
        reason: `${formatUnitFraction(from.denominator)}を${divisor}こずつまとめて数えなおすだけだから、大きさは同じだよ。分母が小さいほうが、大きさがわかりやすいんだ。`,
      };
    }
    case 'carry': {
      const {numerator, denominator} = move.from;
      const target = numerator % denominator === 0 ? '整数' : '帯分数';
      return {
        title: move.from.whole > 0 ? '整数にくり上げる' : `${target}になおす`,
        note: `${target}に`,
        body: `${formatUnitFraction(denominator)}が${denominator}こ集まると1になるね。分子の${numerator}を${denominator}でわると、${target === '整数' ? '整数でいくつ分かがわかるよ' : '商が整数に、あまりが分子になるよ'}。`,
        narration: `分子の${numerator}の中に、${denominator}はいくつ入っているかな。その数だけ、整数の部分が増えるよ。`,
        reason: `$\\frac{${denominator}}{${denominator}}=1$だからだよ。${target}にすると、どのくらいの大きさかがすぐわかるね。`,
        picture: buildFractionBars([move.from]),
      };
    }
  }
}

/** One slide per move, from the expression `startLatex`. With `endsInBlank` the last result is a □. */
export function buildFractionSteps(
  startLatex: string,
  moves: FractionMove[],
  endsInBlank = true,
): StepDraft[] {
  return moves.map((move, index) => {
    const {note, picture, body, ...wording} = describeFractionMove(move);
    const before = moves[index - 1]?.latex ?? startLatex;
    const isOpen = endsInBlank && index === moves.length - 1;
    const working = buildWorkingFigure(before, [
      isOpen ? '□' : move.latex,
      note,
    ]);
    return {
      ...wording,
      body: isOpen ? `${body}\n$${startLatex}=□$` : body,
      figure: stackFigures(picture, working),
    };
  });
}
