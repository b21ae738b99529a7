import type { EntryStatusCounts } from '@/lib/api/generated/api.schemas';
import { getUnsubmittedStatus } from '@/lib/sync/local-entry';
import type { LocalEntry } from '@/lib/sync/types';

export function sumStatusCounts(counts: EntryStatusCounts): number {
  return counts.draft + counts.submitted + counts.returned + counts.verified;
}

/** A submission that the server has not received yet can still be corrected. */
export function isEditable({ status, sync, withdrawn_at }: LocalEntry): boolean {
  if (status === 'submitted') return sync?.state === 'unsynced';
  return status !== 'verified' && withdrawn_at === null;
}

/** True for a returned entry, also while its resubmission is unsynced. */
export function isReturnedEntry(entry: LocalEntry): boolean {
  return isEditable(entry) && getUnsubmittedStatus(entry) === 'returned';
}
