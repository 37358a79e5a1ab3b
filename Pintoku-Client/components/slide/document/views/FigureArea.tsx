import type {Figure} from '@pintoku/common';
import {useLayoutEffect, useRef, useState} from 'react';
import type {Size} from '../drawing/vectors';
import FigureView from './FigureView';

const MIN_HEIGHT = 145;
const MAX_HEIGHT = 460;

/** Returns the size at which `area` would fill its scrolling parent. */
function measureFreeSize(area: HTMLElement): Size {
  area.classList.add('isMeasured');
  const {clientWidth, clientHeight} = area;
  area.classList.remove('isMeasured');
  return {
    width: clientWidth,
    height: Math.min(Math.max(clientHeight - 1, MIN_HEIGHT), MAX_HEIGHT),
  };
}

/** Gives the figure the height that the slide's text leaves free. */
const FigureArea = ({figure}: {figure: Figure}) => {
  const ref = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  // The text below sizes itself in its own layout effects, so this waits for a second pass.
  const [isTextLaidOut, setIsTextLaidOut] = useState(false);
  useLayoutEffect(() => {
    if (!isTextLaidOut) {
      return setIsTextLaidOut(true);
    }
    const updateSize = () => setSize(measureFreeSize(ref.current!));
    updateSize();
    window.addEventListener('resize', updateSize);
    return () => window.removeEventListener('resize', updateSize);
  }, [isTextLaidOut]);
  return (
    <div ref={ref} className="figureArea">
      {size.width > 0 && <FigureView figure={figure} {...size} />}
    </div>
  );
};

export default FigureArea;
