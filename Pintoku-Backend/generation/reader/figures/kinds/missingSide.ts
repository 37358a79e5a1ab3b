import {isVertical, listSides} from '../drawing/geometry';
import {buildGraph, findOutline} from '../drawing/graph';
import {assignLengths} from '../drawing/lengths';
import {type FigureDescriber} from '../question';

const AREA_PATTERN = /[\d.]+[ck]?m²/;

/** The side of a rectangle whose area is in the question or inside the figure. */
export const describeMissingSide: FigureDescriber = (
  drawing,
  {text, request},
) => {
  const areaLabel = drawing.labels.find(label => AREA_PATTERN.test(label.text));
  const area =
    AREA_PATTERN.exec(text)?.[0] ??
    AREA_PATTERN.exec(areaLabel?.text ?? '')?.[0];
  if (
    !area ||
    !/長方形/.test(text) ||
    !/□|(?:たて|縦|横)の長さ/.test(request) ||
    /\d|まわり|周|正方形|部分/.test(text.replace(area, ''))
  ) {
    return null;
  }
  const graph = buildGraph(drawing);
  const sides = listSides(findOutline(graph));
  const labels = drawing.labels.filter(
    label => label !== areaLabel && /^[1-9]/.test(label.text),
  );
  const lengths =
    sides.length === 4 &&
    graph.lines.length === 4 &&
    assignLengths(
      {...drawing, labels},
      sides.map(side => ({...side, role: isVertical(side) ? 'たて' : '横'})),
    );
  const [known, ...others] = Object.entries(lengths || {});
  return known &&
    others.length === 0 &&
    (areaLabel?.text.includes(area) ?? true)
    ? `面積が${area}で、${known[0]}の長さが${known[1]!.text}の長方形の${known[0] === '横' ? 'たて' : '横'}の長さは何${known[1]!.text.replace(/[\d.]/g, '')}ですか。`
    : null;
};
