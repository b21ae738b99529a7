import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteStoredFile, listStoredFileIds } from './file-store';

/** Deletes an erased account's queued writes, autosaved forms and attachments from this device. */
export async function eraseDeviceData(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId));
  const fileIds = (await listStoredFileIds()).filter((fileId) => fileId.includes(userId));
  await Promise.all([AsyncStorage.multiRemove(keys), ...fileIds.map(deleteStoredFile)]);
}
