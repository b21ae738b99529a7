import type { ReactNode } from 'react';

import { useEntryAttachment } from '@/hooks/use-attachment';
import type { Entry } from '@/lib/api/generated/api.schemas';

import { AttachmentCard } from './attachment-card';

/** Shows the attachment of `entry`, whether uploaded or still queued, if it has one. */
export function AttachmentPreview({ entry }: { entry: Entry }): ReactNode {
  const attachment = useEntryAttachment(entry);
  return attachment && <AttachmentCard key={entry.id} attachment={attachment} />;
}
