import type {ExplanationReadyEvent} from '@pintoku/common';
import type {PushMessage, PushService} from '../services/push/PushService';

type NotificationPresenter = (
  event: ExplanationReadyEvent,
  onPress: () => void,
) => void;

/** Fires a local notification when an explanation is ready, with no remote push. */
export class FakePush implements PushService {
  private readonly presentNotification: NotificationPresenter;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  constructor(presentNotification: NotificationPresenter) {
    this.presentNotification = presentNotification;
  }

  async register() {
    return null;
  }

  onMessage(listener: (message: PushMessage) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  async showNotification(event: ExplanationReadyEvent) {
    this.presentNotification(event, () =>
      this.listeners.forEach(listener => listener(event)),
    );
  }

  async setGenerationActive() {}
}
