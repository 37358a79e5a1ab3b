import {maxBy, mean, minBy, range, sortBy, sumBy} from 'es-toolkit';
import {containsCenter, getHeight} from '../../image/box';
import {splitRuns} from '../../image/clusters';
import {fitOuterCircle, type Circle} from '../drawing/arcs';
import {
  getCenter,
  getDirection,
  getDistance,
  movePoint,
  normalizeDegrees,
  type Point,
} from '../drawing/geometry';
import {isEvenlySpaced} from '../drawing/grid';
import {parseValue, type Label} from '../drawing/labels';
import {hasInk, listPixels} from '../drawing/marks';
import {findPeaks, snapToTick} from '../drawing/scales';
import {sampleInk} from '../drawing/segments';
import type {Drawing} from '../drawing/traceDrawing';
import type {FigureDescriber} from '../question';
import {describeTick, formatScaleRequest} from './scaleText';

const TIME = '(?:時こく|時刻|じこく)';
/** A question made only of these words asks for the time shown. */
const READING_WORDS = [
  '(?:[下右左上こ次]|した|つぎ)の',
  '時計|とけい|はり|いま|今',
  TIME,
  '(?:さ|指|あらわ|表|しめ)(?:している|しています|す)',
  '何時|なんじ|何分|なん[ぷぶふ]ん|はん|半',
  '(?:見|み)て',
  '(?:[よ読]み|答え|こたえ|[書か]き)ましょう',
  'です|でしょう|[はがのをか、。?]',
];
const TIME_REQUEST_PATTERN = new RegExp(`^(?:${READING_WORDS.join('|')})+$`);
/** 下の時計は、家を出た時こくです。 */
const NAMED_TIME_PATTERN = new RegExp(
  `^(?:[下右左上]の)?時計は、?(?<name>[^。\\d]+${TIME})(?:です|を(?:あらわ|表)しています)。`,
);
const SHIFT_PATTERN =
  /(?<duration>(?:\d+時間)?(?:\d+分間?)?)(?<=[間分])(?<direction>後|前|たつと|たった)/;

interface Dial {
  labels: Label[];
  tickCount: number;
  /** In pixels, at the hands' tips. */
  tickSpacing: number;
  /** The fractional tick index of `point` as seen from the hub, clockwise from an arbitrary tick. */
  getPosition(point: Point): number;
  /** The tips, longest hand first. */
  hands: Point[];
}

function findHub({page}: Drawing, {center, radius}: Circle): Point {
  const offsets = range(
    -Math.round(0.08 * radius),
    Math.round(0.08 * radius) + 1,
  );
  return maxBy(
    offsets.flatMap(x =>
      offsets.map(y => ({x: center.x + x, y: center.y + y})),
    ),
    point =>
      sumBy(range(0, 360, 30), degrees =>
        sumBy([2, 4, 6, 8], distance =>
          sampleInk(page.ink, movePoint(point, degrees, distance)),
        ),
      ),
  )!;
}

function findHands(drawing: Drawing, hub: Point, radius: number): Point[] {
  const measureReach = (degrees: number) =>
    range(Math.round(radius)).find(
      distance => !hasInk(drawing, movePoint(hub, degrees, distance)),
    ) ?? radius;
  const start = minBy(range(0, 360, 5), measureReach)!;
  const rays = range(720)
    .map(index => start + index / 2)
    .map(degrees => ({degrees, reach: measureReach(degrees)}));
  const hands = sortBy(
    splitRuns(
      rays.filter(({reach}) => reach > 0.36 * radius),
      1,
      ({degrees}) => degrees,
    ).map(run => {
      const reach = Math.max(...run.map(ray => ray.reach));
      return {
        reach,
        degrees: mean(
          run
            .filter(ray => ray.reach > Math.min(0.88 * reach, 0.6 * radius))
            .map(ray => ray.degrees),
        ),
      };
    }),
    [hand => -hand.reach],
  );
  return hands[1]?.reach > 0.88 * hands[0]?.reach
    ? []
    : hands.map(({degrees, reach}) => movePoint(hub, degrees, reach));
}

function readDial(drawing: Drawing, rim: Circle): Dial | null {
  const hub = findHub(drawing, rim);
  const rings = range(76, 99).map(percent => {
    const sampleCount = Math.round((2 * Math.PI * rim.radius * percent) / 100);
    const getPoint = (index: number) =>
      rim.getPoint((360 * index) / sampleCount, percent / 100);
    // The profile overlaps itself, so that a tick at its start is found once.
    const peaks = findPeaks(
      range(sampleCount + 60).map(index =>
        sampleInk(drawing.page.ink, getPoint(index)),
      ),
    ).filter(index => index > 6);
    return peaks
      .filter(index => index < peaks[0] + sampleCount - 2)
      .map(index => getDirection({from: hub, to: getPoint(index)}))
      .sort((first, second) => first - second);
  });
  const ticks = maxBy(
    rings
      .map(ring => [...ring, ring[0] + 360])
      .filter(ring => ring.length > 10 && isEvenlySpaced(ring)),
    ({length}) => length,
  );
  return ticks
    ? {
        labels: drawing.labels.filter(
          label => getDistance(label, hub) < rim.radius,
        ),
        tickCount: ticks.length - 1,
        tickSpacing: (1.5 * Math.PI * rim.radius) / (ticks.length - 1),
        hands: findHands(drawing, hub, rim.radius),
        getPosition(point) {
          const degrees =
            ticks[0] +
            normalizeDegrees(getDirection({from: hub, to: point}) - ticks[0]);
          const index = ticks.findLastIndex(tick => tick <= degrees);
          return (
            index + (degrees - ticks[index]) / (ticks[index + 1] - ticks[index])
          );
        },
      }
    : null;
}

/** From the left. */
function readDials(drawing: Drawing): (Dial | null)[] {
  const rims = drawing.components
    .filter(component => getHeight(component) > 5 * drawing.glyphHeight)
    .flatMap(component => {
      const circle = fitOuterCircle(
        listPixels(drawing, component),
        getCenter(component),
      );
      return circle ? [{component, circle}] : [];
    });
  return sortBy(rims, [({component}) => component.left])
    .filter(
      ({component}, index, sorted) =>
        !sorted
          .slice(0, index)
          .some(outer => containsCenter(outer.component, component)),
    )
    .map(({circle}) => readDial(drawing, circle));
}

/** Returns the hands' distances from zero in ticks, or none unless most `numerals` agree on where zero is. */
function measureHands(
  {tickCount, tickSpacing, hands, getPosition}: Dial,
  numerals: (Point & {tickIndex: number})[],
): number[] {
  const wrapOffset = (ticks: number) =>
    ticks - tickCount * Math.round(ticks / tickCount);
  const offsets = numerals.map(
    numeral => getPosition(numeral) - numeral.tickIndex,
  );
  const agreeing =
    maxBy(
      offsets.map(offset =>
        offsets
          .map(other => offset + wrapOffset(other - offset))
          .filter(other => Math.abs(other - offset) < tickCount / 90),
      ),
      ({length}) => length,
    ) ?? [];
  const zero =
    agreeing.length >= Math.max(3, 0.6 * numerals.length)
      ? snapToTick(mean(agreeing), tickSpacing)
      : NaN;
  return Number.isNaN(zero)
    ? []
    : hands.map(
        hand =>
          wrapOffset(getPosition(hand) - zero - tickCount / 2) + tickCount / 2,
      );
}

function describeHands(hour: number, minute: number): string {
  const shortHand =
    minute === 0 ? `${hour}` : `${hour}と ${(hour % 12) + 1}の あいだ`;
  const longHand = `${Math.floor(minute / 5) || 12}${minute % 5 === 0 ? '' : `の ${minute % 5}めもり さき`}`;
  return `みじかい はりが ${shortHand}、ながい はりが ${longHand}を さして います。なんじ${minute === 0 ? '' : 'なんぷん'}ですか。`;
}

function readTime(dial: Dial | null) {
  if (!dial || ![12, 60].includes(dial.tickCount)) {
    return null;
  }
  const numerals = dial.labels
    .filter(label => parseValue(label.text) <= 12)
    .map(label => ({
      ...label,
      tickIndex: (parseValue(label.text) * dial.tickCount) / 12,
    }));
  const positions = measureHands(dial, numerals);
  const minute =
    ((snapToTick(positions[0], dial.tickSpacing) * 60) / dial.tickCount) % 60;
  // The short hand must have advanced by the minutes that the long hand shows.
  const hours = (positions[1] * 12) / dial.tickCount - minute / 60;
  if (positions.length !== 2 || !(Math.abs(hours - Math.round(hours)) < 0.17)) {
    return null;
  }
  const hour = ((Math.round(hours) + 11) % 12) + 1;
  return {hour, minute, text: `${hour}時${minute === 0 ? '' : `${minute}分`}`};
}

export const describeClock: FigureDescriber = (drawing, {text, request}) => {
  const times = /時計|とけい|何時|なんじ|時こく|時刻|時間/.test(text)
    ? readDials(drawing).map(readTime)
    : [];
  const [time, endTime] = times;
  if (time && endTime && times.length === 2) {
    const duration =
      /何時間(?:何分間?)?(?=ですか)|何分間?(?=(?:です|かかりました)か)/.exec(
        request,
      )?.[0];
    return duration &&
      !/\d|午[前後]|何時何分/.test(text) &&
      60 * endTime.hour + endTime.minute > 60 * time.hour + time.minute
      ? `${time.text}から${endTime.text}までの時間は${duration}ですか。`
      : null;
  }
  if (!time || times.length > 1) {
    return null;
  }
  if (TIME_REQUEST_PATTERN.test(text)) {
    return describeHands(time.hour, time.minute);
  }
  if (NAMED_TIME_PATTERN.test(text)) {
    return text.replace(NAMED_TIME_PATTERN, `$<name>は${time.text}です。`);
  }
  const shift = SHIFT_PATTERN.exec(text);
  const isShiftAsked =
    shift &&
    new RegExp(`^(?:の?${TIME})?[はを、]*(?:何時|答え|求め|もとめ|書き)`).test(
      text.slice(shift.index + shift[0].length),
    );
  return isShiftAsked &&
    !/\d|おくれ|すすん|進ん/.test(text.replace(SHIFT_PATTERN, ''))
    ? `${time.text}の${shift.groups!.duration}${shift.groups!.direction === '前' ? '前' : '後'}の時こくは何時何分ですか。`
    : null;
};

export const describeWeighingScale: FigureDescriber = (drawing, {text}) => {
  const isAsked =
    /はかり|重さ|おもさ/.test(text) &&
    !/\d|まで|あと|いちばん|ちがい/.test(text);
  // The rim of a scale may touch its housing.
  const rim = maxBy(
    drawing.arcs.filter(arc => arc.sweepDegrees > 300),
    arc => arc.radius,
  );
  const dials = isAsked ? readDials(drawing) : [];
  const dial = dials[0] ?? (isAsked && rim ? readDial(drawing, rim) : null);
  if (dial?.hands.length !== 1 || dials.length > 1) {
    return null;
  }
  const weights = drawing.labels.flatMap(label => {
    const [, kilograms, grams] =
      /^(?:([\d.]+)kg)?(?:(\d*0)g?)?$/.exec(label.text) ?? [];
    return kilograms || grams
      ? [{...label, value: 1000 * Number(kilograms ?? 0) + Number(grams ?? 0)}]
      : [];
  });
  const descriptions = [1, 2, 5, 10, 20, 25, 50, 100, 200].flatMap(
    gramsPerTick => {
      const marks = sortBy(weights, ['value']).map(weight => ({
        ...weight,
        tickIndex: weight.value / gramsPerTick,
      }));
      const tickIndex = snapToTick(
        measureHands(dial, marks)[0],
        dial.tickSpacing,
      );
      return tickIndex > 0 &&
        marks.every(
          mark =>
            Number.isInteger(mark.tickIndex) &&
            mark.tickIndex <= dial.tickCount,
        )
        ? describeTick('はかり', marks, tickIndex, 'g') +
            formatScaleRequest(
              text,
              tickIndex * gramsPerTick > 1000 ? '何kg何g' : '何g',
            )
        : [];
    },
  );
  return descriptions.length === 1 ? descriptions : null;
};
