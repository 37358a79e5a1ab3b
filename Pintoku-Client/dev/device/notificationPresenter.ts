import notifee from '@notifee/react-native';
import type {ExplanationReadyEvent} from '@pintoku/common';
import {observeNotificationPresses} from '../../services/push/notificationPresses';
import {displayReadyNotification} from '../../services/push/notifications';

/** Shows `FakePush`'s notifications as the device's own. */
export function createNotificationPresenter() {
  const pressHandlers = new Map<string, () => void>();
  const subscribe = observeNotificationPresses();
  subscribe(({explanationId}) => pressHandlers.get(explanationId)?.());

  return async (event: ExplanationReadyEvent, onPress: () => void) => {
    pressHandlers.set(event.explanationId, onPress);
    await notifee.requestPermission();
    await displayReadyNotification(event);
  };
}
