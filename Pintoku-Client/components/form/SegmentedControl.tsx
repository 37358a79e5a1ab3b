import {View} from 'react-native';
import {maxFontScales, radii, sizes, spacing} from '../../config/theme';
import {createStyles} from '../../hooks/useTheme';
import RubyText from '../RubyText';
import {getPlainText} from '../text/plainText';
import Touchable from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Markup of the group's accessible name. */
  label: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  selectedValue: Value | undefined;
  onChange(value: Value): void;
  tone?: 'child' | 'parent';
}

/** A choice of one value, in rows of up to three. */
const SegmentedControl = <Value extends string>({
  label,
  values,
  getLabel,
  selectedValue,
  onChange,
  tone = 'child',
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={getPlainText(label)}
      style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && styles[tone]]}>
            <RubyText
              size={15}
              maxFontScale={maxFontScales.label}
              color={isSelected ? 'onStrong' : 'textSecondary'}
              isBold
              isCentered>
              {getLabel(value)}
            </RubyText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  segment: {
    flexGrow: 1,
    flexBasis: '33%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input - spacing.xs,
  },
  child: {backgroundColor: colors.primaryStrong},
  parent: {backgroundColor: colors.parent},
}));
