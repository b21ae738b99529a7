/** Turns a resident's changes to DRP postings, rotations and leave into queue items. */
import { randomUUID } from 'expo-crypto';

import type { DrpPosting } from '@/lib/api/generated/api.schemas';
import { getPostingStatus } from '@/lib/postings';

import { createWriteHeader, getPendingWrites, isCurrentItem } from './items';
import type { Queue } from './queue';
import {
  NEW_RECORD_REVISION,
  type Period,
  type PeriodContent,
  type PeriodItem,
  type PeriodWrite,
} from './types';

export type PeriodHeader = Pick<DrpPosting, 'id' | 'resident_id' | 'revision' | 'created_at'>;

export function createPeriodHeader(residentId: string, id = randomUUID()): PeriodHeader {
  const created_at = new Date().toISOString();
  return { id, resident_id: residentId, revision: NEW_RECORD_REVISION, created_at };
}

function enqueueWrite(queue: Queue, record: Period, write: PeriodWrite): Promise<void> {
  return queue.enqueue(record.id, (current): PeriodItem => {
    const item = current?.kind === 'period' && isCurrentItem(current, record) ? current : undefined;
    if (item?.isRemoved && !item.rejection && write.action === 'delete') return item;
    return {
      id: current?.id ?? randomUUID(),
      kind: 'period',
      changedAt: Date.now(),
      record: { ...record, revision: item?.record.revision ?? queue.resolveRevision(record) },
      isRemoved: write.action === 'delete',
      writes: [...getPendingWrites(item), write],
      rejection: null,
    };
  });
}

/** `header` is the record as it was when its form opened, or a new one from createPeriodHeader. */
export function enqueuePeriodSave(
  queue: Queue,
  { id, resident_id, revision, created_at }: PeriodHeader,
  content: PeriodContent,
): Promise<void> {
  const status = getPostingStatus(content);
  const updated_at = new Date().toISOString();
  const record = { ...content, id, resident_id, revision, status, created_at, updated_at };
  return enqueueWrite(queue, record, { ...createWriteHeader(), action: 'save', content });
}

export function enqueuePeriodDeletion(queue: Queue, period: Period): Promise<void> {
  return enqueueWrite(queue, period, { ...createWriteHeader(), action: 'delete' });
}
