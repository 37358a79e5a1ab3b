import {StyleSheet} from 'react-native';
import {spacing} from '../../config/theme';
import {layout} from '../layout';

/** The document has narrower margins than other screens, to leave its figures room at 320 px. */
const column = {...layout.column, paddingHorizontal: spacing.lg};

export const documentLayout = StyleSheet.create({
  above: {...column, zIndex: 1, paddingTop: spacing.sm, gap: spacing.sm},
  document: {...column, flex: 1, paddingHorizontal: 0},
  below: {
    ...column,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
  sideButton: {flexGrow: 1},
  mainButton: {flexGrow: 4, flexShrink: 1},
});
