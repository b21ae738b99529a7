import { deleteStoredFile, listStoredFileIds } from './file-store';
import { deleteItems, readItems } from './queue-storage';

/** Deletes this device's queued writes and files of an erased account. */
export async function eraseQueue(userId: string): Promise<void> {
  const itemIds = (await readItems(userId)).map(({ id }) => id);
  const fileIds = (await listStoredFileIds()).filter((fileId) => fileId.startsWith(userId));
  await Promise.all([deleteItems(userId, itemIds), ...fileIds.map(deleteStoredFile)]);
}
