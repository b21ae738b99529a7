import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { getFileSize, saveDownload, toUploadPart } from '@/lib/files/device-files';
import { FileError, type LocalFile } from '@/lib/files/local-file';

/** The `idleTimeoutMs` of a file that the server builds before it sends the first byte. */
export const BUILD_TIMEOUT_MS = 5 * 60_000;

export interface TransferOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Cancels the transfer. It then rejects, so check `signal.aborted` before showing the error. */
  signal?: AbortSignal;
  /** How long the transfer may go without progress. */
  idleTimeoutMs?: number;
}

/** A large file outlasts the request timeout on a slow link, so only a stalled transfer fails. */
async function runTransfer<Body>(
  progressOption: 'onUploadProgress' | 'onDownloadProgress',
  request: (config: AxiosRequestConfig) => Promise<Body>,
  { onProgress, signal, idleTimeoutMs = REQUEST_TIMEOUT_MS }: TransferOptions,
): Promise<Body> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  let isSettled = false;

  function handleProgress({ progress }: AxiosProgressEvent): void {
    // axios throttles progress events, so one can arrive after the response.
    if (isSettled) return;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, idleTimeoutMs);
    if (progress !== undefined) onProgress?.(progress);
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    return await request({
      timeout: 0,
      signal: controller.signal,
      [progressOption]: handleProgress,
    });
  } finally {
    isSettled = true;
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Sends `file` through `request`, a call of a generated multipart function. */
export async function uploadFile<Body>(
  file: LocalFile,
  request: (part: Blob, config: AxiosRequestConfig) => Promise<Body>,
  options: TransferOptions = {},
): Promise<Body> {
  // The system may clear its cache. React Native would report that as a network failure.
  if (file.size > 0 && (await getFileSize(file.uri)) === 0) {
    throw new FileError('This file is no longer on the device. Choose it again.');
  }
  const part = await toUploadPart(file);
  return runTransfer('onUploadProgress', (config) => request(part, config), options);
}

/** Saves the response of `request`, a call of a generated function, as a temporary file. */
export async function downloadFile(
  { name, type }: Pick<LocalFile, 'name' | 'type'>,
  request: (config: AxiosRequestConfig) => Promise<Blob>,
  options: TransferOptions = {},
): Promise<LocalFile> {
  const blob = await runTransfer('onDownloadProgress', request, options);
  try {
    return { uri: await saveDownload(blob, name), name, type, size: blob.size };
  } catch (cause) {
    throw new FileError('The file couldn’t be saved. Free some space and try again.', { cause });
  }
}

/** Returns the text to show to the user for a failed transfer. */
export function getTransferMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof FileError
    ? error.message
    : 'Something went wrong with this file. Try again.';
}
