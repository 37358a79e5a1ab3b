import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {AppState, Platform} from 'react-native';
import {createNotificationPresenter} from '../dev/device/notificationPresenter';
import {FakePush} from '../dev/FakePush';
import {createNotifeePush} from '../services/push/notifeePush';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: async ({id}) => id,
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    requestPermission: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock('../specs/NativePushTokenIOS', () => ({
  __esModule: true,
  get default() {
    return require('react-native').Platform.OS === 'ios'
      ? {requestToken: async () => 'a1b2'}
      : null;
  },
}));

const MESSAGE = {explanationId: 'explanation-1', profileId: 'profile-1'};
const READY_EVENT = {
  ...MESSAGE,
  title: 'かいせつが できたよ',
  body: 'たしざん',
};

const emitEvent = (registration, type = EventType.PRESS, data = MESSAGE) =>
  registration.mock.lastCall[0]({type, detail: {notification: {data}}});

function createPush(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotifeePush();
}

async function addListener(push) {
  const listener = jest.fn();
  const unsubscribe = push.onMessage(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {listener, unsubscribe};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.displayNotification.mockImplementation(validateNotification);
});

it.each([
  ['ios', 'AUTHORIZED', 'a1b2'],
  ['ios', 'PROVISIONAL', 'a1b2'],
  ['ios', 'DENIED', null],
  ['android', 'AUTHORIZED', null],
])(
  'registers on %s with status %s as %s',
  async (platform, status, expected) => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await createPush(platform).register()).toBe(expected);
  },
);

it.each(['ios', 'android'])(
  'shows a notification with the APNs collapse id on %s',
  async platform => {
    await createPush(platform).showNotification(READY_EVENT);
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: MESSAGE.explanationId,
      title: READY_EVENT.title,
      data: MESSAGE,
      android: {pressAction: {id: 'default'}},
    });
  },
);

describe('a press', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'is delivered from %s',
    async name => {
      const {listener} = await addListener(createPush('android'));
      await emitEvent(notifee[name]);
      expect(listener.mock.calls).toEqual([[MESSAGE]]);
    },
  );

  it.each([
    {hasEvent: true, hasInitialNotification: false},
    {hasEvent: false, hasInitialNotification: true},
    {hasEvent: true, hasInitialNotification: true},
  ])(
    'that launched the app is delivered once with %j',
    async ({hasEvent, hasInitialNotification}) => {
      const push = createPush('ios');
      if (hasInitialNotification) {
        notifee.getInitialNotification.mockResolvedValue({
          notification: {data: MESSAGE},
        });
      }
      if (hasEvent) {
        await emitEvent(notifee.onForegroundEvent);
      }
      const first = await addListener(push);
      first.unsubscribe();
      const second = await addListener(push);

      expect(first.listener.mock.calls).toEqual([[MESSAGE]]);
      expect(second.listener).not.toHaveBeenCalled();
    },
  );

  it('is not confused with a dismissal or with the progress notification', async () => {
    const {listener} = await addListener(createPush('android'));
    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS, {});
    expect(listener).not.toHaveBeenCalled();
  });

  it('reaches FakePush on a device', async () => {
    const push = new FakePush(createNotificationPresenter());
    const {listener} = await addListener(push);
    await push.showNotification(READY_EVENT);
    await emitEvent(notifee.onForegroundEvent);
    await jest.advanceTimersByTimeAsync(0);
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(listener.mock.calls).toEqual([[READY_EVENT]]);
  });
});

describe('the foreground service', () => {
  const runServiceTask = () =>
    notifee.registerForegroundService.mock.lastCall[0]();

  it('runs until generation ends', async () => {
    const push = createPush('android');
    await push.setGenerationActive(true);
    const task = runServiceTask();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(
      notifee.displayNotification.mock.lastCall[0].android.asForegroundService,
    ).toBe(true);
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();

    await push.setGenerationActive(false);
    await task;
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it("stops before Android's three-minute limit", async () => {
    await createPush('android').setGenerationActive(true);
    runServiceTask();
    await jest.advanceTimersByTimeAsync(170_000);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('stops at once when generation ended while it was starting', async () => {
    const push = createPush('android');
    await Promise.all([
      push.setGenerationActive(true),
      push.setGenerationActive(false),
    ]);
    await runServiceTask();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('waits for the foreground to start', async () => {
    AppState.currentState = 'background';
    await createPush('android').setGenerationActive(true);
    expect(notifee.displayNotification).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    await AppState.addEventListener.mock.lastCall[1]('active');
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('is not used on iOS', async () => {
    await createPush('ios').setGenerationActive(true);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
