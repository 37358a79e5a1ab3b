import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import type {ApiRequest, EndpointName} from '../api/ApiClient';
import type {ParentDestination} from '../navigation/routes';
import {useSession} from '../screens/Contexts/SessionContext';
import {useParentGateRenewal} from './useParentGateRenewal';

/**
 * A query of the gated screen `destination`. An expired `parentToken` reopens the
 * gate, and the previous data stays while a changed `request` loads.
 */
export function useParentQuery<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name> & {parentToken: string},
  destination: ParentDestination,
) {
  const {api} = useSession();
  const handleError = useEffectEvent(useParentGateRenewal(destination));
  const query = useQuery({
    queryKey: [name, request],
    queryFn: () => api.request(name, request),
    placeholderData: keepPreviousData,
    // The gate replaces the top screen, so a covered one must not refetch.
    subscribed: useIsFocused(),
  });
  useEffect(() => handleError(query.error), [query.error]);
  return query;
}
