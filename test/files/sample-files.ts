import { File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/lib/files/local-file';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');
export const JPEG_BYTES = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAv/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AT//Z',
  'base64',
);
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR42mM4AQAAygDJNEIn8wAAAABJRU5ErkJggg==',
  'base64',
);

let fileCount = 0;

/** Writes `bytes` to the mock file system, as a picker does with the user's choice. */
export function createDeviceFile(
  name = 'Synopsis.pdf',
  type = 'application/pdf',
  bytes: Uint8Array = PDF_BYTES,
): LocalFile {
  fileCount += 1;
  const file = new File(Paths.cache, `picked-${fileCount}`);
  file.writeSync(bytes);
  return { uri: file.uri, name, type, size: bytes.length };
}
