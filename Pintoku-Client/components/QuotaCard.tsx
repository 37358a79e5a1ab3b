import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../config/theme';
import {useText} from '../hooks/useText';
import {useAccount} from '../screens/Contexts/AccountContext';
import Button from './Button';
import Card from './Card';
import {layout} from './layout';
import ProgressBar from './ProgressBar';
import RubyText from './RubyText';

const QuotaCard = () => {
  const t = useText('home');
  const navigation = useNavigation();
  const {
    entitlement: {monthlyQuota},
    usage: {used},
  } = useAccount();
  // After a downgrade, `used` can exceed the quota.
  const remaining = Math.max(monthlyQuota - used, 0);
  return (
    <Card testID="quota" style={styles.card}>
      <View style={layout.row}>
        <View accessible style={styles.remaining}>
          <RubyText isBold style={styles.label}>
            {t('remaining')}
          </RubyText>
          <RubyText size="headline" color="primaryText" isBold>
            {`${remaining} / ${monthlyQuota}`}
          </RubyText>
        </View>
        <Button
          variant="link"
          label={t('plans')}
          onPress={() =>
            navigation.navigate('ParentGate', {destination: {name: 'Plans'}})
          }
        />
      </View>
      <ProgressBar
        fraction={remaining && remaining / monthlyQuota}
        color={remaining > 1 ? 'secondary' : 'accent'}
      />
      <RubyText size="caption" color="textMuted">
        {t('used', {used, monthlyQuota})}
      </RubyText>
    </Card>
  );
};

export default QuotaCard;

const styles = StyleSheet.create({
  card: {gap: 6, paddingVertical: spacing.md},
  remaining: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  label: {marginBottom: spacing.xs},
});
