import type {Figure} from '@pintoku/common';
import {clamp} from 'es-toolkit';
import {useContext, useMemo, type CSSProperties} from 'react';
import {createLabelMeasurer} from '../drawing/createLabelMeasurer';
import {DEFAULT_FONT_SIZE, Drawing} from '../drawing/Drawing';
import {DRAWING_MARGIN, renderDrawing} from '../drawing/renderDrawing';
import {type Size} from '../drawing/vectors';
import {drawFigure} from '../figures/drawFigure';
import {MarkupContext} from '../markup/Markup';

/** Figures are laid out for at most this size, and magnified to fill a larger one. */
const BASE_SIZE: Size = {width: 300, height: 190};
const MAX_SCALE = 1.5;
/** A tall figure shrinks this far before the slide's text does. */
const MIN_HEIGHT_SCALE = 0.9;
/** A full slide shrinks it further, until its smallest label has this size. */
const MIN_LABEL_FONT_SIZE = 10.5;
const MIN_SCALE = 0.6;

function getMinScale({labels}: Drawing): number {
  return Math.max(
    MIN_SCALE,
    ...labels.map(
      ({style}) => MIN_LABEL_FONT_SIZE / (style.fontSize ?? DEFAULT_FONT_SIZE),
    ),
  );
}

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
    const variables = {
      '--width': `${size.width * scale}px`,
      '--height': `${size.height * scale}px`,
      '--maxReduction': Math.max(0, 1 - getMinScale(drawing) / scale),
    };
    return (
      <figure style={variables as CSSProperties}>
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
