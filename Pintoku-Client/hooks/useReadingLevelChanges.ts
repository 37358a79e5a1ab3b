import type {ChildProfile} from '@pintoku/common';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import type {ReadingLevel} from '../screens/Contexts/ReadingLevelContext';
import {useSession} from '../screens/Contexts/SessionContext';
import {ignoreNotFound} from '../api/ApiError';
import type {ReadingLevelChange} from '../storage/DeviceStorage';
import {useUpdateAccount} from './useAccountQuery';
import {useIsOnline} from './useIsOnline';

export function applyChange(
  profiles: ChildProfile[],
  {profileId, changes}: ReadingLevelChange,
): ChildProfile[] {
  return profiles.map(profile =>
    profile.id === profileId ? {...profile, ...changes} : profile,
  );
}

/** A stored queue of grade and furigana changes, so that they apply at once, offline too. */
export function useReadingLevelChanges() {
  const {api, storage} = useSession();
  const isOnline = useIsOnline();
  const updateAccount = useUpdateAccount();
  const [unsentChanges, setUnsentChanges] = useState(
    storage.state.unsentChanges,
  );

  // The scope runs requests in order, and repeating one changes nothing.
  const {mutate: sendChange, error} = useMutation({
    scope: {id: 'updateProfile'},
    mutationFn: ({profileId, changes}: ReadingLevelChange) =>
      api
        .request('updateProfile', {id: profileId, body: changes})
        .catch(ignoreNotFound),
    onSuccess(_response, change) {
      updateAccount(({profiles}) => ({
        profiles: applyChange(profiles, change),
      }));
      setUnsentChanges(queue => (queue[0] === change ? queue.slice(1) : queue));
    },
  });

  useEffect(() => {
    if (unsentChanges !== storage.state.unsentChanges) {
      storage.updateState({unsentChanges});
    }
    if (isOnline && unsentChanges.length > 0) {
      sendChange(unsentChanges[0]);
    }
  }, [storage, unsentChanges, isOnline, sendChange]);

  const changeReadingLevel = useCallback(
    (profileId: string, changes: Partial<ReadingLevel>) =>
      setUnsentChanges(queue => [...queue, {profileId, changes}]),
    [],
  );

  return {unsentChanges, changeReadingLevel, readingLevelError: error};
}
