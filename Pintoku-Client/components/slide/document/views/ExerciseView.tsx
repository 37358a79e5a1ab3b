import type {ExerciseContent} from '../../content';
import ActionButton from './ActionButton';
import AnswerInput from './AnswerInput';
import FeedbackView from './FeedbackView';
import ProminentText from './ProminentText';

const ExerciseView = ({prompt, readAloud, answerArea}: ExerciseContent) => (
  <div key={prompt} className="page isScrollable" tabIndex={0}>
    <section className="card exercise">
      <div className="prompt">
        <ProminentText maxScale={1.8}>{prompt}</ProminentText>
        {readAloud && <ActionButton variant="icon" action={readAloud} />}
      </div>
      <AnswerInput {...answerArea} />
    </section>
    {answerArea.feedbacks.map((feedback, index) => (
      <FeedbackView
        key={feedback.kind}
        {...feedback}
        // Scrolling to a long solution would push the verdict above it out of view.
        shouldScrollIntoView={index === 0}
      />
    ))}
  </div>
);

export default ExerciseView;
