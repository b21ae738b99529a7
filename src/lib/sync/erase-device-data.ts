import AsyncStorage from '@react-native-async-storage/async-storage';

import { cacheStorage } from '@/lib/storage/cache-storage';

import { deleteStoredFile, listStoredFileIds } from './file-store';

/** Deletes an erased account's queued writes, autosaved forms and attachments from this device. */
export async function eraseDeviceData(userId: string): Promise<void> {
  for (const storage of new Set([AsyncStorage, cacheStorage])) {
    const keys = (await storage.getAllKeys()).filter((key) => key.includes(userId));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }
  const fileIds = (await listStoredFileIds()).filter((fileId) => fileId.includes(userId));
  await Promise.all(fileIds.map(deleteStoredFile));
}
