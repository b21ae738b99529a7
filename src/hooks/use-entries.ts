/** Reads entries with the queued writes applied. Faculty have no queue, so they read the server. */
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Entry } from '@/lib/api/generated/api.schemas';
import { getEntry, listEntries } from '@/lib/api/generated/entries';
import { createPagedQueryOptions, MAX_PAGE_SIZE } from '@/lib/api/pagination';
import type { QueryResult } from '@/lib/api/query-result';
import { buildEntryList, matchesFilters, type EntryFilters } from '@/lib/sync/entry-list';
import { getEntryItems } from '@/lib/sync/local-entry';
import { OFFLINE_ENTRIES_QUERY } from '@/lib/sync/offline-entries';
import { applyQueuedItems } from '@/lib/sync/overlay';
import { RECORDS_KEY } from '@/lib/sync/refresh-cache';
import { NEW_RECORD_REVISION, type EntryItem, type LocalEntry } from '@/lib/sync/types';

import { useAccount } from './use-account';
import { useQueueItems } from './use-sync';

export interface EntryListQuery extends QueryResult<LocalEntry[]> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
  /** True if the server could not be asked, so that `data` has only what this device holds. */
  isPartial: boolean;
}

function useEntryItems(): EntryItem[] {
  const items = useQueueItems();
  return useMemo(() => getEntryItems(items), [items]);
}

function useOfflineEntries(): Entry[] | undefined {
  const enabled = useAccount().role === 'resident';
  return useQuery({ ...OFFLINE_ENTRIES_QUERY, enabled, refetchOnMount: false }).data;
}

export function useEntries(filters: EntryFilters = {}): EntryListQuery {
  'use memo';
  // A covered list stays enabled, because a sync drops the pages of one that is not.
  const query = useInfiniteQuery(
    createPagedQueryOptions([RECORDS_KEY, 'entries', filters], (cursor) =>
      // A sync refetches every loaded page in turn, so those after the first are large.
      listEntries({ ...filters, cursor, page_size: cursor ? MAX_PAGE_SIZE : undefined }),
    ),
  );
  const offlineEntries = useOfflineEntries();
  const items = useEntryItems();

  const serverEntries =
    query.data ?? offlineEntries?.filter((entry) => matchesFilters(entry, filters));
  const entries = buildEntryList(serverEntries ?? [], items, filters);

  const isUnavailable = !query.data && (query.isPaused || query.isError);
  const isPartial = isUnavailable && (offlineEntries !== undefined || entries.length > 0);
  return {
    data: query.data || isPartial || entries.length > 0 ? entries : undefined,
    isPartial,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    isFetching: query.isFetching,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: query.fetchNextPage,
  };
}

export function useEntry(entryId: string): QueryResult<LocalEntry> {
  const allItems = useEntryItems();
  const offlineEntries = useOfflineEntries();
  const isOnlyLocal = allItems.some(
    ({ record }) => record.id === entryId && record.revision === NEW_RECORD_REVISION,
  );
  const {
    data: fetchedEntry,
    error,
    fetchStatus,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_KEY, 'entry', entryId],
    queryFn: () => getEntry(entryId),
    enabled: !isOnlyLocal,
  });

  const data = useMemo(() => {
    const versions = [...(offlineEntries ?? []), ...(fetchedEntry ? [fetchedEntry] : [])]
      .filter((entry) => entry.id === entryId)
      .sort((first, second) => first.revision - second.revision);
    const items = allItems.filter((item) => item.record.id === entryId);
    return applyQueuedItems(versions.slice(-1), items)[0];
  }, [allItems, entryId, fetchedEntry, offlineEntries]);

  return { data, error: isOnlyLocal ? null : error, fetchStatus, refetch };
}
