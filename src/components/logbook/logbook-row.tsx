import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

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

/** `entry` is a new copy after every change to the queue, so its fields are compared. */
function arePropsEqual(
  { entry: previousEntry, ...previousProps }: LogbookRowProps,
  { entry: nextEntry, ...nextProps }: LogbookRowProps,
): boolean {
  return shallow(previousEntry, nextEntry) && shallow(previousProps, nextProps);
}

export const LogbookRow = memo(function LogbookRow({
  entry,
  isFirst,
  isLast,
  selected,
  onOpen,
}: LogbookRowProps): ReactNode {
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <EntryRow entry={entry} selected={selected} onPress={() => onOpen(entry.id)} />
    </ListGroupItem>
  );
}, arePropsEqual);
