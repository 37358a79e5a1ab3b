import type {StepDraft} from '../../explanation/types';
import {formatOperation, type Operation} from '../../math/numeral';
import {formatValue} from '../wording/answers';
import {OPERATION_NAMES} from './checks';
import type {Reduction} from './evaluation';
import {buildWorkingFigure} from './figures';
import {buildOperationFigure, isBasicFact} from './operationFigure';
import {isWholeOperation} from './recognize';

/** Narration on how to carry out `operation`; empty for a basic fact. */
export function describeWorking(operation: Operation): string {
  const {operator, left, right} = operation;
  const isSum = '+-'.includes(operator);
  if (left.parts || right.parts) {
    return isSum
      ? '分母をそろえて、分子を計算するよ。'
      : operator === '×'
        ? '分母どうし、分子どうしをかけるよ。'
        : '割る数の逆数をかけるよ。';
  }
  if (!isWholeOperation(operation)) {
    return isSum
      ? '小数点をそろえて計算するよ。'
      : '整数と同じように計算して、小数点の位置に気をつけよう。';
  }
  if (isBasicFact(operation)) {
    return '';
  }
  return isSum
    ? '同じ位どうしで計算しよう。'
    : '答えの見当をつけてから、計算しよう。';
}

function describeRule(
  {rule, operation}: Reduction,
  isFirst: boolean,
): Pick<StepDraft, 'title' | 'body' | 'reason'> {
  const name = OPERATION_NAMES[operation.operator];
  const part = `$${formatOperation(operation)}$`;
  return {
    brackets: {
      title: '（ ）の 中の 計算',
      body: '（ ）は ひとまとまりの 数だから、先に 計算するよ。',
      reason: `（ ）は、${part}を 1つの 数と みる しるしだからだよ。`,
    },
    precedence: {
      title: `${name}が 先`,
      body: `${name}は ひとまとまりの 数と みて、＋や −より 先に 計算するよ。`,
      reason: `${part}は、代金や 1人分のような 1つの 数を 表す 式だよ。だから（ ）が なくても 先に 計算する やくそくなんだ。`,
    },
    leftToRight: {
      title: '左から 順に',
      body: `先に する しるしが ないから、左の ${name}から 計算するよ。`,
      reason: `順番を かえると 答えが かわる ことが あるから、左の ${part}から する やくそくなんだ。`,
    },
    anyOrder: {
      title: '左から 順に',
      body: `${name}だけの 式だから、左から 順に 計算して いくよ。`,
      reason: `${name}だけなら、どこから 計算しても 答えは 同じだよ。わすれる 数が ないように、左の ${part}から すすめるんだ。`,
    },
    last: {
      title: isFirst ? `${name}を する` : `さいごの ${name}`,
      body: `あとは ${name}を すれば、答えが 出るね。`,
      reason: `のこって いる 計算は、${part}だけだからだよ。`,
    },
  }[rule];
}

/**
 * One slide per reduction, each with the working of its operation, written for
 * spellDraftForGrade. With `blankUnit` the last one stops at a □ with that unit.
 */
export function buildReductionSteps(
  reductions: Reduction[],
  blankUnit?: string,
): StepDraft[] {
  return reductions.map((reduction, index) => {
    const {operation, result, before, after} = reduction;
    const isOpen = blankUnit !== undefined && index === reductions.length - 1;
    const wording = describeRule(reduction, index === 0);
    const part = formatOperation(operation);
    // The whole expression is the figure, unless the operation needs that room for its working.
    const isBasic = isBasicFact(operation);
    const working =
      isBasic || reduction.rule === 'last'
        ? `$${part}=${result.latex}$`
        : `$${before}$\n$=${after}$`;
    return {
      ...wording,
      body: `${wording.body}\n${isOpen ? `$${part}=□$${blankUnit && `（${blankUnit}）`}` : working}`,
      narration: isOpen
        ? `$${part}$は、いくつかな。${describeWorking(operation)}`
        : `${describeWorking(operation)}$${part}$は、${formatValue(result.latex)}だね。`,
      figure: isBasic
        ? buildWorkingFigure(before, isOpen ? '□' : after)
        : buildOperationFigure(operation, !isOpen),
    };
  });
}

/**
 * The slide that turns a question into `operation` and leaves its result to the
 * child. The given figure stays unless the operation needs a written working.
 */
export function buildOperationStep(
  operation: Operation,
  {title, body, narration, reason, figure}: StepDraft,
  unit = '',
): StepDraft {
  return {
    title,
    body: `${body}\n$${formatOperation(operation)}=□$${unit && `（${unit}）`}`,
    narration: narration + describeWorking(operation),
    reason,
    figure:
      figure && isBasicFact(operation)
        ? figure
        : buildOperationFigure(operation, false),
  };
}
