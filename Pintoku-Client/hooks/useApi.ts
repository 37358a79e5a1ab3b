import {
  useMutation,
  useQuery,
  type UseMutationOptions,
} from '@tanstack/react-query';
import type {ApiRequest, ApiResponse, EndpointName} from '../api/ApiClient';
import {useSession} from '../screens/Contexts/SessionContext';

/** Its query key is `[name, request]`. */
export function useApiQuery<Name extends EndpointName>(
  name: Name,
  request: ApiRequest<Name>,
) {
  const {api} = useSession();
  return useQuery({
    queryKey: [name, request],
    queryFn: () => api.request(name, request),
  });
}

export function useApiMutation<Name extends EndpointName>(
  name: Name,
  options?: UseMutationOptions<ApiResponse<Name>, Error, ApiRequest<Name>>,
) {
  const {api} = useSession();
  return useMutation({
    mutationFn: (request: ApiRequest<Name>) => api.request(name, request),
    ...options,
  });
}
