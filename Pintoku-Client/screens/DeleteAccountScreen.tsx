import {useState} from 'react';
import Checkbox from '../components/form/Checkbox';
import FormCard from '../components/form/FormCard';
import SubmitButton from '../components/form/SubmitButton';
import Notice from '../components/Notice';
import ManageSubscriptionLink from '../components/plans/ManageSubscriptionLink';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {useApiMutation} from '../hooks/useApi';
import {useParentGateRenewal} from '../hooks/useParentGateRenewal';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';
import {useAccount} from './Contexts/AccountContext';
import {useSession} from './Contexts/SessionContext';

const DeleteAccountScreen = ({route}: RouteProps<'DeleteAccount'>) => {
  const t = useText('deleteAccount');
  const {account, entitlement} = useAccount();
  const {endSession} = useSession();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useApiMutation('deleteAccount', {
    onSuccess: () => endSession('accountDeleted'),
    onError: useParentGateRenewal({name: 'DeleteAccount'}),
  });

  return (
    <Screen tone="parent" title={t('title')}>
      <FormCard
        icon="account-remove"
        introduction={t('introduction', {email: account.email})}>
        <RubyText size={15}>{t('scope')}</RubyText>
        <Notice tone="warning" message={t('billingContinues')} />
        {entitlement.isAutoRenewing && <ManageSubscriptionLink />}
      </FormCard>
      <Checkbox
        label={t('confirmation')}
        isChecked={isConfirmed}
        onChange={setIsConfirmed}
      />
      <SubmitButton
        error={deletion.error}
        variant="danger"
        icon="delete-forever"
        label={t('submit')}
        isDisabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({parentToken: route.params.parentToken})}
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
