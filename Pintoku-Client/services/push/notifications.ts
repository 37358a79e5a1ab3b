import notifee, {
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import type {ExplanationReadyEvent} from '@pintoku/common';
import {colorSchemes} from '../../config/theme';
import strings from '../../locales/notifications';

const ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colorSchemes.light.primaryStrong,
  // Without it, a press does not open the app.
  pressAction: {id: 'default'},
};

export async function displayReadyNotification({
  explanationId,
  profileId,
  title,
  body,
}: ExplanationReadyEvent): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'explanationReady',
    name: strings.readyChannel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    // The server's APNs message has this collapse id, so one replaces the other.
    id: explanationId,
    title,
    body,
    data: {explanationId, profileId},
    android: {...ANDROID_OPTIONS, channelId},
    ios: {sound: 'default'},
  });
}

/** Starts Android's foreground service, whose type is `shortService` in notifee's manifest. */
export async function displayProgressNotification(): Promise<void> {
  const id = 'generationProgress';
  const channelId = await notifee.createChannel({
    id,
    name: strings.progressChannel,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id,
    title: strings.progressTitle,
    android: {
      ...ANDROID_OPTIONS,
      channelId,
      asForegroundService: true,
      progress: {indeterminate: true},
    },
  });
}
