import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { RejectionBanner } from '@/components/sync/rejection-banner';
import { Banner } from '@/components/ui/banner';
import { useEntryThread } from '@/hooks/use-entry-thread';
import type { LocalEntry } from '@/lib/sync/types';

function ReturnComment({ entryId }: { entryId: string }): ReactNode {
  const thread = useEntryThread(entryId).data ?? [];
  const event = thread
    .filter(({ action }) => action === 'returned' || action === 'reopened')
    .at(-1);
  const message = event ? `${event.actor_name}: “${event.reason}”` : 'Returned to you for changes';
  const improvements = event?.feedback?.improvements;
  const suffix =
    improvements && improvements !== event.reason ? `\nTo improve: ${improvements}` : '';
  return <Banner tone="warning" icon={Undo2} message={message + suffix} />;
}

/** Says what the edit has to fix. */
export function EditNotice({ entry }: { entry: LocalEntry }): ReactNode {
  return (
    <>
      <RejectionBanner sync={entry.sync} />
      {entry.status === 'returned' && <ReturnComment entryId={entry.id} />}
    </>
  );
}
