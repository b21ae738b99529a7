/** Unsent feedback by entry id. It outlives a skip, a failed request and a closed screen. */
import { useSessionStore } from '@/lib/session/session-store';

import type { FeedbackValues } from './feedback';

export const feedbackDrafts = new Map<string, FeedbackValues>();

useSessionStore.subscribe(({ session }, { session: previousSession }) => {
  if (session?.userId !== previousSession?.userId) feedbackDrafts.clear();
});
