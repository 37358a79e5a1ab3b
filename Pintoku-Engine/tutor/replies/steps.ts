import {getFirstStep} from '../../explanation/selectSlides';
import {buildAnswer, type Responder} from '../conversation';
import {isBareWhy} from '../findSubject';
import {getNotationOverlap} from '../relevance';
import {listStatements} from '../slideStatements';
import {explainStep, listSteps} from '../stepTexts';

/** 「なんでそうするの？」, about the slide on screen. */
export const respondToBareWhy: Responder = conversation => {
  const {
    explanation,
    slideIndex = 0,
    isFollowUp,
    messageReading,
  } = conversation;
  const {slides} = explanation;
  return isBareWhy(conversation) &&
    (!isFollowUp || messageReading.includes('する'))
    ? buildAnswer(
        explainStep(
          slides[slideIndex]?.reason
            ? slides[slideIndex]
            : getFirstStep(slides),
        ),
      )
    : null;
};

/** 「5が20にかわるのがわからない」: the step that shows all of the message's numbers. */
export const respondToNamedNumbers: Responder = conversation => {
  const steps = listSteps(conversation).filter(
    step =>
      getNotationOverlap(conversation, listStatements(step).join('。')) === 1,
  );
  return steps.length > 0 ? buildAnswer(...steps.map(explainStep)) : null;
};
