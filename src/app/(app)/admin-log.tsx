import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';

import { AdminLogRow } from '@/components/admin/admin-log-row';
import { StackListScreen } from '@/components/navigation/stack-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { useAdminLog } from '@/hooks/use-college';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const NO_MATCHES = { title: 'Nothing found', message: 'Try a person’s name or a department.' };
const NO_ENTRIES = {
  title: 'No changes yet',
  message: 'Every approval, link, correction and import is recorded here.',
};

function AdminLogScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useAdminLog(search);
  return (
    <StackListScreen
      title="Admin log"
      layout="grouped"
      header={
        <SearchField placeholder="Search the log" value={searchText} onChangeText={setSearchText} />
      }
      items={query.data ?? []}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <AdminLogRow entry={entry} />}
      empty={
        <QueryState query={query}>
          {() => <EmptyState icon={ScrollText} {...(search ? NO_MATCHES : NO_ENTRIES)} />}
        </QueryState>
      }
      pagination={query}
      onRefresh={query.refetch}
    />
  );
}

export default function AdminLogRoute(): ReactNode {
  return (
    <RoleGuard roles={['admin']}>
      <AdminLogScreen />
    </RoleGuard>
  );
}
