import {isUnfinished, type StatusEvent} from '@pintoku/common';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  getExplanationKey,
  QUERY_KEYS,
  refreshHistoryAndUsage,
} from '../api/queries';
import {isExplanationOnScreen} from '../navigation/navigationRef';
import {useServices} from '../screens/Contexts/ServicesContext';
import {useSession} from '../screens/Contexts/SessionContext';
import type {LocalExplanation} from '../storage/ExplanationStore';

/** Keeps queries and the offline cache in step with the server. */
export function useServerEvents(): void {
  const {connectivity, push} = useServices();
  const {api, explanations, queryClient} = useSession();

  useEffect(() => {
    const socket = api.connectSocket();

    const refreshServerData = () => {
      queryClient.invalidateQueries({queryKey: QUERY_KEYS.explanations});
      refreshHistoryAndUsage(queryClient);
      explanations.synchronize();
    };

    const applyStatus = ({explanationId, ...changes}: StatusEvent) => {
      if (!isUnfinished(changes.status)) {
        refreshServerData();
        return;
      }
      if (changes.status === 'queued') {
        refreshHistoryAndUsage(queryClient);
      }
      queryClient.setQueryData<LocalExplanation>(
        getExplanationKey(explanationId),
        current =>
          current && isUnfinished(current.status)
            ? {...current, ...changes}
            : undefined,
      );
    };

    const synchronizeIfActive = (isActive: boolean) =>
      isActive && explanations.synchronize();

    // Events are missed while the socket is down or the app is suspended.
    socket.on('connect', refreshServerData);
    socket.on('status', applyStatus);
    socket.on('explanationReady', event => {
      if (
        !focusManager.isFocused() ||
        !isExplanationOnScreen(event.explanationId)
      ) {
        push.showNotification(event);
      }
    });
    socket.on('disconnect', reason => {
      if (reason === 'io server disconnect') {
        // The session was revoked; the refetch gets the 401 that ends it here.
        queryClient.invalidateQueries({queryKey: QUERY_KEYS.account});
      } else {
        connectivity.refresh();
      }
    });
    const unsubscribeFocus = focusManager.subscribe(synchronizeIfActive);
    const unsubscribeOnline = onlineManager.subscribe(synchronizeIfActive);

    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
      socket.off().close();
    };
  }, [api, connectivity, explanations, push, queryClient]);
}
