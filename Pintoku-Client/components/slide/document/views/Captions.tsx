import {useEffect, useRef} from 'react';
import {getPlainText} from '../../../text/plainText';
import type {SlideContent} from '../../content';
import Markup from '../markup/Markup';
import Icon from './Icon';

/** Shows the start of the sentence for as long as the phrase being spoken fits too. */
function scrollToPosition(list: HTMLElement, position: number): void {
  const phrases = list.querySelectorAll<HTMLElement>(
    '[aria-current=true] .phrase',
  );
  const spoken = phrases[Math.floor((position % 1) * phrases.length)];
  if (spoken) {
    list.scrollTo({
      top: Math.max(
        phrases[0].offsetTop,
        spoken.offsetTop + spoken.offsetHeight - list.clientHeight,
      ),
    });
  }
}

/** The narration. With audio it is a short window that follows the voice; without, it shows whole. */
const Captions = ({
  label,
  sentences,
  position,
  onSelect,
}: NonNullable<SlideContent['captions']>) => {
  const listRef = useRef<HTMLDivElement>(null);
  const activeIndex = position === null ? null : Math.floor(position);
  useEffect(() => {
    if (position !== null) {
      scrollToPosition(listRef.current!, position);
    }
  }, [position]);

  return (
    <section
      className={onSelect ? 'captions hasAudio' : 'captions'}
      aria-label={getPlainText(label)}>
      <Icon name={onSelect ? 'speaker' : 'quiet'} />
      <div ref={listRef} className="sentences">
        {sentences.map((sentence, index) =>
          onSelect ? (
            // A <button> cannot wrap across lines like text.
            <span
              key={index}
              role="button"
              tabIndex={0}
              aria-current={index === activeIndex}
              onClick={() => onSelect(index)}
              onKeyDown={({key}) =>
                ['Enter', ' '].includes(key) && onSelect(index)
              }>
              <Markup>{sentence}</Markup>
            </span>
          ) : (
            <Markup key={index}>{sentence}</Markup>
          ),
        )}
      </div>
    </section>
  );
};

export default Captions;
