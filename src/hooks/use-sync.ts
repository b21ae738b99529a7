import { useNavigation, useRoute } from 'expo-router';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { isUnsynced } from '@/lib/sync/items';
import type { SyncEngine, SyncState } from '@/lib/sync/sync-engine';
import type { QueueItem } from '@/lib/sync/types';
import { uncoveredScreenStore } from '@/lib/uncovered-screen';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires SyncProvider.');
  return engine;
}

/**
 * Returns what `select` picks from the queue's items. `select` must return a stable reference.
 * A change renders only the focused screen; any other renders when it is shown.
 */
export function useQueueSelector<Value>(select: (items: QueueItem[]) => Value): Value {
  const { store } = useSyncEngine().queue;
  const navigation = useNavigation();
  const { key } = useRoute();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        uncoveredScreenStore.subscribe(({ routeKey }) => routeKey === key && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, navigation, key],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState().items));
}

/** Returns the unsynced items, and the synced ones whose records the cache does not have yet. */
export function useQueueItems(): QueueItem[] {
  return useQueueSelector((items) => items);
}

export function useUnsyncedItems(): QueueItem[] {
  return useQueueItems().filter(isUnsynced);
}

export function useSyncState(): SyncState {
  return useStore(useSyncEngine().store);
}
