import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ThreadItem } from '@/lib/api/generated/api.schemas';
import { getEntryThread } from '@/lib/api/generated/entries';

export function useEntryThread(entryId: string): UseQueryResult<ThreadItem[]> {
  return useQuery({ queryKey: ['entry-thread', entryId], queryFn: () => getEntryThread(entryId) });
}
