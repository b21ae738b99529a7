import { ApiError, isAccessDenied } from '@/lib/api/errors';
import type { Entry, EntryWriteStatus } from '@/lib/api/generated/api.schemas';
import {
  createDrpPosting,
  deleteDrpPosting,
  updateDrpPosting,
} from '@/lib/api/generated/drp-postings';
import {
  createEntry,
  deleteAttachment,
  deleteEntry,
  updateEntry,
  uploadAttachment,
  withdrawEntry,
} from '@/lib/api/generated/entries';
import { createRotation, deleteRotation, updateRotation } from '@/lib/api/generated/rotations';
import { uploadFile } from '@/lib/files/transfer';

import { loadAttachment } from './attachment-files';
import {
  NEW_RECORD_REVISION,
  type EntryWrite,
  type Period,
  type PeriodWrite,
  type QueuedRecord,
  type QueueItem,
} from './types';

async function sendEntrySave(
  { id, revision }: Entry,
  write: Extract<EntryWrite, { action: 'save' }>,
  signal: AbortSignal,
): Promise<Entry> {
  const sendWithStatus = (status: EntryWriteStatus): Promise<Entry> => {
    const body = { ...write.content, status, mutation_id: write.mutationId };
    return revision === NEW_RECORD_REVISION
      ? createEntry({ ...body, id }, { signal })
      : updateEntry(id, { ...body, revision }, { signal });
  };
  try {
    return await sendWithStatus(write.submit ? 'submitted' : 'draft');
  } catch (error) {
    if (error instanceof ApiError && error.code === 'awaiting_faculty_link') {
      return sendWithStatus('draft');
    }
    throw error;
  }
}

async function sendEntryWrite(
  entry: Entry,
  write: EntryWrite,
  signal: AbortSignal,
): Promise<Entry | null> {
  const mutation = { mutation_id: write.mutationId, revision: entry.revision };
  switch (write.action) {
    case 'save':
      return sendEntrySave(entry, write, signal);
    case 'attach':
      return uploadFile(
        await loadAttachment(write.file),
        (file, config) => uploadAttachment(entry.id, { ...mutation, file }, config),
        { signal },
      );
    case 'detach':
      return deleteAttachment(entry.id, mutation, { signal });
    case 'withdraw':
      return withdrawEntry(entry.id, mutation, { signal });
    case 'delete':
      await deleteEntry(entry.id, mutation, { signal });
      return null;
  }
}

async function sendPeriodWrite(
  period: Period,
  write: PeriodWrite,
  signal: AbortSignal,
): Promise<Period | null> {
  const { id, revision } = period;
  if (write.action === 'delete') {
    const deletePeriod = 'kind' in period ? deleteRotation : deleteDrpPosting;
    await deletePeriod(id, { mutation_id: write.mutationId, revision }, { signal });
    return null;
  }
  const body = { ...write.content, mutation_id: write.mutationId };
  if (revision === NEW_RECORD_REVISION) {
    return 'kind' in body
      ? createRotation({ ...body, id }, { signal })
      : createDrpPosting({ ...body, id }, { signal });
  }
  return 'kind' in body
    ? updateRotation(id, { ...body, revision }, { signal })
    : updateDrpPosting(id, { ...body, revision }, { signal });
}

/** Sends the first write of `item`. Returns the server's record, or null after a delete. */
export async function sendFirstWrite(
  item: QueueItem,
  signal: AbortSignal,
): Promise<QueuedRecord | null> {
  if (!item.writes[0]) throw new Error(`Queue item ${item.id} has no write.`);
  const isDeletion = item.writes[0].action === 'delete';
  // The server refused to create this record, so it has nothing to delete.
  if (isDeletion && item.record.revision === NEW_RECORD_REVISION) return null;
  try {
    return item.kind === 'entry'
      ? await sendEntryWrite(item.record, item.writes[0], signal)
      : await sendPeriodWrite(item.record, item.writes[0], signal);
  } catch (error) {
    // For a user's own record, a 403 means that it no longer exists.
    if (isDeletion && isAccessDenied(error)) return null;
    throw error;
  }
}
