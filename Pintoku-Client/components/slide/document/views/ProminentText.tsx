import {clamp} from 'es-toolkit';
import {useLayoutEffect, useRef} from 'react';
import Markup from '../markup/Markup';

/** A fraction is two lines tall already. */
const MAX_FRACTION_SCALE = 1.4;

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
    const scaleLimit = children.includes('frac')
      ? Math.min(maxScale, MAX_FRACTION_SCALE)
      : maxScale;
    style.cssText = `font-size:${clamp(scale, 1, scaleLimit)}em;text-align:${scale < 0.95 ? 'start' : 'center'}`;
  }, [children, maxScale]);
  return (
    <span ref={ref} className="prominentText">
      <Markup>{children}</Markup>
    </span>
  );
};

export default ProminentText;
