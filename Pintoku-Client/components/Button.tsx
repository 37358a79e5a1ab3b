import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../config/theme';
import {useIsCompact} from '../hooks/useIsCompact';
import {useTheme} from '../hooks/useTheme';
import Icon, {type IconName} from './Icon';
import RubyText from './RubyText';
import Touchable from './Touchable';

interface Palette {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: {text: 'onStrong', fill: 'primaryStrong'},
  secondary: {text: 'onBright', fill: 'secondary'},
  accent: {text: 'onBright', fill: 'accent'},
  parent: {text: 'onStrong', fill: 'parent'},
  danger: {text: 'onStrong', fill: 'errorStrong'},
  viewfinder: {text: 'onStrong', fill: 'viewfinderButton'},
  outline: {text: 'primaryText', fill: 'surface', border: 'primaryText'},
  neutral: {text: 'textSecondary', fill: 'surface', border: 'border'},
  link: {text: 'primaryText'},
  parentLink: {text: 'parentText'},
} satisfies Record<string, Palette>;

const STACKED_LABEL = {size: 13, maxFontScale: maxFontScales.control};

export interface ButtonProps {
  /** Markup. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof PALETTES;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** A small label under the icon, for a crowded row. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  isStacked = false,
  style,
}: ButtonProps) => {
  const {colors} = useTheme();
  const isCompact = useIsCompact();
  const {text, fill, border}: Palette = PALETTES[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        fill && styles.filled,
        fill && !isCompact && styles.regularHeight,
        isStacked && styles.stacked,
        fill && {
          backgroundColor: colors[fill],
          borderColor: colors[border ?? fill],
        },
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <RubyText
        size={fill ? 'label' : 'body'}
        maxFontScale={maxFontScales.label}
        color={text}
        isBold
        isCentered
        {...(isStacked && STACKED_LABEL)}>
        {label}
      </RubyText>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  filled: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  regularHeight: {minHeight: sizes.button, paddingVertical: spacing.xs},
  stacked: {
    flexDirection: 'column',
    justifyContent: 'space-between',
    gap: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingTop: spacing.xs,
    paddingBottom: 2,
    borderWidth: 0,
  },
});
