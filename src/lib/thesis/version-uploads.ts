/** Uploads of new versions. They are stored at module scope, so they continue during navigation. */
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { ApiError, createConnectionError } from '@/lib/api/errors';
import { createThesisVersion } from '@/lib/api/generated/thesis-items';
import { queryClient } from '@/lib/api/query-client';
import type { LocalFile } from '@/lib/files/local-file';
import { getTransferMessage, uploadFile } from '@/lib/files/transfer';
import { useSessionStore } from '@/lib/session/session-store';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** The server refused this file or item, and would do so again. */
const REJECTION_STATUSES: (number | null)[] = [403, 409, 422];

export interface VersionUpload {
  file: LocalFile;
  /** A retry repeats it, so that a lost response makes no second version. */
  mutationId: string;
  controller: AbortController;
  progress: number;
  failure?: { message: string; canRetry: boolean };
}

/** The running or failed upload of each item, by item id. */
export const useVersionUploads = create<Partial<Record<string, VersionUpload>>>(() => ({}));

/** Stops a running upload, or dismisses a failed one. */
export function cancelVersionUpload(itemId: string): void {
  useVersionUploads.getState()[itemId]?.controller.abort();
  useVersionUploads.setState({ [itemId]: undefined });
}

export async function uploadVersion(
  itemId: string,
  file: LocalFile,
  mutationId: string = randomUUID(),
): Promise<void> {
  const previousUpload = useVersionUploads.getState()[itemId];
  if (previousUpload && !previousUpload.failure) return;

  const upload = { file, mutationId, controller: new AbortController(), progress: 0 };
  const { signal } = upload.controller;
  function setUpload(state: VersionUpload | undefined): void {
    if (!signal.aborted) useVersionUploads.setState({ [itemId]: state });
  }

  setUpload(upload);
  try {
    if (!onlineManager.isOnline()) throw createConnectionError();
    const item = await uploadFile(
      file,
      (part, config) =>
        createThesisVersion(itemId, { file: part, mutation_id: mutationId }, config),
      { signal, onProgress: (progress) => setUpload({ ...upload, progress }) },
    );
    setUpload(undefined);
    showSuccessToast(`Version ${item.version} uploaded`);
  } catch (error) {
    const canRetry = error instanceof ApiError && !REJECTION_STATUSES.includes(error.status);
    setUpload({ ...upload, failure: { message: getTransferMessage(error), canRetry } });
    if (!signal.aborted) showErrorToast('Upload failed', file.name);
  }
  // A cancelled or failed request may still have reached the server.
  void queryClient.invalidateQueries();
}

useSessionStore.subscribe(({ session }, previousState) => {
  if (session?.userId !== previousState.session?.userId) {
    Object.keys(useVersionUploads.getState()).forEach(cancelVersionUpload);
  }
});
