import {PAID_PLAN_IDS, PLANS, type PlanId} from '@pintoku/common';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ApiError, hasErrorCode} from '../api/ApiError';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import LegalLinks from '../components/LegalLinks';
import Notice from '../components/Notice';
import CurrentPlanCard from '../components/plans/CurrentPlanCard';
import ManageSubscriptionLink from '../components/plans/ManageSubscriptionLink';
import PlanOption from '../components/plans/PlanOption';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {spacing} from '../config/theme';
import {useBilling} from '../hooks/useBilling';
import {useIsOnline} from '../hooks/useIsOnline';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';
import {useServices} from './Contexts/ServicesContext';

const PLAN_IDS = ['free', ...PAID_PLAN_IDS] as const;

const BillingOutcome = ({
  data: outcome,
  error,
}: ReturnType<typeof useBilling>) => {
  const t = useText('plans');
  if (hasErrorCode(error, 'PURCHASE_IN_USE')) {
    return <ErrorNotice error={error} />;
  }
  if (error) {
    // An ApiError comes after the store has charged, so the next step is to restore, not to buy again.
    return (
      <Notice
        tone="error"
        message={t(
          error instanceof ApiError ? 'unverified' : 'storeUnavailable',
        )}
      />
    );
  }
  return (
    outcome &&
    outcome !== 'cancelled' && (
      <Notice
        tone={
          outcome === 'purchased' || outcome === 'restored' ? 'success' : 'info'
        }
        message={t(`outcomes.${outcome}`)}
      />
    )
  );
};

const PlansScreen = ({route}: RouteProps<'Plans'>) => {
  const t = useText('plans');
  const {billing} = useServices();
  const {entitlement} = useAccount();
  const isOnline = useIsOnline();
  const {parentToken, shouldRestore} = route.params;
  const storePlans = useQuery({
    queryKey: ['storePlans'],
    queryFn: () => billing.getPlans(),
  });
  const transaction = useBilling(parentToken);
  const {mutate: startTransaction} = transaction;
  const currentPlanId = PLAN_IDS.find(
    planId =>
      PLANS[planId].plan === entitlement.plan &&
      PLANS[planId].period === entitlement.period,
  );
  const [selectedPlanId = currentPlanId, selectPlan] = useState<PlanId>();

  useEffect(() => {
    if (shouldRestore) {
      startTransaction('restore');
    }
  }, [shouldRestore, startTransaction]);

  const findStorePlan = (planId: PlanId | undefined) =>
    storePlans.data?.find(storePlan => storePlan.planId === planId);
  const offer =
    selectedPlanId === currentPlanId
      ? undefined
      : findStorePlan(selectedPlanId);

  const footer = (
    <>
      <BillingOutcome {...transaction} />
      <Button
        variant="parent"
        label={
          offer
            ? t('purchase', {
                period: t(`periods.${PLANS[offer.planId].period}`),
                price: offer.displayPrice,
              })
            : t('selectPlan')
        }
        isDisabled={!offer || !isOnline}
        isLoading={transaction.isPending}
        onPress={() => offer && startTransaction(offer.planId)}
      />
    </>
  );

  return (
    <Screen tone="parent" title={t('title')} footer={footer}>
      <CurrentPlanCard />
      {storePlans.isError && (
        <>
          <Notice tone="error" message={t('storeUnavailable')} />
          <Button
            variant="neutral"
            icon="refresh"
            label={t('reloadPrices')}
            onPress={storePlans.refetch}
          />
        </>
      )}
      <View role="radiogroup" aria-label={t('title')} style={styles.options}>
        {PLAN_IDS.map(planId => (
          <PlanOption
            key={planId}
            planId={planId}
            displayPrice={
              planId === 'free'
                ? t('freePrice')
                : findStorePlan(planId)?.displayPrice
            }
            isPriceLoading={storePlans.isFetching}
            isCurrent={planId === currentPlanId}
            isSelected={planId === selectedPlanId}
            onSelect={() => selectPlan(planId)}
          />
        ))}
      </View>
      <RubyText size="caption" color="textMuted" isProse>
        {`${t('benefits')}\n${t('renewalTerms')}`}
      </RubyText>
      <Button
        variant="neutral"
        icon="restore"
        label={t('restore')}
        isDisabled={!isOnline || transaction.isPending}
        onPress={() => startTransaction('restore')}
      />
      <ManageSubscriptionLink />
      <LegalLinks />
    </Screen>
  );
};

export default PlansScreen;

const styles = StyleSheet.create({options: {gap: spacing.sm}});
