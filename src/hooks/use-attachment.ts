import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Entry } from '@/lib/api/generated/api.schemas';
import { downloadAttachment } from '@/lib/api/generated/entries';
import { isImageType, type LocalFile } from '@/lib/files/local-file';
import { downloadFile } from '@/lib/files/transfer';
import { getQueuedFiles, loadAttachment } from '@/lib/sync/attachment-files';
import { isConflict } from '@/lib/sync/items';
import type { StoredFile } from '@/lib/sync/types';

import { useQueueSelector } from './use-sync';

/** A file that is still on this device, or one that the server has for `entryId`. */
export type Attachment = StoredFile | (Omit<StoredFile, 'id'> & { entryId: string });

export function useEntryAttachment(entry?: Entry): Attachment | null {
  const queuedFile = useQueueSelector((items) => {
    const entryItems = items.filter((item) => item.record.id === entry?.id && !isConflict(item));
    return getQueuedFiles(entryItems).at(-1);
  });
  if (!entry) return null;
  const { attachment_name: name, attachment_content_type: type, attachment_size: size } = entry;
  if (name === null || type === null || size === null) return null;
  return queuedFile ?? { entryId: entry.id, name, type, size };
}

/** Loads an image at once, for its preview. A PDF is loaded by `refetch`, to save mobile data. */
export function useAttachmentFile(attachment: Attachment): UseQueryResult<LocalFile> {
  return useQuery({
    queryKey: ['attachment', attachment],
    queryFn: ({ signal }) =>
      'entryId' in attachment
        ? downloadFile(attachment, (config) => downloadAttachment(attachment.entryId, config), {
            signal,
          })
        : loadAttachment(attachment),
    enabled: isImageType(attachment.type),
    staleTime: 'static',
    // A stored file needs no connection, and a download says at once that it does.
    networkMode: 'always',
    retry: false,
  });
}
