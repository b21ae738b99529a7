import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { deleteAbandonedFiles } from './attachment-files';
import { scheduleBackgroundSync } from './background-sync';
import { isSendable, isUnsynced } from './items';
import { pausedRecordIds, Queue } from './queue';
import { getKeyPrefix } from './queue-storage';
import { refreshCache } from './refresh-cache';
import { replayQueue, type ReplayResult } from './replay';
import { subscribeToSessionEnd } from './session-end';
import { subscribeToOtherTabs, warnBeforeTabCloses } from './tabs';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The jitter keeps a hospital's phones from retrying together after an outage. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (1 - Math.random() / 4);
}

export interface SyncState {
  isSyncing: boolean;
  /** Why the last attempt left items unsent. */
  errorMessage: string | null;
}

/** Decides when one user's queue is replayed, and refreshes the cache once after each replay. */
export class SyncEngine {
  readonly queue: Queue;
  readonly store = createStore<SyncState>(() => ({ isSyncing: false, errorMessage: null }));
  private controller = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isSyncRequested = false;
  private isCacheOutdated = false;

  constructor(
    userId: string,
    private readonly onReplayed: (result: ReplayResult) => void,
  ) {
    this.queue = new Queue(userId);
  }

  /** Syncs now, on reconnection and on return to the app. Returns the function that stops it. */
  start(): () => void {
    const controller = new AbortController();
    this.controller = controller;
    const subscriptions = [
      onlineManager.subscribe(() => this.syncIfOnline()),
      focusManager.subscribe((isFocused) => {
        if (!isFocused && this.queue.items.some(isSendable)) scheduleBackgroundSync();
        this.syncIfOnline();
      }),
      subscribeToOtherTabs(getKeyPrefix(this.queue.userId), () =>
        this.handleStorageChange().catch(this.reportError),
      ),
      warnBeforeTabCloses(() => this.queue.items.some(isUnsynced)),
      subscribeToSessionEnd(this.queue.userId, () => {
        controller.abort();
        // Only unsent writes may stay on a shared device.
        this.queue.pruneItems(this.queue.items).catch(this.reportError);
      }),
    ];
    this.resumeQueue().catch(this.reportError);
    return () => {
      controller.abort();
      clearTimeout(this.retryTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  syncIfOnline(): void {
    if (onlineManager.isOnline()) void this.syncNow();
  }

  /** A call during a sync returns at once and makes that sync run again. */
  async syncNow(): Promise<void> {
    this.isSyncRequested = true;
    if (this.store.getState().isSyncing) return;
    clearTimeout(this.retryTimer);
    this.store.setState({ isSyncing: true });
    let errorMessage: string | null = null;
    while (this.isSyncRequested && !this.controller.signal.aborted) {
      this.isSyncRequested = false;
      errorMessage = await this.replayAndRefresh().catch((error: Error) => error.message);
    }
    this.store.setState({ isSyncing: false, errorMessage });
    this.scheduleRetry();
  }

  /** Sends no write of `recordId` until the returned function is called. */
  pauseRecord(recordId: string): () => void {
    pausedRecordIds.add(recordId);
    return () => {
      pausedRecordIds.delete(recordId);
      this.syncIfOnline();
    };
  }

  async discardItem(itemId: string): Promise<void> {
    await this.queue.discardItem(itemId);
    // The server may have applied some of the item's writes.
    this.isCacheOutdated = true;
    this.syncIfOnline();
  }

  private readonly reportError = (error: Error): void => {
    this.store.setState({ errorMessage: error.message });
  };

  private async resumeQueue(): Promise<void> {
    await this.queue.load();
    this.syncIfOnline();
    await deleteAbandonedFiles(this.queue.userId, this.queue.items);
  }

  /** Returns the message of a temporary failure, if there was one. */
  private async replayAndRefresh(): Promise<string | null> {
    const { signal } = this.controller;
    const result = await replayQueue(this.queue, signal);
    if (!signal.aborted) this.onReplayed(result);

    // A synced item stays until the cache has its record, so that it never leaves a list.
    const syncedItems = this.queue.items.filter((item) => !isUnsynced(item));
    if (this.isCacheOutdated || syncedItems.length > 0 || result.rejections.length > 0) {
      this.isCacheOutdated = false;
      if (signal.aborted || (await refreshCache())) await this.queue.pruneItems(syncedItems);
      else this.isCacheOutdated = true;
    }
    return result.temporaryError?.message ?? null;
  }

  private scheduleRetry(): void {
    const hasWork = this.isCacheOutdated || this.queue.items.some(isSendable);
    this.failureCount = hasWork ? this.failureCount + 1 : 0;
    if (hasWork && !this.controller.signal.aborted) {
      this.retryTimer = setTimeout(() => this.syncIfOnline(), getRetryDelay(this.failureCount));
    }
  }

  private async handleStorageChange(): Promise<void> {
    const previousCount = this.queue.items.length;
    await this.queue.load();
    // The other tab has removed items that it synced, and only its own cache has their records.
    this.isCacheOutdated ||=
      this.queue.items.length < previousCount || this.queue.items.length === 0;
    this.syncIfOnline();
  }
}
