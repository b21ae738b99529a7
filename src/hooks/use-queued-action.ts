import { useRef } from 'react';

import { QueueError } from '@/lib/sync/errors';
import { showErrorToast } from '@/lib/toast';

/** Returns a press handler that ignores a press while `action` runs, and shows its QueueError. */
export function useQueuedAction(action: () => Promise<void>): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } catch (error) {
      if (!(error instanceof QueueError)) throw error;
      showErrorToast(error.message);
    } finally {
      isRunning.current = false;
    }
  };
}
