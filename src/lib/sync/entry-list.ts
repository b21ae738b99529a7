/** Repeats the filters and order of `GET /entries` for the entries that this device holds. */
import type { Entry, ListEntriesParams } from '@/lib/api/generated/api.schemas';
import { containsWords } from '@/lib/text';

import { applyQueuedItems } from './overlay';
import type { EntryItem, LocalEntry } from './types';

export type EntryFilters = Omit<ListEntriesParams, 'cursor' | 'page_size'>;

function matchesSearch(entry: Entry, search: string): boolean {
  const text = [entry.title, entry.diagnosis, entry.patient_ref, entry.notes].join(' ');
  return containsWords(text, search);
}

export function matchesFilters(entry: Entry, filters: EntryFilters): boolean {
  return (
    (!filters.status?.length || filters.status.includes(entry.status)) &&
    (!filters.type?.length || filters.type.includes(entry.type)) &&
    (!filters.role || filters.role === entry.role) &&
    (!filters.competency_id || filters.competency_id === entry.competency_id) &&
    (!filters.start_date || filters.start_date <= entry.activity_date) &&
    (!filters.end_date || filters.end_date >= entry.activity_date) &&
    (!filters.search || matchesSearch(entry, filters.search))
  );
}

/** Orders the oldest entry first. */
function compareEntries(first: Entry, second: Entry): number {
  if (first.activity_date !== second.activity_date) {
    return first.activity_date < second.activity_date ? -1 : 1;
  }
  return Date.parse(first.created_at) - Date.parse(second.created_at);
}

/** Applies `items` to `serverEntries`, which already match `filters`, and orders the result. */
export function buildEntryList(
  serverEntries: Entry[],
  items: EntryItem[],
  filters: EntryFilters,
): LocalEntry[] {
  const queuedIds = new Set(items.map((item) => item.record.id));
  const direction = filters.ordering === 'oldest' ? 1 : -1;
  return applyQueuedItems(serverEntries, items)
    .filter((entry) => !queuedIds.has(entry.id) || matchesFilters(entry, filters))
    .sort((first, second) => direction * compareEntries(first, second));
}
