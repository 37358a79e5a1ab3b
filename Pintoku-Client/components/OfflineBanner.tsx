import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {radii, sizes, spacing} from '../config/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsOnline} from '../hooks/useIsOnline';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import {useServices} from '../screens/Contexts/ServicesContext';
import Icon from './Icon';
import RubyText from './RubyText';
import Touchable from './Touchable';

const OfflineBanner = () => {
  const styles = useStyles();
  const t = useText('common');
  const {connectivity} = useServices();
  const isOnline = useIsOnline();
  useAnnouncement(useIsFocused() && !isOnline ? t('offline') : undefined);
  if (isOnline) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={20} color="onBright" />
      <RubyText size={15} color="onBright" isBold style={styles.message}>
        {t('offline')}
      </RubyText>
      <Touchable
        label={t('reconnect')}
        onPress={() => connectivity.refresh()}
        style={styles.button}>
        <Icon name="refresh" color="onBright" />
      </Touchable>
    </View>
  );
};

export default OfflineBanner;

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.form,
    backgroundColor: colors.accent,
  },
  message: {flex: 1, marginVertical: spacing.xs},
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
