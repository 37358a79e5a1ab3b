import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {z} from 'zod';
import type {PushMessage, PushService} from './PushService';

const messageSchema = z.object({
  explanationId: z.string(),
  profileId: z.string(),
});

/**
 * Collects presses on local and APNs notifications. Call it before the first
 * render: notifee reports the press that launched the app before any screen can listen.
 */
export function observeNotificationPresses(): PushService['onMessage'] {
  const listeners = new Set<(message: PushMessage) => void>();
  // A press that launches the app arrives as an event and as the initial notification.
  const pressedExplanationIds = new Set<string>();
  let pendingMessage: PushMessage | undefined;

  function deliverPendingMessage() {
    const message = pendingMessage;
    if (message && listeners.size > 0) {
      pendingMessage = undefined;
      listeners.forEach(listener => listener(message));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const message = messageSchema.safeParse(notification?.data).data;
    if (message && !pressedExplanationIds.has(message.explanationId)) {
      pressedExplanationIds.add(message.explanationId);
      pendingMessage = message;
      deliverPendingMessage();
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPendingMessage();
    // Android reads it from the activity, which may not exist at start-up.
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
