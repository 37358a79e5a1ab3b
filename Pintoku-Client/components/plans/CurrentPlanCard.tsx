import {lightFormat} from 'date-fns/lightFormat';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {useText} from '../../hooks/useText';
import {useAccount} from '../../screens/Contexts/AccountContext';
import Card from '../Card';
import {layout} from '../layout';
import Mascot from '../Mascot';
import Notice from '../Notice';
import RubyText from '../RubyText';
import {escapeMarkup} from '../text/plainText';

const CurrentPlanCard = () => {
  const t = useText('plans');
  const {entitlement, usage} = useAccount();
  const {
    plan,
    status,
    monthlyQuota,
    renewsAt,
    isAutoRenewing,
    organizationName,
  } = entitlement;
  return (
    <Card>
      <View style={styles.summary}>
        <Mascot size={56} />
        <View style={layout.fill}>
          <RubyText size="caption" color="textMuted">
            {t('currentPlan')}
          </RubyText>
          <RubyText size="title" isBold>
            {plan === 'org' && organizationName
              ? escapeMarkup(organizationName)
              : t(`names.${plan}`)}
          </RubyText>
          <RubyText size="caption" color="textSecondary">
            {t('usage', {used: usage.used, monthlyQuota})}
          </RubyText>
          {renewsAt !== null && status === 'active' && (
            <RubyText size="caption" color="textSecondary">
              {t(isAutoRenewing ? 'renewsAt' : 'endsAt', {
                date: lightFormat(renewsAt, 'yyyy/M/d'),
              })}
            </RubyText>
          )}
        </View>
      </View>
      {status === 'grace' && <Notice tone="warning" message={t('grace')} />}
      {plan === 'org' && <Notice message={t('organization')} />}
    </Card>
  );
};

export default CurrentPlanCard;

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
});
