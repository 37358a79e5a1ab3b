import {isEarlyGrade} from '@pintoku/common';
import type {ExplanationDraft} from '../../explanation/types';
import {listIntegers} from '../../math/integers';
import {
  buildProduct,
  buildQuotient,
  isolateQuantity,
  isOperation,
  listQuantities,
} from '../model/formula';
import {catchFailure, ReadingFailure} from '../model/ReadingFailure';
import type {Formula, Step} from '../model/types';
import {containsTag} from '../parsing/tokens';
import {findComparative} from '../readers/mentions';
import {buildMoveSlides, listFinishingMoves} from './finishingMoves';
import {listMistakes} from './listMistakes';
import {getLabel, type Presenter} from './Presenter';
import {
  buildFactsHint,
  buildPreparationSteps,
  fitBody,
  listConvertedGivens,
} from './slideParts';
import {
  buildStepDiagram,
  formatStepExpression,
  formatStepStatement,
  hasExpression,
  listStepMoves,
} from './stepMoves';
import {buildStoryAnswer} from './storyAnswer';
import {describeAlternative} from './wording/describeAlternative';
import {describeStep} from './wording/describeStep';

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
  if (quantity !== relation.result) {
    return formatEquality(relation.formula, relation.result);
  }
  if (formula.operator === '×' && isEarlyGrade(presenter.grade)) {
    return presenter.grade === 'E1'
      ? '図の ○を 数えよう。'
      : formatEquality(buildProduct(formula.right, formula.left), quantity);
  }
  const undone = operands.find(
    operand => operands.indexOf(operand) === operands.lastIndexOf(operand),
  );
  const check = catchFailure(() =>
    undone
      ? formatEquality(isolateQuantity(undone, formula, quantity), undone)
      : formatEquality(buildQuotient(quantity, formula.right), formula.left),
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
  const winner = getLabel(
    containsTag([comparative], 'more') ? formula.left : formula.right,
  );
  return `${winner.replace(/の [^ ]+$/, '')}が ${answerText} ${comparative.surface.replace(/(?:い|く|かった).{0,2}$/, 'い')}`;
}

function buildConclusion(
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
    narration: `答えは、${answerText}。お話に あてはめて、合って いるか 確かめて おこう。式を 立てる 前に、図で 関係を つかむのが こつだよ。`,
  };
}

/** Teaches a story that is solved one operation at a time. */
export function explainArithmetic(presenter: Presenter): ExplanationDraft {
  const {solution} = presenter;
  const {steps} = solution;
  const last = steps.at(-1)!;
  const [firstWording, lastWording] = [steps[0], last].map(step =>
    describeStep(step, presenter),
  );
  const moves = [
    ...steps.flatMap(step => listStepMoves(presenter, step)),
    ...listFinishingMoves(presenter),
  ];
  const answer = buildStoryAnswer(solution);
  const blank = moves.at(-1)!.result;
  const isChained =
    steps.length > 1 &&
    ![
      'percentChange',
      'ratio',
      'interval',
      'relativeSpeed',
      'work',
      'constantProduct',
      'commonMultiple',
      'commonDivisor',
    ].includes(steps[0].relation.meaning);
  const {pictureQuestion} = firstWording;
  const converted = listConvertedGivens(presenter).find(quantity =>
    listQuantities(steps[0].formula).includes(quantity),
  );
  const conversion =
    converted &&
    `${presenter.formatGiven(converted)}は ${presenter.formatValue(converted)}と 考えるよ。`;
  const lead =
    conversion ??
    (isChained ? `まず「${steps[0].quantity.label}」を 考えよう。` : undefined);
  return {
    hints: [
      buildFactsHint(
        presenter,
        isChained && last.relation.meaning !== 'average'
          ? 'そのために、先に 何が わかると いいかな。'
          : (isChained ? lastWording : firstWording).notice,
      ),
      {
        title: '図に して みよう',
        body: fitBody(
          presenter,
          ...(lead
            ? [
                `${lead}\n${pictureQuestion}`,
                `${lead}\n${pictureQuestion.split('\n').at(-1)}`,
              ]
            : []),
          pictureQuestion,
          '「?」は、図の どこかな。',
        ),
        narration:
          'お話に 出て きた 数を、図に 書きこんだよ。はてなの ところと、わかって いる ところの 関係を、よく 見て みよう。',
        figure: buildStepDiagram(presenter, steps[0], 'hint'),
      },
    ],
    steps: [...buildPreparationSteps(presenter), ...buildMoveSlides(moves)],
    blank: blank.values.join() === answer.values.join() ? undefined : blank,
    answer,
    conclusion: buildConclusion(
      presenter,
      answer.text,
      last.division && !last.relation.remainder
        ? 'あまりを どう するかは、お話で きめる。'
        : lastWording.takeaway,
    ),
    // The hours of a time line are its scale, not the result.
    hintValues: [
      ...presenter
        .listGivens()
        .map(quantity => presenter.formatValue(quantity)),
      ...(steps[0].relation.meaning === 'clock'
        ? listIntegers(1, 12).map(String)
        : []),
    ],
    bindings: solution.model.story.directions.asksExpression
      ? [{y: answer.values[0]}]
      : [],
    mistakes: listMistakes(presenter),
    simplerExplanations: [
      ...new Set([
        firstWording.smallExample,
        lastWording.smallExample,
        `${firstWording.elaboration}\n${firstWording.takeaway}`,
      ]),
    ],
    alternativeMethod: describeAlternative(presenter),
  };
}
