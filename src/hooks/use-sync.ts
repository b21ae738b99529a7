import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { isUnsynced } from '@/lib/sync/items';
import type { SyncEngine, SyncState } from '@/lib/sync/sync-engine';
import type { QueueItem } from '@/lib/sync/types';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires SyncProvider.');
  return engine;
}

/** Returns the unsynced items, and the synced ones whose records the cache does not have yet. */
export function useQueueItems(): QueueItem[] {
  return useStore(useSyncEngine().queue.store, (state) => state.items);
}

export function useUnsyncedItems(): QueueItem[] {
  return useQueueItems().filter(isUnsynced);
}

export function useSyncState(): SyncState {
  return useStore(useSyncEngine().store);
}
