import Screen from './Screen';
import {ErrorView, LoadingView} from './StateView';

interface QueryScreenProps {
  /** Markup. */
  title: string;
  query: {error: Error | null; refetch: () => void};
}

/** A screen whose data has not arrived: loading, or the error with a retry. */
const QueryScreen = ({title, query: {error, refetch}}: QueryScreenProps) => (
  <Screen title={title}>
    {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />}
  </Screen>
);

export default QueryScreen;
