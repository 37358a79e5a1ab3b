import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useTheme} from '../../hooks/useTheme';
import CardButton from '../CardButton';
import Icon, {type IconName} from '../Icon';
import IconBadge from '../IconBadge';
import {layout} from '../layout';
import RubyText from '../RubyText';

const PALETTES = {
  accent: {fill: 'pastelYellow', iconColor: 'onBright'},
  secondary: {fill: 'pastelGreen', iconColor: 'onBright'},
  parent: {fill: 'parentTint', iconColor: 'onStrong'},
} as const;

interface LinkCardProps {
  tone: keyof typeof PALETTES;
  icon: IconName;
  /** Markup, as are `detail` and `badge`. */
  title: string;
  detail: string;
  badge?: string;
  onPress: () => void;
}

/** A tinted card on Home that leads to another screen. */
const LinkCard = ({
  tone,
  icon,
  title,
  detail,
  badge,
  onPress,
}: LinkCardProps) => {
  const {colors} = useTheme();
  const {fill, iconColor} = PALETTES[tone];
  return (
    <CardButton
      label={[title, badge, detail].filter(Boolean).join('、')}
      onPress={onPress}
      style={{backgroundColor: colors[fill]}}>
      <IconBadge icon={icon} size={48} background={tone} color={iconColor} />
      <View style={layout.fill}>
        <View style={styles.heading}>
          <RubyText isBold>{title}</RubyText>
          {badge !== undefined && (
            <RubyText color="accentStrong" isBold>
              {badge}
            </RubyText>
          )}
        </View>
        <RubyText size="caption" color="textSecondary">
          {detail}
        </RubyText>
      </View>
      <Icon name="chevron-right" />
    </CardButton>
  );
};

export default LinkCard;

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
});
