import {listSides} from '../drawing/geometry';
import {buildGraph, nameVertices} from '../drawing/graph';
import {assignLengths} from '../drawing/lengths';
import type {FigureDescriber} from '../question';

const PAIR_PATTERN =
  /角形(?<first>[A-Z]{3,4})は、?.角形(?<second>[A-Z]{3,4})の(?:(?<factor>[\d.]+)倍の)?(?:拡大図|縮図)です。辺(?<side>[A-Z]{2})の長さ(?:は何cmですか|を求めましょう)。$/;

/** A side of an enlarged or reduced polygon, whose corners correspond in the order in which the question names them. */
export const describeEnlargement: FigureDescriber = (drawing, {text}) => {
  const groups = PAIR_PATTERN.exec(text)?.groups;
  const names =
    groups &&
    groups.first.length === groups.second.length &&
    nameVertices(drawing, buildGraph(drawing).vertices, text);
  if (!names) {
    return null;
  }
  const points = Object.fromEntries(
    [...names].map(([point, name]) => [name, {...point, name}]),
  );
  const polygons = [groups.first, groups.second].map(polygon =>
    listSides([...polygon].map(name => points[name])).map(side => ({
      ...side,
      role: side.from.name + side.to.name,
    })),
  );
  const lengths =
    assignLengths(
      {
        ...drawing,
        labels: drawing.labels.filter(label => !label.text.endsWith('°')),
      },
      polygons.flat(),
    ) ?? {};
  const isAsked = ({role}: {role: string}) =>
    [...role].every(name => groups.side.includes(name));
  const isFirstAsked = polygons[0].some(isAsked);
  const [targets, sources] = isFirstAsked ? polygons : polygons.toReversed();
  const source = lengths[sources[targets.findIndex(isAsked)]?.role];
  const factors = [
    isFirstAsked ? Number(groups.factor) : 1 / Number(groups.factor),
    ...targets.map(
      ({role}, index) =>
        Number(lengths[role]?.value) /
        Number(lengths[sources[index].role]?.value),
    ),
  ].filter(factor => factor > 0);
  if (
    !source ||
    factors.length === 0 ||
    factors.some(factor => Math.abs(factor - factors[0]) > 1e-9) ||
    Object.values(lengths).some(length => !/\dcm$/.test(length!.text))
  ) {
    return null;
  }
  const [factor] = factors;
  const ratio = Number(Math.max(factor, 1 / factor).toFixed(9));
  const figure =
    factor > 1 ? `${ratio}倍の拡大図` : `$\\frac{1}{${ratio}}$の縮図`;
  return Number.isInteger(factor > 1 ? 100 * ratio : ratio)
    ? `長さが${source.text}の辺は、${figure}では何cmになりますか。`
    : null;
};
