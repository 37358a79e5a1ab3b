import {stripRuby} from '@pintoku/common';
import {listStepSlides} from '../../explanation/selectSlides';
import type {MarkingResult} from '../../marking/markProblem';
import {
  buildAnswer,
  foldMarkup,
  pickWording,
  type Conversation,
  type ReplyCandidates,
} from '../conversation';
import {isInProblem} from '../foldExplanation';
import {containsNotation} from '../messageNotation';
import {COMMON_QUESTIONS} from '../questionBank';
import {sortByRelevance} from '../relevance';
import {listStatements} from '../slideStatements';
import {
  describeLastLine,
  describeStep,
  explainStep,
  findNearestMove,
} from '../stepTexts';
import {describeSubstitution} from '../values/describeSubstitution';
import type {OfferedValue} from '../values/findOfferedValue';
import {findSlip} from '../values/findSlip';

function findCorrection(
  {explanation, calculation}: Conversation,
  mistakeName: string,
): string | undefined {
  return COMMON_QUESTIONS.find(
    ({unitIds, mistakeNames}) =>
      mistakeNames.includes(stripRuby(mistakeName)) &&
      unitIds.some(unitId =>
        [explanation.unitId, calculation?.unitId].includes(unitId),
      ),
  )?.reply;
}

/** The step after the one that arrives at `source`; null when no step does. */
export function describeRemainingWork(
  {explanation}: Conversation,
  source: string,
): string | null {
  const steps = listStepSlides(explanation.slides);
  const index = steps.findIndex(step =>
    listStatements(step).some(
      sentence =>
        containsNotation(foldMarkup(sentence), source) &&
        /[=＝]/.test(sentence),
    ),
  );
  return index >= 0 && source.length > 1 && !isInProblem(explanation, source)
    ? describeStep(steps[Math.min(index + 1, steps.length - 1)])
    : null;
}

/** Says which mistake gives the value, then what to do instead. */
export function replyToWrongValue(
  conversation: Conversation,
  offer: OfferedValue,
  {hint, mistakeName}: MarkingResult,
): ReplyCandidates {
  const {explanation, isAnswerKnown} = conversation;
  const {slides, expression, answer} = explanation;
  const {markup, parts} = offer;
  const {source, hasOperation} = parts[parts.length - 1];
  const steps = listStepSlides(slides);
  const isExpression = Boolean(hasOperation && expression);
  // A mistake that the unit names says more than the slip that happens to give the same value.
  const isSpecific = explanation.mistakes.some(
    ({name}) =>
      name === mistakeName && !/演算|[しきけり]算/.test(stripRuby(name)),
  );
  const slip =
    !isExpression &&
    !isSpecific &&
    parts.length === 1 &&
    findSlip(explanation, source);
  const remainingWork =
    !mistakeName &&
    parts.length === 1 &&
    describeRemainingWork(conversation, source);
  const denial = `${isExpression ? 'しき' : 'こたえ'}は ${markup}では なくて`;
  const result = isExpression ? expression : answer.text;
  const verdict =
    (remainingWork &&
      `${markup}は とちゅうで 出て くる 数で、こたえまでは あと 少しだよ。`) ||
    (slip &&
      `${markup}は $${slip.latex}$ の こたえだから、まちがえて ${slip.description}のかも しれないね。`) ||
    (mistakeName
      ? pickWording(
          conversation,
          null,
          `${denial}${isAnswerKnown ? `${result}で` : ''}、「${mistakeName}」が原因かもしれないよ。`,
        )
      : describeSubstitution(explanation, offer)) ||
    (isAnswerKnown
      ? `${denial}、${result}だよ。`
      : denial.replace(/なくて$/, 'ないよ。'));
  const lastLine = describeLastLine(conversation);
  const reasons = sortByRelevance(conversation, steps.map(explainStep));
  const correction = mistakeName && findCorrection(conversation, mistakeName);
  return buildAnswer(
    ...[
      mistakeName &&
        hint &&
        [
          hint,
          findNearestMove(conversation, `${mistakeName}。${hint}`, steps),
          lastLine,
        ].join('\n'),
      correction,
      remainingWork,
      `${findNearestMove(conversation, slip ? slip.description : explanation.takeaway, steps, lastLine) || explanation.takeaway}\n${lastLine}`,
      ...reasons,
      slides[0].body,
      slides[1].body,
    ].map(text => text && verdict + text),
  );
}
