import {StyleSheet, View} from 'react-native';
import {radii, type ColorName} from '../config/theme';
import {useTheme} from '../hooks/useTheme';
import Icon, {type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  background: ColorName;
  color?: ColorName;
  size?: number;
}

/** An icon on a coloured disc. */
const IconBadge = ({icon, background, color, size = 40}: IconBadgeProps) => (
  <View
    style={[
      styles.badge,
      {
        width: size,
        height: size,
        backgroundColor: useTheme().colors[background],
      },
    ]}>
    <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
  </View>
);

export default IconBadge;

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
