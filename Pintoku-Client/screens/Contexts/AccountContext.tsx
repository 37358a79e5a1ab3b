import type {ChildProfile} from '@pintoku/common';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import type {AccountState} from '../../hooks/useAccountQuery';
import {
  applyChange,
  useReadingLevelChanges,
} from '../../hooks/useReadingLevelChanges';
import {createRequiredContext} from '../../utils/createRequiredContext';
import {
  ADULT_READING_LEVEL,
  ReadingLevelContext,
  type ReadingLevel,
} from './ReadingLevelContext';
import {useSession} from './SessionContext';

interface AccountValue extends AccountState {
  /** The child who is using the app: the one last selected on this device, else the first. */
  activeProfile: ChildProfile;
  selectProfile(profileId: string): void;
  changeReadingLevel(profileId: string, changes: Partial<ReadingLevel>): void;
  /** Why the last change has not reached the server yet. */
  readingLevelError: unknown;
}

/** Available on every screen that needs a profile, also offline. */
const [AccountContext, useAccount] =
  createRequiredContext<AccountValue>('AccountContext');

export {useAccount};

interface AccountProviderProps {
  state: AccountState | undefined;
  children: ReactNode;
}

export const AccountProvider = ({state, children}: AccountProviderProps) => {
  const {storage} = useSession();
  const [activeProfileId, selectProfile] = useState(
    storage.state.activeProfileId,
  );
  const {unsentChanges, changeReadingLevel, readingLevelError} =
    useReadingLevelChanges();

  useEffect(() => {
    if (state) {
      storage.updateState({account: state, activeProfileId});
    }
  }, [storage, state, activeProfileId]);

  const value = useMemo(() => {
    const profiles = unsentChanges.reduce(applyChange, state?.profiles ?? []);
    const activeProfile =
      profiles.find(({id}) => id === activeProfileId) ?? profiles.at(0);
    return state && activeProfile
      ? {
          ...state,
          profiles,
          activeProfile,
          selectProfile,
          changeReadingLevel,
          readingLevelError,
        }
      : null;
  }, [
    state,
    activeProfileId,
    unsentChanges,
    changeReadingLevel,
    readingLevelError,
  ]);

  return (
    <AccountContext value={value}>
      <ReadingLevelContext value={value?.activeProfile ?? ADULT_READING_LEVEL}>
        {children}
      </ReadingLevelContext>
    </AccountContext>
  );
};
