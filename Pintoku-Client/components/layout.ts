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
  rowButton: {flexGrow: 1, minWidth: '46%'},
  /** Invisible, and as large as its parent, which a screen reader then outlines. */
  screenReaderText: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    // Android encodes 'transparent' as 0, which also means unset, and would draw the text in black.
    color: 'rgba(255, 255, 255, 0)',
    fontSize: 1,
  },
});
