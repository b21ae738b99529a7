import { useEffect, useRef, useState } from 'react';

import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { createThesisItem, updateThesisItem } from '@/lib/api/generated/thesis-items';
import type { LocalFile } from '@/lib/files/local-file';
import { uploadFile } from '@/lib/files/transfer';

import { useMutationIds } from './use-mutation-ids';

type NewItem = Pick<ThesisItem, 'category' | 'title'> & { file: LocalFile };

interface ThesisItemUpload {
  /** The completed fraction of the running upload, from 0 to 1. */
  progress: number;
  /** Resolves to null if the upload is cancelled. */
  uploadItem: (values: NewItem) => Promise<ThesisItem | null>;
  cancelUpload: () => void;
}

/** Creates an item with its first file. Leaving the screen cancels the upload. */
export function useThesisItemUpload(): ThesisItemUpload {
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController | null>(null);
  const getMutationId = useMutationIds();

  useEffect(() => () => controller.current?.abort(), []);

  async function uploadItem({ file, ...details }: NewItem): Promise<ThesisItem | null> {
    const mutationId = getMutationId(file.uri);
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      const item = await uploadFile(
        file,
        (part, config) =>
          createThesisItem({ ...details, file: part, mutation_id: mutationId }, config),
        { signal, onProgress: setProgress },
      );
      // A repeated response lacks what the user edited between the two attempts.
      const isCurrent = item.title === details.title && item.category === details.category;
      return isCurrent ? item : await updateThesisItem(item.id, details);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgress(0);
    }
  }

  return { progress, uploadItem, cancelUpload: () => controller.current?.abort() };
}
