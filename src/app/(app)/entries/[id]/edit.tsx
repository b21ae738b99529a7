import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EntryEditor } from '@/components/entry-form/entry-editor';
import { StackScreen } from '@/components/navigation/stack-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { QueryState } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useEntry } from '@/hooks/use-entries';
import { createEntryValues } from '@/lib/entries/form-values';
import { isEditable } from '@/lib/entries/status';
import { getEntryContent } from '@/lib/sync/local-entry';
import type { LocalEntry } from '@/lib/sync/types';

function EditEntry({ entryId }: { entryId: string }): ReactNode {
  const query = useEntry(entryId);
  // The form keeps the version that it opened with, so that a change elsewhere is a conflict.
  const [entry, setEntry] = useState<LocalEntry>();
  if (!entry && query.data && isEditable(query.data)) setEntry(query.data);

  if (entry) {
    return <EntryEditor entry={entry} initialValues={createEntryValues(getEntryContent(entry))} />;
  }
  const skeleton = <FormSkeleton />;
  return (
    <StackScreen title="Edit entry" backButton="close">
      <QueryState query={query} skeleton={skeleton}>
        {() =>
          query.fetchStatus === 'fetching' ? skeleton : <Redirect href={`/entries/${entryId}`} />
        }
      </QueryState>
    </StackScreen>
  );
}

export default function EditEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard roles={['resident']}>
      <EditEntry entryId={id} />
    </RoleGuard>
  );
}
