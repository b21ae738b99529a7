import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { ModuleDetail } from '@/components/modules/module-detail';
import { ModuleRow } from '@/components/modules/module-row';
import { SplitView } from '@/components/navigation/split-view';
import { TabListScreen } from '@/components/navigation/tab-screen';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { useAccount } from '@/hooks/use-account';
import { useModules } from '@/hooks/use-modules';
import { containsWords } from '@/lib/text';

export default function ModulesScreen(): ReactNode {
  const { college } = useAccount();
  const query = useModules();
  const { selectedId, openDetail } = useDetailSelection('openModule', (id) => `/modules/${id}`);
  const [searchText, setSearchText] = useState('');
  const summaries = query.data ?? [];

  const emptyState =
    summaries.length > 0 ? (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="No specialty matches"
        message="A specialty appears here once a department offers it."
      />
    ) : (
      <EmptyState
        icon={Library}
        title="No modules yet"
        message="Add a department and the specialties that it offers. Each specialty starts with a module of competencies that you can edit."
        action={{ label: 'Set up departments', onPress: () => router.navigate('/college') }}
      />
    );

  return (
    <SplitView
      hasItems={summaries.length > 0}
      placeholder={{
        icon: Library,
        title: 'Choose a module',
        message: 'Its competencies and required counts open here.',
      }}
      detail={selectedId && <ModuleDetail key={selectedId} specialtyId={selectedId} />}
      list={
        <TabListScreen
          title="Modules"
          eyebrow={college?.name}
          layout="grouped"
          header={
            summaries.length > 0 && (
              <SearchField
                placeholder="Search specialties"
                value={searchText}
                onChangeText={setSearchText}
              />
            )
          }
          items={summaries.filter(({ specialty }) =>
            containsWords(specialty.display_name, searchText),
          )}
          getKey={({ specialty }) => specialty.id}
          renderItem={(summary) => (
            <ModuleRow
              summary={summary}
              selected={summary.specialty.id === selectedId}
              onPress={() => openDetail(summary.specialty.id)}
            />
          )}
          empty={<QueryState query={query}>{() => emptyState}</QueryState>}
          onRefresh={query.refetch}
        />
      }
    />
  );
}
