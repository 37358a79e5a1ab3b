import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../config/theme';

export const layout = StyleSheet.create({
  /** The screen's side margins; centred and limited in width on a tablet. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  /** Holds `rowButton`s side by side, or stacked when they do not fit. */
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  rowButton: {flexGrow: 1, flexBasis: 140},
});
