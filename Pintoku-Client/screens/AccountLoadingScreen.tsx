import Screen from '../components/Screen';
import {ErrorView, LoadingView} from '../components/StateView';
import {useText} from '../hooks/useText';
import {useAccountQuery} from '../hooks/useAccountQuery';

/** Shown after sign-in until the account has been fetched once; later starts use the stored copy. */
const AccountLoadingScreen = () => {
  const t = useText('welcome');
  const {error, refetch} = useAccountQuery();
  return (
    <Screen isRoot title={t('appName')}>
      {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />}
    </Screen>
  );
};

export default AccountLoadingScreen;
