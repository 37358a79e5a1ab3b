import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import type {Services} from '../../services/Services';
import {openSession, type Session} from '../../storage/openSession';
import {createRequiredContext} from '../../utils/createRequiredContext';
import {useServices} from './ServicesContext';

type EndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionValue extends Session {
  /** Why the previous session ended. */
  endReason?: EndReason;
  startSession(token: string): Promise<void>;
  endSession(reason: EndReason): Promise<void>;
}

const [SessionContext, useSession] =
  createRequiredContext<SessionValue>('SessionContext');

export {useSession};

/** Opens the stored session, and reports it and each of its successors to `onChange`. */
async function restoreSession(
  services: Services,
  onChange: (value: SessionValue) => void,
) {
  const {tokenStore} = services;

  async function activateSession(token: string | null, endReason?: EndReason) {
    const session = await openSession(services, token, () =>
      endSession('expired'),
    );

    async function startSession(newToken: string) {
      // An interrupted sign-out may have left another account's data behind.
      await session.clearDeviceData();
      await tokenStore.setToken(newToken);
      await activateSession(newToken);
    }

    async function endSession(reason: EndReason) {
      await Promise.all([session.clearDeviceData(), tokenStore.clearToken()]);
      await activateSession(null, reason);
    }

    onChange({...session, endReason, startSession, endSession});
  }

  // A keystore entry cannot be decrypted after a restore to another device.
  await activateSession(await tokenStore.getToken().catch(() => null));
}

/** Remounts its children when the session changes, so that no screen outlives its account. */
export const SessionProvider = ({children}: {children: ReactNode}) => {
  const services = useServices();
  const [session, setSession] = useState<SessionValue>();

  useEffect(() => {
    restoreSession(services, setSession);
  }, [services]);

  return (
    session && (
      <SessionContext key={session.token} value={session}>
        <QueryClientProvider client={session.queryClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    )
  );
};
