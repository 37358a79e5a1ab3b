import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ColorName} from '../config/theme';
import {useTheme} from '../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the label beside it, or its button, carries the meaning. */
const Icon = ({name, size = 24, color = 'text'}: IconProps) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useTheme().colors[color]}
    style={{width: size, height: size, lineHeight: size}}
  />
);

export default Icon;
