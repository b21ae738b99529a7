/** Adds the writes that the server has not received to the counts that it last sent. */
import type {
  Competency,
  CourseWeek,
  Entry,
  ResidentDashboard,
} from '@/lib/api/generated/api.schemas';
import { isConflict, isUnsynced } from '@/lib/sync/items';
import { getEntryItems } from '@/lib/sync/local-entry';
import type { QueueItem } from '@/lib/sync/types';

interface EntryDelta {
  entry: Entry;
  /** -1 for the version that a queued write replaces, and 1 for its result. */
  amount: number;
}

/** Returns the changes in `items` that server data fetched at `fetchedAt` (epoch ms) lacks. */
export function getEntryDeltas(items: readonly QueueItem[], fetchedAt: number): EntryDelta[] {
  return getEntryItems(items)
    .filter((item) => !isConflict(item) && (isUnsynced(item) || item.changedAt > fetchedAt))
    .flatMap(({ original, partialResult, record, isRemoved }) => {
      const countedEntry =
        partialResult && partialResult.confirmedAt <= fetchedAt ? partialResult.entry : original;
      return [
        ...(countedEntry ? [{ entry: countedEntry, amount: -1 }] : []),
        ...(isRemoved ? [] : [{ entry: record, amount: 1 }]),
      ];
    });
}

function applyToWeek(week: CourseWeek, amount: number): CourseWeek {
  const entryCount = week.entry_count + amount;
  return { ...week, entry_count: entryCount, status: entryCount > 0 ? 'logged' : week.status };
}

export function applyDeltasToDashboard(
  dashboard: ResidentDashboard,
  deltas: readonly EntryDelta[],
): ResidentDashboard {
  if (deltas.length === 0) return dashboard;
  const statusCounts = { ...dashboard.status_counts };
  const dayCounts = { ...dashboard.day_counts };
  const weekAmounts: Record<string, number> = {};
  for (const { entry, amount } of deltas) {
    statusCounts[entry.status] += amount;
    dayCounts[entry.activity_date] = (dayCounts[entry.activity_date] ?? 0) + amount;
    if (entry.status !== 'draft') {
      weekAmounts[entry.week_start] = (weekAmounts[entry.week_start] ?? 0) + amount;
    }
  }
  return {
    ...dashboard,
    status_counts: statusCounts,
    day_counts: dayCounts,
    weeks: dashboard.weeks.map((week) => applyToWeek(week, weekAmounts[week.week_start] ?? 0)),
  };
}

export function applyDeltasToCompetency(
  competency: Competency,
  deltas: readonly EntryDelta[],
): Competency {
  if (deltas.length === 0) return competency;
  const result = { ...competency, counts: { ...competency.counts } };
  for (const { entry, amount } of deltas) {
    if (entry.competency_id !== competency.id) continue;
    result.use_count += amount;
    if (!result.last_used_at || Date.parse(entry.created_at) > Date.parse(result.last_used_at)) {
      result.last_used_at = entry.created_at;
    }
    if (entry.status === 'submitted') {
      const name = entry.role ?? 'sessions';
      const count = result.counts[name];
      result.counts[name] = { ...count, pending: count.pending + amount };
    }
  }
  return result;
}
