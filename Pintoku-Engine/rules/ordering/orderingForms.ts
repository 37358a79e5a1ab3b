import {
  formatLatex,
  hasNodeType,
  type Expression,
  type FigureOf,
} from '@pintoku/common';
import type {Answer, ExplanationDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {formatList} from '../algebra/display';
import type {QuestionReader} from '../questions/QuestionReader';
import {buildNumberLine} from '../rewriting/figures';
import {buildChoiceAnswer, buildListAnswer} from '../wording/answers';

export interface Ordering {
  /** As listed in the problem. */
  items: Expression[];
  request: 'inequality' | 'ascending' | 'descending' | 'smallest' | 'largest';
  isByMagnitude: boolean;
}

const REQUEST_PATTERNS: Record<Ordering['request'], RegExp> = {
  ascending:
    /小さい(?:順|(?:方|ほう|もの)から順?)に?(?:左から)?,?(?:(?:並|なら)べ(?:かえ)?(?:なさい|よ))?/,
  descending:
    /大きい(?:順|(?:方|ほう|もの)から順?)に?(?:左から)?,?(?:(?:並|なら)べ(?:かえ)?(?:なさい|よ))?/,
  smallest: /(?:最も|もっとも|いちばん|一番)小さい数?/,
  largest:
    /(?:最も|もっとも|いちばん|一番)大きい数?|どちらが大きい|大きい(?:方|ほう)の?数?/,
  inequality:
    /大小(?:関係)?(?:を(?:比べ|くらべ)(?:なさい)?)?|(?:あてはまる)?不等号(?:を使って)?|(?<=[\d})])□(?=[-+\d\\(])/,
};

export function readOrdering(reader: QuestionReader): Ordering | null {
  reader.takeMatches(
    /(?:各組の|[2-6]つの)数|数の(?:うち|中)|のうち|の中(?:から|で)|どれ|選びなさい/,
  );
  const isByMagnitude = reader.takeMatch(/絶対値/) !== null;
  const request = (Object.keys(REQUEST_PATTERNS) as Ordering['request'][]).find(
    name => reader.takeMatches(REQUEST_PATTERNS[name]).length > 0,
  );
  const items = reader.takeExpressions('<expressions>');
  reader.takeMatches(/数/);
  const keys = items.map(item => getSortKey(item, isByMagnitude));
  const isOrderable =
    !keys.some(Number.isNaN) && new Set(keys).size === items.length;
  return request && items.length > 1 && items.length <= 8 && isOrderable
    ? {items, request, isByMagnitude}
    : null;
}

function getSortKey(item: Expression, isByMagnitude: boolean): number {
  const value = getValue(item).toNumber();
  return isByMagnitude ? Math.abs(value) : value;
}

export function hasRootItem({items}: Ordering): boolean {
  return items.some(item => hasNodeType(item, 'root'));
}

function buildOrderedAnswer(
  {items, request}: Ordering,
  ascending: Expression[],
): Answer {
  const values = ascending.map(formatLatex);
  if (request === 'inequality') {
    return items.length === 2
      ? buildChoiceAnswer(ascending[0] === items[0] ? '<' : '>', ['<', '>'])
      : {
          text: `$${values.join('<')}$`,
          values,
          choices: [
            values,
            values.toReversed(),
            [values[1], values[0], ...values.slice(2)],
          ]
            .map(order => `$${order.join('<')}$`)
            .sort(),
        };
  }
  const ordered = ['descending', 'largest'].includes(request)
    ? values.reverse()
    : values;
  return buildListAnswer(
    request.endsWith('ing') ? ordered : ordered.slice(0, 1),
  );
}

export function buildOrderingLine({
  items,
}: Pick<Ordering, 'items'>): FigureOf<'numberLine'> {
  return {
    ...buildNumberLine(items.map(getValue)),
    points: items.map(item => ({
      value: getValue(item).toNumber(),
      label: `$${formatLatex(item)}$`,
      tone: getValue(item).hasMinusSign ? 'secondary' : 'primary',
    })),
  };
}

/** The last step, answer, conclusion and mistake that every ordering question shares. */
export function buildOrderingEnd(
  ordering: Ordering,
  takeaway: string,
): Pick<
  ExplanationDraft,
  'steps' | 'answer' | 'conclusion' | 'mistakes' | 'hintValues'
> {
  const {items, request, isByMagnitude} = ordering;
  const sortItems = (byMagnitude: boolean) =>
    items.toSorted(
      (left, right) =>
        getSortKey(left, byMagnitude) - getSortKey(right, byMagnitude),
    );
  const ascending = sortItems(isByMagnitude);
  const answer = buildOrderedAnswer(ordering, ascending);
  const isPair = request === 'inequality' && items.length === 2;
  const question = {
    inequality: isPair
      ? `$${items.map(formatLatex).join('\\ \\square\\ ')}$`
      : '正しいならび方を選ぼう。',
    ascending: '小さい順にならべると □',
    descending: '大きい順にならべると □',
    smallest: 'いちばん小さいのは □',
    largest: 'いちばん大きいのは □',
  }[request];
  const hasNegative = items.some(item => getSortKey(item, false) < 0);
  const approximations = ascending.map(item =>
    Number(getSortKey(item, isByMagnitude).toFixed(3)),
  );
  return {
    hintValues: items.map(formatLatex),
    steps: [
      {
        title: '数直線にならべる',
        body: `${isByMagnitude ? '絶対値は0からの距離だから、0から遠い数ほど大きい。' : `数直線では、右にある数ほど大きい。${hasNegative ? '負の数は、絶対値が大きいほど左にくるよ。' : ''}`}\n${question}`,
        narration: '0の位置を基準にして、それぞれの点がどこにあるかを見よう。',
        reason: isByMagnitude
          ? `絶対値では向きを考えないから、$${formatLatex(items[0])}$も$${formatLatex(items[1])}$も、0からどれだけはなれているかだけでくらべるんだ。`
          : `数直線は、右へ進むほど数が大きくなるように作ってあるね。だから$${formatLatex(items[0])}$と$${formatLatex(items[1])}$も、どちらが右にあるかで大小が決まるんだ。`,
        figure: buildOrderingLine(ordering),
      },
    ],
    answer,
    conclusion: {
      result: isPair
        ? `$${items.map(formatLatex).join(answer.text)}$`
        : answer.text,
      check: `${isByMagnitude ? '絶対値は、小さい順に' : '数直線での位置は、左から'}${formatList(approximations)}`,
      takeaway,
      narration: '数直線に点をとって、自分の答えと合っているか確かめてみよう。',
    },
    mistakes: [
      {
        name: '数の大小と絶対値の大小の混同',
        answerText: buildOrderedAnswer(ordering, sortItems(!isByMagnitude))
          .text,
        hint: '負の数では、数の大小と絶対値の大小が逆になるよ。どちらを聞かれているかな。',
      },
    ],
  };
}
