// The slide document imports this module too, so it must not import react-native.

/** Colours that are the same in both schemes. */
const brandColors = {
  primary: '#FF6B9A',
  /** Fills only. Pink text and icons use `primaryText`. */
  primaryStrong: '#CF2E66',
  secondary: '#4ECDC4',
  accent: '#FFB74D',
  parent: '#7E57C2',
  errorStrong: '#C92A2A',
  /** On header, primaryStrong, parent, errorStrong and the viewfinder. */
  onStrong: '#FFFFFF',
  /** On secondary and accent. */
  onBright: '#2D3748',
  headerButton: 'rgba(255, 255, 255, 0.2)',
  viewfinder: '#1A202C',
  viewfinderButton: '#3A404C',
  scrim: 'rgba(15, 18, 25, 0.62)',
};

const lightColors = {
  ...brandColors,
  background: '#F8F9FA',
  surface: '#FFFFFF',
  header: '#F0508A',
  parentHeader: '#7E57C2',
  primaryText: '#CF2E66',
  secondaryStrong: '#0B7A72',
  accentStrong: '#9A5B00',
  parentText: '#6B46B0',
  parentTint: '#F1ECFA',
  pastelYellow: '#FEF3C7',
  pastelBlue: '#DBEAFE',
  pastelGreen: '#D1FAE5',
  text: '#2D3748',
  textSecondary: '#4A5568',
  textMuted: '#5F6C80',
  border: '#E2E8F0',
  input: '#F7FAFC',
  info: '#FFF5F7',
  error: '#C92A2A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: '#141821',
  surface: '#222836',
  header: '#A82656',
  parentHeader: '#553A8C',
  primaryText: '#FF8FB3',
  secondaryStrong: '#6FDDD5',
  accentStrong: '#FFC878',
  parentText: '#C3ABF2',
  parentTint: '#332B4D',
  pastelYellow: '#4A3F1B',
  pastelBlue: '#243A5C',
  pastelGreen: '#1C4538',
  text: '#F1F4F8',
  textSecondary: '#CBD5E0',
  textMuted: '#A9B4C4',
  border: '#39425A',
  input: '#1A1F2B',
  info: '#35232E',
  error: '#FF9B9B',
};

export const colorSchemes = {light: lightColors, dark: darkColors};
export type ColorSchemeName = keyof typeof colorSchemes;

/** One for each child of an account, behind `onBright` text. */
export const avatarColors = ['#FFD58A', '#8FE3DC', '#A9CBFB', '#D9C5F7'];

export const fonts = {
  medium: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
  /** For variables, since the text font's x looks like ×. */
  mathItalic: 'KaTeX_Math-Italic',
};

export const fontSizes = {
  caption: 14,
  body: 16,
  label: 18,
  title: 21,
  headline: 28,
  display: 42,
};

/** Limits of the system's text size: in a header or a key, and in a label that shares its row. */
export const maxFontScales = {control: 1.15, label: 1.3};

export const radii = {
  input: 14,
  button: 16,
  card: 20,
  form: 25,
  header: 30,
  round: 999,
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};

export const sizes = {touchTarget: 45, button: 54, maxContentWidth: 640};

export const shadows = {
  card: '0 2px 8px rgba(26, 32, 44, 0.08)',
  primary: '0 6px 16px rgba(207, 46, 102, 0.3)',
};
