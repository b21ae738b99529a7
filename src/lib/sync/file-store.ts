/** Keeps files in the document directory, because the system may clear a picker's cache. */
import { Directory, File, Paths } from 'expo-file-system';

import { toSafeFileName, type LocalFile } from '@/lib/files/local-file';

import type { StoredFile } from './types';

const DIRECTORY_NAME = 'attachments';

/** The path is derived each time, because iOS moves the document directory in an app update. */
function getDeviceFile(fileId: string, name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileId, toSafeFileName(name));
}

export async function writeStoredFile(fileId: string, source: LocalFile): Promise<void> {
  new Directory(Paths.document, DIRECTORY_NAME, fileId).create({ intermediates: true });
  await new File(source.uri).copy(getDeviceFile(fileId, source.name));
}

export async function findStoredFileUri({ id, name }: StoredFile): Promise<string | null> {
  const file = getDeviceFile(id, name);
  return file.exists ? file.uri : null;
}

export async function deleteStoredFile(fileId: string): Promise<void> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME, fileId);
  if (directory.exists) directory.delete();
}

export async function listStoredFileIds(): Promise<string[]> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}
