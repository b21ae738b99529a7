import type { Entry, EntryStatusCounts } from '@/lib/api/generated/api.schemas';

export function sumStatusCounts(counts: EntryStatusCounts): number {
  return counts.draft + counts.submitted + counts.returned + counts.verified;
}

export function isEditable({ status, withdrawn_at }: Entry): boolean {
  return status === 'draft' || (status === 'returned' && withdrawn_at === null);
}
