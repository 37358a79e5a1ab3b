import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  isExplanationOnScreen,
  navigationRef,
} from '../navigation/navigationRef';
import {useAccount} from '../screens/Contexts/AccountContext';
import {useServices} from '../screens/Contexts/ServicesContext';
import {useSession} from '../screens/Contexts/SessionContext';

/** Opens the explanation of a tapped notification, and tells the push service when one is expected. */
export function useNotifications(): void {
  const {push} = useServices();
  const {selectProfile, usage} = useAccount();
  const isGenerationActive = usage.reserved > 0;

  useEffect(
    () =>
      push.onMessage(({explanationId, profileId}) => {
        if (!isExplanationOnScreen(explanationId)) {
          selectProfile(profileId);
          navigationRef.reset({
            routes: [{name: 'Home'}, {name: 'Player', params: {explanationId}}],
          });
        }
      }),
    [push, selectProfile],
  );

  useEffect(() => {
    if (isGenerationActive) {
      push.setGenerationActive(true);
      return () => {
        push.setGenerationActive(false);
      };
    }
  }, [push, isGenerationActive]);
}

/** Asks for permission once a session, when the child first waits for an explanation. */
export function usePushRegistration(): void {
  const {push} = useServices();
  const {api} = useSession();
  useQuery({
    queryKey: ['registerPushDevice'],
    staleTime: Infinity,
    gcTime: Infinity,
    async queryFn() {
      const apnsToken = await push.register();
      return (
        apnsToken && api.request('registerPushDevice', {body: {apnsToken}})
      );
    },
  });
}
