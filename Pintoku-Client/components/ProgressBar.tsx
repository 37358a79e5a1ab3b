import {View} from 'react-native';
import {radii, type ColorName} from '../config/theme';
import {createStyles, useTheme} from '../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
const ProgressBar = ({fraction, color = 'secondary'}: ProgressBarProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.track,
          {width: `${fraction * 100}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
};

export default ProgressBar;

const useStyles = createStyles(colors => ({
  track: {
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
}));
