import {MutationObserver} from '@tanstack/react-query';
import {ApiClient} from '../api/ApiClient';
import {openSession} from '../storage/openSession';
import {InMemoryFileStore} from '../test/InMemoryFileStore';

jest.mock('../api/ApiClient', () => ({ApiClient: jest.fn()}));

/** Runs one mutation, during which another request gets a 401. Returns the number of expiries. */
async function countExpiries({closesSession}) {
  const onExpired = jest.fn();
  const session = await openSession(
    {files: new InMemoryFileStore()},
    'token',
    onExpired,
  );
  const [{onError}] = ApiClient.mock.lastCall;
  await new MutationObserver(session.queryClient, {
    gcTime: Infinity,
    async mutationFn() {
      onError({code: 'UNAUTHORIZED'});
      expect(onExpired).not.toHaveBeenCalled();
    },
    onSuccess: () => closesSession && session.clearDeviceData(),
  }).mutate();
  return onExpired.mock.calls.length;
}

it('expires the session once the pending mutation has settled', async () => {
  expect(await countExpiries({closesSession: false})).toBe(1);
});

it('does not expire a session that the pending mutation closes', async () => {
  expect(await countExpiries({closesSession: true})).toBe(0);
});
