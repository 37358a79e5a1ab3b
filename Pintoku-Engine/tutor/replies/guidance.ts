import {listHintSlides, listStepSlides} from '../../explanation/selectSlides';
import {
  buildAnswer,
  pickWording,
  type Conversation,
  type Responder,
} from '../conversation';
import {isGeneralMessage} from '../findSubject';
import {scoreRelevance, sortByScore} from '../relevance';
import {listStatements} from '../slideStatements';
import {describeStep, explainStep} from '../stepTexts';

/** Below this, a message names no step of its own. */
const MIN_STEP_RELEVANCE = 0.25;
/** For each slide index: later steps repeat the words of the step that introduced them. */
const LATER_STEP_PENALTY = 0.05;

export function listSimplerExplanations({explanation}: Conversation): string[] {
  const {simplerExplanations, alternativeMethod, slides} = explanation;
  const steps = listStepSlides(slides);
  return [
    ...simplerExplanations,
    ...steps.map(explainStep),
    alternativeMethod,
    ...listHintSlides(slides).map(slide => slide.body),
    ...steps.map(describeStep),
  ];
}

/** 「わかんない」 */
export const respondToConfusion: Responder = conversation =>
  buildAnswer(...listSimplerExplanations(conversation));

export const respondToAdviceRequest: Responder = conversation => {
  const {takeaway, mistakes} = conversation.explanation;
  const warnings = mistakes.map(({name}) =>
    pickWording(
      conversation,
      `「${name}」に きを つけよう。`,
      `多いまちがいは「${name}」だよ。`,
    ),
  );
  return buildAnswer(takeaway + (warnings[0] ?? ''), ...warnings.slice(1));
};

/** 「コツは？」 */
export const respondToGeneralAdviceRequest: Responder = conversation =>
  isGeneralMessage(conversation) &&
  /きをつけ|ちゅうい|ぽいんと|^こつ/.test(conversation.messageReading)
    ? respondToAdviceRequest(conversation)
    : null;

/** 「ヒントちょうだい」 */
export const respondToHintRequest: Responder = ({explanation}) =>
  buildAnswer(
    ...explanation.slides.slice(0, -1).map(slide => slide.body),
    explanation.takeaway,
  );

/** 「通分したあとは？」: the step after the one that the message names, or after the slide on screen. */
export const respondToNextStepQuestion: Responder = conversation => {
  const {explanation, slideIndex = 1} = conversation;
  const {slides} = explanation;
  const [namedStep] = sortByScore(
    listStepSlides(slides).map(slide => ({
      index: slides.indexOf(slide),
      relevance: scoreRelevance(
        conversation,
        [slide.title, ...listStatements(slide)].join('。'),
      ),
    })),
    ({relevance, index}) => relevance - LATER_STEP_PENALTY * index,
  );
  const doneIndex =
    namedStep.relevance >= MIN_STEP_RELEVANCE ? namedStep.index : slideIndex;
  return buildAnswer(
    ...slides
      .slice(Math.min(doneIndex + 1, slides.length - 2), -1)
      .map(describeStep),
  );
};
