import { ApiError, isAccessDenied } from '@/lib/api/errors';
import { FileError } from '@/lib/files/local-file';

import { isSendable } from './items';
import { pausedRecordIds, type Queue } from './queue';
import { sendFirstWrite } from './send-write';
import { runWithLock } from './tabs';
import type { QueuedRecord, QueueItem, Rejection } from './types';

const CONFLICT_STATUSES = [403, 409];
const INVALID_STATUSES = [400, 413, 415, 422];

export interface ReplayResult {
  rejections: Rejection[];
  /** True if a submission was saved as a draft because the resident has no guide. */
  isAwaitingLink: boolean;
  /** The last failure that a later attempt may not have. */
  temporaryError: ApiError | null;
}

function toRejection(error: unknown): Rejection | null {
  if (error instanceof FileError) return { isConflict: false, reason: error.message, fields: {} };
  if (!(error instanceof ApiError)) return null;
  const { status, message, fields } = error;
  if (status === null || ![...CONFLICT_STATUSES, ...INVALID_STATUSES].includes(status)) return null;
  const reason = isAccessDenied(error) ? 'This was deleted on another device.' : message;
  return { isConflict: CONFLICT_STATUSES.includes(status), reason, fields };
}

/** A server error or a stalled upload can be specific to `item`. Other failures would repeat. */
function blocksOtherRecords({ status }: ApiError, item: QueueItem): boolean {
  return status === null ? item.writes[0]?.action !== 'attach' : status < 500;
}

function isUnacceptedSubmission(item: QueueItem, response: QueuedRecord | null): boolean {
  const [write] = item.kind === 'entry' ? item.writes : [];
  return write?.action === 'save' && write.submit && response?.status !== 'submitted';
}

function findNextItem(queue: Queue, failedIds: Set<string>): QueueItem | undefined {
  const getQueuedAt = (item?: QueueItem): number => item?.writes[0]?.queuedAt ?? Infinity;
  let nextItem: QueueItem | undefined;
  for (const item of queue.items) {
    const isCandidate =
      isSendable(item) && !failedIds.has(item.id) && !pausedRecordIds.has(item.record.id);
    if (isCandidate && getQueuedAt(item) < getQueuedAt(nextItem)) nextItem = item;
  }
  return nextItem;
}

async function sendWrites(queue: Queue, signal: AbortSignal): Promise<ReplayResult> {
  const result: ReplayResult = { rejections: [], isAwaitingLink: false, temporaryError: null };
  const failedIds = new Set<string>();
  if (!queue.store.getState().isLoaded) await queue.load();

  while (!signal.aborted) {
    const nextItem = findNextItem(queue, failedIds);
    if (!nextItem) break;
    const item = await queue.reloadItem(nextItem.id);
    if (!item || !isSendable(item)) continue;

    try {
      const response = await sendFirstWrite(item, signal);
      await queue.confirmWrite(item, response);
      result.isAwaitingLink ||= isUnacceptedSubmission(item, response);
    } catch (error) {
      const rejection = toRejection(error);
      if (rejection) {
        await queue.rejectWrite(item, rejection);
        result.rejections.push(rejection);
        continue;
      }
      if (!(error instanceof ApiError)) throw error;
      result.temporaryError = error;
      failedIds.add(item.id);
      if (blocksOtherRecords(error, item)) break;
    }
  }
  return result;
}

/** Sends the queued writes one at a time, oldest first. Only one tab replays at a time. */
export function replayQueue(queue: Queue, signal: AbortSignal): Promise<ReplayResult> {
  return runWithLock(`countersign.replay.${queue.userId}`, () =>
    sendWrites(queue, signal).finally(() => queue.publishItems()),
  );
}
