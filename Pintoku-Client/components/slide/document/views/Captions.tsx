import {useEffect, useRef} from 'react';
import {getPlainText} from '../../../text/plainText';
import type {SlideContent} from '../../content';
import Markup from '../markup/Markup';
import Icon from './Icon';

/** The narration. With audio it is a short window that follows the voice; without, it shows whole. */
const Captions = ({
  label,
  sentences,
  activeIndex,
  onSelect,
}: NonNullable<SlideContent['captions']>) => {
  const listRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const sentence = listRef.current!.querySelector<HTMLElement>(
      '[aria-current=true] .phrase',
    );
    if (sentence) {
      listRef.current!.scrollTo({top: sentence.offsetTop});
    }
  }, [activeIndex]);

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
