import { queryClient } from '@/lib/api/query-client';

export const BADGE_POLL_INTERVAL_MS = 120_000;

/** A polled count that has risen reveals a change on the server, which any screen may display. */
export function invalidateOnIncrease(previousCount: number | undefined, count: number): void {
  if (previousCount === undefined || count <= previousCount) return;
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
}
