import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAutosaveKey, readAutosave, type Autosave } from '@/lib/entries/autosave';

import { useAccount } from './use-account';

/** Reads the user's unfinished new entry, or their unfinished edit of `editedEntryId`. */
export function useEntryAutosave(editedEntryId?: string): UseQueryResult<Autosave | null> {
  const key = getAutosaveKey(useAccount().id, editedEntryId);
  return useQuery({
    queryKey: ['entry-autosave', key],
    queryFn: () => readAutosave(key),
    networkMode: 'always',
    refetchOnMount: 'always',
  });
}
