import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { describeEntry } from '@/lib/entries/labels';

import { EntryStatusBadge } from './entry-status-badge';
import { EntryTypeIcon } from './entry-type-icon';

interface EntryRowProps {
  entry: Entry;
  onPress?: () => void;
  selected?: boolean;
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function EntryRow({ entry, ...rowProps }: EntryRowProps): ReactNode {
  return (
    <ListRow
      title={entry.title}
      subtitle={describeEntry(entry)}
      leading={<EntryTypeIcon type={entry.type} />}
      trailing={<EntryStatusBadge entry={entry} />}
      {...rowProps}
    />
  );
}
