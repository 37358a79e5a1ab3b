import type {FigureOf} from '@pintoku/common';
import {range} from 'es-toolkit';
import type {Drawing} from '../drawing/Drawing';
import {flowLayers, listCenters} from '../drawing/layout';
import {
  getLabelStyle,
  getStrokePaint,
  THIN_PAINT,
  TICK_STYLE,
} from '../drawing/paints';
import {RIGHT, UP} from '../drawing/vectors';

type Tree = FigureOf<'tree'>;
type Path = Tree['paths'][number];

const MAX_SINGLE_COLUMN_PATH_COUNT = 8;

/** Groups consecutive paths that have the same node at `level`. */
function groupPaths(paths: Path[], level: number): Path[][] {
  const groups: Path[][] = [];
  paths.forEach((path, index) => {
    const isLeaf = level >= path.nodes.length - 1;
    if (isLeaf || path.nodes[level] !== paths[index - 1]?.nodes[level]) {
      groups.push([]);
    }
    groups[groups.length - 1].push(path);
  });
  return groups;
}

function createColumn(
  drawing: Drawing,
  paths: Path[],
  levelLabels: string[],
  isCompact: boolean,
): Drawing {
  const column = drawing.createLayer();
  const fontSize = isCompact ? 14 : 18;
  const levelCount = Math.max(...paths.map(path => path.nodes.length));
  const branchLength = isCompact ? 15 : 44;
  const nodeWidths = range(levelCount).map(
    level =>
      column.measureLabels(
        paths.map(path => path.nodes[level]),
        {fontSize},
      ).width,
  );
  const centers = listCenters(
    nodeWidths.map((width, level) =>
      Math.max(
        width + branchLength,
        column.measureLabel(levelLabels[level], TICK_STYLE).width + 5,
      ),
    ),
    0,
  );
  const rowHeight =
    column.measureLabels(
      paths.flatMap(path => [...path.nodes, path.label]),
      {fontSize},
    ).height + (isCompact ? 1 : 5);
  const getY = (group: Path[]) =>
    (paths.indexOf(group[0]) + (group.length - 1) / 2) * rowHeight;
  const getEdgeX = (level: number, side: -1 | 1) =>
    centers[level] + side * (nodeWidths[level] / 2 + 3);

  const drawChildren = (parent: Path[], level: number) => {
    for (const group of groupPaths(
      parent.filter(path => level < path.nodes.length),
      level,
    )) {
      const [path] = group;
      const y = getY(group);
      const isLeaf = level === path.nodes.length - 1;
      column.addLabel(
        path.nodes[level],
        {at: [centers[level], y]},
        getLabelStyle(isLeaf ? path : {}, fontSize),
      );
      if (level > 0) {
        const styledPath = group.find(
          ({tone, isHighlighted}) => tone ?? isHighlighted,
        );
        const paint = styledPath
          ? {
              ...getStrokePaint({tone: styledPath.tone ?? 'primary'}),
              strokeWidth: 1.8,
            }
          : {...THIN_PAINT, strokeWidth: 1.4};
        column.addLine(
          [
            [getEdgeX(level - 1, 1), getY(parent)],
            [getEdgeX(level, -1), y],
          ],
          paint,
        );
      }
      if (isLeaf) {
        column.addLabel(
          path.label,
          {at: [getEdgeX(level, 1) + 4, y], direction: RIGHT},
          getLabelStyle({tone: path.tone ?? 'primary'}, fontSize),
        );
      }
      drawChildren(group, level + 1);
    }
  };
  drawChildren(paths, 0);

  const {top} = column.bounds;
  centers.forEach((x, level) =>
    column.addLabel(
      levelLabels[level],
      {at: [x, top], direction: UP},
      TICK_STYLE,
    ),
  );
  return column;
}

/** A tall tree is drawn as one small tree for each root, side by side. */
export function drawTree(
  drawing: Drawing,
  {paths, levelLabels = []}: Tree,
): void {
  const isCompact = paths.length > MAX_SINGLE_COLUMN_PATH_COUNT;
  const groups = isCompact ? groupPaths(paths, 0) : [paths];
  flowLayers(
    drawing,
    groups.map(group => createColumn(drawing, group, levelLabels, isCompact)),
    18,
  );
}
