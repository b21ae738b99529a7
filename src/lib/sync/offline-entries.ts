import { queryOptions } from '@tanstack/react-query';

import type { Entry, ListEntriesParams } from '@/lib/api/generated/api.schemas';
import { listEntries } from '@/lib/api/generated/entries';
import { fetchPages } from '@/lib/api/pagination';
import { OFFLINE_QUERY_OPTIONS } from '@/lib/api/query-client';
import { countJsonBytes, takeWithinBytes } from '@/lib/storage/json-size';

import { RECORDS_KEY } from './refresh-cache';

const RECENT_ENTRY_COUNT = 100;
const MAX_BYTE_COUNT = 1_000_000;
const EDITABLE_ENTRIES: ListEntriesParams = { status: ['draft', 'returned'], page_size: 200 };

function fetchEditableEntries(): Promise<Entry[]> {
  return fetchPages(
    (cursor) => listEntries({ ...EDITABLE_ENTRIES, cursor }),
    (entries) => countJsonBytes(entries) >= MAX_BYTE_COUNT,
  );
}

async function fetchOfflineEntries(): Promise<Entry[]> {
  const [editableEntries, recentPage] = await Promise.all([
    fetchEditableEntries(),
    listEntries({ status: ['submitted', 'verified'], page_size: RECENT_ENTRY_COUNT }),
  ]);
  return takeWithinBytes([...editableEntries, ...recentPage.results], MAX_BYTE_COUNT);
}

/** The resident's drafts, returned entries and recent entries, kept for offline use. */
export const OFFLINE_ENTRIES_QUERY = queryOptions({
  ...OFFLINE_QUERY_OPTIONS,
  queryKey: [RECORDS_KEY, 'offline-entries'],
  queryFn: fetchOfflineEntries,
});
