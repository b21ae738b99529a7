/** Replaces expo-notifications in Jest, and exposes the simulated system state as `device`. */
import { act } from '@testing-library/react-native';
import type { NotificationRequestInput } from 'expo-notifications';

type Status = 'granted' | 'denied' | 'undetermined';

interface TapResponse {
  notification: { request: NotificationRequestInput };
}

class Device {
  permission: Status = 'undetermined';
  promptAnswer: Status = 'granted';
  notifications: NotificationRequestInput[] = [];
  lastResponse: TapResponse | null = null;
  tapListeners = new Set<(response: TapResponse) => void>();

  reset() {
    Object.assign(this, new Device());
  }

  async tapNotification(request: NotificationRequestInput) {
    const response = { notification: { request } };
    this.lastResponse = response;
    await act(() => this.tapListeners.forEach((listener) => listener(response)));
  }
}

export const device = new Device();

export const AndroidImportance = { DEFAULT: 5 };

export function setNotificationHandler() {}

export async function setNotificationChannelAsync() {}

export async function getPermissionsAsync() {
  const status = device.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermissionsAsync() {
  device.permission = device.promptAnswer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  device.notifications.push(request);
}

export async function dismissAllNotificationsAsync() {
  device.notifications = [];
}

export function getLastNotificationResponse() {
  return device.lastResponse;
}

export function clearLastNotificationResponse() {
  device.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: TapResponse) => void) {
  device.tapListeners.add(listener);
  return { remove: () => device.tapListeners.delete(listener) };
}
