import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PushMessage, PushPermission } from './push-gateway';

const ANDROID_CHANNEL_ID = 'reminders';

const messageSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string(),
});

// Without a handler, the system hides a notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  // Android keeps `granted` true when the app's notifications are switched off in Settings.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Reminders and feedback',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function getPermission(): Promise<PushPermission> {
  return toPushPermission(await Notifications.getPermissionsAsync());
}

export async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows no prompt until a channel exists.
  await createAndroidChannel();
  return toPushPermission(await Notifications.requestPermissionsAsync());
}

/** A repeated message replaces its earlier notification, because both have the same `id`. */
export async function showNotification({ id, title, body, path }: PushMessage): Promise<void> {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { id, title, body, path } },
    trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
  });
}

export function dismissAllNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Calls `handler` once for each tap, including one that launched the app. */
export function addTapListener(handler: (message: PushMessage) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const message = messageSchema.safeParse(response?.notification.request.content.data);
    if (!message.success) return;
    Notifications.clearLastNotificationResponse();
    handler(message.data);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
