import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Entry } from '@/lib/api/generated/api.schemas';
import type { LocalEntry } from '@/lib/sync/types';

const BADGES = {
  draft: { label: 'Draft', tone: 'muted', icon: PencilLine },
  submitted: { label: 'Submitted', tone: 'primary', icon: Clock },
  returned: { label: 'Returned', tone: 'warning', icon: Undo2 },
  verified: { label: 'Verified', tone: 'success', icon: BadgeCheck },
  withdrawn: { label: 'Withdrawn', tone: 'muted', icon: Ban },
  unsynced: { label: 'Unsynced', tone: 'muted', icon: CloudOff },
  rejected: { label: 'Not accepted', tone: 'destructive', icon: CircleAlert },
} satisfies Record<string, ComponentProps<typeof Badge>>;

/** An unsent write takes precedence over the status, which the server has not confirmed. */
export function EntryStatusBadge({ entry }: { entry: Entry | LocalEntry }): ReactNode {
  if ('sync' in entry && entry.sync) return <Badge {...BADGES[entry.sync.state]} />;
  return <Badge {...BADGES[entry.withdrawn_at ? 'withdrawn' : entry.status]} />;
}
