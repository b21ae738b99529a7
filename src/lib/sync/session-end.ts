import { useSessionStore } from '@/lib/session/session-store';

/** `onEnd` runs synchronously, so it can stop a write from being sent with another user's token. */
export function subscribeToSessionEnd(userId: string, onEnd: () => void): () => void {
  return useSessionStore.subscribe(({ session }) => {
    if (session?.userId !== userId) onEnd();
  });
}
