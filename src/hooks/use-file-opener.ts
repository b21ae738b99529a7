import type { AxiosRequestConfig } from 'axios';
import { useEffect, useRef, useState } from 'react';

import { openFile } from '@/lib/files/device-files';
import { isImageType, type LocalFile } from '@/lib/files/local-file';
import { downloadFile, getTransferMessage } from '@/lib/files/transfer';
import { showErrorToast } from '@/lib/toast';

export interface RemoteFile extends Pick<LocalFile, 'name' | 'type'> {
  /** Identifies the content. A file is downloaded once while the screen is open. */
  id: string;
  request: (config: AxiosRequestConfig) => Promise<Blob>;
}

export interface FileOpener {
  /** The download in progress, with its completed fraction from 0 to 1. */
  download: { id: string; progress: number } | null;
  /** The image to show in an ImageViewer. Other files open in the system's viewer. */
  image: LocalFile | null;
  openRemoteFile: (file: RemoteFile) => Promise<void>;
  cancelDownload: () => void;
  closeImage: () => void;
}

/** Downloads and opens one file at a time. Leaving the screen cancels the download. */
export function useFileOpener(): FileOpener {
  const [download, setDownload] = useState<FileOpener['download']>(null);
  const [image, setImage] = useState<LocalFile | null>(null);
  const activeController = useRef<AbortController | null>(null);
  const downloadedFiles = useRef(new Map<string, LocalFile>());

  useEffect(() => () => activeController.current?.abort(), []);

  function cancelDownload(): void {
    activeController.current?.abort();
    setDownload(null);
  }

  async function openRemoteFile({ id, request, ...description }: RemoteFile): Promise<void> {
    activeController.current?.abort();
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const onProgress = (progress: number): void => setDownload({ id, progress });
    onProgress(0);
    try {
      const file =
        downloadedFiles.current.get(id) ??
        (await downloadFile(description, request, { signal, onProgress }));
      downloadedFiles.current.set(id, file);
      if (signal.aborted) return;
      if (isImageType(file.type)) setImage(file);
      else await openFile(file);
    } catch (error) {
      downloadedFiles.current.delete(id);
      if (!signal.aborted) showErrorToast('Couldn’t open the file', getTransferMessage(error));
    } finally {
      if (!signal.aborted) setDownload(null);
    }
  }

  return { download, image, openRemoteFile, cancelDownload, closeImage: () => setImage(null) };
}
