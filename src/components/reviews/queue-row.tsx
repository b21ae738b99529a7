import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { EntryRow } from '@/components/entries/entry-row';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import type { ReviewItem } from '@/lib/api/generated/api.schemas';
import { describeEntry } from '@/lib/entries/labels';

import { SelectableEntryRow } from './selectable-entry-row';
import type { EntrySelection } from './use-entry-selection';

function QueueMarker({ item }: { item: ReviewItem }): ReactNode {
  if (!item.can_decide) return <Badge tone="muted" label="Co-guide" />;
  if (item.return_comment) return <Badge tone="warning" label="Resubmitted" />;
  return (
    <Icon icon={item.entry.attachment_name ? Paperclip : ChevronRight} tone="muted" size={18} />
  );
}

interface QueueRowProps {
  item: ReviewItem;
  /** Makes the row a checkbox. */
  selection: EntrySelection | null;
  isOpen: boolean;
  onOpen: () => void;
}

export function QueueRow({ item, selection, isOpen, onOpen }: QueueRowProps): ReactNode {
  const { entry } = item;
  const subtitle = `${entry.resident_name}\n${describeEntry(entry)}`;
  if (selection)
    return (
      <SelectableEntryRow entry={entry} subtitle={subtitle} selection={selection} onOpen={onOpen} />
    );
  return (
    <EntryRow
      entry={entry}
      subtitle={subtitle}
      trailing={<QueueMarker item={item} />}
      selected={isOpen}
      onPress={onOpen}
    />
  );
}
