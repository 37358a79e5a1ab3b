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

interface FigureAreaProps {
  figure: Figure;
  /** Called each time the figure has been drawn at a new size. */
  onLayout?(): void;
}

/** Gives the figure the height that the slide's text leaves free. */
const FigureArea = ({figure, onLayout}: FigureAreaProps) => {
  const ref = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size>();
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
  useLayoutEffect(() => size && onLayout?.(), [size, onLayout]);
  return (
    <div ref={ref} className={size ? 'figureArea' : 'figureArea isPending'}>
      {size && <FigureView figure={figure} {...size} />}
    </div>
  );
};

export default FigureArea;
