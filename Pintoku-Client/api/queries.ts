import {QueryClient} from '@tanstack/react-query';

export const QUERY_KEYS = {
  account: ['getAccount'],
  history: ['listExplanations'],
  explanations: ['getExplanation'],
} as const;

export const getExplanationKey = (id: string) => [
  ...QUERY_KEYS.explanations,
  id,
];

export function createQueryClient(): QueryClient {
  // Requests run offline too: they read the device cache or fail at once with a retry button.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Refetches what changes when an explanation is created, finished or deleted. */
export function refreshHistoryAndUsage(queryClient: QueryClient): void {
  queryClient.invalidateQueries({queryKey: QUERY_KEYS.history});
  queryClient.invalidateQueries({queryKey: QUERY_KEYS.account});
}
