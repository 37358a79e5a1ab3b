import {StyleSheet} from 'react-native';
import {radii, shadows, sizes} from '../config/theme';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

const PALETTES = {
  header: {background: 'headerButton', color: 'onStrong'},
  surface: {background: 'surface', color: 'text'},
  primary: {background: 'primaryStrong', color: 'onStrong'},
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Markup of the accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: number;
  isDisabled?: boolean;
}

const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = sizes.touchTarget,
  isDisabled,
}: IconButtonProps) => (
  <Touchable
    label={label}
    onPress={() => onPress()}
    disabled={isDisabled}
    style={[styles.button, variant !== 'header' && styles.raised]}>
    <IconBadge icon={icon} size={size} {...PALETTES[variant]} />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {borderRadius: radii.round},
  raised: {boxShadow: shadows.card},
});
