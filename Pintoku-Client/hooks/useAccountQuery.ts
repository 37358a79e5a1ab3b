import {useQuery} from '@tanstack/react-query';
import type {ApiResponse} from '../api/ApiClient';
import {QUERY_KEYS} from '../api/queries';
import {useSession} from '../screens/Contexts/SessionContext';

export type AccountState = ApiResponse<'getAccount'>;

export function useAccountQuery() {
  const {api, storage, token} = useSession();
  return useQuery({
    queryKey: QUERY_KEYS.account,
    queryFn: () => api.request('getAccount'),
    enabled: token !== null,
    initialData: () => (token && storage.state.account) || undefined,
  });
}

/** Returns the function that shows a saved change at once and then refetches the account. */
export function useUpdateAccount() {
  const {queryClient} = useSession();
  return (getChanges: (state: AccountState) => Partial<AccountState>) => {
    queryClient.setQueryData<AccountState>(
      QUERY_KEYS.account,
      state => state && {...state, ...getChanges(state)},
    );
    queryClient.invalidateQueries({queryKey: QUERY_KEYS.account});
  };
}
