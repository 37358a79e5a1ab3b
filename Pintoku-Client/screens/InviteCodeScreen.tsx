import FormCard from '../components/form/FormCard';
import FormSuccess from '../components/form/FormSuccess';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import {escapeMarkup} from '../components/text/plainText';
import {useUpdateAccount} from '../hooks/useAccountQuery';
import {useApiForm} from '../hooks/useApiForm';
import {useText} from '../hooks/useText';
import {useAccount} from './Contexts/AccountContext';

const InviteCodeScreen = () => {
  const t = useText('inviteCode');
  const {isAutoRenewing} = useAccount().entitlement;
  const updateAccount = useUpdateAccount();
  const {control, submitForm, submitButton, response} = useApiForm(
    'redeemInviteCode',
    {
      defaultValues: {code: ''},
      fieldByErrorCode: {INVALID_CODE: 'code'},
      onSuccess: ({entitlement}) => updateAccount(() => ({entitlement})),
    },
  );
  const granted = response?.entitlement;

  return (
    <Screen tone="parent" title={t('title')}>
      {isAutoRenewing && (
        <Notice tone="warning" message={t('billingContinues')} />
      )}
      {granted ? (
        <FormSuccess
          title={t('done', {
            organizationName: escapeMarkup(granted.organizationName ?? ''),
          })}
          message={t('quota', {monthlyQuota: granted.monthlyQuota})}
        />
      ) : (
        <>
          <FormCard icon="school" introduction={t('introduction')}>
            <TextField
              control={control}
              name="code"
              kind="inviteCode"
              onSubmitEditing={submitForm}
            />
          </FormCard>
          <SubmitButton {...submitButton} label={t('submit')} />
        </>
      )}
    </Screen>
  );
};

export default InviteCodeScreen;
