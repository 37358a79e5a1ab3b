import {useEffect} from 'react';
import {hasErrorCode} from '../api/ApiError';
import Player from '../components/player/Player';
import QueryScreen from '../components/QueryScreen';
import {useExplanation} from '../hooks/useExplanation';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

const PlayerScreen = ({navigation, route}: RouteProps<'Player'>) => {
  const t = useText('player');
  const {explanationId} = route.params;
  const query = useExplanation(explanationId);
  const explanation = hasErrorCode(query.error, 'NOT_FOUND')
    ? undefined
    : query.data;
  const hasNoSlides = explanation?.slides.length === 0;

  useEffect(() => {
    if (hasNoSlides) {
      navigation.replace('Generating', {explanationId});
    }
  }, [hasNoSlides, navigation, explanationId]);

  return explanation && !hasNoSlides ? (
    <Player key={explanationId} explanation={explanation} />
  ) : (
    <QueryScreen title={t('title')} query={query} />
  );
};

export default PlayerScreen;
