import {parseExpression, type Grade, type SingleFigure} from '@pintoku/common';
import Fraction from 'fraction.js';
import type {ExplanationDraft, StepDraft} from '../../explanation/types';
import {getDigit} from '../../math/decimals';
import {getLcm} from '../../math/integers';
import {createNumeral, readNumeral, type Numeral} from '../../math/numeral';
import {reduceExpression} from '../arithmetic/evaluation';
import {
  buildBlocksFigure,
  buildPlaceChart,
  listExponents,
} from '../arithmetic/placeValueFigures';
import {buildFractionBars} from '../fractions/figures';
import {getFractionParts} from '../fractions/moves';
import {formatUnitFraction} from '../fractions/steps';
import {
  formatQuantity,
  formatUnit,
  KNOWN_QUANTITY,
  listUnits,
  parseQuantity,
} from '../quantities/quantity';
import {getUnitsGrade, hasUnitFacts} from '../quantities/unitFacts';
import {NUMBER, parseNumber} from '../shortQuestions/ShortQuestionReader';
import {formatValue} from '../wording/answers';
import {getLatestGrade, getNumberGrade} from '../wording/gradeSpelling';
import {formatPlaceUnit, getPlaceName} from '../wording/places';

/** Numbers, expressions or quantities to put in order. */
export interface Comparables {
  /** Markup, as printed. */
  texts: string[];
  /** Their values; quantities are in `unit`. */
  numerals: Numeral[];
  unit: string;
  grade: Grade;
}

function readQuantities(sources: string[]): Comparables | null {
  const quantities = sources.map(parseQuantity);
  const units = listUnits(quantities);
  if (!units || !hasUnitFacts(units)) {
    return null;
  }
  const smallest = units.at(-1)!;
  return {
    texts: quantities.map(formatQuantity),
    numerals: quantities.map(({value}) =>
      createNumeral(value.div(smallest.size)),
    ),
    unit: formatUnit(smallest),
    grade: getUnitsGrade(units),
  };
}

export function readComparables(sources: string[]): Comparables | null {
  if (sources.every(source => new RegExp(`^${KNOWN_QUANTITY}$`).test(source))) {
    return readQuantities(sources);
  }
  const numerals = sources.flatMap(source => {
    if (new RegExp(`^${NUMBER}$`).test(source)) {
      return parseNumber(source);
    }
    const expression = parseExpression(
      source.replace(new RegExp(NUMBER, 'g'), text => parseNumber(text).latex),
    );
    const reduced = expression && reduceExpression(expression);
    return (reduced && readNumeral(reduced.rest)) ?? [];
  });
  const texts = sources.map(source =>
    /[一-鿿]/.test(source) ? source : formatValue(source),
  );
  return numerals.length === sources.length
    ? {texts, numerals, unit: '', grade: 'E1'}
    : null;
}

interface Method {
  grade: Grade;
  notice: string;
  question: string;
  picture?: SingleFigure;
  /** What decides the order. */
  rule: string;
  reason: string;
  simplerExplanation: string;
  figure?: SingleFigure;
  takeaway: string;
}

function describePlaceMethod({texts, numerals}: Comparables): Method {
  const values = numerals.map(numeral => numeral.value);
  const exponent = listExponents(values).find(
    each => new Set(values.map(value => getDigit(value, each))).size > 1,
  );
  const isCountable = values.every(value => value.d === 1n && value.lte(10));
  const counters: SingleFigure = {
    type: 'counters',
    rows: values.map((value, index) => ({
      label: `${value}`,
      runs: [{count: Number(value), tone: index % 2 ? 'secondary' : 'primary'}],
    })),
  };
  const placeRule =
    exponent === undefined
      ? 'どの 位の 数字も 同じだね。'
      : `はじめて 数字が ちがう ${getPlaceName(exponent)}から きまるよ。`;
  return {
    grade: getNumberGrade(values),
    notice: `${texts[0]}と ${texts[1]}は、${isCountable ? '1から 数えると どちらが あとに 出て くる' : 'どの 位から くらべると いい'}かな。`,
    question: isCountable
      ? 'はしを そろえて ならべたよ。\nながく のびて いるのは どれかな。'
      : '大きい 位から 順に 見よう。\n数字が ちがう 位は あるかな。',
    picture: isCountable
      ? counters
      : (values.length === 2 && buildBlocksFigure(values)) ||
        buildPlaceChart(values),
    rule: isCountable ? 'れつが ながい ほど、大きい 数だよ。' : placeRule,
    reason: isCountable
      ? '1こずつ くみに して いくと、大きい 数の ほうが あまるからだよ。'
      : exponent === undefined
        ? `どの 位の 数字も 同じなら、どちらも ${values[0]}で、大きさに ちがいが ないからだよ。`
        : exponent === listExponents(values).at(-1)
          ? `上の 位は どれも 同じで、ちがうのは ${getPlaceName(exponent)}だけだからだよ。`
          : `${getPlaceName(exponent)}より 下の 位を ぜんぶ あわせても、${formatPlaceUnit(exponent)}には とどかないよ。だから、${getPlaceName(exponent)}だけで きまるんだ。`,
    simplerExplanation: isCountable
      ? `あめ ${values[0]}こと あめ ${values[1]}こでは、どちらが たくさん あるかな。`
      : values.every(value => value.d === 1n)
        ? `${values[0]}円と ${values[1]}円の お金で 考えよう。大きい お金から 順に くらべて みてね。`
        : `${values[0]}Lと ${values[1]}Lの 水で 考えよう。大きい ますに 入る 分から 順に くらべて みてね。`,
    figure: isCountable
      ? counters
      : buildPlaceChart(values, exponent === undefined ? [] : [exponent]),
    takeaway: isCountable
      ? 'ならべると 大きさが わかるね。'
      : '大きい 位から 順に くらべよう。',
  };
}

function describeFractionMethod({numerals}: Comparables): Method {
  const terms = numerals.map(getFractionParts);
  const denominator = getLcm(...terms.map(term => term.denominator));
  const unit = formatUnitFraction(denominator);
  const counts = numerals.map(
    ({latex, value}) => `${formatValue(latex)}は${value.mul(denominator)}こ`,
  );
  const isAligned = terms.every(term =>
    [1, denominator].includes(term.denominator),
  );
  const hasSameNumerator =
    !isAligned &&
    numerals.every(
      ({parts}) => parts?.whole === 0 && parts.numerator === terms[0].numerator,
    );
  const shared = {
    notice: `${formatValue(numerals[0].latex)}と${formatValue(numerals[1].latex)}を分数で見ると、1こ分の大きさは同じかな。`,
    picture: buildFractionBars(terms),
  };
  return hasSameNumerator
    ? {
        ...shared,
        grade: 'E4',
        question: `分子はどれも${terms[0].numerator}だね。\n分ける数が多くなると、1こ分の大きさはどうなるかな。`,
        rule: 'こ数が同じだから、分母が小さいほど1こ分が大きく、分数も大きいよ。',
        reason:
          '同じケーキを少ない人数で分けるほど、1切れは大きくなるからだよ。',
        simplerExplanation: `同じケーキを${terms[0].denominator}人で分けた1切れと、${terms[1].denominator}人で分けた1切れを思いうかべて、くらべてみよう。`,
        figure:
          buildFractionBars(terms) ??
          buildPlaceChart(terms.map(term => new Fraction(term.denominator))),
        takeaway: '分子が同じなら、分母が小さいほうが大きいよ。',
      }
    : {
        ...shared,
        grade: isAligned ? 'E3' : 'E5',
        question: isAligned
          ? `それぞれ、${unit}の何こ分かな。`
          : '分母をそろえると、分子でくらべられるね。\n分母はいくつにそろえるといいかな。',
        rule: `${unit}のこ数でくらべよう。${counts.join('、')}だね。`,
        reason: `1こ分の大きさを${unit}にそろえると、こ数が多いほうが大きいといえるからだよ。`,
        simplerExplanation: `1まいを${denominator}切れに分けたピザで考えよう。${formatValue(numerals[0].latex)}と${formatValue(numerals[1].latex)}は、それぞれ何切れ分かな。`,
        figure: buildFractionBars(terms, denominator) ?? {
          type: 'expression',
          lines: numerals.map(({latex, value}) => ({
            text: `$${latex}=\\frac{\\markA{${value.mul(denominator)}}}{${denominator}}$`,
          })),
        },
        takeaway: '分母をそろえて、分子でくらべよう。',
      };
}

/** The slides that lead to the order, ending in `question`. Written for spellDraftForGrade. */
export function buildComparisonDraft(
  comparables: Comparables,
  question: string,
): Pick<
  ExplanationDraft,
  'hints' | 'steps' | 'simplerExplanations' | 'alternativeMethod'
> & {grade: Grade; takeaway: string} {
  const {texts, numerals, unit} = comparables;
  const method = (
    numerals.some(numeral => numeral.parts)
      ? describeFractionMethod
      : describePlaceMethod
  )(comparables);
  const rewrites = texts.flatMap((text, index) => {
    const plain = formatValue(numerals[index].latex) + unit;
    return text === plain ? [] : {text, plain};
  });
  const goal = unit ? `単位を ${unit}に そろえる` : '1つの 数に なおす';
  const rewritingSteps: StepDraft[] = rewrites.slice(0, 1).map(({text}) => ({
    title: goal,
    body: `${goal}と くらべられるよ。\n${rewrites
      .slice(0, 2)
      .map(rewrite => `${rewrite.text}は ${rewrite.plain}`)
      .join('、')}`,
    narration: '書き方がちがうままだと比べにくいから、同じ書き方にそろえよう。',
    reason: `${text}の ままでは、見えて いる 数字だけで 大きさを きめられないからだよ。`,
    figure: {
      type: 'table',
      rows: texts.map((each, index) => [
        each,
        {text: formatValue(numerals[index].latex) + unit, isHighlighted: true},
      ]),
    },
  }));
  return {
    grade: getLatestGrade(comparables.grade, method.grade),
    hints: [
      {
        title: 'くらべかたを 考えよう',
        body:
          rewrites.length > 0
            ? `${rewrites[0].text}は、${goal}と いくつかな。`
            : method.notice,
        narration:
          'ぱっと見た数字だけで決めないで、何を見ればいいかを考えよう。',
        figure: {type: 'table', rows: [texts]},
      },
      {
        title: 'ならべて みよう',
        body: method.question,
        narration: '同じ大きさのものどうしを比べるのが、こつだよ。',
        figure: method.picture ?? {
          type: 'table',
          rows: texts.map(text => [text]),
        },
      },
    ],
    steps: [
      ...rewritingSteps,
      {
        title: 'くらべる',
        body: `${method.rule}\n${question}`,
        narration: '上と下を見比べよう。どこにちがいがあるかな。',
        reason: method.reason,
        figure: method.figure,
      },
    ],
    takeaway: method.takeaway,
    simplerExplanations: [
      method.simplerExplanation,
      `${texts[0]}と ${texts[1]}を、テープの 図に かいて くらべて みよう。`,
    ],
    alternativeMethod: `数直線に ${texts[0]}や ${texts[1]}の しるしを つけても いいよ。右に ある ほど 大きいね。`,
  };
}
