import type {ChildProfile} from '@pintoku/common';
import {useMutation} from '@tanstack/react-query';
import {QUERY_KEYS} from '../../api/queries';
import {useUpdateAccount} from '../../hooks/useAccountQuery';
import {useParentGateRenewal} from '../../hooks/useParentGateRenewal';
import {useText} from '../../hooks/useText';
import {useSession} from '../../screens/Contexts/SessionContext';
import Dialog from '../Dialog';
import SubmitButton from '../form/SubmitButton';
import {escapeMarkup} from '../text/plainText';

interface RemoveChildDialogProps {
  profile: ChildProfile;
  parentToken: string;
  onClose: () => void;
}

const RemoveChildDialog = ({
  profile,
  parentToken,
  onClose,
}: RemoveChildDialogProps) => {
  const t = useText('children');
  const {explanations, queryClient} = useSession();
  const updateAccount = useUpdateAccount();
  const removal = useMutation({
    mutationFn: () => explanations.deleteProfile(profile.id, parentToken),
    onSuccess() {
      queryClient.removeQueries({queryKey: QUERY_KEYS.explanations});
      updateAccount(({profiles}) => ({
        profiles: profiles.filter(({id}) => id !== profile.id),
      }));
      onClose();
    },
    onError: useParentGateRenewal({name: 'Children'}),
  });
  return (
    <Dialog
      title={t('removal.title', {nickname: escapeMarkup(profile.nickname)})}
      message={t('removal.message')}
      onClose={onClose}>
      <SubmitButton
        error={removal.error}
        variant="danger"
        icon="trash-can-outline"
        label={t('removal.confirm')}
        isLoading={removal.isPending}
        onPress={removal.mutate}
      />
    </Dialog>
  );
};

export default RemoveChildDialog;
