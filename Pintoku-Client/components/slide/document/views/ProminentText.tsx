import {useLayoutEffect, useRef} from 'react';
import {clamp} from '../drawing/vectors';
import Markup from '../markup/Markup';

/** Centred and as large as fits on one line, up to `maxScale`. Longer text wraps at the normal size. */
const ProminentText = ({
  children,
  maxScale,
}: {
  children: string;
  maxScale: number;
}) => {
  const ref = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const {style, firstElementChild, clientWidth} = ref.current!;
    style.cssText = 'white-space:nowrap';
    const scale =
      (0.96 * clientWidth) / firstElementChild!.getBoundingClientRect().width;
    style.cssText = `font-size:${clamp(scale, 1, maxScale)}em;text-align:${scale < 0.95 ? 'start' : 'center'}`;
  }, [children, maxScale]);
  return (
    <span ref={ref} className="prominentText">
      <Markup>{children}</Markup>
    </span>
  );
};

export default ProminentText;
