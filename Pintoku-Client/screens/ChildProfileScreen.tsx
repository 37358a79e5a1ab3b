import {useState} from 'react';
import Button from '../components/Button';
import ProfileForm from '../components/form/ProfileForm';
import Screen from '../components/Screen';
import SignOutDialog from '../components/SignOutDialog';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import {useUpdateAccount} from '../hooks/useAccountQuery';

const ChildProfileScreen = () => {
  const t = useText('profile');
  const tSettings = useText('settings');
  const updateAccount = useUpdateAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  // A request that timed out may have created the profile, so a failure refetches too.
  const creation = useApiMutation('createProfile', {
    onSettled: response =>
      updateAccount(() => (response ? {profiles: [response.profile]} : {})),
  });
  return (
    <Screen isRoot tone="parent" title={t('title')}>
      <ProfileForm
        submitButton={{icon: 'arrow-right', label: t('submit')}}
        onSubmit={body => creation.mutate({body})}
        isSubmitting={creation.isPending}
        error={creation.error}
      />
      <Button
        variant="parentLink"
        label={tSettings('signOut.label')}
        onPress={() => setIsSigningOut(true)}
      />
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};

export default ChildProfileScreen;
