import { AppState } from 'react-native';

import { startBackgroundPolling } from './background-polling';
import { registerDeviceToken } from './device-token';
import type { PushGateway } from './push-gateway';
import { deliverStoredMessages } from './stored-messages';

const POLL_INTERVAL_MS = 60_000;

/** Fetches the messages of the server's `StoredPushSender`, which needs no push vendor. */
export const pollingPushGateway: PushGateway = {
  async register(token) {
    await registerDeviceToken(token);
    await startBackgroundPolling();
  },

  onMessage(handler) {
    const fetchMessages = () => void deliverStoredMessages(handler);
    fetchMessages();
    const timer = setInterval(fetchMessages, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') fetchMessages();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  },
};
