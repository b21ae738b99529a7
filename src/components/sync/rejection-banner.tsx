import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { SyncStatus } from '@/lib/sync/types';

/** Says why the server rejected a record's queued change, if it did. */
export function RejectionBanner({ sync }: { sync?: SyncStatus }): ReactNode {
  if (!sync || sync.state === 'unsynced') return null;
  const action = { label: 'Review', onPress: () => router.navigate('/unsynced') };
  return <Banner tone="destructive" message={sync.reason} action={action} />;
}
