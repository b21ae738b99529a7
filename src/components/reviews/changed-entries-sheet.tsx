import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { RowContent } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { ChangedEntry } from '@/lib/api/generated/api.schemas';
import { formatDay } from '@/lib/dates';
import { formatCount } from '@/lib/text';

function describeChange({ status }: ChangedEntry): string {
  if (status === 'verified') return 'Already verified';
  return status === 'submitted' ? 'Resubmitted, read it again' : 'Returned to the resident';
}

interface ChangedEntriesSheetProps {
  entries: readonly ChangedEntry[];
  onClose: () => void;
}

/** Lists the entries that a bulk verification left out. It is closed while `entries` is empty. */
export function ChangedEntriesSheet({ entries, onClose }: ChangedEntriesSheetProps): ReactNode {
  return (
    <Sheet
      open={entries.length > 0}
      title={`${formatCount(entries.length, 'entry was', 'entries were')} left out`}
      subtitle="Changed after you made your selection"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {entries.map((entry) => (
        <RowContent
          key={entry.id}
          title={entry.title}
          subtitle={`${describeChange(entry)} · ${formatDay(entry.activity_date)}`}
        />
      ))}
    </Sheet>
  );
}
