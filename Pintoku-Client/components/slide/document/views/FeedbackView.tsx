import type {Feedback} from '../../content';
import Markup from '../markup/Markup';
import ActionButton from './ActionButton';
import Hanamaru from './Hanamaru';
import Icon from './Icon';
import ProminentText from './ProminentText';
import TextLines from './TextLines';
import {useScrollIntoView} from './useScrollIntoView';

interface FeedbackViewProps extends Feedback {
  shouldScrollIntoView?: boolean;
}

const FeedbackView = ({
  kind,
  title,
  result,
  text,
  readAloud,
  actions = [],
  shouldScrollIntoView = true,
}: FeedbackViewProps) => {
  const ref = useScrollIntoView<HTMLElement>(title + text);
  return (
    <section
      ref={shouldScrollIntoView ? ref : undefined}
      className="feedback"
      data-kind={kind}
      role="status">
      <h2>
        {kind === 'correct' ? <Hanamaru /> : <Icon name={kind} />}
        <Markup>{title}</Markup>
      </h2>
      {readAloud && <ActionButton variant="icon" action={readAloud} />}
      {result && (
        <div className="result">
          <ProminentText maxScale={1.4}>{result}</ProminentText>
        </div>
      )}
      {text && <TextLines>{text}</TextLines>}
      {actions.length > 0 && (
        <div className="actions">
          {actions.map(action => (
            <ActionButton key={action.label} variant="link" action={action} />
          ))}
        </div>
      )}
    </section>
  );
};

export default FeedbackView;
