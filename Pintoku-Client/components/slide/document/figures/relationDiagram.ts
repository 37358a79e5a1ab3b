import type {FigureOf} from '@pintoku/common';
import {clamp, sum} from 'es-toolkit';
import {drawCurvedArrow} from '../drawing/annotations';
import type {Drawing} from '../drawing/Drawing';
import {listCenters} from '../drawing/layout';
import {getAreaPaint} from '../drawing/paints';
import {createBox, DOWN, UP} from '../drawing/vectors';

const NODE_PADDING = 7;

export function drawRelationDiagram(
  drawing: Drawing,
  {nodes, links}: FigureOf<'relationDiagram'>,
): void {
  const maxWidth = drawing.width / nodes.length - 2 * NODE_PADDING - 8;
  const textStyle = {fontSize: nodes.length > 3 ? 16 : 18, maxWidth};
  const captionStyle = {fontSize: 13, maxWidth};
  const captionHeight = drawing.measureLabels(
    nodes.map(node => node.label),
    captionStyle,
  ).height;
  const textHeight = drawing.measureLabels(
    nodes.map(node => node.text),
    textStyle,
  ).height;
  const widths = nodes.map(
    ({text, label}) =>
      Math.max(
        40,
        drawing.measureLabel(text, textStyle).width,
        drawing.measureLabel(label, captionStyle).width,
      ) +
      2 * NODE_PADDING,
  );
  const height = captionHeight + textHeight + 2 * NODE_PADDING + 4;
  const centers = listCenters(
    widths,
    clamp((drawing.width - sum(widths)) / (nodes.length - 1), 10, 64),
  );

  nodes.forEach((node, index) => {
    const box = createBox([centers[index], 0], widths[index], height);
    const captionBottom =
      box.top + captionHeight + (captionHeight && NODE_PADDING);
    drawing.addRect(box, getAreaPaint(node), 10);
    drawing.addLabel(
      node.label,
      {at: [centers[index], captionBottom + 1], direction: UP},
      captionStyle,
    );
    drawing.addLabelInBox(node.text, {...box, top: captionBottom}, textStyle);
  });
  links.slice(0, nodes.length - 1).forEach((link, index) => {
    const left = centers[index] + 8;
    const right = centers[index + 1] - 8;
    const y = height / 2 + 5;
    drawCurvedArrow(
      drawing,
      [
        [left, -y],
        [right, -y],
      ],
      UP,
      {
        ...link,
        isHighlighted: link.isHighlighted && !link.backwardLabel,
        label: link.forwardLabel,
      },
    );
    if (link.backwardLabel) {
      drawCurvedArrow(
        drawing,
        [
          [right, y],
          [left, y],
        ],
        DOWN,
        {...link, tone: 'primary', label: link.backwardLabel},
      );
    }
  });
}
