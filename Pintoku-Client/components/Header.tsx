import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, sizes, spacing} from '../config/theme';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import IconButton from './IconButton';
import {layout} from './layout';
import OfflineBanner from './OfflineBanner';
import RubyText from './RubyText';

export interface HeaderProps {
  /** Markup. */
  title: string;
  /** Pink for children, purple for parents, near-black around the camera. */
  tone?: 'child' | 'parent' | 'viewfinder';
  /** Usually an IconButton with the `header` variant. */
  headerAction?: ReactNode;
  /** A root screen has no back button, and its title starts at the left. */
  isRoot?: boolean;
  headerStyle?: StyleProp<ViewStyle>;
}

const Header = ({
  title,
  tone = 'child',
  headerAction,
  isRoot = false,
  headerStyle,
}: HeaderProps) => {
  const styles = useStyles();
  const t = useText('common');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md) + spacing.sm;
  return (
    <View style={[styles.header, styles[tone], {paddingTop}, headerStyle]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={layout.column}>
        <View style={layout.row}>
          {!isRoot && (
            <IconButton
              variant="header"
              icon={tone === 'viewfinder' ? 'close' : 'chevron-left'}
              label={t(tone === 'viewfinder' ? 'close' : 'back')}
              onPress={navigation.goBack}
            />
          )}
          <RubyText
            role="heading"
            size="title"
            color="onStrong"
            isBold
            isCentered={!isRoot}
            style={layout.fill}>
            {title}
          </RubyText>
          <View style={[layout.row, styles.action]}>{headerAction}</View>
        </View>
        <OfflineBanner />
      </View>
    </View>
  );
};

export default Header;

const useStyles = createStyles(colors => ({
  header: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  child: {backgroundColor: colors.header},
  parent: {backgroundColor: colors.parentHeader},
  viewfinder: {backgroundColor: colors.viewfinder},
  action: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
}));
