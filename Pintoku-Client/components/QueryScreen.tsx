import Screen, {type ScreenProps} from './Screen';
import {ErrorView, LoadingView} from './StateView';

interface QueryScreenProps extends Pick<ScreenProps, 'title' | 'tone'> {
  query: {error: Error | null; refetch: () => void};
}

/** A screen whose data has not arrived: loading, or the error with a retry. */
const QueryScreen = ({
  query: {error, refetch},
  ...screenProps
}: QueryScreenProps) => (
  <Screen {...screenProps}>
    {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />}
  </Screen>
);

export default QueryScreen;
