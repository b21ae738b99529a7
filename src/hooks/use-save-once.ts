import { useRef, useState } from 'react';

import { QueueError } from '@/lib/sync/errors';

interface SaveOnce {
  saveError: string | null;
  /** Runs `save`, unless an earlier call is running or has succeeded. */
  saveOnce: (save: () => Promise<void>) => Promise<void>;
}

/** Saves a form to the offline queue at most once, and keeps the message of a QueueError. */
export function useSaveOnce(): SaveOnce {
  const [saveError, setSaveError] = useState<string | null>(null);
  // A second tap can arrive before the form closes.
  const hasStarted = useRef(false);

  async function saveOnce(save: () => Promise<void>): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    try {
      await save();
    } catch (error) {
      hasStarted.current = false;
      if (!(error instanceof QueueError)) throw error;
      setSaveError(error.message);
    }
  }

  return { saveError, saveOnce };
}
