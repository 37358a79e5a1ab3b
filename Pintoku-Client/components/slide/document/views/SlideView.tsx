import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import type {SlideContent} from '../../content';
import Markup from '../markup/Markup';
import ActionButton from './ActionButton';
import AnswerInput from './AnswerInput';
import Captions from './Captions';
import FeedbackView from './FeedbackView';
import {fitSlide} from './fitSlide';
import Icon from './Icon';
import Notices from './Notices';
import ScrollHint from './ScrollHint';
import SlideBody from './SlideBody';

const ProblemStrip = ({
  label,
  text,
  isExpanded,
  toggle,
  correction,
}: SlideContent['problem']) => (
  <div className={isExpanded ? 'problem isExpanded' : 'problem'}>
    <p onClick={toggle.onPress} tabIndex={isExpanded ? 0 : undefined}>
      {label && <Markup className="problemLabel">{label}</Markup>}
      <Markup>{isExpanded ? text : text.replace(/\n/g, ' ')}</Markup>
    </p>
    <div className="problemActions">
      <ActionButton variant="icon" action={toggle} />
      {isExpanded && correction && (
        <ActionButton variant="link" action={correction} />
      )}
    </div>
  </div>
);

function useTurnDirection(slideIndex: number) {
  const [turn, setTurn] = useState({slideIndex, direction: 'none'});
  if (turn.slideIndex !== slideIndex) {
    setTurn({
      slideIndex,
      direction: slideIndex > turn.slideIndex ? 'forward' : 'backward',
    });
  }
  return turn.direction;
}

const SlideView = ({
  problem,
  slide,
  badge,
  notices,
  captions,
  action,
  answerArea,
}: SlideContent) => {
  const direction = useTurnDirection(slide.index);
  const pageRef = useRef<HTMLDivElement>(null);
  const fitContent = useCallback(() => fitSlide(pageRef.current!), []);
  const hasAudio = !!captions?.onSelect;
  const hasAction = !!action;
  useLayoutEffect(() => {
    fitContent();
    window.addEventListener('resize', fitContent);
    return () => window.removeEventListener('resize', fitContent);
  }, [fitContent, slide.index, problem.isExpanded, hasAudio, hasAction]);

  return (
    <div ref={pageRef} className="page">
      <ProblemStrip {...problem} />
      <article
        key={slide.index}
        className="card slide"
        data-step={slide.stepType}
        data-turn={direction}>
        <div className="slideScroller isScrollable" tabIndex={0}>
          <header>
            <span className="badge">
              <Icon name={slide.stepType} />
              <Markup>{badge}</Markup>
            </span>
            {/* The answer slide's title would repeat its badge. */}
            <h1
              className={
                slide.stepType === 'answer' ? 'isVisuallyHidden' : undefined
              }>
              <Markup>{slide.title}</Markup>
            </h1>
          </header>
          <Notices notices={notices} />
          <SlideBody {...slide} onFigureLayout={fitContent} />
          {action && <ActionButton variant="chip" action={action} />}
          {answerArea && <AnswerInput {...answerArea} />}
          {answerArea?.feedbacks.map(feedback => (
            <FeedbackView key={feedback.kind} {...feedback} />
          ))}
          {captions && !hasAudio && <Captions {...captions} />}
          <ScrollHint />
        </div>
        {captions && hasAudio && <Captions {...captions} />}
      </article>
    </div>
  );
};

export default SlideView;
