import type {FigureOf} from '@pintoku/common';
import {range} from 'es-toolkit';
import type {Drawing} from '../drawing/Drawing';
import {findFittingSize} from '../drawing/layout';
import {CAPTION_STYLE, getInkColor, INK_PAINT} from '../drawing/paints';
import {LEFT, listOffsets, padBox, RIGHT} from '../drawing/vectors';

const OPERATOR_LABELS = {'+': '$+)$', '-': '$-)$'};

/** The empty groups give a leading or trailing sign the spacing of a binary operator. */
function formatTerm(terms: string[], index: number): string | undefined {
  const hasPreviousTerm =
    terms.slice(0, index).some(Boolean) && !/=\s*$/.test(terms[index - 1]);
  return terms[index]
    ? `$${hasPreviousTerm ? '{}' : ''}${terms[index]}{}$`
    : undefined;
}

export function drawAlignedEquations(
  drawing: Drawing,
  {rows}: FigureOf<'alignedEquations'>,
): void {
  const columnCount = Math.max(0, ...rows.map(row => row.terms.length));
  const operatorLabels = rows.map(
    ({operator}) => operator && OPERATOR_LABELS[operator],
  );
  const listColumnEdges = (fontSize: number) =>
    listOffsets(
      range(columnCount).map(
        index =>
          drawing.measureLabels(
            rows.map(row => formatTerm(row.terms, index)),
            {fontSize},
          ).width + 3,
      ),
    );
  const getOperatorWidth = (fontSize: number) =>
    drawing.measureLabels(operatorLabels, {fontSize}).width + 8;
  const noteStyle = {...CAPTION_STYLE, maxWidth: drawing.width / 3};
  const noteWidth =
    drawing.measureLabels(
      rows.map(row => row.label),
      noteStyle,
    ).width + 10;
  const fontSize = findFittingSize(
    23,
    15,
    size =>
      getOperatorWidth(size) + listColumnEdges(size)[columnCount] + noteWidth <=
      drawing.width,
  );
  const edges = listColumnEdges(fontSize);
  const right = edges[columnCount];

  rows.forEach((row, rowIndex) => {
    const layer = drawing.createLayer();
    row.terms.forEach((_, index) =>
      layer.addLabel(
        formatTerm(row.terms, index),
        {at: [edges[index + 1] + 3, 0], direction: LEFT},
        {fontSize, color: getInkColor(row)},
      ),
    );
    if (row.isHighlighted) {
      layer.addRect(padBox(layer.bounds, 3), {fill: 'highlight'}, 6);
    }
    layer.addLabel(
      operatorLabels[rowIndex],
      {at: [-4, 0], direction: LEFT},
      {fontSize},
    );
    layer.addLabel(
      row.label,
      {at: [right + 7, 0], direction: RIGHT},
      noteStyle,
    );
    if (row.hasRuleBelow) {
      layer.addHorizontalLine(
        layer.bounds.bottom + 5,
        -getOperatorWidth(fontSize),
        right + 4,
        INK_PAINT,
      );
    }
    drawing.addLayerBelow(layer, 7);
  });
}
