import type {ReactNode} from 'react';
import type {History} from '../../hooks/useHistory';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useText} from '../../hooks/useText';
import {ErrorView, LoadingView, StateView} from '../StateView';

interface EmptyHistoryProps {
  history: History;
  /** The next step, when there really is no explanation yet. */
  children?: ReactNode;
}

/** Says why the list has no rows. */
const EmptyHistory = ({history, children}: EmptyHistoryProps) => {
  const t = useText('history');
  if (!useIsOnline()) {
    return (
      <StateView
        mood="thinking"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (history.isLoading) {
    return <LoadingView />;
  }
  if (history.error) {
    return <ErrorView error={history.error} onRetry={history.refresh} />;
  }
  return (
    <StateView title={t('empty.title')} message={t('empty.message')}>
      {children}
    </StateView>
  );
};

export default EmptyHistory;
