import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { showSaveToast } from '@/components/entries/save-toast';
import { useAccount } from '@/hooks/use-account';
import { useCompetencies } from '@/hooks/use-competencies';
import { useServerPeriods } from '@/hooks/use-periods';
import { RESIDENT_DASHBOARD_QUERY } from '@/hooks/use-resident-dashboard';
import { SyncContext } from '@/hooks/use-sync';
import { OFFLINE_ENTRIES_QUERY } from '@/lib/sync/offline-entries';
import type { ReplayResult } from '@/lib/sync/replay';
import { SyncEngine } from '@/lib/sync/sync-engine';
import { formatCount } from '@/lib/text';
import { showErrorToast } from '@/lib/toast';

function announceReplay({ rejections, isAwaitingLink }: ReplayResult): void {
  if (isAwaitingLink) showSaveToast('awaiting_link');
  const [rejection] = rejections;
  if (rejections.length > 1) {
    showErrorToast(
      `${formatCount(rejections.length, 'change')} weren’t synced`,
      'Open Unsynced to see why.',
    );
  } else if (rejection) {
    showErrorToast('Your change wasn’t synced', rejection.reason);
  }
}

/** Fetches the queries required offline, whichever screens the resident opens. */
function OfflineDataLoader(): null {
  useQuery(OFFLINE_ENTRIES_QUERY);
  useQuery(RESIDENT_DASHBOARD_QUERY);
  useCompetencies();
  useServerPeriods();
  return null;
}

/** Runs the signed-in user's queue. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { id: userId, role } = useAccount();
  const engine = useMemo(() => new SyncEngine(userId, announceReplay), [userId]);
  useEffect(() => engine.start(), [engine]);
  const isLoaded = useStore(engine.queue.store, (state) => state.isLoaded);
  const hasFailed = useStore(engine.store, (state) => state.errorMessage !== null);
  // Until the queue is read, a screen would show unsynced records as missing.
  if (role === 'resident' && !isLoaded && !hasFailed) return null;

  return (
    <SyncContext value={engine}>
      {role === 'resident' && <OfflineDataLoader />}
      {children}
    </SyncContext>
  );
}
