import type {ExplanationDraft} from '../../explanation/types';
import {listIntegers} from '../../math/integers';
import {listQuantities} from '../model/formula';
import {buildConclusion} from './buildConclusion';
import {buildHintDiagram} from './diagrams/stepDiagram';
import {buildMoveSlides, listFinishingMoves} from './finishingMoves';
import {listMistakes} from './listMistakes';
import type {Presenter} from './Presenter';
import {
  buildFactsHint,
  buildPreparationSteps,
  fitBody,
  formatConversion,
  listConvertedGivens,
} from './slideParts';
import {listStepMoves} from './stepMoves';
import {buildStoryAnswer} from './storyAnswer';
import {describeAlternative} from './wording/describeAlternative';
import {listSimplerExplanations} from './wording/describeSimply';
import {describeStep} from './wording/describeStep';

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
    !steps.some(({relation}) => relation.insight?.notice) &&
    ![
      'percentChange',
      'equalize',
      'ratio',
      'interval',
      'relativeSpeed',
      'work',
      'constantProduct',
      'commonMultiple',
      'commonDivisor',
    ].includes(steps[0].relation.meaning);
  const {figure, hidden} = buildHintDiagram(presenter);
  const hasBlanks = hidden.length > 0;
  const pictureQuestion = hasBlanks
    ? `${hidden.map(quantity => presenter.formatValue(quantity)).join('と ')}は、それぞれ 図の どこに 入るかな。`
    : firstWording.pictureQuestion;
  const converted = listConvertedGivens(presenter).find(quantity =>
    listQuantities(steps[0].formula).includes(quantity),
  );
  const conversion =
    converted &&
    `${formatConversion(presenter, converted).replace(/＝|→/, 'は ')}と 考えるよ。`;
  const lead =
    conversion ??
    (isChained ? `まず「${steps[0].quantity.label}」を 考えよう。` : undefined);
  return {
    hints: [
      buildFactsHint(
        presenter,
        isChained && last.relation.meaning !== 'average'
          ? 'そのために、先に なにが わかると いいかな。'
          : (steps
              .map(({relation}) => relation.insight?.notice)
              .find(Boolean) ??
              (isChained ? lastWording : firstWording).notice),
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
        narration: `お話を 図に したよ。${hasBlanks ? `はてなの ところが「${steps[0].quantity.label}」だね。わかって いる 数を、あいて いる ところに 入れて みよう。` : `図を 見ながら、「${steps[0].quantity.label}」の 求め方を 考えよう。`}`,
        figure,
      },
    ],
    steps: buildMoveSlides(buildPreparationSteps(presenter), moves),
    blank: blank.values.join() === answer.values.join() ? undefined : blank,
    answer,
    conclusion: buildConclusion(
      presenter,
      answer.text,
      last.division && !last.relation.remainder
        ? 'あまりを どう するかは、お話で きめる。'
        : (steps
            .map(({relation}) => relation.insight?.takeaway)
            .find(Boolean) ??
            (steps[0].relation.meaning === 'equalize'
              ? firstWording
              : lastWording
            ).takeaway),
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
    simplerExplanations: listSimplerExplanations(presenter),
    alternativeMethod: describeAlternative(presenter),
  };
}
