import Fraction from 'fraction.js';
import type {
  ExplanationDraft,
  Mistake,
  StepDraft,
} from '../../explanation/types';
import {
  countDecimalPlaces,
  formatFixed,
  removeDecimalPoint,
} from '../../math/decimals';
import {getSum} from '../../math/integers';
import {applyOperator} from '../../math/rational';
import {buildBlocksFigure} from '../arithmetic/placeValueFigures';
import {buildAnswer} from '../wording/answers';
import {formatPlaceUnit, getPlaceName} from '../wording/places';
import {insertDecimalPoint} from './digitCells';
import {
  buildFinishedSumFigure,
  buildSumFigure,
  type SumColumn,
  type SumTrace,
} from './sumTrace';

type ColumnWording = Pick<StepDraft, 'body' | 'narration' | 'reason'>;

function describeAddition(
  {terms, total, carry}: SumColumn,
  exponent: number,
  isOpen: boolean,
): ColumnWording {
  const [unit, nextUnit] = [exponent, exponent + 1].map(formatPlaceUnit);
  const sum = terms.join('+');
  const lead = carry
    ? `くり上げた ${carry}も たして、`
    : '同じ 位どうしを たして、';
  const carryReason = carry
    ? `下の 位から きた ${carry}も、${unit}が ${carry}こ という いみだから たすんだ。`
    : '';
  const nextCarry = Math.floor(total / 10);
  if (isOpen || nextCarry === 0) {
    return {
      body: `${lead}${unit}が ぜんぶで いくつかを 出すよ。\n$${sum}${isOpen ? '' : `=${total}`}$`,
      narration: `${carry ? `小さく書いた${carry}を、忘れないでね。` : ''}この位は、${unit}が全部で${isOpen ? '何個になるかな。答えを完成させよう' : `${total}個。そのまま真下に書こう`}。`,
      reason: `${getPlaceName(exponent)}の 数字は、どれも ${unit}が いくつ あるかを 表すよ。${carryReason || '同じ 大きさどうしだから たせるんだ。'}`,
    };
  }
  return {
    body: `${lead}$${sum}=${total}$。\n${unit}が 10こで ${nextUnit}だから、${getPlaceName(exponent + 1)}に ${nextCarry} くり上げるよ。`,
    narration: `${total}のうち、${total % 10}を真下に書くよ。残りの${nextCarry * 10}個はまとめて、左の位の上に、小さく${nextCarry}と書こう。`,
    reason: `1つの 位には 9までしか 書けないよ。${unit}が ${total}こは、${nextUnit}が ${nextCarry}こと ${unit}が ${total % 10}こ だからだね。`,
  };
}

function describeSubtraction(
  column: SumColumn,
  exponent: number,
  isOpen: boolean,
): ColumnWording {
  const {terms, total, carry, lenderIndex, columnIndex} = column;
  const [unit, nextUnit] = [exponent, exponent + 1].map(formatPlaceUnit);
  const [top, bottom = 0] = terms;
  const statement = `$${top}-${bottom}${isOpen ? '' : `=${total}`}$`;
  if (lenderIndex === undefined) {
    const ending = terms.length === 1 ? 'ひく 数は ないね。' : `\n${statement}`;
    const outcome = `引くと、${unit}が${isOpen ? '何個残るかな。答えを完成させよう' : `${total}個残るよ`}。`;
    if (column.isRelay) {
      return {
        body: `この 0は、左から 10 もらって 右に 1 あげたから 9。${ending}`,
        narration: `この位は、10もらってから1あげたので、9になっているよ。${outcome}`,
        reason: `${nextUnit}を 1こ くずすと、${unit}が 10こに なるね。その うちの 1こを 右の 位に あげたから、のこりは 9こなんだ。`,
      };
    }
    return {
      body: carry
        ? `くり下げた あとだから、上の 数は ${top}。${ending}`
        : `同じ 位どうしで、そのまま ひけるね。${ending}`,
      narration: `${carry ? '右の位に1あげたことを、忘れないでね。' : 'ここは、そのまま引けるね。'}${outcome}`,
      reason: carry
        ? `${unit}を 1こ くずして 右の 位に あげたから、のこりの ${top}こで 計算するんだ。`
        : `${top}も ${bottom}も、${unit}が いくつ あるかを 表して いるから、そのまま ひけるよ。`,
    };
  }
  const borrowSourceName = getPlaceName(exponent + lenderIndex - columnIndex);
  const isRelayed = lenderIndex > columnIndex + 1;
  return {
    body: isRelayed
      ? `${top - 10}から ${bottom}は ひけず、となりも 0だから、${borrowSourceName}から 順に くり下げるよ。\n${statement}`
      : `${top - 10}から ${bottom}は ひけないから、${nextUnit}を 1こ くずして ${unit}を 10こ もらうよ。\n${statement}`,
    narration: isRelayed
      ? `${borrowSourceName}から1をもらって、となりへ順に渡していくよ。途中の0は、10もらって1あげるから、9になるね。`
      : `${carry ? `さっき1あげたから、ここは${top - 10}だね。` : ''}${borrowSourceName}から1繰り下げると、${top}になるよ。これなら${bottom}が引けるね。`,
    reason: isRelayed
      ? `となりの ${getPlaceName(exponent + 1)}は 0で、くずせる ものが ないね。だから ${borrowSourceName}から 1つずつ りょうがえして、${unit}を 10こ つくるんだ。`
      : `${nextUnit}は、${unit}が 10こ あつまった 数だよ。りょうがえした だけだから、ぜんぶの 大きさは かわらないんだ。`,
  };
}

function buildColumnStep(
  trace: SumTrace,
  column: SumColumn,
  isOpen: boolean,
): StepDraft {
  const exponent = column.columnIndex - trace.decimalPlaces;
  const place = getPlaceName(exponent);
  const describeColumn =
    trace.operator === '+' ? describeAddition : describeSubtraction;
  const wording =
    column.terms.length === 1 && !column.carry
      ? {
          body: `計算する あいてが ないから、${column.total}を そのまま おろすよ。`,
          narration: `${place}は、増えも減りもしないね。書き忘れないように気をつけよう。`,
          reason: `あいて いる ところは 0と 同じだから、${column.total}は かわらないよ。`,
        }
      : describeColumn(column, exponent, isOpen);
  const openDigits = column.digits.slice(
    column.digits.length - column.columnIndex,
  );
  const leadingZeroNote =
    column.total === 0 && column.columnIndex > 0
      ? '\n先頭の 0は 書かないよ。'
      : '';
  return {
    ...wording,
    title: place,
    body: isOpen
      ? `${wording.body}${leadingZeroNote}\n$${trace.operands.join(trace.operator)}=□$`
      : wording.body,
    figure: buildSumFigure(
      trace,
      isOpen ? openDigits.padStart(column.digits.length, '□') : column.digits,
      column,
    ),
  };
}

function buildSumSteps(trace: SumTrace): StepDraft[] {
  const {columns, decimalPlaces, operands, operator} = trace;
  const {digits, marks} = columns.at(-1)!;
  const steps = columns.map(column =>
    buildColumnStep(
      trace,
      column,
      decimalPlaces === 0 && column === columns.at(-1),
    ),
  );
  if (decimalPlaces === 0) {
    return steps;
  }
  const unit = formatPlaceUnit(-decimalPlaces);
  return [
    ...steps,
    {
      title: '小数点をうつ',
      body: `位をそろえて計算したから、答えの小数点も上の小数点にそろえるよ。${digits.endsWith('0') ? '小数点より右の、終わりの0は消そう。' : ''}\n$${operands.join(operator)}=□$`,
      narration: `${unit}が${BigInt(digits)}個分になったね。上の小数点をまっすぐ下ろすと、答えはいくつかな。`,
      reason: `小数点がないと、${unit}のこ数を答えたことになってしまうよ。一の位のすぐ右に小数点をうとう。`,
      figure: buildSumFigure(trace, digits, {marks}),
    },
  ];
}

function listSumMistakes({
  operator,
  operands,
  digitRows,
  decimalPlaces,
  result,
}: SumTrace): Mistake[] {
  const columnCount = Math.max(...digitRows.map(row => row.length));
  const combineDigits = (
    combine: (digits: number[], isLeftmost: boolean) => number,
  ) => {
    const digits = Array.from({length: columnCount}, (_, index) =>
      combine(
        digitRows.map(row => row[index] ?? 0),
        index === columnCount - 1,
      ),
    );
    return `${new Fraction(insertDecimalPoint(digits.reverse().join(''), decimalPlaces))}`;
  };
  const misaligned = operands
    .map(operand =>
      decimalPlaces > 0
        ? insertDecimalPoint(removeDecimalPoint(operand), decimalPlaces)
        : operand.padEnd(columnCount, '0'),
    )
    .map(operand => new Fraction(operand))
    .reduce((left, right) => applyOperator(operator, left, right));
  const regroupingMistakes =
    operator === '+'
      ? [
          {
            name: 'くり上がりのたし忘れ',
            answerText: combineDigits((digits, isLeftmost) =>
              isLeftmost ? getSum(digits) : getSum(digits) % 10,
            ),
            hint: 'たすと 10の まとまりが できる 位は どこかな。くり上げた 数を、左の 位に たそう。',
          },
        ]
      : [
          {
            name: '下の数から上の数をひく',
            answerText: combineDigits(([top, bottom]) =>
              Math.abs(top - bottom),
            ),
            hint: '下の 数から 上の 数を ひいて いないかな。ひけない ときは、左の 位から くり下げよう。',
          },
          {
            name: 'くり下がりのひき忘れ',
            answerText: combineDigits(
              ([top, bottom]) => (top + 10 - bottom) % 10,
            ),
            hint: 'くり下げた あと、左の 位は 1 小さく なるよ。書きなおしたかな。',
          },
        ];
  return [
    ...regroupingMistakes,
    {
      name: '位のずれ',
      answerText: `${misaligned.abs()}`,
      hint: '位が ずれて いるよ。一の位どうしが たてに ならぶように 書こう。',
    },
    {
      name: '小数点のうち忘れ',
      answerText: removeDecimalPoint(formatFixed(result, decimalPlaces)),
      hint: '数字は合っているよ。小数点はどこにうつのかな。',
    },
  ];
}

/** The explanation of a column addition or subtraction, written for spellDraftForGrade. */
export function buildSumDraft(trace: SumTrace): ExplanationDraft {
  const {operator, operands, decimalPlaces, digitRows, result} = trace;
  const [first, second] = operands;
  const isAddition = operator === '+';
  const lowestPlace = getPlaceName(-decimalPlaces);
  const lowestDigits = digitRows.map(row => row[0]);
  const shortOperand = operands.find(
    operand => countDecimalPlaces(operand) < decimalPlaces,
  );
  const padding = shortOperand
    ? `${shortOperand}は${formatFixed(new Fraction(shortOperand), decimalPlaces)}と考えよう。`
    : '';
  const unit = formatPlaceUnit(-decimalPlaces);
  const firstQuestion = isAddition
    ? `$${lowestDigits.join('+')}$は、10に とどくかな。`
    : `${lowestDigits[0]}から ${lowestDigits[1]}は ひけるかな。`;
  return {
    hints: [
      {
        title: '位を そろえよう',
        body: `${first}の 一の位は ${digitRows[0][decimalPlaces]}だね。\nその 下に 書くのは、${second}の どの 数字かな。`,
        narration: `${isAddition ? '足せる' : '引ける'}のは、同じ大きさのものどうしだよ。${second}の一の位は、どれかな。`,
        figure: buildBlocksFigure(
          operands.map(operand => new Fraction(operand)),
          0,
        ),
      },
      {
        title: `${lowestPlace}から`,
        body: `${padding}いちばん 小さい 位から 計算するよ。\n${firstQuestion}`,
        narration: `位を縦にそろえて書けたね。右はしから始めよう。${isAddition ? '繰り上がり' : '繰り下がり'}は、あるかな。`,
        figure: buildSumFigure(trace, ' ', {columnIndex: 0}),
      },
    ],
    steps: buildSumSteps(trace),
    answer: buildAnswer(result),
    conclusion: {
      result: `$${operands.join(operator)}=${result}$`,
      check: isAddition
        ? `入れかえても $${operands.toReversed().join('+')}=${result}$`
        : `$${result}+${second}=${first}$`,
      takeaway:
        decimalPlaces > 0
          ? '小数点をそろえると、整数と同じように計算できるね。'
          : '位を そろえて、一の位から 計算しよう。',
      narration: `答えは${result}。${isAddition ? '順番を入れかえて足しても、同じになるね。' : '答えに引く数を足すと、もとの数に戻るね。'}`,
      figure: buildFinishedSumFigure(trace),
    },
    mistakes: listSumMistakes(trace),
    simplerExplanations: [
      decimalPlaces > 0
        ? `${unit}が何こ分かで考えると、$${operands.map(operand => new Fraction(operand).div(unit)).join(operator)}$という整数の計算になるよ。`
        : isAddition
          ? `${first}円と ${second}円を お金で ならべて みよう。1円玉が 10まい あつまったら、10円玉に とりかえるよ。`
          : `${first}円から ${second}円 はらうと 考えよう。1円玉が たりなければ、大きい お金を くずすよ。`,
      `ほかの 位は 手で かくして、${lowestPlace}だけ 見よう。${firstQuestion}`,
    ],
    alternativeMethod: isAddition
      ? `${second}を 位ごとに 分けて、大きい 位から 順に ${first}に たしても いいよ。`
      : `${second}に いくつ たすと ${first}に なるかを、きりの いい 数まで 少しずつ たして 考えても いいよ。`,
  };
}
