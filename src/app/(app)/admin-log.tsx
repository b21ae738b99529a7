import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';

import { AdminLogRow } from '@/components/admin/admin-log-row';
import { StackListScreen } from '@/components/navigation/stack-screen';
import { RoleGuard } from '@/components/session/role-guard';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { GroupLabel } from '@/components/ui/section-header';
import { useAdminLog } from '@/hooks/use-college';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { AdminLogEntry } from '@/lib/api/generated/api.schemas';
import { formatDay, getTimestampDate } from '@/lib/dates';

const NO_MATCHES = { title: 'Nothing found', message: 'Try a person’s name or a department.' };
const NO_ENTRIES = {
  title: 'No changes yet',
  message: 'Every approval, link, correction and import is recorded here.',
};

function AdminLogScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useAdminLog(search);
  const entries = query.data ?? [];
  const dates = entries.map((entry) => getTimestampDate(entry.created_at));

  function renderEntry(entry: AdminLogEntry, index: number): ReactNode {
    const date = getTimestampDate(entry.created_at);
    const isFirst = dates[index - 1] !== date;
    return (
      <>
        {isFirst && (
          <GroupLabel
            title={formatDay(date)}
            className={index === 0 ? 'pb-2.5 pt-1' : 'pb-2.5 pt-4'}
          />
        )}
        <ListGroupItem isFirst={isFirst} isLast={dates[index + 1] !== date}>
          <AdminLogRow entry={entry} hidesDate />
        </ListGroupItem>
      </>
    );
  }

  return (
    <StackListScreen
      title="Admin log"
      layout="plain"
      header={
        (entries.length > 0 || searchText !== '' || query.isFetching) && (
          <SearchField
            placeholder="Search the log"
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      items={entries}
      getKey={(entry) => entry.id}
      renderItem={renderEntry}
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
