import notifee from '@notifee/react-native';
import {AppState} from 'react-native';
import {displayProgressNotification} from './notifications';
import type {PushService} from './PushService';

/** Android reports an ANR when a short service is still running after three minutes. */
const SERVICE_TIMEOUT_MS = 150_000;

/** Android has no push vendor here, so a foreground service keeps the socket open during generation. */
export function registerForegroundService(): PushService['setGenerationActive'] {
  let isGenerationActive = false;
  let finishTask: (() => void) | undefined;

  // JavaScript timers run in the background only while this task is unsettled.
  notifee.registerForegroundService(async () => {
    if (isGenerationActive) {
      let timer;
      await new Promise<void>(resolve => {
        finishTask = resolve;
        timer = setTimeout(resolve, SERVICE_TIMEOUT_MS);
      });
      clearTimeout(timer);
      finishTask = undefined;
    }
    await notifee.stopForegroundService();
  });

  async function updateService() {
    if (!isGenerationActive) {
      finishTask?.();
      finishTask = undefined;
    } else if (!finishTask && AppState.currentState === 'active') {
      // Android forbids starting the service from the background.
      await displayProgressNotification();
    }
  }

  AppState.addEventListener('change', updateService);

  return isActive => {
    isGenerationActive = isActive;
    return updateService();
  };
}
