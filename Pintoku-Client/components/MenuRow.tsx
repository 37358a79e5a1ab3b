import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../config/theme';
import Icon, {type IconName} from './Icon';
import IconBadge from './IconBadge';
import {layout} from './layout';
import RubyText from './RubyText';
import Touchable from './Touchable';

interface MenuRowProps {
  icon: IconName;
  /** Markup, as is `detail`. */
  label: string;
  detail?: string;
  onPress: () => void;
  isDestructive?: boolean;
}

/** A row of a section card that leads to another screen. */
const MenuRow = ({
  icon,
  label,
  detail,
  onPress,
  isDestructive,
}: MenuRowProps) => (
  <Touchable
    label={detail ? `${label}、${detail}` : label}
    onPress={() => onPress()}
    style={styles.row}>
    <IconBadge
      icon={icon}
      background={isDestructive ? 'info' : 'parentTint'}
      color={isDestructive ? 'error' : 'parentText'}
    />
    <View style={layout.fill}>
      <RubyText color={isDestructive ? 'error' : 'text'}>{label}</RubyText>
      {detail !== undefined && (
        <RubyText size="caption" color="textMuted">
          {detail}
        </RubyText>
      )}
    </View>
    <Icon name="chevron-right" color="textMuted" />
  </Touchable>
);

export default MenuRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
