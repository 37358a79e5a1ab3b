import {
  formatLatex,
  listVariables,
  normalizeNotation,
  stripDecorations,
  type Expression,
} from '@pintoku/common';
import type {Mistake, SlideDraft, StepDraft} from '../../explanation/types';
import {getValue} from '../../math/evaluatePolynomial';
import {Polynomial} from '../../math/Polynomial';
import {measureBodyLength} from '../../verification/textLength';
import {catchRejection} from '../algebra/catchRejection';
import {createBinding, formatAssignments} from '../algebra/display';
import {buildWorkingFigure, stackFigures} from '../arithmetic/figures';
import {formatValue} from '../wording/answers';
import type {Lesson, Rewrite, RewriteWording} from './types';
import {EXPANSION_WORDING, SHORTCUT_WORDING} from './wording/expansionWording';
import {FACTORING_WORDING} from './wording/factoringWording';
import {LETTER_WORDING} from './wording/letterWording';
import {NUMBER_WORDING} from './wording/numberWording';
import {ROOT_WORDING} from './wording/rootWording';

/** In characters of notation; a longer line is not legible on a phone. */
const MAX_LINE_LENGTH = 44;
/** In full-width characters; it leaves room in the body for one line of notation. */
const MAX_PROSE_LENGTH = 110;

const WORDING_BY_RULE = {
  ...NUMBER_WORDING,
  ...LETTER_WORDING,
  ...EXPANSION_WORDING,
  ...ROOT_WORDING,
  ...SHORTCUT_WORDING,
  ...FACTORING_WORDING,
};

export type NamedRewrite = Rewrite & {ruleName: keyof typeof WORDING_BY_RULE};

function describeRewrite({
  ruleName,
  values,
  source,
}: NamedRewrite): RewriteWording {
  return WORDING_BY_RULE[ruleName](values, `$${formatLatex(source)}$`);
}

function fitsOneLine(latex: string): boolean {
  return (
    normalizeNotation(latex).replace(/\\[a-z]+|[{}^ ]/g, '').length <=
    MAX_LINE_LENGTH
  );
}

function listWorkingLines({working}: NamedRewrite): string[] {
  return working && fitsOneLine(working) ? [working] : [];
}

/** Adds to `body` a sentence on each other part that the rewrite changes, as far as they fit. */
function describeOtherParts(rewrite: NamedRewrite, body: string): string {
  return (rewrite.otherParts ?? []).reduce((text, part) => {
    const {summary = `$${formatLatex(part.source)}$も、同じように計算する。`} =
      describeRewrite({...rewrite, ...part});
    const extended = `${text}\n${summary}`;
    return text.includes(summary) ||
      measureBodyLength(extended) > MAX_PROSE_LENGTH
      ? text
      : extended;
  }, body);
}

function buildStep(rewrite: NamedRewrite, resultLines: string[]): StepDraft {
  const {title, body, narration, reason, buildPicture} =
    describeRewrite(rewrite);
  const picture = buildPicture?.(resultLines.length === 0, false);
  return {
    title,
    body: describeOtherParts(rewrite, body),
    narration,
    reason,
    figure: stackFigures(
      picture?.type === 'expression' ? undefined : picture,
      buildWorkingFigure(
        rewrite.before,
        ...listWorkingLines(rewrite),
        ...resultLines,
      ),
    ),
  };
}

/** One slide per rewrite, each with its result. */
export function buildRewriteSteps(rewrites: NamedRewrite[]): StepDraft[] {
  return rewrites.map(rewrite => buildStep(rewrite, [rewrite.after]));
}

/** Like buildRewriteSteps, but the last slide stops at a □ for the result. */
export function buildStepsToBlank(rewrites: NamedRewrite[]): StepDraft[] {
  const steps = buildRewriteSteps(rewrites.slice(0, -1));
  const last = rewrites.at(-1)!;
  const [working] = listWorkingLines(last);
  const lastLine = working ?? stripDecorations(last.before);
  const question = fitsOneLine(lastLine)
    ? `$${lastLine}=\\square$`
    : '答えは$\\square$';
  const {finish, buildPicture} = describeRewrite(last);
  if (working && finish && rewrites.length <= 2) {
    return [
      ...steps,
      buildStep(last, []),
      {
        title: '仕上げの計算',
        body: `${finish}\n${question}`,
        narration: 'ここまでくれば、あと一歩だよ。最後は自分で計算してみよう。',
        reason: `$${stripDecorations(working)}$は、もとの式と値が同じで、まだ計算が残っている形だよ。答えは、これ以上簡単にできない形で書くんだ。`,
        figure: buildPicture?.(true, false),
      },
    ];
  }
  const step = buildStep(last, []);
  return [...steps, {...step, body: `${step.body}\n${question}`}];
}

/** Two hints about the first rewrite, and the values that they mention. */
export function buildRewriteHints(
  rewrite: NamedRewrite,
  narrations: [string, string],
): {hints: [SlideDraft, SlideDraft]; hintValues: string[]} {
  const {title, focus, hints, buildPicture} = describeRewrite(rewrite);
  const picture = buildPicture?.(true, true);
  const marked = buildWorkingFigure(rewrite.before);
  return {
    hints: [
      {
        title: focus,
        body: hints[0],
        narration: narrations[0],
        figure: picture
          ? marked
          : buildWorkingFigure(stripDecorations(rewrite.before)),
      },
      {
        title,
        body: hints[1],
        narration: narrations[1],
        figure: picture ?? marked,
      },
    ],
    hintValues: [
      rewrite.before,
      formatLatex(rewrite.source),
      ...rewrite.values
        .flatMap(value => [value, ...value.splitTerms()])
        .flatMap(value => [`${value}`, `${value.neg()}`]),
      ...(JSON.stringify(picture)
        ?.replaceAll('\\\\', '\\')
        .match(/\$[^$]+\$/g) ?? []),
    ],
  };
}

/** The final value that each rule's typical mistake leads to. */
export function listRewriteMistakes(rewrites: NamedRewrite[]): Mistake[] {
  return rewrites.flatMap(rewrite => {
    const {mistake} = describeRewrite(rewrite);
    const {mistaken, after, ruleName} = rewrite;
    const value = mistaken && catchRejection(() => getValue(mistaken));
    if (!mistake || !value || value.equals(getValue(after))) {
      return [];
    }
    const latex =
      ruleName in FACTORING_WORDING ? stripDecorations(mistaken) : value;
    return [{...mistake, answerText: formatValue(latex)}];
  });
}

/** The lesson of the first rule that has one. A power is the main idea only when nothing else is. */
export function getRewriteLesson(rewrites: NamedRewrite[]): Lesson {
  const wordings = rewrites
    .toSorted(
      (left, right) =>
        Number(left.ruleName === 'power') - Number(right.ruleName === 'power'),
    )
    .map(describeRewrite);
  return (
    wordings.find(wording => wording.lesson)?.lesson ?? {
      takeaway: '答えは、いちばん簡単な形で書こう。',
      simplerExplanations: wordings[0].hints.map(
        (hint, index) =>
          ['1つずつ考えよう。', 'ここだけ考えてみよう。'][index] + hint,
      ),
      alternativeMethod:
        '符号だけを先に決めて、そのあとで数の部分を計算してもいいよ。',
    }
  );
}

/** Undoes the last operation of a numeric expression. */
function describeInverseCheck(expression: Expression): string {
  const value = getValue(expression);
  if (expression.type === 'binary') {
    const [left, right] = [expression.left, expression.right].map(getValue);
    const inverse = {'+': '-', '-': '+', '±': '', '×': '÷', '÷': '×'}[
      expression.operator
    ];
    return inverse === '÷' && right.isZero
      ? `どんな数に0をかけても0。$${left}×0=0$`
      : `逆算すると $${value}${inverse}${right.toOperand()}=${left}$`;
  }
  const power = expression.type === 'sign' ? expression.operand : expression;
  if (power.type === 'power' && !value.isZero) {
    const base = getValue(power.base);
    return `1回わってもどすと $${value}÷${base.toOperand()}=${getValue(`(${value})÷(${base})`)}$`;
  }
  return `2乗すると、もとの式も答えも $${value.pow(2)}$`;
}

/** 確かめ for a simplified expression, and the bindings that its statements need. */
export function buildValueCheck(expression: Expression) {
  const value = getValue(expression);
  const letters = listVariables(expression);
  if (letters.length > 0) {
    const values = Object.fromEntries(
      letters.map((letter, index) => [letter, index + 2]),
    );
    return {
      check: `$${formatAssignments(values)}$を代入すると、もとの式も答えも $${value.substituteValues(values)}$`,
      bindings: [createBinding(values)],
    };
  }
  const approximation = Polynomial.from(Number(value.toNumber().toFixed(2)));
  return {
    check: value.hasRoot
      ? `近似値で計算すると、もとの式も答えも約$${approximation}$`
      : describeInverseCheck(expression),
    bindings: [],
  };
}
