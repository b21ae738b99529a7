import { z } from 'zod';

import { EntryType, type GetQueueSummaryParams } from '@/lib/api/generated/api.schemas';

/** The queue's filters as route parameters. A malformed type or month counts as absent. */
export const reviewQueueFiltersSchema = z.object({
  residentId: z.string().min(1).optional().catch(undefined),
  type: z.enum(EntryType).optional().catch(undefined),
  month: z.iso.date().optional().catch(undefined),
});

export type ReviewQueueFilters = z.infer<typeof reviewQueueFiltersSchema>;

export function toQueueParams({
  residentId,
  type,
  month,
}: ReviewQueueFilters): GetQueueSummaryParams {
  return { resident_id: residentId, type, month };
}

/** Returns the route that reviews `entryId` and then the other entries that match `filters`. */
export function getReviewPath(entryId: string, filters: ReviewQueueFilters): string {
  const parameters = Object.entries(filters).filter(([, value]) => value !== undefined);
  return `/reviews/${entryId}?${new URLSearchParams(parameters)}`;
}
