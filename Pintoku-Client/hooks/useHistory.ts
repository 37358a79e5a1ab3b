import type {ExplanationSummary} from '@pintoku/common';
import {useNavigation} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {ApiResponse} from '../api/ApiClient';
import {
  getExplanationKey,
  QUERY_KEYS,
  refreshHistoryAndUsage,
} from '../api/queries';
import {useAccount} from '../screens/Contexts/AccountContext';
import {useSession} from '../screens/Contexts/SessionContext';
import {matchesFilter, type HistoryFilter} from '../utils/historyFilter';
import {useIsOnline} from './useIsOnline';

/**
 * The active profile's explanations, newest first, in pages of `limit`. The
 * cached ones stand in while offline and until the server has answered.
 */
export function useHistory({
  limit,
  ...criteria
}: Omit<HistoryFilter, 'profileId'> & {limit: number}) {
  const {api, explanations} = useSession();
  const isOnline = useIsOnline();
  const filter = {...criteria, profileId: useAccount().activeProfile.id};
  const query = useInfiniteQuery({
    queryKey: [...QUERY_KEYS.history, filter, limit],
    queryFn: ({pageParam: cursor}) =>
      api.request('listExplanations', {body: {...filter, limit, cursor}}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: isOnline,
  });
  const pages = isOnline ? query.data?.pages : undefined;
  return {
    summaries:
      pages?.flatMap(page => page.explanations) ??
      explanations
        .listCachedSummaries()
        .filter(summary => matchesFilter(summary, filter)),
    isLoading: query.isLoading || query.isFetchingNextPage,
    error: isOnline ? query.error : null,
    refresh: query.refetch,
    loadNextPage() {
      if (pages && query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}

export type History = ReturnType<typeof useHistory>;

export function useOpenExplanation() {
  const navigation = useNavigation();
  return useCallback(
    ({id, status}: ExplanationSummary) =>
      navigation.navigate(status === 'ready' ? 'Player' : 'Generating', {
        explanationId: id,
      }),
    [navigation],
  );
}

export function useDeleteExplanation() {
  const {explanations, queryClient} = useSession();
  return useMutation({
    mutationFn: (id: string) => explanations.deleteExplanation(id),
    onSuccess(_result, id) {
      queryClient.removeQueries({queryKey: getExplanationKey(id)});
      queryClient.setQueriesData<InfiniteData<ApiResponse<'listExplanations'>>>(
        {queryKey: QUERY_KEYS.history},
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              explanations: page.explanations.filter(
                summary => summary.id !== id,
              ),
            })),
          },
      );
      refreshHistoryAndUsage(queryClient);
    },
  });
}
