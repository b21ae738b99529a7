/** Keeps files in IndexedDB, because an object URL ends with its page. */
import { createStore, del, get, keys, set } from 'idb-keyval';

import { saveDownload } from '@/lib/files/device-files';
import type { LocalFile } from '@/lib/files/local-file';

import type { StoredFile } from './types';

const store = createStore('countersign', 'attachments');

export async function writeStoredFile(fileId: string, source: LocalFile): Promise<void> {
  const response = await fetch(source.uri);
  // Safari's private windows cannot store a Blob, but can store its bytes.
  await set(fileId, await response.arrayBuffer(), store);
}

export async function findStoredFileUri({ id, name, type }: StoredFile): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(id, store);
  return bytes ? saveDownload(new Blob([bytes], { type }), name) : null;
}

export function deleteStoredFile(fileId: string): Promise<void> {
  return del(fileId, store);
}

export function listStoredFileIds(): Promise<string[]> {
  return keys<string>(store);
}
