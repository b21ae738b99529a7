import { ApiError } from '@/lib/api/errors';
import { acknowledgePushMessages, listPushMessages } from '@/lib/api/generated/push-messages';
import { useSessionStore } from '@/lib/session/session-store';

import type { PushMessageHandler } from './push-gateway';

function getUserId(): string | undefined {
  return useSessionStore.getState().session?.userId;
}

/**
 * Passes this device's stored messages to `handler`, then acknowledges them. Returns false if a
 * request failed; the server then keeps the messages for the next call.
 */
export async function deliverStoredMessages(handler: PushMessageHandler): Promise<boolean> {
  const userId = getUserId();
  try {
    const messages = await listPushMessages();
    // A sign-out during the request must leave no message on the device.
    if (messages.length > 0 && getUserId() === userId) {
      await Promise.all(messages.map((message) => handler(message)));
      await acknowledgePushMessages({ notification_ids: messages.map(({ id }) => id) });
    }
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}
