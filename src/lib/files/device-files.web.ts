import { toSafeFileName, type LocalFile } from '@/lib/files/local-file';

const downloadUris = new Set<string>();

async function readObjectUrl(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function getFileSize(uri: string): Promise<number> {
  return (await readObjectUrl(uri)).size;
}

export function deleteFile(uri: string): void {
  URL.revokeObjectURL(uri);
  downloadUris.delete(uri);
}

export async function toUploadPart(file: LocalFile): Promise<Blob> {
  // The server decodes every name, because React Native percent-encodes it.
  const encodedName = encodeURIComponent(toSafeFileName(file.name));
  return new File([await readObjectUrl(file.uri)], encodedName, { type: file.type });
}

export async function saveDownload(blob: Blob, name: string): Promise<string> {
  const uri = URL.createObjectURL(new File([blob], name, { type: blob.type }));
  downloadUris.add(uri);
  return uri;
}

export function clearDownloads(): void {
  downloadUris.forEach(deleteFile);
}

export async function shareFile(file: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
}

export async function openFile(file: LocalFile): Promise<void> {
  // A browser blocks the new tab when the download outlasted the user's gesture.
  const isOpened = navigator.pdfViewerEnabled && window.open(file.uri) !== null;
  if (!isOpened) await shareFile(file);
}
