import type {Ref} from 'react';
import {listMascotPaths} from '../../../../config/mascot';
import {colorSchemes} from '../../../../config/theme';
import {getPlainText} from '../../../text/plainText';
import type {ChatBubble, ChatContent} from '../../content';
import Markup from '../markup/Markup';
import ActionButton from './ActionButton';
import FeedbackView from './FeedbackView';
import {useScrollIntoView} from './useScrollIntoView';

/** Without the viewfinder, which would crowd the face at this size. */
const AVATAR_PATHS = listMascotPaths({...colorSchemes.light, primary: 'none'});

const Avatar = () => (
  <svg className="avatar" viewBox="8 8 84 84" strokeLinecap="round" aria-hidden>
    {AVATAR_PATHS.map(path => (
      <path key={path.d} {...path} />
    ))}
  </svg>
);

const Bubble = ({
  ref,
  role,
  text,
  actions,
}: ChatBubble & {ref?: Ref<HTMLDivElement>}) => (
  <div ref={ref} className="message" data-role={role}>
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
  // A reply that is taller than the view then shows from its first line.
  const newestMessageRef = useScrollIntoView<HTMLDivElement>(
    `${bubbles.length} ${typingLabel} ${suggestions.length}`,
  );
  const newestBubble = typingLabel || feedback ? undefined : bubbles.at(-1);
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
          <Bubble
            key={bubble.id}
            ref={bubble === newestBubble ? newestMessageRef : undefined}
            {...bubble}
          />
        ))}
        {typingLabel && (
          <div ref={newestMessageRef} className="message" data-role="tutor">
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
