import {isEarlyGrade} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {
  buildProduct,
  buildQuotient,
  isolateQuantity,
  isOperation,
  listEquationSides,
  listQuantities,
} from '../model/formula';
import {catchFailure, ReadingFailure} from '../model/ReadingFailure';
import type {Formula, Step} from '../model/types';
import {containsTag} from '../parsing/tokens';
import {findComparative} from '../readers/mentions';
import {getLabel, type Presenter} from './Presenter';
import {fitBody, fitNarration} from './slideParts';
import {
  formatStepExpression,
  formatStepStatement,
  hasExpression,
} from './stepMoves';

/** たしかめ: the answer goes back into the story, or the last operation is undone. */
function formatCheck(presenter: Presenter, step: Step): string {
  const {relation, quantity, formula, division} = step;
  const formatEquality = (left: Formula, right: Formula) =>
    `$${presenter.write(left).latex}=${presenter.write(right).latex}$`;
  const operands = listQuantities(formula);
  const {value} = presenter.write(quantity);
  if (value.letters.length > 0) {
    return `$${value.letters[0]}$に かんたんな 数を 入れて、お話に 合うか 見よう。`;
  }
  if (
    presenter.solution.model.story.directions.rounding ||
    !isOperation(formula)
  ) {
    return '図と くらべて、大きさが 合って いるか 見よう。';
  }
  if (division) {
    return `$${presenter.write(formula.right).latex}×${division.quotient}+${division.remainder}=${presenter.write(formula.left).latex}$`;
  }
  if (relation.meaning === 'clock') {
    return '時計の はりを ぎゃくに 動かそう。';
  }
  if (!hasExpression(step)) {
    return operands
      .map(operand =>
        formula.operator === 'lcm'
          ? buildQuotient(quantity, operand)
          : buildQuotient(operand, quantity),
      )
      .map(
        quotient =>
          `$${presenter.write(quotient).latex}=${presenter.write(quotient).value}$`,
      )
      .join('、');
  }
  if (quantity !== relation.result || formula.operator === 'root') {
    return formatEquality(...listEquationSides(relation));
  }
  if (formula.operator === '×' && isEarlyGrade(presenter.grade)) {
    return presenter.grade === 'E1'
      ? '図の ○を 数えよう。'
      : formatEquality(buildProduct(formula.right, formula.left), quantity);
  }
  const isolatedOperand = operands.find(
    operand => operands.indexOf(operand) === operands.lastIndexOf(operand),
  );
  const check = catchFailure(() =>
    isolatedOperand
      ? formatEquality(
          isolateQuantity(isolatedOperand, formula, quantity),
          isolatedOperand,
        )
      : formatEquality(
          isolateQuantity(quantity, {...formula, left: quantity}, quantity),
          formula.left,
        ),
  );
  return check instanceof ReadingFailure ? 'お話を もう 一度 読もう。' : check;
}

/** 「どちらが何こ多い」 is answered with the name too. */
function formatResult({solution}: Presenter, answerText: string): string {
  const {formula} = solution.steps.at(-1)!;
  const question = solution.model.targets[0].quantity.mention;
  const comparative = question && findComparative(question);
  if (
    !comparative ||
    !containsTag(question.clause.tokens, 'which') ||
    !isOperation(formula)
  ) {
    return answerText;
  }
  const selectedLabel = getLabel(
    containsTag([comparative], 'more') ? formula.left : formula.right,
  );
  return `${selectedLabel.replace(/の [^ ]+$/, '')}が ${answerText} ${comparative.surface.replace(/(?:い|く|かった).{0,2}$/, 'い')}`;
}

/** A `takeaway` in note style is quoted in a sentence; one with a formula is not spoken. */
function formatSpokenTakeaway(takeaway: string): string {
  if (/[×＝]/.test(takeaway)) {
    return '';
  }
  return /(?:[おこそとのぼもよろご]う|[よね])。$|「/.test(takeaway)
    ? takeaway
    : `ポイントは「${takeaway.replace(/。$/, '')}」だよ。`;
}

export function buildConclusion(
  presenter: Presenter,
  answerText: string,
  takeaway: string,
): ExplanationDraft['conclusion'] {
  const {steps, model} = presenter.solution;
  const written = steps.filter(hasExpression);
  const isRounded = model.story.directions.rounding?.roundsOperands === false;
  const statements = written.flatMap(step => [
    isRounded && step === written.at(-1)
      ? `$${formatStepExpression(presenter, step)}$`
      : formatStepStatement(presenter, step),
    ...(step.division && step.relation.quotientRounding === 'up'
      ? [
          `$${step.division.quotient}+1=${presenter.write(step.quantity).latex}$`,
        ]
      : []),
  ]);
  const full = {
    expression: statements.join('\n') || undefined,
    result: formatResult(presenter, answerText),
    check: formatCheck(presenter, steps.at(-1)!),
    takeaway,
  };
  const variants = [
    full,
    {...full, takeaway: '図で 考えよう。'},
    {...full, takeaway: '図で 考えよう。', expression: statements.at(-1)},
  ];
  const bodies = variants.map(
    variant => `しき：こたえ：たしかめ：${Object.values(variant).join('')}`,
  );
  return {
    ...variants[bodies.indexOf(fitBody(presenter, ...bodies))],
    narration: fitNarration(
      presenter,
      `答えは、${answerText}。お話に あてはめて、合って いるか 確かめて おこう。${formatSpokenTakeaway(takeaway)}`,
    ),
  };
}
