import { getSyncStatus, isConflict, isUnsynced } from './items';
import { NEW_RECORD_REVISION, type LocalRecord, type QueuedRecord, type QueueItem } from './types';

/** Returns `serverRecords` with `items` applied, in no particular order. */
export function applyQueuedItems<ApiRecord extends QueuedRecord>(
  serverRecords: readonly ApiRecord[],
  items: readonly (QueueItem & { record: ApiRecord })[],
): LocalRecord<ApiRecord>[] {
  const records = new Map<string, LocalRecord<ApiRecord>>(
    serverRecords.map((record) => [record.id, record]),
  );
  for (const item of items) {
    const record: ApiRecord = item.record;
    const serverRecord = records.get(record.id);
    const sync = getSyncStatus(item);
    if (isConflict(item)) {
      // The server wins. The user's version is shown only on the Unsynced screen.
      if (serverRecord) records.set(record.id, { ...serverRecord, sync });
    } else if (item.isRemoved) {
      records.delete(record.id);
    } else if (isUnsynced(item) || !serverRecord || serverRecord.revision < record.revision) {
      records.set(record.id, { ...record, sync });
    }
  }
  return [...records.values()];
}

/** True for a record that the server refused to create. */
export function isRejectedCreation({ sync, revision }: LocalRecord<QueuedRecord>): boolean {
  return sync?.state === 'rejected' && revision === NEW_RECORD_REVISION;
}
