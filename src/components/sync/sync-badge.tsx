import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { SyncStatus } from '@/lib/sync/types';

const BADGES = {
  unsynced: { label: 'Unsynced', tone: 'muted', icon: CloudOff },
  rejected: { label: 'Not accepted', tone: 'destructive', icon: CircleAlert },
  conflict: { label: 'Change not applied', tone: 'warning', icon: CircleAlert },
} as const;

export function SyncBadge({ state }: Pick<SyncStatus, 'state'>): ReactNode {
  return <Badge {...BADGES[state]} />;
}
