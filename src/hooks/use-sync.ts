import { useNavigation } from 'expo-router';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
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

/**
 * Returns the unsynced items, and the synced ones whose records the cache does not have yet.
 * A change renders only the focused screen; any other renders when it gets the focus.
 */
export function useQueueItems(): QueueItem[] {
  const { store } = useSyncEngine().queue;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => store.getState().items);
}

export function useUnsyncedItems(): QueueItem[] {
  return useQueueItems().filter(isUnsynced);
}

export function useSyncState(): SyncState {
  return useStore(useSyncEngine().store);
}
