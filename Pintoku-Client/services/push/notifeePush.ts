import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import NativePushTokenIOS from '../../specs/NativePushTokenIOS';
import {registerForegroundService} from './foregroundService';
import {observeNotificationPresses} from './notificationPresses';
import {displayReadyNotification} from './notifications';
import type {PushService} from './PushService';

/** Call once, outside React: notifee's handlers must exist before the app renders. */
export function createNotifeePush(): PushService {
  return {
    async register() {
      const {authorizationStatus} = await notifee.requestPermission();
      return NativePushTokenIOS &&
        authorizationStatus >= AuthorizationStatus.AUTHORIZED
        ? NativePushTokenIOS.requestToken()
        : null;
    },
    onMessage: observeNotificationPresses(),
    showNotification: displayReadyNotification,
    setGenerationActive:
      Platform.OS === 'android' ? registerForegroundService() : async () => {},
  };
}
