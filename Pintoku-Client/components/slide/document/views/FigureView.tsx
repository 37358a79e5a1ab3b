import type {Figure} from '@pintoku/common';
import {useContext, useMemo} from 'react';
import {createLabelMeasurer} from '../drawing/createLabelMeasurer';
import {Drawing} from '../drawing/Drawing';
import {DRAWING_MARGIN, renderDrawing} from '../drawing/renderDrawing';
import {clamp, type Size} from '../drawing/vectors';
import {drawFigure} from '../figures/drawFigure';
import {MarkupContext} from '../markup/Markup';

/** Figures are laid out for at most this size, and magnified to fill a larger one. */
const BASE_SIZE: Size = {width: 300, height: 190};
const MAX_SCALE = 1.5;
/** Below this scale a tall figure scrolls instead of shrinking further. */
const MIN_HEIGHT_SCALE = 0.86;

/** Draws `figure` to fit `width`, and `height` too while it stays legible. */
const FigureView = ({figure, width, height}: {figure: Figure} & Size) => {
  const renderText = useContext(MarkupContext);
  const measureLabel = useMemo(
    () => createLabelMeasurer(renderText),
    [renderText],
  );
  // Every message carries a new copy of the figure.
  const figureJson = JSON.stringify(figure);
  const maxScale = clamp(
    Math.min(width / BASE_SIZE.width, height / BASE_SIZE.height),
    1,
    MAX_SCALE,
  );

  return useMemo(() => {
    const margin = 2 * DRAWING_MARGIN;
    const drawing = new Drawing(
      width / maxScale - margin,
      height / maxScale - margin,
      measureLabel,
    );
    try {
      drawFigure(drawing, JSON.parse(figureJson));
    } catch (error) {
      // A newer server may send a figure that this version cannot draw; the slide's text still shows.
      console.error(error);
      return null;
    }
    const {html, ...size} = renderDrawing(drawing, renderText);
    const scale = Math.min(
      maxScale,
      width / size.width,
      Math.max(MIN_HEIGHT_SCALE, height / size.height),
    );
    return (
      <figure style={{width: size.width * scale, height: size.height * scale}}>
        <div
          className="drawing"
          style={{...size, transform: `scale(${scale})`}}
          dangerouslySetInnerHTML={{__html: html}}
        />
      </figure>
    );
  }, [figureJson, width, height, maxScale, measureLabel, renderText]);
};

export default FigureView;
