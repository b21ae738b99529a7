import { keepAsNewDraft } from '@/lib/sync/entry-writes';
import { QueueError } from '@/lib/sync/errors';
import { createPeriodHeader } from '@/lib/sync/period-writes';
import type { PeriodItem, QueueItem } from '@/lib/sync/types';

import { usePeriods, usePeriodWrites } from './use-periods';
import { useSyncEngine } from './use-sync';

interface QueueActions {
  retryItem: (item: QueueItem) => Promise<void>;
  discardItem: (item: QueueItem) => Promise<void>;
  /** Resolves a conflict: an entry becomes a new draft, and a posting is saved again. */
  keepItem: (item: QueueItem) => Promise<void>;
}

export function useQueueActions(): QueueActions {
  const engine = useSyncEngine();
  const { queue } = engine;
  const periods = usePeriods().data;
  const { savePeriod } = usePeriodWrites();

  /** Edits the server's version if there is one, because a copy would overlap it. */
  async function savePeriodAgain({ id, record, writes }: PeriodItem): Promise<void> {
    const write = writes.findLast((candidate) => candidate.action === 'save');
    if (!write) return;
    const serverPeriod = periods?.find((period) => period.id === record.id);
    const header = serverPeriod ?? createPeriodHeader(record.resident_id, write.mutationId);
    await savePeriod(header, write.content);
    await queue.discardItem(id);
  }

  return {
    async retryItem(item) {
      if (item.rejection) await queue.replaceItem(item, { ...item, rejection: null });
      await engine.syncNow();
      const { errorMessage, isSyncing } = engine.store.getState();
      if (errorMessage && !isSyncing) throw new QueueError(errorMessage);
    },
    discardItem: (item) => engine.discardItem(item.id),
    async keepItem(item) {
      await (item.kind === 'entry' ? keepAsNewDraft(queue, item) : savePeriodAgain(item));
      engine.syncIfOnline();
    },
  };
}
