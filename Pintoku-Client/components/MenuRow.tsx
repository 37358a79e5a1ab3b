import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../config/theme';
import Icon, {type IconName} from './Icon';
import IconBadge from './IconBadge';
import {layout} from './layout';
import RubyText from './RubyText';
import Touchable from './Touchable';

const PALETTES = {
  child: {background: 'info', color: 'primaryText'},
  parent: {background: 'parentTint', color: 'parentText'},
  danger: {background: 'info', color: 'error'},
} as const;

interface MenuRowProps {
  icon: IconName;
  /** Markup, as is `detail`. */
  label: string;
  detail?: string;
  onPress: () => void;
  tone?: keyof typeof PALETTES;
  /** It acts in place, so it has no chevron. */
  isAction?: boolean;
}

/** A row of a section card or a menu. */
const MenuRow = ({
  icon,
  label,
  detail,
  onPress,
  tone = 'parent',
  isAction,
}: MenuRowProps) => (
  <Touchable
    label={detail ? `${label}、${detail}` : label}
    onPress={() => onPress()}
    style={styles.row}>
    <IconBadge icon={icon} {...PALETTES[tone]} />
    <View style={layout.fill}>
      <RubyText color={tone === 'danger' ? 'error' : 'text'}>{label}</RubyText>
      {detail !== undefined && (
        <RubyText size="caption" color="textMuted">
          {detail}
        </RubyText>
      )}
    </View>
    {!isAction && <Icon name="chevron-right" color="textMuted" />}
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
