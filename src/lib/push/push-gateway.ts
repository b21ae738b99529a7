import type { Notification } from '@/lib/api/generated/api.schemas';

/** `id` is that of the inbox item, and `path` is the route that a tap opens. */
export type PushMessage = Pick<Notification, 'id' | 'title' | 'body' | 'path'>;

export type PushMessageHandler = (message: PushMessage) => Promise<void>;

/** Carries messages from the server's `PushSender` to this device. */
export interface PushGateway {
  /** Subscribes this device to the signed-in user's messages, until the session ends. */
  register: (token: string) => Promise<void>;
  /** Calls `handler` for each message while the app runs. Returns the unsubscribe function. */
  onMessage: (handler: PushMessageHandler) => () => void;
}

/** `denied` means that only the system's settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';
