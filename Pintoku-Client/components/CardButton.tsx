import type {ComponentProps} from 'react';
import {radii, shadows, spacing} from '../config/theme';
import {createStyles} from '../hooks/useTheme';
import Touchable from './Touchable';

/** A whole card that is tapped, with its content in a row. */
const CardButton = ({style, ...props}: ComponentProps<typeof Touchable>) => (
  <Touchable style={[useStyles().card, style]} {...props} />
);

export default CardButton;

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
