import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readBlobAsBase64 } from '@/lib/api/blobs';
import { MEGABYTE, toSafeFileName, type LocalFile } from '@/lib/files/local-file';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

/** Deletes a file that the app made, such as a picked copy or a download. */
export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Returns `file` as the value of a generated function's multipart field. */
export async function toUploadPart(file: LocalFile): Promise<Blob> {
  // React Native streams a part from its own `uri`, `name` and `type`; a File only inherits them.
  return Object.defineProperties(new File(file.uri), {
    uri: { value: file.uri, enumerable: true },
    name: { value: toSafeFileName(file.name), enumerable: true },
    type: { value: file.type, enumerable: true },
  });
}

/** Writes `blob` to the cache, a megabyte at a time to bound memory use, and returns its URI. */
export async function saveDownload(blob: Blob, name: string): Promise<string> {
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID(), toSafeFileName(name));
  file.create({ intermediates: true });
  for (let offset = 0; offset < blob.size; offset += MEGABYTE) {
    const chunk = blob.slice(offset, Math.min(offset + MEGABYTE, blob.size));
    await file.write(await readBlobAsBase64(chunk), { encoding: 'base64', append: true });
  }
  return file.uri;
}

export function clearDownloads(): void {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Opens the share sheet, which can also save `file`. A browser saves it. */
export async function shareFile(file: LocalFile): Promise<void> {
  await shareAsync(file.uri, { mimeType: file.type, dialogTitle: file.name });
}

/** Opens `file` in the system's viewer, or in the share sheet on a phone that has no viewer. */
export async function openFile(file: LocalFile): Promise<void> {
  const deviceFile = new File(file.uri);
  if (await deviceFile.canPreview({ mimeType: file.type })) {
    await deviceFile.preview({ mimeType: file.type, title: file.name });
  } else {
    await shareFile(file);
  }
}
