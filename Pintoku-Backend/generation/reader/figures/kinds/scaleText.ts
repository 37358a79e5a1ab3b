import {minBy} from 'es-toolkit';

interface Mark {
  tickIndex: number;
  value: number;
}

/** Says where tick `tickIndex` lies among the numbered `marks`, counting away from zero as a child does. */
export function describeTick(
  instrument: string,
  marks: Mark[],
  tickIndex: number,
  unit = '',
): string {
  const intervals = marks
    .slice(1)
    .map((high, index) => ({low: marks[index], high}));
  const {low, high} = minBy(intervals, interval =>
    Math.max(
      interval.low.tickIndex - tickIndex,
      tickIndex - interval.high.tickIndex,
      0,
    ),
  )!;
  const start =
    tickIndex > high.tickIndex ||
    (high.value <= 0 &&
      tickIndex > low.tickIndex &&
      tickIndex < high.tickIndex) ||
    tickIndex === low.tickIndex
      ? high
      : low;
  const offset = tickIndex - start.tickIndex;
  return `${instrument}で、${low.value}${unit}から${high.value}${unit}までが${high.tickIndex - low.tickIndex}めもりです。${start.value}${unit}より${Math.abs(offset)}めもり${offset > 0 ? '大きい' : '小さい'}ところは`;
}

/** Repeats the units and the form of number that `request` asks for. */
export function formatScaleRequest(
  request: string,
  defaultUnits: string,
): string {
  const units = request
    .replace(/なん/g, '何')
    .match(/何(?:[cmk]?m|[dm]?L|k?g)/g)
    ?.join('');
  const form = /[仮帯]?分数/.exec(request)?.[0];
  return `${units ?? defaultUnits}ですか。${form ? `${form}で答えましょう。` : ''}`;
}
