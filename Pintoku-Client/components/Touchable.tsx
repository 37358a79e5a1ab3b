import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {getPlainText} from './text/plainText';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Markup of the accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a role, a name, and pressed and disabled looks. */
const Touchable = ({
  label,
  style,
  role = 'button',
  ...props
}: TouchableProps) => (
  <Pressable
    role={role}
    aria-label={getPlainText(label)}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      props.disabled && !props['aria-busy'] && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: {opacity: 0.8, transform: [{scale: 0.98}]},
  disabled: {opacity: 0.45},
});
