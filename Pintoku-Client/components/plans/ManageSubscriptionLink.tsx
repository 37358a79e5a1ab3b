import {useMutation} from '@tanstack/react-query';
import {useText} from '../../hooks/useText';
import {useServices} from '../../screens/Contexts/ServicesContext';
import Button from '../Button';
import Notice from '../Notice';

const ManageSubscriptionLink = () => {
  const t = useText('plans');
  const {billing} = useServices();
  const opening = useMutation({mutationFn: () => billing.manage()});
  return (
    <>
      <Button
        variant="neutral"
        icon="open-in-new"
        label={t('manage')}
        onPress={opening.mutate}
      />
      {opening.isError && (
        <Notice tone="error" message={t('storeUnavailable')} />
      )}
    </>
  );
};

export default ManageSubscriptionLink;
