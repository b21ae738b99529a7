/** Unsent feedback by entry id. It outlives a skip, a failed request and a reload. */
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { cacheStorage } from '@/lib/storage/cache-storage';

import type { FeedbackValues } from './feedback';

const draftStore = createStore<Partial<Record<string, FeedbackValues>>>()(
  persist(() => ({}), {
    name: 'countersign.feedback-drafts',
    storage: createJSONStorage(() => cacheStorage),
  }),
);

export function getFeedbackDraft(entryId: string): FeedbackValues | undefined {
  return draftStore.getState()[entryId];
}

/** Undefined `values` remove the draft. */
export function setFeedbackDraft(entryId: string, values: FeedbackValues | undefined): void {
  draftStore.setState({ [entryId]: values });
}

export function clearFeedbackDrafts(): void {
  draftStore.setState({}, true);
}
