const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** File systems allow 255 bytes, and the share sheet may append an extension. */
const MAX_NAME_BYTES = 240;
const EXTENSION_PATTERN = /\.[a-z][a-z0-9]{1,4}$/i;

/** A file on the device. In a browser `uri` is an object URL, which lasts as long as the page. */
export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
  size: number;
}

/** A failure on the device, not on the server. `message` is fit to show to the user. */
export class FileError extends Error {}

export function isImageType(type: string): boolean {
  return type.startsWith('image/');
}

export function removeExtension(name: string): string {
  return name.replace(EXTENSION_PATTERN, '');
}

/** Returns `name` without the characters that a file system or file URI refuses, cut to fit. */
export function toSafeFileName(name: string): string {
  const safeName = name.replace(/[/\\:*?"<>|[\]^]/g, '_');
  const stem = removeExtension(safeName);
  const extension = safeName.slice(stem.length);
  const characters = Array.from(stem);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('') + extension).length > MAX_NAME_BYTES) characters.pop();
  return characters.join('') + extension;
}

/** Formats `byteCount` for users, as in "840 KB" or "1.2 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

/** Describes a PDF or an image for users, as in "PDF · 1.2 MB". */
export function describeFile({ type, size }: Pick<LocalFile, 'type' | 'size'>): string {
  const subtype = type.slice(type.indexOf('/') + 1);
  return `${subtype === 'jpeg' ? 'JPG' : subtype.toUpperCase()} · ${formatFileSize(size)}`;
}
