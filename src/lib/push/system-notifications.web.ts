import type { PushMessage, PushPermission } from './push-gateway';

const tapHandlers = new Set<(message: PushMessage) => void>();
const shownNotifications = new Set<Notification>();

export async function getPermission(): Promise<PushPermission> {
  // Browsers on Android define Notification, but allow only a service worker to show one.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission(): Promise<PushPermission> {
  await Notification.requestPermission();
  return getPermission();
}

export async function showNotification(message: PushMessage): Promise<void> {
  const notification = new Notification(message.title, { body: message.body, tag: message.id });
  shownNotifications.add(notification);
  notification.addEventListener('close', () => shownNotifications.delete(notification));
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    tapHandlers.forEach((handler) => handler(message));
  });
}

export async function dismissAllNotifications(): Promise<void> {
  shownNotifications.forEach((notification) => notification.close());
}

export function addTapListener(handler: (message: PushMessage) => void): () => void {
  tapHandlers.add(handler);
  return () => tapHandlers.delete(handler);
}
