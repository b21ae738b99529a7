import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listDrpPostings } from '@/lib/api/generated/drp-postings';
import { listRotations } from '@/lib/api/generated/rotations';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';
import type { QueryResult } from '@/lib/api/query-result';
import { applyQueuedItems } from '@/lib/sync/overlay';
import {
  enqueuePeriodDeletion,
  enqueuePeriodSave,
  type PeriodHeader,
} from '@/lib/sync/period-writes';
import { RECORDS_KEY } from '@/lib/sync/refresh-cache';
import type { LocalPeriod, Period, PeriodContent } from '@/lib/sync/types';

import { useAccount } from './use-account';
import { useQueueItems, useSyncEngine } from './use-sync';

interface PeriodWrites {
  savePeriod: (header: PeriodHeader, content: PeriodContent) => Promise<void>;
  deletePeriod: (period: Period) => Promise<void>;
}

async function fetchPeriods(residentId: string): Promise<Period[]> {
  const params = { resident_id: residentId };
  return (await Promise.all([listDrpPostings(params), listRotations(params)])).flat();
}

/** Loads a resident's periods as the server has them. The user's own are kept for offline use. */
export function useServerPeriods(residentId?: string): UseQueryResult<Period[]> {
  const account = useAccount();
  const ownerId = residentId ?? account.id;
  return useQuery({
    queryKey: [RECORDS_KEY, 'periods', ownerId],
    queryFn: () => fetchPeriods(ownerId),
    ...(ownerId === account.id && OFFLINE_QUERY_OPTIONS),
  });
}

/** Lists a resident's DRP postings, rotations and leave, latest first, with queued writes applied. */
export function usePeriods(residentId?: string): QueryResult<LocalPeriod[]> {
  const { id: userId } = useAccount();
  const isOwner = (residentId ?? userId) === userId;
  const items = useQueueItems().filter((item) => item.kind === 'period');
  const { data, error, fetchStatus, refetch } = useServerPeriods(residentId);
  const periods = applyQueuedItems(data ?? [], isOwner ? items : []).sort((first, second) =>
    second.start_date.localeCompare(first.start_date),
  );
  return { data: data || periods.length > 0 ? periods : undefined, error, fetchStatus, refetch };
}

/** Each function resolves once the device has stored the write, or rejects with a QueueError. */
export function usePeriodWrites(): PeriodWrites {
  const engine = useSyncEngine();
  return {
    async savePeriod(header, content) {
      await enqueuePeriodSave(engine.queue, header, content);
      engine.syncIfOnline();
    },
    async deletePeriod(period) {
      await enqueuePeriodDeletion(engine.queue, period);
      engine.syncIfOnline();
    },
  };
}
