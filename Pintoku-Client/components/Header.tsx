import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  StatusBar,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {maxFontScales, radii, sizes, spacing} from '../config/theme';
import {useIsCompact} from '../hooks/useIsCompact';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import IconButton from './IconButton';
import {layout} from './layout';
import OfflineBanner from './OfflineBanner';
import RubyText from './RubyText';
import {getPlainText} from './text/plainText';

export interface HeaderProps {
  /** Markup. */
  title: string;
  /** Shown instead of `title`, which screen readers still get. */
  titleView?: ReactNode;
  /** Pink for children, purple for parents, near-black around the camera. */
  tone?: 'child' | 'parent' | 'viewfinder';
  /** Usually an IconButton with the `header` variant. */
  headerAction?: ReactNode;
  /** A root screen has no back button, and its title starts at the left. */
  isRoot?: boolean;
  headerStyle?: StyleProp<ViewStyle>;
}

/** The smallest size at which white bold text has enough contrast on the header. */
const COMPACT_TITLE_SIZE = 19;

const Header = ({
  title,
  titleView,
  tone = 'child',
  headerAction,
  isRoot = false,
  headerStyle,
}: HeaderProps) => {
  const styles = useStyles();
  const t = useText('common');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  const padding = isCompact
    ? {paddingTop: Math.max(insets.top, 6), paddingBottom: 6}
    : {
        paddingTop: Math.max(insets.top, spacing.md) + spacing.sm,
        paddingBottom: spacing.lg,
      };
  return (
    <View style={[styles.header, styles[tone], padding, headerStyle]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        style={[layout.column, isCompact && !isRoot && styles.compactColumn]}>
        <View style={layout.row}>
          {!isRoot && (
            <IconButton
              variant="header"
              icon={tone === 'viewfinder' ? 'close' : 'chevron-left'}
              label={t(tone === 'viewfinder' ? 'close' : 'back')}
              onPress={navigation.goBack}
            />
          )}
          {titleView ? (
            <View style={layout.fill}>
              <Text role="heading" style={layout.screenReaderText}>
                {getPlainText(title)}
              </Text>
              {titleView}
            </View>
          ) : (
            <RubyText
              role="heading"
              size={isCompact ? COMPACT_TITLE_SIZE : 'title'}
              maxFontScale={maxFontScales.control}
              color="onStrong"
              isBold
              isCentered={!isRoot}
              style={layout.fill}>
              {title}
            </RubyText>
          )}
          <View
            style={[
              layout.row,
              styles.action,
              !isRoot && styles.backButtonWidth,
            ]}>
            {headerAction}
          </View>
        </View>
        <OfflineBanner />
      </View>
    </View>
  );
};

export default Header;

const useStyles = createStyles(colors => ({
  header: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  child: {backgroundColor: colors.header},
  parent: {backgroundColor: colors.parentHeader},
  viewfinder: {backgroundColor: colors.viewfinder},
  compactColumn: {paddingHorizontal: spacing.sm},
  action: {minHeight: sizes.touchTarget},
  backButtonWidth: {minWidth: sizes.touchTarget},
}));
