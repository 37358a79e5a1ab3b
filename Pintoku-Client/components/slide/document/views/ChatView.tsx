import {getPlainText} from '../../../text/plainText';
import type {ChatBubble, ChatContent} from '../../content';
import Markup from '../markup/Markup';
import ActionButton from './ActionButton';
import FeedbackView from './FeedbackView';
import {useScrollIntoView} from './useScrollIntoView';

/** The mascot's face, without the viewfinder that would crowd it at this size. */
const Avatar = () => (
  <svg className="avatar" viewBox="8 8 84 84" aria-hidden>
    <path
      d="M38 64A25 25 0 1 1 62 64V68Q62 72 58 72H42Q38 72 38 68Z"
      fill="var(--accent)"
    />
    <g fill="none" strokeLinecap="round">
      <path d="M43 78H57" stroke="var(--secondary)" strokeWidth={10} />
      <path d="M41 39v0M59 39v0" stroke="var(--onBright)" strokeWidth={6} />
      <path d="M40 49Q50 58 60 49" stroke="var(--onBright)" strokeWidth={3} />
    </g>
  </svg>
);

const Bubble = ({role, text, actions}: ChatBubble) => (
  <div className="message" data-role={role}>
    {role === 'tutor' && <Avatar />}
    <div className="bubble">
      <p>{role === 'tutor' ? <Markup>{text}</Markup> : text}</p>
      {actions.length > 0 && (
        <div className="actions">
          {actions.map((action, index) => (
            <ActionButton
              key={index}
              variant={index === 0 ? 'link' : 'icon'}
              action={action}
            />
          ))}
        </div>
      )}
    </div>
  </div>
);

const ChatView = ({
  label,
  problemText,
  bubbles,
  typingLabel,
  feedback,
  suggestions,
}: ChatContent) => {
  const endRef = useScrollIntoView<HTMLDivElement>(
    `${bubbles.length} ${typingLabel} ${suggestions.length}`,
  );
  return (
    <div className="chat">
      <div
        className="page isScrollable"
        role="log"
        aria-label={getPlainText(label)}
        tabIndex={0}>
        <div className="problem isExpanded">
          <Markup>{problemText}</Markup>
        </div>
        {bubbles.map(bubble => (
          <Bubble key={bubble.id} {...bubble} />
        ))}
        {typingLabel && (
          <div className="message" data-role="tutor">
            <Avatar />
            <div
              className="bubble typing"
              role="img"
              aria-label={getPlainText(typingLabel)}>
              <i />
              <i />
              <i />
            </div>
          </div>
        )}
        {feedback && <FeedbackView {...feedback} />}
        <div ref={endRef} />
      </div>
      <div
        key={bubbles.length}
        className={
          bubbles.length > 1 ? 'suggestions isCompact' : 'suggestions'
        }>
        {suggestions.map(suggestion => (
          <ActionButton
            key={suggestion.label}
            variant="chip"
            action={suggestion}
          />
        ))}
      </div>
    </div>
  );
};

export default ChatView;
