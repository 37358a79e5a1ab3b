import {useEffect, useRef} from 'react';

/** Keeps the element visible when it appears, when `trigger` changes and when a keypad resizes the view. */
export function useScrollIntoView<Target extends Element>(trigger?: unknown) {
  const ref = useRef<Target>(null);
  useEffect(() => {
    const scrollIntoView = () =>
      ref.current?.scrollIntoView({block: 'nearest', inline: 'nearest'});
    scrollIntoView();
    window.addEventListener('resize', scrollIntoView);
    return () => window.removeEventListener('resize', scrollIntoView);
  }, [trigger]);
  return ref;
}
