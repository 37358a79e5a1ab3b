import {ScrollView, StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../components/Button';
import Icon from '../components/Icon';
import {layout} from '../components/layout';
import Mascot from '../components/Mascot';
import Notice from '../components/Notice';
import OfflineBanner from '../components/OfflineBanner';
import RubyText from '../components/RubyText';
import {maxFontScales, radii, spacing} from '../config/theme';
import {useIsCompact} from '../hooks/useIsCompact';
import {useText} from '../hooks/useText';
import {createStyles, useTheme} from '../hooks/useTheme';
import type {RouteProps} from '../navigation/routes';
import {useSession} from './Contexts/SessionContext';

const STEPS = [
  {name: 'photo', icon: 'camera', background: 'pastelBlue'},
  {name: 'hint', icon: 'lightbulb-on', background: 'pastelYellow'},
  {name: 'understood', icon: 'check-decagram', background: 'pastelGreen'},
] as const;

const WelcomeScreen = ({navigation}: RouteProps<'Welcome'>) => {
  const styles = useStyles();
  const t = useText('welcome');
  const {scheme, colors} = useTheme();
  const isCompact = useIsCompact();
  const {endReason} = useSession();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ScrollView contentContainerStyle={[layout.column, styles.content]}>
        <OfflineBanner />
        {endReason === 'accountDeleted' && (
          <Notice tone="success" message={t('accountDeleted')} />
        )}
        <View style={styles.introduction}>
          <Mascot size={isCompact ? 80 : 132} />
          <RubyText role="heading" size="display" color="primaryText" isBold>
            {t('appName')}
          </RubyText>
          <RubyText size={17} color="textSecondary" isCentered>
            {t('tagline')}
          </RubyText>
          <View style={styles.steps}>
            {STEPS.map(({name, icon, background}) => (
              <View
                key={name}
                style={[
                  styles.step,
                  isCompact && styles.compactStep,
                  {backgroundColor: colors[background]},
                ]}>
                <Icon name={icon} size={32} />
                <RubyText isBold maxFontScale={maxFontScales.control}>
                  {t(`steps.${name}`)}
                </RubyText>
              </View>
            ))}
          </View>
          <RubyText size="caption" color="textMuted" isCentered>
            {t('scope')}
          </RubyText>
        </View>
        <Button
          label={t('signUp')}
          onPress={() => navigation.navigate('SignUp', {hasInviteCode: false})}
        />
        <Button
          variant="outline"
          label={t('signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="link"
          label={t('hasInviteCode')}
          onPress={() => navigation.navigate('SignUp', {hasInviteCode: true})}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

export default WelcomeScreen;

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    maxWidth: 480,
    paddingVertical: spacing.md,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  steps: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
  },
  step: {
    flex: 1,
    maxWidth: 100,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  compactStep: {paddingVertical: spacing.sm},
}));
