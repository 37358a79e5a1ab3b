import {act, renderHook, waitFor} from '@testing-library/react-native';
import {ServicesContext} from '../screens/Contexts/ServicesContext';
import {SessionProvider, useSession} from '../screens/Contexts/SessionContext';
import {InMemoryFileStore} from '../test/InMemoryFileStore';
import {InMemoryTokenStore} from '../test/InMemoryTokenStore';

jest.mock('../api/ApiClient', () => ({ApiClient: jest.fn()}));

it("restores the stored token, and gives the next session none of its account's data", async () => {
  const services = {
    files: new InMemoryFileStore(),
    tokenStore: new InMemoryTokenStore(),
  };
  await services.tokenStore.setToken('first');
  services.files.fileNames.add('e1.photo.jpg');
  const {result} = renderHook(useSession, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <SessionProvider>{children}</SessionProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current?.token).toBe('first'), {
    timeout: 30_000,
  });
  await result.current.storage.updateState({activeProfileId: 'p1'});

  await act(() => result.current.startSession('second'));
  expect(await services.tokenStore.getToken()).toBe('second');
  expect(result.current.storage.state.activeProfileId).toBeNull();
  expect(services.files.fileNames.size).toBe(0);
});
