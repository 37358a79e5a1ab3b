import {onlineManager} from '@tanstack/react-query';
import {ApiClient} from '../api/ApiClient';
import {createQueryClient} from '../api/queries';
import type {Services} from '../services/Services';
import {DeviceStorage} from './DeviceStorage';
import {ExplanationStore} from './ExplanationStore';
import {MediaCache} from './MediaCache';

/** Builds everything that belongs to one bearer token; `token` is null when signed out. */
export async function openSession(
  {apiBaseUrl, connectivity, files}: Services,
  token: string | null,
  onExpired: () => void,
) {
  const queryClient = createQueryClient();
  let isClosed = token === null;
  let isTokenRefused = false;

  // Sign-out, deletion and a password reset revoke the token before they return, and close the session themselves.
  function expireWhenIdle() {
    if (isTokenRefused && !isClosed && queryClient.isMutating() === 0) {
      isClosed = true;
      onExpired();
    }
  }
  queryClient.getMutationCache().subscribe(expireWhenIdle);

  const api = new ApiClient({
    baseUrl: apiBaseUrl,
    token,
    onError({code}) {
      if (code === 'UNAUTHORIZED') {
        isTokenRefused = true;
        expireWhenIdle();
      } else if (
        (code === 'UNREACHABLE' || code === 'TIMEOUT') &&
        onlineManager.isOnline()
      ) {
        connectivity.refresh();
      }
    },
  });
  const storage = await DeviceStorage.open();
  const media = new MediaCache(api, files);
  return {
    token,
    api,
    storage,
    media,
    explanations: new ExplanationStore(api, storage, media),
    queryClient,
    async clearDeviceData() {
      isClosed = true;
      await Promise.all([storage.clear(), media.clear()]);
    },
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
