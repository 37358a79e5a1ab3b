import {Pressable, StyleSheet, View} from 'react-native';
import {radii, spacing, type ColorName} from '../config/theme';
import {useTheme} from '../hooks/useTheme';
import Icon, {type IconName} from './Icon';
import {getPlainText} from './text/plainText';

export interface Step {
  /** Markup of the accessible name. */
  label: string;
  color: ColorName;
  icon?: IconName;
  isDisabled?: boolean;
}

export interface StepBarProps {
  steps: Step[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** One segment for each slide or problem; the current one is thicker. */
const StepBar = ({steps, currentIndex, onSelect}: StepBarProps) => {
  const {colors} = useTheme();
  return (
    <View style={styles.bar}>
      {steps.map(({label, color, icon, isDisabled}, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={getPlainText(label)}
          aria-current={index === currentIndex && 'step'}
          disabled={isDisabled}
          onPress={() => onSelect(index)}
          style={({pressed}) => [
            styles.step,
            icon && styles.stepWithIcon,
            pressed && styles.pressed,
          ]}>
          <View
            style={[
              styles.segment,
              index === currentIndex && styles.currentSegment,
              {backgroundColor: colors[color]},
            ]}
          />
          {icon && <Icon name={icon} size={18} color="textMuted" />}
        </Pressable>
      ))}
    </View>
  );
};

export default StepBar;

const styles = StyleSheet.create({
  // The touch targets are taller than the room that the bar takes.
  bar: {flexDirection: 'row', gap: spacing.xs, marginVertical: -7},
  step: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 44,
  },
  stepWithIcon: {flexBasis: 22},
  pressed: {opacity: 0.6},
  segment: {flex: 1, height: 7, borderRadius: radii.round},
  currentSegment: {height: 12},
});
