import { memo, type ReactNode } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { ListGroupItem } from '@/components/ui/list-group';
import type { Entry } from '@/lib/api/generated/api.schemas';

interface LogbookRowProps {
  entry: Entry;
  /** Renders the row again after midnight, when "Today" becomes "Yesterday". */
  today: string;
  isFirst: boolean;
  isLast: boolean;
  selected: boolean;
  onOpen: (entryId: string) => void;
}

export const LogbookRow = memo(function LogbookRow({
  entry,
  today,
  isFirst,
  isLast,
  selected,
  onOpen,
}: LogbookRowProps): ReactNode {
  'use memo';
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <EntryRow key={today} entry={entry} selected={selected} onPress={() => onOpen(entry.id)} />
    </ListGroupItem>
  );
});
