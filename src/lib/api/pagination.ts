import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  results: Item[];
  next: string | null;
}

export type FetchPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

function getNextCursor({ next }: Page<unknown>): string | null {
  return next && new URL(next).searchParams.get('cursor');
}

/** Loads pages until the list ends or `shouldStop` is true for the items loaded so far. */
export async function fetchPages<Item>(
  fetchPage: FetchPage<Item>,
  shouldStop: (items: Item[]) => boolean,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.results);
    cursor = getNextCursor(page) ?? undefined;
  } while (cursor && !shouldStop(items));
  return items;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.results);
}

/** The query's `data` holds the items of every loaded page. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: getNextCursor,
    select: flattenPages<Item>,
  };
}
