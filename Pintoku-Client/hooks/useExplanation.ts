import {isUnfinished, type ExplanationDetail} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {onlineManager, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {hasErrorCode} from '../api/ApiError';
import {getExplanationKey, refreshHistoryAndUsage} from '../api/queries';
import {STATUS_POLL_INTERVAL_MS} from '../config/api';
import {useSession} from '../screens/Contexts/SessionContext';
import {
  mergeProgress,
  type LocalExplanation,
  type Progress,
} from '../storage/ExplanationStore';

/** An explanation with local audio: from the device at once, then from the server. */
export function useExplanation(id: string) {
  const {explanations} = useSession();
  return useQuery({
    queryKey: getExplanationKey(id),
    async queryFn({client, queryKey}) {
      const cached = await explanations.openCachedExplanation(id);
      if (!cached) {
        return explanations.fetchExplanation(id);
      }
      if (!onlineManager.isOnline()) {
        return cached;
      }
      client.setQueryData(queryKey, cached);
      return explanations.fetchExplanation(id).catch(error => {
        if (hasErrorCode(error, 'NOT_FOUND')) {
          throw error;
        }
        return client.getQueryData<LocalExplanation>(queryKey) ?? cached;
      });
    },
    refetchInterval: ({state: {data, error}}) =>
      data !== undefined &&
      isUnfinished(data.status) &&
      !hasErrorCode(error, 'NOT_FOUND') &&
      STATUS_POLL_INTERVAL_MS,
  });
}

/** Returns the function that records progress, offline too. It shows in `useExplanation` at once. */
export function useSaveProgress(id: string) {
  const {explanations, queryClient} = useSession();
  return useCallback(
    (progress: Partial<Progress>) => {
      explanations.saveProgress(id, progress);
      queryClient.setQueryData<LocalExplanation>(
        getExplanationKey(id),
        current => current && {...current, ...mergeProgress(current, progress)},
      );
    },
    [explanations, queryClient, id],
  );
}

/** Returns the `onSuccess` of a request that starts an explanation: Generating opens, above Home. */
function useShowGeneration() {
  const navigation = useNavigation();
  const {queryClient} = useSession();
  return ({explanation}: {explanation: ExplanationDetail}) => {
    if (isUnfinished(explanation.status)) {
      queryClient.setQueryData(getExplanationKey(explanation.id), explanation);
    }
    refreshHistoryAndUsage(queryClient);
    if (navigation.isFocused()) {
      navigation.navigate('Home', undefined, {pop: true});
      navigation.navigate('Generating', {explanationId: explanation.id});
    }
  };
}

/** Mutation callbacks for a request that starts an explanation. A used-up quota leads to Plans. */
export function useGenerationCallbacks() {
  const navigation = useNavigation();
  return {
    onSuccess: useShowGeneration(),
    onError(error: Error) {
      if (hasErrorCode(error, 'QUOTA_EXCEEDED') && navigation.isFocused()) {
        navigation.navigate('ParentGate', {
          destination: {name: 'Plans'},
          reason: 'quotaExceeded',
        });
      }
    },
  };
}
