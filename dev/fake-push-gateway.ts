import { registerDeviceToken } from '@/lib/push/device-token';
import type { PushGateway, PushMessage, PushMessageHandler } from '@/lib/push/push-gateway';

const handlers = new Set<PushMessageHandler>();

/** Registers with the server, so that it records its sends, but delivers only emitted messages. */
export const fakePushGateway: PushGateway = {
  register: registerDeviceToken,
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

export async function emitPushMessage(message: PushMessage): Promise<void> {
  await Promise.all([...handlers].map((handler) => handler(message)));
}
