import { createStore } from 'zustand/vanilla';

import { getQueuedFiles, releaseFiles } from './attachment-files';
import { QueueError } from './errors';
import { confirmFirstWrite, isConflict, isUnsynced } from './items';
import { runWithProcessLock } from './process-lock';
import { deleteItems, getKeyPrefix, readItem, readItems, writeItem } from './queue-storage';
import { runWithLock } from './tabs';
import type { QueuedRecord, QueueItem, Rejection } from './types';

export const MAX_QUEUE_SIZE = 1000;
/** A long replay would otherwise spend most of its time rendering. */
const REPLAY_PUBLISH_INTERVAL_MS = 1000;
const QUEUE_FULL_MESSAGE =
  'This device already holds 1,000 unsynced items. Connect and sync them before adding more.';

// The background task has its own Queue, which must share these two with the screens' one.
/** Replay skips these records. */
export const pausedRecordIds = new Set<string>();
/** Maps `recordId:revision` to the revision that this device's write turned it into. */
const nextRevisions = new Map<string, number>();

/**
 * One user's unsent writes. Storage is the source of truth: every change takes the lock, reads the
 * stored item, writes it, and only then updates `store`, so no screen shows an unsaved change.
 */
export class Queue {
  readonly store = createStore(() => ({ items: new Array<QueueItem>(), isLoaded: false }));
  items: QueueItem[] = [];
  private publishedAt = 0;

  constructor(readonly userId: string) {}

  /** Reads every item from storage, which another tab or the background task may have changed. */
  load(): Promise<void> {
    return runWithLock(getKeyPrefix(this.userId), () => this.readAllItems());
  }

  /** Passes `items` to the screens. */
  publishItems(): void {
    this.store.setState({ items: this.items, isLoaded: true });
    this.publishedAt = Date.now();
  }

  /** Reads the item again, because another tab may have changed it. */
  reloadItem(itemId: string): Promise<QueueItem | undefined> {
    return this.runExclusively(async () => {
      const item = await readItem(this.userId, itemId);
      if (item) this.upsertItem(item);
      else this.items = this.items.filter(({ id }) => id !== itemId);
      return item;
    });
  }

  /**
   * Stores the item that `buildItem` derives from the record's current one. A conflicting item is
   * never the current one: it keeps the user's text while the server's version is edited.
   */
  enqueue(recordId: string, buildItem: (current?: QueueItem) => QueueItem): Promise<void> {
    const storeItem = async (): Promise<void> => {
      const known = this.items.find((item) => item.record.id === recordId && !isConflict(item));
      const stored = known && (await readItem(this.userId, known.id));
      const current = stored && !isConflict(stored) ? stored : undefined;
      const isAddition = !current || !isUnsynced(current);
      if (isAddition && this.items.filter(isUnsynced).length >= MAX_QUEUE_SIZE) {
        throw new QueueError(QUEUE_FULL_MESSAGE);
      }
      await this.saveItem(buildItem(current));
      this.publishItems();
    };
    // A first write gets a new storage key, so it need not wait for a lock on other tabs.
    const isFirstWrite =
      this.store.getState().isLoaded && !this.items.some(({ record }) => record.id === recordId);
    return isFirstWrite
      ? runWithProcessLock(getKeyPrefix(this.userId), storeItem)
      : this.runExclusively(storeItem);
  }

  /**
   * Returns the revision to send for an edit of `record`. Writes from this device that were
   * confirmed while the form was open are not a conflict, so their revisions are skipped.
   */
  resolveRevision(record: Pick<QueuedRecord, 'id' | 'revision'>): number {
    const revision = nextRevisions.get(`${record.id}:${record.revision}`);
    return revision ? this.resolveRevision({ id: record.id, revision }) : record.revision;
  }

  async confirmWrite(sentItem: QueueItem, response: QueuedRecord | null): Promise<void> {
    const { id, revision } = sentItem.record;
    if (response && response.revision > revision) {
      nextRevisions.set(`${id}:${revision}`, response.revision);
    }
    await this.settleWrite(sentItem, (item) => confirmFirstWrite(item, response));
    if (Date.now() - this.publishedAt >= REPLAY_PUBLISH_INTERVAL_MS) this.publishItems();
  }

  rejectWrite(sentItem: QueueItem, rejection: Rejection): Promise<void> {
    // An upload that was cancelled while in flight is sent again as its replacement.
    return this.settleWrite(sentItem, (item) =>
      item.writes[0]?.action === sentItem.writes[0]?.action ? { ...item, rejection } : item,
    );
  }

  /** Stores `replacement`, which has the `id` of `rejectedItem`, in a single storage write. */
  async replaceItem(rejectedItem: QueueItem, replacement: QueueItem): Promise<void> {
    await this.settleWrite(rejectedItem, () => replacement);
    this.publishItems();
  }

  discardItem(itemId: string): Promise<void> {
    return this.runExclusively(() => this.removeItems([itemId]));
  }

  /** Removes those of `items` that are synced and have not changed since they were listed. */
  pruneItems(items: QueueItem[]): Promise<void> {
    return this.runExclusively(async () => {
      const revisions = new Map(items.map((item) => [item.id, item.record.revision]));
      const unchangedItems = (await readItems(this.userId)).filter(
        (item) => !isUnsynced(item) && item.record.revision === revisions.get(item.id),
      );
      if (unchangedItems.length > 0) await this.removeItems(unchangedItems.map(({ id }) => id));
    });
  }

  /** Applies `update` unless the first write of `sentItem` was already settled or discarded. */
  private settleWrite(sentItem: QueueItem, update: (item: QueueItem) => QueueItem): Promise<void> {
    return this.runExclusively(async () => {
      const item = await readItem(this.userId, sentItem.id);
      if (item && item.writes[0]?.mutationId === sentItem.writes[0]?.mutationId) {
        await this.saveItem(update(item));
      }
    });
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return runWithLock(getKeyPrefix(this.userId), async () => {
      if (!this.store.getState().isLoaded) await this.readAllItems();
      return task();
    });
  }

  private async readAllItems(): Promise<void> {
    this.items = await readItems(this.userId);
    this.publishItems();
  }

  private async saveItem(item: QueueItem): Promise<void> {
    const previousItems = this.items.filter(({ id }) => id === item.id);
    await writeItem(this.userId, item);
    this.upsertItem(item);
    this.releaseItemFiles(previousItems);
  }

  private async removeItems(itemIds: string[]): Promise<void> {
    const previousItems = this.items;
    await deleteItems(this.userId, itemIds);
    const removedIds = new Set(itemIds);
    this.items = this.items.filter(({ id }) => !removedIds.has(id));
    this.publishItems();
    this.releaseItemFiles(previousItems);
  }

  private releaseItemFiles(previousItems: QueueItem[]): void {
    const fileIds = getQueuedFiles(previousItems).map(({ id }) => id);
    releaseFiles(fileIds, this.items);
  }

  private upsertItem(item: QueueItem): void {
    this.items = this.items.some(({ id }) => id === item.id)
      ? this.items.map((other) => (other.id === item.id ? item : other))
      : [...this.items, item];
  }
}
