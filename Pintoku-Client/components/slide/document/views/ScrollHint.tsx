import {useEffect, useRef, useState} from 'react';
import Icon from './Icon';

/** The last child of a scrolling element: an arrow for as long as there is more below. */
const ScrollHint = () => {
  const endRef = useRef<HTMLDivElement>(null);
  const [isEndVisible, setIsEndVisible] = useState(true);
  useEffect(() => {
    const end = endRef.current!;
    const observer = new IntersectionObserver(
      entries => setIsEndVisible(entries[entries.length - 1].isIntersecting),
      {root: end.parentElement, rootMargin: '8px'},
    );
    observer.observe(end);
    return () => observer.disconnect();
  }, []);
  return (
    <>
      <div ref={endRef} className="scrollEnd" />
      <div
        className="scrollHint"
        aria-hidden
        onClick={() => endRef.current!.scrollIntoView({block: 'nearest'})}>
        {!isEndVisible && <Icon name="expand" />}
      </div>
    </>
  );
};

export default ScrollHint;
