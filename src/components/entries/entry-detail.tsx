import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { AttachmentPreview } from '@/components/attachments/attachment-preview';
import { StackScreen } from '@/components/navigation/stack-screen';
import { EntryReviewActions } from '@/components/reviews/entry-review-actions';
import { EntryThread } from '@/components/reviews/entry-thread';
import { RejectionBanner } from '@/components/sync/rejection-banner';
import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useAccount } from '@/hooks/use-account';
import { useEntry } from '@/hooks/use-entries';
import { invalidateAllQueries } from '@/lib/api/query-client';
import { formatTimestamp } from '@/lib/dates';
import { NEW_RECORD_REVISION, type LocalEntry } from '@/lib/sync/types';

import { EntryActions } from './entry-actions';
import { EntryFields, EntryHeading } from './entry-fields';
import { EntryStatusBadge } from './entry-status-badge';

function EntryTimestamps({ entry }: { entry: LocalEntry }): ReactNode {
  const timestamps = {
    Created: entry.created_at,
    'Last submitted': entry.submitted_at,
    'Verified on': entry.verified_at,
    'Last changed': entry.updated_at,
  };
  return (
    <ListGroup>
      {Object.entries(timestamps).map(([label, timestamp]) =>
        timestamp ? (
          <DetailRow key={label} label={label} value={formatTimestamp(timestamp)} />
        ) : null,
      )}
    </ListGroup>
  );
}

interface EntryDetailProps {
  entryId: string;
  /** Called after the resident deletes or withdraws the entry. */
  onRemoved: () => void;
}

export function EntryDetail({ entryId, onRemoved }: EntryDetailProps): ReactNode {
  const isResident = useAccount().role === 'resident';
  const query = useEntry(entryId);

  function renderActions(entry: LocalEntry): ReactNode {
    if (isResident) return <EntryActions entry={entry} onRemoved={onRemoved} />;
    return <EntryReviewActions entry={entry} />;
  }

  return (
    <StackScreen
      title="Entry"
      subtitle={isResident ? undefined : query.data?.resident_name}
      actions={query.data && <EntryStatusBadge entry={query.data} />}
      footer={query.data && renderActions(query.data)}
      onRefresh={invalidateAllQueries}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(entry) => (
          <>
            <RejectionBanner sync={entry.sync} />
            {entry.sync?.state === 'unsynced' && (
              <Banner
                tone="muted"
                icon={CloudOff}
                message="Saved on this device, waiting to sync"
              />
            )}
            <EntryHeading entry={entry} />
            <EntryFields entry={entry} />
            <AttachmentPreview entry={entry} />
            {entry.revision !== NEW_RECORD_REVISION && (
              <>
                <EntryThread entryId={entry.id} />
                <SectionHeader title="Timestamps" />
                <EntryTimestamps entry={entry} />
              </>
            )}
          </>
        )}
      </QueryState>
    </StackScreen>
  );
}
