import {TestBackend} from '../../test/TestBackend';

/** Importing this gives each test of the file a new backend with one free account. */
export let backend: TestBackend;
export let user: Awaited<ReturnType<TestBackend['createUser']>>;

beforeEach(async () => {
  backend = new TestBackend();
  // Mid-day and mid-month, so that no test crosses a boundary by accident.
  backend.clock.setTime('2027-06-10T12:00:00+09:00');
  await backend.start();
  user = await backend.createUser();
});

afterEach(() => backend.destroy());
