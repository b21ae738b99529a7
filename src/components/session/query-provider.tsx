import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren, ReactNode } from 'react';

import { queryClient, queryPersister } from '@/lib/api/query-client';

const PERSIST_OPTIONS = {
  persister: queryPersister,
  maxAge: Infinity,
  // Increase this when a persisted response changes shape; the stored cache is then refetched.
  buster: '1',
};

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={PERSIST_OPTIONS}
      // The cache is stored at most once a second, so restored data can lack the last write.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
