// The app, the slide document and the icon generator each draw these paths, in a 100 x 100 view box.

const MOUTH_PATHS = {
  happy: 'M40 49Q50 58 60 49',
  thinking: 'M45 52H55',
  sorry: 'M42 55Q50 48 58 55',
};

export type MascotMood = keyof typeof MOUTH_PATHS;

export type MascotColors = Record<
  'accent' | 'secondary' | 'onBright' | 'primary',
  string
>;

/** Returns the SVG attributes of each path. Strokes need round caps. */
export function listMascotPaths(
  colors: MascotColors,
  mood: MascotMood = 'happy',
) {
  return [
    // Bulb
    {
      d: 'M38 63.9A25 25 0 1 1 62 63.9V68A4 4 0 0 1 58 72H42A4 4 0 0 1 38 68Z',
      fill: colors.accent,
    },
    // Base
    {d: 'M43 78H57', stroke: colors.secondary, strokeWidth: 10},
    // Eyes
    ...[38, 56].map(left => ({
      d: `M${left} 39a3 3 0 0 0 6 0a3 3 0 0 0 -6 0`,
      fill: colors.onBright,
    })),
    {d: MOUTH_PATHS[mood], stroke: colors.onBright, strokeWidth: 3},
    // Viewfinder
    {
      d: 'M4 28V18Q4 4 18 4H28M72 4H82Q96 4 96 18V28M96 72V82Q96 96 82 96H72M28 96H18Q4 96 4 82V72',
      stroke: colors.primary,
      strokeWidth: 6,
    },
  ].map(path => ({fill: 'none', stroke: 'none', strokeWidth: 0, ...path}));
}
