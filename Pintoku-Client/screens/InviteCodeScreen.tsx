import {zodResolver} from '@hookform/resolvers/zod';
import {ENDPOINTS} from '@pintoku/common';
import {useForm} from 'react-hook-form';
import {splitFormError} from '../api/ApiError';
import Button from '../components/Button';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import {StateView} from '../components/StateView';
import {escapeMarkup} from '../components/text/plainText';
import {useUpdateAccount} from '../hooks/useAccountQuery';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';

const InviteCodeScreen = ({navigation}: RouteProps<'InviteCode'>) => {
  const t = useText('inviteCode');
  const {isAutoRenewing} = useAccount().entitlement;
  const updateAccount = useUpdateAccount();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(ENDPOINTS.redeemInviteCode.request),
    defaultValues: {code: ''},
  });
  const redemption = useApiMutation('redeemInviteCode', {
    onSuccess: ({entitlement}) => updateAccount(() => ({entitlement})),
  });
  const {
    fieldErrors: [codeError],
    formError,
  } = splitFormError(redemption.error, 'INVALID_CODE');
  const submitForm = handleSubmit(body => redemption.mutate({body}));
  const granted = redemption.data?.entitlement;

  return (
    <Screen tone="parent" title={t('title')}>
      {isAutoRenewing && (
        <Notice tone="warning" message={t('billingContinues')} />
      )}
      {granted ? (
        <StateView
          title={t('done', {
            organizationName: escapeMarkup(granted.organizationName ?? ''),
          })}
          message={t('quota', {monthlyQuota: granted.monthlyQuota})}>
          <Button
            variant="parent"
            icon="arrow-left"
            label={t('back')}
            onPress={navigation.goBack}
          />
        </StateView>
      ) : (
        <>
          <FormCard icon="school" introduction={t('introduction')}>
            <TextField
              control={control}
              name="code"
              kind="inviteCode"
              serverError={codeError}
              onSubmitEditing={submitForm}
            />
          </FormCard>
          <SubmitButton
            error={formError}
            label={t('submit')}
            isLoading={redemption.isPending}
            onPress={submitForm}
          />
        </>
      )}
    </Screen>
  );
};

export default InviteCodeScreen;
