import type {FigureOf, GeometryElement, SingleFigure} from '@pintoku/common';
import {countSides} from '../../../rules/mensuration/polygonNames';
import {listQuantities, listRelatedQuantities} from '../../model/formula';
import type {Quantity} from '../../model/types';
import {type Drawing, isUnknownText} from './tapeDiagrams';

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

/** Shapes whose height, for a width of 1, follows the story's lengths. */
function createScaledSketch(
  shape: string,
  height: number,
): [Point[], Measure[]] {
  // prettier-ignore
  return shape === '直角三角形'
    ? [[[0, 0], [1, 0], [1, height]], [['底辺', [0, 0], [1, 0]], ['高さ', [1, 0], [1, height]], ['斜辺', [0, 0], [1, height]]]]
    : [[[0, 0], [1, 0], [1, height], [0, height]], [['横', [0, 0], [1, 0]], ['たて', [0, 0], [0, height]], ['対角線', [0, 0], [1, height], true]]];
}

// prettier-ignore
const SKETCHES: Record<string, [Point[], Measure[]]> = {
  三角形: [[[0, 0], [6, 0], [4, 4]], [['底辺', [0, 0], [6, 0]], ['高さ', [4, 0], [4, 4], true], ['1つ目の辺', [6, 0], [4, 4]], ['2つ目の辺', [0, 0], [4, 4]], ['3つ目の辺', [0, 0], [6, 0]]]],
  直角二等辺三角形: [[[0, 0], [4, 0], [4, 4]], [['等しい辺', [0, 0], [4, 0]], ['等しい辺', [4, 0], [4, 4]], ['斜辺', [0, 0], [4, 4]]]],
  平行四辺形: [[[0, 0], [6, 0], [8, 4], [2, 4]], [['底辺', [0, 0], [6, 0]], ['1辺', [0, 0], [6, 0]], ['となりの辺', [0, 0], [2, 4]], ['高さ', [5, 0], [5, 4], true]]],
  二等辺三角形: [[[0, 0], [6, 0], [3, 5]], [['底辺', [0, 0], [6, 0]], ['等しい辺', [0, 0], [3, 5]], ['等しい辺', [6, 0], [3, 5]], ['高さ', [3, 0], [3, 5], true]]],
  台形: [[[0, 0], [7, 0], [5.5, 4], [1.5, 4]], [['下底', [0, 0], [7, 0]], ['上底', [1.5, 4], [5.5, 4]], ['等しい辺', [0, 0], [1.5, 4]], ['高さ', [4, 0], [4, 4], true]]],
  ひし形: [[[0, 2], [3, 0], [6, 2], [3, 4]], [['1辺', [0, 2], [3, 0]], ['もう一方の対角線', [6.5, 0], [6.5, 4], true], ['対角線', [0, 4.5], [6, 4.5], true]]],
  正三角形: [[[0, 0], [6, 0], [3, 5.2]], [['1辺', [0, 0], [6, 0]], ['高さ', [3, 0], [3, 5.2], true]]],
  正方形: [[[0, 0], [4, 0], [4, 4], [0, 4]], [['1辺', [0, 0], [4, 0]], ['対角線', [0, 0], [4, 4], true]]],
  円: [[], [['半径', [0, 0], [0.6, 0.8]], ['直径', [-1, 0], [1, 0]]]],
  半円: [[], [['半径', [0, 0], [0.6, 0.8]], ['直径', [-1, 0], [1, 0]]]],
  おうぎ形: [[], [['半径', [0, 0], [1, 0]]]],
};
// prettier-ignore
const SOLIDS: Partial<Record<string, FigureOf<'solid'>['shape']>> = {直方体: 'cuboid', 立方体: 'cuboid', 三角柱: 'triangularPrism', 円柱: 'cylinder', 円錐: 'cone', 球: 'sphere', 半球: 'hemisphere'};

/** A sketch of the figure with the story's measurements on it. */
export function buildShapeDiagram({
  relation,
  presenter,
  getText,
}: Drawing): SingleFigure {
  const {shape = '長方形'} = relation;
  const related = listRelatedQuantities(relation);
  const named: [string, Quantity][] = relation.parts
    ? [...relation.parts]
    : related.map(part => [part.label.split(' ').at(-1)!, part]);
  const findPart = (name: string) =>
    named.find(
      ([partName, part]) =>
        partName === name &&
        (related.includes(part) ||
          (part.value && presenter.solution.values.has(part))),
    )?.[1];
  const findText = (...names: string[]) => {
    const part = names.map(findPart).find(Boolean);
    return part && getText(part);
  };
  const solid =
    SOLIDS[shape] ??
    {柱: 'cuboid' as const, 錐: 'pyramid' as const}[shape.at(-1)!];
  if (solid) {
    const isCube = shape === '立方体';
    return {
      type: 'solid',
      shape: solid,
      width: 4,
      depth: isCube ? 4 : 3,
      height: isCube ? 4 : 3,
      widthLabel:
        findText('横', '1辺') ??
        (findText('半径') ? undefined : findText('直径', '底面積')),
      depthLabel: findText('たて'),
      heightLabel: findText('高さ', ...(isCube ? ['1辺'] : [])),
      radiusLabel: findText('半径'),
      slantLabel: findText('母線', '側面の高さ'),
      diagonalLabel: findText('対角線', 'ななめの辺'),
    };
  }
  const [length, breadth] = (
    shape === '直角三角形' ? ['高さ', '底辺'] : ['たて', '横']
  )
    .map(findPart)
    .map(part => (part ? presenter.getSize(part) : 1));
  const height = Math.min(Math.max(length / breadth || 1, 0.3), 1.5);
  const [points, measures] =
    SKETCHES[shape] ??
    (/^正.+角形$/.test(shape)
      ? createRegularSketch(countSides(shape))
      : createScaledSketch(shape, height));
  const endDegrees =
    shape === '半円'
      ? 180
      : Math.min(
          Math.max(
            findPart('中心角') ? presenter.getSize(findPart('中心角')!) : 120,
            40,
          ),
          320,
        );
  const roundOutline: GeometryElement =
    shape === '円'
      ? {kind: 'circle', center: [0, 0], radius: 1, tone: 'secondary'}
      : {
          kind: 'sector',
          center: [0, 0],
          radius: 1,
          startDegrees: 0,
          endDegrees,
          tone: 'secondary',
        };
  const outline: GeometryElement =
    points.length > 0
      ? {kind: 'polygon', points, tone: 'secondary'}
      : roundOutline;
  const totals = ['面積', 'まわり', '弧', '中心角'].flatMap(name =>
    findPart(name) ? `${findPart(name)!.label}　${findText(name)}` : [],
  );
  const xs = points.length > 0 ? points.map(([x]) => x) : [-1, 1];
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const maxY = points.length > 0 ? Math.max(...points.map(([, y]) => y)) : 1;
  const captions = totals.map((label, index): GeometryElement => ({
    kind: 'text',
    at: [
      (minX + maxX) / 2,
      maxY +
        (maxX - minX) *
          0.18 *
          (index + (shape.endsWith('台形') || shape === 'ひし形' ? 1.6 : 1)),
    ],
    label,
  }));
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
  return {
    type: 'geometry',
    elements: [outline, ...segments, ...rightAngles, ...captions],
  };
}

/** A circle or a rectangle inside its border, with the inner length and the border's width along one line. */
export function buildBorderDiagram({relation, getText}: Drawing): SingleFigure {
  const [inner, width] = listQuantities(relation.formula);
  const isRound = inner.label.endsWith('半径');
  const createOutline = (
    size: number,
    tone: 'primary' | 'secondary',
  ): GeometryElement =>
    isRound
      ? {kind: 'circle', center: [0, 0], radius: size, tone}
      : {
          kind: 'polygon',
          points: listRegularPoints(4).map(([x, y]) => [
            Math.sign(x) * size,
            Math.sign(y) * size,
          ]),
          tone,
        };
  const createSegment = (
    from: Point,
    to: Point,
    quantity: Quantity,
  ): GeometryElement => ({kind: 'segment', from, to, label: getText(quantity)});
  return {
    type: 'geometry',
    elements: [
      createOutline(3.2, 'primary'),
      createOutline(2, 'secondary'),
      createSegment([isRound ? 0 : -2, 0], [2, 0], inner),
      createSegment([2, 0], [3.2, 0], width),
      createSegment([isRound ? 0 : -3.2, -3.6], [3.2, -3.6], relation.result),
    ],
  };
}
