import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactNode } from 'react';

import { SyncBadge } from '@/components/sync/sync-badge';
import { Badge } from '@/components/ui/badge';
import type { LocalEntry } from '@/lib/sync/types';

const BADGES = {
  draft: { label: 'Draft', tone: 'muted', icon: PencilLine },
  submitted: { label: 'Submitted', tone: 'primary', icon: Clock },
  returned: { label: 'Returned', tone: 'warning', icon: Undo2 },
  verified: { label: 'Verified', tone: 'success', icon: BadgeCheck },
  withdrawn: { label: 'Withdrawn', tone: 'muted', icon: Ban },
} satisfies Record<string, ComponentProps<typeof Badge>>;

/** An unsent write takes precedence over the status, which the server has not confirmed. */
export function EntryStatusBadge({ entry }: { entry: LocalEntry }): ReactNode {
  'use memo';
  const syncState = entry.sync?.state;
  if (syncState && syncState !== 'conflict') return <SyncBadge state={syncState} />;
  return <Badge {...BADGES[entry.withdrawn_at ? 'withdrawn' : entry.status]} />;
}
