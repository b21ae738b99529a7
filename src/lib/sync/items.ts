import { randomUUID } from 'expo-crypto';

import type { QueuedRecord, QueueItem, Rejection, SyncStatus, WriteHeader } from './types';

let lastQueuedAt = 0;

export function createWriteHeader(): WriteHeader {
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  return { mutationId: randomUUID(), queuedAt: lastQueuedAt };
}

export function isUnsynced(item: QueueItem): boolean {
  return item.writes.length > 0;
}

export function isSendable(item: QueueItem): boolean {
  return isUnsynced(item) && item.rejection === null;
}

export function isConflict(item: QueueItem): boolean {
  return item.rejection?.isConflict === true;
}

/** False for a synced item that `record`, fetched later, has superseded. */
export function isCurrentItem(item: QueueItem, record: QueuedRecord): boolean {
  return isUnsynced(item) || item.record.revision >= record.revision;
}

export function getSyncStatus(item: QueueItem): SyncStatus | undefined {
  if (!item.rejection) return isUnsynced(item) ? { state: 'unsynced' } : undefined;
  return { state: isConflict(item) ? 'conflict' : 'rejected', reason: item.rejection.reason };
}

/** Drops the first write of `item`. `response` is the server's record, or null after a delete. */
export function confirmFirstWrite<Item extends QueueItem>(
  item: Item,
  response: QueuedRecord | null,
): Item {
  const writes = item.writes.slice(1);
  const changedAt = Date.now();
  if (response === null) return { ...item, writes, changedAt };
  if (writes.length === 0) return { ...item, writes, changedAt, record: response };
  return {
    ...item,
    writes,
    changedAt,
    record: { ...item.record, revision: response.revision },
    ...(item.kind === 'entry' && { partialResult: { entry: response, confirmedAt: changedAt } }),
  };
}

/** Returns the writes that a new one follows. A new write replaces those that were refused. */
export function getPendingWrites<Write>(item?: {
  writes: Write[];
  rejection: Rejection | null;
}): Write[] {
  return item && !item.rejection ? item.writes : [];
}
