import type {FigureOf, GeometryElement, SingleFigure} from '@pintoku/common';
import {listRelatedQuantities} from '../../model/formula';
import {isUnknownText, type Drawing} from './tapeDiagrams';

type Point = [number, number];
type Measure = [part: string, from: Point, to: Point, isDashed?: boolean];

function listRegularPoints(count: number): Point[] {
  return Array.from({length: count}, (_, index) => {
    const angle = ((2 * index - 1) * Math.PI) / count;
    return [
      Number(Math.sin(angle).toFixed(3)),
      Number((-Math.cos(angle)).toFixed(3)),
    ];
  });
}

function createRegularSketch(count: number): [Point[], Measure[]] {
  const points = listRegularPoints(count);
  return [points, [['1辺', points[0], points[1]]]];
}

// prettier-ignore
const SKETCHES: Record<string, [Point[], Measure[]]> = {
  三角形: [[[0, 0], [6, 0], [4, 4]], [['底辺', [0, 0], [6, 0]], ['高さ', [4, 0], [4, 4], true]]],
  直角三角形: [[[0, 0], [6, 0], [6, 4]], [['底辺', [0, 0], [6, 0]], ['高さ', [6, 0], [6, 4]]]],
  平行四辺形: [[[0, 0], [6, 0], [8, 4], [2, 4]], [['(?:底辺|1辺)', [0, 0], [6, 0]], ['となりの 辺', [0, 0], [2, 4]], ['高さ', [5, 0], [5, 4], true]]],
  二等辺三角形: [[[0, 0], [4, 0], [2, 5]], [['残りの 辺', [0, 0], [4, 0]], ['等しい 辺', [0, 0], [2, 5]], ['等しい 辺', [4, 0], [2, 5]]]],
  台形: [[[0, 0], [7, 0], [5, 4], [1, 4]], [['下底', [0, 0], [7, 0]], ['上底', [1, 4], [5, 4]], ['高さ', [4, 0], [4, 4], true]]],
  ひし形: [[[0, 2], [3, 0], [6, 2], [3, 4]], [['1辺', [0, 2], [3, 0]], ['もう一方の 対角線', [6.5, 0], [6.5, 4], true], ['^対角線', [0, 4.5], [6, 4.5], true]]],
  正三角形: createRegularSketch(3), 正方形: createRegularSketch(4), 正五角形: createRegularSketch(5),
  正六角形: createRegularSketch(6), 正八角形: createRegularSketch(8),
};
// prettier-ignore
const SOLIDS: Record<string, FigureOf<'solid'>['shape']> = {直方体: 'cuboid', 立方体: 'cuboid', 四角柱: 'cuboid', 角柱: 'cuboid', 三角柱: 'triangularPrism', 円柱: 'cylinder'};

/** A sketch of the figure with the story's measurements on it. */
export function buildShapeDiagram({
  relation,
  presenter,
  getText,
}: Drawing): SingleFigure {
  const {shape = '長方形'} = relation;
  const findPart = (name: string) =>
    listRelatedQuantities(relation).find(({label}) =>
      new RegExp(`${name}$`).test(label),
    );
  const findText = (...names: string[]) => {
    const part = names.map(findPart).find(Boolean);
    return part && getText(part);
  };
  if (shape in SOLIDS) {
    const isCube = shape === '立方体';
    return {
      type: 'solid',
      shape: SOLIDS[shape],
      width: 4,
      depth: isCube ? 4 : 3,
      height: isCube ? 4 : 3,
      widthLabel: findText('横', '1辺', '底面積'),
      depthLabel: findText('たて'),
      heightLabel: findText('高さ', '1辺'),
      radiusLabel: findText('半径'),
    };
  }
  const [length, breadth] = ['たて', '横']
    .map(findPart)
    .map(part => (part ? presenter.getSize(part) : 1));
  const height = Math.min(Math.max(length / breadth || 1, 0.3), 1.5);
  // prettier-ignore
  const [points, measures]: [Point[], Measure[]] = SKETCHES[shape] ?? (shape === '円'
    ? [[], [['半径', [0, 0], [0.6, 0.8]], ['直径', [-1, 0], [1, 0]]]]
    : [[[0, 0], [1, 0], [1, height], [0, height]], [['横', [0, 0], [1, 0]], ['たて', [0, 0], [0, height]]]]);
  const outline: GeometryElement =
    shape === '円'
      ? {kind: 'circle', center: [0, 0], radius: 1, tone: 'secondary'}
      : {kind: 'polygon', points, tone: 'secondary'};
  const segments = measures.flatMap(
    ([name, from, to, isDashed]): GeometryElement[] => {
      const label = findText(name);
      return label
        ? [
            {
              kind: 'segment',
              from,
              to,
              label,
              isDashed,
              isHighlighted: isUnknownText(label),
            },
          ]
        : [];
    },
  );
  const rightAngles = measures
    .filter(([name]) => name === '高さ' && findText(name))
    .map(([, vertex, to]): GeometryElement => ({
      kind: 'angle',
      vertex,
      from: [0, 0],
      to,
      isRight: true,
    }));
  return {type: 'geometry', elements: [outline, ...segments, ...rightAngles]};
}
