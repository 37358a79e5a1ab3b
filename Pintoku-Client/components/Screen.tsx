import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../config/theme';
import {createStyles} from '../hooks/useTheme';
import {
  ADULT_READING_LEVEL,
  ReadingLevelContext,
  useReadingLevel,
} from '../screens/Contexts/ReadingLevelContext';
import Header, {type HeaderProps} from './Header';
import {layout} from './layout';

export interface ScreenProps extends HeaderProps {
  /** `scroll`: a padded column that scrolls. `edgeToEdge`: no padding, for a list or a camera preview. */
  bodyLayout?: 'scroll' | 'edgeToEdge';
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: rounded header, offline banner, safe areas and keyboard avoidance. */
const Screen = ({
  bodyLayout = 'scroll',
  footer,
  children,
  ...headerProps
}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const readingLevel = useReadingLevel();
  const {tone} = headerProps;
  return (
    <ReadingLevelContext
      value={tone === 'parent' ? ADULT_READING_LEVEL : readingLevel}>
      <View
        style={[
          tone === 'viewfinder' ? styles.viewfinder : styles.screen,
          {paddingBottom: insets.bottom},
        ]}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <Header {...headerProps} />
          {bodyLayout === 'scroll' ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[layout.column, styles.body]}>
              {children}
            </ScrollView>
          ) : (
            <View style={layout.fill}>{children}</View>
          )}
          {footer ? (
            <View
              style={[
                layout.column,
                styles.footer,
                bodyLayout === 'scroll' && styles.scrollFade,
              ]}>
              {footer}
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </View>
    </ReadingLevelContext>
  );
};

export default Screen;

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  viewfinder: {flex: 1, backgroundColor: colors.viewfinder},
  body: {flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg},
  footer: {gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg},
  scrollFade: {boxShadow: `0 -6px 6px ${colors.background}`},
}));
