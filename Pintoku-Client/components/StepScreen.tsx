import {View} from 'react-native';
import {radii, spacing} from '../config/theme';
import {useIsCompact} from '../hooks/useIsCompact';
import {createStyles} from '../hooks/useTheme';
import Screen, {type ScreenProps} from './Screen';
import {documentLayout} from './slide/documentLayout';
import StepBar, {type StepBarProps} from './StepBar';

interface StepScreenProps extends Pick<
  ScreenProps,
  'title' | 'headerAction' | 'children'
> {
  stepBar: StepBarProps;
}

/** An `edgeToEdge` Screen with a step bar, which takes the title's place in a compact window. */
const StepScreen = ({stepBar, children, ...screenProps}: StepScreenProps) => {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const bar = (
    <View
      style={
        isCompact ? styles.inHeader : [documentLayout.above, styles.belowHeader]
      }>
      <StepBar {...stepBar} />
    </View>
  );
  return (
    <Screen
      {...screenProps}
      titleView={isCompact && bar}
      bodyLayout="edgeToEdge">
      {!isCompact && bar}
      {children}
    </Screen>
  );
};

export default StepScreen;

const useStyles = createStyles(colors => ({
  inHeader: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  belowHeader: {marginBottom: -6},
}));
