import {View, type ViewProps} from 'react-native';
import {radii, spacing} from '../config/theme';
import {createStyles} from '../hooks/useTheme';

export interface InfoBoxProps extends ViewProps {
  tone?: 'info' | 'error' | 'success' | 'warning';
}

/** A tinted box with a 4 px left border. */
const InfoBox = ({tone = 'info', style, ...props}: InfoBoxProps) => {
  const styles = useStyles();
  return <View style={[styles.box, styles[tone], style]} {...props} />;
};

export default InfoBox;

const useStyles = createStyles(colors => ({
  box: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderLeftWidth: 4,
  },
  info: {backgroundColor: colors.info, borderColor: colors.primary},
  error: {backgroundColor: colors.info, borderColor: colors.error},
  success: {backgroundColor: colors.pastelGreen, borderColor: colors.secondary},
  warning: {backgroundColor: colors.pastelYellow, borderColor: colors.accent},
}));
