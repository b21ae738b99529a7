/** The device's copy of an attachment, from when it is picked until the server has it. */
import { randomUUID } from 'expo-crypto';

import { deleteFile } from '@/lib/files/device-files';
import { FileError, type LocalFile } from '@/lib/files/local-file';

import { createStorageError } from './errors';
import {
  deleteStoredFile,
  findStoredFileUri,
  listStoredFileIds,
  writeStoredFile,
} from './file-store';
import type { QueueItem, StoredFile } from './types';

/** A file that is in no queue item may still belong to an autosaved form. */
const UNQUEUED_FILE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export async function storeAttachment(userId: string, file: LocalFile): Promise<StoredFile> {
  const id = [userId, Date.now(), randomUUID()].join('_');
  try {
    await writeStoredFile(id, file);
  } catch (error) {
    throw createStorageError(error);
  }
  deleteFile(file.uri);
  return { id, name: file.name, type: file.type, size: file.size };
}

export async function loadAttachment(file: StoredFile): Promise<LocalFile> {
  const uri = await findStoredFileUri(file);
  if (uri === null)
    throw new FileError('The attachment is no longer on this device. Add it again.');
  return { uri, name: file.name, type: file.type, size: file.size };
}

export function getQueuedFiles(items: readonly QueueItem[]): StoredFile[] {
  return items.flatMap(({ writes }) =>
    writes.flatMap((write) => (write.action === 'attach' ? [write.file] : [])),
  );
}

/** Deletes those of `fileIds` that no item of `items` still has to upload. */
export function releaseFiles(fileIds: string[], items: QueueItem[]): void {
  if (fileIds.length === 0) return;
  const queuedIds = new Set(getQueuedFiles(items).map(({ id }) => id));
  for (const fileId of fileIds.filter((id) => !queuedIds.has(id))) {
    // The user's change has succeeded, and deleteAbandonedFiles tries again later.
    deleteStoredFile(fileId).catch((error: unknown) => {
      console.error(`Stored file ${fileId} could not be deleted.`, error);
    });
  }
}

/** Deletes the old files of `userId` that were picked in a form that was never saved. */
export async function deleteAbandonedFiles(userId: string, items: QueueItem[]): Promise<void> {
  const expiredIds = (await listStoredFileIds()).filter((fileId) => {
    const [ownerId, storedAt] = fileId.split('_');
    return ownerId === userId && Date.now() - Number(storedAt) > UNQUEUED_FILE_LIFETIME_MS;
  });
  releaseFiles(expiredIds, items);
}
