import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import {useSession} from '../screens/Contexts/SessionContext';
import Button from './Button';
import Dialog from './Dialog';

const SignOutDialog = ({onClose}: {onClose: () => void}) => {
  const t = useText('settings');
  const {endSession} = useSession();
  // The device forgets the token even when the server cannot be told.
  const signOut = useApiMutation('signOut', {
    onSettled: () => endSession('signedOut'),
  });
  return (
    <Dialog
      title={t('signOut.title')}
      message={t('signOut.message')}
      onClose={onClose}>
      <Button
        variant="danger"
        icon="logout"
        label={t('signOut.confirm')}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate({})}
      />
    </Dialog>
  );
};

export default SignOutDialog;
