import { useEffect } from 'react';

import { announceMessage } from '@/lib/accessibility';

/** Announces `message` when it appears or changes. On a phone, Text ignores `aria-live`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
