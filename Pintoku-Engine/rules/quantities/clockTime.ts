import type {FigureOf} from '@pintoku/common';

/** Regular expression source for 午前9時20分, 3時半 and 正午. */
export const CLOCK_TIME = String.raw`(?:正午|(?:午[前後])?\d{1,2}時(?!間)(?:\d{1,2}分|半)?)`;
export const MINUTES_PER_DAY = 24 * 60;

export interface ClockTime {
  /** Since midnight. */
  minutes: number;
  /** With 午前 and 午後, on a 12-hour dial, or in 24 hours. */
  style: 'period' | 'dial' | 'day';
}

/** Parses a match of CLOCK_TIME. */
export function parseClockTime(text: string): ClockTime {
  const [, period, hourText, minuteText = '0'] =
    /(午[前後])?(\d+)時(\d+)?/.exec(
      text.replace('正午', '午後0時').replace('半', '30'),
    )!;
  const [hour, minute] = [hourText, minuteText].map(Number);
  if (minute >= 60 || hour >= (period ? 12 : 24)) {
    throw new RangeError(`text "${text}" is not an unambiguous clock time`);
  }
  return {
    minutes: (hour + (period === '午後' ? 12 : 0)) * 60 + minute,
    style: period ? 'period' : hour > 12 ? 'day' : 'dial',
  };
}

export function splitClockTime({minutes, style}: ClockTime): {
  period: string;
  hour: number;
  minute: number;
} {
  const sinceMidnight = (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const hour = Math.floor(sinceMidnight / 60);
  return {
    period: style === 'period' ? ['午前', '午後'][Math.floor(hour / 12)] : '',
    hour: {period: hour % 12, dial: hour % 12 || 12, day: hour}[style],
    minute: sinceMidnight % 60,
  };
}

export function formatClockTime(time: ClockTime): string {
  const {period, hour, minute} = splitClockTime(time);
  return `${period}${hour}時${minute ? `${minute}分` : ''}`;
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return (
    (hours ? `${hours}時間` : '') +
    (minutes % 60 || !hours ? `${minutes % 60}分` : '')
  );
}

/** The times at which a child pauses between two times: the next full hour, noon, and the last full hour. */
export function listClockStops(from: number, to: number): number[] {
  const [earlier, later] = [Math.min(from, to), Math.max(from, to)];
  const noon = MINUTES_PER_DAY / 2;
  const fullHours =
    (later - earlier) % 60 === 0 && earlier % 60 !== 0
      ? []
      : [Math.ceil(earlier / 60) * 60, noon, Math.floor(later / 60) * 60];
  const stops = [
    ...new Set([
      earlier,
      ...fullHours.filter(stop => stop > earlier && stop < later),
      later,
    ]),
  ];
  return from < to ? stops : stops.reverse();
}

/** A time line through `stops`. `hidden` puts a □ on the last stop or on the last leg. */
export function buildTimeLine(
  stops: number[],
  hidden?: 'stop' | 'leg',
): FigureOf<'numberLine'> {
  // Evenly spaced, since a short leg still needs room for its labels.
  const getPosition = (index: number) =>
    stops[0] < stops[1] ? index : stops.length - 1 - index;
  const isLast = (index: number) => index === stops.length - 1;
  return {
    type: 'numberLine',
    range: [-0.4, stops.length - 0.6],
    ticks: stops.map((minutes, index) => ({
      value: getPosition(index),
      label:
        hidden === 'stop' && isLast(index)
          ? '□'
          : formatClockTime({minutes, style: 'dial'}),
    })),
    arrows: stops.slice(1).map((minutes, index) => ({
      from: getPosition(index),
      to: getPosition(index + 1),
      label:
        hidden === 'leg' && isLast(index + 1)
          ? '□'
          : formatDuration(Math.abs(minutes - stops[index])),
      isHighlighted: isLast(index + 1),
    })),
  };
}

export function buildClockFace(
  time: ClockTime,
): FigureOf<'clock'>['faces'][number] {
  const {hour, minute} = splitClockTime(time);
  return {hour, minute, label: formatClockTime(time)};
}
